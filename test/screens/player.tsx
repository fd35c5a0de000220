import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PlayerScreen } from '../../src/screens/training/player/PlayerScreen';
import { clearWorkoutDrafts } from '../../src/stores/workoutDrafts';
import { createDaySummary } from '../factories/days';
import { createContentItem, createExerciseSummary } from '../factories/training';
import { mockApi } from '../mockApi';
import { renderWithProviders } from '../renderWithProviders';
import { shiftDate } from '../shiftDate';

export function setTime(localTime) {
  shiftDate(new Date(localTime));
}

export function resetPlayerState() {
  clearWorkoutDrafts();
  setTime('2027-01-11T12:00');
}

/** Mocks the reads of `item` and its logs. Returns the requests that save a log. */
export function mockPlayerApi(item, workoutLogs = []) {
  mockApi('get', '/content-items/:contentId', item);
  mockApi('get', '/members/:memberId/days', ({ query }) => [
    createDaySummary({ date: query.from, workoutLogs: workoutLogs.filter((log) => log.date === query.from) }),
  ]);
  mockApi('get', '/members/:memberId/exercise-summaries', [createExerciseSummary()]);
  return mockApi('put', '/members/:memberId/workout-logs/:id', ({ params, body }) => ({
    ...body,
    id: params.id,
  }));
}

export async function renderPlayer(item = createContentItem(), { workoutLogs, date, account } = {}) {
  const logRequests = mockPlayerApi(item, workoutLogs);
  const route = { params: { contentId: item.id, date } };
  const result = await renderWithProviders(<PlayerScreen route={route} />, { account });
  await screen.findByText(item.type === 'workout' ? /(kg|lb) × 10/ : 'Before you begin');
  const listButton = screen.queryByRole('button', { name: 'Show all exercises' });
  if (listButton) fireEvent.press(listButton);
  return { ...result, logRequests };
}

export async function waitForLog(logRequests) {
  await waitFor(() => expect(logRequests).toHaveLength(1));
  return logRequests[0].body;
}

export async function pressButton(name, role = 'button') {
  const button = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(button));
}

export const tickSet = (setNumber) =>
  fireEvent.press(screen.getByRole('checkbox', { name: `Goblet squat set ${setNumber} done` }));
export const typeLoad = (text) =>
  fireEvent.changeText(screen.getByLabelText('Goblet squat set 1 load in kg'), text);

export async function completeWorkout() {
  await pressButton('Complete');
  await pressButton('Save workout');
  await screen.findByText('Workout complete');
}
