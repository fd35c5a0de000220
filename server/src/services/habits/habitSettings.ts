import { eq } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { healthConnections, reminders } from '../../db/schema/habits.js';
import { HABIT_KEYS, type HabitKey } from '../../domain/enums.js';
import { DEFAULT_CUSTOM_REMINDER_TIME } from '../../domain/habits/customHabits.js';
import { getGoals, listEarlierGoals } from '../../domain/habits/habitGoals.js';
import { DEFAULT_REMINDER_TIMES, isBuiltInHabitKey } from '../../domain/habits/habits.js';
import { getCustomHabit } from './customHabits.js';
import { getHabitDefinitions, saveBuiltInGoals } from './habitGoals.js';

type Reminder = Omit<typeof reminders.$inferInsert, 'memberId'>;

export async function getHabitSettings(context: Context, memberId: string) {
  const { db } = context;
  const [{ goalChanges, customHabits }, [connection], reminderRows] = await Promise.all([
    getHabitDefinitions(context, memberId),
    db.select().from(healthConnections).where(eq(healthConnections.memberId, memberId)),
    db.select().from(reminders).where(eq(reminders.memberId, memberId)),
  ]);
  const getReminder = (habitKey: string): Reminder =>
    reminderRows.find((row) => row.habitKey === habitKey) ?? {
      habitKey,
      time: isBuiltInHabitKey(habitKey) ? DEFAULT_REMINDER_TIMES[habitKey] : DEFAULT_CUSTOM_REMINDER_TIME,
      isEnabled: false,
      isNameShown: false,
    };
  return {
    goals: getGoals(goalChanges),
    earlierGoals: listEarlierGoals(goalChanges),
    customHabits,
    healthSync: connection ?? { isEnabled: false, lastSyncedAt: null },
    reminders: [...HABIT_KEYS, ...customHabits.filter(({ isStopped }) => !isStopped).map(({ id }) => id)].map(
      getReminder,
    ),
  };
}

interface HabitSettingsChanges {
  goals?: Partial<Record<HabitKey, number>>;
  isHealthSyncEnabled?: boolean;
  reminder?: Reminder;
}

export async function updateHabitSettings(context: Context, memberId: string, changes: HabitSettingsChanges) {
  const { goals = {}, isHealthSyncEnabled, reminder } = changes;
  await runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    await saveBuiltInGoals(transaction, memberId, goals);
    if (isHealthSyncEnabled !== undefined) {
      // Resetting lastSyncedAt makes the next sync read the full initial range.
      const connection = { isEnabled: isHealthSyncEnabled, lastSyncedAt: null };
      await db
        .insert(healthConnections)
        .values({ memberId, ...connection })
        .onConflictDoUpdate({ target: healthConnections.memberId, set: connection });
    }
    if (reminder) {
      if (!isBuiltInHabitKey(reminder.habitKey))
        await getCustomHabit(transaction, memberId, reminder.habitKey);
      await db
        .insert(reminders)
        .values({ memberId, ...reminder })
        .onConflictDoUpdate({ target: [reminders.memberId, reminders.habitKey], set: reminder });
    }
  });
  return getHabitSettings(context, memberId);
}
