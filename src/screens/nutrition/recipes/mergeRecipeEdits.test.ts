import { mergeRecipeEdits } from './mergeRecipeEdits';

const SAUCE = {
  name: 'sauce',
  quantity: 20,
  unit: 'g',
  aisle: 'other',
  macrosPerUnit: null,
  exclusionTags: [],
};
const RICE = { ...SAUCE, name: 'rice' };
const PEANUT_SAUCE = { ...SAUCE, exclusionTags: ['peanut'] };
const base = { ingredients: [SAUCE, RICE], exclusionTags: [] };
const latestWithPeanutSauce = { ingredients: [PEANUT_SAUCE, RICE], exclusionTags: ['peanut'] };

test('keeps both tags and the edited quantity when both saves changed one ingredient', () => {
  const edited = { ...base, ingredients: [{ ...SAUCE, quantity: 30, exclusionTags: ['soy'] }, RICE] };

  expect(mergeRecipeEdits({ base, edited, latest: latestWithPeanutSauce })).toEqual({
    ingredients: [{ ...SAUCE, quantity: 30, exclusionTags: ['peanut', 'soy'] }, RICE],
    exclusionTags: [],
  });
});

test("keeps the other save's tag when its ingredient was renamed", () => {
  const edited = { ...base, ingredients: [{ ...SAUCE, name: 'dressing' }, RICE] };

  expect(mergeRecipeEdits({ base, edited, latest: latestWithPeanutSauce }).exclusionTags).toEqual(['peanut']);
});

test('keeps the additional tags of both saves', () => {
  const edited = { ...base, exclusionTags: ['soy'] };
  const latest = { ...base, exclusionTags: ['peanut'] };

  expect(mergeRecipeEdits({ base, edited, latest }).exclusionTags).toEqual(['peanut', 'soy']);
});

test('applies the added and removed ingredients of both saves', () => {
  const edited = { ...base, ingredients: [SAUCE, { ...RICE, name: 'quinoa' }] };
  const latest = { ...base, ingredients: [RICE, { ...SAUCE, name: 'lime' }] };

  const { ingredients } = mergeRecipeEdits({ base, edited, latest });

  expect(ingredients.map(({ name }) => name)).toEqual(['quinoa', 'lime']);
});
