CREATE TABLE "automatic_drafts" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"start_date" date NOT NULL,
	"input_versions" jsonb NOT NULL,
	"is_edited" boolean NOT NULL,
	"drafted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "weekly_plan_publications" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"version" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "program_templates" ADD COLUMN "successor_id" uuid;--> statement-breakpoint
ALTER TABLE "automatic_drafts" ADD CONSTRAINT "automatic_drafts_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weekly_plan_publications" ADD CONSTRAINT "weekly_plan_publications_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "program_templates" ADD CONSTRAINT "program_templates_successor_id_program_templates_id_fk" FOREIGN KEY ("successor_id") REFERENCES "public"."program_templates"("id") ON DELETE set null ON UPDATE no action;