import { extractStems } from '../../words.js';
import type { FoodIndex, IndexedFood, NameWord } from './foodIndex.js';
import type { Term } from './queryTerms.js';

/*
 * A food's cost for a query is the sum of what the query says and the food lacks, and what the food's
 * description says and the query does not. All weights are in the same arbitrary unit.
 */

const createStemSet = (words: string) => new Set(extractStems(words));

/** Words that describe the default form of a food, so a description pays almost nothing for them. */
const DEFAULT_FORM_STEMS = createStemSet(
  'raw cooked fresh plain regular whole hot leaf brewed other made from on 100 eaten based type',
);
/** Words that a query can lose and still name the same food. */
const OPTIONAL_STEMS = createStemSet(
  `cooked fresh plain regular whole hot cold warm homemade organic natural lean boneless skinless fillet filet
  sliced chopped diced grated shredded steamed boiled grilled baked roasted toasted smashed frozen ripe mixed
  small medium large mini leftover takeaway takeout slice piece stick floret bowl cup glass some my on free range extra`,
);
/** A cooked food in place of a raw one would misstate the calories, so a query never loses these. */
const UNCOOKED_STEMS = createStemSet('raw dry uncooked');
/** Nouns that go unsaid after a distinctive modifier: "Pesto sauce", "Pistachio nuts". */
const GENERIC_NOUN_STEMS = createStemSet('sauce dressing nuts bowl seeds cheese sandwich');
const NEGATION_STEMS = createStemSet('no not without');
/** Leaving these out keeps a food plain, whereas "Pizza, no cheese" is unusual. */
const PLAIN_NEGATED_STEMS = createStemSet(
  'no not without added fat skin sauce than excluding honey roasted dressing from raw',
);

const ROLE_COSTS = { noun: 3, modifier: 2, detail: 1, note: 0.4, negated: 0.8 };
const DEFAULT_FORM_COST = 0.1;
const OTHER_CHOICE_FACTOR = 0.15;
/** Added when the query matches only a modifier: "banana" in "Banana bread". */
const WRONG_NOUN_COST = 1.5;
/** Added for a detail that is a food itself: "rice" in "Wine, rice". */
const SECOND_FOOD_COST = 0.5;
const MISSING_COSTS = { optional: 1.5, word: 6, noun: 9, uncooked: 15 };
const CATEGORY_TERM_COST = 2.5;
const CATEGORY_BONUS = 1;
/** The most that an other name costs when it only adds a variety to the noun: "vanilla" on a yogurt. */
const MAX_VARIETY_COST = 2.2;
/** Added when a description has a term only in general: "Yogurt, fruit" for "peach yogurt". */
const GENERIC_VARIETY_COST = 2;
const TYPICAL_NAME_COST = -0.5;
const COMPLETION_COSTS = { ofWord: 5, ofFragment: 0.3 };
/** The share of the description's cost that remains when the query is one of the food's other names. */
const OTHER_NAME_FACTOR = 0.25;

const getNameCount = ({ vocabulary }: FoodIndex, stem: string) => vocabulary.get(stem)?.nameCount ?? 0;

const isTermStem = (term: Term, stem: string) => term.stem === stem || term.completions.includes(stem);

/** A rare detail marks an unusual food: "Chicken, tail" against "Chicken, baked". */
function calculateWordCost(index: FoodIndex, { stem, role }: NameWord): number {
  if (role !== 'noun' && DEFAULT_FORM_STEMS.has(stem)) return DEFAULT_FORM_COST;
  if (role === 'negated' && PLAIN_NEGATED_STEMS.has(stem)) return DEFAULT_FORM_COST;
  if (role !== 'detail') return ROLE_COSTS[role];
  const rarity = Math.max(1.8 - 0.25 * Math.log(1 + getNameCount(index, stem)), 0.5);
  return ROLE_COSTS.detail * rarity + (index.vocabulary.get(stem)?.isFoodName ? SECOND_FOOD_COST : 0);
}

function calculateUnmatchedWordsCost(index: FoodIndex, words: NameWord[], matchedWords: NameWord[]): number {
  const modifier = matchedWords.find(({ role }) => role === 'modifier');
  const isDistinctive = modifier && !index.vocabulary.get(modifier.stem)?.isFoodName;
  let cost = 0;
  for (const word of words) {
    if (matchedWords.includes(word)) continue;
    const isOtherChoice = matchedWords.some(
      ({ choice }) =>
        choice && choice.phraseId === word.choice?.phraseId && choice.optionIndex !== word.choice.optionIndex,
    );
    const isWrongNoun = word.role === 'noun' && modifier;
    if (isWrongNoun && isDistinctive && GENERIC_NOUN_STEMS.has(word.stem)) {
      cost += ROLE_COSTS.detail;
      continue;
    }
    const wordCost = calculateWordCost(index, word) + (isWrongNoun ? WRONG_NOUN_COST : 0);
    cost += isOtherChoice ? wordCost * OTHER_CHOICE_FACTOR : wordCost;
  }
  return cost;
}

