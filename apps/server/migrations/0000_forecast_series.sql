CREATE TABLE "forecast_series" (
	"provider" text NOT NULL,
	"lat" numeric(4, 2) NOT NULL,
	"lon" numeric(5, 2) NOT NULL,
	"part" text NOT NULL,
	"series" json,
	"fetched_at" timestamp with time zone,
	"lease_expires_at" timestamp with time zone,
	CONSTRAINT "forecast_series_provider_lat_lon_part_pk" PRIMARY KEY("provider","lat","lon","part")
);
