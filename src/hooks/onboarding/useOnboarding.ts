import { useMutation, useQuery } from '@tanstack/react-query';

import { getIntake } from '../../api/generated';
import {
  getIntakeOptions,
  listOpenCohortsOptions,
  moveToCohortMutation,
  saveIntakeMutation,
} from '../../api/generated/@tanstack/react-query.gen';

export function useIntake(memberId: string) {
  return useQuery(getIntakeOptions({ path: { memberId } }));
}

export async function fetchIntake(memberId: string) {
  return (await getIntake({ path: { memberId }, throwOnError: true })).data;
}

/** The refetched account can unmount the caller, after which the callbacks of `mutate` do not run; `onSaved` does. */
export function useSaveIntake(onSaved?: () => void) {
  return useMutation({
    ...saveIntakeMutation(),
    meta: { awaitedOperations: ['getCurrentUser', 'getIntake'] },
    onSuccess: () => onSaved?.(),
  });
}

export function useOpenCohorts() {
  return useQuery({ ...listOpenCohortsOptions(), staleTime: 0 });
}

export function useMoveToCohort() {
  return useMutation({
    ...moveToCohortMutation(),
    meta: { awaitedOperations: ['getTodaySummary', 'getMembership'] },
  });
}
