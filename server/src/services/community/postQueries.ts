import { and, asc, desc, eq, isNotNull, isNull, ne, not, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context, TransactionContext } from '../../context.js';
import { isAfterCursor, isBeforeCursor, type PageRequest, toPage } from '../../db/pagination.js';
import { users } from '../../db/schema/accounts.js';
import { forumBlocks, forumLikes, forumPosts, forumReports, forumTopics } from '../../db/schema/community.js';
import { Problem } from '../../problems/index.js';
import { isLeadOrAdmin } from '../access.js';
import { lockMembers } from '../locks.js';
import type { User } from '../members.js';
import { calculateVersion } from '../versions.js';

type Viewer = Pick<User, 'id' | 'role'>;

const replies = alias(forumPosts, 'replies');

export const hasActivePin = sql<boolean>`(${isNotNull(forumPosts.pinnedAt)} and ${ne(forumPosts.state, 'hidden')})`;

/** Moderation and blocks: a held post shows only to its author, and a block applies in both directions. */
function isPostPermitted(posts: typeof forumPosts | typeof replies, viewer: Viewer): SQL {
  if (isLeadOrAdmin(viewer)) return sql`true`;
  return sql`(${posts.state} = 'visible' or (${posts.state} = 'held' and ${posts.authorId} = ${viewer.id}))
    and (${posts.authorId} is null or ${posts.authorId} not in (
      select ${forumBlocks.blockedId} from ${forumBlocks} where ${forumBlocks.blockerId} = ${viewer.id}
      union all
      select ${forumBlocks.blockerId} from ${forumBlocks} where ${forumBlocks.blockedId} = ${viewer.id}))`;
}

function countReplies(viewer: Viewer): SQL<number> {
  return sql`(select count(*) from ${forumPosts} as replies
    where ${replies.parentId} = ${forumPosts.id} and ${replies.body} is not null and ${isPostPermitted(replies, viewer)})`.mapWith(
    Number,
  );
}

/** Null unless `viewer` is a moderator, so that no other role can infer a report from a version. */
function selectOpenReporterIds(viewer: Viewer): SQL<string[] | null> {
  if (!isLeadOrAdmin(viewer)) return sql`null`;
  return sql`array(select ${forumReports.reporterId} from ${forumReports}
    where ${forumReports.postId} = ${forumPosts.id} and not ${forumReports.isResolved}
    order by ${forumReports.reporterId})`;
}

/** Every read of a post uses this query, so that no response contains a post that `viewer` may not access. */
export function selectPermittedPosts({ db }: Context, viewer: Viewer, condition: SQL | undefined) {
  return db
    .select({
      id: forumPosts.id,
      topic: { id: forumTopics.id, name: forumTopics.name, isArchived: forumTopics.isArchived },
      parentId: forumPosts.parentId,
      author: { id: users.id, displayName: users.displayName, role: users.role },
      body: forumPosts.body,
      state: forumPosts.state,
      createdAt: forumPosts.createdAt,
      publishedAt: forumPosts.publishedAt,
      flaggedAt: forumPosts.flaggedAt,
      isEdited: sql<boolean>`${forumPosts.editedAt} is not null`,
      isPinned: hasActivePin,
      isAnnouncement: forumPosts.isAnnouncement,
      likeCount: db.$count(forumLikes, eq(forumLikes.postId, forumPosts.id)),
      replyCount: countReplies(viewer),
      isLiked: sql<boolean>`exists (select from ${forumLikes}
        where ${forumLikes.postId} = ${forumPosts.id} and ${forumLikes.userId} = ${viewer.id})`,
      isReportedByViewer: sql<boolean>`exists (select from ${forumReports}
        where ${forumReports.postId} = ${forumPosts.id} and ${forumReports.reporterId} = ${viewer.id})`,
      openReporterIds: selectOpenReporterIds(viewer),
    })
    .from(forumPosts)
    .innerJoin(forumTopics, eq(forumTopics.id, forumPosts.topicId))
    .leftJoin(users, eq(users.id, forumPosts.authorId))
    .where(and(condition, isPostPermitted(forumPosts, viewer)));
}

/** Like `selectPermittedPosts`, without the deleted posts that have no replies. */
export function selectVisiblePosts(context: Context, viewer: Viewer, condition: SQL | undefined) {
  const hasContent = sql`(${forumPosts.body} is not null or ${countReplies(viewer)} > 0)`;
  return selectPermittedPosts(context, viewer, and(condition, hasContent));
}

