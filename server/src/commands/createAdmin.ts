import { randomBytes } from 'node:crypto';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { systemClock } from '../adapters/clock.js';
import { parseEnvironment, databaseConfigSchema } from '../config.js';
import { createDatabase, createPool } from '../db/database.js';
import { migrateDatabase } from '../db/migrate.js';
import { createLogger } from '../logger.js';
import { parseInput } from '../problems/parseInput.js';
import { runCommand } from '../runCommand.js';
import { displayNameSchema, emailSchema } from '../schemas/accounts/accounts.js';
import { hashPassword } from '../services/accounts/passwords.js';
import { createUser } from '../services/accounts/users.js';

const argumentsSchema = z.object({ email: emailSchema, name: displayNameSchema });

await runCommand(async () => {
  const { values } = parseArgs({ options: { email: { type: 'string' }, name: { type: 'string' } } });
  const { email, name } = parseInput(
    argumentsSchema,
    values,
    'arguments (usage: --email ADDRESS --name NAME)',
  );
  const pool = createPool(
    parseEnvironment(databaseConfigSchema, process.env).DATABASE_URL,
    createLogger('warn'),
  );
  await migrateDatabase(pool);

  // Generated here so that no password passes through the shell's history.
  const password = randomBytes(12).toString('base64url');
  await createUser(
    { db: createDatabase(pool), clock: systemClock },
    {
      email,
      displayName: name,
      // The operator's input counts as confirmation of the address.
      emailStatus: 'confirmed',
      role: 'admin',
      timezone: 'UTC',
      units: 'metric',
      passwordHash: await hashPassword(password),
    },
  );
  await pool.end();
  console.log(
    `Created admin ${email}. Sign in, then change the password in Settings.\nPassword: ${password}`,
  );
});
