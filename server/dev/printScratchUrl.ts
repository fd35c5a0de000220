import { runCommand } from '../src/runCommand.js';
import { getSiblingDatabaseUrl } from './databases.js';
import { parseDevConfig } from './devConfig.js';

// Prints the address of the database that `dev/main.ts --scratch SUFFIX` uses, for a release command to run on.
await runCommand(async () => {
  console.log(getSiblingDatabaseUrl(parseDevConfig().DATABASE_URL, process.argv[2] ?? ''));
});
