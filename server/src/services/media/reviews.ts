import { and, asc, count, eq, inArray } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { isAfterCursor, type PageRequest, toPage } from '../../db/pagination.js';
import { getFirstRow } from '../../db/queries.js';
import { feedback, mediaSubmissions } from '../../db/schema/media.js';
import { memberProfiles } from '../../db/schema/members.js';
import { Problem } from '../../problems/index.js';
import type { ReviewInput } from '../../schemas/media/media.js';
import { isVisibleToStaff } from '../access.js';
import type { Account, User } from '../members.js';
import { notifyUsers } from '../notifications/notifications.js';
import { getAccessibleSubmission, loadSubmissionDetails, selectSubmissionRows } from './submissions.js';
import { announceSubmissionChange, isAwaitingReview, lockSubmission } from './submissionStatus.js';

/** Oldest first. */
export async function listReviewQueue(context: Context, staff: User, { cursor, limit }: PageRequest) {
  const isInQueue = and(isAwaitingReview, isVisibleToStaff(context, staff));
  const rows = await selectSubmissionRows(context)
    .where(and(isInQueue, isAfterCursor(mediaSubmissions.submittedAt, mediaSubmissions.id, cursor)))
    .orderBy(asc(mediaSubmissions.submittedAt), asc(mediaSubmissions.id))
    .limit(limit + 1);
  const totals = await context.db
    .select({ totalCount: count() })
    .from(mediaSubmissions)
    .innerJoin(memberProfiles, eq(memberProfiles.userId, mediaSubmissions.memberId))
    .where(isInQueue);
  const submissions = await loadSubmissionDetails(context, rows);
  return { ...toPage(submissions, limit, (submission) => submission.submittedAt), ...getFirstRow(totals) };
}

/** Replaces the comments that an earlier attempt stored under the same ids. Returns whether any existed. */
async function saveComments(
  { db, clock }: Context,
  author: { submissionId: string; coachId: string },
  { comments, removedCommentIds = [] }: ReviewInput,
): Promise<{ isRepeat: boolean }> {
  const earlierRows = await db
    .delete(feedback)
    .where(
      and(
        eq(feedback.submissionId, author.submissionId),
        eq(feedback.coachId, author.coachId),
        inArray(feedback.id, [...comments.map(({ id }) => id), ...removedCommentIds]),
      ),
    )
    .returning();
  const createdAt = earlierRows[0]?.createdAt ?? clock.now();
  const insertedRows = await db
    .insert(feedback)
    .values(comments.map((comment) => ({ ...comment, ...author, createdAt })))
    .onConflictDoNothing()
    .returning({ id: feedback.id });
  if (insertedRows.length < comments.length) {
    throw new Problem('invalid_request', 'comments has an id that another comment uses');
  }
  return { isRepeat: earlierRows.length > 0 };
}

/**
 * Stores the comments, sets `reviewed` and notifies the member. A retry replaces the comments without a
 * notification.
 */
export function reviewSubmission(
  context: Context,
  coach: Account,
  submissionId: string,
  review: ReviewInput,
) {
  return runInTransaction(context, async (transaction) => {
    await lockSubmission(transaction, submissionId);
    const { memberId, kind, files } = await getAccessibleSubmission(transaction, coach, submissionId);
    const durationSeconds = files[0]?.durationSeconds ?? null;
    for (const { atSeconds } of review.comments) {
      if (atSeconds !== null && (durationSeconds === null || atSeconds > Math.ceil(durationSeconds))) {
        throw new Problem(
          'invalid_request',
          `atSeconds ${atSeconds} is outside durationSeconds ${durationSeconds}`,
        );
      }
    }

    const { isRepeat } = await saveComments(transaction, { submissionId, coachId: coach.id }, review);
    await announceSubmissionChange(transaction, { memberId, isPrivate: false });
    if (isRepeat) return;

    await transaction.db
      .update(mediaSubmissions)
      .set({ status: 'reviewed' })
      .where(eq(mediaSubmissions.id, submissionId));
    await notifyUsers(transaction, [memberId], {
      category: 'review',
      title: kind === 'form_check' ? 'Your form check was reviewed' : 'Your photos were reviewed',
      body: `${coach.displayName} left you feedback.`,
      namedUserId: coach.id,
      target: { kind: 'submission', submissionId },
      email: true,
    });
  });
}
