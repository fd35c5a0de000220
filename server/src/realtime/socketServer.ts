import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import type { AdapterPool } from './adapterPool.js';

const MAX_SOCKET_PAYLOAD_BYTES = 64 * 1024;

/** `pool` transports events between processes, and must not be used for other queries. */
export function createSocketServer(pool: AdapterPool, logger: Logger): Server {
  return new Server({
    // WebSocket alone needs no sticky sessions across processes.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_SOCKET_PAYLOAD_BYTES,
    adapter: createAdapter(pool as pg.Pool, {
      errorHandler: (error) => logger.warn({ err: error }, 'socket adapter error'),
    }),
  });
}
