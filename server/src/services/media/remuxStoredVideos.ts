import { randomUUID } from 'node:crypto';
import { rename, rm } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { mediaFiles } from '../../db/schema/media.js';
import { getFileName } from '../../domain/media/media.js';
import { Problem } from '../../problems/index.js';
import { defineJob } from '../jobQueue.js';
import { remuxForApple } from './processVideo.js';

const BATCH_SIZE = 100;
/** Problems of the file itself, which a retry would have again. */
const PERMANENT_PROBLEM_CODES = ['media_unsupported', 'video_has_cuts'];

/** Replaces the stored file once its copy is complete. Returns the changed columns, or null if it is unchanged. */
async function remuxStoredVideo(
  { mediaStorage }: Context,
  { kind, storageKey }: typeof mediaFiles.$inferSelect,
) {
  const storedPath = mediaStorage.getPath(storageKey, getFileName(kind, 'full'));
  const temporaryPath = mediaStorage.getPath(storageKey, `remux-${randomUUID()}`);
  try {
    const measurements = await remuxForApple(storedPath, temporaryPath);
    if (!measurements) return null;
    await mediaStorage.flushEntry(storageKey);
    await rename(temporaryPath, storedPath);
    return { ...measurements, sizeBytes: await mediaStorage.measureEntry(storageKey) };
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/** Applies the upload's `hev1` remux to the videos with `isRemuxCheckDue`. */
export const remuxStoredVideosJob = defineJob({
  name: 'remuxStoredVideos',
  schedule: '47 * * * *',
  async run(context) {
    const { db, logger } = context;
    const files = await db
      .select()
      .from(mediaFiles)
      .where(eq(mediaFiles.isRemuxCheckDue, true))
      .limit(BATCH_SIZE);
    for (const file of files) {
      const changes = await remuxStoredVideo(context, file).catch((error) => {
        if (!(error instanceof Problem && PERMANENT_PROBLEM_CODES.includes(error.code))) throw error;
        logger.warn({ err: error, storageKey: file.storageKey }, 'stored video not remuxed');
        return null;
      });
      await db
        .update(mediaFiles)
        .set({ ...changes, isRemuxCheckDue: false })
        .where(eq(mediaFiles.id, file.id));
    }
  },
});
