import type { ExerciseSummary, LoadType, LoggedSet, WorkoutLog } from '../../api/generated';
import {
  findMultiSetLog,
  getBestSet,
  groupExerciseEntries,
  isBetterSet,
  isSameExercise,
} from '../../utils/exerciseSets';
import { replaceRow } from './logKind';

type LogBest = NonNullable<ExerciseSummary['runnerUp']>;

function compareBests(first: LogBest, second: LogBest, loadType?: LoadType): number {
  return (
    Number(isBetterSet(second.set, first.set, loadType)) -
    Number(isBetterSet(first.set, second.set, loadType))
  );
}

/** `entries` is undefined when `log` no longer holds the exercise. Returns nothing when no known log does. */
function applyToSummary(
  summary: ExerciseSummary,
  log: WorkoutLog,
  entries: LoggedSet[][] | undefined,
): ExerciseSummary[] {
  const knownBests = [
    { workoutLogId: summary.bestLogId, date: summary.bestDate, set: summary.bestSet },
    ...(summary.runnerUp ? [summary.runnerUp] : []),
  ];
  const [best, runnerUp = null] = replaceRow(
    knownBests,
    ({ workoutLogId }) => workoutLogId === log.id,
    entries
      ? { workoutLogId: log.id, date: log.date, set: getBestSet(entries.flat(), summary.loadType) }
      : null,
  ).sort((first, second) => compareBests(first, second, summary.loadType));
  if (!best) return [];

  const isLastLog = entries !== undefined && log.completedAt >= summary.lastCompletedAt;
  return [
    {
      ...summary,
      ...(isLastLog && {
        lastEntries: entries,
        lastCompletedAt: log.completedAt,
        lastRpe: log.rpe,
        multiSetLog: entries.flat().length === 1 ? findMultiSetLog(summary) : undefined,
      }),
      bestLogId: best.workoutLogId,
      bestDate: best.date,
      bestSet: best.set,
      runnerUp,
    },
  ];
}

/**
 * Applies a new, edited or deleted `log`. The refetch after its delivery corrects values that depend on
 * uncached logs.
 */
export function applyToExerciseSummaries(summaries: ExerciseSummary[], log: WorkoutLog): ExerciseSummary[] {
  const groups = groupExerciseEntries(log.isDeleted ? [] : log.exercises);
  const updatedSummaries = summaries.flatMap((summary) =>
    applyToSummary(summary, log, groups.find((group) => isSameExercise(group, summary))?.entries),
  );
  const newSummaries = groups
    .filter((group) => !summaries.some((summary) => isSameExercise(summary, group)))
    .map(({ entries, ...exercise }) => ({
      ...exercise,
      lastEntries: entries,
      lastCompletedAt: log.completedAt,
      lastRpe: log.rpe,
      bestLogId: log.id,
      bestDate: log.date,
      bestSet: getBestSet(entries.flat(), exercise.loadType),
      runnerUp: null,
    }));
  return [...updatedSummaries, ...newSummaries];
}
