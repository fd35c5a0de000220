import { addHours } from 'date-fns/addHours';
import { describe, expect, test } from 'vitest';
import { notifyUsers } from '../../src/services/notifications/notifications.js';
import { startTestServer } from '../support/testServer.js';
import { createEmailFixtures, FAILED_PAYMENT, MOVE, REPLY } from './fixtures.js';

const server = await startTestServer();
const { anonymousApi, clock, context, createMember, listSentNotifications } = server;
const { createNotifiedMember, listEmailsAfter } = createEmailFixtures(server);

const saveSetting = (user, category, channel, isEnabled) =>
  user.api.patch('/me/notification-settings').send({ category, channel, isEnabled }).expect(204);

async function listMutes(user) {
  const { categories } = (await user.api.get('/me/notification-settings')).body;
  return categories.flatMap(({ category, channels }) =>
    channels.filter(({ isEnabled }) => !isEnabled).map(({ channel }) => `${category}:${channel}`),
  );
}

describe('saveNotificationSetting', () => {
  test('turns off one switch, also when repeated', async () => {
    const member = await createMember();

    await saveSetting(member, 'review', 'email', false);
    await saveSetting(member, 'review', 'email', false);

    expect(await listMutes(member)).toEqual(['review:email']);
  });

  test('turns one switch back on', async () => {
    const member = await createMember();
    await saveSetting(member, 'review', 'email', false);
    await saveSetting(member, 'review', 'phone', false);

    await saveSetting(member, 'review', 'email', true);

    expect(await listMutes(member)).toEqual(['review:phone']);
  });
});

describe('listPhoneNotifications', () => {
  const listTitles = async (user) =>
    (await user.api.get('/me/notifications/phone')).body.map(({ title }) => title);

  test('omits a muted category', async () => {
    const member = await createNotifiedMember(REPLY);
    await notifyUsers(context, [member.id], MOVE);
    await saveSetting(member, 'message', 'phone', false);

    expect(await listTitles(member)).toEqual([MOVE.title]);
  });

  test('omits the notifications of a read target', async () => {
    const member = await createNotifiedMember(REPLY);
    await notifyUsers(context, [member.id], MOVE);
    await member.api.post('/me/notifications/read').send({ target: MOVE.target });

    expect(await listTitles(member)).toEqual([REPLY.title]);
  });

  test('omits a notification after 72 hours', async () => {
    const member = await createNotifiedMember();
    clock.setTime(addHours(clock.now(), 72));

    expect(await listTitles(member)).toEqual([]);
  });
});

describe('delivery', () => {
  test('passes no device token for a muted category', async () => {
    const member = await createNotifiedMember();
    await member.api.put('/me/device-token').send({ token: 'token', platform: 'ios' }).expect(204);
    await saveSetting(member, 'message', 'phone', false);

    const [{ id }] = await listSentNotifications(member.id);

    expect(context.notifier.deviceTokensByNotificationId.get(id)).toEqual([]);
  });

  test.each([
    [1, false],
    [20, true],
  ])('of %i notifications sets isBroadcast to %s', async (recipientCount, isBroadcast) => {
    const member = await createMember();
    await notifyUsers(context, Array(recipientCount).fill(member.id), { ...MOVE, email: false });

    expect((await listSentNotifications(member.id))[0]).toMatchObject({ isBroadcast });
  });
});

describe('the unsubscribe link', () => {
  async function createEmailedMember(content = MOVE) {
    const member = await createNotifiedMember(content);
    const [{ unsubscribeUrl }] = await listEmailsAfter(0, member);
    return { member, path: new URL(unsubscribeUrl).pathname };
  }

  test('changes nothing on GET', async () => {
    const { member, path } = await createEmailedMember();

    await anonymousApi.get(path).expect(200).expect('Content-Type', /html/);

    expect(await listMutes(member)).toEqual([]);
  });

  test('mutes every email but billing on a one-click POST', async () => {
    const { member, path } = await createEmailedMember();

    await anonymousApi.post(path).type('form').send('List-Unsubscribe=One-Click').expect(200);

    expect(await listMutes(member)).toEqual([
      'message:email',
      'review:email',
      'check_in:email',
      'session:email',
    ]);
  });

  test('of a billing email mutes only billing', async () => {
    const { member, path } = await createEmailedMember(FAILED_PAYMENT);

    await anonymousApi.post(path).expect(200);

    expect(await listMutes(member)).toEqual(['billing:email']);
  });

  test('shows an explanation when it is truncated', async () => {
    const { path } = await createEmailedMember();

    await anonymousApi
      .post(path.slice(0, -5))
      .expect(404)
      .expect(/cut short/);
  });

  test("is refused with another user's id", async () => {
    const { member, path } = await createEmailedMember();
    const otherMember = await createMember();

    await anonymousApi.post(path.replace(member.id, otherMember.id)).expect(404);
  });
});
