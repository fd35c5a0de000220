CREATE TYPE "public"."role" AS ENUM('member', 'coach', 'lead', 'admin');--> statement-breakpoint
CREATE TYPE "public"."unit_system" AS ENUM('metric', 'imperial');--> statement-breakpoint
CREATE TYPE "public"."audit_event_type" AS ENUM('staff_joined', 'role_changed', 'coach_changed', 'cohort_changed');--> statement-breakpoint
CREATE TYPE "public"."payment_state" AS ENUM('pending', 'declined', 'paid');--> statement-breakpoint
CREATE TYPE "public"."product_id" AS ENUM('sorrel.monthly', 'sorrel.yearly');--> statement-breakpoint
CREATE TYPE "public"."subscription_event_type" AS ENUM('purchase_pending', 'purchase_declined', 'purchased', 'renewed', 'plan_changed', 'plan_change_scheduled', 'auto_renew_off', 'auto_renew_on', 'renewal_failed', 'refunded', 'complimentary_granted', 'complimentary_ended', 'access_ended');--> statement-breakpoint
CREATE TYPE "public"."subscription_state" AS ENUM('active', 'grace', 'expired');--> statement-breakpoint
CREATE TYPE "public"."post_state" AS ENUM('visible', 'held', 'reported', 'hidden');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('unkind', 'harmful_advice', 'spam', 'private_information', 'other');--> statement-breakpoint
CREATE TYPE "public"."device_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."session_kind" AS ENUM('weekly', 'onboarding');--> statement-breakpoint
CREATE TYPE "public"."habit_key" AS ENUM('water_ml', 'sleep_min', 'steps', 'weight_kg', 'mood_1_5');--> statement-breakpoint
CREATE TYPE "public"."habit_source" AS ENUM('manual', 'health', 'wearable');--> statement-breakpoint
CREATE TYPE "public"."media_kind" AS ENUM('form_check', 'progress_photo', 'message_image', 'content_video', 'content_cover', 'session_recording');--> statement-breakpoint
CREATE TYPE "public"."media_status" AS ENUM('uploading', 'ready', 'failed');--> statement-breakpoint
CREATE TYPE "public"."pose" AS ENUM('front', 'side', 'back');--> statement-breakpoint
CREATE TYPE "public"."submission_kind" AS ENUM('form_check', 'progress_photo');--> statement-breakpoint
CREATE TYPE "public"."submission_status" AS ENUM('uploading', 'pending', 'reviewed', 'failed');--> statement-breakpoint
CREATE TYPE "public"."exclusion_tag" AS ENUM('dairy', 'egg', 'gluten', 'peanut', 'tree_nut', 'soy', 'fish', 'shellfish', 'sesame', 'pork', 'meat', 'animal_products');--> statement-breakpoint
CREATE TYPE "public"."experience_level" AS ENUM('beginner', 'intermediate', 'advanced');--> statement-breakpoint
CREATE TYPE "public"."goal" AS ENUM('lose', 'maintain', 'gain', 'recomp');--> statement-breakpoint
CREATE TYPE "public"."notification_category" AS ENUM('plan', 'message', 'review', 'check_in', 'session', 'community', 'billing', 'member');--> statement-breakpoint
CREATE TYPE "public"."meal_slot" AS ENUM('breakfast', 'lunch', 'dinner', 'snack');--> statement-breakpoint
CREATE TYPE "public"."content_type" AS ENUM('workout', 'breathwork', 'meditation');--> statement-breakpoint
CREATE TYPE "public"."equipment" AS ENUM('mat', 'dumbbells', 'kettlebell', 'resistance_band', 'bench', 'pilates_ring');--> statement-breakpoint
CREATE TYPE "public"."pause_reason" AS ENUM('ill', 'away', 'other');--> statement-breakpoint
CREATE TYPE "public"."workout_style" AS ENUM('strength', 'pilates');--> statement-breakpoint
CREATE TABLE "password_reset_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "session_tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"parent_token_id" uuid,
	"access_token_hash" text NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"access_expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "session_tokens_accessTokenHash_unique" UNIQUE("access_token_hash"),
	CONSTRAINT "session_tokens_refreshTokenHash_unique" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_token_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"role" "role" NOT NULL,
	"display_name" text NOT NULL,
	"timezone" text NOT NULL,
	"units" "unit_system" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "audit_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"type" "audit_event_type" NOT NULL,
	"subject_id" uuid NOT NULL,
	"actor_id" uuid,
	"previous_role" "role",
	"role" "role",
	"previous_coach_id" uuid,
	"coach_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"role" "role" NOT NULL,
	"code_hash" text,
	"invited_by" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "staff_invitations_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "announced_states" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"state" "subscription_state" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "complimentary_grants" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"granted_by" uuid
);
--> statement-breakpoint
CREATE TABLE "subscription_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" integer GENERATED ALWAYS AS IDENTITY (sequence name "subscription_events_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"type" "subscription_event_type" NOT NULL,
	"product_id" "product_id",
	"ends_at" timestamp (3) with time zone,
	"actor_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"purchase_id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"purchase_token" text NOT NULL,
	"revision" bigint NOT NULL,
	"payment_state" "payment_state" NOT NULL,
	"product_id" "product_id" NOT NULL,
	"upcoming_product_id" "product_id",
	"period_id" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"is_auto_renewing" boolean NOT NULL,
	"renewal_failed_at" timestamp (3) with time zone,
	"revoked_at" timestamp (3) with time zone,
	"active_until" timestamp (3) with time zone,
	"access_ends_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "check_in_reminders" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"due_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "check_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"date" date NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"energy" integer NOT NULL,
	"hunger" integer NOT NULL,
	"stress" integer NOT NULL,
	"win" text NOT NULL,
	"question" text NOT NULL,
	"figures" jsonb NOT NULL,
	"replied_at" timestamp (3) with time zone,
	"replied_by" uuid,
	"reply" text,
	"target_change" jsonb,
	"meal_plan_range" jsonb,
	CONSTRAINT "check_ins_memberId_date_unique" UNIQUE("member_id","date"),
	CONSTRAINT "rating_range" CHECK (least("check_ins"."energy", "check_ins"."hunger", "check_ins"."stress") >= 1 and greatest("check_ins"."energy", "check_ins"."hunger", "check_ins"."stress") <= 5),
	CONSTRAINT "reply_has_time" CHECK (("check_ins"."reply" is null) = ("check_ins"."replied_at" is null))
);
--> statement-breakpoint
CREATE TABLE "confirmed_food_days" (
	"member_id" uuid NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "confirmed_food_days_member_id_date_pk" PRIMARY KEY("member_id","date")
);
--> statement-breakpoint
CREATE TABLE "staff_notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"author_id" uuid,
	"body" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "forum_blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	CONSTRAINT "forum_blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id"),
	CONSTRAINT "no_self_block" CHECK ("forum_blocks"."blocker_id" <> "forum_blocks"."blocked_id")
);
--> statement-breakpoint
CREATE TABLE "forum_held_terms" (
	"term" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "forum_likes" (
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "forum_likes_post_id_user_id_pk" PRIMARY KEY("post_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "forum_posts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"topic_id" uuid NOT NULL,
	"parent_id" uuid,
	"author_id" uuid,
	"body" text,
	"state" "post_state" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"published_at" timestamp (3) with time zone,
	"edited_at" timestamp (3) with time zone,
	"pinned_at" timestamp (3) with time zone,
	"flagged_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "forum_reports" (
	"post_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reason" "report_reason" NOT NULL,
	"details" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"is_resolved" boolean DEFAULT false NOT NULL,
	CONSTRAINT "forum_reports_post_id_reporter_id_pk" PRIMARY KEY("post_id","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "forum_suspensions" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"ends_at" timestamp (3) with time zone,
	"suspended_by" uuid
);
--> statement-breakpoint
CREATE TABLE "forum_topics" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"description" text NOT NULL,
	"position" integer NOT NULL,
	"is_staff_only" boolean NOT NULL,
	"is_archived" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"platform" "device_platform" NOT NULL,
	"session_id" uuid NOT NULL,
	CONSTRAINT "device_tokens_sessionId_unique" UNIQUE("session_id")
);
--> statement-breakpoint
CREATE TABLE "food_stems" (
	"stem" text PRIMARY KEY NOT NULL,
	"food_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "foods" (
	"ndb_number" text PRIMARY KEY NOT NULL,
	"description" text NOT NULL,
	"protein_g" double precision NOT NULL,
	"carbs_g" double precision NOT NULL,
	"fat_g" double precision NOT NULL,
	"has_alcohol" boolean NOT NULL,
	"portion_description" text,
	"portion_grams" double precision,
	"stems" text[] NOT NULL,
	"obscurity" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "group_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "session_kind" NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"duration_min" integer NOT NULL,
	"join_url" text NOT NULL,
	"host_id" uuid,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"cohort_id" uuid,
	"series_id" uuid,
	"series_date" date,
	"recording_id" uuid,
	"cancelled_at" timestamp (3) with time zone,
	"reminded_at" timestamp (3) with time zone,
	CONSTRAINT "group_sessions_cohortId_unique" UNIQUE("cohort_id"),
	CONSTRAINT "cohort_matches_kind" CHECK (("group_sessions"."kind" = 'onboarding') = ("group_sessions"."cohort_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "session_series" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"duration_min" integer NOT NULL,
	"join_url" text NOT NULL,
	"host_id" uuid,
	"local_time" text NOT NULL,
	"timezone" text NOT NULL,
	"next_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "habit_entries" (
	"member_id" uuid NOT NULL,
	"date" date NOT NULL,
	"habit_key" "habit_key" NOT NULL,
	"source" "habit_source" NOT NULL,
	"value" double precision,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "habit_entries_member_id_date_habit_key_source_pk" PRIMARY KEY("member_id","date","habit_key","source")
);
--> statement-breakpoint
CREATE TABLE "habit_goals" (
	"member_id" uuid NOT NULL,
	"habit_key" "habit_key" NOT NULL,
	"daily_goal" double precision NOT NULL,
	CONSTRAINT "habit_goals_member_id_habit_key_pk" PRIMARY KEY("member_id","habit_key")
);
--> statement-breakpoint
CREATE TABLE "health_connections" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"is_enabled" boolean NOT NULL,
	"last_synced_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"member_id" uuid NOT NULL,
	"habit_key" "habit_key" NOT NULL,
	"time" text NOT NULL,
	"is_enabled" boolean NOT NULL,
	CONSTRAINT "reminders_member_id_habit_key_pk" PRIMARY KEY("member_id","habit_key")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "macro_targets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"kcal" integer NOT NULL,
	"protein_g" integer NOT NULL,
	"carbs_g" integer NOT NULL,
	"fat_g" integer NOT NULL,
	"effective_from" date NOT NULL,
	"set_by" uuid,
	CONSTRAINT "macro_targets_memberId_effectiveFrom_unique" UNIQUE("member_id","effective_from"),
	CONSTRAINT "minimum_kcal" CHECK ("macro_targets"."kcal" >= 1200)
);
--> statement-breakpoint
CREATE TABLE "feedback" (
	"id" uuid PRIMARY KEY NOT NULL,
	"submission_id" uuid NOT NULL,
	"coach_id" uuid,
	"text" text NOT NULL,
	"at_seconds" double precision,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media_files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" "media_kind" NOT NULL,
	"status" "media_status" NOT NULL,
	"member_id" uuid,
	"uploaded_by" uuid,
	"submission_id" uuid,
	"pose" "pose",
	"is_attached" boolean NOT NULL,
	"storage_key" uuid NOT NULL,
	"width" integer,
	"height" integer,
	"duration_seconds" double precision,
	"upload_started_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "media_files_storageKey_unique" UNIQUE("storage_key"),
	CONSTRAINT "media_files_submissionId_pose_unique" UNIQUE("submission_id","pose")
);
--> statement-breakpoint
CREATE TABLE "media_submissions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"kind" "submission_kind" NOT NULL,
	"status" "submission_status" NOT NULL,
	"file_count" integer NOT NULL,
	"date" date NOT NULL,
	"note" text NOT NULL,
	"content_id" uuid,
	"exercise_name" text,
	"is_private" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "only_photos_are_private" CHECK ("media_submissions"."kind" = 'progress_photo' or not "media_submissions"."is_private")
);
--> statement-breakpoint
CREATE TABLE "intakes" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"age_years" integer NOT NULL,
	"height_cm" double precision NOT NULL,
	"start_weight_kg" double precision NOT NULL,
	"goal" "goal" NOT NULL,
	"activity_level" double precision NOT NULL,
	"experience_level" "experience_level" NOT NULL,
	"injuries" text NOT NULL,
	"exclusions" "exclusion_tag"[] NOT NULL,
	"disliked_ingredients" text[] NOT NULL,
	"is_pregnant_or_breastfeeding" boolean NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "member_profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"coach_id" uuid,
	"cohort_id" uuid,
	"plan_confirmed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "onboarding_cohorts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"coach_id" uuid,
	"capacity" integer NOT NULL,
	CONSTRAINT "capacity_range" CHECK ("onboarding_cohorts"."capacity" between 1 and 8)
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"sender_id" uuid,
	"is_from_member" boolean NOT NULL,
	"body" text NOT NULL,
	"image_id" uuid,
	"plan_update" jsonb,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"last_message_at" timestamp (3) with time zone NOT NULL,
	"waiting_since" timestamp (3) with time zone,
	"member_unread_count" integer DEFAULT 0 NOT NULL,
	"staff_unread_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"category" "notification_category" NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"path" text NOT NULL,
	"named_user_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "food_logs" (
	"member_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"date" date NOT NULL,
	"name" text NOT NULL,
	"grams" double precision,
	"protein_g" double precision NOT NULL,
	"carbs_g" double precision NOT NULL,
	"fat_g" double precision NOT NULL,
	"planned_slot" "meal_slot",
	"recipe_id" uuid,
	"servings" double precision,
	"is_deleted" boolean NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "food_logs_member_id_id_pk" PRIMARY KEY("member_id","id")
);
--> statement-breakpoint
CREATE TABLE "grocery_checks" (
	"member_id" uuid NOT NULL,
	"key" text NOT NULL,
	"is_checked" boolean NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "grocery_checks_member_id_key_pk" PRIMARY KEY("member_id","key")
);
--> statement-breakpoint
CREATE TABLE "grocery_lists" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"range_start" date NOT NULL,
	"range_end" date NOT NULL,
	"amounts" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "manual_grocery_items" (
	"member_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"is_checked" boolean NOT NULL,
	"is_deleted" boolean NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "manual_grocery_items_member_id_id_pk" PRIMARY KEY("member_id","id")
);
--> statement-breakpoint
CREATE TABLE "meal_plan_drafts" (
	"member_id" uuid NOT NULL,
	"date" date NOT NULL,
	"slot" "meal_slot" NOT NULL,
	"recipe_id" uuid,
	"servings" double precision,
	CONSTRAINT "meal_plan_drafts_member_id_date_slot_pk" PRIMARY KEY("member_id","date","slot"),
	CONSTRAINT "servings_with_recipe" CHECK (("meal_plan_drafts"."recipe_id" is null) = ("meal_plan_drafts"."servings" is null))
);
--> statement-breakpoint
CREATE TABLE "meal_plan_entries" (
	"member_id" uuid NOT NULL,
	"date" date NOT NULL,
	"slot" "meal_slot" NOT NULL,
	"recipe_id" uuid NOT NULL,
	"servings" double precision NOT NULL,
	"planned_kcal" integer NOT NULL,
	"is_flagged" boolean DEFAULT false NOT NULL,
	CONSTRAINT "meal_plan_entries_member_id_date_slot_pk" PRIMARY KEY("member_id","date","slot")
);
--> statement-breakpoint
CREATE TABLE "recipes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"slots" "meal_slot"[] NOT NULL,
	"prep_minutes" integer,
	"ingredients" jsonb NOT NULL,
	"steps" text[] NOT NULL,
	"exclusion_tags" "exclusion_tag"[] NOT NULL,
	"protein_g" double precision NOT NULL,
	"carbs_g" double precision NOT NULL,
	"fat_g" double precision NOT NULL,
	"has_typed_macros" boolean DEFAULT false NOT NULL,
	"is_archived" boolean DEFAULT false NOT NULL,
	"starter_title" text,
	CONSTRAINT "recipes_starterTitle_unique" UNIQUE("starter_title")
);
--> statement-breakpoint
CREATE TABLE "content_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"type" "content_type" NOT NULL,
	"workout_style" "workout_style",
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"duration_min" integer NOT NULL,
	"equipment" "equipment"[] NOT NULL,
	"exercises" jsonb NOT NULL,
	"breath_pattern" jsonb,
	"video_id" uuid,
	"cover_id" uuid,
	"is_archived" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "content_items_videoId_unique" UNIQUE("video_id"),
	CONSTRAINT "content_items_coverId_unique" UNIQUE("cover_id")
);
--> statement-breakpoint
CREATE TABLE "program_day_items" (
	"member_id" uuid NOT NULL,
	"date" date NOT NULL,
	"content_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"moved_from_date" date,
	CONSTRAINT "program_day_items_member_id_date_content_id_pk" PRIMARY KEY("member_id","date","content_id")
);
--> statement-breakpoint
CREATE TABLE "program_days" (
	"member_id" uuid NOT NULL,
	"date" date NOT NULL,
	"is_planned" boolean DEFAULT true NOT NULL,
	"is_paused" boolean DEFAULT false NOT NULL,
	"pause_reason" "pause_reason",
	CONSTRAINT "program_days_member_id_date_pk" PRIMARY KEY("member_id","date")
);
--> statement-breakpoint
CREATE TABLE "program_template_items" (
	"template_id" uuid NOT NULL,
	"day_index" integer NOT NULL,
	"content_id" uuid NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "program_template_items_pk" PRIMARY KEY("template_id","day_index","content_id")
);
--> statement-breakpoint
CREATE TABLE "program_templates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"week_count" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "workout_logs" (
	"member_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"date" date NOT NULL,
	"content_id" uuid NOT NULL,
	"completed_at" timestamp (3) with time zone NOT NULL,
	"rpe" integer,
	"duration_seconds" integer,
	"exercises" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"is_deleted" boolean NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "workout_logs_member_id_id_pk" PRIMARY KEY("member_id","id"),
	CONSTRAINT "rpe_range" CHECK ("workout_logs"."rpe" between 1 and 10)
);
--> statement-breakpoint
ALTER TABLE "password_reset_codes" ADD CONSTRAINT "password_reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_tokens" ADD CONSTRAINT "session_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_subject_id_users_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_previous_coach_id_users_id_fk" FOREIGN KEY ("previous_coach_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_coach_id_users_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_invitations" ADD CONSTRAINT "staff_invitations_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announced_states" ADD CONSTRAINT "announced_states_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "complimentary_grants" ADD CONSTRAINT "complimentary_grants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "complimentary_grants" ADD CONSTRAINT "complimentary_grants_granted_by_users_id_fk" FOREIGN KEY ("granted_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscription_events" ADD CONSTRAINT "subscription_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscription_events" ADD CONSTRAINT "subscription_events_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_in_reminders" ADD CONSTRAINT "check_in_reminders_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_replied_by_users_id_fk" FOREIGN KEY ("replied_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "confirmed_food_days" ADD CONSTRAINT "confirmed_food_days_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_notes" ADD CONSTRAINT "staff_notes_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_notes" ADD CONSTRAINT "staff_notes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "forum_blocks" ADD CONSTRAINT "forum_blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "forum_blocks" ADD CONSTRAINT "forum_blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "forum_likes" ADD CONSTRAINT "forum_likes_post_id_forum_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."forum_posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "forum_likes" ADD CONSTRAINT "forum_likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "forum_posts" ADD CONSTRAINT "forum_posts_topic_id_forum_topics_id_fk" FOREIGN KEY ("topic_id") REFERENCES "public"."forum_topics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "forum_posts" ADD CONSTRAINT "forum_posts_parent_id_forum_posts_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."forum_posts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "forum_posts" ADD CONSTRAINT "forum_posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "forum_reports" ADD CONSTRAINT "forum_reports_post_id_forum_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."forum_posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "forum_reports" ADD CONSTRAINT "forum_reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "forum_suspensions" ADD CONSTRAINT "forum_suspensions_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "forum_suspensions" ADD CONSTRAINT "forum_suspensions_suspended_by_users_id_fk" FOREIGN KEY ("suspended_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_sessions" ADD CONSTRAINT "group_sessions_host_id_users_id_fk" FOREIGN KEY ("host_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_sessions" ADD CONSTRAINT "group_sessions_cohort_id_onboarding_cohorts_id_fk" FOREIGN KEY ("cohort_id") REFERENCES "public"."onboarding_cohorts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_sessions" ADD CONSTRAINT "group_sessions_series_id_session_series_id_fk" FOREIGN KEY ("series_id") REFERENCES "public"."session_series"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_sessions" ADD CONSTRAINT "group_sessions_recording_id_media_files_id_fk" FOREIGN KEY ("recording_id") REFERENCES "public"."media_files"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_series" ADD CONSTRAINT "session_series_host_id_users_id_fk" FOREIGN KEY ("host_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "habit_entries" ADD CONSTRAINT "habit_entries_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "habit_goals" ADD CONSTRAINT "habit_goals_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "health_connections" ADD CONSTRAINT "health_connections_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "macro_targets" ADD CONSTRAINT "macro_targets_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "macro_targets" ADD CONSTRAINT "macro_targets_set_by_users_id_fk" FOREIGN KEY ("set_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_submission_id_media_submissions_id_fk" FOREIGN KEY ("submission_id") REFERENCES "public"."media_submissions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_coach_id_users_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_uploaded_by_users_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_submission_id_media_submissions_id_fk" FOREIGN KEY ("submission_id") REFERENCES "public"."media_submissions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_submissions" ADD CONSTRAINT "media_submissions_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "intakes" ADD CONSTRAINT "intakes_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "member_profiles" ADD CONSTRAINT "member_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "member_profiles" ADD CONSTRAINT "member_profiles_coach_id_users_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."users"("id") ON DELETE restrict ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "member_profiles" ADD CONSTRAINT "member_profiles_cohort_id_onboarding_cohorts_id_fk" FOREIGN KEY ("cohort_id") REFERENCES "public"."onboarding_cohorts"("id") ON DELETE restrict ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "onboarding_cohorts" ADD CONSTRAINT "onboarding_cohorts_coach_id_users_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_member_id_threads_member_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."threads"("member_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_image_id_media_files_id_fk" FOREIGN KEY ("image_id") REFERENCES "public"."media_files"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_named_user_id_users_id_fk" FOREIGN KEY ("named_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "food_logs" ADD CONSTRAINT "food_logs_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "food_logs" ADD CONSTRAINT "food_logs_recipe_id_recipes_id_fk" FOREIGN KEY ("recipe_id") REFERENCES "public"."recipes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grocery_checks" ADD CONSTRAINT "grocery_checks_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grocery_lists" ADD CONSTRAINT "grocery_lists_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "manual_grocery_items" ADD CONSTRAINT "manual_grocery_items_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meal_plan_drafts" ADD CONSTRAINT "meal_plan_drafts_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meal_plan_drafts" ADD CONSTRAINT "meal_plan_drafts_recipe_id_recipes_id_fk" FOREIGN KEY ("recipe_id") REFERENCES "public"."recipes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meal_plan_entries" ADD CONSTRAINT "meal_plan_entries_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meal_plan_entries" ADD CONSTRAINT "meal_plan_entries_recipe_id_recipes_id_fk" FOREIGN KEY ("recipe_id") REFERENCES "public"."recipes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "content_items" ADD CONSTRAINT "content_items_video_id_media_files_id_fk" FOREIGN KEY ("video_id") REFERENCES "public"."media_files"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "content_items" ADD CONSTRAINT "content_items_cover_id_media_files_id_fk" FOREIGN KEY ("cover_id") REFERENCES "public"."media_files"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "program_day_items" ADD CONSTRAINT "program_day_items_content_id_content_items_id_fk" FOREIGN KEY ("content_id") REFERENCES "public"."content_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "program_day_items" ADD CONSTRAINT "program_day_items_day_fk" FOREIGN KEY ("member_id","date") REFERENCES "public"."program_days"("member_id","date") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "program_days" ADD CONSTRAINT "program_days_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "program_template_items" ADD CONSTRAINT "program_template_items_template_id_program_templates_id_fk" FOREIGN KEY ("template_id") REFERENCES "public"."program_templates"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "program_template_items" ADD CONSTRAINT "program_template_items_content_id_content_items_id_fk" FOREIGN KEY ("content_id") REFERENCES "public"."content_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workout_logs" ADD CONSTRAINT "workout_logs_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workout_logs" ADD CONSTRAINT "workout_logs_content_id_content_items_id_fk" FOREIGN KEY ("content_id") REFERENCES "public"."content_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "session_tokens_session_id_index" ON "session_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_role_index" ON "users" USING btree ("role");--> statement-breakpoint
CREATE INDEX "users_created_at_id_index" ON "users" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "audit_events_created_at_id_index" ON "audit_events" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "audit_events_subject_id_index" ON "audit_events" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "subscription_events_user_id_sequence_index" ON "subscription_events" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "check_ins_member_id_submitted_at_id_index" ON "check_ins" USING btree ("member_id","submitted_at","id");--> statement-breakpoint
CREATE INDEX "check_ins_waiting_index" ON "check_ins" USING btree ("member_id","submitted_at") WHERE "check_ins"."replied_at" is null;--> statement-breakpoint
CREATE INDEX "staff_notes_member_id_created_at_id_index" ON "staff_notes" USING btree ("member_id","created_at","id");--> statement-breakpoint
CREATE INDEX "forum_blocks_blocked_id_index" ON "forum_blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "forum_likes_user_id_index" ON "forum_likes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "forum_posts_feed_index" ON "forum_posts" USING btree ("created_at","id") WHERE "forum_posts"."parent_id" is null;--> statement-breakpoint
CREATE INDEX "forum_posts_topic_index" ON "forum_posts" USING btree ("topic_id","created_at","id") WHERE "forum_posts"."parent_id" is null;--> statement-breakpoint
CREATE INDEX "forum_posts_replies_index" ON "forum_posts" USING btree ("parent_id","created_at","id") WHERE "forum_posts"."parent_id" is not null;--> statement-breakpoint
CREATE INDEX "forum_posts_pinned_index" ON "forum_posts" USING btree ("topic_id") WHERE "forum_posts"."pinned_at" is not null;--> statement-breakpoint
CREATE INDEX "forum_posts_flagged_index" ON "forum_posts" USING btree ("flagged_at","id") WHERE "forum_posts"."flagged_at" is not null;--> statement-breakpoint
CREATE INDEX "forum_posts_author_id_index" ON "forum_posts" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "forum_reports_reporter_id_index" ON "forum_reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "food_stems_trigram_index" ON "food_stems" USING gist ("stem" gist_trgm_ops);--> statement-breakpoint
CREATE INDEX "foods_stems_index" ON "foods" USING gin ("stems");--> statement-breakpoint
CREATE INDEX "group_sessions_starts_at_id_index" ON "group_sessions" USING btree ("starts_at","id");--> statement-breakpoint
CREATE INDEX "group_sessions_series_id_series_date_index" ON "group_sessions" USING btree ("series_id","series_date");--> statement-breakpoint
CREATE INDEX "feedback_submission_id_index" ON "feedback" USING btree ("submission_id");--> statement-breakpoint
CREATE INDEX "media_files_member_id_index" ON "media_files" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "media_files_uploaded_by_index" ON "media_files" USING btree ("uploaded_by");--> statement-breakpoint
CREATE INDEX "media_submissions_member_id_kind_created_at_id_index" ON "media_submissions" USING btree ("member_id","kind","created_at","id");--> statement-breakpoint
CREATE INDEX "media_submissions_queue_index" ON "media_submissions" USING btree ("submitted_at","id") WHERE "media_submissions"."status" = 'pending' and not "media_submissions"."is_private";--> statement-breakpoint
CREATE INDEX "member_profiles_coach_id_index" ON "member_profiles" USING btree ("coach_id");--> statement-breakpoint
CREATE INDEX "member_profiles_cohort_id_index" ON "member_profiles" USING btree ("cohort_id");--> statement-breakpoint
CREATE INDEX "messages_member_id_sent_at_id_index" ON "messages" USING btree ("member_id","sent_at","id");--> statement-breakpoint
CREATE INDEX "messages_unread_index" ON "messages" USING btree ("member_id") WHERE "messages"."read_at" is null;--> statement-breakpoint
CREATE INDEX "messages_sender_id_index" ON "messages" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "messages_image_id_index" ON "messages" USING btree ("image_id") WHERE "messages"."image_id" is not null;--> statement-breakpoint
CREATE INDEX "threads_last_message_at_member_id_index" ON "threads" USING btree ("last_message_at","member_id");--> statement-breakpoint
CREATE INDEX "threads_waiting_since_member_id_index" ON "threads" USING btree ("waiting_since","member_id") WHERE "threads"."waiting_since" is not null;--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_id_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_named_user_id_index" ON "notifications" USING btree ("named_user_id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "food_logs_member_id_date_planned_slot_index" ON "food_logs" USING btree ("member_id","date","planned_slot");--> statement-breakpoint
CREATE INDEX "meal_plan_entries_recipe_id_date_index" ON "meal_plan_entries" USING btree ("recipe_id","date");--> statement-breakpoint
CREATE UNIQUE INDEX "recipes_title_index" ON "recipes" USING btree (lower("title"));--> statement-breakpoint
CREATE INDEX "content_items_is_archived_created_at_id_index" ON "content_items" USING btree ("is_archived","created_at","id");--> statement-breakpoint
CREATE INDEX "program_days_paused_index" ON "program_days" USING btree ("member_id","date") WHERE "program_days"."is_paused";--> statement-breakpoint
CREATE INDEX "workout_logs_member_id_date_index" ON "workout_logs" USING btree ("member_id","date");--> statement-breakpoint
CREATE INDEX "workout_logs_member_id_completed_at_id_index" ON "workout_logs" USING btree ("member_id","completed_at","id");