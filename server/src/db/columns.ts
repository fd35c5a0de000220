import { customType, doublePrecision, timestamp, uuid } from 'drizzle-orm/pg-core';

export const createIdColumn = () => uuid().primaryKey().defaultRandom();

/** Millisecond precision, so that a value survives a round trip through `Date` and a page cursor. */
export const createTimestampColumn = () => timestamp({ withTimezone: true, precision: 3 });

export const createMacroColumns = () => ({
  proteinG: doublePrecision().notNull(),
  carbsG: doublePrecision().notNull(),
  fatG: doublePrecision().notNull(),
});

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
