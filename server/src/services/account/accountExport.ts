import { createReadStream } from 'node:fs';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import { and, eq, getTableColumns, getTableName } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { ZipFile } from 'yazl';
import type { RateLimit } from '../../adapters/rateLimiter.js';
import type { Context } from '../../context.js';
import { mediaFiles } from '../../db/schema/media.js';
import { getFileName } from '../../domain/media.js';
import { EXPORTED_TABLES, type ExportedTable, isExportedMedia } from './exportedTables.js';

const EXPORT_LIMIT: RateLimit = { name: 'accountExport', maxAttempts: 10, windowSeconds: 3600 };

async function exportTable({ db }: Context, exportedTable: ExportedTable, userId: string): Promise<string> {
  const { table, createCondition, omittedColumns = [], titleSource } = exportedTable;
  const tableColumns = Object.entries(getTableColumns(table));
  const columns: Record<string, PgColumn> = {
    ...(titleSource && { title: titleSource.table.title }),
    ...Object.fromEntries(tableColumns.filter(([, column]) => !omittedColumns.includes(column))),
  };
  const query = db.select(columns).from(table).where(createCondition(userId)).$dynamic();
  const rows = await (titleSource
    ? query.leftJoin(titleSource.table, eq(titleSource.table.id, titleSource.foreignKey))
    : query);
  return stringify(rows, {
    columns: Object.keys(columns),
    header: true,
    // Spreadsheets need the byte order mark to read UTF-8.
    bom: true,
    escape_formulas: true,
    cast: { boolean: String, date: (date) => date.toISOString() },
  });
}

async function listMediaEntries({ db, mediaStorage }: Context, userId: string) {
  const files = await db
    .select()
    .from(mediaFiles)
    .where(and(isExportedMedia(userId), eq(mediaFiles.status, 'ready')));
  return files.map(({ id, kind, storageKey }) => {
    const filePath = mediaStorage.getPath(storageKey, getFileName(kind, 'full'));
    return { filePath, entryName: `media/${kind}/${id}${path.extname(filePath)}` };
  });
}

/** Streams a ZIP archive with one CSV file for each of `EXPORTED_TABLES`, and the user's media files. */
export async function createExportArchive(context: Context, userId: string): Promise<Readable> {
  await context.rateLimiter.consume(EXPORT_LIMIT, userId);
  const archive = new ZipFile();
  const output = archive.outputStream as Readable;

  for (const exportedTable of EXPORTED_TABLES) {
    const csv = await exportTable(context, exportedTable, userId);
    archive.addBuffer(Buffer.from(csv), `${getTableName(exportedTable.table)}.csv`);
  }

  // One file is open at a time. It is closed when the client disconnects.
  let openFile: Readable | undefined;
  output.on('close', () => openFile?.destroy());
  for (const { filePath, entryName } of await listMediaEntries(context, userId)) {
    archive.addReadStreamLazy(entryName, { compress: false }, (provideStream) => {
      if (output.destroyed) return;
      openFile = createReadStream(filePath).on('error', (error) => output.destroy(error));
      provideStream(null, openFile);
    });
  }
  archive.end();
  return output;
}
