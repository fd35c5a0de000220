import { randomUUID } from 'node:crypto';
import { checkIns } from '../../src/db/schema/coaching.js';
import { habitEntries } from '../../src/db/schema/habits.js';
import { macroTargets } from '../../src/db/schema/macroTargets.js';
import { foodLogs } from '../../src/db/schema/nutrition.js';
import { addLocalDays, type DateRange, listDates, type LocalDate } from '../../src/domain/dates.js';
import type { TargetValues } from '../../src/domain/nutrition/macroTargets.js';
import type { DevContext } from '../fakeAdapters.js';

export const DEFAULT_TARGET: TargetValues = { kcal: 1659, proteinG: 140, carbsG: 171, fatG: 46 };

export async function insertMacroTarget(
  { db }: DevContext,
  memberId: string,
  fields: Partial<typeof macroTargets.$inferInsert> = {},
) {
  await db
    .insert(macroTargets)
    .values({ ...DEFAULT_TARGET, effectiveFrom: '2020-01-01', ...fields, memberId });
}

/** One log of `kcal` on each day of `range`. */
export async function insertDailyFoodLogs(
  { db, clock }: DevContext,
  memberId: string,
  range: DateRange,
  kcal: number,
) {
  const macros = { proteinG: (0.3 * kcal) / 4, carbsG: (0.43 * kcal) / 4, fatG: (0.27 * kcal) / 9 };
  const log = { ...macros, memberId, name: 'Chicken and rice', isDeleted: false, updatedAt: clock.now() };
  await db.insert(foodLogs).values(listDates(range).map((date) => ({ ...log, id: randomUUID(), date })));
}

/** A weigh-in on each of the 21 days up to `endDate`, on a line that ends at 70 kg. */
export async function insertDailyWeighIns(
  { db, clock }: DevContext,
  memberId: string,
  endDate: LocalDate,
  weeklyRateKg: number,
) {
  await db.insert(habitEntries).values(
    Array.from({ length: 21 }, (_, daysAgo) => ({
      memberId,
      date: addLocalDays(endDate, -daysAgo),
      habitKey: 'weight_kg' as const,
      source: 'manual' as const,
      value: 70 - (weeklyRateKg / 7) * daysAgo,
      updatedAt: clock.now(),
    })),
  );
}

export async function insertCheckIn(
  { db }: DevContext,
  fields: Partial<typeof checkIns.$inferInsert> & { memberId: string; date: LocalDate },
): Promise<string> {
  const id = randomUUID();
  await db.insert(checkIns).values({
    id,
    submittedAt: new Date(`${fields.date}T08:00:00Z`),
    energy: 4,
    hunger: 3,
    stress: 2,
    win: '',
    question: '',
    figures: {
      adherencePercent: null,
      completedItemCount: 0,
      dueItemCount: 0,
      meanKcal: null,
      meanProteinG: null,
      meanSteps: null,
      meanSleepMin: null,
      weeklyRateKg: null,
    },
    ...fields,
  });
  return id;
}
