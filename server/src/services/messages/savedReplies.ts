import { and, eq, ne, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { savedReplies } from '../../db/schema/messages.js';
import { Problem } from '../../problems/index.js';
import { MAX_SAVED_REPLY_COUNT, type SavedReplyInput } from '../../schemas/messages/savedReplies.js';
import { assertBelowLimit } from '../limits.js';

export function listSavedReplies({ db }: Context, ownerId: string) {
  return db
    .select()
    .from(savedReplies)
    .where(eq(savedReplies.ownerId, ownerId))
    .orderBy(sql`lower(${savedReplies.title})`, savedReplies.id);
}

export async function saveSavedReply(context: Context, ownerId: string, id: string, input: SavedReplyInput) {
  const isOwned = eq(savedReplies.ownerId, ownerId);
  await assertBelowLimit(context, {
    table: savedReplies,
    condition: and(isOwned, ne(savedReplies.id, id)),
    maxRowCount: MAX_SAVED_REPLY_COUNT,
    description: `saved replies of user ${ownerId}`,
  });
  const [savedReply] = await context.db
    .insert(savedReplies)
    .values({ ...input, id, ownerId })
    .onConflictDoUpdate({ target: savedReplies.id, set: input, setWhere: isOwned })
    .returning();
  if (!savedReply) throw new Problem('not_found', `saved reply ${id} has another ownerId`);
  return savedReply;
}

export async function deleteSavedReply({ db }: Context, ownerId: string, id: string): Promise<void> {
  await db.delete(savedReplies).where(and(eq(savedReplies.id, id), eq(savedReplies.ownerId, ownerId)));
}
