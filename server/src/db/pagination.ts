import { type Column, type SQL, sql } from 'drizzle-orm';

/** The sort key of the last row of a page. */
export interface Cursor {
  timestamp: Date;
  id: string;
}

export interface PageRequest {
  cursor?: Cursor;
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** For lists ordered by `timestampColumn, idColumn` descending. */
export function isBeforeCursor(timestampColumn: Column, idColumn: Column, cursor?: Cursor): SQL | undefined {
  return cursor && sql`(${timestampColumn}, ${idColumn}) < (${cursor.timestamp.toISOString()}, ${cursor.id})`;
}

/** For lists ordered by `timestampColumn, idColumn` ascending. */
export function isAfterCursor(timestampColumn: Column, idColumn: Column, cursor?: Cursor): SQL | undefined {
  return cursor && sql`(${timestampColumn}, ${idColumn}) > (${cursor.timestamp.toISOString()}, ${cursor.id})`;
}

/** `rows` must come from a query limited to `limit + 1`; the extra row shows that another page exists. */
export function toPage<Item extends { id: string }>(
  rows: Item[],
  limit: number,
  getTimestamp: (item: Item) => Date,
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem ? `${getTimestamp(lastItem).toISOString()}_${lastItem.id}` : null };
}
