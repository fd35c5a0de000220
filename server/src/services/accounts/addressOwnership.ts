import { and, eq } from 'drizzle-orm';
import type { Context, TransactionContext } from '../../context.js';
import { isUniqueViolation } from '../../db/errors.js';
import { users } from '../../db/schema/accounts.js';
import { subscriptions } from '../../db/schema/billing.js';
import type { EmailStatus } from '../../domain/enums.js';
import { findAccount } from '../members.js';
import { announceAccountChange } from '../notifications/notifications.js';
import { voidEmailCodes } from './emailCodes.js';
import { createEmailTakenProblem } from './users.js';

/** True for a member with an intake, complimentary access or a purchase, a pending one included. */
export async function hasMemberHistory(context: Context, userId: string): Promise<boolean> {
  const member = (await findAccount(context, userId))?.member;
  if (member?.intakeSubmittedAt || member?.entitlement) return true;
  return (await context.db.$count(subscriptions, eq(subscriptions.userId, userId))) > 0;
}

/** Throws `email_taken` if another account holds `email`. */
export async function setEmail(
  transaction: TransactionContext,
  userId: string,
  email: string,
  emailStatus: EmailStatus,
): Promise<void> {
  await transaction.db
    .update(users)
    .set({ email, emailStatus, isEmailPromptDue: false })
    .where(eq(users.id, userId))
    .catch((error: unknown) => {
      throw isUniqueViolation(error) ? createEmailTakenProblem() : error;
    });
  await voidEmailCodes(transaction, userId);
  await announceAccountChange(transaction, userId);
}

/**
 * Releases `email` for the user who proved ownership, unless its holder has confirmed it. The former holder
 * keeps the account, still signs in with `email` and the password, and is prompted for another address.
 */
export async function releaseAddress(
  transaction: TransactionContext,
  holderId: string,
  email: string,
): Promise<void> {
  const releasedRows = await transaction.db
    .update(users)
    .set({ emailStatus: 'released', isEmailPromptDue: true })
    .where(and(eq(users.id, holderId), eq(users.email, email), eq(users.emailStatus, 'unconfirmed')))
    .returning({ id: users.id });
  if (releasedRows.length === 0) return;
  await voidEmailCodes(transaction, holderId, email);
  await announceAccountChange(transaction, holderId);
}
