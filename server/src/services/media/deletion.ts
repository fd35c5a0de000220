import { eq, type SQL } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { mediaFiles, mediaSubmissions } from '../../db/schema/media.js';
import { Problem } from '../../problems/index.js';
import { ACCESS, assertAccess } from '../access.js';
import { announceMemberChange } from '../dataChanges.js';
import { defineJob, enqueueJob } from '../jobQueue.js';
import { type Account, getMember } from '../members.js';
import { getAccessibleMedia } from './files.js';
import {
  announceSubmissionChange,
  isUploaded,
  lockSubmission,
  type SubmissionRow,
  updateUploadStatus,
  withdrawSubmission,
} from './submissionStatus.js';

export const deleteStoredFilesJob = defineJob({
  name: 'deleteStoredFiles',
  async run({ mediaStorage }, { storageKeys }: { storageKeys: string[] }) {
    for (const storageKey of storageKeys) await mediaStorage.deleteEntry(storageKey);
  },
});

/** Deletes the matching `mediaFiles` rows, and their stored files once the transaction commits. */
export async function deleteMediaWhere(context: Context, condition: SQL): Promise<void> {
  const files = await context.db.delete(mediaFiles).where(condition).returning();
  if (files.length === 0) return;
  await enqueueJob(context, deleteStoredFilesJob, { storageKeys: files.map((file) => file.storageKey) });
}

/** Deletes a file that was replaced or whose referencing row is deleted. It does not check access. */
export function deleteMedia(context: Context, mediaId: string): Promise<void> {
  return deleteMediaWhere(context, eq(mediaFiles.id, mediaId));
}

/** Deletes a member's form checks, photos and thread images. Call it in the exclusive transaction that deletes the account. */
export async function deleteUserMedia(transaction: TransactionContext, userId: string): Promise<void> {
  await deleteMediaWhere(transaction, eq(mediaFiles.memberId, userId));
}

export function deleteSubmission(context: Context, memberId: string, submissionId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const submission = await lockSubmission(transaction, submissionId);
    if (submission?.memberId !== memberId) return;
    await deleteMediaWhere(transaction, eq(mediaFiles.submissionId, submissionId));
    await transaction.db.delete(mediaSubmissions).where(eq(mediaSubmissions.id, submissionId));
    await withdrawSubmission(transaction, submission);
  });
}

/** Deletes one file of a locked submission, and the submission if it has no remaining or expected files. */
async function deleteSubmissionFile(
  transaction: TransactionContext,
  submission: SubmissionRow,
  mediaId: string,
) {
  const { db } = transaction;
  const files = await db.select().from(mediaFiles).where(eq(mediaFiles.submissionId, submission.id));
  const otherFiles = files.filter(({ id }) => id !== mediaId);
  if (otherFiles.length === files.length) return;
  if (!otherFiles.some(({ status }) => status === 'ready' || !isUploaded(submission))) {
    return deleteSubmission(transaction, submission.memberId, submission.id);
  }
  await deleteMedia(transaction, mediaId);
  const fileCount = submission.fileCount - 1;
  await db.update(mediaSubmissions).set({ fileCount }).where(eq(mediaSubmissions.id, submission.id));
  await updateUploadStatus(transaction, { ...submission, fileCount });
  await announceSubmissionChange(transaction, submission);
}

/** Deletes a file that `actor` uploaded; organization media only while `actor` is a lead or admin. */
export async function deleteOwnMedia(context: Context, actor: Account, mediaId: string): Promise<void> {
  const { kind, uploadedBy, memberId, submissionId } = await getAccessibleMedia(context, actor, mediaId);
  if (memberId === null) assertAccess(actor, ACCESS.lead);
  if (uploadedBy !== actor.id)
    throw new Problem('role_forbidden', `only its uploader may delete media ${mediaId}`);
  await runInTransaction(context, async (transaction) => {
    const submission = submissionId && (await lockSubmission(transaction, submissionId));
    if (submission) await deleteSubmissionFile(transaction, submission, mediaId);
    else await deleteMedia(transaction, mediaId);
    if (kind === 'message_image' && memberId) {
      await announceMemberChange(transaction, 'messages', await getMember(transaction, memberId));
    }
  });
}
