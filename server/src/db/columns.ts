import { doublePrecision, timestamp, uuid } from 'drizzle-orm/pg-core';

export const idColumn = () => uuid().primaryKey().defaultRandom();

/** Millisecond precision, so that a value survives a round trip through `Date` and a page cursor. */
export const timestampColumn = () => timestamp({ withTimezone: true, precision: 3 });

export const macroColumns = () => ({
  proteinG: doublePrecision().notNull(),
  carbsG: doublePrecision().notNull(),
  fatG: doublePrecision().notNull(),
});
