import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { users } from '../../db/schema/accounts.js';
import { selectCoachedMemberIds } from '../coverage.js';
import { selectAccountRows } from '../members.js';

/** `selectAccountRows` for the members whom a coach has or covers. Placeholders: `coachId`, `now`. */
export function selectCoachedMemberRows(db: Database, condition?: SQL) {
  const now = sql.placeholder('now');
  const memberIds = selectCoachedMemberIds(sql.placeholder('coachId'), now);
  return selectAccountRows(db, now).where(
    and(sql`${users.id} = any(${memberIds})`, eq(users.role, 'member'), condition),
  );
}
