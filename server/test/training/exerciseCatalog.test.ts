import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { getSampleUrl, insertMedia } from '../../dev/factories/media.js';
import { createPrescription, insertContentItem, insertWorkoutLog } from '../../dev/factories/training.js';
import { getBuiltInExercise } from '../../src/db/exerciseData.js';
import { loadExercises } from '../../src/db/loadExercises.js';
import { addLocalDays } from '../../src/domain/dates.js';
import { TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';
import { putWorkoutLog } from './workoutLogRequests.js';

const { context, db, createMember, createStaff } = await startTestServer();
const lead = await createStaff('lead');

const insertVideo = () =>
  insertMedia(context, { kind: 'content_video', source: getSampleUrl('library/lowerBody.mp4') });
const findExercise = async (key) =>
  (await lead.api.get('/exercises')).body.find(({ id }) => id === getBuiltInExercise(key).id);

async function editExercise(key, changes) {
  const exercise = await findExercise(key);
  return lead.api.put(`/exercises/${exercise.id}`).send({ ...exercise, ...changes });
}

async function createExercise(changes, exerciseId = randomUUID()) {
  return lead.api
    .put(`/exercises/${exerciseId}`)
    .send({ ...(await findExercise('wallSit')), version: undefined, ...changes });
}

describe('saving an exercise', () => {
  test('a repeated create succeeds', async () => {
    const exerciseId = randomUUID();
    await createExercise({ name: 'Horse stance' }, exerciseId);

    expect((await createExercise({ name: 'Horse stance' }, exerciseId)).body).toMatchObject({
      id: exerciseId,
      demonstration: null,
    });
  });

  test('refuses a repeated create with another measure', async () => {
    const exerciseId = randomUUID();
    await createExercise({ name: 'Chair pose', measure: 'seconds' }, exerciseId);

    expect((await createExercise({ name: 'Chair pose', measure: 'reps' }, exerciseId)).body.code).toBe(
      'edit_conflict',
    );
  });

  test('a coach can add an exercise', async () => {
    const coach = await createStaff('coach');
    const body = { ...(await findExercise('wallSit')), version: undefined, name: 'Spanish squat hold' };

    expect((await coach.api.put(`/exercises/${randomUUID()}`).send(body)).status).toBe(200);
  });

  test('refuses a name that differs from another only in case and punctuation', async () => {
    expect((await createExercise({ name: 'WALL-SIT' })).body.code).toBe('exercise_name_taken');
  });

  test('refuses a stale version', async () => {
    const { version } = await findExercise('swan');
    await editExercise('swan', { cues: ['Lengthen'] });

    expect((await editExercise('swan', { cues: ['Lift'], version })).body.code).toBe('edit_conflict');
  });

  test('keeps the measure', async () => {
    expect((await editExercise('plank', { measure: 'reps' })).body.measure).toBe('seconds');
  });

  test("refuses a content item's video as a clip", async () => {
    const videoId = await insertVideo();
    await insertContentItem(context, { videoId });

    expect((await editExercise('pushUp', { clipId: videoId })).body.code).toBe('media_not_ready');
  });

  test('a member can play an attached clip', async () => {
    const clipId = await insertVideo();
    await editExercise('birdDog', { clipId });

    expect((await (await createMember()).api.get(`/media/${clipId}`)).status).toBe(200);
  });

  test('an edit survives the next start', async () => {
    await editExercise('mermaid', { suitsPregnancy: false });

    await loadExercises(db);

    expect((await findExercise('mermaid')).suitsPregnancy).toBe(false);
  });
});

describe('after a rename', async () => {
  const member = await createMember();
  const workout = await insertContentItem(context, { exercises: [createPrescription('hammerCurl')] });
  const createCurls = (loadKg) => [{ name: 'Hammer curl', measure: 'reps', sets: [{ loadKg, reps: 10 }] }];
  await insertWorkoutLog(context, {
    memberId: member.id,
    contentId: workout.id,
    date: addLocalDays(TODAY, -1),
    exercises: createCurls(4),
  });
  await editExercise('hammerCurl', { name: 'Neutral grip lift' });
  await putWorkoutLog(member, { contentId: workout.id, rpe: 7, exercises: createCurls(5) }).expect(200);
  const historyPath = `/members/${member.id}/exercises/${getBuiltInExercise('hammerCurl').id}/history`;

  test('the Library finds the workout by the new name', async () => {
    const { body } = await member.api.get('/content-items').query({ search: 'neutral grip' });

    expect(body.items).toMatchObject([
      { id: workout.id, exercises: [{ name: 'Neutral grip lift', demonstration: 'hammerCurl' }] },
    ]);
  });

  test('a queued log with the old name and no id joins the same summary', async () => {
    const { body } = await member.api.get(`/members/${member.id}/exercise-summaries`);

    expect(body).toMatchObject([
      { name: 'Neutral grip lift', lastRpe: 7, bestSet: { loadKg: 5 }, runnerUp: { set: { loadKg: 4 } } },
    ]);
  });

  test('the history pages through both logs, newest first', async () => {
    const { body: firstPage } = await member.api.get(historyPath).query({ limit: 1 });
    const { body: secondPage } = await member.api.get(historyPath).query({ cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { sets: [{ loadKg: 5 }] },
      { sets: [{ loadKg: 4 }] },
    ]);
  });
});

test.each([
  ['an unknown exerciseId', { exerciseId: randomUUID() }, 404],
  ['maxReps below reps', { reps: 12, maxReps: 8 }, 400],
])('a workout refuses %s', async (_description, fields, expectedStatus) => {
  const { id } = await insertContentItem(context);
  const { body: item } = await lead.api.get(`/content-items/${id}`);

  const response = await lead.api
    .put(`/content-items/${id}`)
    .send({ ...item, exercises: [createPrescription('pushUp', fields)] });

  expect(response.status).toBe(expectedStatus);
});
