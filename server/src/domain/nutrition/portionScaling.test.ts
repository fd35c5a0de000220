import { describe, expect, test } from 'vitest';
import { calculateTotals } from './planning/dayPortions.js';
import { createPortion } from './portions.js';
import { calculateMinServings, rescalePortions } from './portionScaling.js';

const RECIPE_400_KCAL = { proteinG: 25, carbsG: 75, fatG: 0 };
const createTarget = (kcal) => calculateTotals([createPortion(RECIPE_400_KCAL, kcal / 400)]);

function rescaleServings(servings, previousKcal, nextKcal, day = {}) {
  const portions = servings.map((count) => createPortion(RECIPE_400_KCAL, count));
  return rescalePortions(
    { portions, fixedMeals: [], isStarted: false, ...day },
    { previous: createTarget(previousKcal), next: createTarget(nextKcal) },
  ).map((portion) => portion.servings);
}

describe('rescalePortions', () => {
  test('enlarges as few portions as reach a higher target', () => {
    expect(rescaleServings([1, 1, 1, 1], 1600, 1800)).toEqual([1, 1, 1.25, 1.25]);
  });

  test('reduces portions for a lower target', () => {
    expect(rescaleServings([1, 1, 1, 1], 1600, 1500)).toEqual([1, 1, 1, 0.75]);
  });

  test('leaves a day that already meets the next target', () => {
    expect(rescaleServings([1, 1, 1.25, 1.25], 1600, 1800)).toEqual([1, 1, 1.25, 1.25]);
  });

  test('makes up for the meals that cannot change', () => {
    const fixedMeals = [RECIPE_400_KCAL, RECIPE_400_KCAL];
    expect(rescaleServings([1, 1], 1600, 1800, { fixedMeals })).toEqual([1.25, 1.25]);
  });

  test('keeps the proportion of a day with only some meals', () => {
    expect(rescaleServings([1], 1600, 2000)).toEqual([1.25]);
  });

  test('stops at the largest allowed portion', () => {
    expect(rescaleServings([4], 1600, 2400)).toEqual([4]);
  });
});

test.each([
  ['60% of a large meal', 'dinner', 2, 1.25],
  ['250 kcal of a small meal', 'lunch', 1, 0.75],
  ['all of a meal under 250 kcal', 'breakfast', 0.5, 0.5],
  ['at least 60% of a snack', 'snack', 0.75, 0.5],
])('calculateMinServings keeps %s', (_title, slot, servings, expectedServings) => {
  expect(calculateMinServings(slot, createPortion(RECIPE_400_KCAL, servings))).toBe(expectedServings);
});
