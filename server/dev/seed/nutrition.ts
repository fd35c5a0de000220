import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { cookingPreferences } from '../../src/db/schema/cooking.js';
import { getFiberTable } from '../../src/db/nutritionData.js';
import { calculateRecipeFiber } from '../../src/domain/nutrition/recipeFiber.js';
import { foodLogs } from '../../src/db/schema/nutrition.js';
import { addLocalDays, countDaysBetween, listDates, type LocalDate } from '../../src/domain/dates.js';
import { generateMealPlan } from '../../src/domain/nutrition/mealPlanGenerator.js';
import { getIntake } from '../../src/services/intakeAnswers.js';
import { getMemberToday } from '../../src/services/members.js';
import { generateGroceryList, saveManualGroceryItem } from '../../src/services/nutrition/groceries.js';
import { findTargetForDate, listTargetsForRange } from '../../src/services/nutrition/macroTargets.js';
import { upsertMealEntries } from '../../src/services/nutrition/mealEntries.js';
import {
  listActiveRecipes,
  loadStarterRecipes,
  type Recipe,
} from '../../src/services/nutrition/recipeLibrary.js';
import type { DevContext } from '../fakeAdapters.js';
import { drawNumber, listLoggedDates } from './history.js';
import type { DemoSeed } from './index.js';
import { EXTRA_FOODS, seedOwnFoods } from './ownFoods.js';
import { DEMO_HISTORY_DAYS, type DemoMember } from './people.js';
import { countDiners, DEFAULT_COOKING_PREFERENCES } from '../../src/domain/nutrition/cookingPreferences.js';
import type { PlannedMeal } from '../../src/domain/nutrition/planning/dishes.js';
import { getCookingPreferences } from '../../src/services/nutrition/cookingPreferences.js';

/** Generates a distinct meal plan for each week from activation to six days ahead. */
async function seedMealPlans(context: DevContext, member: DemoMember, library: Recipe[]) {
  const today = getMemberToday(context, member);
  const restrictions = await getIntake(context, member.id);
  const preferences = await getCookingPreferences(context, member.id);
  const targets = await listTargetsForRange(context, member.id, {
    from: addLocalDays(today, -DEMO_HISTORY_DAYS),
    to: today,
  });
  const meals: (PlannedMeal<Recipe> & { date: LocalDate; batchGroupId: string })[] = [];
  for (let from = addLocalDays(today, -DEMO_HISTORY_DAYS); from <= today; from = addLocalDays(from, 7)) {
    const dates = listDates({ from, to: addLocalDays(from, 6) });
    const week = await generateMealPlan({
      from,
      preferences,
      dailyTargets: dates.flatMap((date) => findTargetForDate(targets, date) ?? targets.slice(-1)),
      recipes: library,
      restrictions,
      recentRecipeIds: new Set(meals.slice(-28).map(({ recipe }) => recipe.id)),
      adjacentDinnerIds: new Set(
        meals.slice(-28).flatMap(({ slot, recipe }) => (slot === 'dinner' ? recipe.id : [])),
      ),
    });
    const batchGroupId = randomUUID();
    meals.push(
      ...week.flatMap((day, index) =>
        day.map((meal) => ({ ...meal, batchGroupId, date: addLocalDays(from, index) })),
      ),
    );
  }
  return meals.map((meal) => ({
    ...meal,
    recipeId: meal.recipe.id,
    plannedKcal: meal.kcal,
    previousRecipeId: null,
    dinerCount: countDiners(meal.slot, preferences),
  }));
}

async function seedMember(context: DevContext, member: DemoMember, library: Recipe[]): Promise<void> {
  const meals = await seedMealPlans(context, member, library);
  if (meals.length === 0) return;
  await upsertMealEntries(context, member.id, meals);

  const today = getMemberToday(context, member);
  const loggedDates = listLoggedDates(context, member);
  const createLogFields = (date: LocalDate) => ({
    id: randomUUID(),
    memberId: member.id,
    date,
    isDeleted: false,
    updatedAt: subDays(subHours(context.clock.now(), 1), countDaysBetween(date, today)),
  });
  const eatenMeals = meals.filter(({ date, slot }) => {
    if (!loggedDates.includes(date)) return false;
    if (date === today) return slot === 'breakfast' || slot === 'lunch';
    return drawNumber(member.email, date, slot) < Math.sqrt(member.adherenceRatio);
  });
  const fiberTable = await getFiberTable();
  await context.db.insert(foodLogs).values([
    ...eatenMeals.map((meal) => ({
      ...meal,
      ...createLogFields(meal.date),
      name: meal.recipe.title,
      plannedSlot: meal.slot,
      fiberG: calculateRecipeFiber(meal.recipe.ingredients, meal.servings, fiberTable),
    })),
    ...loggedDates.flatMap((date) =>
      EXTRA_FOODS.filter(({ name }) => drawNumber(member.email, date, name) < 0.12).map((food) => ({
        ...food,
        slot: 'snack' as const,
        ...createLogFields(date),
      })),
    ),
  ]);
}

export const seedNutrition: DemoSeed = async (context, { members, membersWithHistory }) => {
  await loadStarterRecipes(context);
  const library = await listActiveRecipes(context);
  await context.db.insert(cookingPreferences).values({
    ...DEFAULT_COOKING_PREFERENCES,
    memberId: members.maya.id,
    householdSize: 4,
    shoppingWeekday: 6,
  });
  for (const member of membersWithHistory) await seedMember(context, member, library);

  await seedOwnFoods(context, members.maya);

  const today = getMemberToday(context, members.maya);
  await generateGroceryList(context, members.maya.id, { from: today, to: addLocalDays(today, 2) });
  await saveManualGroceryItem(context, members.maya, {
    id: randomUUID(),
    name: 'Sparkling water',
    isChecked: false,
    isDeleted: false,
    updatedAt: context.clock.now(),
  });
};
