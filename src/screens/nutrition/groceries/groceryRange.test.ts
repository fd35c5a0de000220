import { createGroceryList } from '../../../../test/factories/nutrition';
import { getInitialChoice, listStartOptions } from './groceryRange';
import { groupGroceries } from './grocerySections';

const MONDAY = '2027-01-11';

test.each([
  ['a week from the shopping day', 1, { startOffset: 0, dayCount: 7 }],
  ['a week from tomorrow on the eve of the shopping day', 2, { startOffset: 1, dayCount: 7 }],
  ['the days up to a later shopping day', 6, { startOffset: 0, dayCount: 5 }],
])('a new list covers %s', (_title, shoppingWeekday, expectedChoice) => {
  expect(getInitialChoice(MONDAY, shoppingWeekday)).toEqual(expectedChoice);
});

test('a list can start on the next shopping day', () => {
  expect(listStartOptions(MONDAY, 6, 0).at(-1)).toEqual({ value: 5, label: 'Saturday' });
});

test('pantry staples are listed last, outside their aisle', () => {
  const [eggs, spinach] = createGroceryList().generatedItems;
  const list = createGroceryList({ generatedItems: [eggs, { ...spinach, isStaple: true }] });

  expect(groupGroceries(list).map(({ title }) => title)).toEqual(['Dairy and eggs', 'Check that you have']);
});
