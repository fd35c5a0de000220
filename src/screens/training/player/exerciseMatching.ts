import type { Exercise } from '../../../api/generated';
import type { ExerciseDraft, SetDraft } from '../../../stores/workoutDrafts';
import { isSameExercise } from '../../../utils/exerciseSets';

function isSamePrescription(exercise: Exercise, other: Exercise): boolean {
  return isSameExercise(exercise, other) && exercise.sets === other.sets && exercise.reps === other.reps;
}

function hasInput({ load, repsText, isDone }: SetDraft): boolean {
  return isDone ?? (load !== undefined || repsText !== undefined);
}

/**
 * Assigns `drafts` to `exercises`, which staff may have edited since the drafts were stored.
 * A draft with input whose exercise was removed or renamed is appended, so that it is still logged.
 */
export function matchExerciseDrafts(exercises: Exercise[], drafts: ExerciseDraft[]): ExerciseDraft[] {
  const unmatchedDrafts = new Set(drafts);
  const draftsByIndex = new Map<number, ExerciseDraft>();
  // The prescription is matched first, because it distinguishes two entries of one exercise.
  for (const isMatch of [isSamePrescription, isSameExercise]) {
    exercises.forEach((exercise, index) => {
      const draft = [...unmatchedDrafts].find((other) => isMatch(exercise, other.exercise));
      if (!draft || draftsByIndex.has(index)) return;
      unmatchedDrafts.delete(draft);
      draftsByIndex.set(index, draft);
    });
  }
  return [
    ...exercises.map((exercise, index) => ({ sets: [], ...draftsByIndex.get(index), exercise })),
    ...[...unmatchedDrafts].filter(({ sets }) => sets.some(hasInput)),
  ];
}
