CREATE TABLE "stored_report_members" (
	"report_id" integer NOT NULL,
	"group_key" text NOT NULL,
	"member_created_at" timestamp (3) with time zone NOT NULL,
	"member_id" uuid NOT NULL,
	"date" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "stored_report_members_pk" PRIMARY KEY("report_id","group_key","member_created_at","member_id")
);
--> statement-breakpoint
DROP INDEX "subscription_periods_currency_code_expires_at_index";--> statement-breakpoint
-- These results have no stored members.
DELETE FROM "stored_reports";--> statement-breakpoint
ALTER TABLE "stored_reports" DROP CONSTRAINT "stored_reports_pkey";--> statement-breakpoint
ALTER TABLE "stored_reports" ADD COLUMN "id" integer PRIMARY KEY NOT NULL GENERATED ALWAYS AS IDENTITY (sequence name "stored_reports_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1);--> statement-breakpoint
ALTER TABLE "stored_report_members" ADD CONSTRAINT "stored_report_members_report_id_stored_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."stored_reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stored_report_members" ADD CONSTRAINT "stored_report_members_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "stored_report_members_member_id_index" ON "stored_report_members" USING btree ("member_id");