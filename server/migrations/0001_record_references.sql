-- References between the records of a trip. Each key is composite, so a record cannot refer to another
-- trip, and deferred, so the changes of a batch are valid in any order.
ALTER TABLE "options" ADD CONSTRAINT "options_branch_fk"
  FOREIGN KEY ("trip_id", "branch_id") REFERENCES "branches" ("trip_id", "id")
  ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED;
--> statement-breakpoint
ALTER TABLE "branches" ADD CONSTRAINT "branches_chosen_option_fk"
  FOREIGN KEY ("id", "chosen_option_id") REFERENCES "options" ("branch_id", "id")
  ON DELETE SET NULL ("chosen_option_id") DEFERRABLE INITIALLY DEFERRED;
--> statement-breakpoint
-- NO ACTION: deleting an option never deletes or moves its items.
ALTER TABLE "items" ADD CONSTRAINT "items_option_fk"
  FOREIGN KEY ("trip_id", "option_id") REFERENCES "options" ("trip_id", "id")
  ON DELETE NO ACTION DEFERRABLE INITIALLY DEFERRED;
--> statement-breakpoint
ALTER TABLE "todos" ADD CONSTRAINT "todos_item_fk"
  FOREIGN KEY ("trip_id", "item_id") REFERENCES "items" ("trip_id", "id")
  ON DELETE SET NULL ("item_id") DEFERRABLE INITIALLY DEFERRED;
--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_entry_fk"
  FOREIGN KEY ("trip_id", "entry_id") REFERENCES "album_entries" ("trip_id", "id")
  ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED;
