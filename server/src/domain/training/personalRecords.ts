import type { LocalDate } from '../dates.js';
import type { LoadType, LoggedExercise, LoggedSet } from './training.js';

/** Loads this close are equal, so that rounding between kilograms and pounds sets no record. */
export const LOAD_TOLERANCE_KG = 0.06;

/** Bounds on a member's summaries, far above real use. The exercise logged longest ago is dropped first. */
export const MAX_SUMMARY_COUNT = 1000;
const MAX_LAST_ENTRY_COUNT = 10;

interface ExerciseLog {
  id: string;
  date: LocalDate;
  completedAt: Date;
  rpe: number | null;
  exercises: LoggedExercise[];
}

/** The best set of one exercise in one log. */
interface LogBest {
  workoutLogId: string;
  date: LocalDate;
  set: LoggedSet;
}

type ExerciseIdentity = Omit<LoggedExercise, 'sets'>;

interface ExerciseEntries {
  exercise: ExerciseIdentity;
  entries: LoggedSet[][];
}

interface MultiSetLog {
  entries: LoggedSet[][];
  /** ISO 8601. */
  completedAt: string;
  rpe: number | null;
}

interface ExerciseSummary {
  /** Nested until the scan ends, because spreading it for each log dominates the scan's time. */
  exercise: ExerciseIdentity;
  /** The top set and the date of the first log and of the latest. */
  firstSet: LoggedSet;
  firstDate: LocalDate;
  lastSet: LoggedSet;
  lastDate: LocalDate;
  lastEntries: LoggedSet[][];
  lastCompletedAt: Date;
  lastRpe: number | null;
  /** The latest log with several sets, when the latest log has a single set, which can be a warm-up. */
  multiSetLog?: MultiSetLog;
  bestSet: LoggedSet;
  bestDate: LocalDate;
  bestLogId: string;
  runnerUp: LogBest | null;
}

/** A change of this format, or of how logs accumulate, needs a migration that empties `exercise_checkpoints`. */
export type StoredExerciseSummary = Omit<ExerciseSummary, 'lastCompletedAt'> & { lastCompletedAt: string };

export type PersonalRecord = LogBest & ExerciseIdentity;

/** Compares by load, then by repetitions or seconds. With `loadType` assisted, the lighter load is better. */
export function isBetterSet(set: LoggedSet, other: LoggedSet, loadType?: LoadType): boolean {
  const loadDifferenceKg = ((set.loadKg ?? 0) - (other.loadKg ?? 0)) * (loadType === 'assisted' ? -1 : 1);
  return Math.abs(loadDifferenceKg) > LOAD_TOLERANCE_KG ? loadDifferenceKg > 0 : set.reps > other.reps;
}

/** Groups the entries that name one exercise, such as the rounds of a circuit. */
function groupByExercise(exercises: LoggedExercise[]): Map<string, ExerciseEntries> {
  const exercisesByKey = new Map<string, ExerciseEntries>();
  for (const exercise of exercises) {
    const key = exercise.exerciseId;
    exercisesByKey.set(key, {
      exercise,
      entries: [...(exercisesByKey.get(key)?.entries ?? []), exercise.sets],
    });
  }
  return exercisesByKey;
}

function findMultiSetLog(summary: ExerciseSummary): MultiSetLog | undefined {
  const { lastEntries, lastCompletedAt, lastRpe, multiSetLog } = summary;
  return lastEntries.flat().length > 1
    ? { entries: lastEntries, completedAt: lastCompletedAt.toISOString(), rpe: lastRpe }
    : multiSetLog;
}

/** The two best logs once `logBest` is added. Of equal sets, the earlier log ranks first. */
function rankBests(
  previous: ExerciseSummary | undefined,
  logBest: LogBest,
  loadType?: LoadType,
): [LogBest, LogBest | null] {
  if (!previous) return [logBest, null];
  const { bestLogId, bestDate, bestSet, runnerUp } = previous;
  const best = { workoutLogId: bestLogId, date: bestDate, set: bestSet };
  if (isBetterSet(logBest.set, bestSet, loadType)) return [logBest, best];
  return [best, runnerUp && !isBetterSet(logBest.set, runnerUp.set, loadType) ? runnerUp : logBest];
}

/**
 * Accumulates logs, oldest first, in memory that does not grow with their number. `catalog` supplies the current
 * `name`, `loadType` and `demonstration`; an exercise that it lacks keeps those of its log. `storedSummaries`
 * continues from an earlier result of `serializeSummaries`.
 */
export function createExerciseHistory(
  catalog: { id: string; name: string; loadType: LoadType; demonstration: string | null }[],
  storedSummaries: StoredExerciseSummary[] = [],
) {
  const catalogById = new Map(
    catalog.map(({ id, name, loadType, demonstration }) => [id, { name, loadType, demonstration }]),
  );
  /** In the order of each exercise's latest log. */
  const summariesByKey = new Map<string, ExerciseSummary>(
    storedSummaries.map((summary) => [
      summary.exercise.exerciseId,
      {
        ...summary,
        lastCompletedAt: new Date(summary.lastCompletedAt),
      },
    ]),
  );

  function storeSummary(key: string, summary: ExerciseSummary): void {
    summariesByKey.delete(key);
    summariesByKey.set(key, summary);
    if (summariesByKey.size <= MAX_SUMMARY_COUNT) return;
    const [oldestKey = key] = summariesByKey.keys();
    summariesByKey.delete(oldestKey);
  }

  /** Returns the records that the log sets. The first log of an exercise is its baseline, not a record. */
  function addLog({ id, date, completedAt, rpe, exercises }: ExerciseLog): PersonalRecord[] {
    const records: PersonalRecord[] = [];
    for (const [key, { exercise, entries }] of groupByExercise(exercises)) {
      const { name, loadType } = catalogById.get(key) ?? exercise;
      const sets = entries.flat();
      const topSet = sets.reduce((best, set) => (isBetterSet(set, best, loadType) ? set : best));
      const previous = summariesByKey.get(key);
      const [best, runnerUp] = rankBests(previous, { workoutLogId: id, date, set: topSet }, loadType);
      if (previous && best.workoutLogId === id)
        records.push({
          exerciseId: key,
          name,
          measure: exercise.measure,
          loadType,
          workoutLogId: id,
          date,
          set: topSet,
        });
      storeSummary(key, {
        exercise,
        firstSet: previous?.firstSet ?? topSet,
        firstDate: previous?.firstDate ?? date,
        lastSet: topSet,
        lastDate: date,
        lastEntries: entries.slice(0, MAX_LAST_ENTRY_COUNT),
        lastCompletedAt: completedAt,
        lastRpe: rpe,
        multiSetLog: previous && sets.length === 1 ? findMultiSetLog(previous) : undefined,
        bestSet: best.set,
        bestDate: best.date,
        bestLogId: best.workoutLogId,
        runnerUp,
      });
    }
    return records;
  }

  const listSummaries = () =>
    [...summariesByKey].map(([key, { exercise, ...summary }]) => ({
      ...exercise,
      ...catalogById.get(key),
      ...summary,
    }));

  const serializeSummaries = (): StoredExerciseSummary[] =>
    [...summariesByKey.values()].map((summary) => ({
      ...summary,
      lastCompletedAt: summary.lastCompletedAt.toISOString(),
    }));

  return { addLog, listSummaries, serializeSummaries };
}
