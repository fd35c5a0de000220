import type { Context } from '../../context.js';
import {
  getCheckInDueDate,
  getConfirmableRange,
  getWeekBefore,
  type WeekFigures,
} from '../../domain/checkIns.js';
import { countDaysBetween, type LocalDate } from '../../domain/dates.js';
import { countTrainedDays } from '../../domain/streak.js';
import { isLikelyFullyLogged } from '../../domain/weeklyAdjustment.js';
import { calculateMean, calculateWeeklyRateKg, getFitRange } from '../../domain/weightTrend.js';
import { Problem } from '../../problems/index.js';
import { getMemberToday, type Member } from '../members.js';
import { getAdherence } from './adherence.js';
import { findLatestCheckIn, findPeriodStart } from './checkInSchedule.js';
import { listDailyIntake } from './dailyIntake.js';
import { listShownHabitValues } from './habitValues.js';
import { findTargetForDate, listMacroTargets } from './macroTargets.js';
import { listWeighIns } from './weighIns.js';
import { listWorkoutDays } from './workoutDays.js';

const findMean = (values: number[]) => (values.length > 0 ? calculateMean(values) : null);

/** Food means cover `fullyLoggedDates` only, so that a half-logged day does not lower them. */
export async function getWeekFigures(
  context: Context,
  member: Member,
  today: LocalDate,
  fullyLoggedDates: LocalDate[],
): Promise<WeekFigures> {
  const week = getWeekBefore(today);
  const adherence = await getAdherence(context, member, countDaysBetween(week.to, today));
  const dailyIntake = await listDailyIntake(context, member.id, week);
  const steps = await listShownHabitValues(context, member.id, 'steps', week);
  const sleep = await listShownHabitValues(context, member.id, 'sleep_min', week);
  const weighIns = await listWeighIns(context, member.id, getFitRange(today));
  const fullyLoggedDays = dailyIntake.filter(({ date }) => fullyLoggedDates.includes(date));
  return {
    adherencePercent: adherence.percent,
    completedItemCount: adherence.completedItemCount,
    dueItemCount: adherence.dueItemCount,
    trainedDayCount: countTrainedDays(await listWorkoutDays(context, member, week)),
    meanKcal: findMean(fullyLoggedDays.map(({ kcal }) => kcal)),
    meanProteinG: findMean(fullyLoggedDays.map(({ proteinG }) => proteinG)),
    meanSteps: findMean(steps.map(({ value }) => value)),
    meanSleepMin: findMean(sleep.map(({ value }) => value)),
    weeklyRateKg: calculateWeeklyRateKg(weighIns, today),
  };
}

/** When her next check-in is due, and the days that it asks her to confirm. */
export async function getCheckInPeriod(context: Context, member: Member) {
  const today = getMemberToday(context, member);
  const latestCheckIn = await findLatestCheckIn(context, member.id);
  const periodStart = findPeriodStart(member, latestCheckIn?.date);
  if (!periodStart)
    throw new Problem('check_in_not_due', `member status is ${member.status}, expected active`);
  const dailyIntake = await listDailyIntake(context, member.id, getConfirmableRange(periodStart, today));
  const targets = await listMacroTargets(context, member.id);
  const dueDate = getCheckInDueDate(periodStart);
  const foodDays = dailyIntake.map(({ date, kcal }) => ({
    date,
    kcal,
    isPreselected: isLikelyFullyLogged(kcal, findTargetForDate(targets, date)?.kcal ?? null),
  }));
  return { today, latestCheckIn, dueDate, isDue: dueDate <= today, foodDays };
}

export async function getCheckInForm(context: Context, member: Member) {
  const period = await getCheckInPeriod(context, member);
  const preselectedDates = period.foodDays.filter((day) => day.isPreselected).map((day) => day.date);
  return {
    ...period,
    date: period.today,
    figures: await getWeekFigures(context, member, period.today, preselectedDates),
  };
}
