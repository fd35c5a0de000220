import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { beforeEach, expect, test } from 'vitest';
import { runInTransaction } from '../../src/context.js';
import { getMember } from '../../src/services/members.js';
import { alertOfWaitingThreadsJob } from '../../src/services/messages/replyAlerts.js';
import { storeMessage } from '../../src/services/messages/sending.js';
import { START_TIME, TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';

const { context, clock, createMember, createStaff, deleteAllAccounts } = await startTestServer();

const REMINDER = 'Maya Thompson is waiting for a reply';
const ESCALATION = 'Maya Thompson has waited over a day';

beforeEach(deleteAllAccounts);

async function sendMessage(sender, memberId) {
  const member = await getMember(context, memberId);
  await runInTransaction(context, (transaction) =>
    storeMessage(transaction, sender, member, { id: randomUUID(), memberId, body: 'Hello' }),
  );
}

async function createWaitingThread(memberOptions = {}) {
  const [coach, lead] = [await createStaff('coach'), await createStaff('lead')];
  const member = await createMember({ coachId: coach.id, displayName: 'Maya Thompson', ...memberOptions });
  await sendMessage(member, member.id);
  return { coach, lead, member };
}

async function runJobAtHours(...hourCounts: number[]) {
  for (const hourCount of hourCounts) {
    clock.setTime(addHours(START_TIME, hourCount));
    await alertOfWaitingThreadsJob.run(context);
  }
}

const listAlerts = async (user) =>
  (await user.api.get('/me/notifications')).body.items
    .filter(({ category }) => category === 'message')
    .map(({ title }) => title);

test('sends nothing before 20 hours', async () => {
  const { coach } = await createWaitingThread();

  await runJobAtHours(19.9);

  expect(await listAlerts(coach)).toEqual([]);
});

test('reminds only the coach at 20 hours', async () => {
  const { coach, lead } = await createWaitingThread();

  await runJobAtHours(20);

  expect([await listAlerts(coach), await listAlerts(lead)]).toEqual([[REMINDER], []]);
});

test('sends each alert once per wait', async () => {
  const { coach, lead } = await createWaitingThread();

  await runJobAtHours(20, 20, 21, 24, 24, 48);

  expect([await listAlerts(coach), await listAlerts(lead)]).toEqual([[REMINDER], [ESCALATION]]);
});

test('does not escalate a thread that was answered after the reminder', async () => {
  const { coach, lead, member } = await createWaitingThread();
  await runJobAtHours(20);
  await sendMessage(coach, member.id);

  await runJobAtHours(24);

  expect(await listAlerts(lead)).toEqual([]);
});

test('reminds again in a later wait', async () => {
  const { coach, member } = await createWaitingThread();
  await runJobAtHours(20);
  await sendMessage(coach, member.id);
  await sendMessage(member, member.id);

  await runJobAtHours(41);

  expect(await listAlerts(coach)).toEqual([REMINDER, REMINDER]);
});

test('reminds the covering coach during an absence', async () => {
  const { coach } = await createWaitingThread();
  const coveringCoach = await createStaff('coach');
  await coach.api
    .put(`/absences/${randomUUID()}`)
    .send({ coachId: coach.id, coveringCoachId: coveringCoach.id, firstDate: TODAY, lastDate: '2027-01-15' });

  await runJobAtHours(20);

  expect([await listAlerts(coach), await listAlerts(coveringCoach)]).toEqual([[], [REMINDER]]);
});

test('reminds the leads when the member has no coach', async () => {
  const { lead } = await createWaitingThread({ status: 'onboarding', coachId: undefined, cohortId: null });

  await runJobAtHours(20);

  expect(await listAlerts(lead)).toEqual([REMINDER]);
});

test('sends a lead one alert when both are due at once', async () => {
  const { lead } = await createWaitingThread({ status: 'onboarding', coachId: undefined, cohortId: null });

  await runJobAtHours(25);

  expect(await listAlerts(lead)).toEqual([ESCALATION]);
});

test("does not escalate a lapsed member's wait", async () => {
  const { coach, lead } = await createWaitingThread({ status: 'lapsed' });

  await runJobAtHours(20, 24);

  expect([await listAlerts(coach), await listAlerts(lead)]).toEqual([[REMINDER], []]);
});
