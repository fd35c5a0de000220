CREATE TABLE "clamped_timestamps" (
	"member_id" uuid NOT NULL,
	"sent_updated_at" timestamp (3) with time zone NOT NULL,
	"clamped_updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "clamped_timestamps_member_id_sent_updated_at_pk" PRIMARY KEY("member_id","sent_updated_at")
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "max_clamped_updated_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "clamped_timestamps" ADD CONSTRAINT "clamped_timestamps_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workout_logs" DROP COLUMN "write_hashes";