import type { LocalDate } from '../dates.js';
import type { ExerciseMeasure, LoggedExercise, LoggedSet } from './training.js';

/** Loads this close are equal, so that rounding between kilograms and pounds sets no record. */
export const LOAD_TOLERANCE_KG = 0.06;

/** Bounds on a member's summaries, far above real use. The exercise logged longest ago is dropped first. */
export const MAX_SUMMARY_COUNT = 1000;
const MAX_LAST_ENTRY_COUNT = 10;

interface ExerciseLog {
  id: string;
  date: LocalDate;
  completedAt: Date;
  exercises: LoggedExercise[];
}

/** The best set of one exercise in one log. */
interface LogBest {
  workoutLogId: string;
  date: LocalDate;
  set: LoggedSet;
}

interface ExerciseEntries {
  name: string;
  measure: ExerciseMeasure;
  entries: LoggedSet[][];
}

interface ExerciseSummary {
  name: string;
  measure: ExerciseMeasure;
  lastEntries: LoggedSet[][];
  lastCompletedAt: Date;
  bestSet: LoggedSet;
  bestDate: LocalDate;
  bestLogId: string;
  runnerUp: LogBest | null;
}

export interface PersonalRecord extends LogBest {
  name: string;
  measure: ExerciseMeasure;
}

/** Compares by load, then by repetitions or seconds. */
export function isBetterSet(set: LoggedSet, other: LoggedSet): boolean {
  const loadDifferenceKg = (set.loadKg ?? 0) - (other.loadKg ?? 0);
  return Math.abs(loadDifferenceKg) > LOAD_TOLERANCE_KG ? loadDifferenceKg > 0 : set.reps > other.reps;
}

/** Groups the entries that name one exercise, such as the rounds of a circuit. */
function groupByExercise(exercises: LoggedExercise[]): Map<string, ExerciseEntries> {
  const exercisesByKey = new Map<string, ExerciseEntries>();
  for (const { name, measure, sets } of exercises) {
    const key = `${measure}:${name.toLowerCase()}`;
    exercisesByKey.set(key, { name, measure, entries: [...(exercisesByKey.get(key)?.entries ?? []), sets] });
  }
  return exercisesByKey;
}

/** The two best logs once `logBest` is added. Of equal sets, the earlier log ranks first. */
function rankBests(previous: ExerciseSummary | undefined, logBest: LogBest): [LogBest, LogBest | null] {
  if (!previous) return [logBest, null];
  const { bestLogId, bestDate, bestSet, runnerUp } = previous;
  const best = { workoutLogId: bestLogId, date: bestDate, set: bestSet };
  if (isBetterSet(logBest.set, bestSet)) return [logBest, best];
  return [best, runnerUp && !isBetterSet(logBest.set, runnerUp.set) ? runnerUp : logBest];
}

/** Accumulates logs, oldest first, in memory that does not grow with their number. */
export function createExerciseHistory() {
  /** In the order of each exercise's latest log. */
  const summariesByKey = new Map<string, ExerciseSummary>();

  function storeSummary(key: string, summary: ExerciseSummary): void {
    summariesByKey.delete(key);
    summariesByKey.set(key, summary);
    if (summariesByKey.size <= MAX_SUMMARY_COUNT) return;
    const [oldestKey = key] = summariesByKey.keys();
    summariesByKey.delete(oldestKey);
  }

  /** Returns the records that the log sets. The first log of an exercise is its baseline, not a record. */
  function addLog({ id, date, completedAt, exercises }: ExerciseLog): PersonalRecord[] {
    const records: PersonalRecord[] = [];
    for (const [key, { name, measure, entries }] of groupByExercise(exercises)) {
      const topSet = entries.flat().reduce((best, set) => (isBetterSet(set, best) ? set : best));
      const previous = summariesByKey.get(key);
      const [best, runnerUp] = rankBests(previous, { workoutLogId: id, date, set: topSet });
      if (previous && best.workoutLogId === id) records.push({ ...best, name, measure });
      storeSummary(key, {
        name,
        measure,
        lastEntries: entries.slice(0, MAX_LAST_ENTRY_COUNT),
        lastCompletedAt: completedAt,
        bestSet: best.set,
        bestDate: best.date,
        bestLogId: best.workoutLogId,
        runnerUp,
      });
    }
    return records;
  }

  return { addLog, listSummaries: () => [...summariesByKey.values()] };
}
