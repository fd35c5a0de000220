import { type Config, omitBlankSettings, parseConfig } from '../src/config.js';
import { getMediaDirectory } from './databases.js';

const DEV_DEFAULTS = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/sorrel_dev',
  LOG_LEVEL: 'warn',
  MEDIA_SIGNING_SECRET: 'dev-only-media-signing-secret-0123456789',
};

export function parseDevConfig(overrides: NodeJS.ProcessEnv = {}): Config {
  const environment: NodeJS.ProcessEnv & typeof DEV_DEFAULTS = {
    ...DEV_DEFAULTS,
    ...omitBlankSettings(process.env),
    ...overrides,
  };
  return parseConfig({
    PUBLIC_URL: `http://localhost:${environment.PORT ?? 4000}`,
    ...environment,
    MEDIA_DIRECTORY: getMediaDirectory(environment.DATABASE_URL),
  });
}
