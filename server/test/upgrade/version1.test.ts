import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { routes } from '../../src/routes/index.js';
import { callOperation, createSampleRequest } from '../support/operations.js';
import { startUpgradedServer } from './upgradedServer.js';

/** Version 1 columns that a migration drops or rewrites, by table. A test beside this one covers each. */
const MIGRATED_COLUMNS = {
  content_items: ['exercises'],
  grocery_checks: ['key'],
  intakes: ['is_pregnant_or_breastfeeding'],
  meal_plan_entries: ['is_flagged'],
  notifications: ['path'],
  recipes: ['has_typed_macros', 'ingredients'],
  workout_logs: ['exercises'],
};

const version1RowsByTable = new Map();

const { anonymousApi, db, runJobs, signInDemoUser } = await startUpgradedServer(async (client) => {
  const { rows: tables } = await client.query(`select tablename from pg_tables where schemaname = 'public'`);
  for (const { tablename } of tables) {
    const { rows } = await client.query(`select to_jsonb(t) - $1::text[] as fields from ${tablename} t`, [
      MIGRATED_COLUMNS[tablename] ?? [],
    ]);
    if (rows.length > 0)
      version1RowsByTable.set(
        tablename,
        rows.map(({ fields }) => fields),
      );
  }
});

test.each([...version1RowsByTable.keys()])('keeps every row of %s', async (tableName) => {
  const version1Rows = version1RowsByTable.get(tableName);
  const columnNames = Object.keys(version1Rows[0]);
  const serializeRow = (row) => JSON.stringify(columnNames.map((name) => row[name]));

  const { rows } = await db.execute(sql`select to_jsonb(t) as fields from ${sql.identifier(tableName)} t`);

  const keptRows = new Set(rows.map(({ fields }) => serializeRow(fields)));
  expect(version1Rows.filter((row) => !keptRows.has(serializeRow(row)))).toEqual([]);
});

test('accepts a version 1 password', async () => {
  const credentials = { email: 'maya@example.com', password: 'sorrel-demo' };

  expect((await anonymousApi.post('/auth/signin').send(credentials)).status).toBe(200);
});

test('runs the jobs that version 1 queued', async () => {
  await runJobs();

  const { rows } = await db.execute(sql`select last_error from graphile_worker.jobs where attempts > 0`);
  expect(rows).toEqual([]);
});

test.each([
  ['maya', 'maya'],
  ['nora', 'nora'],
  ['lena', 'lena'],
  ['avery', 'maya'],
])("answers every JSON read by %s of %s's data without a server error", async (callerName, memberName) => {
  const { api } = await signInDemoUser(callerName);
  const member = await signInDemoUser(memberName);
  const failedOperationIds = [];

  for (const route of routes.filter(({ method, response }) => method === 'get' && response)) {
    const { status } = await callOperation(api, route, createSampleRequest(route, member.id));
    if (status >= 500) failedOperationIds.push(route.operationId);
  }

  expect(failedOperationIds).toEqual([]);
});
