import { hash } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { knownDevices, users } from '../../db/schema/accounts.js';
import type { GuessSource } from './guessLimits.js';
import { isAddressHolder } from './users.js';

/** The sender of a request that has no auth session. */
export interface Client {
  ipAddress: string;
  deviceKey?: string;
}

const hashDeviceKey = (deviceKey: string) => hash('sha256', deviceKey, 'base64url');

export async function saveKnownDevice(
  { db, clock }: Context,
  userId: string,
  deviceKey: string | undefined,
): Promise<void> {
  if (!deviceKey) return;
  const lastSeenAt = clock.now();
  await db
    .insert(knownDevices)
    .values({ userId, keyHash: hashDeviceKey(deviceKey), lastSeenAt })
    .onConflictDoUpdate({ target: [knownDevices.userId, knownDevices.keyHash], set: { lastSeenAt } });
}

export async function deleteKnownDevices({ db }: Context, userId: string): Promise<void> {
  await db.delete(knownDevices).where(eq(knownDevices.userId, userId));
}

/**
 * Trusts a device that has been signed in to the account that holds `email`. An account's known devices
 * are one source, so that registering more keys yields no more guesses.
 */
export async function identifyClient({ db }: Context, email: string, client: Client): Promise<GuessSource> {
  const [device] = client.deviceKey
    ? await db
        .select({ userId: knownDevices.userId })
        .from(knownDevices)
        .innerJoin(users, eq(users.id, knownDevices.userId))
        .where(and(isAddressHolder(email), eq(knownDevices.keyHash, hashDeviceKey(client.deviceKey))))
    : [];
  return device ? { id: 'knownDevice', isTrusted: true } : { id: client.ipAddress, isTrusted: false };
}
