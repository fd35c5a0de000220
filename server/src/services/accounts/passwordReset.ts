import type { RateLimit } from '../../adapters/rateLimiter.js';
import { type Context, runInTransaction } from '../../context.js';
import { Problem, RateLimitProblem } from '../../problems/index.js';
import { defineJob, enqueueJob } from '../jobQueue.js';
import { lockMembers } from '../locks.js';
import { hasMemberHistory, setEmail } from './addressOwnership.js';
import { replacePassword, signInAfterRefusal, startAuthSession } from './credentials.js';
import { issueEmailCode, markCodeUsed, sendEmailCode, verifyEmailCode } from './emailCodes.js';
import { type Client, identifyClient } from './knownDevices.js';
import { hashPassword } from './passwords.js';
import { findAddressHolder } from './users.js';

const RESET_EMAIL_LIMIT: RateLimit = { name: 'resetEmail', maxAttempts: 5, windowSeconds: 3600 };

export const sendResetCodeJob = defineJob({
  name: 'sendResetCode',
  maxAttempts: 5,
  async run(context, { email, canResend }: { email: string; canResend?: boolean }) {
    const holder = await findAddressHolder(context, email);
    if (!holder) return;
    const emailCode = await issueEmailCode(context, { userId: holder.id, purpose: 'password_reset' }, email);
    if (canResend || !emailCode.isSent) await sendEmailCode(context, emailCode);
  },
});

/**
 * Never throws a rate limit problem: beyond RESET_EMAIL_LIMIT, an already sent code is extended but not
 * resent. The job looks up the account, so that the response and its timing are the same for unknown
 * addresses.
 */
export async function requestPasswordReset(context: Context, email: string): Promise<void> {
  const canResend = await context.rateLimiter.consume(RESET_EMAIL_LIMIT, email).then(
    () => true,
    (error: unknown) => {
      if (error instanceof RateLimitProblem) return false;
      throw error;
    },
  );
  await enqueueJob(context, sendResetCodeJob, { email, canResend });
}

export async function verifyResetCode(context: Context, email: string, code: string, client: Client) {
  const holder = await findAddressHolder(context, email);
  const source = await identifyClient(context, email, client);
  const attempt = { userId: holder?.id, purpose: 'password_reset' as const, email, code };
  return { emailCode: await verifyEmailCode(context, attempt, source), isKnownDevice: source.isTrusted };
}

interface PasswordReset {
  email: string;
  code: string;
  password: string;
}

/**
 * An unconfirmed address may be a typo, so its code alone resets only an account without history. From a
 * known device the code suffices, since that proves access to both the account and the mailbox.
 */
async function applyResetCode(context: Context, { email, code, password }: PasswordReset, client: Client) {
  const { emailCode, isKnownDevice } = await verifyResetCode(context, email, code, client);
  const { userId } = emailCode;
  const passwordHash = await hashPassword(password);
  return runInTransaction(context, async (transaction) => {
    await lockMembers(transaction, [userId]);
    await markCodeUsed(transaction, emailCode);
    const isConfirmed = (await findAddressHolder(transaction, email))?.emailStatus === 'confirmed';
    if (!isConfirmed && !isKnownDevice && (await hasMemberHistory(transaction, userId))) {
      throw new Problem('email_unconfirmed', `user ${userId} has history and an unconfirmed email`);
    }
    await setEmail(transaction, userId, email, 'confirmed');
    await replacePassword(transaction, { userId, passwordHash });
    return startAuthSession(transaction, userId, client.deviceKey);
  });
}

/** A used code with the current password signs in, so that a retry after a lost response succeeds. */
export async function resetPassword(context: Context, reset: PasswordReset, client: Client) {
  try {
    return await applyResetCode(context, reset, client);
  } catch (error) {
    if (!(error instanceof Problem) || error.code !== 'code_used') throw error;
    return signInAfterRefusal(context, error, reset, client);
  }
}
