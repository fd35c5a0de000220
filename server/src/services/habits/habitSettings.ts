import { eq } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { takeInsertedValues } from '../../db/queries.js';
import { habitGoals, healthConnections, reminders } from '../../db/schema/habits.js';
import { HABIT_KEYS, type HabitKey } from '../../domain/enums.js';
import { DEFAULT_REMINDER_TIMES } from '../../domain/habits.js';
import { getHabitGoals } from './habitEntries.js';

type Reminder = Omit<typeof reminders.$inferSelect, 'memberId'>;

export async function getHabitSettings(context: Context, memberId: string) {
  const { db } = context;
  const [goals, [connection], reminderRows] = await Promise.all([
    getHabitGoals(context, memberId),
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
    goals,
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
  const goalRows = HABIT_KEYS.flatMap((habitKey) => {
    const dailyGoal = goals[habitKey];
    return dailyGoal === undefined ? [] : [{ memberId, habitKey, dailyGoal }];
  });

  await runInTransaction(context, async ({ db }) => {
    if (goalRows.length > 0) {
      await db
        .insert(habitGoals)
        .values(goalRows)
        .onConflictDoUpdate({
          target: [habitGoals.memberId, habitGoals.habitKey],
          set: takeInsertedValues(['dailyGoal']),
        });
    }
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
