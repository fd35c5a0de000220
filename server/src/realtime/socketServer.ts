import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';

const MAX_SOCKET_PAYLOAD_BYTES = 64 * 1024;

/** The adapter never releases its listening client when that disconnects, so each outage would cost a pool slot. */
function releaseDisconnectedClients(pool: pg.Pool): void {
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) =>
    client.on('end', () => {
      if (acquiredClients.has(client)) client.release(true);
    }),
  );
}

/** `pool` transports events between processes, and must not be used for other queries. */
export function createSocketServer(pool: pg.Pool, logger: Logger): Server {
  releaseDisconnectedClients(pool);
  return new Server({
    // WebSocket alone needs no sticky sessions across processes.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_SOCKET_PAYLOAD_BYTES,
    adapter: createAdapter(pool, {
      errorHandler: (error) => logger.warn({ err: error }, 'socket adapter error'),
    }),
  });
}
