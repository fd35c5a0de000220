import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { insertContentItem } from '../../dev/factories/training.js';
import { startTestServer } from '../support/testServer.js';

const { context, createStaff } = await startTestServer();
const lead = await createStaff('lead');
const legs = await insertContentItem(context);
const WEEK = [[legs.id], [], [legs.id], [], [], [], []];

const saveTemplate = (templateId, fields = {}) =>
  lead.api
    .put(`/program-templates/${templateId}`)
    .send({ title: 'Foundations', description: '', days: WEEK, ...fields });
const getTemplate = async (templateId) => (await lead.api.get(`/program-templates/${templateId}`)).body;

async function createTemplate(fields = {}) {
  const templateId = randomUUID();
  await saveTemplate(templateId, fields).expect(204);
  return getTemplate(templateId);
}

test('the list counts weeks and workouts', async () => {
  const { id } = await createTemplate({ days: [...WEEK, ...WEEK] });

  const { body } = await lead.api.get('/program-templates');

  expect(body.items).toContainEqual(expect.objectContaining({ id, weekCount: 2, workoutCount: 4 }));
});

test('a partial week is refused', async () => {
  await saveTemplate(randomUUID(), { days: [...WEEK, []] }).expect(400);
});

test('a stale save is refused and changes nothing', async () => {
  const { id, version } = await createTemplate();
  await saveTemplate(id, { version, days: [...WEEK, ...WEEK] }).expect(204);

  const { body } = await saveTemplate(id, { version, title: 'Basics' });

  expect(body.code).toBe('edit_conflict');
  expect(await getTemplate(id)).toMatchObject({ title: 'Foundations', weekCount: 2 });
});

test('one of two concurrent saves of the same version succeeds', async () => {
  const { id, version } = await createTemplate();

  const responses = await Promise.all(
    ['Basics', 'Starter'].map((title) => saveTemplate(id, { version, title })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
});

test('a repeated save succeeds', async () => {
  const { id, version } = await createTemplate();
  await saveTemplate(id, { version, title: 'Basics' });

  await saveTemplate(id, { version, title: 'Basics' }).expect(204);
});

test('a stale save does not restore a deleted template', async () => {
  const { id, version } = await createTemplate();
  await lead.api.delete(`/program-templates/${id}`);

  await saveTemplate(id, { version }).expect(404);
});

test('a save without successorId keeps the successor', async () => {
  const successor = await createTemplate({ title: 'Level 2' });
  const { id, version } = await createTemplate({ successorId: successor.id });

  await saveTemplate(id, { version, title: 'Basics' }).expect(204);

  expect((await getTemplate(id)).successor).toEqual({ id: successor.id, title: 'Level 2' });
});

test('deleting a successor clears the reference to it', async () => {
  const successor = await createTemplate();
  const { id } = await createTemplate({ successorId: successor.id });

  await lead.api.delete(`/program-templates/${successor.id}`).expect(204);

  expect((await getTemplate(id)).successor).toBeNull();
});

test('an unknown successorId is refused', async () => {
  await saveTemplate(randomUUID(), { successorId: randomUUID() }).expect(404);
});
