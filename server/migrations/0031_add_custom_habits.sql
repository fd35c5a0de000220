CREATE TYPE "public"."custom_habit_kind" AS ENUM('yes_no', 'count');--> statement-breakpoint
CREATE TABLE "custom_habits" (
	"id" text PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"title" text NOT NULL,
	"kind" "custom_habit_kind" NOT NULL,
	"unit" text NOT NULL,
	"is_assigned" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "custom_habits" ADD CONSTRAINT "custom_habits_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "custom_habits_member_id_index" ON "custom_habits" USING btree ("member_id");--> statement-breakpoint
ALTER TABLE "habit_entries" ALTER COLUMN "habit_key" SET DATA TYPE text;--> statement-breakpoint
ALTER TABLE "habit_goals" ALTER COLUMN "habit_key" SET DATA TYPE text;--> statement-breakpoint
ALTER TABLE "reminders" ALTER COLUMN "habit_key" SET DATA TYPE text;--> statement-breakpoint
DROP TYPE "public"."habit_key";--> statement-breakpoint
ALTER TABLE "habit_goals" ADD COLUMN "weekdays" smallint[] DEFAULT '{0,1,2,3,4,5,6}' NOT NULL;--> statement-breakpoint
ALTER TABLE "habit_goals" ADD COLUMN "is_stopped" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "reminders" ADD COLUMN "is_name_shown" boolean DEFAULT false NOT NULL;--> statement-breakpoint
-- A type change discards the column's statistics.
ANALYZE "habit_entries";
