import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  createWeeklySession,
  updateWeeklySession,
  type ListGroupSessionsData,
  type NewWeeklySession,
  type WeeklySessionUpdate,
} from '../api/generated';
import {
  cancelWeeklySessionMutation,
  deleteCohortMutation,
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

export function useCancelWeeklySession() {
  return useMutation({ ...cancelWeeklySessionMutation(), ...useRefetchOnSuccess() });
}

export function useDeleteCohort() {
  return useMutation({ ...deleteCohortMutation(), ...useRefetchOnSuccess() });
}

export function useSaveRecording() {
  return useMutation({ ...saveSessionRecordingMutation(), ...useRefetchOnSuccess() });
}
