import { desc, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { checkIns } from '../../db/schema/coaching.js';
import {
  getCheckInDueDate,
  getConfirmableRange,
  getWeekBefore,
  type WeekFigures,
} from '../../domain/coaching/checkIns.js';
import { isLikelyFullyLogged } from '../../domain/coaching/weeklyAdjustment.js';
import { countDaysBetween, type LocalDate } from '../../domain/dates.js';
import { calculateMean } from '../../domain/habits/lineFit.js';
import { calculateWeeklyRateKg, getFitRange } from '../../domain/habits/weightTrend.js';
import { countTrainedDays } from '../../domain/training/streak.js';
import { Problem } from '../../problems/index.js';
import { listShownHabitValues } from '../habits/habitValues.js';
import { listWeighIns } from '../habits/weighIns.js';
import { getMemberToday, type Member } from '../members.js';
import { listDailyFoodTotals } from '../nutrition/dailyFoodTotals.js';
import { findTargetForDate, listTargetsForRange } from '../nutrition/macroTargets.js';
import { getAdherence } from '../training/adherence.js';
import { listWorkoutDays } from '../training/workoutDays.js';
import { findPeriodStart } from './checkInSchedule.js';

const findMean = (values: number[]) => (values.length > 0 ? calculateMean(values) : null);

/**
 * Covers the `fullyLoggedDates` in the week before `date`, so that a half-logged day does not count.
 * A day with unknown macros counts toward `meanKcal` only.
 */
export async function getFoodMeans(
  context: Context,
  memberId: string,
  date: LocalDate,
  fullyLoggedDates: LocalDate[],
) {
  const dailyFoodTotals = await listDailyFoodTotals(context, memberId, getWeekBefore(date));
  const days = dailyFoodTotals.filter((day) => fullyLoggedDates.includes(day.date));
  return {
    meanKcal: findMean(days.map(({ kcal }) => kcal)),
    meanProteinG: findMean(days.filter((day) => !day.hasUnknownMacros).map(({ proteinG }) => proteinG)),
  };
}

export async function getWeekFigures(
  context: Context,
  member: Member,
  today: LocalDate,
  fullyLoggedDates: LocalDate[],
): Promise<WeekFigures> {
  const week = getWeekBefore(today);
  const adherence = await getAdherence(context, member, countDaysBetween(week.to, today));
  const steps = await listShownHabitValues(context, member.id, 'steps', week);
  const sleep = await listShownHabitValues(context, member.id, 'sleep_min', week);
  const weighIns = await listWeighIns(context, member.id, getFitRange(today));
  return {
    adherencePercent: adherence.percent,
    completedItemCount: adherence.completedItemCount,
    dueItemCount: adherence.dueItemCount,
    trainedDayCount: countTrainedDays(await listWorkoutDays(context, member, week)),
    ...(await getFoodMeans(context, member.id, today, fullyLoggedDates)),
    meanSteps: findMean(steps.map(({ value }) => value)),
    meanSleepMin: findMean(sleep.map(({ value }) => value)),
    weeklyRateKg: calculateWeeklyRateKg(weighIns, today),
  };
}

export function getPeriodStart(member: Member, previousCheckInDate: LocalDate | null): LocalDate {
  const periodStart = findPeriodStart(member, previousCheckInDate);
  if (periodStart) return periodStart;
  throw new Problem('check_in_not_due', `member status is ${member.status}, expected active`);
}

/** The due date of the next check-in, and the dates that it can confirm. */
export async function getCheckInPeriod(context: Context, member: Member) {
  const today = getMemberToday(context, member);
  const [latestCheckIn = null] = await context.db
    .select({ id: checkIns.id, date: checkIns.date, repliedAt: checkIns.repliedAt })
    .from(checkIns)
    .where(eq(checkIns.memberId, member.id))
    .orderBy(desc(checkIns.date))
    .limit(1);
  const periodStart = getPeriodStart(member, latestCheckIn?.date ?? null);
  const dueDate = getCheckInDueDate(periodStart);
  const confirmableRange = getConfirmableRange(periodStart, today);
  return { today, latestCheckIn, dueDate, isDue: dueDate <= today, confirmableRange };
}

export async function getCheckInForm(context: Context, member: Member) {
  const { today, confirmableRange, ...period } = await getCheckInPeriod(context, member);
  const targets = await listTargetsForRange(context, member.id, confirmableRange);
  const foodDays = (await listDailyFoodTotals(context, member.id, confirmableRange)).map((day) => ({
    ...day,
    isPreselected: isLikelyFullyLogged(day.kcal, findTargetForDate(targets, day.date)?.kcal ?? null),
  }));
  const preselectedDates = foodDays.filter((day) => day.isPreselected).map((day) => day.date);
  const figures = await getWeekFigures(context, member, today, preselectedDates);
  return { ...period, date: today, foodDays, figures };
}
