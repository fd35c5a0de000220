import { extractStems } from '../../words.js';
import { parseFoodQuery } from './amounts.js';
import type { CatalogFood, FoodIndex, IndexedFood } from './foodIndex.js';
import { calculateMatchCost, isOptionalTerm } from './matchCost.js';
import { correctSpelling, listReadings, type Reading, type Term } from './queryTerms.js';

const MAX_RESULT_COUNT = 20;
/** A food whose cost exceeds the best one's by more than this is left out. */
const MAX_COST_SPREAD = 10;
const MAX_INCOMPLETE_COST_SPREAD = 6;
const UNTRANSLATED_COST = 1;
/** "A tin of tuna" asks for a food that comes in cans. */
const CAN_BONUS = 1.5;
/** Lets the best food of each reading precede the variants of another: both meanings of "chips". */
const RANK_COST = 0.7;
/** Above this cost, a match for "coffee with milk" is less likely than the two foods by themselves. */
const MAX_DISH_COST = 3;
const MAX_PART_COST = 1.5;
const MAX_CANDIDATE_COUNT = 150;
/** Exceeds any description's length, so that a candidate with more terms always comes first. */
const TERM_WEIGHT = 100;

interface FoodMatch extends Pick<IndexedFood, 'food' | 'brands'> {
  cost: number;
  /** False when the food lacks a word of the query. */
  isComplete: boolean;
}

function calculateRawCost(category: string): number {
  return /^(Eggs|Fish|Shellfish|Ground beef|Corn|String beans|Other starchy)/.test(category) ? 1 : -0.7;
}

/** FNDDS has no consumption counts, so a food's obscurity comes from what its text says about it. */
export function calculateEverydayObscurity({
  description,
  category,
  otherNames,
}: Pick<CatalogFood, 'description' | 'category' | 'otherNames'>): number {
  const isTypicalForm = /\bNFS\b|\bNS as to (?!fat type)/.test(description);
  return (
    (/^(Baby|Formula)/.test(category) ? 8 : 0) +
    (category.startsWith('Not included') ? 1 : 0) +
    (/\bschool\b/.test(description) ? 2 : 0) +
    (/\braw\b/.test(description) ? calculateRawCost(category) : 0) -
    (isTypicalForm ? 0.5 : 0) -
    (!isTypicalForm && otherNames.some((name) => name.startsWith('NS ')) ? 0.3 : 0)
  );
}

/** The foods worth scoring: those with the most of `terms`, then with the shortest description. */
function listCandidates({ vocabulary }: FoodIndex, terms: Term[]): IndexedFood[] {
  const hasRequiredTerm = !terms.every(isOptionalTerm);
  const estimatesByFood = new Map<IndexedFood, number>();
  for (const term of terms) {
    const foods = new Set<IndexedFood>();
    for (const stem of [term.stem, ...term.completions, ...term.genericStems])
      vocabulary.get(stem)?.foods.forEach((food) => foods.add(food));
    const isOptional = hasRequiredTerm && isOptionalTerm(term);
    for (const food of foods) {
      const estimate = estimatesByFood.get(food) ?? food.obscurity + food.words.length;
      estimatesByFood.set(food, estimate - (isOptional ? 2 : TERM_WEIGHT));
    }
  }
  // A food with only optional terms stays above this bound.
  const estimates = Float64Array.from(estimatesByFood.values()).sort();
  const maxEstimate = Math.min(estimates[MAX_CANDIDATE_COUNT] ?? Infinity, -TERM_WEIGHT / 2);
  return [...estimatesByFood.keys()].filter((food) => (estimatesByFood.get(food) ?? 0) <= maxEstimate);
}

const compareCosts = (left: FoodMatch, right: FoodMatch) => left.cost - right.cost;

