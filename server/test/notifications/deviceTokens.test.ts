import { expect, test } from 'vitest';
import { notifyUsers } from '../../src/services/notifications/notifications.js';
import { startTestServer } from '../support/testServer.js';

const { context, createMember, anonymousApi, listSentNotifications } = await startTestServer();

async function createMemberWithToken(token: string) {
  const member = await createMember();
  await member.api.put('/me/device-token').send({ token, platform: 'ios' }).expect(204);
  return member;
}

async function listNotifiedTokens(userId: string) {
  await notifyUsers(context, [userId], {
    category: 'plan',
    title: 'Title',
    body: 'Body',
    target: { kind: 'today' },
  });
  const notifications = await listSentNotifications(userId);
  return notifications
    .flatMap(({ id }) => context.notifier.deviceTokensByNotificationId.get(id) ?? [])
    .map(({ token }) => token);
}

test("passes the auth session's latest token to the notifier", async () => {
  const member = await createMemberWithToken('first-token');

  await member.api.put('/me/device-token').send({ token: 'second-token', platform: 'ios' });

  expect(await listNotifiedTokens(member.id)).toEqual(['second-token']);
});

test('removes the token at sign-out', async () => {
  const member = await createMemberWithToken('signed-out-token');

  await anonymousApi.post('/auth/signout').send({ refreshToken: member.refreshToken });

  expect(await listNotifiedTokens(member.id)).toEqual([]);
});

test('reassigns a token from the previous account on the same device', async () => {
  const previousMember = await createMemberWithToken('shared-token');

  await createMemberWithToken('shared-token');

  expect(await listNotifiedTokens(previousMember.id)).toEqual([]);
});
