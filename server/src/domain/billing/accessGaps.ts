import { addMilliseconds } from 'date-fns/addMilliseconds';
import { type DateRange, type LocalDate, toLocalDate } from '../dates.js';
import type { Entitlement } from './subscription.js';

/**
 * The local dates, up to `today`, that are partly or wholly without access; null unless `entitlement` has
 * expired. A grant that ends on the last millisecond of a date covers that whole date.
 */
export function findOpenGap(
  { entitlement, timezone }: { entitlement: Entitlement | null; timezone: string },
  today: LocalDate,
): DateRange | null {
  if (entitlement?.state !== 'expired') return null;
  return { from: toLocalDate(addMilliseconds(entitlement.accessEndsAt, 1), timezone), to: today };
}

export function isInGap(gaps: DateRange[], date: LocalDate): boolean {
  return gaps.some(({ from, to }) => from <= date && date <= to);
}

/** `today` is excluded, so that the day of a renewal shows its plan. */
export function isInPastGap(gaps: DateRange[], date: LocalDate, today: LocalDate): boolean {
  return date < today && isInGap(gaps, date);
}
