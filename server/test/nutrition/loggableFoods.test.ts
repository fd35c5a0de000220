import { describe, expect, test } from 'vitest';
import { readLabelledQueries } from '../../bench/foodSearch/queries.js';
import { getFoodIndex } from '../../src/db/foodCatalog.js';
import { findFoods } from '../../src/domain/nutrition/foodSearch/findFoods.js';
import { loadStarterRecipes } from '../../src/services/nutrition/recipeLibrary.js';
import { startTestServer } from '../support/testServer.js';

const [{ context, createMember }, index] = await Promise.all([startTestServer(), getFoodIndex()]);
await loadStarterRecipes(context);
const member = await createMember();

const searchFoods = async (search) =>
  (await member.api.get('/food-search').query({ search }).expect(200)).body;
const listFoods = async (search) =>
  (await searchFoods(search)).results.filter(({ source }) => source !== 'recipe');
const listFirstNames = async (search) => (await listFoods(search)).slice(0, 3).map(({ name }) => name);

describe('ranking', () => {
  test('puts the expected food in the first three for 95% of the labelled queries', async () => {
    const queries = await readLabelledQueries();

    const misses = queries.filter(
      ({ query, expected_description }) =>
        !findFoods(index, query)
          .matches.slice(0, 3)
          .some(({ food }) => new RegExp(expected_description, 'i').test(food.description)),
    );

    expect(misses.length, misses.map(({ query }) => query).join()).toBeLessThan(queries.length * 0.05);
  });

  test('offers both meanings of a word that differs between Britain and America', async () => {
    expect(await listFirstNames('chips')).toEqual(expect.arrayContaining(['Potato chips', 'French fries']));
  });

  test('offers each part of a combination that no food covers', async () => {
    expect(await listFirstNames('banana with custard')).toEqual(
      expect.arrayContaining(['Banana, raw', 'Custard']),
    );
  });

  test.each([
    ['strawberry yoghurt', 'Fruit yogurt'],
    ['vanilla yogurt', 'Yogurt, flavors other than fruit'],
  ])('matches the flavor of "%s" to the generic variety', async (search, expectedName) => {
    expect((await listFoods(search))[0].name).toBe(expectedName);
  });

  test('finds a two-word name that is typed as one word', async () => {
    expect((await listFoods('meatloaf'))[0].name).toBe('Meat loaf');
  });

  test('finds a one-word name that is typed as two words', async () => {
    expect((await listFoods('jelly beans'))[0].name).toMatch(/jellybeans/i);
  });

  test('falls back to the reference foods for a raw ingredient', async () => {
    const [food] = await listFoods('raw chicken breast');

    expect(food).toMatchObject({ source: 'ingredient', name: expect.stringMatching(/breast.*raw/) });
  });

  test('names the brand that a food was found by', async () => {
    expect((await listFoods('sprite'))[0].brand).toBe('Sprite');
  });

  test('leads with two recipes when many match', async () => {
    const { results } = await searchFoods('salad');

    expect(results.slice(0, 3).map(({ source }) => source)).toEqual(['recipe', 'recipe', 'everyday']);
  });

  test.each(['%', 'qqqzzzxxx', "'; --", 'the', '🍌'])('finds nothing for "%s"', async (search) => {
    expect((await searchFoods(search)).results).toEqual([]);
  });
});

describe('servings', () => {
  test.each([
    ['banana', '1 banana', 126],
    ['2 eggs', '2 eggs', 100],
    ['150g chicken', '150 g', 150],
    ['a glass of wine', '1 glass', 180],
  ])('resolves "%s" to %s', async (search, label, grams) => {
    expect((await listFoods(search))[0].serving).toMatchObject({ label, grams });
  });

  test('reads no amount from a number that is part of a name', async () => {
    expect((await searchFoods('three bean salad')).amount).toBeNull();
  });

  test('scales fiber to the serving', async () => {
    const [{ per100g, serving }] = await listFoods('200 g lentils');

    expect(serving.fiberG).toBeCloseTo(per100g.fiberG * 2);
    expect(serving.fiberG).toBeGreaterThan(10);
  });

  test("derives a recipe's fiber from its ingredients", async () => {
    const [recipe] = (await searchFoods('bean chili')).results;

    expect(recipe.source).toBe('recipe');
    expect(recipe.serving.fiberG).toBeGreaterThan(8);
  });

  test('includes the calories of alcohol', async () => {
    expect((await listFoods('100 g vodka'))[0]).toMatchObject({ hasAlcohol: true, serving: { kcal: 234 } });
  });
});

test.each([
  ['2 cups of brocoli', 'broccoli'],
  ['peanutbutter', 'peanut butter'],
  ['7up', '7 up'],
  ['cantelope', 'cantaloupe'],
  ['avoc', null],
  ['courgette', null],
])('reports the correction of "%s" as %s', async (search, expectedCorrection) => {
  expect((await searchFoods(search)).correctedQuery).toBe(expectedCorrection);
});

test('shows no survey code or unclosed parenthesis in a name or a portion', () => {
  const foods = new Set(
    [...index.vocabulary.values()].flatMap((entry) => entry.foods.map(({ food }) => food)),
  );

  const texts = [...foods].flatMap(({ name, portions }) => [name, ...portions.map(({ unit }) => unit)]);

  expect(texts.filter((text) => /\bNFS\b|\bNS\b|Guideline|^$|\([^)]*$/.test(text))).toEqual([]);
});
