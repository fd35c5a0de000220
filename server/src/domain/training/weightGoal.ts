import { addLocalDays, type LocalDate } from '../dates.js';
import { forbidsDeficit, forbidsLossGoal, type LifeStage } from '../lifeStage.js';
import { clampNumber, UNDERWEIGHT_BMI } from '../nutrition/macroTargets.js';

export const GOAL_PAUSE_REASONS = ['pregnancy', 'goal_underweight', 'underweight'] as const;
export const PROJECTION_GAPS = ['life_stage', 'few_weigh_ins', 'not_approaching', 'distant'] as const;

/** A projection assumes at most this share of body weight a week, whatever the measured rate. */
const MAX_WEEKLY_SHARE = 0.0075;
/** Weight change slows over time, so a projection uses this share of the rate. */
const SLOWING_FACTOR = 0.75;
const MIN_WEEKLY_RATE_KG = 0.05;
const MAX_PROJECTION_WEEKS = 52;

interface WeightGoal {
  goalKg: number;
  baselineKg: number;
}

export interface GoalContext {
  currentKg: number;
  heightCm: number;
  lifeStage: LifeStage | null;
  weeklyRateKg: number | null;
}

/** Progress counts from `startKg` when the member has moved from it toward `goalKg`, and otherwise from `currentKg`. */
export function chooseBaselineKg(goalKg: number, startKg: number, currentKg: number): number {
  return (startKg - currentKg) * (currentKg - goalKg) > 0 ? startKg : currentKg;
}

/** The safety rule that `goal` breaks. It is checked on save and on each read, since `context` changes. */
export function findGoalPauseReason(
  { goalKg, baselineKg }: WeightGoal,
  { currentKg, heightCm, lifeStage }: GoalContext,
): (typeof GOAL_PAUSE_REASONS)[number] | null {
  const minGoalKg = UNDERWEIGHT_BMI * (heightCm / 100) ** 2;
  if (forbidsLossGoal(lifeStage) && goalKg < Math.max(baselineKg, currentKg)) return 'pregnancy';
  if (goalKg < minGoalKg) return 'goal_underweight';
  return goalKg < baselineKg && currentKg < minGoalKg ? 'underweight' : null;
}

function projectDate(
  goalKg: number,
  { currentKg, lifeStage, weeklyRateKg }: GoalContext,
  today: LocalDate,
): { projectedDate: LocalDate } | { projectionGap: (typeof PROJECTION_GAPS)[number] } {
  const remainingKg = goalKg - currentKg;
  if (forbidsLossGoal(lifeStage) || (remainingKg < 0 && forbidsDeficit(lifeStage)))
    return { projectionGap: 'life_stage' };
  if (weeklyRateKg === null) return { projectionGap: 'few_weigh_ins' };
  const approachRateKg = Math.min(weeklyRateKg * Math.sign(remainingKg), currentKg * MAX_WEEKLY_SHARE);
  if (approachRateKg < MIN_WEEKLY_RATE_KG) return { projectionGap: 'not_approaching' };
  const weekCount = Math.abs(remainingKg) / (approachRateKg * SLOWING_FACTOR);
  if (weekCount > MAX_PROJECTION_WEEKS) return { projectionGap: 'distant' };
  return { projectedDate: addLocalDays(today, Math.ceil(weekCount * 7)) };
}

/** A paused goal omits `goalKg`, so that no screen can show an unsafe one. */
export function evaluateGoal(goal: WeightGoal, context: GoalContext, today: LocalDate) {
  const reason = findGoalPauseReason(goal, context);
  if (reason) return { status: 'paused' as const, reason };
  const { goalKg, baselineKg } = goal;
  const progress = goalKg === baselineKg ? 1 : (context.currentKg - baselineKg) / (goalKg - baselineKg);
  if (progress >= 1) return { status: 'reached' as const, goalKg };
  return {
    status: 'active' as const,
    goalKg,
    progress: clampNumber(progress, 0, 1),
    ...projectDate(goalKg, context, today),
  };
}
