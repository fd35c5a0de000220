import { and, eq, not } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { takeInsertedValues } from '../../db/queries.js';
import { intakes } from '../../db/schema/members.js';
import { foodLogs, mealPlanEntries } from '../../db/schema/nutrition.js';
import type { LocalDate } from '../../domain/dates.js';
import type { MealSlot } from '../../domain/enums.js';
import type { DietaryRestrictions } from '../../domain/exclusions.js';
import { Problem } from '../../problems/index.js';
import { lockMembers } from '../locks.js';
import { getMemberToday, type Member } from '../members.js';

export interface MealKey {
  date: LocalDate;
  slot: MealSlot;
}

export interface PortionInput {
  recipeId: string;
  servings: number;
}

/** Joins a plan entry to the snapshot that marks it as eaten. */
export const isEatenSnapshotOfEntry = and(
  eq(foodLogs.memberId, mealPlanEntries.memberId),
  eq(foodLogs.date, mealPlanEntries.date),
  eq(foodLogs.plannedSlot, mealPlanEntries.slot),
  not(foodLogs.isDeleted),
);

/** Locks the member, so that the returned restrictions hold until `transaction` ends. */
export async function lockRestrictions(transaction: Context, memberId: string): Promise<DietaryRestrictions> {
  await lockMembers(transaction, [memberId]);
  const [intake] = await transaction.db.select().from(intakes).where(eq(intakes.memberId, memberId));
  if (!intake) throw new Problem('intake_required', `member ${memberId} has no intake`);
  return intake;
}

export function assertNotPast(context: Context, member: Member, date: LocalDate): void {
  const today = getMemberToday(context, member);
  if (date < today)
    throw new Problem('meal_date_past', `date ${date} is before the member's today, ${today}`);
}

export async function upsertMealEntries(
  { db }: Context,
  entries: (typeof mealPlanEntries.$inferSelect)[],
): Promise<void> {
  if (entries.length === 0) return;
  await db
    .insert(mealPlanEntries)
    .values(entries)
    .onConflictDoUpdate({
      target: [mealPlanEntries.memberId, mealPlanEntries.date, mealPlanEntries.slot],
      set: takeInsertedValues(['recipeId', 'servings', 'plannedKcal', 'isFlagged']),
    });
}
