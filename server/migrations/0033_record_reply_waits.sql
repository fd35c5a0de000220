ALTER TABLE "messages" ADD COLUMN "asked_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "messages_asked_at_index" ON "messages" USING btree ("asked_at") WHERE "messages"."asked_at" is not null;--> statement-breakpoint
-- A turn is a run of the member's messages and the reply after it. A plan update is no reply, and neither is a
-- message from a lead or admin to another coach's member.
WITH "turns" AS (
	SELECT m."id", m."member_id", m."is_from_member", m."sent_at",
		count(*) FILTER (WHERE NOT m."is_from_member") OVER (
			PARTITION BY m."member_id" ORDER BY m."sent_at" ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING
		) AS "turn"
	FROM "messages" m
	LEFT JOIN "users" s ON s."id" = m."sender_id"
	LEFT JOIN "member_profiles" p ON p."user_id" = m."member_id"
	WHERE m."plan_update" IS NULL AND (s."role" IN ('lead', 'admin') AND p."coach_id" <> s."id") IS NOT TRUE
), "waits" AS (
	SELECT "id", "is_from_member",
		min("sent_at") FILTER (WHERE "is_from_member") OVER (PARTITION BY "member_id", "turn") AS "asked_at"
	FROM "turns"
)
UPDATE "messages" SET "asked_at" = "waits"."asked_at"
FROM "waits"
WHERE "waits"."id" = "messages"."id" AND NOT "waits"."is_from_member" AND "waits"."asked_at" IS NOT NULL;
