import { useQuery } from '@tanstack/react-query';

import {
  getProgressSummaryOptions,
  getWeightTrendOptions,
  listWorkoutDaysOptions,
  listWorkoutHistoryInfiniteOptions,
} from '../api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from './usePagedQuery';

export function useProgressSummary(memberId: string) {
  return useQuery(getProgressSummaryOptions({ path: { memberId } }));
}

export function useWeightTrend(memberId: string) {
  return useQuery(getWeightTrendOptions({ path: { memberId } }));
}

export function useWorkoutDays(memberId: string, range: { from: string; to: string }) {
  return useQuery(listWorkoutDaysOptions({ path: { memberId }, query: range }));
}

export function useWorkoutHistory(memberId: string) {
  return usePagedQuery(listWorkoutHistoryInfiniteOptions({ path: { memberId } }));
}
