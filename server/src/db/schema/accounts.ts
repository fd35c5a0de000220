import { sql } from 'drizzle-orm';
import {
  boolean,
  type ExtraConfigColumn,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { EMAIL_STATUSES, ROLES, UNIT_SYSTEMS } from '../../domain/enums.js';
import { createIdColumn, createTimestampColumn } from '../columns.js';
import { toSearchText } from '../searchText.js';

export const roleEnum = pgEnum('role', ROLES);
export const unitSystemEnum = pgEnum('unit_system', UNIT_SYSTEMS);
export const emailStatusEnum = pgEnum('email_status', EMAIL_STATUSES);
export const emailCodePurposeEnum = pgEnum('email_code_purpose', ['confirmation', 'password_reset']);
export const revocationReasonEnum = pgEnum('revocation_reason', ['password_changed', 'account_deleted']);

export const users = pgTable(
  'users',
  {
    id: createIdColumn(),
    email: text().notNull(),
    emailStatus: emailStatusEnum().notNull().default('unconfirmed'),
    /** True until the app has prompted the user to confirm or replace `email`. */
    isEmailPromptDue: boolean().notNull().default(false),
    passwordHash: text().notNull(),
    role: roleEnum().notNull(),
    displayName: text().notNull(),
    timezone: text().notNull(),
    units: unitSystemEnum().notNull(),
    createdAt: createTimestampColumn().notNull(),
    /** An upper bound of the user's `clampedTimestamps.sentUpdatedAt`, so that a later log needs no lookup. */
    maxClampedUpdatedAt: createTimestampColumn(),
    searchText: text().generatedAlwaysAs(toSearchText(sql`display_name || ' ' || email`)),
  },
  (table) => [
    uniqueIndex('users_email_holder_index')
      .on(table.email)
      .where(sql`${table.emailStatus} <> 'released'`),
    index().on(table.email),
    index().on(table.role),
    index().on(table.createdAt, table.id),
    index('users_search_text_index').using('gin', table.searchText.op('gin_trgm_ops')),
  ],
);

/** References the user who owns the row. Deleting the user deletes the row. */
export const createOwnerIdColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** References the user who acted on the row. Deleting the user sets it to null. */
export const createAuthorIdColumn = () => uuid().references(() => users.id, { onDelete: 'set null' });

/** Without it, deleting any user scans the table of `column`, which comes from `createAuthorIdColumn`. */
export const createAuthorIndex = (column: ExtraConfigColumn) =>
  index()
    .on(column)
    .where(sql`${column} is not null`);

export const sessions = pgTable(
  'sessions',
  {
    id: createIdColumn(),
    userId: createOwnerIdColumn(),
    /** The token pair whose refresh token was used last; null before the first refresh. */
    lastUsedTokenId: uuid(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const sessionTokens = pgTable(
  'session_tokens',
  {
    id: createIdColumn(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** The token pair that was exchanged for this one; null for the pair issued at sign-in. */
    parentTokenId: uuid(),
    accessTokenHash: text().notNull().unique(),
    refreshTokenHash: text().notNull().unique(),
    accessExpiresAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.sessionId)],
);

/** Stores the revocation reason of an auth session. It has no user reference, so it survives account deletion. */
export const revokedTokens = pgTable('revoked_tokens', {
  refreshTokenHash: text().primaryKey(),
  reason: revocationReasonEnum().notNull(),
  expiresAt: createTimestampColumn().notNull(),
});

/** App installations that have been signed in to the account with its current password. */
export const knownDevices = pgTable(
  'known_devices',
  { userId: createOwnerIdColumn(), keyHash: text().notNull(), lastSeenAt: createTimestampColumn().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.keyHash] })],
);

export const emailCodes = pgTable(
  'email_codes',
  {
    /** The input of `deriveCodes`. */
    id: createIdColumn(),
    userId: createOwnerIdColumn(),
    purpose: emailCodePurposeEnum().notNull(),
    /** The recipient: for a change of address, the new one. */
    email: text().notNull(),
    isSent: boolean().notNull().default(false),
    isUsed: boolean().notNull().default(false),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [unique('email_codes_user_id_purpose_unique').on(table.userId, table.purpose)],
);
