import { type Config, parseConfig } from '../src/config.js';

const DEV_DEFAULTS = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/sorrel_dev',
  LOG_LEVEL: 'warn',
};

export function parseDevConfig(overrides: NodeJS.ProcessEnv = {}): Config {
  return parseConfig({ ...DEV_DEFAULTS, ...process.env, ...overrides });
}
