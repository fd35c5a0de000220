import { GRAMS_PER_OUNCE } from '../foodLog/measures';

/** The amount that a query asks for. A null `unit` counts items: `2 eggs`. */
export interface Amount {
  quantity: number;
  unit: string | null;
}

export const GRAMS_BY_UNIT: Record<string, number> = {
  g: 1,
  kg: 1000,
  oz: GRAMS_PER_OUNCE,
  lb: 16 * GRAMS_PER_OUNCE,
};

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const QUANTITIES_BY_WORD = new Map([
  ...Object.entries({ a: 1, an: 1, half: 0.5 }),
  ...NUMBER_WORDS.map((word, index) => [word, index + 1] as const),
]);

const UNITS =
  'g kg oz lb ml l cup tablespoon teaspoon serving slice piece glass mug bowl can bottle bar scoop handful small medium large';
const UNITS_BY_SPELLING = new Map([
  ...UNITS.split(' ').map((unit) => [unit, unit] as const),
  ...Object.entries({ gram: 'g', gr: 'g', kilo: 'kg', ounce: 'oz', pound: 'lb' }),
  ...Object.entries({ tbsp: 'tablespoon', tsp: 'teaspoon', portion: 'serving' }),
]);

const NUMBER = String.raw`\d+ \d+/\d+|\d+/\d+|\d*[.,]\d+|\d+`;
const QUANTITY = `(${NUMBER}|(?:${[...QUANTITIES_BY_WORD.keys()].join('|')})(?= ))`;
const UNIT = String.raw`(${[...UNITS_BY_SPELLING.keys()].join('|')})(?:e?s)?\.?`;

const LEADING_QUANTITY = new RegExp(
  String.raw`^${QUANTITY}(?: ?x(?= ))?(?: an?(?= ))? ?(?!and )([^\s\d%.,/].*)$`,
);
const LEADING_UNIT = new RegExp(`^${UNIT}(?: of)? (.+)$`);
/** Without a quantity, a unit needs `of` unless it is a size, so `pound cake` is a food. */
const IMPLIED_QUANTITY = new RegExp(`^(?:small|medium|large|${UNIT} of) `);
const TRAILING_AMOUNT = new RegExp(`^(.+?),? ((?:${NUMBER}) ?${UNIT})$`);
const TRAILING_COUNT = new RegExp(`^(.+?),? x ?(${NUMBER})$`);

function parseQuantity(text: string): number {
  // A comma before exactly three digits groups thousands; any other is a decimal comma.
  const decimalText = /^[1-9]\d*,\d{3}$/.test(text) ? text.replace(',', '') : text.replace(',', '.');
  const terms = decimalText.split(' ').map((term) => term.split('/').map(Number));
  return (
    QUANTITIES_BY_WORD.get(text) ??
    terms.reduce((sum, [dividend = 0, divisor = 1]) => sum + dividend / divisor, 0)
  );
}

/** Lowercase, with single spaces and `½` as `1/2`. */
function normalizeText(text: string): string {
  const spelledOut = text
    .replace(/[¼-¾⅓⅔]/g, ' $&')
    .normalize('NFKC')
    .replace(/⁄/g, '/');
  return spelledOut.toLowerCase().replace(/\s+/g, ' ').trim();
}

/** `2 biscuits` is 2 and `biscuits`. Null when `text` starts with no quantity. */
export function splitQuantity(text: string): { quantity: number; remainder: string } | null {
  const [, quantityText, remainder] = LEADING_QUANTITY.exec(normalizeText(text)) ?? [];
  return quantityText && remainder ? { quantity: parseQuantity(quantityText), remainder } : null;
}

/** Splits `query` into its amount and the text that names the food, as the server does, for the offline search. */
export function parseFoodQuery(query: string): { amount: Amount | null; foodText: string } {
  const text = normalizeText(query);
  const amountFirstText = text.replace(TRAILING_AMOUNT, '$2 $1').replace(TRAILING_COUNT, '$2 $1');
  const parts = splitQuantity(
    IMPLIED_QUANTITY.test(amountFirstText) ? `1 ${amountFirstText}` : amountFirstText,
  );
  if (!parts) return { amount: null, foodText: text };
  const { quantity, remainder } = parts;
  const [, spelling = '', foodText = remainder] = LEADING_UNIT.exec(remainder) ?? [];
  const unit = UNITS_BY_SPELLING.get(spelling) ?? null;
  return { amount: quantity > 0 && Number.isFinite(quantity) ? { quantity, unit } : null, foodText };
}
