import { EXCLUSION_TAGS, type ExclusionTag } from './enums.js';
import { extractStems } from './words.js';

export interface DietaryRestrictions {
  exclusions: readonly ExclusionTag[];
  dislikedIngredients: readonly string[];
}

export interface TaggedRecipe {
  exclusionTags: readonly ExclusionTag[];
  ingredients: readonly { name: string }[];
}

const IMPLIED_TAGS: Partial<Record<ExclusionTag, ExclusionTag[]>> = {
  pork: ['meat', 'animal_products'],
  meat: ['animal_products'],
  fish: ['animal_products'],
  shellfish: ['animal_products'],
  dairy: ['animal_products'],
  egg: ['animal_products'],
};

/** From this length a stem also matches the end of a compound: "berries" matches "blueberries". */
const MIN_SUFFIX_LENGTH = 5;

/** Returns `tags` with every tag that they imply, without duplicates. */
export function expandExclusionTags(tags: readonly ExclusionTag[]): ExclusionTag[] {
  const expandedTags = new Set(tags.flatMap((tag) => [tag, ...(IMPLIED_TAGS[tag] ?? [])]));
  return EXCLUSION_TAGS.filter((tag) => expandedTags.has(tag));
}

function matchesDislike(name: string, dislike: string): boolean {
  const nameStems = extractStems(name);
  const dislikeStems = extractStems(dislike);
  // A dislike of olives does not extend to olive oil.
  if (nameStems.includes('oil') && !dislikeStems.includes('oil')) return false;
  return (
    dislikeStems.length > 0 &&
    dislikeStems.every((stem) =>
      nameStems.some((nameStem) =>
        stem.length >= MIN_SUFFIX_LENGTH ? nameStem.endsWith(stem) : nameStem === stem,
      ),
    )
  );
}

/** Whether `recipe` is free of every excluded tag and disliked ingredient in `restrictions`. */
export function isRecipeAllowed(recipe: TaggedRecipe, restrictions: DietaryRestrictions): boolean {
  if (recipe.exclusionTags.some((tag) => restrictions.exclusions.includes(tag))) return false;
  const names = [...recipe.ingredients.map((ingredient) => ingredient.name), ...recipe.exclusionTags];
  return !restrictions.dislikedIngredients.some((dislike) =>
    names.some((name) => matchesDislike(name, dislike)),
  );
}
