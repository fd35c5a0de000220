import type { FoodItem } from '../../../api/generated';
import {
  formatTotalKcal,
  hasUnknownMacros,
  isCaloriesOnly,
  sumKnownFiber,
  type Nutrients,
} from '../../../utils/foodItems';
import { formatMacros } from '../../../utils/macros';
import { formatNumber, roundNumber } from '../../../utils/numbers';
import { formatQuantity, type UnitSystem } from '../../../utils/units';

const MAX_UNBROKEN_LENGTH = 16;
const FRACTIONS: Record<number, string> = { 0.25: '¼', 0.5: '½', 0.75: '¾' };
const UNCOUNTED_UNIT =
  /\b(g|ml|oz|lb|tbsp|tsp|small|medium|large|regular|thin|thick|whole|miniature|size|individual|\w*[^s]s)$/i;

function pluralizeUnit(unit: string): string {
  // The noun precedes any qualifier: `piece, medium pizza`.
  const [noun = unit] = unit.split(/,| \(/);
  if (UNCOUNTED_UNIT.test(noun) || !/[a-z]$/i.test(noun)) return unit;
  const stem = noun.replace(/([^aeiou])y$/, '$1ie').replace(/([al])f$/, '$1ve');
  return `${stem}${/(ch|sh|ss|x|[at]to)$/.test(stem) ? 'es' : 's'}${unit.slice(noun.length)}`.replace(
    /^can or /,
    'cans or ',
  );
}

/** `2 eggs`, `½ cup`, `150 g`. */
export function formatServing(quantity: number, unit: string): string {
  const rounded = roundNumber(quantity, 2);
  return `${FRACTIONS[rounded] ?? rounded} ${rounded > 1 ? pluralizeUnit(unit) : unit}`;
}

/** Null for a food that was logged without an amount. */
export function formatAmount({ quantity, unit, grams }: FoodItem, units: UnitSystem): string | null {
  if (quantity && unit) return formatServing(quantity, unit);
  return grams ? formatQuantity('foodMass', grams, units) : null;
}

/** Joins `parts` with middle dots, so that a line breaks between parts and not inside a short one. */
export function joinLabelParts(parts: (string | null | false)[]): string {
  return parts
    .flatMap((part) => part || [])
    .map((part) => (part.length <= MAX_UNBROKEN_LENGTH ? part.replace(/ /g, '\u00A0') : part))
    .join(' · ');
}

/** `P 46 · C 57 · F 12 · Fiber 4`, or a note when macros are unknown. */
export function formatNutrients(nutrients: Nutrients): string {
  if (isCaloriesOnly(nutrients)) return 'Calories only';
  const fiberG = Math.round(nutrients.fiberG ?? 0);
  return joinLabelParts([
    `${hasUnknownMacros(nutrients) ? 'At least ' : ''}${formatMacros(nutrients)}`,
    fiberG > 0 && `Fiber ${formatNumber(fiberG)}`,
  ]);
}

/** `10 g protein`, `10+ g protein` when it is a lower bound, or `calories only`. */
export function formatProtein(nutrients: Nutrients): string {
  if (isCaloriesOnly(nutrients)) return 'calories only';
  return `${formatNumber(nutrients.proteinG)}${hasUnknownMacros(nutrients) ? '+' : ''} g protein`;
}

/** `1 small · 155 kcal · 10 g protein`. */
export function formatFoodSummary(item: FoodItem, units: UnitSystem): string {
  return joinLabelParts([formatAmount(item, units), formatTotalKcal(item), formatProtein(item)]);
}

/** `12 g fiber`, as a lower bound when some of `items` do not state it. Null when there is none to report. */
export function describeFiber(items: readonly Nutrients[]): string | null {
  const fiberG = Math.round(sumKnownFiber(items));
  if (fiberG === 0) return null;
  return `${items.some((item) => item.fiberG === null) ? 'At least ' : ''}${formatNumber(fiberG)} g fiber`;
}
