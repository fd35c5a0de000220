import { useMutation, useQuery } from '@tanstack/react-query';

import {
  createWeeklySession,
  getGroupSession,
  updateWeeklySession,
  type ListGroupSessionsData,
  type NewWeeklySession,
  type WeeklySessionUpdate,
} from '../../api/generated';
import {
  cancelWeeklySessionMutation,
  deleteCohortMutation,
  getGroupSessionOptions,
  listGroupSessionsInfiniteOptions,
  saveSessionRecordingMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '../usePagedQuery';

export function useGroupSessions(query: ListGroupSessionsData['query']) {
  return usePagedQuery(listGroupSessionsInfiniteOptions({ query }));
}

export async function fetchGroupSession(sessionId: string) {
  return (await getGroupSession({ path: { sessionId }, throwOnError: true })).data;
}

export function useGroupSession(sessionId: string) {
  return useQuery(getGroupSessionOptions({ path: { sessionId } }));
}

/**
 * Resolves to what an update changed; to undefined after creating the group session, which has no `version`
 * yet.
 */
export function useSaveWeeklySession(sessionId: string) {
  return useMutation({
    async mutationFn({
      isRepeating,
      scope,
      version,
      ...fields
    }: WeeklySessionUpdate & Pick<NewWeeklySession, 'isRepeating'>) {
      if (version)
        return (await updateWeeklySession({ path: { sessionId }, body: { ...fields, scope, version } })).data;
      await createWeeklySession({ body: { ...fields, id: sessionId, isRepeating } });
      return undefined;
    },
  });
}

export function useCancelWeeklySession() {
  return useMutation(cancelWeeklySessionMutation());
}

export function useDeleteCohort() {
  return useMutation(deleteCohortMutation());
}

export function useSaveRecording() {
  return useMutation(saveSessionRecordingMutation());
}
