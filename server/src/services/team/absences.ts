import { and, asc, eq, gt, inArray, lt, ne, or, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { absences } from '../../db/schema/absences.js';
import { users } from '../../db/schema/accounts.js';
import { addLocalDays } from '../../domain/dates.js';
import { toInstant } from '../../domain/groupSessions/groupSessions.js';
import { Problem } from '../../problems/index.js';
import type { AbsenceInput } from '../../schemas/admin/absences.js';
import { isLeadOrAdmin } from '../access.js';
import { assertBelowLimit } from '../limits.js';
import { lockAssignments } from '../locks.js';
import { personColumns, type User } from '../members.js';
import { assertNoEditConflict, calculateVersion } from '../versions.js';
import { type AbsenceRow, notifyCoaches, scheduleCoverageRefresh } from './absenceNotices.js';
import { lockStaff } from './staff.js';

const MAX_UPCOMING_ABSENCE_COUNT = 20;

const coveringCoaches = alias(users, 'covering_coaches');

function pickEditableFields({
  coachId,
  coveringCoachId,
  firstDate,
  lastDate,
}: Omit<AbsenceInput, 'version'>) {
  return { coachId, coveringCoachId, firstDate, lastDate };
}

export async function listAbsences({ db, clock }: Context) {
  const now = clock.now();
  const rows = await db
    .select({
      absence: absences,
      coach: personColumns,
      coveringCoach: { id: coveringCoaches.id, displayName: coveringCoaches.displayName },
    })
    .from(absences)
    .innerJoin(users, eq(users.id, absences.coachId))
    .innerJoin(coveringCoaches, eq(coveringCoaches.id, absences.coveringCoachId))
    .where(gt(absences.endsAt, now))
    .orderBy(asc(absences.startsAt), asc(absences.id));
  return rows.map(({ absence, ...coaches }) => ({
    ...absence,
    ...coaches,
    isInProgress: absence.startsAt <= now,
    version: calculateVersion(pickEditableFields(absence)),
  }));
}

function assertMayEdit(actor: User, { coachId }: Pick<AbsenceRow, 'coachId'>): void {
  if (actor.id !== coachId && !isLeadOrAdmin(actor)) {
    throw new Problem('role_forbidden', `role ${actor.role} may not edit an absence of user ${coachId}`);
  }
}

/** Refuses an absence during which either coach is away, or the absent coach covers for another. */
async function assertNoOverlap({ db }: TransactionContext, absence: AbsenceRow): Promise<void> {
  const { id, coachId, coveringCoachId, startsAt, endsAt } = absence;
  const [other] = await db
    .select()
    .from(absences)
    .where(
      and(
        ne(absences.id, id),
        lt(absences.startsAt, endsAt),
        gt(absences.endsAt, startsAt),
        or(inArray(absences.coachId, [coachId, coveringCoachId]), eq(absences.coveringCoachId, coachId)),
      ),
    );
  if (!other) return;
  const detail = `absence ${id} overlaps absence ${other.id}`;
  if (other.coachId === coachId) throw new Problem('absence_overlaps', detail);
  throw new Problem(
    other.coachId === coveringCoachId ? 'covering_coach_away' : 'absent_coach_covering',
    detail,
  );
}

export function saveAbsence(context: Context, actor: User, id: string, input: AbsenceInput): Promise<void> {
  assertMayEdit(actor, input);
  return runInTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    const { timezone } = await lockStaff(transaction, input.coachId);
    await lockStaff(transaction, input.coveringCoachId);
    const [stored] = await db.select().from(absences).where(eq(absences.id, id));
    if (stored) assertMayEdit(actor, stored);
    const submitted = pickEditableFields(input);
    const storedFields = stored && pickEditableFields(stored);
    assertNoEditConflict({ version: input.version, stored: storedFields, submitted });
    if (storedFields && calculateVersion(storedFields) === calculateVersion(submitted)) return;

    const absence = {
      ...submitted,
      id,
      startsAt: toInstant(input.firstDate, '00:00', timezone),
      endsAt: toInstant(addLocalDays(input.lastDate, 1), '00:00', timezone),
    };
    if (absence.endsAt <= clock.now())
      throw new Problem('absence_in_past', `lastDate ${input.lastDate} has passed`);
    const isOtherUpcoming = and(
      eq(absences.coachId, input.coachId),
      gt(absences.endsAt, clock.now()),
      ne(absences.id, id),
    );
    await assertBelowLimit(transaction, {
      table: absences,
      condition: isOtherUpcoming,
      maxRowCount: MAX_UPCOMING_ABSENCE_COUNT,
      description: `upcoming absences of user ${input.coachId}`,
    });
    await assertNoOverlap(transaction, absence);
    await db.insert(absences).values(absence).onConflictDoUpdate({ target: absences.id, set: absence });

    if (stored) await scheduleCoverageRefresh(transaction, stored);
    if (stored && stored.coachId !== absence.coachId) {
      await notifyCoaches(transaction, actor, stored, 'cancelled');
    } else if (stored && stored.coveringCoachId !== absence.coveringCoachId) {
      await notifyCoaches(transaction, { id: stored.coachId }, stored, 'cancelled');
    }
    await notifyCoaches(transaction, actor, absence, 'saved');
    await scheduleCoverageRefresh(transaction, absence, absence.startsAt);
    await scheduleCoverageRefresh(transaction, absence, absence.endsAt);
  });
}

async function cancelAbsences(
  transaction: TransactionContext,
  author: Pick<User, 'id'>,
  condition: SQL | undefined,
) {
  const rows = await transaction.db.delete(absences).where(condition).returning();
  for (const absence of rows.filter(({ endsAt }) => endsAt > transaction.clock.now())) {
    await notifyCoaches(transaction, author, absence, 'cancelled');
    await scheduleCoverageRefresh(transaction, absence);
  }
}

export function deleteAbsence(context: Context, actor: User, id: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await lockAssignments(transaction);
    const [stored] = await transaction.db.select().from(absences).where(eq(absences.id, id));
    if (stored) assertMayEdit(actor, stored);
    await cancelAbsences(transaction, actor, eq(absences.id, id));
  });
}

/** For a user who leaves the team. The other coach of each absence is notified. */
export function cancelAbsencesOf(transaction: TransactionContext, userId: string): Promise<void> {
  return cancelAbsences(
    transaction,
    { id: userId },
    or(eq(absences.coachId, userId), eq(absences.coveringCoachId, userId)),
  );
}
