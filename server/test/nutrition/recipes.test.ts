import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { readStarterRecipes } from '../../src/db/nutritionData.js';
import { recipes } from '../../src/db/schema/nutrition.js';
import { startTestServer } from '../support/testServer.js';
import { createIngredient, createRecipeInput } from './fixtures.js';

const { createStaff, db } = await startTestServer();
const { api } = await createStaff('lead');
const { body: firstLoad } = await api.post('/starter-recipes');

const saveRecipe = (overrides, id = randomUUID()) =>
  api.put(`/recipes/${id}`).send(createRecipeInput(overrides));
const getCatalogIngredient = async (name) =>
  (await api.get('/ingredients')).body.find((ingredient) => ingredient.name === name);
const listRecipes = async (query) => (await api.get('/recipes').query(query)).body;

describe('loadStarterRecipes', () => {
  test('adds the starter library', async () => {
    expect(firstLoad.addedCount).toBe((await readStarterRecipes()).length);
  });

  test('computes tags from the ingredient table', async () => {
    const { items } = await listRecipes({ search: 'Ham and cheddar' });

    expect(items[0].exclusionTags).toEqual(['dairy', 'egg', 'gluten', 'pork', 'meat', 'animal_products']);
  });

  test('adds nothing the second time, even after a rename', async () => {
    const { items } = await listRecipes({ search: 'Berry protein cup' });
    await saveRecipe({ title: 'Renamed cup', version: items[0].version }, items[0].id).expect(200);

    expect((await api.post('/starter-recipes')).body.addedCount).toBe(0);
  });

  test('counts and adds a starter recipe that the library lacks', async () => {
    await db.delete(recipes).where(eq(recipes.title, 'Seitan fajitas'));

    expect((await api.get('/starter-recipes')).body).toEqual({ missingCount: 1 });
    expect((await api.post('/starter-recipes')).body).toEqual({ addedCount: 1 });
  });
});

describe('saveRecipe', () => {
  test('computes macros from the ingredients', async () => {
    const eggs = await getCatalogIngredient('eggs');

    const { body } = await saveRecipe({ servingMacros: null, ingredients: [{ ...eggs, quantity: 2 }] });

    expect(body).toMatchObject({ proteinG: 12.6, carbsG: 0.7, fatG: 9.5 });
  });

  test('follows the ingredients when one has no nutrition data', async () => {
    const chicken = await getCatalogIngredient('chicken breast');
    const createIngredients = (quantity) => [{ ...chicken, quantity }, createIngredient('salt', 1, 'tsp')];
    const { body: recipe } = await saveRecipe({ servingMacros: null, ingredients: createIngredients(150) });

    const { body } = await saveRecipe(
      { version: recipe.version, servingMacros: null, ingredients: createIngredients(50) },
      recipe.id,
    );

    expect([recipe.proteinG, body.proteinG]).toEqual([33.8, 11.3]);
  });

  test('takes the tags that the author gave an ingredient', async () => {
    const ingredients = [{ ...createIngredient('Butter, salted'), exclusionTags: ['dairy'] }];

    expect((await saveRecipe({ ingredients })).body.exclusionTags).toEqual(['dairy', 'animal_products']);
  });

  test('drops the tags of a removed ingredient', async () => {
    const { body: recipe } = await saveRecipe({
      ingredients: [createIngredient('millet'), createIngredient('feta cheese')],
    });

    const { body } = await saveRecipe({ version: recipe.version }, recipe.id);

    expect(body.exclusionTags).toEqual([]);
  });

  test('returns the reason for excluding the recipe in pregnancy', async () => {
    const { body } = await saveRecipe({ ingredients: [createIngredient('Cheese, brie')] });

    expect(body.pregnancyRisks).toEqual(['Cheese, brie']);
  });

  test('adds the tags of known ingredients to the typed ones', async () => {
    const { body } = await saveRecipe({ exclusionTags: ['soy'], ingredients: [createIngredient(' EGGS ')] });

    expect(body.exclusionTags).toEqual(['egg', 'soy', 'animal_products']);
  });

  test.each([
    [
      'an ingredient without an answer on its tags',
      { ingredients: [{ ...createIngredient('Butter, salted'), exclusionTags: undefined }] },
    ],
    ['a serving without calories', { servingMacros: { proteinG: 0, carbsG: 0, fatG: 0 } }],
    ['a serving with 900 g of carbs', { servingMacros: { proteinG: 0, carbsG: 900, fatG: 0 } }],
    ['a recipe without a slot', { slots: [] }],
  ])('refuses %s', async (_description, overrides) => {
    expect((await saveRecipe(overrides)).body.code).toBe('invalid_request');
  });

  test('refuses a stale copy and keeps the newer tag', async () => {
    const { id, title, version } = (await saveRecipe({})).body;
    await saveRecipe({ title, version, exclusionTags: ['peanut'] }, id).expect(200);

    const { body } = await saveRecipe({ title, version, prepMinutes: 20 }, id).expect(409);

    expect(body.code).toBe('edit_conflict');
    expect((await api.get(`/recipes/${id}`)).body.exclusionTags).toEqual(['peanut']);
  });

  test('keeps yieldServings and keepsDays when the input omits them', async () => {
    const { id, title, version } = (await saveRecipe({ yieldServings: 4, keepsDays: 3 })).body;

    const { body } = await saveRecipe({ title, version, prepMinutes: 20 }, id);

    expect(body).toMatchObject({ yieldServings: 4, keepsDays: 3 });
  });

  test('accepts a repeated create', async () => {
    const { body: recipe } = await saveRecipe({});

    expect((await saveRecipe({ title: recipe.title }, recipe.id)).body).toEqual(recipe);
  });

  test("refuses another recipe's title in any case", async () => {
    expect((await saveRecipe({ title: 'SEITAN FAJITAS' })).body.code).toBe('recipe_title_taken');
  });
});

describe('suggestIngredientTags', () => {
  test.each([
    [{ name: 'Butter, salted', ndbNumber: '01001' }, ['dairy', 'animal_products']],
    [{ name: 'Nuts, pecans', ndbNumber: '12142' }, ['tree_nut']],
    [{ name: 'spread', ndbNumber: '01001' }, ['dairy', 'animal_products']],
    [{ name: 'Seitan' }, ['gluten', 'soy']],
    [{ name: 'salt' }, []],
  ])('answers %o with %j', async (query, expectedTags) => {
    expect((await api.get('/ingredient-tags').query(query)).body).toEqual(expectedTags);
  });
});

describe('listRecipes', () => {
  test('continues in title order on the next page', async () => {
    const firstPage = await listRecipes({ limit: 2 });

    const secondPage = await listRecipes({ limit: 2, cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items]).toEqual((await listRecipes({ limit: 4 })).items);
  });

  test('filters by ingredient and slot', async () => {
    const { items } = await listRecipes({ search: 'Peeled Shrimp', slot: 'snack' });

    expect(items.map(({ title }) => title)).toEqual(['Shrimp cocktail with mango salsa']);
  });

  test('lists an archived recipe only among the archived', async () => {
    const { body: recipe } = await saveRecipe({});

    await api.patch(`/recipes/${recipe.id}`).send({ isArchived: true });

    expect((await listRecipes({ search: recipe.title })).items).toEqual([]);
    expect((await listRecipes({ status: 'archived' })).items).toMatchObject([{ id: recipe.id }]);
  });
});
