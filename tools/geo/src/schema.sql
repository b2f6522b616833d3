CREATE TABLE metadata (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
INSERT INTO metadata VALUES
  ('license', 'Open Database License 1.0, https://opendatacommons.org/licenses/odbl/1-0/'),
  ('attribution', '© OpenStreetMap contributors (ODbL 1.0); GeoNames (CC BY 4.0)');

-- id is getTileId(address); data is a Mapbox Vector Tile.
CREATE TABLE land_tiles (id INTEGER PRIMARY KEY, data BLOB NOT NULL);
CREATE TABLE country_tiles (id INTEGER PRIMARY KEY, data BLOB NOT NULL);

CREATE TABLE regions (id INTEGER PRIMARY KEY, name TEXT NOT NULL);

CREATE TABLE places (
  band INTEGER NOT NULL, -- getLatitudeBand(latitude)
  lon INTEGER NOT NULL, -- degrees × COORDINATE_SCALE
  rank INTEGER NOT NULL, -- unique; 0 is the most important
  lat INTEGER NOT NULL,
  kind INTEGER NOT NULL, -- PLACE_KINDS
  label_level INTEGER, -- null if the label fits at no level
  name TEXT NOT NULL,
  country TEXT,
  region_id INTEGER REFERENCES regions,
  search_keys TEXT, -- toSearchKey of the name and each alias, joined by |; null if equal to lower(name)
  PRIMARY KEY (band, lon, rank)
) WITHOUT ROWID;
