CREATE TABLE "absences" (
	"id" uuid PRIMARY KEY NOT NULL,
	"coach_id" uuid NOT NULL,
	"covering_coach_id" uuid NOT NULL,
	"first_date" date NOT NULL,
	"last_date" date NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "absence_has_other_cover" CHECK ("absences"."coach_id" <> "absences"."covering_coach_id")
);
--> statement-breakpoint
ALTER TABLE "absences" ADD CONSTRAINT "absences_coach_id_users_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "absences" ADD CONSTRAINT "absences_covering_coach_id_users_id_fk" FOREIGN KEY ("covering_coach_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "absences_coach_id_ends_at_index" ON "absences" USING btree ("coach_id","ends_at");--> statement-breakpoint
CREATE INDEX "absences_covering_coach_id_ends_at_index" ON "absences" USING btree ("covering_coach_id","ends_at");