import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  confirmPlanMutation,
  getHabitSettingsOptions,
  getMemberOverviewOptions,
  listDaySummariesOptions,
  listRosterMembersOptions,
} from '../api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '../api/queryKeys';
import { showToast } from '../components';
import { getHabitHistoryOptions } from './useHabits';

/** Members' logs raise no event for staff, so an open roster polls. */
const ROSTER_REFETCH_INTERVAL_MS = 60_000;

export function useRoster() {
  return useQuery({ ...listRosterMembersOptions(), refetchInterval: ROSTER_REFETCH_INTERVAL_MS });
}

export function useMemberOverview(memberId: string) {
  return useQuery(getMemberOverviewOptions({ path: { memberId } }));
}

export function useMemberDays(memberId: string, range: { from: string; to: string }) {
  return useQuery(listDaySummariesOptions({ path: { memberId }, query: range }));
}

export function useMemberHabits(memberId: string, today: string) {
  return {
    entriesQuery: useQuery(getHabitHistoryOptions(memberId, today)),
    settingsQuery: useQuery(getHabitSettingsOptions({ path: { memberId } })),
  };
}

export function useConfirmPlan() {
  const queryClient = useQueryClient();
  return useMutation({
    ...confirmPlanMutation(),
    onSuccess() {
      showToast('Plan confirmed. She has been notified.');
      return invalidateOperations(queryClient, ['getMemberOverview', 'listRosterMembers']);
    },
  });
}

/** Calls `refetch` after every successful mutation, since most staff actions change a member's needs. */
export function useRefetchAfterMutations(refetch: () => unknown): void {
  const queryClient = useQueryClient();
  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        if (event.type === 'updated' && event.action.type === 'success') refetch();
      }),
    [queryClient, refetch],
  );
}
