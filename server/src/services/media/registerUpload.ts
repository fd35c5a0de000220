import { randomUUID } from 'node:crypto';
import { min } from 'date-fns/min';
import { eq } from 'drizzle-orm';
import type { TransactionContext } from '../../context.js';
import { mediaFiles, mediaSubmissions } from '../../db/schema/media.js';
import { toLocalDate } from '../../domain/dates.js';
import { isFutureDate, type MediaKind, type SubmissionKind } from '../../domain/media/media.js';
import { Problem } from '../../problems/index.js';
import type { UploadFields } from '../../schemas/media/media.js';
import { ACCESS, type AccessRule, getAccessibleMember } from '../access.js';
import type { Account } from '../members.js';
import type { MediaFile } from './signedUrls.js';
import { isUploaded, lockSubmission } from './submissionStatus.js';

type SubmissionFields = Extract<UploadFields, { kind: SubmissionKind }>;

export const UPLOAD_ACCESS: Record<MediaKind, AccessRule> = {
  form_check: ACCESS.subscriber,
  progress_photo: ACCESS.subscriber,
  message_image: ACCESS.subscriberOrStaff,
  // A coach uploads it as an exercise's clip.
  content_video: ACCESS.staff,
  content_cover: ACCESS.lead,
  recipe_photo: ACCESS.staff,
  session_recording: ACCESS.lead,
};

/** Creates the submission with its first file, and checks that it has capacity for this file. */
async function reserveSubmissionSlot(context: TransactionContext, member: Account, fields: SubmissionFields) {
  const { submissionId, kind, note } = fields;
  const memberId = member.id;
  const now = context.clock.now();
  const today = toLocalDate(now, member.timezone);
  const details =
    fields.kind === 'form_check'
      ? { fileCount: 1, isPrivate: false, contentId: fields.contentId, exerciseName: fields.exerciseName }
      : { fileCount: fields.photoCount, isPrivate: fields.isPrivate };
  await context.db
    .insert(mediaSubmissions)
    .values({
      id: submissionId,
      memberId,
      kind,
      // A queued upload cannot be edited, so a future date from the device clock is clamped, not refused.
      date: isFutureDate(fields.date, today) ? today : fields.date,
      note,
      status: 'uploading',
      createdAt: min([fields.createdAt ?? now, now]),
      submittedAt: now,
      ...details,
    })
    .onConflictDoNothing();

  const submission = await lockSubmission(context, submissionId);
  if (submission?.memberId !== memberId || submission.kind !== kind) {
    throw new Problem('media_conflict', `submissionId ${submissionId} is already in use`);
  }
  const files = await context.db.select().from(mediaFiles).where(eq(mediaFiles.submissionId, submissionId));
  const isRepeat = files.some((file) => file.id === fields.id);
  if (!isRepeat && (isUploaded(submission) || files.length >= submission.fileCount)) {
    throw new Problem(
      'media_conflict',
      `submission ${submissionId} already has its ${submission.fileCount} files`,
    );
  }
  return { memberId, submissionId, pose: fields.kind === 'progress_photo' ? fields.pose : null };
}

async function resolveOwner(context: TransactionContext, uploader: Account, fields: UploadFields) {
  if ('submissionId' in fields) return reserveSubmissionSlot(context, uploader, fields);
  const member = 'memberId' in fields ? await getAccessibleMember(context, uploader, fields.memberId) : null;
  return { memberId: member?.id ?? null, submissionId: null, pose: null };
}

/** Creates the row of an upload, or returns the row that an earlier request with the same `id` created. */
export async function registerUpload(
  transaction: TransactionContext,
  uploader: Account,
  fields: UploadFields,
): Promise<MediaFile> {
  const { id, kind } = fields;
  const owner = await resolveOwner(transaction, uploader, fields);
  await transaction.db
    .insert(mediaFiles)
    .values({
      id,
      kind,
      ...owner,
      status: 'uploading',
      uploadedBy: uploader.id,
      isAttached: owner.submissionId !== null,
      storageKey: randomUUID(),
      uploadStartedAt: transaction.clock.now(),
    })
    .onConflictDoNothing();

  const [file] = await transaction.db.select().from(mediaFiles).where(eq(mediaFiles.id, id));
  if (!file) throw new Problem('media_conflict', `the set already has a photo with pose ${owner.pose}`);
  const isSameUpload =
    file.uploadedBy === uploader.id &&
    file.kind === kind &&
    file.memberId === owner.memberId &&
    file.submissionId === owner.submissionId;
  if (!isSameUpload) throw new Problem('media_conflict', `id ${id} is already in use`);
  return file;
}
