import type { SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '../context.js';
import { Problem } from '../problems/index.js';

interface RowLimit {
  table: PgTable;
  /** The rows that count. Exclude the row being saved, so that an edit or a retry of it passes. */
  condition: SQL | undefined;
  maxRowCount: number;
  /** Names the counted rows in the problem's `detail`, such as `workout logs on 2027-01-11`. */
  description: string;
}

/** Refuses one more row once `maxRowCount` rows match. Without the member's lock, concurrent saves can exceed it slightly. */
export async function assertBelowLimit(
  { db }: Context,
  { table, condition, maxRowCount, description }: RowLimit,
): Promise<void> {
  const rowCount = await db.$count(table, condition);
  if (rowCount >= maxRowCount) {
    throw new Problem('limit_reached', `${description}: ${rowCount} stored, the limit is ${maxRowCount}`);
  }
}
