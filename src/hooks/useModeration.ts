import { useMutation, useQuery } from '@tanstack/react-query';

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
} from '../api/generated/@tanstack/react-query.gen';
import { showErrorToast } from './showErrorToast';
import { useInvalidateForum } from './useForum';
import { usePagedQuery } from './usePagedQuery';

export function useModerationQueue() {
  return usePagedQuery(listModerationQueueInfiniteOptions());
}

export function useFlaggedPostCount(): number {
  return useQuery(listModerationQueueOptions({ query: { limit: 1 } })).data?.totalCount ?? 0;
}

export function useModeratePost() {
  return useMutation({
    ...moderateForumPostMutation(),
    onSettled: useInvalidateForum(),
  });
}

export function useSetPostPin() {
  return useMutation({
    ...setForumPostPinMutation(),
    onSettled: useInvalidateForum(),
    onError: showErrorToast,
  });
}

export function useSuspensions() {
  return useQuery(listForumSuspensionsOptions());
}

export function useSuspendPosting() {
  return useMutation({ ...suspendForumPostingMutation(), onSuccess: useInvalidateForum() });
}

export function useLiftSuspension() {
  return useMutation({
    ...liftForumSuspensionMutation(),
    onSuccess: useInvalidateForum(),
    onError: showErrorToast,
  });
}

export function useHeldTerms() {
  return useQuery(listHeldTermsOptions());
}

export function useAddHeldTerm() {
  return useMutation({ ...addHeldTermMutation(), onSuccess: useInvalidateForum() });
}

export function useRemoveHeldTerm() {
  return useMutation({
    ...removeHeldTermMutation(),
    onSuccess: useInvalidateForum(),
    onError: showErrorToast,
  });
}

export function useSaveTopic() {
  return useMutation({ ...saveForumTopicMutation(), onSettled: useInvalidateForum() });
}

export function useOrderTopics() {
  return useMutation({
    ...orderForumTopicsMutation(),
    onSuccess: useInvalidateForum(),
    onError: showErrorToast,
  });
}
