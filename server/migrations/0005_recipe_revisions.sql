CREATE TABLE "recipe_revisions" (
	"id" text PRIMARY KEY NOT NULL,
	"recipe_id" uuid NOT NULL,
	"title" text NOT NULL,
	"prep_minutes" integer,
	"ingredients" jsonb NOT NULL,
	"steps" text[] NOT NULL,
	"exclusion_tags" "exclusion_tag"[] NOT NULL,
	"protein_g" double precision NOT NULL,
	"carbs_g" double precision NOT NULL,
	"fat_g" double precision NOT NULL
);
--> statement-breakpoint
ALTER TABLE "meal_plan_entries" ADD COLUMN "recipe_revision_id" text;--> statement-breakpoint
ALTER TABLE "meal_plan_entries" ADD COLUMN "previous_recipe_id" uuid;--> statement-breakpoint
ALTER TABLE "meal_plan_entries" DROP COLUMN "is_flagged";--> statement-breakpoint
ALTER TABLE "meal_plan_drafts" ADD COLUMN "planned_kcal" integer;--> statement-breakpoint
ALTER TABLE "meal_plan_drafts" ADD COLUMN "base_recipe_id" uuid;--> statement-breakpoint

-- Each published meal takes its recipe as it is now.
INSERT INTO "recipe_revisions"
SELECT id, id, title, prep_minutes, ingredients, steps, exclusion_tags, protein_g, carbs_g, fat_g
FROM "recipes" WHERE id IN (SELECT recipe_id FROM "meal_plan_entries");--> statement-breakpoint
UPDATE "meal_plan_entries" SET "recipe_revision_id" = "recipe_id";--> statement-breakpoint

-- A meal that was eaten before its recipe was edited takes the title and macros of its food log.
WITH eaten AS MATERIALIZED (
	SELECT gen_random_uuid()::text AS revision_id, food_logs.*
	FROM "food_logs"
	JOIN "recipes" ON recipes.id = food_logs.recipe_id
	JOIN "meal_plan_entries" AS entries ON (entries.member_id, entries.date, entries.slot, entries.recipe_id)
		= (food_logs.member_id, food_logs.date, food_logs.planned_slot, food_logs.recipe_id)
	WHERE NOT food_logs.is_deleted AND greatest(
		abs(food_logs.protein_g - recipes.protein_g * food_logs.servings),
		abs(food_logs.carbs_g - recipes.carbs_g * food_logs.servings),
		abs(food_logs.fat_g - recipes.fat_g * food_logs.servings)
	) > 0.5
), revisions AS (
	INSERT INTO "recipe_revisions"
	SELECT revision_id, recipe_id, name, prep_minutes, ingredients, steps, exclusion_tags,
		eaten.protein_g / servings, eaten.carbs_g / servings, eaten.fat_g / servings
	FROM eaten JOIN "recipes" ON recipes.id = eaten.recipe_id
)
UPDATE "meal_plan_entries" AS entries SET "recipe_revision_id" = eaten.revision_id
FROM eaten
WHERE (entries.member_id, entries.date, entries.slot) = (eaten.member_id, eaten.date, eaten.planned_slot);--> statement-breakpoint

UPDATE "meal_plan_drafts" AS drafts SET
	"planned_kcal" = (
		SELECT round((4 * protein_g + 4 * carbs_g + 9 * fat_g) * drafts.servings)
		FROM "recipes" WHERE id = drafts.recipe_id
	),
	"base_recipe_id" = (
		SELECT recipe_id FROM "meal_plan_entries" AS entries
		WHERE (entries.member_id, entries.date, entries.slot) = (drafts.member_id, drafts.date, drafts.slot)
	);--> statement-breakpoint

ALTER TABLE "meal_plan_entries" ALTER COLUMN "recipe_revision_id" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "recipe_revisions" ADD CONSTRAINT "recipe_revisions_recipe_id_recipes_id_fk" FOREIGN KEY ("recipe_id") REFERENCES "public"."recipes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meal_plan_drafts" ADD CONSTRAINT "meal_plan_drafts_base_recipe_id_recipes_id_fk" FOREIGN KEY ("base_recipe_id") REFERENCES "public"."recipes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meal_plan_entries" ADD CONSTRAINT "meal_plan_entries_recipe_revision_id_recipe_revisions_id_fk" FOREIGN KEY ("recipe_revision_id") REFERENCES "public"."recipe_revisions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meal_plan_entries" ADD CONSTRAINT "meal_plan_entries_previous_recipe_id_recipes_id_fk" FOREIGN KEY ("previous_recipe_id") REFERENCES "public"."recipes"("id") ON DELETE no action ON UPDATE no action;
