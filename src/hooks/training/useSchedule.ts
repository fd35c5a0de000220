import { useMutation, useQuery, type MutationMeta } from '@tanstack/react-query';
import { daysInWeek } from 'date-fns/constants';

import { getSchedule, type ScheduleDay } from '../../api/generated';
import {
  getScheduleOptions,
  listMoveTargetsOptions,
  moveScheduledItemMutation,
  pauseDaysMutation,
  resumeDaysMutation,
  saveProgramDaysMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { addDaysToDate } from '../../utils/dates';
import { LIMITS } from '../../utils/limits';
import { useQueryWithPendingLogs } from '../useLogs';

export function createScheduleOptions(memberId: string, from: string, dayCount = daysInWeek) {
  return getScheduleOptions({ path: { memberId }, query: { from, to: addDaysToDate(from, dayCount - 1) } });
}

export function useSchedule(memberId: string, from: string, dayCount?: number) {
  return useQueryWithPendingLogs(createScheduleOptions(memberId, from, dayCount));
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

/** The next edit starts from the days on screen, so each mutation waits for them. */
const SCHEDULE_META: MutationMeta = { awaitedOperations: ['getSchedule'] };

export function useMoveScheduledItem() {
  return useMutation({ ...moveScheduledItemMutation(), meta: SCHEDULE_META });
}

export function usePauseDays() {
  return useMutation({ ...pauseDaysMutation(), meta: SCHEDULE_META });
}

export function useResumeDays() {
  return useMutation({ ...resumeDaysMutation(), meta: SCHEDULE_META });
}

export function useSaveProgramDays() {
  return useMutation({ ...saveProgramDaysMutation(), meta: SCHEDULE_META });
}
