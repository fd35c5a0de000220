import { expect, test } from 'vitest';
import {
  reconcileAllSubscriptionsJob,
  reconcileUnpaidSubscriptionsJob,
} from '../../src/services/billing/reconciliation.js';
import { startTestServer } from '../support/testServer.js';
import { createBillingHelpers } from './billingHelpers.js';

const server = await startTestServer();
const { clock, context, createMember, listNotificationTitles } = server;
const { store, advanceSubscription, getMembership, getSubscription, verifyToken } =
  createBillingHelpers(server);

async function createMemberAfter(...actions) {
  const member = await createMember();
  for (const action of actions) await advanceSubscription(member, action);
  return member;
}

test.each([
  ['pause', 'paused'],
  ['hold', 'on_hold'],
])('%s ends access without grace', async (action, suspension) => {
  const member = await createMemberAfter(action);

  expect(await getSubscription(member)).toMatchObject({
    entitlement: { state: 'expired' },
    plan: { suspension },
  });
});

test.each([
  [['pause', 'pause'], ['Your membership is paused']],
  [
    ['pause', 'resume'],
    ['Your membership is paused', 'Your membership is active again'],
  ],
  [
    ['pause', 'hold'],
    ['Your membership is paused', 'Your membership is on hold'],
  ],
  [
    ['failRenewal', 'hold'],
    ["We haven't received your payment", 'Your membership is on hold'],
  ],
  [
    ['hold', 'cancel'],
    ['Your membership is on hold', 'Your membership has ended'],
  ],
])('%j notifies %j', async (actions, expectedTitles) => {
  const member = await createMemberAfter(...actions);

  expect(await listNotificationTitles(member)).toEqual(expectedTitles);
});

test.each(['pause', 'hold'])('cancelling after %s keeps the time at which access ended', async (action) => {
  const member = await createMemberAfter(action);
  const { entitlement } = await getMembership(member);
  clock.setTime('2027-01-14');

  await advanceSubscription(member, 'cancel');

  expect((await getMembership(member)).entitlement).toEqual(entitlement);
});

test('restoring a paused purchase reports it as suspended', async () => {
  const member = await createMemberAfter('pause');

  const { body } = await verifyToken(member, (await store.findOwnedPurchase(member.id)).purchaseToken);

  expect(body.result).toBe('suspended');
});

test('hourly reconciliation finds a recovered payment whose notification was lost', async () => {
  const member = await createMemberAfter('hold');
  await store.advancePurchase(member.id, 'resume');

  await reconcileUnpaidSubscriptionsJob.run(context);

  expect(await getMembership(member)).toMatchObject({ status: 'active' });
});

test('daily reconciliation finds the end of a pause that is longer than 60 days', async () => {
  const member = await createMemberAfter('pause');
  clock.setTime('2027-04-12');
  await store.advancePurchase(member.id, 'resume');

  await reconcileAllSubscriptionsJob.run(context);

  expect(await getMembership(member)).toMatchObject({ status: 'active' });
});

test.each([
  [[], 1],
  [['failRenewal'], 1],
  [['pause'], 1],
  [['hold'], 1],
  [['cancel'], 0],
  [['refund'], 0],
])('after %j, billedPlans has %i entries', async (actions, expectedCount) => {
  const member = await createMemberAfter(...actions);

  expect((await getSubscription(member)).billedPlans).toHaveLength(expectedCount);
});

test.each([
  [['pause'], 'paused'],
  [['hold'], 'on_hold'],
  [['pause', 'resume'], null],
  [['refund'], null],
])('after %j, staff see suspension %s', async (actions, suspension) => {
  const admin = await server.createStaff('admin');
  const member = await createMemberAfter(...actions);

  for (const view of ['membership', 'overview']) {
    expect((await admin.api.get(`/members/${member.id}/${view}`)).body).toMatchObject({ suspension });
  }
});
