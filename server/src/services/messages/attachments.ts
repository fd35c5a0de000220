import { inArray } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { exercises } from '../../db/schema/exercises.js';
import { recipes } from '../../db/schema/nutrition.js';
import { contentItems } from '../../db/schema/training.js';
import { Problem } from '../../problems/index.js';
import type { MessageAttachment, NewMessage } from '../../schemas/messages/messages.js';
import type { User } from '../members.js';

interface AttachmentIds {
  recipeId: string | null;
  contentId: string | null;
}

async function listRecipeAttachments({ db }: Context, recipeIds: string[]): Promise<MessageAttachment[]> {
  if (recipeIds.length === 0) return [];
  const { id, title, pictureId, prepMinutes } = recipes;
  const rows = await db
    .select({ id, title, pictureId, prepMinutes })
    .from(recipes)
    .where(inArray(id, recipeIds));
  return rows.map((row) => ({ ...row, kind: 'recipe' }));
}

async function listContentAttachments({ db }: Context, contentIds: string[]): Promise<MessageAttachment[]> {
  if (contentIds.length === 0) return [];
  const items = await db.select().from(contentItems).where(inArray(contentItems.id, contentIds));
  const exerciseIds = items.flatMap((item) => item.exercises.map(({ exerciseId }) => exerciseId));
  const catalogRows = await db
    .select({ id: exercises.id, demonstration: exercises.demonstration })
    .from(exercises)
    .where(inArray(exercises.id, exerciseIds));
  const demonstrationsById = new Map(catalogRows.map(({ id, demonstration }) => [id, demonstration]));
  return items.map((item) => ({
    ...item,
    kind: 'content',
    exercises: item.exercises.map(({ exerciseId, sets }) => ({
      sets,
      demonstration: demonstrationsById.get(exerciseId) ?? null,
    })),
  }));
}

/** Adds the current title and picture of each row's recipe or content item. Rows without one cost no query. */
export async function addAttachments<Row extends AttachmentIds>(context: Context, rows: Row[]) {
  const recipeIds = rows.flatMap(({ recipeId }) => recipeId ?? []);
  const contentIds = rows.flatMap(({ contentId }) => contentId ?? []);
  const attachments = [
    ...(await listRecipeAttachments(context, recipeIds)),
    ...(await listContentAttachments(context, contentIds)),
  ];
  return rows.map((row) => ({
    ...row,
    attachment: attachments.find(({ id }) => id === (row.recipeId ?? row.contentId)) ?? null,
  }));
}

export async function assertCanAttach(
  context: Context,
  { role }: User,
  { recipeId, contentId }: NewMessage,
): Promise<void> {
  if (!recipeId && !contentId) return;
  if (role === 'member')
    throw new Problem('role_forbidden', 'role member may not send recipeId or contentId');
  const [row] = await addAttachments(context, [{ recipeId: recipeId ?? null, contentId: contentId ?? null }]);
  if (!row?.attachment) throw new Problem('not_found', `attachment ${recipeId ?? contentId} does not exist`);
}
