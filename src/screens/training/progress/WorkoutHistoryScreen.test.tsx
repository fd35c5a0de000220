import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createMember } from '../../../../test/factories/accounts';
import { createWorkoutLog } from '../../../../test/factories/training';
import { createNetworkError, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { updateWorkoutLog } from '../../../hooks/training/useWorkoutLogs';
import { WorkoutHistoryScreen } from './WorkoutHistoryScreen';

const HISTORY_PATH = '/members/:memberId/workout-logs';
const MEMBER_ID = createMember().id;
const createSquats = (loadKg) => [{ name: 'Squat', measure: 'reps', sets: [{ loadKg, reps: 10 }] }];
const LOG = createWorkoutLog({ exercises: createSquats(200) });
const ENTRY = {
  ...LOG,
  title: 'Legs',
  type: 'workout',
  workoutStyle: 'strength',
  records: [{ name: 'Squat', measure: 'reps', set: { loadKg: 200, reps: 10 } }],
};

beforeEach(() => {
  mockApi('get', HISTORY_PATH, { items: [ENTRY], nextCursor: null });
  mockApi('put', `${HISTORY_PATH}/:id`, createNetworkError());
});

async function renderHistory() {
  const result = await renderWithProviders(
    <WorkoutHistoryScreen route={{ params: { memberId: MEMBER_ID } }} />,
  );
  return { ...result, row: await screen.findByRole('button', { name: 'Legs, Today, 1 record' }) };
}

test('an entry opens its editor', async () => {
  const { user, row, onNavigate } = await renderHistory();
  await user.press(row);

  await user.press(await screen.findByRole('button', { name: 'Edit log' }));

  expect(onNavigate).toHaveBeenCalledWith('WorkoutLogEditor', { workoutLogId: LOG.id, date: LOG.date });
});

test('an unsent edit that lowers a record is applied to its entry', async () => {
  await renderHistory();

  await act(() => updateWorkoutLog(LOG, { rpe: 7, exercises: createSquats(20) }));

  expect(await screen.findByRole('button', { name: 'Legs, Today · Effort 7' })).toBeOnTheScreen();
});

test('an unsent deletion hides its entry', async () => {
  await renderHistory();

  await act(() => updateWorkoutLog(LOG, { isDeleted: true }));

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
});

test('opens offline after a restart', async () => {
  const { unmount } = await renderHistory();
  await waitFor(async () => expect(String(await AsyncStorage.getAllKeys())).toContain('listWorkoutHistory'));
  unmount();
  mockApi('get', HISTORY_PATH, createNetworkError());

  const { row } = await renderHistory();

  expect(row).toBeOnTheScreen();
});

test('sends a log queued by release 0.1.0', async () => {
  const payload = { kind: 'workoutLog', log: LOG };
  const queueEntry = { id: 1, payload, createdAt: LOG.updatedAt, failureCount: 0, problem: null };
  await AsyncStorage.setItem(`queue:logs:${MEMBER_ID}:1`, JSON.stringify(queueEntry));
  const requests = mockApi('put', `${HISTORY_PATH}/:id`, LOG);

  await renderHistory();

  await waitFor(() => expect({ id: requests[0].params.id, ...requests[0].body }).toEqual(LOG));
});

test('an unsent log replaces the tick of its item and date', async () => {
  const tickEntry = { ...ENTRY, id: 'tick', exercises: [], records: [] };
  mockApi('get', HISTORY_PATH, { items: [tickEntry], nextCursor: null });
  await renderWithProviders(<WorkoutHistoryScreen route={{ params: { memberId: MEMBER_ID } }} />);
  await screen.findByRole('button', { name: 'Legs, Today' });

  await act(() => updateWorkoutLog(LOG, { rpe: 7 }));

  expect(await screen.findByRole('button', { name: /^Legs, Today · Effort 7/ })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Legs/ })).toHaveLength(1);
});
