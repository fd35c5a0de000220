import { and, asc, eq, inArray, isNotNull, not } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { isAfterCursor, type PageRequest, toPage } from '../../db/pagination.js';
import { users } from '../../db/schema/accounts.js';
import { forumPosts, forumReports, forumTopics } from '../../db/schema/community.js';
import {
  findHeldTerms,
  MAX_PINNED_POSTS_PER_TOPIC,
  type ModerationDecision,
} from '../../domain/community.js';
import { Problem } from '../../problems/index.js';
import type { User } from '../members.js';
import { listHeldTerms } from './heldTerms.js';
import { notifyOfReply } from './postNotifications.js';
import { lockPost, selectVisiblePosts } from './postQueries.js';

function listOpenReports({ db }: Context, postIds: string[]) {
  return db
    .select({
      postId: forumReports.postId,
      reason: forumReports.reason,
      details: forumReports.details,
      reporter: { id: users.id, displayName: users.displayName },
    })
    .from(forumReports)
    .innerJoin(users, eq(users.id, forumReports.reporterId))
    .where(and(inArray(forumReports.postId, postIds), not(forumReports.isResolved)))
    .orderBy(asc(forumReports.createdAt));
}

/** The held and reported posts, oldest first. */
export async function listModerationQueue(context: Context, moderator: User, { cursor, limit }: PageRequest) {
  const isFlagged = isNotNull(forumPosts.flaggedAt);
  const posts = await selectVisiblePosts(
    context,
    moderator,
    and(isFlagged, isAfterCursor(forumPosts.flaggedAt, forumPosts.id, cursor)),
  )
    .orderBy(asc(forumPosts.flaggedAt), asc(forumPosts.id))
    .limit(limit + 1);
  const reports = await listOpenReports(
    context,
    posts.map(({ id }) => id),
  );
  const terms = await listHeldTerms(context);
  const flaggedPosts = posts.map((post) => ({
    id: post.id,
    post,
    flaggedAt: post.flaggedAt ?? post.createdAt,
    heldTerms: post.state === 'held' ? findHeldTerms(post.body ?? '', terms) : [],
    reports: reports.filter(({ postId }) => postId === post.id),
  }));
  const totalCount = await context.db.$count(forumPosts, isFlagged);
  return { ...toPage(flaggedPosts, limit, ({ flaggedAt }) => flaggedAt), totalCount };
}

/** Hides a post or makes it visible. Either decision resolves its reports and takes it out of the queue. */
export function moderatePost(
  context: Context,
  moderator: User,
  postId: string,
  decision: ModerationDecision,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const post = await lockPost(transaction, moderator, postId);
    const changes =
      decision === 'hide'
        ? ({ state: 'hidden', pinnedAt: null } as const)
        : ({ state: 'visible', publishedAt: post.publishedAt ?? context.clock.now() } as const);
    await transaction.db
      .update(forumPosts)
      .set({ ...changes, flaggedAt: null })
      .where(eq(forumPosts.id, postId));
    await transaction.db
      .update(forumReports)
      .set({ isResolved: true })
      .where(eq(forumReports.postId, postId));
    if (decision === 'dismiss' && post.publishedAt === null) await notifyOfReply(transaction, post);
  });
}

export function setPostPin(
  context: Context,
  moderator: User,
  postId: string,
  isPinned: boolean,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    const post = await lockPost(transaction, moderator, postId);
    if (post.parentId)
      throw new Problem('invalid_request', `post ${postId} is a reply, which cannot be pinned`);
    if (post.isPinned === isPinned) return;
    await db.select().from(forumTopics).where(eq(forumTopics.id, post.topic.id)).for('no key update');
    const pinnedCount = await db.$count(
      forumPosts,
      and(eq(forumPosts.topicId, post.topic.id), isNotNull(forumPosts.pinnedAt)),
    );
    if (isPinned && pinnedCount >= MAX_PINNED_POSTS_PER_TOPIC) {
      throw new Problem(
        'pin_limit_reached',
        `topic ${post.topic.id} already has ${pinnedCount} pinned posts`,
      );
    }
    await db
      .update(forumPosts)
      .set({ pinnedAt: isPinned ? clock.now() : null })
      .where(eq(forumPosts.id, postId));
  });
}
