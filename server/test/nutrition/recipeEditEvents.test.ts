import { expect, onTestFinished, test, vi } from 'vitest';
import { connectUser } from '../messages/support.js';
import { startTestServer } from '../support/testServer.js';
import { createIngredient, createMemberWithTarget } from './fixtures.js';

const server = await startTestServer();

/** A member with a published lunch, and a function that counts the member's `meals` events after the jobs. */
async function createConnectedPlan() {
  const plan = await createMemberWithTarget(server);
  const lunch = await plan.createRecipe();
  await plan.publishMeal(lunch);
  await server.runJobs();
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

  await plan.editRecipe(plan.lunch, { keepsDays: 2 });

  await expect.poll(plan.countMealEvents).toBe(1);
});

test('the last announcement of a recipe edit follows the new title and picture', async () => {
  const plan = await createConnectedPlan();
  const [originalMeal] = (await plan.getDay()).meals;
  const { socket } = await connectUser(server.url, plan.member);
  const refetches = [];
  socket.on('data:changed', ({ topic }) => topic === 'meals' && refetches.push(plan.getDay()));

  await plan.editRecipe(plan.lunch, { title: 'Spinach soup', ingredients: [createIngredient('spinach')] });
  await server.runJobs();

  await expect.poll(() => refetches).toHaveLength(3);
  const [meal] = (await refetches.at(-1)).meals;
  expect(meal.title).toBe('Spinach soup');
  expect(meal.pictureId).not.toBe(originalMeal.pictureId);
});

test('a recipe edit is announced although its picture fails to render', async () => {
  const plan = await createConnectedPlan();
  server.captureErrorLog();
  const renderSvg = vi.spyOn(server.context.pictureRenderer, 'renderSvg').mockRejectedValue(new Error());
  onTestFinished(() => renderSvg.mockRestore());

  await plan.editRecipe(plan.lunch, { ingredients: [createIngredient('peanuts')] });

  // One event for the edit, and one for the member's refresh.
  await expect.poll(plan.countMealEvents).toBe(2);
});

test("a recipe edit and the refresh of a member's meals are announced to the coach", async () => {
  const plan = await createConnectedPlan();
  const { changeEvents } = await connectUser(server.url, plan.coach);

  await plan.editRecipe(plan.lunch, { steps: ['Bake it.'] });
  await server.runJobs();

  await expect
    .poll(() => changeEvents)
    .toEqual([{ topic: 'meals' }, { topic: 'meals', memberId: plan.member.id }]);
});

test('an edit of another recipe is not announced to the member', async () => {
  const plan = await createConnectedPlan();

  await plan.editRecipe(await plan.createRecipe(), { title: 'Other soup' });

  expect(await plan.countMealEvents()).toBe(0);
});
