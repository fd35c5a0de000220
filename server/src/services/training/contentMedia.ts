import { eq, or } from 'drizzle-orm';
import type { TransactionContext } from '../../context.js';
import { exercises } from '../../db/schema/exercises.js';
import { contentItems } from '../../db/schema/training.js';
import { Problem } from '../../problems/index.js';
import { deleteMedia } from '../media/deletion.js';
import { attachMedia } from '../media/files.js';

interface MediaChange {
  kind: 'content_video' | 'content_cover';
  oldId: string | null | undefined;
  newId: string | null;
}

/** A file belongs to one content item or exercise, since replacing it deletes it. */
export async function replaceContentMedia(
  transaction: TransactionContext,
  { kind, oldId, newId }: MediaChange,
): Promise<void> {
  const { db } = transaction;
  if (newId === oldId) return;
  if (newId) {
    await attachMedia(transaction, newId, { kind });
    const referenceCount =
      (await db.$count(contentItems, or(eq(contentItems.videoId, newId), eq(contentItems.coverId, newId)))) +
      (await db.$count(exercises, eq(exercises.clipId, newId)));
    if (referenceCount > 0)
      throw new Problem('media_not_ready', `media ${newId} belongs to another content item or exercise`);
  }
  if (oldId) await deleteMedia(transaction, oldId);
}
