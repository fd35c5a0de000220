import { and, eq, inArray } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { programDayItems, programDays } from '../../db/schema/training.js';
import type { LocalDate } from '../../domain/dates.js';
import { lockMembers } from '../locks.js';
import { postPlanUpdate } from '../messages/sending.js';
import { notifyUsers } from '../notifications.js';

export interface DayPlan {
  date: LocalDate;
  contentIds: string[];
}

type DayItem = typeof programDayItems.$inferSelect;

/** Creates the missing days. An existing day keeps its pause. */
export async function markDaysPlanned({ db }: Context, memberId: string, dates: LocalDate[]): Promise<void> {
  await db
    .insert(programDays)
    .values(dates.map((date) => ({ memberId, date })))
    .onConflictDoUpdate({ target: [programDays.memberId, programDays.date], set: { isPlanned: true } });
}

function describeItems(items: Pick<DayItem, 'date' | 'position' | 'contentId'>[]): string {
  return items
    .map(({ date, position, contentId }) => `${date}:${position}:${contentId}`)
    .sort()
    .join();
}

/**
 * Replaces the items of `days`, and returns whether anything changed. An item that stays on its day
 * keeps its `movedFromDate`.
 */
async function replaceDays(context: Context, memberId: string, days: DayPlan[]): Promise<boolean> {
  const { db } = context;
  const dates = days.map(({ date }) => date);
  const plannedDayCount = await db.$count(
    programDays,
    and(eq(programDays.memberId, memberId), inArray(programDays.date, dates), programDays.isPlanned),
  );
  await markDaysPlanned(context, memberId, dates);
  const oldItems = await db
    .delete(programDayItems)
    .where(and(eq(programDayItems.memberId, memberId), inArray(programDayItems.date, dates)))
    .returning();
  const newItems = days.flatMap(({ date, contentIds }) =>
    contentIds.map((contentId, position) => {
      const oldItem = oldItems.find((item) => item.date === date && item.contentId === contentId);
      return { memberId, date, contentId, position, movedFromDate: oldItem?.movedFromDate };
    }),
  );
  if (newItems.length > 0) await db.insert(programDayItems).values(newItems);
  return plannedDayCount < dates.length || describeItems(oldItems) !== describeItems(newItems);
}

/** Saves one member's days and, if that changed anything, tells her once. Call it after `lockMembers`. */
export async function publishDays(
  context: Context,
  staffId: string,
  memberId: string,
  days: DayPlan[],
): Promise<void> {
  if (!(await replaceDays(context, memberId, days))) return;
  const dates = days.map(({ date }) => date);
  const from = dates.reduce((earliest, date) => (date < earliest ? date : earliest));
  const to = dates.reduce((latest, date) => (date > latest ? date : latest));
  await postPlanUpdate(context, staffId, memberId, { kind: 'program', from, to });
  await notifyUsers(context, [memberId], {
    category: 'plan',
    title: 'Your workouts were updated',
    body: "See what's coming up in your week.",
    path: '/week',
  });
}

export function saveProgramDays(
  context: Context,
  staffId: string,
  memberId: string,
  days: DayPlan[],
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await lockMembers(transaction, [memberId]);
    await publishDays(transaction, staffId, memberId, days);
  });
}
