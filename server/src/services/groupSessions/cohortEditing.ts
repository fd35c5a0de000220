import { eq, inArray } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { getFirstRow } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { groupSessions } from '../../db/schema/groupSessions.js';
import { memberProfiles, onboardingCohorts } from '../../db/schema/members.js';
import { STAFF_ROLES } from '../../domain/enums.js';
import { Problem } from '../../problems/index.js';
import { lockAssignments, lockMembers } from '../locks.js';
import { listMembers, type Member, type Person, type User } from '../members.js';
import { announceAccountChange, notifyUsers } from '../notifications/notifications.js';
import { assignCoach } from '../team/assignments.js';
import { lockStaff } from '../team/staff.js';
import { assertNoEditConflict } from '../versions.js';
import {
  type Cohort,
  type CohortFields,
  getEditableFields,
  listCohorts,
  listWaitlistedMembers,
} from './cohorts.js';
import { notifyAttendees, SESSION_TIME } from './notices.js';
import { seatWaitlist } from './seating.js';
import { assertInFuture } from './weeklySessions.js';

type CohortInput = CohortFields & { coachId: string };

async function getCohortSession({ db }: Context, cohortId: string) {
  return getFirstRow(await db.select().from(groupSessions).where(eq(groupSessions.cohortId, cohortId)));
}

function notifyHost(
  transaction: TransactionContext,
  editor: User,
  hostId: string,
  sessionId: string,
): Promise<void> {
  return notifyUsers(transaction, hostId === editor.id ? [] : [hostId], {
    category: 'session',
    title: "You're hosting a welcome session",
    body: 'See when it is and who is coming.',
    target: { kind: 'group_session', sessionId },
  });
}

/** Creates a cohort and its group session, both with `id`, assigns waitlisted members, and returns `id`. */
export function createCohort(
  context: Context,
  editor: User,
  { id, ...submitted }: CohortInput & { id: string },
): Promise<string> {
  return runInTransaction(context, async (transaction) => {
    await lockAssignments(transaction);
    const [stored] = await listCohorts(transaction, eq(onboardingCohorts.id, id));
    assertNoEditConflict({ version: undefined, stored: stored && getEditableFields(stored), submitted });
    if (stored) return stored.sessionId;

    const { coachId, capacity, sessionAt, ...details } = submitted;
    assertInFuture(transaction, sessionAt);
    await lockStaff(transaction, coachId);
    await transaction.db.insert(onboardingCohorts).values({ id, coachId, capacity });
    const [session] = await transaction.db
      .insert(groupSessions)
      .values({
        ...details,
        id,
        cohortId: id,
        kind: 'onboarding',
        title: 'Welcome session',
        startsAt: sessionAt,
      })
      .onConflictDoNothing()
      .returning({ id: groupSessions.id });
    if (!session) throw new Problem('invalid_request', `id ${id} belongs to another group session`);
    await notifyHost(transaction, editor, coachId, id);
    await seatWaitlist(transaction);
    return id;
  });
}

/**
 * Returns the cohort and its locked members, including lapsed ones, who keep `cohortId` for a renewal. A
 * cohort is immutable once its group session starts, because its members' activation derives from that time.
 */
async function lockFutureCohort(transaction: TransactionContext, cohortId: string) {
  await lockAssignments(transaction);
  const isInCohort = eq(memberProfiles.cohortId, cohortId);
  const memberIds = (await listMembers(transaction, isInCohort)).map(({ id }) => id);
  await lockMembers(transaction, memberIds);
  const [cohort] = await listCohorts(transaction, eq(onboardingCohorts.id, cohortId));
  if (!cohort) throw new Problem('not_found', `cohort ${cohortId} does not exist`);
  if (cohort.sessionAt <= transaction.clock.now()) {
    throw new Problem('session_not_editable', `the group session of cohort ${cohortId} has started`);
  }
  return { cohort, members: await listMembers(transaction, isInCohort) };
}

function isFollowingHost(member: Cohort['seatedMembers'][number], cohort: Cohort): boolean {
  return !member.isCoachChosen && member.coachId === cohort.coachId;
}

/**
 * Notifies `host`, and the cohort's members whose `coachId` does not change with the host. The caller holds
 * `lockAssignments`, and assigns the other members to `host`.
 */
