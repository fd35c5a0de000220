import { config as loadEnvironmentFile } from 'dotenv';
import { getSiblingDatabaseUrl } from '../../dev/databases.js';
import { parseDevConfig } from '../../dev/devConfig.js';

loadEnvironmentFile({ quiet: true });

export const getTestDatabaseUrl = (name: string) =>
  getSiblingDatabaseUrl(parseDevConfig().DATABASE_URL, `test_${name}`);

export const TEMPLATE_DATABASE_URL = getTestDatabaseUrl('template');
