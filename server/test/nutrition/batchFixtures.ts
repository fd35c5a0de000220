import { addLocalDays } from '../../src/domain/dates.js';
import { findBatch } from '../../src/domain/nutrition/batches.js';
import { TODAY } from '../support/fakeClock.js';
import { createIngredient, createMemberWithTarget, TOMORROW } from './fixtures.js';

export const DAY_AFTER_TOMORROW = addLocalDays(TODAY, 2);
const UPDATED_AT = `${TODAY}T11:00:00Z`;
const STEW_FIELDS = { slots: ['lunch', 'dinner'], keepsDays: 2 };

export function createBatchFixtures(server) {
  /** A stew of 100 g of lentils per serving: lunch today, dinner tomorrow and lunch the day after. */
  async function createBatchPlan() {
    const plan = await createMemberWithTarget(server);
    const { member, path } = plan;
    const createStew = (name, overrides) =>
      plan.createRecipe({ ...STEW_FIELDS, ingredients: [createIngredient(name)], ...overrides });
    const stew = await createStew('lentils');
    await plan.draftMeal(stew);
    await plan.draftMeal(stew, { date: TOMORROW, slot: 'dinner' });
    await plan.publishMeal(stew, { date: DAY_AFTER_TOMORROW });

    const getMeal = async (date) => (await plan.getDay(date)).meals[0];
    const toQuantities = ({ body }) =>
      Object.fromEntries(body.generatedItems.map(({ name, quantity }) => [name, quantity]));
    return {
      ...plan,
      stew,
      createStew,
      getMeal,
      listBatchDates: async (date) => findBatch(await getMeal(date)).map((meal) => meal.date),
      adjustMeal: (date, slot, fields) =>
        member.api
          .put(`${path}/meals/${date}/${slot}/adjustment`)
          .send({
            status: 'planned',
            recipeId: stew.id,
            reducedServings: null,
            updatedAt: UPDATED_AT,
            ...fields,
          })
          .expect(200),
      swapMeal: (date, slot, recipe, fields) =>
        member.api.put(`${path}/meals/${date}/${slot}`).send({ recipeId: recipe.id, servings: 1, ...fields }),
      setHouseholdSize: (householdSize) =>
        member.api.patch(`${path}/cooking-preferences`).send({ householdSize }).expect(200),
      generateGroceries: async (from = TODAY, to = DAY_AFTER_TOMORROW) =>
        toQuantities(await member.api.put(`${path}/grocery-list`).send({ from, to })),
      getGroceries: async () => toQuantities(await member.api.get(`${path}/grocery-list`)),
    };
  }

  return { createBatchPlan };
}
