import { isNotNull, isNull, sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { POST_STATES, REPORT_REASONS } from '../../domain/community/community.js';
import { createTimestampColumn } from '../columns.js';
import { createAuthorIdColumn, createOwnerIdColumn } from './accounts.js';

export const postStateEnum = pgEnum('post_state', POST_STATES);
export const reportReasonEnum = pgEnum('report_reason', REPORT_REASONS);

export const forumTopics = pgTable('forum_topics', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  description: text().notNull(),
  position: integer().notNull(),
  /** Only staff start posts; members can reply. */
  isStaffOnly: boolean().notNull(),
  isArchived: boolean().notNull(),
});

export const forumPosts = pgTable(
  'forum_posts',
  {
    id: uuid().primaryKey(),
    topicId: uuid()
      .notNull()
      .references(() => forumTopics.id),
    /** Set on a reply. Replies have no replies of their own. */
    parentId: uuid().references((): AnyPgColumn => forumPosts.id),
    authorId: createAuthorIdColumn(),
    /** Null after deletion by the author. The row is kept as the parent of its replies. */
    body: text(),
    state: postStateEnum().notNull(),
    isAnnouncement: boolean().notNull().default(false),
    createdAt: createTimestampColumn().notNull(),
    /** Null while it has been held since its creation. */
    publishedAt: createTimestampColumn(),
    editedAt: createTimestampColumn(),
    /** Kept while the post is `hidden`, without effect, so that restoring the post restores its pin. */
    pinnedAt: createTimestampColumn(),
    /** Set from the first hold or report until the decision; the moderation queue's sort key. */
    flaggedAt: createTimestampColumn(),
  },
  (table) => [
    index('forum_posts_feed_index').on(table.createdAt, table.id).where(isNull(table.parentId)),
    index('forum_posts_topic_index')
      .on(table.topicId, table.createdAt, table.id)
      .where(isNull(table.parentId)),
    index('forum_posts_replies_index')
      .on(table.parentId, table.createdAt, table.id)
      .where(isNotNull(table.parentId)),
    index('forum_posts_pinned_index').on(table.topicId).where(isNotNull(table.pinnedAt)),
    index('forum_posts_flagged_index').on(table.flaggedAt, table.id).where(isNotNull(table.flaggedAt)),
    index().on(table.authorId),
  ],
);

const createPostIdColumn = () =>
  uuid()
    .notNull()
    .references(() => forumPosts.id, { onDelete: 'cascade' });

export const forumLikes = pgTable(
  'forum_likes',
  { postId: createPostIdColumn(), userId: createOwnerIdColumn() },
  (table) => [primaryKey({ columns: [table.postId, table.userId] }), index().on(table.userId)],
);

/** The members who were subscribed when the announcement was delivered. Only they see it on Today. */
export const announcementRecipients = pgTable(
  'announcement_recipients',
  {
    memberId: createOwnerIdColumn(),
    postId: createPostIdColumn(),
    isDismissed: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.postId] }), index().on(table.postId)],
);

export const forumReports = pgTable(
  'forum_reports',
  {
    postId: createPostIdColumn(),
    reporterId: createOwnerIdColumn(),
    reason: reportReasonEnum().notNull(),
    details: text().notNull(),
    createdAt: createTimestampColumn().notNull(),
    /** A resolved report is kept, so that its reporter cannot count again. */
    isResolved: boolean().notNull().default(false),
    /** The post's `body` and `authorId` at the time of the report. Both are cleared when it is resolved. */
    reportedBody: text(),
    reportedAuthorId: createAuthorIdColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.postId, table.reporterId] }),
    index().on(table.reporterId),
    index().on(table.reportedAuthorId),
    check('reported_body_until_resolved', sql`${table.isResolved} = (${table.reportedBody} is null)`),
  ],
);

export const forumBlocks = pgTable(
  'forum_blocks',
  { blockerId: createOwnerIdColumn(), blockedId: createOwnerIdColumn() },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId),
    check('no_self_block', sql`${table.blockerId} <> ${table.blockedId}`),
  ],
);

export const forumSuspensions = pgTable('forum_suspensions', {
  memberId: createOwnerIdColumn().primaryKey(),
  /** Null for an indefinite suspension. */
  endsAt: createTimestampColumn(),
  suspendedBy: createAuthorIdColumn(),
});

export const forumHeldTerms = pgTable('forum_held_terms', { term: text().primaryKey() });
