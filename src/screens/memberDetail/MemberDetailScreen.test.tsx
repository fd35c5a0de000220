import { useRoute } from '@react-navigation/native';
import { screen, waitFor } from '@testing-library/react-native';

import { createStaff, MEMBER_ID } from '../../../test/factories/accounts';
import { createMemberOverview, TARGET } from '../../../test/factories/coaching';
import { emitServerEvent } from '../../../test/fakeSocket';
import { createProblemResponse, mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { MemberDetailScreen } from './MemberDetailScreen';

const OVERVIEW_PATH = '/members/:memberId/overview';
const ONBOARDING = { status: 'onboarding', planConfirmedAt: null, activatedAt: null };

function RoutedScreen() {
  return <MemberDetailScreen route={useRoute()} />;
}

function renderMember(tab, overrides = {}) {
  mockApi('get', OVERVIEW_PATH, createMemberOverview(overrides));
  return renderWithProviders(<RoutedScreen />, {
    account: createStaff(),
    params: { memberId: MEMBER_ID, tab },
  });
}

test('Suggest says why it proposes no deficit', async () => {
  mockApi('get', '/members/:memberId/target-suggestion', {
    target: { ...TARGET, kcal: 1952, carbsG: 244 },
    bmrKcal: 1420,
    activityLevel: 1.375,
    goalFactor: 1,
    cautions: ['pregnant_or_breastfeeding'],
  });
  const { user } = await renderMember('plan');

  await user.press(await screen.findByRole('button', { name: 'Suggest' }));

  expect(await screen.findByText("No deficit, because she's pregnant or breastfeeding.")).toBeOnTheScreen();
});

test('unsaved targets survive a change of tab', async () => {
  const { user } = await renderMember('plan', ONBOARDING);
  await user.paste(await screen.findByLabelText('Protein'), '150');

  await user.press(screen.getByRole('tab', { name: 'Overview' }));
  await user.press(screen.getByRole('tab', { name: 'Plan' }));

  expect(screen.getByLabelText('Protein')).toHaveDisplayValue('150');
  expect(screen.getByRole('button', { name: 'Save targets' })).toBeOnTheScreen();
});

test('confirming a plan without meals asks first', async () => {
  const requests = mockApi('put', '/members/:memberId/plan-confirmation');
  const { user } = await renderMember('plan', { ...ONBOARDING, hasUpcomingMeals: false });

  await user.press(await screen.findByRole('button', { name: 'Confirm plan' }));

  expect(await screen.findByText('Confirm without meals?')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test("a lapsed member's plan cannot be edited", async () => {
  await renderMember('plan', { status: 'lapsed' });

  expect(await screen.findByText('Her plan is on hold')).toBeOnTheScreen();
  expect(screen.queryByText('Daily targets')).toBeNull();
});

test('a note is saved from the overview', async () => {
  mockApi('get', '/members/:memberId/staff-notes', { items: [], nextCursor: null });
  const requests = mockApi('post', '/members/:memberId/staff-notes', {});
  const { user } = await renderMember('overview', ONBOARDING);
  await user.press(await screen.findByRole('button', { name: 'Add note' }));
  await user.paste(await screen.findByLabelText('Note'), 'Works night shifts.');

  await user.press(screen.getByRole('button', { name: 'Save note' }));

  await waitFor(() =>
    expect(requests.map(({ body }) => body)).toMatchObject([{ body: 'Works night shifts.' }]),
  );
});

test('a member who is reassigned while her screen is open disappears from it', async () => {
  await renderMember('plan');
  await screen.findByText('Daily targets');
  mockApi('get', OVERVIEW_PATH, createProblemResponse(404, 'not_found'));

  await emitServerEvent('account:changed', { userId: createStaff().id });

  expect(await screen.findByText("She isn't on your roster")).toBeOnTheScreen();
  expect(screen.queryByText('Daily targets')).toBeNull();
});
