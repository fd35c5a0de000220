import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { and, eq, isNull, lt, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { mediaFiles } from '../../db/schema/media.js';
import { defineJob } from '../jobQueue.js';
import { deleteMediaWhere } from './deletion.js';
import { failUpload } from './uploads.js';

/** Longer than the HTTP server's request timeout, so no upload this old is still running. */
const MAX_UPLOAD_HOURS = 3;
const UNATTACHED_RETENTION_DAYS = 7;
const MEASUREMENT_BATCH_SIZE = 1000;

async function failAbandonedUploads(context: Context, cutoff: Date): Promise<void> {
  const files = await context.db
    .select()
    .from(mediaFiles)
    .where(and(eq(mediaFiles.status, 'uploading'), lt(mediaFiles.uploadStartedAt, cutoff)));
  for (const file of files) await failUpload(context, file);
}

/** Fills in `sizeBytes` for files that were stored without one. An unreadable file counts as 0 bytes. */
async function measureStoredFiles({ db, mediaStorage, logger }: Context): Promise<void> {
  const files = await db
    .select()
    .from(mediaFiles)
    .where(and(eq(mediaFiles.status, 'ready'), isNull(mediaFiles.sizeBytes)))
    .limit(MEASUREMENT_BATCH_SIZE);
  for (const { id, storageKey } of files) {
    const sizeBytes = await mediaStorage.measureEntry(storageKey).catch((error) => {
      logger.warn({ err: error, storageKey }, 'media entry not measured');
      return 0;
    });
    await db.update(mediaFiles).set({ sizeBytes }).where(eq(mediaFiles.id, id));
  }
}

/**
 * Deletes interrupted and unattached uploads. It reads `mediaFiles` rows and never lists the storage, which
 * can hold the files of another database.
 */
export const cleanUpMediaJob = defineJob({
  name: 'cleanUpMedia',
  schedule: '41 * * * *',
  async run(context) {
    const now = context.clock.now();
    await failAbandonedUploads(context, subHours(now, MAX_UPLOAD_HOURS));
    await deleteMediaWhere(
      context,
      sql`not ${mediaFiles.isAttached} and ${lt(mediaFiles.uploadStartedAt, subDays(now, UNATTACHED_RETENTION_DAYS))}`,
    );
    await measureStoredFiles(context);
  },
});
