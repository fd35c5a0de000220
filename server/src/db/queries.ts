import { type Column, type Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Database } from './database.js';

/**
 * Builds a query once per database and runs it as a named prepared statement.
 * Use it on frequent paths: building a query costs more than running it.
 */
export function definePreparedQuery<Prepared>(
  name: string,
  buildQuery: (db: Database) => { prepare(name: string): Prepared },
): (db: Database) => Prepared {
  const preparedByDatabase = new WeakMap<Database, Prepared>();
  return (db) => {
    const prepared = preparedByDatabase.get(db) ?? buildQuery(db).prepare(name);
    preparedByDatabase.set(db, prepared);
    return prepared;
  };
}

/** Matches a member's rows in a date range. Placeholders: `memberId`, `from` (null for no lower bound), `to`. */
export function isInMemberRange(table: { memberId: Column; date: Column }): SQL {
  return sql`${table.memberId} = ${sql.placeholder('memberId')}
    and ${table.date} between coalesce(${sql.placeholder('from')}::date, '-infinity') and ${sql.placeholder('to')}`;
}

/** `inArray` for a subquery with few rows. It runs first, even if the planner overestimates its row count. */
export function isAmongFew(column: Column, subquery: SQLWrapper): SQL {
  return sql`${column} = any(array${subquery})`;
}

/** The `setWhere` of an upsert in which the newer `updatedAt` wins. */
export function isNewerWrite(table: { updatedAt: Column }): SQL {
  return sql`${table.updatedAt} <= excluded.updated_at`;
}

/** One placeholder per column, named after it, for a prepared insert. */
export function createPlaceholders<const Name extends string>(columnNames: readonly Name[]) {
  return Object.fromEntries(columnNames.map((name) => [name, sql.placeholder(name)])) as Record<
    Name,
    Placeholder<Name>
  >;
}

/** The `set` of an upsert that overwrites the named columns with the inserted values. */
export function takeInsertedValues<const Name extends string>(columnNames: readonly Name[]) {
  return Object.fromEntries(
    columnNames.map((name) => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`]),
  ) as Record<Name, SQL>;
}

/** The first row of a query that always returns one, such as an insert with `returning`. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('expected at least 1 row, received 0');
  return row;
}

/** The number of rows of a group that match `condition`. */
export function countWhere(condition: SQL): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}
