import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { foodLogs } from '../../src/db/schema/nutrition.js';
import { TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';
import { createMemberWithTarget, createRecipeInput } from './fixtures.js';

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

  test('refuses the 501st log of a day', async () => {
    const plan = await createMemberWithTarget(server);
    const { body: log } = await saveFoodLog(plan);
    const row = { ...log, memberId: plan.member.id, updatedAt: new Date(log.updatedAt) };
    await server.db
      .insert(foodLogs)
      .values(Array.from({ length: 499 }, () => ({ ...row, id: randomUUID() })));

    expect((await saveFoodLog(plan)).body.code).toBe('limit_reached');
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
