const MIN_CORRECTABLE_LENGTH = 3;

/** Whether at most `editCount` insertions, deletions, substitutions or transpositions turn `left` into `right`. */
export function isWithinEdits(left: string, right: string, editCount: number): boolean {
  if (left === right) return true;
  if (editCount === 0) return false;
  if (left[0] === right[0]) return isWithinEdits(left.slice(1), right.slice(1), editCount);
  const isRestWithinEdits = (leftOffset: number, rightOffset: number) =>
    isWithinEdits(left.slice(leftOffset), right.slice(rightOffset), editCount - 1);
  const isTransposition = left[0] === right[1] && left[1] === right[0];
  return (
    (isTransposition && isRestWithinEdits(2, 2)) ||
    isRestWithinEdits(1, 1) ||
    isRestWithinEdits(1, 0) ||
    isRestWithinEdits(0, 1)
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
    .filter((candidate) => isWithinEdits(typedStem, candidate.stem, 1))
    .sort((left, right) => right.foodCount - left.foodCount);
  const [mostSimilar] = candidates
    .filter((candidate) => candidate.similarity >= MIN_SIMILARITY)
    .sort((left, right) => right.similarity - left.similarity);
  return (mostFrequent ?? mostSimilar)?.stem;
}

/** Maps colloquial and British stems to those of USDA's descriptions. */
export const STEM_SYNONYMS: ReadonlyMap<string, string> = new Map([
  ['aubergine', 'eggplant'],
  ['beetroot', 'beet'],
  ['courgette', 'zucchini'],
  ['mince', 'ground'],
  ['porridge', 'oat'],
  ['prawn', 'shrimp'],
  ['rocket', 'arugula'],
]);
