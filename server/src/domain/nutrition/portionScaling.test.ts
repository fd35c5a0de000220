import { expect, test } from 'vitest';
import { createPortion } from './portions.js';
import { enlargePortions } from './portionScaling.js';

const RECIPE_400_KCAL = { proteinG: 25, carbsG: 75, fatG: 0 };

const listServings = (servings, factor) =>
  enlargePortions(
    servings.map((count) => createPortion(RECIPE_400_KCAL, count)),
    factor,
  ).map((portion) => portion.servings);

test('carries the rounding error over, so that the day grows by the factor', () => {
  expect(listServings([1, 1, 1, 1, 1], 1.1)).toEqual([1, 1.25, 1, 1.25, 1]);
});

test('stops at the largest allowed portion', () => {
  expect(listServings([4], 1.5)).toEqual([4]);
});
