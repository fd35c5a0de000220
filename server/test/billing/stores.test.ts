import { describe, expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.js';
import { createBillingHelpers } from './billingHelpers.js';

const server = await startTestServer();
const { clock, createMember } = server;
const {
  store,
  subscribe,
  verifyToken,
  deliverNotification,
  advanceSubscription,
  getMembership,
  getSubscription,
  listEventTypes,
  listPeriods,
} = createBillingHelpers(server);

const createUnpaidMember = () => createMember({ status: 'pending_payment' });

test('a purchase records its store', async () => {
  const { body } = await subscribe(await createUnpaidMember(), { store: 'app_store' });

  expect(body.plan.store).toBe('app_store');
});

test('a sandbox purchase gives access and is marked in the history', async () => {
  const member = await createUnpaidMember();

  const { body } = await subscribe(member, { outcome: 'sandbox' });

  expect(body.result).toBe('entitled');
  expect(await listPeriods(member)).toMatchObject([{ isSandbox: true }]);
});

test('a price increase changes only the next price', async () => {
  const member = await createMember();

  await advanceSubscription(member, 'raisePrice');

  expect((await getSubscription(member)).plan).toMatchObject({
    priceMicros: 599_000_000,
    renewalPriceMicros: 609_000_000,
  });
});

test('the refund of an earlier period is marked on that period', async () => {
  const member = await createMember();
  const { periodId } = await store.findOwnedPurchase(member.id);
  const renewal = await store.advancePurchase(member.id, 'renew');

  await deliverNotification({ ...renewal, refunds: [{ periodId, refundedAt: clock.now() }] });

  expect(await listPeriods(member)).toMatchObject([{ refundedAt: clock.now() }, { refundedAt: null }]);
});

describe('a resubscription made in the store', () => {
  test('goes to the owner of the previous purchase', async () => {
    const member = await createMember({ status: 'lapsed' });

    await deliverNotification(await store.resubscribe(member.id));

    expect(await getMembership(member)).toMatchObject({ status: 'active' });
  });

  test('cannot be claimed by another account', async () => {
    const { purchaseToken } = await store.resubscribe((await createMember({ status: 'lapsed' })).id);

    const { body } = await verifyToken(await createUnpaidMember(), purchaseToken);

    expect(body.code).toBe('purchase_owned_by_another_account');
  });
});

describe('a plan change under a new purchaseId', () => {
  async function createUpgradedMember() {
    const member = await createUnpaidMember();
    await subscribe(member, { productId: 'sorrel.monthly' });
    await deliverNotification({ ...(await store.resubscribe(member.id)), productId: 'sorrel.yearly' });
    return member;
  }

  test('replaces the previous purchase', async () => {
    expect(await getSubscription(await createUpgradedMember())).toMatchObject({
      plan: { productId: 'sorrel.yearly' },
      billedPlans: [{ store: 'play_store' }],
    });
  });

  test('is recorded as a plan change', async () => {
    expect(await listEventTypes(await createUpgradedMember())).toEqual(['plan_changed', 'purchased']);
  });
});
