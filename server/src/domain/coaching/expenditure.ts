import { removePeriodWater } from '../cycle/periodWater.js';
import { addLocalDays, countDaysBetween, type DateRange, type LocalDate } from '../dates.js';
import { calculateMean, fitLine, type Point } from '../habits/lineFit.js';
import { hasJump, type WeighIn } from '../habits/weightOutliers.js';
import {
  FIT_DAY_COUNT,
  fitWeighIns,
  getFitRange,
  MIN_FIT_SPAN_DAYS,
  MIN_FIT_WEIGH_IN_COUNT,
  selectFitWeighIns,
} from '../habits/weightTrend.js';
import { clampNumber } from '../nutrition/macroTargets.js';

const KCAL_PER_KG = 7700;
const MIN_CONFIRMED_DAY_COUNT = 12;
/** A longer range averages out more water and scale noise, but follows a real change more slowly. */
const MAX_DAY_COUNT = 49;
/** A week with fewer confirmed days, such as a holiday, says too little about what was eaten. */
const MIN_CONFIRMED_DAYS_PER_WEEK = 3;
/** A weigh-in counts as at most this far from the line, which limits a typo too small to be an outlier. */
const MAX_RESIDUAL_KG = 1;

interface ConfirmedDay {
  date: LocalDate;
  kcal: number;
}

export interface ExpenditureEstimate {
  expenditureKcal: number;
  meanIntakeKcal: number;
  weeklyRateKg: number;
  confirmedDayCount: number;
  /** The length of the range that the estimate rests on. */
  dayCount: number;
  excludesPeriodWater: boolean;
}

/** The additional data that an estimate requires; 0 for a requirement that is met. */
export interface MissingData {
  confirmedDayCount: number;
  weighInCount: number;
  spanDays: number;
}

/** The longest range that an estimate at `endDate` can use. */
export function getExpenditureRange(endDate: LocalDate): DateRange {
  return getFitRange(endDate, MAX_DAY_COUNT);
}

function selectDays(days: ConfirmedDay[], { from, to }: DateRange): ConfirmedDay[] {
  return days.filter(({ date }) => date >= from && date <= to);
}

function findMissingData(days: ConfirmedDay[], weighIns: WeighIn[], endDate: LocalDate): MissingData | null {
  const fit = fitWeighIns(weighIns, endDate);
  const missing = {
    confirmedDayCount: Math.max(0, MIN_CONFIRMED_DAY_COUNT - selectDays(days, getFitRange(endDate)).length),
    weighInCount: Math.max(0, MIN_FIT_WEIGH_IN_COUNT - fit.weighInCount),
    spanDays: Math.max(0, MIN_FIT_SPAN_DAYS - fit.spanDays),
  };
  return Object.values(missing).some((count) => count > 0) ? missing : null;
}

/** Extends `FIT_DAY_COUNT` a week at a time, up to a poorly logged week or a jump such as a new scale. */
function chooseDayCount(days: ConfirmedDay[], weighIns: WeighIn[], endDate: LocalDate): number {
  const latestWeighIn = selectFitWeighIns(weighIns, getFitRange(endDate)).at(-1);
  let dayCount = FIT_DAY_COUNT;
  while (dayCount < MAX_DAY_COUNT) {
    const range = getFitRange(endDate, dayCount + 7);
    const addedDays = selectDays(days, { from: range.from, to: addLocalDays(range.from, 6) });
    const keptWeighIns = selectFitWeighIns(weighIns, range);
    const isContinuous = !hasJump(keptWeighIns) && keptWeighIns.at(-1) === latestWeighIn;
    if (addedDays.length < MIN_CONFIRMED_DAYS_PER_WEEK || !isContinuous) break;
    dayCount += 7;
  }
  return dayCount;
}

function limitResiduals(weights: Point[]): Point[] {
  const { calculateResidual } = fitLine(weights);
  return weights.map((point) => {
    const residualKg = calculateResidual(point);
    return {
      x: point.x,
      y: point.y - residualKg + clampNumber(residualKg, -MAX_RESIDUAL_KG, MAX_RESIDUAL_KG),
    };
  });
}

/**
 * The slope of cumulative kcal at the `x` of `weights`. It weights each day as the slope of `weights` does,
 * so a change of target within the range adds no error. An unconfirmed day counts as the mean.
 */
function calculateMatchingMeanKcal(dailyKcal: Point[], weights: Point[]): number {
  const meanKcal = calculateMean(dailyKcal.map(({ y }) => y));
  const sumExcessBefore = (x: number) =>
    dailyKcal.filter((day) => day.x < x).reduce((sum, day) => sum + day.y - meanKcal, 0);
  return meanKcal + fitLine(weights.map(({ x }) => ({ x, y: sumExcessBefore(x) }))).slope;
}

/** Estimates daily expenditure by energy balance. Pass only `periods` that the reader of the result may see. */
export function estimateExpenditure(
  confirmedDays: ConfirmedDay[],
  weighIns: WeighIn[],
  endDate: LocalDate,
  periods: DateRange[] = [],
): { estimate: ExpenditureEstimate; missing: null } | { estimate: null; missing: MissingData } {
  const missing = findMissingData(confirmedDays, weighIns, endDate);
  if (missing) return { estimate: null, missing };

  const dayCount = chooseDayCount(confirmedDays, weighIns, endDate);
  const range = getFitRange(endDate, dayCount);
  const toPoint = (date: LocalDate, y: number) => ({ x: countDaysBetween(endDate, date), y });
  const dailyKcal = selectDays(confirmedDays, range).map(({ date, kcal }) => toPoint(date, kcal));
  const scaleWeights = selectFitWeighIns(weighIns, range).map(({ date, weightKg }) =>
    toPoint(date, weightKg),
  );
  const weights = removePeriodWater(scaleWeights, periods, endDate);
  const slopeKgPerDay = fitLine(limitResiduals(weights)).slope;
  const meanKcal = calculateMatchingMeanKcal(dailyKcal, weights);
  const estimate = {
    expenditureKcal: Math.round(meanKcal - slopeKgPerDay * KCAL_PER_KG),
    meanIntakeKcal: Math.round(meanKcal),
    weeklyRateKg: slopeKgPerDay * 7,
    confirmedDayCount: dailyKcal.length,
    dayCount,
    excludesPeriodWater: weights !== scaleWeights,
  };
  return { estimate, missing: null };
}
