import { describe, expect, test } from 'vitest';
import { postPlanUpdate } from '../../src/services/messages/sending.js';
import { notifyUnreadMessageJob } from '../../src/services/messages/unreadNotifications.js';
import { TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';
import { connectUser } from './support.js';

const { url, context, createMember, createStaff } = await startTestServer();

async function createThread() {
  const [coach, lead] = [await createStaff('coach'), await createStaff('lead')];
  const member = await createMember({ coachId: coach.id });
  const [coachApp, leadApp, memberApp] = await Promise.all(
    [coach, lead, member].map((user) => connectUser(url, user)),
  );
  const sendAsMember = async (body) => (await memberApp.sendMessage(member.id, body)).result;
  return { coach, lead, member, coachApp, leadApp, sendAsMember };
}

const listWaitingThreads = async (coach) =>
  (await coach.api.get('/inbox/threads').query({ state: 'waiting' })).body.items;
const markAnswered = (staff, { memberId, sentAt }) =>
  staff.api.post(`/members/${memberId}/thread/answer`).send({ seenUntil: sentAt }).expect(204);
const listNotifications = async (user) => (await user.api.get('/me/notifications')).body.items;
const runNotificationJob = (message) => notifyUnreadMessageJob.run(context, { messageId: message.id });

describe('a waiting question', () => {
  test("is answered by the coach's message without seenUntil, as version 1 queued it", async () => {
    const { coach, member, coachApp, sendAsMember } = await createThread();
    await sendAsMember('Can I swap rice?');

    await coachApp.sendMessage(member.id, 'Yes');

    expect(await listWaitingThreads(coach)).toEqual([]);
  });

  test("stays waiting and unread when it is later than seenUntil of the coach's message", async () => {
    const { coach, member, coachApp, sendAsMember } = await createThread();
    const seenQuestion = await sendAsMember('Can I swap rice?');
    const laterQuestion = await sendAsMember('And my knee hurts');

    await coachApp.sendMessage(member.id, 'Yes', { seenUntil: seenQuestion.sentAt });

    expect(await listWaitingThreads(coach)).toMatchObject([
      { waitingSince: laterQuestion.sentAt, unreadCount: 1 },
    ]);
  });

  test("stays waiting and unread after a lead's message", async () => {
    const { coach, member, leadApp, sendAsMember } = await createThread();
    const question = await sendAsMember('Can I swap rice?');

    await leadApp.sendMessage(member.id, 'Five weeks in a row!', { seenUntil: question.sentAt });

    expect(await listWaitingThreads(coach)).toMatchObject([
      { waitingSince: question.sentAt, unreadCount: 1 },
    ]);
  });

  test("is answered by a lead's message when the member has no coach", async () => {
    const member = await createMember({ status: 'onboarding', cohortId: null });
    await (await connectUser(url, member)).sendMessage(member.id, 'When do I start?');

    await (await connectUser(url, await createStaff('lead'))).sendMessage(member.id, 'Next week');

    expect((await member.api.get(`/members/${member.id}/thread`)).body.waitingSince).toBeNull();
  });
});

describe('markThreadAnswered', () => {
  test("moves the thread to the coach's answered list, read", async () => {
    const { coach, lead, sendAsMember } = await createThread();

    await markAnswered(lead, await sendAsMember('Can I swap rice?'));

    const { body } = await coach.api.get('/inbox/threads').query({ state: 'answered' });
    expect(body.items).toMatchObject([{ waitingSince: null, unreadCount: 0 }]);
  });

  test('leaves a later question waiting when it is repeated', async () => {
    const { coach, lead, sendAsMember } = await createThread();
    const question = await sendAsMember('Can I swap rice?');
    await markAnswered(lead, question);
    const laterQuestion = await sendAsMember('And my knee hurts');

    await markAnswered(lead, question);

    expect(await listWaitingThreads(coach)).toMatchObject([
      { waitingSince: laterQuestion.sentAt, unreadCount: 1 },
    ]);
  });

  test('does not reopen an answered question when it arrives late', async () => {
    const { coach, lead, member, coachApp, sendAsMember } = await createThread();
    const question = await sendAsMember('Can I swap rice?');
    await sendAsMember('And my knee hurts');
    await coachApp.sendMessage(member.id, 'Yes, and rest it');

    await markAnswered(lead, question);

    expect(await listWaitingThreads(coach)).toEqual([]);
  });

  test('emits a socket event to the coach', async () => {
    const { lead, member, coachApp, sendAsMember } = await createThread();

    await markAnswered(lead, await sendAsMember('Can I swap rice?'));

    await expect.poll(() => coachApp.changeEvents).toEqual([{ topic: 'messages', memberId: member.id }]);
  });
});

describe("a member's answer to a lead", () => {
  async function createAnsweredLeadMessage() {
    const thread = await createThread();
    await thread.leadApp.sendMessage(thread.member.id, 'How is week five?');
    return { ...thread, answer: await thread.sendAsMember('Going well') };
  }

  test('notifies the lead and the coach', async () => {
    const { coach, lead, member, answer } = await createAnsweredLeadMessage();

    await runNotificationJob(answer);

    const expectedNotifications = [{ target: { kind: 'member_thread', memberId: member.id }, readAt: null }];
    expect(await listNotifications(lead)).toMatchObject(expectedNotifications);
    expect(await listNotifications(coach)).toMatchObject(expectedNotifications);
  });

  test('notifies the lead although the coach has read it', async () => {
    const { lead, coachApp, answer } = await createAnsweredLeadMessage();
    await coachApp.markRead(answer);

    await runNotificationJob(answer);

    expect(await listNotifications(lead)).toHaveLength(1);
  });

  test('notifies the lead although another lead has read it', async () => {
    const { lead, answer } = await createAnsweredLeadMessage();
    await (await connectUser(url, await createStaff('lead'))).markRead(answer);

    await runNotificationJob(answer);

    expect(await listNotifications(lead)).toHaveLength(1);
  });

  test('notifies only the coach once the lead has read it', async () => {
    const { coach, lead, leadApp, answer } = await createAnsweredLeadMessage();
    await leadApp.markRead(answer);

    await runNotificationJob(answer);

    expect(await listNotifications(lead)).toEqual([]);
    expect(await listNotifications(coach)).toHaveLength(1);
  });

  test("has only the lead's notification cleared when the lead reads it", async () => {
    const { coach, lead, leadApp, answer } = await createAnsweredLeadMessage();
    await runNotificationJob(answer);

    await leadApp.markRead(answer);

    expect(await listNotifications(lead)).toMatchObject([{ readAt: expect.any(String) }]);
    expect(await listNotifications(coach)).toMatchObject([{ readAt: null }]);
  });

  test('notifies the lead across a plan update by the coach', async () => {
    const { coach, lead, member, sendAsMember } = await createAnsweredLeadMessage();
    await postPlanUpdate(context, coach.id, member.id, { kind: 'targets', from: TODAY, to: null });

    await runNotificationJob(await sendAsMember('One more thing'));

    expect(await listNotifications(lead)).toHaveLength(1);
  });

  test('does not notify the lead once the coach has written', async () => {
    const { lead, member, coachApp, sendAsMember } = await createAnsweredLeadMessage();
    await coachApp.sendMessage(member.id, 'Glad to hear it');

    await runNotificationJob(await sendAsMember('Thanks'));

    expect(await listNotifications(lead)).toEqual([]);
  });
});
