import type { FoodPortion, PortionedFood } from './servings.js';

/** USDA's markers of a typical form: "NFS" is not further specified, and "NS as to" not specified as to. */
const UNSPECIFIED =
  / or NFS|,? \(?NFS\)?|,? ?\bNS (as to )?(fresh, smoked or cured|light, heavy, or half and half|[^,]*)/g;

export function removeUnspecified(text: string): string {
  return text.replace(UNSPECIFIED, '').replace(/,$/, '');
}

/** USDA files these foods under their kind, which people say last: "Soup, tomato" is tomato soup. */
const KINDS =
  `Bagel Biscuit Bread Burrito Cabbage Cake Candy Cereal Cheese Cookie Crackers Cream Crepe Doughnut Empanada
  Enchilada Fajita Gravy Milk Muffin Olives Onions Pancakes Peppers Pickles Pie Pizza Potato Pudding Quesadilla Rice Roll
  Soup Stew Strudel Sugar Taco Tamale Tea Tortilla Waffle Water Wine Yogurt`.split(/\s+/);
const KIND = [...KINDS, 'Cake or cupcake', 'Burrito bowl', 'Ice cream', 'Sushi roll', 'Sweet potato'].join(
  '|',
);
const NOT_A_VARIETY = String.raw`(?!(?:raw|cooked|fresh|frozen|canned|other|NS|home|school|fast)\b)(?![^,]*\b(?:with|without|from|no|not|for|made|only|than|type|or|and)\b)`;

/** A kind that goes unsaid before these varieties: "Fish, salmon" is salmon. */
export const IMPLIED_KIND = new RegExp(
  [
    /^Coffee, (?=Latte|Iced|Cafe|Cappuccino|espresso|macchiato|cafe)/,
    /^Soft drink, (?=cola|cream soda|ginger ale|root beer)/,
    /^(Potato|Lettuce|Cookie|Tea), (?=french fries|home fries|hash brown|arugula|brownie|biscotti|kombucha)/,
    /^Fish, (?!raw|canned|smoked|baked|fried|steamed|white,|stick)/,
  ]
    .map(({ source }) => source)
    .join('|'),
);

/** Applied in order. */
const NAME_REWRITES: [pattern: RegExp, replacement: string][] = [
  [IMPLIED_KIND, ''],
  [/, (other|excluding [^,]*)(?=,|$)/, ''],
  [/^Cereal, ready-to-eat/, 'Breakfast cereal'],
  [/^Bread, toasted$/, 'Toast'],
  [/^Nutritional powder mix, protein/, 'Protein powder'],
  [/^Nutritional powder mix, whey based/, 'Whey protein powder'],
  [/^Nutrition bar or meal replacement bar/, 'Protein or meal replacement bar'],
  [/^Egg, whole,/, 'Egg,'],
  [/^Egg, (white|yolk)( only)?/, 'Egg $1'],
  [/^Tea, hot, (leaf, )?/, 'Tea, '],
  [/^Macaroni or noodles with cheese/, 'Macaroni and cheese'],
  [/^Soybean curd(?! cheese)/, 'Tofu'],
  [/^Egg omelet or scrambled egg/, 'Omelet or scrambled eggs'],
  [/^Summer squash, green/, 'Zucchini'],
  [/^Summer squash, yellow or green/, 'Zucchini or yellow squash'],
  [
    /^(Potato|Lettuce|Cookie|Tea), (?=french fries|home fries|hash brown|arugula|brownie|biscotti|kombucha)/,
    '',
  ],
  [
    /^(Beef|Pork|Lamb|Turkey|Fish), (?=(steak|chop|tenderloin|ribs|brisket|stick|drumstick|thigh|wing)\b)/,
    '$1 ',
  ],
  [/^(Beef|Pork|Lamb|Turkey|Chicken|Meat), ground/, 'Ground $1'],
  [new RegExp(`^(${KIND}), ${NOT_A_VARIETY}([^,(]+?)( \\([^)]*\\))?(?=,|$)`), '$2 $1$3'],
  // Drops a kind that the variety already names: "Fruit cake cake".
  [/^([^,]*\b(\w+)\b[^,]*) \2(?=,|$)/i, '$1'],
  [/skin \/ coating not eaten/, 'no skin or coating'],
  [/skin \/ coating eaten/, 'with skin'],
  [/\b(skin|peel|coating) not eaten/, 'no $1'],
  [/\b(skin|peel) eaten/, 'with $1'],
];
const CAPITALIZED_COMMON_NOUN = new RegExp(
  `(?<!\\([^)]*)\\b(${KIND}|Beef|Pork|Lamb|Turkey|Chicken|Meat|Latte|Cafe|Mocha|Coffee)\\b`,
  'g',
);

