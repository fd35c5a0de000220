DROP INDEX "media_submissions_member_id_kind_created_at_id_index";--> statement-breakpoint
ALTER TABLE "media_files" ADD COLUMN "refusal_code" text;--> statement-breakpoint
ALTER TABLE "media_files" ADD COLUMN "size_bytes" bigint;--> statement-breakpoint
CREATE INDEX "media_submissions_member_id_kind_date_created_at_id_index" ON "media_submissions" USING btree ("member_id","kind","date","created_at","id");