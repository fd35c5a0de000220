import { z } from 'zod';
import { countDaysBetween } from '../domain/dates.js';

export const MAX_SEARCH_LENGTH = 100;
export const MAX_ERROR_FRAME_COUNT = 20;

export const idSchema = z.uuid().toLowerCase();

/** PostgreSQL stores neither NUL nor, in JSON, a lone surrogate. */
export const storableStringSchema = z
  .string()
  .refine((text) => !text.includes('\0') && text.isWellFormed(), 'must be well-formed text without NUL');

export function createTextSchema(minLength: number, maxLength: number) {
  return storableStringSchema.trim().min(minLength).max(maxLength);
}

const isSupportedYear = (isoText: string) => isoText >= '1970' && isoText < '2200';
const UNSUPPORTED_YEAR_MESSAGE = 'year must be between 1970 and 2199';

export const localDateSchema = z.iso.date().refine(isSupportedYear, UNSUPPORTED_YEAR_MESSAGE);

/** An instant in a request: ISO 8601 text, parsed into a `Date`. */
export const timestampInputSchema = z.iso
  .datetime({ offset: true })
  .refine(isSupportedYear, UNSUPPORTED_YEAR_MESSAGE)
  .transform((text) => new Date(text));

/** An instant in a response: a `Date`, sent as ISO 8601 text. */
export const timestampSchema = z.date().meta({ type: 'string', format: 'date-time' });

export const personSchema = z.object({ id: z.uuid(), displayName: z.string() }).meta({ id: 'Person' });

export const versionSchema = z.string().meta({ description: 'Opaque. Send it with the next save.' });

export const versionInputSchema = storableStringSchema.min(1).max(64).optional().meta({
  description: 'The version that was edited; omit it to create. A stale one answers 409 edit_conflict.',
});

/** The fields that every queued log carries. */
export const logFields = { date: localDateSchema, updatedAt: timestampInputSchema };

export function createDateRangeSchema(maxDayCount: number) {
  return z
    .object({ from: localDateSchema, to: localDateSchema })
    .refine(({ from, to }) => from <= to && countDaysBetween(from, to) < maxDayCount, {
      path: ['to'],
      message: `from..to must span 1 to ${maxDayCount} days`,
    });
}

const cursorSchema = z
  .string()
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([timestampInputSchema, idSchema]))
  .transform(([timestamp, id]) => ({ timestamp, id }));

export const pageQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  limit: z.coerce.number().int().min(1).max(100).default(30),
});

/** The team is listed by name, and its cursor is the id of a page's last staff user. */
export const staffPageQuerySchema = pageQuerySchema.extend({ cursor: idSchema.optional() });

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
