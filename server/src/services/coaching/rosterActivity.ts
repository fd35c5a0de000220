import { and, count, desc, eq, isNull, lte, max, min, not, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Database } from '../../db/database.js';
import { selectJsonRows } from '../../db/jsonRows.js';
import { definePreparedQuery } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { checkIns, pregnancyReports } from '../../db/schema/coaching.js';
import { exercises, painReports } from '../../db/schema/exercises.js';
import { macroTargets } from '../../db/schema/macroTargets.js';
import { mediaSubmissions } from '../../db/schema/media.js';
import { memberProfiles } from '../../db/schema/members.js';
import { threads } from '../../db/schema/messages.js';
import { foodLogs, mealPlanEntries } from '../../db/schema/nutrition.js';
import { programDays } from '../../db/schema/training.js';
import { FOOD_DAY_COUNT } from '../../domain/coaching/foodDays.js';
import { FIT_DAY_COUNT } from '../../domain/habits/weightTrend.js';
import { selectRecentHabitEntries } from '../habits/habitValues.js';
import { isAwaitingReview } from '../media/submissionStatus.js';
import {
  type DatedMember,
  isInRecentDays,
  isOfBatchMember,
  memberBatch,
  toBatchParameters,
} from '../memberBatch.js';
import { adherenceFields } from '../training/adherence.js';
import { isOpenPainReport } from '../training/painReports.js';
import { createLatestLogFields } from './latestLogs.js';

/** Lateral subqueries, each with at most one row for a member of `memberBatch`. */
function createSubqueries(db: Database) {
  return {
    coach: db
      .select({ displayName: users.displayName })
      .from(memberProfiles)
      .innerJoin(users, eq(users.id, memberProfiles.coachId))
      .where(eq(memberProfiles.userId, memberBatch.memberId))
      .limit(1)
      .as('coach'),
    mealPlan: db
      .select({ lastDate: max(mealPlanEntries.date).as('last_meal_date') })
      .from(mealPlanEntries)
      .where(isOfBatchMember(mealPlanEntries))
      .as('meal_plan'),
    program: db
      .select({ lastDate: max(programDays.date).as('last_program_date') })
      .from(programDays)
      .where(and(isOfBatchMember(programDays), programDays.isPlanned))
      .as('program'),
    pendingReviews: db
      .select({
        reviewCount: count().as('review_count'),
        firstSubmittedAt: min(mediaSubmissions.submittedAt).as('first_submitted_at'),
      })
      .from(mediaSubmissions)
      .where(and(isOfBatchMember(mediaSubmissions), isAwaitingReview))
      .as('pending_reviews'),
    openPainReport: db
      .select({ updatedAt: painReports.updatedAt, exerciseName: exercises.name })
      .from(painReports)
      .innerJoin(exercises, eq(exercises.id, painReports.exerciseId))
      .where(and(isOfBatchMember(painReports), isOpenPainReport))
      .orderBy(painReports.updatedAt)
      .limit(1)
      .as('open_pain_report'),
    waitingCheckIn: db
      .select({ id: checkIns.id, submittedAt: checkIns.submittedAt })
      .from(checkIns)
      .where(and(isOfBatchMember(checkIns), isNull(checkIns.repliedAt)))
      .orderBy(checkIns.submittedAt)
      .limit(1)
      .as('waiting_check_in'),
  };
}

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
    where: and(isOfBatchMember(macroTargets), lte(macroTargets.effectiveFrom, memberBatch.today)),
    orderBy: [desc(macroTargets.effectiveFrom)],
    // A member has at most one target per date.
    limit: FOOD_DAY_COUNT,
  }),
};

const rosterActivityQuery = definePreparedQuery('rosterActivity', (db) => {
  const { coach, mealPlan, program, pendingReviews, openPainReport, waitingCheckIn } = createSubqueries(db);
  return db
    .select({
      ...adherenceFields,
      ...foodDayFields,
      ...createLatestLogFields(db),
      weightEntries: selectRecentHabitEntries('weight_kg', FIT_DAY_COUNT),
      coachName: coach.displayName,
      lastMealDate: mealPlan.lastDate,
      lastProgramDate: program.lastDate,
      pregnancyWaitingSince: pregnancyReports.reportedAt,
      painWaitingSince: openPainReport.updatedAt,
      painfulExerciseName: openPainReport.exerciseName,
      messageWaitingSince: threads.waitingSince,
      unreadMessageCount: threads.staffUnreadCount,
      waitingCheckInId: waitingCheckIn.id,
      checkInWaitingSince: waitingCheckIn.submittedAt,
      pendingReviewCount: pendingReviews.reviewCount,
      reviewWaitingSince: pendingReviews.firstSubmittedAt,
    })
    .from(memberBatch.table)
    .crossJoinLateral(mealPlan)
    .crossJoinLateral(program)
    .crossJoinLateral(pendingReviews)
    .leftJoinLateral(coach, sql`true`)
    .leftJoinLateral(openPainReport, sql`true`)
    .leftJoinLateral(waitingCheckIn, sql`true`)
    .leftJoin(threads, isOfBatchMember(threads))
    .leftJoin(pregnancyReports, and(isOfBatchMember(pregnancyReports), isNull(pregnancyReports.reviewedAt)))
    .orderBy(memberBatch.rowIndex);
});

export type RosterActivity = Awaited<ReturnType<typeof listRosterActivity>>[number];

/** One row for each of `datedMembers`, in the same order, from one query. */
export function listRosterActivity({ db }: Context, datedMembers: DatedMember[]) {
  return rosterActivityQuery(db).execute(toBatchParameters(datedMembers));
}
