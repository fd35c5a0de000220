import * as ImagePicker from 'expo-image-picker';

import { createMediaPicker } from './mediaPicker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

const { pick } = createMediaPicker();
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
