-- Typed macros move onto the ingredients, so that each recipe keeps its figures and they add up.
-- Ingredients without data share the remainder. Without such a remainder, the others scale to fit.
WITH amounts AS (
	SELECT recipes.id, position, ingredient, macro, typed_grams,
		(ingredient ->> 'quantity')::float8 AS quantity,
		(ingredient -> 'macrosPerUnit' ->> macro)::float8 AS grams_per_unit
	FROM "recipes",
		jsonb_array_elements(ingredients) WITH ORDINALITY AS elements (ingredient, position),
		LATERAL (VALUES ('proteinG', protein_g), ('carbsG', carbs_g), ('fatG', fat_g)) AS macros (macro, typed_grams)
	WHERE has_typed_macros
), totals AS (
	SELECT *,
		coalesce(sum(grams_per_unit * quantity) OVER recipe_macro, 0) AS known_grams,
		count(*) FILTER (WHERE grams_per_unit IS NULL) OVER recipe_macro AS unknown_count,
		count(*) OVER recipe_macro AS ingredient_count
	FROM amounts
	WINDOW recipe_macro AS (PARTITION BY id, macro)
), fitted AS (
	SELECT id, position, ingredient || jsonb_build_object('macrosPerUnit', jsonb_object_agg(macro, CASE
		WHEN unknown_count > 0 AND typed_grams >= known_grams
			THEN coalesce(grams_per_unit, (typed_grams - known_grams) / unknown_count / quantity)
		WHEN known_grams > 0 THEN coalesce(grams_per_unit, 0) * typed_grams / known_grams
		ELSE typed_grams / ingredient_count / quantity
	END)) AS ingredient
	FROM totals
	GROUP BY id, position, ingredient
)
UPDATE "recipes" SET "ingredients" = (
	SELECT jsonb_agg(ingredient ORDER BY position) FROM fitted WHERE fitted.id = recipes.id
)
WHERE has_typed_macros;--> statement-breakpoint
ALTER TABLE "recipes" DROP COLUMN "has_typed_macros";--> statement-breakpoint
ALTER TABLE "recipes" ADD COLUMN "is_unsafe_in_pregnancy" boolean DEFAULT false NOT NULL;--> statement-breakpoint

-- An ingredient of the ingredient table takes the table's tags. Any other stays unanswered.
WITH catalog (tags, names) AS (VALUES
	('["meat", "animal_products"]'::jsonb, ARRAY['chicken breast', 'chicken thighs', 'lean ground turkey', 'sliced turkey breast',
		'extra-lean ground beef', 'beef sirloin steak']),
	('["pork", "meat", "animal_products"]'::jsonb, ARRAY['pork tenderloin', 'lean ham']),
	('["fish", "animal_products"]'::jsonb, ARRAY['salmon fillet', 'smoked salmon', 'cod fillet', 'canned tuna']),
	('["shellfish", "animal_products"]'::jsonb, ARRAY['peeled shrimp']),
	('["egg", "animal_products"]'::jsonb, ARRAY['eggs', 'egg whites']),
	('["dairy", "animal_products"]'::jsonb, ARRAY['nonfat greek yogurt', 'cottage cheese', 'feta cheese', 'parmesan cheese',
		'mozzarella cheese', 'cheddar cheese', 'ricotta cheese', 'low-fat milk',
		'whey protein powder']),
	('["soy"]'::jsonb, ARRAY['soy milk', 'soy protein powder', 'textured soy protein', 'extra-firm tofu',
		'silken tofu', 'tempeh', 'shelled edamame', 'gluten-free tamari']),
	('["tree_nut"]'::jsonb, ARRAY['almond milk', 'almonds', 'walnuts', 'cashews', 'almond butter']),
	('["gluten", "soy"]'::jsonb, ARRAY['seitan', 'white miso']),
	('[]'::jsonb, ARRAY['green peas', 'sweet corn', 'green lentils', 'red lentils', 'canned chickpeas',
		'canned black beans', 'canned white beans', 'canned kidney beans', 'chickpea flour',
		'gluten-free oats', 'brown rice', 'jasmine rice', 'quinoa', 'rice noodles',
		'corn tortillas', 'rice cakes', 'popcorn kernels', 'sweet potatoes', 'potatoes',
		'spinach', 'kale', 'broccoli', 'cauliflower', 'bell peppers', 'onions', 'scallions',
		'garlic', 'fresh ginger', 'cherry tomatoes', 'crushed tomatoes', 'cucumbers', 'carrots',
		'zucchini', 'mushrooms', 'asparagus', 'green beans', 'red cabbage', 'bok choy',
		'romaine lettuce', 'arugula', 'butternut squash', 'brussels sprouts', 'avocados',
		'bananas', 'apples', 'blueberries', 'strawberries', 'raspberries', 'mango chunks',
		'pitted cherries', 'pineapple', 'peaches', 'pears', 'oranges', 'lemons', 'limes',
		'medjool dates', 'parsley', 'cilantro', 'basil', 'dill', 'mint', 'olive oil',
		'chia seeds', 'hemp hearts', 'pumpkin seeds', 'coconut milk', 'maple syrup',
		'cocoa powder', 'salsa', 'mustard', 'balsamic vinegar', 'sriracha', 'olives',
		'vegetable broth', 'baking powder', 'cinnamon', 'cumin', 'smoked paprika', 'curry powder',
		'chili powder', 'dried oregano']),
	('["peanut"]'::jsonb, ARRAY['jarred lupini beans', 'peanut butter']),
	('["sesame"]'::jsonb, ARRAY['hummus', 'sesame oil', 'tahini']),
	('["gluten"]'::jsonb, ARRAY['whole-wheat pasta', 'couscous', 'soba noodles', 'whole-wheat bread', 'whole-wheat wraps',
		'whole-wheat pitas']),
	('["animal_products"]'::jsonb, ARRAY['honey'])
)
UPDATE "recipes" SET "ingredients" = (
	SELECT jsonb_agg(
		ingredient || jsonb_strip_nulls(jsonb_build_object('exclusionTags', tags)) ORDER BY position
	)
	FROM jsonb_array_elements(ingredients) WITH ORDINALITY AS elements (ingredient, position)
	LEFT JOIN catalog ON lower(regexp_replace(trim(ingredient ->> 'name'), '\s+', ' ', 'g')) = ANY (names)
);--> statement-breakpoint

-- The next start reloads the USDA foods, with their groups.
TRUNCATE "foods";--> statement-breakpoint
ALTER TABLE "foods" ADD COLUMN "food_group" text NOT NULL;
