import type { Logger } from 'pino';
import type { BillingGateway } from './adapters/billingGateway.js';
import type { Clock } from './adapters/clock.js';
import type { Mailer } from './adapters/mailer.js';
import type { MediaStorage } from './adapters/mediaStorage.js';
import type { Notifier } from './adapters/notifier.js';
import type { RateLimiter } from './adapters/rateLimiter.js';
import type { SocketHub } from './adapters/socketHub.js';
import type { Config } from './config.js';
import type { Database } from './db/database.js';

/** What differs between the release entry, the dev entry and tests. */
export interface Adapters {
  billingGateway: BillingGateway;
  clock: Clock;
  mailer: Mailer;
  notifier: Notifier;
}

/** What every entry builds the same way. */
export interface Infrastructure {
  config: Config;
  db: Database;
  logger: Logger;
  mediaStorage: MediaStorage;
  rateLimiter: RateLimiter;
  socketHub: SocketHub;
}

export type Context = Infrastructure & Adapters;

/**
 * Runs `operation` with a context whose `db` is one transaction. Nested calls use a savepoint.
 * Its `socketHub` calls run after the commit, so that no client reacts to uncommitted state.
 */
export async function runInTransaction<Result>(
  context: Context,
  operation: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  const deferredCalls: (() => void)[] = [];
  const socketHub: SocketHub = {
    emit: (...args) => deferredCalls.push(() => context.socketHub.emit(...args)),
    disconnectSessions: (...args) => deferredCalls.push(() => context.socketHub.disconnectSessions(...args)),
  };
  const result = await context.db.transaction((db) => operation({ ...context, db, socketHub }));
  for (const runCall of deferredCalls) runCall();
  return result;
}
