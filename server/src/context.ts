import { type SQL, sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { BillingGateway } from './adapters/billingGateway.js';
import type { Clock } from './adapters/clock.js';
import type { Mailer } from './adapters/mailer.js';
import type { MediaStorage } from './adapters/mediaStorage.js';
import type { Notifier } from './adapters/notifier.js';
import type { PictureRenderer } from './adapters/pictureRenderer.js';
import type { RateLimiter } from './adapters/rateLimiter.js';
import type { SocketHub } from './adapters/socketHub.js';
import type { Config } from './config.js';
import type { Database } from './db/database.js';

/** The dependencies that differ between the release entry point, the dev entry point and tests. */
export interface Adapters {
  billingGateway: BillingGateway;
  clock: Clock;
  mailer: Mailer;
  notifier: Notifier;
  pictureRenderer: PictureRenderer;
}

/** The dependencies that every entry point builds identically. */
export interface Infrastructure {
  config: Config;
  db: Database;
  logger: Logger;
  mediaStorage: MediaStorage;
  rateLimiter: RateLimiter;
  socketHub: SocketHub;
}

export type Context = Infrastructure & Adapters;

/** The context inside `runInTransaction`. A function that takes a lock requires it, since a lock ends with its transaction. */
export type TransactionContext = Context & { isTransaction: true };

type Operation<Result> = (transaction: TransactionContext) => Promise<Result>;

const TRANSACTION_LOCK_KEY = sql`hashtext('sorrel.transactions')`;
/** New transactions queue behind a waiting exclusive one and fill the pool, so this is below the pool's timeout. */
const EXCLUSIVE_LOCK_TIMEOUT = '4s';

async function runWithLock<Result>(context: Context, lockQueries: SQL[], operation: Operation<Result>) {
  const deferredCalls: (() => void)[] = [];
  const socketHub: SocketHub = {
    emit: (...args) => deferredCalls.push(() => context.socketHub.emit(...args)),
    disconnectAuthSessions: (...args) =>
      deferredCalls.push(() => context.socketHub.disconnectAuthSessions(...args)),
  };
  const result = await context.db.transaction(async (db) => {
    for (const query of lockQueries) await db.execute(query);
    return operation({ ...context, db, socketHub, isTransaction: true });
  });
  for (const runCall of deferredCalls) runCall();
  return result;
}

/**
 * Runs `operation` with a context whose `db` is one transaction. Nested calls use a savepoint.
 * Its `socketHub` calls run after the commit, so that no client reacts to uncommitted state.
 * `operation` must not wait for another connection or for the network: it delays exclusive transactions.
 */
export function runInTransaction<Result>(context: Context, operation: Operation<Result>): Promise<Result> {
  return runWithLock(context, [sql`select pg_advisory_xact_lock_shared(${TRANSACTION_LOCK_KEY})`], operation);
}

/**
 * Like `runInTransaction`, but no other transaction runs meanwhile. For deleting a user, whose cascade
 * locks rows of every table in an order that no other transaction can follow. Must not be nested.
 * Fails with `service_unavailable` when a lock is not free within EXCLUSIVE_LOCK_TIMEOUT.
 */
export function runInExclusiveTransaction<Result>(
  context: Context,
  operation: Operation<Result>,
): Promise<Result> {
  const lockQueries = [
    sql`select set_config('lock_timeout', ${EXCLUSIVE_LOCK_TIMEOUT}, true)`,
    sql`select pg_advisory_xact_lock(${TRANSACTION_LOCK_KEY})`,
  ];
  return runWithLock(context, lockQueries, operation);
}
