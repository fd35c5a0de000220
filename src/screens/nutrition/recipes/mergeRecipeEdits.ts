import isEqual from 'fast-deep-equal';

import type { Recipe, RecipeIngredient } from '../../../api/generated';
import { mergeSets } from '../../../utils/mergeSets';
import { listAdditionalTags } from './recipeTags';

type RecipeContents = Pick<Recipe, 'ingredients' | 'exclusionTags'>;

const EMPTY_CONTENTS: RecipeContents = { ingredients: [], exclusionTags: [] };

function findIngredient({ ingredients }: RecipeContents, { name }: RecipeIngredient) {
  return ingredients.find((other) => other.name.toLowerCase() === name.toLowerCase());
}

function mergeIngredient(edited: RecipeIngredient, base?: RecipeIngredient, latest?: RecipeIngredient) {
  if (isEqual(edited, base)) return latest ?? [];
  if (!latest?.exclusionTags) return edited;
  const exclusionTags = mergeSets({
    base: base?.exclusionTags ?? [],
    edited: edited.exclusionTags ?? [],
    latest: latest.exclusionTags,
  });
  return { ...edited, exclusionTags };
}

/**
 * Merges the form's ingredients and additional tags (`edited`) with another save (`latest`) of `base`.
 * A tag that `latest` gained always survives, as an additional tag if its ingredient was renamed or removed.
 */
export function mergeRecipeEdits({
  base = EMPTY_CONTENTS,
  edited,
  latest,
}: {
  base: RecipeContents | undefined;
  edited: RecipeContents;
  latest: RecipeContents;
}): RecipeContents {
  const ingredients = [
    ...edited.ingredients.flatMap((ingredient) =>
      mergeIngredient(ingredient, findIngredient(base, ingredient), findIngredient(latest, ingredient)),
    ),
    ...latest.ingredients.filter(
      (ingredient) => !findIngredient(base, ingredient) && !findIngredient(edited, ingredient),
    ),
  ];
  const additionalTags = mergeSets({
    base: listAdditionalTags(base.exclusionTags, base.ingredients),
    edited: edited.exclusionTags,
    latest: listAdditionalTags(latest.exclusionTags, latest.ingredients),
  });
  const gainedTags = latest.exclusionTags.filter((tag) => !base.exclusionTags.includes(tag));
  return {
    ingredients,
    exclusionTags: [...new Set([...additionalTags, ...listAdditionalTags(gainedTags, ingredients)])],
  };
}
