import { describe, expect, test } from 'vitest';
import { TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';
import { createBatchFixtures } from './batchFixtures.js';
import { TOMORROW } from './fixtures.js';

const server = await startTestServer();
const { createBatchPlan } = createBatchFixtures(server);

describe('groceries', () => {
  test('cover the whole batch on the day that it is cooked', async () => {
    const plan = await createBatchPlan();

    expect(await plan.generateGroceries(TODAY, TODAY)).toEqual({ lentils: 300 });
  });

  test('omit the leftovers of a batch that is cooked before the range', async () => {
    const plan = await createBatchPlan();

    expect(await plan.generateGroceries(TOMORROW)).toEqual({});
  });

  test('add one serving for each other diner at dinner', async () => {
    const plan = await createBatchPlan();

    await plan.setHouseholdSize(4);

    expect(await plan.generateGroceries()).toEqual({ lentils: 600 });
  });

  test('drop a meal that is eaten out, without regenerating', async () => {
    const plan = await createBatchPlan();
    await plan.generateGroceries();

    await plan.adjustMeal(TOMORROW, 'dinner', { status: 'eating_out' });

    expect(await plan.getGroceries()).toEqual({ lentils: 200 });
  });

  test('report the items that a draft would add and remove', async () => {
    const plan = await createBatchPlan();
    await plan.generateGroceries();

    await plan.draftMeal(await plan.createStew('beans'));

    expect((await plan.getWeek()).draft.groceryImpact).toEqual({
      replacedMealCount: 1,
      addedItemCount: 1,
      removedItemCount: 0,
    });
  });

  test('refuse a publication that replaces a meal which was listed after the draft was read', async () => {
    const plan = await createBatchPlan();
    await plan.draftMeal(await plan.createStew('beans'));
    const version = await plan.getDraftVersion();
    await plan.generateGroceries();

    const { body } = await plan.coach.api.post(`${plan.path}/meal-plan/publication`).send({ version });

    expect(body.code).toBe('meal_plan_replaces_groceries');
  });

  test('accept a publication whose replacements are confirmed', async () => {
    const plan = await createBatchPlan();
    await plan.generateGroceries();
    await plan.draftMeal(await plan.createStew('beans'));

    const { status } = await plan.coach.api
      .post(`${plan.path}/meal-plan/publication`)
      .send({ version: await plan.getDraftVersion(), confirmedReplacementCount: 1 });

    expect(status).toBe(204);
  });

  test('report no impact for a drafted change of portion', async () => {
    const plan = await createBatchPlan();
    await plan.generateGroceries();

    await plan.draftMeal(plan.stew, { servings: 1.5 });

    expect((await plan.getWeek()).draft.groceryImpact).toBeNull();
  });
});

describe('householdSize', () => {
  test("leaves the macros of the member's plate unchanged", async () => {
    const plan = await createBatchPlan();

    await plan.setHouseholdSize(4);

    expect(await plan.getMeal(TOMORROW)).toMatchObject({ servings: 1, proteinG: 40 });
  });

  test('leaves a cooked batch unchanged', async () => {
    const plan = await createBatchPlan();
    await plan.markEaten(plan.stew);

    await plan.setHouseholdSize(4);

    expect(await plan.generateGroceries()).toEqual({ lentils: 300 });
  });
});
