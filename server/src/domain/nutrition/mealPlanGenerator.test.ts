import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { readStarterRecipes } from '../../db/nutritionData.js';
import { addLocalDays, countDaysBetween } from '../dates.js';
import { EXCLUSION_TAGS, MEAL_SLOTS } from '../enums.js';
import { findBatch, linkBatchCandidates, listCookingSessions } from './batches.js';
import { DEFAULT_COOKING_PREFERENCES } from './cookingPreferences.js';
import { sumGroceries } from './groceries.js';
import { generateMealPlan } from './mealPlanGenerator.js';
import { findTargetMisses } from './mealPlanTolerance.js';
import { calculateTotals } from './planning/dayPortions.js';
import { rescalePortions } from './portionScaling.js';

const recipes = (await readStarterRecipes()).map((recipe) => ({ ...recipe, id: recipe.title }));
const TARGET = { kcal: 1659, proteinG: 140, carbsG: 171, fatG: 46 };
const MONDAY = '2027-01-11';

function planWeek({
  target = TARGET,
  exclusions = [],
  dislikedIngredients = [],
  preferences,
  ...overrides
} = {}) {
  return generateMealPlan({
    from: MONDAY,
    dailyTargets: Array(7).fill(target),
    recipes,
    restrictions: { exclusions, dislikedIngredients },
    preferences: { ...DEFAULT_COOKING_PREFERENCES, ...preferences },
    ...overrides,
  });
}

/** The meals of `week` as they are once published. */
function listBatchedMeals(week) {
  return linkBatchCandidates(
    week.flatMap((meals, dayIndex) =>
      meals.map((meal) => ({
        ...meal.recipe,
        ...meal,
        date: addLocalDays(MONDAY, dayIndex),
        recipeId: meal.recipe.id,
        batchGroupId: 'week',
        dinerCount: 1,
        status: 'planned',
      })),
    ),
  );
}

const listMissedNutrients = (meals, target) =>
  findTargetMisses(calculateTotals(meals), target).map((miss) => miss.nutrient);
const listRecipeIds = (week) => week.flat().map((meal) => meal.recipe.id);
const listDinnerIds = (week) => listRecipeIds(week.flat().filter(({ slot }) => slot === 'dinner'));
const listSessions = (week) => listCookingSessions(listBatchedMeals(week));
const calculateRate = (results) => results.filter(Boolean).length / results.length;

describe('generateMealPlan', () => {
  test('returns the same plan whatever the order of the recipes', async () => {
    expect(await planWeek({ recipes: [...recipes].reverse() })).toEqual(await planWeek());
  });

  test('changes most meals when given the previous plan', async () => {
    const previousIds = listRecipeIds(await planWeek());
    const nextIds = listRecipeIds(await planWeek({ recentRecipeIds: new Set(previousIds) }));
    expect(nextIds.filter((id, index) => id !== previousIds[index]).length).toBeGreaterThan(14);
  });

  test('omits disliked ingredients', async () => {
    const ingredients = (await planWeek({ dislikedIngredients: ['Chicken'] }))
      .flat()
      .flatMap((meal) => meal.recipe.ingredients);
    expect(ingredients.filter(({ name }) => name.includes('chicken'))).toEqual([]);
  });

  test('gives a gluten-free vegan at least 14 recipes in a varied week', async () => {
    const week = await planWeek({
      target: { kcal: 1900, proteinG: 120, carbsG: 236, fatG: 53 },
      exclusions: ['animal_products', 'gluten'],
      preferences: { variety: 'varied' },
    });
    expect(new Set(listRecipeIds(week)).size).toBeGreaterThanOrEqual(14);
  });

  test('meets a protein target of 34% for a vegan who avoids soy and gluten', async () => {
    const week = await planWeek({ exclusions: ['animal_products', 'soy', 'gluten'] });
    expect(week.flatMap((meals) => listMissedNutrients(meals, TARGET))).toEqual([]);
  });

  test('keeps the cooking from Monday to Friday within weeknightMinutes', async () => {
    const sessions = listSessions(await planWeek({ preferences: { weeknightMinutes: 15 } }));
    const weeknightSessions = sessions.filter(({ date }) => date < '2027-01-16');
    expect(Math.max(...weeknightSessions.map(({ prepMinutes }) => prepMinutes))).toBe(15);
  });

  test('omits the recipes rated not_again', async () => {
    const ratedIds = listRecipeIds(await planWeek());
    const week = await planWeek({ ratings: new Map(ratedIds.map((id) => [id, 'not_again'])) });
    expect(listRecipeIds(week).filter((id) => ratedIds.includes(id))).toEqual([]);
  });

  test('plans a loved recipe that it would otherwise omit', async () => {
    const recipeId = 'Miso salmon with greens';
    expect(listRecipeIds(await planWeek())).not.toContain(recipeId);
    expect(listRecipeIds(await planWeek({ ratings: new Map([[recipeId, 'love']]) }))).toContain(recipeId);
  });

  test('repeats one dinner of the adjacent week at most, even when all are loved', async () => {
    const dinnerIds = new Set(listDinnerIds(await planWeek()));
    const ratings = new Map([...dinnerIds].map((id) => [id, 'love']));
    const nextIds = new Set(listDinnerIds(await planWeek({ ratings, adjacentDinnerIds: dinnerIds })));
    expect([...nextIds].filter((id) => dinnerIds.has(id))).toHaveLength(1);
  });

  test('leaves a slot empty when no recipe serves it', async () => {
    const [firstDay] = await planWeek({
      recipes: recipes.filter((recipe) => !recipe.slots.includes('snack')),
    });
    expect(firstDay.map((meal) => meal.slot)).toEqual(['breakfast', 'lunch', 'dinner']);
  });

  test('fills every lunch from a library without dinners', async () => {
    const week = await planWeek({ recipes: recipes.filter((recipe) => !recipe.slots.includes('dinner')) });
    expect(week.flat().filter(({ slot }) => slot === 'lunch')).toHaveLength(7);
  });

  test('fills every slot from a library in which nothing keeps', async () => {
    const week = await planWeek({ recipes: recipes.map((recipe) => ({ ...recipe, keepsDays: 0 })) });
    expect(week.flat()).toHaveLength(28);
  });
});

