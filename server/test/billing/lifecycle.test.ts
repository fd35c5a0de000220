import { once } from 'node:events';
import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';
import {
  reconcileAllSubscriptionsJob,
  reconcileUnpaidSubscriptionsJob,
} from '../../src/services/billing/reconciliation.js';
import { checkAccessJob } from '../../src/services/billing/snapshots.js';
import { TODAY } from '../support/fakeClock.js';
import { connectSocket, startTestServer } from '../support/testServer.js';
import { createBillingHelpers } from './billingHelpers.js';

const server = await startTestServer();
const { clock, context, createMember, db, listNotificationTitles, runJobs, url } = server;
const { store, subscribe, advanceSubscription, getMembership, getSubscription, listEventTypes } =
  createBillingHelpers(server);

/** The period ends at noon on 11 February, and default grace at noon on 18 February. */
async function createMonthlyMember() {
  const member = await createMember({ status: 'lapsed' });
  await subscribe(member);
  return member;
}

function disconnectStore() {
  store.setReachable(false);
  onTestFinished(() => store.setReachable(true));
}

describe('store events', () => {
  test.each([
    [['renew'], 'active', 'active'],
    [['cancel'], 'active', 'active'],
    [['failRenewal'], 'grace', 'active'],
    [['failRenewal', 'renew'], 'active', 'active'],
    [['failRenewal', 'endGrace'], 'expired', 'lapsed'],
    [['failRenewal', 'endGrace', 'renew'], 'active', 'active'],
    [['refund'], 'expired', 'lapsed'],
    [['refundOlderPeriod'], 'active', 'active'],
  ])('%j leave the subscription %s and the member %s', async (actions, state, status) => {
    const member = await createMember();

    for (const action of actions) await advanceSubscription(member, action);

    expect(await getMembership(member)).toMatchObject({ status, entitlement: { state } });
  });

  test('an upgrade changes the plan at once', async () => {
    const member = await createMonthlyMember();

    await subscribe(member, { productId: 'sorrel.yearly' });

    expect((await getSubscription(member)).plan).toMatchObject({
      productId: 'sorrel.yearly',
      upcomingProductId: null,
    });
  });

  test('a change that starts at renewal is shown as upcoming', async () => {
    const member = await createMember();

    await subscribe(member, { productId: 'sorrel.monthly' });

    expect((await getSubscription(member)).plan).toMatchObject({
      productId: 'sorrel.yearly',
      upcomingProductId: 'sorrel.monthly',
    });
  });

  test('one notification is sent per subscription state transition', async () => {
    const member = await createMember();

    for (const action of ['failRenewal', 'failRenewal', 'endGrace', 'endGrace'])
      await advanceSubscription(member, action);

    expect(await listNotificationTitles(member)).toEqual([
      "We haven't received your payment",
      'Your membership has ended',
    ]);
  });

  test('the history pages through events of the same instant in order', async () => {
    const member = await createMember();
    await advanceSubscription(member, 'refund');
    const path = `/members/${member.id}/subscription/events`;

    const firstPage = (await member.api.get(path).query({ limit: 1 })).body;
    const secondPage = (await member.api.get(path).query({ cursor: firstPage.nextCursor })).body;

    expect([...firstPage.items, ...secondPage.items].map(({ type }) => type)).toEqual([
      'access_ended',
      'refunded',
      'purchased',
    ]);
  });
});

describe('with no job run', () => {
  test.each([
    [200, '2027-02-18T11:59:59Z'],
    [403, '2027-02-18T12:00:00Z'],
  ])('Today answers %i at %s', async (expectedStatus, time) => {
    const member = await createMonthlyMember();

    clock.setTime(time);

    expect((await member.api.get(`/members/${member.id}/today`).query({ date: TODAY })).status).toBe(
      expectedStatus,
    );
  });

  test('auto-renew off ends access with the period', async () => {
    const member = await createMonthlyMember();
    await advanceSubscription(member, 'cancel');

    clock.setTime('2027-02-11T12:00:00Z');

    expect(await getMembership(member)).toMatchObject({ status: 'lapsed' });
  });
});

describe('checkAccessJob', () => {
  test('is queued for the end of the period and the end of grace', async () => {
    const member = await createMonthlyMember();

    const { rows } = await db.execute(
      sql`select run_at from graphile_worker.jobs where key like ${`checkAccess:${member.id}:%`} order by run_at`,
    );

    expect(rows.map((row) => new Date(row.run_at).toISOString())).toEqual([
      '2027-02-11T12:00:01.000Z',
      '2027-02-18T12:00:01.000Z',
    ]);
  });

  test('emits a socket event when access expires', async () => {
    const member = await createMonthlyMember();
    await runJobs();
    const accountChange = once(await connectSocket(url, member.accessToken), 'account:changed');
    clock.setTime('2027-02-19');

    await checkAccessJob.run(context, { userId: member.id });
    await runJobs();

    expect(await accountChange).toEqual([{ userId: member.id }]);
  });

  test('announces no failure for a renewal whose notification was lost', async () => {
    const member = await createMonthlyMember();
    await runJobs();
    clock.setTime('2027-02-12');
    await store.advancePurchase(member.id, 'renew');

    await checkAccessJob.run(context, { userId: member.id });

    expect(await listNotificationTitles(member)).toEqual([]);
  });
});

describe('reconciliation', () => {
  test('finds a refund whose notification was lost', async () => {
    const member = await createMember();
    await store.advancePurchase(member.id, 'refund');

    await reconcileAllSubscriptionsJob.run(context);

    expect(await getMembership(member)).toMatchObject({ status: 'lapsed' });
  });

  test('finds an approval whose notification was lost', async () => {
    const member = await createMember({ status: 'pending_payment' });
    await subscribe(member, { outcome: 'pending' });
    await store.advancePurchase(member.id, 'approve');

    await reconcileUnpaidSubscriptionsJob.run(context);

    expect(await getMembership(member)).toMatchObject({ status: 'onboarding' });
  });

  test('revokes no access before grace ends while the store is unreachable', async () => {
    const member = await createMonthlyMember();
    disconnectStore();
    clock.setTime('2027-02-18T11:00:00Z');

    await reconcileUnpaidSubscriptionsJob.run(context);
    await reconcileAllSubscriptionsJob.run(context);

    expect(await getMembership(member)).toMatchObject({ status: 'active', entitlement: { state: 'grace' } });
  });

  test('records a lapse by expiry once', async () => {
    const member = await createMonthlyMember();
    clock.setTime('2027-02-19');

    await reconcileUnpaidSubscriptionsJob.run(context);
    await reconcileUnpaidSubscriptionsJob.run(context);

    expect(await listEventTypes(member)).toEqual(['access_ended', 'purchased', 'purchased']);
  });
});
