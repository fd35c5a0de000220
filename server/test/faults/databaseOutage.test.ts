import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { accountChangedEvent } from '../../src/schemas/accounts/accounts.js';
import { notifyUsers } from '../../src/services/notifications/notifications.js';
import { connectSocket } from '../support/testServer.js';
import { countDueJobs, saveFoodLog, saveMacroTarget, startFaultServer } from './faultServer.js';

const { context, createCoachedMember, createMember, databaseUrl, db, startProcess } =
  await startFaultServer();

const APPLICATION_NAME = 'sorrel_outage';
const RECOVERY_POLL = { timeout: 30_000, interval: 500 };

/** A TCP proxy that simulates a PostgreSQL restart without restarting the shared instance. */
async function startDatabaseProxy() {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const proxy = createServer((client) => pipeline(client, connect(target), client, () => client.destroy()));
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());
  const { port } = proxy.address();
  url.host = `127.0.0.1:${port}`;
  url.searchParams.set('application_name', APPLICATION_NAME);

  return {
    url: url.href,
    async stopDatabase() {
      proxy.close();
      await db.execute(sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity
        where application_name = ${APPLICATION_NAME} and datname = current_database()`);
    },
    startDatabase: () => once(proxy.listen(port, '127.0.0.1'), 'listening'),
  };
}

async function startProcessBehindProxy() {
  const proxy = await startDatabaseProxy();
  return { proxy, member: await createMember(), releaseProcess: await startProcess(proxy.url) };
}

test('a request answers 503 while the database is down', async () => {
  const { proxy, member, releaseProcess } = await startProcessBehindProxy();

  await proxy.stopDatabase();

  expect((await saveFoodLog(releaseProcess, member)).body).toMatchObject({
    status: 503,
    code: 'service_unavailable',
  });
});

test('requests succeed once the database recovers', async () => {
  const { proxy, member, releaseProcess } = await startProcessBehindProxy();
  await saveFoodLog(releaseProcess, member);

  await proxy.stopDatabase();
  await proxy.startDatabase();

  expect((await saveFoodLog(releaseProcess, member)).status).toBe(200);
});

test('jobs resume once the database recovers', async () => {
  const { proxy, member, releaseProcess } = await startProcessBehindProxy();
  const notification = once(await connectSocket(releaseProcess.url, member.accessToken), 'notification:new');

  await proxy.stopDatabase();
  await proxy.startDatabase();
  await notifyUsers(context, [member.id], {
    category: 'plan',
    title: 'After the outage',
    body: '',
    target: { kind: 'today' },
  });

  expect(await notification).toMatchObject([{ title: 'After the outage' }]);
});

test("another process's socket events resume once the database recovers", async () => {
  const { proxy, member, releaseProcess } = await startProcessBehindProxy();
  const receivedEvents = [];
  const socket = await connectSocket(releaseProcess.url, member.accessToken);
  socket.on('account:changed', (event) => receivedEvents.push(event));

  await proxy.stopDatabase();
  await proxy.startDatabase();

  await expect
    .poll(() => {
      context.socketHub.emit([member.id], accountChangedEvent, { userId: member.id });
      return receivedEvents.length;
    }, RECOVERY_POLL)
    .toBeGreaterThan(0);
});

test('the process shuts down cleanly after an outage', async () => {
  const { proxy, member, releaseProcess } = await startProcessBehindProxy();
  await proxy.stopDatabase();
  await proxy.startDatabase();
  await saveFoodLog(releaseProcess, member);

  expect(await releaseProcess.stop('SIGTERM')).toBe(0);
});

test('restarts under write load leave the process serving and no job pending', async () => {
  const { proxy, member, releaseProcess } = await startProcessBehindProxy();
  const pairs = await Promise.all(Array.from({ length: 8 }, () => createCoachedMember()));
  const statuses = [];
  let isLoaded = true;
  const loops = pairs.map(async ({ coach, member }) => {
    for (let index = 0; isLoaded && index < 10_000; index++) {
      statuses.push((await saveFoodLog(releaseProcess, member)).status);
      statuses.push((await saveMacroTarget(releaseProcess, coach, member, 1600 + (index % 50))).status);
    }
  });
  async function waitForResponses(expectedStatus) {
    const startIndex = statuses.length;
    const countResponses = () =>
      statuses.slice(startIndex).filter((status) => status === expectedStatus).length;
    await expect.poll(countResponses, RECOVERY_POLL).toBeGreaterThan(50);
  }

  for (let restartIndex = 0; restartIndex < 3; restartIndex++) {
    await waitForResponses(200);
    await proxy.stopDatabase();
    await waitForResponses(503);
    await proxy.startDatabase();
  }
  isLoaded = false;
  await Promise.all(loops);

  expect((await saveFoodLog(releaseProcess, member)).status).toBe(200);
  await expect.poll(() => countDueJobs(db), RECOVERY_POLL).toBe(0);
});
