import { eq } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { healthConnections, reminders } from '../../db/schema/habits.js';
import { HABIT_KEYS, type HabitKey } from '../../domain/enums.js';
import { getLatestGoals, listEarlierGoals } from '../../domain/habits/habitGoals.js';
import { DEFAULT_REMINDER_TIMES } from '../../domain/habits/habits.js';
import { listGoalChanges, saveHabitGoals } from './habitGoals.js';

type Reminder = Omit<typeof reminders.$inferSelect, 'memberId'>;

export async function getHabitSettings(context: Context, memberId: string) {
  const { db } = context;
  const [goalChanges, [connection], reminderRows] = await Promise.all([
    listGoalChanges(context, memberId),
    db.select().from(healthConnections).where(eq(healthConnections.memberId, memberId)),
    db.select().from(reminders).where(eq(reminders.memberId, memberId)),
  ]);
  const getReminder = (habitKey: HabitKey): Reminder =>
    reminderRows.find((row) => row.habitKey === habitKey) ?? {
      habitKey,
      time: DEFAULT_REMINDER_TIMES[habitKey],
      isEnabled: false,
    };
  return {
    goals: getLatestGoals(goalChanges),
    earlierGoals: listEarlierGoals(goalChanges),
    healthSync: connection ?? { isEnabled: false, lastSyncedAt: null },
    reminders: HABIT_KEYS.map(getReminder),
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
    await saveHabitGoals(transaction, memberId, goals);
    if (isHealthSyncEnabled !== undefined) {
      // Resetting lastSyncedAt makes the next sync read the full initial range.
      const connection = { isEnabled: isHealthSyncEnabled, lastSyncedAt: null };
      await db
        .insert(healthConnections)
        .values({ memberId, ...connection })
        .onConflictDoUpdate({ target: healthConnections.memberId, set: connection });
    }
    if (reminder) {
      await db
        .insert(reminders)
        .values({ memberId, ...reminder })
        .onConflictDoUpdate({ target: [reminders.memberId, reminders.habitKey], set: reminder });
    }
  });
  return getHabitSettings(context, memberId);
}
