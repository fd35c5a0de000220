ALTER TABLE "session_series" ALTER COLUMN "next_date" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "group_sessions" ADD COLUMN "overridden_fields" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
-- A field that differs from the series is taken as edited on that session alone.
UPDATE "group_sessions" AS s SET "overridden_fields" = array_remove(ARRAY[
	CASE WHEN s."title" <> t."title" THEN 'title' END,
	CASE WHEN s."description" <> t."description" THEN 'description' END,
	CASE WHEN s."duration_min" <> t."duration_min" THEN 'durationMin' END,
	CASE WHEN s."join_url" <> t."join_url" THEN 'joinUrl' END,
	CASE WHEN s."starts_at" <> (s."series_date" + t."local_time"::time) AT TIME ZONE "zone"."name" THEN 'startsAt' END
], NULL)
FROM "session_series" AS t
-- PostgreSQL can lack a time zone name that the phone reported.
LEFT JOIN pg_timezone_names AS "zone" ON "zone"."name" = t."timezone"
WHERE t."id" = s."series_id";--> statement-breakpoint
-- A user who left the team no longer hosts what is still to come.
UPDATE "session_series" SET "host_id" = NULL
WHERE "host_id" IN (SELECT "id" FROM "users" WHERE "role" = 'member');--> statement-breakpoint
UPDATE "group_sessions" SET "host_id" = NULL
WHERE "starts_at" > now() AND "host_id" IN (SELECT "id" FROM "users" WHERE "role" = 'member');
