import { and, inArray, min, not } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { definePreparedQuery, isInMemberRange } from '../../db/queries.js';
import { contentItems, programDayItems, programDays, workoutLogs } from '../../db/schema/training.js';
import { isInPastGap } from '../../domain/billing/accessGaps.js';
import type { OpenDateRange } from '../../domain/dates.js';
import { createDetailsLookup } from '../../domain/training/contentRevisions.js';
import { getWorkoutDayStatus } from '../../domain/training/streak.js';
import { countWorkoutsByDay } from '../../domain/training/workoutDays.js';
import { listAccessGaps } from '../billing/accessGaps.js';
import { findLapseDate, getMemberToday, type Member } from '../members.js';

const programDaysQuery = definePreparedQuery('workoutProgramDays', (db) =>
  db
    .select({ date: programDays.date, isPaused: programDays.isPaused })
    .from(programDays)
    .where(isInMemberRange(programDays)),
);

const scheduledItemsQuery = definePreparedQuery('workoutScheduledItems', (db) =>
  db
    .select({ date: programDayItems.date, contentId: programDayItems.contentId })
    .from(programDayItems)
    .where(isInMemberRange(programDayItems)),
);

const loggedItemsQuery = definePreparedQuery('workoutLoggedItems', (db) =>
  db
    .select({
      date: workoutLogs.date,
      contentId: workoutLogs.contentId,
      completedAt: min(workoutLogs.completedAt),
    })
    .from(workoutLogs)
    .where(and(isInMemberRange(workoutLogs), not(workoutLogs.isDeleted)))
    .groupBy(workoutLogs.date, workoutLogs.contentId),
);

async function loadDetailsLookups({ db }: Context, contentIds: string[], timezone: string) {
  const { id, type, workoutStyle, title, durationMin, revisions } = contentItems;
  const items = await db
    .select({ id, type, workoutStyle, title, durationMin, revisions })
    .from(contentItems)
    .where(inArray(id, [...new Set(contentIds)]));
  return new Map(items.map((item) => [item.id, createDetailsLookup(item, timezone)]));
}

async function loadWorkoutDays(context: Context, member: Member, range: OpenDateRange) {
  const parameters = { memberId: member.id, ...range };
  const days = await programDaysQuery(context.db).execute(parameters);
  const scheduledItems = await scheduledItemsQuery(context.db).execute(parameters);
  const loggedItems = await loggedItemsQuery(context.db).execute(parameters);
  const contentIds = [...scheduledItems, ...loggedItems].map(({ contentId }) => contentId);
  const lookupsByContentId = await loadDetailsLookups(context, contentIds, member.timezone);
  return countWorkoutsByDay({ days, scheduledItems, loggedItems }, lookupsByContentId);
}

/**
 * Omits dates with neither a plan nor a log, and those after a current lapse. A past date that was partly or
 * wholly without access counts as paused.
 */
export async function listWorkoutDays(context: Context, member: Member, range: OpenDateRange) {
  const lapseDate = findLapseDate(member);
  const to = lapseDate && lapseDate < range.to ? lapseDate : range.to;
  const days = await loadWorkoutDays(context, member, { from: range.from, to });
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
