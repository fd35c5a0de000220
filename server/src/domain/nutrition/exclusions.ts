import type { ExclusionTag } from '../enums.js';
import { forbidsPregnancyRiskFoods, type LifeStage } from '../lifeStage.js';
import { memoize } from '../memoize.js';
import { type DislikedFood, matchesDislikedFood, parseDislike } from './dislikes.js';
import { listTagFamilies, suggestExclusionTags } from './exclusionTags.js';
import { listFoodTerms, tokenizeFoodText } from './foodVocabulary/index.js';
import { listPregnancyRisks, type RecipeText } from './pregnancyFoods.js';

export interface DietaryRestrictions {
  exclusions: readonly ExclusionTag[];
  dislikedIngredients: readonly string[];
  lifeStage: LifeStage | null;
}

interface TaggedIngredient {
  name: string;
  exclusionTags?: readonly ExclusionTag[];
}

export interface TaggedRecipe extends RecipeText {
  exclusionTags: readonly ExclusionTag[];
  ingredients: readonly TaggedIngredient[];
  /** Set by the recipe's author, for a risk that `listPregnancyRisks` does not detect. */
  isUnsafeInPregnancy?: boolean;
}

const suggestTagsOnce = memoize((name) => suggestExclusionTags(name));

/** A title names a dish, such as a curry. Its words imply no family: "cheesecake oats" need not contain egg. */
const listTitleTerms = memoize(
  (title) => new Set(tokenizeFoodText(title).map(({ stem, foodName }) => foodName ?? stem)),
);

/** An ingredient that no author has tagged counts as having the tags that its name suggests. */
function getIngredientTags({ name, exclusionTags }: TaggedIngredient): readonly ExclusionTag[] {
  return exclusionTags ?? suggestTagsOnce(name);
}

function hasTagFamily(tags: readonly ExclusionTag[], term: string): boolean {
  return tags.some((tag) => listTagFamilies(tag).includes(term));
}

function isIngredientDisliked(ingredient: TaggedIngredient, food: DislikedFood): boolean {
  const terms = listFoodTerms(ingredient.name);
  return matchesDislikedFood(
    (term) => terms.has(term) || hasTagFamily(getIngredientTags(ingredient), term),
    food,
  );
}

export function listDislikedIngredientNames(recipe: TaggedRecipe, food: DislikedFood): string[] {
  return recipe.ingredients
    .filter((ingredient) => isIngredientDisliked(ingredient, food))
    .map(({ name }) => name);
}

export function isRecipeDisliked(recipe: TaggedRecipe, food: DislikedFood): boolean {
  if (recipe.ingredients.some((ingredient) => isIngredientDisliked(ingredient, food))) return true;
  const ingredientTags = recipe.ingredients.flatMap(getIngredientTags);
  const additionalTags = recipe.exclusionTags.filter((tag) => !ingredientTags.includes(tag));
  return (
    matchesDislikedFood((term) => hasTagFamily(additionalTags, term), food) ||
    matchesDislikedFood((term) => listTitleTerms(recipe.title).has(term), food)
  );
}

function hasTag(recipe: TaggedRecipe, tag: ExclusionTag): boolean {
  return (
    recipe.exclusionTags.includes(tag) ||
    recipe.ingredients.some((ingredient) => getIngredientTags(ingredient).includes(tag))
  );
}

function breaksPregnancyRule(recipe: TaggedRecipe, lifeStage: LifeStage | null): boolean {
  if (!forbidsPregnancyRiskFoods(lifeStage)) return false;
  return recipe.isUnsafeInPregnancy === true || listPregnancyRisks(recipe).length > 0;
}

/** Whether `recipe` is free of every excluded tag, disliked food and, in pregnancy, unsafe food. */
export function isRecipeAllowed(recipe: TaggedRecipe, restrictions: DietaryRestrictions): boolean {
  if (restrictions.exclusions.some((tag) => hasTag(recipe, tag))) return false;
  if (breaksPregnancyRule(recipe, restrictions.lifeStage)) return false;
  return !restrictions.dislikedIngredients
    .flatMap(parseDislike)
    .some((food) => isRecipeDisliked(recipe, food));
}

/** The restrictions that `recipe` breaks; null when it is allowed. */
export function findRecipeConflicts(recipe: TaggedRecipe, restrictions: DietaryRestrictions) {
  if (isRecipeAllowed(recipe, restrictions)) return null;
  const dislikedFoods = restrictions.dislikedIngredients
    .flatMap(parseDislike)
    .filter((food) => isRecipeDisliked(recipe, food));
  return {
    exclusions: restrictions.exclusions.filter((tag) => hasTag(recipe, tag)),
    dislikedFoods: [...new Set(dislikedFoods.map(({ name }) => name))],
    isUnsafeInPregnancy: breaksPregnancyRule(recipe, restrictions.lifeStage),
  };
}
