import { randomUUID } from 'expo-crypto';

import type { DaySummary, WorkoutLog } from '../../api/generated';
import { listExerciseSummariesOptions } from '../../api/generated/@tanstack/react-query.gen';
import { showToast } from '../../components';
import { createUpdatedAt } from '../../utils/timestamps';
import { useAccount } from '../useAccount';
import { useDaySummary } from '../useDays';
import { saveLog, useQueryWithPendingLogs } from '../useLogs';
import { useWorkoutHistory } from './useProgress';

type NewWorkoutLog = Pick<WorkoutLog, 'date' | 'contentId'> & Partial<WorkoutLog>;
/** A log keeps its item and date: the server would not merge the ticks of the previous ones again. */
type WorkoutLogChanges = Partial<Omit<WorkoutLog, 'id' | 'date' | 'contentId'>>;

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

/** Queues `log` with `changes`. Resolves to false if the phone could not store it. */
export function updateWorkoutLog(log: WorkoutLog, changes: WorkoutLogChanges): Promise<boolean> {
  const { id, date, contentId, completedAt, rpe, durationSeconds, exercises, isDeleted } = {
    ...log,
    ...changes,
  };
  return saveLog('workoutLog', {
    id,
    date,
    contentId,
    completedAt,
    rpe,
    durationSeconds,
    exercises,
    isDeleted,
    updatedAt: createUpdatedAt(),
  });
}

async function setLogsDeleted(logs: WorkoutLog[], isDeleted: boolean): Promise<boolean> {
  for (const log of logs) {
    if (!(await updateWorkoutLog(log, { isDeleted }))) return false;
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

export type WorkoutLogReference = {
  workoutLogId: string;
  date: string;
  /** Selects the item's log on `date` when `workoutLogId` is a tick that was merged into it. */
  contentId?: string;
};

/** A log of the signed-in member. Works offline when its day or its page of the history is cached. */
export function useWorkoutLog({ workoutLogId, date, contentId }: WorkoutLogReference) {
  const dayQuery = useDaySummary(date);
  const historyEntries = useWorkoutHistory(useAccount().id).data ?? [];
  const dayLogs = dayQuery.data?.workoutLogs ?? [];
  const log =
    [...dayLogs, ...historyEntries].find(({ id }) => id === workoutLogId) ??
    dayLogs.find((dayLog) => dayLog.contentId === contentId);
  return { log, dayQuery };
}

/** The last sets and the best set of each exercise. Works offline for the signed-in member. */
export function useExerciseSummaries(memberId: string) {
  return useQueryWithPendingLogs(listExerciseSummariesOptions({ path: { memberId } }));
}
