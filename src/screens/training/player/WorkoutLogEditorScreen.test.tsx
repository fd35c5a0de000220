import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createMember } from '../../../../test/factories/accounts';
import { createDaySummary } from '../../../../test/factories/days';
import { createContentItem, createExercise, createWorkoutLog } from '../../../../test/factories/training';
import { emitServerEvent } from '../../../../test/fakeSocket';
import { mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { mockPlayerApi } from '../../../../test/screens/player';
import { WorkoutLogEditorScreen } from './WorkoutLogEditorScreen';

const FIRST_SET = { loadKg: 200, reps: 10 };
const SECOND_SET = { loadKg: 20, reps: 8 };
const LOG = createWorkoutLog({
  rpe: 6,
  durationSeconds: 1390,
  exercises: [{ name: 'Goblet squat', measure: 'reps', sets: [FIRST_SET, SECOND_SET] }],
});

async function renderEditor({ workoutLogs = [LOG], account, params } = {}) {
  const item = createContentItem({
    exercises: [createExercise(), createExercise({ name: 'Row', reps: 12 })],
  });
  const logRequests = mockPlayerApi(item, workoutLogs);
  const route = { params: { workoutLogId: LOG.id, date: LOG.date, ...params } };
  await renderWithProviders(<WorkoutLogEditorScreen route={route} />, { account });
  if (workoutLogs.length > 0) await screen.findByText(item.title);

  async function saveChanges() {
    pressButton('Save changes');
    await waitFor(() => expect(logRequests).toHaveLength(1));
    return { id: logRequests[0].params.id, ...logRequests[0].body };
  }
  return { logRequests, saveChanges };
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

test('a corrected load is saved to the same log, with its other fields unchanged', async () => {
  const { saveChanges } = await renderEditor();

  typeText('Goblet squat set 1 load in kg', '20');

  expect(await saveChanges()).toEqual({
    ...LOG,
    exercises: [{ name: 'Goblet squat', measure: 'reps', sets: [{ loadKg: 20, reps: 10 }, SECOND_SET] }],
    updatedAt: expect.not.stringMatching(LOG.updatedAt),
  });
});

test('loads shown in pounds are not rounded by an edit of the effort', async () => {
  const { saveChanges } = await renderEditor({ account: createMember({ units: 'imperial' }) });

  fireEvent.press(screen.getByRole('radio', { name: '8 out of 10' }));

  expect(await saveChanges()).toMatchObject({ rpe: 8, exercises: LOG.exercises });
});

test('removes a set', async () => {
  const { saveChanges } = await renderEditor();

  pressButton('Remove Goblet squat set 1');

  expect((await saveChanges()).exercises[0].sets).toEqual([SECOND_SET]);
});

test('adds a set of a planned exercise that was not logged', async () => {
  const { saveChanges } = await renderEditor();

  pressButton('Add set to Row');

  expect((await saveChanges()).exercises[1]).toMatchObject({
    name: 'Row',
    sets: [{ loadKg: null, reps: 12 }],
  });
});

test('corrects the duration', async () => {
  const { saveChanges } = await renderEditor();

  typeText(/^Time/, '40');

  expect((await saveChanges()).durationSeconds).toBe(2400);
});

test('an invalid set blocks the save and names its exercise', async () => {
  const { logRequests } = await renderEditor();

  typeText('Goblet squat set 2 reps', '0');
  pressButton('Save changes');

  expect(await screen.findByText('Check the numbers for Goblet squat.')).toBeOnTheScreen();
  expect(logRequests).toHaveLength(0);
});

test('reports a log that no longer exists', async () => {
  await renderEditor({ workoutLogs: [] });

  expect(await screen.findByText('This log was removed')).toBeOnTheScreen();
});

describe('a tick that the server merged into another log', () => {
  const tick = createWorkoutLog({ id: 'tick' });
  const params = { workoutLogId: tick.id, contentId: tick.contentId };

  test('opens that log', async () => {
    const { saveChanges } = await renderEditor({ params });

    typeText(/^Time/, '40');

    expect(await saveChanges()).toMatchObject({ id: LOG.id, exercises: LOG.exercises });
  });

  test('keeps the sets typed before the merge, and does not save them over that log', async () => {
    const { saveChanges } = await renderEditor({ workoutLogs: [tick], params });
    pressButton('Add set to Row');

    const dayRequests = mockApi('get', '/members/:memberId/days', [createDaySummary({ workoutLogs: [LOG] })]);
    await emitServerEvent('data:changed', { topic: 'logs', memberId: createMember().id });
    await waitFor(() => expect(dayRequests).toHaveLength(1));
    // React Query notifies its observers in a timer callback.
    await act(() => new Promise((resolve) => setTimeout(resolve)));

    expect(await saveChanges()).toMatchObject({ id: tick.id, exercises: [{ name: 'Row' }] });
  });
});
