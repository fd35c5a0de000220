import type { Context } from '../../context.js';
import { announceChange } from '../dataChanges.js';
import { listLeadAndAdminIds } from '../leads.js';

/** Refreshes the moderators' queue, badge and `moderationVersion`s. */
export async function announceQueueChange(context: Context): Promise<void> {
  announceChange(context, 'moderation', await listLeadAndAdminIds(context));
}

/** Refreshes every open screen that shows `posts`. Call it when their text or visibility changes, not on creation. */
export async function announcePostChange(
  context: Context,
  posts: { isAnnouncement: boolean }[],
): Promise<void> {
  if (posts.some(({ isAnnouncement }) => isAnnouncement))
    announceChange(context, 'announcements', 'everyone');
  announceChange(context, 'forum', 'everyone');
  await announceQueueChange(context);
}
