import { eq } from 'drizzle-orm';
import type { RateLimit } from '../../adapters/rateLimiter.js';
import { type Context, runInTransaction } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { Problem } from '../../problems/index.js';
import { createUser, findCredentials, getCurrentUser, type NewUser } from '../account/users.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { createSession } from './sessions.js';

interface Credentials {
  userId: string;
  passwordHash: string;
}

export const PASSWORD_ATTEMPT_LIMIT: RateLimit = {
  name: 'passwordAttempt',
  maxAttempts: 10,
  windowSeconds: 900,
};

export async function startSession(context: Context, userId: string) {
  return { tokens: await createSession(context, userId), user: await getCurrentUser(context, userId) };
}

export async function signUp(
  context: Context,
  { password, ...profile }: Omit<NewUser, 'role' | 'passwordHash'> & { password: string },
) {
  const userId = await createUser(context, {
    ...profile,
    role: 'member',
    passwordHash: await hashPassword(password),
  });
  return startSession(context, userId);
}

const createCredentialsProblem = () => new Problem('invalid_credentials', 'email or password is incorrect');

/** Checks a password under the per-account attempt limit. */
export async function verifyCredentials(
  context: Context,
  email: string,
  password: string,
): Promise<Credentials> {
  await context.rateLimiter.consume(PASSWORD_ATTEMPT_LIMIT, email);
  const credentials = await findCredentials(context, email);
  const isPasswordCorrect = await verifyPassword(credentials?.passwordHash, password);
  if (!credentials || !isPasswordCorrect) throw createCredentialsProblem();
  await context.rateLimiter.reset(PASSWORD_ATTEMPT_LIMIT, email);
  return credentials;
}

/** Refuses credentials that were replaced during their verification, and locks them until `transaction` ends. */
export async function lockCredentials(transaction: Context, credentials: Credentials): Promise<void> {
  const [user] = await transaction.db
    .select({ passwordHash: users.passwordHash })
    .from(users)
    .where(eq(users.id, credentials.userId))
    .for('no key update');
  if (user?.passwordHash !== credentials.passwordHash) throw createCredentialsProblem();
}

export async function signIn(context: Context, email: string, password: string) {
  const credentials = await verifyCredentials(context, email, password);
  return runInTransaction(context, async (transaction) => {
    await lockCredentials(transaction, credentials);
    return startSession(transaction, credentials.userId);
  });
}
