import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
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

test.each([
  ['Goblet squat', { reps: 10, maxReps: 12 }],
  ['Glute bridge', { maxReps: null }],
])('gives a range only to a loaded exercise: %s', async (name, expectedFields) => {
  const { body } = await maya.api.get('/content-items').query({ search: 'Lower body strength' });

  expect(body.items[0].exercises.find((exercise) => exercise.name === name)).toMatchObject(expectedFields);
});

// Version 1 stored no `template_id`, so this runs the migration's last statement on days of a later version.
test("counts a program's weeks back from its last day", async () => {
  const directory = new URL('../../migrations/', import.meta.url);
  const fileName = readdirSync(directory).find((name) => name.endsWith('_exercise_catalog.sql'));
  const statement = readFileSync(new URL(fileName, directory), 'utf8')
    .split('--> statement-breakpoint')
    .at(-1);
  const templateId = randomUUID();
  await db.execute(sql`insert into program_templates values (${templateId}, 'Strong', '', 2, now())`);
  await db.execute(sql`
    insert into program_days (member_id, date, template_id)
    select ${maya.id}, '2030-01-01'::date + day_index, ${templateId} from generate_series(6, 13) as day_index`);

  await db.execute(sql.raw(statement));

  const { body: days } = await maya.api
    .get(`${maya.path}/schedule`)
    .query({ from: '2030-01-07', to: '2030-01-08' });
  expect(days.map(({ programWeek }) => programWeek.weekNumber)).toEqual([1, 2]);
});
