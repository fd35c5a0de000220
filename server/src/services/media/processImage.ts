import { readFile, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import type { MediaVariant } from '../../domain/media.js';
import { Problem } from '../../problems/index.js';

const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_EDGE_PIXELS: Record<MediaVariant, number> = { full: 2400, thumbnail: 640 };

// Each image is decoded once, so libvips's operation cache would only hold memory.
sharp.cache(false);

async function encodeVariants(source: Buffer) {
  const image = sharp(source, { autoOrient: true, failOn: 'error' });
  const { format } = await image.metadata();
  if (!SUPPORTED_FORMATS.includes(format)) throw new Error(`format is ${format}`);
  const encodeVariant = (variant: MediaVariant) =>
    image
      .clone()
      .resize(MAX_EDGE_PIXELS[variant], MAX_EDGE_PIXELS[variant], { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer({ resolveWithObject: true });
  return { full: await encodeVariant('full'), thumbnail: await encodeVariant('thumbnail') };
}

/** Writes an upright JPEG of each variant. sharp copies no metadata, so location tags are dropped. */
export async function processImage(sourcePath: string, getOutputPath: (variant: MediaVariant) => string) {
  const { full, thumbnail } = await encodeVariants(await readFile(sourcePath)).catch((error: Error) => {
    throw new Problem('media_unsupported', `file must be a JPEG, PNG or WebP image: ${error.message}`);
  });
  await writeFile(getOutputPath('full'), full.data);
  await writeFile(getOutputPath('thumbnail'), thumbnail.data);
  return { width: full.info.width, height: full.info.height };
}
