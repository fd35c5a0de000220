import type pg from 'pg';

/**
 * Wraps `pool` for the socket adapter, which publishes with `query` and takes its LISTEN client with
 * `connect`. The adapter does not release a client that disconnects, or one that is still connecting when
 * the adapter closes, so this wrapper does. Call `end` after closing the adapter.
 */
export function createAdapterPool(pool: pg.Pool) {
  const listeningClients = new Set<pg.PoolClient>();
  pool.on('release', (_error, client) => listeningClients.delete(client));
  let isEnded = false;

  function releaseClient(client: pg.PoolClient): void {
    if (listeningClients.has(client)) client.release(true);
  }

  /** Stays pending after `end`, because a closed adapter still retries every rejection on a timer. */
  async function connect(): Promise<pg.PoolClient> {
    if (isEnded) return new Promise(() => {});
    const client = await pool.connect();
    listeningClients.add(client);
    client.on('end', () => releaseClient(client));
    if (isEnded) releaseClient(client);
    return client;
  }

  function end(): Promise<void> {
    isEnded = true;
    listeningClients.forEach(releaseClient);
    return pool.end();
  }

  return { query: pool.query.bind(pool), connect, end };
}

export type AdapterPool = ReturnType<typeof createAdapterPool>;
