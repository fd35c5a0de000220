/** The amount that a query asks for. A null `unit` counts items: "2 eggs". */
export interface Amount {
  quantity: number;
  unit: string | null;
}

const MAX_QUANTITY = 5000;

/** Each unit with its other spellings. A plural "s" or "es" is accepted on all of them. */
const UNIT_SPELLINGS: Record<string, string[]> = {
  g: ['gram', 'gramme', 'gr', 'gm'],
  kg: ['kilo', 'kilogram'],
  oz: ['ounce'],
  lb: ['pound'],
  ml: ['milliliter', 'millilitre'],
  l: ['liter', 'litre'],
  'fl oz': ['floz', 'fluid ounce'],
  tablespoon: ['tbsp', 'tbs', 'spoon', 'spoonful'],
  teaspoon: ['tsp'],
  serving: ['portion', 'helping', 'plate'],
  slice: ['rasher'],
  can: ['tin'],
  container: ['pot', 'tub'],
  packet: ['pack', 'package', 'sachet'],
  large: ['big'],
  ...Object.fromEntries(
    'cup glass mug pint bowl handful bottle bag bar piece scoop shot small medium'
      .split(' ')
      .map((unit) => [unit, []]),
  ),
};
const SIZES = ['small', 'medium', 'large'];

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const QUANTITIES_BY_WORD = new Map([
  ...NUMBER_WORDS.map((word, index) => [word, index + 1] as const),
  ...Object.entries({
    a: 1,
    an: 1,
    half: 0.5,
    'a half': 0.5,
    'a quarter': 0.25,
    'a couple': 2,
    'a dozen': 12,
  }),
]);

const UNITS_BY_SPELLING = new Map(
  Object.entries(UNIT_SPELLINGS).flatMap(([unit, spellings]) =>
    [unit, ...spellings].map((spelling) => [spelling, unit] as const),
  ),
);

const joinLongestFirst = (words: Iterable<string>) =>
  [...words].sort((a, b) => b.length - a.length).join('|');

const NUMBER = String.raw`\d+ \d+/\d+|\d+/\d+|\d*[.,]\d+|\d+`;
const QUANTITY = `(?<quantity>${NUMBER}|(?:${joinLongestFirst(QUANTITIES_BY_WORD.keys())})(?= ))`;
const UNIT = String.raw`(?<unit>${joinLongestFirst(UNITS_BY_SPELLING.keys())})(?:e?s)?\.?`;
const FILLER = '(?: of)?(?: an?)?';

/** Tried in order. Without a quantity, a unit needs "of" unless it is a size, so "pound cake" is a food. */
const AMOUNT_PATTERNS = [
  `^${QUANTITY}(?: ?x)?${FILLER} ?(?:(?:${SIZES.join('|')}|big) )?${UNIT}${FILLER} (?<food>.+)$`,
  `^${QUANTITY}(?: ?x)?${FILLER} (?!and |& |%|percent )(?<food>.+)$`,
  `^(?:(?:${SIZES.join('|')}|big) )?${UNIT} of (?<food>.+)$`,
  `^(?<unit>${SIZES.join('|')}) (?<food>.+)$`,
  `^(?<food>.+?),? (?<quantity>${NUMBER}) ?${UNIT}$`,
  `^(?<food>.+?),? x ?(?<quantity>${NUMBER})$`,
].map((source) => new RegExp(source));

function parseQuantity(text: string): number {
  const wordQuantity = QUANTITIES_BY_WORD.get(text);
  if (wordQuantity) return wordQuantity;
  // A comma before exactly three digits groups thousands; any other is a decimal comma.
  const parts = text
    .replace(/(?<=[1-9]\d*),(?=\d{3}$)/, '')
    .replace(',', '.')
    .split(' ');
  return parts.reduce((sum, part) => {
    const [numerator = 0, denominator = 1] = part.split('/').map(Number);
    return sum + numerator / denominator;
  }, 0);
}

/** Splits `query` into the amount, if it has one, and the lowercase text that names the food. */
export function parseFoodQuery(query: string): { amount: Amount | null; foodText: string } {
  const text = query
    .replace(/[¼-¾⅓⅔]/g, ' $&')
    .normalize('NFKC')
    .replaceAll('⁄', '/')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
  const groups = AMOUNT_PATTERNS.map((pattern) => pattern.exec(text)?.groups).find(Boolean);
  if (!groups?.food) return { amount: null, foodText: text };
  const quantity = parseQuantity(groups.quantity ?? '1');
  const unit = UNITS_BY_SPELLING.get(groups.unit ?? '') ?? null;
  const isPlausible = quantity > 0 && quantity <= MAX_QUANTITY;
  return { amount: isPlausible ? { quantity, unit } : null, foodText: groups.food };
}
