import type { LocalDate } from './dates.js';
import {
  type BodyProfile,
  buildTarget,
  floorKcal,
  getGoalFactor,
  listDeficitContraindications,
  MAX_TARGET_KCAL,
  type TargetValues,
} from './macroTargets.js';
import type { WeighIn } from './weightOutliers.js';
import {
  calculateMean,
  fitWeighIns,
  getFitRange,
  MIN_FIT_SPAN_DAYS,
  MIN_FIT_WEIGH_IN_COUNT,
  toWeeklyRateKg,
} from './weightTrend.js';

const KCAL_PER_KG = 7700;
const MIN_CONFIRMED_DAY_COUNT = 12;
const MAX_STEP_KCAL = 150;
const PRESELECTION_TARGET_SHARE = 0.8;

/** Whether the check-in preselects a day as fully logged. */
export function isLikelyFullyLogged(kcal: number, targetKcal: number | null): boolean {
  return targetKcal !== null && kcal >= targetKcal * PRESELECTION_TARGET_SHARE;
}

export interface ExpenditureEstimate {
  expenditureKcal: number;
  meanIntakeKcal: number;
  weeklyRateKg: number;
  confirmedDayCount: number;
}

/** How much more data an estimate needs; 0 where there is enough. */
export interface MissingData {
  confirmedDayCount: number;
  weighInCount: number;
  spanDays: number;
}

/** Estimates daily expenditure from the days and weigh-ins in the 21 days that end at `endDate`. */
export function estimateExpenditure(
  confirmedDays: { date: LocalDate; kcal: number }[],
  weighIns: WeighIn[],
  endDate: LocalDate,
): { estimate: ExpenditureEstimate; missing: null } | { estimate: null; missing: MissingData } {
  const { from, to } = getFitRange(endDate);
  const dailyKcal = confirmedDays.filter(({ date }) => date >= from && date <= to).map(({ kcal }) => kcal);
  const fit = fitWeighIns(weighIns, endDate);
  const weeklyRateKg = toWeeklyRateKg(fit);
  if (weeklyRateKg === null || dailyKcal.length < MIN_CONFIRMED_DAY_COUNT) {
    const missing = {
      confirmedDayCount: Math.max(0, MIN_CONFIRMED_DAY_COUNT - dailyKcal.length),
      weighInCount: Math.max(0, MIN_FIT_WEIGH_IN_COUNT - fit.weighInCount),
      spanDays: Math.max(0, MIN_FIT_SPAN_DAYS - fit.spanDays),
    };
    return { estimate: null, missing };
  }
  const meanIntakeKcal = calculateMean(dailyKcal);
  const estimate = {
    expenditureKcal: Math.round(meanIntakeKcal - (weeklyRateKg / 7) * KCAL_PER_KG),
    meanIntakeKcal: Math.round(meanIntakeKcal),
    weeklyRateKg,
    confirmedDayCount: dailyKcal.length,
  };
  return { estimate, missing: null };
}

/**
 * Moves `current` toward the goal's share of `expenditureKcal` by at most 150 kcal, keeping its protein
 * and its fat share. The safety rules are applied last, so ending a contraindicated deficit can exceed the step.
 */
export function proposeTarget(profile: BodyProfile, current: TargetValues, expenditureKcal: number) {
  const goalFactor = getGoalFactor(profile);
  const goalKcal = floorKcal(expenditureKcal * goalFactor);
  const steppedKcal = Math.min(
    Math.max(goalKcal, current.kcal - MAX_STEP_KCAL),
    current.kcal + MAX_STEP_KCAL,
  );
  const safeKcal =
    listDeficitContraindications(profile).length > 0 ? Math.max(steppedKcal, expenditureKcal) : steppedKcal;
  const { target, cautions } = buildTarget(profile, {
    kcal: Math.min(safeKcal, MAX_TARGET_KCAL),
    proteinG: current.proteinG,
    fatKcalShare: Math.min(1, (9 * current.fatG) / current.kcal),
  });
  const isStepLimited = goalKcal !== target.kcal && Math.abs(target.kcal - current.kcal) === MAX_STEP_KCAL;
  return { target, cautions, goalFactor, isStepLimited };
}
