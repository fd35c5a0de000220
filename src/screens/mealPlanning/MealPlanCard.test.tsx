import { screen } from '@testing-library/react-native';

import { createStaff, MEMBER_ID } from '../../../test/factories/accounts';
import { createMealPlanWeek } from '../../../test/factories/nutrition';
import { createProblemResponse, mockApi } from '../../../test/mockApi';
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

test('asks for targets when drafting is refused without them', async () => {
  mockApi('post', `${PLAN_PATH}/draft`, createProblemResponse(409, 'meal_target_required'));
  const user = await renderCard(createMealPlanWeek({ meals: [], hasDraft: false, target: null }));

  await user.press(await screen.findByRole('button', { name: 'Draft 7 days' }));

  expect(await screen.findByText('Set her daily targets first, then draft her meals.')).toBeOnTheScreen();
});

test('confirms a publication', async () => {
  const user = await renderCard(createMealPlanWeek());
  const publishButton = await screen.findByRole('button', { name: 'Publish and notify Maya' });
  mockApi('post', `${PLAN_PATH}/publication`);
  mockApi('get', PLAN_PATH, createMealPlanWeek({ hasDraft: false }));

  await user.press(publishButton);

  expect(await screen.findByText('Published. Maya has been notified.')).toBeOnTheScreen();
});
