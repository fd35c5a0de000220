import { eq, inArray } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { getFirstRow } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { groupSessions } from '../../db/schema/groupSessions.js';
import { memberProfiles, onboardingCohorts } from '../../db/schema/members.js';
import { STAFF_ROLES } from '../../domain/enums.js';
import { Problem } from '../../problems/index.js';
import { assignCoach } from '../admin/assignments.js';
import { lockStaff } from '../admin/staff.js';
import { listMembers, type User } from '../members.js';
import { announceAccountChange, notifyUsers } from '../notifications.js';
import {
  type Cohort,
  createCohort,
  listCohorts,
  listWaitlistedMembers,
  lockOpenCohorts,
  type NewCohort,
  seatWaitlist,
} from '../onboarding/cohorts.js';
import { notifyAttendees } from './notices.js';
import { assertInFuture } from './weeklySessions.js';

async function getCohortSession({ db }: Context, cohortId: string) {
  return getFirstRow(await db.select().from(groupSessions).where(eq(groupSessions.cohortId, cohortId)));
}

/** Returns the id of the cohort's session. */
export function scheduleCohort(context: Context, editor: User, input: NewCohort): Promise<string> {
  assertInFuture(context, input.sessionAt);
  return runInTransaction(context, async (transaction) => {
    await lockStaff(transaction, input.coachId);
    const session = await getCohortSession(transaction, await createCohort(transaction, input));
    // `createCohort` has already told the members whom it seated.
    await notifyHost(transaction, editor, input.coachId, session.id);
    return session.id;
  });
}

function notifyHost(transaction: Context, editor: User, coachId: string, sessionId: string): Promise<void> {
  return notifyUsers(transaction, coachId === editor.id ? [] : [coachId], {
    category: 'session',
    title: "You're hosting a welcome session",
    body: 'See when it is and who is coming.',
    path: `/sessions/${sessionId}`,
  });
}

/** A cohort is fixed once its session starts, because its members' activation derives from that time. */
async function lockFutureCohort(transaction: Context, cohortId: string): Promise<Cohort> {
  await lockOpenCohorts(transaction);
  const [cohort] = await listCohorts(transaction, eq(onboardingCohorts.id, cohortId));
  if (!cohort) throw new Problem('not_found', `cohort ${cohortId} does not exist`);
  if (cohort.sessionAt <= transaction.clock.now()) {
    throw new Problem('session_not_editable', `the session of cohort ${cohortId} has started`);
  }
  return cohort;
}

/** A new coach takes over the members of the former one. Members whom an admin reassigned keep their coach. */
export function updateCohort(
  context: Context,
  editor: User,
  cohortId: string,
  { coachId, capacity, sessionAt, ...details }: NewCohort,
): Promise<void> {
  assertInFuture(context, sessionAt);
  return runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    await lockStaff(transaction, coachId);
    const cohort = await lockFutureCohort(transaction, cohortId);
    if (capacity < cohort.seatedCount) {
      throw new Problem(
        'cohort_capacity_too_low',
        `capacity ${capacity} is below seatedCount ${cohort.seatedCount}`,
      );
    }
    const session = await getCohortSession(transaction, cohortId);
    const isMoved = sessionAt.getTime() !== session.startsAt.getTime();
    await db.update(onboardingCohorts).set({ coachId, capacity }).where(eq(onboardingCohorts.id, cohortId));
    await db
      .update(groupSessions)
      .set({ ...details, startsAt: sessionAt, remindedAt: isMoved ? null : session.remindedAt })
      .where(eq(groupSessions.id, session.id));
    // Lapsed members are included, since they can return to their seats.
    const members = await listMembers(transaction, eq(memberProfiles.cohortId, cohortId));
    const coachedMembers = members.filter((member) => member.coachId === cohort.coach?.id);
    await assignCoach(transaction, editor, coachedMembers, coachId);
    // `assignCoach` tells a new coach only if it gives her members.
    if (coachId !== cohort.coach?.id && coachedMembers.length === 0) {
      await notifyHost(transaction, editor, coachId, session.id);
    }

    if (isMoved || details.joinUrl !== session.joinUrl || details.durationMin !== session.durationMin) {
      await notifyAttendees(
        transaction,
        { ...session, startsAt: sessionAt },
        {
          authorId: editor.id,
          title: `Your welcome session has ${isMoved ? 'moved' : 'changed'}`,
          formatBody: (sessionTime) =>
            isMoved ? `It's now ${sessionTime}.` : `Check the details for ${sessionTime}.`,
        },
      );
    }
    // A member whose plan is confirmed becomes active at the new time.
    for (const { id, planConfirmedAt } of cohort.seatedMembers) {
      if (isMoved && planConfirmedAt) await announceAccountChange(transaction, id, sessionAt);
    }
    await seatWaitlist(transaction);
  });
}

/**
 * Its members join the waitlist, in the order of their intake, and take any free seats at once.
 * Each keeps her coach until she is seated.
 */
export function deleteCohort(context: Context, editor: User, cohortId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await lockFutureCohort(transaction, cohortId);
    await notifyAttendees(transaction, await getCohortSession(transaction, cohortId), {
      authorId: editor.id,
      title: 'Your welcome session is cancelled',
      formatBody: (sessionTime) =>
        `It won't meet on ${sessionTime}. Everyone moves to the next one with a seat.`,
      path: '/sessions',
    });
    await transaction.db
      .update(memberProfiles)
      .set({ cohortId: null })
      .where(eq(memberProfiles.cohortId, cohortId));
    await transaction.db.delete(onboardingCohorts).where(eq(onboardingCohorts.id, cohortId));
    await seatWaitlist(transaction);
  });
}

/** The staff who can host a cohort, and the number of members who wait for one. */
export async function getCohortOptions(context: Context) {
  const [coaches, waitlist] = await Promise.all([
    context.db
      .select({ id: users.id, displayName: users.displayName })
      .from(users)
      .where(inArray(users.role, STAFF_ROLES))
      .orderBy(users.role, users.displayName),
    listWaitlistedMembers(context),
  ]);
  return { coaches, waitlistCount: waitlist.length };
}
