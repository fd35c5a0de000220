import type { FoodItem } from '../api/generated';
import { calculateKcal, doMacrosFitWeight, sumMacros, type Macros } from './macros';
import { formatNumber, roundNumber } from './numbers';

export type Nutrients = Macros & Pick<FoodItem, 'kcalWithoutMacros' | 'fiberG'>;

export function calculateTotalKcal(nutrients: Nutrients): number {
  return calculateKcal(nutrients) + nutrients.kcalWithoutMacros;
}

/** `520 kcal`. */
export function formatTotalKcal(nutrients: Nutrients): string {
  return `${formatNumber(calculateTotalKcal(nutrients))} kcal`;
}

/** When true, the macros of `nutrients` are lower bounds. */
export function hasUnknownMacros({ kcalWithoutMacros }: Nutrients): boolean {
  return kcalWithoutMacros > 0;
}

export function isCaloriesOnly(nutrients: Nutrients): boolean {
  return hasUnknownMacros(nutrients) && calculateKcal(nutrients) === 0;
}

/** The fiber of those `items` that state it. */
export function sumKnownFiber(items: readonly Nutrients[]): number {
  return items.reduce((sum, { fiberG }) => sum + (fiberG ?? 0), 0);
}

/** `fiberG` of the sum is null unless every item states it. */
export function sumNutrients(items: readonly Nutrients[]): Nutrients {
  return {
    ...sumMacros(items),
    kcalWithoutMacros: items.reduce((sum, item) => sum + item.kcalWithoutMacros, 0),
    fiberG: items.every(({ fiberG }) => fiberG !== null) ? sumKnownFiber(items) : null,
  };
}

function mapAmounts<Item extends FoodItem>(item: Item, mapAmount: (amount: number) => number): Item {
  return {
    ...item,
    grams: item.grams && mapAmount(item.grams),
    quantity: item.quantity && mapAmount(item.quantity),
    proteinG: mapAmount(item.proteinG),
    carbsG: mapAmount(item.carbsG),
    fatG: mapAmount(item.fatG),
    kcalWithoutMacros: mapAmount(item.kcalWithoutMacros),
    fiberG: item.fiberG && mapAmount(item.fiberG),
  };
}

export function scaleItem<Item extends FoodItem>(item: Item, factor: number): Item {
  return mapAmounts(item, (amount) => amount * factor);
}

/**
 * The `FoodItem` fields of `item`, rounded for storage. Scaling multiplies a label's rounding error,
 * so a weight that the server would refuse as lighter than the macros is omitted.
 */
export function toStoredItem(item: FoodItem): FoodItem {
  const rounded = mapAmounts(item, (amount) => roundNumber(amount, 3));
  const { name, grams, quantity, unit, proteinG, carbsG, fatG, kcalWithoutMacros, fiberG } = rounded;
  return {
    name,
    grams: grams && doMacrosFitWeight(rounded, grams) ? grams : null,
    quantity: quantity || null,
    unit: quantity ? unit : null,
    proteinG,
    carbsG,
    fatG,
    kcalWithoutMacros,
    fiberG,
  };
}
