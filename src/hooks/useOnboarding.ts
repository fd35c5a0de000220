import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getIntakeOptions,
  listOpenCohortsOptions,
  moveToCohortMutation,
  saveIntakeMutation,
} from '../api/generated/@tanstack/react-query.gen';

export function useIntake(memberId: string) {
  return useQuery(getIntakeOptions({ path: { memberId } }));
}

/** An intake affects the account's audience, its coach and its meals, so every query is invalidated. */
export function useSaveIntake() {
  const queryClient = useQueryClient();
  return useMutation({ ...saveIntakeMutation(), onSuccess: () => queryClient.invalidateQueries() });
}

export function useOpenCohorts() {
  return useQuery({ ...listOpenCohortsOptions(), staleTime: 0 });
}

export function useMoveToCohort() {
  const queryClient = useQueryClient();
  return useMutation({ ...moveToCohortMutation(), onSettled: () => queryClient.invalidateQueries() });
}
