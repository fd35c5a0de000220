ALTER TABLE "forum_reports" ADD COLUMN "reported_body" text;--> statement-breakpoint
ALTER TABLE "forum_reports" ADD COLUMN "reported_author_id" uuid;--> statement-breakpoint
ALTER TABLE "forum_reports" ADD CONSTRAINT "forum_reports_reported_author_id_users_id_fk" FOREIGN KEY ("reported_author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "forum_reports_reported_author_id_index" ON "forum_reports" USING btree ("reported_author_id");--> statement-breakpoint
-- An open report takes the post's current text. If the post is deleted, no text is left to decide on.
UPDATE "forum_reports"
SET "reported_body" = "forum_posts"."body",
	"reported_author_id" = "forum_posts"."author_id",
	"is_resolved" = "forum_posts"."body" IS NULL
FROM "forum_posts"
WHERE "forum_posts"."id" = "forum_reports"."post_id" AND NOT "forum_reports"."is_resolved";--> statement-breakpoint
ALTER TABLE "forum_reports" ADD CONSTRAINT "reported_body_until_resolved" CHECK ("forum_reports"."is_resolved" = ("forum_reports"."reported_body" is null));