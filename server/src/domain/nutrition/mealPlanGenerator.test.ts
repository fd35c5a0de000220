import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { readStarterRecipes } from '../../db/nutritionData.js';
import { EXCLUSION_TAGS, MEAL_SLOTS } from '../enums.js';
import { calculateKcal } from './macros.js';
import { generateMealPlan } from './mealPlanGenerator.js';
import { findTargetMisses } from './mealPlanTolerance.js';
import { sumMacros } from './portions.js';

const recipes = (await readStarterRecipes()).map((recipe) => ({ ...recipe, id: recipe.title }));
const TARGET = { kcal: 1659, proteinG: 140, carbsG: 171, fatG: 46 };

function planWeek({ target = TARGET, exclusions = [], dislikedIngredients = [], ...overrides } = {}) {
  return generateMealPlan({
    dailyTargets: Array(7).fill(target),
    recipes,
    restrictions: { exclusions, dislikedIngredients },
    ...overrides,
  });
}

function listMissedNutrients(meals, target) {
  const macros = sumMacros(meals);
  return findTargetMisses({ ...macros, kcal: calculateKcal(macros) }, target).map((miss) => miss.nutrient);
}

const listRecipeIds = (week) => week.flat().map((meal) => meal.recipe.id);

describe('generateMealPlan', () => {
  test('returns the same plan whatever the order of the recipes', () => {
    expect(planWeek({ recipes: [...recipes].reverse() })).toEqual(planWeek());
  });

  test('changes most meals when given the previous plan', () => {
    const previousIds = listRecipeIds(planWeek());
    const nextIds = listRecipeIds(planWeek({ recentRecipeIds: new Set(previousIds) }));
    expect(nextIds.filter((id, index) => id !== previousIds[index]).length).toBeGreaterThan(14);
  });

  test('omits disliked ingredients', () => {
    const ingredients = planWeek({ dislikedIngredients: ['Chicken'] })
      .flat()
      .flatMap((meal) => meal.recipe.ingredients);
    expect(ingredients.filter(({ name }) => name.includes('chicken'))).toEqual([]);
  });

  test('gives a gluten-free vegan at least 14 different recipes', () => {
    const week = planWeek({
      target: { kcal: 1900, proteinG: 120, carbsG: 236, fatG: 53 },
      exclusions: ['animal_products', 'gluten'],
    });
    expect(new Set(listRecipeIds(week)).size).toBeGreaterThanOrEqual(14);
  });

  test('leaves a slot empty when no recipe serves it', () => {
    const [firstDay] = planWeek({ recipes: recipes.filter((recipe) => !recipe.slots.includes('snack')) });
    expect(firstDay.map((meal) => meal.slot)).toEqual(['breakfast', 'lunch', 'dinner']);
  });
});

describe('generateMealPlan over 200 random intakes', () => {
  const intakeArbitrary = fc.record({
    ageYears: fc.integer({ min: 18, max: 75 }),
    heightCm: fc.integer({ min: 148, max: 188 }),
    weightKg: fc.integer({ min: 45, max: 130 }),
    activityLevel: fc.constantFrom(1.2, 1.375, 1.55, 1.725),
    goalFactor: fc.constantFrom(0.85, 1, 1.1),
    exclusions: fc.uniqueArray(fc.constantFrom(...EXCLUSION_TAGS), { maxLength: 3 }),
  });

  function calculateTarget({ ageYears, heightCm, weightKg, activityLevel, goalFactor }) {
    const bmr = 10 * weightKg + 6.25 * heightCm - 5 * ageYears - 161;
    const kcal = Math.max(1200, Math.floor(bmr * activityLevel * goalFactor));
    return {
      kcal,
      proteinG: 2 * weightKg,
      carbsG: (kcal * 0.75 - 8 * weightKg) / 4,
      fatG: (kcal * 0.25) / 9,
    };
  }

  function hasReachableProtein({ target, exclusions }) {
    const proteinShare = (4 * target.proteinG) / target.kcal;
    if (!exclusions.includes('animal_products')) return proteinShare <= 0.4;
    return !exclusions.includes('soy') && proteinShare <= 0.3;
  }

  function calculatePassRate(selectedPlans, isPassing) {
    const results = selectedPlans.flatMap(({ week, target }) =>
      week.map((meals) => isPassing(listMissedNutrients(meals, target))),
    );
    return results.filter(Boolean).length / results.length;
  }

  let plans;
  beforeAll(() => {
    plans = fc.sample(intakeArbitrary, { seed: 4, numRuns: 200, unbiased: true }).map((intake) => {
      const request = { target: calculateTarget(intake), exclusions: intake.exclusions };
      return { ...request, week: planWeek(request) };
    });
  }, 120_000);

  test('never plans an excluded recipe', () => {
    const excludedMeals = plans.flatMap(({ week, exclusions }) =>
      week.flat().filter((meal) => meal.recipe.exclusionTags.some((tag) => exclusions.includes(tag))),
    );
    expect(excludedMeals).toEqual([]);
  });

  test('fills every slot of every day', () => {
    expect(plans.flatMap(({ week }) => week).filter((meals) => meals.length < MEAL_SLOTS.length)).toEqual([]);
  });

  test('keeps at least 95% of days within the calorie tolerance', () => {
    expect(calculatePassRate(plans, (misses) => !misses.includes('kcal'))).toBeGreaterThanOrEqual(0.95);
  });

  test('keeps at least 95% of days within every tolerance where the protein target is reachable', () => {
    expect(
      calculatePassRate(plans.filter(hasReachableProtein), (misses) => misses.length === 0),
    ).toBeGreaterThanOrEqual(0.95);
  });

  test('uses no recipe more than 3 times a week', () => {
    const useCounts = plans.flatMap(({ week }) =>
      listRecipeIds(week).map((id, _index, ids) => ids.filter((otherId) => otherId === id).length),
    );
    expect(Math.max(...useCounts)).toBeLessThanOrEqual(3);
  });
});
