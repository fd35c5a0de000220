import { LIMITS } from './limits';
import { formatLoad, type UnitSystem } from './units';

interface ExerciseSet {
  loadKg: number | null;
  reps: number;
}

interface ExerciseIdentity {
  name: string;
  measure: 'reps' | 'seconds';
}

export function isSameExercise(exercise: ExerciseIdentity, other: ExerciseIdentity): boolean {
  return exercise.measure === other.measure && exercise.name.toLowerCase() === other.name.toLowerCase();
}

/** One group for each distinct exercise of a log, with its entries (such as a circuit's rounds) in order. */
export function groupExerciseEntries(exercises: (ExerciseIdentity & { sets: ExerciseSet[] })[]) {
  return exercises
    .filter((exercise) => exercises.find((other) => isSameExercise(other, exercise)) === exercise)
    .map(({ name, measure }) => ({
      name,
      measure,
      entries: exercises.filter((other) => isSameExercise(other, { name, measure })).map(({ sets }) => sets),
    }));
}

/** Compares by load, then by repetitions or seconds. */
export function isBetterSet(set: ExerciseSet, other: ExerciseSet): boolean {
  const loadDifferenceKg = (set.loadKg ?? 0) - (other.loadKg ?? 0);
  return Math.abs(loadDifferenceKg) > LIMITS.LOAD_TOLERANCE_KG ? loadDifferenceKg > 0 : set.reps > other.reps;
}

/** `sets` must not be empty. */
export function getBestSet(sets: ExerciseSet[]): ExerciseSet {
  return sets.reduce((best, set) => (isBetterSet(set, best) ? set : best));
}

/** `14 kg × 10`, `12 reps`, `30 s`, `8 kg × 30 s`. */
export function formatSet(
  { loadKg, reps }: ExerciseSet,
  measure: ExerciseIdentity['measure'],
  units: UnitSystem,
): string {
  const amount = measure === 'seconds' ? `${reps} s` : String(reps);
  if (loadKg) return `${formatLoad(loadKg, units)} × ${amount}`;
  return measure === 'seconds' ? amount : `${amount} ${reps === 1 ? 'rep' : 'reps'}`;
}
