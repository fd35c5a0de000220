import { and, eq, not } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { forumLikes, forumPosts, forumReports } from '../../db/schema/community.js';
import { REPORT_THRESHOLD, type ReportReason } from '../../domain/community/community.js';
import { Problem } from '../../problems/index.js';
import type { User } from '../members.js';
import { announcePostChange, announceQueueChange } from './liveUpdates.js';
import { notifyAuthorOfState, notifyModerators } from './postNotifications.js';
import { lockPost, lockPostAuthor, type Post } from './postQueries.js';

async function lockOthersPost(context: TransactionContext, user: User, postId: string): Promise<Post> {
  const post = await lockPost(context, user, postId);
  if (post.author?.id === user.id) throw new Problem('own_post', `post ${postId} is the caller's own`);
  return post;
}

export function setPostLike(context: Context, user: User, postId: string, isLiked: boolean): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await lockOthersPost(transaction, user, postId);
    const { db } = transaction;
    if (isLiked) await db.insert(forumLikes).values({ postId, userId: user.id }).onConflictDoNothing();
    else
      await db.delete(forumLikes).where(and(eq(forumLikes.postId, postId), eq(forumLikes.userId, user.id)));
  });
}

/** Queues the post for moderation, and hides it at REPORT_THRESHOLD. Only a user's first report counts. */
export function reportPost(
  context: Context,
  reporter: User,
  postId: string,
  report: { reason: ReportReason; details: string },
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await lockPostAuthor(transaction, postId);
    const post = await lockOthersPost(transaction, reporter, postId);
    if (post.isReportedByViewer) return;
    const { db, clock } = transaction;
    await db.insert(forumReports).values({
      ...report,
      postId,
      reporterId: reporter.id,
      reportedBody: post.body,
      reportedAuthorId: post.author?.id,
      createdAt: clock.now(),
    });

    const openReportCount = await db.$count(
      forumReports,
      and(eq(forumReports.postId, postId), not(forumReports.isResolved)),
    );
    const isOverThreshold = post.state === 'visible' && openReportCount >= REPORT_THRESHOLD;
    await db
      .update(forumPosts)
      .set({ flaggedAt: post.flaggedAt ?? clock.now(), state: isOverThreshold ? 'reported' : post.state })
      .where(eq(forumPosts.id, postId));
    if (!isOverThreshold) return announceQueueChange(transaction);
    await announcePostChange(transaction, [post]);
    await notifyModerators(transaction, 'reported');
    await notifyAuthorOfState(transaction, post, 'reported');
  });
}
