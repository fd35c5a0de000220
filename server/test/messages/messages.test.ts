import { randomUUID } from 'node:crypto';
import { subMinutes } from 'date-fns/subMinutes';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { insertMedia } from '../../dev/factories/media.js';
import { postPlanUpdate } from '../../src/services/messages/sending.js';
import { notifyUnreadMessageJob } from '../../src/services/messages/unreadNotifications.js';
import { TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';
import { connectUser } from './support.js';

const { url, context, clock, createMember, createStaff, listSentNotifications, runJobs } =
  await startTestServer();

async function createThread() {
  const coach = await createStaff('coach');
  const member = await createMember({ coachId: coach.id });
  return {
    coach,
    member,
    coachApp: await connectUser(url, coach),
    memberApp: await connectUser(url, member),
  };
}

async function insertImage(memberId) {
  const source = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'green' } })
    .jpeg()
    .toBuffer();
  return insertMedia(context, { kind: 'message_image', source, memberId });
}

const listMessages = async (member, query = {}) =>
  (await member.api.get(`/members/${member.id}/messages`).query(query)).body;
const getUnreadCount = async (member) =>
  (await member.api.get(`/members/${member.id}/today`).query({ date: TODAY })).body.unreadMessageCount;
const listNotifications = async (user) => (await user.api.get('/me/notifications')).body.items;

describe('message:send', () => {
  test('is delivered to the coach with the unread count', async () => {
    const { member, memberApp, coachApp } = await createThread();

    await memberApp.sendMessage(member.id, ' Hello ');

    await expect
      .poll(() => coachApp.createdEvents)
      .toMatchObject([{ message: { body: 'Hello', isFromMember: true }, counts: { staffUnreadCount: 1 } }]);
  });

  test('stores a repeated message once', async () => {
    const { member, coachApp } = await createThread();
    const id = randomUUID();

    await Promise.all([1, 2].map(() => coachApp.sendMessage(member.id, 'Hello', { id })));

    expect((await listMessages(member)).items).toHaveLength(1);
    expect(await getUnreadCount(member)).toBe(1);
  });

  test("refuses the id of another thread's message without revealing it", async () => {
    const [first, second] = [await createThread(), await createThread()];
    const { result } = await first.memberApp.sendMessage(first.member.id, 'Private');

    const reply = await second.memberApp.sendMessage(second.member.id, 'Hello', { id: result.id });

    expect(reply).toEqual({ problem: expect.objectContaining({ code: 'message_id_conflict' }) });
  });

  test.each([
    ['blank', '  '],
    ['longer than 4,000 characters', 'a'.repeat(4001)],
    ['NUL-bearing', 'a\0b'],
  ])('refuses a %s body', async (_description, body) => {
    const { member, memberApp } = await createThread();

    const { problem } = await memberApp.sendMessage(member.id, body);

    expect(problem.code).toBe('invalid_request');
  });

  test('accepts a photo without text', async () => {
    const { member, memberApp } = await createThread();

    const { result } = await memberApp.sendMessage(member.id, '', { imageId: await insertImage(member.id) });

    expect((await member.api.get(result.image.url)).status).toBe(200);
  });

  test("refuses a photo from another member's thread", async () => {
    const { member, memberApp } = await createThread();
    const imageId = await insertImage((await createMember()).id);

    const { problem } = await memberApp.sendMessage(member.id, '', { imageId });

    expect(problem.code).toBe('media_not_ready');
  });

  test("attributes a lead's message to the lead", async () => {
    const { member } = await createThread();
    const leadApp = await connectUser(url, await createStaff('lead', { displayName: 'Rosa Marquez' }));

    await leadApp.sendMessage(member.id, 'Well done');

    expect((await listMessages(member)).items[0].sender.displayName).toBe('Rosa Marquez');
  });

  test('refuses a message to a member who has never subscribed', async () => {
    const member = await createMember({ status: 'pending_payment' });
    const leadApp = await connectUser(url, await createStaff('lead'));

    const { problem } = await leadApp.sendMessage(member.id, 'Hello');

    expect(problem.code).toBe('member_not_subscribed');
  });
});

