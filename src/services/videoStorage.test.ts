import { File } from 'expo-file-system';

import { createDeviceVideoStorage } from './videoStorage';

const videoStorage = createDeviceVideoStorage();

/** The native task writes to `destination`, then settles with `finishTransfer`. */
function downloadVideo(videoId, finishTransfer = async () => {}) {
  File.createDownloadTask = (_url, destination) => ({
    downloadAsync() {
      destination.write('video');
      return finishTransfer();
    },
  });
  return videoStorage.downloadVideo({ videoId, url: 'https://sorrel.test/video' });
}

beforeEach(() => videoStorage.deleteVideosExcept([]));

test('lists a video only once its transfer completes', async () => {
  await downloadVideo('first', async () => expect(await videoStorage.listVideos()).toEqual({}));

  expect(await videoStorage.listVideos()).toEqual({
    first: { uri: expect.stringMatching(/cache.*first\.mp4$/), sizeBytes: 5 },
  });
});

test('stores nothing after a failed transfer', async () => {
  await expect(downloadVideo('first', () => Promise.reject(new Error('reset')))).rejects.toThrow('reset');

  expect(await videoStorage.listVideos()).toEqual({});
});

test('deleteVideosExcept keeps the listed videos', async () => {
  await downloadVideo('first');
  await downloadVideo('second');

  await videoStorage.deleteVideosExcept(['second']);

  expect(Object.keys(await videoStorage.listVideos())).toEqual(['second']);
});
