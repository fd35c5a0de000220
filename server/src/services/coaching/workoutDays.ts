import { inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { definePreparedQuery, isInMemberRange } from '../../db/queries.js';
import { contentItems, programDayItems, programDays, workoutLogs } from '../../db/schema/training.js';
import { isInPastGap } from '../../domain/accessGaps.js';
import { createDetailsLookup } from '../../domain/contentRevisions.js';
import type { DateRange, LocalDate } from '../../domain/dates.js';
import { getWorkoutDayStatus, type WorkoutDay } from '../../domain/streak.js';
import { listAccessGaps } from '../billing/accessGaps.js';
import { findLapseDate, getMemberToday, type Member } from '../members.js';

/** One row per date and item that is scheduled or logged, and one for a program day without either. */
const dayItemsQuery = definePreparedQuery('workoutDayItems', (db) =>
  db
    .select({
      date: sql<LocalDate>`date::text`,
      isPaused: sql<boolean>`coalesce(is_paused, false)`,
      contentId: sql<string | null>`content_id`,
      isScheduled: sql<boolean>`coalesce(is_scheduled, false)`,
      completedAt: sql`completed_at`.mapWith((value: string): Date | null => new Date(value)),
    })
    .from(
      sql`(
          select date, content_id, true as is_scheduled from ${programDayItems}
          where ${isInMemberRange(programDayItems)}
        ) scheduled
        full join (
          select date, content_id, min(completed_at) as completed_at from ${workoutLogs}
          where ${isInMemberRange(workoutLogs)} and not is_deleted
          group by date, content_id
        ) logged using (date, content_id)
        full join (
          select date, is_paused from ${programDays} where ${isInMemberRange(programDays)}
        ) program_day using (date)`,
    )
    .orderBy(sql`1`),
);

async function loadDetailsLookups({ db }: Context, contentIds: string[], timezone: string) {
  const { id, type, workoutStyle, title, durationMin, revisions } = contentItems;
  const items = await db
    .select({ id, type, workoutStyle, title, durationMin, revisions })
    .from(contentItems)
    .where(inArray(id, [...new Set(contentIds)]));
  return new Map(items.map((item) => [item.id, createDetailsLookup(item, timezone)]));
}

/** Counts each item by the type that it had on its date. */
async function countWorkoutsByDay(context: Context, member: Member, range: DateRange): Promise<WorkoutDay[]> {
  const rows = await dayItemsQuery(context.db).execute({ memberId: member.id, ...range });
  const contentIds = rows.flatMap(({ contentId }) => contentId ?? []);
  const lookupsByContentId = await loadDetailsLookups(context, contentIds, member.timezone);
  const daysByDate = new Map<LocalDate, WorkoutDay>();
  for (const { date, isPaused, contentId, isScheduled, completedAt } of rows) {
    const day = daysByDate.get(date) ?? {
      date,
      isPaused,
      scheduledCount: 0,
      completedCount: 0,
      hasLog: false,
    };
    daysByDate.set(date, day);
    const details = contentId ? lookupsByContentId.get(contentId)?.(date, completedAt) : undefined;
    if (details?.type !== 'workout') continue;
    if (isScheduled) day.scheduledCount += 1;
    if (isScheduled && completedAt) day.completedCount += 1;
    if (completedAt) day.hasLog = true;
  }
  return [...daysByDate.values()];
}

/**
 * Omits dates with neither a plan nor a log, and those after a lapse that still lasts.
 * A past date that was partly or wholly without access counts as paused.
 */
export async function listWorkoutDays(context: Context, member: Member, range: DateRange) {
  const lapseDate = findLapseDate(member);
  const to = lapseDate && lapseDate < range.to ? lapseDate : range.to;
  const days = await countWorkoutsByDay(context, member, { from: range.from, to });
  const gaps = await listAccessGaps(context, member);
  const today = getMemberToday(context, member);
  return days.map((day) => ({
    date: day.date,
    status: getWorkoutDayStatus(
      { ...day, isPaused: day.isPaused || isInPastGap(gaps, day.date, today) },
      today,
    ),
    isTrained: day.hasLog,
  }));
}
