import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { LocalDate } from '../dates.js';

export const MAX_SESSION_MINUTES = 240;
export const MAX_COHORT_CAPACITY = 8;

/** A wall-clock time as `HH:mm`. */
export function toLocalTime(instant: Date, timezone: string): string {
  return format(instant, 'HH:mm', { in: tz(timezone) });
}

/** A `localTime` that daylight saving skips moves forward by the length of the gap. */
export function toInstant(date: LocalDate, localTime: string, timezone: string): Date {
  return new Date(parse(`${date} ${localTime}`, 'yyyy-MM-dd HH:mm', 0, { in: tz(timezone) }));
}

/** `Wednesday, Jan 13 at 6:00 PM`. */
export function formatGroupSessionTime(instant: Date, timezone: string): string {
  return format(instant, "EEEE, MMM d 'at' h:mm a", { in: tz(timezone) });
}
