import { HABIT_KEYS } from './habits';
import { planReminders } from './reminders';

const GOALS = { water_ml: 2000, sleep_min: 480, steps: 8000 };
const NOON = new Date(2027, 0, 11, 12);
const TODAY_AT_18 = new Date(2027, 0, 11, 18);
const TOMORROW_AT_18 = new Date(2027, 0, 12, 18);
const FLUID_OUNCE_ML = 29.5735295625;

const createEntry = (habitKey, value, source = 'manual') => ({ date: '2027-01-11', habitKey, value, source });

function listFireTimes(habitKey, entries, { now = NOON, goals = GOALS, isEnabled = true } = {}) {
  return planReminders([{ habitKey, time: '18:00', isEnabled }], goals, entries, now).map(
    ({ fireAt }) => fireAt,
  );
}

test.each([
  [2100, TOMORROW_AT_18],
  [2000, TOMORROW_AT_18],
  [1900, TODAY_AT_18],
])('with %d of 2000 ml logged, the first reminder is at %s', (value, expectedTime) => {
  expect(listFireTimes('water_ml', [createEntry('water_ml', value)])[0]).toEqual(expectedTime);
});

test('a manual value below the goal overrides a synced one above it', () => {
  const entries = [createEntry('steps', 9000, 'health'), createEntry('steps', 4000)];

  expect(listFireTimes('steps', entries)[0]).toEqual(TODAY_AT_18);
});

test('eight glasses of 8 fl oz meet a goal of 64 fl oz', () => {
  const totalMl = Array(8)
    .fill(8 * FLUID_OUNCE_ML)
    .reduce((sum, value) => sum + value);
  const goals = { ...GOALS, water_ml: 64 * FLUID_OUNCE_ML };

  expect(listFireTimes('water_ml', [createEntry('water_ml', totalMl)], { goals })[0]).toEqual(TOMORROW_AT_18);
});

test('a logged night below the sleep goal cancels the sleep reminder', () => {
  expect(listFireTimes('sleep_min', [createEntry('sleep_min', 420)])[0]).toEqual(TOMORROW_AT_18);
});

test('any mood value counts as the goal', () => {
  expect(listFireTimes('mood_1_5', [createEntry('mood_1_5', 1)])[0]).toEqual(TOMORROW_AT_18);
});

test('skips a time that has passed', () => {
  expect(listFireTimes('steps', [], { now: new Date(2027, 0, 11, 18, 1) })[0]).toEqual(TOMORROW_AT_18);
});

test('plans nothing for a disabled reminder', () => {
  expect(listFireTimes('steps', [], { isEnabled: false })).toEqual([]);
});

test('keeps the local time across a daylight-saving change', () => {
  const fireTimes = listFireTimes('steps', [], { now: new Date(2027, 2, 13, 12) });

  expect(fireTimes.slice(0, 2)).toEqual([
    new Date('2027-03-13T18:00-05:00'),
    new Date('2027-03-14T18:00-04:00'),
  ]);
});

test('stays within the 64 pending notifications of iOS', () => {
  expect(HABIT_KEYS.flatMap((habitKey) => listFireTimes(habitKey, [])).length).toBeLessThanOrEqual(64);
});
