import { bigint, bigserial, integer, pgTable, varchar } from 'drizzle-orm/pg-core';
import { bytea } from '../columns.js';
import { createTimestampColumn } from '../columns.js';

/** The layout that rate-limiter-flexible expects; it inserts by column position. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

/** The layout that the Socket.IO adapter expects for payloads too large for NOTIFY. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: createTimestampColumn().defaultNow(),
  payload: bytea(),
});
