import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/** A calendar day as `YYYY-MM-DD`, with no time zone. Values sort and compare as strings. */
export type LocalDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

/** A null `from` has no lower bound. */
export interface OpenDateRange {
  from: LocalDate | null;
  to: LocalDate;
}

export function toLocalDate(instant: Date, timezone: string): LocalDate {
  const offsetMs = tzOffset(timezone, instant) * millisecondsInMinute;
  return new Date(instant.getTime() + offsetMs).toISOString().slice(0, 10);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Positive when `to` is after `from`. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}

/** The shortest range that holds all of `dates`, which must not be empty. */
export function findDateRange(dates: LocalDate[]): DateRange {
  return {
    from: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    to: dates.reduce((latest, date) => (date > latest ? date : latest)),
  };
}

export function listDates({ from, to }: DateRange): LocalDate[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addLocalDays(from, index));
}
