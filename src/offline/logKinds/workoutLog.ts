import { saveWorkoutLog, type WorkoutHistoryEntry, type WorkoutLog } from '../../api/generated';
import { formatShortDate } from '../../utils/dates';
import { getBestSet, groupExerciseEntries, isBetterSet, isSameExercise } from '../../utils/exerciseSets';
import { applyToExerciseSummaries } from './exerciseSummaries';
import { applyToDay, replaceRow, type LogKind } from './logKind';

/** Drops a record whose set `log` lowered or removed. The refetch restores it if it still is one. */
function applyToHistoryEntry(entry: WorkoutHistoryEntry, log: WorkoutLog): WorkoutHistoryEntry {
  const records = groupExerciseEntries(log.exercises).flatMap(({ entries, ...exercise }) => {
    const record = entry.records.find((other) => isSameExercise(other, exercise));
    const set = getBestSet(entries.flat(), record?.loadType);
    return record && !isBetterSet(record.set, set, record.loadType) ? [{ ...record, set }] : [];
  });
  return { ...entry, ...log, records };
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
    // A deleted entry stays in the page with `isDeleted`, so that Undo can restore it.
    listWorkoutHistory: (page, log) => ({
      ...page,
      items: page.items.map((entry) => (entry.id === log.id ? applyToHistoryEntry(entry, log) : entry)),
    }),
  },
  invalidates: [
    'getProgressSummary',
    'getResults',
    'listExerciseHistory',
    'listExerciseSummaries',
    'listWorkoutDays',
    'listWorkoutHistory',
  ],
};
