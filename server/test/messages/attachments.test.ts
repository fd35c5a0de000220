import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { getBuiltInExercise } from '../../src/db/exerciseData.js';
import { intakes } from '../../src/db/schema/members.js';
import { recipes } from '../../src/db/schema/nutrition.js';
import { contentItems } from '../../src/db/schema/training.js';
import { startTestServer } from '../support/testServer.js';
import { connectUser } from './support.js';

const { url, db, createCoachedMember } = await startTestServer();

const [recipeId, contentId] = [randomUUID(), randomUUID()];
const squat = getBuiltInExercise('gobletSquat');
await db.insert(recipes).values({
  id: recipeId,
  title: 'Creamy mushrooms',
  slots: ['lunch'],
  ingredients: [{ name: 'mushrooms', quantity: 200, unit: 'g', aisle: 'produce', macrosPerUnit: null }],
  steps: ['Fry.'],
  exclusionTags: ['dairy'],
  proteinG: 10,
  carbsG: 10,
  fatG: 10,
});
await db.insert(contentItems).values({
  id: contentId,
  type: 'workout',
  workoutStyle: 'strength',
  title: 'Legs in 20',
  durationMin: 20,
  equipment: [],
  exercises: [{ exerciseId: squat.id, sets: 3, reps: 10 }],
});

const sendAttachment = async (sender, member, fields) =>
  (await connectUser(url, sender)).sendMessage(member.id, '', fields);

test('lists a recipe and a workout with the fields of their pictures', async () => {
  const { coach, member, path } = await createCoachedMember();
  await sendAttachment(coach, member, { recipeId });
  await sendAttachment(coach, member, { contentId });

  const { body } = await member.api.get(`${path}/messages`);

  expect(body.items.map(({ attachment }) => attachment)).toMatchObject([
    { kind: 'content', id: contentId, exercises: [{ sets: 3, demonstration: 'gobletSquat' }] },
    { kind: 'recipe', id: recipeId, title: 'Creamy mushrooms', pictureId: null },
  ]);
});

test('lets a member read a recipe only once it is in the thread', async () => {
  const { coach, member, path } = await createCoachedMember();
  await member.api.get(`${path}/shared-recipes/${recipeId}`).expect(404);

  await sendAttachment(coach, member, { recipeId });

  const { body } = await member.api.get(`${path}/shared-recipes/${recipeId}`);
  expect(body).toMatchObject({ steps: ['Fry.'], conflicts: null });
});

test('names the restrictions that a recipe breaks', async () => {
  const { coach, member, path } = await createCoachedMember();
  await db
    .update(intakes)
    .set({ exclusions: ['dairy', 'fish'], dislikedIngredients: ['mushrooms', 'olives'] })
    .where(eq(intakes.memberId, member.id));

  const { body } = await coach.api.get(`${path}/shared-recipes/${recipeId}`);

  expect(body.conflicts).toEqual({
    exclusions: ['dairy'],
    dislikedFoods: ['mushrooms'],
    isUnsafeInPregnancy: false,
  });
});

test('refuses an attachment from a member', async () => {
  const { member } = await createCoachedMember();

  expect((await sendAttachment(member, member, { recipeId })).problem.code).toBe('role_forbidden');
});

test('refuses an unknown contentId', async () => {
  const { coach, member } = await createCoachedMember();

  expect((await sendAttachment(coach, member, { contentId: randomUUID() })).problem.code).toBe('not_found');
});
