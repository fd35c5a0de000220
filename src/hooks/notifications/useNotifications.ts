import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getUnreadNotificationCountOptions,
  listNotificationsInfiniteOptions,
  markNotificationsReadMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '../../api/queryKeys';
import { useIsEnrolledMember } from '../useAccount';
import { useTodaySummaryOptions } from '../useDays';
import { usePagedQuery } from '../usePagedQuery';

export function useNotifications() {
  return usePagedQuery(listNotificationsInfiniteOptions());
}

/** An enrolled member's count arrives with Today's summary, which saves a request at startup. */
export function useUnreadNotificationCount(): number {
  const isEnrolledMember = useIsEnrolledMember();
  const summaryQuery = useQuery({
    ...useTodaySummaryOptions(),
    enabled: isEnrolledMember,
    select: (summary) => summary.unreadNotificationCount,
  });
  const countQuery = useQuery({ ...getUnreadNotificationCountOptions(), enabled: !isEnrolledMember });
  return (isEnrolledMember ? summaryQuery.data : countQuery.data?.unreadCount) ?? 0;
}

export function useMarkNotificationsRead() {
  const queryClient = useQueryClient();
  return useMutation({
    ...markNotificationsReadMutation(),
    meta: { skipsInvalidation: true },
    onMutate({ body: { notificationId, target } }) {
      if (target) return;
      const readAt = new Date().toISOString();
      queryClient.setQueryData(
        listNotificationsInfiniteOptions().queryKey,
        (data) =>
          data && {
            ...data,
            pages: data.pages.map((page) => ({
              ...page,
              items: page.items.map((item) =>
                !notificationId || item.id === notificationId ? { ...item, readAt } : item,
              ),
            })),
          },
      );
    },
    onSettled: () =>
      invalidateOperations(queryClient, [
        'listNotifications',
        'getUnreadNotificationCount',
        'getTodaySummary',
      ]),
  });
}
