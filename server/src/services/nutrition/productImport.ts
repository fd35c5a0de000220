import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Context } from '../../context.js';
import { takeInsertedValues } from '../../db/queries.js';
import { products } from '../../db/schema/foods.js';
import {
  parseProductRow,
  REQUIRED_COLUMNS,
  type SkipReason,
} from '../../domain/nutrition/foodSearch/productRows.js';
import { Problem } from '../../problems/index.js';

const BATCH_SIZE = 2000;

type Product = typeof products.$inferSelect;

export interface ImportReport {
  acceptedCount: number;
  /** The accepted rows that added a product or changed one. */
  changedCount: number;
  skipped: Partial<Record<SkipReason, { rowCount: number; firstLineNumber: number }>>;
}

const COLUMN_NAMES = Object.keys(getTableColumns(products)) as (keyof Product)[];

/** Returns how many rows were written. An unchanged product is not rewritten. */
async function upsertProducts({ db }: Pick<Context, 'db'>, batch: Iterable<Product>): Promise<number> {
  const columns = COLUMN_NAMES.map((name) => [name, toSnakeCase(name)] as const);
  const rows = Array.from(batch, (product) =>
    Object.fromEntries(columns.map(([name, column]) => [column, product[name]])),
  );
  // One JSON parameter, since building a multi-row insert takes longer than running it.
  const { rowCount } = await db
    .insert(products)
    .select(sql`select * from json_populate_recordset(null::${products}, ${JSON.stringify(rows)})`)
    .onConflictDoUpdate({
      target: products.barcode,
      set: takeInsertedValues(COLUMN_NAMES),
      setWhere: sql`${products} is distinct from excluded`,
    });
  return rowCount ?? 0;
}

/** The export quotes nothing, but a tool that saved it again may have quoted whole fields. */
function unquoteField(field: string): string {
  return /^"([^"]|"")*"$/.test(field) ? field.slice(1, -1).replaceAll('""', '"') : field;
}

function parseHeader(line: string): string[] {
  const columns = line.split('\t').map((name) => unquoteField(name.trim()).toLowerCase());
  const missingColumns = REQUIRED_COLUMNS.filter((name) => !columns.includes(name));
  if (missingColumns.length === 0) return columns;
  throw new Problem(
    'invalid_request',
    `The first line lacks the columns ${missingColumns.join(', ')}. Expected Open Food Facts' CSV export: UTF-8, tab-separated, with the header first.`,
  );
}

/** Adds or updates the products in `lines`, the rows of Open Food Facts' CSV export, one batch at a time. */
export async function importProducts(
  context: Pick<Context, 'db'>,
  lines: AsyncIterable<string> | Iterable<string>,
): Promise<ImportReport> {
  const report: ImportReport = { acceptedCount: 0, changedCount: 0, skipped: {} };
  // Keyed by barcode, because one statement cannot write a row twice.
  const batch = new Map<string, Product>();
  let header: { columnCount: number; indexesByColumn: Map<string, number> } | undefined;
  let lineNumber = 0;

  const countSkip = (reason: SkipReason) => {
    (report.skipped[reason] ??= { rowCount: 0, firstLineNumber: lineNumber }).rowCount += 1;
  };
  const writeBatch = async () => {
    report.changedCount += await upsertProducts(context, batch.values());
    batch.clear();
  };

  for await (const line of lines) {
    lineNumber += 1;
    if (line.trim() === '') continue;
    if (!header) {
      const columns = parseHeader(line);
      header = {
        columnCount: columns.length,
        indexesByColumn: new Map(columns.map((name, index) => [name, index])),
      };
      continue;
    }
    const fields = line.split('\t');
    if (fields.length !== header.columnCount) {
      countSkip('wrong column count');
      continue;
    }
    const { indexesByColumn } = header;
    const { product, skipReason } = parseProductRow((column) =>
      unquoteField(fields[indexesByColumn.get(column) ?? -1] ?? ''),
    );
    if (!product) {
      countSkip(skipReason);
      continue;
    }
    report.acceptedCount += 1;
    batch.set(product.barcode, product);
    if (batch.size === BATCH_SIZE) await writeBatch();
  }
  if (!header) throw new Problem('invalid_request', 'The file is empty.');
  await writeBatch();
  // Also merges the GIN indexes' pending lists, which every search would otherwise scan.
  await context.db.execute(sql`vacuum analyze ${products}`);
  return report;
}
