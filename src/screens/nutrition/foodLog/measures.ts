import type { FoodItem, FoodPortion } from '../../../api/generated';
import { scaleItem } from '../../../utils/foodItems';
import { convertToMetric } from '../../../utils/units';

export const GRAMS_PER_OUNCE = convertToMetric('foodMass', 1, 'imperial');

const WEIGHT_PORTIONS: FoodPortion[] = [
  { unit: 'g', grams: 1 },
  { unit: 'oz', grams: GRAMS_PER_OUNCE },
];

/** A unit in which an item can be counted. One `unit` is the item scaled by `factor`. */
export interface Measure {
  unit: string;
  factor: number;
}

export function isWeightUnit(unit: string): boolean {
  return ['g', 'oz', 'lb', 'ml', 'fl oz'].includes(unit);
}

/** The item's own unit, or `serving` for all of it; then, if its weight is known, `portions`, grams and ounces. */
export function listMeasures(item: FoodItem, portions: FoodPortion[]): [Measure, ...Measure[]] {
  const { grams, quantity, unit } = item;
  const ownMeasure = quantity && unit ? { unit, factor: 1 / quantity } : { unit: 'serving', factor: 1 };
  if (!grams) return [ownMeasure];
  const otherMeasures = [...portions, ...WEIGHT_PORTIONS]
    .filter((portion, index, all) => all.findIndex((other) => other.unit === portion.unit) === index)
    .filter((portion) => portion.unit !== ownMeasure.unit)
    .map((portion) => ({ unit: portion.unit, factor: portion.grams / grams }));
  return [ownMeasure, ...otherMeasures];
}

export function measureItem<Item extends FoodItem>(
  item: Item,
  quantity: number,
  { unit, factor }: Measure,
): Item {
  return { ...scaleItem(item, quantity * factor), quantity, unit };
}
