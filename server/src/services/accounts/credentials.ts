import { desc, eq } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { Problem } from '../../problems/index.js';
import {
  type Actor,
  createAuthSession,
  getActorAuthSession,
  revokeUserAuthSessions,
} from './authSessions.js';
import { voidEmailCodes } from './emailCodes.js';
import { type GuessPolicy, type GuessSource, limitGuess } from './guessLimits.js';
import { type Client, deleteKnownDevices, identifyClient, saveKnownDevice } from './knownDevices.js';
import { verifyPassword } from './passwords.js';
import { getCurrentUser, isAddressHolder } from './users.js';

interface Credentials {
  userId: string;
  passwordHash: string;
}

const PASSWORD_POLICY: GuessPolicy = {
  perSource: { name: 'passwordGuessBySource', maxAttempts: 10, windowSeconds: 900 },
  allSources: { name: 'passwordGuess', maxAttempts: 60, windowSeconds: 3600 },
};

/** The address's holder, and the accounts that it was released from. Bounds the hashing per sign-in. */
const MAX_ACCOUNTS_PER_ADDRESS = 4;

const credentialColumns = { userId: users.id, passwordHash: users.passwordHash };

const createCredentialsProblem = () => new Problem('invalid_credentials', 'email or password is incorrect');

export async function startAuthSession(context: Context, userId: string, deviceKey?: string) {
  await saveKnownDevice(context, userId, deviceKey);
  return { tokens: await createAuthSession(context, userId), user: await getCurrentUser(context, userId) };
}

async function findMatchingCredentials(candidates: Credentials[], password: string) {
  if (candidates.length === 0) await verifyPassword(undefined, password);
  for (const credentials of candidates) {
    if (await verifyPassword(credentials.passwordHash, password)) return credentials;
  }
  return undefined;
}

async function verifyCredentials(
  context: Context,
  { login, password, candidates }: { login: string; password: string; candidates: Credentials[] },
  source: GuessSource,
): Promise<Credentials> {
  // With the hash in `secretId`, a new password starts with no wrong guesses. Accounts that share `login`
  // omit it, since one account's password change would clear the guesses against the others.
  const secretId = candidates.length === 1 ? `${login} ${candidates[0]?.passwordHash}` : login;
  const credentials = await limitGuess(context, { policy: PASSWORD_POLICY, secretId, source }, () =>
    findMatchingCredentials(candidates, password),
  );
  if (!credentials) throw createCredentialsProblem();
  return credentials;
}

/** Counts wrong passwords per auth session, so that no other client can block `actor`. */
export async function verifyActorPassword(
  context: Context,
  actor: Actor,
  password: string,
): Promise<Credentials> {
  const { sessionId } = await getActorAuthSession(context, actor);
  const candidates = await context.db.select(credentialColumns).from(users).where(eq(users.id, actor.id));
  const source = { id: sessionId, isTrusted: true };
  return verifyCredentials(context, { login: actor.id, password, candidates }, source);
}

/** Refuses credentials that were replaced during their verification, and locks them until `transaction` ends. */
export async function lockCredentials(
  transaction: TransactionContext,
  credentials: Credentials,
): Promise<void> {
  const [user] = await transaction.db
    .select({ passwordHash: users.passwordHash })
    .from(users)
    .where(eq(users.id, credentials.userId))
    .for('no key update');
  if (user?.passwordHash !== credentials.passwordHash) throw createCredentialsProblem();
}

/** Stores `passwordHash` and revokes all access obtained with the previous password, except `keptSessionId`. */
export async function replacePassword(
  transaction: TransactionContext,
  { userId, passwordHash }: Credentials,
  keptSessionId?: string,
): Promise<void> {
  await transaction.db.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await voidEmailCodes(transaction, userId);
  await revokeUserAuthSessions(transaction, userId, 'password_changed', keptSessionId);
  await deleteKnownDevices(transaction, userId);
}

export async function signIn(context: Context, email: string, password: string, client: Client) {
  const candidates = await context.db
    .select(credentialColumns)
    .from(users)
    .where(eq(users.email, email))
    .orderBy(desc(isAddressHolder(email)), users.createdAt)
    .limit(MAX_ACCOUNTS_PER_ADDRESS);
  const source = await identifyClient(context, email, client);
  const credentials = await verifyCredentials(context, { login: email, password, candidates }, source);
  return runInTransaction(context, async (transaction) => {
    await lockCredentials(transaction, credentials);
    return startAuthSession(transaction, credentials.userId, client.deviceKey);
  });
}

/** Lets a request that sets `password` succeed when it is repeated after a lost response. Otherwise throws `refusal`. */
export function signInAfterRefusal(
  context: Context,
  refusal: Problem,
  { email, password }: { email: string; password: string },
  client: Client,
) {
  return signIn(context, email, password, client).catch((signInError: unknown) => {
    throw signInError instanceof Problem ? refusal : signInError;
  });
}
