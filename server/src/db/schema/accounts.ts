import { index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ROLES, UNIT_SYSTEMS } from '../../domain/enums.js';
import { idColumn, timestampColumn } from '../columns.js';

export const roleEnum = pgEnum('role', ROLES);
export const unitSystemEnum = pgEnum('unit_system', UNIT_SYSTEMS);

export const users = pgTable(
  'users',
  {
    id: idColumn(),
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
    role: roleEnum().notNull(),
    displayName: text().notNull(),
    timezone: text().notNull(),
    units: unitSystemEnum().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.role), index().on(table.createdAt, table.id)],
);

/** The user whose data the row is. The row is deleted with her account. */
export const ownerIdColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** A user who acted on a row that outlives her account. */
export const authorIdColumn = () => uuid().references(() => users.id, { onDelete: 'set null' });

export const sessions = pgTable(
  'sessions',
  {
    id: idColumn(),
    userId: ownerIdColumn(),
    /** The token pair whose refresh token was used last; null before the first refresh. */
    lastUsedTokenId: uuid(),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const sessionTokens = pgTable(
  'session_tokens',
  {
    id: idColumn(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** The token pair that was exchanged for this one; null for the pair issued at sign-in. */
    parentTokenId: uuid(),
    accessTokenHash: text().notNull().unique(),
    refreshTokenHash: text().notNull().unique(),
    accessExpiresAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.sessionId)],
);

export const passwordResetCodes = pgTable('password_reset_codes', {
  userId: ownerIdColumn().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestampColumn().notNull(),
});
