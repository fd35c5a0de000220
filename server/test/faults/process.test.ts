import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import journal from '../../migrations/meta/_journal.json' with { type: 'json' };
import { notifyUsers } from '../../src/services/notifications/notifications.js';
import { countDueJobs, listFoodLogIds, saveFoodLog, startFaultServer } from './faultServer.js';

const { context, createEmptyDatabase, createMember, db, startProcess } = await startFaultServer();

const runCreateAdmin = (DATABASE_URL) =>
  promisify(execFile)(
    process.execPath,
    ['dist/commands/createAdmin.js', '--email', ' Avery@Example.com', '--name', 'Avery'],
    { env: { ...process.env, DATABASE_URL } },
  );

async function countLockWaits(tableName) {
  const { rowCount } = await db.execute(
    sql`select from pg_locks where not granted and relation = ${tableName}::regclass`,
  );
  return rowCount;
}

test('a process killed during writes loses none that it acknowledged', async () => {
  const member = await createMember();
  const killedProcess = await startProcess();
  const acknowledgedIds = [];

  await Promise.allSettled(
    Array.from({ length: 8 }, async () => {
      for (let requestIndex = 0; requestIndex < 50; requestIndex++) {
        acknowledgedIds.push((await saveFoodLog(killedProcess, member).expect(200)).body.id);
        if (acknowledgedIds.length === 100) killedProcess.child.kill('SIGKILL');
      }
    }),
  );

  expect(acknowledgedIds.length).toBeGreaterThanOrEqual(100);
  expect(await listFoodLogIds(await startProcess(), member)).toEqual(expect.arrayContaining(acknowledgedIds));
});

test('a job that a killed process was running is run by the next process', async () => {
  const member = await createMember();
  const killedProcess = await startProcess();
  await db.transaction(async (transaction) => {
    await transaction.execute(sql`lock table device_tokens`);
    await notifyUsers(context, [member.id], {
      category: 'plan',
      title: 'Queued',
      body: '',
      target: { kind: 'today' },
    });
    await expect.poll(() => countLockWaits('device_tokens')).toBe(1);
    await killedProcess.stop('SIGKILL');
  });

  await startProcess();

  await expect.poll(() => countDueJobs(db)).toBe(0);
});

test('SIGTERM lets a request in progress finish', async () => {
  const member = await createMember();
  const releaseProcess = await startProcess();
  const isListening = () =>
    fetch(`${releaseProcess.url}/health`).then(
      () => true,
      () => false,
    );

  const { response, exitCode } = await db.transaction(async (transaction) => {
    await transaction.execute(sql`lock table food_logs`);
    const response = saveFoodLog(releaseProcess, member).then();
    await expect.poll(() => countLockWaits('food_logs')).toBe(1);
    const exitCode = releaseProcess.stop('SIGTERM');
    await expect.poll(isListening).toBe(false);
    return { response, exitCode };
  });

  expect((await response).status).toBe(200);
  expect(await exitCode).toBe(0);
});

test('two processes that start together migrate once', async () => {
  const databaseUrl = await createEmptyDatabase();

  await Promise.all([startProcess(databaseUrl), startProcess(databaseUrl)]);

  const client = new pg.Client(databaseUrl);
  await client.connect();
  const { rowCount } = await client
    .query('select from drizzle.__drizzle_migrations')
    .finally(() => client.end());
  expect(rowCount).toBe(journal.entries.length);
});

test('create-admin prints a password that signs the admin in', async () => {
  const databaseUrl = await createEmptyDatabase();

  const { stdout } = await runCreateAdmin(databaseUrl);

  const { url } = await startProcess(databaseUrl);
  const { body } = await supertest(url)
    .post('/auth/signin')
    .send({ email: 'avery@example.com', password: /Password: (\S+)/.exec(stdout)[1] });
  expect(body.user.role).toBe('admin');
});

test('a database that does not exist gives one line that names DATABASE_URL', async () => {
  const missingDatabaseUrl = `${await createEmptyDatabase()}_missing`;

  const { stderr } = await runCreateAdmin(missingDatabaseUrl).catch((error) => error);

  expect(stderr).toMatch(/^Cannot connect to PostgreSQL .* DATABASE_URL is correct\.\n$/);
});
