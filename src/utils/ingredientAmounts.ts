import { formatNumber, roundNumber } from './numbers';
import { convertFromMetric, formatQuantity, type UnitSystem } from './units';

interface Amount {
  quantity: number;
  unit: 'g' | 'ml' | 'piece' | 'slice' | 'clove' | 'tsp' | 'tbsp' | 'cup';
}

const QUARTER_GLYPHS = ['', '¼', '½', '¾'];
const OUNCES_PER_POUND = 16;
const TEASPOONS_PER_TABLESPOON = 3;
/** Amounts below half an ounce are shown in grams in imperial units too. */
const MIN_IMPERIAL_GRAMS = 14;

/** Rounds up to a multiple of `step`, ignoring floating-point error. */
function roundUp(value: number, step: number): number {
  return Math.max(1, Math.ceil(roundNumber(value / step, 3))) * step;
}

/** `1½`, to the nearest quarter and at least `¼`. */
function formatQuarters(value: number): string {
  const quarterCount = Math.max(1, Math.round(value * 4));
  return `${quarterCount < 4 ? '' : Math.floor(quarterCount / 4)}${QUARTER_GLYPHS[quarterCount % 4]}`;
}

function formatKitchenMeasure({ quantity, unit }: Amount): string {
  const quantityText = formatQuarters(quantity);
  if (unit === 'piece') return quantityText;
  const isPlural = Math.round(quantity * 4) > 4 && unit !== 'tsp' && unit !== 'tbsp';
  return `${quantityText} ${unit}${isPlural ? 's' : ''}`;
}

/** Formats an amount in recipe units: `170 g`, `6 oz`, `1½ tsp`. */
export function formatRecipeAmount({ quantity, unit }: Amount, units: UnitSystem): string {
  if (unit === 'g') {
    return formatQuantity(
      'foodMass',
      Math.max(1, quantity),
      quantity < MIN_IMPERIAL_GRAMS ? 'metric' : units,
    );
  }
  if (unit === 'ml') {
    return units === 'metric'
      ? `${formatNumber(Math.max(1, quantity))} ml`
      : `${formatQuarters(convertFromMetric('volume', quantity, units))} fl oz`;
  }
  return formatKitchenMeasure({ quantity, unit });
}

const EGG_PATTERN = /\b(eggs?|yolks?)\b/i;

/** From this many grams or milliliters, a portion rounds to the nearest 5. */
const MIN_ROUNDED_QUANTITY = 250;

/** An ingredient's amount for `servings`. Eggs round to whole ones, slices and cloves to halves, and 6 tsp or more are tbsp. */
export function formatPortionAmount(
  { name, quantity, unit }: Amount & { name: string },
  servings: number,
  units: UnitSystem,
): string {
  const scaledQuantity = quantity * servings;
  if (unit === 'tsp' && scaledQuantity >= 2 * TEASPOONS_PER_TABLESPOON)
    return formatKitchenMeasure({ quantity: scaledQuantity / TEASPOONS_PER_TABLESPOON, unit: 'tbsp' });
  if (units === 'metric' && (unit === 'g' || unit === 'ml') && scaledQuantity >= MIN_ROUNDED_QUANTITY)
    return formatRecipeAmount({ quantity: Math.round(scaledQuantity / 5) * 5, unit }, units);
  const isEgg = unit === 'piece' && EGG_PATTERN.test(name);
  if (!isEgg && unit !== 'slice' && unit !== 'clove')
    return formatRecipeAmount({ quantity: scaledQuantity, unit }, units);
  const step = isEgg ? 1 : 0.5;
  // A tie rounds down.
  const stepCount = Math.max(1, Math.ceil(roundNumber(scaledQuantity / step - 0.5, 3)));
  return formatKitchenMeasure({ quantity: stepCount * step, unit });
}

function formatMetricPurchase(quantity: number, unit: string, thousandUnit: string): string {
  const step = quantity <= 50 ? 5 : quantity <= 250 ? 10 : quantity <= 1000 ? 50 : 100;
  const roundedQuantity = roundUp(quantity, step);
  return roundedQuantity < 1000
    ? `${roundedQuantity} ${unit}`
    : `${formatNumber(roundedQuantity / 1000, 1)} ${thousandUnit}`;
}

function formatImperialMassPurchase(grams: number): string {
  const ounces = roundUp(convertFromMetric('foodMass', grams, 'imperial'), 1);
  return ounces < OUNCES_PER_POUND
    ? `${ounces} oz`
    : `${formatQuarters(roundUp(ounces / OUNCES_PER_POUND, 0.25))} lb`;
}

/** Formats an amount in purchase units, always rounded up: 7.5 eggs are `8`, 1,120 g is `1.2 kg`. */
export function formatGroceryAmount({ quantity, unit }: Amount, units: UnitSystem): string {
  if (unit === 'g')
    return units === 'metric'
      ? formatMetricPurchase(quantity, 'g', 'kg')
      : formatImperialMassPurchase(quantity);
  if (unit === 'ml') {
    return units === 'metric'
      ? formatMetricPurchase(quantity, 'ml', 'L')
      : `${roundUp(convertFromMetric('volume', quantity, units), 1)} fl oz`;
  }
  if (unit === 'tsp' && quantity >= TEASPOONS_PER_TABLESPOON) {
    return `${roundUp(quantity / TEASPOONS_PER_TABLESPOON, 1)} tbsp`;
  }
  return formatKitchenMeasure({ quantity: roundUp(quantity, unit === 'cup' ? 0.25 : 1), unit });
}

/** Capitalizes the first letter, since the ingredient table is in lowercase. */
export function formatIngredientName(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1);
}
