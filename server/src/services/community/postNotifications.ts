import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { forumPosts } from '../../db/schema/community.js';
import { listLeadAndAdminIds } from '../leads.js';
import { findAccount } from '../members.js';
import { notifyUsers } from '../notifications.js';
import { type Post, selectVisiblePosts } from './postQueries.js';

/** Notifies the author of the post that `reply` answers, if she can open the reply. */
export async function notifyOfReply(context: Context, reply: Post): Promise<void> {
  if (!reply.parentId || !reply.author) return;
  const [parent] = await context.db
    .select({ authorId: forumPosts.authorId })
    .from(forumPosts)
    .where(and(eq(forumPosts.id, reply.parentId), eq(forumPosts.state, 'visible')));
  const recipient = parent?.authorId && (await findAccount(context, parent.authorId));
  if (!recipient || recipient.id === reply.author.id || recipient.member?.status === 'lapsed') return;
  const [visibleReply] = await selectVisiblePosts(context, recipient, eq(forumPosts.id, reply.id));
  if (!visibleReply) return;
  await notifyUsers(context, [recipient.id], {
    category: 'community',
    title: 'New reply',
    body: `${reply.author.displayName} replied to your post.`,
    namedUserId: reply.author.id,
    path: `/community/posts/${reply.parentId}`,
  });
}

/** Tells every lead and admin that a post is hidden until one of them decides. */
export async function notifyModerators(context: Context, cause: 'held' | 'reported'): Promise<void> {
  await notifyUsers(context, await listLeadAndAdminIds(context), {
    category: 'community',
    title: 'A post needs review',
    body: cause === 'held' ? 'It contains a held term.' : 'It was hidden after several reports.',
    path: '/manage/moderation',
  });
}
