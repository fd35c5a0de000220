import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import { createGunzip } from 'node:zlib';
import { databaseConfigSchema, parseEnvironment, StartupError } from '../config.js';
import { createDatabase, createPool } from '../db/database.js';
import { migrateDatabase } from '../db/migrate.js';
import { createLogger } from '../logger.js';
import { runCommand } from '../runCommand.js';
import { importProducts } from '../services/nutrition/productImport.js';

/** The export's longest rows are tens of kilobytes. */
const MAX_LINE_LENGTH = 10_000_000;

/** Reads only as fast as the caller consumes, which `node:readline` does not guarantee. */
async function* readLines(path: string): AsyncGenerator<string> {
  const file = createReadStream(path);
  const decoder = new TextDecoder();
  let unfinishedLine = '';
  try {
    for await (const chunk of path.endsWith('.gz') ? file.compose(createGunzip()) : file) {
      const lines = (unfinishedLine + decoder.decode(chunk, { stream: true })).split(/\r\n?|\n/);
      unfinishedLine = lines.pop() ?? '';
      if (unfinishedLine.length > MAX_LINE_LENGTH)
        throw new Error(`a line exceeds ${MAX_LINE_LENGTH} characters`);
      yield* lines;
    }
  } catch (error) {
    throw new StartupError(`Cannot read ${path}: ${(error as Error).message}`);
  }
  yield unfinishedLine;
}

await runCommand(async () => {
  const [fileName] = process.argv.slice(2);
  if (!fileName)
    throw new StartupError('Usage: npm run import-products -- <en.openfoodfacts.org.products.csv[.gz]>');
  const { DATABASE_URL } = parseEnvironment(databaseConfigSchema, process.env);
  const pool = createPool(DATABASE_URL, createLogger('warn'));
  await migrateDatabase(pool);
  // npm runs a script in the package's directory, and puts the caller's in INIT_CWD.
  const lines = readLines(resolve(process.env.INIT_CWD ?? '', fileName));
  const { acceptedCount, changedCount, skipped } = await importProducts({ db: createDatabase(pool) }, lines);
  await pool.end();

  console.log(`Accepted ${acceptedCount} rows, of which ${changedCount} added or changed a product.`);
  for (const [reason, { rowCount, firstLineNumber }] of Object.entries(skipped)) {
    console.log(`Skipped ${rowCount} rows: ${reason} (first on line ${firstLineNumber}).`);
  }
  console.log(
    'Product data: Open Food Facts (https://world.openfoodfacts.org), under the Open Database License 1.0.',
  );
  if (acceptedCount === 0) process.exitCode = 1;
});
