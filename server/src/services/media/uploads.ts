import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { and, eq, ne } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { mediaFiles } from '../../db/schema/media.js';
import { MEDIA_RULES, PHOTO_REFUSAL_CODES } from '../../domain/media/media.js';
import { Problem } from '../../problems/index.js';
import type { UploadFields } from '../../schemas/media/media.js';
import { assertAccess } from '../access.js';
import { enqueueJob } from '../jobQueue.js';
import { lockMembers } from '../locks.js';
import type { Account } from '../members.js';
import { notifyUsers } from '../notifications/notifications.js';
import { deleteStoredFilesJob } from './deletion.js';
import { getAccessibleMedia } from './files.js';
import { registerUpload, UPLOAD_ACCESS } from './registerUpload.js';
import type { MediaFile } from './signedUrls.js';
import { assertStorageAvailable } from './storageLimit.js';
import { storeFile } from './storeFile.js';
import { lockSubmission, updateUploadStatus } from './submissionStatus.js';

const createConflictProblem = ({ id }: MediaFile) =>
  new Problem('media_conflict', `upload ${id} was deleted or superseded`);

/**
 * Ends the attempt that `file` describes, and updates its submission's status. Unless the attempt ends as
 * `ready`, a job deletes its stored files, so that a killed process leaves no orphaned file. Returns
 * undefined if the upload has been finished, deleted or superseded since `file` was read.
 */
async function endAttempt(transaction: TransactionContext, file: MediaFile, changes: Partial<MediaFile>) {
  const submission = file.submissionId && (await lockSubmission(transaction, file.submissionId));
  const [updatedFile] = await transaction.db
    .update(mediaFiles)
    .set(changes)
    .where(and(eq(mediaFiles.storageKey, file.storageKey), ne(mediaFiles.status, 'ready')))
    .returning();
  if (!updatedFile) return undefined;
  if (updatedFile.status !== 'ready') {
    await enqueueJob(transaction, deleteStoredFilesJob, { storageKeys: [file.storageKey] });
  }
  if (submission) await updateUploadStatus(transaction, submission);
  return updatedFile;
}

/** Supersedes any earlier attempt, and reserves the maximum size for the new one. */
async function startAttempt(transaction: TransactionContext, file: MediaFile): Promise<MediaFile> {
  if (file.status === 'ready') return file;
  await assertStorageAvailable(transaction, file);
  const attempt = await endAttempt(transaction, file, {
    status: 'uploading',
    storageKey: randomUUID(),
    sizeBytes: MEDIA_RULES[file.kind].maxBytes,
    uploadStartedAt: transaction.clock.now(),
  });
  if (!attempt) throw createConflictProblem(file);
  return attempt;
}

async function notifyOfRefusedPhoto(context: Context, { memberId, submissionId, pose }: MediaFile) {
  if (!memberId || !submissionId) return;
  await notifyUsers(context, [memberId], {
    category: 'review',
    title: `We couldn't add your ${pose} photo`,
    body: 'You can replace it, or leave it out.',
    target: { kind: 'submission', submissionId },
  });
}

/** Marks an attempt as failed. If `cause` refuses a progress photo, its set continues without it. */
export function failUpload(context: Context, attempt: MediaFile, cause?: unknown) {
  const isPhotoProblem = attempt.kind === 'progress_photo' && cause instanceof Problem;
  const refusalCode = PHOTO_REFUSAL_CODES.find((code) => isPhotoProblem && code === cause.code);
  return runInTransaction(context, async (transaction) => {
    const file = await endAttempt(transaction, attempt, { status: 'failed', sizeBytes: 0, refusalCode });
    if (file?.refusalCode && !attempt.refusalCode) await notifyOfRefusedPhoto(transaction, file);
    return file;
  });
}

/** Stores the file of a started attempt. A file that is already ready stays as it is, and `source` is not read. */
async function receiveFile(context: Context, attempt: MediaFile, source: Readable): Promise<MediaFile> {
  if (attempt.status === 'ready') return attempt;
  const measurements = await storeFile(context, attempt, source).catch(async (error) => {
    throw (await failUpload(context, attempt, error)) ? error : createConflictProblem(attempt);
  });
  const readyFile = await runInTransaction(context, (transaction) =>
    endAttempt(transaction, attempt, { status: 'ready', refusalCode: null, ...measurements }),
  );
  if (readyFile) return readyFile;
  await context.mediaStorage.deleteEntry(attempt.storageKey);
  throw createConflictProblem(attempt);
}

export async function uploadMedia(
  context: Context,
  uploader: Account,
  fields: UploadFields,
  source: Readable,
) {
  assertAccess(uploader, UPLOAD_ACCESS[fields.kind]);
  const attempt = await runInTransaction(context, async (transaction) => {
    await lockMembers(transaction, ['memberId' in fields ? fields.memberId : uploader.id]);
    return startAttempt(transaction, await registerUpload(transaction, uploader, fields));
  });
  return receiveFile(context, attempt, source);
}

export async function retryUpload(context: Context, uploader: Account, mediaId: string, source: Readable) {
  const file = await getAccessibleMedia(context, uploader, mediaId);
  if (file.uploadedBy !== uploader.id) throw new Problem('not_found', `upload ${mediaId} does not exist`);
  assertAccess(uploader, UPLOAD_ACCESS[file.kind]);
  const attempt = await runInTransaction(context, async (transaction) => {
    await lockMembers(transaction, [file.memberId ?? uploader.id]);
    return startAttempt(transaction, file);
  });
  return receiveFile(context, attempt, source);
}
