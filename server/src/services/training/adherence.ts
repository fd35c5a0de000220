import { and, eq, gt, not, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { type JsonResult, selectJsonObject, selectJsonRows } from '../../db/jsonRows.js';
import { definePreparedQuery, getFirstRow } from '../../db/queries.js';
import { accessGaps } from '../../db/schema/billing.js';
import { habitGoals } from '../../db/schema/habits.js';
import { programDayItems, programDays, workoutLogs } from '../../db/schema/training.js';
import { findOpenGap } from '../../domain/billing/accessGaps.js';
import { type Adherence, calculateAdherence } from '../../domain/training/adherence.js';
import {
  buildAdherenceHistory,
  getActivationOffset,
  HISTORY_DAY_COUNT,
} from '../../domain/training/adherenceHistory.js';
import { selectRecentHabitEntries, toHabitSourceEntries } from '../habits/habitValues.js';
import {
  addDaysToBatchToday,
  type DatedMember,
  isInRecentDays,
  isOfBatchMember,
  memberBatch,
  selectRecentDayOffsets,
  toBatchParameters,
} from '../memberBatch.js';
import { getMemberToday, type Member } from '../members.js';

const recentLogs = sql`select ${workoutLogs.date}, ${workoutLogs.contentId} from ${workoutLogs}
  where ${and(isInRecentDays(workoutLogs, HISTORY_DAY_COUNT), not(workoutLogs.isDeleted))}`;
/** `is true` makes PostgreSQL hash a member's logs once, instead of joining with one index lookup per item. */
const hasLog = sql`((${programDayItems.date}, ${programDayItems.contentId}) in (${recentLogs})) is true`;

/** The fields of a `memberBatch` query that `toAdherenceInput` reads. */
export const adherenceFields = {
  scheduledItemOffsets: selectRecentDayOffsets(programDayItems, HISTORY_DAY_COUNT),
  completedItemOffsets: selectRecentDayOffsets(programDayItems, HISTORY_DAY_COUNT, hasLog),
  pausedOffsets: selectRecentDayOffsets(programDays, HISTORY_DAY_COUNT, sql`${programDays.isPaused}`),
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
  accessGaps: selectJsonRows({
    select: { from: accessGaps.firstDate, to: accessGaps.lastDate },
    from: accessGaps,
    where: and(isOfBatchMember(accessGaps), gt(accessGaps.lastDate, addDaysToBatchToday(-HISTORY_DAY_COUNT))),
  }),
};

const adherenceQuery = definePreparedQuery('adherence', (db) =>
  db.select({ records: selectJsonObject(adherenceFields) }).from(memberBatch.table),
);

type AdherenceRow = { [Key in keyof typeof adherenceFields]: JsonResult<(typeof adherenceFields)[Key]> };

/** The arguments of `calculateAdherence`. Adds the open gap of a lapsed `member` to the stored ones. */
export function toAdherenceInput({ member, today }: DatedMember, row: AdherenceRow) {
  const { activatedAt, timezone } = member;
  const openGap = findOpenGap(member, today);
  const records = {
    scheduledItemOffsets: row.scheduledItemOffsets,
    completedItemOffsets: row.completedItemOffsets,
    pausedOffsets: row.pausedOffsets,
    waterEntries: toHabitSourceEntries(row.waterEntries),
    goalChanges: row.goalChanges,
    accessGaps: openGap ? [...row.accessGaps, openGap] : row.accessGaps,
  };
  return {
    history: buildAdherenceHistory(records, today),
    activationOffset: activatedAt && getActivationOffset(activatedAt, timezone, today),
  };
}

/** The adherence of `member` over the 7 days that end `endOffset` days before the member's today. */
export async function getAdherence(context: Context, member: Member, endOffset = 0): Promise<Adherence> {
  const datedMember = { member, today: getMemberToday(context, member) };
  const { records } = getFirstRow(await adherenceQuery(context.db).execute(toBatchParameters([datedMember])));
  const { history, activationOffset } = toAdherenceInput(datedMember, records);
  return calculateAdherence(history, activationOffset, endOffset);
}
