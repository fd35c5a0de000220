import { extractStems } from '../../words.js';
import { type Amount, parseFoodQuery } from './amounts.js';
import type { CatalogFood, FoodIndex, IndexedFood } from './foodIndex.js';
import { calculateMatchCost, isOptionalTerm } from './matchCost.js';
import { correctSpelling, listReadings, type Reading, type Term } from './queryTerms.js';

const MAX_RESULT_COUNT = 20;
/** A food whose cost exceeds the best one's by more than this is left out. */
const MAX_COST_SPREAD = 8;
const MAX_INCOMPLETE_COST_SPREAD = 4;
const UNTRANSLATED_COST = 1;
/** "A tin of tuna" asks for a food that comes in cans. */
const CAN_BONUS = 1.5;
/** The foods of a term are scored only while their total stays below this, rarest term first. */
const MAX_CANDIDATE_COUNT = 1500;

export interface FoodMatch {
  food: CatalogFood;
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

function listCandidates({ vocabulary }: FoodIndex, terms: Term[]): Set<IndexedFood> {
  const requiredTerms = terms.every(isOptionalTerm) ? terms : terms.filter((term) => !isOptionalTerm(term));
  const foodLists = requiredTerms
    .map(({ stem, completions }) => [stem, ...completions].flatMap((key) => vocabulary.get(key)?.foods ?? []))
    .sort((left, right) => left.length - right.length);
  const candidates = new Set<IndexedFood>();
  for (const foods of foodLists) {
    const isOverBudget = candidates.size > 0 && candidates.size + foods.length > MAX_CANDIDATE_COUNT;
    for (const food of foods)
      if (!isOverBudget || (food.food.obscurity <= 0 && food.words.length <= 3)) candidates.add(food);
  }
  return candidates;
}

function rankFoods(index: FoodIndex, readings: Reading[], amount: Amount | null): FoodMatch[] {
  const matches: FoodMatch[] = [];
  const isRequestedCan = ({ portions }: CatalogFood) =>
    amount?.unit === 'can' && portions.some(({ unit }) => /\bcan\b/.test(unit));
  for (const { terms, untranslatedCount } of readings) {
    for (const candidate of listCandidates(index, terms)) {
      const { cost, isComplete } = calculateMatchCost(index, candidate, terms);
      matches.push({
        food: candidate.food,
        cost: cost + untranslatedCount * UNTRANSLATED_COST - (isRequestedCan(candidate.food) ? CAN_BONUS : 0),
        isComplete,
      });
    }
  }
  matches.sort((left, right) => left.cost - right.cost);

  const bestCost = matches[0]?.cost ?? 0;
  const matchesByName = new Map<string, FoodMatch>();
  for (const match of matches) {
    if (match.cost > bestCost + MAX_COST_SPREAD || matchesByName.size === MAX_RESULT_COUNT) break;
    if (!match.isComplete && match.cost > bestCost + MAX_INCOMPLETE_COST_SPREAD) continue;
    if (!matchesByName.has(match.food.name)) matchesByName.set(match.food.name, match);
  }
  return [...matchesByName.values()];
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
  return { amount, foodText, correctedText, readings, matches: rankFoods(index, readings, amount) };
}
