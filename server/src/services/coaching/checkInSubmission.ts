import { isDeepStrictEqual } from 'node:util';
import { and, between, eq, lt, max } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { getFirstRow } from '../../db/queries.js';
import { checkIns, confirmedFoodDays } from '../../db/schema/coaching.js';
import { getConfirmableRange } from '../../domain/coaching/checkIns.js';
import type { DateRange, LocalDate } from '../../domain/dates.js';
import { Problem } from '../../problems/index.js';
import { listOnDutyCoachIds } from '../coverage.js';
import { lockMember } from '../locks.js';
import type { Member } from '../members.js';
import { notifyUsers } from '../notifications/notifications.js';
import { listDailyFoodTotals } from '../nutrition/dailyFoodTotals.js';
import { getCheckInPeriod, getFoodMeans, getPeriodStart, getWeekFigures } from './checkInForm.js';
import { getCheckIn } from './checkIns.js';

type StoredCheckIn = typeof checkIns.$inferSelect;
type CheckInInput = Pick<StoredCheckIn, 'id' | 'energy' | 'hunger' | 'stress' | 'win' | 'question'> & {
  confirmedDates: LocalDate[];
};

/** Replaces the confirmed days of `range` by those `confirmedDates` that have a food log, and returns them. */
async function storeConfirmedDates(
  transaction: TransactionContext,
  memberId: string,
  range: DateRange,
  confirmedDates: LocalDate[],
): Promise<LocalDate[]> {
  const { db } = transaction;
  const loggedDays = await listDailyFoodTotals(transaction, memberId, range);
  const dates = loggedDays.map(({ date }) => date).filter((date) => confirmedDates.includes(date));
  await db
    .delete(confirmedFoodDays)
    .where(
      and(eq(confirmedFoodDays.memberId, memberId), between(confirmedFoodDays.date, range.from, range.to)),
    );
  if (dates.length > 0) await db.insert(confirmedFoodDays).values(dates.map((date) => ({ memberId, date })));
  return dates;
}

function notifyCoach(
  transaction: TransactionContext,
  member: Member,
  checkInId: string,
  title: string,
): Promise<void> {
  return notifyUsers(transaction, listOnDutyCoachIds(member), {
    category: 'check_in',
    title,
    namedUserId: member.id,
    body: 'See her week and reply.',
    target: { kind: 'member_check_in', memberId: member.id, checkInId },
  });
}

async function createCheckIn(
  transaction: TransactionContext,
  member: Member,
  input: CheckInInput,
): Promise<void> {
  const { confirmedDates, ...answers } = input;
  const { today, dueDate, isDue, confirmableRange } = await getCheckInPeriod(transaction, member);
  if (!isDue) throw new Problem('check_in_not_due', `the next check-in is due on ${dueDate}`);
  const dates = await storeConfirmedDates(transaction, member.id, confirmableRange, confirmedDates);
  await transaction.db.insert(checkIns).values({
    ...answers,
    memberId: member.id,
    date: today,
    submittedAt: transaction.clock.now(),
    figures: await getWeekFigures(transaction, member, today, dates),
  });
  await notifyCoach(transaction, member, input.id, `${member.displayName} checked in`);
}

async function updateCheckIn(
  transaction: TransactionContext,
  member: Member,
  stored: StoredCheckIn,
  input: CheckInInput,
) {
  const { db } = transaction;
  const { confirmedDates, ...answers } = input;
  const isAnswerChanged = !isDeepStrictEqual(stored, { ...stored, ...answers });
  if (stored.repliedAt) {
    if (isAnswerChanged) throw new Problem('check_in_already_replied', `check-in ${stored.id} has a reply`);
    return;
  }

  const previousCheckIns = await db
    .select({ date: max(checkIns.date) })
    .from(checkIns)
    .where(and(eq(checkIns.memberId, member.id), lt(checkIns.date, stored.date)));
  const range = getConfirmableRange(getPeriodStart(member, getFirstRow(previousCheckIns).date), stored.date);
  const dates = await storeConfirmedDates(transaction, member.id, range, confirmedDates);
  const figures = { ...stored.figures, ...(await getFoodMeans(transaction, member.id, stored.date, dates)) };
  await db
    .update(checkIns)
    .set({ ...answers, figures })
    .where(eq(checkIns.id, stored.id));
  if (isAnswerChanged) {
    await notifyCoach(transaction, member, stored.id, `${member.displayName} updated her check-in`);
  }
}

/** A new `input.id` stores the check-in that is due. A known one replaces its answers until staff reply. */
export function submitCheckIn(context: Context, memberId: string, input: CheckInInput) {
  return runInTransaction(context, async (transaction) => {
    const member = await lockMember(transaction, memberId);
    const [stored] = await transaction.db.select().from(checkIns).where(eq(checkIns.id, input.id));
    if (!stored) await createCheckIn(transaction, member, input);
    else if (stored.memberId === memberId) await updateCheckIn(transaction, member, stored, input);
    // Answers 404 when `input.id` belongs to another member.
    return getCheckIn(transaction, memberId, input.id);
  });
}
