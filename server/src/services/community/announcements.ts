import { and, desc, eq, isNotNull, not, type Placeholder, sql } from 'drizzle-orm';
import type { Context, TransactionContext } from '../../context.js';
import { selectJsonRows } from '../../db/jsonRows.js';
import { users } from '../../db/schema/accounts.js';
import { announcementRecipients, forumPosts } from '../../db/schema/community.js';
import { hasAccess } from '../../domain/billing/subscription.js';
import { announceChange } from '../dataChanges.js';
import { defineJob, enqueueJob } from '../jobQueue.js';
import { findAccount, type Member, processMemberPages } from '../members.js';
import { notifyUsers } from '../notifications/notifications.js';
import { lockPostRow } from './postQueries.js';

const MAX_LISTED_ANNOUNCEMENT_COUNT = 5;
const EXCERPT_LENGTH = 400;

async function deliverToMembers(transaction: TransactionContext, postId: string, members: Member[]) {
  // The lock orders this page before or after a deletion, which removes the post's notifications.
  const { authorId, state } = await lockPostRow(transaction, postId);
  const author = authorId && (await findAccount(transaction, authorId));
  const memberIds = members.filter(({ entitlement }) => hasAccess(entitlement)).map(({ id }) => id);
  if (!author || state !== 'visible' || memberIds.length === 0) return;
  const newRecipients = await transaction.db
    .insert(announcementRecipients)
    .values(memberIds.map((memberId) => ({ memberId, postId })))
    .onConflictDoNothing()
    .returning();
  await notifyUsers(
    transaction,
    newRecipients.map(({ memberId }) => memberId),
    {
      category: 'community',
      title: `An announcement from ${author.displayName}`,
      namedUserId: author.id,
      body: 'Tap to read it.',
      target: { kind: 'post', postId },
      isBroadcast: true,
    },
  );
}

/** Makes each subscribed member a recipient, and notifies each new recipient. */
export const deliverAnnouncementJob = defineJob({
  name: 'deliverAnnouncement',
  run: (context, { postId }: { postId: string }) =>
    processMemberPages(context, undefined, (transaction, members) =>
      deliverToMembers(transaction, postId, members),
    ),
});

/** Marks the post as an announcement and queues its delivery. A repeat changes nothing. */
export async function publishAnnouncement(transaction: TransactionContext, postId: string): Promise<void> {
  const updatedRows = await transaction.db
    .update(forumPosts)
    .set({ isAnnouncement: true })
    .where(and(eq(forumPosts.id, postId), not(forumPosts.isAnnouncement)))
    .returning({ id: forumPosts.id });
  if (updatedRows.length > 0) await enqueueJob(transaction, deliverAnnouncementJob, { postId });
}

/** A subquery for the visible announcements that `memberId` has not dismissed, newest first. */
export function selectOpenAnnouncements(memberId: Placeholder) {
  const { postId, isDismissed } = announcementRecipients;
  return selectJsonRows({
    select: {
      postId: forumPosts.id,
      authorName: sql<string>`(select ${users.displayName} from ${users} where ${users.id} = ${forumPosts.authorId})`,
      excerpt: sql<string>`left(${forumPosts.body}, ${EXCERPT_LENGTH})`,
    },
    from: forumPosts,
    where: and(
      sql`${forumPosts.id} = any(array(select ${postId} from ${announcementRecipients}
        where ${announcementRecipients.memberId} = ${memberId} and not ${isDismissed}))`,
      eq(forumPosts.state, 'visible'),
      isNotNull(forumPosts.authorId),
    ),
    orderBy: [desc(forumPosts.createdAt)],
    limit: MAX_LISTED_ANNOUNCEMENT_COUNT,
  });
}

export async function dismissAnnouncement(context: Context, memberId: string, postId: string): Promise<void> {
  await context.db
    .update(announcementRecipients)
    .set({ isDismissed: true })
    .where(and(eq(announcementRecipients.memberId, memberId), eq(announcementRecipients.postId, postId)));
  announceChange(context, 'announcements', [memberId]);
}
