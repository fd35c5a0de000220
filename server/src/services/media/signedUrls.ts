import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Context } from '../../context.js';
import type { mediaFiles } from '../../db/schema/media.js';
import { MEDIA_RULES, type MediaVariant } from '../../domain/media/media.js';
import { Problem } from '../../problems/index.js';

export type MediaFile = typeof mediaFiles.$inferSelect;

/** A video's URL lasts this long plus the video's duration. */
const URL_LIFETIME_SECONDS = 10 * 60;

export interface UrlClaims {
  mediaId: string;
  variant: MediaVariant;
  /** Unix time in seconds. */
  expires: number;
}

function computeSignature({ config }: Context, { mediaId, variant, expires }: UrlClaims): string {
  return createHmac('sha256', config.MEDIA_SIGNING_SECRET)
    .update(`${mediaId}:${variant}:${expires}`)
    .digest('hex');
}

/** Adds short-lived URLs to a file. The caller must have checked access to it. */
export function signMedia(context: Context, file: MediaFile) {
  const nowSeconds = context.clock.now().getTime() / 1000;
  const expires = Math.ceil(nowSeconds + URL_LIFETIME_SECONDS + (file.durationSeconds ?? 0));
  const createUrl = (variant: MediaVariant) => {
    const signature = computeSignature(context, { mediaId: file.id, variant, expires });
    return `/media/${file.id}/content?variant=${variant}&expires=${expires}&signature=${signature}`;
  };
  return {
    ...file,
    url: createUrl('full'),
    thumbnailUrl: MEDIA_RULES[file.kind].type === 'image' ? createUrl('thumbnail') : null,
    expiresAt: new Date(expires * 1000),
  };
}

/** `signature` must be 64 hexadecimal digits. */
export function verifySignature(context: Context, claims: UrlClaims, signature: string): void {
  if (!timingSafeEqual(Buffer.from(signature), Buffer.from(computeSignature(context, claims)))) {
    throw new Problem('not_found', `the signature does not match media ${claims.mediaId}`);
  }
  if (claims.expires * 1000 <= context.clock.now().getTime()) {
    throw new Problem('media_url_expired', `the URL expired at Unix time ${claims.expires}`);
  }
}
