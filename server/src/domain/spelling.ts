const MIN_CORRECTABLE_LENGTH = 3;

/** Whether one insertion, deletion, substitution or transposition turns `left` into `right`. */
function isOneEditApart(left: string, right: string): boolean {
  let index = 0;
  while (index < left.length && left[index] === right[index]) index += 1;
  const isTransposition =
    left[index] === right[index + 1] &&
    left[index + 1] === right[index] &&
    left.slice(index + 2) === right.slice(index + 2);
  return (
    isTransposition ||
    left.slice(index + 1) === right.slice(index + 1) ||
    left.slice(index + 1) === right.slice(index) ||
    left.slice(index) === right.slice(index + 1)
  );
}

export interface SpellingCandidate {
  stem: string;
  foodCount: number;
  /** Trigram similarity to the typed stem, from 0 to 1. */
  similarity: number;
}

const MIN_SIMILARITY = 0.45;

/**
 * Chooses the correction of `typedStem`: the most frequent candidate one edit away, otherwise the
 * most similar one above MIN_SIMILARITY.
 */
export function chooseCorrection(
  typedStem: string,
  candidates: readonly SpellingCandidate[],
): string | undefined {
  if (typedStem.length < MIN_CORRECTABLE_LENGTH) return undefined;
  const [mostFrequent] = candidates
    .filter((candidate) => isOneEditApart(typedStem, candidate.stem))
    .sort((left, right) => right.foodCount - left.foodCount);
  const [mostSimilar] = candidates
    .filter((candidate) => candidate.similarity >= MIN_SIMILARITY)
    .sort((left, right) => right.similarity - left.similarity);
  return (mostFrequent ?? mostSimilar)?.stem;
}

/** Everyday and British stems that USDA's descriptions spell differently. */
export const STEM_SYNONYMS: ReadonlyMap<string, string> = new Map([
  ['aubergine', 'eggplant'],
  ['beetroot', 'beet'],
  ['courgette', 'zucchini'],
  ['mince', 'ground'],
  ['porridge', 'oat'],
  ['prawn', 'shrimp'],
  ['rocket', 'arugula'],
]);
