import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as runWorkerMigrations } from 'graphile-worker';
import type pg from 'pg';
import { createDatabase } from './database.js';
import { loadExercises } from './loadExercises.js';
import { loadFoodsOnce } from './loadFoods.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/**
 * Applies pending migrations and loads the USDA foods and the exercises. An advisory lock serializes processes that
 * start together.
 */
export async function migrateDatabase(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('sorrel.migrations'))`);
    await migrate(createDatabase(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runWorkerMigrations({ pgPool: pool });
    await loadFoodsOnce(createDatabase(client));
    await loadExercises(createDatabase(client));
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
