import { createHmac, timingSafeEqual } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, lte, ne, or } from 'drizzle-orm';
import type { Context, TransactionContext } from '../../context.js';
import { getFirstRow } from '../../db/queries.js';
import { emailCodes } from '../../db/schema/accounts.js';
import { encodeLongCode, formatLongCode, LONG_CODE_LENGTH } from '../../domain/accounts/longCodes.js';
import { Problem, RateLimitProblem } from '../../problems/index.js';
import { RESET_CODE_LIFETIME_MINUTES, SHORT_CODE_LENGTH } from '../../schemas/accounts/accounts.js';
import { type GuessPolicy, type GuessSource, limitGuess } from './guessLimits.js';

export type EmailCode = typeof emailCodes.$inferSelect;
type CodeKey = Pick<EmailCode, 'userId' | 'purpose'>;

const DAY_SECONDS = 86_400;

const SHORT_CODE_POLICY: GuessPolicy = {
  perSource: { name: 'codeGuessBySource', maxAttempts: 5, windowSeconds: DAY_SECONDS },
  allSources: { name: 'codeGuess', maxAttempts: 15, windowSeconds: DAY_SECONDS },
};

const PURPOSES = {
  confirmation: {
    lifetimeMinutes: 24 * 60,
    subject: 'Confirm your email for Sorrel',
    instruction: 'Enter it in the app to confirm this address. It works for 24 hours.',
    wrongCodeProblem: 'invalid_confirmation_code',
  },
  password_reset: {
    lifetimeMinutes: RESET_CODE_LIFETIME_MINUTES,
    subject: 'Your Sorrel reset code',
    instruction: `It works for ${RESET_CODE_LIFETIME_MINUTES} minutes.`,
    wrongCodeProblem: 'invalid_reset_code',
  },
} as const;

const matchesKey = ({ userId, purpose }: CodeKey) =>
  and(eq(emailCodes.userId, userId), eq(emailCodes.purpose, purpose));

/** Derived from the row's id and the server's secret, so that a code can be sent again yet is not stored. */
function deriveCodes({ config }: Context, { id }: EmailCode) {
  const digest = createHmac('sha256', config.MEDIA_SIGNING_SECRET).update(`emailCode ${id}`).digest();
  const shortNumber = digest.readUIntBE(LONG_CODE_LENGTH, 6) % 10 ** SHORT_CODE_LENGTH;
  return {
    longCode: encodeLongCode(digest),
    shortCode: String(shortNumber).padStart(SHORT_CODE_LENGTH, '0'),
  };
}

export async function findEmailCode({ db }: Context, key: CodeKey): Promise<EmailCode | undefined> {
  const [emailCode] = await db.select().from(emailCodes).where(matchesKey(key));
  return emailCode;
}

/** Extends the valid code for `email` if there is one, so that a request never voids a code that is being typed. */
export async function issueEmailCode(
  { db, clock }: Context,
  key: CodeKey,
  email: string,
): Promise<EmailCode> {
  const now = clock.now();
  const isObsolete = or(
    ne(emailCodes.email, email),
    eq(emailCodes.isUsed, true),
    lte(emailCodes.expiresAt, now),
  );
  await db.delete(emailCodes).where(and(matchesKey(key), isObsolete));
  const expiresAt = addMinutes(now, PURPOSES[key.purpose].lifetimeMinutes);
  return getFirstRow(
    await db
      .insert(emailCodes)
      .values({ ...key, email, expiresAt })
      .onConflictDoUpdate({ target: [emailCodes.userId, emailCodes.purpose], set: { expiresAt } })
      .returning(),
  );
}

export async function sendEmailCode(context: Context, emailCode: EmailCode): Promise<void> {
  const { shortCode, longCode } = deriveCodes(context, emailCode);
  const { subject, instruction } = PURPOSES[emailCode.purpose];
  await context.mailer.send({
    to: emailCode.email,
    subject,
    text: [
      `Your code is ${shortCode}. ${instruction}`,
      `If the app asks for the long code, enter ${formatLongCode(longCode)}.`,
      "If you didn't ask for this, you can ignore this email. Don't share the codes with anyone.",
    ].join('\n\n'),
  });
  await context.db.update(emailCodes).set({ isSent: true }).where(eq(emailCodes.id, emailCode.id));
}

interface CodeAttempt {
  /** Undefined when no account holds `email`; the attempt then fails like any wrong code. */
  userId: string | undefined;
  purpose: EmailCode['purpose'];
  email: string;
  /** Normalized by `codeSchema`. */
  code: string;
}

async function findMatchingCode(context: Context, { userId, purpose, email, code }: CodeAttempt) {
  const emailCode = userId ? await findEmailCode(context, { userId, purpose }) : undefined;
  if (emailCode?.email !== email) return undefined;
  const typedBytes = Buffer.from(code);
  const isMatch = Object.values(deriveCodes(context, emailCode)).some(
    (expected) => expected.length === typedBytes.length && timingSafeEqual(Buffer.from(expected), typedBytes),
  );
  return isMatch ? emailCode : undefined;
}

function limitShortCodeGuess(context: Context, attempt: CodeAttempt, source: GuessSource) {
  const secretId = `${attempt.purpose} ${attempt.email}`;
  return limitGuess(context, { policy: SHORT_CODE_POLICY, secretId, source }, () =>
    findMatchingCode(context, attempt),
  ).catch((error: unknown) => {
    throw error instanceof RateLimitProblem ? new Problem('long_code_required', error.message) : error;
  });
}

const createUsedCodeProblem = () => new Problem('code_used', 'code was already used or withdrawn');

/** Accepts either code of the email. Wrong guesses can disable the short code, but never the long one. */
export async function verifyEmailCode(
  context: Context,
  attempt: CodeAttempt,
  source: GuessSource,
): Promise<EmailCode> {
  const emailCode =
    attempt.code.length === SHORT_CODE_LENGTH
      ? await limitShortCodeGuess(context, attempt, source)
      : await findMatchingCode(context, attempt);
  if (!emailCode) throw new Problem(PURPOSES[attempt.purpose].wrongCodeProblem, 'code is incorrect');
  if (emailCode.isUsed) throw createUsedCodeProblem();
  if (emailCode.expiresAt <= context.clock.now()) throw new Problem('code_expired', 'code has expired');
  return emailCode;
}

/** Of concurrent uses of one code, all but the first are refused. Lock the code's user first. */
export async function markCodeUsed(transaction: TransactionContext, { id }: EmailCode): Promise<void> {
  const updatedRows = await transaction.db
    .update(emailCodes)
    .set({ isUsed: true })
    .where(and(eq(emailCodes.id, id), eq(emailCodes.isUsed, false)))
    .returning({ id: emailCodes.id });
  if (updatedRows.length === 0) throw createUsedCodeProblem();
}

/** Voids the user's unused codes, or only those sent to `email`. */
export async function voidEmailCodes({ db }: Context, userId: string, email?: string): Promise<void> {
  await db
    .delete(emailCodes)
    .where(
      and(
        eq(emailCodes.userId, userId),
        eq(emailCodes.isUsed, false),
        email ? eq(emailCodes.email, email) : undefined,
      ),
    );
}
