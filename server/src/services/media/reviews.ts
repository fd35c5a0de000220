import { and, asc, count, eq } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { isAfterCursor, type PageRequest, toPage } from '../../db/pagination.js';
import { getFirstRow } from '../../db/queries.js';
import { feedback, mediaSubmissions } from '../../db/schema/media.js';
import { memberProfiles } from '../../db/schema/members.js';
import { Problem } from '../../problems/index.js';
import { isVisibleToStaff } from '../access.js';
import type { Account, User } from '../members.js';
import { notifyUsers } from '../notifications.js';
import { getAccessibleSubmission, loadSubmissionDetails, selectSubmissionRows } from './submissions.js';
import { getSubmissionPath, isAwaitingReview, lockSubmission } from './submissionStatus.js';

interface Comment {
  id: string;
  text: string;
  atSeconds: number | null;
}

/** Oldest first. */
export async function listReviewQueue(context: Context, staff: User, { cursor, limit }: PageRequest) {
  const isInQueue = and(isAwaitingReview, isVisibleToStaff(staff));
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

/** Stores the comments, sets `reviewed` and notifies the member once. Repeating a request changes nothing. */
export function reviewSubmission(
  context: Context,
  coach: Account,
  submissionId: string,
  comments: Comment[],
) {
  return runInTransaction(context, async (transaction) => {
    await lockSubmission(transaction, submissionId);
    const { memberId, kind, files } = await getAccessibleSubmission(transaction, coach, submissionId);
    const durationSeconds = files[0]?.durationSeconds ?? null;
    for (const { atSeconds } of comments) {
      if (atSeconds !== null && (durationSeconds === null || atSeconds > Math.ceil(durationSeconds))) {
        throw new Problem(
          'invalid_request',
          `atSeconds ${atSeconds} is outside durationSeconds ${durationSeconds}`,
        );
      }
    }

    const createdAt = context.clock.now();
    const insertedRows = await transaction.db
      .insert(feedback)
      .values(comments.map((comment) => ({ ...comment, submissionId, coachId: coach.id, createdAt })))
      .onConflictDoNothing()
      .returning({ id: feedback.id });
    if (insertedRows.length === 0) return;

    await transaction.db
      .update(mediaSubmissions)
      .set({ status: 'reviewed' })
      .where(eq(mediaSubmissions.id, submissionId));
    await notifyUsers(transaction, [memberId], {
      category: 'review',
      title: kind === 'form_check' ? 'Your form check was reviewed' : 'Your photos were reviewed',
      body: `${coach.displayName} left you feedback.`,
      namedUserId: coach.id,
      path: getSubmissionPath(submissionId),
    });
  });
}
