CREATE TABLE `boat_profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`length_m` real NOT NULL,
	`speed_kn` real NOT NULL,
	`heading_deg` integer NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `log_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`trip_id` text NOT NULL,
	`time` text NOT NULL,
	`utc_offset_min` integer NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`place_name` text,
	`country` text,
	`wave_height_m` real,
	`wave_period_s` real,
	`wave_from_deg` integer,
	`wind_speed_ms` real,
	`wind_gust_ms` real,
	`wind_from_deg` integer,
	`sea_temp_c` real,
	`air_temp_c` real,
	`pressure_hpa` real,
	`cloud_cover_pct` integer,
	`wmo_code` integer,
	`heading_deg` integer,
	`speed_kn` real,
	`fetched_fields` text NOT NULL,
	`fetch_origin` text,
	`is_forecast` integer NOT NULL,
	`score` real,
	`measurement_id` text,
	`notes` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`measurement_id`) REFERENCES `measurements`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `log_entries_trip_time` ON `log_entries` (`trip_id`,`time`,`id`);--> statement-breakpoint
CREATE INDEX `log_entries_measurement` ON `log_entries` (`measurement_id`);--> statement-breakpoint
CREATE INDEX `log_entries_trip_waves` ON `log_entries` (`trip_id`,`wave_height_m`);--> statement-breakpoint
CREATE INDEX `log_entries_trip_wind` ON `log_entries` (`trip_id`,`wind_speed_ms`);--> statement-breakpoint
CREATE INDEX `log_entries_trip_pressure` ON `log_entries` (`trip_id`,`pressure_hpa`);--> statement-breakpoint
CREATE TABLE `map_camera` (
	`id` text PRIMARY KEY NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`zoom` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `measurements` (
	`id` text PRIMARY KEY NOT NULL,
	`started_at` text NOT NULL,
	`duration_s` real NOT NULL,
	`sample_rate_hz` integer NOT NULL,
	`rms_accel_ms2` real NOT NULL,
	`peak_g` real NOT NULL,
	`sickening_rms_ms2` real NOT NULL,
	`is_mostly_vibration` integer NOT NULL,
	`sea_state` text NOT NULL,
	`feeling` text NOT NULL,
	`advice_key` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `passage_outlooks` (
	`passage_id` text NOT NULL,
	`position_key` text NOT NULL,
	`outlook` text NOT NULL,
	PRIMARY KEY(`passage_id`, `position_key`),
	FOREIGN KEY (`passage_id`) REFERENCES `passages`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `passages` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`waypoints` text NOT NULL,
	`stay_h` real,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `predictions` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`target_time` text NOT NULL,
	`lat` real,
	`lon` real,
	`place_name` text,
	`country` text,
	`wave_height_m` real NOT NULL,
	`wave_period_s` real NOT NULL,
	`wave_from_deg` integer NOT NULL,
	`boat` text NOT NULL,
	`forecast` text,
	`fetched_fields` text NOT NULL,
	`source` text NOT NULL,
	`encounter_period_s` real NOT NULL,
	`weighted_accel` real NOT NULL,
	`score` real NOT NULL,
	`verdict` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recent_spots` (
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`place_name` text,
	`country` text,
	`used_at` text NOT NULL,
	PRIMARY KEY(`lat`, `lon`)
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` text PRIMARY KEY NOT NULL,
	`language` text NOT NULL,
	`units` text NOT NULL,
	`wind_unit` text NOT NULL,
	`theme` text NOT NULL,
	`guide_font_step` integer NOT NULL,
	`trip_duration_h` real NOT NULL,
	`allows_night` integer NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `spot_outlooks` (
	`position_key` text PRIMARY KEY NOT NULL,
	`spot` text NOT NULL,
	`fetched_at` text NOT NULL,
	`outlook` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `trips` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
