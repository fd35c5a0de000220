import { randomUUID } from 'node:crypto';
import { macroTargets } from '../../src/db/schema/macroTargets.js';
import { TODAY } from '../support/fakeClock.js';

export const TOMORROW = '2027-01-12';
const MACROS_500_KCAL = { proteinG: 40, carbsG: 40, fatG: 20 };

export function createIngredient(name, quantity = 100, unit = 'g') {
  return { name, quantity, unit, aisle: 'other', macrosPerUnit: null };
}

export function createRecipeInput(overrides = {}) {
  return {
    title: `Recipe ${randomUUID()}`,
    slots: ['lunch'],
    prepMinutes: 10,
    ingredients: [createIngredient('millet')],
    steps: ['Cook it.'],
    exclusionTags: [],
    typedMacros: MACROS_500_KCAL,
    ...overrides,
  };
}

/** A coach, one of her members with a 1,659 kcal target, and shortcuts for arranging a plan. */
export async function createMemberWithTarget({ createCoachedMember, db }, memberOptions = {}) {
  const { coach, member, path } = await createCoachedMember(memberOptions);
  const target = { kcal: 1659, proteinG: 140, carbsG: 171, fatG: 46 };
  await db.insert(macroTargets).values({ ...target, memberId: member.id, effectiveFrom: '2027-01-01' });

  const createRecipe = async (overrides = {}) =>
    (await coach.api.put(`/recipes/${randomUUID()}`).send(createRecipeInput(overrides)).expect(200)).body;
  const draftMeal = (recipe, { date = TODAY, slot = 'lunch', servings = 1 } = {}) =>
    coach.api.put(`${path}/meal-plan/draft/${date}/${slot}`).send({ recipeId: recipe.id, servings });
  const publishWeek = () => coach.api.post(`${path}/meal-plan/publication`).send({ from: TODAY });
  const getDay = async (date = TODAY) =>
    (await member.api.get(`${path}/days`).query({ from: date, to: date })).body[0];

  return {
    coach,
    member,
    path,
    createRecipe,
    draftMeal,
    publishWeek,
    getDay,
    async publishMeal(recipe, placement = {}) {
      await draftMeal(recipe, placement).expect(204);
      await publishWeek().expect(204);
    },
    markEaten: (recipe, overrides = {}) =>
      member.api.put(`${path}/eaten-meals/${TODAY}/lunch`).send({
        name: recipe.title,
        recipeId: recipe.id,
        servings: 1,
        ...MACROS_500_KCAL,
        isDeleted: false,
        updatedAt: `${TODAY}T11:00:00Z`,
        ...overrides,
      }),
  };
}
