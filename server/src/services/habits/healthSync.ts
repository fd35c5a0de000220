import { and, eq, ne, sql } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { habitEntries, healthConnections, removedWeighIns } from '../../db/schema/habits.js';
import type { LocalDate } from '../../domain/dates.js';
import type { HabitKey } from '../../domain/enums.js';
import { isInHabitRange, isSameWeighIn } from '../../domain/habits/habits.js';
import { Problem } from '../../problems/index.js';
import { lockMember } from '../locks.js';
import { getLatestLogDate } from '../logs.js';

interface HealthReading {
  date: LocalDate;
  habitKey: HabitKey;
  source: 'health' | 'wearable';
  value: number;
}

/**
 * Stores each reading as the one synced value of its day and habit. Manual values, and days without a
 * reading, stay as they are. An out-of-range or future reading is skipped, so that it cannot block the
 * others, and so is a weigh-in that the member has removed.
 */
export async function saveHealthReadings(context: Context, memberId: string, readings: HealthReading[]) {
  const now = context.clock.now();
  return runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    const latestDate = getLatestLogDate(transaction, await lockMember(transaction, memberId));
    const [connection] = await db
      .update(healthConnections)
      .set({ lastSyncedAt: now })
      .where(and(eq(healthConnections.memberId, memberId), eq(healthConnections.isEnabled, true)))
      .returning();
    if (!connection) throw new Problem('health_sync_disabled', `member ${memberId} has health sync disabled`);

    const removals = await db.select().from(removedWeighIns).where(eq(removedWeighIns.memberId, memberId));
    const isRemoved = (reading: HealthReading) =>
      reading.habitKey === 'weight_kg' && removals.some((removal) => isSameWeighIn(reading, removal));
    const readingsByDay = new Map(
      readings
        .filter(({ date, habitKey, value }) => date <= latestDate && isInHabitRange(habitKey, value))
        .filter((reading) => !isRemoved(reading))
        .map((reading) => [`${reading.date}:${reading.habitKey}`, reading]),
    );
    const rows = [...readingsByDay.values()].map((reading) => ({ ...reading, memberId, updatedAt: now }));
    if (rows.length === 0) return connection;

    const keys = rows.map(({ date, habitKey }) => sql`(${date}::date, ${habitKey}::text)`);
    await db
      .delete(habitEntries)
      .where(
        and(
          eq(habitEntries.memberId, memberId),
          ne(habitEntries.source, 'manual'),
          sql`(${habitEntries.date}, ${habitEntries.habitKey}) in (values ${sql.join(keys, sql`, `)})`,
        ),
      );
    await db.insert(habitEntries).values(rows);
    return connection;
  });
}
