import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { createDaySummary } from '../../../test/factories/days';
import { createMedia } from '../../../test/factories/media';
import { createContentItem, createExercise } from '../../../test/factories/training';
import { getVideoPlayer } from '../../../test/fakeMedia';
import { createNetworkError, mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { clearWorkoutDrafts } from '../../stores/workoutDrafts';
import { PlayerScreen } from './PlayerScreen';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

const LAST_SET = { loadKg: 14, reps: 10 };

beforeEach(clearWorkoutDrafts);

async function renderPlayer(item = createContentItem(), workoutLogs = []) {
  mockApi('get', '/content-items/:contentId', item);
  mockApi('get', '/members/:memberId/days', [createDaySummary({ workoutLogs })]);
  mockApi('get', '/members/:memberId/exercise-summaries', [
    {
      name: 'Goblet squat',
      measure: 'reps',
      lastSets: [LAST_SET],
      bestSet: LAST_SET,
      bestDate: '2027-01-04',
    },
  ]);
  const logRequests = mockApi('put', '/members/:memberId/workout-logs/:id', ({ params, body }) => ({
    ...body,
    id: params.id,
  }));
  const result = await renderWithProviders(<PlayerScreen route={{ params: { contentId: item.id } }} />);
  await screen.findByText(item.type === 'workout' ? '14 kg × 10' : 'Before you begin');
  return { ...result, logRequests };
}

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const tickSet = (setNumber) =>
  fireEvent.press(screen.getByRole('checkbox', { name: `Goblet squat set ${setNumber} done` }));
const typeLoad = (text) => fireEvent.changeText(screen.getByLabelText('Goblet squat set 1 load in kg'), text);

async function completeWorkout() {
  await pressButton('Complete');
  await pressButton('Save workout');
  await screen.findByText('Workout complete');
}

test('logs only the ticked sets', async () => {
  const { logRequests } = await renderPlayer();

  tickSet(1);
  await completeWorkout();

  await waitFor(() =>
    expect(logRequests[0].body).toMatchObject({ rpe: null, exercises: [{ sets: [LAST_SET] }] }),
  );
});

test('celebrates a heavier set as a record', async () => {
  await renderPlayer();

  typeLoad('16');
  tickSet(1);
  await completeWorkout();

  expect(screen.getByText('16 kg × 10')).toBeOnTheScreen();
});

test('ticking a set starts the rest timer', async () => {
  await renderPlayer();

  tickSet(1);

  expect(screen.getByText('1:00')).toBeOnTheScreen();
});

test('finishing an exercise opens the next one', async () => {
  await renderPlayer(
    createContentItem({ exercises: [createExercise({ sets: 1 }), createExercise({ name: 'Row' })] }),
  );

  tickSet(1);

  expect(screen.getByRole('checkbox', { name: 'Row set 1 done' })).not.toBeChecked();
});

test('an added set can be removed again', async () => {
  await renderPlayer();
  await pressButton('Add set');

  await pressButton('Remove set');

  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
});

test('an unreadable load holds back Complete', async () => {
  await renderPlayer();

  typeLoad('1x');
  await pressButton('Complete');

  expect(await screen.findByText('Check the numbers for Goblet squat.')).toBeOnTheScreen();
  expect(screen.queryByText('How hard was it?')).toBeNull();
});

test('a form check carries the workout and the exercise', async () => {
  const { onNavigate } = await renderPlayer();

  await pressButton('Request form check');

  expect(onNavigate).toHaveBeenCalledWith('FormCheck', {
    contentId: createContentItem().id,
    exerciseName: 'Goblet squat',
  });
});

test('fills in the log of an earlier tick instead of adding another', async () => {
  const tickLog = {
    id: 'tick',
    contentId: createContentItem().id,
    rpe: null,
    durationSeconds: null,
    exercises: [],
  };
  const { logRequests } = await renderPlayer(createContentItem(), [tickLog]);
  await screen.findByText("You've done this today.");

  await completeWorkout();

  await waitFor(() => expect(logRequests[0].params.id).toBe('tick'));
});

test('reopening resumes the video where she left it', async () => {
  const video = createMedia({ kind: 'content_video' });
  mockApi('get', '/media/:mediaId', video);
  const item = createContentItem({ videoId: video.id });
  const { unmount } = await renderPlayer(item);
  await waitFor(() => expect(getVideoPlayer().uri).not.toBeNull());
  getVideoPlayer().emit('statusChange', { status: 'readyToPlay' });
  getVideoPlayer().emit('timeUpdate', { currentTime: 20 });
  unmount();

  await renderPlayer(item);

  expect(await screen.findByText('0:20 / 0:42')).toBeOnTheScreen();
});

test('the pacer starts with an inhale and a haptic pulse', async () => {
  const breathPattern = { inhaleSeconds: 4, holdInSeconds: 4, exhaleSeconds: 4, holdOutSeconds: 4 };
  await renderPlayer(
    createContentItem({ type: 'breathwork', workoutStyle: null, exercises: [], breathPattern }),
  );
  impactAsync.mockClear();

  await pressButton('Start');

  expect(screen.getByText('Breathe in')).toBeOnTheScreen();
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('an item that is not cached says so when offline', async () => {
  mockApi('get', '/content-items/:contentId', createNetworkError());

  await renderWithProviders(<PlayerScreen route={{ params: { contentId: 'uncached' } }} />);

  expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
});
