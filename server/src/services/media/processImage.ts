import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { MAX_IMAGE_PIXELS, type MediaVariant } from '../../domain/media/media.js';
import { Problem } from '../../problems/index.js';
import { createSerialQueue } from '../serialQueue.js';

const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_EDGE_PIXELS: Record<MediaVariant, number> = { full: 2400, thumbnail: 640 };

// Each image is decoded once, so libvips's operation cache would only hold memory.
sharp.cache(false);

/** A progressive JPEG or an interlaced PNG is decoded whole in memory, so a process decodes one at a time. */
const enqueueDecoding = createSerialQueue();

/** Reads only the header, so that a refusal neither decodes the image nor waits for another. */
async function assertDecodable(sourcePath: string): Promise<void> {
  const { format, width, height } = await sharp(sourcePath, { limitInputPixels: false }).metadata();
  if (!SUPPORTED_FORMATS.includes(format)) throw new Error(`format is ${format}`);
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new Problem(
      'image_too_many_pixels',
      `${width} x ${height} pixels exceeds MAX_IMAGE_PIXELS ${MAX_IMAGE_PIXELS}`,
    );
  }
}

function encodeVariant(source: string | Buffer, variant: MediaVariant) {
  return sharp(source, { autoOrient: true, failOn: 'error' })
    .resize(MAX_EDGE_PIXELS[variant], MAX_EDGE_PIXELS[variant], { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer({ resolveWithObject: true });
}

async function encodeVariants(sourcePath: string) {
  await assertDecodable(sourcePath);
  return enqueueDecoding(async () => {
    const full = await encodeVariant(sourcePath, 'full');
    return { full, thumbnail: await encodeVariant(full.data, 'thumbnail') };
  });
}

/** Writes an upright JPEG of each variant. sharp copies no metadata, so location tags are dropped. */
export async function processImage(sourcePath: string, getOutputPath: (variant: MediaVariant) => string) {
  const { full, thumbnail } = await encodeVariants(sourcePath).catch((error: Error) => {
    if (error instanceof Problem) throw error;
    const cause = error.message.replaceAll(sourcePath, 'file');
    throw new Problem('media_unsupported', `file must be a JPEG, PNG or WebP image: ${cause}`);
  });
  await writeFile(getOutputPath('full'), full.data);
  await writeFile(getOutputPath('thumbnail'), thumbnail.data);
  return { width: full.info.width, height: full.info.height };
}
