import { screen, waitFor } from '@testing-library/react-native';

import { createDaySummary } from '../../../../test/factories/days';
import {
  createFoodLog,
  createPlannedMeal,
  createRecipe,
  mockDays,
} from '../../../../test/factories/nutrition';
import { createNetworkError, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { CookingWeekScreen } from '../cooking/CookingWeekScreen';
import { MealsScreen } from '../MealsScreen';
import { MealDetailScreen } from './MealDetailScreen';
import { findSmallerPortion } from './smallerPortion';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const MEAL_PATH = '/members/:memberId/meals/:date/:slot';

const BATCH = [
  { date: MONDAY, slot: 'dinner', servings: 1, dinerCount: 4, status: 'planned' },
  { date: TUESDAY, slot: 'lunch', servings: 1, dinerCount: 1, status: 'planned' },
];

function mockBatch() {
  mockDays({
    meals: BATCH.map(({ date, slot }) =>
      createPlannedMeal({ date, slot, keepsDays: 2, batchCandidates: BATCH }),
    ),
  });
  mockApi('get', '/members/:memberId/recipes/recipe-1', createRecipe());
}

const renderPlan = (date = MONDAY) => renderWithProviders(<MealsScreen route={{ params: { date } }} />);
const renderDinner = () =>
  renderWithProviders(<MealDetailScreen route={{ params: { date: MONDAY, slot: 'dinner' } }} />);
const pressButton = async (user, name) => user.press(await screen.findByRole('button', { name }));

describe('a batch', () => {
  beforeEach(mockBatch);

  test.each([
    [MONDAY, 'Cook 5 portions'],
    [TUESDAY, 'Leftovers from Monday'],
  ])('is labelled on %s as "%s"', async (date, expectedLabel) => {
    await renderPlan(date);

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  test('shows the ingredients of the whole batch, then of the plate', async () => {
    const { user } = await renderDinner();
    expect(await screen.findByText('850 g')).toBeOnTheScreen();

    await user.press(screen.getByRole('tab', { name: 'Your plate' }));

    expect(screen.getByText('170 g')).toBeOnTheScreen();
  });

  test('is one session of the cooking week', async () => {
    await renderWithProviders(<CookingWeekScreen />);

    expect(await screen.findByText(/4 tonight and your lunch tomorrow/)).toBeOnTheScreen();
    expect(screen.getAllByText('Lemon chicken rice bowl')).toHaveLength(1);
  });

  test.each([
    ['Whole batch', true],
    ['Only this meal', false],
  ])('swaps with the scope "%s" as includesLeftovers %s', async (scopeLabel, includesLeftovers) => {
    const option = { ...createPlannedMeal({ recipeId: 'recipe-2', title: 'Chili' }), ingredientNames: [] };
    mockApi('get', `${MEAL_PATH}/swap-options`, { minKcal: 468, maxKcal: 572, options: [option] });
    const requests = mockApi('put', MEAL_PATH, option);
    const { user } = await renderDinner();
    await pressButton(user, 'Swap');
    await user.press((await screen.findAllByRole('tab', { name: scopeLabel })).at(-1));

    await user.press(await screen.findByText('Chili'));

    await screen.findByText('Swapped for Chili');
    expect(requests).toMatchObject([{ body: { includesLeftovers } }]);
  });
});

describe('offline', () => {
  beforeEach(() => {
    mockBatch();
    mockApi('put', `${MEAL_PATH}/adjustment`, createNetworkError());
    mockApi('put', '/members/:memberId/recipe-ratings/:recipeId', createNetworkError());
  });

  test('eating out shows its reserved calories at once', async () => {
    const { user } = await renderPlan();
    await pressButton(user, 'Eating out');

    await user.press(await screen.findByText('Instead of Lemon chicken rice bowl'));

    expect(await screen.findByText('520 kcal set aside')).toBeOnTheScreen();
  });

  test('skipping the cooked meal turns its leftovers into a meal to cook', async () => {
    const { user } = await renderWithProviders(
      <>
        <MealDetailScreen route={{ params: { date: MONDAY, slot: 'dinner' } }} />
        <MealsScreen route={{ params: { date: TUESDAY } }} />
      </>,
    );
    await screen.findByText('Leftovers from Monday');

    await pressButton(user, /^Skip this meal/);

    expect(await screen.findByText('Lunch · 25 min')).toBeOnTheScreen();
  });

  test('a rating shows at once', async () => {
    const { user } = await renderDinner();

    await pressButton(user, 'Love it');

    expect(await screen.findByRole('button', { name: 'Love it, selected' })).toBeOnTheScreen();
  });
});

describe('a smaller portion', () => {
  /** A dinner of 1,040 kcal in 2 servings, after a lunch of `lunchKcal`, against a target of 1,659 kcal. */
  function createDay(lunchKcal, dinnerFields = {}) {
    const macros = { proteinG: 92, carbsG: 114, fatG: 24 };
    return createDaySummary({
      meals: [
        createPlannedMeal({ slot: 'dinner', servings: 2, minServings: 1.25, ...macros, ...dinnerFields }),
      ],
      foodLogs: [
        createFoodLog({ slot: 'lunch', proteinG: 0, carbsG: 0, fatG: 0, kcalWithoutMacros: lunchKcal }),
      ],
    });
  }

  test('is not offered for an excess under 100 kcal', () => {
    expect(findSmallerPortion(createDay(700))).toBeNull();
  });

  test('offsets the excess in quarter servings', () => {
    expect(findSmallerPortion(createDay(880)).servings).toBe(1.5);
  });

  test('stops at minServings', () => {
    expect(findSmallerPortion(createDay(2500)).servings).toBe(1.25);
  });

  test('is not offered again after it is declined', () => {
    expect(findSmallerPortion(createDay(880, { reducedServings: 2 }))).toBeNull();
  });

  test('ignores an unticked meal that other food replaced', () => {
    const day = createDay(700);

    expect(findSmallerPortion({ ...day, meals: [createPlannedMeal(), ...day.meals] })).toBeNull();
  });

  test('is what the tick logs once it is accepted', async () => {
    mockDays(createDay(880));
    mockApi('put', `${MEAL_PATH}/adjustment`, ({ body }) => body);
    const requests = mockApi('put', '/members/:memberId/eaten-meals/:date/:slot', createNetworkError());
    const { user } = await renderPlan();
    await screen.findByText('Fancy a lighter dinner?');
    mockDays(createDay(880, { reducedServings: 1.5 }));
    await pressButton(user, 'Smaller plate');
    await screen.findByText(/^780 kcal/);

    await user.press(screen.getByRole('checkbox', { name: 'Dinner eaten' }));

    await waitFor(() => expect(requests[0]?.body).toMatchObject({ servings: 1.5, proteinG: 69 }));
  });
});
