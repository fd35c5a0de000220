import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { describe, expect, test } from 'vitest';
import { notifyUnreadMessageJob } from '../../src/services/messages/unreadNotifications.js';
import {
  cancelPendingEmails,
  sendNotificationEmailJob,
} from '../../src/services/notifications/notificationEmails.js';
import { notifyUsers } from '../../src/services/notifications/notifications.js';
import { startSmtpServer } from '../support/smtpServer.js';
import { connectSocket, startTestServer } from '../support/testServer.js';
import { createEmailFixtures, FAILED_PAYMENT, MOVE, REPLY } from './fixtures.js';

const server = await startTestServer();
const { url, context, clock, createCoachedMember, createMember, createStaff } = server;
const { createNotifiedMember, listEmailsAfter } = createEmailFixtures(server);

async function sendMessage(sender, member, body = 'Hello') {
  const socket = await connectSocket(url, sender.accessToken);
  const messageId = randomUUID();
  await socket.emitWithAck('message:send', { id: messageId, memberId: member.id, body });
  socket.close();
  await notifyUnreadMessageJob.run(context, { messageId });
}

describe('an unread message', () => {
  test('is emailed after two hours', async () => {
    const { coach, member } = await createCoachedMember();
    await sendMessage(coach, member);

    expect(await listEmailsAfter(119, member)).toEqual([]);
    expect(await listEmailsAfter(1, member)).toMatchObject([
      { subject: `New message from ${coach.displayName}` },
    ]);
  });

  test('is emailed without its text', async () => {
    const { coach, member } = await createCoachedMember();
    await sendMessage(coach, member, 'You weigh 68 kg');

    const [email] = await listEmailsAfter(120, member);

    expect(email.subject + email.text + email.html).not.toContain('68 kg');
  });

  test('is not postponed by a further message', async () => {
    const { coach, member } = await createCoachedMember();
    await sendMessage(coach, member);
    clock.setTime(addMinutes(clock.now(), 90));
    await sendMessage(coach, member);

    expect(await listEmailsAfter(30, member)).toHaveLength(1);
  });

  test('is emailed to the coach', async () => {
    const { coach, member } = await createCoachedMember();
    await sendMessage(member, member);

    expect(await listEmailsAfter(120, coach)).toHaveLength(1);
  });
});

describe('no email is sent', () => {
  test('for a notification without the email option', async () => {
    expect(await listEmailsAfter(120, await createNotifiedMember({ ...REPLY, email: undefined }))).toEqual(
      [],
    );
  });

  test('to an unconfirmed address', async () => {
    const member = await createNotifiedMember(FAILED_PAYMENT, { emailStatus: 'unconfirmed' });

    expect(await listEmailsAfter(120, member)).toEqual([]);
  });

  test('after its target was read', async () => {
    const member = await createNotifiedMember();
    await member.api.post('/me/notifications/read').send({ target: REPLY.target }).expect(204);

    expect(await listEmailsAfter(120, member)).toEqual([]);
  });

  test('to a lapsed member', async () => {
    expect(await listEmailsAfter(120, await createNotifiedMember(REPLY, { status: 'lapsed' }))).toEqual([]);
  });

  test("to a coach about another coach's member", async () => {
    const { member } = await createCoachedMember();
    const formerCoach = await createStaff('coach');
    const target = { kind: 'member_thread', memberId: member.id } as const;
    await notifyUsers(context, [formerCoach.id], { ...REPLY, target, namedUserId: member.id });

    expect(await listEmailsAfter(120, formerCoach)).toEqual([]);
  });

  test('for a muted category', async () => {
    const member = await createNotifiedMember();
    const setting = { category: 'message', channel: 'email', isEnabled: false };
    await member.api.patch('/me/notification-settings').send(setting).expect(204);

    expect(await listEmailsAfter(120, member)).toEqual([]);
  });

  test('after expiresAt', async () => {
    const member = await createNotifiedMember({ ...MOVE, email: { expiresAt: addHours(clock.now(), 1) } });

    expect(await listEmailsAfter(60, member)).toEqual([]);
  });

  test('after cancelPendingEmails', async () => {
    const member = await createNotifiedMember(FAILED_PAYMENT);
    await cancelPendingEmails(context, member.id, 'billing');

    expect(await listEmailsAfter(0, member)).toEqual([]);
  });
});

test("an email waits for the morning in the recipient's time zone", async () => {
  // The clock starts at 21:00 in Tokyo.
  const member = await createNotifiedMember(FAILED_PAYMENT, { timezone: 'Asia/Tokyo' });

  expect(await listEmailsAfter(11 * 60 - 1, member)).toEqual([]);
  expect(await listEmailsAfter(1, member)).toHaveLength(1);
});

