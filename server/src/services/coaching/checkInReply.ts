import { eq } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { checkIns } from '../../db/schema/coaching.js';
import type { LocalDate } from '../../domain/dates.js';
import { toTargetValues } from '../../domain/nutrition/macroTargets.js';
import { Problem } from '../../problems/index.js';
import { assertSubscribed } from '../access.js';
import { lockMembers } from '../locks.js';
import type { Member, User } from '../members.js';
import { postPlanUpdate } from '../messages/sending.js';
import { notifyUsers } from '../notifications/notifications.js';
import { applyDraftWeek, type DraftApproval } from '../nutrition/mealPlanPublishing.js';
import { createWeekRange } from '../nutrition/mealPlanWeek.js';
import { applyTargetSave, type TargetSave } from '../nutrition/targetEditing.js';
import { getCheckIn } from './checkIns.js';
import { rescaleMealPlan } from '../nutrition/mealScaling.js';

/** Null when `save` equals the current target. */
async function changeTarget(transaction: TransactionContext, staff: User, member: Member, save: TargetSave) {
  const { previous, target, isChanged } = await applyTargetSave(transaction, staff, member, save);
  return isChanged ? { previous: previous && toTargetValues(previous), next: toTargetValues(target) } : null;
}

async function publishMeals(
  transaction: TransactionContext,
  staff: User,
  member: Member,
  from: LocalDate,
  approval: DraftApproval,
) {
  const range = createWeekRange(from);
  await applyDraftWeek(transaction, member, from, approval);
  await postPlanUpdate(transaction, staff.id, member.id, { kind: 'meal_plan', ...range });
  return range;
}

interface CheckInReply {
  id: string;
  reply: string;
  target: TargetSave | null;
  mealPlanFrom: LocalDate | null;
  mealDraftVersion?: string;
  confirmedReplacementCount?: number;
}

/**
 * Applies the reply and its plan changes together, with one notification. A repeat of `id` applies only
 * what differs from the stored reply.
 */
export function replyToCheckIn(
  context: Context,
  staff: User,
  member: Member,
  checkInId: string,
  { id: replyId, reply, target, mealPlanFrom, mealDraftVersion, confirmedReplacementCount }: CheckInReply,
) {
  if (target || mealPlanFrom) assertSubscribed(member);
  return runInTransaction(context, async (transaction) => {
    await lockMembers(transaction, [member.id]);
    const stored = await getCheckIn(transaction, member.id, checkInId);
    if (stored.repliedAt && stored.replyId !== replyId) {
      throw new Problem(
        'check_in_already_replied',
        `check-in ${checkInId} has a reply other than ${replyId}`,
      );
    }

    const newChange = target && (await changeTarget(transaction, staff, member, target));
    const hasNewMeals = mealPlanFrom !== null && mealPlanFrom !== stored.mealPlanRange?.from;
    if (reply === stored.reply && !newChange && !hasNewMeals) return stored;

    const targetChange = newChange
      ? { previous: (stored.targetChange ?? newChange).previous, next: newChange.next }
      : stored.targetChange;
    const mealPlanRange = hasNewMeals
      ? await publishMeals(transaction, staff, member, mealPlanFrom, {
          version: mealDraftVersion,
          confirmedReplacementCount,
        })
      : stored.mealPlanRange;
    if (newChange?.previous) {
      const { previous, next } = newChange;
      await rescaleMealPlan(transaction, member, { previous, next }, hasNewMeals ? mealPlanRange : null);
    }
    await transaction.db
      .update(checkIns)
      .set({
        replyId,
        reply,
        targetChange,
        mealPlanRange,
        repliedAt: context.clock.now(),
        repliedBy: staff.id,
      })
      .where(eq(checkIns.id, checkInId));
    await notifyUsers(transaction, [member.id], {
      category: 'check_in',
      title: `${staff.displayName} ${stored.repliedAt ? 'updated her reply' : 'replied'} to your check-in`,
      namedUserId: staff.id,
      body:
        targetChange || mealPlanRange
          ? 'Read her reply and see what changed in your plan.'
          : 'Read her reply.',
      target: { kind: 'check_in', checkInId },
      email: true,
    });
    return getCheckIn(transaction, member.id, checkInId);
  });
}
