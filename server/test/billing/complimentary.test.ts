import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.js';
import { createBillingHelpers } from './billingHelpers.js';

const server = await startTestServer();
const { clock, createMember, createStaff } = server;
const { getMembership, getSubscription, listEventTypes } = createBillingHelpers(server);
const admin = await createStaff('admin', { displayName: 'Avery Collins' });

const grantAccess = (member, lastDate = '2027-01-31', version = undefined) =>
  admin.api.put(`/members/${member.id}/complimentary-access`).send({ lastDate, version });
const endAccess = (member) => admin.api.delete(`/members/${member.id}/complimentary-access`);

test('creates an active entitlement with grantedBy and no plan', async () => {
  const member = await createMember({ status: 'pending_payment' });

  await grantAccess(member);

  expect(await getSubscription(member)).toMatchObject({
    entitlement: { state: 'active' },
    plan: null,
    complimentary: { grantedBy: { displayName: 'Avery Collins' } },
  });
});

test.each([
  ['active', '2027-01-31T23:59:00+05:30'],
  ['lapsed', '2027-02-01T00:00:00+05:30'],
])('leaves a member in Kolkata %s at %s', async (status, time) => {
  const member = await createMember({ status: 'lapsed', timezone: 'Asia/Kolkata' });
  await grantAccess(member, '2027-01-31');

  clock.setTime(time);

  expect(await getMembership(member)).toMatchObject({ status });
});

test('a repeated grant records one event', async () => {
  const member = await createMember({ status: 'pending_payment' });
  await grantAccess(member);

  await grantAccess(member).expect(204);

  expect(await listEventTypes(member)).toEqual(['complimentary_granted']);
});

test('a stale grant does not shorten a later one', async () => {
  const member = await createMember();
  await grantAccess(member, '2027-01-31');
  const { version } = (await getSubscription(member)).complimentary;
  await grantAccess(member, '2027-06-30', version).expect(204);

  const { body } = await grantAccess(member, '2027-02-15', version);

  expect(body.code).toBe('edit_conflict');
});

test('refuses a date in the past', async () => {
  const { body } = await grantAccess(await createMember(), '2027-01-10');

  expect(body).toMatchObject({ status: 400, errors: [{ path: 'lastDate' }] });
});

test('ending a grant lapses the member immediately', async () => {
  const member = await createMember({ status: 'lapsed' });
  await grantAccess(member);

  await endAccess(member);

  expect(await getMembership(member)).toMatchObject({ status: 'lapsed' });
});

test('ending a grant twice records one event', async () => {
  const member = await createMember();
  await grantAccess(member);

  await endAccess(member);
  await endAccess(member);

  expect(await listEventTypes(member)).toEqual(['complimentary_ended', 'complimentary_granted', 'purchased']);
});

test('ending a grant keeps a paid subscription active', async () => {
  const member = await createMember();
  await grantAccess(member);

  await endAccess(member);

  expect(await getSubscription(member)).toMatchObject({
    entitlement: { state: 'active' },
    complimentary: null,
  });
});

test("returns the chosen last day after the member's time zone changes", async () => {
  const member = await createMember({ timezone: 'America/Los_Angeles' });
  await grantAccess(member, '2027-01-31');

  await member.api.patch('/me').send({ timezone: 'Asia/Tokyo' }).expect(200);

  expect((await getSubscription(member)).complimentary.lastDate).toBe('2027-01-31');
});
