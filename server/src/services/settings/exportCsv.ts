import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { getTableConfig, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '../../context.js';
import { calculateKcal, type Macros } from '../../domain/nutrition/macros.js';
import { formatCsv } from '../csv.js';
import type { ExportedTable } from './exportedTables.js';

/** Bounds the memory and the event loop time of an export, whatever the number of rows. */
const BATCH_ROW_COUNT = 100;
/** For rows with a JSON column, such as a workout log of up to 25 KB. */
const JSON_BATCH_ROW_COUNT = 20;

type Row = Record<string, unknown>;

/** A unique sort key, by property name: the table's `date` or `createdAt` if it has one, then its primary key. */
function listSortColumns(table: PgTable): [string, PgColumn][] {
  const { name: tableName, primaryKeys } = getTableConfig(table);
  const compositeKeyNames = primaryKeys.flatMap(({ columns }) => columns.map(({ name }) => name));
  const columns = Object.entries(getTableColumns(table));
  const keyColumns = columns.filter(
    ([, column]) => column.primary || compositeKeyNames.includes(column.name),
  );
  if (keyColumns.length === 0) throw new Error(`exported table ${tableName} has no primary key`);
  const timeColumns = columns.filter(
    ([name, column]) => ['date', 'createdAt'].includes(name) && column.notNull,
  );
  return [...timeColumns, ...keyColumns];
}

function isAfterRow(sortColumns: [string, PgColumn][], row: Row): SQL {
  const values = sortColumns.map(([name, column]) => sql.param(row[name], column));
  return sql`${sortColumns.map(([, column]) => column)} > ${values}`;
}

const addKcal = (row: Row) => ({ ...row, kcal: Math.round(calculateKcal(row as Row & Macros)) });

/** Yields the CSV text of the user's rows, oldest first. A table that stores macros gets a `kcal` column. */
export async function* generateTableCsv({ db }: Context, exportedTable: ExportedTable, userId: string) {
  const { table, createCondition, omittedColumns = [], titleSource } = exportedTable;
  const sortColumns = listSortColumns(table);
  const tableColumns = Object.entries(getTableColumns(table));
  const columns: Record<string, PgColumn> = {
    ...(titleSource && {
      title: 'title' in titleSource.table ? titleSource.table.title : titleSource.table.name,
    }),
    ...Object.fromEntries(tableColumns.filter(([, column]) => !omittedColumns.includes(column))),
  };
  const columnNames = Object.keys(columns);
  const needsKcal = 'proteinG' in columns && !('kcal' in columns);
  if (needsKcal) columnNames.splice(columnNames.indexOf('proteinG'), 0, 'kcal');
  const hasJsonColumn = Object.values(columns).some(({ dataType }) => dataType === 'json');
  const batchRowCount = hasJsonColumn ? JSON_BATCH_ROW_COUNT : BATCH_ROW_COUNT;

  let lastRow: Row | undefined;
  do {
    const query = db
      .select({ ...columns, ...Object.fromEntries(sortColumns) })
      .from(table)
      .where(and(createCondition(userId), lastRow && isAfterRow(sortColumns, lastRow)))
      .orderBy(...sortColumns.map(([, column]) => column))
      .limit(batchRowCount)
      .$dynamic();
    const rows: Row[] = await (titleSource
      ? query.leftJoin(titleSource.table, eq(titleSource.table.id, titleSource.foreignKey))
      : query);
    yield formatCsv(needsKcal ? rows.map(addKcal) : rows, columnNames, { hasHeader: !lastRow });
    lastRow = rows[batchRowCount - 1];
  } while (lastRow);
}
