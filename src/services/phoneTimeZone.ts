import { getCalendars } from 'expo-localization';

const MAX_AGE_MS = 1000;

let reading: { timeZone: string | null; readAtMs: number } | undefined;

/** Cached for MAX_AGE_MS, because `getCalendars` is a native call and one render converts many dates. */
export function getPhoneTimeZone(): string | null {
  // The difference is negative after the clock is set back.
  if (!reading || Math.abs(Date.now() - reading.readAtMs) >= MAX_AGE_MS) {
    reading = { timeZone: getCalendars()[0].timeZone, readAtMs: Date.now() };
  }
  return reading.timeZone;
}
