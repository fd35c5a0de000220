import { saveWorkoutLog, type WorkoutHistoryEntry, type WorkoutLog } from '../../api/generated';
import { formatShortDate } from '../../utils/dates';
import { getBestSet, groupExerciseEntries, isBetterSet, isSameExercise } from '../../utils/exerciseSets';
import { applyToExerciseSummaries } from './exerciseSummaries';
import { applyToDay, replaceRow, type LogKind } from './logKind';

/** A tick is a log without details: it records only that its item was completed on its date. */
export function isTick({ rpe, durationSeconds, exercises }: WorkoutLog): boolean {
  return rpe === null && durationSeconds === null && exercises.length === 0;
}

function listOtherLogsOfItem<Row extends WorkoutLog>(
  rows: Row[],
  { id, date, contentId }: WorkoutLog,
): Row[] {
  return rows.filter((row) => row.id !== id && row.date === date && row.contentId === contentId);
}

/** `log` as the server stores it: deleted if it is a tick and `rows` hold a detailed log of its item. */
function mergeTick(rows: WorkoutLog[], log: WorkoutLog): WorkoutLog {
  const hasDetailedLog = listOtherLogsOfItem(rows, log).some((row) => !row.isDeleted && !isTick(row));
  return hasDetailedLog && isTick(log) ? { ...log, isDeleted: true } : log;
}

/** The row of `rows` that `log` overwrites: its own, or else the tick that the server deletes for it. */
function findReplacedRow<Row extends WorkoutLog>(rows: Row[], log: WorkoutLog): Row | undefined {
  return (
    rows.find(({ id }) => id === log.id) ??
    listOtherLogsOfItem(rows, log).find(
      (row) => isTick(row) && (!log.isDeleted || row.updatedAt < log.updatedAt),
    )
  );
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
  async send({ id, ...body }, memberId) {
    const { data } = await saveWorkoutLog({ path: { memberId, workoutLogId: id }, body });
    // A merged tick is answered with the log that counts instead of it.
    return data.id === id ? data : [{ ...body, id, isDeleted: true }, data];
  },
  apply: {
    ...applyToDay((day, sentLog) => {
      const log = mergeTick(day.workoutLogs, sentLog);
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
    listWorkoutHistory(page, sentLog) {
      const log = mergeTick(page.items, sentLog);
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
