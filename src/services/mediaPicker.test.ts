import * as ImagePicker from 'expo-image-picker';

import { createMediaPicker } from './mediaPicker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const { pick, recoverVideo } = createMediaPicker();
const launchLibrary = jest.mocked(ImagePicker.launchImageLibraryAsync);

test('converts the duration from milliseconds to seconds', async () => {
  launchLibrary.mockResolvedValue({ assets: [{ uri: 'file:///a.mov', duration: 90_000, fileSize: 5 }] });

  expect(await pick({ type: 'video', source: 'library' })).toEqual({
    status: 'picked',
    file: { uri: 'file:///a.mov', durationSeconds: 90, sizeBytes: 5, pixelCount: null, takenDate: null },
  });
});

test.each([
  ['2026:06:15 23:30:00', '2026-06-15'],
  ['0000:00:00 00:00:00', null],
  [undefined, null],
])('reads DateTimeOriginal %j as takenDate %j', async (DateTimeOriginal, expectedDate) => {
  launchLibrary.mockResolvedValue({ assets: [{ uri: 'file:///a.jpg', exif: { DateTimeOriginal } }] });

  expect(await pick({ type: 'image', source: 'library' })).toMatchObject({
    file: { takenDate: expectedDate },
  });
});

test('requests photos in a format that the server decodes', async () => {
  launchLibrary.mockResolvedValue({ canceled: true, assets: null });

  await pick({ type: 'image', source: 'library' });

  expect(launchLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }),
  );
});

test('does not open the camera without permission', async () => {
  expect(await pick({ type: 'video', source: 'camera' })).toEqual({ status: 'denied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('opens the library without requesting a permission', async () => {
  launchLibrary.mockResolvedValue({ assets: [{ uri: 'file:///a.mov' }] });

  expect(await pick({ type: 'video', source: 'library' })).toMatchObject({ status: 'picked' });
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test('allows the download of a video that is offloaded to iCloud', async () => {
  launchLibrary.mockResolvedValue({ canceled: true, assets: null });

  await pick({ type: 'video', source: 'library' });

  expect(launchLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({ shouldDownloadFromNetwork: true }),
  );
});

test('recovers a pending video', async () => {
  const assets = [{ type: 'video', uri: 'file:///a.mp4', duration: 45_000 }];
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue({ assets });

  expect(await recoverVideo()).toMatchObject({ uri: 'file:///a.mp4', durationSeconds: 45 });
});

test.each([null, { code: 'E_FAILED' }, { assets: [{ type: 'image', uri: 'file:///a.jpg' }] }])(
  'recovers no video from the pending result %j',
  async (pendingResult) => {
    jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(pendingResult);

    expect(await recoverVideo()).toBeNull();
  },
);
