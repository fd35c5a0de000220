import { estimatePeriodWater } from '../cycle/periodWater.js';
import { addLocalDays, countDaysBetween, type DateRange, type LocalDate } from '../dates.js';
import { calculateMean, fitLine, type Point, subtractValues } from '../habits/lineFit.js';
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
/** Less water than this is not reported as left out. */
const MIN_REPORTED_WATER_KG = 0.25;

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
  /** Whether the water of a logged period was left out. */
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

/** The kcal above the mean, summed over the days before each of `weights`. An unconfirmed day counts as the mean. */
function accumulateExcessKcal(dailyKcal: Point[], weights: Point[]): Point[] {
  const meanKcal = calculateMean(dailyKcal.map(({ y }) => y));
  return weights.map(({ x }) => ({
    x,
    y: dailyKcal.filter((day) => day.x < x).reduce((sum, day) => sum + day.y - meanKcal, 0),
  }));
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
  const excessKcal = accumulateExcessKcal(dailyKcal, scaleWeights);
  // A bend in the weights that the consumed kcal explain must not count as water.
  const excessKg = excessKcal.map(({ y }) => y / KCAL_PER_KG);
  const waterKg = estimatePeriodWater(subtractValues(scaleWeights, excessKg), periods, endDate);
  const slopeKgPerDay = fitLine(limitResiduals(subtractValues(scaleWeights, waterKg))).slope;
  // Weights each day as `slopeKgPerDay` does, so a change of target within the range adds no error.
  const meanKcal = calculateMean(dailyKcal.map(({ y }) => y)) + fitLine(excessKcal).slope;
  const estimate = {
    expenditureKcal: Math.round(meanKcal - slopeKgPerDay * KCAL_PER_KG),
    meanIntakeKcal: Math.round(meanKcal),
    weeklyRateKg: slopeKgPerDay * 7,
    confirmedDayCount: dailyKcal.length,
    dayCount,
    excludesPeriodWater: periods.length > 0 && Math.max(...waterKg) >= MIN_REPORTED_WATER_KG,
  };
  return { estimate, missing: null };
}
