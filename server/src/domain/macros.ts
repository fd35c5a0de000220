export interface Macros {
  proteinG: number;
  carbsG: number;
  fatG: number;
}

export function calculateKcal({ proteinG, carbsG, fatG }: Macros): number {
  return 4 * proteinG + 4 * carbsG + 9 * fatG;
}

/** Labels round each macro, so their sum can exceed the food's weight by a little. */
export function doMacrosFitWeight({ proteinG, carbsG, fatG }: Macros, grams: number): boolean {
  return proteinG + carbsG + fatG <= grams * 1.05 + 1;
}
