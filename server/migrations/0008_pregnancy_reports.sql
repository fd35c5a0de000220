CREATE TABLE "pregnancy_reports" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"reported_at" timestamp (3) with time zone NOT NULL,
	"reviewed_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "check_ins" ADD COLUMN "reply_id" uuid;--> statement-breakpoint
ALTER TABLE "macro_targets" ADD COLUMN "is_raised_for_pregnancy" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "pregnancy_reports" ADD CONSTRAINT "pregnancy_reports_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;