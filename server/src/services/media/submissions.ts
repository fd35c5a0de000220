import { and, asc, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { toPage } from '../../db/pagination.js';
import { getFirstRow } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { feedback, mediaFiles, mediaSubmissions } from '../../db/schema/media.js';
import { memberProfiles } from '../../db/schema/members.js';
import { contentItems } from '../../db/schema/training.js';
import { type LocalDate, toLocalDate } from '../../domain/dates.js';
import { isFutureDate } from '../../domain/media/media.js';
import { Problem } from '../../problems/index.js';
import type { SubmissionListQuery } from '../../schemas/media/media.js';
import { selectCoveringCoachId } from '../coverage.js';
import { personColumns, type Account, type User } from '../members.js';
import { canViewMemberMedia } from './files.js';
import { signMedia } from './signedUrls.js';
import {
  announceSubmissionChange,
  enqueueReview,
  lockSubmission,
  withdrawSubmission,
} from './submissionStatus.js';

export function selectSubmissionRows({ db, clock }: Context) {
  return db
    .select({
      submission: mediaSubmissions,
      member: personColumns,
      coachId: memberProfiles.coachId,
      coveringCoachId: selectCoveringCoachId(clock.now()),
      workoutTitle: contentItems.title,
    })
    .from(mediaSubmissions)
    .innerJoin(users, eq(users.id, mediaSubmissions.memberId))
    .innerJoin(memberProfiles, eq(memberProfiles.userId, mediaSubmissions.memberId))
    .leftJoin(contentItems, eq(contentItems.id, mediaSubmissions.contentId));
}

type SelectedRow = Awaited<ReturnType<typeof selectSubmissionRows>>[number];

/** Adds each submission's signed files and its feedback, in two queries. */
export async function loadSubmissionDetails(context: Context, rows: SelectedRow[]) {
  const ids = rows.map(({ submission }) => submission.id);
  const files = await context.db
    .select()
    .from(mediaFiles)
    .where(inArray(mediaFiles.submissionId, ids))
    .orderBy(asc(mediaFiles.pose));
  const comments = await context.db
    .select({ comment: feedback, coach: personColumns })
    .from(feedback)
    .leftJoin(users, eq(users.id, feedback.coachId))
    .where(inArray(feedback.submissionId, ids))
    .orderBy(asc(feedback.createdAt), asc(feedback.atSeconds));
  return rows.map(({ submission, member, workoutTitle }) => ({
    ...submission,
    member,
    workoutTitle,
    files: files
      .filter((file) => file.submissionId === submission.id && file.status === 'ready')
      .map((file) => signMedia(context, file)),
    refusedPhotos: files.flatMap(({ id, submissionId, pose, refusalCode }) =>
      submissionId === submission.id && pose && refusalCode ? { id, pose, refusalCode } : [],
    ),
    feedback: comments
      .filter(({ comment }) => comment.submissionId === submission.id)
      .map(({ comment, coach }) => ({ ...comment, coach })),
  }));
}

/** Excludes private photo sets and unfinished uploads for staff. */
function isVisibleTo(viewer: User): SQL | undefined {
  if (viewer.role === 'member') return undefined;
  return and(
    eq(mediaSubmissions.isPrivate, false),
    inArray(mediaSubmissions.status, ['pending', 'reviewed']),
  );
}

function isTakenBefore(cursor: SubmissionListQuery['cursor']): SQL | undefined {
  if (!cursor) return undefined;
  const { date, createdAt, id } = mediaSubmissions;
  return sql`(${date}, ${createdAt}, ${id}) < (${cursor.date}, ${cursor.createdAt.toISOString()}, ${cursor.id})`;
}

/** Newest first, by the date taken. The caller must have checked that `viewer` may access the member. */
export async function listSubmissions(
  context: Context,
  viewer: User,
  { memberId, kind, cursor, limit }: SubmissionListQuery & { memberId: string },
) {
  const rows = await selectSubmissionRows(context)
    .where(
      and(
        eq(mediaSubmissions.memberId, memberId),
        eq(mediaSubmissions.kind, kind),
        isVisibleTo(viewer),
        isTakenBefore(cursor),
      ),
    )
    .orderBy(desc(mediaSubmissions.date), desc(mediaSubmissions.createdAt), desc(mediaSubmissions.id))
    .limit(limit + 1);
  const { items, nextCursor } = toPage(
    await loadSubmissionDetails(context, rows),
    limit,
    ({ createdAt }) => createdAt,
  );
  return { items, nextCursor: nextCursor && `${items.at(-1)?.date}_${nextCursor}` };
}

/** Throws the same `not_found` for a submission that `viewer` may not access as for a nonexistent one. */
export async function getAccessibleSubmission(context: Context, viewer: Account, submissionId: string) {
  const [row] = await selectSubmissionRows(context).where(
    and(eq(mediaSubmissions.id, submissionId), isVisibleTo(viewer)),
  );
  if (!row || !canViewMemberMedia(viewer, { ...row, ...row.submission })) {
    throw new Problem('not_found', `submission ${submissionId} does not exist`);
  }
  return getFirstRow(await loadSubmissionDetails(context, [row]));
}

/** The submission, and for a photo set the one before it that `viewer` may see. */
export async function getSubmissionWithPrevious(context: Context, viewer: Account, submissionId: string) {
  const submission = await getAccessibleSubmission(context, viewer, submissionId);
  const { memberId, kind } = submission;
  if (kind === 'form_check') return { submission, previousSet: null };
  const { items } = await listSubmissions(context, viewer, { memberId, kind, cursor: submission, limit: 1 });
  return { submission, previousSet: items[0] ?? null };
}

async function lockOwnPhotoSet(transaction: TransactionContext, actor: Account, submissionId: string) {
  const submission = await lockSubmission(transaction, submissionId);
  if (submission?.memberId !== actor.id || submission.kind !== 'progress_photo') {
    throw new Problem('not_found', `photo set ${submissionId} does not exist`);
  }
  return submission;
}

export function setPhotoSetDate(context: Context, actor: Account, submissionId: string, date: LocalDate) {
  return runInTransaction(context, async (transaction) => {
    const submission = await lockOwnPhotoSet(transaction, actor, submissionId);
    const today = toLocalDate(context.clock.now(), actor.timezone);
    if (isFutureDate(date, today))
      throw new Problem('invalid_request', `date ${date} is after today, ${today}`);
    await transaction.db.update(mediaSubmissions).set({ date }).where(eq(mediaSubmissions.id, submissionId));
    await announceSubmissionChange(transaction, submission);
  });
}

/** Sharing an unreviewed set puts it in the review queue. */
export function setPhotoSetPrivacy(
  context: Context,
  actor: Account,
  submissionId: string,
  isPrivate: boolean,
) {
  return runInTransaction(context, async (transaction) => {
    const submission = await lockOwnPhotoSet(transaction, actor, submissionId);
    if (!isPrivate && actor.member?.status === 'lapsed') {
      throw new Problem('status_forbidden', 'member status lapsed may not share a photo set');
    }
    if (submission.isPrivate === isPrivate) return;
    await transaction.db
      .update(mediaSubmissions)
      .set({ isPrivate })
      .where(eq(mediaSubmissions.id, submissionId));
    if (isPrivate) await withdrawSubmission(transaction, submission);
    else if (submission.status === 'pending') await enqueueReview(transaction, submission);
    else await announceSubmissionChange(transaction, { ...submission, isPrivate });
  });
}
