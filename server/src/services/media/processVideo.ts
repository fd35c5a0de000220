import { rename } from 'node:fs/promises';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
} from 'mediabunny';
import { getUnwritableCode } from '../../adapters/mediaStorage.js';
import { MAX_VIDEO_SECONDS, VIDEO_TOLERANCE_SECONDS } from '../../domain/media.js';
import { Problem } from '../../problems/index.js';

/** H.264 and HEVC, which both iOS and Android play. */
const SUPPORTED_CODECS = ['avc', 'hevc'];
/** The defaults of 8 and 16 MB add up across concurrent uploads. */
const IO_BUFFER_BYTES = 1024 * 1024;

async function measureVideo(input: Input) {
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new Error('it has no video track');
  const codec = await track.getCodec();
  if (!codec || !SUPPORTED_CODECS.includes(codec)) throw new Error(`codec is ${codec}`);
  // Computed from the sample tables; the duration in the header can be wrong.
  const durationSeconds = await input.computeDuration();
  if (durationSeconds <= 0) throw new Error('it has no frames');
  return { width: await track.getDisplayWidth(), height: await track.getDisplayHeight(), durationSeconds };
}

/** Copies the primary tracks without re-encoding, leaving out all tags and metadata tracks. */
async function remuxWithoutTags(input: Input, outputPath: string): Promise<void> {
  const output = new Output({
    format: new Mp4OutputFormat(),
    target: new FilePathTarget(outputPath, { chunkSize: IO_BUFFER_BYTES }),
  });
  const conversion = await Conversion.init({
    input,
    output,
    tracks: 'primary',
    tags: {},
    showWarnings: false,
  });
  if (!conversion.utilizedTracks.some((track) => track.isVideoTrack())) {
    throw new Error('its video track cannot be copied');
  }
  await conversion.execute();
}

async function readVideo<Result>(
  sourcePath: string,
  read: (input: Input) => Promise<Result>,
): Promise<Result> {
  const input = new Input({
    source: new FilePathSource(sourcePath, { maxCacheSize: IO_BUFFER_BYTES }),
    formats: [MP4, QTFF],
  });
  try {
    return await read(input);
  } catch (error) {
    if (error instanceof Problem || getUnwritableCode(error)) throw error;
    throw new Problem('media_unsupported', `file must be an H.264 or HEVC video in MP4 or MOV: ${error}`);
  } finally {
    input.dispose();
  }
}

/** Enforces the length limit, then writes a copy without location tags. */
export async function processMemberVideo(sourcePath: string, outputPath: string) {
  await readVideo(sourcePath, async (input) => {
    const { durationSeconds } = await measureVideo(input);
    if (durationSeconds > MAX_VIDEO_SECONDS + VIDEO_TOLERANCE_SECONDS) {
      throw new Problem(
        'video_too_long',
        `durationSeconds ${durationSeconds} exceeds MAX_VIDEO_SECONDS ${MAX_VIDEO_SECONDS}`,
      );
    }
    await remuxWithoutTags(input, outputPath);
  });
  // mediabunny ignores a short write, so a disk that fills during the last one shows only on reading back.
  return readVideo(outputPath, measureVideo).catch(() => {
    throw new Problem('media_storage_unavailable', 'MEDIA_DIRECTORY did not store the whole video');
  });
}

/** Measures a content video or session recording, and keeps its bytes as they are. */
export async function processProgramVideo(sourcePath: string, outputPath: string) {
  const measurements = await readVideo(sourcePath, measureVideo);
  await rename(sourcePath, outputPath);
  return measurements;
}
