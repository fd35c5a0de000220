import { describe, expect, test } from 'vitest';
import { calculateKcal } from '../../src/domain/nutrition/macros.js';
import { startTestServer } from '../support/testServer.js';

const { createMember } = await startTestServer();
const member = await createMember();

const searchFoods = async (search) => (await member.api.get('/foods').query({ search }).expect(200)).body;

describe('searchFoods', () => {
  test.each([
    ['egg', /^Egg, whole, raw/],
    ['bananas', /^Bananas, raw/],
    ['chicken breast', /^Chicken, broiler.*breast, skinless/],
    ['greek yoghurt', /^Yogurt, Greek, plain/],
    ['brocoli', /^Broccoli, raw/],
    ['oats', /^Oats$/],
    ['slamon', /^Fish, salmon/],
    ['  BLUEBERRY ', /^Blueberries, raw/],
    ['avoc', /^Avocados, raw/],
    ['watermelon', /^Watermelon, raw/],
    ['butter', /^Butter, salted/],
    ['prawns', /^Crustaceans, shrimp/],
    ['coffee', /^Beverages, coffee, brewed/],
  ])('ranks the common food in the first three results for "%s"', async (search, expectedDescription) => {
    const foods = await searchFoods(search);

    expect(foods.slice(0, 3).map(({ description }) => description)).toContainEqual(
      expect.stringMatching(expectedDescription),
    );
  });

  test.each(['%', 'qqqzzzxxx', "'; --"])('finds nothing for "%s"', async (search) => {
    expect(await searchFoods(search)).toEqual([]);
  });

  test('counts the alcohol in red wine as carbs', async () => {
    const [wine] = await searchFoods('red wine');

    expect({ kcal: Math.round(calculateKcal(wine)), hasAlcohol: wine.hasAlcohol }).toEqual({
      kcal: 85,
      hasAlcohol: true,
    });
  });

  test('leaves the carbs of root beer as USDA lists them', async () => {
    const [rootBeer] = await searchFoods('root beer');

    expect(rootBeer).toMatchObject({ carbsG: 10.6, hasAlcohol: false });
  });
});
