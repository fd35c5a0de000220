import type { RateLimit } from '../adapters/rateLimiter.js';
import type { Context } from '../context.js';
import { Problem } from '../problems/index.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { createSession } from './sessions.js';
import { createUser, findCredentials, getCurrentUser, type NewUser } from './users.js';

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

/** Checks a password under the per-account attempt limit, and returns the user's id. */
export async function verifyCredentials(context: Context, email: string, password: string): Promise<string> {
  await context.rateLimiter.consume(PASSWORD_ATTEMPT_LIMIT, email);
  const credentials = await findCredentials(context, email);
  const isPasswordCorrect = await verifyPassword(credentials?.passwordHash, password);
  if (!credentials || !isPasswordCorrect)
    throw new Problem('invalid_credentials', 'email or password is incorrect');
  await context.rateLimiter.reset(PASSWORD_ATTEMPT_LIMIT, email);
  return credentials.userId;
}

export async function signIn(context: Context, email: string, password: string) {
  return startSession(context, await verifyCredentials(context, email, password));
}
