import { eq } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { passwordResetCodes, users } from '../../db/schema/accounts.js';
import { lockCredentials, verifyCredentials } from '../auth/credentials.js';
import { hashPassword } from '../auth/passwords.js';
import { type Actor, getActorSession, revokeUserSessions } from '../auth/sessions.js';

/** Revokes every session but the caller's, and any pending reset code. */
export async function changePassword(
  context: Context,
  actor: Actor,
  { currentPassword, newPassword }: { currentPassword: string; newPassword: string },
): Promise<void> {
  const credentials = await verifyCredentials(context, actor.email, currentPassword);
  const { sessionId } = await getActorSession(context, actor);
  const passwordHash = await hashPassword(newPassword);
  await runInTransaction(context, async (transaction) => {
    await lockCredentials(transaction, credentials);
    await transaction.db.update(users).set({ passwordHash }).where(eq(users.id, actor.id));
    await transaction.db.delete(passwordResetCodes).where(eq(passwordResetCodes.userId, actor.id));
    await revokeUserSessions(transaction, actor.id, sessionId);
  });
}
