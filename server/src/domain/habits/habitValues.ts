import type { LocalDate } from '../dates.js';
import type { HABIT_SOURCES } from '../enums.js';

export interface HabitValue {
  date: LocalDate;
  value: number;
}

/** One source's entry for a habit and date. `value` is null once cleared. */
export interface HabitSourceEntry {
  date: LocalDate;
  source: (typeof HABIT_SOURCES)[number];
  value: number | null;
}

/**
 * One value per date: the manual one, or else the newest synced one.
 * `entries` belong to one habit, and are sorted by date and then by update time, oldest first.
 */
export function pickShownValues(entries: HabitSourceEntry[]): HabitValue[] {
  const shownEntries: (HabitSourceEntry & HabitValue)[] = [];
  for (const { date, source, value } of entries) {
    if (value === null) continue;
    const previous = shownEntries.at(-1);
    if (previous?.date === date) {
      if (previous.source === 'manual') continue;
      shownEntries.pop();
    }
    shownEntries.push({ date, source, value });
  }
  return shownEntries;
}
