import { eq } from 'drizzle-orm';
import { type Context, runInExclusiveTransaction } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { type Actor, authenticateToken, revokeUserAuthSessions, signOut } from '../accounts/authSessions.js';
import { signIn, verifyActorPassword } from '../accounts/credentials.js';
import type { Client } from '../accounts/knownDevices.js';
import { assertHandedOver, assertNotLastAdmin } from '../admin/staffGuards.js';
import { eraseUserPosts } from '../community/posts.js';
import { seatWaitlistJob } from '../groupSessions/seating.js';
import { removeCoachFromReports } from '../insights/storedReports.js';
import { enqueueJob } from '../jobQueue.js';
import { deleteUserMedia } from '../media/deletion.js';
import { cancelAbsencesOf } from '../team/absences.js';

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
    await cancelAbsencesOf(transaction, user.id);
    if (shouldErasePosts) await eraseUserPosts(transaction, user.id);
    await deleteUserMedia(transaction, user.id);
    await enqueueJob(transaction, seatWaitlistJob, undefined);
    await revokeUserAuthSessions(transaction, user.id, 'account_deleted');
    await transaction.db.delete(users).where(eq(users.id, user.id));
    // Last, since deleting the user waits for a refresh that is storing a report with the user's name.
    await removeCoachFromReports(transaction, user.id);
  });
}

/** Deletes an account through a temporary auth session, so that the guess limits of sign-in apply. */
export async function deleteAccountByCredentials(
  context: Context,
  { email, ...deletion }: { email: string; password: string; shouldErasePosts: boolean },
  client: Client,
): Promise<void> {
  const { tokens } = await signIn(context, email, deletion.password, client);
  try {
    await deleteAccount(context, await authenticateToken(context, tokens.accessToken), deletion);
  } finally {
    await signOut(context, tokens.refreshToken);
  }
}
