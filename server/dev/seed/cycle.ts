import { eq } from 'drizzle-orm';
import { takeInsertedValues } from '../../src/db/queries.js';
import { cycleDays, cycleLogs } from '../../src/db/schema/cycle.js';
import { habitEntries } from '../../src/db/schema/habits.js';
import { intakes } from '../../src/db/schema/members.js';
import type { Symptom } from '../../src/domain/cycle/symptoms.js';
import { addLocalDays } from '../../src/domain/dates.js';
import { listWeighIns } from '../../src/services/habits/weighIns.js';
import { getMemberToday } from '../../src/services/members.js';
import { listLoggedDates } from './history.js';
import type { DemoSeed } from './index.js';

const PERIOD_START_DAYS_AGO = [34, 8];
const SYMPTOMS_BY_PERIOD_DAY: Symptom[][] = [
  ['cramps', 'bloating'],
  ['cramps', 'fatigue'],
  ['fatigue'],
  [],
  [],
];
const WATER_DAY_OFFSETS = [-2, -1, 0, 1, 2];
const WATER_KG = 0.7;

/** Gives `members.maya` a shared log, and water weight around each period. */
export const seedCycle: DemoSeed = async (context, { members }) => {
  const { db, clock } = context;
  const memberId = members.maya.id;
  const today = getMemberToday(context, members.maya);
  const startDates = PERIOD_START_DAYS_AGO.map((daysAgo) => addLocalDays(today, -daysAgo));

  await db.update(intakes).set({ lifeStage: 'regular_cycles' }).where(eq(intakes.memberId, memberId));
  await db.insert(cycleLogs).values({ memberId, isShared: true });
  await db.insert(cycleDays).values(
    startDates.flatMap((startDate) =>
      SYMPTOMS_BY_PERIOD_DAY.map((symptoms, index) => ({
        memberId,
        date: addLocalDays(startDate, index),
        isPeriod: true,
        symptoms,
        updatedAt: clock.now(),
      })),
    ),
  );
  const waterDates = startDates.flatMap((date) =>
    WATER_DAY_OFFSETS.map((offset) => addLocalDays(date, offset)),
  );
  const weighIns = await listWeighIns(context, memberId);
  // The pattern needs weigh-ins on both sides of each period, so a day without one repeats the previous weight.
  const rows = listLoggedDates(context, members.maya).flatMap((date) => {
    const weighIn = weighIns.findLast((other) => other.date <= date) ?? weighIns[0];
    if (!weighIn) return [];
    const value = Number((weighIn.weightKg + (waterDates.includes(date) ? WATER_KG : 0)).toFixed(1));
    const updatedAt = new Date(`${date}T00:00:00Z`);
    return { memberId, date, habitKey: 'weight_kg' as const, source: 'manual' as const, value, updatedAt };
  });
  await db
    .insert(habitEntries)
    .values(rows)
    .onConflictDoUpdate({
      target: [habitEntries.memberId, habitEntries.date, habitEntries.habitKey, habitEntries.source],
      set: takeInsertedValues(['value']),
    });
};
