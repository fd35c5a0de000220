import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  createCohort,
  createWeeklySession,
  updateCohort,
  updateWeeklySession,
  type CohortInput,
  type ListGroupSessionsData,
  type NewWeeklySession,
  type WeeklySessionUpdate,
} from '../api/generated';
import {
  cancelWeeklySessionMutation,
  deleteCohortMutation,
  getCohortOptionsOptions,
  getGroupSessionOptions,
  listGroupSessionsInfiniteOptions,
  saveSessionRecordingMutation,
} from '../api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from './usePagedQuery';

export function useGroupSessions(query: ListGroupSessionsData['query']) {
  return usePagedQuery(listGroupSessionsInfiniteOptions({ query }));
}

export function useGroupSession(sessionId: string) {
  return useQuery(getGroupSessionOptions({ path: { sessionId } }));
}

export function useCohortOptions() {
  return useQuery({ ...getCohortOptionsOptions(), staleTime: 0 });
}

/** Sessions decide seats and coaches, which the roster, the inbox and the setup checklist also show. */
function useRefetchOnSuccess() {
  const queryClient = useQueryClient();
  return { onSuccess: () => void queryClient.invalidateQueries() };
}

/** Creates a session or series; with `sessionId`, updates it. */
export function useSaveWeeklySession(sessionId: string | undefined) {
  return useMutation({
    async mutationFn({ isRepeating, scope, ...details }: NewWeeklySession & WeeklySessionUpdate) {
      if (sessionId) await updateWeeklySession({ path: { sessionId }, body: { ...details, scope } });
      else await createWeeklySession({ body: { ...details, isRepeating } });
    },
    ...useRefetchOnSuccess(),
  });
}

/** Creates a cohort; with `cohortId`, updates it. */
export function useSaveCohort(cohortId: string | undefined) {
  return useMutation({
    async mutationFn(body: CohortInput) {
      if (cohortId) await updateCohort({ path: { cohortId }, body });
      else await createCohort({ body });
    },
    ...useRefetchOnSuccess(),
  });
}

export function useCancelWeeklySession() {
  return useMutation({ ...cancelWeeklySessionMutation(), ...useRefetchOnSuccess() });
}

export function useDeleteCohort() {
  return useMutation({ ...deleteCohortMutation(), ...useRefetchOnSuccess() });
}

export function useSaveRecording() {
  return useMutation({ ...saveSessionRecordingMutation(), ...useRefetchOnSuccess() });
}
