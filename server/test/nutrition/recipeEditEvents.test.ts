import { expect, test } from 'vitest';
import { connectUser } from '../messages/support.js';
import { startTestServer } from '../support/testServer.js';
import { createIngredient, createMemberWithTarget } from './fixtures.js';

const server = await startTestServer();

/** A member with a published lunch, and a function that counts the member's `meals` events after the jobs. */
async function createConnectedPlan() {
  const plan = await createMemberWithTarget(server);
  const lunch = await plan.createRecipe();
  await plan.publishMeal(lunch);
  const { changeEvents, waitForRoundTrip } = await connectUser(server.url, plan.member);
  async function countMealEvents() {
    await server.runJobs();
    await waitForRoundTrip();
    return changeEvents.filter(({ topic }) => topic === 'meals').length;
  }
  return { ...plan, lunch, countMealEvents };
}

test('a recipe edit that changes no revision is announced to a member with an upcoming meal of it', async () => {
  const plan = await createConnectedPlan();
  await server.runJobs();

  await plan.editRecipe(plan.lunch, { keepsDays: 2 });

  await expect.poll(plan.countMealEvents).toBe(1);
});

test('the last announcement of a recipe edit follows the new title and picture', async () => {
  const plan = await createConnectedPlan();
  await server.runJobs();
  const [originalMeal] = (await plan.getDay()).meals;
  const { socket } = await connectUser(server.url, plan.member);
  const refetches = [];
  socket.on('data:changed', ({ topic }) => topic === 'meals' && refetches.push(plan.getDay()));

  await plan.editRecipe(plan.lunch, { title: 'Spinach soup', ingredients: [createIngredient('spinach')] });
  await server.runJobs();

  await expect.poll(() => refetches).toHaveLength(2);
  const [meal] = (await refetches.at(-1)).meals;
  expect(meal.title).toBe('Spinach soup');
  expect(meal.pictureId).not.toBe(originalMeal.pictureId);
});

test('an edit of another recipe is not announced to the member', async () => {
  const plan = await createConnectedPlan();

  await plan.editRecipe(await plan.createRecipe(), { title: 'Other soup' });

  expect(await plan.countMealEvents()).toBe(0);
});
