import { type Column, type GetColumnData, type SQL, sql, type Table } from 'drizzle-orm';
import type { Database } from './database.js';
import { definePreparedQuery, getFirstRow } from './queries.js';

type FieldValue<Field> =
  Field extends SQL<infer Value> ? Value : Field extends Column ? GetColumnData<Field> : never;

/** A timestamp arrives as an ISO string. */
type JsonValue<Value> = Value extends Date ? string : Value;

type JsonRow<Fields> = { [Key in keyof Fields]: JsonValue<FieldValue<Fields[Key]>> };

type JsonColumns<Fields> = { [Key in keyof Fields]: JsonRow<Fields>[Key][] };

type JsonFields = Record<string, Column | SQL>;

interface JsonRowsQuery<Fields> {
  select: Fields;
  from: Table | SQL;
  where?: SQL;
  groupBy?: Column;
  orderBy?: (Column | SQL)[];
  limit?: number;
}

function aliasFields(fields: JsonFields): SQL {
  const aliasedFields = Object.entries(fields).map(([key, field]) => sql`${field} as ${sql.identifier(key)}`);
  return sql.join(aliasedFields, sql`, `);
}

function buildRowsQuery({ select, from, where, groupBy, orderBy, limit }: JsonRowsQuery<JsonFields>): SQL {
  const rows = sql`select ${aliasFields(select)} from ${from}`;
  if (where) rows.append(sql` where ${where}`);
  if (groupBy) rows.append(sql` group by ${groupBy}`);
  if (orderBy) rows.append(sql` order by ${sql.join(orderBy, sql`, `)}`);
  if (limit) rows.append(sql.raw(` limit ${limit}`));
  return rows;
}

/**
 * A subquery that returns its rows as one JSON array, typed by `select`. It lets one statement load several
 * tables, and skips the driver's and Drizzle's work per column, which costs more than parsing JSON.
 */
export function selectJsonRows<Fields extends JsonFields>(query: JsonRowsQuery<Fields>) {
  return sql<JsonRow<Fields>[]>`to_json(array(select json_row from (${buildRowsQuery(query)}) json_row))`;
}

/** `selectJsonRows` for a query with at most one row; null without one. */
export function selectJsonRow<Fields extends JsonFields>(query: JsonRowsQuery<Fields>) {
  return sql<JsonRow<Fields> | null>`(select to_json(json_row) from (${buildRowsQuery(query)}) json_row)`;
}

/** `selectJsonRows` as one array per field, which is cheaper to write and to parse for many short rows. */
export function selectJsonColumns<Fields extends JsonFields>(query: JsonRowsQuery<Fields>) {
  const arrays = Object.fromEntries(
    Object.keys(query.select).map((key) => [key, sql`coalesce(json_agg(${sql.identifier(key)}), '[]')`]),
  );
  return selectJsonRow({ select: arrays, from: sql`(${buildRowsQuery(query)}) source_row` }) as SQL<
    JsonColumns<Fields>
  >;
}

/** `fields` as one JSON object. They read the enclosing query, or the one row of `from`. */
export function selectJsonObject<Fields extends JsonFields>(fields: Fields, from?: SQL) {
  const row = from ? buildRowsQuery({ select: fields, from }) : sql`select ${aliasFields(fields)}`;
  return sql<JsonRow<Fields>>`(select to_json(json_row) from (${row}) json_row)`;
}

/** Types a column of a left-joined table, which is null without a matching row. */
export function toNullable<Field extends Column>(column: Field) {
  return sql<GetColumnData<Field> | null>`${column}`;
}

export function parseTimestamp(isoText: string | null | undefined): Date | null {
  return isoText ? new Date(isoText) : null;
}

/** The value of a JSON subquery. */
export type JsonResult<Field extends SQL> = Field['_']['type'];

/** A prepared statement that selects only `field`, with the values of its placeholders as the input. */
export function defineJsonQuery<Value>(name: string, field: SQL<Value>) {
  const query = definePreparedQuery(name, (db) => db.select({ value: field }).from(sql`(select) one_row`));
  return async (db: Database, placeholders: Record<string, unknown>): Promise<Value> =>
    getFirstRow(await query(db).execute(placeholders)).value;
}
