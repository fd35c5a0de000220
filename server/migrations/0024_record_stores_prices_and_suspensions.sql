CREATE TYPE "public"."price_phase" AS ENUM('trial', 'introductory', 'standard');--> statement-breakpoint
CREATE TYPE "public"."store" AS ENUM('app_store', 'play_store');--> statement-breakpoint
CREATE TYPE "public"."suspension" AS ENUM('paused', 'on_hold');--> statement-breakpoint
ALTER TYPE "public"."subscription_event_type" ADD VALUE 'trial_started';--> statement-breakpoint
ALTER TYPE "public"."subscription_event_type" ADD VALUE 'trial_converted';--> statement-breakpoint
ALTER TYPE "public"."subscription_event_type" ADD VALUE 'paused';--> statement-breakpoint
ALTER TYPE "public"."subscription_event_type" ADD VALUE 'on_hold';--> statement-breakpoint
ALTER TYPE "public"."subscription_event_type" ADD VALUE 'resumed';--> statement-breakpoint
CREATE TABLE "subscription_periods" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"purchase_id" text,
	"period_id" text,
	"revision" bigint,
	"product_id" "product_id" NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"refunded_at" timestamp (3) with time zone,
	"store" "store",
	"is_sandbox" boolean DEFAULT false NOT NULL,
	"billing_period" text,
	"price_phase" "price_phase",
	"currency_code" text,
	"price_micros" bigint,
	CONSTRAINT "subscription_periods_purchaseId_periodId_unique" UNIQUE("purchase_id","period_id")
);
--> statement-breakpoint
ALTER TABLE "announced_states" ADD COLUMN "suspension" "suspension";--> statement-breakpoint
ALTER TABLE "complimentary_grants" ADD COLUMN "last_date" date;--> statement-breakpoint
ALTER TABLE "subscription_events" ADD COLUMN "last_date" date;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD COLUMN "store" "store";--> statement-breakpoint
ALTER TABLE "subscriptions" ADD COLUMN "is_sandbox" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD COLUMN "billing_period" text;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD COLUMN "price_phase" "price_phase";--> statement-breakpoint
ALTER TABLE "subscriptions" ADD COLUMN "currency_code" text;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD COLUMN "price_micros" bigint;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD COLUMN "period_starts_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD COLUMN "renewal_price_micros" bigint;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD COLUMN "suspension" "suspension";--> statement-breakpoint
ALTER TABLE "subscriptions" ADD COLUMN "resumes_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD COLUMN "trial_notice_period_id" text;--> statement-breakpoint
ALTER TABLE "subscription_periods" ADD CONSTRAINT "subscription_periods_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "subscription_periods_user_id_starts_at_index" ON "subscription_periods" USING btree ("user_id","starts_at");--> statement-breakpoint
-- A grant ends at midnight in the member's time zone at that time. Reading the date 12 hours earlier gives
-- the chosen day also for a member who has travelled since. PostgreSQL can lack a time zone name.
UPDATE "complimentary_grants"
SET "last_date" = (("ends_at" - interval '12 hours') AT TIME ZONE coalesce("zone"."name", 'UTC'))::date
FROM "users" LEFT JOIN pg_timezone_names AS "zone" ON "zone"."name" = "users"."timezone"
WHERE "users"."id" = "user_id";--> statement-breakpoint
ALTER TABLE "complimentary_grants" ALTER COLUMN "last_date" SET NOT NULL;--> statement-breakpoint
UPDATE "subscription_events"
SET "last_date" = (("ends_at" - interval '12 hours') AT TIME ZONE coalesce("zone"."name", 'UTC'))::date
FROM "users" LEFT JOIN pg_timezone_names AS "zone" ON "zone"."name" = "users"."timezone"
WHERE "users"."id" = "user_id" AND "type" = 'complimentary_granted';--> statement-breakpoint
-- The current period of each paid subscription. The next snapshot fills in its store and price.
INSERT INTO "subscription_periods"
	("user_id", "purchase_id", "period_id", "revision", "product_id", "billing_period", "starts_at", "expires_at", "refunded_at")
SELECT "user_id", "purchase_id", "period_id", "revision", "product_id", "billing_period",
	"expires_at" - "billing_period"::interval, "expires_at", "revoked_at"
FROM (
	SELECT "user_id", "purchase_id", "period_id", "revision", "product_id", "expires_at", "revoked_at",
		CASE "product_id" WHEN 'sorrel.yearly' THEN 'P1Y' ELSE 'P1M' END AS "billing_period"
	FROM "subscriptions" WHERE "payment_state" = 'paid'
) AS "current_periods";--> statement-breakpoint
-- The earlier periods, from the events that started them.
INSERT INTO "subscription_periods" ("user_id", "product_id", "billing_period", "starts_at", "expires_at", "refunded_at")
SELECT "user_id", "product_id", "billing_period", least("created_at", "ends_at" - "billing_period"::interval), "ends_at",
	(
		SELECT min("created_at") FROM "subscription_events" AS "refund"
		WHERE "refund"."user_id" = "start"."user_id" AND "refund"."type" = 'refunded' AND "refund"."ends_at" = "start"."ends_at"
	)
FROM (
	SELECT "user_id", "product_id", "created_at", "ends_at",
		CASE "product_id" WHEN 'sorrel.yearly' THEN 'P1Y' ELSE 'P1M' END AS "billing_period"
	FROM "subscription_events"
	WHERE "type" IN ('purchased', 'renewed', 'plan_changed') AND "product_id" IS NOT NULL AND "ends_at" IS NOT NULL
) AS "start"
WHERE NOT EXISTS (
	SELECT FROM "subscriptions"
	WHERE "subscriptions"."user_id" = "start"."user_id" AND "payment_state" = 'paid' AND "expires_at" = "start"."ends_at"
);
