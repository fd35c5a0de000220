import { and, eq, inArray, not } from 'drizzle-orm';
import type { z } from 'zod';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { takeInsertedValues } from '../../db/queries.js';
import { programDayItems, programDays } from '../../db/schema/training.js';
import { findDateRange, type LocalDate } from '../../domain/dates.js';
import type { DayPlan, ScheduleDay } from '../../domain/training/schedule.js';
import { Problem } from '../../problems/index.js';
import type { programDaysInputSchema } from '../../schemas/training/training.js';
import { assertSubscribed } from '../access.js';
import { lockMember } from '../locks.js';
import { getMemberToday } from '../members.js';
import { postPlanUpdate } from '../messages/sending.js';
import { notifyUsers } from '../notifications/notifications.js';
import { assertNoEditConflict, calculateVersion } from '../versions.js';
import { calculateDayVersion, getSchedule } from './schedule.js';

const UNPLANNED_DAY_VERSION = calculateDayVersion({ isPlanned: false, items: [] });

function isPlannedDay({ templateId, isStaffEdited, items }: DayPlan): boolean {
  return templateId !== null || isStaffEdited || items.length > 0;
}

/** An existing day keeps its pause. */
async function writeDays({ db }: Context, memberId: string, days: DayPlan[]): Promise<void> {
  const dates = days.map(({ date }) => date);
  const dayRows = days.map((day) => {
    const { date, templateId, programWeek, isStaffEdited } = day;
    return { memberId, date, templateId, programWeek, isStaffEdited, isPlanned: isPlannedDay(day) };
  });
  const itemRows = days.flatMap(({ date, items }) =>
    items.map(({ id, movedFromDate }, position) => ({
      memberId,
      date,
      contentId: id,
      position,
      movedFromDate,
    })),
  );
  await db
    .insert(programDays)
    .values(dayRows)
    .onConflictDoUpdate({
      target: [programDays.memberId, programDays.date],
      set: takeInsertedValues(['isPlanned', 'templateId', 'programWeek', 'isStaffEdited']),
    });
  await db
    .delete(programDayItems)
    .where(and(eq(programDayItems.memberId, memberId), inArray(programDayItems.date, dates)));
  if (itemRows.length > 0) await db.insert(programDayItems).values(itemRows);
  await db
    .delete(programDays)
    .where(and(eq(programDays.memberId, memberId), not(programDays.isPlanned), not(programDays.isPaused)));
}

interface Publication {
  staffId: string;
  memberId: string;
  /** The stored days, read under the member lock. */
  schedule: ScheduleDay[];
  days: DayPlan[];
  /** For a caller that notifies the member itself. */
  skipsNotification?: boolean;
}

/** Writes `days`, and notifies the member once if their items differ from `schedule`. */
export async function publishDays(
  context: TransactionContext,
  { staffId, memberId, schedule, days, skipsNotification }: Publication,
): Promise<void> {
  if (days.length === 0) return;
  await writeDays(context, memberId, days);
  const hasChanges = days.some(
    (day) =>
      calculateDayVersion({ ...day, isPlanned: isPlannedDay(day) }) !==
      calculateDayVersion(getDay(schedule, day.date)),
  );
  if (!hasChanges) return;
  const range = findDateRange(days.map(({ date }) => date));
  await postPlanUpdate(context, staffId, memberId, { kind: 'program', ...range });
  if (skipsNotification) return;
  await notifyUsers(context, [memberId], {
    category: 'plan',
    title: 'Your workouts were updated',
    body: "See what's coming up in your week.",
    target: { kind: 'training_week' },
  });
}

function getDay(schedule: ScheduleDay[], date: LocalDate): ScheduleDay {
  const day = schedule.find((other) => other.date === date);
  if (!day) throw new Error(`schedule does not include date ${date}`);
  return day;
}

type DayInput = z.output<typeof programDaysInputSchema>['days'][number];

/** An item that stays on its day keeps its `movedFromDate`. */
function createDayEdit(stored: ScheduleDay, { contentIds, version = UNPLANNED_DAY_VERSION }: DayInput) {
  const items = contentIds.map(
    (id) => stored.items.find((item) => item.id === id) ?? { id, movedFromDate: null },
  );
  return {
    day: { ...stored, isStaffEdited: true, items },
    removedItems: stored.items.filter(({ id }) => !contentIds.includes(id)),
    editedVersion: version,
    storedVersion: calculateDayVersion(stored),
    submittedVersion: calculateDayVersion({ isPlanned: true, items }),
  };
}

type DayEdit = ReturnType<typeof createDayEdit>;

function assertEditable({ day: { date }, removedItems }: DayEdit, today: LocalDate): void {
  if (date < today)
    throw new Problem('day_already_passed', `date ${date} is before the member's date ${today}`);
  const completedItem = removedItems.find(({ isCompleted }) => isCompleted);
  if (completedItem) throw new Problem('edit_conflict', `item ${completedItem.id} has a log on ${date}`);
}

/** Removing a moved item edits the day that it was planned for. */
async function markOriginDaysEdited({ db }: Context, memberId: string, edits: DayEdit[]): Promise<void> {
  const dates = edits.flatMap(({ removedItems }) => removedItems.flatMap((item) => item.movedFromDate ?? []));
  if (dates.length === 0) return;
  await db
    .update(programDays)
    .set({ isStaffEdited: true })
    .where(and(eq(programDays.memberId, memberId), inArray(programDays.date, dates)));
}

export function saveProgramDays(
  context: Context,
  staffId: string,
  memberId: string,
  inputs: DayInput[],
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const member = await lockMember(transaction, memberId);
    assertSubscribed(member);
    const schedule = await getSchedule(transaction, memberId, findDateRange(inputs.map(({ date }) => date)));
    const edits = inputs.map((input) => createDayEdit(getDay(schedule, input.date), input));
    // The days are checked as one record, because a move changes two of them.
    assertNoEditConflict({
      version: calculateVersion(edits.map(({ editedVersion }) => editedVersion)),
      stored: edits.map(({ storedVersion }) => storedVersion),
      submitted: edits.map(({ submittedVersion }) => submittedVersion),
    });
    const changes = edits.filter(({ storedVersion, submittedVersion }) => storedVersion !== submittedVersion);
    for (const edit of changes) assertEditable(edit, getMemberToday(transaction, member));
    await publishDays(transaction, { staffId, memberId, schedule, days: changes.map(({ day }) => day) });
    await markOriginDaysEdited(transaction, memberId, changes);
  });
}
