import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { createMember } from '../../../../test/factories/accounts';
import { createDaySummary } from '../../../../test/factories/days';
import { createMedia } from '../../../../test/factories/media';
import {
  createContentItem,
  createExercise,
  createExerciseSummary,
  createWorkoutLog,
} from '../../../../test/factories/training';
import { getVideoPlayer } from '../../../../test/fakeMedia';
import { createNetworkError, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { shiftDate } from '../../../../test/shiftDate';
import { useConnectivityStore } from '../../../stores/connectivity';
import { clearWorkoutDrafts, useWorkoutDraftStore } from '../../../stores/workoutDrafts';
import { PlayerScreen } from './PlayerScreen';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

const LAST_SET = { loadKg: 14, reps: 10 };

beforeEach(() => {
  clearWorkoutDrafts();
  setTime('2027-01-11T12:00');
});

function setTime(localTime) {
  shiftDate(new Date(localTime));
}

async function renderPlayer(item = createContentItem(), { workoutLogs = [], date, account } = {}) {
  mockApi('get', '/content-items/:contentId', item);
  mockApi('get', '/members/:memberId/days', ({ query }) => [
    createDaySummary({ date: query.from, workoutLogs: workoutLogs.filter((log) => log.date === query.from) }),
  ]);
  mockApi('get', '/members/:memberId/exercise-summaries', [createExerciseSummary()]);
  const logRequests = mockApi('put', '/members/:memberId/workout-logs/:id', ({ params, body }) => ({
    ...body,
    id: params.id,
  }));
  const route = { params: { contentId: item.id, date } };
  const result = await renderWithProviders(<PlayerScreen route={route} />, { account });
  await screen.findByText(item.type === 'workout' ? /(kg|lb) × 10/ : 'Before you begin');
  const listButton = screen.queryByRole('button', { name: 'Show all exercises' });
  if (listButton) fireEvent.press(listButton);
  return { ...result, logRequests };
}

async function waitForLog(logRequests) {
  await waitFor(() => expect(logRequests).toHaveLength(1));
  return logRequests[0].body;
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

const tickSet = (setNumber) =>
  fireEvent.press(screen.getByRole('checkbox', { name: `Goblet squat set ${setNumber} done` }));
const typeLoad = (text) => fireEvent.changeText(screen.getByLabelText('Goblet squat set 1 load in kg'), text);

async function completeWorkout() {
  await pressButton('Complete');
  await pressButton('Save workout');
  await screen.findByText('Workout complete');
}

test('omits sets that are neither ticked nor typed', async () => {
  const { logRequests } = await renderPlayer();

  tickSet(1);
  await completeWorkout();

  await waitFor(() =>
    expect(logRequests[0].body).toMatchObject({ rpe: null, exercises: [{ sets: [LAST_SET] }] }),
  );
});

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

test('a workout session after a tick is saved with a new id', async () => {
  const { logRequests } = await renderPlayer(createContentItem(), {
    workoutLogs: [createWorkoutLog({ id: 'tick' })],
  });
  await screen.findByText("You've done this today.");

  await completeWorkout();

  await waitForLog(logRequests);
  expect(logRequests[0].params.id).not.toBe('tick');
});

test('a workout session of under a minute after a tick has no durationSeconds', async () => {
  const { logRequests } = await renderPlayer(createContentItem(), { workoutLogs: [createWorkoutLog()] });
  await screen.findByText("You've done this today.");

  await completeWorkout();

  expect((await waitForLog(logRequests)).durationSeconds).toBeNull();
});

test('a repeated workout session of under a minute has durationSeconds 0, so it is not a tick', async () => {
  const { logRequests } = await renderPlayer(createContentItem(), {
    workoutLogs: [createWorkoutLog({ rpe: 7 })],
  });
  await screen.findByText("You've done this today.");

  await completeWorkout();

  expect((await waitForLog(logRequests)).durationSeconds).toBe(0);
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

test('reopening resumes the video at its last position', async () => {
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

test('a saved log links to its editor', async () => {
  const log = createWorkoutLog();
  const { onNavigate } = await renderPlayer(createContentItem(), { workoutLogs: [log] });

  await pressButton('Edit log');

  expect(onNavigate).toHaveBeenCalledWith('WorkoutLogEditor', {
    workoutLogId: log.id,
    date: log.date,
    contentId: log.contentId,
  });
});

describe('typed sets without a tick', () => {
  test('are logged by default', async () => {
    const { logRequests } = await renderPlayer();

    typeLoad('20');
    await completeWorkout();

    const set = { loadKg: 20, reps: 10 };
    expect((await waitForLog(logRequests)).exercises[0].sets).toEqual([set, set]);
  });

  test('are omitted when their switch is off', async () => {
    const { logRequests } = await renderPlayer();
    typeLoad('20');
    await pressButton('Complete');

    fireEvent(await screen.findByLabelText('Log 2 sets you filled in'), 'valueChange', false);
    await pressButton('Save workout');
    await screen.findByText('Workout complete');

    expect((await waitForLog(logRequests)).exercises).toEqual([]);
  });
});

describe("the log's date", () => {
  test('is the start date when the workout spans midnight', async () => {
    setTime('2027-01-11T23:40');
    const { logRequests } = await renderPlayer();
    tickSet(1);

    setTime('2027-01-12T00:03');
    await completeWorkout();

    expect(await waitForLog(logRequests)).toMatchObject({ date: '2027-01-11' });
    expect(screen.getByText(/It counts for yesterday/)).toBeOnTheScreen();
  });

  test('is the start date when a meditation spans midnight', async () => {
    setTime('2027-01-11T23:55');
    const item = createContentItem({ type: 'meditation', workoutStyle: null, exercises: [] });
    const { logRequests } = await renderPlayer(item);

    setTime('2027-01-12T00:03');
    await pressButton('Complete');
    await screen.findByText('Session complete');

    expect(await waitForLog(logRequests)).toMatchObject({ date: '2027-01-11' });
  });

  test('is the start date after a restart past midnight', async () => {
    setTime('2027-01-11T23:40');
    const { unmount } = await renderPlayer();
    tickSet(1);
    unmount();

    setTime('2027-01-12T00:03');
    const { logRequests } = await renderPlayer();
    await completeWorkout();

    expect(await waitForLog(logRequests)).toMatchObject({ date: '2027-01-11' });
  });

  test.each(['2027-01-10', '2027-01-12'])('is %s for the item opened on that date', async (date) => {
    const { logRequests } = await renderPlayer(createContentItem(), { date });

    await completeWorkout();

    expect(await waitForLog(logRequests)).toMatchObject({ date });
  });

  test('can be changed to today', async () => {
    const { logRequests } = await renderPlayer(createContentItem(), { date: '2027-01-12' });

    await pressButton('Use today');
    await completeWorkout();

    expect(await waitForLog(logRequests)).toMatchObject({ date: '2027-01-11' });
  });
});

describe('a reopened workout', () => {
  async function leaveAfterFirstSet() {
    const { unmount } = await renderPlayer();
    typeLoad('20');
    tickSet(1);
    unmount();
  }

  test('continues its rest timer', async () => {
    await leaveAfterFirstSet();

    setTime('2027-01-11T12:00:30');
    await renderPlayer();

    expect(screen.getByText(/^0:[1-3]\d$/)).toBeOnTheScreen();
  });

  test('keeps its ticks when an exercise is inserted before them', async () => {
    await leaveAfterFirstSet();
    const item = createContentItem({ exercises: [createExercise({ name: 'Row' }), createExercise()] });
    mockApi('get', '/content-items/:contentId', item);

    await renderWithProviders(<PlayerScreen route={{ params: { contentId: item.id } }} />);

    expect(await screen.findByRole('checkbox', { name: 'Goblet squat set 1 done' })).toBeChecked();
  });

  test('shows its loads in the units selected meanwhile', async () => {
    await leaveAfterFirstSet();

    await renderPlayer(createContentItem(), { account: createMember({ units: 'imperial' }) });

    expect(screen.getByLabelText('Goblet squat set 1 load in lb')).toHaveDisplayValue('44.1');
  });

  test('logs a draft stored by release 0.1.0', async () => {
    const draft = {
      units: 'imperial',
      positionSeconds: 0,
      activeMs: 600_000,
      lastActiveAtMs: new Date('2027-01-10T23:50').getTime(),
      setsByExercise: { '0:Goblet squat': [{ loadText: '35', repsText: '8', isDone: true }, {}] },
    };
    const drafts = { [`${createMember().id}:${createContentItem().id}`]: draft };
    await AsyncStorage.setItem('workoutDrafts', JSON.stringify({ state: { drafts }, version: 0 }));
    await useWorkoutDraftStore.persist.rehydrate();
    const { logRequests } = await renderPlayer();

    await completeWorkout();

    expect(await waitForLog(logRequests)).toMatchObject({
      date: '2027-01-10',
      exercises: [{ sets: [{ loadKg: expect.closeTo(15.876, 3), reps: 8 }] }],
    });
  });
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
