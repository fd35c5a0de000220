import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createMember } from '../../../../test/factories/accounts';
import { createMedia } from '../../../../test/factories/media';
import { createContentItem } from '../../../../test/factories/training';
import { createFakeVideoStorage } from '../../../../test/fakeVideoStorage';
import { mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { useDownloadCleanup, useDownloadSync } from '../../../hooks/training/useDownloadSync';
import { useConnectivityStore } from '../../../stores/connectivity';
import { clearSelection, saveItem, useTransferStore } from '../../../stores/downloads';
import { DownloadsScreen } from './DownloadsScreen';

const item = createContentItem({ videoId: 'video-1' });
let videoStorage;

function SyncedDownloads() {
  useDownloadSync();
  useDownloadCleanup();
  return <DownloadsScreen />;
}

const renderDownloads = (options) =>
  renderWithProviders(<SyncedDownloads />, { services: { videoStorage }, ...options });
const expectStoredIds = (expectedIds) =>
  waitFor(async () => expect(Object.keys(await videoStorage.listVideos())).toEqual(expectedIds));
const setMetered = (isMetered) => act(() => useConnectivityStore.setState({ isMetered }));
const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const toggleWeek = (isEnabled) =>
  fireEvent(screen.getByLabelText('Download my week'), 'valueChange', isEnabled);

async function storeItem() {
  saveItem(item);
  await videoStorage.downloadVideo({ videoId: item.videoId });
}

function stallTransfer() {
  videoStorage.downloadVideo.mockImplementationOnce(({ onProgress }) => new Promise(() => onProgress(21e6)));
}

beforeEach(() => {
  clearSelection();
  useTransferStore.setState(useTransferStore.getInitialState());
  videoStorage = createFakeVideoStorage();
  let signatureCount = 0;
  mockApi('get', '/media/:id', ({ params }) =>
    createMedia({ id: params.id, sizeBytes: 42e6, url: `/video?signature=${++signatureCount}` }),
  );
  mockApi('get', '/content-items/:id', item);
  mockApi('get', '/members/:id/schedule', [{ isPaused: false, items: [item, createContentItem()] }]);
});

test('a saved item downloads on a metered network and shows its size', async () => {
  saveItem(item);

  await renderDownloads();

  expect(await screen.findByText('Downloaded · 42 MB')).toBeOnTheScreen();
});

test('Cancel aborts a transfer in progress', async () => {
  stallTransfer();
  saveItem(item);
  await renderDownloads();
  await screen.findByText('Downloading · 50%');

  await pressButton(/^Cancel download/);

  await waitFor(() => expect(videoStorage.downloadVideo.mock.calls[0][0].signal.aborted).toBe(true));
});

test('Remove deletes the file', async () => {
  await storeItem();
  await renderDownloads();

  await pressButton(/^Remove download/);

  await expectStoredIds([]);
});

test('a full disk starts no transfer', async () => {
  videoStorage.getFreeBytes.mockResolvedValue(100e6);
  saveItem(item);

  await renderDownloads();

  await screen.findByText('Not enough space on this phone');
  expect(videoStorage.downloadVideo).not.toHaveBeenCalled();
});

test('Retry after an interruption uses a new signed URL', async () => {
  videoStorage.downloadVideo.mockRejectedValueOnce(new Error('connection reset'));
  saveItem(item);
  await renderDownloads();

  await pressButton(/^Retry/);

  await screen.findByText('Downloaded · 42 MB');
  expect(videoStorage.downloadVideo.mock.calls[1][0].url).toMatch(/signature=2$/);
});

test('a replaced video replaces the stored file', async () => {
  await storeItem();
  mockApi('get', '/content-items/:id', { ...item, videoId: 'video-2' });

  await renderDownloads();

  await expectStoredIds(['video-2']);
});

test('the week waits for an unmetered network', async () => {
  await renderDownloads();
  toggleWeek(true);
  await screen.findByText(/Waiting for Wi-Fi/);

  setMetered(false);

  await expectStoredIds(['video-1']);
});

test("a metered network aborts the week's transfer", async () => {
  stallTransfer();
  await renderDownloads();
  setMetered(false);
  toggleWeek(true);
  await screen.findByText(/Downloading · 50%/);

  setMetered(true);

  expect(videoStorage.downloadVideo.mock.calls[0][0].signal.aborted).toBe(true);
});

test.each([
  ['a lapse', <SyncedDownloads key="lapse" />, createMember({ member: { status: 'lapsed' } })],
  ['a sign-out', <DownloadsScreen key="signOut" />, null],
])('%s deletes the downloads', async (_title, element, account) => {
  await storeItem();

  await renderWithProviders(element, { account, services: { videoStorage } });

  await expectStoredIds([]);
});
