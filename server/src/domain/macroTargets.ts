import type { ActivityLevel, Goal } from './enums.js';
import { calculateKcal, type Macros } from './macros.js';

export const MIN_TARGET_KCAL = 1200;
export const MAX_TARGET_KCAL = 10_000;
const MACRO_TOLERANCE = 0.05;
const PROTEIN_G_PER_KG = 2;
const FAT_KCAL_SHARE = 0.25;
const HIGH_PROTEIN_KCAL_SHARE = 0.4;
const UNDERWEIGHT_BMI = 18.5;
/** Absorbs floating-point error, so that 1,980 × 0.85 floors to 1,683. */
const FLOOR_EPSILON = 1e-6;

const GOAL_FACTORS: Record<Goal, number> = { lose: 0.85, maintain: 1, gain: 1.1, recomp: 1 };

export const TARGET_CAUTIONS = [
  'pregnant_or_breastfeeding',
  'underweight',
  'raised_to_minimum',
  'high_protein',
] as const;
export type TargetCaution = (typeof TARGET_CAUTIONS)[number];

export interface TargetValues extends Macros {
  kcal: number;
}

export interface BodyProfile {
  ageYears: number;
  heightCm: number;
  weightKg: number;
  goal: Goal;
  activityLevel: ActivityLevel;
  isPregnantOrBreastfeeding: boolean;
}

export function doMacrosMatchKcal(target: TargetValues): boolean {
  return Math.abs(calculateKcal(target) - target.kcal) <= target.kcal * MACRO_TOLERANCE;
}

/** Mifflin-St Jeor, female. */
function calculateBmr({ weightKg, heightCm, ageYears }: BodyProfile): number {
  return 10 * weightKg + 6.25 * heightCm - 5 * ageYears - 161;
}

/** Why she must not be given a calorie deficit; empty when she may. */
export function listDeficitContraindications(profile: BodyProfile): TargetCaution[] {
  const bmi = profile.weightKg / (profile.heightCm / 100) ** 2;
  const cautions: TargetCaution[] = [];
  if (profile.isPregnantOrBreastfeeding) cautions.push('pregnant_or_breastfeeding');
  if (bmi < UNDERWEIGHT_BMI) cautions.push('underweight');
  return cautions;
}

/** The multiplier from expenditure to target: at least 1 when a deficit is contraindicated. */
export function getGoalFactor(profile: BodyProfile): number {
  const goalFactor = GOAL_FACTORS[profile.goal];
  return listDeficitContraindications(profile).length > 0 ? Math.max(goalFactor, 1) : goalFactor;
}

export function floorKcal(kcal: number): number {
  return Math.floor(kcal + FLOOR_EPSILON);
}

/**
 * Applies the kcal minimum and splits the result into whole grams. Carbs take the remainder;
 * `proteinG` is reduced if it would make that remainder negative.
 */
export function buildTarget(
  profile: BodyProfile,
  request: { kcal: number; proteinG: number; fatKcalShare: number },
): { target: TargetValues; cautions: TargetCaution[] } {
  const kcal = Math.max(request.kcal, MIN_TARGET_KCAL);
  const fatKcal = kcal * request.fatKcalShare;
  const proteinKcal = Math.min(4 * request.proteinG, kcal - fatKcal);
  const cautions = listDeficitContraindications(profile);
  if (request.kcal < MIN_TARGET_KCAL) cautions.push('raised_to_minimum');
  if (proteinKcal > kcal * HIGH_PROTEIN_KCAL_SHARE) cautions.push('high_protein');
  return {
    target: {
      kcal,
      proteinG: Math.round(proteinKcal / 4),
      carbsG: Math.round((kcal - fatKcal - proteinKcal) / 4),
      fatG: Math.round(fatKcal / 9),
    },
    cautions,
  };
}

export function suggestTarget(profile: BodyProfile) {
  const bmrKcal = calculateBmr(profile);
  const goalFactor = getGoalFactor(profile);
  return {
    ...buildTarget(profile, {
      kcal: floorKcal(bmrKcal * profile.activityLevel * goalFactor),
      proteinG: PROTEIN_G_PER_KG * profile.weightKg,
      fatKcalShare: FAT_KCAL_SHARE,
    }),
    bmrKcal: Math.round(bmrKcal),
    activityLevel: profile.activityLevel,
    weightKg: profile.weightKg,
    goalFactor,
  };
}
