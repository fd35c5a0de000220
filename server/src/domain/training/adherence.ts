export const ADHERENCE_DAY_COUNT = 7;

/** A member's scheduled and completed activity. Each array holds day offsets: 0 is today, 1 is yesterday. */
export interface AdherenceHistory {
  /** One entry per scheduled item. */
  scheduledItemOffsets: number[];
  /** One entry per scheduled item that was completed on its day. */
  completedItemOffsets: number[];
  waterGoalOffsets: number[];
  pausedOffsets: number[];
}

export interface Adherence {
  /** Null while nothing is scheduled or due. */
  percent: number | null;
  completedItemCount: number;
  dueItemCount: number;
  waterGoalDayCount: number;
  dueDayCount: number;
}

function countOccurrences(offsets: number[], offset: number): number {
  let count = 0;
  for (const candidate of offsets) if (candidate === offset) count++;
  return count;
}

/**
 * Adherence over the 7 days that end at `endOffset`. Days before `activationOffset` do not count,
 * and none does while it is null (not activated). Today counts only what is already done.
 */
export function calculateAdherence(
  history: AdherenceHistory,
  activationOffset: number | null,
  endOffset = 0,
): Adherence {
  const lastOffset = Math.min(endOffset + ADHERENCE_DAY_COUNT - 1, activationOffset ?? -1);
  let hasScheduledItem = false;
  let completedItemCount = 0;
  let dueItemCount = 0;
  let waterGoalDayCount = 0;
  let dueDayCount = 0;
  for (let offset = endOffset; offset <= lastOffset; offset++) {
    if (history.pausedOffsets.includes(offset)) continue;
    const isToday = offset === 0;
    const scheduledCount = countOccurrences(history.scheduledItemOffsets, offset);
    const completedCount = countOccurrences(history.completedItemOffsets, offset);
    const hasMetWaterGoal = history.waterGoalOffsets.includes(offset);
    hasScheduledItem ||= scheduledCount > 0;
    completedItemCount += completedCount;
    dueItemCount += isToday ? completedCount : scheduledCount;
    if (hasMetWaterGoal) waterGoalDayCount++;
    if (hasMetWaterGoal || !isToday) dueDayCount++;
  }
  const doneCount = completedItemCount + waterGoalDayCount;
  const dueCount = dueItemCount + dueDayCount;
  return {
    percent: hasScheduledItem && dueCount > 0 ? Math.round((100 * doneCount) / dueCount) : null,
    completedItemCount,
    dueItemCount,
    waterGoalDayCount,
    dueDayCount,
  };
}
