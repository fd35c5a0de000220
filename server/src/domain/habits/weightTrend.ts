import { addLocalDays, countDaysBetween, type DateRange, type LocalDate } from '../dates.js';
import { removeOutliers, type WeighIn } from './weightOutliers.js';

const SMOOTHING_FACTOR = 0.1;
export const FIT_DAY_COUNT = 21;
export const MIN_FIT_WEIGH_IN_COUNT = 3;
export const MIN_FIT_SPAN_DAYS = 14;

export interface WeightTrendPoint {
  date: LocalDate;
  /** Null on a day without a weigh-in. */
  weightKg: number | null;
  trendKg: number;
}

/**
 * A daily exponential moving average from the first weigh-in to the last, with gaps interpolated.
 * `weighIns` holds one entry per date, oldest first, without outliers.
 */
export function calculateWeightTrend(weighIns: WeighIn[]): WeightTrendPoint[] {
  const [first, ...rest] = weighIns;
  if (!first) return [];
  let previous = first;
  let trendKg = first.weightKg;
  const points: WeightTrendPoint[] = [{ ...first, trendKg }];
  for (const next of rest) {
    const gapDays = countDaysBetween(previous.date, next.date);
    for (let day = 1; day <= gapDays; day++) {
      const interpolatedKg = previous.weightKg + ((next.weightKg - previous.weightKg) * day) / gapDays;
      trendKg += SMOOTHING_FACTOR * (interpolatedKg - trendKg);
      points.push({
        date: addLocalDays(previous.date, day),
        weightKg: day === gapDays ? next.weightKg : null,
        trendKg,
      });
    }
    previous = next;
  }
  return points;
}

/** The 21 days, ending at `endDate`, over which weight change and expenditure are estimated. */
export function getFitRange(endDate: LocalDate): DateRange {
  return { from: addLocalDays(endDate, 1 - FIT_DAY_COUNT), to: endDate };
}

export interface WeightFit {
  weighInCount: number;
  spanDays: number;
  /** The least-squares slope; null with fewer than 2 weigh-ins. */
  slopeKgPerDay: number | null;
  meanKg: number | null;
}

export function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function findMedianWeighIn(weighIns: WeighIn[]): WeighIn | undefined {
  return weighIns.toSorted((first, second) => first.weightKg - second.weightKg)[
    Math.floor(weighIns.length / 2)
  ];
}

/**
 * Fits a line to the weigh-ins in `getFitRange(endDate)`, excluding outliers. Their median is used as the
 * starting weight, so that consecutive outliers at the start of the range are removed too.
 */
export function fitWeighIns(weighIns: WeighIn[], endDate: LocalDate): WeightFit {
  const { from, to } = getFitRange(endDate);
  const weighInsInRange = weighIns.filter(({ date }) => date >= from && date <= to);
  const points = removeOutliers(weighInsInRange, findMedianWeighIn(weighInsInRange)).map(
    ({ date, weightKg }) => ({ day: countDaysBetween(from, date), weightKg }),
  );
  if (points.length < 2)
    return { weighInCount: points.length, spanDays: 0, slopeKgPerDay: null, meanKg: null };
  const days = points.map(({ day }) => day);
  const meanDay = calculateMean(days);
  const covariance = calculateMean(points.map(({ day, weightKg }) => (day - meanDay) * weightKg));
  const variance = calculateMean(days.map((day) => (day - meanDay) ** 2));
  return {
    weighInCount: points.length,
    spanDays: Math.max(...days) - Math.min(...days),
    slopeKgPerDay: covariance / variance,
    meanKg: calculateMean(points.map(({ weightKg }) => weightKg)),
  };
}

/** Null when the fit has too few weigh-ins, or too short a span, to distinguish change from measurement noise. */
export function toWeeklyRateKg({ weighInCount, spanDays, slopeKgPerDay }: WeightFit): number | null {
  const isReliable = weighInCount >= MIN_FIT_WEIGH_IN_COUNT && spanDays >= MIN_FIT_SPAN_DAYS;
  return isReliable && slopeKgPerDay !== null ? slopeKgPerDay * 7 : null;
}

export function calculateWeeklyRateKg(weighIns: WeighIn[], endDate: LocalDate): number | null {
  return toWeeklyRateKg(fitWeighIns(weighIns, endDate));
}

/** The weekly rate as a percentage of the mean weight. */
export function calculateWeeklyRatePercent(weighIns: WeighIn[], endDate: LocalDate): number | null {
  const fit = fitWeighIns(weighIns, endDate);
  const weeklyRateKg = toWeeklyRateKg(fit);
  return weeklyRateKg !== null && fit.meanKg ? (100 * weeklyRateKg) / fit.meanKg : null;
}
