import { useMutation, useQuery } from '@tanstack/react-query';

import { listForumSuspensions } from '../../api/generated';
import {
  addHeldTermMutation,
  liftForumSuspensionMutation,
  listForumSuspensionsOptions,
  listHeldTermsOptions,
  listModerationQueueInfiniteOptions,
  listModerationQueueOptions,
  moderateForumPostMutation,
  orderForumTopicsMutation,
  removeHeldTermMutation,
  saveForumTopicMutation,
  setForumPostPinMutation,
  suspendForumPostingMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { showErrorToast } from '../showErrorToast';
import { usePagedQuery } from '../usePagedQuery';

export function useModerationQueue() {
  return usePagedQuery(listModerationQueueInfiniteOptions());
}

export function useFlaggedPostCount(): number {
  return useQuery(listModerationQueueOptions({ query: { limit: 1 } })).data?.totalCount ?? 0;
}

export function useModeratePost() {
  return useMutation({
    ...moderateForumPostMutation(),
    meta: { awaitedOperations: ['listModerationQueue'] },
  });
}

export function useSetPostPin() {
  return useMutation({ ...setForumPostPinMutation(), onError: showErrorToast });
}

export function useSuspensions() {
  return useQuery(listForumSuspensionsOptions());
}

export async function fetchSuspension(memberId: string) {
  const { data } = await listForumSuspensions({ throwOnError: true });
  return data.find(({ member }) => member.id === memberId);
}

export function useSuspendPosting() {
  return useMutation(suspendForumPostingMutation());
}

export function useLiftSuspension() {
  return useMutation({
    ...liftForumSuspensionMutation(),
    meta: { awaitedOperations: ['listForumSuspensions'] },
    onError: showErrorToast,
  });
}

export function useHeldTerms() {
  return useQuery(listHeldTermsOptions());
}

export function useAddHeldTerm() {
  return useMutation(addHeldTermMutation());
}

export function useRemoveHeldTerm() {
  return useMutation({
    ...removeHeldTermMutation(),
    meta: { awaitedOperations: ['listHeldTerms'] },
    onError: showErrorToast,
  });
}

export function useSaveTopic() {
  return useMutation({ ...saveForumTopicMutation(), meta: { awaitedOperations: ['getForum'] } });
}

export function useOrderTopics() {
  return useMutation({
    ...orderForumTopicsMutation(),
    meta: { awaitedOperations: ['getForum'] },
    onError: showErrorToast,
  });
}
