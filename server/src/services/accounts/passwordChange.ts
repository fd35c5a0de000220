import { type Context, runInTransaction } from '../../context.js';
import { type Actor, getActorAuthSession } from './authSessions.js';
import { lockCredentials, replacePassword, verifyActorPassword } from './credentials.js';
import { saveKnownDevice } from './knownDevices.js';
import { hashPassword } from './passwords.js';

interface PasswordChange {
  currentPassword: string;
  newPassword: string;
  deviceKey?: string;
}

/** Revokes every auth session and known device except the caller's. */
export async function changePassword(
  context: Context,
  actor: Actor,
  { currentPassword, newPassword, deviceKey }: PasswordChange,
): Promise<void> {
  const credentials = await verifyActorPassword(context, actor, currentPassword);
  const { sessionId } = await getActorAuthSession(context, actor);
  const passwordHash = await hashPassword(newPassword);
  await runInTransaction(context, async (transaction) => {
    await lockCredentials(transaction, credentials);
    await replacePassword(transaction, { userId: actor.id, passwordHash }, sessionId);
    await saveKnownDevice(transaction, actor.id, deviceKey);
  });
}
