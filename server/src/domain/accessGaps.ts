import { addMilliseconds } from 'date-fns';
import { type DateRange, type LocalDate, toLocalDate } from './dates.js';
import type { Entitlement } from './subscription.js';

/**
 * The first local date that is partly or wholly without access; null unless `entitlement` has expired.
 * A grant that ends on the last millisecond of a date covers that whole date.
 */
export function findGapStartDate(entitlement: Entitlement | null, timezone: string): LocalDate | null {
  if (entitlement?.state !== 'expired') return null;
  return toLocalDate(addMilliseconds(entitlement.accessEndsAt, 1), timezone);
}

/** `today` is excluded, so that the day of a renewal shows its plan. */
export function isInPastGap(gaps: DateRange[], date: LocalDate, today: LocalDate): boolean {
  return date < today && gaps.some(({ from, to }) => from <= date && date <= to);
}
