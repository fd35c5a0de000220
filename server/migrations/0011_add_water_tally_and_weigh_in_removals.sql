CREATE TABLE "removed_weigh_ins" (
	"member_id" uuid NOT NULL,
	"date" date NOT NULL,
	"value" double precision NOT NULL,
	CONSTRAINT "removed_weigh_ins_member_id_date_value_pk" PRIMARY KEY("member_id","date","value")
);
--> statement-breakpoint
ALTER TABLE "habit_entries" ADD COLUMN "tally" jsonb;--> statement-breakpoint
ALTER TABLE "removed_weigh_ins" ADD CONSTRAINT "removed_weigh_ins_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;