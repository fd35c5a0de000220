import { open } from 'node:fs/promises';
import path from 'node:path';
import { addAbortSignal, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { and, eq, getTableName } from 'drizzle-orm';
import { ZipFile } from 'yazl';
import type { RateLimit } from '../../adapters/rateLimiter.js';
import type { Context } from '../../context.js';
import { mediaFiles } from '../../db/schema/media.js';
import { getFileName } from '../../domain/media/media.js';
import { formatCsv } from '../csv.js';
import { generateTableCsv } from './exportCsv.js';
import { EXPORTED_TABLES, isExportedMedia } from './exportedTables.js';

const EXPORT_LIMIT: RateLimit = { name: 'accountExport', maxAttempts: 10, windowSeconds: 3600 };
const MISSING_FILE_COLUMNS = ['entryName', 'kind', 'pose', 'uploadStartedAt'];

interface ArchiveEntry {
  entryName: string;
  content: Readable;
}

const createTextEntry = (entryName: string, text: string | AsyncIterable<string>): ArchiveEntry => ({
  entryName,
  content: Readable.from(text, { objectMode: false }),
});

/** Opens each file lazily. Files that cannot be opened are listed in `missing_files.csv`. */
async function* generateMediaEntries({ db, logger, mediaStorage }: Context, userId: string) {
  const files = await db
    .select()
    .from(mediaFiles)
    .where(and(isExportedMedia(userId), eq(mediaFiles.status, 'ready')));
  const missingFiles = [];
  for (const file of files) {
    const filePath = mediaStorage.getPath(file.storageKey, getFileName(file.kind, 'full'));
    const entryName = `media/${file.kind}/${file.id}${path.extname(filePath)}`;
    const handle = await open(filePath).catch((error) =>
      logger.warn({ err: error, mediaId: file.id }, 'media file missing from an export'),
    );
    if (handle) yield { entryName, content: handle.createReadStream() };
    else missingFiles.push({ ...file, entryName });
  }
  if (missingFiles.length > 0) {
    yield createTextEntry(
      'missing_files.csv',
      formatCsv(missingFiles, MISSING_FILE_COLUMNS, { hasHeader: true }),
    );
  }
}

async function* generateEntries(context: Context, userId: string): AsyncGenerator<ArchiveEntry> {
  for (const exportedTable of EXPORTED_TABLES) {
    const entryName = `${getTableName(exportedTable.table)}.csv`;
    yield createTextEntry(entryName, generateTableCsv(context, exportedTable, userId));
  }
  yield* generateMediaEntries(context, userId);
}

/** Reads one entry at a time, as fast as the archive is consumed. `signal` closes the open entry. */
async function writeEntries(archive: ZipFile, entries: AsyncIterable<ArchiveEntry>, signal: AbortSignal) {
  for await (const { entryName, content } of entries) {
    archive.addReadStream(addAbortSignal(signal, content), entryName, {
      compress: entryName.endsWith('.csv'),
    });
    await finished(content);
  }
  archive.end();
}

/** Streams a ZIP archive with one CSV file for each of `EXPORTED_TABLES`, and the user's media files. */
export async function createExportArchive(context: Context, userId: string): Promise<Readable> {
  await context.rateLimiter.consume(EXPORT_LIMIT, userId);
  const archive = new ZipFile();
  const output = archive.outputStream as Readable;
  const abortController = new AbortController();
  output.on('close', () => abortController.abort());
  writeEntries(archive, generateEntries(context, userId), abortController.signal).catch((error) =>
    output.destroy(error),
  );
  return output;
}

export async function getExportAvailability({ rateLimiter }: Context, userId: string) {
  return {
    maxExportsPerHour: EXPORT_LIMIT.maxAttempts,
    waitSeconds: await rateLimiter.getWaitSeconds(EXPORT_LIMIT, userId),
  };
}
