import { type QueryClient, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { toApiProblem } from '../api/apiProblem';
import {
  draftNextWeekMealsMutation,
  getCheckInFormOptions,
  getCheckInOptions,
  getCheckInQueryKey,
  getWeeklyAdjustmentOptions,
  listCheckInsInfiniteOptions,
  replyToCheckInMutation,
  submitCheckInMutation,
} from '../api/generated/@tanstack/react-query.gen';
import { invalidateOperations, type OperationId } from '../api/queryKeys';
import { TARGET_OPERATIONS } from './useMacroTargets';
import { usePagedQuery } from './usePagedQuery';

/** Not cached between visits: the form's initial values must reflect her current logs. */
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

/** A refusal can mean that another device or user got there first, which `operationId` then shows. */
async function refetchIfRefused(queryClient: QueryClient, error: unknown, operationId: OperationId) {
  if (toApiProblem(error).kind === 'refused') await invalidateOperations(queryClient, [operationId]);
}

export function useSubmitCheckIn() {
  const queryClient = useQueryClient();
  return useMutation({
    ...submitCheckInMutation(),
    onSuccess: (checkIn, { path }) => {
      queryClient.setQueryData(getCheckInQueryKey({ path: { ...path, checkInId: checkIn.id } }), checkIn);
      void invalidateOperations(queryClient, ['getTodaySummary', 'listCheckIns']);
    },
    onError: (error) => refetchIfRefused(queryClient, error, 'getCheckInForm'),
  });
}

export function useDraftNextWeekMeals() {
  const queryClient = useQueryClient();
  return useMutation({
    ...draftNextWeekMealsMutation(),
    onSuccess: () => void invalidateOperations(queryClient, ['getMealPlanWeek']),
  });
}

export function useReplyToCheckIn() {
  const queryClient = useQueryClient();
  return useMutation({
    ...replyToCheckInMutation(),
    onSuccess: () =>
      void invalidateOperations(queryClient, [
        ...TARGET_OPERATIONS,
        'getCheckIn',
        'listCheckIns',
        'listRosterMembers',
      ]),
    onError: (error) => refetchIfRefused(queryClient, error, 'getCheckIn'),
  });
}
