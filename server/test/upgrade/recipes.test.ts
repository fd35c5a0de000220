import { randomUUID } from 'node:crypto';
import { isNotNull } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { readStarterRecipes } from '../../src/db/nutritionData.js';
import { recipes } from '../../src/db/schema/nutrition.js';
import { calculateRecipeMacros } from '../../src/domain/nutrition/recipeIngredients.js';
import { startUpgradedServer } from './upgradedServer.js';

const TYPED_MACROS = { proteinG: 40, carbsG: 30, fatG: 10 };
const createIngredient = (name, quantity, macrosPerUnit = null) => ({
  name,
  quantity,
  unit: 'g',
  aisle: 'other',
  macrosPerUnit,
});
const createChicken = (quantity) =>
  createIngredient('Chicken  Breast', quantity, { proteinG: 0.225, carbsG: 0, fatG: 0.026 });

const VERSION_1_RECIPES = [
  ['no nutrition data', [createIngredient('Butter, salted', 10), createIngredient('millet', 60)]],
  ['a remainder for an ingredient without data', [createChicken(100), createIngredient('sauce', 0.01)]],
  ['less than its ingredients', [createChicken(400), createIngredient('salt', 1)]],
  ['data on every ingredient', [createChicken(100)]],
].map(([title, ingredients]) => ({ id: randomUUID(), title, ingredients }));

const { db, signInDemoUser } = await startUpgradedServer(async (client) => {
  for (const { id, title, ingredients } of VERSION_1_RECIPES) {
    await client.query(
      `insert into recipes (id, title, slots, ingredients, steps, exclusion_tags, protein_g, carbs_g, fat_g, has_typed_macros)
       values ($1, $2, '{lunch}', $3, '{}', '{sesame}', $4, $5, $6, true)`,
      [id, title, JSON.stringify(ingredients), ...Object.values(TYPED_MACROS)],
    );
  }
});
const { api } = await signInDemoUser('avery');
const getRecipe = async ({ id }) => (await api.get(`/recipes/${id}`)).body;

test.each(VERSION_1_RECIPES)(
  'moves typed macros onto the ingredients of a recipe with $title',
  async (recipe) => {
    expect(calculateRecipeMacros((await getRecipe(recipe)).ingredients)).toEqual(TYPED_MACROS);
  },
);

test('tags an ingredient of the table, and leaves any other unanswered', async () => {
  const { ingredients } = await getRecipe(VERSION_1_RECIPES[1]);

  expect(ingredients.map(({ exclusionTags }) => exclusionTags)).toEqual([
    ['meat', 'animal_products'],
    undefined,
  ]);
});

test.each(VERSION_1_RECIPES)(
  'keeps the macros and tags of a recipe with $title through a save',
  async (recipe) => {
    const stored = await getRecipe(recipe);
    const ingredients = stored.ingredients.map((ingredient) => ({ exclusionTags: [], ...ingredient }));

    const { body } = await api.put(`/recipes/${recipe.id}`).send({ ...stored, ingredients });

    expect(body).toMatchObject({ ...TYPED_MACROS, exclusionTags: expect.arrayContaining(['sesame']) });
  },
);

test.each(['ingredients', 'keepsDays'])('gives a starter recipe the %s of a new load', async (field) => {
  const starterRecipes = await readStarterRecipes();
  const storedRecipes = await db.select().from(recipes).where(isNotNull(recipes.starterTitle));

  expect(storedRecipes).toHaveLength(90);
  for (const recipe of storedRecipes) {
    expect(recipe[field]).toEqual(starterRecipes.find(({ title }) => title === recipe.title)[field]);
  }
});

test('reloads the USDA foods with their groups', async () => {
  const { body } = await api.get('/ingredient-tags').query({ name: 'spread', ndbNumber: '01001' });

  expect(body).toContain('dairy');
});
