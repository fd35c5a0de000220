import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createPool } from '../src/db/database.js';
import { createAdapterPool } from '../src/realtime/adapterPool.js';
import { createSocketServer } from '../src/realtime/socketServer.js';
import { startTestServer } from './support/testServer.js';

const { context, db } = await startTestServer();

const APPLICATION_NAME = 'socket_adapter';

function startAdapter() {
  const url = new URL(context.config.DATABASE_URL);
  url.searchParams.set('application_name', APPLICATION_NAME);
  const pool = createPool(url.href, context.logger);
  const adapterPool = createAdapterPool(pool);
  const io = createSocketServer(adapterPool, context.logger);
  return {
    pool,
    async stopAdapter() {
      await io.sockets.adapter.close();
      await adapterPool.end();
    },
  };
}

async function terminateListeningClient() {
  const terminateBackends = () =>
    db.execute(sql`select pg_terminate_backend(pid) from pg_stat_activity
      where application_name = ${APPLICATION_NAME} and datname = current_database()
        and query like 'LISTEN%' and state = 'idle'`);
  await expect.poll(terminateBackends).toMatchObject({ rowCount: 1 });
}

/** Resolves to the next client that the adapter sends LISTEN on, before the response arrives. */
async function waitForListenQuery(pool) {
  for (;;) {
    const [client] = await once(pool, 'acquire');
    await setImmediate();
    if (client.listenerCount('notification') > 0) return client;
  }
}

test('stops while the LISTEN client is connecting', async () => {
  const { pool, stopAdapter } = startAdapter();

  await stopAdapter();

  expect(pool.totalCount).toBe(0);
});

test('stops during the LISTEN query of a reconnection', async () => {
  const { pool, stopAdapter } = startAdapter();
  await terminateListeningClient();
  await waitForListenQuery(pool);

  await stopAdapter();

  expect(pool.totalCount).toBe(0);
});

test('does not reconnect after it stops', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  const { stopAdapter } = startAdapter();
  await stopAdapter();

  await vi.advanceTimersByTimeAsync(60_000);

  expect(vi.getTimerCount()).toBe(0);
});
