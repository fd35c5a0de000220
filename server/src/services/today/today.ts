import type { Context } from '../../context.js';
import { getFirstRow } from '../../db/queries.js';
import { type DateRange, listDates, type LocalDate } from '../../domain/dates.js';
import { getGoalsForDate } from '../../domain/habits/habitGoals.js';
import { findCheckInPrompt } from '../coaching/checkInSchedule.js';
import { getOnboarding } from '../groupSessions/cohorts.js';
import { findNextGroupSession } from '../groupSessions/nextSession.js';
import { listHabitEntries } from '../habits/habitEntries.js';
import { getHabitDefinitions } from '../habits/habitGoals.js';
import { findLapseDate, type Member } from '../members.js';
import { countUnreadNotifications } from '../notifications/notifications.js';
import { listFoodLogs } from '../nutrition/foodLogs.js';
import { findTargetForDate, listTargetsForRange } from '../nutrition/macroTargets.js';
import { listPlannedMeals } from '../nutrition/plannedMeals.js';
import { listProgramDays } from '../training/programDays.js';
import { listWorkoutLogs } from '../training/workoutLogs.js';
import { getTodayInbox } from './inbox.js';

export async function listDaySummaries(context: Context, member: Member, range: DateRange) {
  const memberId = member.id;
  const [programDays, targets, meals, workoutLogs, foodLogs, habitEntries] = await Promise.all([
    listProgramDays(context, memberId, range),
    listTargetsForRange(context, memberId, range),
    listPlannedMeals(context, memberId, range),
    listWorkoutLogs(context, memberId, range),
    listFoodLogs(context, memberId, range),
    listHabitEntries(context, memberId, range),
  ]);
  // The plan of dates after a lapse is not returned.
  const lastPlannedDate = findLapseDate(member) ?? range.to;
  return listDates(range).map((date) => {
    const isOnDate = (row: { date: LocalDate }) => row.date === date;
    const isPlanVisible = date <= lastPlannedDate;
    return {
      date,
      program: isPlanVisible ? (programDays.find(isOnDate) ?? null) : null,
      target: findTargetForDate(targets, date),
      meals: isPlanVisible ? meals.filter(isOnDate) : [],
      workoutLogs: workoutLogs.filter(isOnDate),
      foodLogs: foodLogs.filter(isOnDate),
      habitEntries: habitEntries.filter(isOnDate),
    };
  });
}

export async function getTodaySummary(context: Context, member: Member, date: LocalDate) {
  const [days, habits, nextSession, onboarding, unreadNotificationCount, inbox, checkInPrompt] =
    await Promise.all([
      listDaySummaries(context, member, { from: date, to: date }),
      getHabitDefinitions(context, member.id),
      findNextGroupSession(context, member),
      member.status === 'onboarding' ? getOnboarding(context, member) : null,
      countUnreadNotifications(context, member.id),
      getTodayInbox(context, member.id),
      findCheckInPrompt(context, member, date),
    ]);
  return {
    day: getFirstRow(days),
    habitGoals: getGoalsForDate(habits.goalChanges, date),
    customHabits: habits.customHabits.filter(({ isStopped }) => !isStopped),
    nextSession,
    onboarding,
    checkInPrompt,
    unreadNotificationCount,
    ...inbox,
  };
}
