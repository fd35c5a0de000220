import type { Context } from '../../context.js';
import { getWeekBefore } from '../../domain/coaching/checkIns.js';
import type { LocalDate } from '../../domain/dates.js';
import { type CycleView, findCycleSummary } from '../cycle/visibleCycle.js';

/**
 * Adds the log of the check-in's week while it is shared, for the member too, so that both sides see the same
 * check-in. It is read each time and never stored, so unsharing covers past check-ins.
 */
export async function addCheckInCycle<CheckIn extends { date: LocalDate }>(
  context: Context,
  view: CycleView,
  checkIn: CheckIn,
) {
  const range = { from: getWeekBefore(checkIn.date).from, to: checkIn.date };
  const summary = await findCycleSummary(context, view, range);
  return { ...checkIn, cycle: summary?.isShared ? summary : null };
}
