import { and, eq, isNull } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { pregnancyReports } from '../../db/schema/coaching.js';
import {
  areTargetsEqual,
  findPregnancyMinimumKcal,
  type TargetValues,
  toTargetValues,
} from '../../domain/nutrition/macroTargets.js';
import { Problem } from '../../problems/index.js';
import { listOnDutyCoachIds } from '../coverage.js';
import { findBodyProfile } from '../habits/weighIns.js';
import { lockMember } from '../locks.js';
import type { Member, User } from '../members.js';
import { postPlanUpdate } from '../messages/sending.js';
import { notifyUsers } from '../notifications/notifications.js';
import { assertNoEditConflict } from '../versions.js';
import { findCurrentTarget, type MacroTarget, storeMacroTarget } from './macroTargets.js';
import { rescaleMealPlan } from './mealScaling.js';

export interface TargetSave extends TargetValues {
  version?: string;
  isDeficitConfirmed?: boolean;
}

export async function loadPregnancyMinimumKcal(context: Context, memberId: string): Promise<number | null> {
  const profile = await findBodyProfile(context, memberId);
  return profile && findPregnancyMinimumKcal(profile);
}

export async function getCurrentMacroTarget(context: Context, member: Member) {
  return {
    target: await findCurrentTarget(context, member),
    pregnancyMinimumKcal: await loadPregnancyMinimumKcal(context, member.id),
  };
}

export async function markPregnancyReviewed({ db, clock }: Context, memberId: string): Promise<void> {
  await db
    .update(pregnancyReports)
    .set({ reviewedAt: clock.now() })
    .where(and(eq(pregnancyReports.memberId, memberId), isNull(pregnancyReports.reviewedAt)));
}

async function assertDeficitAllowed(context: Context, actor: User, member: Member, save: TargetSave) {
  const minimumKcal = await loadPregnancyMinimumKcal(context, member.id);
  if (minimumKcal === null || save.kcal >= minimumKcal) return;
  const detail = `kcal ${save.kcal} is below pregnancyMinimumKcal ${minimumKcal}`;
  if (actor.id === member.id) throw new Problem('deficit_not_allowed', detail);
  if (!save.isDeficitConfirmed) throw new Problem('deficit_not_confirmed', detail);
}

/**
 * Checks and stores `save` under the member lock, without a notification and without rescaling meals.
 * A save that equals the current target stores nothing.
 */
export async function applyTargetSave(
  transaction: TransactionContext,
  actor: User,
  member: Member,
  save: TargetSave,
) {
  const previous = await findCurrentTarget(transaction, member);
  const values = toTargetValues(save);
  if (previous && areTargetsEqual(previous, values)) return { previous, target: previous, isChanged: false };
  assertNoEditConflict({
    version: save.version,
    stored: previous ? toTargetValues(previous) : undefined,
    submitted: values,
  });
  await assertDeficitAllowed(transaction, actor, member, save);

  const row = { ...values, setBy: actor.id, isRaisedForPregnancy: false };
  const target = await storeMacroTarget(transaction, member, row);
  if (actor.id !== member.id) {
    await markPregnancyReviewed(transaction, member.id);
    const planUpdate = { kind: 'targets' as const, from: target.effectiveFrom, to: null };
    await postPlanUpdate(transaction, actor.id, member.id, planUpdate);
  }
  return { previous, target, isChanged: true };
}

function notifyOfTarget(transaction: TransactionContext, actor: User, member: Member): Promise<void> {
  if (actor.id === member.id) {
    return notifyUsers(transaction, listOnDutyCoachIds(member), {
      category: 'member',
      title: `${member.displayName} changed her targets`,
      namedUserId: member.id,
      body: 'Her portions follow them. Check that the plan still suits her.',
      target: { kind: 'member_plan', memberId: member.id },
    });
  }
  return notifyUsers(transaction, [member.id], {
    category: 'plan',
    title: 'Your daily targets were updated',
    body: `${actor.displayName} set new targets, starting today.`,
    namedUserId: actor.id,
    target: { kind: 'macro_targets' },
  });
}

/** Rescales the meal plan. A change by staff notifies the member, and a change by the member notifies the coach. */
export function saveMacroTarget(
  context: Context,
  actor: User,
  memberId: string,
  save: TargetSave,
): Promise<MacroTarget> {
  return runInTransaction(context, async (transaction) => {
    const member = await lockMember(transaction, memberId);
    const { previous, target, isChanged } = await applyTargetSave(transaction, actor, member, save);
    if (previous) await rescaleMealPlan(transaction, member, { previous, next: target });
    if (isChanged) await notifyOfTarget(transaction, actor, member);
    return target;
  });
}
