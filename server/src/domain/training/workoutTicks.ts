interface LogDetails {
  rpe: number | null;
  durationSeconds: number | null;
  exercises: unknown[];
}

/** A tick is a workout log without details: it records only that its item was completed on its date. */
export function isTick({ rpe, durationSeconds, exercises }: LogDetails): boolean {
  return rpe === null && durationSeconds === null && exercises.length === 0;
}

interface MergeableLog extends LogDetails {
  isDeleted: boolean;
  isMerged: boolean;
  updatedAt: Date;
}

/**
 * Decides which tick counts among the rows of one item and date: the newest row, deleted ones included, if it
 * is a tick and no detailed log counts. The order of arrival is irrelevant, except that the earlier argument
 * wins a tie. Returns the rows in order, an unchanged one as the same object.
 */
export function mergeTicks<Log extends MergeableLog>(writtenLog: Log, otherLogs: Log[]): [Log, ...Log[]] {
  const logs = [writtenLog, ...otherLogs];
  const hasDetailedLog = logs.some((log) => !log.isDeleted && !isTick(log));
  const newestLog = logs.reduce((newest, log) => (log.updatedAt > newest.updatedAt ? log : newest));

  function mergeLog(log: Log): Log {
    const isDeletedByMember = log.isDeleted && !log.isMerged;
    if (isDeletedByMember || !isTick(log)) return log;
    const isMerged = hasDetailedLog || log !== newestLog;
    return isMerged === log.isMerged ? log : { ...log, isMerged, isDeleted: isMerged };
  }
  return [mergeLog(writtenLog), ...otherLogs.map(mergeLog)];
}
