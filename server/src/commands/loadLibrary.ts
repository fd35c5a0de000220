import { systemClock } from '../adapters/clock.js';
import { databaseConfigSchema, parseEnvironment } from '../config.js';
import { createDatabase, createPool } from '../db/database.js';
import { migrateDatabase } from '../db/migrate.js';
import { createLogger } from '../logger.js';
import { runCommand } from '../runCommand.js';
import { loadStarterLibrary } from '../services/training/starterLibrary.js';

await runCommand(async () => {
  const { DATABASE_URL } = parseEnvironment(databaseConfigSchema, process.env);
  const pool = createPool(DATABASE_URL, createLogger('warn'));
  await migrateDatabase(pool);
  const { addedItemCount, addedProgramCount } = await loadStarterLibrary({
    db: createDatabase(pool),
    clock: systemClock,
  });
  await pool.end();
  console.log(`Added ${addedItemCount} starter sessions and ${addedProgramCount} programs.`);
});
