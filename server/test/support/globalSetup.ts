import { createDatabaseIfMissing, dropDatabase } from '../../dev/databases.js';
import { createPool } from '../../src/db/database.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { createLogger } from '../../src/logger.js';
import { TEMPLATE_DATABASE_URL } from './databaseUrls.js';

/** Migrates the template that each test file clones. */
export async function setup() {
  await dropDatabase(TEMPLATE_DATABASE_URL);
  await createDatabaseIfMissing(TEMPLATE_DATABASE_URL);
  const pool = createPool(TEMPLATE_DATABASE_URL, createLogger('silent'));
  await migrateDatabase(pool);
  await pool.end();
}
