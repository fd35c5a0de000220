import { describe, expect, test } from 'vitest';
import { addLocalDays } from '../../src/domain/dates.js';
import { findBatch } from '../../src/domain/nutrition/batches.js';
import { TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';
import { createBatchFixtures, DAY_AFTER_TOMORROW } from './batchFixtures.js';
import { createIngredient, TOMORROW } from './fixtures.js';

const server = await startTestServer();
const { createBatchPlan } = createBatchFixtures(server);

describe('a batch', () => {
  test('holds the meals of one recipe within its keepsDays', async () => {
    const plan = await createBatchPlan();

    expect(await plan.listBatchDates(TOMORROW)).toEqual([TODAY, TOMORROW, DAY_AFTER_TOMORROW]);
  });

  test('splits when a recipe edit lowers keepsDays', async () => {
    const plan = await createBatchPlan();

    await plan.editRecipe(plan.stew, { keepsDays: 1, ingredients: [createIngredient('lentils')] });

    expect(await plan.listBatchDates(DAY_AFTER_TOMORROW)).toEqual([DAY_AFTER_TOMORROW]);
  });

  test.each(['skipped', 'eating_out'])('is cooked at its next meal when the first is %s', async (status) => {
    const plan = await createBatchPlan();

    await plan.adjustMeal(TODAY, 'lunch', { status });

    expect(await plan.listBatchDates(TOMORROW)).toEqual([TOMORROW, DAY_AFTER_TOMORROW]);
  });

  test('takes no new meal once it is cooked', async () => {
    const plan = await createBatchPlan();
    await plan.markEaten(plan.stew);

    await plan.publishMeal(plan.stew, { date: TOMORROW, slot: 'lunch' });

    expect(await plan.listBatchDates(TOMORROW)).toEqual([TOMORROW]);
  });

  test('takes no drafted meal that is published after it is cooked', async () => {
    const plan = await createBatchPlan();
    await plan.draftMeal(plan.stew, { date: TOMORROW, slot: 'lunch' });
    await plan.markEaten(plan.stew);

    await plan.publishWeek();

    expect(await plan.listBatchDates(TOMORROW)).toEqual([TOMORROW]);
  });

  test('is not joined by the copy of a day of its leftovers', async () => {
    const plan = await createBatchPlan();
    const date = addLocalDays(TODAY, 3);

    await plan.coach.api
      .post(`${plan.path}/meal-plan/copies`)
      .send({ source: { from: TOMORROW, to: TOMORROW }, startDates: [date] })
      .expect(200);
    await plan.publishWeek();

    expect(await plan.listBatchDates(date)).toEqual([date]);
  });

  test('shows in the staff view with the draft applied', async () => {
    const plan = await createBatchPlan();

    await plan.draftMeal(await plan.createStew('beans'));

    const [meal] = (await plan.getWeek()).days[1].meals;
    expect(findBatch(meal).map(({ date }) => date)).toEqual([TOMORROW, DAY_AFTER_TOMORROW]);
  });
});

describe('a swap', () => {
  test('of the first meal alone moves the cooking to the next', async () => {
    const plan = await createBatchPlan();

    await plan.swapMeal(TODAY, 'lunch', await plan.createStew('beans')).expect(200);

    expect(await plan.listBatchDates(TOMORROW)).toEqual([TOMORROW, DAY_AFTER_TOMORROW]);
  });

  test('with includesLeftovers replaces the whole batch', async () => {
    const plan = await createBatchPlan();

    await plan
      .swapMeal(TODAY, 'lunch', await plan.createStew('beans'), { includesLeftovers: true })
      .expect(200);

    expect(await plan.generateGroceries(TODAY, TODAY)).toEqual({ beans: 300 });
  });

  test('with includesLeftovers offers only recipes that keep until the last leftover', async () => {
    const plan = await createBatchPlan();
    const keepingStew = await plan.createStew('beans');
    const freshStew = await plan.createStew('peas', { keepsDays: 1 });

    const { body } = await plan.member.api
      .get(`${plan.path}/meals/${TODAY}/lunch/swap-options`)
      .query({ includesLeftovers: true });

    const recipeIds = body.options.map(({ recipeId }) => recipeId);
    expect(recipeIds).toContain(keepingStew.id);
    expect(recipeIds).not.toContain(freshStew.id);
  });

  test('is undone into the cooked batch that the meal left', async () => {
    const plan = await createBatchPlan();
    await plan.markEaten(plan.stew);
    await plan.swapMeal(TOMORROW, 'dinner', await plan.createStew('beans')).expect(200);

    await plan.swapMeal(TOMORROW, 'dinner', plan.stew).expect(200);

    expect(await plan.listBatchDates(TOMORROW)).toEqual([TODAY, TOMORROW, DAY_AFTER_TOMORROW]);
  });

  test('to a recipe that is already cooked makes no leftover of it', async () => {
    const plan = await createBatchPlan();
    const beanStew = await plan.createStew('beans');
    await plan.swapMeal(TODAY, 'lunch', beanStew).expect(200);
    await plan.markEaten(beanStew);

    await plan.swapMeal(TOMORROW, 'dinner', beanStew).expect(200);

    expect(await plan.listBatchDates(TOMORROW)).toEqual([TOMORROW]);
  });
});

describe('a meal adjustment', () => {
  test('keeps the newer of two writes', async () => {
    const plan = await createBatchPlan();
    await plan.adjustMeal(TODAY, 'lunch', { status: 'skipped' });

    const { body } = await plan.adjustMeal(TODAY, 'lunch', {
      status: 'eating_out',
      updatedAt: `${TODAY}T10:00:00Z`,
    });

    expect(body.status).toBe('skipped');
  });

  test('outlasts a new publication of the slot', async () => {
    const plan = await createBatchPlan();
    await plan.adjustMeal(TODAY, 'lunch', { status: 'eating_out' });

    await plan.publishMeal(await plan.createStew('beans'));

    expect((await plan.getMeal(TODAY)).status).toBe('eating_out');
  });

  test('applies reducedServings only to the recipe that it names', async () => {
    const plan = await createBatchPlan();
    await plan.adjustMeal(TODAY, 'lunch', { reducedServings: 0.75 });
    expect((await plan.getMeal(TODAY)).reducedServings).toBe(0.75);

    await plan.swapMeal(TODAY, 'lunch', await plan.createStew('beans')).expect(200);

    expect((await plan.getMeal(TODAY)).reducedServings).toBeNull();
  });

  test('is offered no smaller portion in pregnancy', async () => {
    const plan = await createBatchPlan();

    await plan.updateIntake({ lifeStage: 'pregnant' });

    const { servings, minServings } = await plan.getMeal(TODAY);
    expect(minServings).toBe(servings);
  });
});
