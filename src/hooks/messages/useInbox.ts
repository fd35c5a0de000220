import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import {
  getInboxUnreadCountOptions,
  listInboxThreadsInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { invalidateOperations, type OperationId } from '../../api/queryKeys';
import { cacheMessage, cacheReceipt } from '../../offline/messageCache';
import { messageQueue } from '../../offline/messageQueue';
import { useAccount, useIsEnrolledMember } from '../useAccount';
import { useTodaySummaryOptions } from '../useDays';
import { usePagedQuery } from '../usePagedQuery';
import { useSocketEvent } from '../useSocketEvent';
import { useRefusedMessages } from './useMessages';

export type InboxScope = 'mine' | 'all';

const REFETCH_DELAY_MS = 500;

const MEMBER_OPERATIONS: OperationId[] = ['getTodaySummary'];
const STAFF_OPERATIONS: OperationId[] = [
  'getThread',
  'getMemberOverview',
  'listRosterCoaches',
  'listRosterMembers',
  'getInboxUnreadCount',
  'listInboxThreads',
];
/** Reading a thread also marks its notification read. */
const NOTIFICATION_OPERATIONS: OperationId[] = ['getUnreadNotificationCount', 'listNotifications'];

/** Waiting threads, then answered ones once every waiting thread has loaded. */
export function useInbox(scope: InboxScope) {
  const waiting = usePagedQuery(listInboxThreadsInfiniteOptions({ query: { scope, state: 'waiting' } }));
  const answered = usePagedQuery(listInboxThreadsInfiniteOptions({ query: { scope, state: 'answered' } }));
  const isWaitingComplete = waiting.data !== undefined && !waiting.hasNextPage;
  return {
    query: {
      ...(isWaitingComplete ? answered : waiting),
      refetch: () => Promise.all([waiting.refetch(), answered.refetch()]),
    },
    waitingThreads: waiting.data,
    answeredThreads: isWaitingComplete ? answered.data : [],
  };
}

/** Counts unread and refused messages. A member's unread count arrives with Today's summary, which saves a request. */
export function useMessageBadgeCount(): number {
  const isStaff = useAccount().role !== 'member';
  const summaryQuery = useQuery({
    ...useTodaySummaryOptions(),
    enabled: useIsEnrolledMember(),
    select: (summary) => summary.unreadMessageCount,
  });
  const inboxQuery = useQuery({ ...getInboxUnreadCountOptions(), enabled: isStaff });
  const unreadCount = (isStaff ? inboxQuery.data?.unreadCount : summaryQuery.data) ?? 0;
  return unreadCount + useRefusedMessages().length;
}

/** Returns a function that refetches `operationIds` once per burst: a lead receives every thread's events. */
function useBatchedRefetch(operationIds: OperationId[]): () => void {
  const queryClient = useQueryClient();
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  return () => {
    timerRef.current ??= setTimeout(() => {
      timerRef.current = undefined;
      void invalidateOperations(queryClient, operationIds);
    }, REFETCH_DELAY_MS);
  };
}

/** Applies live messages and receipts to the cached threads and counts, whatever screen is open. */
export function useMessageEvents(): void {
  const queryClient = useQueryClient();
  const countOperations = useAccount().role === 'member' ? MEMBER_OPERATIONS : STAFF_OPERATIONS;
  const refetchCounts = useBatchedRefetch([...countOperations, ...NOTIFICATION_OPERATIONS]);

  useSocketEvent('connect', () => void messageQueue.flush());
  useSocketEvent('message:new', ({ message }) => {
    cacheMessage(queryClient, message);
    refetchCounts();
  });
  useSocketEvent('message:read', (receipt) => {
    cacheReceipt(queryClient, receipt);
    refetchCounts();
  });
}
