import type { OperationId } from '../api/queryKeys';

/** Operations whose responses are stored on the phone for offline use, for the account's own data only. */
export const PERSISTED_OPERATIONS: OperationId[] = [
  'getCurrentUser',
  'getTodaySummary',
  'listDaySummaries',
  'listHabitEntries',
  'getHabitSettings',
  'listExerciseSummaries',
  'listWorkoutHistory',
  'getGroceryList',
  'listRecentFoods',
  'listUpcomingRecipes',
];
