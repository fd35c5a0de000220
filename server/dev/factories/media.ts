import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { mediaFiles } from '../../src/db/schema/media.js';
import type { MediaKind } from '../../src/domain/media/media.js';
import { storeFile } from '../../src/services/media/storeFile.js';
import type { DevContext } from '../fakeAdapters.js';

/** A file in `dev/media/`, by name. */
export const getSampleUrl = (fileName: string) => new URL(`../media/${fileName}`, import.meta.url);

export const openSource = (source: URL | Buffer) =>
  source instanceof URL ? createReadStream(source) : Readable.from(source);

/** Stores an attached file that belongs to no submission, and returns its id. */
export async function insertMedia(
  context: DevContext,
  { source, ...file }: { kind: MediaKind; source: URL | Buffer; memberId?: string; uploadedBy?: string },
): Promise<string> {
  const row = { ...file, id: randomUUID(), storageKey: randomUUID() };
  const measurements = await storeFile(context, row, openSource(source));
  await context.db.insert(mediaFiles).values({
    ...row,
    ...measurements,
    status: 'ready',
    isAttached: true,
    uploadStartedAt: context.clock.now(),
  });
  return row.id;
}
