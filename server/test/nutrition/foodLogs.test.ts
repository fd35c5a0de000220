import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { foodLogs } from '../../src/db/schema/nutrition.js';
import { addLocalDays } from '../../src/domain/dates.js';
import { getFoodMeans } from '../../src/services/coaching/checkInForm.js';
import { TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';
import { createIngredient, createMemberWithTarget, createRecipeInput } from './fixtures.js';

const server = await startTestServer();

function saveFoodLog({ member, path }, { id = randomUUID(), ...overrides } = {}) {
  return member.api.put(`${path}/food-logs/${id}`).send({
    date: TODAY,
    name: 'Toast',
    grams: 60,
    proteinG: 20,
    carbsG: 30,
    fatG: 10,
    isDeleted: false,
    updatedAt: `${TODAY}T09:00:00Z`,
    ...overrides,
  });
}

describe('saveFoodLog', () => {
  test('stores one row when the same request arrives twice', async () => {
    const plan = await createMemberWithTarget(server);
    const id = randomUUID();

    await saveFoodLog(plan, { id });
    await saveFoodLog(plan, { id });

    expect((await plan.getDay()).foodLogs).toHaveLength(1);
  });

  test('stores two rows when the same food is logged twice', async () => {
    const plan = await createMemberWithTarget(server);

    await saveFoodLog(plan);
    await saveFoodLog(plan);

    expect((await plan.getDay()).foodLogs).toHaveLength(2);
  });

  test('stores the slot, household amount, fiber and calories without macros', async () => {
    const plan = await createMemberWithTarget(server);
    const fields = { slot: 'lunch', quantity: 2, unit: 'slice', fiberG: 4, kcalWithoutMacros: 120 };

    await saveFoodLog(plan, fields);

    expect((await plan.getDay()).foodLogs).toMatchObject([fields]);
  });

  test('accepts the request body of version 1, with an unknown slot and fiber', async () => {
    const { body } = await saveFoodLog(await createMemberWithTarget(server));

    expect(body).toMatchObject({ slot: null, fiberG: null, kcalWithoutMacros: 0 });
  });

  test.each([
    [9, undefined],
    [10, 'log_date_in_future'],
  ])('answers a log %i days ahead with the problem code %s', async (dayCount, expectedCode) => {
    const plan = await createMemberWithTarget(server);

    const { body } = await saveFoodLog(plan, { date: addLocalDays(TODAY, dayCount) });

    expect(body.code).toBe(expectedCode);
  });

  test('refuses an unknown recipeId', async () => {
    const { body } = await saveFoodLog(await createMemberWithTarget(server), { recipeId: randomUUID() });

    expect(body.code).toBe('not_found');
  });

  test('refuses 500 g of macros in a 50 g food', async () => {
    const plan = await createMemberWithTarget(server);

    const { body } = await saveFoodLog(plan, { grams: 50, proteinG: 200, carbsG: 200, fatG: 100 });

    expect(body.code).toBe('macros_exceed_weight');
  });

  test('accepts 14 g of fat in 13.5 g of oil, as labels round it', async () => {
    const plan = await createMemberWithTarget(server);

    const { status } = await saveFoodLog(plan, { grams: 13.5, proteinG: 0, carbsG: 0, fatG: 14 });

    expect(status).toBe(200);
  });

  describe('on a day with 500 logs', () => {
    async function createFullDay() {
      const plan = await createMemberWithTarget(server);
      const { body: log } = await saveFoodLog(plan);
      const row = { ...log, memberId: plan.member.id, updatedAt: new Date(log.updatedAt) };
      await server.db
        .insert(foodLogs)
        .values(Array.from({ length: 499 }, () => ({ ...row, id: randomUUID() })));
      return { plan, id: log.id };
    }

    test('refuses another log', async () => {
      const { plan } = await createFullDay();

      expect((await saveFoodLog(plan)).body.code).toBe('limit_reached');
    });

    test('accepts an edit of one of them', async () => {
      const { plan, id } = await createFullDay();

      expect((await saveFoodLog(plan, { id, name: 'Edited' })).body.name).toBe('Edited');
    });

    test('accepts the removal of a log that never arrived', async () => {
      const { plan } = await createFullDay();

      expect((await saveFoodLog(plan, { isDeleted: true })).body.isDeleted).toBe(true);
    });
  });

  test('answers with the values that it stored', async () => {
    const plan = await createMemberWithTarget(server);

    const { body } = await saveFoodLog(plan, { grams: 60.1 + 0.2, slot: 'lunch', fiberG: 1e-7 });

    expect((await plan.getDay()).foodLogs).toEqual([{ ...body, pictureId: null }]);
  });

  test('keeps a deletion when an older edit arrives after it', async () => {
    const plan = await createMemberWithTarget(server);
    const id = randomUUID();
    await saveFoodLog(plan, { id, isDeleted: true, updatedAt: `${TODAY}T10:00:00Z` });

    const { body } = await saveFoodLog(plan, { id, name: 'Edited' });

    expect(body).toMatchObject({ name: 'Toast', isDeleted: true });
  });

  test('leaves the snapshot of an eaten meal unchanged', async () => {
    const plan = await createMemberWithTarget(server);
    const { body: snapshot } = await plan.markEaten(await plan.createRecipe());

    const { body } = await saveFoodLog(plan, { id: snapshot.id, updatedAt: `${TODAY}T11:30:00Z` });

    expect(body).toEqual(snapshot);
  });
});

describe('figures', () => {
  test('count a day with a calories-only log toward meanKcal and not meanProteinG', async () => {
    const plan = await createMemberWithTarget(server);
    const dates = [addLocalDays(TODAY, -2), addLocalDays(TODAY, -1)];
    await saveFoodLog(plan, { date: dates[0] });
    await saveFoodLog(plan, { date: dates[1], proteinG: 0, carbsG: 0, fatG: 0, kcalWithoutMacros: 710 });

    const means = await getFoodMeans(server.context, plan.member.id, TODAY, dates);

    expect(means).toEqual({ meanKcal: 500, meanProteinG: 20 });
  });

  test("omit food that was logged days ahead from the roster's latest log", async () => {
    const plan = await createMemberWithTarget(server);
    const updatedAt = `${addLocalDays(TODAY, -4)}T09:00:00Z`;
    await saveFoodLog(plan, { name: 'Eaten', date: addLocalDays(TODAY, -4), updatedAt });
    await saveFoodLog(plan, { name: 'Logged ahead', date: TODAY, updatedAt });

    const { body } = await plan.coach.api.get('/roster');

    expect(body).toMatchObject([{ latestLog: { name: 'Eaten', daysAgo: 4 } }]);
  });
});

describe('saveEatenMeal', () => {
  test('writes one snapshot however often the meal is marked', async () => {
    const plan = await createMemberWithTarget(server);
    const recipe = await plan.createRecipe();

    await plan.markEaten(recipe);
    await plan.markEaten(recipe, { updatedAt: `${TODAY}T11:05:00Z` });

    expect((await plan.getDay()).foodLogs).toMatchObject([
      { name: recipe.title, plannedSlot: 'lunch', proteinG: 40 },
    ]);
  });

  test('stores the fiberG that the planned meal states', async () => {
    const plan = await createMemberWithTarget(server);
    const recipe = await plan.createRecipe({ ingredients: [createIngredient('chia seeds', 50)] });
    await plan.publishMeal(recipe, { servings: 2 });
    const [{ fiberG }] = (await plan.getDay()).meals;

    await plan.markEaten(recipe, { fiberG });

    expect((await plan.getDay()).foodLogs).toMatchObject([{ fiberG: 34.4 }]);
  });

  test('removes the snapshot when the meal is unmarked', async () => {
    const plan = await createMemberWithTarget(server);
    const recipe = await plan.createRecipe();
    await plan.markEaten(recipe);

    await plan.markEaten(recipe, { isDeleted: true, updatedAt: `${TODAY}T11:05:00Z` });

    expect((await plan.getDay()).foodLogs).toEqual([]);
  });

  test('ignores an unmark that is older than the mark', async () => {
    const plan = await createMemberWithTarget(server);
    const recipe = await plan.createRecipe();
    await plan.markEaten(recipe);

    const { body } = await plan.markEaten(recipe, { isDeleted: true, updatedAt: `${TODAY}T10:00:00Z` });

    expect(body.isDeleted).toBe(false);
  });

  test('keeps the snapshot when the recipe is edited later', async () => {
    const plan = await createMemberWithTarget(server);
    const recipe = await plan.createRecipe();
    await plan.publishMeal(recipe);
    await plan.markEaten(recipe);

    await plan.coach.api
      .put(`/recipes/${recipe.id}`)
      .send(
        createRecipeInput({ version: recipe.version, servingMacros: { proteinG: 1, carbsG: 1, fatG: 1 } }),
      )
      .expect(200);

    expect((await plan.getDay()).foodLogs).toMatchObject([{ name: recipe.title, proteinG: 40 }]);
  });

  test('refuses an unknown recipe', async () => {
    const plan = await createMemberWithTarget(server);

    const { body } = await plan.markEaten({ id: randomUUID(), title: 'Unknown' });

    expect(body.code).toBe('not_found');
  });
});

describe('listRecentFoods', () => {
  test('lists the latest portion of each food once, most recent first', async () => {
    const plan = await createMemberWithTarget(server);
    await saveFoodLog(plan, { name: 'Toast', grams: 30, updatedAt: `${TODAY}T07:00:00Z` });
    await saveFoodLog(plan, { name: 'Latte', updatedAt: `${TODAY}T08:00:00Z` });
    await saveFoodLog(plan, { name: 'toast', grams: 90 });

    const { body } = await plan.member.api.get(`${plan.path}/recent-foods`);

    expect(body).toMatchObject([{ name: 'toast', grams: 90 }, { name: 'Latte' }]);
  });

  test('omits deleted logs and planned meals', async () => {
    const plan = await createMemberWithTarget(server);
    await saveFoodLog(plan, { isDeleted: true });
    await plan.markEaten(await plan.createRecipe());

    const { body } = await plan.member.api.get(`${plan.path}/recent-foods`);

    expect(body).toEqual([]);
  });
});
