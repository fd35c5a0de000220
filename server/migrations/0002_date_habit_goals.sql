-- The dates of earlier changes were not recorded, so a stored goal keeps applying to all past dates.
ALTER TABLE "habit_goals" ADD COLUMN "effective_from" date DEFAULT '1970-01-01' NOT NULL;--> statement-breakpoint
ALTER TABLE "habit_goals" ALTER COLUMN "effective_from" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "habit_goals" DROP CONSTRAINT "habit_goals_member_id_habit_key_pk";--> statement-breakpoint
ALTER TABLE "habit_goals" ADD CONSTRAINT "habit_goals_member_id_habit_key_effective_from_pk" PRIMARY KEY("member_id","habit_key","effective_from");
