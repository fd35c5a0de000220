import { saveHabitEntry, type HabitEntry, type HabitEntryInput } from '../../api/generated';
import { formatShortDate } from '../../utils/dates';
import { HABIT_NAMES } from '../../utils/habits';
import { applyToDay, replaceRow, type LogKind } from './logKind';

function applyManualEntry(entries: HabitEntry[], log: HabitEntryInput): HabitEntry[] {
  return replaceRow(
    entries,
    ({ date, habitKey, source }) => date === log.date && habitKey === log.habitKey && source === 'manual',
    log.value === null ? null : { ...log, source: 'manual' },
  );
}

export const habitEntryKind: LogKind<HabitEntryInput> = {
  getRowKey: ({ date, habitKey }) => `${date}:${habitKey}`,
  describe: ({ habitKey, date }) => `${HABIT_NAMES[habitKey]} for ${formatShortDate(date)}`,
  send: async (log, memberId) => (await saveHabitEntry({ path: { memberId }, body: log })).data,
  apply: {
    ...applyToDay((day, log) => ({ ...day, habitEntries: applyManualEntry(day.habitEntries, log) })),
    listHabitEntries: (entries, log, { query }) =>
      log.date >= query.from && log.date <= query.to ? applyManualEntry(entries, log) : entries,
  },
  invalidates: ['getProgressSummary', 'getWeightTrend'],
};
