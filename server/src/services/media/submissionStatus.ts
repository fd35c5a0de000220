import { eq, sql } from 'drizzle-orm';
import type { Context, TransactionContext } from '../../context.js';
import { mediaFiles, mediaSubmissions } from '../../db/schema/media.js';
import { deriveUploadStatus } from '../../domain/media/media.js';
import { announceChange, announceMemberChange } from '../dataChanges.js';
import { listResponderIds } from '../leads.js';
import { getMember } from '../members.js';
import { deleteNotificationsAbout, notifyUsers } from '../notifications/notifications.js';

export type SubmissionRow = typeof mediaSubmissions.$inferSelect;

/** Matches the submissions in the review queue. The literals let PostgreSQL use the queue's partial index. */
export const isAwaitingReview = sql`(${mediaSubmissions.status} = 'pending' and not ${mediaSubmissions.isPrivate})`;

export function isUploaded({ status }: Pick<SubmissionRow, 'status'>): boolean {
  return status === 'pending' || status === 'reviewed';
}

/** Serializes changes to a submission and its files. Take it before writing to `mediaFiles`. */
export async function lockSubmission(
  { db }: TransactionContext,
  submissionId: string,
): Promise<SubmissionRow | undefined> {
  const [submission] = await db
    .select()
    .from(mediaSubmissions)
    .where(eq(mediaSubmissions.id, submissionId))
    .for('update');
  return submission;
}

/** Staff get no event for a submission that was already private. */
export async function announceSubmissionChange(
  context: Context,
  { memberId, isPrivate }: Pick<SubmissionRow, 'memberId' | 'isPrivate'>,
): Promise<void> {
  if (isPrivate) announceChange(context, 'submissions', [memberId]);
  else await announceMemberChange(context, 'submissions', await getMember(context, memberId));
}

/** Removes a submission that is deleted or made private from staff's notifications and open screens. */
export async function withdrawSubmission(context: Context, submission: SubmissionRow): Promise<void> {
  await deleteNotificationsAbout(context, submission.memberId, {
    kind: 'submission',
    submissionId: submission.id,
  });
  await announceSubmissionChange(context, submission);
}

/** Moves a submission to the end of the review queue and notifies the member's responders. */
export async function enqueueReview(context: Context, submission: SubmissionRow): Promise<void> {
  await context.db
    .update(mediaSubmissions)
    .set({ submittedAt: context.clock.now() })
    .where(eq(mediaSubmissions.id, submission.id));
  const member = await getMember(context, submission.memberId);
  await notifyUsers(context, await listResponderIds(context, member), {
    category: 'review',
    title: submission.kind === 'form_check' ? 'New form check' : 'New progress photos',
    body: `${member.displayName} would like your feedback.`,
    namedUserId: submission.memberId,
    target: { kind: 'submission', submissionId: submission.id },
  });
  await announceMemberChange(context, 'submissions', member);
}

/** Derives the status of a locked submission from its files. An uploaded submission keeps its status. */
export async function updateUploadStatus(context: Context, submission: SubmissionRow): Promise<void> {
  if (isUploaded(submission)) return;
  const files = await context.db.select().from(mediaFiles).where(eq(mediaFiles.submissionId, submission.id));
  const status = deriveUploadStatus(files, submission.fileCount);
  await context.db.update(mediaSubmissions).set({ status }).where(eq(mediaSubmissions.id, submission.id));
  if (status === 'pending' && !submission.isPrivate) await enqueueReview(context, submission);
}
