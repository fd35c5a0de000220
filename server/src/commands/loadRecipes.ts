import { databaseConfigSchema, parseEnvironment } from '../config.js';
import { createDatabase, createPool } from '../db/database.js';
import { migrateDatabase } from '../db/migrate.js';
import { createLogger } from '../logger.js';
import { runCommand } from '../runCommand.js';
import { loadStarterRecipes } from '../services/nutrition/recipeLibrary.js';

await runCommand(async () => {
  const { DATABASE_URL } = parseEnvironment(databaseConfigSchema, process.env);
  const pool = createPool(DATABASE_URL, createLogger('warn'));
  await migrateDatabase(pool);
  const { addedCount } = await loadStarterRecipes({ db: createDatabase(pool) });
  await pool.end();
  console.log(`Added ${addedCount} starter recipes.`);
});
