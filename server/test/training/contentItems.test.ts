import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { getSampleUrl, insertMedia } from '../../dev/factories/media.js';
import { createPrescription, insertContentItem, insertProgramDay } from '../../dev/factories/training.js';
import { TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';

const { context, createMember, createStaff } = await startTestServer();
const lead = await createStaff('lead');
const member = await createMember();

const listTitles = async (query, user = member) =>
  (await user.api.get('/content-items').query(query)).body.items.map(({ title }) => title).sort();
const insertVideo = () =>
  insertMedia(context, { kind: 'content_video', source: getSampleUrl('60-seconds.mp4') });
const saveItem = (fields, contentId = randomUUID(), user = lead) =>
  user.api.put(`/content-items/${contentId}`).send({
    type: 'workout',
    workoutStyle: 'strength',
    title: 'New workout',
    description: '',
    durationMin: 30,
    equipment: [],
    exercises: [createPrescription('gobletSquat')],
    breathPattern: null,
    videoId: null,
    coverId: null,
    ...fields,
  });

describe('listContentItems', () => {
  beforeAll(async () => {
    await insertContentItem(context, { title: 'Legs', durationMin: 35, equipment: ['dumbbells', 'mat'] });
    await insertContentItem(context, {
      title: 'Core',
      workoutStyle: 'pilates',
      durationMin: 20,
      equipment: ['mat'],
      exercises: [],
    });
    await insertContentItem(context, { title: 'Calm', type: 'breathwork', durationMin: 5 });
    await insertContentItem(context, { title: 'Retired', isArchived: true });
  });

  test.each([
    [{}, ['Calm', 'Core', 'Legs']],
    [{ search: '  SQUAT legs ' }, ['Legs']],
    [{ search: 'pilates' }, ['Core']],
    [{ search: 'dumbbells' }, ['Legs']],
    [{ search: 'Dumbbell squats' }, ['Legs']],
    [{ search: 'mats' }, ['Core', 'Legs']],
    [{ search: '%' }, []],
    [{ type: 'breathwork' }, ['Calm']],
    [{ workoutStyle: 'pilates' }, ['Core']],
    [{ minDurationMin: 16, maxDurationMin: 30 }, ['Core']],
    [{ availableEquipment: 'dumbbells' }, ['Legs']],
    [{ availableEquipment: 'mat,bench' }, ['Core', 'Legs']],
    [{ availableEquipment: 'none' }, ['Calm']],
  ])('filters by %j', async (query, expectedTitles) => {
    expect(await listTitles(query)).toEqual(expectedTitles);
  });

  test('continues from the cursor without repeating an item', async () => {
    const { body: firstPage } = await member.api.get('/content-items').query({ limit: 2 });

    const secondPageTitles = await listTitles({ limit: 2, cursor: firstPage.nextCursor });

    expect([...firstPage.items.map(({ title }) => title), ...secondPageTitles].sort()).toEqual([
      'Calm',
      'Core',
      'Legs',
    ]);
  });

  test('lists archived items for a lead', async () => {
    expect(await listTitles({ status: 'archived' }, lead)).toEqual(['Retired']);
  });

  test('refuses a member the archived items', async () => {
    await member.api.get('/content-items').query({ status: 'archived' }).expect(403);
  });

  test('is available to a waitlisted member', async () => {
    const waitlisted = await createMember({ status: 'onboarding', cohortId: null });

    expect(await listTitles({ search: 'calm' }, waitlisted)).toEqual(['Calm']);
  });
});

describe('saveContentItem', () => {
  test('creates one item when the request is repeated', async () => {
    const contentId = randomUUID();

    await saveItem({ title: 'Repeated' }, contentId);
    await saveItem({ title: 'Repeated' }, contentId);

    expect(await listTitles({ search: 'repeated' })).toEqual(['Repeated']);
  });

  test('refuses a stale save and keeps the newer edit', async () => {
    const { id, version } = (await saveItem({})).body;
    await saveItem({ version, durationMin: 45 }, id).expect(200);

    const { body } = await saveItem({ version, title: 'Stale' }, id);

    expect(body.code).toBe('edit_conflict');
    expect((await lead.api.get(`/content-items/${id}`)).body.durationMin).toBe(45);
  });

  test('keeps the newer video when it refuses a stale save', async () => {
    const { id, version } = (await saveItem({})).body;
    const videoId = await insertVideo();
    await saveItem({ version, videoId }, id);

    await saveItem({ version, title: 'Stale' }, id).expect(409);

    await member.api.get(`/media/${videoId}`).expect(200);
  });

  test('accepts the retry of an edit', async () => {
    const { id, version } = (await saveItem({})).body;
    await saveItem({ version, title: 'Retried' }, id);

    await saveItem({ version, title: 'Retried' }, id).expect(200);
  });

  test('accepts an edit of an item that was archived meanwhile', async () => {
    const { id, version } = (await saveItem({})).body;
    await lead.api.put(`/content-items/${id}/archive`).send({ isArchived: true });

    expect((await saveItem({ version, title: 'Edited' }, id)).body).toMatchObject({
      title: 'Edited',
      isArchived: true,
    });
  });

  test('refuses a coach', async () => {
    await saveItem({}, randomUUID(), await createStaff('coach')).expect(403);
  });

  test.each([
    ['workoutStyle', { workoutStyle: null }],
    ['exercises', { type: 'meditation', workoutStyle: null }],
    [
      'breathPattern',
      { breathPattern: { inhaleSeconds: 4, holdInSeconds: 0, exhaleSeconds: 4, holdOutSeconds: 0 } },
    ],
  ])('refuses a %s that does not suit the type', async (expectedPath, fields) => {
    const { body } = await saveItem(fields);

    expect(body.errors).toEqual([expect.objectContaining({ path: expect.stringContaining(expectedPath) })]);
  });

  test('deletes the video that it replaces', async () => {
    const { body: item } = await saveItem({ videoId: await insertVideo() });

    await saveItem({ videoId: await insertVideo(), version: item.version }, item.id).expect(200);

    await lead.api.get(`/media/${item.videoId}`).expect(404);
  });

  test('keeps the video when only the text changes', async () => {
    const { body: item } = await saveItem({ videoId: await insertVideo() });

    await saveItem({ videoId: item.videoId, title: 'Renamed', version: item.version }, item.id).expect(200);

    await member.api.get(`/media/${item.videoId}`).expect(200);
  });

  test("refuses another item's video", async () => {
    const { body: item } = await saveItem({ videoId: await insertVideo() });

    expect((await saveItem({ videoId: item.videoId })).body.code).toBe('media_not_ready');
  });

  test("refuses a member's file as a video", async () => {
    const videoId = await insertMedia(context, {
      kind: 'form_check',
      memberId: member.id,
      source: getSampleUrl('60-seconds.mp4'),
    });

    expect((await saveItem({ videoId })).body.code).toBe('media_not_ready');
  });
});

test('an archived item stays on its scheduled day', async () => {
  const item = await insertContentItem(context, { title: 'Seasonal' });
  await insertProgramDay(context, { memberId: member.id, date: TODAY, contentIds: [item.id] });

  await lead.api.put(`/content-items/${item.id}/archive`).send({ isArchived: true }).expect(204);

  const { body } = await member.api.get(`/members/${member.id}/today`).query({ date: TODAY });
  expect(body.day.program.items).toMatchObject([{ title: 'Seasonal' }]);
});

test('an archived item is excluded from the Library', async () => {
  const item = await insertContentItem(context, { title: 'Seasonal' });

  await lead.api.put(`/content-items/${item.id}/archive`).send({ isArchived: true }).expect(204);

  expect(await listTitles({ search: 'seasonal' })).toEqual([]);
});
