import { Linking } from 'react-native';
import {
  aggregateGroupByPeriod,
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  type RecordResult,
} from 'react-native-health-connect';

import type { HealthReading } from '../../api/generated';
import { addDaysToDate } from '../../utils/dates';
import { toInstant } from '../../utils/timeZone';
import type { HealthAccess, HealthSource } from './healthSource';
import { groupSleepPeriods, keepReadingsWithData, toSleepReadings, toWeightReadings } from './readings';

const STORE_LISTING_URL = 'market://details?id=com.google.android.apps.healthdata';

/** The values of Health Connect's `Device.type` for a watch, a ring and a fitness band. */
const WEARABLE_DEVICE_TYPES = [1, 4, 6];

const BACKGROUND_PERMISSION = { accessType: 'read', recordType: 'BackgroundAccessPermission' } as const;

type TimeRangeFilter = ReturnType<typeof createTimeRangeFilter>;

function createTimeRangeFilter(start: Date, end: Date) {
  return { operator: 'between', startTime: start.toISOString(), endTime: end.toISOString() } as const;
}

async function readAllRecords<Type extends 'SleepSession' | 'Weight'>(
  recordType: Type,
  timeRangeFilter: TimeRangeFilter,
) {
  const records: RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(recordType, { timeRangeFilter, ...(pageToken && { pageToken }) });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

/** Aggregates merge overlapping sources, which a sum of records would count twice. */
async function aggregateByDay<Type extends 'Steps' | 'Hydration'>(
  recordType: Type,
  timeRangeFilter: TimeRangeFilter,
) {
  const groups = await aggregateGroupByPeriod({
    recordType,
    timeRangeFilter,
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  // `startTime` is a local date-time without an offset, such as 2027-01-11T00:00.
  return groups.map(({ startTime, result }) => ({ date: startTime.slice(0, 10), result }));
}

const READERS = {
  Steps: async (range) =>
    (await aggregateByDay('Steps', range)).map(({ date, result }) => ({
      date,
      habitKey: 'steps',
      source: 'health',
      value: result.COUNT_TOTAL,
    })),

  Hydration: async (range) =>
    (await aggregateByDay('Hydration', range)).map(({ date, result }) => ({
      date,
      habitKey: 'water_ml',
      source: 'health',
      value: result.VOLUME_TOTAL.inMilliliters,
    })),

  Weight: async (range) =>
    toWeightReadings(
      (await readAllRecords('Weight', range)).map(({ time, weight }) => ({
        timeMs: Date.parse(time),
        weightKg: weight.inKilograms,
      })),
    ),

  SleepSession: async (range) => {
    const intervals = (await readAllRecords('SleepSession', range)).map(
      ({ startTime, endTime, metadata }) => ({
        startMs: Date.parse(startTime),
        endMs: Date.parse(endTime),
        isWearable: WEARABLE_DEVICE_TYPES.includes(metadata?.device?.type ?? 0),
      }),
    );
    // `SleepSession` records bound each sleep period. Its aggregate, in seconds, also excludes the awake
    // stages.
    const periods = groupSleepPeriods(intervals).map(async (period) => {
      const timeRangeFilter = createTimeRangeFilter(new Date(period.startMs), new Date(period.endMs));
      const { SLEEP_DURATION_TOTAL } = await aggregateRecord({ recordType: 'SleepSession', timeRangeFilter });
      return { ...period, asleepMs: SLEEP_DURATION_TOTAL * 1000 };
    });
    return toSleepReadings(await Promise.all(periods));
  },
} satisfies Record<string, (range: TimeRangeFilter) => Promise<HealthReading[]>>;

const RECORD_TYPES = Object.keys(READERS) as (keyof typeof READERS)[];

async function initializeClient(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

/** Permission is per record type, and reading an ungranted type throws. */
async function listGrantedTypes() {
  const permissions = await getGrantedPermissions();
  return RECORD_TYPES.filter((type) =>
    permissions.some(({ accessType, recordType }) => accessType === 'read' && recordType === type),
  );
}

async function getAccess(): Promise<HealthAccess> {
  if (!(await initializeClient())) return 'unavailable';
  return (await listGrantedTypes()).length > 0 ? 'granted' : 'denied';
}

async function hasBackgroundPermission(): Promise<boolean> {
  return (await getGrantedPermissions()).some(
    ({ recordType }) => recordType === BACKGROUND_PERMISSION.recordType,
  );
}

export function createHealthConnectSource(): HealthSource {
  return {
    name: 'Health Connect',
    getAccess,
    async requestAccess() {
      if (!(await initializeClient())) return 'unavailable';
      await requestPermission([
        ...RECORD_TYPES.map((recordType) => ({ accessType: 'read' as const, recordType })),
        BACKGROUND_PERMISSION,
      ]);
      return getAccess();
    },
    backgroundAccess: {
      isGranted: hasBackgroundPermission,
      request: async () => void (await requestPermission([BACKGROUND_PERMISSION])),
    },
    async readDailyTotals(from, to) {
      const [start, end] = [toInstant(from), toInstant(addDaysToDate(to, 1))];
      const readings = (await listGrantedTypes()).map((type) =>
        READERS[type](
          createTimeRangeFilter(type === 'SleepSession' ? toInstant(addDaysToDate(from, -1)) : start, end),
        ),
      );
      return keepReadingsWithData((await Promise.all(readings)).flat(), from, to);
    },
    async openSettings() {
      if (await initializeClient()) openHealthConnectSettings();
      else await Linking.openURL(STORE_LISTING_URL);
    },
  };
}
