import { and, eq, inArray, sql } from 'drizzle-orm';
import { cycleDays, cycleLogs } from '../../src/db/schema/cycle.js';
import { habitEntries } from '../../src/db/schema/habits.js';
import { intakes } from '../../src/db/schema/members.js';
import type { Symptom } from '../../src/domain/cycle/symptoms.js';
import { addLocalDays } from '../../src/domain/dates.js';
import { getMemberToday } from '../../src/services/members.js';
import type { DemoSeed } from './index.js';

/** Both periods have weigh-ins on each side, which the weight pattern requires. */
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
  await db
    .update(habitEntries)
    .set({ value: sql`round((${habitEntries.value} + ${WATER_KG})::numeric, 1)` })
    .where(
      and(
        eq(habitEntries.memberId, memberId),
        eq(habitEntries.habitKey, 'weight_kg'),
        inArray(habitEntries.date, waterDates),
      ),
    );
};
