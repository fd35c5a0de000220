import type { ExerciseSummary } from '../api/generated';
import { LIMITS } from './limits';
import { formatLoad, type UnitSystem } from './units';

export type LoadType = 'total' | 'per_hand' | 'none' | 'assisted';

export interface ExerciseSet {
  loadKg: number | null;
  reps: number;
}

interface ExerciseIdentity {
  /** Absent from the unsent logs and drafts of releases without the catalog. */
  exerciseId?: string;
  loadType?: LoadType;
  name: string;
  measure: 'reps' | 'seconds';
}

export function isSameExercise(exercise: ExerciseIdentity, other: ExerciseIdentity): boolean {
  if (exercise.exerciseId && other.exerciseId) return exercise.exerciseId === other.exerciseId;
  return exercise.measure === other.measure && exercise.name.toLowerCase() === other.name.toLowerCase();
}

/** One group for each distinct exercise of a log, with its entries (such as a circuit's rounds) in order. */
export function groupExerciseEntries(exercises: (ExerciseIdentity & { sets: ExerciseSet[] })[]) {
  return exercises
    .filter((exercise) => exercises.find((other) => isSameExercise(other, exercise)) === exercise)
    .map(({ sets: _sets, ...identity }) => ({
      ...identity,
      entries: exercises.filter((other) => isSameExercise(other, identity)).map(({ sets }) => sets),
    }));
}

/** Compares by load, then by repetitions or seconds. With `loadType` assisted, the lighter load is better. */
export function isBetterSet(set: ExerciseSet, other: ExerciseSet, loadType?: LoadType): boolean {
  const loadDifferenceKg = ((set.loadKg ?? 0) - (other.loadKg ?? 0)) * (loadType === 'assisted' ? -1 : 1);
  return Math.abs(loadDifferenceKg) > LIMITS.LOAD_TOLERANCE_KG ? loadDifferenceKg > 0 : set.reps > other.reps;
}

/** `sets` must not be empty. */
export function getBestSet(sets: ExerciseSet[], loadType?: LoadType): ExerciseSet {
  return sets.reduce((best, set) => (isBetterSet(set, best, loadType) ? set : best));
}

/** A load per hand is lifted twice, and assistance is not lifted. */
const VOLUME_FACTORS: Record<LoadType, number> = { total: 1, none: 1, per_hand: 2, assisted: 0 };

/** The sum of load × repetitions. Timed sets do not count. */
export function calculateVolumeKg(exercises: (ExerciseIdentity & { sets: ExerciseSet[] })[]): number {
  return exercises
    .filter(({ measure }) => measure === 'reps')
    .flatMap(({ loadType = 'total', sets }) =>
      sets.map(({ loadKg, reps }) => (loadKg ?? 0) * reps * VOLUME_FACTORS[loadType]),
    )
    .reduce((sum, volumeKg) => sum + volumeKg, 0);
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

type LastLog = NonNullable<ExerciseSummary['multiSetLog']>;

function getLatestLog({ lastEntries, lastCompletedAt, lastRpe }: ExerciseSummary): LastLog {
  return { entries: lastEntries, completedAt: lastCompletedAt, rpe: lastRpe };
}

/** The latest log with several sets of the exercise. */
export function findMultiSetLog(summary: ExerciseSummary): LastLog | undefined {
  return summary.lastEntries.flat().length > 1 ? getLatestLog(summary) : summary.multiSetLog;
}

/**
 * The log that a workout with `prescriptions` of the exercise continues from. For a workout with several sets, a
 * single set that does not beat `multiSetLog` is a warm-up and is ignored.
 */
export function selectLastLog(summary: ExerciseSummary, prescriptions: { sets: number }[]): LastLog {
  const { lastEntries, multiSetLog, loadType } = summary;
  const setCount = prescriptions.reduce((sum, { sets }) => sum + sets, 0);
  if (!multiSetLog || setCount === 1) return getLatestLog(summary);
  const earlierBestSet = getBestSet(multiSetLog.entries.flat(), loadType);
  const isWarmUp = !lastEntries.flat().some((set) => isBetterSet(set, earlierBestSet, loadType));
  return isWarmUp ? multiSetLog : getLatestLog(summary);
}

function getRepsDistance(sets: ExerciseSet[] | undefined, prescribedReps: number): number {
  return Math.abs((sets?.[0]?.reps ?? 0) - prescribedReps);
}

/**
 * Assigns the logged `entries` of one exercise to its entries in a workout, given as `prescribedReps`.
 * Returns the sets for each element of `prescribedReps`, which are empty when no entry belongs to it.
 */
export function matchLoggedEntries(prescribedReps: number[], entries: ExerciseSet[][]): ExerciseSet[][] {
  const sumDistances = (orderedEntries: ExerciseSet[][]) =>
    prescribedReps.reduce((sum, reps, index) => sum + getRepsDistance(orderedEntries[index], reps), 0);
  const isSameLayout =
    entries.length === prescribedReps.length && sumDistances(entries) <= sumDistances([...entries].reverse());
  if (isSameLayout) return entries;

  // An entry was skipped, or the log is of another workout: each entry belongs to the nearest prescription.
  return prescribedReps.map((reps) => {
    const [nearestEntry = []] = entries
      .filter((sets) =>
        prescribedReps.every((otherReps) => getRepsDistance(sets, reps) <= getRepsDistance(sets, otherReps)),
      )
      .sort((first, second) => getRepsDistance(first, reps) - getRepsDistance(second, reps));
    return nearestEntry;
  });
}
