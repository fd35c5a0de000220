import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { type PictureRenderer, sharpPictureRenderer } from '../src/adapters/pictureRenderer.js';

const CACHE_DIRECTORY = path.join(tmpdir(), 'sorrel-recipe-pictures');

/** Keeps illustrations on disk, so that each new dev database does not render the starter library again. */
export const cachingPictureRenderer: PictureRenderer = {
  ...sharpPictureRenderer,
  async renderSvg(svg) {
    const filePath = path.join(CACHE_DIRECTORY, `${createHash('sha256').update(svg).digest('hex')}.webp`);
    if (existsSync(filePath)) return readFile(filePath);
    const image = await sharpPictureRenderer.renderSvg(svg);
    // The rename keeps a concurrent server from reading a partial file.
    const temporaryPath = path.join(CACHE_DIRECTORY, randomUUID());
    await mkdir(CACHE_DIRECTORY, { recursive: true });
    await writeFile(temporaryPath, image);
    await rename(temporaryPath, filePath);
    return image;
  },
};
