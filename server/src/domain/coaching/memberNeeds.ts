import type { MemberStatus } from '../enums.js';
import type { LifeStage } from '../lifeStage.js';

const PLAN_ENDING_DAYS = 3;
const NO_LOGS_DAYS = 3;
const ADHERENCE_DROP_POINTS = 20;
const LOW_ADHERENCE_PERCENT = 50;
const FAST_LOSS_PERCENT_PER_WEEK = 1;

/** A reason why a member needs the coach's attention. */
export type MemberNeed =
  | { reason: 'pregnancy_review'; since: Date; lifeStage: LifeStage }
  | { reason: 'pain_report'; since: Date; exerciseName: string }
  | { reason: 'unanswered_message'; since: Date }
  | { reason: 'check_in_waiting'; since: Date; checkInId: string }
  | { reason: 'review_waiting'; since: Date; reviewCount: number }
  | { reason: 'plan_to_confirm' }
  | { reason: 'fast_weight_loss'; percentPerWeek: number }
  | { reason: 'plan_ending'; plan: 'meals' | 'workouts' | 'both'; daysLeft: number | null }
  | { reason: 'no_logs'; dayCount: number | null }
  | { reason: 'adherence_drop'; pointCount: number }
  | { reason: 'low_adherence'; percent: number }
  | { reason: 'payment_grace' };

/** Most urgent first: safety, the daily reply, declining engagement, then routine work. */
const REASON_ORDER: MemberNeed['reason'][] = [
  'pregnancy_review',
  'pain_report',
  'unanswered_message',
  'fast_weight_loss',
  'no_logs',
  'adherence_drop',
  'low_adherence',
  'check_in_waiting',
  'review_waiting',
  'plan_to_confirm',
  'plan_ending',
  'payment_grace',
];

const getUrgencyRank = (need?: MemberNeed) =>
  need ? REASON_ORDER.indexOf(need.reason) : REASON_ORDER.length;

export interface MemberSignals {
  status: MemberStatus;
  isInGrace: boolean;
  isAwaitingConfirmation: boolean;
  pregnancyWaitingSince: Date | null;
  lifeStage: LifeStage | null;
  /** The oldest unresolved pain report. */
  painWaitingSince: Date | null;
  painfulExerciseName: string | null;
  messageWaitingSince: Date | null;
  checkInWaitingSince: Date | null;
  waitingCheckInId: string | null;
  reviewWaitingSince: Date | null;
  pendingReviewCount: number;
  /** Days from the member's local date to the last planned date: negative if that is past, null without a plan. */
  mealDaysLeft: number | null;
  programDaysLeft: number | null;
  /** Days since the latest of: a log, the activation, a paused day. Null when none is known. */
  inactiveDayCount: number | null;
  adherencePercent: number | null;
  previousAdherencePercent: number | null;
  /** Weekly change as a percentage of the mean weight; negative for a loss. */
  weeklyRatePercent: number | null;
}

/** A missing plan sorts first. */
function getFirstEndingPlan({ mealDaysLeft, programDaysLeft }: MemberSignals) {
  if (mealDaysLeft === programDaysLeft) return { plan: 'both', daysLeft: mealDaysLeft } as const;
  return mealDaysLeft === null || (programDaysLeft !== null && mealDaysLeft < programDaysLeft)
    ? ({ plan: 'meals', daysLeft: mealDaysLeft } as const)
    : ({ plan: 'workouts', daysLeft: programDaysLeft } as const);
}

function findPlanEnding(signals: MemberSignals): MemberNeed | undefined {
  const { plan, daysLeft } = getFirstEndingPlan(signals);
  return daysLeft === null || daysLeft <= PLAN_ENDING_DAYS
    ? { reason: 'plan_ending', plan, daysLeft }
    : undefined;
}

function findAdherenceNeed(signals: MemberSignals): MemberNeed | undefined {
  const { adherencePercent: percent, previousAdherencePercent: previousPercent } = signals;
  if (percent === null || previousPercent === null) return undefined;
  const pointCount = previousPercent - percent;
  if (pointCount >= ADHERENCE_DROP_POINTS) return { reason: 'adherence_drop', pointCount };
  const isSteadilyLow = Math.max(percent, previousPercent) < LOW_ADHERENCE_PERCENT;
  return isSteadilyLow ? { reason: 'low_adherence', percent } : undefined;
}

function listActivityNeeds(signals: MemberSignals): MemberNeed[] {
  const { weeklyRatePercent, inactiveDayCount } = signals;
  const needs: MemberNeed[] = [];
  if (weeklyRatePercent !== null && -weeklyRatePercent > FAST_LOSS_PERCENT_PER_WEEK) {
    needs.push({ reason: 'fast_weight_loss', percentPerWeek: -weeklyRatePercent });
  }
  const planEnding = findPlanEnding(signals);
  if (planEnding) needs.push(planEnding);
  if (inactiveDayCount === null || inactiveDayCount >= NO_LOGS_DAYS) {
    needs.push({ reason: 'no_logs', dayCount: inactiveDayCount });
  }
  const adherenceNeed = findAdherenceNeed(signals);
  if (adherenceNeed) needs.push(adherenceNeed);
  return needs;
}

/** In `REASON_ORDER`. A lapsed member has none. */
export function listMemberNeeds(signals: MemberSignals): MemberNeed[] {
  if (signals.status === 'lapsed') return [];
  const { messageWaitingSince, checkInWaitingSince, waitingCheckInId, reviewWaitingSince } = signals;
  const needs: MemberNeed[] = [];
  if (signals.pregnancyWaitingSince && signals.lifeStage) {
    needs.push({
      reason: 'pregnancy_review',
      since: signals.pregnancyWaitingSince,
      lifeStage: signals.lifeStage,
    });
  }
  if (signals.painWaitingSince && signals.painfulExerciseName) {
    needs.push({
      reason: 'pain_report',
      since: signals.painWaitingSince,
      exerciseName: signals.painfulExerciseName,
    });
  }
  if (messageWaitingSince) needs.push({ reason: 'unanswered_message', since: messageWaitingSince });
  if (checkInWaitingSince && waitingCheckInId) {
    needs.push({ reason: 'check_in_waiting', since: checkInWaitingSince, checkInId: waitingCheckInId });
  }
  if (reviewWaitingSince) {
    needs.push({
      reason: 'review_waiting',
      since: reviewWaitingSince,
      reviewCount: signals.pendingReviewCount,
    });
  }
  if (signals.isAwaitingConfirmation) needs.push({ reason: 'plan_to_confirm' });
  if (signals.status === 'active') needs.push(...listActivityNeeds(signals));
  if (signals.isInGrace) needs.push({ reason: 'payment_grace' });
  return needs.sort((first, second) => getUrgencyRank(first) - getUrgencyRank(second));
}

const getWaitStart = (need?: MemberNeed) => (need && 'since' in need ? need.since.getTime() : 0);

/** Orders by the most urgent reason, then the longest wait, then the number of reasons. */
export function compareNeeds(first: MemberNeed[], second: MemberNeed[]): number {
  return (
    getUrgencyRank(first[0]) - getUrgencyRank(second[0]) ||
    getWaitStart(first[0]) - getWaitStart(second[0]) ||
    second.length - first.length
  );
}
