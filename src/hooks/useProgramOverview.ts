import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import {
  getProgramOverviewOptions,
  listAuditEventsInfiniteOptions,
  seatWaitlistMutation,
} from '../api/generated/@tanstack/react-query.gen';
import { showToast } from '../components';
import { formatCount } from '../utils/numbers';
import { usePagedQuery } from './usePagedQuery';

/** Refetches on focus, since the checklist's steps are completed on the screens of other resources. */
export function useProgramOverview() {
  const query = useQuery(getProgramOverviewOptions());
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return query;
}

export function useSeatWaitlist() {
  const queryClient = useQueryClient();
  return useMutation({
    ...seatWaitlistMutation(),
    onSuccess({ seatedCount }) {
      showToast(`${formatCount(seatedCount, 'member')} seated`);
      return queryClient.invalidateQueries();
    },
  });
}

export function useAuditEvents() {
  return usePagedQuery(listAuditEventsInfiniteOptions());
}
