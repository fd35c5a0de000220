import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getIntake } from '../api/generated';
import {
  getIntakeOptions,
  listOpenCohortsOptions,
  moveToCohortMutation,
  saveIntakeMutation,
} from '../api/generated/@tanstack/react-query.gen';

export function useIntake(memberId: string) {
  return useQuery(getIntakeOptions({ path: { memberId } }));
}

export async function fetchIntake(memberId: string) {
  return (await getIntake({ path: { memberId }, throwOnError: true })).data;
}

/** An intake affects the account's audience, its coach and its meals, so every query is invalidated. */
export function useSaveIntake(onSaved?: () => void) {
  const queryClient = useQueryClient();
  return useMutation({
    ...saveIntakeMutation(),
    onSuccess() {
      // The invalidation can unmount the caller, after which the callbacks of `mutate` do not run.
      onSaved?.();
      return queryClient.invalidateQueries();
    },
  });
}

export function useOpenCohorts() {
  return useQuery({ ...listOpenCohortsOptions(), staleTime: 0 });
}

export function useMoveToCohort() {
  const queryClient = useQueryClient();
  return useMutation({ ...moveToCohortMutation(), onSettled: () => queryClient.invalidateQueries() });
}
