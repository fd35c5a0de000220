import type {
  DaySummary,
  HabitEntry,
  HabitSettings,
  TodaySummary,
  WeightEntries,
} from '../src/api/generated';
import { toLocalDate } from '../src/utils/dates';
import { HABIT_KEYS } from '../src/utils/habits';
import { createDaySummary, createTodaySummary } from './factories/days';
import { mockApi } from './mockApi';

export function createHabitEntry(
  habitKey: HabitEntry['habitKey'],
  value: number,
  overrides: Partial<HabitEntry> = {},
): HabitEntry {
  return {
    date: toLocalDate(),
    habitKey,
    value,
    source: 'manual',
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

interface MemberData {
  day?: Partial<DaySummary>;
  summary?: Partial<TodaySummary>;
  habitEntries?: HabitEntry[];
  settings?: Partial<HabitSettings>;
  startingWeight?: WeightEntries['startingWeight'];
}

/** Serves Today, habit entries and habit settings from state that the write operations update. */
export function mockMemberApi({
  day,
  summary,
  habitEntries = [],
  settings,
  startingWeight = null,
}: MemberData = {}) {
  let entries = habitEntries;
  const currentSettings: HabitSettings = {
    goals: createTodaySummary().habitGoals,
    earlierGoals: [],
    customHabits: [],
    healthSync: { isEnabled: false, lastSyncedAt: null },
    reminders: HABIT_KEYS.map((habitKey) => ({ habitKey, time: '18:00', isEnabled: false })),
    ...settings,
  };

  function storeEntry(entry: HabitEntry) {
    const getKey = ({ date, habitKey, source }: HabitEntry) => `${date}:${habitKey}:${source}`;
    entries = [...entries.filter((other) => getKey(other) !== getKey(entry)), entry].filter(
      ({ value }) => value !== null,
    );
    return entry;
  }

  mockApi('get', '/members/:memberId/habit-entries', ({ query }) =>
    entries.filter(({ date }) => date >= query.from),
  );
  mockApi('get', '/members/:memberId/weight-entries', () => ({
    entries: entries.filter(({ habitKey }) => habitKey === 'weight_kg'),
    startingWeight,
    cursor: null,
    nextCursor: null,
  }));
  mockApi('get', '/members/:memberId/habit-settings', () => currentSettings);
  return {
    summaryRequests: mockApi('get', '/members/:memberId/today', ({ query: { date } }) =>
      createTodaySummary({
        day: createDaySummary({ date, habitEntries: entries.filter((entry) => entry.date === date), ...day }),
        customHabits: currentSettings.customHabits.filter(({ isStopped }) => !isStopped),
        ...summary,
      }),
    ),
    entryRequests: mockApi('put', '/members/:memberId/habit-entries', ({ body }) =>
      storeEntry({ ...body, source: 'manual' }),
    ),
    readingRequests: mockApi('post', '/members/:memberId/health-readings', ({ body }) => {
      body.readings.forEach(storeEntry);
      return Object.assign(currentSettings.healthSync, { lastSyncedAt: new Date().toISOString() });
    }),
    settingsRequests: mockApi('patch', '/members/:memberId/habit-settings', ({ body }) => {
      Object.assign(currentSettings.goals, body.goals);
      currentSettings.healthSync.isEnabled = body.isHealthSyncEnabled ?? currentSettings.healthSync.isEnabled;
      currentSettings.reminders = currentSettings.reminders.map((reminder) =>
        reminder.habitKey === body.reminder?.habitKey ? body.reminder : reminder,
      );
      return currentSettings;
    }),
  };
}
