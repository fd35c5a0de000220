import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { and, eq, ne } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { mediaFiles } from '../../db/schema/media.js';
import { Problem } from '../../problems/index.js';
import type { UploadFields } from '../../schemas/media.js';
import { assertAccess } from '../access.js';
import type { Account } from '../members.js';
import { getAccessibleMedia } from './files.js';
import { registerUpload, UPLOAD_ACCESS } from './registerUpload.js';
import type { MediaFile } from './signedUrls.js';
import { storeFile } from './storeFile.js';
import { lockSubmission, updateUploadStatus } from './submissionStatus.js';

/**
 * Updates an unfinished upload and its submission's status. Returns undefined if the upload has
 * been finished, deleted or superseded since `file` was read.
 */
export function updateUpload(context: Context, file: MediaFile, changes: Partial<MediaFile>) {
  return runInTransaction(context, async (transaction) => {
    const submission = file.submissionId && (await lockSubmission(transaction, file.submissionId));
    const [updatedFile] = await transaction.db
      .update(mediaFiles)
      .set(changes)
      .where(and(eq(mediaFiles.storageKey, file.storageKey), ne(mediaFiles.status, 'ready')))
      .returning();
    if (submission) await updateUploadStatus(transaction, submission);
    return updatedFile;
  });
}

/** Runs one upload attempt. A file that is already ready stays as it is, and `source` is not read. */
async function receiveFile(context: Context, file: MediaFile, source: Readable): Promise<MediaFile> {
  if (file.status === 'ready') return file;
  const conflict = new Problem('media_conflict', `upload ${file.id} was deleted or superseded`);
  const attempt = await updateUpload(context, file, {
    status: 'uploading',
    storageKey: randomUUID(),
    uploadStartedAt: context.clock.now(),
  });
  if (!attempt) throw conflict;

  const measurements = await storeFile(context, attempt, source).catch(async (error) => {
    await updateUpload(context, attempt, { status: 'failed' });
    throw error;
  });
  const readyFile = await updateUpload(context, attempt, { status: 'ready', ...measurements });
  if (readyFile) return readyFile;
  await context.mediaStorage.deleteEntry(attempt.storageKey);
  throw conflict;
}

export async function uploadMedia(
  context: Context,
  uploader: Account,
  fields: UploadFields,
  source: Readable,
) {
  assertAccess(uploader, UPLOAD_ACCESS[fields.kind]);
  return receiveFile(context, await registerUpload(context, uploader, fields), source);
}

export async function retryUpload(context: Context, uploader: Account, mediaId: string, source: Readable) {
  const file = await getAccessibleMedia(context, uploader, mediaId);
  if (file.uploadedBy !== uploader.id) throw new Problem('not_found', `upload ${mediaId} does not exist`);
  assertAccess(uploader, UPLOAD_ACCESS[file.kind]);
  return receiveFile(context, file, source);
}
