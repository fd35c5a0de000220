import { and, eq, or } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { mealPlanEntries } from '../../db/schema/nutrition.js';
import type { LocalDate } from '../../domain/dates.js';
import { calculateKcal } from '../../domain/macros.js';
import { Problem } from '../../problems/index.js';
import type { Member } from '../members.js';
import { postPlanUpdate } from '../messages/sending.js';
import { notifyUsers } from '../notifications.js';
import { lockRestrictions, upsertMealEntries } from './mealEntries.js';
import { discardDraftWeek } from './mealPlanDrafts.js';
import { createWeekRange, listMealPlanDays } from './mealPlanWeek.js';

/**
 * Moves the draft of the seven days from `from` into her plan, without notifying her. Eaten meals
 * and past days stay as they are.
 */
export async function applyDraftWeek(transaction: Context, member: Member, from: LocalDate): Promise<void> {
  await lockRestrictions(transaction, member.id);
  const days = await listMealPlanDays(transaction, member, createWeekRange(from));
  const changes = days.flatMap(({ date, draftSlots }) =>
    draftSlots.map((draftSlot) => ({ date, ...draftSlot })),
  );
  if (changes.length === 0) throw new Problem('meal_plan_unchanged', `the week from ${from} has no draft`);
  const conflict = changes.find(({ meal }) => meal?.isFlagged);
  if (conflict) {
    throw new Problem(
      'meal_plan_conflict',
      `${conflict.slot} on ${conflict.date} conflicts with the member's exclusions`,
    );
  }

  const isChangedSlot = or(
    ...changes.map(({ date, slot }) => and(eq(mealPlanEntries.date, date), eq(mealPlanEntries.slot, slot))),
  );
  await transaction.db
    .delete(mealPlanEntries)
    .where(and(eq(mealPlanEntries.memberId, member.id), isChangedSlot));
  await upsertMealEntries(
    transaction,
    changes
      .flatMap(({ meal }) => meal ?? [])
      .map((meal) => ({ ...meal, memberId: member.id, plannedKcal: Math.round(calculateKcal(meal)) })),
  );
  await discardDraftWeek(transaction, member.id, from);
}

export function publishMealPlanWeek(
  context: Context,
  staffId: string,
  member: Member,
  from: LocalDate,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await applyDraftWeek(transaction, member, from);
    await postPlanUpdate(transaction, staffId, member.id, { kind: 'meal_plan', ...createWeekRange(from) });
    await notifyUsers(transaction, [member.id], {
      category: 'plan',
      title: 'Meal plan updated',
      body: 'Your coach has new meals ready for you.',
      path: '/meals',
    });
  });
}
