import { stringify } from 'csv-stringify/sync';
import { getTableColumns, getTableName } from 'drizzle-orm';
import { ZipFile } from 'yazl';
import type { RateLimit } from '../../adapters/rateLimiter.js';
import type { Context } from '../../context.js';
import { EXPORTED_TABLES, type ExportedTable } from './exportedTables.js';

const EXPORT_LIMIT: RateLimit = { name: 'accountExport', maxAttempts: 10, windowSeconds: 3600 };

async function exportTable({ db }: Context, exportedTable: ExportedTable, userId: string): Promise<string> {
  const { table, createCondition, omittedColumns = [] } = exportedTable;
  const columns = Object.entries(getTableColumns(table)).filter(
    ([, column]) => !omittedColumns.includes(column),
  );
  const rows = await db.select(Object.fromEntries(columns)).from(table).where(createCondition(userId));
  return stringify(rows, {
    columns: columns.map(([name]) => name),
    header: true,
    // Spreadsheets need the byte order mark to read UTF-8.
    bom: true,
    escape_formulas: true,
    cast: { boolean: String, date: (date) => date.toISOString() },
  });
}

/** Returns a stream of a ZIP archive with one CSV file for each of `EXPORTED_TABLES`. */
export async function createExportArchive(context: Context, userId: string): Promise<NodeJS.ReadableStream> {
  await context.rateLimiter.consume(EXPORT_LIMIT, userId);
  const archive = new ZipFile();
  for (const exportedTable of EXPORTED_TABLES) {
    const csv = await exportTable(context, exportedTable, userId);
    archive.addBuffer(Buffer.from(csv), `${getTableName(exportedTable.table)}.csv`);
  }
  archive.end();
  return archive.outputStream;
}
