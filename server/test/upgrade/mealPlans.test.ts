import { expect, test } from 'vitest';
import { findBatch } from '../../src/domain/nutrition/batches.js';
import { getMember } from '../../src/services/members.js';
import { listDraftChanges } from '../../src/services/nutrition/mealDraftChanges.js';
import { listPlannedMeals } from '../../src/services/nutrition/plannedMeals.js';
import { startUpgradedServer } from './upgradedServer.js';

const DATE = '2027-02-01';
const RECIPE_ID = '00000000-0000-4000-8000-000000000001';
const INGREDIENT = { name: 'satay sauce', quantity: 100, unit: 'g', aisle: 'other', macrosPerUnit: null };

/** A recipe that was edited from 388 to 648 kcal after its lunch was eaten, with a dinner and a draft. */
const { context, signInDemoUser } = await startUpgradedServer((client) =>
  client.query(`
    create temporary view maya as select id from users where email = 'maya@example.com';
    update intakes set exclusions = '{peanut}' where member_id = (table maya);
    insert into recipes (id, title, slots, ingredients, steps, exclusion_tags, protein_g, carbs_g, fat_g, has_typed_macros)
      values ('${RECIPE_ID}', 'Satay', '{lunch}', '${JSON.stringify([INGREDIENT])}', '{}', '{peanut}', 0, 162, 0, true);
    insert into meal_plan_entries (member_id, date, slot, recipe_id, servings, planned_kcal, is_flagged)
      values ((table maya), '${DATE}', 'lunch', '${RECIPE_ID}', 1, 388, false),
        ((table maya), '${DATE}', 'dinner', '${RECIPE_ID}', 1, 648, true);
    insert into food_logs (member_id, id, date, name, protein_g, carbs_g, fat_g, planned_slot, recipe_id, servings, is_deleted, updated_at)
      values ((table maya), gen_random_uuid(), '${DATE}', 'Satay', 0, 97, 0, 'lunch', '${RECIPE_ID}', 1, false, now());
    insert into meal_plan_drafts (member_id, date, slot, recipe_id, servings)
      values ((table maya), '${DATE}', 'dinner', '${RECIPE_ID}', 1.25), ((table maya), '${DATE}', 'snack', null, null);
  `),
);
const maya = await signInDemoUser('maya');
const listMeals = () => listPlannedMeals(context, maya.id, { from: DATE, to: DATE });

test('flags each conflict, whatever version 1 stored', async () => {
  expect(await listMeals()).toMatchObject([{ isFlagged: true }, { isFlagged: true }]);
});

test("gives an eaten meal its log's macros, and an uneaten meal its recipe's", async () => {
  expect(await listMeals()).toMatchObject([{ carbsG: 97 }, { carbsG: 162 }]);
});

test('keeps a draft with its portions and removals', async () => {
  const changes = await listDraftChanges(context, await getMember(context, maya.id));

  expect(changes.filter(({ date }) => date === DATE)).toMatchObject([
    { slot: 'dinner', meal: { servings: 1.25 }, replacedSwapTitle: null },
    { slot: 'snack', meal: null },
  ]);
});

test('makes no leftovers of an earlier plan, even when its recipe keeps', async () => {
  const batches = (await listMeals()).map((meal) => findBatch({ ...meal, keepsDays: 3 }));

  expect(batches).toMatchObject([[{ slot: 'lunch', dinerCount: 1 }], [{ slot: 'dinner', dinerCount: 1 }]]);
});
