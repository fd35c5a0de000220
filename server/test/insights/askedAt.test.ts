import { subMinutes } from 'date-fns/subMinutes';
import { expect, test } from 'vitest';
import { listCoachReplies } from '../../src/services/insights/replies.js';
import { sendMessage } from '../../src/services/messages/sending.js';
import { startTestServer } from '../support/testServer.js';

const { context, clock, createCoachedMember, runJobs } = await startTestServer();

async function askQuestion() {
  const { coach, member } = await createCoachedMember();
  const createMessage = () => ({ id: crypto.randomUUID(), memberId: member.id, body: 'Hello' });
  const { sentAt } = await sendMessage(context, member, member, createMessage());
  clock.advance({ minutes: 10 });
  const findReplies = async () => (await listCoachReplies(context)).find((row) => row.coach.id === coach.id);
  return { coach, member, sentAt, reply: createMessage(), findReplies };
}

test('a reply that arrives twice counts once', async () => {
  const { coach, member, reply, findReplies } = await askQuestion();

  await sendMessage(context, coach, member, reply);
  await sendMessage(context, coach, member, reply);

  expect(await findReplies()).toMatchObject({ questionCount: 1, medianMinutes: 10 });
});

test('a queued message whose seenUntil precedes the question is no reply', async () => {
  const { coach, member, sentAt, reply, findReplies } = await askQuestion();

  await sendMessage(context, coach, member, { ...reply, seenUntil: subMinutes(sentAt, 1) });

  expect(await findReplies()).toBeUndefined();
});

test('a broadcast does not end the wait', async () => {
  const { coach, member, reply, findReplies } = await askQuestion();
  await coach.api
    .put(`/broadcasts/${crypto.randomUUID()}`)
    .send({ body: 'Hello all', memberIds: [member.id] })
    .expect(200);
  await runJobs();
  clock.advance({ minutes: 20 });

  await sendMessage(context, coach, member, reply);

  expect(await findReplies()).toMatchObject({ questionCount: 1, medianMinutes: 30 });
});
