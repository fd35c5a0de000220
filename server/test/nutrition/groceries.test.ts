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

describe('queued grocery writes', () => {
  test('an older uncheck loses to a newer check', async () => {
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
