CREATE TYPE "public"."measurement_site" AS ENUM('waist', 'hips', 'chest', 'thigh', 'arm');--> statement-breakpoint
CREATE TABLE "body_measurements" (
	"member_id" uuid NOT NULL,
	"site" "measurement_site" NOT NULL,
	"date" date NOT NULL,
	"value" double precision,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "body_measurements_member_id_site_date_pk" PRIMARY KEY("member_id","site","date")
);
--> statement-breakpoint
CREATE TABLE "exercise_checkpoints" (
	"member_id" uuid NOT NULL,
	"completed_at" timestamp (3) with time zone NOT NULL,
	"workout_log_id" uuid NOT NULL,
	"last_date" date NOT NULL,
	"inputs_hash" text NOT NULL,
	"summaries" jsonb NOT NULL,
	CONSTRAINT "exercise_checkpoints_pk" PRIMARY KEY("member_id","completed_at","workout_log_id")
);
--> statement-breakpoint
CREATE TABLE "streak_checkpoints" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"last_date" date NOT NULL,
	"inputs_hash" text NOT NULL,
	"streak" jsonb NOT NULL,
	"workout_day_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "weight_goals" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"goal_kg" double precision NOT NULL,
	"baseline_kg" double precision NOT NULL
);
--> statement-breakpoint
ALTER TABLE "member_profiles" ADD COLUMN "is_weight_hidden" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "body_measurements" ADD CONSTRAINT "body_measurements_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exercise_checkpoints" ADD CONSTRAINT "exercise_checkpoints_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "streak_checkpoints" ADD CONSTRAINT "streak_checkpoints_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weight_goals" ADD CONSTRAINT "weight_goals_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;