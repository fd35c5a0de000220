import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { and, between, eq, max, not } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { getFirstRow } from '../../db/queries.js';
import { programDayItems, programDays } from '../../db/schema/training.js';
import { isInPastGap } from '../../domain/billing/accessGaps.js';
import {
  addLocalDays,
  countDaysBetween,
  type DateRange,
  listDates,
  type LocalDate,
} from '../../domain/dates.js';
import {
  findMoveRefusal,
  MAX_DAYS_AHEAD,
  MAX_DAYS_BACK,
  selectMoveTargets,
} from '../../domain/training/schedule.js';
import type { PauseReason } from '../../domain/training/training.js';
import { Problem } from '../../problems/index.js';
import { listAccessGaps } from '../billing/accessGaps.js';
import { listOnDutyCoachIds } from '../coverage.js';
import { lockMember } from '../locks.js';
import { getMemberToday, type Member } from '../members.js';
import { notifyUsers } from '../notifications/notifications.js';
import { calculateVersion } from '../versions.js';
import { listProgramDays } from './programDays.js';
import { listCompletedItems } from './workoutLogs.js';

const UNPLANNED_DAY = {
  isPlanned: false,
  isPaused: false,
  pauseReason: null,
  templateId: null,
  programWeek: null,
  isStaffEdited: false,
};

/** Every date of `range`, planned or not. */
export async function getSchedule(context: Context, memberId: string, range: DateRange) {
  // Sequential, because callers pass a transaction, whose one connection runs one query at a time.
  const days = await listProgramDays(context, memberId, range);
  const completedItems = await listCompletedItems(context, memberId, range);
  return listDates(range).map((date) => {
    const day = days.find((other) => other.date === date);
    if (!day) return { ...UNPLANNED_DAY, date, items: [] };
    const completedIds = completedItems
      .filter((item) => item.date === date)
      .map(({ contentId }) => contentId);
    return {
      ...day,
      items: day.items.map((item) => ({ ...item, isCompleted: completedIds.includes(item.id) })),
    };
  });
}

export function calculateDayVersion({ isPlanned, items }: { isPlanned: boolean; items: { id: string }[] }) {
  return calculateVersion({ isPlanned, contentIds: items.map(({ id }) => id) });
}

export async function getVersionedSchedule(context: Context, member: Member, range: DateRange) {
  const days = await getSchedule(context, member.id, range);
  const gaps = await listAccessGaps(context, member);
  const today = getMemberToday(context, member);
  return days.map((day) => ({
    ...day,
    version: calculateDayVersion(day),
    isWithoutAccess: isInPastGap(gaps, day.date, today),
  }));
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

export async function listMoveTargets(
  context: Context,
  member: Member,
  { contentId, fromDate }: Omit<Move, 'toDate'>,
) {
  assertDateInWindow(context, member, fromDate, MAX_DAYS_BACK);
  const today = getMemberToday(context, member);
  const range = { from: today, to: addLocalDays(today, MAX_DAYS_AHEAD) };
  return selectMoveTargets(await getVersionedSchedule(context, member, range), contentId, fromDate);
}

/** Plans the day if it is unplanned, and returns the position after its last item. */
async function reservePosition({ db }: Context, memberId: string, date: LocalDate): Promise<number> {
  await db
    .insert(programDays)
    .values({ memberId, date })
    .onConflictDoUpdate({ target: [programDays.memberId, programDays.date], set: { isPlanned: true } });
  const { lastPosition } = getFirstRow(
    await db
      .select({ lastPosition: max(programDayItems.position) })
      .from(programDayItems)
      .where(and(eq(programDayItems.memberId, memberId), eq(programDayItems.date, date))),
  );
  return (lastPosition ?? -1) + 1;
}

/** Succeeds without a change when the item is on `toDate` and not on `fromDate`, as after a lost response. */
export function moveScheduledItem(
  context: Context,
  memberId: string,
  { contentId, fromDate, toDate }: Move,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const member = await lockMember(transaction, memberId);
    const source = await getScheduleDay(transaction, memberId, fromDate);
    const target = await getScheduleDay(transaction, memberId, toDate);
    const item = source.items.find(({ id }) => id === contentId);
    const refusal = findMoveRefusal(target, contentId);
    if (!item && refusal === 'item_already_scheduled') return;

    assertDateInWindow(transaction, member, fromDate, MAX_DAYS_BACK);
    assertDateInWindow(transaction, member, toDate, 0);
    if (!item) throw new Problem('item_not_scheduled', `item ${contentId} is not scheduled on ${fromDate}`);
    if (item.isCompleted)
      throw new Problem('item_already_completed', `item ${contentId} has a log on ${fromDate}`);
    if (refusal) throw new Problem(refusal, `toDate ${toDate} cannot receive item ${contentId}`);

    const plannedDate = item.movedFromDate ?? fromDate;
    const position = await reservePosition(transaction, memberId, toDate);
    await transaction.db
      .update(programDayItems)
      .set({ date: toDate, position, movedFromDate: plannedDate === toDate ? null : plannedDate })
      .where(
        and(
          eq(programDayItems.memberId, memberId),
          eq(programDayItems.date, fromDate),
          eq(programDayItems.contentId, contentId),
        ),
      );
  });
}

/** Notifies the coach of `range` but not of `pauseReason`, which is health data. */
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
    const lockedMember = await lockMember(transaction, member.id);
    const wasPaused = (await getSchedule(transaction, member.id, range)).every(({ isPaused }) => isPaused);
    await transaction.db
      .insert(programDays)
      .values(listDates(range).map((date) => ({ ...pause, memberId: member.id, date, isPlanned: false })))
      .onConflictDoUpdate({ target: [programDays.memberId, programDays.date], set: pause });
    if (wasPaused) return;
    await notifyUsers(transaction, listOnDutyCoachIds(lockedMember), {
      category: 'member',
      title: `${member.displayName} paused her program`,
      namedUserId: member.id,
      body: dateLabels.join(' to '),
      target: { kind: 'member_program', memberId: member.id },
    });
  });
}

export async function resumeDays(context: Context, member: Member, range: DateRange): Promise<void> {
  assertDateInWindow(context, member, range.from, MAX_DAYS_BACK);
  const isInRange = and(eq(programDays.memberId, member.id), between(programDays.date, range.from, range.to));
  await runInTransaction(context, async (transaction) => {
    await lockMember(transaction, member.id);
    await transaction.db.delete(programDays).where(and(isInRange, not(programDays.isPlanned)));
    await transaction.db.update(programDays).set({ isPaused: false, pauseReason: null }).where(isInRange);
  });
}
