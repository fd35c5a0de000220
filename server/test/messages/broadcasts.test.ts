import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { deliverBroadcastJob } from '../../src/services/messages/broadcasts.js';
import { startTestServer } from '../support/testServer.js';
import { connectUser } from './support.js';

const { url, context, createCoachedMember, createMember, runJobs } = await startTestServer();

const sendBroadcast = (sender, members, { id = randomUUID(), body = 'Hi {name}!' } = {}) =>
  sender.api.put(`/broadcasts/${id}`).send({ body, memberIds: members.map((member) => member.id) });

async function listBodies(member) {
  await runJobs();
  return (await member.api.get(`/members/${member.id}/messages`)).body.items.map(({ body }) => body);
}

test("delivers the message to each thread with that member's first name", async () => {
  const { coach, member } = await createCoachedMember({ displayName: 'Maya Thompson' });
  const otherMember = await createMember({ coachId: coach.id, displayName: 'Ana Lima' });

  await sendBroadcast(coach, [member, otherMember]).expect(200, { recipientCount: 2 });

  expect([await listBodies(member), await listBodies(otherMember)]).toEqual([['Hi Maya!'], ['Hi Ana!']]);
});

test('leaves a question waiting and unread', async () => {
  const { coach, member } = await createCoachedMember();
  const { result: question } = await (await connectUser(url, member)).sendMessage(member.id, 'Can I swap?');

  await sendBroadcast(coach, [member]);
  await runJobs();

  const { body } = await coach.api.get('/inbox/threads').query({ state: 'waiting' });
  expect(body.items).toMatchObject([{ waitingSince: question.sentAt, unreadCount: 1 }]);
});

test('delivers once when the request is repeated', async () => {
  const { coach, member } = await createCoachedMember();
  const id = randomUUID();
  await sendBroadcast(coach, [member], { id });

  await sendBroadcast(coach, [member], { id }).expect(200, { recipientCount: 1 });

  expect(await listBodies(member)).toHaveLength(1);
});

test('counts one unread message when the job is retried', async () => {
  const { coach, member, path } = await createCoachedMember();
  const payload = { broadcastId: randomUUID(), senderId: coach.id, template: 'Hi', memberIds: [member.id] };

  await deliverBroadcastJob.run(context, payload);
  await deliverBroadcastJob.run(context, payload);

  const { body } = await member.api.get(`${path}/today`).query({ date: '2027-01-11' });
  expect(body.unreadMessageCount).toBe(1);
});

test('refuses another body under an id that was sent', async () => {
  const { coach, member } = await createCoachedMember();
  const id = randomUUID();
  await sendBroadcast(coach, [member], { id });

  const { body } = await sendBroadcast(coach, [member], { id, body: 'Edited' });

  expect(body.code).toBe('broadcast_already_sent');
});

test("skips a lapsed member and another coach's member", async () => {
  const { coach, member: lapsedMember } = await createCoachedMember({ status: 'lapsed' });
  const { member: otherMember } = await createCoachedMember();

  await sendBroadcast(coach, [lapsedMember, otherMember]).expect(200, { recipientCount: 0 });

  expect([await listBodies(lapsedMember), await listBodies(otherMember)]).toEqual([[], []]);
});

test('continues after a member who was deleted before the job ran', async () => {
  const { coach, member } = await createCoachedMember();
  const memberIds = [randomUUID(), member.id];

  await deliverBroadcastJob.run(context, {
    broadcastId: randomUUID(),
    senderId: coach.id,
    template: 'Hi',
    memberIds,
  });

  expect(await listBodies(member)).toEqual(['Hi']);
});
