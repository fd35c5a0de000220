import { and, desc, eq, not } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { isBeforeCursor, type PageRequest, toPage } from '../../db/pagination.js';
import { contentItems, workoutLogs } from '../../db/schema/training.js';
import { addLocalDays, type LocalDate } from '../../domain/dates.js';
import { createDetailsLookup } from '../../domain/training/contentRevisions.js';
import { getMemberToday, type Member } from '../members.js';
import { getAdherence } from './adherence.js';
import { scanExerciseLogs } from './exerciseScan.js';
import { getStreakTotals } from './streak.js';

const RECENT_RECORD_DAY_COUNT = 30;

type CompletedLog = Pick<typeof workoutLogs.$inferSelect, 'completedAt'>;

async function countRecordsSince(context: Context, memberId: string, firstDate: LocalDate): Promise<number> {
  const { records } = await scanExerciseLogs(context, memberId, { firstDate });
  return records.filter(({ date }) => date >= firstDate).length;
}

async function listRecords(
  context: Context,
  memberId: string,
  newestLog?: CompletedLog,
  oldestLog?: CompletedLog,
) {
  if (!newestLog || !oldestLog) return [];
  const range = { firstCompletedAt: oldestLog.completedAt, lastCompletedAt: newestLog.completedAt };
  return (await scanExerciseLogs(context, memberId, range)).records;
}

export async function getProgressSummary(context: Context, member: Member) {
  const today = getMemberToday(context, member);
  const [streakTotals, adherence, recentRecordCount] = await Promise.all([
    getStreakTotals(context, member),
    getAdherence(context, member),
    countRecordsSince(context, member.id, addLocalDays(today, 1 - RECENT_RECORD_DAY_COUNT)),
  ]);
  return { ...streakTotals, adherencePercent: adherence.percent, recentRecordCount };
}

/** Newest first. Each entry has the type and title that its item had when it was completed. */
export async function listWorkoutHistory(context: Context, member: Member, { cursor, limit }: PageRequest) {
  const rows = await context.db
    .select({ log: workoutLogs, item: contentItems })
    .from(workoutLogs)
    .innerJoin(contentItems, eq(contentItems.id, workoutLogs.contentId))
    .where(
      and(
        eq(workoutLogs.memberId, member.id),
        not(workoutLogs.isDeleted),
        isBeforeCursor(workoutLogs.completedAt, workoutLogs.id, cursor),
      ),
    )
    .orderBy(desc(workoutLogs.completedAt), desc(workoutLogs.id))
    .limit(limit + 1);
  const records = await listRecords(context, member.id, rows[0]?.log, rows.at(-1)?.log);
  const entries = rows.map(({ log, item }) => ({
    ...log,
    ...createDetailsLookup(item, member.timezone)(log.date, log.completedAt),
    records: records.filter(({ workoutLogId }) => workoutLogId === log.id),
  }));
  return toPage(entries, limit, ({ completedAt }) => completedAt);
}
