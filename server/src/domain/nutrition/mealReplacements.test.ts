import { expect, test } from 'vitest';
import { findReplacement } from './mealReplacements.js';

const NO_RESTRICTIONS = { exclusions: [], dislikedIngredients: [] };
const MACROS_500_KCAL = { proteinG: 40, carbsG: 40, fatG: 20 };
const meal = { date: '2027-01-14', slot: 'lunch', recipeId: 'current', plannedKcal: 500, ...MACROS_500_KCAL };

function findReplacementId(recipeIds, stewDates) {
  const recipes = recipeIds.map((id) => ({
    id,
    title: id,
    slots: ['lunch'],
    exclusionTags: [],
    ingredients: [],
    steps: [],
    ...MACROS_500_KCAL,
  }));
  const uses = stewDates.map((date) => ({ date, recipeId: 'stew' }));
  return findReplacement(meal, uses, recipes, NO_RESTRICTIONS)?.recipe.id;
}

test('omits a recipe that the same day already has', () => {
  expect(findReplacementId(['stew'], ['2027-01-14'])).toBeUndefined();
});

test('omits a recipe with three uses in the same seven days', () => {
  expect(findReplacementId(['stew'], ['2027-01-11', '2027-01-12', '2027-01-17'])).toBeUndefined();
});

test('accepts a recipe whose three uses span more than seven days', () => {
  expect(findReplacementId(['stew'], ['2027-01-10', '2027-01-12', '2027-01-17'])).toBe('stew');
});

test('prefers the less used of two equally close recipes', () => {
  expect(findReplacementId(['stew', 'salad'], ['2027-01-13'])).toBe('salad');
});