type PostRow = Awaited<ReturnType<typeof selectPermittedPosts>>[number];

/** The fields that a moderation decision is based on. */
export function getModeratedFields({ state, body, openReporterIds }: PostRow) {
  return { state, body, openReporterIds };
}

/** `version` guards the author's edits, and `moderationVersion` guards decisions. */
export function addVersions(post: PostRow) {
  return {
    ...post,
    version: calculateVersion({ body: post.body }),
    moderationVersion: post.openReporterIds && calculateVersion(getModeratedFields(post)),
  };
}

export type Post = ReturnType<typeof addVersions>;

export const createPostNotFoundProblem = (postId: string) =>
  new Problem('not_found', `post ${postId} does not exist`);

/**
 * Throws the same `not_found` for a post that `viewer` may not access, or a reply to one, as for a
 * nonexistent post.
 */
export async function getVisiblePost(context: Context, viewer: Viewer, postId: string): Promise<Post> {
  const [post] = await selectVisiblePosts(context, viewer, eq(forumPosts.id, postId));
  if (!post) throw createPostNotFoundProblem(postId);
  if (post.parentId) await getVisiblePost(context, viewer, post.parentId);
  return addVersions(post);
}

/**
 * Call it before locking a post in a transaction that inserts a reference to the post's author.
 * Account deletion locks the user and then the posts, and the opposite order would deadlock.
 */
export async function lockPostAuthor(transaction: TransactionContext, postId: string): Promise<void> {
  const [post] = await transaction.db
    .select({ authorId: forumPosts.authorId })
    .from(forumPosts)
    .where(eq(forumPosts.id, postId));
  if (post?.authorId) await lockMembers(transaction, [post.authorId]);
}

/** Locks the row, whatever its state, until `transaction` ends. */
export async function lockPostRow(transaction: TransactionContext, postId: string) {
  const [row] = await transaction.db
    .select()
    .from(forumPosts)
    .where(eq(forumPosts.id, postId))
    .for('no key update');
  if (!row) throw createPostNotFoundProblem(postId);
  return row;
}

/** Locks a visible post that is not deleted, until `transaction` ends. */
export async function lockPost(
  transaction: TransactionContext,
  viewer: Viewer,
  postId: string,
): Promise<Post> {
  const { body } = await lockPostRow(transaction, postId);
  if (body === null) throw createPostNotFoundProblem(postId);
  return getVisiblePost(transaction, viewer, postId);
}

/**
 * Newest first, with pinned posts added above the first page. Without `topicId` it lists every open
 * topic, and only the pins of staff-only topics come first.
 */
export async function listPosts(
  context: Context,
  viewer: Viewer,
  { topicId, cursor, limit }: PageRequest & { topicId?: string },
) {
  const isInFeed = and(
    isNull(forumPosts.parentId),
    topicId ? eq(forumPosts.topicId, topicId) : not(forumTopics.isArchived),
  );
  const isListedFirst = topicId ? hasActivePin : sql`(${hasActivePin} and ${forumTopics.isStaffOnly})`;
  const pinnedPosts = cursor
    ? []
    : await selectVisiblePosts(context, viewer, and(isInFeed, isListedFirst)).orderBy(
        desc(forumPosts.pinnedAt),
      );
  const posts = await selectVisiblePosts(
    context,
    viewer,
    and(isInFeed, not(isListedFirst), isBeforeCursor(forumPosts.createdAt, forumPosts.id, cursor)),
  )
    .orderBy(desc(forumPosts.createdAt), desc(forumPosts.id))
    .limit(limit + 1);
  const { items, nextCursor } = toPage(posts, limit, (post) => post.createdAt);
  return { items: [...pinnedPosts, ...items].map(addVersions), nextCursor };
}

/** Oldest first. */
export async function listReplies(
  context: Context,
  viewer: Viewer,
  postId: string,
  { cursor, limit }: PageRequest,
) {
  await getVisiblePost(context, viewer, postId);
  const posts = await selectVisiblePosts(
    context,
    viewer,
    and(eq(forumPosts.parentId, postId), isAfterCursor(forumPosts.createdAt, forumPosts.id, cursor)),
  )
    .orderBy(asc(forumPosts.createdAt), asc(forumPosts.id))
    .limit(limit + 1);
  return toPage(posts.map(addVersions), limit, (post) => post.createdAt);
}
