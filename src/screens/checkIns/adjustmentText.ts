import type { UnitSystem, WeeklyAdjustment } from '../../api/generated';
import { formatCount, formatNumber, roundNumber } from '../../utils/numbers';
import { convertFromMetric, formatWeight } from '../../utils/units';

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
    spanDays > 0 && 'weigh-ins at least 14 days apart',
  ].filter(Boolean);
  return `An estimate of what she burns needs ${requirements.join(', and ')}.`;
}

function describeProposal({
  goalFactor,
  isStepLimited,
  target,
}: NonNullable<WeeklyAdjustment['proposal']>): string {
  const percent = Math.round(Math.abs(goalFactor - 1) * 100);
  const aim = percent === 0 ? 'Maintenance' : `A ${percent}% ${goalFactor < 1 ? 'deficit' : 'surplus'}`;
  const kcal = `${formatNumber(target.kcal)} kcal`;
  return isStepLimited
    ? `${aim} is more than 150 kcal away, so this week's step is ${kcal}.`
    : `${aim} gives ${kcal}.`;
}

/** Explains the estimate and the proposal, or what the estimate still needs. */
export function describeAdjustment(
  { estimate, missing, proposal }: WeeklyAdjustment,
  units: UnitSystem,
): string {
  if (!estimate) return missing ? describeMissingData(missing) : '';
  const { meanIntakeKcal, confirmedDayCount, weeklyRateKg, expenditureKcal } = estimate;
  const explanation =
    `She ate ${formatNumber(meanIntakeKcal)} kcal a day over ${confirmedDayCount} fully logged days and ` +
    `${describeWeightChange(weeklyRateKg, units)}, so she burns about ${formatNumber(expenditureKcal)}.`;
  return proposal ? `${explanation} ${describeProposal(proposal)}` : explanation;
}
