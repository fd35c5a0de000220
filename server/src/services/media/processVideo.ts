import { rename } from 'node:fs/promises';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  Logging,
  LogLevel,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
} from 'mediabunny';
import { getUnwritableCode } from '../../adapters/mediaStorage.js';
import { MAX_VIDEO_SECONDS, VIDEO_TOLERANCE_SECONDS } from '../../domain/media/media.js';
import { findTrimEndSeconds, sumEditSeconds } from '../../domain/media/videoEdits.js';
import { Problem } from '../../problems/index.js';
import { readEditList } from './readEditList.js';

/** H.264 and HEVC, which both iOS and Android play. */
const SUPPORTED_CODECS = ['avc', 'hevc'];
/** HEVC and its Dolby Vision variant with in-band parameter sets. A remux writes `hvc1` instead. */
const APPLE_REFUSED_SAMPLE_ENTRIES = ['hev1', 'dvhe'];
/** The defaults of 8 and 16 MB add up across concurrent uploads. */
const IO_BUFFER_BYTES = 1024 * 1024;

// mediabunny's warnings describe a client's file, and would bypass the JSON log.
Logging.level = LogLevel.Errors;

async function getVideoTrack(input: Input) {
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new Error('the file has no video track');
  return track;
}

async function measureVideo(input: Input) {
  const track = await getVideoTrack(input);
  const codec = await track.getCodec();
  if (!codec || !SUPPORTED_CODECS.includes(codec)) throw new Error(`codec is ${codec}`);
  // Computed from the sample tables; the duration in the header can be wrong.
  const durationSeconds = await input.computeDuration();
  if (durationSeconds <= 0) throw new Error('the video track has no frames');
  return { width: await track.getDisplayWidth(), height: await track.getDisplayHeight(), durationSeconds };
}

async function readVideoEdits(input: Input, filePath: string) {
  const track = await getVideoTrack(input);
  return readEditList(filePath, { id: track.id, timescale: await track.getTimeResolution() });
}

/**
 * Copies the primary tracks up to `endSeconds` without re-encoding, leaving out all tags and metadata tracks.
 * Of the frames before an edit list's start, it keeps those from the last key frame on, which decoding needs.
 */
async function remuxWithoutTags(input: Input, outputPath: string, endSeconds: number): Promise<void> {
  const output = new Output({
    format: new Mp4OutputFormat(),
    target: new FilePathTarget(outputPath, { chunkSize: IO_BUFFER_BYTES }),
  });
  const conversion = await Conversion.init({
    input,
    output,
    tracks: 'primary',
    tags: {},
    trim: { end: endSeconds },
    showWarnings: false,
  });
  if (!conversion.utilizedTracks.some((track) => track.isVideoTrack())) {
    throw new Error('the video track cannot be copied');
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

/** The end of the range that the edit list selects, in seconds, or Infinity without an edit list. */
async function readTrimEndSeconds(input: Input, sourcePath: string): Promise<number> {
  const edits = await readVideoEdits(input, sourcePath);
  const endSeconds = edits.length > 0 ? findTrimEndSeconds(edits) : Infinity;
  if (endSeconds === null) {
    throw new Problem('video_has_cuts', 'the edit list must select one continuous range of the video');
  }
  return endSeconds;
}

/** mediabunny ignores a short write, so a disk that fills during the last one shows only on reading back. */
function measureRemuxedVideo(outputPath: string) {
  return readVideo(outputPath, measureVideo).catch(() => {
    throw new Problem('media_storage_unavailable', 'MEDIA_DIRECTORY did not store the whole video');
  });
}

/**
 * Enforces the duration limit on the range that the edit list selects, then copies that range without
 * location tags.
 */
export async function processMemberVideo(sourcePath: string, outputPath: string) {
  await readVideo(sourcePath, async (input) => {
    const { durationSeconds: untrimmedSeconds } = await measureVideo(input);
    const endSeconds = await readTrimEndSeconds(input, sourcePath);
    const durationSeconds = Math.min(untrimmedSeconds, endSeconds);
    if (durationSeconds > MAX_VIDEO_SECONDS + VIDEO_TOLERANCE_SECONDS) {
      throw new Problem(
        'video_too_long',
        `durationSeconds ${durationSeconds} exceeds MAX_VIDEO_SECONDS ${MAX_VIDEO_SECONDS}`,
      );
    }
    await remuxWithoutTags(input, outputPath, endSeconds);
  });
  return measureRemuxedVideo(outputPath);
}

async function isPlayableOnApple(input: Input): Promise<boolean> {
  const sampleEntry = await (await getVideoTrack(input)).getInternalCodecId();
  return !APPLE_REFUSED_SAMPLE_ENTRIES.includes(String(sampleEntry));
}

/** Writes a copy that Apple's players accept and measures it. Returns null, and writes nothing, if they accept the source. */
export async function remuxForApple(sourcePath: string, outputPath: string) {
  if (await readVideo(sourcePath, isPlayableOnApple)) return null;
  await readVideo(sourcePath, async (input) =>
    remuxWithoutTags(input, outputPath, await readTrimEndSeconds(input, sourcePath)),
  );
  return measureRemuxedVideo(outputPath);
}

/**
 * Stores a content video or group session recording and measures its playback duration. Its bytes stay
 * unmodified if Apple's players accept them.
 */
export async function processOrganizationVideo(sourcePath: string, outputPath: string) {
  const remuxedMeasurements = await remuxForApple(sourcePath, outputPath);
  if (remuxedMeasurements) return remuxedMeasurements;
  const measurements = await readVideo(sourcePath, async (input) => {
    const untrimmed = await measureVideo(input);
    const edits = await readVideoEdits(input, sourcePath);
    return edits.length > 0 ? { ...untrimmed, durationSeconds: sumEditSeconds(edits) } : untrimmed;
  });
  await rename(sourcePath, outputPath);
  return measurements;
}
