import { type Column, type GetColumnData, type SQL, sql, type Table } from 'drizzle-orm';

type FieldValue<Field> =
  Field extends SQL<infer Value> ? Value : Field extends Column ? GetColumnData<Field> : never;

/** A timestamp arrives as an ISO string. */
type JsonValue<Value> = Value extends Date ? string : Value;

type JsonRow<Fields> = { [Key in keyof Fields]: JsonValue<FieldValue<Fields[Key]>> };

interface JsonRowsQuery<Fields> {
  select: Fields;
  from: Table;
  where: SQL | undefined;
  groupBy?: Column;
  orderBy?: (Column | SQL)[];
  limit?: number;
}

/**
 * A subquery that returns its rows as one JSON array, typed by `select`. It lets one statement load
 * several tables for many members, and skips Drizzle's row mapping, which is slow for thousands of rows.
 */
export function selectJsonRows<Fields extends Record<string, Column | SQL>>(query: JsonRowsQuery<Fields>) {
  const { select, from, where, groupBy, orderBy, limit } = query;
  const fields = Object.entries(select).map(([key, field]) => sql`${field} as ${sql.identifier(key)}`);
  const rows = sql`select ${sql.join(fields, sql`, `)} from ${from} where ${where}`;
  if (groupBy) rows.append(sql` group by ${groupBy}`);
  if (orderBy) rows.append(sql` order by ${sql.join(orderBy, sql`, `)}`);
  if (limit) rows.append(sql.raw(` limit ${limit}`));
  return sql<JsonRow<Fields>[]>`to_json(array(select json_row from (${rows}) json_row))`;
}
