import { screen, waitFor } from '@testing-library/react-native';

import { createStaff, MEMBER_ID } from '../../../test/factories/accounts';
import { createMealPlanWeek } from '../../../test/factories/nutrition';
import { mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { MealPlanCard } from './MealPlanCard';

const PLAN_PATH = '/members/:memberId/meal-plan';

async function renderCard(week) {
  mockApi('get', PLAN_PATH, week);
  return (
    await renderWithProviders(<MealPlanCard memberId={MEMBER_ID} firstName="Maya" />, {
      account: createStaff(),
    })
  ).user;
}

test('says how a draft misses her targets', async () => {
  await renderCard(createMealPlanWeek({ misses: [{ nutrient: 'proteinG', difference: -24 }] }));

  expect(await screen.findByText(/7 days miss her targets/)).toBeOnTheScreen();
  expect(screen.getAllByText('24 g protein under')).toHaveLength(3);
});

test('asks for targets before it offers a draft', async () => {
  await renderCard(createMealPlanWeek({ meals: [], hasDraft: false, target: null }));

  expect(await screen.findByText(/^Save her daily targets first/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Draft 7 days' })).toBeNull();
});

test('confirms a publication', async () => {
  const user = await renderCard(createMealPlanWeek());
  const publishButton = await screen.findByRole('button', { name: 'Publish and notify Maya' });
  mockApi('post', `${PLAN_PATH}/publication`);
  mockApi('get', PLAN_PATH, createMealPlanWeek({ hasDraft: false }));

  await user.press(publishButton);

  expect(await screen.findByText('Published. Maya has been notified.')).toBeOnTheScreen();
});

test('a plan that is ending continues from its first empty day', async () => {
  const week = createMealPlanWeek({ hasDraft: false });
  for (const day of week.days.slice(2)) day.meals = [];
  const requests = mockApi('post', `${PLAN_PATH}/draft`);
  const user = await renderCard(week);

  await user.press(await screen.findByRole('button', { name: /^Draft 7 days from/ }));

  await waitFor(() => expect(requests).toMatchObject([{ body: { from: week.days[2].date } }]));
});
