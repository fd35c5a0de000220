import { extractStems } from '../words.js';

/** A word of the query and the stems in the food vocabulary that satisfy it. */
export interface SearchTerm {
  /** The stem as typed, or its spelling correction. */
  stem: string;
  /** `stem` itself and, for a word still being typed, its completions. */
  matchingStems: string[];
}

export interface RankableFood {
  description: string;
  obscurity: number;
}

/** USDA prefixes these foods with a category: the name of "Fish, salmon" is its second segment. */
const CATEGORY_SEGMENT =
  /^(alcoholic beverages?|beverages|candies|cereals( ready-to-eat)?|cheese|crustaceans|fish|frozen novelties|game meat|melons|mollusks|nuts|seeds|snacks|spices|squash|fast foods|restaurant)$/i;

const GROUP_OBSCURITY: Record<string, number> = {
  'American Indian/Alaska Native Foods': 10,
  'Baby Foods': 14,
  'Fast Foods': 3,
  'Restaurant Foods': 3,
  'Sausages and Luncheon Meats': 4,
  'Meals, Entrees, and Side Dishes': 2,
  Snacks: 2,
};

const BRAND_NAME = /\b(?!USDA)[A-Z][A-Z'&-]{2,}/;
const UNUSUAL_FORM =
  /\b(dried|dehydrated|powder|dry mix|imitation|substitute|meatless|concentrate|frozen|canned|breaded|batter|sweetened|commodity|industrial|imported|glucose|leaves|peel|sprouted|skin only|giblets|mechanically|separable fat|duck|goose|quail|sheep|buffalo|human)\b/gi;
const PLAIN_FORM = /\b(raw|fresh|plain|whole|regular|cooked|brewed|all (commercial )?varieties)\b/i;

const STAPLE_BONUS = 5;
const SEGMENT_COST = 2.5;
const MAX_SEGMENT_INDEX = 2;
const EXTRA_NAME_WORD_COST = 6;
const COMPLETION_COST = 4;

function removeParentheses(description: string): string {
  return description.replace(/\([^)]*\)/g, '');
}

/** "Fish, salmon, raw" as "salmon, raw". "Cheese, cheddar" is kept, since people say both words. */
export function removeCategorySegment(description: string): string {
  const [category = '', ...segments] = description.split(', ');
  const isRemovable = CATEGORY_SEGMENT.test(category) && !/^(cheese|squash)$/i.test(category);
  return isRemovable && segments.length > 0 ? segments.join(', ') : description;
}

/**
 * A query-independent ranking cost; lower is more common. `isStaple` marks a food that the ingredient table
 * uses.
 */
export function calculateObscurity(food: {
  description: string;
  foodGroup: string;
  isStaple: boolean;
}): number {
  const description = removeParentheses(food.description);
  return (
    extractStems(description).length * 0.4 +
    (GROUP_OBSCURITY[food.foodGroup] ?? 0) +
    (BRAND_NAME.test(description) ? 5 : 0) +
    (description.match(UNUSUAL_FORM)?.length ?? 0) * 2.5 -
    (PLAIN_FORM.test(description) ? 2 : 0) -
    (food.isStaple ? STAPLE_BONUS : 0)
  );
}

/** Low when the terms come early in `description` and its name holds nothing else. */
function calculateMatchCost(description: string, terms: readonly SearchTerm[]): number {
  const segmentTexts = removeParentheses(description).split(',');
  const segments = segmentTexts.map(extractStems);
  const nameIndex = CATEGORY_SEGMENT.test(segmentTexts[0] ?? '') ? 1 : 0;

  const termCosts = terms.map((term) => {
    const index = segments.findIndex((stems) => stems.some((stem) => term.matchingStems.includes(stem)));
    const distance =
      index === -1 ? MAX_SEGMENT_INDEX : Math.min(Math.max(index - nameIndex, 0), MAX_SEGMENT_INDEX);
    const isCompletion = !segments.some((stems) => stems.includes(term.stem));
    return distance * SEGMENT_COST + (isCompletion ? COMPLETION_COST : 0);
  });
  const extraNameWords = (segments[nameIndex] ?? []).filter(
    (stem) => !terms.some((term) => term.matchingStems.includes(stem)),
  );
  const meanTermCost = termCosts.reduce((sum, cost) => sum + cost, 0) / terms.length;
  return meanTermCost + extraNameWords.length * EXTRA_NAME_WORD_COST;
}

/** Orders `foods`, which all match `terms`, with the most likely food first. */
export function rankFoods<Food extends RankableFood>(
  foods: readonly Food[],
  terms: readonly SearchTerm[],
): Food[] {
  return foods
    .map((food) => ({ food, cost: food.obscurity + calculateMatchCost(food.description, terms) }))
    .sort((left, right) => left.cost - right.cost)
    .map(({ food }) => food);
}
