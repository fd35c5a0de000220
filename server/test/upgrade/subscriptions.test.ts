import { expect, test } from 'vitest';
import { reconcileUnpaidSubscriptionsJob } from '../../src/services/billing/reconciliation.js';
import { createBillingHelpers } from '../billing/billingHelpers.js';
import { startUpgradedServer } from './upgradedServer.js';

const server = await startUpgradedServer(async (client) => {
  const selectUserId = (name) => `(select id from users where email = '${name}@example.com')`;
  await client.query(`
    insert into subscription_events (user_id, type, product_id, created_at, ends_at) values
      (${selectUserId('priya')}, 'purchased', 'sorrel.monthly', '2025-03-01Z', '2025-04-01Z'),
      (${selectUserId('priya')}, 'refunded', 'sorrel.monthly', '2025-03-09Z', '2025-04-01Z');
    update complimentary_grants set ends_at = '2027-06-16 06:59:59.999Z';
    update users set timezone = 'America/New_York' where id = ${selectUserId('tess')}`);
});
const { context, signInDemoUser } = server;
const { getSubscription, listEventTypes, listPeriods } = createBillingHelpers(server);

test('keeps a subscription without a store or price active', async () => {
  const { plan } = await getSubscription(await signInDemoUser('maya'));

  expect(plan).toMatchObject({ state: 'active', store: null, priceMicros: null });
});

test('rebuilds an earlier period and its refund from the events', async () => {
  expect(await listPeriods(await signInDemoUser('priya'))).toMatchObject([
    { billingPeriod: 'P1M', expiresAt: new Date('2025-04-01Z'), refundedAt: new Date('2025-03-09Z') },
    { billingPeriod: 'P1Y', refundedAt: null },
  ]);
});

test('recovers the last day of a grant made in a time zone that the member has left', async () => {
  const { complimentary } = await getSubscription(await signInDemoUser('tess'));

  expect(complimentary.lastDate).toBe('2027-06-15');
});

test('the next reconciliation fills in the store and price, and records no event', async () => {
  const member = await signInDemoUser('maya');
  const expectedTerms = { store: 'play_store', priceMicros: 599_000_000, currencyCode: 'USD' };

  await reconcileUnpaidSubscriptionsJob.run(context);

  expect((await getSubscription(member)).plan).toMatchObject(expectedTerms);
  expect(await listPeriods(member)).toMatchObject([expectedTerms]);
  expect(await listEventTypes(member)).toEqual(['purchased']);
});
