import { addLocalDays, countDaysBetween, type DateRange } from '../dates.js';
import { calculateMean, fitLine, type Point } from '../habits/lineFit.js';
import type { WeighIn } from '../habits/weightOutliers.js';

/** In days after a period's first day. */
const WINDOWS = { before: [-12, -5], around: [-2, 2], after: [5, 12] } as const;
const MIN_WEIGH_INS_PER_WINDOW = 2;
const MIN_PERIOD_COUNT = 2;
const MAX_PERIOD_COUNT = 6;
/** A smaller change is within the noise of a scale. */
const MIN_CHANGE_KG = 0.3;
/** The share of periods that must agree on the direction of a change. */
const MIN_AGREEING_SHARE = 2 / 3;

/** The mean weight around `period`, less the line through the weeks on both sides. Null with too few weigh-ins. */
function measureChangeKg(weighIns: WeighIn[], period: DateRange): number | null {
  function selectPoints([firstDay, lastDay]: readonly [number, number]): Point[] {
    const [from, to] = [addLocalDays(period.from, firstDay), addLocalDays(period.from, lastDay)];
    return weighIns
      .filter(({ date }) => date >= from && date <= to)
      .map(({ date, weightKg }) => ({ x: countDaysBetween(period.from, date), y: weightKg }));
  }
  const before = selectPoints(WINDOWS.before);
  const around = selectPoints(WINDOWS.around);
  const after = selectPoints(WINDOWS.after);
  if (Math.min(before.length, around.length, after.length) < MIN_WEIGH_INS_PER_WINDOW) return null;
  return calculateMean(around.map(fitLine([...before, ...after]).calculateResidual));
}

/**
 * How weight usually differs around the latest `periods`; `changeKg` is 0 without a consistent change.
 * Null until enough periods have `weighIns`, which must be free of outliers, on both sides.
 */
export function findWeightPattern(weighIns: WeighIn[], periods: DateRange[]) {
  const changesKg = periods
    .flatMap((period) => measureChangeKg(weighIns, period) ?? [])
    .slice(-MAX_PERIOD_COUNT);
  const periodCount = changesKg.length;
  if (periodCount < MIN_PERIOD_COUNT) return null;
  const meanKg = calculateMean(changesKg);
  const agreeingCount = changesKg.filter((changeKg) => Math.sign(changeKg) === Math.sign(meanKg)).length;
  const isConsistent = Math.abs(meanKg) >= MIN_CHANGE_KG && agreeingCount / periodCount >= MIN_AGREEING_SHARE;
  return { changeKg: isConsistent ? meanKg : 0, periodCount };
}
