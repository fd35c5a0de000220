CREATE TABLE "meal_draft_requests" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"hash" text NOT NULL,
	"result" jsonb
);
--> statement-breakpoint
ALTER TABLE "meal_draft_requests" ADD CONSTRAINT "meal_draft_requests_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;