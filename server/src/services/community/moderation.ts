import { and, asc, eq, exists, isNotNull, not, or } from 'drizzle-orm';
import type { z } from 'zod';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { isAfterCursor, type PageRequest, toPage } from '../../db/pagination.js';
import { getFirstRow } from '../../db/queries.js';
import { forumPosts, forumReports } from '../../db/schema/community.js';
import { findHeldTerms, type PostState } from '../../domain/community/community.js';
import type { decisionInputSchema } from '../../schemas/community/community.js';
import type { User } from '../members.js';
import { assertNoEditConflict } from '../versions.js';
import { announcePostChange, announceQueueChange } from './liveUpdates.js';
import { listHeldTerms } from './heldTerms.js';
import { hasPinCapacity } from './pins.js';
import { notifyAuthorOfState, notifyOfReply } from './postNotifications.js';
import {
  addVersions,
  getModeratedFields,
  lockPostAuthor,
  lockPostRow,
  type Post,
  selectPermittedPosts,
} from './postQueries.js';
import { listOpenReports, resolveReports } from './reports.js';

/** A deleted post stays in the queue only while it has an open report. */
function isInModerationQueue({ db }: Context) {
  const openReports = db
    .select()
    .from(forumReports)
    .where(and(eq(forumReports.postId, forumPosts.id), not(forumReports.isResolved)));
  return and(isNotNull(forumPosts.flaggedAt), or(isNotNull(forumPosts.body), exists(openReports)));
}

/** The held and reported posts, oldest first. A deleted post takes its `author` from its reports. */
export async function listModerationQueue(context: Context, moderator: User, { cursor, limit }: PageRequest) {
  const posts = await selectPermittedPosts(
    context,
    moderator,
    and(isInModerationQueue(context), isAfterCursor(forumPosts.flaggedAt, forumPosts.id, cursor)),
  )
    .orderBy(asc(forumPosts.flaggedAt), asc(forumPosts.id))
    .limit(limit + 1);
  const openReports = await listOpenReports(
    context,
    posts.map(({ id }) => id),
  );
  const terms = await listHeldTerms(context);
  const flaggedPosts = posts.map((post) => {
    const reports = openReports.filter(({ postId }) => postId === post.id);
    return {
      id: post.id,
      post: { ...addVersions(post), author: post.author ?? reports[0]?.reportedAuthor ?? null },
      flaggedAt: post.flaggedAt ?? post.createdAt,
      heldTerms: post.state === 'held' ? findHeldTerms(post.body ?? '', terms) : [],
      reports,
    };
  });
  const totalCount = await context.db.$count(forumPosts, isInModerationQueue(context));
  return { ...toPage(flaggedPosts, limit, ({ flaggedAt }) => flaggedAt), totalCount };
}

async function getPostIncludingDeleted(context: Context, moderator: User, postId: string): Promise<Post> {
  return addVersions(getFirstRow(await selectPermittedPosts(context, moderator, eq(forumPosts.id, postId))));
}

/** A hidden post's pin is restored only if its topic has pin capacity. */
async function getPublishedFields(transaction: TransactionContext, row: typeof forumPosts.$inferSelect) {
  const isPinLost = row.state === 'hidden' && !(await hasPinCapacity(transaction, row.topicId));
  return {
    publishedAt: row.publishedAt ?? transaction.clock.now(),
    pinnedAt: isPinLost ? null : row.pinnedAt,
  };
}

/** Hides a post or makes it visible. Either decision resolves its reports and takes it out of the queue. */
export function moderatePost(
  context: Context,
  moderator: User,
  postId: string,
  { decision, version }: z.output<typeof decisionInputSchema>,
): Promise<Post> {
  return runInTransaction(context, async (transaction) => {
    await lockPostAuthor(transaction, postId);
    const row = await lockPostRow(transaction, postId);
    const post = await getPostIncludingDeleted(transaction, moderator, postId);
    const state: PostState = decision === 'hide' ? 'hidden' : 'visible';
    const submitted = getModeratedFields({ ...post, state, openReporterIds: [] });
    assertNoEditConflict({ version, stored: getModeratedFields(post), submitted });

    const publishedFields = state === 'visible' ? await getPublishedFields(transaction, row) : {};
    await transaction.db
      .update(forumPosts)
      .set({ ...publishedFields, state, flaggedAt: null })
      .where(eq(forumPosts.id, postId));
    await resolveReports(transaction, eq(forumReports.postId, postId));

    if (state !== post.state && post.author?.id !== moderator.id)
      await notifyAuthorOfState(transaction, post, state);
    if (state === 'visible' && post.publishedAt === null) await notifyOfReply(transaction, post);
    await (state === post.state ? announceQueueChange(transaction) : announcePostChange(transaction, [post]));
    return getPostIncludingDeleted(transaction, moderator, postId);
  });
}
