import { daysInWeek } from 'date-fns/constants';

import type { UnitSystem, WeeklyAdjustment } from '../../../api/generated';
import { LIMITS } from '../../../utils/limits';
import { formatCount, formatNumber, roundNumber } from '../../../utils/numbers';
import { convertFromMetric, formatWeight } from '../../../utils/units';

/** In simulation, the median error is under 100 kcal from this many weeks on. */
const SETTLED_WEEK_COUNT = 5;

function describeWeightChange(weeklyRateKg: number, units: UnitSystem): string {
  if (roundNumber(convertFromMetric('weight', weeklyRateKg, units), 1) === 0) return 'held her weight';
  return `${weeklyRateKg < 0 ? 'lost' : 'gained'} ${formatWeight(Math.abs(weeklyRateKg), units)} a week`;
}

function describeMissingData({
  confirmedDayCount,
  weighInCount,
  spanDays,
}: NonNullable<WeeklyAdjustment['missing']>) {
  const requirements = [
    confirmedDayCount > 0 && formatCount(confirmedDayCount, 'more fully logged day'),
    weighInCount > 0 && formatCount(weighInCount, 'more weigh-in'),
    spanDays > 0 && `weigh-ins at least ${LIMITS.MIN_FIT_SPAN_DAYS} days apart`,
  ].filter(Boolean);
  return `An estimate of what she burns needs ${requirements.join(', and ')}.`;
}

function describeProposal({
  goalFactor,
  goalKcal,
  limit,
  target,
}: NonNullable<WeeklyAdjustment['proposal']>): string {
  const percent = Math.round(Math.abs(goalFactor - 1) * 100);
  const aim = percent === 0 ? 'Maintenance' : `A ${percent}% ${goalFactor < 1 ? 'deficit' : 'surplus'}`;
  const goal = `${aim} gives ${formatNumber(goalKcal)} kcal`;
  const kcal = formatNumber(target.kcal);
  switch (limit) {
    case null:
      return `${goal}.`;
    case 'step':
      return `${goal}. That is more than ${LIMITS.MAX_STEP_KCAL} away, so this week's step is ${kcal}.`;
    case 'recent_step':
      return `${goal}. Check-ins move her target by at most ${LIMITS.MAX_STEP_KCAL} in ${LIMITS.STEP_DAY_COUNT} days, and one already has, so the proposal is ${kcal}.`;
    case 'minimum':
      return `${goal}. That is under the minimum, so the proposal is ${kcal}.`;
    case 'no_deficit':
      return `${goal}. She shouldn't be in a deficit, so the proposal is ${kcal}.`;
  }
}

const IMPLAUSIBILITY_TEXTS = {
  too_low:
    'That would mean she burns far less than is likely, so there is no proposal. Check for unlogged food or a mistaken weigh-in.',
  too_high:
    'That would mean she burns far more than is likely, so there is no proposal. Check for a mistaken weigh-in or food log.',
};

/** Explains the estimate and the proposal, or why there is none. */
export function describeAdjustment(
  { estimate, missing, implausibility, proposal }: WeeklyAdjustment,
  units: UnitSystem,
): string {
  if (!estimate) return missing ? describeMissingData(missing) : '';
  const { meanIntakeKcal, confirmedDayCount, weeklyRateKg, expenditureKcal, excludesPeriodWater } = estimate;
  const facts =
    `She ate ${formatNumber(meanIntakeKcal)} kcal a day over ${confirmedDayCount} fully logged days and ` +
    describeWeightChange(weeklyRateKg, units) +
    (excludesPeriodWater ? ', leaving out the water around her period' : '');
  if (implausibility) return `${facts}. ${IMPLAUSIBILITY_TEXTS[implausibility]}`;
  const explanation = `${facts}, so she burns about ${formatNumber(expenditureKcal)}.`;
  return proposal ? `${explanation} ${describeProposal(proposal)}` : explanation;
}

export function describeEstimateRange(dayCount: number): string {
  const weekCount = dayCount / daysInWeek;
  return weekCount < SETTLED_WEEK_COUNT
    ? `From only ${weekCount} weeks of logs, so it is rough: a few days of water can move it a lot.`
    : `From her last ${weekCount} weeks of logs.`;
}
