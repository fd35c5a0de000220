import type { ActivityLevel, Goal } from '../enums.js';
import { forbidsDeficit, type LifeStage } from '../lifeStage.js';
import { calculateKcal, type Macros } from './macros.js';
import { NUTRIENTS } from './mealPlanTolerance.js';

export const MIN_TARGET_KCAL = 1200;
export const MAX_TARGET_KCAL = 10_000;
export const MIN_TARGET_PROTEIN_G = 40;
export const MIN_TARGET_FAT_G = 20;
export const MACRO_KCAL_TOLERANCE = 0.05;
const PROTEIN_G_PER_KG = 2;
const FAT_KCAL_SHARE = 0.25;
export const HIGH_PROTEIN_KCAL_SHARE = 0.4;
export const UNDERWEIGHT_BMI = 18.5;
/** Absorbs floating-point error, so that 1,980 × 0.85 floors to 1,683. */
const FLOOR_EPSILON = 1e-6;

const GOAL_FACTORS: Record<Goal, number> = { lose: 0.85, maintain: 1, gain: 1.1, recomp: 1 };

export const TARGET_CAUTIONS = [
  'pregnant_or_breastfeeding',
  'underweight',
  'raised_to_minimum',
  'high_protein',
  'postpartum',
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
  lifeStage: LifeStage | null;
}

export function toTargetValues({ kcal, proteinG, carbsG, fatG }: TargetValues): TargetValues {
  return { kcal, proteinG, carbsG, fatG };
}

export function areTargetsEqual(first: TargetValues, second: TargetValues): boolean {
  return NUTRIENTS.every((nutrient) => first[nutrient] === second[nutrient]);
}

export function doMacrosMatchKcal(target: TargetValues): boolean {
  return Math.abs(calculateKcal(target) - target.kcal) <= target.kcal * MACRO_KCAL_TOLERANCE;
}

/** Mifflin-St Jeor, female. */
export function calculateBmr({ weightKg, heightCm, ageYears }: BodyProfile): number {
  return 10 * weightKg + 6.25 * heightCm - 5 * ageYears - 161;
}

/** The reasons that rule out a calorie deficit for `profile`. */
export function listDeficitContraindications(profile: BodyProfile): TargetCaution[] {
  const bmi = profile.weightKg / (profile.heightCm / 100) ** 2;
  const cautions: TargetCaution[] = [];
  if (forbidsDeficit(profile.lifeStage)) cautions.push('pregnant_or_breastfeeding');
  if (bmi < UNDERWEIGHT_BMI) cautions.push('underweight');
  return cautions;
}

/** The multiplier from expenditure to target: at least 1 when a deficit is contraindicated. */
export function getGoalFactor(profile: BodyProfile): number {
  const goalFactor = GOAL_FACTORS[profile.goal];
  return listDeficitContraindications(profile).length > 0 ? Math.max(goalFactor, 1) : goalFactor;
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function floorKcal(kcal: number): number {
  return Math.floor(kcal + FLOOR_EPSILON);
}

/**
 * Applies the minimums and splits the result into whole grams. Carbs take the remainder;
 * `proteinG` is reduced if it would make that remainder negative.
 */
function buildTarget(
  profile: BodyProfile,
  request: { kcal: number; proteinG: number; fatKcalShare: number },
): { target: TargetValues; cautions: TargetCaution[] } {
  const kcal = Math.max(request.kcal, MIN_TARGET_KCAL);
  const fatKcal = clampNumber(
    kcal * request.fatKcalShare,
    9 * MIN_TARGET_FAT_G,
    kcal - 4 * MIN_TARGET_PROTEIN_G,
  );
  const proteinKcal = clampNumber(4 * request.proteinG, 4 * MIN_TARGET_PROTEIN_G, kcal - fatKcal);
  const cautions = listDeficitContraindications(profile);
  if (request.kcal < MIN_TARGET_KCAL) cautions.push('raised_to_minimum');
  if (proteinKcal > kcal * HIGH_PROTEIN_KCAL_SHARE) cautions.push('high_protein');
  if (profile.lifeStage === 'postpartum' && kcal < calculateMaintenanceKcal(profile))
    cautions.push('postpartum');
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

/** Moves `current` to `kcal`, keeping its protein and its fat share. */
export function rescaleTarget(profile: BodyProfile, current: TargetValues, kcal: number) {
  return buildTarget(profile, {
    kcal: Math.min(kcal, MAX_TARGET_KCAL),
    proteinG: current.proteinG,
    fatKcalShare: (9 * current.fatG) / current.kcal,
  });
}

export function calculateMaintenanceKcal(profile: BodyProfile): number {
  return floorKcal(calculateBmr(profile) * profile.activityLevel);
}

/** Maintenance while `profile` is pregnant or breastfeeding; otherwise null. */
export function findPregnancyMinimumKcal(profile: BodyProfile): number | null {
  return forbidsDeficit(profile.lifeStage) ? calculateMaintenanceKcal(profile) : null;
}

/** Null unless `current` is below `findPregnancyMinimumKcal(profile)`. */
export function raiseToMaintenance(profile: BodyProfile, current: TargetValues): TargetValues | null {
  const minimumKcal = findPregnancyMinimumKcal(profile);
  if (minimumKcal === null || current.kcal >= minimumKcal) return null;
  return rescaleTarget(profile, current, minimumKcal).target;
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
