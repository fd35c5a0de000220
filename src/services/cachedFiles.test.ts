import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deleteCachedFiles } from './cachedFiles';
import { createDeviceFileSharer } from './fileSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('deletes a shared export', async () => {
  await createDeviceFileSharer().shareDownload({
    url: 'https://sorrel.test/me/export',
    headers: {},
    fileName: 'sorrel-data.zip',
    mimeType: 'application/zip',
    onProgress: jest.fn(),
  });
  const sharedFile = new File(jest.mocked(shareAsync).mock.calls[0][0]);
  expect(sharedFile.exists).toBe(true);

  await deleteCachedFiles();

  expect(sharedFile.exists).toBe(false);
});
