import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFoodLog, mockDays } from '../../../../test/factories/nutrition';
import { createNetworkError, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { writeFoodLog } from '../../../hooks/nutrition/useFoodLogs';
import { addDaysToDate, toLocalDate } from '../../../utils/dates';
import { FoodLogSegment } from './FoodLogSegment';
import { LogFoodSheet } from './LogFoodSheet';

const BANANA = {
  ndbNumber: '09040',
  description: 'Bananas, raw',
  proteinG: 1,
  carbsG: 23,
  fatG: 0.5,
  hasAlcohol: false,
  portionDescription: '1 medium',
  portionGrams: 120,
};

const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

let requests;
const expectSavedLogs = (logs) => waitFor(() => expect(requests.map(({ body }) => body)).toMatchObject(logs));
beforeEach(() => {
  requests = mockApi('put', '/members/:memberId/food-logs/:id', ({ body, params }) => ({
    ...body,
    id: params.id,
  }));
});

describe('Log food', () => {
  async function renderSheet(recentFoods = []) {
    mockApi('get', '/members/:memberId/recent-foods', recentFoods);
    const { user } = await renderWithProviders(
      <LogFoodSheet date={toLocalDate()} isVisible onClose={jest.fn()} />,
    );
    await screen.findByText(recentFoods.length > 0 ? 'Recent' : /Foods you log/);
    return user;
  }

  test('calculates calories as macros are typed, with either decimal separator', async () => {
    const user = await renderSheet();
    await user.press(screen.getByRole('button', { name: 'Enter macros yourself' }));

    typeText('Protein', '20');
    typeText('Carbs', ' 30,0 ');
    typeText('Fat', '10.0');

    expect(await screen.findByText('290 kcal')).toBeOnTheScreen();
  });

  test('names the problem beside a field and saves nothing', async () => {
    const user = await renderSheet();
    await user.press(screen.getByRole('button', { name: 'Enter macros yourself' }));
    typeText('Protein', '2000');

    await user.press(screen.getByRole('button', { name: 'Add to log' }));

    expect(await screen.findByText('Enter what you ate.')).toBeOnTheScreen();
    expect(screen.getByText('Enter 0 to 1,000.')).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  test.each([
    ['blank macros', {}, 'Enter the protein, carbs or fat. If it has none, type 0.'],
    [
      '500 g of macros in 50 g',
      { 'Amount (optional)': '50', Protein: '200', Carbs: '300' },
      'The macros add up to 500 g, more than the food weighs.',
    ],
  ])('refuses %s', async (_description, textsByLabel, expectedMessage) => {
    const user = await renderSheet();
    await user.press(screen.getByRole('button', { name: 'Enter macros yourself' }));
    for (const [label, text] of Object.entries({ Food: 'Bar', ...textsByLabel })) typeText(label, text);

    await user.press(screen.getByRole('button', { name: 'Add to log' }));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  test('logs a food whose macros are typed as 0', async () => {
    const user = await renderSheet();
    await user.press(screen.getByRole('button', { name: 'Enter macros yourself' }));
    typeText('Food', 'Black coffee');
    typeText('Fat', '0');

    await user.press(screen.getByRole('button', { name: 'Add to log' }));

    await expectSavedLogs([{ name: 'Black coffee', proteinG: 0, carbsG: 0, fatG: 0 }]);
  });

  test('drops a food from Recent when its log is deleted offline', async () => {
    mockApi('put', '/members/:memberId/food-logs/:id', createNetworkError());
    await renderSheet([createFoodLog()]);

    await act(() => writeFoodLog(createFoodLog({ isDeleted: true })));

    expect(await screen.findByText(/Foods you log/)).toBeOnTheScreen();
  });

  test('logs a recent food once on a double tap', async () => {
    const user = await renderSheet([createFoodLog()]);

    await user.press(screen.getByRole('button', { name: 'Add Toast' }));
    await user.press(screen.getByRole('button', { name: 'Add Toast' }));

    await expectSavedLogs([{ name: 'Toast', grams: 60, proteinG: 20 }]);
  });

  test.each([
    ['1 medium (120 g)', '2', { grams: 240, carbsG: 55.2 }],
    ['Grams', '50', { grams: 50, carbsG: 11.5 }],
    ['Ounces', '4', { grams: 113.3980925, carbsG: 26.08 }],
  ])('logs a USDA food by the measure "%s"', async (measure, amount, expectedLog) => {
    mockApi('get', '/foods', [BANANA]);
    const user = await renderSheet();
    typeText('Search foods', 'banana');
    await user.press(await screen.findByText('Bananas, raw'));
    await user.press(screen.getByRole('radio', { name: measure }));
    typeText('Amount', amount);

    await user.press(screen.getByRole('button', { name: 'Add to log' }));

    await expectSavedLogs([expectedLog]);
  });

  test('says that search needs a connection', async () => {
    mockApi('get', '/foods', createNetworkError());
    await renderSheet();

    typeText('Search foods', 'banana');

    expect(await screen.findByText(/Food search needs a connection/)).toBeOnTheScreen();
  });
});

describe('food log', () => {
  async function renderLog(foodLogs) {
    mockDays({ foodLogs });
    return (await renderWithProviders(<FoodLogSegment />)).user;
  }

  test('shows the calories above the target', async () => {
    await renderLog([createFoodLog({ proteinG: 0, carbsG: 444.75, fatG: 0 })]);

    expect(await screen.findByRole('progressbar', { name: /^Calories/ })).toHaveTextContent('120kcal over');
  });

  test('scales the macros when the amount is edited', async () => {
    const user = await renderLog([createFoodLog()]);
    await user.press(await screen.findByText('Toast'));
    fireEvent.changeText(await screen.findByLabelText('Amount (optional)'), '90');

    await user.press(screen.getByRole('button', { name: 'Save' }));

    await expectSavedLogs([{ grams: 90, proteinG: 30, carbsG: 45, fatG: 15 }]);
  });

  test('restores a deleted food on Undo', async () => {
    const user = await renderLog([createFoodLog()]);
    await user.press(await screen.findByText('Toast'));
    await user.press(await screen.findByRole('button', { name: 'Remove from log' }));

    await user.press(await screen.findByRole('button', { name: 'Undo' }));

    await expectSavedLogs([{ isDeleted: true }, { isDeleted: false }]);
  });

  test("copies yesterday's foods, without those already logged today", async () => {
    const date = addDaysToDate(toLocalDate(), -1);
    const user = await renderLog([
      createFoodLog(),
      createFoodLog({ id: 'toast', date }),
      createFoodLog({ id: 'latte', date, name: 'Latte' }),
    ]);
    await user.press(await screen.findByRole('button', { name: 'Copy yesterday' }));

    await user.press(await screen.findByRole('button', { name: 'Add 1 food' }));

    await expectSavedLogs([{ name: 'Latte', date: toLocalDate() }]);
  });
});
