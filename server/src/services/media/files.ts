import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { mediaFiles, mediaSubmissions } from '../../db/schema/media.js';
import { memberProfiles } from '../../db/schema/members.js';
import { getFileName, type MediaKind } from '../../domain/media/media.js';
import { Problem } from '../../problems/index.js';
import { ACCESS, assertAccess, canAccessMember } from '../access.js';
import { type CoachIds, selectCoveringCoachId } from '../coverage.js';
import type { Account, User } from '../members.js';
import { type MediaFile, type UrlClaims, verifySignature } from './signedUrls.js';

const createNotFoundProblem = (mediaId: string) =>
  new Problem('not_found', `media ${mediaId} does not exist`);

/** A member's media is visible to every user who may access the member, unless it is in a private photo set. */
export function canViewMemberMedia(
  viewer: User,
  media: CoachIds & { memberId: string; isPrivate: boolean | null },
): boolean {
  if (media.isPrivate) return viewer.id === media.memberId;
  return canAccessMember(viewer, { ...media, id: media.memberId });
}

function assertOrganizationMediaAccess(viewer: Account, file: MediaFile): void {
  if (viewer.member && !file.isAttached) throw createNotFoundProblem(file.id);
  // Covers also appear in a lapsed member's history.
  assertAccess(viewer, file.kind === 'content_cover' ? ACCESS.history : ACCESS.subscriberOrStaff);
}

/** Throws the same `not_found` for a file that `viewer` may not access as for a nonexistent one. */
export async function getAccessibleMedia(
  { db, clock }: Context,
  viewer: Account,
  mediaId: string,
): Promise<MediaFile> {
  const [row] = await db
    .select({
      file: mediaFiles,
      coachId: memberProfiles.coachId,
      coveringCoachId: selectCoveringCoachId(clock.now()),
      isPrivate: mediaSubmissions.isPrivate,
    })
    .from(mediaFiles)
    .leftJoin(memberProfiles, eq(memberProfiles.userId, mediaFiles.memberId))
    .leftJoin(mediaSubmissions, eq(mediaSubmissions.id, mediaFiles.submissionId))
    .where(eq(mediaFiles.id, mediaId));
  if (!row) throw createNotFoundProblem(mediaId);
  const { memberId } = row.file;
  if (memberId === null) assertOrganizationMediaAccess(viewer, row.file);
  else if (!canViewMemberMedia(viewer, { ...row, memberId })) throw createNotFoundProblem(mediaId);
  return row.file;
}

/**
 * Marks an uploaded file as used, so that the cleanup job keeps it. Call it in the transaction that
 * stores the reference. `memberId` names the thread's member for a message image.
 */
export async function attachMedia(
  { db }: Context,
  mediaId: string,
  expected: { kind: MediaKind; memberId?: string },
): Promise<MediaFile> {
  const [file] = await db
    .update(mediaFiles)
    .set({ isAttached: true })
    .where(
      and(
        eq(mediaFiles.id, mediaId),
        eq(mediaFiles.status, 'ready'),
        eq(mediaFiles.kind, expected.kind),
        expected.memberId ? eq(mediaFiles.memberId, expected.memberId) : undefined,
      ),
    )
    .returning();
  if (!file) throw new Problem('media_not_ready', `media ${mediaId} is not an uploaded ${expected.kind}`);
  return file;
}

/** The path on disk of the file that a signed URL names. */
export async function resolveSignedUrl(
  context: Context,
  claims: UrlClaims,
  signature: string,
): Promise<string> {
  verifySignature(context, claims, signature);
  const [file] = await context.db.select().from(mediaFiles).where(eq(mediaFiles.id, claims.mediaId));
  if (file?.status !== 'ready') throw createNotFoundProblem(claims.mediaId);
  return context.mediaStorage.getPath(file.storageKey, getFileName(file.kind, claims.variant));
}
