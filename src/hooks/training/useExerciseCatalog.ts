import { useMutation, useQuery } from '@tanstack/react-query';

import { listExercises } from '../../api/generated';
import { listExercisesOptions, saveExerciseMutation } from '../../api/generated/@tanstack/react-query.gen';

/** For staff. Includes archived exercises. */
export function useExerciseCatalog() {
  return useQuery(listExercisesOptions());
}

export async function fetchExercise(exerciseId: string) {
  const exercise = (await listExercises({ throwOnError: true })).data.find(({ id }) => id === exerciseId);
  if (!exercise) throw new Error(`exerciseId ${exerciseId} is not in the catalog`);
  return exercise;
}

export function useSaveExercise() {
  return useMutation({ ...saveExerciseMutation(), meta: { awaitedOperations: ['listExercises'] } });
}
