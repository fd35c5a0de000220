import { NativeModules } from 'react-native';

const ALL_PERMISSIONS = ['Steps', 'Hydration', 'Weight', 'SleepSession'].map((recordType) => ({
  accessType: 'read',
  recordType,
}));

const nativeModule = {
  getSdkStatus: jest.fn(),
  initialize: async () => true,
  requestPermission: jest.fn(),
  getGrantedPermissions: jest.fn(),
  readRecords: jest.fn(),
  aggregateRecord: jest.fn(),
  aggregateGroupByPeriod: jest.fn(),
};
NativeModules.HealthConnect = nativeModule;

const healthSource = require('./healthConnectSource').createHealthConnectSource();

function mockGroups(recordType, groups) {
  nativeModule.aggregateGroupByPeriod.mockImplementation(async (request) =>
    request.recordType === recordType ? groups : [],
  );
}

function mockRecordPages(recordType, pages) {
  nativeModule.readRecords.mockImplementation(async (type, { pageToken = '0' }) => {
    if (type !== recordType) return { records: [] };
    const nextIndex = Number(pageToken) + 1;
    return { records: pages[pageToken], pageToken: nextIndex < pages.length ? String(nextIndex) : null };
  });
}

const readDay = (date = '2027-01-11') => healthSource.readDailyTotals(date, date);

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.getSdkStatus.mockResolvedValue(3);
  nativeModule.getGrantedPermissions.mockResolvedValue(ALL_PERMISSIONS);
  mockGroups(null, []);
  mockRecordPages(null, []);
});

test.each([1, 2])('reports SDK status %d as unavailable', async (status) => {
  nativeModule.getSdkStatus.mockResolvedValue(status);

  expect(await healthSource.requestAccess()).toBe('unavailable');
});

test('reports denied when no permission is granted', async () => {
  nativeModule.getGrantedPermissions.mockResolvedValue([]);

  expect(await healthSource.requestAccess()).toBe('denied');
});

test('reads only the granted record types', async () => {
  nativeModule.getGrantedPermissions.mockResolvedValue([{ accessType: 'read', recordType: 'Steps' }]);

  await readDay();

  expect(nativeModule.aggregateGroupByPeriod.mock.calls.map(([{ recordType }]) => recordType)).toEqual([
    'Steps',
  ]);
  expect(nativeModule.readRecords).not.toHaveBeenCalled();
});

test('takes steps from the aggregate that merges sources', async () => {
  mockGroups('Steps', [
    { startTime: '2027-01-11T00:00', result: { COUNT_TOTAL: 8000, dataOrigins: ['phone', 'watch'] } },
  ]);

  expect(await readDay()).toEqual([{ date: '2027-01-11', habitKey: 'steps', source: 'health', value: 8000 }]);
});

test('returns no reading for a day whose total is 0', async () => {
  mockGroups('Steps', [{ startTime: '2027-01-11T00:00', result: { COUNT_TOTAL: 0, dataOrigins: [] } }]);

  expect(await readDay()).toEqual([]);
});

test('reads water in milliliters', async () => {
  mockGroups('Hydration', [
    { startTime: '2027-01-11T00:00', result: { VOLUME_TOTAL: { inLiters: 1.25, inMilliliters: 1250 } } },
  ]);

  expect(await readDay()).toMatchObject([{ habitKey: 'water_ml', value: 1250 }]);
});

test('queries from local midnight to local midnight on the day that clocks move forward', async () => {
  await readDay('2027-03-14');

  expect(nativeModule.aggregateGroupByPeriod.mock.calls[0][0].timeRangeFilter).toMatchObject({
    startTime: '2027-03-14T05:00:00.000Z',
    endTime: '2027-03-15T04:00:00.000Z',
  });
});

test('follows pageToken to the last weigh-in of the local day', async () => {
  mockRecordPages('Weight', [
    [{ time: '2027-01-11T12:00:00Z', weight: { inKilograms: 68, inPounds: 149.9 } }],
    [{ time: '2027-01-12T02:00:00Z', weight: { inKilograms: 68.5, inPounds: 151 } }],
  ]);

  expect(await readDay()).toMatchObject([{ date: '2027-01-11', habitKey: 'weight_kg', value: 68.5 }]);
});

test('aggregates overlapping sleep sessions once, on their end date', async () => {
  mockRecordPages('SleepSession', [
    [
      { startTime: '2027-01-11T04:05:00Z', endTime: '2027-01-11T10:30:00Z', metadata: { device: null } },
      {
        startTime: '2027-01-11T04:30:00Z',
        endTime: '2027-01-11T10:59:00Z',
        metadata: { device: { type: 2 } },
      },
    ],
  ]);
  nativeModule.aggregateRecord.mockImplementation(async ({ timeRangeFilter: { startTime, endTime } }) => ({
    SLEEP_DURATION_TOTAL: (Date.parse(endTime) - Date.parse(startTime)) / 1000,
  }));

  expect(await readDay()).toEqual([
    { date: '2027-01-11', habitKey: 'sleep_min', source: 'health', value: 414 },
  ]);
});

test('marks sleep that a watch recorded as wearable', async () => {
  mockRecordPages('SleepSession', [
    [
      {
        startTime: '2027-01-11T04:00:00Z',
        endTime: '2027-01-11T11:00:00Z',
        metadata: { device: { type: 1 } },
      },
    ],
  ]);
  nativeModule.aggregateRecord.mockResolvedValue({ SLEEP_DURATION_TOTAL: 24_000 });

  expect(await readDay()).toMatchObject([{ source: 'wearable', value: 400 }]);
});

describe('background access', () => {
  const BACKGROUND_PERMISSION = { accessType: 'read', recordType: 'BackgroundAccessPermission' };

  test.each([
    [false, ALL_PERMISSIONS],
    [true, [...ALL_PERMISSIONS, BACKGROUND_PERMISSION]],
  ])('is reported as %s from its own permission', async (isGranted, permissions) => {
    nativeModule.getGrantedPermissions.mockResolvedValue(permissions);

    expect(await healthSource.backgroundAccess.isGranted()).toBe(isGranted);
  });

  test('is requested without the record types', async () => {
    await healthSource.backgroundAccess.request();

    expect(nativeModule.requestPermission.mock.calls[0][0]).toEqual([BACKGROUND_PERMISSION]);
  });
});
