import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { Video } from 'react-native-compressor';

import { deleteCachedFiles } from './cachedFiles';
import { createMediaShrinker } from './mediaShrinker';

jest.mock('react-native-compressor', () => ({ Video: { compress: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const { shrinkPhoto, shrinkVideo } = createMediaShrinker();

function createCachedFile(name: string, sizeBytes: number): string {
  const file = new File(Paths.cache, name);
  file.write('x'.repeat(sizeBytes));
  return file.uri;
}

function mockPhoto(width: number, height: number) {
  const saveAsync = jest.fn(async () => ({ uri: createCachedFile('photo.jpg', 30), width, height }));
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { saveAsync, resize: context.resize };
}

const createVideo = (sizeBytes) => ({ uri: createCachedFile('original.mp4', sizeBytes), durationSeconds: 2 });

beforeEach(async () => {
  await deleteCachedFiles();
  jest.mocked(Video.compress).mockReset();
  jest.mocked(Video.compress).mockImplementation(async () => createCachedFile('output.mp4', 60));
});

test('saves a small photo as JPEG without enlarging it', async () => {
  const { saveAsync, resize } = mockPhoto(800, 600);

  await shrinkPhoto({ uri: 'file:///a.heic' });

  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(resize).not.toHaveBeenCalled();
});

test.each([
  [12_000, 9000, { width: 2400 }],
  [9000, 12_000, { height: 2400 }],
])('limits the long edge of a %i × %i photo', async (width, height, expectedSize) => {
  const { resize } = mockPhoto(width, height);

  await shrinkPhoto({ uri: 'file:///a.jpg' });

  expect(resize).toHaveBeenCalledWith(expectedSize);
});

test("replaces the picker's sizeBytes with the size of the JPEG", async () => {
  mockPhoto(800, 600);

  expect(await shrinkPhoto({ uri: 'file:///a.jpg', sizeBytes: 14_000_000 })).toMatchObject({ sizeBytes: 30 });
});

test('does not re-encode a video of maxBytes', async () => {
  await shrinkVideo(createVideo(100), 100, jest.fn());

  expect(Video.compress).not.toHaveBeenCalled();
});

test('returns the re-encoded file for a video above maxBytes', async () => {
  expect(await shrinkVideo(createVideo(101), 100, jest.fn())).toMatchObject({
    uri: expect.stringContaining('output.mp4'),
    sizeBytes: 60,
  });
});

test('requests a bitrate that fits maxBytes', async () => {
  await shrinkVideo(createVideo(101), 100, jest.fn());

  expect(jest.mocked(Video.compress).mock.lastCall[1]).toMatchObject({ bitrate: 280 });
});

test('stores the re-encoded file where deleteCachedFiles removes it', async () => {
  const { uri } = await shrinkVideo(createVideo(101), 100, jest.fn());
  expect(new File(uri).exists).toBe(true);

  await deleteCachedFiles();

  expect(new File(uri).exists).toBe(false);
});
