import { countDaysBetween, type DateRange, type LocalDate } from '../dates.js';
import { calculateMean, fitLine, type Point, subtractValues } from '../habits/lineFit.js';

const WATER_DAY_COUNT = 5;
/** How many days before a period's first day the water can begin. */
const LEAD_DAYS = [0, 1, 2, 3, 4];
const WATER_AMOUNTS_KG = [0.5, 0.75, 1, 1.25, 1.5, 2];
/** The days since the latest period began at which the next one can be imminent. */
const IMMINENT_CYCLE_DAYS = { min: 19, max: 60 };
const TYPICAL_CYCLE_DAYS = [24, 26, 28, 30, 32, 34];
/** With fewer weigh-ins and no log, some timing would fit the noise by chance. */
const MIN_UNLOGGED_WEIGH_IN_COUNT = 12;
/** The prior probability that the weigh-ins hold no water. */
const NO_WATER_PROBABILITY = 0.5;
/** Keeps the likelihood of an exact fit finite. */
const MIN_SQUARED_ERROR = 1e-9;

/** The first day of each span of water, in days after the end date. */
type WaterTiming = number[];

/** Each lead before the logged periods, with and without one more period that begins in the next few days. */
function listLoggedTimings(periods: DateRange[], endDate: LocalDate): WaterTiming[] {
  const startDays = periods.map(({ from }) => countDaysBetween(endDate, from));
  const cycleDay = -Math.max(...startDays);
  const isImminent = cycleDay >= IMMINENT_CYCLE_DAYS.min && cycleDay <= IMMINENT_CYCLE_DAYS.max;
  const variants = LEAD_DAYS.flatMap((day) => (isImminent ? [startDays, [...startDays, day]] : [startDays]));
  return variants.flatMap((variant) => LEAD_DAYS.map((leadDays) => variant.map((day) => day - leadDays)));
}

/** Each phase of each typical cycle length, over the 3 cycles that an estimate can span. */
const UNLOGGED_TIMINGS: WaterTiming[] = TYPICAL_CYCLE_DAYS.flatMap((cycleDays) =>
  Array.from({ length: cycleDays }, (_, phase) => [0, 1, 2].map((cycle) => -phase - cycle * cycleDays)),
);

function listTimings(weighInCount: number, periods: DateRange[], endDate: LocalDate): WaterTiming[] {
  if (periods.length > 0) return listLoggedTimings(periods, endDate);
  return weighInCount >= MIN_UNLOGGED_WEIGH_IN_COUNT ? UNLOGGED_TIMINGS : [];
}

/** Up to a constant factor, the likelihood that `weights` less `waterKg` is a line plus normal noise. */
function calculateLikelihood(weights: Point[], waterKg: number[]): number {
  const points = subtractValues(weights, waterKg);
  const { calculateResidual } = fitLine(points);
  const squaredError = calculateMean(points.map((point) => calculateResidual(point) ** 2));
  return Math.max(squaredError, MIN_SQUARED_ERROR) ** (1 - points.length / 2);
}

/**
 * The expected kg of water in each of `weights`, whose `x` is in days after `endDate` and `y` in kg.
 * Averages the candidate amounts and timings by their posterior probability (Bayesian model averaging).
 * `periods` narrows the timings; without any, each phase of a typical cycle is a candidate.
 */
export function estimatePeriodWater(weights: Point[], periods: DateRange[], endDate: LocalDate): number[] {
  const noWaterKg = weights.map(() => 0);
  const candidates = listTimings(weights.length, periods, endDate).flatMap((timing) => {
    const hasWater = weights.map(({ x }) => timing.some((day) => x >= day && x < day + WATER_DAY_COUNT));
    return WATER_AMOUNTS_KG.map((amountKg) => hasWater.map((isAffected) => (isAffected ? amountKg : 0)));
  });
  const candidatePrior = (1 - NO_WATER_PROBABILITY) / candidates.length;

  let totalPosterior = NO_WATER_PROBABILITY * calculateLikelihood(weights, noWaterKg);
  let weightedSums = noWaterKg;
  for (const waterKg of candidates) {
    const posterior = candidatePrior * calculateLikelihood(weights, waterKg);
    totalPosterior += posterior;
    weightedSums = weightedSums.map((sum, index) => sum + posterior * (waterKg[index] ?? 0));
  }
  return weightedSums.map((sum) => sum / totalPosterior);
}
