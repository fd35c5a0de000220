-- The inputs hash has a new format. The backfill at the next start rebuilds the rows.
DELETE FROM "streak_checkpoints";--> statement-breakpoint
ALTER TABLE "streak_checkpoints" DROP CONSTRAINT "streak_checkpoints_pkey";--> statement-breakpoint
ALTER TABLE "streak_checkpoints" ADD CONSTRAINT "streak_checkpoints_member_id_last_date_pk" PRIMARY KEY("member_id","last_date");
