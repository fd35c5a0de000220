import type { Context } from '../../context.js';
import { announceChange } from '../dataChanges.js';
import { listLeadAndAdminIds } from '../leads.js';

/** Refreshes the moderators' queue, badge and `moderationVersion`s. */
export async function announceQueueChange(context: Context): Promise<void> {
  announceChange(context, 'moderation', await listLeadAndAdminIds(context));
}

/** Refreshes every open forum screen. Call it when a post's text or visibility changes, not for a new post. */
export async function announcePostChange(context: Context): Promise<void> {
  announceChange(context, 'forum', 'everyone');
  await announceQueueChange(context);
}
