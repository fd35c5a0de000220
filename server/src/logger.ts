import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { type DestinationStream, type Logger, pino } from 'pino';
import type { Config } from './config.js';

/** Keeps an allowlist of fields, because query errors carry parameter and row values in their messages. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) return { query: error.query, cause: serializeError(error.cause) };
  if (error instanceof pg.DatabaseError) {
    return { sqlState: error.code, table: error.table, constraint: error.constraint, routine: error.routine };
  }
  return error instanceof Error ? { stack: error.stack } : { type: typeof error };
}

// A line that cannot be written, as on a full disk, is dropped. pino's own stream would retry it forever.
process.stdout.on('error', () => {});

export function createLogger(
  level: Config['LOG_LEVEL'],
  destination: DestinationStream = process.stdout,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
