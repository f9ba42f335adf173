CREATE TYPE "public"."ai_job_mode" AS ENUM('fast', 'quality', 'alternative');--> statement-breakpoint
CREATE TYPE "public"."ai_job_status" AS ENUM('queued', 'running', 'done', 'failed');--> statement-breakpoint
CREATE TYPE "public"."place_kind" AS ENUM('city', 'region', 'country', 'airport', 'sight');--> statement-breakpoint
CREATE TYPE "public"."album_entry_type" AS ENUM('photo', 'place', 'note');--> statement-breakpoint
CREATE TYPE "public"."item_kind" AS ENUM('sight', 'meal', 'transport', 'stay', 'other');--> statement-breakpoint
CREATE TYPE "public"."option_source" AS ENUM('manual', 'ai_rain', 'ai_slow', 'ai_cheap', 'ai_quiet');--> statement-breakpoint
CREATE TYPE "public"."option_tag" AS ENUM('main', 'backup', 'rain', 'slower', 'cheaper', 'quiet');--> statement-breakpoint
CREATE TYPE "public"."member_role" AS ENUM('owner', 'member');--> statement-breakpoint
CREATE TYPE "public"."platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TABLE "ai_jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"trip_id" uuid,
	"mode" "ai_job_mode" NOT NULL,
	"status" "ai_job_status" DEFAULT 'queued' NOT NULL,
	"input" jsonb NOT NULL,
	"result" jsonb,
	"error" text,
	"progress" jsonb,
	"deadline_at" timestamp (3) with time zone NOT NULL,
	"accepted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ai_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "draft_preferences" (
	"trip_id" uuid PRIMARY KEY NOT NULL,
	"interests" text[] NOT NULL,
	"pace" text NOT NULL,
	"notes" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invite_failures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"code" text PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"platform" "platform" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"used_at" timestamp (3) with time zone,
	CONSTRAINT "invites_code_check" CHECK (char_length("invites"."code") = 8)
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"trip_id" uuid,
	"actor_id" uuid,
	"type" text NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"summary" text NOT NULL,
	"event_count" integer DEFAULT 1 NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"upload_id" uuid NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"unreferenced_since" timestamp (3) with time zone,
	CONSTRAINT "photos_size_check" CHECK ("photos"."width" > 0 and "photos"."height" > 0)
);
--> statement-breakpoint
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
CREATE TABLE "album_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"updated_by" uuid,
	"author_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"type" "album_entry_type" NOT NULL,
	"photo_id" uuid,
	"blob_url" text GENERATED ALWAYS AS ('/trips/' || trip_id::text || '/photos/' || photo_id::text) STORED,
	"place_name" text,
	"lat" double precision,
	"lon" double precision,
	"day" date,
	"text" text DEFAULT '' NOT NULL,
	CONSTRAINT "album_entries_trip_id_id_unique" UNIQUE("trip_id","id"),
	CONSTRAINT "album_entries_photo_check" CHECK ("album_entries"."type" <> 'photo' or "album_entries"."photo_id" is not null),
	CONSTRAINT "album_entries_coordinates_check" CHECK (("album_entries"."lat" is null) = ("album_entries"."lon" is null) and abs("album_entries"."lat") <= 90 and abs("album_entries"."lon") <= 180)
);
--> statement-breakpoint
CREATE TABLE "branches" (
	"id" uuid PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"updated_by" uuid,
	"label" text NOT NULL,
	"day" date NOT NULL,
	"sort_index" integer DEFAULT 0 NOT NULL,
	"chosen_option_id" uuid,
	CONSTRAINT "branches_trip_id_id_unique" UNIQUE("trip_id","id"),
	CONSTRAINT "branches_label_check" CHECK (char_length("branches"."label") between 1 and 200)
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"updated_by" uuid,
	"author_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"entry_id" uuid NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "comments_text_check" CHECK (char_length("comments"."text") between 1 and 500)
);
--> statement-breakpoint
CREATE TABLE "cost_lines" (
	"id" uuid PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"updated_by" uuid,
	"label" text NOT NULL,
	"date" date,
	"amount_minor" bigint,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "cost_lines_label_check" CHECK (char_length("cost_lines"."label") between 1 and 200),
	CONSTRAINT "cost_lines_amount_check" CHECK ("cost_lines"."amount_minor" between 0 and 100000000000)
);
--> statement-breakpoint
CREATE TABLE "items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"updated_by" uuid,
	"option_id" uuid,
	"day" date NOT NULL,
	"sort_index" integer DEFAULT 0 NOT NULL,
	"kind" "item_kind" NOT NULL,
	"title" text NOT NULL,
	"start_at" timestamp (3) with time zone,
	"end_at" timestamp (3) with time zone,
	"time_zone" text NOT NULL,
	"end_time_zone" text,
	"place_name" text,
	"lat" double precision,
	"lon" double precision,
	"cost_minor" bigint,
	"notes" text DEFAULT '' NOT NULL,
	"links" text[] DEFAULT '{}' NOT NULL,
	"reservation_code" text,
	"photo_ids" uuid[] DEFAULT '{}' NOT NULL,
	"done" boolean DEFAULT false NOT NULL,
	CONSTRAINT "items_trip_id_id_unique" UNIQUE("trip_id","id"),
	CONSTRAINT "items_title_check" CHECK (char_length("items"."title") between 1 and 200),
	CONSTRAINT "items_time_order_check" CHECK ("items"."end_at" > "items"."start_at"),
	CONSTRAINT "items_coordinates_check" CHECK (("items"."lat" is null) = ("items"."lon" is null) and abs("items"."lat") <= 90 and abs("items"."lon") <= 180),
	CONSTRAINT "items_cost_check" CHECK ("items"."cost_minor" between 0 and 100000000000)
);
--> statement-breakpoint
CREATE TABLE "options" (
	"id" uuid PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"updated_by" uuid,
	"branch_id" uuid NOT NULL,
	"name" text NOT NULL,
	"sort_index" integer DEFAULT 0 NOT NULL,
	"source" "option_source" DEFAULT 'manual' NOT NULL,
	"tag" "option_tag",
	"notes" text DEFAULT '' NOT NULL,
	CONSTRAINT "options_trip_id_id_unique" UNIQUE("trip_id","id"),
	CONSTRAINT "options_branch_id_id_unique" UNIQUE("branch_id","id"),
	CONSTRAINT "options_name_check" CHECK (char_length("options"."name") between 1 and 200)
);
--> statement-breakpoint
CREATE TABLE "phrases" (
	"id" uuid PRIMARY KEY NOT NULL,
	"trip_id" uuid,
	"updated_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"updated_by" uuid,
	"user_id" uuid,
	"source" text NOT NULL,
	"target" text NOT NULL,
	"transliteration" text,
	"lang" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "phrases_owner_check" CHECK ("phrases"."trip_id" is not null or "phrases"."user_id" is not null)
);
--> statement-breakpoint
CREATE TABLE "todos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"updated_by" uuid,
	"item_id" uuid,
	"text" text NOT NULL,
	"done" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "todos_text_check" CHECK (char_length("todos"."text") between 1 and 500)
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"trip_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "member_role" NOT NULL,
	"joined_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "memberships_trip_id_user_id_pk" PRIMARY KEY("trip_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"title" text NOT NULL,
	"destination" text NOT NULL,
	"dest_lat" double precision,
	"dest_lon" double precision,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"time_zone" text NOT NULL,
	"currency" text NOT NULL,
	"party_size" integer DEFAULT 1 NOT NULL,
	"budget_minor" bigint,
	"created_by_ai" boolean DEFAULT false NOT NULL,
	"cover_photo_id" uuid,
	"revision" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"updated_by" uuid,
	CONSTRAINT "trips_title_check" CHECK (char_length("trips"."title") between 1 and 80),
	CONSTRAINT "trips_date_order_check" CHECK ("trips"."end_date" >= "trips"."start_date"),
	CONSTRAINT "trips_duration_check" CHECK ("trips"."end_date" - "trips"."start_date" < 60),
	CONSTRAINT "trips_coordinates_check" CHECK (("trips"."dest_lat" is null) = ("trips"."dest_lon" is null) and abs("trips"."dest_lat") <= 90 and abs("trips"."dest_lon") <= 180),
	CONSTRAINT "trips_party_size_check" CHECK ("trips"."party_size" >= 1),
	CONSTRAINT "trips_budget_check" CHECK ("trips"."budget_minor" between 0 and 100000000000)
);
--> statement-breakpoint
CREATE TABLE "write_results" (
	"user_id" uuid NOT NULL,
	"idempotency_key" text NOT NULL,
	"operation" text NOT NULL,
	"trip_id" uuid,
	"revision" integer,
	"result" json,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "write_results_user_id_idempotency_key_pk" PRIMARY KEY("user_id","idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"platform" "platform" NOT NULL,
	CONSTRAINT "push_tokens_session_id_unique" UNIQUE("session_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"platform" "platform" NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"ip_address" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"notifications_enabled" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "votes" (
	"trip_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"option_id" uuid NOT NULL,
	"orphaned_since" timestamp (3) with time zone,
	CONSTRAINT "votes_trip_id_user_id_branch_id_pk" PRIMARY KEY("trip_id","user_id","branch_id")
);
--> statement-breakpoint
ALTER TABLE "ai_jobs" ADD CONSTRAINT "ai_jobs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ai_jobs" ADD CONSTRAINT "ai_jobs_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ai_requests" ADD CONSTRAINT "ai_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "draft_preferences" ADD CONSTRAINT "draft_preferences_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_failures" ADD CONSTRAINT "invite_failures_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "album_entries" ADD CONSTRAINT "album_entries_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "album_entries" ADD CONSTRAINT "album_entries_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "album_entries" ADD CONSTRAINT "album_entries_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "branches" ADD CONSTRAINT "branches_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "branches" ADD CONSTRAINT "branches_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cost_lines" ADD CONSTRAINT "cost_lines_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cost_lines" ADD CONSTRAINT "cost_lines_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "options" ADD CONSTRAINT "options_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "options" ADD CONSTRAINT "options_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "phrases" ADD CONSTRAINT "phrases_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "phrases" ADD CONSTRAINT "phrases_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "phrases" ADD CONSTRAINT "phrases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "todos" ADD CONSTRAINT "todos_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "todos" ADD CONSTRAINT "todos_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "write_results" ADD CONSTRAINT "write_results_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "write_results" ADD CONSTRAINT "write_results_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_membership_fk" FOREIGN KEY ("trip_id","user_id") REFERENCES "public"."memberships"("trip_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ai_jobs_user_id_created_at_index" ON "ai_jobs" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "ai_jobs_trip_id_index" ON "ai_jobs" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "ai_requests_user_id_created_at_index" ON "ai_requests" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "invite_failures_user_id_created_at_index" ON "invite_failures" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "invites_trip_id_index" ON "invites" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "invites_created_by_index" ON "invites" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_id_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_trip_id_actor_id_created_at_index" ON "notifications" USING btree ("trip_id","actor_id","created_at");--> statement-breakpoint
CREATE INDEX "notifications_actor_id_index" ON "notifications" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "photos_trip_id_index" ON "photos" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "photos_author_id_index" ON "photos" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "place_names_search_key_prefix_score_index" ON "place_names" USING btree ("search_key","prefix_score");--> statement-breakpoint
CREATE INDEX "album_entries_trip_id_created_at_id_index" ON "album_entries" USING btree ("trip_id","created_at","id");--> statement-breakpoint
CREATE INDEX "album_entries_photo_id_index" ON "album_entries" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "album_entries_author_id_index" ON "album_entries" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "album_entries_updated_by_index" ON "album_entries" USING btree ("updated_by");--> statement-breakpoint
CREATE INDEX "branches_updated_by_index" ON "branches" USING btree ("updated_by");--> statement-breakpoint
CREATE INDEX "comments_trip_id_created_at_id_index" ON "comments" USING btree ("trip_id","created_at","id");--> statement-breakpoint
CREATE INDEX "comments_entry_id_index" ON "comments" USING btree ("entry_id");--> statement-breakpoint
CREATE INDEX "comments_author_id_index" ON "comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "comments_updated_by_index" ON "comments" USING btree ("updated_by");--> statement-breakpoint
CREATE INDEX "cost_lines_trip_id_index" ON "cost_lines" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "cost_lines_updated_by_index" ON "cost_lines" USING btree ("updated_by");--> statement-breakpoint
CREATE INDEX "items_option_id_index" ON "items" USING btree ("option_id");--> statement-breakpoint
CREATE INDEX "items_updated_by_index" ON "items" USING btree ("updated_by");--> statement-breakpoint
CREATE INDEX "options_updated_by_index" ON "options" USING btree ("updated_by");--> statement-breakpoint
CREATE INDEX "phrases_trip_id_index" ON "phrases" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "phrases_user_id_index" ON "phrases" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "phrases_updated_by_index" ON "phrases" USING btree ("updated_by");--> statement-breakpoint
CREATE INDEX "todos_trip_id_item_id_index" ON "todos" USING btree ("trip_id","item_id");--> statement-breakpoint
CREATE INDEX "todos_updated_by_index" ON "todos" USING btree ("updated_by");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "trips_owner_id_index" ON "trips" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "trips_updated_by_index" ON "trips" USING btree ("updated_by");--> statement-breakpoint
CREATE INDEX "write_results_trip_id_index" ON "write_results" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "push_tokens_user_id_index" ON "push_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_index" ON "sign_in_codes" USING btree ("email");