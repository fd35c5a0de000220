import { isWeightUnit, listMeasures, measureItem, type Measure } from '../foodLog/measures';
import type { FoodChoice } from './foodChoices';
import { GRAMS_BY_UNIT, parseFoodQuery, type Amount } from './foodQuery';

/** Lowercase words without accents or apostrophes. */
function splitWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .split(/[\s,.()&/-]+/)
    .filter(Boolean);
}

/** The part that the singular and plural of `word` share: `berr`, `egg`. */
function removePluralEnding(word: string): string {
  return word.length > 3 ? word.replace(/(ies|s)$/, '').replace(/(o|ch|sh)e$/, '$1') : word;
}

/** Whether each word of `text` starts a word of `name`, in any order. */
function matchesName(name: string, text: string): boolean {
  const nameWords = splitWords(name);
  const prefixes = splitWords(text).map(removePluralEnding);
  return prefixes.length > 0 && prefixes.every((prefix) => nameWords.some((word) => word.startsWith(prefix)));
}

function findMeasure({ item, portions }: FoodChoice, unit: string | null): Measure | undefined {
  const unitGrams = GRAMS_BY_UNIT[unit ?? ''];
  if (unit && unitGrams) return item.grams ? { unit, factor: unitGrams / item.grams } : undefined;
  const measures = listMeasures(item, portions);
  const namedMeasure = unit ? measures.find((measure) => matchesName(measure.unit, unit)) : undefined;
  const countedMeasure = measures.find((measure) => !isWeightUnit(measure.unit));
  return namedMeasure ?? (unit === null || unit === 'serving' ? countedMeasure : undefined);
}

/** `choice` in `amount`. A food that cannot be measured in that unit keeps its usual amount. */
function applyAmount(choice: FoodChoice, amount: Amount | null): FoodChoice {
  const measure = amount && findMeasure(choice, amount.unit);
  return measure ? { ...choice, item: measureItem(choice.item, amount.quantity, measure) } : choice;
}

/**
 * The `choices` that `query` names, in the amount that it asks for, with the shortest names first.
 * `correctedText` is the server's spelling correction, if there is one.
 */
export function searchChoices(
  choices: FoodChoice[],
  query: string,
  correctedText: string | null,
): FoodChoice[] {
  const { amount, foodText } = parseFoodQuery(query);
  const firstWord = splitWords(query)[0] ?? '';
  return choices
    .flatMap((choice) => {
      const { name } = choice.item;
      // In `5 bean chili`, the number is a part of the name.
      if (splitWords(name).includes(firstWord) && matchesName(name, query)) return [choice];
      const isMatch = matchesName(name, foodText) || matchesName(name, correctedText ?? '');
      return isMatch ? [applyAmount(choice, amount)] : [];
    })
    .sort((left, right) => splitWords(left.item.name).length - splitWords(right.item.name).length);
}
