import { eq } from 'drizzle-orm';
import { type Context, runInExclusiveTransaction } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { type Actor, revokeUserAuthSessions } from '../accounts/authSessions.js';
import { verifyActorPassword } from '../accounts/credentials.js';
import { assertHandedOver, assertNotLastAdmin } from '../admin/staffGuards.js';
import { eraseUserPosts } from '../community/posts.js';
import { seatWaitlistJob } from '../groupSessions/seating.js';
import { enqueueJob } from '../jobQueue.js';
import { deleteUserMedia } from '../media/deletion.js';

/**
 * Deletes `user`. The user's rows cascade in the same transaction, so that a partial deletion is never
 * visible. Jobs then delete the stored files and reassign the cohort seat.
 */
export async function deleteAccount(
  context: Context,
  user: Actor,
  { password, shouldErasePosts }: { password: string; shouldErasePosts: boolean },
): Promise<void> {
  await verifyActorPassword(context, user, password);
  await runInExclusiveTransaction(context, async (transaction) => {
    await assertNotLastAdmin(transaction, user.id);
    await assertHandedOver(transaction, user.id);
    if (shouldErasePosts) await eraseUserPosts(transaction, user.id);
    await deleteUserMedia(transaction, user.id);
    await enqueueJob(transaction, seatWaitlistJob, undefined);
    await revokeUserAuthSessions(transaction, user.id, 'account_deleted');
    await transaction.db.delete(users).where(eq(users.id, user.id));
  });
}
