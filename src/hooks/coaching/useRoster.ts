import { useMutation, useQuery } from '@tanstack/react-query';

import {
  confirmPlanMutation,
  getHabitSettingsOptions,
  getMemberOverviewOptions,
  listDaySummariesOptions,
  listRosterMembersOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { showToast } from '../../components';
import { getHabitHistoryOptions } from '../habits/useHabits';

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
  return useMutation({
    ...confirmPlanMutation(),
    meta: { awaitedOperations: ['getMemberOverview'] },
    onSuccess: () => showToast('Plan confirmed. She has been notified.'),
  });
}
