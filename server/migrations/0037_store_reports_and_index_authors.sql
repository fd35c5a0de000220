CREATE TABLE "stored_reports" (
	"key" text PRIMARY KEY NOT NULL,
	"figures" jsonb NOT NULL,
	"calculated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "messages_sender_id_index";--> statement-breakpoint
CREATE INDEX "audit_events_actor_id_index" ON "audit_events" USING btree ("actor_id") WHERE "audit_events"."actor_id" is not null;--> statement-breakpoint
CREATE INDEX "audit_events_previous_coach_id_index" ON "audit_events" USING btree ("previous_coach_id") WHERE "audit_events"."previous_coach_id" is not null;--> statement-breakpoint
CREATE INDEX "audit_events_coach_id_index" ON "audit_events" USING btree ("coach_id") WHERE "audit_events"."coach_id" is not null;--> statement-breakpoint
CREATE INDEX "subscription_events_actor_id_index" ON "subscription_events" USING btree ("actor_id") WHERE "subscription_events"."actor_id" is not null;--> statement-breakpoint
CREATE INDEX "check_ins_replied_by_index" ON "check_ins" USING btree ("replied_by") WHERE "check_ins"."replied_by" is not null;--> statement-breakpoint
CREATE INDEX "staff_notes_author_id_index" ON "staff_notes" USING btree ("author_id") WHERE "staff_notes"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "group_sessions_weekly_index" ON "group_sessions" USING btree ("starts_at","id") WHERE "group_sessions"."kind" = 'weekly';--> statement-breakpoint
CREATE INDEX "group_sessions_host_id_index" ON "group_sessions" USING btree ("host_id") WHERE "group_sessions"."host_id" is not null;--> statement-breakpoint
CREATE INDEX "group_sessions_recording_id_index" ON "group_sessions" USING btree ("recording_id") WHERE "group_sessions"."recording_id" is not null;--> statement-breakpoint
CREATE INDEX "macro_targets_set_by_index" ON "macro_targets" USING btree ("set_by") WHERE "macro_targets"."set_by" is not null;--> statement-breakpoint
CREATE INDEX "feedback_coach_id_index" ON "feedback" USING btree ("coach_id") WHERE "feedback"."coach_id" is not null;--> statement-breakpoint
CREATE INDEX "onboarding_cohorts_coach_id_index" ON "onboarding_cohorts" USING btree ("coach_id") WHERE "onboarding_cohorts"."coach_id" is not null;--> statement-breakpoint
CREATE INDEX "messages_sender_id_asked_at_index" ON "messages" USING btree ("sender_id","asked_at");