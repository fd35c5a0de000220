import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createMember } from '../../../../test/factories/accounts';
import {
  createFoodLog,
  createPlannedMeal,
  createRecipe,
  mockDays,
} from '../../../../test/factories/nutrition';
import { createNetworkError, createProblemResponse, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { addDaysToDate, formatLongDate, toLocalDate } from '../../../utils/dates';
import { createMealsTarget } from '../../../utils/mealsTarget';
import { NextMealCard } from '../../today/NextMealCard';
import { MealsScreen } from '../MealsScreen';
import { MealDetailScreen } from './MealDetailScreen';

const MEAL_PATH = '/members/:memberId/meals/:date/:slot';

const renderLunch = () =>
  renderWithProviders(<MealDetailScreen route={{ params: { date: toLocalDate(), slot: 'lunch' } }} />);
const renderMeals = (options = {}) =>
  renderWithProviders(<MealsScreen route={{ params: undefined }} />, options);

describe('meal plan', () => {
  test('says that the coach is building the plan when the day has no meals', async () => {
    mockDays({});

    await renderMeals();

    expect(await screen.findByText('Your coach is building your plan.')).toBeOnTheScreen();
  });

  test('names the first planned day when the meals start later', async () => {
    const date = addDaysToDate(toLocalDate(), 5);
    mockDays({ meals: [createPlannedMeal({ date })] });

    await renderMeals();

    expect(await screen.findByText(new RegExp(formatLongDate(date)))).toBeOnTheScreen();
    expect(screen.queryByText('Your coach is building your plan.')).toBeNull();
  });

  test('opens the day that a link names', async () => {
    const date = addDaysToDate(toLocalDate(), 5);
    mockDays({ meals: [createPlannedMeal({ date })] });

    await renderWithProviders(<MealsScreen route={{ params: { section: 'plan', date } }} />);

    expect(await screen.findByText('Lemon chicken rice bowl')).toBeOnTheScreen();
  });

  test('warns about a conflicting meal that is unticked offline', async () => {
    const snapshot = createFoodLog({ plannedSlot: 'lunch', recipeId: 'recipe-1', servings: 1 });
    mockDays({ meals: [createPlannedMeal({ isFlagged: true })], foodLogs: [snapshot] });
    mockApi('put', '/members/:memberId/eaten-meals/:date/:slot', createNetworkError());
    const { user } = await renderMeals();

    await user.press(await screen.findByRole('checkbox', { name: 'Lunch eaten', checked: true }));

    expect(await screen.findByText(/This has something you avoid/)).toBeOnTheScreen();
  });

  test('shows a meal as eaten while its tick is still unsent', async () => {
    mockDays({ meals: [createPlannedMeal()] });
    mockApi('put', '/members/:memberId/eaten-meals/:date/:slot', createNetworkError());
    const { user } = await renderMeals();

    await user.press(await screen.findByRole('checkbox', { name: 'Lunch eaten' }));

    expect(await screen.findByRole('checkbox', { name: 'Lunch eaten', checked: true })).toBeOnTheScreen();
  });

  test('logs the fiber of a reduced portion', async () => {
    mockDays({ meals: [createPlannedMeal({ servings: 2, reducedServings: 1.5, fiberG: 12 })] });
    const requests = mockApi('put', '/members/:memberId/eaten-meals/:date/:slot', createNetworkError());
    const { user } = await renderMeals();

    await user.press(await screen.findByRole('checkbox', { name: 'Lunch eaten' }));

    await waitFor(() => expect(requests[0]).toMatchObject({ body: { servings: 1.5, fiberG: 9 } }));
  });

  test('shows an eaten meal as its snapshot after the plan has changed', async () => {
    const snapshot = createFoodLog({
      name: 'Old lunch',
      plannedSlot: 'lunch',
      recipeId: 'recipe-0',
      servings: 1,
    });
    mockDays({ meals: [createPlannedMeal()], foodLogs: [snapshot] });

    await renderMeals();

    expect(await screen.findByText('Old lunch')).toBeOnTheScreen();
  });

  test('warns about a meal that conflicts with the exclusions', async () => {
    mockDays({ meals: [createPlannedMeal({ isFlagged: true })] });

    await renderMeals();

    expect(await screen.findByText(/This has something you avoid/)).toBeOnTheScreen();
  });

  test('shows a lapsed member the food log without any action', async () => {
    mockDays({ foodLogs: [createFoodLog()] });

    await renderMeals({ account: createMember({ member: { status: 'lapsed' } }) });

    expect(await screen.findByText('Toast')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Log food|Toast/ })).toBeNull();
  });
});

