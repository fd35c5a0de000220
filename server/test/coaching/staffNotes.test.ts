import { expect, test } from 'vitest';
import { EXPORTED_TABLES } from '../../src/services/account/exportedTables.js';
import { staffNotes } from '../../src/db/schema/coaching.js';
import { startTestServer } from '../support/testServer.js';

const { clock, createMember, createStaff, createCoachedMember, listNotificationTitles } =
  await startTestServer();

async function createNotedMember() {
  const { coach, member, path } = await createCoachedMember();
  const notesPath = `${path}/staff-notes`;
  const { body: note } = await coach.api.post(notesPath).send({ body: 'Works night shifts.' });
  return { coach, member, note, notesPath };
}

test('the lead reads the notes of any member, newest first, with their authors', async () => {
  const { notesPath } = await createNotedMember();
  const lead = await createStaff('lead', { displayName: 'Rosa Marquez' });
  clock.advance({ minutes: 1 });
  await lead.api.post(notesPath).send({ body: 'Prefers mornings.' });

  const { body } = await lead.api.get(notesPath);

  expect(body.items).toMatchObject([
    { body: 'Prefers mornings.', author: { displayName: 'Rosa Marquez' } },
    { body: 'Works night shifts.', author: { displayName: 'Dana Reyes' } },
  ]);
});

test('the member cannot read the notes about her', async () => {
  const { member, notesPath } = await createNotedMember();

  expect((await member.api.get(notesPath)).status).toBe(403);
});

test("another coach cannot read a member's notes", async () => {
  const { notesPath } = await createNotedMember();
  const otherCoach = await createStaff('coach');

  expect((await otherCoach.api.get(notesPath)).status).toBe(404);
});

test('a note does not notify the member', async () => {
  const { member } = await createNotedMember();

  expect(await listNotificationTitles(member)).toEqual([]);
});

test('notes are not part of the account export', () => {
  expect(EXPORTED_TABLES.map(({ table }) => table)).not.toContain(staffNotes);
});

test('the author deletes her note', async () => {
  const { coach, note, notesPath } = await createNotedMember();

  await coach.api.delete(`${notesPath}/${note.id}`);

  expect((await coach.api.get(notesPath)).body.items).toEqual([]);
});

test("a coach cannot delete the lead's note", async () => {
  const { coach, notesPath } = await createNotedMember();
  const lead = await createStaff('lead');
  const { body: note } = await lead.api.post(notesPath).send({ body: 'Refund requested.' });

  expect((await coach.api.delete(`${notesPath}/${note.id}`)).status).toBe(403);
});

test("a note cannot be deleted through another member's path", async () => {
  const { coach, note } = await createNotedMember();
  const otherMember = await createMember({ coachId: coach.id });

  expect((await coach.api.delete(`/members/${otherMember.id}/staff-notes/${note.id}`)).status).toBe(404);
});
