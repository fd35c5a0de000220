import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createMember } from '../../../test/factories/accounts';
import { createFoodLog, createPlannedMeal } from '../../../test/factories/nutrition';
import { createNetworkError, createProblemResponse, mockApi } from '../../../test/mockApi';
import { createHabitEntry, mockMemberApi } from '../../../test/mockMemberApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { toLocalDate } from '../../utils/dates';
import { TodayScreen } from './TodayScreen';

const date = toLocalDate();
const WORKOUT = {
  id: 'workout-1',
  type: 'workout',
  workoutStyle: 'strength',
  title: 'Lower body',
  durationMin: 35,
  equipment: [],
  exercises: [],
};
const BREATHWORK = {
  ...WORKOUT,
  id: 'breathwork-1',
  type: 'breathwork',
  title: 'Box breathing',
  durationMin: 5,
};
const PROGRAM = { date, isPaused: false, items: [WORKOUT, BREATHWORK] };
const LUNCH = createPlannedMeal({ date, title: 'Rice bowl', proteinG: 20, carbsG: 30, fatG: 10 });
const DINNER = createPlannedMeal({ date, slot: 'dinner', title: 'Miso salmon' });
const COHORT = { id: 'cohort-1', sessionAt: '2099-01-14T23:00:00.000Z', capacity: 8, seatedCount: 6 };

async function renderToday(data, account = createMember()) {
  const requests = mockMemberApi(data);
  mockApi('put', '/members/:memberId/*', createNetworkError());
  const result = await renderWithProviders(<TodayScreen />, { account });
  await screen.findByRole('button', { name: 'All habits' });
  return { ...result, ...requests };
}

function renderOnboarding(cohort) {
  return renderToday(
    { summary: { onboarding: { cohort, isPlanConfirmed: false } } },
    createMember({ member: { status: 'onboarding' } }),
  );
}

afterEach(() => jest.restoreAllMocks());

test('says that the plan is being built when there is no program day', async () => {
  await renderToday({ day: { program: null } });

  expect(screen.getByText('Your coach is building your plan.')).toBeOnTheScreen();
});

test('labels a program day without items as a rest day', async () => {
  await renderToday({ day: { program: { ...PROGRAM, items: [] } } });

  expect(screen.getByText('Rest day')).toBeOnTheScreen();
  expect(screen.queryByText('Your coach is building your plan.')).toBeNull();
});

test('shows the welcome session with its seats', async () => {
  await renderOnboarding(COHORT);

  expect(screen.getByRole('button', { name: /Welcome session/ })).toHaveTextContent(
    /Jan 14 at 6:00\sPM.*6 of 8/,
  );
});

test('shows the waitlist notice to a member without a cohort', async () => {
  await renderOnboarding(null);

  expect(screen.getByRole('button', { name: /Welcome session/ })).toHaveTextContent(/Waitlist/);
});

test('shows the unread message count', async () => {
  await renderToday({ summary: { unreadMessageCount: 2 } });

  expect(screen.getByText('2 unread messages')).toBeOnTheScreen();
});

test('hides a cached group session that has ended', async () => {
  await renderToday({
    summary: {
      nextSession: {
        id: 'session-1',
        title: 'Group coaching',
        startsAt: '2020-01-01T00:00:00.000Z',
        durationMin: 45,
      },
    },
  });

  expect(screen.queryByText('Group coaching')).toBeNull();
});