/** FNDDS lists these categories as cooked unless the description says otherwise. */
const COOKED_CATEGORY =
  /^(Fish|Shellfish|Beef, excludes|Ground beef|Pork|Chicken, whole|Turkey, duck|Lamb|Liver|Sausages|Beans, peas|Pasta, noodles|Rice$|Oatmeal|Grits|White potatoes)/;
const PREPARATION =
  /\b(raw|cooked|baked|boiled|broiled|grilled|fried|refried|roast|roasted|rotisserie|steamed|stewed|sauteed|smoked|pickled|dried|canned|made with|jerky)\b/i;

/** A description as people say it: "Fish, salmon, NFS" becomes "Salmon, cooked". */
export function formatFoodName(description: string, category: string): string {
  const name = NAME_REWRITES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    removeUnspecified(description),
  ).replace(CAPITALIZED_COMMON_NOUN, (word) => word.toLowerCase());
  const isCookingImplied = COOKED_CATEGORY.test(category) && !PREPARATION.test(description);
  return `${name.charAt(0).toUpperCase()}${name.slice(1)}${isCookingImplied ? ', cooked' : ''}`;
}

const CODER_PORTION = /^Guideline|(cubic|surface|linear) inch/;

const UNIT_REWRITES: [pattern: RegExp, replacement: string][] = [
  [/,? (any (size|cut)|yields?( after cooking)?)\b|, cooked\b| \((yield|no ice|[^)]*")[^)]*\)?/g, ''],
  [/^([\d.]+ (?:fl oz|oz|calorie)) (.+)$/, '$2 ($1)'],
  [/piece\/slice|slice\/chunk/, 'slice'],
  [/^(small|medium|large)( or |\/)(regular|thin\/very thin|thin|thick|individual)/, '$1'],
  [/ or \d[^()]*(?=\))/, ''],
  [/^(.+?) or \d.*$| with sauce$/, '$1'],
  [/^piece, (.+) pizza$/, 'slice, $1 pizza'],
  [/^item$/, 'serving'],
  [/^pouch\/regular size/, 'regular size'],
  [/^tbsp\b/, 'tablespoon'],
  [/^tsp\b/, 'teaspoon'],
];

/** Reads "1 cup, NFS" as one cup. Returns undefined for a row that only survey coders use. */
export function parsePortion(description: string, grams: number): FoodPortion | undefined {
  const match = /^(\d*\.?\d+)(?:\/(\d+))? (.+)$/.exec(removeUnspecified(description));
  if (!match || CODER_PORTION.test(description)) return undefined;
  const [, numerator, denominator = '1', text = ''] = match;
  const unit = UNIT_REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
  return { unit, grams: (grams * Number(denominator)) / Number(numerator) };
}

/** A fruit of this weight is eaten whole, whatever share of one the survey found typical. */
const WHOLE_FRUIT_GRAMS = { min: 40, max: 250 };

/** Calls "1 fruit" and "1 nut" by the food's name, and makes a hand-sized fruit the typical amount. */
export function nameItemPortions(
  { portions, typicalGrams }: PortionedFood,
  description: string,
): PortionedFood {
  const [name = ''] = description.toLowerCase().split(',');
  const itemName = name.replace(/ies$/, 'y').replace(/(?<=ch|o)es$|s$/, '');
  const fruitGrams = portions.find(({ unit }) => unit === 'fruit')?.grams ?? 0;
  return {
    portions: portions.map((portion) =>
      /^(fruit|nut|berry)$/.test(portion.unit) ? { ...portion, unit: itemName } : portion,
    ),
    typicalGrams:
      fruitGrams >= WHOLE_FRUIT_GRAMS.min && fruitGrams <= WHOLE_FRUIT_GRAMS.max ? fruitGrams : typicalGrams,
  };
}
