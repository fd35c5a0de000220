import { millisecondsInMinute } from 'date-fns/constants';
import type { HealthReading } from '../../api/generated';
import { toLocalDate } from '../../utils/dates';

/** A longer gap separates two sleep periods, such as an afternoon nap and the following night. */
const MAX_WAKE_MS = 2 * 60 * 60_000;

export interface SleepInterval {
  startMs: number;
  endMs: number;
  isWearable: boolean;
}

export interface SleepPeriod extends SleepInterval {
  /** The length of the union of the period's intervals. */
  asleepMs: number;
}

/** Joins overlapping and nearby `intervals`, from any number of sources, into periods. */
export function groupSleepPeriods(intervals: SleepInterval[]): SleepPeriod[] {
  const periods: SleepPeriod[] = [];
  for (const interval of [...intervals].sort((first, second) => first.startMs - second.startMs)) {
    const period = periods.at(-1);
    if (!period || interval.startMs - period.endMs > MAX_WAKE_MS) {
      periods.push({ ...interval, asleepMs: interval.endMs - interval.startMs });
      continue;
    }
    period.asleepMs += Math.max(0, interval.endMs - Math.max(interval.startMs, period.endMs));
    period.endMs = Math.max(period.endMs, interval.endMs);
    period.isWearable ||= interval.isWearable;
  }
  return periods;
}

/** Sums `periods` by the local date on which each ends. */
export function toSleepReadings(periods: SleepPeriod[]): HealthReading[] {
  const readingsByDate = new Map<string, HealthReading>();
  for (const { endMs, asleepMs, isWearable } of periods) {
    const date = toLocalDate(new Date(endMs));
    const earlier = readingsByDate.get(date);
    readingsByDate.set(date, {
      date,
      habitKey: 'sleep_min',
      source: isWearable ? 'wearable' : (earlier?.source ?? 'health'),
      value: (earlier?.value ?? 0) + Math.round(asleepMs / millisecondsInMinute),
    });
  }
  return [...readingsByDate.values()];
}

/** Keeps the last weigh-in of each local date. */
export function toWeightReadings(weighIns: { timeMs: number; weightKg: number }[]): HealthReading[] {
  const weightsByDate = new Map(
    [...weighIns]
      .sort((first, second) => first.timeMs - second.timeMs)
      .map(({ timeMs, weightKg }) => [toLocalDate(new Date(timeMs)), weightKg]),
  );
  return [...weightsByDate].map(([date, value]) => ({
    date,
    habitKey: 'weight_kg',
    source: 'health',
    value,
  }));
}

/** Both libraries report a day without data as 0, and sleep is queried from the day before `from`. */
export function keepReadingsWithData(readings: HealthReading[], from: string, to: string): HealthReading[] {
  return readings.filter(({ date, value }) => value > 0 && date >= from && date <= to);
}
