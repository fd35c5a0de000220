import { createFoodItem } from '../../../../test/factories/ownFoods';
import { searchChoices } from './ownFoodSearch';

function searchItem(overrides, query, correctedText = null) {
  const choice = { key: 'key', item: createFoodItem(overrides), portions: [] };
  return searchChoices([choice], query, correctedText)[0]?.item;
}

test.each([
  ['Boiled egg', 'egg boi'],
  ['Berry smoothie', 'berries'],
  ['Tomato soup', 'tomatoes'],
  ['Crème brûlée', 'creme brulee'],
  ['Mum’s lasagne', 'mums'],
])('finds "%s" by "%s"', (name, query) => {
  expect(searchItem({ name }, query)).toBeDefined();
});

test('requires every word of the query', () => {
  expect(searchItem({}, 'fried egg')).toBeUndefined();
});

test("finds a food by the server's spelling correction", () => {
  expect(searchItem({}, 'boield', 'boiled')).toBeDefined();
});

test.each([
  ['2 eggs', { quantity: 2, unit: 'egg', grams: 100, proteinG: 12 }],
  ['150g egg', { quantity: 150, unit: 'g', grams: 150, proteinG: 18 }],
  ['half an egg', { quantity: 0.5, grams: 25 }],
])('applies the amount of "%s"', (query, expectedItem) => {
  expect(searchItem({}, query)).toMatchObject(expectedItem);
});

test('does not read a count as grams', () => {
  expect(searchItem({ quantity: 50, unit: 'g' }, '2 eggs')).toMatchObject({ grams: 50 });
});

test('does not read a number of the name as an amount', () => {
  expect(searchItem({ name: '5 bean chili' }, '5 bean')).toMatchObject({ quantity: 1 });
});
