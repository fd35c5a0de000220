import { screen } from '@testing-library/react-native';

import { createMember } from '../../../../test/factories/accounts';
import { createNetworkError, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { ProgressScreen } from './ProgressScreen';

beforeEach(() => {
  mockApi('get', '/members/:memberId/progress', {
    streak: { current: 3, best: 5 },
    workoutDayCount: 9,
    adherencePercent: null,
    recentRecordCount: 0,
  });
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
