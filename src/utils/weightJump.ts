import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { LIMITS } from './limits';
import { convertFromMetric, convertToMetric, type UnitSystem } from './units';

/** More than one, so that a wrong weigh-in does not make the next correct one look like a jump. */
const REFERENCE_COUNT = 3;

export interface WeighIn {
  date: string;
  /** In kg. */
  value: number;
}

export interface WeightJump {
  weightKg: number;
  /** The weigh-in closest in time, preferring one that another confirms. */
  reference: WeighIn;
  /** The typed number read in the other unit system, when that is plausible. */
  otherUnitWeightKg: number | null;
}

/** Returns null when `entry`, typed in `units`, is plausible beside `weighIns`, or when there are none. */
export function findWeightJump(entry: WeighIn, weighIns: WeighIn[], units: UnitSystem): WeightJump | null {
  const references = weighIns
    .map(({ date, value }) => ({
      date,
      value,
      dayCount: Math.abs(differenceInCalendarDays(parseISO(date), parseISO(entry.date))),
    }))
    .sort((first, second) => first.dayCount - second.dayCount)
    .slice(0, REFERENCE_COUNT);
  const [closest] = references;
  if (!closest) return null;

  const maxChange = Math.min(
    LIMITS.PLAUSIBLE_WEIGHT_CHANGE_BASE + LIMITS.PLAUSIBLE_WEIGHT_CHANGE_PER_DAY * closest.dayCount,
    LIMITS.PLAUSIBLE_WEIGHT_CHANGE_MAX,
  );
  const countMatches = (weightKg: number) =>
    references.filter(({ value }) => Math.abs(weightKg / value - 1) <= maxChange).length;

  const typedNumber = convertFromMetric('weight', entry.value, units);
  const otherUnitWeightKg = convertToMetric(
    'weight',
    typedNumber,
    units === 'metric' ? 'imperial' : 'metric',
  );
  // An earlier weigh-in in the wrong unit matches `entry`, but fewer of them than match the other unit.
  if (countMatches(entry.value) >= Math.max(1, countMatches(otherUnitWeightKg))) return null;

  return {
    weightKg: entry.value,
    reference: references.find(({ value }) => countMatches(value) > 1) ?? closest,
    otherUnitWeightKg: countMatches(otherUnitWeightKg) > 0 ? otherUnitWeightKg : null,
  };
}
