import type { StoreNotification } from '../../adapters/billingGateway.js';
import type { RateLimit } from '../../adapters/rateLimiter.js';
import type { Context } from '../../context.js';
import { type StoreSnapshot, type Subscription, toSubscription } from '../../domain/billing/subscription.js';
import { Problem } from '../../problems/index.js';
import { getCurrentUser } from '../accounts/users.js';
import { findAccount, type Member } from '../members.js';
import { listSubscriptions, toPlan } from './overview.js';
import { applySnapshot, createOwnershipProblem, findNewOwnerId, findSubscription } from './snapshots.js';

export const VERIFICATION_RESULTS = ['entitled', 'pending', 'suspended', 'ended'] as const;

const VERIFICATION_LIMIT: RateLimit = { name: 'purchaseVerification', maxAttempts: 60, windowSeconds: 600 };

function getVerificationResult(
  { paymentState, accessEndsAt, suspension }: Subscription,
  now: Date,
): (typeof VERIFICATION_RESULTS)[number] {
  if (paymentState === 'pending') return 'pending';
  if (accessEndsAt && accessEndsAt > now) return 'entitled';
  return suspension ? 'suspended' : 'ended';
}

async function fetchSnapshot({ billingGateway }: Context, purchaseToken: string): Promise<StoreSnapshot> {
  const snapshot = await billingGateway.fetchSnapshot(purchaseToken);
  if (!snapshot) throw new Problem('invalid_purchase', 'purchaseToken is unknown to the store');
  return snapshot;
}

/** Verifies a new or restored purchase with the store. Safe to repeat. */
export async function verifyPurchase(context: Context, member: Member, purchaseToken: string) {
  await context.rateLimiter.consume(VERIFICATION_LIMIT, member.id);
  const snapshot = await fetchSnapshot(context, purchaseToken);
  const stored = await findSubscription(context, snapshot.purchaseId);
  const ownerId = stored?.userId ?? (await findNewOwnerId(context, snapshot)) ?? member.id;
  const result = getVerificationResult(toSubscription(snapshot), context.clock.now());

  // An unknown purchase that has ended is not stored: it would make a new member `lapsed`.
  const isRelevant = result !== 'ended' || stored?.userId === member.id;
  if (isRelevant) {
    if (ownerId !== member.id) throw createOwnershipProblem(snapshot);
    await applySnapshot(context, member.id, snapshot);
  }
  const plan = toPlan(await listSubscriptions(context, member.id), context.clock.now());
  return { result, plan, user: await getCurrentUser(context, member.id) };
}

/** A purchase that no member owns yet is skipped; it is stored when an app presents its token. */
export async function receiveStoreNotification(
  context: Context,
  notification: StoreNotification,
): Promise<void> {
  const snapshot = await context.billingGateway.verifyNotification(notification);
  if (!snapshot) return;
  const stored = await findSubscription(context, snapshot.purchaseId);
  const ownerId = stored?.userId ?? (await findNewOwnerId(context, snapshot));
  const owner = ownerId ? (await findAccount(context, ownerId))?.member : undefined;
  if (!owner) return;
  try {
    await applySnapshot(context, owner.id, snapshot);
  } catch (error) {
    // `not_found` means that the account of `owner` was deleted since it was read.
    if (!(error instanceof Problem && error.code === 'not_found')) throw error;
  }
}
