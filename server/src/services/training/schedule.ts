import { format, parseISO } from 'date-fns';
import { and, between, eq, not } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { getFirstRow } from '../../db/queries.js';
import { programDayItems, programDays } from '../../db/schema/training.js';
import { countDaysBetween, type DateRange, listDates, type LocalDate } from '../../domain/dates.js';
import { MAX_ITEMS_PER_DAY, type PauseReason } from '../../domain/training.js';
import { Problem } from '../../problems/index.js';
import { lockMembers } from '../locks.js';
import { getMemberToday, type Member } from '../members.js';
import { notifyUsers } from '../notifications.js';
import { listProgramDays } from './programDays.js';
import { markDaysPlanned } from './programEditing.js';
import { listWorkoutLogs } from './workoutLogs.js';

/** A member changes her own schedule from this many days back to this many days ahead. */
const MAX_DAYS_BACK = 7;
export const MAX_DAYS_AHEAD = 90;

/** Every date of `range`, planned or not. */
export async function getSchedule(context: Context, memberId: string, range: DateRange) {
  // Sequential, because callers pass a transaction, whose one connection runs one query at a time.
  const days = await listProgramDays(context, memberId, range);
  const logs = await listWorkoutLogs(context, memberId, range);
  return listDates(range).map((date) => {
    const day = days.find((other) => other.date === date);
    if (!day) return { date, isPlanned: false, isPaused: false, pauseReason: null, items: [] };
    const completedIds = logs.filter((log) => log.date === date).map(({ contentId }) => contentId);
    return {
      ...day,
      items: day.items.map((item) => ({ ...item, isCompleted: completedIds.includes(item.id) })),
    };
  });
}

async function getScheduleDay(context: Context, memberId: string, date: LocalDate) {
  return getFirstRow(await getSchedule(context, memberId, { from: date, to: date }));
}

function assertDateInWindow(context: Context, member: Member, date: LocalDate, maxDaysBack: number): void {
  const dayOffset = countDaysBetween(getMemberToday(context, member), date);
  if (dayOffset < -maxDaysBack || dayOffset > MAX_DAYS_AHEAD) {
    throw new Problem(
      'schedule_date_out_of_range',
      `date ${date} is ${dayOffset} days from today; allowed: ${-maxDaysBack} to ${MAX_DAYS_AHEAD}`,
    );
  }
}

interface Move {
  contentId: string;
  fromDate: LocalDate;
  toDate: LocalDate;
}

export async function moveScheduledItem(
  context: Context,
  member: Member,
  { contentId, fromDate, toDate }: Move,
): Promise<void> {
  assertDateInWindow(context, member, fromDate, MAX_DAYS_BACK);
  assertDateInWindow(context, member, toDate, 0);
  await runInTransaction(context, async (transaction) => {
    await lockMembers(transaction, [member.id]);
    const source = await getScheduleDay(transaction, member.id, fromDate);
    const target = await getScheduleDay(transaction, member.id, toDate);
    const item = source.items.find(({ id }) => id === contentId);
    if (!item) throw new Problem('item_not_scheduled', `item ${contentId} is not scheduled on ${fromDate}`);
    if (item.isCompleted)
      throw new Problem('item_already_completed', `item ${contentId} has a log on ${fromDate}`);
    if (target.items.some(({ id }) => id === contentId))
      throw new Problem('item_already_scheduled', `item ${contentId} is already scheduled on ${toDate}`);
    if (target.isPaused) throw new Problem('day_paused', `toDate ${toDate} is paused`);
    if (target.items.length >= MAX_ITEMS_PER_DAY)
      throw new Problem(
        'day_full',
        `toDate ${toDate} already has MAX_ITEMS_PER_DAY ${MAX_ITEMS_PER_DAY} items`,
      );

    const plannedDate = item.movedFromDate ?? fromDate;
    await markDaysPlanned(transaction, member.id, [toDate]);
    await transaction.db
      .update(programDayItems)
      .set({ date: toDate, movedFromDate: plannedDate === toDate ? null : plannedDate })
      .where(
        and(
          eq(programDayItems.memberId, member.id),
          eq(programDayItems.date, fromDate),
          eq(programDayItems.contentId, contentId),
        ),
      );
  });
}

/** Tells her coach the dates but not the reason, which may be about her health. */
export async function pauseDays(
  context: Context,
  member: Member,
  range: DateRange,
  pauseReason: PauseReason,
): Promise<void> {
  assertDateInWindow(context, member, range.from, MAX_DAYS_BACK);
  assertDateInWindow(context, member, range.to, MAX_DAYS_BACK);
  const pause = { isPaused: true, pauseReason };
  const dateLabels = [...new Set([range.from, range.to])].map((date) => format(parseISO(date), 'MMM d'));
  await runInTransaction(context, async (transaction) => {
    await lockMembers(transaction, [member.id]);
    const wasPaused = (await getSchedule(transaction, member.id, range)).every(({ isPaused }) => isPaused);
    await transaction.db
      .insert(programDays)
      .values(listDates(range).map((date) => ({ ...pause, memberId: member.id, date, isPlanned: false })))
      .onConflictDoUpdate({ target: [programDays.memberId, programDays.date], set: pause });
    if (wasPaused || !member.coachId) return;
    await notifyUsers(transaction, [member.coachId], {
      category: 'member',
      title: `${member.displayName} paused her program`,
      namedUserId: member.id,
      body: dateLabels.join(' to '),
      path: `/members/${member.id}/program`,
    });
  });
}

export async function resumeDays(context: Context, member: Member, range: DateRange): Promise<void> {
  assertDateInWindow(context, member, range.from, MAX_DAYS_BACK);
  const isInRange = and(eq(programDays.memberId, member.id), between(programDays.date, range.from, range.to));
  await runInTransaction(context, async (transaction) => {
    await lockMembers(transaction, [member.id]);
    await transaction.db.delete(programDays).where(and(isInRange, not(programDays.isPlanned)));
    await transaction.db.update(programDays).set({ isPaused: false, pauseReason: null }).where(isInRange);
  });
}
