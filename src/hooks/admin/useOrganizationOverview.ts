import { useMutation, useQuery } from '@tanstack/react-query';

import {
  getProgramOverviewOptions,
  listAuditEventsInfiniteOptions,
  seatWaitlistMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { showToast } from '../../components';
import { formatCount } from '../../utils/numbers';
import { usePagedQuery } from '../usePagedQuery';

export function useOrganizationOverview() {
  return useQuery(getProgramOverviewOptions());
}

export function useSeatWaitlist() {
  return useMutation({
    ...seatWaitlistMutation(),
    meta: { awaitedOperations: ['getProgramOverview'] },
    onSuccess: ({ seatedCount }) => showToast(`${formatCount(seatedCount, 'member')} seated`),
  });
}

export function useAuditEvents() {
  return usePagedQuery(listAuditEventsInfiniteOptions());
}
