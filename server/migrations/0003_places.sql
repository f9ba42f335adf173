CREATE TYPE "public"."place_kind" AS ENUM('city', 'region', 'country', 'airport', 'sight');--> statement-breakpoint
CREATE TABLE "place_imports" (
	"data_version" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "place_names" (
	"search_key" text collate "C" NOT NULL,
	"place_id" integer NOT NULL,
	"is_primary" boolean NOT NULL,
	"exact_score" real NOT NULL,
	"prefix_score" real NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" integer PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"label" text NOT NULL,
	"kind" "place_kind" NOT NULL,
	"country_code" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"time_zone" text NOT NULL,
	"currency" text NOT NULL,
	"language" text,
	"qualifiers" text NOT NULL
);
--> statement-breakpoint
CREATE INDEX "place_names_search_key_prefix_score_index" ON "place_names" USING btree ("search_key","prefix_score");