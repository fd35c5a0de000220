import { estimateExpenditure, isLikelyFullyLogged } from '../src/domain/coaching/weeklyAdjustment.js';
import { addLocalDays } from '../src/domain/dates.js';
import { FIT_DAY_COUNT } from '../src/domain/habits/weightTrend.js';
import { drawNumber } from './seed/history.js';

const END_DATE = '2027-01-31';
const SCALE_NOISE_KG = 0.5;
const CONSUMED_NOISE_KCAL = 150;
const INCOMPLETE_DAY_SHARE = 0.2;

/** A standard normal variate, by the Box-Muller transform. */
function drawNormal(...keys: (string | number)[]): number {
  const radius = Math.sqrt(-2 * Math.log(1 - drawNumber('radius', ...keys)));
  return radius * Math.cos(2 * Math.PI * drawNumber('angle', ...keys));
}

/** Days in `INCOMPLETE_DAY_SHARE` are half-logged, or have no log and no weigh-in. Confirms the preselected days. */
function simulateMember(seed: number) {
  const expenditureKcal = 1600 + 1100 * drawNumber('expenditure', seed);
  const targetKcal = expenditureKcal * (0.8 + 0.3 * drawNumber('target', seed));
  let weightKg = 55 + 40 * drawNumber('weight', seed);
  const confirmedDays = [];
  const weighIns = [];
  for (let daysAgo = FIT_DAY_COUNT - 1; daysAgo >= 0; daysAgo--) {
    const date = addLocalDays(END_DATE, -daysAgo);
    const consumedKcal = targetKcal + CONSUMED_NOISE_KCAL * drawNormal('intake', seed, daysAgo);
    const completeness = drawNumber('completeness', seed, daysAgo);
    const isUnlogged = completeness < INCOMPLETE_DAY_SHARE / 2;
    const kcal = isUnlogged ? 0 : completeness < INCOMPLETE_DAY_SHARE ? consumedKcal / 2 : consumedKcal;
    if (!isUnlogged)
      weighIns.push({ date, weightKg: weightKg + SCALE_NOISE_KG * drawNormal('scale', seed, daysAgo) });
    if (daysAgo > 0 && isLikelyFullyLogged(kcal, targetKcal)) confirmedDays.push({ date, kcal });
    weightKg += (consumedKcal - expenditureKcal) / 7700;
  }
  return { expenditureKcal, confirmedDays, weighIns };
}

/** The signed error in kcal for each of `memberCount` seeded members; null where there is no estimate. */
export function simulateEstimateErrors(memberCount: number): (number | null)[] {
  return Array.from({ length: memberCount }, (_, seed) => {
    const { expenditureKcal, confirmedDays, weighIns } = simulateMember(seed);
    const { estimate } = estimateExpenditure(confirmedDays, weighIns, END_DATE);
    return estimate && estimate.expenditureKcal - expenditureKcal;
  });
}
