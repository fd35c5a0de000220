import type { Exercise, ExerciseSummary, LoggedExercise, LoggedSet } from '../../api/generated';
import type { SetDraft, WorkoutDraft } from '../../stores/workoutDrafts';
import { getBestSet, isBetterSet, isSameExercise } from '../../utils/exerciseSets';
import { createNumberSchema, formatNumberInput } from '../../utils/numbers';
import { convertFromMetric, createQuantitySchema, type UnitSystem } from '../../utils/units';

export const MAX_SET_COUNT = 20;
const LOAD_RANGE_KG = { min: 0, max: 500 };
const repsSchema = createNumberSchema({ min: 1, max: 999, isInteger: true });

/** One set as the player shows it. */
export interface SetRow extends Required<SetDraft> {
  lastSet: LoggedSet | undefined;
  /** Null while `error` is set. */
  value: LoggedSet | null;
  error?: { field: 'load' | 'reps'; message?: string };
}

export interface ExerciseRows {
  /** The key of its sets in the draft. */
  key: string;
  exercise: Exercise;
  rows: SetRow[];
}

function parseSet(loadText: string, repsText: string, units: UnitSystem): Pick<SetRow, 'value' | 'error'> {
  const load = loadText.trim()
    ? createQuantitySchema('weight', units, LOAD_RANGE_KG).safeParse(loadText)
    : null;
  const reps = repsSchema.safeParse(repsText);
  if (load?.error) return { value: null, error: { field: 'load', message: load.error.issues[0]?.message } };
  if (reps.error) return { value: null, error: { field: 'reps', message: reps.error.issues[0]?.message } };
  return { value: { loadKg: load?.data || null, reps: reps.data } };
}

function formatLoad(loadKg: number | null | undefined, units: UnitSystem): string {
  return loadKg
    ? formatNumberInput(convertFromMetric('weight', loadKg, units), units === 'metric' ? 2 : 1)
    : '';
}

/** An untouched set takes a load changed in the set before it, or else last time's values, or else the plan's. */
function buildSetRows(
  exercise: Exercise,
  drafts: SetDraft[],
  lastSets: LoggedSet[],
  units: UnitSystem,
): SetRow[] {
  let carriedLoadText: string | undefined;
  return Array.from({ length: Math.max(exercise.sets, drafts.length) }, (_, index) => {
    const draft = drafts[index] ?? {};
    const referenceSet = lastSets[index] ?? lastSets.at(-1);
    const lastLoadText = formatLoad(referenceSet?.loadKg, units);
    const loadText = exercise.isWeighted ? (draft.loadText ?? carriedLoadText ?? lastLoadText) : '';
    carriedLoadText = loadText === lastLoadText ? undefined : loadText;
    const repsText = draft.repsText ?? String(referenceSet?.reps ?? exercise.reps);
    const isDone = draft.isDone ?? false;
    return { loadText, repsText, isDone, lastSet: lastSets[index], ...parseSet(loadText, repsText, units) };
  });
}

export function buildExerciseRows(
  exercises: Exercise[],
  draft: WorkoutDraft,
  summaries: ExerciseSummary[],
): ExerciseRows[] {
  return exercises.map((exercise, index) => {
    const key = `${index}:${exercise.name}`;
    const lastSets = summaries.find((summary) => isSameExercise(summary, exercise))?.lastSets ?? [];
    return {
      key,
      exercise,
      rows: buildSetRows(exercise, draft.setsByExercise[key] ?? [], lastSets, draft.units),
    };
  });
}

export function isExerciseDone({ rows }: ExerciseRows): boolean {
  return rows.every(({ isDone }) => isDone);
}

export function toLoggedExercises(exerciseRows: ExerciseRows[], includesUnticked: boolean): LoggedExercise[] {
  return exerciseRows
    .map(({ exercise: { name, measure }, rows }) => ({
      name,
      measure,
      sets: rows.flatMap(({ isDone, value }) => (value && (isDone || includesUnticked) ? [value] : [])),
    }))
    .filter(({ sets }) => sets.length > 0);
}

/** The best set of each exercise that beats her earlier best. */
export function findRecords(exercises: LoggedExercise[], summaries: ExerciseSummary[]) {
  return summaries.flatMap((summary) => {
    const sets = exercises
      .filter((exercise) => isSameExercise(exercise, summary))
      .flatMap((exercise) => exercise.sets);
    const set = sets.length > 0 ? getBestSet(sets) : null;
    return set && isBetterSet(set, summary.bestSet)
      ? [{ name: summary.name, measure: summary.measure, set }]
      : [];
  });
}
