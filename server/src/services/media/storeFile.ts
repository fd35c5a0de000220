import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { getUnwritableCode } from '../../adapters/mediaStorage.js';
import type { Context } from '../../context.js';
import { getFileName, MEDIA_RULES, type MediaKind, type MediaVariant } from '../../domain/media/media.js';
import { Problem } from '../../problems/index.js';
import { processImage } from './processImage.js';
import { processMemberVideo, processOrganizationVideo } from './processVideo.js';

export async function* limitSize(chunks: AsyncIterable<Buffer>, kind: MediaKind) {
  const { maxBytes } = MEDIA_RULES[kind];
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > maxBytes)
      throw new Problem('media_too_large', `file exceeds the ${maxBytes} bytes allowed for ${kind}`);
    yield chunk;
  }
}

function processFile(kind: MediaKind, sourcePath: string, getOutputPath: (variant: MediaVariant) => string) {
  if (MEDIA_RULES[kind].type === 'image') return processImage(sourcePath, getOutputPath);
  const processVideo = kind === 'form_check' ? processMemberVideo : processOrganizationVideo;
  return processVideo(sourcePath, getOutputPath('full'));
}

/** Streams `source` to storage, checks and converts it, and returns its measurements. A failure leaves no file. */
export async function storeFile(
  { mediaStorage, logger }: Context,
  { kind, storageKey }: { kind: MediaKind; storageKey: string },
  source: Readable,
) {
  const sourcePath = mediaStorage.getPath(storageKey, 'source');
  try {
    await mediaStorage.createEntry(storageKey);
    await pipeline(limitSize(source, kind), createWriteStream(sourcePath));
    const measurements = await processFile(kind, sourcePath, (variant) =>
      mediaStorage.getPath(storageKey, getFileName(kind, variant)),
    );
    await rm(sourcePath, { force: true });
    await mediaStorage.flushEntry(storageKey);
    return { ...measurements, sizeBytes: await mediaStorage.measureEntry(storageKey) };
  } catch (error) {
    await mediaStorage
      .deleteEntry(storageKey)
      .catch((deletionError) => logger.warn({ err: deletionError, storageKey }, 'media entry not deleted'));
    const unwritableCode = getUnwritableCode(error);
    if (!unwritableCode) throw error;
    throw new Problem(
      'media_storage_unavailable',
      `MEDIA_DIRECTORY is full or not writable (${unwritableCode})`,
    );
  }
}
