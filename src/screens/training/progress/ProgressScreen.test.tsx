import { screen } from '@testing-library/react-native';

import { createMember } from '../../../../test/factories/accounts';
import { createNetworkError, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { ProgressScreen } from './ProgressScreen';

const SUMMARY = {
  streak: { current: 3, best: 5 },
  workoutDayCount: 9,
  adherencePercent: null,
  recentRecordCount: 0,
};

function mockResults(goal: object | null) {
  const strength = { changePercent: 22, topGain: null };
  const results = { startDate: '2026-11-23', endDate: '2027-01-11', weightChangeKg: -1.9, strength, goal };
  mockApi('get', '/members/:memberId/results', { results });
}

beforeEach(() => {
  mockResults({ status: 'active', goalKg: 65, progress: 0.38, projectedDate: '2027-03-26' });
  mockApi('get', '/members/:memberId/measurements', []);
  mockApi('get', '/members/:memberId/expenditure', {
    estimate: {
      expenditureKcal: 2083,
      meanIntakeKcal: 1650,
      weeklyRateKg: -0.4,
      confirmedDayCount: 18,
      dayCount: 21,
      excludesPeriodWater: false,
    },
    missing: null,
  });
  mockApi('get', '/members/:memberId/progress', SUMMARY);
  mockApi('get', '/members/:memberId/weight-trend', {
    points: [{ date: '2027-01-11', weightKg: 68, trendKg: 68.1 }],
    outliers: [],
    weeklyRateKg: -0.5,
  });
});

test('shows the trend and its rate in the account units', async () => {
  await renderWithProviders(<ProgressScreen />, { account: createMember({ units: 'imperial' }) });

  expect(await screen.findByText('150.1 lb')).toBeOnTheScreen();
  expect(screen.getByText('−1.1 lb a week')).toBeOnTheScreen();
});

test('the weight trend is read-only for a lapsed member', async () => {
  await renderWithProviders(<ProgressScreen />, { account: createMember({ member: { status: 'lapsed' } }) });

  expect(await screen.findByText('68.1 kg')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Weigh in' })).toBeNull();
});

test('Habits stays reachable offline', async () => {
  mockApi('get', '/members/:memberId/progress', createNetworkError());
  const { user, onNavigate } = await renderWithProviders(<ProgressScreen />);
  await screen.findByText("You're offline.");

  await user.press(screen.getByRole('button', { name: /Habits/ }));

  expect(onNavigate).toHaveBeenCalledWith('Habits', undefined);
});

test('shows the changes since the start and the projection', async () => {
  await renderWithProviders(<ProgressScreen />);

  expect(await screen.findByLabelText('trend weight: −1.9 kg')).toBeOnTheScreen();
  expect(screen.getByLabelText('strength: +22%')).toBeOnTheScreen();
  expect(screen.getByText('Around late March')).toBeOnTheScreen();
});

test('omits the figure of a site without measurements', async () => {
  await renderWithProviders(<ProgressScreen />);

  await screen.findByLabelText('strength: +22%');

  expect(screen.queryByText('waist')).toBeNull();
});

test('lists only the logs that the expenditure estimate lacks', async () => {
  const missing = { confirmedDayCount: 5, weighInCount: 0, spanDays: 0 };
  mockApi('get', '/members/:memberId/expenditure', { estimate: null, missing });
  const { user } = await renderWithProviders(<ProgressScreen />);

  await user.press(await screen.findByRole('button', { name: /What you burn/ }));

  expect(await screen.findByText('5 more fully logged days')).toBeOnTheScreen();
  expect(screen.queryByText(/more weigh-in|days apart/)).toBeNull();
});

test('the expenditure sheet stays open when the summary arrives', async () => {
  let sendSummary;
  const summary = new Promise((resolve) => (sendSummary = resolve));
  mockApi('get', '/members/:memberId/progress', () => summary);
  const { user } = await renderWithProviders(<ProgressScreen />);
  await user.press(await screen.findByRole('button', { name: /You burn about/ }));

  sendSummary(SUMMARY);
  await screen.findByText('workout streak', { includeHiddenElements: true });

  expect(screen.getByText('What you burn')).toBeOnTheScreen();
});

test('saves a goal typed with a decimal comma', async () => {
  mockResults(null);
  mockApi('put', '/members/:memberId/weight-goal', ({ body }) =>
    mockResults({ status: 'active', progress: 0, ...body }),
  );
  const { user } = await renderWithProviders(<ProgressScreen />);

  await user.press(await screen.findByText(/Set a goal weight/));
  await user.paste(await screen.findByLabelText('Your goal'), '64,5');
  await user.press(screen.getByRole('button', { name: 'Save goal' }));

  expect(await screen.findByText('Goal 64.5 kg')).toBeOnTheScreen();
});

test('a paused goal gives its reason', async () => {
  mockResults({ status: 'paused', reason: 'pregnancy' });
  const { user } = await renderWithProviders(<ProgressScreen />);

  await user.press(await screen.findByText('Goal weight paused'));

  expect(await screen.findByText(/pregnancy is not a time to lose weight/)).toBeOnTheScreen();
});

test('names no weight, goal or energy balance when isWeightHidden is true', async () => {
  const account = createMember({ member: { isWeightHidden: true } });
  const { user } = await renderWithProviders(<ProgressScreen />, { account });
  await screen.findByLabelText('days trained: 9');

  await user.press(await screen.findByText('You burn about 2,080 kcal a day'));
  await screen.findByText('Your weigh-ins');

  expect(screen.queryAllByText(/kg|Goal|1,650/)).toEqual([]);
  expect(screen.queryAllByLabelText(/kg|Goal/)).toEqual([]);
});
