import type { HabitEntry, HabitKey, HabitSettings, Reminder } from '../api/generated';
import { listDates, toLocalDate } from './dates';
import { findDailyGoal, isScheduledOn, listHabits, type Habit } from './habitDefinitions';
import { findDayEntries, isBuiltInHabitKey, isGoalMet, type HabitKind } from './habits';
import { toInstant } from './timeZone';

const SCHEDULED_DAY_COUNT = 12;
/** iOS keeps 64 pending notifications. The margin is for those that `raise` posts. */
const MAX_SCHEDULED_COUNT = 60;

/** These appear on the lock screen, so they hold no health value. */
const REMINDER_TEXTS: Record<HabitKey, { title: string; body: string }> = {
  water_ml: { title: 'Time for some water', body: 'A glass now keeps you on track for today.' },
  sleep_min: { title: 'How did you sleep?', body: 'Take a moment to log last night.' },
  steps: { title: 'Time for a short walk?', body: 'A few minutes on your feet all count.' },
  weight_kg: { title: 'Daily check-in', body: "Log today's weigh-in when you have a moment." },
  mood_1_5: { title: 'How do you feel today?', body: 'One tap is all it takes.' },
};

/** Replaces the name of a custom habit, which can be sensitive, unless its reminder has `isNameShown`. */
export const PRIVATE_REMINDER_TITLE = 'Time for a habit';

/** Any log satisfies the other reminders. That includes sleep, whose value cannot increase during the day. */
export function isGoalReminder(kind: HabitKind): boolean {
  return kind === 'water_ml' || kind === 'steps' || kind === 'count';
}

function isReminderNeeded(habit: Habit, date: string, entries: HabitEntry[]): boolean {
  const { value } = findDayEntries(entries, habit.key, date);
  const goal = isGoalReminder(habit.kind) ? findDailyGoal(habit, date) : null;
  return isScheduledOn(habit, date) && !isGoalMet(habit.kind, value, goal);
}

function getReminderText({ key, name }: Habit, { isNameShown }: Reminder) {
  if (isBuiltInHabitKey(key)) return REMINDER_TEXTS[key];
  return {
    title: isNameShown ? name : PRIVATE_REMINDER_TITLE,
    body: 'A small step for today. Tap to log it.',
  };
}

function planHabitReminders(habit: Habit, reminder: Reminder, entries: HabitEntry[], now: Date) {
  const text = getReminderText(habit, reminder);
  return listDates(toLocalDate(now), SCHEDULED_DAY_COUNT)
    .filter((date) => isReminderNeeded(habit, date, entries))
    .map((date) => toInstant(date, reminder.time))
    .filter((fireAt) => fireAt > now)
    .map((fireAt) => ({
      id: `${habit.key}:${fireAt.getTime()}${reminder.isNameShown ? `:${text.title}` : ''}`,
      fireAt,
      target: { kind: 'habit', habitKey: habit.key } as const,
      ...text,
    }));
}

/**
 * Lists the earliest one-off notifications of the days ahead, without those whose goal is already met. No
 * code runs when a notification fires, so the goal check happens here. An `id` changes whenever its time or
 * its title does.
 */
export function planReminders(settings: HabitSettings, entries: HabitEntry[], now: Date) {
  return listHabits(settings)
    .flatMap((habit) => {
      const reminder = settings.reminders.find(({ habitKey }) => habitKey === habit.key);
      return reminder?.isEnabled ? planHabitReminders(habit, reminder, entries, now) : [];
    })
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
    .slice(0, MAX_SCHEDULED_COUNT);
}
