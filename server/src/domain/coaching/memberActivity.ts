import type { HabitKey } from '../enums.js';
import { isBuiltInHabitKey } from '../habits/habits.js';
import { HISTORY_DAY_COUNT } from '../training/adherenceHistory.js';

/** The largest `activationOffset` from which inactivity is counted. */
const RECENT_ACTIVATION_DAYS = HISTORY_DAY_COUNT + 1;

type LogDetails =
  | { kind: 'food' | 'workout' | 'custom_habit'; name: string }
  | { kind: 'habit'; habitKey: HabitKey; value: number };

/** `name` is the title of a custom habit, and null for a built-in one. */
interface HabitLog {
  kind: 'habit';
  habitKey: string;
  value: number;
  name: string | null;
}

/** `dayOffset` is negative for a log dated after the member's today, which follows a time zone change to the west. */
export type LogRecord = ({ kind: 'food' | 'workout'; name: string } | HabitLog) & { dayOffset: number };

export function describeLog(log: LogRecord): LogDetails & { daysAgo: number } {
  const daysAgo = Math.max(log.dayOffset, 0);
  if (log.kind !== 'habit') return { kind: log.kind, daysAgo, name: log.name };
  return isBuiltInHabitKey(log.habitKey)
    ? { kind: 'habit', daysAgo, habitKey: log.habitKey, value: log.value }
    : { kind: 'custom_habit', daysAgo, name: log.name ?? '' };
}

/** Day offsets: 0 is the member's today, 1 is yesterday. */
interface ActivityOffsets {
  latestLogOffset: number | null;
  activationOffset: number | null;
  pausedOffsets: number[];
}

/** Days since the latest of a log, a recent activation and a paused day; null without any of them. */
export function countInactiveDays({ latestLogOffset, activationOffset, pausedOffsets }: ActivityOffsets) {
  const offsets = [...pausedOffsets];
  if (latestLogOffset !== null) offsets.push(latestLogOffset);
  if (activationOffset !== null && activationOffset <= RECENT_ACTIVATION_DAYS) offsets.push(activationOffset);
  return offsets.length > 0 ? Math.min(...offsets) : null;
}
