import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { forumPosts } from '../../db/schema/community.js';
import type { PostState } from '../../domain/community/community.js';
import { listLeadAndAdminIds } from '../leads.js';
import { findAccount } from '../members.js';
import { type NotificationContent, notifyUsers } from '../notifications/notifications.js';
import { type Post, selectVisiblePosts } from './postQueries.js';

/** The account of `userId`, unless it is deleted or has lost access to the forum. */
async function findRecipient(context: Context, userId: string | null | undefined) {
  const account = userId ? await findAccount(context, userId) : undefined;
  return account?.member?.status === 'lapsed' ? undefined : account;
}

/** Notifies the author of the post that `reply` answers, if `reply` is visible to that author. */
export async function notifyOfReply(context: Context, reply: Post): Promise<void> {
  if (!reply.parentId || !reply.author) return;
  const [parent] = await context.db
    .select({ authorId: forumPosts.authorId })
    .from(forumPosts)
    .where(and(eq(forumPosts.id, reply.parentId), eq(forumPosts.state, 'visible')));
  const recipient = await findRecipient(context, parent?.authorId);
  if (!recipient || recipient.id === reply.author.id) return;
  const [visibleReply] = await selectVisiblePosts(context, recipient, eq(forumPosts.id, reply.id));
  if (!visibleReply) return;
  await notifyUsers(context, [recipient.id], {
    category: 'community',
    title: 'New reply',
    body: `${reply.author.displayName} replied to your post.`,
    namedUserId: reply.author.id,
    target: { kind: 'post', postId: reply.parentId },
  });
}

function describeState(
  { id, parentId, topic }: Post,
  state: Exclude<PostState, 'held'>,
): Omit<NotificationContent, 'category'> {
  const noun = parentId ? 'reply' : 'post';
  const subject = `Your ${noun} in ${topic.name}`;
  switch (state) {
    case 'reported':
      return {
        title: `Your ${noun} is being reviewed`,
        body: `${subject} is hidden until the program lead has had a look.`,
        target: { kind: 'community_guidelines' },
      };
    case 'hidden':
      return {
        title: `Your ${noun} was hidden`,
        body: `${subject} didn't fit the community guidelines.`,
        target: { kind: 'community_guidelines' },
      };
    case 'visible':
      return {
        title: `Your ${noun} is visible`,
        body: `${subject} has been approved.`,
        target: { kind: 'post', postId: parentId ?? id },
      };
  }
}

/** Notifies the author that `post` has entered `state`. The text names neither the reporters nor the post's body. */
export async function notifyAuthorOfState(
  context: Context,
  post: Post,
  state: Exclude<PostState, 'held'>,
): Promise<void> {
  const recipient = await findRecipient(context, post.author?.id);
  if (!recipient) return;
  await notifyUsers(context, [recipient.id], { category: 'community', ...describeState(post, state) });
}

/** Notifies every lead and admin that a post is hidden pending a moderation decision. */
export async function notifyModerators(context: Context, cause: 'held' | 'reported'): Promise<void> {
  await notifyUsers(context, await listLeadAndAdminIds(context), {
    category: 'community',
    title: 'A post needs review',
    body: cause === 'held' ? 'It contains a held term.' : 'It was hidden after several reports.',
    target: { kind: 'moderation' },
  });
}