describe('swap', () => {
  test('swaps back to the original portion on Undo', async () => {
    const option = {
      ...createPlannedMeal({ recipeId: 'recipe-2', title: 'Turkey taco bowl', servings: 1.25 }),
      prepMinutes: 20,
      ingredientNames: [],
    };
    mockDays({ meals: [createPlannedMeal()] });
    mockApi('get', `${MEAL_PATH}/swap-options`, { minKcal: 468, maxKcal: 572, options: [option] });
    const requests = mockApi('put', MEAL_PATH, option);
    const { user } = await renderLunch();
    await user.press(await screen.findByRole('button', { name: 'Swap' }));
    await user.press(await screen.findByText('Turkey taco bowl'));

    await user.press(await screen.findByRole('button', { name: 'Undo' }));

    await waitFor(() =>
      expect(requests.map(({ body }) => body)).toEqual([
        { recipeId: 'recipe-2', servings: 1.25, includesLeftovers: false },
        { recipeId: 'recipe-1', servings: 1, includesLeftovers: false },
      ]),
    );
  });

  test('confirms a swap whose response was lost once a refetch shows it', async () => {
    const swappedMeal = createPlannedMeal({ recipeId: 'recipe-2', title: 'Turkey taco bowl' });
    const options = [{ ...swappedMeal, ingredientNames: [] }];
    mockDays({ meals: [createPlannedMeal()] });
    mockApi('get', `${MEAL_PATH}/swap-options`, { minKcal: 468, maxKcal: 572, options });
    mockApi('put', MEAL_PATH, createNetworkError());
    const { user } = await renderLunch();
    await user.press(await screen.findByRole('button', { name: 'Swap' }));
    await user.press(await screen.findByText('Turkey taco bowl'));
    await screen.findAllByText("You're offline.");

    mockDays({ meals: [swappedMeal] });
    await act(async () => [false, true].forEach((isOnline) => onlineManager.setOnline(isOnline)));

    expect(await screen.findByText('Swapped for Turkey taco bowl')).toBeOnTheScreen();
  });

  async function submitRefusedSwap() {
    const option = {
      ...createPlannedMeal({ title: 'Turkey taco bowl' }),
      prepMinutes: 20,
      ingredientNames: [],
    };
    mockDays({ meals: [createPlannedMeal()] });
    const optionRequests = mockApi('get', `${MEAL_PATH}/swap-options`, {
      minKcal: 468,
      maxKcal: 572,
      options: [option],
    });
    mockApi('put', MEAL_PATH, createProblemResponse(409, 'meal_swap_invalid'));
    const { user } = await renderLunch();
    await user.press(await screen.findByRole('button', { name: 'Swap' }));

    await user.press(await screen.findByText('Turkey taco bowl'));

    return { optionRequests };
  }

  test('reports a refusal', async () => {
    await submitRefusedSwap();

    expect(await screen.findByText(/no longer fits this meal/)).toBeOnTheScreen();
  });

  test('refetches the options after a refusal', async () => {
    const { optionRequests } = await submitRefusedSwap();

    await waitFor(() => expect(optionRequests).toHaveLength(2));
  });

  test('needs the network', async () => {
    mockDays({ meals: [createPlannedMeal()] });
    mockApi('get', `${MEAL_PATH}/swap-options`, createNetworkError());
    const { user } = await renderLunch();

    await user.press(await screen.findByRole('button', { name: 'Swap' }));

    expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
  });
});

test('meal detail offers no swap for an eaten meal', async () => {
  const snapshot = createFoodLog({ plannedSlot: 'lunch', recipeId: 'recipe-1', servings: 1 });
  mockDays({ meals: [createPlannedMeal()], foodLogs: [snapshot] });

  await renderLunch();

  await screen.findByRole('button', { name: 'Mark as not eaten' });
  expect(screen.queryByRole('button', { name: 'Swap' })).toBeNull();
});

test('meal detail scales the ingredients to the member’s portion and units', async () => {
  mockDays({ meals: [createPlannedMeal({ servings: 1.5 })] });
  mockApi('get', '/members/:memberId/recipes/recipe-1', createRecipe());

  await renderWithProviders(<MealDetailScreen route={{ params: { date: toLocalDate(), slot: 'lunch' } }} />, {
    account: createMember({ units: 'imperial' }),
  });

  expect(await screen.findByText('9 oz')).toBeOnTheScreen();
});

test('meal detail loads the recipe revision that an eaten meal was planned with', async () => {
  const snapshot = createFoodLog({ plannedSlot: 'lunch', recipeId: 'recipe-1', servings: 1 });
  mockDays({ meals: [createPlannedMeal()], foodLogs: [snapshot] });
  const requests = mockApi('get', '/members/:memberId/recipes/recipe-1', createRecipe());

  await renderWithProviders(<MealDetailScreen route={{ params: { date: toLocalDate(), slot: 'lunch' } }} />);

  await waitFor(() => expect(requests).toMatchObject([{ query: { revisionId: 'revision-1' } }]));
});

test('Today offers a tick for the next allowed meal, and none for a flagged one', async () => {
  const meals = [
    createPlannedMeal({ slot: 'breakfast', title: 'Omelette', isFlagged: true }),
    createPlannedMeal(),
  ];

  await renderWithProviders(<NextMealCard meals={meals} foodLogs={[]} target={null} />);

  expect(await screen.findByText(/^Breakfast has something you avoid/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Lemon chicken rice bowl eaten');
});

test.each([
  ['its first day before it starts', 3, 3],
  ['today while it is current', -2, 0],
  ['its first day after it has ended', -9, -9],
])('the link to a published week opens %s', (_description, fromOffset, expectedOffset) => {
  const getDate = (dayOffset) => addDaysToDate(toLocalDate(), dayOffset);

  expect(createMealsTarget({ from: getDate(fromOffset), to: getDate(fromOffset + 6) })).toEqual({
    kind: 'meals',
    date: getDate(expectedOffset),
  });
});
