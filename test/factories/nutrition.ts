import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type {
  CookingPreferences,
  FoodLog,
  GroceryList,
  MealPlanWeek,
  PlannedMeal,
  Recipe,
} from '../../src/api/generated';
import { listDates, toLocalDate } from '../../src/utils/dates';
import { mockApi } from '../mockApi';
import { createDaySummary } from './days';

const LUNCH_MACROS = { proteinG: 46, carbsG: 57, fatG: 12 };

export function createPlannedMeal(overrides: Partial<PlannedMeal> = {}): PlannedMeal {
  const { date = toLocalDate(), slot = 'lunch', servings = 1, status = 'planned' } = overrides;
  return {
    date,
    slot,
    recipeId: 'recipe-1',
    recipeRevisionId: 'revision-1',
    title: 'Lemon chicken rice bowl',
    servings,
    ...LUNCH_MACROS,
    isFlagged: false,
    status,
    prepMinutes: 25,
    keepsDays: 0,
    batchCandidates: [{ date, slot, servings, dinerCount: 1, status }],
    rating: null,
    reducedServings: null,
    minServings: servings,
    ...overrides,
  };
}

export function createRecipe(overrides: Partial<Recipe> = {}): Recipe {
  return {
    id: 'recipe-1',
    version: 'version-1',
    title: 'Lemon chicken rice bowl',
    slots: ['lunch'],
    prepMinutes: 25,
    yieldServings: 1,
    keepsDays: 0,
    photoId: null,
    ingredients: [
      {
        name: 'chicken breast',
        quantity: 170,
        unit: 'g',
        aisle: 'meat_fish',
        macrosPerUnit: { proteinG: 0.225, carbsG: 0, fatG: 0.026 },
        exclusionTags: ['meat', 'animal_products'],
      },
    ],
    steps: ['Sear the chicken.'],
    exclusionTags: ['meat', 'animal_products'],
    ...LUNCH_MACROS,
    isUnsafeInPregnancy: false,
    pregnancyRisks: [],
    isArchived: false,
    ...overrides,
  };
}

export function createFoodLog(overrides: Partial<FoodLog> = {}): FoodLog {
  return {
    id: 'food-log-1',
    date: toLocalDate(),
    name: 'Toast',
    grams: 60,
    proteinG: 20,
    carbsG: 30,
    fatG: 10,
    quantity: null,
    unit: null,
    kcalWithoutMacros: 0,
    fiberG: null,
    slot: null,
    plannedSlot: null,
    recipeId: null,
    servings: null,
    isDeleted: false,
    updatedAt: '2020-01-01T00:00:00Z',
    ...overrides,
  };
}

export function createGroceryList(overrides: Partial<GroceryList> = {}): GroceryList {
  return {
    range: { from: toLocalDate(), to: toLocalDate() },
    isOutdated: false,
    flaggedMealCount: 0,
    generatedItems: [
      {
        name: 'eggs',
        quantity: 7.5,
        unit: 'piece',
        aisle: 'dairy_eggs',
        isStaple: false,
        isChecked: false,
        missingQuantity: 0,
      },
      {
        name: 'spinach',
        quantity: 145,
        unit: 'g',
        aisle: 'produce',
        isStaple: false,
        isChecked: false,
        missingQuantity: 0,
      },
    ],
    manualItems: [],
    ...overrides,
  };
}

export function createCookingPreferences(overrides: Partial<CookingPreferences> = {}): CookingPreferences {
  return { householdSize: 1, weeknightMinutes: 30, shoppingWeekday: null, variety: 'simple', ...overrides };
}

export function createMealPlanWeek(dayOverrides: Partial<MealPlanWeek['days'][number]> = {}): MealPlanWeek {
  const today = toLocalDate();
  const days = listDates(today, 7).map((date) => ({
    date,
    target: createDaySummary().target,
    meals: [{ ...createPlannedMeal({ date }), isEaten: false, isArchived: false, version: 'meal-version-1' }],
    totals: { kcal: 520, ...LUNCH_MACROS },
    misses: [],
    hasDraft: true,
    ...dayOverrides,
  }));
  const range = { from: today, to: days[6].date };
  const changes = days
    .filter(({ hasDraft }) => hasDraft)
    .flatMap(({ meals }) =>
      meals.map((meal) => ({ date: meal.date, slot: meal.slot, meal, replacedSwapTitle: null })),
    );
  const draft =
    changes.length > 0 ? { ...range, version: 'draft-version-1', groceryImpact: null, changes } : null;
  return {
    ...range,
    today,
    days,
    draft,
    cookingPreferences: createCookingPreferences(),
    groceryItemCount: 7,
  };
}

/** Responds to each request for days with the `meals` and `foodLogs` of each date in its range. */
export function mockDays({ meals = [], foodLogs = [] }: { meals?: PlannedMeal[]; foodLogs?: FoodLog[] }) {
  return mockApi('get', '/members/:memberId/days', ({ query: { from, to } }) =>
    listDates(from, differenceInCalendarDays(to, from) + 1).map((date) =>
      createDaySummary({
        date,
        meals: meals.filter((meal) => meal.date === date),
        foodLogs: foodLogs.filter((log) => log.date === date),
      }),
    ),
  );
}
