import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFoodLog, mockDays } from '../../../../test/factories/nutrition';
import { createFoodItem, createOwnFood } from '../../../../test/factories/ownFoods';
import { createNetworkError, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { writeFoodLog } from '../../../hooks/nutrition/useFoodLogs';
import { toLocalDate } from '../../../utils/dates';
import { AddFoodScreen } from './AddFoodScreen';

const BANANA = {
  id: '63107010',
  source: 'everyday',
  name: 'Banana',
  brand: null,
  hasAlcohol: false,
  portions: [{ unit: 'slice', grams: 6 }],
  serving: { quantity: 1, unit: 'medium', grams: 120, proteinG: 1.2, carbsG: 27.6, fatG: 0.6, fiberG: 3 },
};

const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const mockSearch = (fields = {}) =>
  mockApi('get', '/food-search', { correctedQuery: null, results: [BANANA], ...fields });

let requests;
const expectSavedLogs = (logs) => waitFor(() => expect(requests.map(({ body }) => body)).toMatchObject(logs));

async function renderScreen({ recentFoods = [], ownFoods = [] } = {}) {
  mockDays({});
  mockApi('get', '/members/:memberId/recent-foods', recentFoods);
  mockApi('get', '/members/:memberId/own-foods', ownFoods);
  requests = mockApi('put', '/members/:memberId/food-logs/:id', ({ body, params }) => ({
    ...body,
    id: params.id,
  }));
  const { user } = await renderWithProviders(
    <AddFoodScreen route={{ params: { date: toLocalDate(), slot: 'dinner' } }} />,
  );
  await screen.findByText(recentFoods[0]?.name ?? ownFoods[0]?.name ?? 'What did you eat?');
  return { user, pressButton: async (name) => user.press(await screen.findByRole('button', { name })) };
}

describe('selection', () => {
  test('shows the running total and the calories left after it', async () => {
    const { pressButton } = await renderScreen({
      recentFoods: [createFoodLog()],
      ownFoods: [createOwnFood()],
    });

    await pressButton('Add Toast');
    await pressButton('Add Boiled egg');

    expect(screen.getByRole('button', { name: /363 kcal · 1,296 left after/ })).toBeOnTheScreen();
  });

  test('logs into the slot once on a double tap', async () => {
    const { pressButton } = await renderScreen({ recentFoods: [createFoodLog()] });
    await pressButton('Add Toast');

    await pressButton('Log 1 food');
    await pressButton('Log 1 food');

    await expectSavedLogs([{ name: 'Toast', slot: 'dinner', grams: 60 }]);
  });

  test('logs each food of a saved meal', async () => {
    const items = [createFoodItem(), createFoodItem({ name: 'Toast' })];
    const { pressButton } = await renderScreen({
      ownFoods: [createOwnFood({ kind: 'meal', name: 'Brunch', items })],
    });
    await pressButton('Add Brunch');

    await pressButton('Log 2 foods');

    await expectSavedLogs([{ name: 'Boiled egg' }, { name: 'Toast' }]);
  });
});

describe('search', () => {
  test.each([
    ['medium (120 g)', '2', { grams: 240, carbsG: 55.2, fiberG: 6 }],
    ['slice (6 g)', '10', { grams: 60, quantity: 10, unit: 'slice' }],
    ['grams', '50', { grams: 50, carbsG: 11.5 }],
    ['ounces', '4', { grams: 113.398, carbsG: 26.082 }],
  ])('logs a result by the measure "%s"', async (measure, amount, expectedLog) => {
    mockSearch();
    const { user, pressButton } = await renderScreen();
    typeText('Search foods', 'banana');
    await user.press(await screen.findByText('Banana'));
    await user.press(await screen.findByRole('radio', { name: measure }));
    typeText('Amount', amount);
    await pressButton('Add');

    await pressButton('Log 1 food');

    await expectSavedLogs([expectedLog]);
  });

  test('names the corrected word', async () => {
    mockSearch({ correctedQuery: 'banana' });
    await renderScreen();

    typeText('Search foods', 'bananna');

    expect(await screen.findByText('Showing results for “banana”')).toBeOnTheScreen();
  });

  test('finds a log that is still in the outbox, offline and in the typed amount', async () => {
    mockApi('get', '/food-search', createNetworkError());
    await renderScreen();
    mockApi('put', '/members/:memberId/food-logs/:id', createNetworkError());
    await act(() => writeFoodLog(createFoodLog(createFoodItem())));

    typeText('Search foods', '2 eggs');

    expect(await screen.findByText('2 eggs · 146 kcal · 12 g protein')).toBeOnTheScreen();
    expect(await screen.findByText(/Only your own foods show/)).toBeOnTheScreen();
  });

  test('drops a food from Recent when its log is deleted offline', async () => {
    await renderScreen({ recentFoods: [createFoodLog()] });
    mockApi('put', '/members/:memberId/food-logs/:id', createNetworkError());

    await act(() => writeFoodLog(createFoodLog({ isDeleted: true })));

    expect(await screen.findByText('What did you eat?')).toBeOnTheScreen();
  });

  test('stars a food offline', async () => {
    mockApi('put', '/members/:memberId/own-foods/:id', createNetworkError());
    const { user, pressButton } = await renderScreen({ recentFoods: [createFoodLog()] });
    await user.press(screen.getByText('Toast'));

    await pressButton('Star');

    expect(await screen.findByRole('button', { name: 'Remove star' })).toBeOnTheScreen();
  });
});

describe('manual entry', () => {
  async function openForm(title, textsByLabel) {
    const { pressButton } = await renderScreen();
    await pressButton(title);
    for (const [label, text] of Object.entries(textsByLabel)) typeText(label, text);
    return pressButton;
  }

  test('calculates calories as macros are typed, with either decimal separator', async () => {
    await openForm('Enter macros', { Protein: '20', Carbs: ' 30,0 ', Fat: '10.0' });

    expect(await screen.findByText('290 kcal')).toBeOnTheScreen();
  });

  test.each([
    ['a blank name', { Food: '', Protein: '20' }, 'Enter what you ate.'],
    ['2000 g of protein', { Protein: '2000' }, 'Enter 0 to 1,000.'],
    ['blank macros', {}, 'Enter the protein, carbs or fat. If it has none, type 0.'],
    [
      '500 g of macros in 50 g',
      { 'Amount (optional)': '50', Protein: '200', Carbs: '300' },
      'The macros add up to 500 g, more than the food weighs.',
    ],
  ])('refuses %s', async (_description, textsByLabel, expectedMessage) => {
    const pressButton = await openForm('Enter macros', { Food: 'Bar', ...textsByLabel });

    await pressButton('Add');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Log 1 food' })).toBeNull();
  });

  test.each([
    ['Enter macros', { Food: 'Black coffee', Fat: '0' }, { name: 'Black coffee', fatG: 0, fiberG: null }],
    ['Calories only', { Calories: '1,050' }, { name: 'Quick calories', kcalWithoutMacros: 1050 }],
  ])('logs the food of "%s"', async (title, textsByLabel, expectedLog) => {
    const pressButton = await openForm(title, textsByLabel);
    await pressButton('Add');

    await pressButton('Log 1 food');

    await expectSavedLogs([expectedLog]);
  });
});
