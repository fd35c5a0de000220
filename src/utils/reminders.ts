import type { HabitEntry, HabitGoals, HabitKey, Reminder } from '../api/generated';
import { listDates, toLocalDate } from './dates';
import { findDayEntries, isGoalMet } from './habits';
import { toInstant } from './timeZone';

/** iOS keeps 64 pending notifications: 12 days of 5 habits fit. */
const SCHEDULED_DAY_COUNT = 12;

/** These appear on the lock screen, so they hold no health value. */
const REMINDER_TEXTS: Record<HabitKey, { title: string; body: string }> = {
  water_ml: { title: 'Time for some water', body: 'A glass now keeps you on track for today.' },
  sleep_min: { title: 'How did you sleep?', body: 'Take a moment to log last night.' },
  steps: { title: 'Time for a short walk?', body: 'A few minutes on your feet all count.' },
  weight_kg: { title: 'Daily check-in', body: "Log today's weigh-in when you have a moment." },
  mood_1_5: { title: 'How do you feel today?', body: 'One tap is all it takes.' },
};

/** Any log satisfies the other reminders. That includes sleep, whose value cannot increase during the day. */
export function isGoalReminder(habitKey: HabitKey): boolean {
  return habitKey === 'water_ml' || habitKey === 'steps';
}

function isReminderNeeded(habitKey: HabitKey, value: number | null, goals: HabitGoals): boolean {
  return isGoalReminder(habitKey) ? !isGoalMet(habitKey, value, goals) : value === null;
}

/**
 * Lists one-off notifications for the days ahead, without those whose goal is already met. No code runs
 * when a notification fires, so the goal check happens here. An `id` changes whenever its time does.
 */
export function planReminders(reminders: Reminder[], goals: HabitGoals, entries: HabitEntry[], now: Date) {
  return reminders
    .filter(({ isEnabled }) => isEnabled)
    .flatMap(({ habitKey, time }) =>
      listDates(toLocalDate(now), SCHEDULED_DAY_COUNT)
        .filter((date) => isReminderNeeded(habitKey, findDayEntries(entries, habitKey, date).value, goals))
        .map((date) => toInstant(date, time))
        .filter((fireAt) => fireAt > now)
        .map((fireAt) => ({
          id: `${habitKey}:${fireAt.getTime()}`,
          fireAt,
          target: { kind: 'habit', habitKey } as const,
          ...REMINDER_TEXTS[habitKey],
        })),
    );
}
