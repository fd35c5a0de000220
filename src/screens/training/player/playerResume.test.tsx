import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { createMember } from '../../../../test/factories/accounts';
import { createMedia } from '../../../../test/factories/media';
import { createContentItem, createExercise } from '../../../../test/factories/training';
import { getVideoPlayer } from '../../../../test/fakeMedia';
import { mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import {
  completeWorkout,
  renderPlayer,
  resetPlayerState,
  setTime,
  tickSet,
  typeLoad,
  waitForLog,
} from '../../../../test/screens/player';
import { useWorkoutDraftStore } from '../../../stores/workoutDrafts';
import { PlayerScreen } from './PlayerScreen';

beforeEach(resetPlayerState);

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