describe('generateMealPlan over 200 random intakes, for two consecutive weeks', () => {
  const intakeArbitrary = fc.record({
    ageYears: fc.integer({ min: 18, max: 75 }),
    heightCm: fc.integer({ min: 148, max: 188 }),
    weightKg: fc.integer({ min: 45, max: 130 }),
    activityLevel: fc.constantFrom(1.2, 1.375, 1.55, 1.725),
    goalFactor: fc.constantFrom(0.85, 1, 1.1),
    exclusions: fc.uniqueArray(fc.constantFrom(...EXCLUSION_TAGS), { maxLength: 3 }),
  });

  function createTarget(kcal, proteinG) {
    return { kcal, proteinG, carbsG: (kcal * 0.75 - 4 * proteinG) / 4, fatG: (kcal * 0.25) / 9 };
  }

  function calculateTarget({ ageYears, heightCm, weightKg, activityLevel, goalFactor }) {
    const bmr = 10 * weightKg + 6.25 * heightCm - 5 * ageYears - 161;
    return createTarget(Math.max(1200, Math.floor(bmr * activityLevel * goalFactor)), 2 * weightKg);
  }

  function hasReachableProtein({ target, exclusions }) {
    const proteinShare = (4 * target.proteinG) / target.kcal;
    if (!exclusions.includes('animal_products')) return proteinShare <= 0.4;
    return !exclusions.includes('soy') && proteinShare <= 0.3;
  }

  function calculatePassRate(selectedPlans, isPassing) {
    return calculateRate(
      selectedPlans.flatMap(({ week, target }) =>
        week.map((meals) => isPassing(listMissedNutrients(meals, target))),
      ),
    );
  }

  const plans = [];
  beforeAll(async () => {
    for (const intake of fc.sample(intakeArbitrary, { seed: 4, numRuns: 200, unbiased: true })) {
      const request = { target: calculateTarget(intake), exclusions: intake.exclusions };
      const firstWeek = await planWeek(request);
      const secondWeek = await planWeek({
        ...request,
        recentRecipeIds: new Set(listRecipeIds(firstWeek)),
        adjacentDinnerIds: new Set(listDinnerIds(firstWeek)),
      });
      plans.push(
        { ...request, week: firstWeek, adjacentWeek: secondWeek },
        { ...request, week: secondWeek, adjacentWeek: firstWeek },
      );
    }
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

  test('keeps at least 95% of weeks within 12 recipes, 45 grocery items and 5 sessions over 15 minutes', () => {
    const results = plans.map(({ week }) => {
      const sessions = listSessions(week);
      return (
        new Set(listRecipeIds(week)).size <= 12 &&
        sumGroceries(sessions).length <= 45 &&
        sessions.filter(({ prepMinutes }) => prepMinutes > 15).length <= 5
      );
    });
    expect(calculateRate(results)).toBeGreaterThanOrEqual(0.95);
  });

  test('plans no leftover beyond the keepsDays of its recipe', () => {
    const expiredMeals = plans
      .flatMap(({ week }) => listBatchedMeals(week))
      .filter((meal) => countDaysBetween(findBatch(meal)[0].date, meal.date) > meal.keepsDays);
    expect(expiredMeals).toEqual([]);
  });

  test('shares at most half of the dinners between consecutive weeks', () => {
    const sharedCounts = plans.map(
      ({ week, adjacentWeek }) =>
        listDinnerIds(week).filter((id) => listDinnerIds(adjacentWeek).includes(id)).length,
    );
    expect(Math.max(...sharedCounts)).toBeLessThanOrEqual(3);
  });

  test.each([150, -150])(
    'keeps 95% of days within the calorie tolerance after a change of %i kcal',
    (changeKcal) => {
      const rescaledPlans = plans.map(({ week, target: previous }) => {
        const next = createTarget(previous.kcal + changeKcal, previous.proteinG);
        const rescaleDay = (portions) =>
          rescalePortions({ portions, fixedMeals: [], isStarted: false }, { previous, next });
        return { target: next, week: week.map(rescaleDay) };
      });
      expect(calculatePassRate(rescaledPlans, (misses) => !misses.includes('kcal'))).toBeGreaterThanOrEqual(
        0.95,
      );
    },
  );
});
