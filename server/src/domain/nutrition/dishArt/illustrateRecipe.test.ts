import { describe, expect, test } from 'vitest';
import { readStarterRecipes } from '../../../db/nutritionData.js';
import { chooseDishKind } from './dishKinds.js';
import { listFoods } from './foods.js';
import { illustrateRecipe } from './illustrateRecipe.js';

const starterRecipes = await readStarterRecipes();
const macrosPerUnit = { proteinG: 0.2, carbsG: 0.1, fatG: 0 };
const createIngredients = (...names) =>
  names.map((name) => ({ name, quantity: 100, unit: 'g', aisle: 'other', macrosPerUnit }));

describe('listFoods', () => {
  test.each([
    ['Fish, salmon, Atlantic, wild, raw', { shape: 'fillet' }],
    ['Fish, tuna, light, canned in oil', { shape: 'flake' }],
    ['Broccoli, cooked, boiled, drained, without salt', { shape: 'floret' }],
    ['Rice, brown, long-grain, cooked', { texture: 'rice' }],
    ['Soup, stock, chicken, home-prepared', { role: 'sauce' }],
    ['Peanut butter, smooth style', { role: 'drizzle' }],
    ['house special', { role: 'protein', shape: 'chunk' }],
  ])('shows "%s" as %o', (name, expectedAppearance) => {
    expect(listFoods(createIngredients(name))).toMatchObject([expectedAppearance]);
  });

  test.each(['Oil, olive, salad or cooking', 'salt and pepper', 'whey protein powder'])(
    'hides "%s"',
    (name) => {
      expect(listFoods(createIngredients(name))).toEqual([]);
    },
  );
});

describe('chooseDishKind', () => {
  test.each([
    ['strawberry smoothie', ['strawberries'], 'glass'],
    ['strawberry smoothie bowl', ['strawberries'], 'sweetBowl'],
    ['turkey taco bowl', ['rice', 'ground turkey'], 'composedBowl'],
    ["mom's special", ['spaghetti', 'ground beef'], 'pasta'],
    ["mom's special", ['bread', 'avocado'], 'openCarriers'],
    ["mom's special", ['salmon', 'potatoes'], 'composedPlate'],
  ])('serves "%s" of %j as %s', (title, names, expectedKind) => {
    expect(chooseDishKind(title, listFoods(createIngredients(...names)))).toBe(expectedKind);
  });
});

describe('illustrateRecipe', () => {
  test('gives each starter recipe a picture of its own', () => {
    expect(new Set(starterRecipes.map(illustrateRecipe)).size).toBe(starterRecipes.length);
  });

  test('gives equal recipes equal pictures', () => {
    expect(illustrateRecipe(starterRecipes[0])).toBe(illustrateRecipe(structuredClone(starterRecipes[0])));
  });

  test.each([
    'bowl',
    'bites',
    'dip',
    'omelette',
    'shake',
    'parfait',
    'toast',
    'pancakes',
    'burger',
    'skewers',
    'hash',
    'soup',
    'tacos',
    'risotto',
    'tray bake',
    'wrap',
    'dinner',
  ])('draws "%s" with no visible ingredient and with 40', (title) => {
    const manyIngredients = starterRecipes.flatMap(({ ingredients }) => ingredients).slice(0, 40);

    for (const ingredients of [createIngredients('salt'), manyIngredients]) {
      expect(illustrateRecipe({ title, ingredients })).not.toMatch(/NaN|undefined|Infinity/);
    }
  });

  test("copies none of the recipe's text", () => {
    expect(
      illustrateRecipe({ title: '<image>', ingredients: createIngredients('<image> rice') }),
    ).not.toContain('<image');
  });
});