test('a lapsed member receives a billing email', async () => {
  const member = await createNotifiedMember(FAILED_PAYMENT, { status: 'lapsed' });

  expect(await listEmailsAfter(0, member)).toHaveLength(1);
});

test('only the latest notification of a subject is emailed', async () => {
  const member = await createNotifiedMember(MOVE);
  clock.setTime(addMinutes(clock.now(), 1));
  await notifyUsers(context, [member.id], { ...MOVE, body: "It's now Saturday." });

  const [{ text }] = await listEmailsAfter(0, member);

  expect(text.match(/Friday|Saturday/g)).toEqual(['Saturday']);
});

test('a title is escaped in the HTML part', async () => {
  const [{ html }] = await listEmailsAfter(0, await createNotifiedMember({ ...MOVE, title: '<b>Yoga</b>' }));

  expect(html).not.toContain('<b>');
});

describe('the daily limit', () => {
  test('puts due notifications in one email', async () => {
    const member = await createNotifiedMember();
    await notifyUsers(context, [member.id], MOVE);

    expect(await listEmailsAfter(120, member)).toMatchObject([
      { subject: '2 updates are waiting in Sorrel' },
    ]);
  });

  test('holds a second email for 24 hours', async () => {
    const member = await createNotifiedMember(MOVE);
    await listEmailsAfter(0, member);
    await notifyUsers(context, [member.id], REPLY);

    expect(await listEmailsAfter(24 * 60 - 1, member)).toHaveLength(1);
    expect(await listEmailsAfter(1, member)).toHaveLength(2);
  });

  test('does not apply to billing', async () => {
    const member = await createNotifiedMember(MOVE);
    await listEmailsAfter(0, member);
    await notifyUsers(context, [member.id], FAILED_PAYMENT);

    expect(await listEmailsAfter(0, member)).toHaveLength(2);
  });
});

describe.each([
  ['activity', MOVE],
  ['billing', FAILED_PAYMENT],
])('a job that is interrupted while it sends to the %s list', (list, content) => {
  async function createInterruptedMember() {
    const member = await createNotifiedMember(content);
    await new Promise((resolve) => {
      const mailer = { send: () => new Promise(() => resolve(undefined)) };
      void sendNotificationEmailJob.run({ ...context, mailer }, { userId: member.id, list });
    });
    return member;
  }

  test('is not retried within the claim timeout', async () => {
    expect(await listEmailsAfter(9, await createInterruptedMember())).toEqual([]);
  });

  test('is retried once after the claim timeout', async () => {
    const member = await createInterruptedMember();

    expect(await listEmailsAfter(10, member)).toHaveLength(1);
    expect(await listEmailsAfter(10, member)).toHaveLength(1);
  });
});

describe('over SMTP', () => {
  const runJob = (mailer, { id }, list = 'activity') =>
    sendNotificationEmailJob.run({ ...context, mailer }, { userId: id, list });

  test('an email has the one-click unsubscribe headers', async () => {
    const { mailer, deliveries } = await startSmtpServer();

    await runJob(mailer, await createNotifiedMember(MOVE));

    expect(deliveries[0].source).toMatch(/^List-Unsubscribe: <http:\S+\/unsubscribe\/\S+>\r$/m);
    expect(deliveries[0].source).toMatch(/^List-Unsubscribe-Post: List-Unsubscribe=One-Click\r$/m);
  });

  test.each([
    ['activity', MOVE],
    ['billing', FAILED_PAYMENT],
  ])('concurrent and repeated jobs send one %s email', async (list, content) => {
    const { mailer, deliveries } = await startSmtpServer();
    const member = await createNotifiedMember(content);

    await Promise.all(Array.from({ length: 4 }, () => runJob(mailer, member, list)));
    await runJob(mailer, member, list);

    expect(deliveries).toMatchObject([{ recipients: [member.email] }]);
  });

  test.each([
    [451, 1],
    [550, 0],
  ])('after reply code %i, the next job delivers %i', async (replyCode, expectedCount) => {
    const { mailer, deliveries } = await startSmtpServer([replyCode]);
    const member = await createNotifiedMember(MOVE);

    await runJob(mailer, member);
    await runJob(mailer, member);

    expect(deliveries).toHaveLength(expectedCount);
  });

  test('a job that runs at night sends nothing', async () => {
    const { mailer, deliveries } = await startSmtpServer();
    const member = await createMember({ timezone: 'Asia/Tokyo' });
    await notifyUsers(context, [member.id], MOVE);

    await runJob(mailer, member);

    expect(deliveries).toEqual([]);
  });
});
