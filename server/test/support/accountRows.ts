import { sql } from 'drizzle-orm';
import { type Context, runInExclusiveTransaction } from '../../src/context.js';

/**
 * Empties `users`, `rate_limits` and every table that references them, directly or not. `truncate … cascade`
 * has the same result, but is slower on small tables because it recreates the files of each table and index.
 */
export function deleteAccountRows(context: Context): Promise<void> {
  return runInExclusiveTransaction(context, async ({ db }) => {
    const { rows: tables } = await db.execute<{ name: string }>(sql`
      with recursive tables (id) as (
        values ('users'::regclass), ('rate_limits'::regclass)
        union select conrelid::regclass from pg_constraint join tables on confrelid = tables.id
      )
      select id::text as name from tables`);
    const deletions = tables.map(
      ({ name }) => sql`${sql.identifier(`deleted_${name}`)} as (delete from ${sql.identifier(name)})`,
    );
    // One statement, so that foreign keys are checked after all deletions.
    await db.execute(sql`with ${sql.join(deletions, sql`, `)} select`);
  });
}
