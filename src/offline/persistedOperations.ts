import type { OperationId } from '../api/queryKeys';

/** Operations whose responses are stored on the phone for offline use, for the account's own data only. */
export const PERSISTED_OPERATIONS: OperationId[] = [
  'getCurrentUser',
  'getTodaySummary',
  'listDaySummaries',
  'listHabitEntries',
  'getHabitSettings',
  'getWeightEntries',
  'getCycleLog',
  'listMeasurements',
  'listExerciseSummaries',
  'getMemberCatalog',
  'listWorkoutHistory',
  'getGroceryList',
  'listOwnFoods',
  'listRecentFoods',
  'listUpcomingRecipes',
  'listSavedReplies',
];

/** Persisted operations that never expire, because logging habits offline depends on them. */
export const UNEXPIRING_OPERATIONS: OperationId[] = [
  'getCurrentUser',
  'listHabitEntries',
  'getHabitSettings',
  'getWeightEntries',
  'getCycleLog',
];
