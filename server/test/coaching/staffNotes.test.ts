import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { staffNotes } from '../../src/db/schema/coaching.js';
import { EXPORTED_TABLES } from '../../src/services/settings/exportedTables.js';
import { startTestServer } from '../support/testServer.js';

const { clock, createMember, createStaff, createCoachedMember, listNotificationTitles } =
  await startTestServer();

async function createMemberWithNote() {
  const { coach, member, path } = await createCoachedMember();
  const notesPath = `${path}/staff-notes`;
  const { body: note } = await coach.api
    .post(notesPath)
    .send({ id: randomUUID(), body: 'Works night shifts.' });
  return { coach, member, note, notesPath };
}

test('the lead reads the notes of any member, newest first, with their authors', async () => {
  const { notesPath } = await createMemberWithNote();
  const lead = await createStaff('lead', { displayName: 'Rosa Marquez' });
  clock.advance({ minutes: 1 });
  await lead.api.post(notesPath).send({ id: randomUUID(), body: 'Prefers mornings.' });

  const { body } = await lead.api.get(notesPath);

  expect(body.items).toMatchObject([
    { body: 'Prefers mornings.', author: { displayName: 'Rosa Marquez' } },
    { body: 'Works night shifts.', author: { displayName: 'Dana Reyes' } },
  ]);
});

test('the member cannot read staff notes', async () => {
  const { member, notesPath } = await createMemberWithNote();

  expect((await member.api.get(notesPath)).status).toBe(403);
});

test("another coach cannot read a member's notes", async () => {
  const { notesPath } = await createMemberWithNote();
  const otherCoach = await createStaff('coach');

  expect((await otherCoach.api.get(notesPath)).status).toBe(404);
});

test('a note does not notify the member', async () => {
  const { member } = await createMemberWithNote();

  expect(await listNotificationTitles(member)).toEqual([]);
});

test('notes are not part of the account export', () => {
  expect(EXPORTED_TABLES.map(({ table }) => table)).not.toContain(staffNotes);
});

test('the author deletes a note', async () => {
  const { coach, note, notesPath } = await createMemberWithNote();

  await coach.api.delete(`${notesPath}/${note.id}`);

  expect((await coach.api.get(notesPath)).body.items).toEqual([]);
});

test("a coach cannot delete the lead's note", async () => {
  const { coach, notesPath } = await createMemberWithNote();
  const lead = await createStaff('lead');
  const { body: note } = await lead.api.post(notesPath).send({ id: randomUUID(), body: 'Refund requested.' });

  expect((await coach.api.delete(`${notesPath}/${note.id}`)).status).toBe(403);
});

test("a note cannot be deleted through another member's path", async () => {
  const { coach, note } = await createMemberWithNote();
  const otherMember = await createMember({ coachId: coach.id });

  expect((await coach.api.delete(`/members/${otherMember.id}/staff-notes/${note.id}`)).status).toBe(404);
});

test('a repeat with corrected text leaves one note, with that text', async () => {
  const { coach, note, notesPath } = await createMemberWithNote();

  await coach.api.post(notesPath).send({ id: note.id, body: 'Works day shifts.' }).expect(200);

  expect((await coach.api.get(notesPath)).body.items).toMatchObject([{ body: 'Works day shifts.' }]);
});

test("a note's id does not let another author change it", async () => {
  const { note, notesPath } = await createMemberWithNote();
  const lead = await createStaff('lead');

  await lead.api.post(notesPath).send({ id: note.id, body: 'Replaced.' }).expect(404);

  expect((await lead.api.get(notesPath)).body.items).toMatchObject([{ body: 'Works night shifts.' }]);
});

test('a repeated deletion succeeds', async () => {
  const { coach, note, notesPath } = await createMemberWithNote();
  await coach.api.delete(`${notesPath}/${note.id}`);

  expect((await coach.api.delete(`${notesPath}/${note.id}`)).status).toBe(204);
});
