import sharp from 'sharp';

/** Encodes square WebP images with a transparent background. */
export interface PictureRenderer {
  renderSvg(svg: string): Promise<Buffer>;
  /** The center of the photo at `photoPath`, with rounded corners. */
  renderPhoto(photoPath: string): Promise<Buffer>;
  /** A reduced copy of `image`, which is a result of `renderSvg` or `renderPhoto`. */
  renderThumbnail(image: Buffer): Promise<Buffer>;
}

/** 240 points on a 3x screen. */
const EDGE_PIXELS = 720;
/** 80 points on a 3x screen. */
const THUMBNAIL_EDGE_PIXELS = 240;
const WEBP_OPTIONS = { quality: 82, alphaQuality: 90, effort: 2 };
const PHOTO_MASK = Buffer.from(
  `<svg xmlns="http://www.w3.org/2000/svg" width="${EDGE_PIXELS}" height="${EDGE_PIXELS}"><rect x="3%" y="3%" width="94%" height="94%" rx="20%"/></svg>`,
);

export const sharpPictureRenderer: PictureRenderer = {
  renderSvg: (svg) => sharp(Buffer.from(svg)).resize(EDGE_PIXELS).webp(WEBP_OPTIONS).toBuffer(),
  renderPhoto: (photoPath) =>
    sharp(photoPath)
      .resize(EDGE_PIXELS, EDGE_PIXELS)
      .ensureAlpha()
      .composite([{ input: PHOTO_MASK, blend: 'dest-in' }])
      .webp(WEBP_OPTIONS)
      .toBuffer(),
  renderThumbnail: (image) => sharp(image).resize(THUMBNAIL_EDGE_PIXELS).webp(WEBP_OPTIONS).toBuffer(),
};
