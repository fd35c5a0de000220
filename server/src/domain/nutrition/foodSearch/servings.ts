import { extractStems } from '../../words.js';
import type { Amount } from './amounts.js';

export interface FoodPortion {
  unit: string;
  grams: number;
}

export interface PortionedFood {
  portions: FoodPortion[];
  /** The weight that people typically eat, if the source has one. */
  typicalGrams: number | null;
}

export interface Serving {
  quantity: number;
  portion: FoodPortion;
}

const GRAM: FoodPortion = { unit: 'g', grams: 1 };
const GRAMS_BY_UNIT: Record<string, number> = { g: 1, kg: 1000, oz: 28.35, lb: 453.6 };
const MILLILITERS_BY_MEASURE: Record<string, number> = { cup: 240, 'fl oz': 30, tablespoon: 15, teaspoon: 5 };
/** Assumed sizes, for a food that has no portion of that name. */
const MILLILITERS_BY_VESSEL: Record<string, number> = {
  glass: 240,
  mug: 300,
  bowl: 360,
  pint: 473,
  handful: 60,
};

const EQUIVALENT_UNITS = [
  ['slice', 'piece'],
  ['packet', 'package', 'bag'],
];

const MEDIUM_SIZE = /\b(medium|regular)\b/;
const MEASURE = /^(cup|fl oz|oz|lb|tablespoon|teaspoon)\b/;
const PACKAGING = /\b(package|packet|container|bag|box|pouch|can|bottle|jar|tub|tray)\b/;
const UNUSUAL_PORTION =
  /\b(mashed|pureed|melted|crushed|dry|raw|school|child|miniature|bite|snack|cocktail|baby|fun|100 calorie|not eaten|with ice|in shell|McDonald's|microwavable|sharing|king|extra.large)\b/i;

const calculateDistance = (grams: number, expectedGrams: number) => Math.abs(Math.log(grams / expectedGrams));

const isDrink = ({ portions }: PortionedFood) => portions.some(({ unit }) => unit.startsWith('fl oz'));

function findCheapest<Item>(items: Item[], calculateCost: (item: Item) => number): Item | undefined {
  return items.toSorted((left, right) => calculateCost(left) - calculateCost(right))[0];
}

/** How unlikely a person is to measure in this unit. The first matching pattern applies. */
const UNIT_COSTS: [pattern: RegExp, cost: number][] = [
  [UNUSUAL_PORTION, 0.9],
  [/^fl oz/, 0.6],
  [/\b(individual|single serving|prepackaged|personal|dipping|pouch|tiny)\b/, 0.55],
  [/^(large|thick|thin)\b/, 0.35],
  [MEASURE, 0.2],
  [PACKAGING, 0.1],
  [/^small\b/, 0.15],
];
/** An item of this weight is rarely counted beyond two. */
const LARGE_ITEM_GRAMS = 20;
/** A portion of more than this many typical weights, such as a bottle of oil, is never the default. */
const MAX_NATURAL_FACTOR = 3.5;

function calculateUnitCost({ unit }: FoodPortion): number {
  return UNIT_COSTS.find(([pattern]) => pattern.test(unit))?.[1] ?? 0;
}

function calculateQuantityCost(quantity: number, { unit, grams }: FoodPortion): number {
  if (quantity === 1) return 0;
  if (quantity <= 2) return MEASURE.test(unit) || unit === 'egg' ? 0.25 : 0.6;
  return quantity <= 12 && grams < LARGE_ITEM_GRAMS ? 0.8 : 1.3;
}

/** The named portion, in a round quantity, that comes closest to the typical weight. */
function chooseNaturalServing({ portions, typicalGrams }: PortionedFood): Serving {
  const expectedGrams = typicalGrams ?? portions[0]?.grams ?? 100;
  const servings = portions.flatMap((portion) => {
    const fractions = portion.unit.startsWith('cup') ? [0.25, 0.5] : [];
    const wholeCount = Math.max(Math.round(expectedGrams / portion.grams), 1);
    return [1, wholeCount, ...fractions].map((quantity) => ({ quantity, portion }));
  });
  const serving = findCheapest(
    servings,
    ({ quantity, portion }) =>
      calculateDistance(quantity * portion.grams, expectedGrams) +
      calculateQuantityCost(quantity, portion) +
      calculateUnitCost(portion),
  );
  const isUsable = serving && serving.quantity * serving.portion.grams <= expectedGrams * MAX_NATURAL_FACTOR;
  return isUsable ? serving : { quantity: expectedGrams, portion: GRAM };
}

/** Grams per milliliter, from a portion that is a volume. Water's when there is none. */
function estimateDensity({ portions }: PortionedFood): number {
  for (const [measure, milliliters] of Object.entries(MILLILITERS_BY_MEASURE)) {
    const matches = portions.filter(({ unit }) => unit.startsWith(measure));
    const portion = findCheapest(matches, calculateUnitCost);
    if (portion) return portion.grams / milliliters;
  }
  return 1;
}

/** The portion that one counted item stands for: an egg, an almond, a medium pancake. */
function chooseItemPortion(food: PortionedFood, natural: Serving): FoodPortion {
  const isItem = ({ unit }: FoodPortion) => !MEASURE.test(unit) && !PACKAGING.test(unit);
  if (isDrink(food)) return toPortion(natural);
  const naturalGrams = natural.quantity * natural.portion.grams;
  const expectedGrams = isItem(natural.portion) ? natural.portion.grams : naturalGrams;
  const item = findCheapest(
    food.portions.filter(isItem),
    (portion) =>
      calculateDistance(portion.grams, expectedGrams) +
      calculateUnitCost(portion) -
      (MEDIUM_SIZE.test(portion.unit) ? 0.5 : 0),
  );
  return item ?? toPortion(natural);
}

/** `serving` as one unit, so that it can be counted. */
function toPortion({ quantity, portion }: Serving): FoodPortion {
  return quantity === 1 ? portion : { unit: 'serving', grams: quantity * portion.grams };
}

function choosePortionForUnit(food: PortionedFood, unit: string, natural: Serving): FoodPortion {
  const naturalGrams = natural.quantity * natural.portion.grams;
  const names = EQUIVALENT_UNITS.find((units) => units.includes(unit)) ?? [unit];
  const isNamed = (portion: FoodPortion) =>
    unit in MILLILITERS_BY_MEASURE
      ? portion.unit.startsWith(unit)
      : extractStems(portion.unit).some((stem) => names.includes(stem));
  const namedPortion = findCheapest(
    food.portions.filter(isNamed),
    (portion) =>
      calculateUnitCost(portion) +
      (portion.unit.includes(unit) ? 0 : 2) +
      (MEDIUM_SIZE.test(portion.unit) || portion.unit === unit ? 0 : 0.5) +
      calculateDistance(portion.grams, naturalGrams) / 10,
  );
  if (namedPortion) return namedPortion;
  const milliliters = MILLILITERS_BY_MEASURE[unit] ?? MILLILITERS_BY_VESSEL[unit];
  if (milliliters) return { unit, grams: milliliters * estimateDensity(food) };
  return ['serving', 'can', 'bottle', 'bag', 'packet', 'container'].includes(unit)
    ? toPortion(natural)
    : chooseItemPortion(food, natural);
}

/** The serving of `food` that `amount` asks for, or its natural serving when `amount` is null. */
export function resolveServing(food: PortionedFood, amount: Amount | null): Serving {
  const natural = chooseNaturalServing(food);
  if (!amount) return natural;
  const { quantity, unit } = amount;
  if (unit === null) return { quantity, portion: chooseItemPortion(food, natural) };
  if (unit === 'ml' || unit === 'l') {
    const portion = { unit: 'ml', grams: estimateDensity(food) };
    return { quantity: unit === 'l' ? quantity * 1000 : quantity, portion };
  }
  if (unit === 'oz' && isDrink(food))
    return { quantity, portion: choosePortionForUnit(food, 'fl oz', natural) };
  const grams = GRAMS_BY_UNIT[unit];
  if (!grams) return { quantity, portion: choosePortionForUnit(food, unit, natural) };
  return unit.endsWith('g')
    ? { quantity: quantity * grams, portion: GRAM }
    : { quantity, portion: { unit, grams } };
}

const FRACTION_GLYPHS = new Map([
  [0.25, '¼'],
  [0.5, '½'],
  [0.75, '¾'],
]);
const INVARIABLE_WORD =
  /^(g|ml|oz|lb|small|medium|large|regular|thin|thick|whole|miniature|size|individual|\w*[^s]s)$/i;

function pluralizeWord(word: string): string {
  if (INVARIABLE_WORD.test(word)) return word;
  if (/(ch|sh|ss|x|[at]to)$/.test(word)) return `${word}es`;
  return `${word.replace(/(?<=[^aeiou])y$/, 'ie').replace(/(?<=[al])f$/, 've')}s`;
}

/** "2 eggs", "½ cup", "2 pieces, medium pizza". */
export function formatServing(quantity: number, unit: string): string {
  const quantityText = FRACTION_GLYPHS.get(quantity) ?? String(Number(quantity.toFixed(2)));
  return `${quantityText} ${quantity > 1 ? unit.replace(/^can(?= or )|(?<!,.*|\(.*)\b[a-z]+(?=,| \(|$)/gi, pluralizeWord) : unit}`;
}