export async function setCohortHost(
  transaction: TransactionContext,
  editor: User,
  cohort: Cohort,
  host: Person,
): Promise<void> {
  await transaction.db
    .update(onboardingCohorts)
    .set({ coachId: host.id })
    .where(eq(onboardingCohorts.id, cohort.id));
  await notifyHost(transaction, editor, host.id, cohort.sessionId);
  const memberIds = cohort.seatedMembers
    .filter((member) => !isFollowingHost(member, cohort))
    .map(({ id }) => id);
  await notifyUsers(transaction, memberIds, {
    category: 'session',
    title: `${host.displayName} now hosts your welcome session`,
    namedUserId: host.id,
    body: 'Your seat is still saved.',
    target: { kind: 'group_session', sessionId: cohort.sessionId },
  });
}

async function replaceHost(
  transaction: TransactionContext,
  editor: User,
  cohort: Cohort,
  members: Member[],
  host: Person,
) {
  await setCohortHost(transaction, editor, cohort, host);
  await assignCoach(
    transaction,
    editor,
    members.filter((member) => isFollowingHost(member, cohort)),
    host,
  );
  await notifyUsers(transaction, cohort.coachId && cohort.coachId !== editor.id ? [cohort.coachId] : [], {
    category: 'session',
    title: `${host.displayName} took over one of your welcome sessions`,
    namedUserId: host.id,
    body: 'See the sessions that you still host.',
    target: { kind: 'group_sessions' },
  });
}

async function updateCohortSession(
  transaction: TransactionContext,
  editor: User,
  cohort: Cohort,
  { sessionAt, durationMin, joinUrl }: CohortInput,
): Promise<void> {
  const isMoved = sessionAt.getTime() !== cohort.sessionAt.getTime();
  if (!isMoved && joinUrl === cohort.joinUrl && durationMin === cohort.durationMin) return;
  const session = getFirstRow(
    await transaction.db
      .update(groupSessions)
      .set({ durationMin, joinUrl, startsAt: sessionAt, remindedAt: isMoved ? null : undefined })
      .where(eq(groupSessions.id, cohort.sessionId))
      .returning(),
  );
  await notifyAttendees(transaction, session, {
    authorId: editor.id,
    title: `Your welcome session has ${isMoved ? 'moved' : 'changed'}`,
    isEmailed: isMoved,
    body: isMoved ? `It's now ${SESSION_TIME}.` : `Check the details for ${SESSION_TIME}.`,
  });
  // A member whose plan is confirmed becomes active at the new time.
  for (const { id, planConfirmedAt } of cohort.seatedMembers) {
    if (isMoved && planConfirmedAt) await announceAccountChange(transaction, id, sessionAt);
  }
}

/** A new host becomes the coach of the former host's members, except those with `isCoachChosen`. */
export function updateCohort(
  context: Context,
  editor: User,
  cohortId: string,
  { version, ...submitted }: CohortInput & { version?: string },
): Promise<void> {
  const { coachId, capacity, sessionAt } = submitted;
  assertInFuture(context, sessionAt);
  return runInTransaction(context, async (transaction) => {
    const { cohort, members } = await lockFutureCohort(transaction, cohortId);
    assertNoEditConflict({ version, stored: getEditableFields(cohort), submitted });
    const host = await lockStaff(transaction, coachId);
    if (capacity < cohort.seatedCount) {
      throw new Problem(
        'cohort_capacity_too_low',
        `capacity ${capacity} is below seatedCount ${cohort.seatedCount}`,
      );
    }
    await transaction.db
      .update(onboardingCohorts)
      .set({ capacity })
      .where(eq(onboardingCohorts.id, cohortId));
    if (coachId !== cohort.coachId) await replaceHost(transaction, editor, cohort, members, host);
    await updateCohortSession(transaction, editor, cohort, submitted);
    await seatWaitlist(transaction);
  });
}

/**
 * Waitlists the cohort's members in intake order, then assigns them to cohorts with capacity. `coachId` is
 * unchanged until that assignment.
 */
export function deleteCohort(context: Context, editor: User, cohortId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await lockFutureCohort(transaction, cohortId);
    await notifyAttendees(transaction, await getCohortSession(transaction, cohortId), {
      authorId: editor.id,
      title: 'Your welcome session is cancelled',
      body: `It won't meet on ${SESSION_TIME}. Everyone moves to the next one with a seat.`,
      target: { kind: 'group_sessions' },
      isEmailed: true,
    });
    await transaction.db
      .update(memberProfiles)
      .set({ cohortId: null })
      .where(eq(memberProfiles.cohortId, cohortId));
    await transaction.db.delete(onboardingCohorts).where(eq(onboardingCohorts.id, cohortId));
    await seatWaitlist(transaction);
  });
}

/** The staff who can host a cohort, and the number of waitlisted members. */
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
