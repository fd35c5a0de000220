import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { addMonths } from 'date-fns/addMonths';
import { subHours } from 'date-fns/subHours';
import { eq, sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { DEV_PASSWORD } from '../../dev/factories/accounts.js';
import { users } from '../../src/db/schema/accounts.js';
import { subscriptionPeriods } from '../../src/db/schema/billing.js';
import { storedReportMembers, storedReports } from '../../src/db/schema/insights.js';
import { messages, threads } from '../../src/db/schema/messages.js';
import { deleteAccount } from '../../src/services/settings/accountDeletion.js';
import { authenticateToken } from '../../src/services/accounts/authSessions.js';
import { insertReport, refreshReport } from '../../src/services/insights/reportStorage.js';
import { createOverviewReport, refreshInsightsJob } from '../../src/services/insights/storedReports.js';
import { START_TIME } from '../support/fakeClock.js';
import { connectSocket, startTestServer } from '../support/testServer.js';

const { clock, context, createMember, createStaff, db, deleteAllAccounts, runJobs, url } =
  await startTestServer();

const STALE_TIME = addMinutes(START_TIME, 2);

let lead;
beforeEach(async () => {
  await deleteAllAccounts();
  await db.delete(storedReports);
  lead = await createStaff('lead');
});

const getInsights = async () => (await lead.api.get('/insights').expect(200)).body;

async function listPayingIds() {
  const { body } = await lead.api.get('/insights/members').query({ group: 'paying' }).expect(200);
  return body.items.map(({ id }) => id);
}

/** Refreshes the overview, and runs `write` between the calculation of its figures and that of its members. */
function refreshWithConcurrentWrite(write: () => Promise<unknown>) {
  const report = createOverviewReport('UTC');
  return refreshReport(context, {
    ...report,
    async calculate(snapshot) {
      const figures = await report.calculate(snapshot);
      await write();
      return figures;
    },
  });
}

async function createCoachWithReply() {
  const coach = await createStaff('coach');
  const { id: memberId } = await createMember();
  const sentAt = clock.now();
  await db.insert(threads).values({ memberId, lastMessageAt: sentAt });
  const reply = { id: randomUUID(), memberId, senderId: coach.id, isFromMember: false, body: 'Hello' };
  await db.insert(messages).values({ ...reply, sentAt, askedAt: subHours(sentAt, 1) });
  return coach;
}

async function deleteAccountOf({ accessToken }) {
  const actor = await authenticateToken(context, accessToken);
  await deleteAccount(context, actor, { password: DEV_PASSWORD, shouldErasePosts: false });
}

async function countBlockedQueries() {
  const query = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return (await db.execute(query)).rowCount;
}

test('a request within a minute of calculatedAt queues no refresh', async () => {
  await getInsights();
  await createMember();

  await getInsights();
  await runJobs();

  expect((await getInsights()).members.payingCount).toBe(0);
});

test('a request for a stale report returns it with its calculatedAt', async () => {
  await getInsights();
  clock.setTime(STALE_TIME);

  expect(new Date((await getInsights()).calculatedAt)).toEqual(new Date(START_TIME));
});

test('a request for a stale report queues a refresh', async () => {
  await getInsights();
  await createMember();
  clock.setTime(STALE_TIME);

  await getInsights();
  await runJobs();

  expect((await getInsights()).members.payingCount).toBe(1);
});

describe('a time zone without a stored overview', () => {
  let countedMember;
  beforeEach(async () => {
    countedMember = await createMember();
    await refreshInsightsJob.run(context);
    await createMember();
    await lead.api.patch('/me').send({ timezone: 'Asia/Tokyo' }).expect(200);
  });

  test('gets the stored overview of another time zone', async () => {
    expect(await getInsights()).toMatchObject({ timezone: 'UTC', members: { payingCount: 1 } });
  });

  test('gets the member lists of that overview', async () => {
    expect(await listPayingIds()).toEqual([countedMember.id]);
  });

  test.each([
    ['the overview', getInsights],
    ['a member list', listPayingIds],
  ])('has its overview stored after a request for %s', async (_, sendRequest) => {
    await sendRequest();
    await runJobs();

    expect(await getInsights()).toMatchObject({ timezone: 'Asia/Tokyo', members: { payingCount: 2 } });
  });
});

test("the caller's overview takes precedence over a newer one of another time zone", async () => {
  await getInsights();

  await refreshReport(context, createOverviewReport('Asia/Tokyo'));

  expect((await getInsights()).timezone).toBe('UTC');
});

test('refreshInsightsJob emits the topic insights to a lead', async () => {
  const socket = await connectSocket(url, lead.accessToken);
  const event = new Promise((resolve) => socket.once('data:changed', resolve));

  await refreshInsightsJob.run(context);

  expect(await event).toEqual({ topic: 'insights' });
});

test("refreshInsightsJob keeps only the overviews of the viewers' time zones", async () => {
  await db
    .insert(storedReports)
    .values({ key: 'overview:Asia/Tokyo', figures: {}, calculatedAt: clock.now() });

  await refreshInsightsJob.run(context);

  const rows = await db.select().from(storedReports).orderBy(storedReports.key);
  expect(rows.map(({ key }) => key)).toEqual(['content', 'overview:UTC']);
});

test('a deleted coach leaves the stored overview at once, and another coach stays', async () => {
  const [coach, otherCoach] = [await createCoachWithReply(), await createCoachWithReply()];
  await getInsights();

  await deleteAccountOf(coach);

  expect((await getInsights()).replies).toMatchObject([{ coach: { id: otherCoach.id } }]);
});

test("a coach's deletion keeps the stored replies that have no coach", async () => {
  const [coach, otherCoach] = [await createCoachWithReply(), await createCoachWithReply()];
  await deleteAccountOf(otherCoach);
  await getInsights();

  await deleteAccountOf(coach);

  expect((await getInsights()).replies).toMatchObject([{ coach: null, questionCount: 1 }]);
});

test("a coach's deletion queues a refresh, which counts the replies without a coach", async () => {
  const coach = await createCoachWithReply();
  await getInsights();

  await deleteAccountOf(coach);
  await runJobs();

  expect((await getInsights()).replies).toMatchObject([{ coach: null }]);
});

test('a coach who is deleted during the calculation is not in the stored overview', async () => {
  const coach = await createCoachWithReply();

  await refreshWithConcurrentWrite(vi.fn().mockImplementationOnce(() => deleteAccountOf(coach)));

  expect((await getInsights()).replies).toMatchObject([{ coach: null }]);
});

test('a coach whose deletion waits for the commit of a refresh is not in the stored overview', async () => {
  const coach = await createCoachWithReply();

  let deletion;
  await db.transaction(async (transaction) => {
    await insertReport({ ...context, db: transaction }, createOverviewReport('UTC'));
    deletion = deleteAccountOf(coach);
    await expect.poll(countBlockedQueries, { timeout: 5000 }).toBe(1);
  });
  await deletion;

  expect((await getInsights()).replies).toEqual([]);
});

test('a member list calculates an overview that is not stored', async () => {
  const member = await createMember();

  expect(await listPayingIds()).toEqual([member.id]);
});

test('a member list omits a member whom the stored figure does not count', async () => {
  await getInsights();
  await createMember();

  expect(await listPayingIds()).toEqual([]);
});

test('refreshInsightsJob replaces the member lists', async () => {
  await getInsights();
  const member = await createMember();

  await refreshInsightsJob.run(context);

  expect(await listPayingIds()).toEqual([member.id]);
});

test("refreshInsightsJob deletes the earlier result's members", async () => {
  await createMember();
  await refreshInsightsJob.run(context);
  const expectedRowCount = await db.$count(storedReportMembers);

  await refreshInsightsJob.run(context);

  expect(await db.$count(storedReportMembers)).toBe(expectedRowCount);
});

test('the default joined list keeps the month of the stored overview', async () => {
  const member = await createMember();
  await db.update(subscriptionPeriods).set({ startsAt: subHours(START_TIME, 1) });
  await getInsights();
  clock.setTime(addMonths(START_TIME, 1));

  const { body } = await lead.api.get('/insights/members').query({ group: 'joined' }).expect(200);

  expect(body.items).toMatchObject([{ id: member.id }]);
});

test('a member who subscribes during a refresh is in neither the figure nor its list', async () => {
  const { figures } = await refreshWithConcurrentWrite(createMember);

  expect([figures.members.payingCount, await listPayingIds()]).toEqual([0, []]);
});

test('a member who is deleted during a refresh is in neither the figure nor its list', async () => {
  const { id } = await createMember();

  const { figures } = await refreshWithConcurrentWrite(() => db.delete(users).where(eq(users.id, id)));

  expect([figures.members.payingCount, await listPayingIds()]).toEqual([0, []]);
});

test('an update of a listed member does not restart a refresh', async () => {
  const member = await createMember();
  const renameMember = vi.fn(async () => member.api.patch('/me').send({ displayName: 'Ada' }).expect(200));

  await refreshWithConcurrentWrite(renameMember);

  expect(renameMember).toHaveBeenCalledOnce();
});
