import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { users } from '../../db/schema/accounts.js';
import { memberProfiles } from '../../db/schema/members.js';
import { isCoachedBy } from '../coverage.js';
import { selectAccountRows } from '../members.js';

/**
 * `selectAccountRows` for the members whom a coach has or covers. Placeholders: `coachId`, `now`.
 * Given the ids as an array, PostgreSQL looks each member up. With a join, its generic plan scans all users.
 */
export function selectCoachedMemberRows(db: Database, condition?: SQL) {
  const now = sql.placeholder('now');
  const memberIds = db
    .select({ id: memberProfiles.userId })
    .from(memberProfiles)
    .where(isCoachedBy(sql.placeholder('coachId'), now));
  return selectAccountRows(db, now).where(
    and(sql`${users.id} = any(array${memberIds})`, eq(users.role, 'member'), condition),
  );
}
