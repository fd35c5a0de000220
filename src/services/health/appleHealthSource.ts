import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { parseISO } from 'date-fns/parseISO';
import { Linking } from 'react-native';
import HealthKit, { type HealthInputOptions, type HealthValue } from 'react-native-health';

import type { HealthReading } from '../../api/generated';
import { addDaysToDate, formatIsoDate } from '../../utils/dates';
import { toInstant } from '../../utils/timeZone';
import { reportError } from '../errorReporting';
import type { HealthAccess, HealthSource } from './healthSource';
import { groupSleepPeriods, keepReadingsWithData, toSleepReadings, toWeightReadings } from './readings';

const ASLEEP_VALUES = ['ASLEEP', 'CORE', 'DEEP', 'REM'];
const ML_PER_LITER = 1000;
const GRAMS_PER_KG = 1000;

/** The library's declarations type a sleep sample as `HealthValue`, which its native code does not return. */
interface SleepSample {
  value: string;
  startDate: string;
  endDate: string;
  sourceName: string;
}

function callHealthKit<Result>(
  call: (callback: (error: unknown, result: Result) => void) => void,
): Promise<Result> {
  return new Promise((resolve, reject) =>
    call((error, result) =>
      error ? reject(new Error('HealthKit call failed', { cause: error })) : resolve(result),
    ),
  );
}

async function getAccess(): Promise<HealthAccess> {
  return (await callHealthKit<boolean>((callback) => HealthKit.isAvailable(callback)))
    ? 'granted'
    : 'unavailable';
}

/** Prompts only for the types not yet requested on this device. */
function authorizeReads(): Promise<unknown> {
  const { StepCount, SleepAnalysis, Weight, Water } = HealthKit.Constants.Permissions;
  const permissions = { read: [StepCount, SleepAnalysis, Weight, Water], write: [] };
  return callHealthKit((callback) => HealthKit.initHealthKit({ permissions }, callback));
}

/** Both methods run a statistics query, which merges overlapping sources. */
async function readDailySum(method: 'getStepCount' | 'getWater', date: string): Promise<number> {
  const options = { date: toInstant(date, '12:00').toISOString() };
  // The library recognizes HealthKit's "no data" error by its English text, and reports it in other languages.
  const result = await callHealthKit<HealthValue>((callback) => HealthKit[method](options, callback)).catch(
    (error) => reportError('readHealthKitSum', error),
  );
  return result?.value ?? 0;
}

async function readDay(date: string): Promise<HealthReading[]> {
  const [stepCount, waterLiters] = await Promise.all([
    readDailySum('getStepCount', date),
    readDailySum('getWater', date),
  ]);
  return [
    { date, habitKey: 'steps', source: 'health', value: Math.round(stepCount) },
    { date, habitKey: 'water_ml', source: 'health', value: waterLiters * ML_PER_LITER },
  ];
}

async function readSleep(range: HealthInputOptions): Promise<HealthReading[]> {
  const samples = await callHealthKit<unknown>((callback) => HealthKit.getSleepSamples(range, callback));
  const intervals = (samples as SleepSample[])
    .filter(({ value }) => ASLEEP_VALUES.includes(value))
    .map(({ startDate, endDate, sourceName }) => ({
      startMs: parseISO(startDate).getTime(),
      endMs: parseISO(endDate).getTime(),
      isWearable: /Apple\sWatch/.test(sourceName),
    }));
  return toSleepReadings(groupSleepPeriods(intervals));
}

async function readWeight(range: HealthInputOptions): Promise<HealthReading[]> {
  const options = { ...range, unit: HealthKit.Constants.Units.gram };
  const samples = await callHealthKit<HealthValue[]>((callback) =>
    HealthKit.getWeightSamples(options, callback),
  );
  return toWeightReadings(
    samples.map(({ startDate, value }) => ({
      timeMs: parseISO(startDate).getTime(),
      weightKg: value / GRAMS_PER_KG,
    })),
  );
}

export function createAppleHealthSource(): HealthSource {
  return {
    name: 'Apple Health',
    getAccess,
    async requestAccess() {
      if ((await getAccess()) === 'unavailable') return 'unavailable';
      return authorizeReads().then(
        () => 'granted',
        () => 'denied',
      );
    },
    async readDailyTotals(from, to) {
      await authorizeReads();
      // Sample queries filter by start time, and the night that ends on `from` starts the day before.
      const range = {
        startDate: toInstant(addDaysToDate(from, -1)).toISOString(),
        endDate: toInstant(addDaysToDate(to, 1)).toISOString(),
      };
      const readings = await Promise.all([
        readSleep(range),
        readWeight(range),
        ...eachDayOfInterval({ start: parseISO(from), end: parseISO(to) })
          .map(formatIsoDate)
          .map(readDay),
      ]);
      return keepReadingsWithData(readings.flat(), from, to);
    },
    openSettings: () => Linking.openURL('x-apple-health://'),
  };
}
