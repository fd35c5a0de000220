import { act, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { createGroceryList } from '../../../../test/factories/nutrition';
import { createNetworkError, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { enqueueLog } from '../../../offline/logOutbox';
import { addDaysToDate, toLocalDate } from '../../../utils/dates';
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

test('says when the meals have changed since the list was made', async () => {
  await renderGroceries(createGroceryList({ isOutdated: true }));

  expect(await screen.findByText(/Your meals have changed/)).toBeOnTheScreen();
});

test('says that an unsent meal change is not on the list yet', async () => {
  mockApi('put', '/members/:memberId/meals/*', createNetworkError());
  await renderGroceries(createGroceryList());

  await act(() =>
    enqueueLog('mealAdjustment', { date: toLocalDate(), slot: 'dinner', status: 'eating_out' }),
  );

  expect(await screen.findByText(/will show here once they sync/)).toBeOnTheScreen();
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

test('adding a listed item again unchecks it', async () => {
  const manualItems = [{ id: 'tea', name: 'Tea', isChecked: true, updatedAt: '2020-01-01T00:00:00Z' }];
  const user = await renderGroceries(createGroceryList({ manualItems }));

  await user.paste(await screen.findByLabelText('Add an item'), 'tea ');
  await user.press(screen.getByRole('button', { name: 'Add to list' }));

  expect(await screen.findByText('0 of 3 in your basket')).toBeOnTheScreen();
});

test('unchecks every item while offline', async () => {
  const user = await renderGroceries(createGroceryList());
  await user.press(await screen.findByRole('checkbox', { name: 'Eggs, 8' }));
  await screen.findByText('1 of 2 in your basket');

  await user.press(screen.getByRole('button', { name: 'Uncheck all' }));

  expect(await screen.findByText('0 of 2 in your basket')).toBeOnTheScreen();
});

test.each([
  ['that starts tomorrow', [1, 7], [1, 7]],
  ['that includes today', [-2, 4], [0, 4]],
  ['that has passed', [-3, -1], [0, 2]],
])('updates a list %s', async (_description, listOffsets, expectedOffsets) => {
  const createRange = ([from, to]) => ({
    from: addDaysToDate(toLocalDate(), from),
    to: addDaysToDate(toLocalDate(), to),
  });
  const user = await renderGroceries(
    createGroceryList({ range: createRange(listOffsets), isOutdated: true }),
  );
  const requests = mockApi('put', LIST_PATH, createGroceryList());
  await user.press(await screen.findByRole('button', { name: 'Update' }));

  await user.press(await screen.findByRole('button', { name: 'Update list' }));

  await waitFor(() => expect(requests[0]?.body).toEqual(createRange(expectedOffsets)));
});

describe('a checked item whose amount increased', () => {
  const renderCheckedItem = (amount) =>
    renderGroceries(createGroceryList({ generatedItems: [{ aisle: 'other', isChecked: true, ...amount }] }));
  const EGGS = { name: 'eggs', unit: 'piece', quantity: 8, missingQuantity: 2 };

  test('shows the missing amount', async () => {
    await renderCheckedItem(EGGS);

    expect(await screen.findByText('Get 2 more')).toBeOnTheScreen();
  });

  test('counts as bought after a tap', async () => {
    const user = await renderCheckedItem(EGGS);

    await user.press(await screen.findByRole('checkbox', { name: 'Eggs, 2 more' }));

    expect(await screen.findByText('You have everything')).toBeOnTheScreen();
  });

  test('shows no missing amount within the rounded amount', async () => {
    await renderCheckedItem({ name: 'spinach', unit: 'g', quantity: 148, missingQuantity: 3 });

    expect(await screen.findByText('You have everything')).toBeOnTheScreen();
  });
});

test('says that a flagged meal is omitted', async () => {
  await renderGroceries(createGroceryList({ flaggedMealCount: 1 }));

  expect(await screen.findByText('We left off 1 meal with something you avoid.')).toBeOnTheScreen();
});
