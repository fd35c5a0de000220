import { useMutation, useQuery } from '@tanstack/react-query';

import {
  deleteSavedReplyMutation,
  listSavedRepliesOptions,
  saveSavedReplyMutation,
} from '../../api/generated/@tanstack/react-query.gen';

export function useSavedReplies() {
  return useQuery(listSavedRepliesOptions());
}

export function useSaveSavedReply() {
  return useMutation({ ...saveSavedReplyMutation(), meta: { awaitedOperations: ['listSavedReplies'] } });
}

export function useDeleteSavedReply() {
  return useMutation({ ...deleteSavedReplyMutation(), meta: { awaitedOperations: ['listSavedReplies'] } });
}
