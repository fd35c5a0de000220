import { screen, waitFor } from '@testing-library/react-native';

import { createMember, MEMBER_ID } from '../../../test/factories/accounts';
import { createProblemResponse, mockApi } from '../../../test/mockApi';
import { createHabitEntry, mockMemberApi } from '../../../test/mockMemberApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { renderHabits, YESTERDAY } from '../../../test/screens/habits';
import { useProgressSummary } from '../../hooks/training/useProgress';
import { addDaysToDate, toLocalDate } from '../../utils/dates';
import { HabitsScreen } from './HabitsScreen';

test('shows the manual value over a synced one', async () => {
  await renderHabits('water_ml', [
    createHabitEntry('water_ml', 1500),
    createHabitEntry('water_ml', 500, { source: 'health' }),
  ]);

  expect(screen.getByText('1,500 of 2,000 ml')).toBeOnTheScreen();
});

test('measures the day against the updated goal', async () => {
  const { pressButton, fillField } = await renderHabits('water_ml', [createHabitEntry('water_ml', 1500)]);

  await pressButton('Daily goal: 2,000 ml');
  await fillField('Daily goal', '1500');
  await pressButton('Save');

  expect(await screen.findByText('1,500 ml · goal met')).toBeOnTheScreen();
});

test('refetches adherence after a goal change', async () => {
  mockMemberApi();
  const requests = mockApi('get', '/members/:memberId/progress', {});
  function HabitsAboveProgress() {
    useProgressSummary(MEMBER_ID);
    return <HabitsScreen route={{}} />;
  }
  const { user } = await renderWithProviders(<HabitsAboveProgress />);

  await user.press(await screen.findByRole('button', { name: /^Daily goal/ }));
  await user.press(await screen.findByRole('button', { name: 'Save' }));

  await waitFor(() => expect(requests).toHaveLength(2));
});

test('averages only the logged days of the selected range', async () => {
  const { user } = await renderHabits('steps', [
    createHabitEntry('steps', 9000),
    createHabitEntry('steps', 3000, { date: addDaysToDate(toLocalDate(), -20) }),
  ]);

  await user.press(screen.getByRole('tab', { name: '30 days' }));

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Steps, last 30 days. Average 6,000 · goal met on 1 day',
  );
});

test('hides the logging controls from a lapsed member', async () => {
  await renderHabits('water_ml', [], createMember({ member: { status: 'lapsed' } }));

  expect(screen.queryByRole('button', { name: /\+250|Edit|Daily goal/ })).toBeNull();
});

test("charts the days before a lapsed member's access ended", async () => {
  const entitlement = { state: 'expired', accessEndsAt: '2025-03-10T12:00:00.000Z' };
  const entries = [createHabitEntry('steps', 9000, { date: '2025-03-08' })];

  await renderHabits('steps', entries, createMember({ member: { status: 'lapsed', entitlement } }));

  expect(screen.getByRole('img')).toHaveAccessibleName(/Average 9,000/);
});

test('one Retry refetches both the entries and the goals', async () => {
  for (const resource of ['habit-entries', 'habit-settings'])
    mockApi('get', `/members/:memberId/${resource}`, () => createProblemResponse(404, 'not_found'));
  const { user } = await renderWithProviders(<HabitsScreen route={{}} />);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockMemberApi();

  await user.press(retryButton);

  expect(await screen.findByRole('tab', { name: '7 days' })).toBeOnTheScreen();
});

test('measures each day of the chart against its own goal', async () => {
  const goals = { water_ml: 3000, sleep_min: 480, steps: 8000 };
  const earlierGoals = [{ lastDate: YESTERDAY, goals: { ...goals, water_ml: 2000 } }];
  const entries = [
    createHabitEntry('water_ml', 2000, { date: YESTERDAY }),
    createHabitEntry('water_ml', 2000),
  ];

  await renderHabits('water_ml', entries, createMember(), { settings: { goals, earlierGoals } });

  expect(screen.getByRole('img')).toHaveAccessibleName(/goal met on 1 day$/);
});
