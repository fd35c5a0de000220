import { eq, inArray } from 'drizzle-orm';
import type { DeviceToken } from '../../adapters/notifier.js';
import { type Context, runInTransaction } from '../../context.js';
import { sessions } from '../../db/schema/accounts.js';
import { deviceTokens } from '../../db/schema/deviceTokens.js';

/** Replaces the auth session's token. A token that another auth session registered moves to this one. */
export async function saveDeviceToken(
  context: Context,
  sessionId: string,
  deviceToken: DeviceToken,
): Promise<void> {
  const row = { ...deviceToken, sessionId };
  await runInTransaction(context, async ({ db }) => {
    await db
      .select({ id: sessions.id })
      .from(sessions)
      .where(eq(sessions.id, sessionId))
      .for('no key update');
    await db.delete(deviceTokens).where(eq(deviceTokens.sessionId, sessionId));
    await db.insert(deviceTokens).values(row).onConflictDoUpdate({ target: deviceTokens.token, set: row });
  });
}

export function listDeviceTokens({ db }: Pick<Context, 'db'>, userIds: string[]) {
  return db
    .select({ userId: sessions.userId, token: deviceTokens.token, platform: deviceTokens.platform })
    .from(deviceTokens)
    .innerJoin(sessions, eq(sessions.id, deviceTokens.sessionId))
    .where(inArray(sessions.userId, userIds));
}
