ALTER TABLE "notifications" RENAME COLUMN "text" TO "summary";--> statement-breakpoint
DROP INDEX "notifications_trip_id_index";--> statement-breakpoint
CREATE INDEX "notifications_trip_id_actor_id_created_at_index" ON "notifications" USING btree ("trip_id","actor_id","created_at");