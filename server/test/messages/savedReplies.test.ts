import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { savedReplies } from '../../src/db/schema/messages.js';
import { MAX_SAVED_REPLY_COUNT } from '../../src/schemas/messages/savedReplies.js';
import { startTestServer } from '../support/testServer.js';

const { db, createStaff } = await startTestServer();

const saveReply = (staff, title, id = randomUUID()) =>
  staff.api.put(`/me/saved-replies/${id}`).send({ title, body: 'Well done, {name}!' });
const listTitles = async (staff) => (await staff.api.get('/me/saved-replies')).body.map(({ title }) => title);

test("lists the caller's replies by title, ignoring case", async () => {
  const coach = await createStaff('coach');
  await saveReply(coach, 'Travel');
  await saveReply(coach, 'eating out');
  await saveReply(await createStaff('coach'), 'Protein');

  expect(await listTitles(coach)).toEqual(['eating out', 'Travel']);
});

test('replaces the reply with the same id', async () => {
  const coach = await createStaff('coach');
  const { body: reply } = await saveReply(coach, 'Travel');

  await saveReply(coach, 'Hotel gym', reply.id);

  expect(await listTitles(coach)).toEqual(['Hotel gym']);
});

test('deletes a reply', async () => {
  const coach = await createStaff('coach');
  const { body: reply } = await saveReply(coach, 'Travel');

  await coach.api.delete(`/me/saved-replies/${reply.id}`).expect(204);

  expect(await listTitles(coach)).toEqual([]);
});

test('keeps a reply that another user saves over or deletes', async () => {
  const [coach, lead] = [await createStaff('coach'), await createStaff('lead')];
  const { body: reply } = await saveReply(coach, 'Travel');

  await saveReply(lead, 'Replaced', reply.id).expect(404);
  await lead.api.delete(`/me/saved-replies/${reply.id}`);

  expect(await listTitles(coach)).toEqual(['Travel']);
});

test('refuses a reply beyond MAX_SAVED_REPLY_COUNT', async () => {
  const coach = await createStaff('coach');
  const createRow = () => ({ id: randomUUID(), ownerId: coach.id, title: 'Travel', body: 'Enjoy it.' });
  await db.insert(savedReplies).values(Array.from({ length: MAX_SAVED_REPLY_COUNT }, createRow));

  expect((await saveReply(coach, 'One more')).body.code).toBe('limit_reached');
});
