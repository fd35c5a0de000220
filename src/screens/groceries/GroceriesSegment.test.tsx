import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { createGroceryList } from '../../../test/factories/nutrition';
import { createNetworkError, mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { GroceriesSegment } from './GroceriesSegment';

const LIST_PATH = '/members/:memberId/grocery-list';

/** Writes fail as they do offline, so the screen shows pending logs. */
async function renderGroceries(list) {
  mockApi('get', LIST_PATH, list);
  mockApi('put', `${LIST_PATH}/*`, createNetworkError());
  return (await renderWithProviders(<GroceriesSegment />)).user;
}

test('says that the coach is building the plan when there are no meals', async () => {
  mockApi('get', '/members/:memberId/recipes', []);

  await renderGroceries(createGroceryList({ range: null, generatedItems: [] }));

  expect(await screen.findByText('Your coach is building your plan.')).toBeOnTheScreen();
});

test('says when her meals have changed since the list was made', async () => {
  await renderGroceries(createGroceryList({ isOutdated: true }));

  expect(await screen.findByText(/Your meals have changed/)).toBeOnTheScreen();
});

test('shares the unchecked items as text, by aisle', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const manualItems = [{ id: 'tea', name: 'Tea', isChecked: true, updatedAt: '2020-01-01T00:00:00Z' }];
  const user = await renderGroceries(createGroceryList({ manualItems }));

  await user.press(await screen.findByRole('button', { name: 'Share' }));

  expect(share).toHaveBeenCalledWith({
    message: 'Grocery list\n\nProduce\n• Spinach, 150 g\n\nDairy and eggs\n• Eggs, 8',
  });
});

test('unchecks every item while offline', async () => {
  const user = await renderGroceries(createGroceryList());
  await user.press(await screen.findByRole('checkbox', { name: 'Eggs, 8' }));
  await screen.findByText('1 of 2 in your basket');

  await user.press(screen.getByRole('button', { name: 'Uncheck all' }));

  expect(await screen.findByText('0 of 2 in your basket')).toBeOnTheScreen();
});
