import { NativeModules } from 'react-native';

import { toLocalDate } from '../../utils/dates';

const store = { isAvailable: true, steps: {}, waterLiters: {}, sleepSamples: [], weighIns: [] };

const replyWithDailySum = (sums, { date }, callback) =>
  callback(null, { value: sums[toLocalDate(date)] ?? 0 });
const startsInRange =
  ({ startDate, endDate }) =>
  (sample) =>
    new Date(sample.startDate) >= new Date(startDate) && new Date(sample.startDate) < new Date(endDate);

// As under the New Architecture, the methods are on the prototype. This requires the patch to index.js.
NativeModules.AppleHealthKit = Object.create({
  isAvailable: (callback) => callback(null, store.isAvailable),
  initHealthKit: jest.fn((_options, callback) => callback(null, 1)),
  getStepCount: jest.fn((options, callback) => replyWithDailySum(store.steps, options, callback)),
  getWater: (options, callback) => replyWithDailySum(store.waterLiters, options, callback),
  getSleepSamples: (options, callback) => callback(null, store.sleepSamples.filter(startsInRange(options))),
  getWeightSamples: (options, callback) =>
    callback(
      null,
      store.weighIns.filter(startsInRange(options)).map(({ startDate, weightKg }) => ({
        startDate,
        value: options.unit === 'gram' ? weightKg * 1000 : weightKg / 0.45359237,
      })),
    ),
});

const healthSource = require('./appleHealthSource').createAppleHealthSource();

function createSleepSample(value, start, end, sourceName = 'iPhone') {
  const formatDate = (text) =>
    `2027-${text.replace(/(\d\d:\d\d)(-\d{4})?/, (_match, time, offset = '-0500') => `${time}:00.000${offset}`)}`;
  return { value, startDate: formatDate(start), endDate: formatDate(end), sourceName };
}

const readDay = (date = '2027-01-11') => healthSource.readDailyTotals(date, date);

beforeEach(() =>
  Object.assign(store, { isAvailable: true, steps: {}, waterLiters: {}, sleepSamples: [], weighIns: [] }),
);

test('requests read-only access to four types', async () => {
  await healthSource.requestAccess();

  expect(NativeModules.AppleHealthKit.initHealthKit.mock.lastCall[0].permissions).toEqual({
    read: ['StepCount', 'SleepAnalysis', 'Weight', 'Water'],
    write: [],
  });
});

test('reports a device without HealthKit as unavailable', async () => {
  store.isAvailable = false;

  expect(await healthSource.requestAccess()).toBe('unavailable');
});

test('returns no reading for a day without data', async () => {
  expect(await readDay()).toEqual([]);
});

test('treats an error for an empty day as no data', async () => {
  NativeModules.AppleHealthKit.getStepCount.mockImplementationOnce((_options, callback) =>
    callback({ domain: 'AppleHealthKit' }),
  );

  expect(await readDay()).toEqual([]);
});

test('converts water from liters', async () => {
  store.waterLiters = { '2027-01-11': 1.25 };

  expect(await readDay()).toEqual([
    { date: '2027-01-11', habitKey: 'water_ml', source: 'health', value: 1250 },
  ]);
});

test('returns the last weigh-in of the day in kilograms', async () => {
  store.weighIns = [
    { startDate: '2027-01-11T21:00:00.000-0500', weightKg: 68.5 },
    { startDate: '2027-01-11T07:00:00.000-0500', weightKg: 68 },
  ];

  expect(await readDay()).toMatchObject([{ habitKey: 'weight_kg', value: 68.5 }]);
});

test('reads each day once across a daylight-saving change', async () => {
  store.steps = { '2027-03-13': 1000, '2027-03-14': 2000, '2027-03-15': 3000 };

  const readings = await healthSource.readDailyTotals('2027-03-13', '2027-03-15');

  expect(readings.map(({ date, value }) => [date, value])).toEqual(Object.entries(store.steps));
});

test('assigns a sleep period across midnight to its end date', async () => {
  store.sleepSamples = [
    createSleepSample('CORE', '01-10T23:05', '01-10T23:50'),
    createSleepSample('DEEP', '01-10T23:50', '01-11T05:59'),
  ];

  expect(await readDay()).toEqual([
    { date: '2027-01-11', habitKey: 'sleep_min', source: 'health', value: 414 },
  ]);
});

test('counts overlapping sleep sources once', async () => {
  store.sleepSamples = [
    createSleepSample('ASLEEP', '01-10T23:00', '01-11T06:00'),
    createSleepSample('REM', '01-11T02:00', '01-11T03:00', "Maya's Apple\u00a0Watch"),
    createSleepSample('CORE', '01-11T05:00', '01-11T06:30', "Maya's Apple\u00a0Watch"),
  ];

  expect(await readDay()).toMatchObject([{ source: 'wearable', value: 450 }]);
});

test('excludes time in bed and awake', async () => {
  store.sleepSamples = [
    createSleepSample('INBED', '01-10T22:00', '01-11T07:00'),
    createSleepSample('CORE', '01-10T23:00', '01-11T02:00'),
    createSleepSample('AWAKE', '01-11T02:00', '01-11T02:30'),
    createSleepSample('CORE', '01-11T02:30', '01-11T06:00'),
  ];

  expect(await readDay()).toMatchObject([{ value: 390 }]);
});

test('measures elapsed sleep on the night that clocks move forward', async () => {
  store.sleepSamples = [createSleepSample('ASLEEP', '03-13T23:00-0500', '03-14T07:00-0400')];

  expect(await readDay('2027-03-14')).toMatchObject([{ value: 420 }]);
});
