import type { Context } from '../../context.js';
import { addLocalDays, type DateRange, toLocalDate } from '../../domain/dates.js';
import type { WeighIn } from '../../domain/weightTrend.js';
import { listShownHabitValues } from './habitValues.js';

/** Leaves out dates that no time zone has reached, which come from a phone with an incorrect clock. */
function getElapsedRange({ clock }: Context): DateRange {
  return { from: '-infinity', to: addLocalDays(toLocalDate(clock.now(), 'UTC'), 1) };
}

/** One weigh-in per day, oldest first. */
export async function listWeighIns(
  context: Context,
  memberId: string,
  range = getElapsedRange(context),
): Promise<WeighIn[]> {
  const rows = await listShownHabitValues(context, memberId, 'weight_kg', range);
  return rows.map(({ date, value }) => ({ date, weightKg: value }));
}
