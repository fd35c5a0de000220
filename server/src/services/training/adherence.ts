import { and, eq, gte, not, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { type JsonResult, selectJsonColumns, selectJsonObject, selectJsonRows } from '../../db/jsonRows.js';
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
  listHistoryDates,
} from '../../domain/training/adherenceHistory.js';
import { selectRecentHabitEntries, toHabitSourceEntries } from '../habits/habitValues.js';
import {
  addDaysToEarliestToday,
  type DatedMember,
  isInRecentDays,
  isOfAnyBatchMember,
  memberBatch,
  memberIdsRow,
  toBatchParameters,
  toDayOffset,
} from '../memberBatch.js';
import { getMemberToday, type Member } from '../members.js';

const recentLogs = sql`select ${workoutLogs.date}, ${workoutLogs.contentId} from ${workoutLogs}
  where ${and(isInRecentDays(workoutLogs, HISTORY_DAY_COUNT), not(workoutLogs.isDeleted))}`;
const isLogged = sql<boolean>`(${programDayItems.date}, ${programDayItems.contentId}) in (${recentLogs})`;

/** The fields of a `memberBatch` query that `toAdherenceInput` reads. */
export const adherenceFields = {
  scheduledItems: selectJsonColumns({
    select: { dayOffsets: toDayOffset(programDayItems.date), hasLog: isLogged },
    from: programDayItems,
    where: isInRecentDays(programDayItems, HISTORY_DAY_COUNT),
  }),
  waterEntries: selectRecentHabitEntries('water_ml', HISTORY_DAY_COUNT),
};

const firstHistoryDate = addDaysToEarliestToday(1 - HISTORY_DAY_COUNT);

/** The other input of `toAdherenceInput`. Most members have no such row, so each table is read once for all. */
export const adherenceExceptionsField = selectJsonObject(
  {
    pausedDays: selectJsonRows({
      select: { memberId: programDays.memberId, date: programDays.date },
      from: programDays,
      where: and(
        isOfAnyBatchMember(programDays),
        gte(programDays.date, firstHistoryDate),
        programDays.isPaused,
      ),
    }),
    goalChanges: selectJsonRows({
      select: {
        memberId: habitGoals.memberId,
        habitKey: habitGoals.habitKey,
        dailyGoal: habitGoals.dailyGoal,
        effectiveFrom: habitGoals.effectiveFrom,
      },
      from: habitGoals,
      where: and(isOfAnyBatchMember(habitGoals), eq(habitGoals.habitKey, 'water_ml')),
      orderBy: [habitGoals.effectiveFrom],
    }),
    accessGaps: selectJsonRows({
      select: { memberId: accessGaps.memberId, from: accessGaps.firstDate, to: accessGaps.lastDate },
      from: accessGaps,
      where: and(isOfAnyBatchMember(accessGaps), gte(accessGaps.lastDate, firstHistoryDate)),
    }),
  },
  memberIdsRow,
);

const adherenceQuery = definePreparedQuery('adherence', (db) =>
  db
    .select({ row: selectJsonObject(adherenceFields), exceptions: adherenceExceptionsField })
    .from(memberBatch.table),
);

type AdherenceRow = { [Key in keyof typeof adherenceFields]: JsonResult<(typeof adherenceFields)[Key]> };

/** The arguments of `calculateAdherence`. Adds the open gap of a lapsed `member` to the stored ones. */
export function toAdherenceInput(
  { member, today }: DatedMember,
  row: AdherenceRow,
  exceptions: JsonResult<typeof adherenceExceptionsField>,
) {
  const { activatedAt, timezone } = member;
  const isOfMember = ({ memberId }: { memberId: string }) => memberId === member.id;
  const storedGaps = exceptions.accessGaps.filter(isOfMember);
  const openGap = findOpenGap(member, today);
  const { dayOffsets, hasLog } = row.scheduledItems;
  const records = {
    scheduledItemOffsets: dayOffsets,
    completedItemOffsets: dayOffsets.filter((_, index) => hasLog[index]),
    pausedDates: exceptions.pausedDays.filter(isOfMember).map(({ date }) => date),
    waterEntries: toHabitSourceEntries(row.waterEntries, listHistoryDates(today)),
    goalChanges: exceptions.goalChanges.filter(isOfMember),
    accessGaps: openGap ? [...storedGaps, openGap] : storedGaps,
  };
  return {
    history: buildAdherenceHistory(records, today),
    activationOffset: activatedAt && getActivationOffset(activatedAt, timezone, today),
  };
}

/** The adherence of `member` over the 7 days that end `endOffset` days before the member's today. */
export async function getAdherence(context: Context, member: Member, endOffset = 0): Promise<Adherence> {
  const datedMember = { member, today: getMemberToday(context, member) };
  const { row, exceptions } = getFirstRow(
    await adherenceQuery(context.db).execute(toBatchParameters([datedMember])),
  );
  const { history, activationOffset } = toAdherenceInput(datedMember, row, exceptions);
  return calculateAdherence(history, activationOffset, endOffset);
}
