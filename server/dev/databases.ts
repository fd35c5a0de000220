import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import pg from 'pg';

const getDatabaseName = (databaseUrl: string) => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
const quoteDatabaseName = (databaseUrl: string) => pg.escapeIdentifier(getDatabaseName(databaseUrl));

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** The address of a sibling database, such as `sorrel_dev_e2e` for the suffix `e2e`. */
export function getSiblingDatabaseUrl(databaseUrl: string, suffix: string): string {
  return replaceDatabaseName(databaseUrl, `${getDatabaseName(databaseUrl)}_${suffix}`);
}

async function queryMaintenanceDatabase(databaseUrl: string, text: string, values?: string[]) {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** One directory per database, so that `dropDatabase` can delete its media. */
export function getMediaDirectory(databaseUrl: string): string {
  const databaseName = databaseUrl.replace(/^.*\/|\?.*$/g, '');
  return fileURLToPath(new URL(`../storage/media-${databaseName.replace(/\W/g, '_')}`, import.meta.url));
}

/** Drops the database and deletes its media. */
export async function dropDatabase(databaseUrl: string): Promise<void> {
  await rm(getMediaDirectory(databaseUrl), { recursive: true, force: true });
  await queryMaintenanceDatabase(
    databaseUrl,
    `drop database if exists ${quoteDatabaseName(databaseUrl)} with (force)`,
  );
}

export async function createDatabaseIfMissing(databaseUrl: string, templateUrl?: string): Promise<void> {
  const { rowCount } = await queryMaintenanceDatabase(
    databaseUrl,
    'select from pg_database where datname = $1',
    [getDatabaseName(databaseUrl)],
  );
  if (rowCount) return;
  const source = templateUrl
    ? `template ${quoteDatabaseName(templateUrl)}`
    : `template template0 encoding 'UTF8'`;
  await queryMaintenanceDatabase(databaseUrl, `create database ${quoteDatabaseName(databaseUrl)} ${source}`);
}
