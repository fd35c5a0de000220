import { z } from 'zod';

import type { Exercise } from '../../../api/generated';
import { zExercise } from '../../../api/generated/zod.gen';
import { DEFAULT_RANGES, type CatalogExercise } from '../../../utils/memberExercises';
import { createIntegerSchema } from '../../../utils/numbers';

const repsSchema = createIntegerSchema(zExercise.shape.reps);

export const exerciseFormSchema = zExercise
  .extend({
    sets: createIntegerSchema(zExercise.shape.sets),
    reps: repsSchema,
    maxReps: z
      .string()
      .transform((text) => text.trim() || null)
      .pipe(repsSchema.nullable()),
    restSeconds: createIntegerSchema(zExercise.shape.restSeconds),
  })
  .refine(({ reps, maxReps }) => maxReps === null || maxReps >= reps, {
    path: ['maxReps'],
    message: 'This is the top of the range, so it needs to be the larger number.',
  })
  .transform((exercise): Exercise => ({
    ...exercise,
    maxReps: exercise.maxReps === exercise.reps ? null : exercise.maxReps,
  }));

export function toExerciseFormValues(exercise: Exercise): z.input<typeof exerciseFormSchema> {
  return {
    ...exercise,
    sets: String(exercise.sets),
    reps: String(exercise.reps),
    maxReps: String(exercise.maxReps ?? ''),
    restSeconds: String(exercise.restSeconds),
  };
}

/** A new workout entry of `exercise`. */
export function createEntry({
  id,
  name,
  demonstration,
  measure,
  loadType,
  isPerSide,
}: CatalogExercise): Exercise {
  return {
    ...{ exerciseId: id, name, demonstration, measure, loadType, isPerSide },
    ...DEFAULT_RANGES[measure],
    sets: 3,
    isWeighted: loadType !== 'none',
    isSupersetWithNext: false,
    restSeconds: 60,
    cue: '',
  };
}
