CREATE TABLE "access_gaps" (
	"member_id" uuid NOT NULL,
	"first_date" date NOT NULL,
	"last_date" date NOT NULL,
	CONSTRAINT "access_gaps_member_id_first_date_pk" PRIMARY KEY("member_id","first_date")
);
--> statement-breakpoint
ALTER TABLE "content_items" ADD COLUMN "revisions" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "access_gaps" ADD CONSTRAINT "access_gaps_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
-- Rebuilds the gaps that have closed from the subscription history. A gap closes at an event that gives
-- access. It opens at the last `access_ended` event since the previous such event or, when no job recorded
-- one, at the end of access that the earlier events imply.
WITH "access_starts" AS (
	SELECT "user_id", "sequence", "created_at",
		lag("sequence", 1, 0) OVER (PARTITION BY "user_id" ORDER BY "sequence") AS "previous_sequence"
	FROM "subscription_events"
	WHERE "type" IN ('purchased', 'renewed', 'plan_changed', 'complimentary_granted') AND "ends_at" > "created_at"
), "gaps" AS (
	SELECT "user_id", "created_at" AS "closed_at", coalesce(
		(
			SELECT "ends_at" FROM "subscription_events" AS "event"
			WHERE "event"."user_id" = "start"."user_id" AND "type" = 'access_ended'
				AND "event"."sequence" BETWEEN "start"."previous_sequence" AND "start"."sequence"
			ORDER BY "event"."sequence" DESC LIMIT 1
		),
		greatest(
			(
				-- The last event of the latest store period. A refund or a failed renewal leaves the end of
				-- access unknown (another purchase, the store's own grace deadline), so neither implies a gap.
				SELECT CASE
					WHEN "type" IN ('refunded', 'renewal_failed') THEN 'infinity'
					WHEN "type" = 'auto_renew_off' THEN greatest("ends_at", "created_at")
					ELSE "ends_at" + interval '168 hours'
				END
				FROM "subscription_events" AS "event"
				WHERE "event"."user_id" = "start"."user_id" AND "event"."sequence" < "start"."sequence"
					AND "product_id" IS NOT NULL AND "type" NOT IN ('purchase_pending', 'purchase_declined')
				ORDER BY "ends_at" DESC, "event"."sequence" DESC LIMIT 1
			),
			(
				SELECT coalesce("ends_at", "created_at") FROM "subscription_events" AS "event"
				WHERE "event"."user_id" = "start"."user_id" AND "event"."sequence" < "start"."sequence"
					AND "type" IN ('complimentary_granted', 'complimentary_ended')
				ORDER BY "event"."sequence" DESC LIMIT 1
			)
		)
	) AS "opened_at"
	FROM "access_starts" AS "start"
)
INSERT INTO "access_gaps" ("member_id", "first_date", "last_date")
SELECT "user_id",
	(("opened_at" + interval '1 millisecond') AT TIME ZONE coalesce("zone"."name", 'UTC'))::date,
	max(("closed_at" AT TIME ZONE coalesce("zone"."name", 'UTC'))::date)
FROM "gaps"
JOIN "users" ON "users"."id" = "user_id"
-- PostgreSQL can lack a time zone name that the phone reported.
LEFT JOIN pg_timezone_names AS "zone" ON "zone"."name" = "users"."timezone"
WHERE "opened_at" <= "closed_at"
GROUP BY 1, 2;
