import { saveWorkoutLog, type WorkoutHistoryEntry, type WorkoutLog } from '../../api/generated';
import { formatShortDate } from '../../utils/dates';
import { getBestSet, groupExerciseEntries, isBetterSet, isSameExercise } from '../../utils/exerciseSets';
import { applyToExerciseSummaries } from './exerciseSummaries';
import { applyToDay, replaceRow, type LogKind } from './logKind';

/** A tick is a log without details: it records only that its item was completed on its date. */
export function isTick({ rpe, durationSeconds, exercises }: WorkoutLog): boolean {
  return rpe === null && durationSeconds === null && exercises.length === 0;
}

/** The row of `rows` that `log` overwrites: its own, or else the tick that the server deletes for it. */
function findReplacedRow<Row extends WorkoutLog>(rows: Row[], log: WorkoutLog): Row | undefined {
  const ownRow = rows.find(({ id }) => id === log.id);
  if (ownRow || log.isDeleted) return ownRow;
  return rows.find((row) => row.date === log.date && row.contentId === log.contentId && isTick(row));
}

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
    ...applyToDay((day, log) => {
      const replacedLog = findReplacedRow(day.workoutLogs, log);
      const workoutLogs = replaceRow(
        day.workoutLogs,
        (row) => row === replacedLog,
        log.isDeleted ? null : log,
      );
      return { ...day, workoutLogs };
    }),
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
    listWorkoutHistory(page, log) {
      const replacedEntry = findReplacedRow(page.items, log);
      const items = page.items.map((entry) =>
        entry === replacedEntry ? applyToHistoryEntry(entry, log) : entry,
      );
      return { ...page, items };
    },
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
