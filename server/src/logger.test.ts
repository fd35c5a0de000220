import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { expect, test } from 'vitest';
import { createLogger } from './logger.js';

test('a failed query is logged with its SQL and SQLSTATE but none of its values', () => {
  const lines = [];
  const cause = Object.assign(new pg.DatabaseError('invalid input "68.4 kg"', 0, 'error'), {
    code: '22P02',
    detail: 'Failing row contains (68.4 kg)',
  });

  createLogger('error', { write: (line) => lines.push(line) }).error(
    { err: new DrizzleQueryError('insert into habit_entries', ['68.4 kg'], cause) },
    'operation failed',
  );

  expect(JSON.parse(lines[0]).err).toEqual({
    query: 'insert into habit_entries',
    cause: { sqlState: '22P02' },
  });
  expect(lines[0]).not.toContain('68.4 kg');
});