test('ticking the next item shows the following item, without the network', async () => {
  const { user } = await renderToday({ day: { program: PROGRAM } });

  await user.press(screen.getByRole('checkbox', { name: 'Lower body done' }));

  expect(await screen.findByRole('button', { name: 'Start Box breathing' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Lower body done' })).toBeChecked();
});

test('a day with meals and no program says only that no workout is planned', async () => {
  await renderToday({ day: { program: null, meals: [LUNCH] } });

  expect(screen.getByText('No workout planned today')).toBeOnTheScreen();
  expect(screen.queryByText('Your coach is building your plan.')).toBeNull();
});

async function tickNextMeal() {
  const { user } = await renderToday({ day: { meals: [LUNCH, DINNER] } });

  await user.press(screen.getByRole('checkbox', { name: 'Rice bowl eaten' }));
}

test('ticking the next meal updates the calorie ring', async () => {
  await tickNextMeal();

  expect(await screen.findByRole('progressbar', { name: 'Calories: 290 of 1,659 kcal' })).toBeOnTheScreen();
});

test('ticking the next meal shows the following meal', async () => {
  await tickNextMeal();

  await screen.findByRole('checkbox', { name: 'Miso salmon eaten' });
  expect(screen.getByText('Miso salmon')).toBeOnTheScreen();
});

test.each([
  [60, 'lunch', 'Rice bowl'],
  [400, 'lunch', 'Miso salmon'],
  [400, 'dinner', 'Rice bowl'],
])('after %d kcal of other food for %s, the next meal is %s', async (kcal, slot, expectedTitle) => {
  const foodLog = createFoodLog({
    slot,
    proteinG: 0,
    carbsG: 0,
    fatG: 0,
    kcalWithoutMacros: kcal,
  });

  await renderToday({ day: { meals: [LUNCH, DINNER], foodLogs: [foodLog] } });

  expect(screen.getByRole('checkbox', { name: `${expectedTitle} eaten` })).toBeOnTheScreen();
});

test('quick-add starts from the synced value shown', async () => {
  const { user } = await renderToday({
    habitEntries: [createHabitEntry('water_ml', 500, { source: 'health' })],
  });

  await user.press(screen.getByRole('button', { name: 'Add 250 ml of water' }));

  expect(await screen.findByRole('button', { name: 'Water, 750 ml' })).toBeOnTheScreen();
});

test('replaces a smaller manual value with the offered synced one', async () => {
  const { user } = await renderToday({
    habitEntries: [
      createHabitEntry('water_ml', 250),
      createHabitEntry('water_ml', 1500, { source: 'health' }),
    ],
  });

  await user.press(screen.getByRole('button', { name: 'Use 1,500 ml of water' }));

  expect(await screen.findByRole('button', { name: 'Water, 1,500 ml · Health' })).toBeOnTheScreen();
});

test("says You're offline when nothing is cached", async () => {
  mockApi('get', '/members/:memberId/today', createNetworkError());

  await renderWithProviders(<TodayScreen />);

  expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
});

test('loads again on Retry after an error', async () => {
  mockApi('get', '/members/:memberId/today', createProblemResponse(400, 'invalid_request'));
  const { user } = await renderWithProviders(<TodayScreen />);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockMemberApi();

  await user.press(retryButton);

  await waitFor(() => expect(screen.getByText('Macros')).toBeOnTheScreen());
});

test('the habit sheet keeps its text when the summary loads after an error', async () => {
  mockMemberApi();
  mockApi('get', '/members/:memberId/today', createProblemResponse(400, 'invalid_request'));
  const { user } = await renderWithProviders(<TodayScreen />);
  await user.press(await screen.findByRole('button', { name: /^Weight/ }));
  fireEvent.changeText(await screen.findByLabelText('Weight'), '68.4');
  mockMemberApi();

  fireEvent.press(screen.getByText('Retry', { includeHiddenElements: true }));
  await screen.findByText('Macros', { includeHiddenElements: true });

  expect(screen.getByDisplayValue('68.4')).toBeOnTheScreen();
});

test('dismissing an announcement shows the next one while the request fails', async () => {
  const announcements = ['Newer', 'Older'].map((excerpt) => ({
    postId: excerpt,
    authorName: 'Rosa',
    excerpt,
  }));
  const { user } = await renderToday({ summary: { announcements } });

  await user.press(screen.getByRole('button', { name: 'Dismiss announcement' }));

  expect(await screen.findByText('Older')).toBeOnTheScreen();
  expect(screen.queryByText('Newer')).toBeNull();
});
