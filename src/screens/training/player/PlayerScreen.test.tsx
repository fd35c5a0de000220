import { act, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { createMedia } from '../../../../test/factories/media';
import { createContentItem, createExercise } from '../../../../test/factories/training';
import { createNetworkError, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import {
  completeWorkout,
  pressButton,
  renderPlayer,
  resetPlayerState,
  setTime,
  tickSet,
  typeLoad,
  waitForLog,
} from '../../../../test/screens/player';
import { useConnectivityStore } from '../../../stores/connectivity';
import { PlayerScreen } from './PlayerScreen';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

beforeEach(resetPlayerState);

test('reports a heavier set as a record', async () => {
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

test('an invalid load blocks Complete', async () => {
  await renderPlayer();

  typeLoad('1x');
  await pressButton('Complete');

  expect(await screen.findByText('Check the numbers for Goblet squat.')).toBeOnTheScreen();
  expect(screen.queryByText('How hard was it?')).toBeNull();
});

test('a form check link includes the workout and the exercise', async () => {
  const { onNavigate } = await renderPlayer();

  await pressButton('Request form check');

  expect(onNavigate).toHaveBeenCalledWith('FormCheck', {
    contentId: createContentItem().id,
    exerciseName: 'Goblet squat',
  });
});

test('a workout with a video opens on the list, one tap from guided mode', async () => {
  const video = createMedia({ kind: 'content_video' });
  mockApi('get', '/media/:mediaId', video);
  const item = createContentItem({ videoId: video.id });
  mockApi('get', '/content-items/:contentId', item);
  await renderWithProviders(<PlayerScreen route={{ params: { contentId: item.id } }} />);

  await pressButton('Guided mode');

  expect(screen.getByText('Set 1 of 2')).toBeOnTheScreen();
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

test('shows the offline state for an uncached item', async () => {
  mockApi('get', '/*', createNetworkError());

  await renderWithProviders(<PlayerScreen route={{ params: { contentId: 'uncached' } }} />);

  expect(await screen.findByText('This one needs a connection')).toBeOnTheScreen();
});

test("does not duplicate the header's offline notice", async () => {
  const video = createMedia({ kind: 'content_video' });
  mockApi('get', '/media/:mediaId', video);
  await renderPlayer(createContentItem({ videoId: video.id }));

  act(() => useConnectivityStore.setState({ hasNetwork: false }));

  expect(screen.getByText('Video needs a connection')).toBeOnTheScreen();
  expect(screen.queryByText("You're offline.")).toBeNull();
});

describe('the finish summary', () => {
  const item = createContentItem({ exercises: [createExercise(), createExercise({ name: 'Row' })] });

  test('shows the logged minutes, exercises and sets', async () => {
    await renderPlayer(item);
    tickSet(1);

    setTime('2027-01-11T12:23');
    await completeWorkout();

    for (const text of ['23 min', 'exercise', 'set']) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('links to the editor of the new log', async () => {
    const { logRequests, onNavigate } = await renderPlayer(item);
    await completeWorkout();
    const { date } = await waitForLog(logRequests);

    await pressButton('Edit log');

    expect(onNavigate).toHaveBeenCalledWith('WorkoutLogEditor', {
      workoutLogId: logRequests[0].params.id,
      date,
      contentId: item.id,
    });
  });

  test('shows no planned figure when nothing was tracked', async () => {
    await renderPlayer(item);

    await completeWorkout();

    expect(screen.queryByText(/35 min|exercise/)).toBeNull();
  });
});
