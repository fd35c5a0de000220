import { eq } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';
import { unavailableBillingGateway } from '../../src/adapters/billingGateway.js';
import { users } from '../../src/db/schema/accounts.js';
import { subscriptions } from '../../src/db/schema/billing.js';
import { verifyPurchase } from '../../src/services/billing/purchases.js';
import { startTestServer } from '../support/testServer.js';
import { createBillingHelpers } from './billingHelpers.js';

const server = await startTestServer();
const { anonymousApi, context, createMember, db, runJobs } = server;
const {
  store,
  checkOut,
  verifyToken,
  subscribe,
  deliverNotification,
  advanceSubscription,
  getMembership,
  getSubscription,
  listEventTypes,
} = createBillingHelpers(server);

const createUnpaidMember = () => createMember({ status: 'pending_payment' });

describe('verifyPurchase', () => {
  test('moves a new member to onboarding, with the intake unsubmitted', async () => {
    const { body } = await subscribe(await createUnpaidMember());

    expect(body).toMatchObject({
      result: 'entitled',
      user: { member: { status: 'onboarding', hasIntake: false, entitlement: { state: 'active' } } },
    });
  });

  test('grants nothing for a forged purchaseToken', async () => {
    const member = await createUnpaidMember();

    const { body } = await verifyToken(member, 'forged');

    expect(body.code).toBe('invalid_purchase');
    expect(await getMembership(member)).toMatchObject({ status: 'pending_payment' });
  });

  test('leaves a new member unpaid when the purchase has already expired', async () => {
    const { body } = await subscribe(await createUnpaidMember(), { outcome: 'expired' });

    expect(body).toMatchObject({ result: 'ended', user: { member: { status: 'pending_payment' } } });
  });

  test('stores one subscription and one event for concurrent verifications', async () => {
    const member = await createUnpaidMember();
    const { purchaseToken } = await checkOut(member);

    const responses = await Promise.all([1, 2, 3, 4].map(() => verifyToken(member, purchaseToken)));

    expect(responses.map(({ body }) => body.result)).toEqual(Array(4).fill('entitled'));
    expect(await db.$count(subscriptions, eq(subscriptions.userId, member.id))).toBe(1);
    expect(await listEventTypes(member)).toEqual(['purchased']);
  });

  test('acknowledges the purchase to the store', async () => {
    const member = await createUnpaidMember();
    await subscribe(member);

    await runJobs();

    expect(await store.findOwnedPurchase(member.id)).toMatchObject({ isAcknowledged: true });
  });

  test('succeeds on a retry after the store was unreachable', async () => {
    const member = await createUnpaidMember();
    const { purchaseToken } = await checkOut(member);
    store.setReachable(false);
    onTestFinished(() => store.setReachable(true));
    const logError = server.captureErrorLog();
    await verifyToken(member, purchaseToken).expect(503);
    expect(logError).toHaveBeenCalledOnce();
    store.setReachable(true);

    const { body } = await verifyToken(member, purchaseToken);

    expect(body.result).toBe('entitled');
  });

  test('grants nothing in a release without a store adapter', async () => {
    const member = await createUnpaidMember();
    const { purchaseToken } = await checkOut(member);
    const releaseContext = { ...context, billingGateway: unavailableBillingGateway };

    await expect(verifyPurchase(releaseContext, member, purchaseToken)).rejects.toMatchObject({
      code: 'store_unavailable',
    });
  });
});

