CREATE TYPE "public"."exercise_measure" AS ENUM('reps', 'seconds');--> statement-breakpoint
CREATE TYPE "public"."joint" AS ENUM('neck', 'shoulder', 'elbow', 'wrist', 'lower_back', 'hip', 'knee', 'ankle');--> statement-breakpoint
CREATE TYPE "public"."load_type" AS ENUM('total', 'per_hand', 'none', 'assisted');--> statement-breakpoint
CREATE TYPE "public"."movement_pattern" AS ENUM('squat', 'hinge', 'lunge', 'push', 'pull', 'carry', 'core', 'hip', 'calf', 'mobility');--> statement-breakpoint
ALTER TYPE "public"."equipment" ADD VALUE 'pull_up_bar';--> statement-breakpoint
CREATE TABLE "exercise_adjustments" (
	"member_id" uuid NOT NULL,
	"exercise_id" uuid NOT NULL,
	"substitute_id" uuid,
	"load_kg" double precision,
	"cue" text NOT NULL,
	"accepted_conflicts" text[] NOT NULL,
	CONSTRAINT "exercise_adjustments_member_id_exercise_id_pk" PRIMARY KEY("member_id","exercise_id")
);
--> statement-breakpoint
CREATE TABLE "exercises" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"demonstration" text,
	"name" text NOT NULL,
	"style" "workout_style" NOT NULL,
	"pattern" "movement_pattern",
	"equipment" "equipment"[] NOT NULL,
	"joints" "joint"[] NOT NULL,
	"suits_pregnancy" boolean NOT NULL,
	"load_type" "load_type" NOT NULL,
	"measure" "exercise_measure" NOT NULL,
	"is_per_side" boolean NOT NULL,
	"cues" text[] NOT NULL,
	"easier_ids" uuid[] NOT NULL,
	"harder_ids" uuid[] NOT NULL,
	"clip_id" uuid,
	"is_archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "exercises_demonstration_unique" UNIQUE("demonstration"),
	CONSTRAINT "exercises_clipId_unique" UNIQUE("clip_id")
);
--> statement-breakpoint
CREATE TABLE "pain_reports" (
	"member_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"date" date NOT NULL,
	"exercise_id" uuid NOT NULL,
	"area" "joint",
	"note" text NOT NULL,
	"is_deleted" boolean NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	CONSTRAINT "pain_reports_member_id_id_pk" PRIMARY KEY("member_id","id")
);
--> statement-breakpoint
CREATE TABLE "training_profiles" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"equipment" "equipment"[] NOT NULL,
	"dumbbells_kg" double precision[] NOT NULL,
	"kettlebells_kg" double precision[] NOT NULL,
	"sore_areas" "joint"[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "program_days" ADD COLUMN "program_week" jsonb;--> statement-breakpoint
ALTER TABLE "exercise_adjustments" ADD CONSTRAINT "exercise_adjustments_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exercise_adjustments" ADD CONSTRAINT "exercise_adjustments_exercise_id_exercises_id_fk" FOREIGN KEY ("exercise_id") REFERENCES "public"."exercises"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exercise_adjustments" ADD CONSTRAINT "exercise_adjustments_substitute_id_exercises_id_fk" FOREIGN KEY ("substitute_id") REFERENCES "public"."exercises"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exercises" ADD CONSTRAINT "exercises_clip_id_media_files_id_fk" FOREIGN KEY ("clip_id") REFERENCES "public"."media_files"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pain_reports" ADD CONSTRAINT "pain_reports_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pain_reports" ADD CONSTRAINT "pain_reports_exercise_id_exercises_id_fk" FOREIGN KEY ("exercise_id") REFERENCES "public"."exercises"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "training_profiles" ADD CONSTRAINT "training_profiles_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "pain_reports_open_index" ON "pain_reports" USING btree ("member_id","updated_at") WHERE "pain_reports"."resolved_at" is null and not "pain_reports"."is_deleted";--> statement-breakpoint
-- The start date of an applied template was not stored, so weeks are counted back from its last day.
-- db/loadExercises.ts gives ids to the exercise names in workouts and logs.
WITH "applications" AS (
  SELECT "member_id", "template_id", max("date") AS "last_date" FROM "program_days" GROUP BY 1, 2
)
UPDATE "program_days" SET "program_week" = jsonb_build_object(
  'title', "title", 'weekCount', "week_count",
  'weekNumber', "week_count" - ("last_date" - "date") / 7
)
FROM "applications" JOIN "program_templates" ON "program_templates"."id" = "applications"."template_id"
WHERE ("program_days"."member_id", "program_days"."template_id") = ("applications"."member_id", "applications"."template_id")
  AND "last_date" - "date" < "week_count" * 7;
