import { eq, inArray } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { memberProfiles } from '../../db/schema/members.js';
import { hasAccess } from '../../domain/subscription.js';
import { Problem } from '../../problems/index.js';
import { listMembers, type Member, type User } from '../members.js';
import { announceAccountChange, type NotificationContent, notifyUsers } from '../notifications.js';
import { recordAuditEvents } from './auditLog.js';
import { lockStaff } from './staff.js';

function describeNewMembers([firstMember, ...otherMembers]: Member[]): NotificationContent {
  const content = { category: 'member', body: 'Catch up on the plan and say hello.' } as const;
  return firstMember && otherMembers.length === 0
    ? {
        ...content,
        title: `You now coach ${firstMember.displayName}`,
        namedUserId: firstMember.id,
        path: `/members/${firstMember.id}`,
      }
    : { ...content, title: `You have ${otherMembers.length + 1} new members`, path: '/roster' };
}

/** Threads, pending reviews and staff access all follow `coachId`, so they move with this one update. */
export function assignCoach(
  context: Context,
  actor: User,
  members: Member[],
  coachId: string,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const coach = await lockStaff(transaction, coachId);
    const movedMembers = members.filter((member) => member.coachId !== coachId);
    if (movedMembers.length === 0) return;

    const memberIds = movedMembers.map(({ id }) => id);
    await transaction.db
      .update(memberProfiles)
      .set({ coachId })
      .where(inArray(memberProfiles.userId, memberIds));
    await recordAuditEvents(
      transaction,
      movedMembers.map(({ id, coachId: previousCoachId }) => ({
        type: 'coach_changed',
        subjectId: id,
        actorId: actor.id,
        previousCoachId,
        coachId,
      })),
    );

    const subscriberIds = movedMembers
      .filter(({ entitlement }) => hasAccess(entitlement))
      .map(({ id }) => id);
    await notifyUsers(transaction, subscriberIds, {
      category: 'member',
      title: `${coach.displayName} is now your coach`,
      namedUserId: coachId,
      body: 'Your plan and your messages carry over.',
      path: '/today',
    });
    if (coachId !== actor.id) await notifyUsers(transaction, [coachId], describeNewMembers(movedMembers));
    const previousCoachIds = movedMembers.flatMap((member) => member.coachId ?? []);
    for (const userId of new Set(previousCoachIds)) await announceAccountChange(transaction, userId);
  });
}

export async function reassignMember(
  context: Context,
  admin: User,
  member: Member,
  coachId: string,
): Promise<void> {
  if (!member.intakeSubmittedAt) throw new Problem('intake_required', `member ${member.id} has no intake`);
  await assignCoach(context, admin, [member], coachId);
}

/** Moves every member of one coach, lapsed ones included, to another. */
export async function transferMembers(
  context: Context,
  admin: User,
  previousCoachId: string,
  coachId: string,
): Promise<void> {
  const members = await listMembers(context, eq(memberProfiles.coachId, previousCoachId));
  await assignCoach(context, admin, members, coachId);
}
