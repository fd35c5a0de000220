import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { users } from '../../src/db/schema/accounts.js';
import { memberProfiles } from '../../src/db/schema/members.js';
import { notifyUnreadMessageJob } from '../../src/services/messages/unreadNotifications.js';
import { notifyUsers } from '../../src/services/notifications/notifications.js';
import { sendPhoto } from '../media/fixtures.js';
import { startTestServer } from '../support/testServer.js';
import { connectUser } from './support.js';

const { url, context, db, createCoachedMember, createMember, createStaff, listSentNotifications } =
  await startTestServer();

async function reassignMember(member) {
  const { id: coachId } = await createStaff('coach');
  await db.update(memberProfiles).set({ coachId }).where(eq(memberProfiles.userId, member.id));
}

function notifyAboutMember(staff, member, target = { kind: 'member', memberId: member.id }) {
  const content = { category: 'member', title: 'About a member', body: '', namedUserId: member.id } as const;
  return notifyUsers(context, [staff.id], { ...content, target });
}

const listTargets = async (user) =>
  (await user.api.get('/me/notifications')).body.items.map(({ target }) => target);

test('a former coach keeps only the notifications about members who are still assigned', async () => {
  const { coach, member } = await createCoachedMember();
  const otherMember = await createMember({ coachId: coach.id });
  await notifyAboutMember(coach, member);
  await sendPhoto(member);
  await notifyAboutMember(coach, otherMember);

  await reassignMember(member);

  expect(await listTargets(coach)).toEqual([{ kind: 'member', memberId: otherMember.id }]);
});

test("a former coach's unread count excludes the member", async () => {
  const { coach, member } = await createCoachedMember();
  await notifyAboutMember(coach, member);

  await reassignMember(member);

  expect((await coach.api.get('/me/notifications/unread-count')).body.unreadCount).toBe(0);
});

test('a notification that is stored after the reassignment is not delivered', async () => {
  const { coach, member } = await createCoachedMember();
  await reassignMember(member);

  await notifyAboutMember(coach, member);

  expect(await listSentNotifications(coach.id)).toEqual([]);
});

test("a former coach keeps the notification of the member's forum reply", async () => {
  const { coach, member } = await createCoachedMember();
  const postTarget = { kind: 'post', postId: randomUUID() };
  await notifyAboutMember(coach, member, postTarget);

  await reassignMember(member);

  expect(await listTargets(coach)).toEqual([postTarget]);
});

test("a lead who is demoted to coach loses the notifications about other coaches' members", async () => {
  const lead = await createStaff('lead');
  await notifyAboutMember(lead, (await createCoachedMember()).member);

  await db.update(users).set({ role: 'coach' }).where(eq(users.id, lead.id));

  expect(await listTargets(lead)).toEqual([]);
});

test("a former coach who wrote last is not notified of the member's answer", async () => {
  const { coach, member } = await createCoachedMember();
  await (await connectUser(url, coach)).sendMessage(member.id, 'How was today?');
  await reassignMember(member);
  const { result: answer } = await (await connectUser(url, member)).sendMessage(member.id, 'Good');

  await notifyUnreadMessageJob.run(context, { messageId: answer.id });

  expect(await listSentNotifications(coach.id)).toEqual([]);
});
