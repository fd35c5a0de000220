-- A path that matches no pattern keeps this default, which opens the notification list.
ALTER TABLE "notifications" ADD COLUMN "target" jsonb DEFAULT '{"kind": "notifications"}' NOT NULL;--> statement-breakpoint
UPDATE "notifications"
SET "target" = regexp_replace(lower("path"), conversions.path_pattern, conversions.target_template)::jsonb
FROM (VALUES
  ('^/settings$', '{"kind": "settings"}'),
  ('^/subscription$', '{"kind": "subscription"}'),
  ('^/today$', '{"kind": "today"}'),
  ('^/week$', '{"kind": "training_week"}'),
  ('^/meals$', '{"kind": "meals"}'),
  ('^/meals/plan\?date=(\d{4}-\d\d-\d\d)$', '{"kind": "meals", "date": "\1"}'),
  ('^/targets$', '{"kind": "macro_targets"}'),
  ('^/check-in$', '{"kind": "check_in_form"}'),
  ('^/check-ins/([0-9a-f-]{36})$', '{"kind": "check_in", "checkInId": "\1"}'),
  ('^/form-checks$', '{"kind": "form_checks"}'),
  ('^/submissions/([0-9a-f-]{36})$', '{"kind": "submission", "submissionId": "\1"}'),
  ('^/reviews$', '{"kind": "reviews"}'),
  ('^/messages$', '{"kind": "messages"}'),
  ('^/sessions$', '{"kind": "group_sessions"}'),
  ('^/sessions/([0-9a-f-]{36})$', '{"kind": "group_session", "sessionId": "\1"}'),
  ('^/community$', '{"kind": "community"}'),
  ('^/community/guidelines$', '{"kind": "community_guidelines"}'),
  ('^/community/posts/([0-9a-f-]{36})$', '{"kind": "post", "postId": "\1"}'),
  ('^/manage/moderation$', '{"kind": "moderation"}'),
  ('^/roster$', '{"kind": "roster"}'),
  ('^/members/([0-9a-f-]{36})$', '{"kind": "member", "memberId": "\1"}'),
  ('^/members/([0-9a-f-]{36})\?tab=plan$', '{"kind": "member_plan", "memberId": "\1"}'),
  ('^/members/([0-9a-f-]{36})/program$', '{"kind": "member_program", "memberId": "\1"}'),
  ('^/members/([0-9a-f-]{36})/messages$', '{"kind": "member_thread", "memberId": "\1"}'),
  ('^/members/([0-9a-f-]{36})/check-ins/([0-9a-f-]{36})$', '{"kind": "member_check_in", "memberId": "\1", "checkInId": "\2"}'),
  ('^/manage/team$', '{"kind": "team"}'),
  ('^/team/([0-9a-f-]{36})$', '{"kind": "team_member", "staffId": "\1"}')
) AS conversions (path_pattern, target_template)
WHERE lower("path") ~ conversions.path_pattern;--> statement-breakpoint
ALTER TABLE "notifications" ALTER COLUMN "target" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "notifications" DROP COLUMN "path";