describe('history', () => {
  test('pages messages sent in the same millisecond in the order of sending', async () => {
    const { member, memberApp } = await createThread();
    for (const body of ['1', '2', '3']) await memberApp.sendMessage(member.id, body);

    const firstPage = await listMessages(member, { limit: 2 });
    const secondPage = await listMessages(member, { limit: 2, cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items].map(({ body }) => body)).toEqual(['3', '2', '1']);
  });

  test('thread:join returns the messages sent while the socket was disconnected', async () => {
    const { member, memberApp, coachApp } = await createThread();
    memberApp.socket.disconnect();
    await coachApp.sendMessage(member.id, 'Missed');

    const { result } = await (await connectUser(url, member)).joinThread(member.id);

    expect(result.items).toMatchObject([{ body: 'Missed' }]);
  });

  test('a plan update is delivered with an unread count of 0', async () => {
    const { coach, member, memberApp } = await createThread();
    const planUpdate = { kind: 'meal_plan', from: TODAY, to: '2027-01-17' } as const;

    await postPlanUpdate(context, coach.id, member.id, planUpdate);
    await runJobs();

    await expect
      .poll(() => memberApp.createdEvents)
      .toMatchObject([{ message: { planUpdate }, counts: { memberUnreadCount: 0 } }]);
  });
});

describe('message:read', () => {
  test('sends the receipt to the sender', async () => {
    const { member, memberApp, coachApp } = await createThread();
    const { result: message } = await memberApp.sendMessage(member.id, 'Hello');

    await coachApp.markRead(message);

    await expect
      .poll(() => memberApp.readEvents)
      .toMatchObject([{ isReadByMember: false, lastSentAt: message.sentAt }]);
  });

  test('leaves later messages unread', async () => {
    const { member, memberApp, coachApp } = await createThread();
    const { result: firstMessage } = await coachApp.sendMessage(member.id, 'First');
    await coachApp.sendMessage(member.id, 'Second');

    await memberApp.markRead(firstMessage);

    expect(await getUnreadCount(member)).toBe(1);
  });

  test("does not mark the reader's own messages", async () => {
    const { member, memberApp } = await createThread();
    const { result: message } = await memberApp.sendMessage(member.id, 'Hello');

    const { result: counts } = await memberApp.markRead(message);

    expect(counts.staffUnreadCount).toBe(1);
  });

  test('leaves the thread unread for the coach when a lead reads it', async () => {
    const { member, memberApp } = await createThread();
    const leadApp = await connectUser(url, await createStaff('lead'));
    const { result: message } = await memberApp.sendMessage(member.id, 'Hello');

    const { result: counts } = await leadApp.markRead(message);

    expect(counts.staffUnreadCount).toBe(1);
  });
});

describe('the unread message notification', () => {
  const runNotificationJob = (message) => notifyUnreadMessageJob.run(context, { messageId: message.id });

  test('names the sender and omits the text', async () => {
    // The job queue compares a job's due time with the database's real time.
    clock.setTime(subMinutes(new Date(), 1));
    const { member, coachApp } = await createThread();

    await coachApp.sendMessage(member.id, 'You weigh 68 kg');

    expect((await listSentNotifications(member.id))[0]).toMatchObject({
      title: 'New message from Dana Reyes',
      body: 'Tap to read it.',
      target: { kind: 'messages' },
    });
  });

  test('is not sent for a message that was read at once', async () => {
    const { member, memberApp, coachApp } = await createThread();
    const { result: message } = await coachApp.sendMessage(member.id, 'Hello');
    await memberApp.markRead(message);

    await runNotificationJob(message);

    expect(await listNotifications(member)).toEqual([]);
  });

  test('is listed once per thread', async () => {
    const { coach, member, memberApp } = await createThread();

    for (const body of ['1', '2'])
      await runNotificationJob((await memberApp.sendMessage(member.id, body)).result);

    expect(await listNotifications(coach)).toMatchObject([
      { target: { kind: 'member_thread', memberId: member.id } },
    ]);
  });

  test('is marked read with the thread', async () => {
    const { member, memberApp, coachApp } = await createThread();
    const { result: message } = await coachApp.sendMessage(member.id, 'Hello');
    await runNotificationJob(message);

    await memberApp.markRead(message);

    expect(await listNotifications(member)).toMatchObject([{ readAt: expect.any(String) }]);
  });
});
