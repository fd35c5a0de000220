import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { SHRUNK_VIDEO_DIRECTORY_NAME } from './cachedFiles';
import type { PickedFile } from './mediaPicker';

export interface MediaShrinker {
  /** Converts `photo` to a JPEG that is within the server's limits, whatever its format and size. */
  shrinkPhoto(photo: PickedFile): Promise<PickedFile>;
  /** Re-encodes `video` if it exceeds `maxBytes`. `onProgress` receives values from 0 to 1. */
  shrinkVideo(
    video: PickedFile,
    maxBytes: number,
    onProgress: (progress: number) => void,
  ): Promise<PickedFile>;
}

/** The size at which the server stores a photo. */
const MAX_PHOTO_EDGE_PIXELS = 2400;
const JPEG_QUALITY = 0.9;
const MAX_VIDEO_EDGE_PIXELS = 1280;
const MAX_VIDEO_BITS_PER_SECOND = 4_000_000;
/** The rest of `maxBytes` is for the audio track and the encoder's overshoot. */
const VIDEO_TRACK_SHARE = 0.7;

async function shrinkPhoto(photo: PickedFile): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(photo.uri);
  // The picker's width and height can ignore the EXIF orientation, and can be 0.
  const original = await context.renderAsync();
  const longEdge = original.width > original.height ? 'width' : 'height';
  const image =
    original[longEdge] > MAX_PHOTO_EDGE_PIXELS
      ? await context.resize({ [longEdge]: MAX_PHOTO_EDGE_PIXELS }).renderAsync()
      : original;
  const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // The garbage collector is unaware of the native bitmaps' size.
  for (const nativeObject of new Set([context, original, image])) nativeObject.release();
  return { ...photo, uri, sizeBytes: new File(uri).size, pixelCount: width * height };
}

/** The library throws at import where it is not linked, as in Expo Go and the browser preview. */
function loadCompressor(): typeof import('react-native-compressor') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('react-native-compressor');
}

async function shrinkVideo(
  video: PickedFile,
  maxBytes: number,
  onProgress: (progress: number) => void,
): Promise<PickedFile> {
  const original = new File(video.uri);
  if (original.size <= maxBytes) return { ...video, sizeBytes: original.size };

  onProgress(0);
  const budgetBitsPerSecond = (maxBytes * 8 * VIDEO_TRACK_SHARE) / (video.durationSeconds ?? 1);
  const outputUri = await loadCompressor().Video.compress(
    video.uri,
    {
      compressionMethod: 'manual',
      maxSize: MAX_VIDEO_EDGE_PIXELS,
      bitrate: Math.floor(Math.min(MAX_VIDEO_BITS_PER_SECOND, budgetBitsPerSecond)),
      progressDivider: 2,
    },
    onProgress,
  );
  // The library writes outside the directories that `deleteCachedFiles` clears.
  const directory = new Directory(Paths.cache, SHRUNK_VIDEO_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const output = new File(outputUri);
  await output.move(directory);
  return { ...video, uri: output.uri, sizeBytes: output.size, pixelCount: null };
}

export function createMediaShrinker(): MediaShrinker {
  return { shrinkPhoto, shrinkVideo };
}
