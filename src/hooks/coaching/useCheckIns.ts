import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  draftNextWeekMealsMutation,
  getCheckInFormOptions,
  getCheckInOptions,
  getCheckInQueryKey,
  getWeeklyAdjustmentOptions,
  listCheckInsInfiniteOptions,
  replyToCheckInMutation,
  submitCheckInMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '../usePagedQuery';

/** Not cached between visits: the form's initial values must reflect the current logs of `memberId`. */
export function useCheckInForm(memberId: string) {
  return useQuery({ ...getCheckInFormOptions({ path: { memberId } }), gcTime: 0 });
}

export function useCheckIns(memberId: string) {
  return usePagedQuery(listCheckInsInfiniteOptions({ path: { memberId } }));
}

export function useCheckIn(memberId: string, checkInId: string) {
  return useQuery(getCheckInOptions({ path: { memberId, checkInId } }));
}

/** Not cached between visits: the reply form starts from its proposal. */
export function useWeeklyAdjustment(memberId: string) {
  return useQuery({ ...getWeeklyAdjustmentOptions({ path: { memberId } }), gcTime: 0 });
}

export function useSubmitCheckIn() {
  const queryClient = useQueryClient();
  return useMutation({
    ...submitCheckInMutation(),
    onSuccess: (checkIn, { path }) =>
      queryClient.setQueryData(getCheckInQueryKey({ path: { ...path, checkInId: checkIn.id } }), checkIn),
  });
}

export function useDraftNextWeekMeals() {
  return useMutation(draftNextWeekMealsMutation());
}

export function useReplyToCheckIn() {
  return useMutation(replyToCheckInMutation());
}
