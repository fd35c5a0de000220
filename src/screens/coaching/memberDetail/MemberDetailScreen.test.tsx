import { useRoute } from '@react-navigation/native';
import { screen, waitFor } from '@testing-library/react-native';

import { createStaff, MEMBER_ID } from '../../../../test/factories/accounts';
import { createMacroTarget, createMemberOverview, TARGET } from '../../../../test/factories/coaching';
import { emitServerEvent } from '../../../../test/fakeSocket';
import { createProblemResponse, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { MemberDetailScreen } from './MemberDetailScreen';

const OVERVIEW_PATH = '/members/:memberId/overview';
const TARGET_PATH = '/members/:memberId/macro-target';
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

test('links an admin to the membership of a member without a coach', async () => {
  mockApi('get', OVERVIEW_PATH, createMemberOverview({ ...ONBOARDING, coach: null }));
  const { user, onNavigate } = await renderWithProviders(<RoutedScreen />, {
    account: createStaff({ role: 'admin' }),
    params: { memberId: MEMBER_ID },
  });

  await user.press(await screen.findByText('She has no coach yet'));

  expect(onNavigate).toHaveBeenCalledWith('Membership', { memberId: MEMBER_ID });
});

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

describe("when the member's own target arrives during an edit", () => {
  async function editTargetConcurrently() {
    const { user } = await renderMember('plan');
    await user.paste(await screen.findByLabelText('Calories'), '1700');
    const target = createMacroTarget({ kcal: 1800, carbsG: 206, setBy: MEMBER_ID, version: 'version-2' });
    mockApi('get', OVERVIEW_PATH, createMemberOverview({ target }));
    mockApi('get', TARGET_PATH, { target, pregnancyMinimumKcal: null });
    await emitServerEvent('account:changed', { userId: createStaff().id });
    await screen.findByText('Not saved yet. She has 1,800 kcal now.');
    return user;
  }

  test('the edited value is kept', async () => {
    await editTargetConcurrently();

    expect(screen.getByLabelText('Calories')).toHaveDisplayValue('1700');
  });

  test('Undo shows the new target', async () => {
    const user = await editTargetConcurrently();

    await user.press(screen.getByRole('button', { name: 'Undo' }));

    await waitFor(() => expect(screen.getByLabelText('Calories')).toHaveDisplayValue('1,800'));
  });

  test('the save after the conflict sends the latest version', async () => {
    const user = await editTargetConcurrently();
    const requests = mockApi('put', TARGET_PATH, createProblemResponse(409, 'edit_conflict'));
    await user.press(screen.getByRole('button', { name: 'Save targets' }));
    await screen.findByText(/Daily targets: 1,800 kcal/);

    await user.press(screen.getByRole('button', { name: 'Save targets' }));

    await waitFor(() => expect(requests.map(({ body }) => body.version)).toEqual(['version-1', 'version-2']));
  });
});

test('a deficit in pregnancy is saved after a confirmation that names maintenance', async () => {
  mockApi('get', TARGET_PATH, { target: createMacroTarget(), pregnancyMinimumKcal: 1952 });
  mockApi('put', TARGET_PATH, ({ body }) =>
    body.isDeficitConfirmed ? createMacroTarget() : createProblemResponse(409, 'deficit_not_confirmed'),
  );
  const { user } = await renderMember('plan');
  await user.paste(await screen.findByLabelText('Calories'), '1700');
  await user.press(screen.getByRole('button', { name: 'Save targets' }));
  await screen.findByText(/1,700 kcal is under her maintenance of 1,952/);

  await user.press(screen.getByRole('button', { name: 'Set the deficit' }));

  expect(await screen.findByText(/^Targets saved/)).toBeOnTheScreen();
});

test('confirming a plan without meals opens a confirmation dialog', async () => {
  const requests = mockApi('put', '/members/:memberId/plan-confirmation');
  const { user } = await renderMember('plan', { ...ONBOARDING, hasUpcomingMeals: false });

  await user.press(await screen.findByRole('button', { name: 'Confirm plan' }));

  expect(await screen.findByText('Confirm without meals?')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test("a lapsed member's plan cannot be edited", async () => {
  await renderMember('plan', { status: 'lapsed' });

  expect(await screen.findByText('Her plan is locked')).toBeOnTheScreen();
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

test('hides the data of a member who is reassigned while the screen is open', async () => {
  await renderMember('plan');
  await screen.findByText('Daily targets');
  mockApi('get', OVERVIEW_PATH, createProblemResponse(404, 'not_found'));

  await emitServerEvent('account:changed', { userId: createStaff().id });

  expect(await screen.findByText("She isn't on your roster")).toBeOnTheScreen();
  expect(screen.queryByText('Daily targets')).toBeNull();
});

test('Overview tells staff that the member hides weight', async () => {
  await renderMember('overview', { isWeightHidden: true });

  expect(await screen.findByText(/She hides her weight/)).toBeOnTheScreen();
});
