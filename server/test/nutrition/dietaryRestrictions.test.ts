import { describe, expect, test } from 'vitest';
import { TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';
import { createIngredient, createMemberWithTarget } from './fixtures.js';

const server = await startTestServer();
const lead = await server.createStaff('lead');
await lead.api.post('/starter-recipes').expect(200);

describe('matchDislikes', async () => {
  const member = await server.createMember({ status: 'onboarding', intake: null });
  const matchDislike = async (entry, { api } = member) =>
    (await api.post('/dislike-matches').send({ entries: [entry] })).body[0].foods;

  test.each([
    ['seafood', ['canned tuna', 'cod fillet', 'peeled shrimp', 'salmon fillet', 'smoked salmon']],
    ['prawns', ['peeled shrimp']],
    ['mushrooms and olives', ['mushrooms', 'olives']],
    ['no red meat', ['beef sirloin steak', 'extra-lean ground beef', 'lean ham', 'pork tenderloin']],
  ])('lists the ingredients that "%s" excludes', async (entry, expectedNames) => {
    expect((await matchDislike(entry)).flatMap(({ ingredientNames }) => ingredientNames)).toEqual(
      expectedNames,
    );
  });

  test('reports each food of a list separately', async () => {
    expect(await matchDislike('okra/xyzzy')).toEqual([
      { name: 'okra', isRecognized: true, ingredientNames: [], recipeCount: 0 },
      { name: 'xyzzy', isRecognized: false, ingredientNames: [], recipeCount: 0 },
    ]);
  });

  test('returns the same matches to staff', async () => {
    expect(await matchDislike('nuts', lead)).toEqual(await matchDislike('nuts'));
  });
});

describe('for a pregnant member', () => {
  const createPlan = () => createMemberWithTarget(server, { intake: { lifeStage: 'pregnant' } });

  test('offers no smoked salmon or deli meat', async () => {
    const { coach, path } = await createPlan();

    const { body } = await coach.api.get(`${path}/meal-plan/draft/${TODAY}/snack/options`).expect(200);

    expect(JSON.stringify(body)).not.toMatch(/smoked salmon|sliced turkey/);
  });

  test.each([
    ['a USDA ingredient', { ingredients: [createIngredient('Fish, swordfish, raw')] }],
    ['its method', { steps: ['Fry the egg and leave the yolk runny.'] }],
    ["its author's mark", { isUnsafeInPregnancy: true }],
  ])('refuses a staff recipe because of %s', async (_description, overrides) => {
    const plan = await createPlan();

    const { body } = await plan.draftMeal(await plan.createRecipe(overrides));

    expect(body.code).toBe('recipe_not_allowed');
  });
});
