import type { Context } from '../../context.js';
import { recipeRevisions } from '../../db/schema/nutrition.js';
import { calculateVersion } from '../versions.js';
import type { Recipe } from './recipeLibrary.js';

export type RecipeRevision = typeof recipeRevisions.$inferSelect;

/** The revision's `id` is a hash of its content, so equal content always maps to one row. */
export function createRecipeRevision(recipe: Recipe): RecipeRevision {
  const {
    id: recipeId,
    title,
    prepMinutes,
    ingredients,
    steps,
    exclusionTags,
    proteinG,
    carbsG,
    fatG,
  } = recipe;
  const content = { recipeId, title, prepMinutes, ingredients, steps, exclusionTags, proteinG, carbsG, fatG };
  return { ...content, id: calculateVersion(content) };
}

export async function storeRecipeRevisions({ db }: Context, recipes: Recipe[]): Promise<void> {
  // A fixed order prevents a deadlock between two transactions that insert the same new revisions.
  const revisions = [...new Set(recipes)]
    .map(createRecipeRevision)
    .sort((left, right) => left.id.localeCompare(right.id));
  await db.insert(recipeRevisions).values(revisions).onConflictDoNothing();
}
