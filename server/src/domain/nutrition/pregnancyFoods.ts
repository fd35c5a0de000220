import { listFoodTerms } from './foodVocabulary/index.js';

export interface RecipeText {
  title: string;
  ingredients: readonly { name: string }[];
  steps: readonly string[];
}

/** Foods that NHS, CDC or FDA guidance excludes in pregnancy. docs/features/nutrition.md lists the sources. */
const AVOIDED_TERMS = [
  ['lox', 'gravlax', 'kipper', 'sushi', 'sashimi', 'ceviche'],
  ['swordfish', 'shark', 'marlin', 'tilefish', 'king mackerel', 'roughy', 'bigeye'],
  ['deli meat', 'cured meat', 'liver', 'game meat'],
  ['soft-ripened cheese', 'blue cheese', 'goat cheese', 'queso fresco'],
  ['raw milk', 'unpasteurized', 'unpasteurised', 'raw sprout', 'alcohol'],
  ['hollandaise', 'bearnaise', 'tiramisu', 'eggnog'],
].flat();

/** Each pair is avoided when one name has both terms. */
const AVOIDED_TERM_PAIRS = [
  ['smoked', 'seafood'],
  ['cured', 'seafood'],
  ['pickled', 'herring'],
  ['deli', 'meat'],
  ['homemade', 'mayonnaise'],
  ['sprouted', 'raw'],
];

/** Describes food that is served raw or undercooked. Ingredient names are not searched: in them, "raw" means weighed before cooking. */
const UNDERCOOKED_PATTERN = new RegExp(
  [
    /\b(runny|jammy|sunny[- ]side|over[- ]easy|soft[- ](boil|poach|scrambl)\w*)\b/,
    /\bpoach\w* (the |an |\d+ |two )?eggs?\b|\byolks? (is|are|stays?) (still )?soft/,
    /\b(rare|still pink|pink (in the (middle|cent(er|re))|inside))\b/,
    /\b(tartare(?! sauce)|carpaccio|crudo|tataki|poke bowl|half[- ]shell|serve\w* raw)\b/,
    /\braw (egg|oyster|fish|salmon|tuna|beef)s?\b/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'i',
);
/** A seared steak counts as undercooked unless the method states otherwise. */
const SEARED_STEAK_PATTERN = /\bsear\w* [^.]*\b(steak|tuna)/i;
const COOKED_THROUGH_PATTERN = /cooked through|well[- ]done|no pink|no longer pink/i;

function isAvoidedInPregnancy(name: string): boolean {
  const terms = listFoodTerms(name);
  const hasTerm = (term: string) => terms.has(term);
  return AVOIDED_TERMS.some(hasTerm) || AVOIDED_TERM_PAIRS.some((pair) => pair.every(hasTerm));
}

/** The ingredient names, and the words of the title and method, for which `recipe` is left out in pregnancy. */
export function listPregnancyRisks({ title, ingredients, steps }: RecipeText): string[] {
  const ingredientNames = ingredients.map(({ name }) => name).filter(isAvoidedInPregnancy);
  const method = [title, ...steps].join('. ');
  const undercookedText =
    UNDERCOOKED_PATTERN.exec(method) ??
    (COOKED_THROUGH_PATTERN.test(method) ? null : SEARED_STEAK_PATTERN.exec(method));
  const risks = [...ingredientNames, ...(undercookedText ? [undercookedText[0]] : [])];
  return risks.length === 0 && isAvoidedInPregnancy(title) ? [title] : risks;
}
