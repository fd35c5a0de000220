import type { Macros } from './macros.js';

export interface NutrientTotals extends Macros {
  kcal: number;
}

export const NUTRIENTS = ['kcal', 'proteinG', 'carbsG', 'fatG'] as const;
export type Nutrient = (typeof NUTRIENTS)[number];

/** The largest deviation from the target, as a fraction of it, at which a day is still on target. */
export const TOLERANCES: Record<Nutrient, number> = { kcal: 0.05, proteinG: 0.1, carbsG: 0.2, fatG: 0.2 };

export interface TargetMiss {
  nutrient: Nutrient;
  /** Planned minus target, in the nutrient's unit. */
  difference: number;
}

/** Lists the nutrients for which `totals` is outside the tolerance around `target`. */
export function findTargetMisses(totals: NutrientTotals, target: NutrientTotals): TargetMiss[] {
  return NUTRIENTS.filter(
    (nutrient) => Math.abs(totals[nutrient] - target[nutrient]) > target[nutrient] * TOLERANCES[nutrient],
  ).map((nutrient) => ({ nutrient, difference: Math.round(totals[nutrient] - target[nutrient]) }));
}
