import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import { beforeEach, expect, test } from 'vitest';
import { DEV_PASSWORD } from '../../dev/factories/accounts.js';
import { storedReports } from '../../src/db/schema/insights.js';
import { messages, threads } from '../../src/db/schema/messages.js';
import { deleteAccount } from '../../src/services/settings/accountDeletion.js';
import { authenticateToken } from '../../src/services/accounts/authSessions.js';
import { refreshInsightsJob } from '../../src/services/insights/storedReports.js';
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

test('a deleted coach leaves the stored overview at once', async () => {
  const coach = await createStaff('coach');
  const { id: memberId } = await createMember();
  const sentAt = clock.now();
  await db.insert(threads).values({ memberId, lastMessageAt: sentAt });
  const reply = { id: randomUUID(), memberId, senderId: coach.id, isFromMember: false, body: 'Hello' };
  await db.insert(messages).values({ ...reply, sentAt, askedAt: subHours(sentAt, 1) });
  await getInsights();

  const actor = await authenticateToken(context, coach.accessToken);
  await deleteAccount(context, actor, { password: DEV_PASSWORD, shouldErasePosts: false });

  expect((await getInsights()).replies).toMatchObject([{ coach: null }]);
});
