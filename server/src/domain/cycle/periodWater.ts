import { countDaysBetween, type DateRange, type LocalDate } from '../dates.js';
import { calculateMean, fitLine, type Point } from '../habits/lineFit.js';

const WATER_DAY_COUNT = 5;
/** How many days before a period's first day the water can begin. */
const LEAD_DAYS = [0, 1, 2, 3, 4];
const WATER_AMOUNTS_KG = [0.25, 0.5, 0.75, 1, 1.25, 1.5, 2];
/** The days since the latest period began at which the next one can be imminent. */
const IMMINENT_CYCLE_DAYS = { min: 19, max: 60 };

function calculateSquaredError(points: Point[]): number {
  const { calculateResidual } = fitLine(points);
  return calculateMean(points.map((point) => calculateResidual(point) ** 2));
}

/** The logged first days, and each variant with one more period that begins in the next few days. */
function listStartDayVariants(startDays: number[]): number[][] {
  const cycleDay = -Math.max(...startDays);
  const isImminent = cycleDay >= IMMINENT_CYCLE_DAYS.min && cycleDay <= IMMINENT_CYCLE_DAYS.max;
  return isImminent ? [startDays, ...LEAD_DAYS.map((day) => [...startDays, day])] : [startDays];
}

function subtractWater(weights: Point[], firstWaterDays: number[], waterKg: number): Point[] {
  const hasWater = (x: number) => firstWaterDays.some((day) => x >= day && x < day + WATER_DAY_COUNT);
  return weights.map(({ x, y }) => ({ x, y: hasWater(x) ? y - waterKg : y }));
}

/**
 * Subtracts the water around `periods` from `weights`, whose `x` is in days after `endDate` and `y` in kg.
 * Amount and timing differ between members, so it takes those that leave `weights` closest to a line.
 * Returns `weights` itself when no water fits better than none.
 */
export function removePeriodWater(weights: Point[], periods: DateRange[], endDate: LocalDate): Point[] {
  if (periods.length === 0) return weights;
  const startDays = periods.map(({ from }) => countDaysBetween(endDate, from));
  let best = { weights, error: calculateSquaredError(weights) };
  for (const variant of listStartDayVariants(startDays)) {
    for (const leadDays of LEAD_DAYS) {
      const firstWaterDays = variant.map((day) => day - leadDays);
      for (const waterKg of WATER_AMOUNTS_KG) {
        const candidate = subtractWater(weights, firstWaterDays, waterKg);
        const error = calculateSquaredError(candidate);
        if (error < best.error) best = { weights: candidate, error };
      }
    }
  }
  return best.weights;
}
