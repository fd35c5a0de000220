import type { Context } from '../../context.js';
import { defineJsonQuery, type JsonResult, selectJsonObject } from '../../db/jsonRows.js';
import { type DateRange, listDates, type LocalDate } from '../../domain/dates.js';
import { habitEntriesField } from '../habits/habitEntries.js';
import { findLapseDate, type Member } from '../members.js';
import { foodLogsField, toFoodLogs } from '../nutrition/foodLogs.js';
import { findTargetForDate, rangeTargetsField, toMacroTarget } from '../nutrition/macroTargets.js';
import { plannedMealsField, toPlannedMeals } from '../nutrition/plannedMeals.js';
import { programDaysField, toProgramDays } from '../training/programDays.js';
import { toWorkoutLogs, workoutLogsField } from '../training/workoutLogs.js';

/** The plan and logs of the placeholder `memberId`, between `from` and `to`. */
export const daysField = selectJsonObject({
  programDays: programDaysField,
  targets: rangeTargetsField,
  meals: plannedMealsField,
  workoutLogs: workoutLogsField,
  foodLogs: foodLogsField,
  habitEntries: habitEntriesField,
});

const queryDays = defineJsonQuery('days', daysField);

export async function toDaySummaries(member: Member, range: DateRange, rows: JsonResult<typeof daysField>) {
  const programDays = toProgramDays(rows.programDays);
  const targets = rows.targets.map(toMacroTarget);
  const meals = await toPlannedMeals(rows.meals);
  const workoutLogs = toWorkoutLogs(rows.workoutLogs);
  const foodLogs = toFoodLogs(rows.foodLogs);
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
      habitEntries: rows.habitEntries.filter(isOnDate),
    };
  });
}

export async function listDaySummaries({ db }: Context, member: Member, range: DateRange) {
  return toDaySummaries(member, range, await queryDays(db, { memberId: member.id, ...range }));
}
