import { and, asc, desc, eq, not, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { isBeforeCursor, type PageRequest, toPage } from '../../db/pagination.js';
import { definePreparedQuery } from '../../db/queries.js';
import { contentItems, programDayItems, programDays, workoutLogs } from '../../db/schema/training.js';
import { addLocalDays, type DateRange, type LocalDate } from '../../domain/dates.js';
import { summarizeExercises } from '../../domain/personalRecords.js';
import { calculateStreak, getWorkoutDayStatus } from '../../domain/streak.js';
import { getAdherence } from '../coaching/adherence.js';
import { findLapseDate, getMemberToday, type Member } from '../members.js';

const RECENT_RECORD_DAY_COUNT = 30;

const isInRange = sql`member_id = ${sql.placeholder('memberId')}
  and date between ${sql.placeholder('from')} and ${sql.placeholder('to')}`;
const isWorkout = sql`content_id in (select id from ${contentItems} where type = 'workout')`;

const workoutDaysQuery = definePreparedQuery('workoutDays', (db) =>
  db
    .select({
      date: sql<LocalDate>`date::text`,
      isPaused: sql<boolean>`coalesce(bool_or(is_paused), false)`,
      scheduledCount: sql`count(is_scheduled)`.mapWith(Number),
      completedCount: sql`count(*) filter (where is_scheduled and is_logged)`.mapWith(Number),
      hasLog: sql<boolean>`count(is_logged) > 0`,
    })
    .from(
      sql`(select date, content_id, true as is_scheduled from ${programDayItems} where ${isInRange} and ${isWorkout}) scheduled
        full join (
          select distinct date, content_id, true as is_logged from ${workoutLogs}
          where ${isInRange} and ${isWorkout} and not is_deleted
        ) logged using (date, content_id)
        full join (select date, is_paused from ${programDays} where ${isInRange}) program_day using (date)`,
    )
    .groupBy(sql`1`)
    .orderBy(sql`1`),
);

/** Omits days with neither a plan nor a log. A lapsed member's calendar ends with her access. */
export async function listWorkoutDays(context: Context, member: Member, range: DateRange) {
  const lapseDate = findLapseDate(member);
  const to = lapseDate && lapseDate < range.to ? lapseDate : range.to;
  const days = await workoutDaysQuery(context.db).execute({ memberId: member.id, from: range.from, to });
  const today = lapseDate ?? getMemberToday(context, member);
  return days.map((day) => ({ date: day.date, status: getWorkoutDayStatus(day, today) }));
}

const exerciseLogsQuery = definePreparedQuery('exerciseLogs', (db) =>
  db
    .select({ id: workoutLogs.id, date: workoutLogs.date, exercises: workoutLogs.exercises })
    .from(workoutLogs)
    .where(
      and(
        eq(workoutLogs.memberId, sql.placeholder('memberId')),
        not(workoutLogs.isDeleted),
        sql`${workoutLogs.exercises} <> '[]'`,
      ),
    )
    .orderBy(asc(workoutLogs.completedAt), asc(workoutLogs.id)),
);

/** Derived from all her logs on each read, so that an edit or a deletion corrects the records. */
export async function getExerciseHistory({ db }: Context, memberId: string) {
  return summarizeExercises(await exerciseLogsQuery(db).execute({ memberId }));
}

export async function getProgressSummary(context: Context, member: Member) {
  const today = getMemberToday(context, member);
  const [workoutDays, adherence, { records }] = await Promise.all([
    listWorkoutDays(context, member, { from: '-infinity', to: today }),
    getAdherence(context, member),
    getExerciseHistory(context, member.id),
  ]);
  const firstRecentDate = addLocalDays(today, 1 - RECENT_RECORD_DAY_COUNT);
  const statuses = workoutDays.map(({ status }) => status);
  return {
    streak: calculateStreak(statuses),
    workoutDayCount: statuses.filter((status) => status === 'completed' || status === 'extra').length,
    adherencePercent: adherence.percent,
    recentRecordCount: records.filter(({ date }) => date >= firstRecentDate).length,
  };
}

/** Newest first. */
export async function listWorkoutHistory(context: Context, memberId: string, { cursor, limit }: PageRequest) {
  const [rows, { records }] = await Promise.all([
    context.db
      .select({
        log: workoutLogs,
        title: contentItems.title,
        type: contentItems.type,
        workoutStyle: contentItems.workoutStyle,
      })
      .from(workoutLogs)
      .innerJoin(contentItems, eq(contentItems.id, workoutLogs.contentId))
      .where(
        and(
          eq(workoutLogs.memberId, memberId),
          not(workoutLogs.isDeleted),
          isBeforeCursor(workoutLogs.completedAt, workoutLogs.id, cursor),
        ),
      )
      .orderBy(desc(workoutLogs.completedAt), desc(workoutLogs.id))
      .limit(limit + 1),
    getExerciseHistory(context, memberId),
  ]);
  const entries = rows.map(({ log, ...content }) => ({
    ...log,
    ...content,
    records: records.filter(({ workoutLogId }) => workoutLogId === log.id),
  }));
  return toPage(entries, limit, ({ completedAt }) => completedAt);
}
