import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';
import type pg from 'pg';
import type { Logger } from 'pino';
import { createDiskMediaStorage } from './adapters/mediaStorage.js';
import { createRateLimiter } from './adapters/rateLimiter.js';
import { createSocketHub } from './adapters/socketHub.js';
import type { Config } from './config.js';
import type { Adapters, Context, Infrastructure } from './context.js';
import { createDatabase, createPool } from './db/database.js';
import { migrateDatabase } from './db/migrate.js';
import { createHttpServer } from './httpServer.js';
import { generalJobs, mailJobs } from './jobs/index.js';
import { superviseWorker } from './jobs/worker.js';
import { createAdapterPool } from './realtime/adapterPool.js';
import { serveSockets } from './realtime/serveSockets.js';
import { createSocketServer } from './realtime/socketServer.js';

const IDLE_CONNECTION_SWEEP_MS = 50;
const SHUTDOWN_TIMEOUT_MS = 25_000;

export interface Server<ServerAdapters extends Adapters = Adapters> {
  context: Infrastructure & ServerAdapters;
  pool: pg.Pool;
  /** Starts accepting requests and sockets, and returns the port. */
  listen(app: Express): Promise<number>;
  startWorkers(): void;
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
  const workerPool = createPool(config.DATABASE_URL, logger);
  const socketPool = createAdapterPool(createPool(config.DATABASE_URL, logger));
  await migrateDatabase(pool);

  const io = createSocketServer(socketPool, logger);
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
  let httpServer: HttpServer | undefined;
  // `io.close` also closes the HTTP server, and requires one.
  const closeSockets = () => (httpServer?.listening ? io.close() : io.sockets.adapter.close());
  let workerStopFunctions: (() => Promise<void>)[] = [];

  return {
    context,
    pool,
    async listen(app) {
      httpServer = createHttpServer(app);
      io.attach(httpServer);
      await once(httpServer.listen(config.PORT, config.HOST), 'listening');
      return (httpServer.address() as AddressInfo).port;
    },
    startWorkers() {
      workerStopFunctions = [generalJobs, mailJobs].map((jobs) => superviseWorker(context, workerPool, jobs));
    },
    async stop() {
      stopSocketExpiry();
      // A keep-alive connection that was busy when the server closed would otherwise stay open.
      const sweepTimer = setInterval(() => httpServer?.closeIdleConnections(), IDLE_CONNECTION_SWEEP_MS);
      await Promise.all([closeSockets(), ...workerStopFunctions.map((stopWorker) => stopWorker())]);
      clearInterval(sweepTimer);
      await Promise.all([pool.end(), workerPool.end(), socketPool.end()]);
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
