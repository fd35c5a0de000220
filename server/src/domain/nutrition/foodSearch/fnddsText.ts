import type { FoodPortion } from './servings.js';

/** USDA's markers of a typical form: "NFS" is not further specified, and "NS as to" not specified as to. */
const UNSPECIFIED =
  /,? \(?NFS\)?| or NFS|,? NS as to (fresh, frozen, or canned|light, heavy, or half and half|[^,]*)/g;

export function removeUnspecified(text: string): string {
  return text.replace(UNSPECIFIED, '');
}

export function formatFoodName(description: string): string {
  return removeUnspecified(description);
}

const CODER_PORTION = /^Guideline|(cubic|surface|linear) inch/;

/** Reads "1 cup, NFS" as one cup. Returns undefined for a row that only survey coders use. */
export function parsePortion(description: string, grams: number): FoodPortion | undefined {
  const match = /^(\d+)(?:\/(\d+))? (.+)$/.exec(removeUnspecified(description));
  if (!match || CODER_PORTION.test(description)) return undefined;
  const [, numerator, denominator = '1', text = ''] = match;
  const unit = text
    .replace(/,? (any (size|cut)|yields?( after cooking)?)\b| \((yield|no ice)[^)]*\)/g, '')
    .replace(/^([\d.]+ (?:fl oz|oz|calorie)) (.+)$/, '$2 ($1)');
  return { unit, grams: (grams * Number(denominator)) / Number(numerator) };
}
