import type { ExclusionTag, RecipeIngredient } from '../../../api/generated';
import { EXCLUSION_OPTIONS } from '../../exclusionOptions';

export const CONTAINS_OPTIONS = EXCLUSION_OPTIONS.map((option) =>
  option.value === 'animal_products' ? { ...option, label: 'Animal products' } : option,
);

const ANIMAL_TAGS: ExclusionTag[] = ['dairy', 'egg', 'fish', 'shellfish', 'pork', 'meat'];

/** Omits "Animal products" when a more specific tag implies it. */
export function listTagLabels(tags: ExclusionTag[]): string[] {
  const isAnimalImplied = tags.some((tag) => ANIMAL_TAGS.includes(tag));
  return CONTAINS_OPTIONS.filter(
    ({ value }) => tags.includes(value) && !(value === 'animal_products' && isAnimalImplied),
  ).map(({ label }) => label);
}

export function listIngredientTags(ingredients: RecipeIngredient[]): ExclusionTag[] {
  return ingredients.flatMap(({ exclusionTags }) => exclusionTags ?? []);
}

/** The `tags` that no ingredient accounts for. */
export function listAdditionalTags(tags: ExclusionTag[], ingredients: RecipeIngredient[]): ExclusionTag[] {
  const ingredientTags = listIngredientTags(ingredients);
  return tags.filter((tag) => !ingredientTags.includes(tag));
}
