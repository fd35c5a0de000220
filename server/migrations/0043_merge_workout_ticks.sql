ALTER TABLE "workout_logs" ADD COLUMN "is_merged" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "workout_logs" ADD COLUMN "write_hashes" text[] DEFAULT '{}' NOT NULL;