import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createAdapter } from '@socket.io/postgres-adapter';
import { run as runWorker } from 'graphile-worker';
import type pg from 'pg';
import type { Logger } from 'pino';
import { Server as SocketServer } from 'socket.io';
import { createDiskMediaStorage } from './adapters/mediaStorage.js';
import { createRateLimiter } from './adapters/rateLimiter.js';
import { createSocketHub } from './adapters/socketHub.js';
import type { Config } from './config.js';
import type { Adapters, Context, Infrastructure } from './context.js';
import { createDatabase, createPool } from './db/database.js';
import { migrateDatabase } from './db/migrate.js';
import { createWorkerOptions } from './jobs/worker.js';
import { serveSockets } from './realtime/serveSockets.js';

/** Long enough for a 2 GB content video on a slow connection. */
const REQUEST_TIMEOUT_MS = 2 * 60 * 60 * 1000;
const MAX_SOCKET_PAYLOAD_BYTES = 64 * 1024;
const SHUTDOWN_TIMEOUT_MS = 25_000;

export interface Server<ServerAdapters extends Adapters = Adapters> {
  context: Infrastructure & ServerAdapters;
  pool: pg.Pool;
  /** Starts accepting requests and sockets, and returns the port. */
  listen(requestListener: RequestListener): Promise<number>;
  startWorker(): Promise<void>;
  /** Finishes requests and jobs in progress, then closes every connection. */
  stop(): Promise<void>;
}

/** Connects to the database, migrates it and assembles the context. Every entry point starts here. */
export async function createSorrelServer<ServerAdapters extends Adapters>(
  config: Config,
  logger: Logger,
  createAdapters: (infrastructure: Infrastructure) => ServerAdapters,
): Promise<Server<ServerAdapters>> {
  const pool = createPool(config.DATABASE_URL, logger);
  // The socket adapter and the worker each hold a connection open to listen on.
  const backgroundPool = createPool(config.DATABASE_URL, logger);
  await migrateDatabase(pool);

  const httpServer = createServer({ requestTimeout: REQUEST_TIMEOUT_MS });
  const io = new SocketServer({
    // WebSocket alone needs no sticky sessions across processes.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_SOCKET_PAYLOAD_BYTES,
    adapter: createAdapter(backgroundPool, {
      errorHandler: (error) => logger.warn({ err: error }, 'socket adapter error'),
    }),
  });
  const infrastructure = {
    config,
    logger,
    db: createDatabase(pool),
    mediaStorage: createDiskMediaStorage(config.MEDIA_DIRECTORY),
    rateLimiter: createRateLimiter(pool),
    socketHub: createSocketHub(io),
  };
  const context = { ...infrastructure, ...createAdapters(infrastructure) } satisfies Context;
  const stopSocketExpiry = serveSockets(context, io);
  let stopWorker: (() => Promise<void>) | undefined;

  return {
    context,
    pool,
    async listen(requestListener) {
      httpServer.on('request', requestListener);
      io.attach(httpServer);
      await once(httpServer.listen(config.PORT), 'listening');
      return (httpServer.address() as AddressInfo).port;
    },
    async startWorker() {
      const worker = await runWorker(createWorkerOptions(context, backgroundPool));
      stopWorker = () => worker.stop();
    },
    async stop() {
      stopSocketExpiry();
      await Promise.all([io.close(), stopWorker?.()]);
      await Promise.all([pool.end(), backgroundPool.end()]);
    },
  };
}

export function stopOnSignal(server: Server): void {
  let isStopping = false;
  const stopServer = async () => {
    if (isStopping) return;
    isStopping = true;
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    await server.stop();
    process.exit(0);
  };
  process.on('SIGINT', stopServer).on('SIGTERM', stopServer);
}
