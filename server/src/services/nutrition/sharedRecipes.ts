import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { intakes } from '../../db/schema/members.js';
import { messages } from '../../db/schema/messages.js';
import { findRecipeConflicts } from '../../domain/nutrition/exclusions.js';
import { Problem } from '../../problems/index.js';
import type { User } from '../members.js';
import { getRecipe } from './recipeLibrary.js';

/**
 * A recipe with its conflicts with the current intake of `memberId`. Staff can read any recipe, to check it
 * before attaching it. A member can read only one that is attached to a message of that member's thread.
 */
export async function getSharedRecipe(context: Context, reader: User, memberId: string, recipeId: string) {
  const { db } = context;
  const isAttached = and(eq(messages.memberId, memberId), eq(messages.recipeId, recipeId));
  if (reader.role === 'member' && (await db.$count(messages, isAttached)) === 0) {
    throw new Problem('not_found', `recipe ${recipeId} is not in the thread of member ${memberId}`);
  }
  const recipe = await getRecipe(context, recipeId);
  const [intake] = await db.select().from(intakes).where(eq(intakes.memberId, memberId));
  return { ...recipe, conflicts: intake ? findRecipeConflicts(recipe, intake) : null };
}
