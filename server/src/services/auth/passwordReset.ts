import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { RateLimit } from '../../adapters/rateLimiter.js';
import { type Context, runInTransaction } from '../../context.js';
import { passwordResetCodes, users } from '../../db/schema/accounts.js';
import { Problem } from '../../problems/index.js';
import { findCredentials } from '../account/users.js';
import { defineJob, enqueueJob } from '../jobQueue.js';
import { PASSWORD_ATTEMPT_LIMIT, startSession } from './credentials.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { revokeUserSessions } from './sessions.js';

const CODE_LIFETIME_MINUTES = 15;
const MAX_CODE_ATTEMPTS = 5;
const CODE_REQUEST_LIMIT: RateLimit = { name: 'resetCodeRequest', maxAttempts: 5, windowSeconds: 3600 };

export const sendResetCodeJob = defineJob({
  name: 'sendResetCode',
  maxAttempts: 5,
  async run(context, { email }: { email: string }) {
    const credentials = await findCredentials(context, email);
    if (!credentials) return;
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const storedCode = {
      codeHash: await hashPassword(code),
      attemptCount: 0,
      expiresAt: addMinutes(context.clock.now(), CODE_LIFETIME_MINUTES),
    };
    await context.db
      .insert(passwordResetCodes)
      .values({ userId: credentials.userId, ...storedCode })
      .onConflictDoUpdate({ target: passwordResetCodes.userId, set: storedCode });
    await context.mailer.send({
      to: email,
      subject: 'Your Sorrel reset code',
      text: `Your code is ${code}. It works for ${CODE_LIFETIME_MINUTES} minutes.\n\nIf you didn't ask for it, you can ignore this email.`,
    });
  },
});

/** The job looks the account up, so that the response and its timing are the same for unknown addresses. */
export async function requestPasswordReset(context: Context, email: string): Promise<void> {
  await context.rateLimiter.consume(CODE_REQUEST_LIMIT, email);
  await enqueueJob(context, sendResetCodeJob, { email });
}

/** Counts the attempt before the code is compared, so that parallel guesses cannot exceed the limit. */
async function countCodeAttempt({ db, clock }: Context, email: string) {
  const [storedCode] = await db
    .update(passwordResetCodes)
    .set({ attemptCount: sql`${passwordResetCodes.attemptCount} + 1` })
    .from(users)
    .where(
      and(
        eq(users.id, passwordResetCodes.userId),
        eq(users.email, email),
        lt(passwordResetCodes.attemptCount, MAX_CODE_ATTEMPTS),
        gt(passwordResetCodes.expiresAt, clock.now()),
      ),
    )
    .returning({ userId: passwordResetCodes.userId, codeHash: passwordResetCodes.codeHash });
  return storedCode;
}

export async function resetPassword(
  context: Context,
  { email, code, password }: { email: string; code: string; password: string },
) {
  const storedCode = await countCodeAttempt(context, email);
  const isCodeCorrect = await verifyPassword(storedCode?.codeHash, code);
  if (!storedCode || !isCodeCorrect)
    throw new Problem('invalid_reset_code', 'code is incorrect, expired or out of attempts');

  const { userId } = storedCode;
  const passwordHash = await hashPassword(password);
  await runInTransaction(context, async (transaction) => {
    await transaction.db.delete(passwordResetCodes).where(eq(passwordResetCodes.userId, userId));
    await transaction.db.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await revokeUserSessions(transaction, userId);
  });
  await context.rateLimiter.reset(PASSWORD_ATTEMPT_LIMIT, email);
  return startSession(context, userId);
}
