import { fileURLToPath } from 'node:url';
import { type Config, parseConfig } from '../src/config.js';

const DEV_DEFAULTS = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/sorrel_dev',
  LOG_LEVEL: 'warn',
  MEDIA_SIGNING_SECRET: 'dev-only-media-signing-secret-0123456789',
};

export function parseDevConfig(overrides: NodeJS.ProcessEnv = {}): Config {
  const environment = { ...DEV_DEFAULTS, ...process.env, ...overrides };
  // One directory per database: the cleanup job deletes files that its database does not know.
  const databaseName = environment.DATABASE_URL.replace(/^.*\/|\?.*$/g, '');
  const mediaDirectory = fileURLToPath(new URL(`../storage/${databaseName}`, import.meta.url));
  return parseConfig({ ...environment, MEDIA_DIRECTORY: mediaDirectory });
}