function calculateCompletionCost(index: FoodIndex, term: Term, stem: string): number {
  if (term.stem === stem) return 0;
  const isWord = index.vocabulary.has(term.stem) && term.stem.length > 2;
  return (
    (isWord ? COMPLETION_COSTS.ofWord : COMPLETION_COSTS.ofFragment) + term.completions.indexOf(stem) * 0.1
  );
}

function getMissingCost(term: Term): number {
  if (UNCOOKED_STEMS.has(term.stem)) return MISSING_COSTS.uncooked;
  if (OPTIONAL_STEMS.has(term.stem)) return MISSING_COSTS.optional;
  return term.isNoun ? MISSING_COSTS.noun : MISSING_COSTS.word;
}

/** The cost of finding `terms`, which the description lacks, in `otherName` or else the category. */
function matchOtherName(
  index: FoodIndex,
  { categoryStems }: IndexedFood,
  terms: Term[],
  otherName: string[],
  maxTermCost: number,
) {
  let cost = 0;
  let matchedCount = 0;
  let isComplete = true;
  for (const term of terms) {
    const stem = otherName.find((candidate) => isTermStem(term, candidate) && !UNCOOKED_STEMS.has(candidate));
    if (stem) {
      // A word that many foods use is a variation here, not a name: "cheese" on "Fajita, shrimp".
      const commonness =
        0.6 * Math.log(1 + getNameCount(index, stem)) +
        0.5 * Math.log(index.vocabulary.get(stem)?.foods.length ?? 1);
      cost +=
        Math.min(commonness, getMissingCost(term), maxTermCost) + calculateCompletionCost(index, term, stem);
      matchedCount += 1;
    } else if (categoryStems.includes(term.stem)) {
      cost += Math.min(CATEGORY_TERM_COST, getMissingCost(term));
    } else {
      cost += getMissingCost(term);
      isComplete &&= OPTIONAL_STEMS.has(term.stem);
    }
  }
  return { cost, isComplete, isUsed: matchedCount > 0 };
}

/** `isComplete` is false when the food lacks a word of the query that is not optional. */
export function calculateMatchCost(index: FoodIndex, indexedFood: IndexedFood, terms: Term[]) {
  const { obscurity, words, otherNames, categoryStems } = indexedFood;
  const allowsNegated = terms.some(({ stem }) => NEGATION_STEMS.has(stem));
  const matchedWords: NameWord[] = [];
  const remainingTerms: Term[] = [];
  let baseCost = obscurity;
  for (const term of terms) {
    const word =
      words.find(({ stem }) => stem === term.stem) ??
      words.find(({ stem }) => term.completions.includes(stem));
    const genericWord = words.find(
      ({ stem, role }) => role !== 'negated' && term.genericStems.includes(stem),
    );
    if (word && (word.role !== 'negated' || allowsNegated)) {
      matchedWords.push(word);
      baseCost += calculateCompletionCost(index, term, word.stem);
    } else if (genericWord) {
      matchedWords.push(genericWord);
      baseCost += GENERIC_VARIETY_COST;
    } else {
      remainingTerms.push(term);
    }
  }
  const isCategory = terms.some((term) => term.isNoun && term.stem === categoryStems.at(-1));
  if (isCategory) baseCost -= CATEGORY_BONUS;
  const descriptionCost = calculateUnmatchedWordsCost(index, words, matchedWords);

  const isQuery = (name: string[]) =>
    name.length === terms.length && terms.every(({ stem }) => name.includes(stem));
  if (indexedFood.typicalNames.some(isQuery)) return { cost: baseCost + TYPICAL_NAME_COST, isComplete: true };

  const withoutOtherName = matchOtherName(index, indexedFood, remainingTerms, [], 0);
  let best = {
    cost: baseCost + descriptionCost + withoutOtherName.cost,
    isComplete: withoutOtherName.isComplete,
  };
  if (remainingTerms.length === 0) return best;
  const isNounMatched =
    matchedWords.some(({ role }) => role === 'noun') && !remainingTerms.some(({ isNoun }) => isNoun);
  for (const otherName of otherNames) {
    const match = matchOtherName(
      index,
      indexedFood,
      remainingTerms,
      otherName,
      isNounMatched ? MAX_VARIETY_COST : Infinity,
    );
    if (!match.isUsed) continue;
    const extraCount = otherName.filter((stem) => !terms.some((term) => isTermStem(term, stem))).length;
    const factor = match.isComplete ? Math.min(OTHER_NAME_FACTOR * (1 + extraCount), 1) : 1;
    const cost = baseCost + descriptionCost * factor + match.cost + Math.min(extraCount * 0.5, 1);
    if (cost < best.cost) best = { cost, isComplete: match.isComplete };
  }
  return best;
}

export function isOptionalTerm({ stem }: Term): boolean {
  return OPTIONAL_STEMS.has(stem);
}
