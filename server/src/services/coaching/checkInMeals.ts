import { eq, max } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { getFirstRow } from '../../db/queries.js';
import { mealPlanEntries } from '../../db/schema/nutrition.js';
import { addLocalDays, type LocalDate } from '../../domain/dates.js';
import type { TargetValues } from '../../domain/nutrition/macroTargets.js';
import { findTargetMisses } from '../../domain/nutrition/mealPlanTolerance.js';
import { getMemberToday, type Member } from '../members.js';
import { draftMealPlanWeek } from '../nutrition/mealPlanGeneration.js';
import { getMealPlanWeek } from '../nutrition/mealPlanWeek.js';
import { findGroceryImpact } from '../nutrition/draftedMeals.js';

async function findLastPlannedDate({ db }: Context, memberId: string): Promise<LocalDate | null> {
  const rows = await db
    .select({ date: max(mealPlanEntries.date) })
    .from(mealPlanEntries)
    .where(eq(mealPlanEntries.memberId, memberId));
  return getFirstRow(rows).date;
}

interface NextWeekRequest {
  /** A target that is not saved yet; null for the current one. */
  target: TargetValues | null;
  replacesPlannedMeals?: boolean;
}

/**
 * Drafts 7 days of meals. They start after the published meals, so that the current grocery list stays valid,
 * or tomorrow with `replacesPlannedMeals`. `groceryImpact` covers these days only, as a reply publishes no others.
 */
export async function draftNextWeekMeals(
  context: Context,
  member: Member,
  { target, replacesPlannedMeals }: NextWeekRequest,
) {
  const today = getMemberToday(context, member);
  const lastKeptDate = replacesPlannedMeals ? null : await findLastPlannedDate(context, member.id);
  const from = addLocalDays(lastKeptDate && lastKeptDate > today ? lastKeptDate : today, 1);
  await draftMealPlanWeek(context, member, from, target ?? undefined);
  const { draft, days, ...week } = await getMealPlanWeek(context, member, from);
  const weekChanges = draft?.changes.filter(({ date }) => date >= week.from && date <= week.to) ?? [];
  const groceryImpact = await findGroceryImpact(context, member, weekChanges, week.cookingPreferences);
  return {
    ...week,
    days: target ? days.map((day) => ({ ...day, misses: findTargetMisses(day.totals, target) })) : days,
    draft: draft && { ...draft, groceryImpact },
  };
}
