ALTER TABLE "program_days" ADD COLUMN "template_id" uuid;--> statement-breakpoint
ALTER TABLE "program_days" ADD COLUMN "is_staff_edited" boolean DEFAULT false NOT NULL;--> statement-breakpoint
-- The origin of an existing day is unknown, so a template must not overwrite it without confirmation.
UPDATE "program_days" SET "is_staff_edited" = true WHERE "is_planned";
