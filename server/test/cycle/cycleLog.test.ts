import { addDays } from 'date-fns/addDays';
import { subHours } from 'date-fns/subHours';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { DEV_PASSWORD } from '../../dev/factories/accounts.js';
import { cycleDays, cycleLogs } from '../../src/db/schema/cycle.js';
import { connectUser } from '../messages/support.js';
import { downloadExport } from '../settings/downloadExport.js';
import { START_TIME, TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';
import {
  eraseLog,
  getLog,
  insertWaterHistory,
  logPeriods,
  saveDay,
  saveSharing,
  startLog,
  submitCheckIn,
} from './fixtures.js';

const { url, clock, context, db, createCoachedMember, createMember, listSentNotifications } =
  await startTestServer();

async function createLoggingMember(options?) {
  const people = await createCoachedMember(options);
  const logId = await startLog(people.member);
  await saveDay(people.member, logId, { symptoms: ['cramps'] }).expect(200);
  return { ...people, logId };
}

const countRows = async ({ id }) =>
  (await db.$count(cycleLogs, eq(cycleLogs.memberId, id))) +
  (await db.$count(cycleDays, eq(cycleDays.memberId, id)));

describe('the log', () => {
  test('is off by default', async () => {
    expect(await getLog(await createMember())).toBeNull();
  });

  test('starts unshared', async () => {
    const { member } = await createLoggingMember();

    expect(await getLog(member)).toMatchObject({
      isShared: false,
      days: [{ date: TODAY, isPeriod: true, symptoms: ['cramps'] }],
    });
  });

  test('is kept when it is turned on twice', async () => {
    const { member, logId } = await createLoggingMember();

    expect(await startLog(member)).toBe(logId);
  });

  test('offers the symptoms of the life stage', async () => {
    const { member } = await createLoggingMember({ intake: { lifeStage: 'postmenopause' } });

    expect(await getLog(member)).toMatchObject({
      offersPeriod: false,
      offeredSymptoms: expect.arrayContaining(['hot_flashes']),
    });
  });

  test('keeps a cleared day empty when an older write arrives', async () => {
    const { member, logId } = await createLoggingMember();
    await saveDay(member, logId, { isPeriod: false });

    await saveDay(member, logId, { updatedAt: subHours(START_TIME, 1) }).expect(200);

    expect((await getLog(member)).days).toEqual([]);
  });

  test('refuses a future date', async () => {
    const { member, logId } = await createLoggingMember();

    expect((await saveDay(member, logId, { date: '2027-01-14' })).body.code).toBe('log_date_in_future');
  });

  test("ignores a day with another member's logId", async () => {
    const { member, logId } = await createLoggingMember();

    await saveDay(await createMember(), logId, { date: '2027-01-10' });

    expect((await getLog(member)).days).toHaveLength(1);
  });

  test('sends no notification, shared or not', async () => {
    const { coach, member, logId } = await createLoggingMember();

    await saveSharing(member, logId, true);
    await eraseLog(member);

    expect([...(await listSentNotifications(coach.id)), ...(await listSentNotifications(member.id))]).toEqual(
      [],
    );
  });

  test('is exported without cleared days', async () => {
    const { member, logId } = await createLoggingMember();
    await saveDay(member, logId, { date: '2027-01-10', isPeriod: false });

    const rows = (await downloadExport(member)).readRows('cycle_days');

    expect(rows).toMatchObject([{ date: TODAY, symptoms: expect.stringContaining('cramps') }]);
  });

  test('is deleted with the account', async () => {
    const { member } = await createLoggingMember();

    await member.api
      .post('/me/deletion')
      .send({ password: DEV_PASSWORD, shouldErasePosts: false })
      .expect(204);

    expect(await countRows(member)).toBe(0);
  });
});

describe('erasing', () => {
  test('leaves no row', async () => {
    const { member } = await createLoggingMember();

    await eraseLog(member);

    expect(await countRows(member)).toBe(0);
  });

  test('works after a lapse', async () => {
    const { member } = await createLoggingMember();
    clock.setTime(addDays(START_TIME, 400));

    await eraseLog(member);

    expect(await countRows(member)).toBe(0);
  });

  test('acknowledges a day queued on a second phone without storing it', async () => {
    const { member, logId } = await createLoggingMember();
    await eraseLog(member);

    await saveDay(member, logId).expect(200);

    expect(await countRows(member)).toBe(0);
  });

  test('keeps a queued day out of a later log', async () => {
    const { member, logId } = await createLoggingMember();
    await eraseLog(member);
    await startLog(member);

    await saveDay(member, logId, { updatedAt: addDays(START_TIME, 1) }).expect(200);

    expect((await getLog(member)).days).toEqual([]);
  });

  test('keeps a late request to share from applying to a later log', async () => {
    const { member, logId } = await createLoggingMember();
    await eraseLog(member);
    await startLog(member);

    await saveSharing(member, logId, true).expect(404);
  });
});

describe('with water weight in the history', () => {
  async function createMemberWithPeriods(isShared) {
    const people = await createCoachedMember();
    await insertWaterHistory(context, people.member.id);
    const logId = await logPeriods(people.member);
    await saveSharing(people.member, logId, isShared).expect(200);
    return { ...people, logId };
  }

  test('the member is told the weight pattern of an unshared log', async () => {
    const { member, path } = await createMemberWithPeriods(false);

    const { body } = await member.api.get(`${path}/weight-trend`);

    expect(body.cycle.weightPattern).toEqual({ changeKg: expect.closeTo(0.6), periodCount: 2 });
  });

  test('a shared log keeps the water out of the adjustment', async () => {
    const { coach, path } = await createMemberWithPeriods(true);

    const { body } = await coach.api.get(`${path}/weekly-adjustment`);

    expect(body.estimate).toMatchObject({ expenditureKcal: 1980, excludesPeriodWater: true });
  });

  test("a check-in shows the shared log's week", async () => {
    const { coach, member, path } = await createMemberWithPeriods(true);

    const { body } = await coach.api.get(`${path}/check-ins/${await submitCheckIn(member)}`);

    expect(body.cycle.days).toHaveLength(5);
  });

  test('unsharing removes the log from a past check-in', async () => {
    const { coach, member, path, logId } = await createMemberWithPeriods(true);
    const checkInId = await submitCheckIn(member);

    await saveSharing(member, logId, false);

    expect((await coach.api.get(`${path}/check-ins/${checkInId}`)).body.cycle).toBeNull();
  });

  test("unsharing makes the coach's open screens refetch", async () => {
    const { coach, member, logId } = await createMemberWithPeriods(true);
    const { changeEvents } = await connectUser(url, coach);

    await saveSharing(member, logId, false);

    await expect.poll(() => changeEvents).toEqual([{ topic: 'cycle', memberId: member.id }]);
  });
});
