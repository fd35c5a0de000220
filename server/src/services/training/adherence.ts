import { and, eq, gt, not, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { selectJsonRows } from '../../db/jsonRows.js';
import { definePreparedQuery, getFirstRow } from '../../db/queries.js';
import { accessGaps } from '../../db/schema/billing.js';
import { habitGoals } from '../../db/schema/habits.js';
import { programDayItems, programDays, workoutLogs } from '../../db/schema/training.js';
import { findOpenGap } from '../../domain/billing/accessGaps.js';
import { countDaysBetween, toLocalDate } from '../../domain/dates.js';
import { type Adherence, calculateAdherence } from '../../domain/training/adherence.js';
import {
  type AdherenceRecords,
  buildAdherenceHistory,
  HISTORY_DAY_COUNT,
} from '../../domain/training/adherenceHistory.js';
import { selectRecentHabitEntries } from '../habits/habitValues.js';
import {
  addDaysToBatchToday,
  type DatedMember,
  isInRecentDays,
  isOfBatchMember,
  memberBatch,
  toBatchParameters,
} from '../memberBatch.js';
import { getMemberToday, type Member } from '../members.js';

/** The date range lets PostgreSQL read the logs of a member once, not once per item. */
const isLogOfItem = and(
  isInRecentDays(workoutLogs, HISTORY_DAY_COUNT),
  eq(workoutLogs.date, programDayItems.date),
  eq(workoutLogs.contentId, programDayItems.contentId),
  not(workoutLogs.isDeleted),
);
const hasLog = sql<boolean>`exists (select from ${workoutLogs} where ${isLogOfItem})`;

/** The fields of a `memberBatch` query that hold `AdherenceRecords`. */
export const adherenceFields = {
  scheduledItems: selectJsonRows({
    select: { date: programDayItems.date, hasLog },
    from: programDayItems,
    where: isInRecentDays(programDayItems, HISTORY_DAY_COUNT),
  }),
  waterEntries: selectRecentHabitEntries('water_ml', HISTORY_DAY_COUNT),
  goalChanges: selectJsonRows({
    select: {
      habitKey: habitGoals.habitKey,
      dailyGoal: habitGoals.dailyGoal,
      effectiveFrom: habitGoals.effectiveFrom,
    },
    from: habitGoals,
    where: and(isOfBatchMember(habitGoals), eq(habitGoals.habitKey, 'water_ml')),
    orderBy: [habitGoals.effectiveFrom],
  }),
  pausedDays: selectJsonRows({
    select: { date: programDays.date },
    from: programDays,
    where: and(isInRecentDays(programDays, HISTORY_DAY_COUNT), programDays.isPaused),
  }),
  accessGaps: selectJsonRows({
    select: { from: accessGaps.firstDate, to: accessGaps.lastDate },
    from: accessGaps,
    where: and(isOfBatchMember(accessGaps), gt(accessGaps.lastDate, addDaysToBatchToday(-HISTORY_DAY_COUNT))),
  }),
};

/** The arguments of `calculateAdherence`. Adds the open gap of a lapsed `member` to the stored ones. */
export function toAdherenceInput({ member, today }: DatedMember, records: AdherenceRecords) {
  const { activatedAt, timezone } = member;
  const openGap = findOpenGap(member, today);
  const allRecords = openGap ? { ...records, accessGaps: [...records.accessGaps, openGap] } : records;
  return {
    history: buildAdherenceHistory(allRecords, today),
    activationOffset: activatedAt && countDaysBetween(toLocalDate(activatedAt, timezone), today),
  };
}

const adherenceQuery = definePreparedQuery('adherence', (db) =>
  db.select(adherenceFields).from(memberBatch.table),
);

/** The adherence of `member` over the 7 days that end `endOffset` days before the member's today. */
export async function getAdherence(context: Context, member: Member, endOffset = 0): Promise<Adherence> {
  const datedMember = { member, today: getMemberToday(context, member) };
  const records = getFirstRow(await adherenceQuery(context.db).execute(toBatchParameters([datedMember])));
  const { history, activationOffset } = toAdherenceInput(datedMember, records);
  return calculateAdherence(history, activationOffset, endOffset);
}
