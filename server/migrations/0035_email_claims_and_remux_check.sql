ALTER TABLE "media_files" ADD COLUMN "is_remux_check_due" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "email_claimed_at" timestamp (3) with time zone;--> statement-breakpoint
UPDATE "media_files" SET "is_remux_check_due" = true WHERE "kind"::text IN ('content_video', 'session_recording') AND "status" = 'ready';
