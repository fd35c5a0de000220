import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import type { Message } from '../../api/generated';
import {
  deleteMediaMutation,
  getThreadOptions,
  listMessagesInfiniteOptions,
  markThreadAnsweredMutation,
  sendBroadcastMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { useSocketStore } from '../../api/socket';
import { sendSocketRequest } from '../../api/socketRequests';
import { loadDraft, saveDraft } from '../../offline/drafts';
import { useQueueEntries } from '../../offline/durableQueue';
import { cacheNewestPage } from '../../offline/messageCache';
import { messageQueue } from '../../offline/messageQueue';
import { reportError } from '../../services/errorReporting';
import { showErrorToast } from '../showErrorToast';
import { useAccount } from '../useAccount';
import { usePagedQuery } from '../usePagedQuery';

export function useThread(memberId: string) {
  return useQuery(getThreadOptions({ path: { memberId } }));
}

/** `data` is newest first. */
export function useMessages(memberId: string) {
  return usePagedQuery(listMessagesInfiniteOptions({ path: { memberId } }));
}

/** The thread's pending and failed messages, oldest first. */
export function useUnsentMessages(memberId: string) {
  const entries = useQueueEntries(messageQueue);
  return useMemo(() => entries.filter(({ payload }) => payload.memberId === memberId), [entries, memberId]);
}

/** The messages of every thread that the queue has dead-lettered, oldest first. */
export function useRefusedMessages() {
  return useQueueEntries(messageQueue).filter(({ problem }) => problem !== null);
}

export function useMarkThreadAnswered() {
  return useMutation({
    ...markThreadAnsweredMutation(),
    meta: { awaitedOperations: ['getThread'] },
    onError: showErrorToast,
  });
}

export function useSendBroadcast() {
  return useMutation(sendBroadcastMutation());
}

/** While the thread is on screen and connected: fetches what it missed, and marks incoming messages read. */
export function useLiveThread(memberId: string, messages: Message[] | undefined): void {
  const queryClient = useQueryClient();
  const { id: accountId, member } = useAccount();
  const isConnected = useSocketStore((state) => state.isConnected);
  const isLive = useIsFocused() && isConnected && member?.status !== 'lapsed';
  const isMember = accountId === memberId;
  // For staff, `readAt` can come from a teammate, and does not imply that this user's notification is read.
  const newestUnreadId = messages?.find(({ isFromMember, readAt }) =>
    isMember ? !isFromMember && !readAt : isFromMember,
  )?.id;

  useEffect(() => {
    if (!isLive) return;
    sendSocketRequest('thread:join', { memberId }).then(
      (page) => cacheNewestPage(queryClient, memberId, page),
      (error) => reportError('joinThread', error),
    );
  }, [isLive, memberId, queryClient]);

  useEffect(() => {
    if (!isLive || !newestUnreadId) return;
    const markRead = () => {
      if (AppState.currentState === 'background') return;
      sendSocketRequest('message:read', { memberId, messageId: newestUnreadId }).catch((error) =>
        reportError('markMessagesRead', error),
      );
    };
    markRead();
    const subscription = AppState.addEventListener('change', markRead);
    return () => subscription.remove();
  }, [isLive, memberId, newestUnreadId]);
}

/** The composer's text, which is stored on the phone until it is sent or the account signs out. */
export function useDraft(memberId: string) {
  const { id: accountId } = useAccount();
  const [text, setText] = useState<string | null>(null);

  useEffect(() => {
    loadDraft(accountId, memberId).then(
      (storedText) => setText((typedText) => typedText ?? storedText),
      (error) => reportError('loadMessageDraft', error),
    );
  }, [accountId, memberId]);

  function updateText(newText: string): void {
    setText(newText);
    saveDraft(accountId, memberId, newText).catch((error) => reportError('saveMessageDraft', error));
  }

  return [text ?? '', updateText] as const;
}

export function useDeleteMessagePhoto() {
  return useMutation({
    ...deleteMediaMutation(),
    meta: { awaitedOperations: ['listMessages'] },
  });
}
