CREATE TYPE "public"."symptom" AS ENUM('cramps', 'bloating', 'headache', 'tender_breasts', 'cravings', 'low_mood', 'fatigue', 'spotting', 'nausea', 'heartburn', 'back_pain', 'swelling', 'pelvic_heaviness', 'poor_sleep', 'hot_flashes', 'night_sweats', 'brain_fog', 'joint_aches');--> statement-breakpoint
CREATE TABLE "cycle_days" (
	"member_id" uuid NOT NULL,
	"date" date NOT NULL,
	"is_period" boolean NOT NULL,
	"symptoms" "symptom"[] NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "cycle_days_member_id_date_pk" PRIMARY KEY("member_id","date")
);
--> statement-breakpoint
CREATE TABLE "cycle_logs" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"is_shared" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "cycle_days" ADD CONSTRAINT "cycle_days_member_id_cycle_logs_member_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."cycle_logs"("member_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cycle_logs" ADD CONSTRAINT "cycle_logs_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;