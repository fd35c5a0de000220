import { sql } from 'drizzle-orm';
import { vi } from 'vitest';
import { runInExclusiveTransaction } from '../../src/context.js';

async function countWaitingTransactions({ db }) {
  const { rowCount } =
    await db.execute(sql`select from pg_locks join pg_database on pg_database.oid = database
    where datname = current_database() and locktype = 'advisory' and not granted`);
  return rowCount;
}

/**
 * Calls each of `senders` in order, blocks the requests at the start of their transactions, and
 * releases them together. Each has then made its first reads before any other has written.
 */
export async function sendSimultaneously(context, senders) {
  const pendingResponses = [];
  let finishedCount = 0;
  await runInExclusiveTransaction(context, async (gate) => {
    for (const send of senders) {
      pendingResponses.push(send().finally(() => (finishedCount += 1)));
      await vi.waitUntil(
        async () => finishedCount + (await countWaitingTransactions(gate)) >= pendingResponses.length,
        {
          interval: 2,
          timeout: 10_000,
        },
      );
    }
  });
  return Promise.all(pendingResponses);
}
