import { and, count, eq, ne, sum } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { getFirstRow } from '../../db/queries.js';
import { mediaFiles } from '../../db/schema/media.js';
import { MAX_MEMBER_FILE_COUNT, MAX_MEMBER_MEDIA_BYTES, MEDIA_RULES } from '../../domain/media/media.js';
import { Problem } from '../../problems/index.js';
import type { MediaFile } from './signedUrls.js';

/**
 * Refuses a member's upload unless the largest file of its kind still fits within the member's limits.
 * Staff uploads are neither limited nor counted. The caller holds the member's lock.
 */
export async function assertStorageAvailable({ db }: Context, file: MediaFile): Promise<void> {
  const { id, kind, memberId, uploadedBy } = file;
  if (memberId === null || uploadedBy !== memberId) return;
  const { fileCount, sizeBytes } = getFirstRow(
    await db
      .select({ fileCount: count(), sizeBytes: sum(mediaFiles.sizeBytes).mapWith(Number) })
      .from(mediaFiles)
      .where(
        and(eq(mediaFiles.uploadedBy, memberId), eq(mediaFiles.memberId, memberId), ne(mediaFiles.id, id)),
      ),
  );
  if (fileCount >= MAX_MEMBER_FILE_COUNT || sizeBytes + MEDIA_RULES[kind].maxBytes > MAX_MEMBER_MEDIA_BYTES) {
    throw new Problem(
      'media_limit_reached',
      `${fileCount} files of ${sizeBytes} bytes leave no capacity for a ${kind} within ` +
        `MAX_MEMBER_FILE_COUNT ${MAX_MEMBER_FILE_COUNT} and MAX_MEMBER_MEDIA_BYTES ${MAX_MEMBER_MEDIA_BYTES}`,
    );
  }
}
