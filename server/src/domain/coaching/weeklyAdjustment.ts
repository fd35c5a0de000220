import {
  type BodyProfile,
  calculateBmr,
  calculateMaintenanceKcal,
  clampNumber,
  findPregnancyMinimumKcal,
  floorKcal,
  getGoalFactor,
  listDeficitContraindications,
  rescaleTarget,
  type TargetValues,
} from '../nutrition/macroTargets.js';

export const MAX_STEP_KCAL = 150;
export const STEP_DAY_COUNT = 7;
/** The plausible expenditure, as multiples of BMR. */
const PLAUSIBLE_BMR_RATIO = { min: 0.8, max: 2.4 };
const PRESELECTION_TARGET_SHARE = 0.8;

export const IMPLAUSIBILITIES = ['too_low', 'too_high'] as const;
export const PROPOSAL_LIMITS = ['step', 'recent_step', 'minimum', 'no_deficit'] as const;
type ProposalLimit = (typeof PROPOSAL_LIMITS)[number];

/** Whether the check-in preselects a day as fully logged. */
export function isLikelyFullyLogged(kcal: number, targetKcal: number | null): boolean {
  return targetKcal !== null && kcal >= targetKcal * PRESELECTION_TARGET_SHARE;
}

/** Null when `expenditureKcal` is plausible for `profile`. */
export function findImplausibility(
  profile: BodyProfile,
  expenditureKcal: number,
): (typeof IMPLAUSIBILITIES)[number] | null {
  const bmrRatio = expenditureKcal / calculateBmr(profile);
  if (bmrRatio < PLAUSIBLE_BMR_RATIO.min) return 'too_low';
  return bmrRatio > PLAUSIBLE_BMR_RATIO.max ? 'too_high' : null;
}

/** The part of `MAX_STEP_KCAL` that remains after `recentStepsKcal` in `direction`, which is 1, 0 or -1. */
function getRemainingStepKcal(recentStepsKcal: number[], direction: number): number {
  const usedKcal = recentStepsKcal.reduce((sum, stepKcal) => sum + Math.max(0, direction * stepKcal), 0);
  return Math.max(0, MAX_STEP_KCAL - usedKcal);
}

/**
 * The lowest proposal for a `profile` that must not be in a deficit; otherwise 0. It overrides the step,
 * so `expenditureKcal`, which one mistyped log can inflate, counts only up to a step above maintenance.
 */
function calculateNoDeficitKcal(profile: BodyProfile, expenditureKcal: number): number {
  if (listDeficitContraindications(profile).length === 0) return 0;
  const minKcal = findPregnancyMinimumKcal(profile) ?? 0;
  return clampNumber(expenditureKcal, minKcal, calculateMaintenanceKcal(profile) + MAX_STEP_KCAL);
}

/**
 * Moves `current` toward the goal's share of `expenditureKcal`, by at most `MAX_STEP_KCAL` together with
 * `recentStepsKcal`. The safety rules are applied last, so ending a contraindicated deficit can exceed
 * the step. `limit` names the rule that made `target.kcal` differ from `goalKcal`.
 */
export function proposeTarget(
  profile: BodyProfile,
  current: TargetValues,
  expenditureKcal: number,
  recentStepsKcal: number[],
) {
  const goalFactor = getGoalFactor(profile);
  const goalKcal = floorKcal(expenditureKcal * goalFactor);
  const stepKcal = getRemainingStepKcal(recentStepsKcal, Math.sign(goalKcal - current.kcal));
  const steppedKcal = clampNumber(goalKcal, current.kcal - stepKcal, current.kcal + stepKcal);
  const safeKcal = Math.max(steppedKcal, calculateNoDeficitKcal(profile, expenditureKcal));
  const { target, cautions } = rescaleTarget(profile, current, safeKcal);

  function findProposalLimit(): ProposalLimit | null {
    if (target.kcal === goalKcal) return null;
    if (target.kcal > safeKcal) return 'minimum';
    if (safeKcal > steppedKcal) return 'no_deficit';
    return stepKcal < MAX_STEP_KCAL ? 'recent_step' : 'step';
  }
  return { target, cautions, goalFactor, goalKcal, limit: findProposalLimit() };
}
