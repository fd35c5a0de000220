import { screen, waitFor } from '@testing-library/react-native';

import { createStaff } from '../../../../test/factories/accounts';
import { createNetworkError, mockApi, type RecordedRequest } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import type { WeeklyPlan, WeeklyPlanList } from '../../../api/generated';
import { WeeklyPlanScreen } from './WeeklyPlanScreen';
import { WeeklyPlansScreen } from './WeeklyPlansScreen';

const PUBLICATION_PATH = '/weekly-plans/publications';

function createPlan(displayName: string, overrides: Partial<WeeklyPlan> = {}): WeeklyPlan {
  return {
    member: { id: displayName, displayName },
    today: '2027-01-11',
    status: 'ready',
    version: `version-${displayName}`,
    blockers: [],
    isDraftNeeded: false,
    pausedRange: null,
    meals: {
      from: '2027-01-18',
      to: '2027-01-24',
      shoppingDate: '2027-01-16',
      recipeCount: 10,
      groceryItemCount: 38,
      pictureIds: [],
    },
    program: null,
    ...overrides,
  };
}

const [MAYA, JADE] = [createPlan('Maya'), createPlan('Jade')];

function mockList(plans: WeeklyPlan[], overrides: Partial<WeeklyPlanList> = {}) {
  return mockApi('get', '/weekly-plans', {
    coachId: 'dana',
    coaches: [],
    plans,
    plannedAheadCount: 0,
    ...overrides,
  });
}

const renderList = () =>
  renderWithProviders(<WeeklyPlansScreen route={{ params: undefined }} />, { account: createStaff() });

const replyWithOutcome =
  (outcome: string) =>
  ({ body }: RecordedRequest) =>
    body.plans.map(({ memberId }: { memberId: string }) => ({ memberId, outcome }));

test.each<[string, Partial<WeeklyPlan>]>([
  ['10 recipes · 38 items', {}],
  [
    'Protein is 31 g short on 3 days',
    {
      status: 'blocked',
      blockers: [{ reason: 'off_target', nutrient: 'proteinG', difference: -31, dayCount: 3 }],
    },
  ],
  [
    'Her program ends on Thursday',
    {
      status: 'blocked',
      blockers: [{ reason: 'no_successor' }],
      program: { lastDate: '2027-01-14', successor: null },
    },
  ],
  ['Paused Jan 18–22', { status: 'paused', pausedRange: { from: '2027-01-18', to: '2027-01-22' } }],
])('a row shows "%s"', async (expectedText, overrides) => {
  mockList([createPlan('Sana', overrides)]);
  await renderList();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('only the selected ready plans are submitted', async () => {
  mockList([MAYA, JADE, createPlan('Sana', { status: 'blocked', blockers: [{ reason: 'edited' }] })]);
  const requests = mockApi('post', PUBLICATION_PATH, replyWithOutcome('published'));
  const { user } = await renderList();

  await user.press(await screen.findByRole('checkbox', { name: 'Include Jade' }));
  await user.press(screen.getByRole('button', { name: 'Publish 1 plan' }));

  await screen.findByText('1 plan published.');
  expect(requests.map(({ body }) => body)).toEqual([
    { plans: [{ memberId: 'Maya', version: 'version-Maya' }] },
  ]);
});

test('the report names the members who were not published', async () => {
  mockList([MAYA, JADE]);
  mockApi('post', PUBLICATION_PATH, [
    { memberId: 'Maya', outcome: 'published' },
    { memberId: 'Jade', outcome: 'changed' },
  ]);
  const { user } = await renderList();

  await user.press(await screen.findByRole('button', { name: 'Publish 2 plans' }));

  expect(await screen.findByText('Not published, because something changed: Jade.')).toBeOnTheScreen();
});

test('a retry after a lost response reports the plans as published', async () => {
  mockList([MAYA, JADE]);
  mockApi('post', PUBLICATION_PATH, createNetworkError());
  const { user } = await renderList();
  await user.press(await screen.findByRole('button', { name: 'Publish 2 plans' }));
  await screen.findByText(/We couldn't confirm 2 plans/);

  mockApi('post', PUBLICATION_PATH, replyWithOutcome('already_published'));
  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('2 plans published.')).toBeOnTheScreen();
});

test('only the stale weeks are drafted again', async () => {
  const blockers = [{ reason: 'input_changed', input: 'target' } as const];
  mockList([MAYA, createPlan('Sana', { status: 'blocked', blockers, isDraftNeeded: true })]);
  const requests = mockApi('post', '/weekly-plans/drafts', { draftedMemberIds: ['Sana'] });
  const { user } = await renderList();

  await user.press(await screen.findByRole('button', { name: 'Draft 1 fresh week' }));

  await screen.findByText('1 week drafted');
  expect(requests[0]?.body).toEqual({ memberIds: ['Sana'] });
});

test("choosing a coach requests that coach's list", async () => {
  const coaches = ['dana', 'imani'].map((id) => ({ id, displayName: id }));
  const requests = mockList([MAYA], { coaches });
  const { user } = await renderList();

  await user.press(await screen.findByRole('radio', { name: 'imani' }));

  await waitFor(() => expect(requests.map(({ query }) => query.coachId)).toContain('imani'));
});

test('an empty list says that everyone is planned', async () => {
  mockList([], { plannedAheadCount: 12 });
  await renderList();

  expect(await screen.findByText('Everyone is planned')).toBeOnTheScreen();
});

test("the check-in blocker on a member's screen opens that check-in", async () => {
  mockList([
    createPlan('Priya', {
      status: 'blocked',
      blockers: [{ reason: 'check_in_waiting', checkInId: 'check-in-1' }],
    }),
  ]);
  const { user, onNavigate } = await renderWithProviders(
    <WeeklyPlanScreen route={{ params: { memberId: 'Priya', displayName: 'Priya' } }} />,
    { account: createStaff() },
  );

  await user.press(await screen.findByText('Her check-in is waiting'));

  expect(onNavigate).toHaveBeenCalledWith('CheckInReview', { memberId: 'Priya', checkInId: 'check-in-1' });
});
