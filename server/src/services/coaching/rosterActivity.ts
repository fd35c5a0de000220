import {
  and,
  between,
  type Column,
  desc,
  eq,
  isNull,
  lte,
  max,
  not,
  type SQL,
  sql,
  type Table,
} from 'drizzle-orm';
import type { Context } from '../../context.js';
import { defineJsonQuery, type JsonResult, selectJsonRow, selectJsonRows } from '../../db/jsonRows.js';
import { users } from '../../db/schema/accounts.js';
import { checkIns, pregnancyReports } from '../../db/schema/coaching.js';
import { exercises, painReports } from '../../db/schema/exercises.js';
import { macroTargets } from '../../db/schema/macroTargets.js';
import { mediaSubmissions } from '../../db/schema/media.js';
import { threads } from '../../db/schema/messages.js';
import { foodLogs, mealPlanEntries } from '../../db/schema/nutrition.js';
import { programDays } from '../../db/schema/training.js';
import { FOOD_DAY_COUNT } from '../../domain/coaching/foodDays.js';
import { FIT_DAY_COUNT } from '../../domain/habits/weightTrend.js';
import { selectRecentHabitEntries } from '../habits/habitValues.js';
import { isAwaitingReview } from '../media/submissionStatus.js';
import {
  addDaysToBatchToday,
  type DatedMember,
  isInRecentDays,
  isOfBatchMember,
  memberBatch,
  toBatchParameters,
} from '../memberBatch.js';
import { personColumns } from '../members.js';
import { adherenceFields } from '../training/adherence.js';
import { isOpenPainReport } from '../training/painReports.js';
import { latestLogFields } from './latestLogs.js';

/** Days from the batch member's today to the last date in `table`; null without a row. */
function selectDaysLeft(table: Table & Record<'memberId' | 'date', Column>, condition?: SQL) {
  return sql<number | null>`(select ${max(table.date)} - ${memberBatch.today} from ${table}
    where ${and(isOfBatchMember(table), condition)})`;
}

/** The fields of a `memberBatch` query that hold what waits for staff, oldest first. */
const waitingFields = {
  pregnancyReport: selectJsonRow({
    select: { reportedAt: pregnancyReports.reportedAt },
    from: pregnancyReports,
    where: and(isOfBatchMember(pregnancyReports), isNull(pregnancyReports.reviewedAt)),
  }),
  painReport: selectJsonRow({
    select: {
      updatedAt: painReports.updatedAt,
      exerciseName: sql<string>`(select ${exercises.name} from ${exercises} where ${eq(exercises.id, painReports.exerciseId)})`,
    },
    from: painReports,
    where: and(isOfBatchMember(painReports), isOpenPainReport),
    orderBy: [painReports.updatedAt],
    limit: 1,
  }),
  thread: selectJsonRow({
    select: { waitingSince: threads.waitingSince, unreadCount: threads.staffUnreadCount },
    from: threads,
    where: isOfBatchMember(threads),
  }),
  checkIn: selectJsonRow({
    select: { id: checkIns.id, submittedAt: checkIns.submittedAt },
    from: checkIns,
    where: and(isOfBatchMember(checkIns), isNull(checkIns.repliedAt)),
    orderBy: [checkIns.submittedAt],
    limit: 1,
  }),
  pendingReviews: selectJsonRows({
    select: { submittedAt: mediaSubmissions.submittedAt },
    from: mediaSubmissions,
    where: and(isOfBatchMember(mediaSubmissions), isAwaitingReview),
    orderBy: [mediaSubmissions.submittedAt],
  }),
};

const firstFoodDate = addDaysToBatchToday(1 - FOOD_DAY_COUNT);
/** The start of the target that applied on `firstFoodDate`, or that date if none did. */
const firstTargetDate = sql`(select coalesce(${max(macroTargets.effectiveFrom)}, ${firstFoodDate}) from ${macroTargets}
  where ${and(isOfBatchMember(macroTargets), lte(macroTargets.effectiveFrom, firstFoodDate))})`;

/** The fields of a `memberBatch` query that hold `FoodDayRecords`. */
const foodDayFields = {
  foodDays: selectJsonRows({
    select: { date: foodLogs.date, proteinG: sql<number>`sum(${foodLogs.proteinG})` },
    from: foodLogs,
    where: and(isInRecentDays(foodLogs, FOOD_DAY_COUNT), not(foodLogs.isDeleted)),
    groupBy: foodLogs.date,
  }),
  proteinTargets: selectJsonRows({
    select: { effectiveFrom: macroTargets.effectiveFrom, proteinG: macroTargets.proteinG },
    from: macroTargets,
    where: and(
      isOfBatchMember(macroTargets),
      between(macroTargets.effectiveFrom, firstTargetDate, memberBatch.today),
    ),
    orderBy: [desc(macroTargets.effectiveFrom)],
  }),
};

const activitiesField = selectJsonRows({
  select: {
    ...adherenceFields,
    ...foodDayFields,
    ...latestLogFields,
    ...waitingFields,
    weightEntries: selectRecentHabitEntries('weight_kg', FIT_DAY_COUNT),
    mealDaysLeft: selectDaysLeft(mealPlanEntries),
    programDaysLeft: selectDaysLeft(programDays, sql`${programDays.isPlanned}`),
    coach: selectJsonRow({ select: personColumns, from: users, where: eq(users.id, memberBatch.coachId) }),
  },
  from: memberBatch.table,
  orderBy: [memberBatch.rowIndex],
});

export type RosterActivity = JsonResult<typeof activitiesField>[number];

const queryActivities = defineJsonQuery('rosterActivity', activitiesField);

/** One result for each of `datedMembers`, in the same order, from one query. */
export function listRosterActivity({ db }: Context, datedMembers: DatedMember[]) {
  return queryActivities(db, toBatchParameters(datedMembers));
}
