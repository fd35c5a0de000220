import { extractStems } from '../../words.js';
import { addAlcoholToCarbs } from '../alcohol.js';
import { calculateKcal, doMacrosFitWeight } from '../macros.js';
import { normalizeBarcode } from './barcodes.js';

/** The columns of Open Food Facts' export that every product needs. */
export const REQUIRED_COLUMNS = ['code', 'product_name', 'proteins_100g', 'carbohydrates_100g', 'fat_100g'];

export type SkipReason =
  | 'wrong column count'
  | 'invalid barcode'
  | 'no name'
  | 'missing or non-numeric macros'
  | 'impossible macros'
  | 'energy disagrees with macros';

const MAX_NAME_LENGTH = 120;
const MAX_BRAND_LENGTH = 60;
const MAX_PORTION_GRAMS = 5000;
const MAX_SCAN_COUNT = 1e9;
const KILOJOULES_PER_KCAL = 4.184;
/** `alcohol_100g` is percent by volume. */
const ETHANOL_GRAMS_PER_ML = 0.789;
/** Covers a label's rounding, and fiber, which regions count differently. */
const ENERGY_TOLERANCE = { share: 0.25, kcal: 20 };

const HTML_ENTITIES: Record<string, string> = { '&quot;': '"', '&amp;': '&', '&apos;': "'", '&#39;': "'" };

function parseNumber(text: string): number | null {
  // A spreadsheet may have saved a decimal comma. "1,000" is ambiguous, and stays invalid.
  const value = Number(text.replace(/,(?!\d{3}$)/, '.'));
  return text.trim() !== '' && Number.isFinite(value) ? value : null;
}

function parseInRange(text: string, min: number, max: number): number | null {
  const value = parseNumber(text);
  return value !== null && value >= min && value <= max ? value : null;
}

function cleanText(text: string, maxLength: number): string {
  const cleanedText = text
    .replace(/&(quot|amp|apos|#39);/g, (entity) => HTML_ENTITIES[entity] ?? entity)
    .replace(/[\s\p{Control}]+/gu, ' ')
    .normalize()
    .trim();
  return [...cleanedText].slice(0, maxLength).join('');
}

/** Reads one row of the export, or returns why it is skipped. `getField` returns '' for an absent column. */
export function parseProductRow(getField: (column: string) => string) {
  const skip = (skipReason: SkipReason) => ({ skipReason, product: undefined });
  const barcode = normalizeBarcode(getField('code'));
  if (!barcode) return skip('invalid barcode');
  const name = cleanText(getField('product_name'), MAX_NAME_LENGTH);
  if (!name) return skip('no name');

  const proteinG = parseNumber(getField('proteins_100g'));
  const carbsG = parseNumber(getField('carbohydrates_100g'));
  const fatG = parseNumber(getField('fat_100g'));
  if (proteinG === null || carbsG === null || fatG === null) return skip('missing or non-numeric macros');
  const listedMacros = { proteinG, carbsG, fatG };
  if (Math.min(proteinG, carbsG, fatG) < 0 || !doMacrosFitWeight(listedMacros, 100))
    return skip('impossible macros');

  const alcoholG = (parseInRange(getField('alcohol_100g'), 0, 100) ?? 0) * ETHANOL_GRAMS_PER_ML;
  const macros = addAlcoholToCarbs(listedMacros, alcoholG);
  const kcal = calculateKcal(macros);
  const kilojoules = parseNumber(getField('energy_100g'));
  const listedKcals = [
    parseNumber(getField('energy-kcal_100g')),
    kilojoules && kilojoules / KILOJOULES_PER_KCAL,
  ].filter((value) => value !== null);
  const isClose = (listedKcal: number) =>
    Math.abs(listedKcal - kcal) <= Math.max(kcal * ENERGY_TOLERANCE.share, ENERGY_TOLERANCE.kcal);
  if (listedKcals.length > 0 && !listedKcals.some(isClose)) return skip('energy disagrees with macros');

  const brand = cleanText(getField('brands').split(',')[0] ?? '', MAX_BRAND_LENGTH);
  const product = {
    barcode,
    name,
    brand: brand || null,
    ...macros,
    fiberG: parseInRange(getField('fiber_100g'), 0, 100),
    servingGrams: parseInRange(getField('serving_quantity'), 0.1, MAX_PORTION_GRAMS),
    packageGrams: parseInRange(getField('product_quantity'), 1, MAX_PORTION_GRAMS),
    scanCount: Math.round(parseInRange(getField('unique_scans_n'), 0, MAX_SCAN_COUNT) ?? 0),
    stems: [...new Set(extractStems(`${name} ${brand}`))],
  };
  return { skipReason: undefined, product };
}
