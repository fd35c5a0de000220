import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';

import { getChangedTimeZone, toInstant, toLocalDateTime } from './timeZone';

/**
 * An instant, as a `Date` or an ISO timestamp, or a local date (`YYYY-MM-DD`), which is never shifted by a
 * time zone. `parseISO(localDate)` and date-fns results derived from it are not instants: see `formatIsoDate`.
 */
type DateInput = Date | string;

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

function parseInstant(date: DateInput): Date {
  return typeof date === 'string' ? parseISO(date) : date;
}

/** The calendar date of `date` in the device's time zone, as `YYYY-MM-DD`. */
export function toLocalDate(date: DateInput = new Date()): string {
  if (typeof date === 'string' && !date.includes('T')) return date;
  return toLocalDateTime(parseInstant(date)).slice(0, 10);
}

/** The time of the instant `date` in the device's time zone, as `HH:mm`. */
export function toTimeOfDay(date: DateInput): string {
  return toLocalDateTime(parseInstant(date)).slice(11);
}

/** A `Date` whose calendar fields are the local date of `date`, for date-fns. */
export function parseDate(date: DateInput): Date {
  return parseISO(toLocalDate(date));
}

/** The inverse of `parseDate`: the calendar fields of `calendarDate` as `YYYY-MM-DD`. */
export function formatIsoDate(calendarDate: Date): string {
  return format(calendarDate, 'yyyy-MM-dd');
}

export function addDaysToDate(localDate: string, dayCount: number): string {
  return formatIsoDate(addDays(parseISO(localDate), dayCount));
}

/** `dayCount` consecutive local dates, beginning with `startDate`. */
export function listDates(startDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDaysToDate(startDate, index));
}

/** `Monday, January 11`. */
export function formatLongDate(date: DateInput): string {
  return format(parseDate(date), 'EEEE, MMMM d');
}

/** `Jan 11`. */
export function formatShortDate(date: DateInput): string {
  return format(parseDate(date), 'MMM d');
}

/** `Jan 11, 2027`. */
export function formatDateWithYear(date: DateInput): string {
  return format(parseDate(date), 'MMM d, yyyy');
}

/** `M`, `Mon` or `Monday`. */
export function formatWeekday(date: DateInput, width: 'narrow' | 'short' | 'long' = 'short'): string {
  return format(parseDate(date), { narrow: 'EEEEE', short: 'EEE', long: 'EEEE' }[width]);
}

/** `Jan 11–17` or `Jan 28 – Feb 3`. */
export function formatDateRange(startDate: DateInput, endDate: DateInput): string {
  if (toLocalDate(startDate) === toLocalDate(endDate)) return formatShortDate(startDate);
  return isSameMonth(parseDate(startDate), parseDate(endDate))
    ? `${formatShortDate(startDate)}–${parseDate(endDate).getDate()}`
    : `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`;
}

/** `Jan 4–6, Jan 9`: ascending `localDates`, with consecutive ones as a range. */
export function formatDateList(localDates: string[]): string {
  const startDates = localDates.filter((date) => !localDates.includes(addDaysToDate(date, -1)));
  const endDates = localDates.filter((date) => !localDates.includes(addDaysToDate(date, 1)));
  return startDates.map((startDate, index) => formatDateRange(startDate, endDates[index]!)).join(', ');
}

/** `6:00 PM` or `18:00`, following the device's locale. */
export function formatTime(date: DateInput): string {
  return parseInstant(date).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: getChangedTimeZone(),
  });
}

/**
 * An `HH:mm` value on January 1, when no clock changes. The year is the current one, because Hermes
 * applies a zone's present UTC offset to past dates, while `Intl` and the pickers apply the historical one.
 */
export function parseTimeOfDay(timeOfDay: string): Date {
  return toInstant(`${new Date().getFullYear()}-01-01`, timeOfDay);
}

/** Formats an `HH:mm` value like `formatTime`. */
export function formatTimeOfDay(timeOfDay: string): string {
  return formatTime(parseTimeOfDay(timeOfDay));
}

/** `America/New_York` becomes `New York`. */
export function formatTimezoneCity(timezone: string): string {
  return timezone.replace(/.*\//, '').replaceAll('_', ' ');
}

/** `Thursday, Jan 14 at 6:00 PM`. */
export function formatDateTime(date: DateInput): string {
  return `${format(parseDate(date), 'EEEE, MMM d')} at ${formatTime(date)}`;
}

/**
 * `Today`, `Yesterday`, `Tomorrow`, `Mon, Jan 11`, or `Jan 11, 2026` in another year.
 * For a member's date on a screen that staff can open, `today` is `useMemberToday()`.
 */
export function formatRelativeDay(date: DateInput, today: DateInput = new Date()): string {
  const now = parseDate(today);
  const parsedDate = parseDate(date);
  const dayName = RELATIVE_DAY_NAMES[differenceInCalendarDays(parsedDate, now)];
  if (dayName) return dayName;
  return parsedDate.getFullYear() === now.getFullYear()
    ? format(parsedDate, 'EEE, MMM d')
    : formatDateWithYear(date);
}

/** The age of a past timestamp: `just now`, `5 min ago`, `3 h ago`, `yesterday`, `4 days ago`, `Jan 4`. */
export function formatRelativeTime(date: DateInput, now = new Date()): string {
  const elapsedMinutes = differenceInMinutes(now, parseInstant(date));
  if (elapsedMinutes < 1) return 'just now';
  if (elapsedMinutes < 60) return `${elapsedMinutes} min ago`;
  if (elapsedMinutes < 24 * 60) return `${Math.floor(elapsedMinutes / 60)} h ago`;

  const [today, parsedDate] = [parseDate(now), parseDate(date)];
  const elapsedDays = differenceInCalendarDays(today, parsedDate);
  if (elapsedDays <= 1) return 'yesterday';
  if (elapsedDays < 7) return `${elapsedDays} days ago`;
  return parsedDate.getFullYear() === today.getFullYear() ? formatShortDate(date) : formatDateWithYear(date);
}

/** The time since a past timestamp: `1 min`, `19 h`, `3 days`. */
export function formatElapsedTime(date: DateInput, now = new Date()): string {
  return formatElapsedMinutes(differenceInMinutes(now, parseInstant(date)));
}

export function formatElapsedMinutes(elapsedMinutes: number): string {
  if (elapsedMinutes < 60) return `${Math.max(1, elapsedMinutes)} min`;
  const elapsedHours = Math.floor(elapsedMinutes / 60);
  return elapsedHours < 48 ? `${elapsedHours} h` : `${Math.floor(elapsedHours / 24)} days`;
}
