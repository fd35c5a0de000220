import { inArray } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { memberProfiles } from '../../db/schema/members.js';
import { hasAccess } from '../../domain/billing/subscription.js';
import { Problem } from '../../problems/index.js';
import { recordAuditEvents } from '../accounts/auditLog.js';
import { lockMember, lockMembers } from '../locks.js';
import type { Member, Person, User } from '../members.js';
import {
  announceAccountChange,
  type NotificationContent,
  notifyUsers,
} from '../notifications/notifications.js';
import { assertNoEditConflict } from '../versions.js';
import { lockStaff } from './staff.js';

function describeNewMembers([firstMember, ...otherMembers]: Member[]): NotificationContent {
  const content = { category: 'member', body: 'Catch up on the plan and say hello.' } as const;
  return firstMember && otherMembers.length === 0
    ? {
        ...content,
        title: `You now coach ${firstMember.displayName}`,
        namedUserId: firstMember.id,
        target: { kind: 'member', memberId: firstMember.id },
      }
    : { ...content, title: `You have ${otherMembers.length + 1} new members`, target: { kind: 'roster' } };
}

/**
 * The only write of `coachId`, from which threads, pending reviews and staff access derive. `members` must
 * have been read under `lockAssignments`.
 */
export async function setCoach(
  transaction: TransactionContext,
  members: Member[],
  coach: Person,
): Promise<void> {
  const movedMembers = members.filter(({ coachId }) => coachId !== coach.id);
  if (movedMembers.length === 0) return;
  const memberIds = movedMembers.map(({ id }) => id);
  await lockMembers(transaction, memberIds);
  await transaction.db
    .update(memberProfiles)
    .set({ coachId: coach.id })
    .where(inArray(memberProfiles.userId, memberIds));

  const previousCoachIds = movedMembers.flatMap(({ coachId }) => coachId ?? []);
  for (const userId of new Set(previousCoachIds)) await announceAccountChange(transaction, userId);
}

export function notifyOfNewCoach(
  transaction: TransactionContext,
  members: Member[],
  coach: Person,
): Promise<void> {
  const subscriberIds = members.filter(({ entitlement }) => hasAccess(entitlement)).map(({ id }) => id);
  return notifyUsers(transaction, subscriberIds, {
    category: 'member',
    title: `${coach.displayName} is now your coach`,
    namedUserId: coach.id,
    body: 'Your plan and your messages carry over.',
    target: { kind: 'today' },
  });
}

/** Calls `setCoach`, records an audit event for `actor`, and notifies the members and `coach`. */
export async function assignCoach(
  transaction: TransactionContext,
  actor: User,
  members: Member[],
  coach: Person,
): Promise<void> {
  const movedMembers = members.filter(({ coachId }) => coachId !== coach.id);
  if (movedMembers.length === 0) return;
  await setCoach(transaction, movedMembers, coach);
  await recordAuditEvents(
    transaction,
    movedMembers.map(({ id, coachId: previousCoachId }) => ({
      type: 'coach_changed',
      subjectId: id,
      actorId: actor.id,
      previousCoachId,
      coachId: coach.id,
    })),
  );
  await notifyOfNewCoach(transaction, movedMembers, coach);
  if (coach.id !== actor.id) await notifyUsers(transaction, [coach.id], describeNewMembers(movedMembers));
}

export async function markCoachChosen({ db }: Context, members: Member[]): Promise<void> {
  const memberIds = members.map(({ id }) => id);
  await db
    .update(memberProfiles)
    .set({ isCoachChosen: true })
    .where(inArray(memberProfiles.userId, memberIds));
}

export function reassignMember(
  context: Context,
  admin: User,
  memberId: string,
  { coachId, version }: { coachId: string; version?: string },
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const coach = await lockStaff(transaction, coachId);
    const member = await lockMember(transaction, memberId);
    if (!member.intakeSubmittedAt) throw new Problem('intake_required', `member ${memberId} has no intake`);
    assertNoEditConflict({ version, stored: { coachId: member.coachId }, submitted: { coachId } });
    await assignCoach(transaction, admin, [member], coach);
    await markCoachChosen(transaction, [member]);
  });
}
