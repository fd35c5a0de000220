import { and, asc, eq, gt, inArray, isNotNull, isNull, type SQL } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { groupSessions } from '../../db/schema/groupSessions.js';
import { intakes, memberProfiles, onboardingCohorts } from '../../db/schema/members.js';
import { Problem } from '../../problems/index.js';
import { recordAuditEvents } from '../admin/auditLog.js';
import { defineJob } from '../jobQueue.js';
import { getMember, listMembers, type Member } from '../members.js';
import { announceAccountChange, notifyUsers } from '../notifications.js';

export type Cohort = Awaited<ReturnType<typeof listCohorts>>[number];

/** Cohorts by session time. `condition` may use `onboardingCohorts` and `groupSessions`. */
export async function listCohorts(context: Context, condition: SQL | undefined) {
  const cohorts = await context.db
    .select({
      id: onboardingCohorts.id,
      capacity: onboardingCohorts.capacity,
      coach: { id: users.id, displayName: users.displayName },
      sessionId: groupSessions.id,
      sessionAt: groupSessions.startsAt,
      durationMin: groupSessions.durationMin,
    })
    .from(onboardingCohorts)
    .innerJoin(groupSessions, eq(groupSessions.cohortId, onboardingCohorts.id))
    .leftJoin(users, eq(users.id, onboardingCohorts.coachId))
    .where(condition)
    .orderBy(asc(groupSessions.startsAt), asc(groupSessions.id));
  const members = await listMembers(
    context,
    inArray(
      memberProfiles.cohortId,
      cohorts.map(({ id }) => id),
    ),
  );
  return cohorts.map((cohort) => {
    // A lapse frees the seat without a write.
    const seatedMembers = members.filter(
      ({ cohortId, status }) => cohortId === cohort.id && status !== 'lapsed',
    );
    return { ...cohort, seatedMembers, seatedCount: seatedMembers.length };
  });
}

/** Future cohorts that have a coach and a free seat, earliest first. */
export async function listOpenCohorts(context: Context): Promise<Cohort[]> {
  const cohorts = await listCohorts(
    context,
    and(gt(groupSessions.startsAt, context.clock.now()), isNotNull(onboardingCohorts.coachId)),
  );
  return cohorts.filter(({ seatedCount, capacity }) => seatedCount < capacity);
}

/** Locks every future cohort until the transaction ends, so that seats are counted and taken one at a time. */
export async function lockOpenCohorts(transaction: Context): Promise<Cohort[]> {
  await transaction.db
    .select({ id: onboardingCohorts.id })
    .from(onboardingCohorts)
    .innerJoin(groupSessions, eq(groupSessions.cohortId, onboardingCohorts.id))
    .where(gt(groupSessions.startsAt, transaction.clock.now()))
    .orderBy(onboardingCohorts.id)
    .for('no key update', { of: onboardingCohorts });
  return listOpenCohorts(transaction);
}

/** `actorId` is the user who chose the seat; it is omitted when the server did. */
async function takeSeat(
  transaction: Context,
  member: Member,
  cohort: Cohort,
  actorId?: string,
): Promise<void> {
  const coachId = cohort.coach?.id ?? null;
  await transaction.db
    .update(memberProfiles)
    .set({ cohortId: cohort.id, coachId })
    .where(eq(memberProfiles.userId, member.id));
  await recordAuditEvents(transaction, [
    { type: 'cohort_changed', subjectId: member.id, actorId, previousCoachId: member.coachId, coachId },
  ]);
  await announceAccountChange(transaction, member.id);
  if (member.planConfirmedAt) await announceAccountChange(transaction, member.id, cohort.sessionAt);
  if (member.coachId && member.coachId !== coachId) await announceAccountChange(transaction, member.coachId);
  await notifyUsers(transaction, coachId ? [coachId] : [], {
    category: 'member',
    title: `${member.displayName} joined your welcome session`,
    namedUserId: member.id,
    body: 'Read her intake and start her plan.',
    path: `/members/${member.id}`,
  });
}

/** Seats her in the earliest open cohort, whose coach becomes hers. Without one she is waitlisted. */
export function reserveSeat(context: Context, member: Member): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const [cohort] = await lockOpenCohorts(transaction);
    if (cohort) await takeSeat(transaction, member, cohort);
  });
}

