/** Labels round each macro, so their sum can exceed the food's weight by a little. */
export const MACRO_WEIGHT_TOLERANCE = { factor: 1.05, grams: 1 };

export interface Macros {
  proteinG: number;
  carbsG: number;
  fatG: number;
}

export function calculateKcal({ proteinG, carbsG, fatG }: Macros): number {
  return 4 * proteinG + 4 * carbsG + 9 * fatG;
}

export function doMacrosFitWeight({ proteinG, carbsG, fatG }: Macros, grams: number): boolean {
  return proteinG + carbsG + fatG <= grams * MACRO_WEIGHT_TOLERANCE.factor + MACRO_WEIGHT_TOLERANCE.grams;
}
