import { pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sessions } from './accounts.js';

export const devicePlatformEnum = pgEnum('device_platform', ['ios', 'android']);

/** A token belongs to an auth session, so that sign-out or revocation deletes it. */
export const deviceTokens = pgTable('device_tokens', {
  token: text().primaryKey(),
  platform: devicePlatformEnum().notNull(),
  sessionId: uuid()
    .notNull()
    .unique()
    .references(() => sessions.id, { onDelete: 'cascade' }),
});
