import { createCustomHabit, CUSTOM_HABIT_ID } from '../../test/factories/habits';
import { HABIT_KEYS } from './habits';
import { planReminders } from './reminders';

const GOALS = { water_ml: 2000, sleep_min: 480, steps: 8000 };
const NOON = new Date(2027, 0, 11, 12);
const TODAY_AT_18 = new Date(2027, 0, 11, 18);
const TOMORROW_AT_18 = new Date(2027, 0, 12, 18);
const FLUID_OUNCE_ML = 29.5735295625;

const createEntry = (habitKey, value, source = 'manual') => ({ date: '2027-01-11', habitKey, value, source });

function listFireTimes(habitKey, entries, { now = NOON, goals = GOALS, isEnabled = true } = {}) {
  const settings = { goals, customHabits: [], reminders: [{ habitKey, time: '18:00', isEnabled }] };
  return planReminders(settings, entries, now).map(({ fireAt }) => fireAt);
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

describe('custom habits', () => {
  function planCustomReminders(habitFields = {}, { entries = [], isNameShown = false } = {}) {
    const reminders = [{ habitKey: CUSTOM_HABIT_ID, time: '18:00', isEnabled: true, isNameShown }];
    return planReminders(
      { goals: GOALS, customHabits: [createCustomHabit(habitFields)], reminders },
      entries,
      NOON,
    );
  }

  test('plans only the scheduled weekdays', () => {
    expect(planCustomReminders({ weekdays: [2] }).map(({ fireAt }) => fireAt.getDate())).toEqual([12, 19]);
  });

  test('plans nothing for a stopped habit', () => {
    expect(planCustomReminders({ isStopped: true })).toEqual([]);
  });

  test.each([
    [4, TODAY_AT_18],
    [5, TOMORROW_AT_18],
  ])('with a count of %d and a goal of 5, the first reminder is at %s', (value, expectedTime) => {
    const [reminder] = planCustomReminders({}, { entries: [createEntry(CUSTOM_HABIT_ID, value)] });

    expect(reminder.fireAt).toEqual(expectedTime);
  });

  test('omits the name without isNameShown', () => {
    expect(JSON.stringify(planCustomReminders())).not.toContain('Vegetables');
  });

  test('isNameShown changes the title and the id', () => {
    const [reminder] = planCustomReminders({}, { isNameShown: true });

    expect(reminder.title).toBe('Vegetables');
    expect(reminder.id).not.toBe(planCustomReminders()[0].id);
  });
});

test.each([0, 9, 100])(
  'with %d custom habits, plans at most 64 notifications, earliest first',
  (habitCount) => {
    const customHabits = Array.from({ length: habitCount }, (_, index) =>
      createCustomHabit({ id: `id-${index}` }),
    );
    const habitKeys = [...HABIT_KEYS, ...customHabits.map(({ id }) => id)];
    const reminders = habitKeys.map((habitKey) => ({ habitKey, time: '18:00', isEnabled: true }));

    const planned = planReminders({ goals: GOALS, customHabits, reminders }, [], NOON);

    expect(planned.length).toBeLessThanOrEqual(64);
    expect(planned.slice(0, habitKeys.length).map(({ fireAt }) => fireAt.getDate())).not.toContain(12);
  },
);
