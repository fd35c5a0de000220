ALTER TABLE "member_profiles" ADD COLUMN "is_coach_chosen" boolean DEFAULT false NOT NULL;--> statement-breakpoint
-- A coach counts as chosen when the member's latest assignment was a coach change away from the cohort's host.
UPDATE "member_profiles" AS profile SET "is_coach_chosen" = true
WHERE profile."coach_id" IS NOT NULL
  AND profile."coach_id" IS DISTINCT FROM (SELECT "coach_id" FROM "onboarding_cohorts" WHERE "id" = profile."cohort_id")
  AND (
    SELECT "type" FROM "audit_events"
    WHERE "subject_id" = profile."user_id" AND "type" IN ('coach_changed', 'cohort_changed')
    ORDER BY "created_at" DESC LIMIT 1
  ) = 'coach_changed';
