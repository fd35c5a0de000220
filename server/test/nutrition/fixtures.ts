import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { macroTargets } from '../../src/db/schema/macroTargets.js';
import { TODAY } from '../support/fakeClock.js';
import { saveIntake } from '../support/intakes.js';

export const TOMORROW = '2027-01-12';
const MACROS_500_KCAL = { proteinG: 40, carbsG: 40, fatG: 20 };

export function createIngredient(name, quantity = 100, unit = 'g') {
  return { name, quantity, unit, aisle: 'other', macrosPerUnit: null, exclusionTags: [] };
}

/** `servingMacros` become the first ingredient's own values. With null, `ingredients` stay as given. */
export function createRecipeInput({
  servingMacros = MACROS_500_KCAL,
  ingredients = [createIngredient('millet')],
  ...overrides
} = {}) {
  const [first, ...others] = ingredients;
  const divideMacros = () =>
    Object.fromEntries(
      Object.entries(servingMacros).map(([macro, grams]) => [macro, grams / first.quantity]),
    );
  return {
    title: `Recipe ${randomUUID()}`,
    slots: ['lunch'],
    prepMinutes: 10,
    ingredients: servingMacros ? [{ ...first, macrosPerUnit: divideMacros() }, ...others] : ingredients,
    steps: ['Cook it.'],
    exclusionTags: [],
    ...overrides,
  };
}

/** A coach, an assigned member with a 1,659 kcal target, and shortcuts for arranging a plan. */
export async function createMemberWithTarget({ createCoachedMember, db }, memberOptions = {}) {
  const { coach, member, path } = await createCoachedMember(memberOptions);
  const target = { kcal: 1659, proteinG: 140, carbsG: 171, fatG: 46 };
  await db.insert(macroTargets).values({ ...target, memberId: member.id, effectiveFrom: '2027-01-01' });

  const createRecipe = async (overrides = {}) =>
    (await coach.api.put(`/recipes/${randomUUID()}`).send(createRecipeInput(overrides)).expect(200)).body;
  const editRecipe = async (recipe, overrides) => {
    const { version, title, slots } = (await coach.api.get(`/recipes/${recipe.id}`)).body;
    const input = createRecipeInput({ version, title, slots, ...overrides });
    return (await coach.api.put(`/recipes/${recipe.id}`).send(input).expect(200)).body;
  };
  const getWeek = async (from = TODAY) => (await coach.api.get(`${path}/meal-plan`).query({ from })).body;
  const getDraftVersion = async () => (await getWeek()).draft?.version;
  const getMealVersion = async (date, slot) =>
    (await getWeek(date)).days[0].meals.find((meal) => meal.slot === slot)?.version;
  const draftMeal = async (recipe, { date = TODAY, slot = 'lunch', servings = 1 } = {}) =>
    coach.api
      .put(`${path}/meal-plan/draft/${date}/${slot}`)
      .send({ recipeId: recipe.id, servings, version: await getMealVersion(date, slot) });
  const publishWeek = async () => {
    const { draft } = await getWeek();
    const confirmedReplacementCount = draft?.groceryImpact?.replacedMealCount;
    return coach.api
      .post(`${path}/meal-plan/publication`)
      .send({ version: draft?.version, confirmedReplacementCount });
  };
  const getDay = async (date = TODAY) =>
    (await member.api.get(`${path}/days`).query({ from: date, to: date })).body[0];

  return {
    coach,
    member,
    path,
    createRecipe,
    editRecipe,
    getWeek,
    getDraftVersion,
    getMealVersion,
    draftMeal,
    publishWeek,
    getDay,
    async publishMeal(recipe, placement = {}) {
      expect((await draftMeal(recipe, placement)).status).toBe(204);
      expect((await publishWeek()).status).toBe(204);
    },
    updateIntake: (answers) => saveIntake(member, answers),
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
