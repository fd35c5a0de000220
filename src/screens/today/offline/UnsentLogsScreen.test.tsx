import { act, screen } from '@testing-library/react-native';

import { createProblemResponse, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { enqueueLog } from '../../../offline/logOutbox';
import { UnsentLogsScreen } from './UnsentLogsScreen';

const HABIT_ENTRIES_PATH = '/members/:memberId/habit-entries';

async function renderWithRefusedLog() {
  mockApi('put', HABIT_ENTRIES_PATH, createProblemResponse(403, 'status_forbidden'));
  const { user } = await renderWithProviders(<UnsentLogsScreen />);
  await act(() =>
    enqueueLog('habitEntry', {
      date: '2027-01-11',
      habitKey: 'water_ml',
      value: 500,
      updatedAt: '2027-01-11T12:00:00Z',
    }),
  );
  await screen.findByText('Not saved');
  return user;
}

test('explains why a log was dead-lettered', async () => {
  await renderWithRefusedLog();

  expect(screen.getByText('That needs an active subscription.')).toBeOnTheScreen();
});

test('sends a dead-lettered log again on Retry', async () => {
  const user = await renderWithRefusedLog();
  const requests = mockApi('put', HABIT_ENTRIES_PATH, ({ body }) => ({ ...body, source: 'manual' }));

  await user.press(screen.getByRole('button', { name: 'Retry Water for Jan 11' }));

  expect(await screen.findByText('All synced')).toBeOnTheScreen();
  expect(requests.map(({ body }) => body.value)).toEqual([500]);
});
