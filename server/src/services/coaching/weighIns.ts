import type { Context } from '../../context.js';
import type { DateRange } from '../../domain/dates.js';
import type { WeighIn } from '../../domain/weightTrend.js';
import { listShownHabitValues } from './habitValues.js';

const ALL_DATES: DateRange = { from: '-infinity', to: 'infinity' };

/** One weigh-in per day, oldest first. */
export async function listWeighIns(
  context: Context,
  memberId: string,
  range = ALL_DATES,
): Promise<WeighIn[]> {
  const rows = await listShownHabitValues(context, memberId, 'weight_kg', range);
  return rows.map(({ date, value }) => ({ date, weightKg: value }));
}
