import { and, eq } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { forumPosts, forumTopics } from '../../db/schema/community.js';
import { MAX_PINNED_POSTS_PER_TOPIC } from '../../domain/community/community.js';
import { Problem } from '../../problems/index.js';
import type { User } from '../members.js';
import { hasActivePin, lockPost } from './postQueries.js';

/** Locks the topic, so that the result holds until `transaction` ends. */
export async function hasPinCapacity(transaction: TransactionContext, topicId: string): Promise<boolean> {
  const { db } = transaction;
  await db.select().from(forumTopics).where(eq(forumTopics.id, topicId)).for('no key update');
  const pinnedCount = await db.$count(forumPosts, and(eq(forumPosts.topicId, topicId), hasActivePin));
  return pinnedCount < MAX_PINNED_POSTS_PER_TOPIC;
}

export function setPostPin(
  context: Context,
  moderator: User,
  postId: string,
  isPinned: boolean,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const post = await lockPost(transaction, moderator, postId);
    if (post.parentId)
      throw new Problem('invalid_request', `post ${postId} is a reply, which cannot be pinned`);
    if (post.state === 'hidden') throw new Problem('edit_conflict', `post ${postId} is hidden`);
    if (post.isPinned === isPinned) return;
    if (isPinned && !(await hasPinCapacity(transaction, post.topic.id))) {
      throw new Problem(
        'pin_limit_reached',
        `topic ${post.topic.id} already has ${MAX_PINNED_POSTS_PER_TOPIC} pinned posts`,
      );
    }
    await transaction.db
      .update(forumPosts)
      .set({ pinnedAt: isPinned ? context.clock.now() : null })
      .where(eq(forumPosts.id, postId));
  });
}
