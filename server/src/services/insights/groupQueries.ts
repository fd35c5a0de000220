import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { MemberGroupQuery } from '../../schemas/insights/insights.js';

/** Selects one row per member and group, with the columns `groupKey`, `memberId` and `date` in that order. */
export type GroupMembersQuery = SQLWrapper;

/** `qualifier` is the month, currency code, funnel step or coach id. Null equals an omitted one. */
export function toGroupKey(group: MemberGroupQuery['group'], qualifier?: SQLWrapper | string): SQL<string> {
  return sql`concat_ws(':', ${group}::text, (${qualifier ?? null})::text)`;
}
