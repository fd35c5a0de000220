export interface Macros {
  proteinG: number;
  carbsG: number;
  fatG: number;
}

export function calculateKcal({ proteinG, carbsG, fatG }: Macros): number {
  return 4 * proteinG + 4 * carbsG + 9 * fatG;
}
