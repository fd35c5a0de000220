import { useMutation, useQuery } from '@tanstack/react-query';

import {
  confirmPlanMutation,
  getHabitSettingsOptions,
  getMemberOverviewOptions,
  listDaySummariesOptions,
  listRosterCoachesInfiniteOptions,
  listRosterMembersOptions,
  searchRosterMembersInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { showToast } from '../../components';
import { getHabitHistoryOptions } from '../habits/useHabits';
import { useDebouncedValue } from '../useDebouncedValue';
import { usePagedQuery } from '../usePagedQuery';

/** Members' logs raise no event for staff, so an open roster polls. */
const ROSTER_REFETCH_INTERVAL_MS = 60_000;

/** `coachId` defaults to the signed-in user. */
export function useRoster(coachId?: string) {
  return useQuery({
    ...listRosterMembersOptions({ query: { coachId } }),
    refetchInterval: ROSTER_REFETCH_INTERVAL_MS,
  });
}

export function useRosterSearch(searchText: string, { isEnabled = true } = {}) {
  const search = useDebouncedValue(searchText.trim());
  const isSettled = search === searchText.trim();
  return usePagedQuery({
    ...searchRosterMembersInfiniteOptions({ query: { search } }),
    subscribed: isEnabled && isSettled,
  });
}

export function useRosterCoaches() {
  return usePagedQuery({
    ...listRosterCoachesInfiniteOptions(),
    refetchIntervalMs: ROSTER_REFETCH_INTERVAL_MS,
  });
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
