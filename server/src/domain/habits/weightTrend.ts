import { addLocalDays, countDaysBetween, type DateRange, listDates, type LocalDate } from '../dates.js';
import { memoize } from '../memoize.js';
import { fitLine } from './lineFit.js';
import { removeOutliers, type WeighIn } from './weightOutliers.js';

const SMOOTHING_FACTOR = 0.1;
export const FIT_DAY_COUNT = 21;
export const MIN_FIT_WEIGH_IN_COUNT = 3;
export const MIN_FIT_SPAN_DAYS = 14;
export const DAILY_POINT_COUNT = 91;
const WEEKLY_POINT_DAY_COUNT = 365;
const MAX_OLDER_POINT_COUNT = 60;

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
      points.push(
        day === gapDays
          ? { date: next.date, weightKg: next.weightKg, trendKg }
          : { date: addLocalDays(previous.date, day), weightKg: null, trendKg },
      );
    }
    previous = next;
  }
  return points;
}

/** Keeps the last `DAILY_POINT_COUNT` daily `points`, one a week up to a year, a bounded number before, and the first. */
export function thinWeightTrend(points: WeightTrendPoint[]): WeightTrendPoint[] {
  const olderStepDays = Math.max(
    7,
    Math.ceil((points.length - WEEKLY_POINT_DAY_COUNT) / MAX_OLDER_POINT_COUNT),
  );
  return points.filter((_, index) => {
    const ageDays = points.length - 1 - index;
    const stepDays = ageDays < WEEKLY_POINT_DAY_COUNT ? 7 : olderStepDays;
    return index === 0 || ageDays < DAILY_POINT_COUNT || ageDays % stepDays === 0;
  });
}

/** The days, ending at `endDate`, over which weight change is estimated. */
export function getFitRange(endDate: LocalDate, dayCount = FIT_DAY_COUNT): DateRange {
  return { from: addLocalDays(endDate, 1 - dayCount), to: endDate };
}

export interface WeightFit {
  weighInCount: number;
  spanDays: number;
  /** The least-squares slope; null with fewer than 2 weigh-ins. */
  slopeKgPerDay: number | null;
  meanKg: number | null;
}

function findMedianWeighIn(weighIns: WeighIn[]): WeighIn | undefined {
  return weighIns.toSorted((first, second) => first.weightKg - second.weightKg)[
    Math.floor(weighIns.length / 2)
  ];
}

/**
 * The weigh-ins of `range` without outliers. Their median is used as the starting weight, so that
 * consecutive outliers at the start of the range are removed too.
 */
export function selectFitWeighIns(weighIns: WeighIn[], { from, to }: DateRange): WeighIn[] {
  const weighInsInRange = weighIns.filter(({ date }) => date >= from && date <= to);
  return removeOutliers(weighInsInRange, findMedianWeighIn(weighInsInRange));
}

/**
 * Memoized, because the Roster fits many members with one `endDate`. `dates` is newest first, and `daysFromEnd`
 * is 0 or negative.
 */
export const getFitCalendar = memoize((endDate) => {
  const range = getFitRange(endDate);
  const dates = listDates(range).reverse();
  return { range, dates, daysFromEnd: new Map(dates.map((date) => [date, countDaysBetween(endDate, date)])) };
});

/** Fits a line to the weigh-ins in `getFitRange(endDate)`, excluding outliers. */
export function fitWeighIns(weighIns: WeighIn[], endDate: LocalDate): WeightFit {
  const { range, daysFromEnd } = getFitCalendar(endDate);
  const points = selectFitWeighIns(weighIns, range).map(({ date, weightKg }) => ({
    x: daysFromEnd.get(date) as number,
    y: weightKg,
  }));
  if (points.length < 2)
    return { weighInCount: points.length, spanDays: 0, slopeKgPerDay: null, meanKg: null };
  const days = points.map(({ x }) => x);
  const { slope, meanY } = fitLine(points);
  return {
    weighInCount: points.length,
    spanDays: Math.max(...days) - Math.min(...days),
    slopeKgPerDay: slope,
    meanKg: meanY,
  };
}

/** Null when the fit has too few weigh-ins, or too short a span, to distinguish change from measurement noise. */
function toWeeklyRateKg({ weighInCount, spanDays, slopeKgPerDay }: WeightFit): number | null {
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
