import { saveWorkoutLog, type ExerciseSummary, type WorkoutLog } from '../../api/generated';
import { formatShortDate } from '../../utils/dates';
import { getBestSet, isBetterSet, isSameExercise } from '../../utils/exerciseSets';
import { applyToDay, replaceRow, type LogKind } from './logKind';

function applyToExerciseSummaries(summaries: ExerciseSummary[], log: WorkoutLog): ExerciseSummary[] {
  // Only the server knows what preceded a deleted log.
  if (log.isDeleted) return summaries;
  return log.exercises.reduce((result, { name, measure, sets }) => {
    const isSameRow = (summary: ExerciseSummary) => isSameExercise(summary, { name, measure });
    const previous = result.find(isSameRow);
    const topSet = getBestSet(sets);
    const { bestSet, bestDate } =
      previous && !isBetterSet(topSet, previous.bestSet) ? previous : { bestSet: topSet, bestDate: log.date };
    return replaceRow(result, isSameRow, { name, measure, lastSets: sets, bestSet, bestDate });
  }, summaries);
}

export const workoutLogKind: LogKind<WorkoutLog> = {
  getRowKey: ({ id }) => id,
  describe: ({ date, isDeleted }) =>
    `${isDeleted ? 'Removed' : 'Completed'} session for ${formatShortDate(date)}`,
  send: async ({ id, ...body }, memberId) =>
    (await saveWorkoutLog({ path: { memberId, workoutLogId: id }, body })).data,
  apply: {
    ...applyToDay((day, log) => ({
      ...day,
      workoutLogs: replaceRow(day.workoutLogs, ({ id }) => id === log.id, log.isDeleted ? null : log),
    })),
    getSchedule: (days, log) =>
      days.map((day) => ({
        ...day,
        items: day.items.map((item) =>
          day.date === log.date && item.id === log.contentId
            ? { ...item, isCompleted: !log.isDeleted }
            : item,
        ),
      })),
    listExerciseSummaries: applyToExerciseSummaries,
  },
  invalidates: ['getProgressSummary', 'listWorkoutDays', 'listWorkoutHistory'],
};
