import { screen, waitFor } from '@testing-library/react-native';

import { createStaff, MEMBER_ID } from '../../../../test/factories/accounts';
import { createMealPlanWeek } from '../../../../test/factories/nutrition';
import { emitServerEvent } from '../../../../test/fakeSocket';
import { createNetworkError, createProblemResponse, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { addDaysToDate, formatDateRange } from '../../../utils/dates';
import { MealPlanCard } from './MealPlanCard';
import { MealPlanDayScreen } from './MealPlanDayScreen';

const PLAN_PATH = '/members/:memberId/meal-plan';

async function renderCard(week) {
  mockApi('get', PLAN_PATH, week);
  return (
    await renderWithProviders(<MealPlanCard memberId={MEMBER_ID} firstName="Maya" />, {
      account: createStaff(),
    })
  ).user;
}

test("shows a draft's deviations from the targets", async () => {
  await renderCard(createMealPlanWeek({ misses: [{ nutrient: 'proteinG', difference: -24 }] }));

  expect(await screen.findByText(/7 days miss her targets/)).toBeOnTheScreen();
  expect(screen.getAllByText('24 g protein under')).toHaveLength(3);
});

test('asks for targets before it offers a draft', async () => {
  await renderCard(createMealPlanWeek({ meals: [], hasDraft: false, target: null }));

  expect(await screen.findByText(/^Save her daily targets first/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Draft 7 days' })).toBeNull();
});

test('withdraws the error of a lost response once its draft has loaded', async () => {
  const user = await renderCard(createMealPlanWeek({ meals: [], hasDraft: false }));
  mockApi('post', `${PLAN_PATH}/draft`, createNetworkError);
  await user.press(await screen.findByRole('button', { name: 'Draft 7 days' }));
  await screen.findByText("You're offline.");
  mockApi('get', PLAN_PATH, createMealPlanWeek());

  await emitServerEvent('account:changed', { userId: createStaff().id });

  await screen.findByRole('button', { name: 'Publish and notify Maya' });
  expect(screen.queryByText("You're offline.")).toBeNull();
});

test('confirms a publication', async () => {
  const user = await renderCard(createMealPlanWeek());
  const publishButton = await screen.findByRole('button', { name: 'Publish and notify Maya' });
  mockApi('post', `${PLAN_PATH}/publication`);
  mockApi('get', PLAN_PATH, createMealPlanWeek({ hasDraft: false }));

  await user.press(publishButton);

  expect(await screen.findByText('Published. Maya has been notified.')).toBeOnTheScreen();
});

test('asks before publishing a draft that replaces meals on the grocery list', async () => {
  const week = createMealPlanWeek();
  week.draft.groceryImpact = { replacedMealCount: 1, addedItemCount: 4, removedItemCount: 2 };
  const user = await renderCard(week);

  await user.press(await screen.findByRole('button', { name: 'Publish and notify Maya' }));

  expect(
    await screen.findByText(/1 meal on her grocery list: 4 items to add, and 2 no longer/),
  ).toBeOnTheScreen();
});

test('sends the count of replaced meals that was confirmed', async () => {
  const week = createMealPlanWeek();
  week.draft.groceryImpact = { replacedMealCount: 3, addedItemCount: 4, removedItemCount: 2 };
  const requests = mockApi('post', `${PLAN_PATH}/publication`);
  const user = await renderCard(week);

  await user.press(await screen.findByRole('button', { name: 'Publish and notify Maya' }));
  await user.press(await screen.findByRole('button', { name: 'Replace and publish' }));

  await screen.findByText('Published. Maya has been notified.');
  expect(requests).toMatchObject([{ body: { confirmedReplacementCount: 3 } }]);
});

test('a plan that is ending continues from its first empty day', async () => {
  const week = createMealPlanWeek({ hasDraft: false });
  for (const day of week.days.slice(2)) day.meals = [];
  const requests = mockApi('post', `${PLAN_PATH}/draft`);
  const user = await renderCard(week);

  await user.press(await screen.findByRole('button', { name: /^Draft 7 days from/ }));

  await waitFor(() => expect(requests).toMatchObject([{ body: { from: week.days[2].date } }]));
});

test('asks before publishing a draft that extends beyond the week on screen', async () => {
  const week = createMealPlanWeek();
  week.draft.to = addDaysToDate(week.to, 5);
  const user = await renderCard(week);

  await user.press(await screen.findByRole('button', { name: 'Publish and notify Maya' }));

  expect(await screen.findByText(`Publish ${formatDateRange(week.from, week.draft.to)}?`)).toBeOnTheScreen();
});

test('asks before publishing over a later swap', async () => {
  const week = createMealPlanWeek();
  week.draft.changes[0].replacedSwapTitle = 'Turkey taco bowl';
  const user = await renderCard(week);

  await user.press(await screen.findByRole('button', { name: 'Publish and notify Maya' }));

  expect(await screen.findByText(/It replaces Turkey taco bowl/)).toBeOnTheScreen();
});

function createWeekWithChangedLunch() {
  const week = createMealPlanWeek();
  Object.assign(week.days[0].meals[0], {
    title: 'Turkey taco bowl',
    recipeId: 'recipe-2',
    version: 'meal-version-2',
  });
  week.draft.version = 'draft-version-2';
  return week;
}

test('shows what changed when a publication is stale', async () => {
  const user = await renderCard(createMealPlanWeek());
  const publishButton = await screen.findByRole('button', { name: 'Publish and notify Maya' });
  mockApi('post', `${PLAN_PATH}/publication`, createProblemResponse(409, 'edit_conflict'));
  mockApi('get', PLAN_PATH, createWeekWithChangedLunch());

  await user.press(publishButton);

  expect(await screen.findByText(/lunch: Turkey taco bowl, 1 serving/)).toBeOnTheScreen();
});

test('applies an edited portion to the latest recipe after a stale save', async () => {
  const week = createMealPlanWeek();
  mockApi('get', PLAN_PATH, week);
  const params = { memberId: MEMBER_ID, firstName: 'Maya', from: week.from, date: week.from };
  const { user } = await renderWithProviders(<MealPlanDayScreen route={{ params }} />, {
    account: createStaff(),
  });
  await user.press(await screen.findByText('Lemon chicken rice bowl'));
  await user.press(await screen.findByRole('button', { name: /^Increase/ }));
  const requests = mockApi('put', `${PLAN_PATH}/draft/:date/:slot`, ({ body }) =>
    body.version === 'meal-version-2' ? undefined : createProblemResponse(409, 'edit_conflict'),
  );
  mockApi('get', PLAN_PATH, createWeekWithChangedLunch());
  await user.press(screen.getByRole('button', { name: 'Save portion' }));
  await screen.findByText('Lunch: Turkey taco bowl, 1 serving');

  await user.press(screen.getByRole('button', { name: 'Save portion' }));

  await waitFor(() =>
    expect(requests[1].body).toEqual({ recipeId: 'recipe-2', servings: 1.25, version: 'meal-version-2' }),
  );
});