function rankReading(
  index: FoodIndex,
  { terms, untranslatedCount }: Reading,
  isCanRequested: boolean,
): FoodMatch[] {
  const matches = listCandidates(index, terms).map((candidate) => {
    const { food, brands } = candidate;
    const { cost, isComplete } = calculateMatchCost(index, candidate, terms);
    const canBonus = isCanRequested && food.portions.some(({ unit }) => /\bcan\b/.test(unit)) ? CAN_BONUS : 0;
    return { food, brands, cost: cost + untranslatedCount * UNTRANSLATED_COST - canBonus, isComplete };
  });
  return matches
    .sort(compareCosts)
    .slice(0, 2 * MAX_RESULT_COUNT)
    .map((match, rank) => ({ ...match, cost: match.cost + Math.min(rank, 3) * RANK_COST }));
}

function rankFoods(index: FoodIndex, readings: Reading[], isCanRequested: boolean): FoodMatch[] {
  const matches = readings
    .flatMap((reading) => rankReading(index, reading, isCanRequested))
    .sort(compareCosts);
  const bestCost = matches[0]?.cost ?? 0;
  return matches.filter(
    ({ cost, isComplete }) => cost <= bestCost + (isComplete ? MAX_COST_SPREAD : MAX_INCOMPLETE_COST_SPREAD),
  );
}

/** When no food is all of "beans on toast" or "avocado toast", the best food for each part comes first. */
function listPartMatches(index: FoodIndex, text: string, bestMatch: FoodMatch | undefined): FoodMatch[] {
  const findBest = (part: string) =>
    rankFoods(index, listReadings(index, part), false)
      .slice(0, 1)
      .filter(({ isComplete, cost }) => isComplete && cost <= MAX_PART_COST);
  const parts = text.split(/ (?:with|on|and|&) /, 2);
  if (!bestMatch || (bestMatch.isComplete && (parts.length === 1 || bestMatch.cost <= MAX_DISH_COST)))
    return [];
  const matches =
    parts.length > 1 ? parts.flatMap(findBest) : [bestMatch, ...findBest(text.replace(/ \S+$/, ''))];
  return matches.length === 2 ? matches.map((match) => ({ ...match, isComplete: false })) : [];
}

/** Names the brand that the query found the food by, since "Sprite" is listed as a fruit-flavored soft drink. */
function addMatchedBrand(match: FoodMatch, text: string): FoodMatch {
  const joinStems = (name: string) => extractStems(name).join(' ');
  const brand = match.brands.find((name) => joinStems(name) === joinStems(text));
  return brand ? { ...match, food: { ...match.food, brand } } : match;
}

/** Whether `query` starts with a number that belongs to a food's name: "7 up", "three bean salad". */
function isNumberedName({ vocabulary }: FoodIndex, query: string): boolean {
  const stems = extractStems(query);
  const isQuery = (name: string[]) =>
    name.length === stems.length && name.every((stem, index) => stem === stems[index]);
  const foods = stems.length > 1 ? (vocabulary.get(stems[0] ?? '')?.foods ?? []) : [];
  return foods.some(({ words, otherNames }) => [words.map(({ stem }) => stem), ...otherNames].some(isQuery));
}

/** Reads the amount and the food from `query`, and returns the matching USDA foods, best first. */
export function findFoods(index: FoodIndex, query: string) {
  const parsedQuery = parseFoodQuery(query);
  const isName = parsedQuery.amount?.unit === null && isNumberedName(index, query);
  const { amount, foodText } = isName ? { amount: null, foodText: query.toLowerCase() } : parsedQuery;
  const correctedText = correctSpelling(index, foodText);
  const readings = listReadings(index, correctedText);
  const rankedMatches = rankFoods(index, readings, amount?.unit === 'can');
  const matches = [...listPartMatches(index, correctedText, rankedMatches[0]), ...rankedMatches]
    .filter((match, position, all) => all.findIndex(({ food }) => food.name === match.food.name) === position)
    .slice(0, MAX_RESULT_COUNT)
    .map((match) => addMatchedBrand(match, correctedText));
  return { amount, foodText, correctedText, readings, matches };
}
