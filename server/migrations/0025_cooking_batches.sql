CREATE TYPE "public"."meal_status" AS ENUM('planned', 'eating_out', 'skipped');--> statement-breakpoint
CREATE TYPE "public"."meal_variety" AS ENUM('simple', 'varied');--> statement-breakpoint
CREATE TYPE "public"."recipe_rating" AS ENUM('love', 'not_again');--> statement-breakpoint
CREATE TABLE "cooking_preferences" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"household_size" integer NOT NULL,
	"weeknight_minutes" integer NOT NULL,
	"shopping_weekday" integer,
	"variety" "meal_variety" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "meal_adjustments" (
	"member_id" uuid NOT NULL,
	"date" date NOT NULL,
	"slot" "meal_slot" NOT NULL,
	"status" "meal_status" NOT NULL,
	"reduced_servings" double precision,
	"recipe_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "meal_adjustments_member_id_date_slot_pk" PRIMARY KEY("member_id","date","slot")
);
--> statement-breakpoint
CREATE TABLE "recipe_ratings" (
	"member_id" uuid NOT NULL,
	"recipe_id" uuid NOT NULL,
	"rating" "recipe_rating",
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "recipe_ratings_member_id_recipe_id_pk" PRIMARY KEY("member_id","recipe_id")
);
--> statement-breakpoint
ALTER TABLE "meal_plan_drafts" ADD COLUMN "batch_group_id" uuid;--> statement-breakpoint
ALTER TABLE "meal_plan_entries" ADD COLUMN "batch_group_id" uuid;--> statement-breakpoint
ALTER TABLE "meal_plan_entries" ADD COLUMN "diner_count" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "cooking_preferences" ADD CONSTRAINT "cooking_preferences_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meal_adjustments" ADD CONSTRAINT "meal_adjustments_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meal_adjustments" ADD CONSTRAINT "meal_adjustments_recipe_id_recipes_id_fk" FOREIGN KEY ("recipe_id") REFERENCES "public"."recipes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipe_ratings" ADD CONSTRAINT "recipe_ratings_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipe_ratings" ADD CONSTRAINT "recipe_ratings_recipe_id_recipes_id_fk" FOREIGN KEY ("recipe_id") REFERENCES "public"."recipes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "meal_plan_entries_batch_group_id_recipe_revision_id_index" ON "meal_plan_entries" USING btree ("batch_group_id","recipe_revision_id");