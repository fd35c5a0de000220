import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createMedia } from '../../../../../test/factories/media';
import {
  createContentItem,
  createExercise,
  createExerciseId,
  createMemberCatalog,
  createPersonalizedExercise,
} from '../../../../../test/factories/training';
import { getVideoPlayer } from '../../../../../test/fakeMedia';
import { mockApi } from '../../../../../test/mockApi';
import { renderWithProviders } from '../../../../../test/renderWithProviders';
import { mockPlayerApi, pressButton, resetPlayerState } from '../../../../../test/screens/player';
import { shiftDate } from '../../../../../test/shiftDate';
import { useConnectivityStore } from '../../../../stores/connectivity';
import { useTimerSettingsStore } from '../../../../stores/timerSettings';
import { PlayerScreen } from '../PlayerScreen';

const PLANK = createExercise({ name: 'Plank', measure: 'seconds', reps: 30, isWeighted: false });
const ALTERNATIVES = [
  createPersonalizedExercise({ name: 'Box squat' }),
  createPersonalizedExercise({ name: 'Hip thrust', joints: ['hip'] }),
];

beforeEach(() => {
  resetPlayerState();
  useTimerSettingsStore.setState({ isMuted: false });
  AppState.addEventListener.mockClear();
});

/** `squat` overrides the catalog's entry of the default exercise. */
async function renderGuided({ exercises = [createExercise()], squat = {}, profile = null } = {}) {
  const item = createContentItem({ exercises });
  const alternativeIds = ALTERNATIVES.map(({ id }) => id);
  const catalogExercises = [createPersonalizedExercise({ alternativeIds, ...squat }), ...ALTERNATIVES];
  mockPlayerApi(item);
  mockApi(
    'get',
    '/members/:memberId/exercises',
    createMemberCatalog({ profile, exercises: catalogExercises }),
  );
  const result = await renderWithProviders(<PlayerScreen route={{ params: { contentId: item.id } }} />);
  await screen.findByText(/^Set \d of \d$/);
  return result;
}

const advanceClock = (seconds) => shiftDate(new Date(Date.now() + seconds * 1000));

function enterBackground() {
  for (const [type, listener] of AppState.addEventListener.mock.calls)
    if (type === 'change') act(() => void listener('background'));
}

test('offers Complete only after the last set', async () => {
  await renderGuided({ exercises: [createExercise({ sets: 1 })] });
  expect(screen.queryByRole('button', { name: 'Complete' })).toBeNull();

  await pressButton('Set done');

  expect(screen.getByRole('button', { name: 'Complete' })).toBeOnTheScreen();
});

test('a set done in guided mode is ticked in the list', async () => {
  await renderGuided();
  await pressButton('Set done');

  await pressButton('Show all exercises');

  expect(screen.getByRole('checkbox', { name: 'Goblet squat set 1 done' })).toBeChecked();
});

test('Undo returns to the previous set and cancels its rest', async () => {
  await renderGuided();
  await pressButton('Set done');

  await pressButton('Undo');

  expect(screen.getByText('Set 1 of 2')).toBeOnTheScreen();
  expect(screen.queryByText('Rest')).toBeNull();
});

test('the load steps to the next owned weight', async () => {
  await renderGuided({ profile: { dumbbellsKg: [14, 17.5], kettlebellsKg: [16] } });
  await screen.findByDisplayValue('14');

  await pressButton('Increase load in kg');

  expect(screen.getByLabelText('load in kg')).toHaveDisplayValue('17.5');
});

test('invalid input disables Set done', async () => {
  await renderGuided();

  fireEvent.changeText(screen.getByLabelText('reps'), '0');

  expect(screen.getByRole('button', { name: 'Set done' })).toBeDisabled();
});

test.each([
  ['per_hand', 'KG PER HAND'],
  ['assisted', 'KG ASSIST'],
])('labels a load of type %s', async (loadType, expectedHeading) => {
  await renderGuided({ exercises: [createExercise({ loadType })] });

  expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
});

test("names the exercise and the joint behind a coach's substitution", async () => {
  const performed = { exerciseId: createExerciseId('Hip thrust'), reason: 'coach' };

  await renderGuided({ squat: { conflicts: ['knee'], performed } });

  expect(screen.getByText('In place of Goblet squat, for your knee.')).toBeOnTheScreen();
});

