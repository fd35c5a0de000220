CREATE TYPE "public"."email_code_purpose" AS ENUM('confirmation', 'password_reset');--> statement-breakpoint
CREATE TYPE "public"."email_status" AS ENUM('unconfirmed', 'confirmed', 'released');--> statement-breakpoint
CREATE TYPE "public"."revocation_reason" AS ENUM('password_changed', 'account_deleted');--> statement-breakpoint
ALTER TYPE "public"."audit_event_type" ADD VALUE 'email_confirmed';--> statement-breakpoint
CREATE TABLE "email_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"purpose" "email_code_purpose" NOT NULL,
	"email" text NOT NULL,
	"is_sent" boolean DEFAULT false NOT NULL,
	"is_used" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "email_codes_user_id_purpose_unique" UNIQUE("user_id","purpose")
);
--> statement-breakpoint
CREATE TABLE "known_devices" (
	"user_id" uuid NOT NULL,
	"key_hash" text NOT NULL,
	"last_seen_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "known_devices_user_id_key_hash_pk" PRIMARY KEY("user_id","key_hash")
);
--> statement-breakpoint
CREATE TABLE "revoked_tokens" (
	"refresh_token_hash" text PRIMARY KEY NOT NULL,
	"reason" "revocation_reason" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "email_codes" ADD CONSTRAINT "email_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "known_devices" ADD CONSTRAINT "known_devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
DROP TABLE "password_reset_codes";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "email_status" "email_status" DEFAULT 'unconfirmed' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "is_email_prompt_due" boolean DEFAULT false NOT NULL;--> statement-breakpoint
-- Staff addresses were proven by an invitation code or entered by the operator. Every other account is prompted.
UPDATE "users" SET "email_status" = 'confirmed'
WHERE "role" <> 'member'
	OR "id" IN (SELECT "subject_id" FROM "audit_events" WHERE "type"::text IN ('staff_joined', 'role_changed'));--> statement-breakpoint
UPDATE "users" SET "is_email_prompt_due" = true WHERE "email_status" = 'unconfirmed';--> statement-breakpoint
ALTER TABLE "users" DROP CONSTRAINT "users_email_unique";--> statement-breakpoint
CREATE UNIQUE INDEX "users_email_holder_index" ON "users" USING btree ("email") WHERE "users"."email_status" <> 'released';--> statement-breakpoint
CREATE INDEX "users_email_index" ON "users" USING btree ("email");
