import { LIMITS } from './limits';
import { formatNumber, roundNumber } from './numbers';

export interface Macros {
  proteinG: number;
  carbsG: number;
  fatG: number;
}

export function calculateKcal({ proteinG, carbsG, fatG }: Macros): number {
  return 4 * proteinG + 4 * carbsG + 9 * fatG;
}

export function doMacrosFitWeight({ proteinG, carbsG, fatG }: Macros, grams: number): boolean {
  return (
    proteinG + carbsG + fatG <=
    grams * LIMITS.MACRO_WEIGHT_TOLERANCE_FACTOR + LIMITS.MACRO_WEIGHT_TOLERANCE_GRAMS
  );
}

export function doMacrosMatchKcal(target: Macros & { kcal: number }): boolean {
  return Math.abs(calculateKcal(target) - target.kcal) <= target.kcal * LIMITS.MACRO_KCAL_TOLERANCE;
}

/** `520 kcal`. */
export function formatKcal(macros: Macros): string {
  return `${formatNumber(calculateKcal(macros))} kcal`;
}

/** `P 46 · C 57 · F 12`. */
export function formatMacros({ proteinG, carbsG, fatG }: Macros): string {
  return `P ${formatNumber(proteinG)} · C ${formatNumber(carbsG)} · F ${formatNumber(fatG)}`;
}

export function scaleMacros({ proteinG, carbsG, fatG }: Macros, factor: number, fractionDigits = 2): Macros {
  return {
    proteinG: roundNumber(proteinG * factor, fractionDigits),
    carbsG: roundNumber(carbsG * factor, fractionDigits),
    fatG: roundNumber(fatG * factor, fractionDigits),
  };
}

/** `scaleMacros` for a planned or eaten meal, with its fiber if that is known. */
export function scalePortion(
  portion: Macros & { fiberG?: number | null },
  factor: number,
  fractionDigits = 2,
) {
  const fiberG = portion.fiberG ?? null;
  return {
    ...scaleMacros(portion, factor, fractionDigits),
    fiberG: fiberG && roundNumber(fiberG * factor, fractionDigits),
  };
}

export function sumMacros(items: readonly Macros[]): Macros {
  return items.reduce(
    (total, item) => ({
      proteinG: total.proteinG + item.proteinG,
      carbsG: total.carbsG + item.carbsG,
      fatG: total.fatG + item.fatG,
    }),
    { proteinG: 0, carbsG: 0, fatG: 0 },
  );
}
