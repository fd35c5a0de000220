import { randomUUID } from 'expo-crypto';

import type { DaySummary, WorkoutLog } from '../api/generated';
import { listExerciseSummariesOptions } from '../api/generated/@tanstack/react-query.gen';
import { showToast } from '../components';
import { createUpdatedAt } from '../utils/timestamps';
import { saveLog, useQueryWithPendingLogs } from './useLogs';

type NewWorkoutLog = Pick<WorkoutLog, 'date' | 'contentId'> & Partial<WorkoutLog>;

/** Queues a log completed now. Resolves to false if the phone could not store it. */
export function createWorkoutLog(fields: NewWorkoutLog): Promise<boolean> {
  return saveLog('workoutLog', {
    id: randomUUID(),
    completedAt: new Date().toISOString(),
    rpe: null,
    durationSeconds: null,
    exercises: [],
    isDeleted: false,
    updatedAt: createUpdatedAt(),
    ...fields,
  });
}

async function setLogsDeleted(logs: WorkoutLog[], isDeleted: boolean): Promise<boolean> {
  for (const log of logs) {
    if (!(await saveLog('workoutLog', { ...log, isDeleted, updatedAt: createUpdatedAt() }))) return false;
  }
  return true;
}

export async function deleteWorkoutLogs(logs: WorkoutLog[]): Promise<void> {
  if (await setLogsDeleted(logs, true))
    showToast('Marked as not done', { onUndo: () => void setLogsDeleted(logs, false) });
}

export function isItemCompleted(
  { workoutLogs }: Pick<DaySummary, 'workoutLogs'>,
  contentId: string,
): boolean {
  return workoutLogs.some((log) => log.contentId === contentId);
}

/** Ticks or unticks an item without the player. Unticking removes its logs of that day, with Undo. */
export async function setItemCompleted(
  { date, workoutLogs }: Pick<DaySummary, 'date' | 'workoutLogs'>,
  contentId: string,
  isCompleted: boolean,
): Promise<void> {
  if (isCompleted) await createWorkoutLog({ date, contentId });
  else await deleteWorkoutLogs(workoutLogs.filter((log) => log.contentId === contentId));
}

/** The last sets and the best set of each exercise. Works offline for the signed-in member. */
export function useExerciseSummaries(memberId: string) {
  return useQueryWithPendingLogs(listExerciseSummariesOptions({ path: { memberId } }));
}
