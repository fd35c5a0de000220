import type { LocalDate } from './dates.js';
import type { ExerciseMeasure, LoggedExercise, LoggedSet } from './training.js';

/** Loads this close are equal, so that rounding between kilograms and pounds sets no record. */
const LOAD_TOLERANCE_KG = 0.06;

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

interface PersonalRecord {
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

/** `logs` is oldest first. The first log of an exercise is its baseline, not a record. */
export function summarizeExercises(logs: ExerciseLog[]) {
  const summariesByKey = new Map<string, ExerciseSummary>();
  const records: PersonalRecord[] = [];
  for (const { id, date, exercises } of logs) {
    for (const [key, { name, measure, sets }] of groupByExercise(exercises)) {
      const topSet = sets.reduce((best, set) => (isBetterSet(set, best) ? set : best));
      const previous = summariesByKey.get(key);
      const isRecord = previous !== undefined && isBetterSet(topSet, previous.bestSet);
      if (isRecord) records.push({ workoutLogId: id, date, name, measure, set: topSet });
      const best = previous && !isRecord ? previous : { bestSet: topSet, bestDate: date };
      summariesByKey.set(key, {
        name,
        measure,
        lastSets: sets,
        bestSet: best.bestSet,
        bestDate: best.bestDate,
      });
    }
  }
  return { summaries: [...summariesByKey.values()], records };
}
