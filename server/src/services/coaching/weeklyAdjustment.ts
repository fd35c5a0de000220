import { and, between, eq, gte } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { checkIns, confirmedFoodDays } from '../../db/schema/coaching.js';
import { estimateExpenditure, getExpenditureRange } from '../../domain/coaching/expenditure.js';
import { findImplausibility, proposeTarget, STEP_DAY_COUNT } from '../../domain/coaching/weeklyAdjustment.js';
import { addLocalDays, type DateRange, toLocalDate } from '../../domain/dates.js';
import { findVisibleCycleLog } from '../cycle/visibleCycle.js';
import { getBodyProfile, listWeighIns } from '../habits/weighIns.js';
import { getMemberToday, type Member } from '../members.js';
import { listDailyFoodTotals } from '../nutrition/dailyFoodTotals.js';
import { findCurrentTarget } from '../nutrition/macroTargets.js';

async function listConfirmedDays(context: Context, memberId: string, range: DateRange) {
  const rows = await context.db
    .select({ date: confirmedFoodDays.date })
    .from(confirmedFoodDays)
    .where(
      and(eq(confirmedFoodDays.memberId, memberId), between(confirmedFoodDays.date, range.from, range.to)),
    );
  const dailyFoodTotals = await listDailyFoodTotals(context, memberId, range);
  return dailyFoodTotals.filter((day) => rows.some(({ date }) => date === day.date));
}

/** The kcal change of each check-in reply in the `STEP_DAY_COUNT` local days that end today. */
async function listRecentStepsKcal(context: Context, member: Member): Promise<number[]> {
  const firstDate = addLocalDays(getMemberToday(context, member), 1 - STEP_DAY_COUNT);
  // In every time zone, `firstDate` begins after UTC midnight of the day before.
  const earliestTime = new Date(addLocalDays(firstDate, -1));
  const replies = await context.db
    .select({ repliedAt: checkIns.repliedAt, change: checkIns.targetChange })
    .from(checkIns)
    .where(and(eq(checkIns.memberId, member.id), gte(checkIns.repliedAt, earliestTime)));
  return replies
    .filter(({ repliedAt }) => repliedAt && toLocalDate(repliedAt, member.timezone) >= firstDate)
    .flatMap(({ change }) => (change?.previous ? [change.next.kcal - change.previous.kcal] : []));
}

/** Uses the cycle log only if `viewerId` may see it, so the member and staff can get different estimates. */
export async function estimateMemberExpenditure(
  context: Context,
  member: Member,
  viewerId: string,
  endDate = getMemberToday(context, member),
) {
  const range = getExpenditureRange(endDate);
  const [confirmedDays, weighIns, cycleLog] = await Promise.all([
    listConfirmedDays(context, member.id, range),
    listWeighIns(context, member.id, range),
    findVisibleCycleLog(context, { memberId: member.id, viewerId }, endDate),
  ]);
  return estimateExpenditure(confirmedDays, weighIns, endDate, cycleLog?.periods);
}

/** The expenditure estimate and the proposed target, or the reason that there is none. */
export async function getWeeklyAdjustment(context: Context, member: Member, viewerId: string) {
  const [{ estimate, missing }, currentTarget, profile, recentStepsKcal] = await Promise.all([
    estimateMemberExpenditure(context, member, viewerId),
    findCurrentTarget(context, member),
    getBodyProfile(context, member.id),
    listRecentStepsKcal(context, member),
  ]);
  const implausibility = estimate && findImplausibility(profile, estimate.expenditureKcal);
  const proposal =
    estimate && currentTarget && !implausibility
      ? proposeTarget(profile, currentTarget, estimate.expenditureKcal, recentStepsKcal)
      : null;
  return { currentTarget, estimate, missing, implausibility, proposal };
}
