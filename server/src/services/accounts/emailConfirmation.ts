import type { RateLimit } from '../../adapters/rateLimiter.js';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { Problem } from '../../problems/index.js';
import { defineJob, enqueueJob } from '../jobQueue.js';
import { lockAssignments, lockMember, lockMembers } from '../locks.js';
import type { Account, User } from '../members.js';
import { releaseAddress, setEmail } from './addressOwnership.js';
import { recordAuditEvents } from './auditLog.js';
import type { Actor } from './authSessions.js';
import { lockCredentials, verifyActorPassword } from './credentials.js';
import { findEmailCode, issueEmailCode, markCodeUsed, sendEmailCode, verifyEmailCode } from './emailCodes.js';
import { createEmailTakenProblem, findAddressHolder, getCurrentUser } from './users.js';

const CONFIRMATION_EMAIL_LIMIT: RateLimit = {
  name: 'confirmationEmail',
  maxAttempts: 6,
  windowSeconds: 3600,
};

export const sendConfirmationCodeJob = defineJob({
  name: 'sendConfirmationCode',
  maxAttempts: 8,
  async run(context, { userId }: { userId: string }) {
    const emailCode = await findEmailCode(context, { userId, purpose: 'confirmation' });
    if (emailCode && !emailCode.isUsed) await sendEmailCode(context, emailCode);
  },
});

/** Names neither the user nor the new address, since an unconfirmed `previousEmail` may belong to a third party. */
export const sendEmailChangeNoticeJob = defineJob({
  name: 'sendEmailChangeNotice',
  maxAttempts: 10,
  run: ({ mailer }, { previousEmail }: { previousEmail: string }) =>
    mailer.send({
      to: previousEmail,
      subject: 'Your Sorrel email address was changed',
      text: [
        'The Sorrel account that used this address now uses another one.',
        "If that was you, there's nothing to do. If it's your account and you didn't change it, contact Sorrel support right away.",
      ].join('\n\n'),
    }),
});

export async function queueConfirmationCode(
  transaction: TransactionContext,
  userId: string,
  email: string,
): Promise<void> {
  await issueEmailCode(transaction, { userId, purpose: 'confirmation' }, email);
  await enqueueJob(transaction, sendConfirmationCodeJob, { userId });
}

/** True for a member who has neither confirmed an address nor submitted the intake. */
function isSigningUp({ emailStatus, member }: Account): boolean {
  return emailStatus !== 'confirmed' && member?.intakeSubmittedAt === null;
}

const hasConfirmed = (account: Account, email: string) =>
  account.email === email && account.emailStatus === 'confirmed';

async function hasValidCode(context: Context, userId: string, email: string): Promise<boolean> {
  const emailCode = await findEmailCode(context, { userId, purpose: 'confirmation' });
  return emailCode?.email === email && !emailCode.isUsed && emailCode.expiresAt > context.clock.now();
}

/**
 * Emails a code to `email`, unless a valid one was sent and `isResend` is false. Another address than the
 * account's needs `password` and applies at `confirmEmail`; during sign-up it needs none and applies at once.
 */
export async function requestConfirmationCode(
  context: Context,
  actor: Actor,
  { email, password = '', isResend }: { email: string; password?: string; isResend: boolean },
) {
  if (hasConfirmed(actor, email)) return getCurrentUser(context, actor.id);
  const isNewAddress = email !== actor.email;
  const credentials =
    isNewAddress && !isSigningUp(actor) ? await verifyActorPassword(context, actor, password) : undefined;
  if (!isResend && (await hasValidCode(context, actor.id, email))) return getCurrentUser(context, actor.id);

  await context.rateLimiter.consume(CONFIRMATION_EMAIL_LIMIT, actor.id);
  const holder = await findAddressHolder(context, email);
  if (holder?.emailStatus === 'confirmed') throw createEmailTakenProblem();
  return runInTransaction(context, async (transaction) => {
    if (credentials) {
      await lockCredentials(transaction, credentials);
    } else if (isNewAddress) {
      const { emailStatus } = await lockMember(transaction, actor.id);
      if (emailStatus === 'confirmed')
        throw new Problem('edit_conflict', 'emailStatus became confirmed during the request');
      if (!holder) await setEmail(transaction, actor.id, email, 'unconfirmed');
    }
    await queueConfirmationCode(transaction, actor.id, email);
    return getCurrentUser(transaction, actor.id);
  });
}

/** Makes `email` the account's confirmed address. Safe to repeat. */
export async function confirmEmail(context: Context, actor: Actor, email: string, code: string) {
  if (hasConfirmed(actor, email)) return getCurrentUser(context, actor.id);
  const attempt = { userId: actor.id, purpose: 'confirmation' as const, email, code };
  const emailCode = await verifyEmailCode(context, attempt, { id: actor.id, isTrusted: false });
  const holderId = (await findAddressHolder(context, email))?.id ?? actor.id;

  return runInTransaction(context, async (transaction) => {
    if (holderId !== actor.id) await lockAssignments(transaction);
    await lockMembers(transaction, [actor.id, holderId]);
    await markCodeUsed(transaction, emailCode);
    if (holderId !== actor.id) await releaseAddress(transaction, holderId, email);
    await setEmail(transaction, actor.id, email, 'confirmed');
    if (email !== actor.email && actor.emailStatus !== 'released' && !isSigningUp(actor)) {
      await enqueueJob(transaction, sendEmailChangeNoticeJob, { previousEmail: actor.email });
    }
    return getCurrentUser(transaction, actor.id);
  });
}

/** `email` is the address that `admin` checked; it is refused if the member has replaced it since. */
export function confirmMemberEmail(context: Context, admin: User, memberId: string, email: string) {
  return runInTransaction(context, async (transaction) => {
    const member = await lockMember(transaction, memberId);
    if (member.email !== email) throw new Problem('edit_conflict', `member ${memberId} has another email`);
    if (member.emailStatus === 'confirmed') return;
    await setEmail(transaction, memberId, email, 'confirmed');
    await recordAuditEvents(transaction, [
      { type: 'email_confirmed', subjectId: memberId, actorId: admin.id },
    ]);
  });
}
