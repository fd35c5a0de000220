import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import type { Results, WeightGoal } from '../../../api/generated';
import { parseDate } from '../../../utils/dates';
import { LIMITS } from '../../../utils/limits';
import { formatCount } from '../../../utils/numbers';

type ActiveGoal = Extract<WeightGoal, { status: 'active' }>;
type PausedGoal = Extract<WeightGoal, { status: 'paused' }>;

const DAYS_PER_MONTH = 30.44;
/** Beyond this, a projection names only the month. */
const PRECISE_PROJECTION_DAYS = 120;

const countDays = (from: string, to: string) => differenceInCalendarDays(parseDate(to), parseDate(from));

/** `7 weeks`, `14 months`; empty in the first week. */
export function formatElapsedPeriod({ startDate, endDate }: Results): string {
  const dayCount = countDays(startDate, endDate);
  if (dayCount < 7) return '';
  if (dayCount < 26 * 7) return formatCount(Math.floor(dayCount / 7), 'week');
  return formatCount(Math.round(dayCount / DAYS_PER_MONTH), 'month');
}

/** `Around late March`, `Around August`, `Around January 2028`. */
export function formatProjection(projectedDate: string, today: string): string {
  const date = parseDate(projectedDate);
  if (countDays(today, projectedDate) > PRECISE_PROJECTION_DAYS)
    return `Around ${format(date, date.getFullYear() === parseDate(today).getFullYear() ? 'MMMM' : 'MMMM yyyy')}`;
  const prefix = ['early ', 'mid-'][Math.floor((date.getDate() - 1) / 10)] ?? 'late ';
  return `Around ${prefix}${format(date, 'MMMM')}`;
}

const PROJECTION_GAP_TEXTS: Record<NonNullable<ActiveGoal['projectionGap']>, string> = {
  life_stage: "We don't put a date on it during pregnancy or breastfeeding.",
  few_weigh_ins: `A rough date appears once you have recent weigh-ins ${LIMITS.MIN_FIT_SPAN_DAYS} days apart.`,
  not_approaching: 'A rough date appears when your trend is moving toward it. Flat weeks are normal.',
  distant: "It's more than a year away at this pace, too far to put a date on.",
};

const PAUSE_TEXTS: Record<PausedGoal['reason'], string> = {
  pregnancy: 'Your goal is paused, because pregnancy is not a time to lose weight.',
  goal_underweight: "Your goal is paused, because it's below a healthy weight for your height.",
  underweight: "Your goal is paused, because losing more wouldn't be healthy. Please talk to your coach.",
};

export function describeGoal(goal: WeightGoal | null): string {
  if (!goal) return "A goal weight is optional. Your calories stay your coach's call.";
  if (goal.status === 'paused') return PAUSE_TEXTS[goal.reason];
  if (goal.status === 'reached') return 'You reached it. Keep it, set another, or go without.';
  return goal.projectionGap
    ? PROJECTION_GAP_TEXTS[goal.projectionGap]
    : "The date is a cautious guess from your last 3 weeks, and assumes you'll slow down a little. It's not a deadline.";
}
