import { subDays, subHours } from 'date-fns';
import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { mediaFiles } from '../../db/schema/media.js';
import { defineJob } from '../jobQueue.js';
import { deleteMediaWhere } from './deletion.js';
import { updateUpload } from './uploads.js';

/** Longer than the HTTP server's request timeout, so no upload this old is still running. */
const MAX_UPLOAD_HOURS = 3;
const UNATTACHED_RETENTION_DAYS = 7;
const KEY_BATCH_SIZE = 1000;

async function failAbandonedUploads(context: Context, cutoff: Date): Promise<void> {
  const files = await context.db
    .select()
    .from(mediaFiles)
    .where(and(eq(mediaFiles.status, 'uploading'), lt(mediaFiles.uploadStartedAt, cutoff)));
  for (const file of files) await updateUpload(context, file, { status: 'failed' });
}

async function deleteOrphanedEntries({ db, mediaStorage }: Context, cutoff: Date): Promise<void> {
  const oldKeys = await mediaStorage.listKeysModifiedBefore(cutoff);
  for (let offset = 0; offset < oldKeys.length; offset += KEY_BATCH_SIZE) {
    const keys = oldKeys.slice(offset, offset + KEY_BATCH_SIZE);
    const files = await db
      .select({ storageKey: mediaFiles.storageKey })
      .from(mediaFiles)
      .where(and(inArray(mediaFiles.storageKey, keys), eq(mediaFiles.status, 'ready')));
    const usedKeys = new Set(files.map((file) => file.storageKey));
    for (const key of keys) if (!usedKeys.has(key)) await mediaStorage.deleteEntry(key);
  }
}

/** Removes what a killed process, or a client that never used its upload, leaves behind. */
export const cleanUpMediaJob = defineJob({
  name: 'cleanUpMedia',
  schedule: '41 * * * *',
  async run(context) {
    const now = context.clock.now();
    const uploadCutoff = subHours(now, MAX_UPLOAD_HOURS);
    await failAbandonedUploads(context, uploadCutoff);
    await deleteMediaWhere(
      context,
      sql`not ${mediaFiles.isAttached} and ${lt(mediaFiles.uploadStartedAt, subDays(now, UNATTACHED_RETENTION_DAYS))}`,
    );
    await deleteOrphanedEntries(context, uploadCutoff);
  },
});
