import { eq, like } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { notifications } from '../../db/schema/notifications.js';
import { verifyCredentials } from '../auth.js';
import { seatWaitlist } from '../cohorts.js';
import { eraseUserPosts } from '../community/posts.js';
import { defineJob, enqueueJob } from '../jobQueue.js';
import { deleteUserMedia } from '../media/deletion.js';
import type { User } from '../members.js';
import { revokeUserSessions } from '../sessions.js';
import { assertHasNoMembers, assertNotLastAdmin } from './staffGuards.js';

/** Removes what no foreign key ties to the deleted user, and hands her cohort seat to the waitlist. */
export const purgeAccountJob = defineJob({
  name: 'purgeAccount',
  async run(context, { userId }: { userId: string }) {
    // Staff notifications about her hold her name, and their path holds her id.
    await context.db.delete(notifications).where(like(notifications.path, `%${userId}%`));
    await seatWaitlist(context);
  },
});

/**
 * Deletes the user. Her rows cascade in the same transaction, so that no half-deleted account is ever
 * visible. Jobs then remove her stored files and other users' notifications about her.
 */
export async function deleteAccount(
  context: Context,
  user: User,
  { password, shouldErasePosts }: { password: string; shouldErasePosts: boolean },
): Promise<void> {
  await verifyCredentials(context, user.email, password);
  await runInTransaction(context, async (transaction) => {
    await assertNotLastAdmin(transaction, user.id);
    await assertHasNoMembers(transaction, user.id);
    if (shouldErasePosts) await eraseUserPosts(transaction, user.id);
    await deleteUserMedia(transaction, user.id);
    await enqueueJob(transaction, purgeAccountJob, { userId: user.id });
    await revokeUserSessions(transaction, user.id);
    await transaction.db.delete(users).where(eq(users.id, user.id));
  });
}
