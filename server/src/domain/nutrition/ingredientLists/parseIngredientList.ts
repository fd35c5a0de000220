import { convertUnit, parseIngredient, unitsOfMeasure } from 'parse-ingredient';

/** `other` is a unit of unknown size, such as a can or a bunch. */
export interface Amount {
  value: number;
  unit: 'g' | 'ml' | 'piece' | 'slice' | 'clove' | 'other';
}

export interface IngredientLine {
  /** The line without its bullet. */
  text: string;
  /** The food, without its amount and notes. */
  name: string;
  amount: Amount | null;
}

const PARSE_OPTIONS = {
  additionalUOMs: {
    slice: { short: 'slice', plural: 'slices', alternates: [] },
    liter: { ...unitsOfMeasure.liter, short: 'l', plural: 'liters', alternates: ['L', 'litre', 'litres'] },
  },
};
const SIZE_UNITS = ['piece', 'small', 'medium', 'large'];
const MILLILITERS_PER_UNIT: Record<string, number> = { pinch: 0.3, dash: 0.6 };

const BULLET = /^(?:[\s•·●○◦‣⁃▪■▢☐□✓✔*+>–—-]|\[[ x]?\]|\d+[.)](?=\s))+/u;
const INVISIBLE_CHARACTERS = /[\p{Format}\p{Variation_Selector}]/gu;
const YIELD_LINE =
  /^(?:(?:serves|servings|makes|yields?):? (\d+)(?: servings| portions)?|(\d+) (?:servings|portions))$/i;
const CONTAINER = /^(?:cans?|tins?|jars?|packs?|packages?|blocks?|bags?)\s+(?:of\s+)?/i;
const NOTE = /\(.*?\)|[,;](?!\s*(?:skinless|boneless)).*|\s(?:to taste|to serve|for \w+|optional)\b.*/gi;

/** Writes `1,5` as `1.5`, `1,000` as `1000` and `a pinch` as `1 pinch`. */
function normalizeNumbers(text: string): string {
  return text
    .replace(/(?<=[1-9]\d*),(?=\d{3}(?!\d))/g, '')
    .replace(/(?<=\d),(?=\d)/g, '.')
    .replace(/^(?:an?|one) (?!few|little|bit)/i, '1 ')
    .replace(/^half (?:an? )?/i, '1/2 ');
}

function toAmount(quantity: number, unitId: string | null): Amount {
  if (!unitId || SIZE_UNITS.includes(unitId)) return { value: quantity, unit: 'piece' };
  if (unitId === 'slice' || unitId === 'clove') return { value: quantity, unit: unitId };
  const grams = convertUnit(quantity, unitId, 'gram');
  if (grams) return { value: grams, unit: 'g' };
  const milliliters =
    convertUnit(quantity, unitId, 'milliliter') ?? quantity * (MILLILITERS_PER_UNIT[unitId] ?? 0);
  return milliliters ? { value: milliliters, unit: 'ml' } : { value: quantity, unit: 'other' };
}

/** Splits `text` into an amount and the rest. A range counts as its middle. */
export function parseAmount(text: string): { amount: Amount | null; description: string } {
  const [parsed] = parseIngredient(text, PARSE_OPTIONS);
  if (!parsed?.quantity) return { amount: null, description: parsed?.description ?? text };
  const { quantity, quantity2, unitOfMeasureID, description } = parsed;
  return { amount: toAmount((quantity + (quantity2 ?? quantity)) / 2, unitOfMeasureID), description };
}

/** Reads a package size after a count, as in `2 x 400g cans` and `1 (15 oz) can`. */
function parseAmountWithPackageSize(text: string): ReturnType<typeof parseAmount> {
  const outer = parseAmount(text);
  const isCount = outer.amount?.unit === 'piece' || outer.amount?.unit === 'other';
  if (!outer.amount || !isCount || !/^[x×(]?\s*\d/.test(outer.description)) return outer;
  const inner = parseAmount(outer.description.replace(/^[x×]|[()]|(?<=\d)-(?=[a-z])/g, ' ').trim());
  if (inner.amount?.unit !== 'g' && inner.amount?.unit !== 'ml') return { ...outer, amount: null };
  return { ...inner, amount: { ...inner.amount, value: inner.amount.value * outer.amount.value } };
}

function parseLine(text: string): IngredientLine {
  const { amount, description } = parseAmountWithPackageSize(normalizeNumbers(text));
  const name = description.replace(CONTAINER, '').replace(NOTE, '').replace(/\s+/g, ' ').trim();
  return { text, name, amount };
}

/** "For serving: lime" names a food, so it is not a heading. */
function isHeading(text: string): boolean {
  return /^#|^ingredients$|^\D+:$|^for [^:,\d]+$/i.test(text);
}

/** The ingredient lines of pasted `text`, and the yield if a line states it. Skips headings and blank lines. */
export function parseIngredientList(text: string): { lines: IngredientLine[]; yieldServings: number | null } {
  const texts = text
    .split(/[\r\n\u2028\u2029]+/)
    .map((line) =>
      line
        .replace(INVISIBLE_CHARACTERS, '')
        .replace(/\s+/g, ' ')
        .replace(BULLET, '')
        .replace(/\*+$/, '')
        .trim(),
    )
    .filter((line) => line !== '' && !isHeading(line));
  const yieldMatch = texts.map((line) => YIELD_LINE.exec(line)).find(Boolean);
  return {
    lines: texts.filter((line) => !YIELD_LINE.test(line)).map(parseLine),
    yieldServings: yieldMatch ? Number(yieldMatch[1] ?? yieldMatch[2]) : null,
  };
}
