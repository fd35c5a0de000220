import { act, screen, waitFor } from '@testing-library/react-native';

import { createMedia } from '../../../../test/factories/media';
import { getVideoPlayer } from '../../../../test/fakeMedia';
import { API_URL, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { useConnectivityStore } from '../../../stores/connectivity';
import { useTransferStore } from '../../../stores/downloads';
import { VideoPlayer } from './VideoPlayer';

const media = createMedia();
const emitStatus = (status) => getVideoPlayer().emit('statusChange', { status });

async function triggerUrlRenewal() {
  const requests = mockApi('get', '/media/:mediaId', { ...media, url: '/renewed' });
  emitStatus('error');
  await waitFor(() => expect(getVideoPlayer().uri).toBe(`${API_URL}/renewed`));
  return requests;
}

test('starts paused at startSeconds', async () => {
  await renderWithProviders(<VideoPlayer media={media} startSeconds={14} />);

  emitStatus('readyToPlay');

  expect(getVideoPlayer().currentTime).toBe(14);
  expect(getVideoPlayer().play).not.toHaveBeenCalled();
  expect(screen.getByText('0:14 / 0:42')).toBeOnTheScreen();
});

test('continues at the same position and speed after renewing an expired URL', async () => {
  const { user } = await renderWithProviders(<VideoPlayer media={media} speeds={[1, 0.5]} />);
  emitStatus('readyToPlay');
  await user.press(screen.getByRole('button', { name: 'Speed 1×' }));
  await user.press(screen.getByRole('button', { name: 'Play' }));
  getVideoPlayer().emit('timeUpdate', { currentTime: 20 });

  await triggerUrlRenewal();
  emitStatus('readyToPlay');

  expect(getVideoPlayer()).toMatchObject({ currentTime: 20, playbackRate: 0.5 });
  expect(getVideoPlayer().play).toHaveBeenCalled();
});

test('offers Retry, without renewing again, when a new URL fails too', async () => {
  await renderWithProviders(<VideoPlayer media={media} />);
  const requests = await triggerUrlRenewal();

  emitStatus('error');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(requests).toHaveLength(1);
});

test('replaces its controls with a message while offline', async () => {
  await renderWithProviders(<VideoPlayer media={media} />);

  act(() => useConnectivityStore.setState({ hasNetwork: false }));

  expect(screen.getByText('Video needs a connection')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
});

test("mixes with other apps' audio by default", async () => {
  await renderWithProviders(<VideoPlayer media={media} />);

  expect(getVideoPlayer()).toMatchObject({
    audioMixingMode: 'mixWithOthers',
    staysActiveInBackground: false,
  });
});

test('stays active with lock-screen controls in the background audioMode', async () => {
  await renderWithProviders(<VideoPlayer media={media} audioMode="background" />);

  expect(getVideoPlayer()).toMatchObject({ staysActiveInBackground: true, showNowPlayingNotification: true });
});

describe('with a download', () => {
  const STORED_URI = 'file:///video.mp4';
  beforeEach(() => useTransferStore.setState({ videos: { [media.id]: { uri: STORED_URI, sizeBytes: 1 } } }));
  afterAll(() => useTransferStore.setState({ videos: null }));

  test('plays the file offline', async () => {
    await renderWithProviders(<VideoPlayer media={media.id} />);

    act(() => useConnectivityStore.setState({ hasNetwork: false }));

    expect(getVideoPlayer().uri).toBe(STORED_URI);
    expect(screen.queryByText('Video needs a connection')).toBeNull();
  });

  test('streams when the file fails to load', async () => {
    await renderWithProviders(<VideoPlayer media={media} />);

    emitStatus('error');

    expect(getVideoPlayer().uri).toBe(API_URL + media.url);
  });
});
