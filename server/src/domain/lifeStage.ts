/**
 * `postpartum` excludes breastfeeding. `pregnant_or_breastfeeding` is an answer that predates the other
 * values, and has the rules of both.
 */
export const LIFE_STAGES = [
  'regular_cycles',
  'hormonal_contraception',
  'pregnant',
  'breastfeeding',
  'postpartum',
  'perimenopause',
  'postmenopause',
  'pregnant_or_breastfeeding',
] as const;
export type LifeStage = (typeof LIFE_STAGES)[number];

export const NO_DEFICIT_STAGES: LifeStage[] = ['pregnant', 'breastfeeding', 'pregnant_or_breastfeeding'];

export function isPossiblyPregnant(lifeStage: LifeStage | null): boolean {
  return lifeStage === 'pregnant' || lifeStage === 'pregnant_or_breastfeeding';
}

export function forbidsDeficit(lifeStage: LifeStage | null): boolean {
  return lifeStage !== null && NO_DEFICIT_STAGES.includes(lifeStage);
}

export function forbidsPregnancyRiskFoods(lifeStage: LifeStage | null): boolean {
  return isPossiblyPregnant(lifeStage);
}

export function requiresPregnancyExercises(lifeStage: LifeStage | null): boolean {
  return isPossiblyPregnant(lifeStage);
}

/** Covers a goal weight below the current weight, and any projection of weight. */
export function forbidsLossGoal(lifeStage: LifeStage | null): boolean {
  return isPossiblyPregnant(lifeStage);
}
