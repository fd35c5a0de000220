import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

/** The pool-backed database or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 10_000;

export function createPool(
  databaseUrl: string,
  logger: Logger,
  options: Pick<pg.PoolConfig, 'pipeline'> = {},
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...options,
  });
  // Without both listeners, a dropped connection (idle or checked out) would end the process.
  const logError = (error: Error) => logger.warn({ err: error }, 'PostgreSQL connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

export function createDatabase(client: pg.Pool | pg.PoolClient): Database {
  return drizzle({ client, casing: 'snake_case' });
}

const databaseByClient = new WeakMap<pg.PoolClient, Database>();

/**
 * Runs `read` on one connection, and sends the statements that it starts together in one write. For a dozen
 * short statements, a write and a connection each cost more than running them. `pool` needs `pipeline`.
 */
export async function runPipelined<Result>(
  pool: pg.Pool,
  read: (db: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  // Reusing the Database reuses its prepared queries.
  const db = databaseByClient.get(client) ?? createDatabase(client);
  databaseByClient.set(client, db);
  const { stream } = client.connection;
  stream.cork();
  setImmediate(() => stream.uncork());
  try {
    const result = await read(db);
    client.release();
    return result;
  } catch (error) {
    // Other statements of `read` may still follow, so the connection is closed instead of reused.
    client.release(true);
    throw error;
  }
}
