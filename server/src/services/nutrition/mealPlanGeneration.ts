import { randomUUID } from 'node:crypto';
import { type Context, runInTransaction } from '../../context.js';
import { addLocalDays, type LocalDate } from '../../domain/dates.js';
import { generateMealPlan } from '../../domain/nutrition/mealPlanGenerator.js';
import type { NutrientTotals } from '../../domain/nutrition/mealPlanTolerance.js';
import { Problem } from '../../problems/index.js';
import type { Member } from '../members.js';
import { getCookingPreferences } from './cookingPreferences.js';
import { assertNotPast, lockRestrictions } from './mealEntries.js';
import { listDayInputs, upsertDrafts } from './mealPlanDrafts.js';
import { createWeekRange, listMealPlanDays } from './mealPlanWeek.js';
import { listActiveRecipes } from './recipeLibrary.js';
import { loadRatings } from './recipeRatings.js';

/** Two weeks, so that drafts do not alternate between the same two menus. */
const RECENT_DAY_COUNT = 14;

/**
 * Drafts the seven days from `from`, preferring recipes absent from the previous weeks or draft.
 * `proposedTarget` replaces the saved targets, for a change that is not saved yet.
 */
export function draftMealPlanWeek(
  context: Context,
  member: Member,
  from: LocalDate,
  proposedTarget?: NutrientTotals,
): Promise<void> {
  assertNotPast(context, member, from);
  const { to } = createWeekRange(from);
  return runInTransaction(context, async (transaction) => {
    const restrictions = await lockRestrictions(transaction, member.id);
    const allDays = await listMealPlanDays(transaction, member, {
      from: addLocalDays(from, -RECENT_DAY_COUNT),
      to: addLocalDays(to, 7),
    });
    const days = allDays.filter(({ date }) => date >= from && date <= to);
    const dailyTargets = days.map(({ date, target: savedTarget }) => {
      const target = proposedTarget ?? savedTarget;
      if (!target)
        throw new Problem('meal_target_required', `member ${member.id} has no macro target on ${date}`);
      return target;
    });
    const recentDays = days.some(({ hasDraft }) => hasDraft) ? days : allDays;
    const adjacentDinners = allDays
      .filter((day) => day.date >= addLocalDays(from, -7) && !days.includes(day))
      .flatMap(({ meals }) => meals.filter(({ slot }) => slot === 'dinner'));

    const week = await generateMealPlan({
      from,
      dailyTargets,
      dailyEatenMeals: days.map(({ meals }) => meals.filter(({ isEaten }) => isEaten)),
      restrictions,
      preferences: await getCookingPreferences(transaction, member.id),
      ratings: await loadRatings(transaction, member.id),
      recipes: await listActiveRecipes(transaction),
      recentRecipeIds: new Set(recentDays.flatMap(({ meals }) => meals.map(({ recipeId }) => recipeId))),
      adjacentDinnerIds: new Set(adjacentDinners.map(({ recipeId }) => recipeId)),
    });
    if (week.flat().length === 0) {
      throw new Problem(
        'recipe_library_empty',
        `no active recipe fits the exclusions of member ${member.id}`,
      );
    }
    const batchGroupId = randomUUID();
    const inputs = week.flatMap((meals, index) =>
      listDayInputs(addLocalDays(from, index), meals, batchGroupId),
    );
    await upsertDrafts(transaction, member.id, inputs);
  });
}
