import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { getBuiltInExercise } from '../../src/db/exerciseData.js';
import { startUpgradedServer } from './upgradedServer.js';

const SELECT_LOGS = 'select id, exercises from workout_logs order by id';
const SELECT_WORKOUTS = 'select id, exercises from content_items order by id';

let version1Logs, version1Workouts;
const { db, signInDemoUser } = await startUpgradedServer(async (client) => {
  // A name that is not built in, typed in another case in the logs.
  const renameExercise = (table, name) =>
    client.query(`update ${table} set exercises = replace(exercises::text, 'Hammer curl', $1)::jsonb`, [
      name,
    ]);
  await renameExercise('content_items', 'Élan curl');
  await renameExercise('workout_logs', 'élan CURL');
  version1Logs = (await client.query(SELECT_LOGS)).rows;
  version1Workouts = (await client.query(SELECT_WORKOUTS)).rows;
});
const maya = await signInDemoUser('maya');
const avery = await signInDemoUser('avery');
const catalog = (await avery.api.get('/exercises')).body;

test('keeps every logged set, in order', async () => {
  expect((await db.execute(sql.raw(SELECT_LOGS))).rows).toMatchObject(version1Logs);
});

test("keeps every workout's exercises and prescriptions", async () => {
  for (const { id, exercises } of version1Workouts)
    expect((await avery.api.get(`/content-items/${id}`)).body.exercises).toMatchObject(exercises);
});

test('adds a name that is not built in as an untagged exercise', () => {
  expect(catalog.filter(({ demonstration }) => !demonstration)).toMatchObject([
    { name: 'Élan curl', pattern: null, loadType: 'total' },
  ]);
});

test('links each summary to a catalog exercise, whatever the case of the logged name', async () => {
  const { body: summaries } = await maya.api.get(`${maya.path}/exercise-summaries`);

  expect(summaries.map(({ name }) => name)).toContain('Élan curl');
  expect(catalog.map(({ id }) => id)).toEqual(
    expect.arrayContaining(summaries.map(({ exerciseId }) => exerciseId)),
  );
});

test('keeps the record of an exercise', async () => {
  const { body: summaries } = await maya.api.get(`${maya.path}/exercise-summaries`);
  const { body: history } = await maya.api.get(
    `${maya.path}/exercises/${getBuiltInExercise('gobletSquat').id}/history`,
  );
  const loadsKg = history.items.flatMap(({ sets }) => sets.map(({ loadKg }) => loadKg));

  expect(new Set(loadsKg).size).toBeGreaterThan(1);
  expect(summaries.find(({ name }) => name === 'Goblet squat').bestSet.loadKg).toBe(Math.max(...loadsKg));
});

test('takes sides from a cue that says "Each side"', async () => {
  const { body } = await maya.api.get('/content-items').query({ search: 'Lower body strength' });

  expect(body.items[0].exercises.filter(({ isPerSide }) => isPerSide)).toMatchObject([
    { name: 'Reverse lunge' },
  ]);
});
