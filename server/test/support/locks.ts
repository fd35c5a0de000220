import { sql } from 'drizzle-orm';
import { expect } from 'vitest';

/** Resolves once a query on the test's database waits for a lock. */
export async function waitForBlockedQuery(db) {
  const blockedQueries = sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await db.execute(blockedQueries)).rowCount).toBe(1);
}
