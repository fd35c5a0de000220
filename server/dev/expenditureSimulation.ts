import { estimateExpenditure } from '../src/domain/coaching/expenditure.js';
import { isLikelyFullyLogged } from '../src/domain/coaching/weeklyAdjustment.js';
import { groupPeriods } from '../src/domain/cycle/periods.js';
import { addLocalDays } from '../src/domain/dates.js';
import { drawNumber } from './seed/history.js';

const END_DATE = '2027-01-31';
const SCALE_NOISE_KG = 0.5;
const CONSUMED_NOISE_KCAL = 150;
const INCOMPLETE_DAY_SHARE = 0.2;
const MISTYPED_SHARE = 0.02;
const WATER_KG = 1;
const WATER_DAY_COUNT = 5;
const PERIOD_DAY_COUNT = 5;
const UNLOGGED_PERIOD_DAY_SHARE = 0.1;
/** Expenditure follows body weight, and takes a random step each day. */
const EXPENDITURE_KCAL_PER_KG = 22;
const EXPENDITURE_STEP_KCAL = 10;
const WEEKLY_TARGET_STEP_KCAL = 60;

/** The weeks of history at the check-ins of a first 12 weeks. The first estimate is possible after 3. */
export const HISTORY_WEEK_COUNTS = [3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

/** A standard normal variate, by the Box-Muller transform. */
function drawNormal(...keys: (string | number)[]): number {
  const radius = Math.sqrt(-2 * Math.log(1 - drawNumber('radius', ...keys)));
  return radius * Math.cos(2 * Math.PI * drawNumber('angle', ...keys));
}

function drawInteger(min: number, max: number, ...keys: (string | number)[]): number {
  return min + Math.floor((max - min + 1) * drawNumber(...keys));
}

/** The first days of periods, in days after `END_DATE`. Cycles last 24 to 35 days, each up to 3 more or fewer. */
function drawPeriodStartDays(seed: number, dayCount: number): number[] {
  const cycleDays = drawInteger(24, 35, 'cycle', seed);
  const startDays = [];
  let day = drawInteger(5, 4 + cycleDays, 'phase', seed);
  while (day > -dayCount - PERIOD_DAY_COUNT) {
    startDays.push(day);
    day -= cycleDays + drawInteger(-3, 3, 'irregularity', seed, day);
  }
  return startDays;
}

/** Replaces the tens or the units digit with another. */
function mistypeWeight(weightKg: number, ...keys: number[]): number {
  const digitValue = drawNumber('digit', ...keys) < 0.5 ? 10 : 1;
  const digit = Math.floor(weightKg / digitValue) % 10;
  const typedDigit = (digit + drawInteger(1, 9, 'typedDigit', ...keys)) % 10;
  return weightKg + (typedDigit - digit) * digitValue;
}

/** Days in `INCOMPLETE_DAY_SHARE` are half-logged, or have no log and no weigh-in. Confirms the preselected days. */
function simulateMember(seed: number, dayCount: number) {
  let expenditureKcal = 1600 + 1100 * drawNumber('expenditure', seed);
  let targetKcal = expenditureKcal * (0.8 + 0.3 * drawNumber('target', seed));
  let weightKg = 55 + 40 * drawNumber('weight', seed);
  const startDays = drawPeriodStartDays(seed, dayCount);
  const waterLeadDays = drawInteger(0, 4, 'lead', seed);
  const isInSpan = (day: number, leadDays: number, spanDays: number) =>
    startDays.some((startDay) => day >= startDay - leadDays && day < startDay - leadDays + spanDays);
  const confirmedDays = [];
  const weighIns = [];
  const periodDates = [];
  for (let day = 1 - dayCount; day <= 0; day++) {
    const date = addLocalDays(END_DATE, day);
    if (day % 7 === 0) targetKcal += WEEKLY_TARGET_STEP_KCAL * drawNormal('targetStep', seed, day);
    const consumedKcal = targetKcal + CONSUMED_NOISE_KCAL * drawNormal('intake', seed, day);
    const completeness = drawNumber('completeness', seed, day);
    const isUnlogged = completeness < INCOMPLETE_DAY_SHARE / 2;
    const kcal = isUnlogged ? 0 : completeness < INCOMPLETE_DAY_SHARE ? consumedKcal / 2 : consumedKcal;
    const waterKg = isInSpan(day, waterLeadDays, WATER_DAY_COUNT) ? WATER_KG : 0;
    const scaleKg = weightKg + waterKg + SCALE_NOISE_KG * drawNormal('scale', seed, day);
    const isMistyped = drawNumber('mistyped', seed, day) < MISTYPED_SHARE;
    if (!isUnlogged)
      weighIns.push({ date, weightKg: isMistyped ? mistypeWeight(scaleKg, seed, day) : scaleKg });
    if (day < 0 && isLikelyFullyLogged(kcal, targetKcal)) confirmedDays.push({ date, kcal });
    if (isInSpan(day, 0, PERIOD_DAY_COUNT) && drawNumber('periodLog', seed, day) >= UNLOGGED_PERIOD_DAY_SHARE)
      periodDates.push(date);

    const changeKg = (consumedKcal - expenditureKcal) / 7700;
    weightKg += changeKg;
    expenditureKcal +=
      EXPENDITURE_KCAL_PER_KG * changeKg + EXPENDITURE_STEP_KCAL * drawNormal('drift', seed, day);
  }
  return { expenditureKcal, confirmedDays, weighIns, periodDates };
}

interface SimulationOptions {
  firstSeed: number;
  memberCount: number;
  isLogShared: boolean;
  /** Assigned to the members in turn. */
  weekCounts?: number[];
}

/** Each member's signed error in kcal, against the expenditure of the last day; null without an estimate. */
export function simulateEstimateErrors({
  firstSeed,
  memberCount,
  isLogShared,
  weekCounts = HISTORY_WEEK_COUNTS,
}: SimulationOptions): (number | null)[] {
  return Array.from({ length: memberCount }, (_, index) => {
    const member = simulateMember(firstSeed + index, 7 * (weekCounts[index % weekCounts.length] ?? 0));
    const periods = isLogShared ? groupPeriods(member.periodDates) : [];
    const { estimate } = estimateExpenditure(member.confirmedDays, member.weighIns, END_DATE, periods);
    return estimate && estimate.expenditureKcal - member.expenditureKcal;
  });
}