test('the staff clip is replaced by the figure while offline', async () => {
  const clip = createMedia({ kind: 'content_video' });
  mockApi('get', '/media/:mediaId', clip);
  await renderGuided({ squat: { clipId: clip.id } });
  await screen.findByRole('button', { name: 'Play' });

  act(() => useConnectivityStore.setState({ hasNetwork: false }));

  expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
  expect(screen.queryByText('Video needs a connection')).toBeNull();
});

test('the staff clip loops', async () => {
  const clip = createMedia({ kind: 'content_video' });
  mockApi('get', '/media/:mediaId', clip);

  await renderGuided({ squat: { clipId: clip.id } });

  await waitFor(() => expect(getVideoPlayer().loop).toBe(true));
});

test('a swap survives a restart', async () => {
  const { unmount } = await renderGuided();
  await pressButton('Swap Goblet squat');
  await pressButton(/Box squat/);
  unmount();

  await renderGuided();

  expect(screen.getByRole('heading', { name: 'Box squat' })).toBeOnTheScreen();
});

test('a pain report is followed by the swaps that spare its joint', async () => {
  const requests = mockApi('put', '/members/:memberId/pain-reports/:id', ({ params, body }) => ({
    ...body,
    id: params.id,
  }));
  await renderGuided();
  await pressButton('This hurts');
  await pressButton('Knee', 'radio');

  await pressButton('Tell my coach');

  expect(await screen.findByText('Hip thrust')).toBeOnTheScreen();
  expect(screen.queryByText('Box squat')).toBeNull();
  await waitFor(() => expect(requests[0].body).toMatchObject({ area: 'knee' }));
});

describe('a rest', () => {
  async function waitThroughRest(seconds) {
    await pressButton('Set done');
    advanceClock(seconds);
    await screen.findByRole('button', { name: 'Set done' });
  }

  test('ends by itself with a sound', async () => {
    const { services } = await renderGuided();

    await waitThroughRest(60);

    expect(services.timerSounds.playSound).toHaveBeenLastCalledWith('finish');
  });

  test('ends silently when muted', async () => {
    const { services } = await renderGuided();
    await pressButton('Turn timer sounds off');

    await waitThroughRest(60);

    expect(services.timerSounds.playSound).not.toHaveBeenCalled();
  });

  test('that ended while the app was suspended plays no late sound', async () => {
    const { services } = await renderGuided();

    await waitThroughRest(300);

    expect(services.timerSounds.playSound).not.toHaveBeenCalled();
  });
});

describe('a hold', () => {
  async function startHold(overrides = {}) {
    const result = await renderGuided({ exercises: [{ ...PLANK, ...overrides }] });
    await pressButton('Start timer');
    return result;
  }

  test('ticks its set and starts the rest', async () => {
    await startHold();

    advanceClock(35);

    expect(await screen.findByText('Rest')).toBeOnTheScreen();
    expect(screen.getByText('Set 2 of 2')).toBeOnTheScreen();
  });

  test('times the second side before ticking a per-side set', async () => {
    await startHold({ isPerSide: true });

    advanceClock(45);

    expect(await screen.findByText('Second side')).toBeOnTheScreen();
  });

  test('starts by itself after the rest between its sets', async () => {
    await startHold();
    advanceClock(35);
    await screen.findByText('Rest');

    advanceClock(60);

    expect(await screen.findByText('Get ready')).toBeOnTheScreen();
  });

  test('that is stopped early records the seconds held', async () => {
    await startHold();
    advanceClock(17);

    await pressButton('Stop here');
    await pressButton('Show all exercises');

    expect(screen.getByLabelText('Plank set 1 seconds')).toHaveDisplayValue(/^1\d$/);
  });

  test('pauses in the background and stays paused after a restart', async () => {
    const { unmount } = await startHold();
    enterBackground();
    unmount();
    advanceClock(600);

    await renderGuided({ exercises: [PLANK] });

    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
    expect(screen.getByText('Set 1 of 2')).toBeOnTheScreen();
  });
});
