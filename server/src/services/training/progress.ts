import { and, desc, eq, not } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { isBeforeCursor, type PageRequest, toPage } from '../../db/pagination.js';
import { contentItems, workoutLogs } from '../../db/schema/training.js';
import { addLocalDays, type LocalDate } from '../../domain/dates.js';
import { createDetailsLookup } from '../../domain/training/contentRevisions.js';
import type { PersonalRecord } from '../../domain/training/personalRecords.js';
import { calculateStreak, countTrainedDays } from '../../domain/training/streak.js';
import { getMemberToday, type Member } from '../members.js';
import { getAdherence } from './adherence.js';
import { scanExerciseLogs } from './exerciseHistory.js';
import { listWorkoutDays } from './workoutDays.js';

const RECENT_RECORD_DAY_COUNT = 30;

async function countRecordsSince(context: Context, memberId: string, firstDate: LocalDate): Promise<number> {
  let recordCount = 0;
  await scanExerciseLogs(context, memberId, ({ date }) => {
    if (date >= firstDate) recordCount += 1;
  });
  return recordCount;
}

export async function getProgressSummary(context: Context, member: Member) {
  const today = getMemberToday(context, member);
  const [workoutDays, adherence, recentRecordCount] = await Promise.all([
    listWorkoutDays(context, member, { from: null, to: today }),
    getAdherence(context, member),
    countRecordsSince(context, member.id, addLocalDays(today, 1 - RECENT_RECORD_DAY_COUNT)),
  ]);
  return {
    streak: calculateStreak(workoutDays.map(({ status }) => status)),
    workoutDayCount: countTrainedDays(workoutDays),
    adherencePercent: adherence.percent,
    recentRecordCount,
  };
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
  const recordsByLogId = new Map<string, PersonalRecord[]>(rows.map(({ log }) => [log.id, []]));
  await scanExerciseLogs(context, member.id, (record) =>
    recordsByLogId.get(record.workoutLogId)?.push(record),
  );
  const entries = rows.map(({ log, item }) => ({
    ...log,
    ...createDetailsLookup(item, member.timezone)(log.date, log.completedAt),
    records: recordsByLogId.get(log.id) ?? [],
  }));
  return toPage(entries, limit, ({ completedAt }) => completedAt);
}
