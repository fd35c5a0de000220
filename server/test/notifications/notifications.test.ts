import { addMinutes } from 'date-fns/addMinutes';
import { describe, expect, test } from 'vitest';
import { notifyUsers } from '../../src/services/notifications/notifications.js';
import { startTestServer } from '../support/testServer.js';

const { clock, context, createMember } = await startTestServer();

async function createNotifiedMember(titles) {
  const member = await createMember();
  for (const title of titles) {
    clock.setTime(addMinutes(clock.now(), 1));
    await notifyUsers(context, [member.id], {
      category: 'plan',
      title,
      body: 'Take a look.',
      target: { kind: 'today' },
    });
  }
  return member;
}

const listNotifications = async (member, query = {}) =>
  (await member.api.get('/me/notifications').query(query)).body;
const getUnreadCount = async (member) =>
  (await member.api.get('/me/notifications/unread-count')).body.unreadCount;

describe('listNotifications', () => {
  test("pages through the caller's notifications, newest first", async () => {
    await createNotifiedMember(['Other']);
    const member = await createNotifiedMember(['First', 'Second', 'Third']);

    const firstPage = await listNotifications(member, { limit: 2 });
    const secondPage = await listNotifications(member, { limit: 2, cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ title: 'Third' }, { title: 'Second' }]);
    expect(secondPage).toMatchObject({ items: [{ title: 'First' }], nextCursor: null });
  });
});

describe('markNotificationsRead', () => {
  test('marks only the named notification', async () => {
    const member = await createNotifiedMember(['First', 'Second']);
    const [notification] = (await listNotifications(member)).items;

    await member.api.post('/me/notifications/read').send({ notificationId: notification.id });

    expect(await getUnreadCount(member)).toBe(1);
  });

  test('marks all when no notification is named', async () => {
    const member = await createNotifiedMember(['First', 'Second']);

    await member.api.post('/me/notifications/read').send({});

    expect(await getUnreadCount(member)).toBe(0);
  });

  test("leaves another user's notification unread", async () => {
    const owner = await createNotifiedMember(['First']);
    const [notification] = (await listNotifications(owner)).items;
    const otherMember = await createMember();

    await otherMember.api.post('/me/notifications/read').send({ notificationId: notification.id });

    expect(await getUnreadCount(owner)).toBe(1);
  });
});
