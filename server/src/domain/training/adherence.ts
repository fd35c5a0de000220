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

/**
 * Adherence over the 7 days that end at `endOffset`. Days before `activationOffset` do not count,
 * and none does while it is null (not activated). Today counts only what is already done.
 */
export function calculateAdherence(
  history: AdherenceHistory,
  activationOffset: number | null,
  endOffset = 0,
): Adherence {
  const countedOffsets: number[] = [];
  for (let offset = endOffset; offset < endOffset + ADHERENCE_DAY_COUNT; offset++) {
    const isActivated = activationOffset !== null && offset <= activationOffset;
    if (isActivated && !history.pausedOffsets.includes(offset)) {
      countedOffsets.push(offset);
    }
  }
  const filterCounted = (offsets: number[]) => offsets.filter((offset) => countedOffsets.includes(offset));
  const countDue = (scheduled: number[], done: number[]) =>
    scheduled.filter((offset) => offset > 0).length + done.filter((offset) => offset === 0).length;

  const scheduledItems = filterCounted(history.scheduledItemOffsets);
  const completedItems = filterCounted(history.completedItemOffsets);
  const waterGoalDays = filterCounted(history.waterGoalOffsets);
  const dueItemCount = countDue(scheduledItems, completedItems);
  const dueDayCount = countDue(countedOffsets, waterGoalDays);
  const doneCount = completedItems.length + waterGoalDays.length;
  const dueCount = dueItemCount + dueDayCount;
  return {
    percent: scheduledItems.length > 0 && dueCount > 0 ? Math.round((100 * doneCount) / dueCount) : null,
    completedItemCount: completedItems.length,
    dueItemCount,
    waterGoalDayCount: waterGoalDays.length,
    dueDayCount,
  };
}
