import { eq } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { memberProfiles } from '../../db/schema/members.js';
import { Problem } from '../../problems/index.js';
import { recordAuditEvents } from '../accounts/auditLog.js';
import { defineJob } from '../jobQueue.js';
import { lockAssignments, lockMember, lockMembers } from '../locks.js';
import { getMember, type Member } from '../members.js';
import { announceAccountChange, notifyUsers } from '../notifications/notifications.js';
import { notifyOfNewCoach, setCoach } from '../team/assignments.js';
import { assertNoEditConflict } from '../versions.js';
import { getOnboarding, listOpenCohorts, listWaitlistedMembers, type OpenCohort } from './cohorts.js';

/**
 * Sets `coachId` to the cohort's host, unless `isCoachChosen`. `actorId` is omitted for an automatic
 * assignment.
 */
async function assignSeat(
  transaction: TransactionContext,
  member: Member,
  cohort: OpenCohort,
  actorId?: string,
): Promise<void> {
  const host = cohort.coach;
  const coachId = member.isCoachChosen ? member.coachId : host.id;
  await lockMembers(transaction, [member.id]);
  await transaction.db
    .update(memberProfiles)
    .set({ cohortId: cohort.id })
    .where(eq(memberProfiles.userId, member.id));
  if (coachId !== member.coachId) {
    await setCoach(transaction, [member], host);
    if (member.coachId) await notifyOfNewCoach(transaction, [member], host);
  }
  await recordAuditEvents(transaction, [
    { type: 'cohort_changed', subjectId: member.id, actorId, previousCoachId: member.coachId, coachId },
  ]);
  await announceAccountChange(transaction, member.id);
  if (member.planConfirmedAt) await announceAccountChange(transaction, member.id, cohort.sessionAt);
  // A host who is not the member's coach may have no access to the member.
  await notifyUsers(
    transaction,
    [host.id],
    coachId === host.id
      ? {
          category: 'member',
          title: `${member.displayName} joined your welcome session`,
          namedUserId: member.id,
          body: 'Read her intake and start her plan.',
          target: { kind: 'member', memberId: member.id },
        }
      : {
          category: 'session',
          title: 'A member joined your welcome session',
          body: 'She keeps her own coach, who looks after her plan.',
          target: { kind: 'group_session', sessionId: cohort.sessionId },
        },
  );
}

/** Assigns waitlisted members to cohorts with capacity, and returns their ids. Requires `lockAssignments`. */
async function fillFreeSeats(transaction: TransactionContext, actorId?: string): Promise<string[]> {
  const waitlist = await listWaitlistedMembers(transaction);
  if (waitlist.length === 0) return [];
  const seatedIds: string[] = [];
  for (const cohort of await listOpenCohorts(transaction)) {
    for (const member of waitlist.splice(0, cohort.capacity - cohort.seatedCount)) {
      await assignSeat(transaction, member, cohort, actorId);
      seatedIds.push(member.id);
    }
  }
  return seatedIds;
}

function notifyOfBooking(transaction: TransactionContext, memberIds: string[]): Promise<void> {
  return notifyUsers(transaction, memberIds, {
    category: 'session',
    title: 'Your welcome session is booked',
    body: 'A seat opened up. See when it is.',
    target: { kind: 'today' },
  });
}

/**
 * Assigns `member`, whose first intake `transaction` has stored, to a cohort after earlier waitlisted
 * members. The intake response contains the result, so `member` is not notified. Requires `lockAssignments`.
 */
export async function reserveSeat(transaction: TransactionContext, member: Member): Promise<void> {
  const seatedIds = await fillFreeSeats(transaction);
  await notifyOfBooking(
    transaction,
    seatedIds.filter((id) => id !== member.id),
  );
}

/** Assigns waitlisted members to cohorts with capacity, and returns their count. */
export function seatWaitlist(context: Context, actorId?: string): Promise<number> {
  return runInTransaction(context, async (transaction) => {
    await lockAssignments(transaction);
    const seatedIds = await fillFreeSeats(transaction, actorId);
    await notifyOfBooking(transaction, seatedIds);
    return seatedIds.length;
  });
}

/**
 * Call it under `lockAssignments`, in the transaction that restores a lapsed member's access. Reassigns or
 * waitlists an onboarding member whose cohort is full, or whose group session passed after `lapsedAt`.
 */
export async function reassignRenewedMember(
  transaction: TransactionContext,
  member: Member,
  lapsedAt: Date,
): Promise<void> {
  if (member.status !== 'onboarding') return;
  const { cohort } = await getOnboarding(transaction, member);
  if (!cohort) {
    await seatWaitlist(transaction);
    return;
  }
  const isUpcoming = cohort.sessionAt > transaction.clock.now();
  const isSeatLost = isUpcoming ? cohort.seatedCount > cohort.capacity : cohort.sessionAt > lapsedAt;
  if (!isSeatLost) return;

  await transaction.db
    .update(memberProfiles)
    .set({ cohortId: null })
    .where(eq(memberProfiles.userId, member.id));
  const seatedIds = await fillFreeSeats(transaction);
  await notifyOfBooking(
    transaction,
    seatedIds.filter((id) => id !== member.id),
  );
  const reason = isUpcoming
    ? 'Your seat went to someone else while you were away.'
    : 'Your session took place while you were away.';
  const outcome = seatedIds.includes(member.id)
    ? { title: 'You have a new welcome session', body: `${reason} We booked you into the next one.` }
    : { title: "You're on the waitlist", body: `${reason} We'll book you into the next one.` };
  await notifyUsers(transaction, [member.id], { ...outcome, category: 'session', target: { kind: 'today' } });
}

export function moveMemberToCohort(
  context: Context,
  actorId: string,
  memberId: string,
  { cohortId, version }: { cohortId: string; version?: string },
): Promise<Member> {
  return runInTransaction(context, async (transaction) => {
    await lockAssignments(transaction);
    const member = await lockMember(transaction, memberId);
    if (!member.intakeSubmittedAt) throw new Problem('intake_required', `member ${memberId} has no intake`);
    if (member.status !== 'onboarding') {
      throw new Problem('status_forbidden', `member status is ${member.status}, expected onboarding`);
    }
    if (member.cohortId === cohortId) return member;
    assertNoEditConflict({ version, stored: { cohortId: member.cohortId }, submitted: { cohortId } });
    const cohort = (await listOpenCohorts(transaction)).find(({ id }) => id === cohortId);
    if (!cohort) throw new Problem('cohort_unavailable', `cohort ${cohortId} is full, past or unknown`);
    await assignSeat(transaction, member, cohort, actorId);
    await notifyUsers(transaction, actorId === memberId ? [] : [memberId], {
      category: 'session',
      title: 'Your welcome session has a new time',
      body: 'See when it is.',
      target: { kind: 'today' },
      email: { expiresAt: cohort.sessionAt },
    });
    await seatWaitlist(transaction);
    return getMember(transaction, memberId);
  });
}

/** A lapse frees a seat without a write, so the waitlist is also checked on a schedule. */
export const seatWaitlistJob = defineJob({
  name: 'seatWaitlist',
  schedule: '*/15 * * * *',
  async run(context) {
    await seatWaitlist(context);
  },
});
