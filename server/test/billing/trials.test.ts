import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { checkAccessJob } from '../../src/services/billing/snapshots.js';
import { startTestServer } from '../support/testServer.js';
import { createBillingHelpers } from './billingHelpers.js';

const server = await startTestServer();
const { clock, context, createMember, db, listNotificationTitles } = server;
const { subscribe, advanceSubscription, getSubscription, listPeriods } = createBillingHelpers(server);

const NOTICE_TIME = '2027-01-16T12:00:01.000Z';
const NOTICE_TITLE = 'Your free trial ends on Jan 18';

/** The trial ends at noon UTC on 18 January. */
async function createTrialMember(options = {}) {
  const member = await createMember({ status: 'pending_payment', ...options });
  await subscribe(member, { productId: 'sorrel.yearly', usesIntroOffer: true });
  return member;
}

function checkAccessAt(time, member) {
  clock.setTime(time);
  return checkAccessJob.run(context, { userId: member.id });
}

test('a trial gives access and reports the first charge', async () => {
  expect((await getSubscription(await createTrialMember())).plan).toMatchObject({
    state: 'active',
    pricePhase: 'trial',
    priceMicros: 0,
    renewalPriceMicros: 599_000_000,
    currencyCode: 'USD',
  });
});

test('a check is queued for 2 days before the trial ends', async () => {
  const member = await createTrialMember();

  const { rows } = await db.execute(
    sql`select min(run_at) as run_at from graphile_worker.jobs where key like ${`checkAccess:${member.id}:%`}`,
  );

  expect(new Date(rows[0].run_at).toISOString()).toBe(NOTICE_TIME);
});

test('the notice is sent once', async () => {
  const member = await createTrialMember();

  await checkAccessAt(NOTICE_TIME, member);
  await checkAccessAt('2027-01-17', member);

  expect(await listNotificationTitles(member)).toEqual([NOTICE_TITLE]);
});

test("the notice names the price, the store and the date in the member's time zone", async () => {
  const member = await createTrialMember({ timezone: 'Pacific/Auckland' });

  await checkAccessAt(NOTICE_TIME, member);

  expect((await member.api.get('/me/notifications')).body.items).toMatchObject([
    { title: 'Your free trial ends on Jan 19', body: expect.stringMatching(/\$599 a year.*Google Play/) },
  ]);
});

test('a cancelled trial gets no notice', async () => {
  const member = await createTrialMember();
  await advanceSubscription(member, 'cancel');

  await checkAccessAt(NOTICE_TIME, member);

  expect(await listNotificationTitles(member)).toEqual([]);
});

test('turning auto-renew on within the last 2 days sends the notice', async () => {
  const member = await createTrialMember();
  await advanceSubscription(member, 'cancel');
  await checkAccessAt('2027-01-17', member);

  await advanceSubscription(member, 'resume');

  expect(await listNotificationTitles(member)).toEqual([NOTICE_TITLE]);
});

test('a conversion keeps the trial and the paid period in the history', async () => {
  const member = await createTrialMember();
  clock.setTime('2027-01-18T12:00:00Z');

  await advanceSubscription(member, 'renew');

  expect(await listPeriods(member)).toMatchObject([
    { pricePhase: 'trial', priceMicros: 0, billingPeriod: 'P7D' },
    { pricePhase: 'standard', priceMicros: 599_000_000, billingPeriod: 'P1Y', startsAt: clock.now() },
  ]);
});
