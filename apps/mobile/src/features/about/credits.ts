const CC_BY = { name: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' };

export const CREDITS = [
  {
    key: 'weather',
    source: { name: 'Open-Meteo.com', url: 'https://open-meteo.com/' },
    license: CC_BY,
  },
  {
    key: 'map',
    source: { name: 'OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
    license: { name: 'ODbL 1.0', url: 'https://opendatacommons.org/licenses/odbl/1-0/' },
  },
  {
    key: 'places',
    source: { name: 'GeoNames', url: 'https://www.geonames.org/' },
    license: CC_BY,
  },
  {
    key: 'typeface',
    source: { name: 'IBM Plex', url: 'https://github.com/IBM/plex' },
    license: { name: 'SIL OFL 1.1', url: 'https://openfontlicense.org/' },
  },
  {
    key: 'icons',
    source: { name: 'Lucide', url: 'https://lucide.dev/' },
    license: { name: 'ISC', url: 'https://lucide.dev/license' },
  },
] as const;
