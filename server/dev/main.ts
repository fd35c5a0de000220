import { parseArgs } from 'node:util';
import { systemClock } from '../src/adapters/clock.js';
import { getFoodIndex } from '../src/db/foodCatalog.js';
import { createLogger } from '../src/logger.js';
import { runCommand } from '../src/runCommand.js';
import { createSorrelServer, stopOnSignal } from '../src/server.js';
import { enqueueAllRecipePictures, renderRecipePictures } from '../src/services/nutrition/recipePictures.js';
import { createDatabaseIfMissing, dropDatabase, getSiblingDatabaseUrl } from './databases.js';
import { createDevApp } from './devApp.js';
import { parseDevConfig } from './devConfig.js';
import { createFakeAdapters } from './fakeAdapters.js';
import { seedDemoOnce } from './seed/index.js';

const { values: options } = parseArgs({
  options: {
    /** Runs on a new sibling database with this suffix instead of the dev database. */
    scratch: { type: 'string' },
    'no-seed': { type: 'boolean' },
    /** Renders the recipe pictures before listening, instead of in the background. */
    'await-pictures': { type: 'boolean' },
    /** Creates, migrates and seeds the database, then exits. */
    prepare: { type: 'boolean' },
    /** Rebuilds the database and exits. */
    reset: { type: 'boolean' },
  },
});

await runCommand(async () => {
  const { DATABASE_URL } = parseDevConfig();
  const databaseUrl = options.scratch ? getSiblingDatabaseUrl(DATABASE_URL, options.scratch) : DATABASE_URL;
  const config = parseDevConfig({ DATABASE_URL: databaseUrl });
  if (options.scratch || options.reset) await dropDatabase(databaseUrl);
  await createDatabaseIfMissing(databaseUrl);

  const server = await createSorrelServer(config, createLogger(config.LOG_LEVEL), (infrastructure) =>
    createFakeAdapters(infrastructure, systemClock),
  );
  if (!options['no-seed']) await seedDemoOnce(server.context);
  if (options.reset) console.log('Rebuilt the dev database.');
  if (options.reset || options.prepare) process.exit(0);

  if (options['await-pictures']) await renderRecipePictures(server.context);
  await enqueueAllRecipePictures(server.context);
  server.startWorkers();
  const port = await server.listen(createDevApp(server.context));
  stopOnSignal(server);
  console.log(`Sorrel's dev server is listening on port ${port}.`);
  await getFoodIndex();
});
