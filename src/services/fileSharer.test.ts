import { File } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createDeviceFileSharer } from './fileSharer';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const shareDownload = (onProgress = jest.fn()) =>
  createDeviceFileSharer().shareDownload({
    url: 'https://sorrel.test/me/export',
    headers: {},
    fileName: 'sorrel-data.zip',
    mimeType: 'application/zip',
    onProgress,
  });

test('reports bytesWritten to onProgress', async () => {
  const onProgress = jest.fn();
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (url, file, options) => {
    options?.onProgress?.({ bytesWritten: 512, totalBytes: -1 });
    return new File(file);
  });

  await shareDownload(onProgress);

  expect(onProgress).toHaveBeenCalledWith(512);
});

test('releases its keep-awake tag after a failed download', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error('timeout'));

  await expect(shareDownload()).rejects.toThrow('timeout');

  expect(deactivateKeepAwake).toHaveBeenLastCalledWith(
    jest.mocked(activateKeepAwakeAsync).mock.lastCall?.[0],
  );
});
