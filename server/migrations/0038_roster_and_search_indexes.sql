DROP INDEX "workout_logs_member_id_date_index";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "search_text" text GENERATED ALWAYS AS (lower(regexp_replace(normalize(display_name || ' ' || email, nfd), '[\u0300-\u036f\u0027\u2019]', '', 'g') collate "und-x-icu") collate "default") STORED;--> statement-breakpoint
CREATE INDEX "users_search_text_index" ON "users" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "habit_entries_values_index" ON "habit_entries" USING btree ("member_id","habit_key","date","updated_at","source","value");--> statement-breakpoint
CREATE INDEX "habit_entries_manual_index" ON "habit_entries" USING btree ("member_id","date","updated_at","habit_key") WHERE "habit_entries"."source" = 'manual' and "habit_entries"."value" is not null;--> statement-breakpoint
CREATE INDEX "media_submissions_member_queue_index" ON "media_submissions" USING btree ("member_id","submitted_at") WHERE "media_submissions"."status" = 'pending' and not "media_submissions"."is_private";--> statement-breakpoint
CREATE INDEX "food_logs_day_index" ON "food_logs" USING btree ("member_id","date","updated_at","protein_g") WHERE not "food_logs"."is_deleted";--> statement-breakpoint
CREATE INDEX "program_days_template_index" ON "program_days" USING btree ("member_id","date") WHERE "program_days"."template_id" is not null;--> statement-breakpoint
CREATE INDEX "workout_logs_day_index" ON "workout_logs" USING btree ("member_id","date","updated_at","content_id","is_deleted");--> statement-breakpoint
-- An index-only scan skips only vacuumed pages, and the Roster reads the newest rows. By default a table is
-- vacuumed after it grows by 20%, which takes months once it holds years of logs.
ALTER TABLE "food_logs" SET (autovacuum_vacuum_insert_scale_factor = 0.002);--> statement-breakpoint
ALTER TABLE "habit_entries" SET (autovacuum_vacuum_insert_scale_factor = 0.002);--> statement-breakpoint
ALTER TABLE "workout_logs" SET (autovacuum_vacuum_insert_scale_factor = 0.002);--> statement-breakpoint
ALTER TABLE "program_day_items" SET (autovacuum_vacuum_insert_scale_factor = 0.002);
