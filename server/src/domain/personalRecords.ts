import type { LocalDate } from './dates.js';
import type { ExerciseMeasure, LoggedExercise, LoggedSet } from './training.js';

/** Loads this close are equal, so that rounding between kilograms and pounds sets no record. */
const LOAD_TOLERANCE_KG = 0.06;

/** Bounds on a member's summaries, far above real use. The exercise logged longest ago is dropped first. */
export const MAX_SUMMARY_COUNT = 1000;
const MAX_LAST_SET_COUNT = 100;

interface ExerciseLog {
  id: string;
  date: LocalDate;
  exercises: LoggedExercise[];
}

interface ExerciseSummary {
  name: string;
  measure: ExerciseMeasure;
  lastSets: LoggedSet[];
  bestSet: LoggedSet;
  bestDate: LocalDate;
}

export interface PersonalRecord {
  workoutLogId: string;
  date: LocalDate;
  name: string;
  measure: ExerciseMeasure;
  set: LoggedSet;
}

/** The heavier load wins; at equal loads, more repetitions or seconds. */
function isBetterSet(set: LoggedSet, other: LoggedSet): boolean {
  const loadDifferenceKg = (set.loadKg ?? 0) - (other.loadKg ?? 0);
  return Math.abs(loadDifferenceKg) > LOAD_TOLERANCE_KG ? loadDifferenceKg > 0 : set.reps > other.reps;
}

/** Joins the entries that name one exercise, such as the rounds of a circuit. */
function groupByExercise(exercises: LoggedExercise[]): Map<string, LoggedExercise> {
  const exercisesByKey = new Map<string, LoggedExercise>();
  for (const exercise of exercises) {
    const key = `${exercise.measure}:${exercise.name.toLowerCase()}`;
    const earlierSets = exercisesByKey.get(key)?.sets ?? [];
    exercisesByKey.set(key, { ...exercise, sets: [...earlierSets, ...exercise.sets] });
  }
  return exercisesByKey;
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
  function addLog({ id, date, exercises }: ExerciseLog): PersonalRecord[] {
    const records: PersonalRecord[] = [];
    for (const [key, { name, measure, sets }] of groupByExercise(exercises)) {
      const topSet = sets.reduce((best, set) => (isBetterSet(set, best) ? set : best));
      const previous = summariesByKey.get(key);
      const isRecord = previous !== undefined && isBetterSet(topSet, previous.bestSet);
      if (isRecord) records.push({ workoutLogId: id, date, name, measure, set: topSet });
      const { bestSet, bestDate } = previous && !isRecord ? previous : { bestSet: topSet, bestDate: date };
      storeSummary(key, { name, measure, lastSets: sets.slice(0, MAX_LAST_SET_COUNT), bestSet, bestDate });
    }
    return records;
  }

  return { addLog, listSummaries: () => [...summariesByKey.values()] };
}
