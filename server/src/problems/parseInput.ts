import type { z } from 'zod';
import { Problem } from './index.js';

const MAX_FIELD_ERRORS = 20;

/** Validates client input, or throws `invalid_request` naming the offending fields. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  location: string,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fieldErrors = result.error.issues
    .slice(0, MAX_FIELD_ERRORS)
    .map(({ path, message }) => ({ path: path.join('.'), message }));
  const summary = fieldErrors.map(({ path, message }) => `${path || location}: ${message}`).join('; ');
  throw new Problem('invalid_request', `invalid ${location}: ${summary}`, fieldErrors);
}
