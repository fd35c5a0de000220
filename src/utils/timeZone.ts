// Hermes caches the UTC offset at launch, and React Native never calls its `resetTimezoneCache`. After the
// phone changes time zone, the local fields of a `Date` are therefore wrong until the process restarts.

import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

let getPhoneTimeZone: () => string | null = () => null;
let launchTimeZone: string | null = null;
const formats = new Map<string, Intl.DateTimeFormat | null>();

/** Call once at launch, while `Date` still agrees with `getTimeZone`. */
export function configureTimeZone(getTimeZone: () => string | null): void {
  getPhoneTimeZone = getTimeZone;
  launchTimeZone = getTimeZone();
}

/** Returns null for a `timeZone` that `Intl` does not know. */
function createFormat(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}

/** The phone's time zone if it has changed since launch and `Intl` knows it. Otherwise `Date` applies. */
export function getChangedTimeZone(): string | undefined {
  const timeZone = getPhoneTimeZone();
  if (!timeZone || timeZone === launchTimeZone) return undefined;
  if (!formats.has(timeZone)) formats.set(timeZone, createFormat(timeZone));
  return formats.get(timeZone) ? timeZone : undefined;
}

/** Does not use `TZDate`, which depends on the `longOffset` time zone name and on a correct `Date` offset. */
function getUtcOffsetMs(timeMs: number): number {
  const format = formats.get(getChangedTimeZone() ?? '');
  if (!format) return -new Date(timeMs).getTimezoneOffset() * millisecondsInMinute;
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = format.format(timeMs).split(/\D+/).map(Number);
  const minuteStartMs = Math.floor(timeMs / millisecondsInMinute) * millisecondsInMinute;
  // With `hour12: false`, the hour after midnight can be 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) - minuteStartMs;
}

/** `instant` in the phone's time zone, as `YYYY-MM-DDTHH:mm`. */
export function toLocalDateTime(instant: Date): string {
  return new Date(instant.getTime() + getUtcOffsetMs(instant.getTime())).toISOString().slice(0, 16);
}

/**
 * The instant of `timeOfDay` (`HH:mm`) on `localDate` in the phone's time zone. As in `Date`, a repeated
 * or skipped time uses the offset from before the daylight-saving change.
 */
export function toInstant(localDate: string, timeOfDay = '00:00'): Date {
  const localMs = Date.parse(`${localDate}T${timeOfDay}Z`);
  const earlierOffsetMs = getUtcOffsetMs(localMs - millisecondsInDay);
  const laterOffsetMs = getUtcOffsetMs(localMs + millisecondsInDay);
  const offsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (candidateMs) => getUtcOffsetMs(localMs - candidateMs) === candidateMs,
  );
  return new Date(localMs - (offsetMs ?? earlierOffsetMs));
}
