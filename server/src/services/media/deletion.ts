import { eq, type SQL } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { mediaFiles, mediaSubmissions } from '../../db/schema/media.js';
import { Problem } from '../../problems/index.js';
import { ACCESS, assertAccess } from '../access.js';
import { defineJob, enqueueJob } from '../jobQueue.js';
import type { Account } from '../members.js';
import { getAccessibleMedia } from './files.js';
import { lockSubmission } from './submissionStatus.js';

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

/** Deletes a file that has been replaced or whose subject is gone. It does not check access. */
export function deleteMedia(context: Context, mediaId: string): Promise<void> {
  return deleteMediaWhere(context, eq(mediaFiles.id, mediaId));
}

/** Deletes a member's form checks, photos and thread images. Call it before deleting her account. */
export function deleteUserMedia(context: Context, userId: string): Promise<void> {
  return deleteMediaWhere(context, eq(mediaFiles.memberId, userId));
}

export function deleteSubmission(context: Context, memberId: string, submissionId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const submission = await lockSubmission(transaction, submissionId);
    if (submission?.memberId !== memberId) return;
    await deleteMediaWhere(transaction, eq(mediaFiles.submissionId, submissionId));
    await transaction.db.delete(mediaSubmissions).where(eq(mediaSubmissions.id, submissionId));
  });
}

/**
 * Deletes a file that `actor` uploaded; program media only while she is a lead or admin.
 * A submission is deleted with its last file.
 */
export async function deleteOwnMedia(context: Context, actor: Account, mediaId: string): Promise<void> {
  const { uploadedBy, memberId, submissionId } = await getAccessibleMedia(context, actor, mediaId);
  if (memberId === null) assertAccess(actor, ACCESS.lead);
  if (uploadedBy !== actor.id)
    throw new Problem('role_forbidden', `only its uploader may delete media ${mediaId}`);
  await runInTransaction(context, async (transaction) => {
    if (submissionId) await lockSubmission(transaction, submissionId);
    await deleteMedia(transaction, mediaId);
    if (
      submissionId &&
      (await transaction.db.$count(mediaFiles, eq(mediaFiles.submissionId, submissionId))) === 0
    ) {
      await deleteSubmission(transaction, actor.id, submissionId);
    }
  });
}