describe('a pending purchase', () => {
  async function createMemberWithPendingPurchase() {
    const member = await createUnpaidMember();
    await subscribe(member, { outcome: 'pending' });
    return member;
  }

  test('gives no access and is reported as pending', async () => {
    const member = await createMemberWithPendingPurchase();

    expect(await getSubscription(member)).toMatchObject({ entitlement: null, isPurchasePending: true });
  });

  test('is not acknowledged', async () => {
    const member = await createMemberWithPendingPurchase();

    await runJobs();

    expect(await store.findOwnedPurchase(member.id)).toMatchObject({ isAcknowledged: false });
  });

  test('gives access when the store approves it', async () => {
    const member = await createMemberWithPendingPurchase();

    await advanceSubscription(member, 'approve');

    expect(await getMembership(member)).toMatchObject({ status: 'onboarding' });
  });

  test('is no longer pending when the store declines it', async () => {
    const member = await createMemberWithPendingPurchase();

    await advanceSubscription(member, 'decline');

    expect(await getSubscription(member)).toMatchObject({ entitlement: null, isPurchasePending: false });
  });

  test('is notified when the store declines it', async () => {
    const member = await createMemberWithPendingPurchase();

    await advanceSubscription(member, 'decline');

    expect(await server.listNotificationTitles(member)).toEqual(["Your purchase didn't go through"]);
  });

  test('is reported as declined until the next purchase', async () => {
    const member = await createMemberWithPendingPurchase();
    await advanceSubscription(member, 'decline');
    expect(await getSubscription(member)).toMatchObject({ isPurchaseDeclined: true });

    await subscribe(member);

    expect(await getSubscription(member)).toMatchObject({ isPurchaseDeclined: false });
  });
});

describe('ownership', () => {
  test("refuses another account's subscription", async () => {
    const { purchaseToken } = await store.findOwnedPurchase((await createMember()).id);

    const { body } = await verifyToken(await createUnpaidMember(), purchaseToken);

    expect(body.code).toBe('purchase_owned_by_another_account');
  });

  test('refuses a purchase that its buyer has not verified yet', async () => {
    const { purchaseToken } = await checkOut(await createUnpaidMember());

    const { body } = await verifyToken(await createUnpaidMember(), purchaseToken);

    expect(body.code).toBe('purchase_owned_by_another_account');
  });

  test('gives a purchase without a buyer to one of two simultaneous claimants', async () => {
    const members = [await createUnpaidMember(), await createUnpaidMember()];
    const { purchaseToken } = await checkOut(members[0], { accountId: null });

    const responses = await Promise.all(members.map((member) => verifyToken(member, purchaseToken)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test("lets a new account restore a deleted account's subscription", async () => {
    const deletedMember = await createMember();
    const { purchaseToken } = await store.findOwnedPurchase(deletedMember.id);
    await db.delete(users).where(eq(users.id, deletedMember.id));

    const { body } = await verifyToken(await createUnpaidMember(), purchaseToken);

    expect(body.result).toBe('entitled');
  });
});

describe('receiveStoreNotification', () => {
  test('completes the purchase of an app that was killed after paying', async () => {
    const member = await createUnpaidMember();

    await deliverNotification(await checkOut(member));

    expect(await getMembership(member)).toMatchObject({ status: 'onboarding' });
  });

  test('refuses a payload that the store did not sign', async () => {
    const member = await createUnpaidMember();
    const { payload, signature } = store.createNotification(await checkOut(member));

    const { body } = await anonymousApi
      .post('/billing/notifications')
      .send({ payload: payload.replace('monthly', 'yearly'), signature });

    expect(body.code).toBe('invalid_signature');
    expect(await getMembership(member)).toMatchObject({ status: 'pending_payment' });
  });

  test('ignores a snapshot that is older than the stored one', async () => {
    const member = await createMember();
    const olderSnapshot = await store.advancePurchase(member.id, 'renew');
    await advanceSubscription(member, 'refund');

    await deliverNotification(olderSnapshot);

    expect(await getMembership(member)).toMatchObject({ status: 'lapsed' });
  });

  test('keeps a new subscription when the previous one is refunded', async () => {
    const member = await createMember();
    const refundedSnapshot = await store.advancePurchase(member.id, 'refund');
    await subscribe(member);

    await deliverNotification(refundedSnapshot);

    expect(await getSubscription(member)).toMatchObject({
      entitlement: { state: 'active' },
      plan: { productId: 'sorrel.monthly' },
    });
  });
});
