import { and, eq, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { forumPosts, forumReports } from '../../db/schema/community.js';
import { findHeldTerms } from '../../domain/community/community.js';
import { Problem } from '../../problems/index.js';
import type { forumPostInputSchema } from '../../schemas/community/community.js';
import { isLeadOrAdmin } from '../access.js';
import { lockMembers } from '../locks.js';
import type { User } from '../members.js';
import { deleteNotificationsAbout } from '../notifications/notifications.js';
import { assertNoEditConflict } from '../versions.js';
import { publishAnnouncement } from './announcements.js';
import { listHeldTerms } from './heldTerms.js';
import { announcePostChange } from './liveUpdates.js';
import { notifyModerators, notifyOfReply } from './postNotifications.js';
import {
  createPostNotFoundProblem,
  getVisiblePost,
  lockPost,
  lockPostRow,
  type Post,
} from './postQueries.js';
import { resolveReports } from './reports.js';
import { findSuspension } from './suspensions.js';
import { getTopic } from './topics.js';

type PostInput = z.output<typeof forumPostInputSchema>;

async function isHeldForReview(context: Context, author: User, body: string): Promise<boolean> {
  return author.role === 'member' && findHeldTerms(body, await listHeldTerms(context)).length > 0;
}

async function assertCanPost(
  context: Context,
  author: User,
  { topicId, parentId, isAnnouncement }: PostInput,
): Promise<void> {
  if (isAnnouncement && !isLeadOrAdmin(author)) {
    throw new Problem('role_forbidden', `role ${author.role} may not set isAnnouncement`);
  }
  if (await findSuspension(context, author.id)) {
    throw new Problem('posting_suspended', `member ${author.id} is suspended from posting`);
  }
  const topic = await getTopic(context, topicId);
  if (topic.isArchived || (topic.isStaffOnly && author.role === 'member' && parentId === null)) {
    throw new Problem('topic_closed', `topic ${topicId} accepts no post from role ${author.role}`);
  }
  const parent = parentId && (await getVisiblePost(context, author, parentId));
  if (parent && (parent.parentId !== null || parent.topic.id !== topicId)) {
    throw new Problem('invalid_request', `parentId ${parentId} must be a top-level post of topic ${topicId}`);
  }
}

async function lockOwnPost(context: TransactionContext, author: User, postId: string): Promise<Post> {
  const post = await lockPost(context, author, postId);
  if (post.author?.id !== author.id) throw createPostNotFoundProblem(postId);
  return post;
}

async function editPost(
  context: TransactionContext,
  author: User,
  postId: string,
  { topicId, parentId, body, version }: PostInput,
  isHeld: boolean,
): Promise<void> {
  const post = await lockOwnPost(context, author, postId);
  if (post.topic.id !== topicId || post.parentId !== parentId) {
    throw new Problem('edit_conflict', `post ${postId} is stored under another topicId or parentId`);
  }
  // A create that is corrected before its retry has no `version`. It can replace only unedited text.
  const baseVersion = version ?? (post.isEdited ? undefined : post.version);
  assertNoEditConflict({ version: baseVersion, stored: { body: post.body }, submitted: { body } });
  if (post.body === body) return;
  const now = context.clock.now();
  const hold =
    isHeld && post.state === 'visible' ? { state: 'held' as const, flaggedAt: post.flaggedAt ?? now } : null;
  await context.db
    .update(forumPosts)
    .set({ body, editedAt: now, ...hold })
    .where(eq(forumPosts.id, postId));
  if (hold) await notifyModerators(context, 'held');
  await announcePostChange(context, [post]);
}

/** Creates the post or reply, or replaces the text of the author's own. Repeating a request changes nothing. */
export function savePost(context: Context, author: User, postId: string, input: PostInput): Promise<Post> {
  return runInTransaction(context, async (transaction) => {
    await assertCanPost(transaction, author, input);
    const isHeld = await isHeldForReview(transaction, author, input.body);
    const now = context.clock.now();
    const status = isHeld
      ? ({ state: 'held', flaggedAt: now } as const)
      : ({ state: 'visible', publishedAt: now } as const);
    const { topicId, parentId, body } = input;
    const [insertedRow] = await transaction.db
      .insert(forumPosts)
      .values({ ...status, id: postId, topicId, parentId, body, authorId: author.id, createdAt: now })
      .onConflictDoNothing()
      .returning({ id: forumPosts.id });
    if (!insertedRow) await editPost(transaction, author, postId, input, isHeld);
    if (input.isAnnouncement) await publishAnnouncement(transaction, postId);

    const post = await getVisiblePost(transaction, author, postId);
    if (insertedRow)
      await (isHeld ? notifyModerators(transaction, 'held') : notifyOfReply(transaction, post));
    return post;
  });
}

async function erasePosts(context: Context, condition: SQL): Promise<void> {
  const { db } = context;
  // A hold applies to `body`, so erasing `body` ends the hold and makes the replies visible.
  await db
    .update(forumPosts)
    .set({ state: 'visible' })
    .where(and(condition, eq(forumPosts.state, 'held')));
  const erasedPosts = await db
    .update(forumPosts)
    .set({ body: null, authorId: null, editedAt: null, pinnedAt: null })
    .where(condition)
    .returning({ isAnnouncement: forumPosts.isAnnouncement });
  await announcePostChange(context, erasedPosts);
}

/** The post's open reports keep their copy of its text until the decision. */
export function deletePost(context: Context, author: User, postId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const isDeleted = (await lockPostRow(transaction, postId)).body === null;
    if (isDeleted) return;
    const { isAnnouncement } = await lockOwnPost(transaction, author, postId);
    if (isAnnouncement) await deleteNotificationsAbout(transaction, author.id, { kind: 'post', postId });
    await erasePosts(transaction, eq(forumPosts.id, postId));
  });
}

/**
 * Erases the text of the user's posts, including the copies in reports.
 * Call it before deleting the account, which clears the references to `userId`.
 */
export async function eraseUserPosts(transaction: TransactionContext, userId: string): Promise<void> {
  await lockMembers(transaction, [userId]);
  await erasePosts(transaction, eq(forumPosts.authorId, userId));
  await resolveReports(transaction, eq(forumReports.reportedAuthorId, userId));
}
