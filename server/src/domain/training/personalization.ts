import { type Joint, JOINTS, type TaggedExercise } from './exercises.js';
import { EQUIPMENT, type Equipment } from './training.js';

/** A joint is a sore area that the exercise loads. An equipment value is equipment that the member lacks. */
export const EXERCISE_CONFLICTS = ['pain', 'pregnancy', 'untagged', ...JOINTS, ...EQUIPMENT] as const;
export const REPLACEMENT_REASONS = ['coach', 'pregnancy'] as const;
const MAX_ALTERNATIVE_COUNT = 5;

export type ExerciseConflict = (typeof EXERCISE_CONFLICTS)[number];

export interface MemberConstraints {
  /** Null until the member lists it. */
  equipment: Equipment[] | null;
  soreAreas: Joint[];
  isPregnant: boolean;
  /** The exercises that have an unresolved pain report. */
  painfulExerciseIds: string[];
}

/** A coach's standing instruction for one exercise. The other fields describe the substitute when there is one. */
export interface ExerciseAdjustment {
  exerciseId: string;
  substituteId: string | null;
  loadKg: number | null;
  cue: string;
  /** The conflicts that the coach saw when saving. A conflict that arises later is not covered. */
  acceptedConflicts: ExerciseConflict[];
}

function listConflicts(exercise: TaggedExercise, constraints: MemberConstraints): ExerciseConflict[] {
  const { equipment, soreAreas, isPregnant, painfulExerciseIds } = constraints;
  const conflicts: ExerciseConflict[] = [];
  if (painfulExerciseIds.includes(exercise.id)) conflicts.push('pain');
  if (isPregnant && !exercise.suitsPregnancy) conflicts.push('pregnancy');
  if (exercise.pattern === null && (isPregnant || soreAreas.length > 0)) conflicts.push('untagged');
  return [
    ...conflicts,
    ...exercise.joints.filter((joint) => soreAreas.includes(joint)),
    // The floor can replace a mat.
    ...exercise.equipment.filter((item) => item !== 'mat' && equipment?.includes(item) === false),
  ];
}

/** Patterns that train the same muscles, for when every exercise of one pattern loads a sore joint. */
const RELATED_PATTERNS: Partial<Record<string, TaggedExercise['pattern'][]>> = {
  squat: ['lunge', 'hinge', 'hip'],
  lunge: ['squat', 'hinge', 'hip'],
  hinge: ['hip'],
  hip: ['hinge'],
  carry: ['core'],
};

/**
 * The exercises that can replace `exercise`, closest first: easier, same pattern, related pattern. Within a
 * pattern, those that are also weighted or also unweighted come first, then those that load the fewest other joints.
 */
function listCandidates(exercise: TaggedExercise, catalog: TaggedExercise[]): TaggedExercise[] {
  const { id, pattern, loadType, easierIds, harderIds } = exercise;
  const isLoadedAlike = (other: TaggedExercise) => (other.loadType === 'none') === (loadType === 'none');
  const countAddedJoints = (other: TaggedExercise) =>
    other.joints.filter((joint) => !exercise.joints.includes(joint)).length;
  const listOfPatterns = (patterns: TaggedExercise['pattern'][]) =>
    catalog
      .filter((other) => patterns.includes(other.pattern) && !harderIds.includes(other.id))
      .sort(
        (first, second) =>
          Number(isLoadedAlike(second)) - Number(isLoadedAlike(first)) ||
          countAddedJoints(first) - countAddedJoints(second),
      );
  const candidates = [
    ...easierIds.flatMap((easierId) => catalog.find((other) => other.id === easierId) ?? []),
    ...(pattern ? [...listOfPatterns([pattern]), ...listOfPatterns(RELATED_PATTERNS[pattern] ?? [])] : []),
  ];
  return [...new Set(candidates)].filter((other) => other.id !== id && !other.isArchived);
}

/** Returns each exercise of `catalog` with its conflicts, its alternatives and what the member does in its place. */
export function personalizeCatalog<Exercise extends TaggedExercise>(
  catalog: Exercise[],
  constraints: MemberConstraints,
  adjustments: ExerciseAdjustment[],
) {
  const exercisesById = new Map(catalog.map((exercise) => [exercise.id, exercise]));
  const adjustmentsById = new Map(adjustments.map((adjustment) => [adjustment.exerciseId, adjustment]));
  const conflictsById = new Map(
    catalog.map((exercise) => [exercise.id, listConflicts(exercise, constraints)]),
  );
  const getConflicts = ({ id }: TaggedExercise) => conflictsById.get(id) ?? [];
  const isSubstituted = ({ id }: TaggedExercise) => Boolean(adjustmentsById.get(id)?.substituteId);

  function listAlternatives(exercise: TaggedExercise): TaggedExercise[] {
    return listCandidates(exercise, catalog)
      .filter((other) => getConflicts(other).length === 0 && !isSubstituted(other))
      .slice(0, MAX_ALTERNATIVE_COUNT);
  }

  /** Follows substitutes of substitutes, and stops before a cycle. */
  function followSubstitutes(exercise: TaggedExercise, visitedIds: string[], via?: ExerciseAdjustment) {
    const adjustment = adjustmentsById.get(exercise.id);
    const substitute = exercisesById.get(adjustment?.substituteId ?? '');
    if (substitute && !visitedIds.includes(substitute.id))
      return followSubstitutes(substitute, [...visitedIds, substitute.id], adjustment);
    const applicable = [via, substitute ? undefined : adjustment].filter((other) => other !== undefined);
    const acceptedConflicts = applicable.flatMap((other) => other.acceptedConflicts);
    return {
      exercise,
      loadKg: applicable.find(({ loadKg }) => loadKg !== null)?.loadKg ?? null,
      cue: applicable.find(({ cue }) => cue !== '')?.cue ?? '',
      // Only resolving a pain report clears it.
      openConflicts: getConflicts(exercise).filter(
        (conflict) => conflict === 'pain' || !acceptedConflicts.includes(conflict),
      ),
    };
  }

  function findPregnancyReplacement(exercise: TaggedExercise): TaggedExercise | undefined {
    const isSuitable = (other: TaggedExercise) =>
      other.suitsPregnancy && other.pattern !== null && !isSubstituted(other);
    return listAlternatives(exercise)[0] ?? listCandidates(exercise, catalog).find(isSuitable);
  }

  function resolvePerformedExercise(prescribed: TaggedExercise) {
    const { exercise, ...coached } = followSubstitutes(prescribed, [prescribed.id]);
    if (!coached.openConflicts.includes('pregnancy'))
      return {
        ...coached,
        exerciseId: exercise.id,
        reason: exercise === prescribed ? null : ('coach' as const),
      };
    const replacement = findPregnancyReplacement(exercise);
    const { loadKg, cue, openConflicts } = replacement
      ? followSubstitutes(replacement, [replacement.id])
      : { ...coached, loadKg: null, cue: '' };
    return { loadKg, cue, openConflicts, exerciseId: replacement?.id ?? null, reason: 'pregnancy' as const };
  }

  return catalog.map((exercise) => ({
    ...exercise,
    conflicts: getConflicts(exercise),
    alternativeIds: listAlternatives(exercise).map(({ id }) => id),
    performed: resolvePerformedExercise(exercise),
  }));
}
