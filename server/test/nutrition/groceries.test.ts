import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';
import { createMemberWithTarget, createIngredient, TOMORROW } from './fixtures.js';

const server = await startTestServer();

/** Two eggs at lunch on each of three days, and a list generated from them. */
async function createEggList() {
  const plan = await createMemberWithTarget(server);
  const recipe = await plan.createRecipe({ ingredients: [createIngredient('eggs', 2, 'piece')] });
  for (const date of [TODAY, TOMORROW, '2027-01-13']) await plan.draftMeal(recipe, { date });
  await plan.publishWeek();

  const { api } = plan.member;
  const listPath = `${plan.path}/grocery-list`;
  const updatedAt = `${TODAY}T10:00:00Z`;
  const generateList = (range = {}) => api.put(listPath).send({ from: TODAY, to: '2027-01-13', ...range });
  await generateList();
  return {
    ...plan,
    recipe,
    generateList,
    getList: async () => (await api.get(listPath)).body,
    checkEggs: (overrides = {}) =>
      api
        .put(`${listPath}/checks`)
        .send({ name: 'Eggs ', unit: 'piece', isChecked: true, updatedAt, ...overrides }),
    saveItem: (overrides = {}, id = randomUUID()) =>
      api
        .put(`${listPath}/items/${id}`)
        .send({ name: 'Tea', isChecked: false, isDeleted: false, updatedAt, ...overrides }),
    uncheckAll: (time) => api.post(`${listPath}/resets`).send({ updatedAt: `${TODAY}T${time}:00Z` }),
  };
}

describe('generateGroceryList', () => {
  test('sums the meals in the range', async () => {
    const { generateList } = await createEggList();

    const { body } = await generateList({ to: TOMORROW });

    expect(body.generatedItems).toMatchObject([{ name: 'eggs', quantity: 4, isChecked: false }]);
  });

  test('ignores unpublished meals', async () => {
    const { createRecipe, draftMeal, generateList } = await createEggList();
    await draftMeal(await createRecipe());

    const { body } = await generateList();

    expect(body.generatedItems).toMatchObject([{ name: 'eggs', quantity: 6 }]);
  });

  test('keeps manual items and the checks of matching items', async () => {
    const { checkEggs, saveItem, generateList } = await createEggList();
    await checkEggs();
    await saveItem();

    const { body } = await generateList({ to: TOMORROW });

    expect(body).toMatchObject({ generatedItems: [{ isChecked: true }], manualItems: [{ name: 'Tea' }] });
  });

  test('drops the check of an item that left the list', async () => {
    const { checkEggs, generateList } = await createEggList();
    await checkEggs();
    await generateList({ from: '2027-02-01', to: '2027-02-01' });

    const { body } = await generateList();

    expect(body.generatedItems).toMatchObject([{ isChecked: false }]);
  });

  test('starts a wholly new range unchecked', async () => {
    const { recipe, publishMeal, checkEggs, generateList } = await createEggList();
    await publishMeal(recipe, { date: '2027-01-14' });
    await checkEggs();

    const { body } = await generateList({ from: '2027-01-14', to: '2027-01-16' });

    expect(body.generatedItems).toMatchObject([{ name: 'eggs', isChecked: false }]);
  });

  test('returns the added quantity of a checked item', async () => {
    const { recipe, publishMeal, checkEggs, generateList } = await createEggList();
    await checkEggs();
    await publishMeal(recipe, { servings: 2 });

    const { body } = await generateList();

    expect(body.generatedItems).toMatchObject([{ quantity: 8, isChecked: true, missingQuantity: 2 }]);
  });

  test('deducts what earlier days used from a check', async () => {
    const { recipe, publishMeal, checkEggs, generateList } = await createEggList();
    await checkEggs();
    await publishMeal(recipe, { date: '2027-01-14' });

    const { body } = await generateList({ from: TOMORROW, to: '2027-01-14' });

    expect(body.generatedItems).toMatchObject([{ quantity: 6, isChecked: true, missingQuantity: 2 }]);
  });

  test('refuses more than 7 days', async () => {
    const { generateList } = await createEggList();

    expect((await generateList({ to: '2027-01-18' })).body.code).toBe('invalid_request');
  });
});

describe('getGroceryList', () => {
  test('is current after generation', async () => {
    const { getList } = await createEggList();

    expect((await getList()).isOutdated).toBe(false);
  });

  test('is outdated after the plan changes', async () => {
    const { createRecipe, publishMeal, getList } = await createEggList();

    await publishMeal(await createRecipe());

    expect((await getList()).isOutdated).toBe(true);
  });
});

describe('a flagged meal without a swap', () => {
  async function createShrimpList() {
    const list = await createEggList();
    const ingredients = [createIngredient('peeled shrimp')];
    await list.publishMeal(await list.createRecipe({ slots: ['snack'], ingredients }), { slot: 'snack' });
    await list.generateList();
    await list.updateIntake({ exclusions: ['shellfish'] });
    return list;
  }

  test('is left off a new list', async () => {
    const { generateList } = await createShrimpList();

    expect((await generateList()).body).toMatchObject({
      generatedItems: [{ name: 'eggs' }],
      flaggedMealCount: 1,
    });
  });

  test('leaves a list that was generated before the exclusion', async () => {
    const { getList } = await createShrimpList();

    expect((await getList()).generatedItems).toMatchObject([{ name: 'eggs' }]);
  });
});

describe('queued grocery writes', () => {
  test('a check made on an earlier range does not check the new list', async () => {
    const { checkEggs, getList } = await createEggList();

    await checkEggs({ purchase: { quantity: 6, range: { from: '2027-01-04', to: '2027-01-10' } } });

    expect((await getList()).generatedItems).toMatchObject([{ isChecked: false }]);
  });

  test('an older uncheck does not overwrite a newer check', async () => {
    const { checkEggs, getList } = await createEggList();
    await checkEggs();

    await checkEggs({ isChecked: false, updatedAt: `${TODAY}T09:00:00Z` });

    expect((await getList()).generatedItems).toMatchObject([{ isChecked: true }]);
  });

  test('a deleted manual item leaves the list', async () => {
    const { saveItem, getList } = await createEggList();
    const id = randomUUID();
    await saveItem({}, id);

    await saveItem({ isDeleted: true }, id);

    expect((await getList()).manualItems).toEqual([]);
  });

  test('uncheck all clears generated and manual items', async () => {
    const { checkEggs, saveItem, uncheckAll, getList } = await createEggList();
    await checkEggs();
    await saveItem({ isChecked: true });

    await uncheckAll('11:00');

    expect(await getList()).toMatchObject({
      generatedItems: [{ isChecked: false }],
      manualItems: [{ isChecked: false }],
    });
  });

  test('uncheck all keeps a check made after it', async () => {
    const { checkEggs, uncheckAll, getList } = await createEggList();
    await checkEggs();

    await uncheckAll('09:00');

    expect((await getList()).generatedItems).toMatchObject([{ isChecked: true }]);
  });
});
