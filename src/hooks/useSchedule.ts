import { useMutation, useQueryClient } from '@tanstack/react-query';
import { daysInWeek } from 'date-fns/constants';

import {
  getScheduleOptions,
  moveScheduledItemMutation,
  pauseDaysMutation,
  resumeDaysMutation,
  saveProgramDaysMutation,
} from '../api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '../api/queryKeys';
import { addDaysToDate } from '../utils/dates';
import { useQueryWithPendingLogs } from './useLogs';

export function useSchedule(memberId: string, from: string, dayCount = daysInWeek) {
  return useQueryWithPendingLogs(
    getScheduleOptions({ path: { memberId }, query: { from, to: addDaysToDate(from, dayCount - 1) } }),
  );
}

/** Returns a function that refetches everything derived from a member's program days. */
export function useInvalidateSchedule() {
  const queryClient = useQueryClient();
  return () =>
    invalidateOperations(queryClient, [
      'getSchedule',
      'getTodaySummary',
      'listDaySummaries',
      'getProgressSummary',
      'listWorkoutDays',
    ]);
}

export function useMoveScheduledItem() {
  return useMutation({ ...moveScheduledItemMutation(), onSuccess: useInvalidateSchedule() });
}

export function usePauseDays() {
  return useMutation({ ...pauseDaysMutation(), onSuccess: useInvalidateSchedule() });
}

export function useResumeDays() {
  return useMutation({ ...resumeDaysMutation(), onSuccess: useInvalidateSchedule() });
}

export function useSaveProgramDays() {
  return useMutation({ ...saveProgramDaysMutation(), onSuccess: useInvalidateSchedule() });
}
