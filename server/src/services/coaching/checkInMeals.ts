import { eq, max } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { getFirstRow } from '../../db/queries.js';
import { mealPlanEntries } from '../../db/schema/nutrition.js';
import { addLocalDays, type LocalDate } from '../../domain/dates.js';
import type { TargetValues } from '../../domain/nutrition/macroTargets.js';
import { findTargetMisses } from '../../domain/nutrition/mealPlanTolerance.js';
import { getMemberToday, type Member } from '../members.js';
import { draftMealPlanWeek } from '../nutrition/mealPlanDrafts.js';
import { getMealPlanWeek } from '../nutrition/mealPlanWeek.js';

async function findLastPlannedDate({ db }: Context, memberId: string): Promise<LocalDate | null> {
  const rows = await db
    .select({ date: max(mealPlanEntries.date) })
    .from(mealPlanEntries)
    .where(eq(mealPlanEntries.memberId, memberId));
  return getFirstRow(rows).date;
}

/**
 * Drafts 7 days of meals. With `newTarget`, which is not saved yet, they start tomorrow. Without it they
 * start after the published meals, so that the current grocery list stays valid.
 */
export async function draftNextWeekMeals(context: Context, member: Member, newTarget: TargetValues | null) {
  const today = getMemberToday(context, member);
  const lastKeptDate = newTarget ? null : await findLastPlannedDate(context, member.id);
  const from = addLocalDays(lastKeptDate && lastKeptDate > today ? lastKeptDate : today, 1);
  await draftMealPlanWeek(context, member, from, newTarget ?? undefined);
  const week = await getMealPlanWeek(context, member, from);
  if (!newTarget) return week;
  return {
    ...week,
    days: week.days.map((day) => ({ ...day, misses: findTargetMisses(day.totals, newTarget) })),
  };
}
