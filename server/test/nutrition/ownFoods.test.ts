import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ownFoods } from '../../src/db/schema/ownFoods.js';
import { TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';
import { createMemberWithTarget } from './fixtures.js';

const server = await startTestServer();

const BAR = { name: 'Protein bar', grams: 60, quantity: 1, unit: 'bar', proteinG: 20, carbsG: 22, fatG: 8 };

function saveOwnFood({ member, path }, { id = randomUUID(), ...overrides } = {}) {
  return member.api.put(`${path}/own-foods/${id}`).send({
    kind: 'food',
    name: BAR.name,
    items: [BAR],
    portions: [],
    cookedGrams: null,
    servingCount: null,
    barcode: null,
    isStarred: false,
    isDeleted: false,
    updatedAt: `${TODAY}T09:00:00Z`,
    ...overrides,
  });
}

const listOwnFoods = async ({ member, path }) => (await member.api.get(`${path}/own-foods`)).body;

test('stores one row when the same request arrives twice', async () => {
  const plan = await createMemberWithTarget(server);
  const food = { id: randomUUID(), barcode: '012345678905' };

  await saveOwnFood(plan, food);
  await saveOwnFood(plan, food);

  expect(await listOwnFoods(plan)).toMatchObject([{ ...food, items: [BAR] }]);
});

test('keeps a deletion when an older edit arrives after it', async () => {
  const plan = await createMemberWithTarget(server);
  const id = randomUUID();
  await saveOwnFood(plan, { id, isDeleted: true, updatedAt: `${TODAY}T10:00:00Z` });

  await saveOwnFood(plan, { id, name: 'Edited' });

  expect(await listOwnFoods(plan)).toEqual([]);
});

test("leaves another member's food with the same id unchanged", async () => {
  const [plan, otherPlan] = [await createMemberWithTarget(server), await createMemberWithTarget(server)];
  const id = randomUUID();
  await saveOwnFood(plan, { id });

  await saveOwnFood(otherPlan, { id, name: 'Other', updatedAt: `${TODAY}T10:00:00Z` });

  expect(await listOwnFoods(plan)).toMatchObject([{ name: BAR.name }]);
});

test.each([
  ['a food with 2 items', { items: [BAR, BAR] }],
  ['a recipe without cookedGrams or servingCount', { kind: 'recipe' }],
  ['a barcode with letters', { barcode: 'ABCDEFGH' }],
])('refuses %s', async (_description, fields) => {
  const { body } = await saveOwnFood(await createMemberWithTarget(server), fields);

  expect(body.code).toBe('invalid_request');
});

test('refuses an item whose macros exceed its weight', async () => {
  const { body } = await saveOwnFood(await createMemberWithTarget(server), {
    items: [{ ...BAR, grams: 10 }],
  });

  expect(body.code).toBe('macros_exceed_weight');
});

test('refuses the 101st meal', async () => {
  const plan = await createMemberWithTarget(server);
  const { body: meal } = await saveOwnFood(plan, { kind: 'meal' });
  const row = { ...meal, memberId: plan.member.id, updatedAt: new Date(meal.updatedAt) };
  await server.db.insert(ownFoods).values(Array.from({ length: 99 }, () => ({ ...row, id: randomUUID() })));

  expect((await saveOwnFood(plan, { kind: 'meal' })).body.code).toBe('limit_reached');
});
