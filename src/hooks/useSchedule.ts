import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { daysInWeek } from 'date-fns/constants';

import { getProblemCode } from '../api/apiProblem';
import { getSchedule, type ScheduleDay } from '../api/generated';
import {
  getScheduleOptions,
  listMoveTargetsOptions,
  moveScheduledItemMutation,
  pauseDaysMutation,
  resumeDaysMutation,
  saveProgramDaysMutation,
} from '../api/generated/@tanstack/react-query.gen';
import { invalidateOperations, type OperationId } from '../api/queryKeys';
import { addDaysToDate } from '../utils/dates';
import { LIMITS } from '../utils/limits';
import { useQueryWithPendingLogs } from './useLogs';

export function useSchedule(memberId: string, from: string, dayCount = daysInWeek) {
  return useQueryWithPendingLogs(
    getScheduleOptions({ path: { memberId }, query: { from, to: addDaysToDate(from, dayCount - 1) } }),
  );
}

/** Reads `dates` from the server, bypassing the cache. */
export async function fetchScheduleDays(memberId: string, dates: string[]): Promise<ScheduleDay[]> {
  const days: ScheduleDay[] = [];
  for (const from of [...dates].sort()) {
    if (days.some(({ date }) => date === from)) continue;
    const query = { from, to: addDaysToDate(from, LIMITS.MAX_SCHEDULE_RANGE_DAYS - 1) };
    days.push(...(await getSchedule({ path: { memberId }, query, throwOnError: true })).data);
  }
  return days.filter(({ date }) => dates.includes(date));
}

/** Never served from the cache, since any change to the schedule changes the days that accept an item. */
export function useMoveTargets(memberId: string, query: { contentId: string; fromDate: string }) {
  return useQuery({ ...listMoveTargetsOptions({ path: { memberId }, query }), gcTime: 0 });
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

/** A refusal means that the days on screen are outdated, so it refetches them. */
function useRefetchOnRefusal(operationId: OperationId) {
  const queryClient = useQueryClient();
  return (error: unknown) => {
    if (getProblemCode(error)) void invalidateOperations(queryClient, ['getSchedule', operationId]);
  };
}

export function useMoveScheduledItem() {
  return useMutation({
    ...moveScheduledItemMutation(),
    onSuccess: useInvalidateSchedule(),
    onError: useRefetchOnRefusal('listMoveTargets'),
  });
}

export function usePauseDays() {
  return useMutation({ ...pauseDaysMutation(), onSuccess: useInvalidateSchedule() });
}

export function useResumeDays() {
  return useMutation({ ...resumeDaysMutation(), onSuccess: useInvalidateSchedule() });
}

export function useSaveProgramDays() {
  return useMutation({
    ...saveProgramDaysMutation(),
    onSuccess: useInvalidateSchedule(),
    onError: useRefetchOnRefusal('getMemberOverview'),
  });
}
