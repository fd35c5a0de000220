import type { LatestLog, MemberNeed, UnitSystem } from '../../../api/generated';
import { getOptionLabel, type IconName } from '../../../components';
import type { Tone } from '../../../theme';
import { formatElapsedTime } from '../../../utils/dates';
import { formatHabitValue, HABIT_NAMES } from '../../../utils/habits';
import { formatCount, formatNumber } from '../../../utils/numbers';
import { LIFE_STAGE_OPTIONS } from '../../onboarding/lifeStageOptions';

export const NEED_STYLES: Record<MemberNeed['reason'], { icon: IconName; tone: Tone }> = {
  pregnancy_review: { icon: 'heart', tone: 'error' },
  pain_report: { icon: 'bandage', tone: 'error' },
  unanswered_message: { icon: 'chatbubble', tone: 'error' },
  check_in_waiting: { icon: 'clipboard', tone: 'blue' },
  review_waiting: { icon: 'videocam', tone: 'amber' },
  plan_to_confirm: { icon: 'sparkles', tone: 'violet' },
  fast_weight_loss: { icon: 'trending-down', tone: 'error' },
  plan_ending: { icon: 'calendar', tone: 'amber' },
  no_logs: { icon: 'moon', tone: 'amber' },
  adherence_drop: { icon: 'pulse', tone: 'amber' },
  low_adherence: { icon: 'pulse', tone: 'amber' },
  payment_grace: { icon: 'card', tone: 'amber' },
};

const PLAN_NAMES = { meals: 'Meal plan', workouts: 'Workout plan', both: 'Plan' };

function describePlanEnding({ plan, daysLeft }: Extract<MemberNeed, { reason: 'plan_ending' }>): string {
  const name = PLAN_NAMES[plan];
  if (daysLeft === null) return `No ${name.toLowerCase()} yet`;
  if (daysLeft < 0) return `${name} has run out`;
  return `${name} ends ${['today', 'tomorrow'][daysLeft] ?? `in ${daysLeft} days`}`;
}

export function describeNeed(need: MemberNeed): string {
  switch (need.reason) {
    case 'pregnancy_review':
      return getOptionLabel(LIFE_STAGE_OPTIONS, need.lifeStage);
    case 'pain_report':
      return `${need.exerciseName} hurts`;
    case 'unanswered_message':
      return `Waiting ${formatElapsedTime(need.since)} for a reply`;
    case 'check_in_waiting':
      return 'Check-in to answer';
    case 'review_waiting':
      return `${formatCount(need.reviewCount, 'review')} waiting`;
    case 'plan_to_confirm':
      return 'Plan to confirm';
    case 'fast_weight_loss':
      return `Losing ${formatNumber(need.percentPerWeek, 1)}% of her weight a week`;
    case 'plan_ending':
      return describePlanEnding(need);
    case 'no_logs':
      return need.dayCount === null ? 'No logs yet' : `No logs for ${need.dayCount} days`;
    case 'adherence_drop':
      return `Adherence down ${need.pointCount} points`;
    case 'low_adherence':
      return 'Low adherence for 2 weeks';
    case 'payment_grace':
      return 'Payment overdue';
  }
}

/** `Logged today · Water 500 ml`. */
export function describeLatestLog(log: LatestLog, units: UnitSystem): string {
  const day = ['today', 'yesterday'][log.daysAgo] ?? `${log.daysAgo} days ago`;
  const subject =
    log.kind === 'habit'
      ? `${HABIT_NAMES[log.habitKey]} ${formatHabitValue(log.habitKey, log.value, units)}`
      : log.name;
  return `Logged ${day} · ${subject}`;
}

export function getAdherenceTone(percent: number | null): Tone {
  if (percent === null) return 'muted';
  if (percent >= 80) return 'primary';
  return percent >= 50 ? 'amber' : 'error';
}

export function formatAdherence(percent: number | null): string {
  return percent === null ? '—' : `${percent}%`;
}
