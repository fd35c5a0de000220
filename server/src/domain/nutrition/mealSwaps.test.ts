import { describe, expect, test } from 'vitest';
import { calculateSwapRange, findSwapOptions, rankMealOptions, refitPortion } from './mealSwaps.js';

const NO_RESTRICTIONS = { exclusions: [], dislikedIngredients: [] };
const MACROS_500_KCAL = { proteinG: 40, carbsG: 40, fatG: 20 };
const meal = { slot: 'lunch', recipeId: 'current', plannedKcal: 500, ...MACROS_500_KCAL };

function createRecipe(id, overrides = {}) {
  return {
    id,
    title: id,
    slots: ['lunch'],
    exclusionTags: [],
    ingredients: [],
    ...MACROS_500_KCAL,
    ...overrides,
  };
}

describe('calculateSwapRange', () => {
  test('spans 10% on either side of the planned calories', () => {
    expect(calculateSwapRange(500)).toEqual({ minKcal: 450, maxKcal: 550 });
  });
});

describe('refitPortion', () => {
  test.each([
    ['keeps servings that are still within 10%', 420, 1.25],
    ['takes the quarter serving closest to plannedKcal', 648, 0.75],
    ['stops at a quarter serving', 4000, 0.25],
    ['stops at four servings', 40, 4],
  ])('%s', (_description, recipeKcal, expectedServings) => {
    const recipe = { proteinG: 0, carbsG: recipeKcal / 4, fatG: 0 };
    expect(refitPortion(recipe, { servings: 1.25, plannedKcal: 485 }).servings).toBe(expectedServings);
  });
});

describe('findSwapOptions', () => {
  test('scales servings in quarters to fit the range', () => {
    const recipe = createRecipe('small', { proteinG: 32, carbsG: 32, fatG: 16 });
    expect(findSwapOptions(meal, [recipe], NO_RESTRICTIONS)).toMatchObject([{ servings: 1.25, kcal: 500 }]);
  });

  test('omits a recipe that no quarter serving fits', () => {
    const recipe = createRecipe('large', { proteinG: 0, carbsG: 300, fatG: 0 });
    expect(findSwapOptions(meal, [recipe], NO_RESTRICTIONS)).toEqual([]);
  });

  test('measures the range from the planned calories after an earlier swap', () => {
    const swappedMeal = { ...meal, carbsG: 52 };
    const recipe = createRecipe('590 kcal', { carbsG: 62.5 });
    expect(findSwapOptions(swappedMeal, [recipe], NO_RESTRICTIONS)).toEqual([]);
  });

  test.each([
    ['the current recipe', createRecipe('current')],
    ['a recipe for another slot', createRecipe('other', { slots: ['dinner'] })],
    ['an excluded recipe', createRecipe('other', { exclusionTags: ['dairy'] })],
  ])('omits %s', (_description, recipe) => {
    expect(findSwapOptions(meal, [recipe], { ...NO_RESTRICTIONS, exclusions: ['dairy'] })).toEqual([]);
  });

  test('lists the closest macros first', () => {
    const recipes = [
      createRecipe('far', { proteinG: 10, carbsG: 70 }),
      createRecipe('near', { proteinG: 38, carbsG: 42 }),
    ];
    const options = findSwapOptions(meal, recipes, NO_RESTRICTIONS);
    expect(options.map((option) => option.recipe.id)).toEqual(['near', 'far']);
  });
});

describe('rankMealOptions', () => {
  const otherMeals = ['breakfast', 'dinner', 'snack'].map((slot) => ({ slot, ...MACROS_500_KCAL }));
  const lowProteinRecipe = createRecipe('low protein', { proteinG: 0, carbsG: 100, fatG: 0 });

  test('fills the remaining calories when the remaining protein is out of reach', () => {
    const target = { proteinG: 245, carbsG: 120, fatG: 60 };
    expect(
      rankMealOptions({ slot: 'lunch', target, otherMeals }, [lowProteinRecipe], NO_RESTRICTIONS),
    ).toMatchObject([{ kcal: 500 }]);
  });

  test('offers one serving when there is no target', () => {
    expect(
      rankMealOptions({ slot: 'lunch', target: null, otherMeals }, [lowProteinRecipe], NO_RESTRICTIONS),
    ).toMatchObject([{ servings: 1 }]);
  });
});
