import { and, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { isBeforeCursor, type PageRequest, toPage } from '../../db/pagination.js';
import { getFirstRow } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { checkIns, confirmedFoodDays } from '../../db/schema/coaching.js';
import type { LocalDate } from '../../domain/dates.js';
import { Problem } from '../../problems/index.js';
import type { Member } from '../members.js';
import { notifyUsers } from '../notifications.js';
import { getCheckInPeriod, getWeekFigures } from './checkInForm.js';

type CheckInAnswers = Pick<typeof checkIns.$inferSelect, 'energy' | 'hunger' | 'stress' | 'win' | 'question'>;

function selectCheckIns({ db }: Context, memberId: string, condition: SQL | undefined) {
  return db
    .select({ ...getTableColumns(checkIns), coach: { id: users.id, displayName: users.displayName } })
    .from(checkIns)
    .leftJoin(users, eq(users.id, checkIns.repliedBy))
    .where(and(eq(checkIns.memberId, memberId), condition));
}

/** Newest first. */
export async function listCheckIns(context: Context, memberId: string, { cursor, limit }: PageRequest) {
  const rows = await selectCheckIns(
    context,
    memberId,
    isBeforeCursor(checkIns.submittedAt, checkIns.id, cursor),
  )
    .orderBy(desc(checkIns.submittedAt), desc(checkIns.id))
    .limit(limit + 1);
  return toPage(rows, limit, ({ submittedAt }) => submittedAt);
}

export async function getCheckIn(context: Context, memberId: string, checkInId: string) {
  const [checkIn] = await selectCheckIns(context, memberId, eq(checkIns.id, checkInId));
  if (!checkIn) throw new Problem('not_found', `check-in ${checkInId} does not exist`);
  return checkIn;
}

/**
 * Stores the check-in that is due. A repeated request on the same day returns the stored one.
 * `confirmedDates` that her form does not offer are ignored.
 */
export async function submitCheckIn(
  context: Context,
  member: Member,
  { confirmedDates, ...answers }: CheckInAnswers & { confirmedDates: LocalDate[] },
) {
  const { today, latestCheckIn, dueDate, isDue, foodDays } = await getCheckInPeriod(context, member);
  if (latestCheckIn?.date === today) return getCheckIn(context, member.id, latestCheckIn.id);
  if (!isDue) throw new Problem('check_in_not_due', `the next check-in is due on ${dueDate}`);

  const memberId = member.id;
  const dates = foodDays.map(({ date }) => date).filter((date) => confirmedDates.includes(date));
  const figures = await getWeekFigures(context, member, today, dates);
  await runInTransaction(context, async (transaction) => {
    const [checkIn] = await transaction.db
      .insert(checkIns)
      .values({ ...answers, memberId, figures, date: today, submittedAt: context.clock.now() })
      .onConflictDoNothing()
      .returning({ id: checkIns.id });
    if (!checkIn) return;
    if (dates.length > 0) {
      await transaction.db.insert(confirmedFoodDays).values(dates.map((date) => ({ memberId, date })));
    }
    await notifyUsers(transaction, member.coachId ? [member.coachId] : [], {
      category: 'check_in',
      title: `${member.displayName} checked in`,
      namedUserId: member.id,
      body: 'See her week and reply.',
      path: `/members/${memberId}/check-ins/${checkIn.id}`,
    });
  });
  return getFirstRow(await selectCheckIns(context, memberId, eq(checkIns.date, today)));
}
