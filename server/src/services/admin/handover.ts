import { eq } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { memberProfiles } from '../../db/schema/members.js';
import { Problem } from '../../problems/index.js';
import { setCohortHost } from '../groupSessions/cohortEditing.js';
import { listUpcomingCohorts } from '../groupSessions/cohorts.js';
import { handOverWeeklySessions } from '../groupSessions/hosting.js';
import { listMembers, type Person, type User } from '../members.js';
import { announceAccountChange, notifyUsers } from '../notifications/notifications.js';
import { assignCoach, markCoachChosen } from '../team/assignments.js';
import { lockStaff } from '../team/staff.js';

export interface Handover {
  /** The new coach of the members, including lapsed ones, and of the upcoming cohorts. */
  coachId?: string;
  /** The new host of the weekly series and the upcoming weekly group sessions. */
  hostId?: string;
}

function lockSuccessor(
  transaction: TransactionContext,
  staffId: string,
  successorId: string,
): Promise<Person> {
  if (successorId === staffId)
    throw new Problem('invalid_request', `the successor must differ from staffId ${staffId}`);
  return lockStaff(transaction, successorId);
}

async function handOverMembers(
  transaction: TransactionContext,
  admin: User,
  staffId: string,
  coachId: string,
) {
  const coach = await lockSuccessor(transaction, staffId, coachId);
  const members = await listMembers(transaction, eq(memberProfiles.coachId, staffId));
  const cohorts = await listUpcomingCohorts(transaction, staffId);
  if (members.length === 0 && cohorts.length === 0) return;

  await assignCoach(transaction, admin, members, coach);
  // A member who is reassigned together with a cohort keeps `isCoachChosen` false.
  await markCoachChosen(
    transaction,
    members.filter(({ cohortId }) => !cohorts.some(({ id }) => id === cohortId)),
  );
  for (const cohort of cohorts) await setCohortHost(transaction, admin, cohort, coach);
  await notifyUsers(transaction, staffId === admin.id ? [] : [staffId], {
    category: 'member',
    title: `${coach.displayName} took over your ${members.length > 0 ? 'members' : 'welcome sessions'}`,
    namedUserId: coach.id,
    body: 'An admin handed them over.',
    target: { kind: 'roster' },
  });
}

/** Idempotent. */
export function handOverResponsibilities(
  context: Context,
  admin: User,
  staffId: string,
  { coachId, hostId }: Handover,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await lockStaff(transaction, staffId);
    if (coachId) await handOverMembers(transaction, admin, staffId, coachId);
    if (hostId) {
      await lockSuccessor(transaction, staffId, hostId);
      await handOverWeeklySessions(transaction, { formerHostId: staffId, hostId, authorId: admin.id });
    }
    await announceAccountChange(transaction, staffId);
  });
}
