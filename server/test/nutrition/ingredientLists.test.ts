import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.js';

const { createStaff } = await startTestServer();
const { api } = await createStaff('coach');

const readList = async (text) => (await api.post('/ingredient-lists').send({ text })).body;
const summarizeRow = ({ food, quantity }) => `${quantity} ${food?.unit} ${food?.name}`;
const readSummaries = async (text) => (await readList(text)).rows.map(summarizeRow);

test.each([
  ['1/2 cup oats', '41 g gluten-free oats'],
  ['1 ½ tbsp olive oil', '4.5 tsp olive oil'],
  ['200g chicken breast', '200 g chicken breast'],
  ['1,5 l stock', '1500 ml vegetable broth'],
  ['2 eggs', '2 piece eggs'],
  ['1\u00a0½\u202ftbsp\u00a0olive oil', '4.5 tsp olive oil'],
  ['1,000 g potatoes', '1000 g potatoes'],
  ['2 litres vegetable stock', '2000 ml vegetable broth'],
  ['1 lb boneless, skinless chicken breasts', '454 g chicken breast'],
  ['2 large eggs, beaten', '2 piece eggs'],
  ['3 garlic cloves, minced', '3 clove garlic'],
  ['2 slices of bread', '2 slice whole-wheat bread'],
  ['1 (15 oz) can black beans, drained', '425 g canned black beans'],
  ['2 x 400g tins crushed tomatoes', '800 g crushed tomatoes'],
  ['1 cup (240 ml) milk', '237 ml low-fat milk'],
  ['1 cup Greek yogurt', '245 g nonfat Greek yogurt'],
  ['1-2 tsp ground cumin', '1.5 tsp cumin'],
  ['Juice of 1 lemon', '1 piece lemons'],
  ['half an avocado', '0.5 piece avocados'],
  ['160 g onions', '1.45 piece onions'],
  ['200 g seitan', '200 g seitan'],
  ['30g pea protein powder', '30 g pea protein powder'],
  ['salmon 300g', '300 g salmon fillet'],
])('reads "%s" as %s', async (line, expectedSummary) => {
  expect(await readSummaries(line)).toEqual([expectedSummary]);
});

test.each(['• ', '- ', '* ', '▢', '1. ', '\t– ', '- [ ] '])('ignores the bullet "%s"', async (bullet) => {
  expect(await readSummaries(`${bullet}2 eggs`)).toEqual(['2 piece eggs']);
});

test('skips blank lines and headings, with Windows line ends', async () => {
  const { rows } = await readList(
    '\uFEFFIngredients\r\n\r\nFor the sauce\r\n2 eggs\r\n \r\nTopping:\r\n1 banana',
  );

  expect(rows.map(({ text }) => text)).toEqual(['2 eggs', '1 banana']);
});

test('omits the ndbNumber of a table ingredient, which would suggest soy for pea protein', async () => {
  const { rows } = await readList('30 g pea protein powder');

  expect(rows[0].food).not.toHaveProperty('ndbNumber');
});

test('reads the yield', async () => {
  expect(await readList('Serves 4\n2 eggs')).toMatchObject({ yieldServings: 4, rows: [{ text: '2 eggs' }] });
});

test.each([
  ['1 tbsp butter', /^Butter/],
  ['500 ml chicken stock', /stock, chicken/],
  ['200 g flour', /^Wheat flour/],
  ['200 g cooked rice', /cooked/],
  ['1 tsp salt', /^Salt/],
])('matches "%s" to a USDA food without tags, not to a similar table entry', async (line, expectedName) => {
  const [{ food, quantity }] = (await readList(line)).rows;

  expect(food.name).toMatch(expectedName);
  expect(food.exclusionTags).toBeUndefined();
  expect(quantity).toBeGreaterThan(0);
});

test.each(['2 tbsp xyzzy sauce', 'For serving: whatever is left', '???'])(
  'keeps "%s" without a food',
  async (text) => {
    expect((await readList(text)).rows).toMatchObject([{ text, food: null, quantity: null }]);
  },
);

test.each(['spinach, to taste', '1 bunch spinach', '0 g spinach'])(
  'keeps "%s" without a quantity',
  async (text) => {
    expect((await readList(text)).rows).toMatchObject([{ text, food: { name: 'spinach' }, quantity: null }]);
  },
);

test('refuses more lines than a recipe holds', async () => {
  expect((await readList('2 eggs\n'.repeat(41))).code).toBe('too_many_ingredients');
});
