import type { LocalDate } from '../dates.js';
import type { HABIT_SOURCES } from '../enums.js';

export interface HabitValue {
  date: LocalDate;
  value: number;
}

/** One source's entry for a habit and date. `value` is null once cleared. */
export interface HabitSourceEntry {
  date: LocalDate;
  /** `synced` is any source other than `manual`. */
  source: (typeof HABIT_SOURCES)[number] | 'synced';
  value: number | null;
}

const hasValue = (entry: HabitSourceEntry): entry is HabitSourceEntry & HabitValue => entry.value !== null;

/**
 * One value per date: the manual one, or else the newest synced one.
 * `entries` belong to one habit, and are sorted by date and then by update time, oldest first.
 */
export function pickShownValues(entries: HabitSourceEntry[]): HabitValue[] {
  const shownEntries: (HabitSourceEntry & HabitValue)[] = [];
  for (const entry of entries) {
    if (!hasValue(entry)) continue;
    const previous = shownEntries.at(-1);
    if (previous?.date !== entry.date) shownEntries.push(entry);
    else if (previous.source !== 'manual') shownEntries[shownEntries.length - 1] = entry;
  }
  return shownEntries;
}