/** Members who are waiting for a seat, longest wait first. */
export async function listWaitlistedMembers(context: Context): Promise<Member[]> {
  const members = await listMembers(
    context,
    and(isNull(memberProfiles.cohortId), isNotNull(intakes.submittedAt)),
  );
  return members
    .filter(({ status }) => status === 'onboarding')
    .sort((a, b) => Number(a.intakeSubmittedAt) - Number(b.intakeSubmittedAt));
}

/** Fills free seats from the waitlist, and returns the number of members seated. */
export function seatWaitlist(context: Context, actorId?: string): Promise<number> {
  return runInTransaction(context, async (transaction) => {
    const openCohorts = await lockOpenCohorts(transaction);
    const waitlist = await listWaitlistedMembers(transaction);
    const seatedIds: string[] = [];
    for (const cohort of openCohorts) {
      for (const member of waitlist.splice(0, cohort.capacity - cohort.seatedCount)) {
        await takeSeat(transaction, member, cohort, actorId);
        seatedIds.push(member.id);
      }
    }
    await notifyUsers(transaction, seatedIds, {
      category: 'session',
      title: 'Your welcome session is booked',
      body: 'A seat opened up. See when you meet your coach.',
      path: '/today',
    });
    return seatedIds.length;
  });
}

/**
 * Call it in the transaction that restores a lapsed member's access. If she is still onboarding and
 * her seat has been taken, or her session passed after `lapsedAt`, she is seated anew or waitlisted.
 */
export async function reseatReturningMember(
  transaction: Context,
  member: Member,
  lapsedAt: Date,
): Promise<void> {
  if (member.status !== 'onboarding') return;
  await lockOpenCohorts(transaction);
  const { cohort } = await getOnboarding(transaction, member);
  if (cohort) {
    const isSeatLost =
      cohort.sessionAt > transaction.clock.now()
        ? cohort.seatedCount > cohort.capacity
        : cohort.sessionAt > lapsedAt;
    if (!isSeatLost) return;
    await transaction.db
      .update(memberProfiles)
      .set({ cohortId: null })
      .where(eq(memberProfiles.userId, member.id));
  }
  await seatWaitlist(transaction);
}

export async function moveMemberToCohort(
  context: Context,
  actorId: string,
  member: Member,
  cohortId: string,
): Promise<Member> {
  if (!member.intakeSubmittedAt) throw new Problem('intake_required', `member ${member.id} has no intake`);
  if (member.status !== 'onboarding') {
    throw new Problem('status_forbidden', `member status is ${member.status}, expected onboarding`);
  }
  if (member.cohortId === cohortId) return member;
  return runInTransaction(context, async (transaction) => {
    const cohort = (await lockOpenCohorts(transaction)).find(({ id }) => id === cohortId);
    if (!cohort) throw new Problem('cohort_unavailable', `cohort ${cohortId} is full, past or unknown`);
    await takeSeat(transaction, member, cohort, actorId);
    await notifyUsers(transaction, actorId === member.id ? [] : [member.id], {
      category: 'session',
      title: 'Your welcome session has a new time',
      body: 'See when you meet your coach.',
      path: '/today',
    });
    await seatWaitlist(transaction);
    return getMember(transaction, member.id);
  });
}

export interface NewCohort {
  coachId: string;
  capacity: number;
  sessionAt: Date;
  durationMin: number;
  joinUrl: string;
}

/** Creates a cohort with its session, seats the waitlist, and returns the cohort's id. */
export function createCohort(
  context: Context,
  { coachId, capacity, sessionAt, ...session }: NewCohort,
): Promise<string> {
  return runInTransaction(context, async (transaction) => {
    const cohortId = crypto.randomUUID();
    await transaction.db.insert(onboardingCohorts).values({ id: cohortId, coachId, capacity });
    await transaction.db
      .insert(groupSessions)
      .values({ ...session, cohortId, kind: 'onboarding', title: 'Welcome session', startsAt: sessionAt });
    await seatWaitlist(transaction);
    return cohortId;
  });
}

export async function getOnboarding(context: Context, member: Member) {
  const [cohort] = member.cohortId
    ? await listCohorts(context, eq(onboardingCohorts.id, member.cohortId))
    : [];
  return { cohort: cohort ?? null, isPlanConfirmed: member.planConfirmedAt !== null };
}

/** A lapse frees a seat without a write, so the waitlist is also checked on a schedule. */
export const seatWaitlistJob = defineJob({
  name: 'seatWaitlist',
  schedule: '*/15 * * * *',
  async run(context) {
    await seatWaitlist(context);
  },
});
