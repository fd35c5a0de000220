import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFoodLog, mockDays } from '../../../../test/factories/nutrition';
import { createNetworkError, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { enqueueLog } from '../../../offline/logOutbox';
import { addDaysToDate, toLocalDate } from '../../../utils/dates';
import { FoodLogSegment } from './FoodLogSegment';

const CALORIES_ONLY = { grams: null, proteinG: 0, carbsG: 0, fatG: 0, kcalWithoutMacros: 650 };

const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

let requests;
const expectSavedLogs = (logs) => waitFor(() => expect(requests.map(({ body }) => body)).toMatchObject(logs));
beforeEach(() => {
  mockApi('get', '/members/:memberId/own-foods', []);
  requests = mockApi('put', '/members/:memberId/food-logs/:id', ({ body, params }) => ({
    ...body,
    id: params.id,
  }));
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
    fireEvent.changeText(await screen.findByLabelText('Amount'), '90');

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
    await user.press(await screen.findByRole('button', { name: 'Copy a day' }));

    await user.press(await screen.findByRole('button', { name: /^Copy 1 food/ }));

    await expectSavedLogs([{ name: 'Latte', date: toLocalDate() }]);
  });

  test('copies one meal into its slot, and leaves the other meals', async () => {
    const date = addDaysToDate(toLocalDate(), -1);
    const user = await renderLog([
      createFoodLog({ id: 'toast', date, slot: 'breakfast' }),
      createFoodLog({
        id: 'bowl',
        date,
        name: 'Bowl',
        plannedSlot: 'lunch',
        recipeId: 'recipe-1',
        servings: 2,
      }),
    ]);
    await user.press(await screen.findByRole('button', { name: 'Lunch options' }));
    await user.press(await screen.findByText('Copy from another day'));

    await user.press(await screen.findByRole('button', { name: /^Copy 1 food/ }));

    await expectSavedLogs([{ name: 'Bowl', slot: 'lunch', quantity: 2, unit: 'serving' }]);
  });

  test('sums the planned meal and the other foods of a slot', async () => {
    await renderLog([createFoodLog({ slot: 'lunch' }), createFoodLog({ id: 'bowl', plannedSlot: 'lunch' })]);

    expect(await screen.findByText('580 kcal · 40 g protein')).toBeOnTheScreen();
  });

  test('moves a food to another slot', async () => {
    const user = await renderLog([createFoodLog({ slot: 'lunch' })]);
    await user.press(await screen.findByText('Toast'));
    await user.press(await screen.findByRole('radio', { name: 'Dinner' }));

    await user.press(screen.getByRole('button', { name: 'Save' }));

    await expectSavedLogs([{ slot: 'dinner', grams: 60 }]);
  });

  test('counts a calories-only log toward calories and marks the macros as incomplete', async () => {
    await renderLog([createFoodLog(), createFoodLog({ id: 'menu', ...CALORIES_ONLY })]);

    expect(await screen.findByRole('progressbar', { name: /^Calories: 940 of/ })).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: /^Protein: at least 20/ })).toBeOnTheScreen();
    expect(screen.getByText(/^Macros are incomplete/)).toBeOnTheScreen();
  });

  test('replaces the calories of a calories-only log when macros are added', async () => {
    const user = await renderLog([createFoodLog(CALORIES_ONLY)]);
    await user.press(await screen.findByText('Toast'));
    await user.press(await screen.findByRole('button', { name: 'Add macros' }));
    typeText('Protein', '30');

    await user.press(screen.getByRole('button', { name: 'Save' }));

    await expectSavedLogs([{ proteinG: 30, kcalWithoutMacros: 0 }]);
  });

  test('shows fiber as a lower bound when a food does not state it', async () => {
    await renderLog([createFoodLog({ fiberG: 6 }), createFoodLog({ id: 'other' })]);

    expect(await screen.findByText('At least 6 g fiber')).toBeOnTheScreen();
  });

  test('shows and sends a log that version 1 queued', async () => {
    const log = {
      id: 'queued',
      date: toLocalDate(),
      name: 'Wrap',
      grams: null,
      proteinG: 20,
      carbsG: 30,
      fatG: 10,
      isDeleted: false,
      updatedAt: new Date().toISOString(),
    };
    requests = mockApi('put', '/members/:memberId/food-logs/:id', createNetworkError());
    await renderLog([]);
    await screen.findByText('Breakfast');

    await act(() => enqueueLog('foodLog', log));

    expect(await screen.findByText('Other foods')).toBeOnTheScreen();
    expect(screen.getByText('290 kcal · 20 g protein')).toBeOnTheScreen();
    await waitFor(() => expect(requests[0]?.body).toMatchObject({ name: 'Wrap', proteinG: 20 }));
  });
});
