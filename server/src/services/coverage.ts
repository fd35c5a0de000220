import { and, eq, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import type { Context } from '../context.js';
import { absences } from '../db/schema/absences.js';
import { users } from '../db/schema/accounts.js';
import { memberProfiles } from '../db/schema/members.js';

/** The current time, or its placeholder in a prepared query. */
export type Instant = Date | Placeholder;

export interface CoachIds {
  coachId: string | null;
  /** Set only during an absence of `coachId`. */
  coveringCoachId: string | null;
}

const queryBuilder = new QueryBuilder({ casing: 'snake_case' });

export function isAbsenceInProgress(now: Instant): SQL {
  return sql`${absences.startsAt} <= ${now} and ${absences.endsAt} > ${now}`;
}

/** `coveringCoachId`, for a query that joins `memberProfiles`. */
export function selectCoveringCoachId(now: Instant) {
  return sql<string | null>`${queryBuilder
    .select({ coveringCoachId: absences.coveringCoachId })
    .from(absences)
    .where(and(eq(absences.coachId, memberProfiles.coachId), isAbsenceInProgress(now)))}`;
}

/**
 * The ids of the members whose `coachId` or `coveringCoachId` is `staffId`, as an array. PostgreSQL looks up each
 * id of an array, whereas for a join or a filter it may scan every member.
 */
export function selectCoachedMemberIds(staffId: string | Placeholder, now: Instant): SQL {
  const absentCoachIds = queryBuilder
    .select({ coachId: absences.coachId })
    .from(absences)
    .where(and(eq(absences.coveringCoachId, staffId), isAbsenceInProgress(now)));
  const memberIds = queryBuilder
    .select({ id: memberProfiles.userId })
    .from(memberProfiles)
    .where(sql`${memberProfiles.coachId} = any(array(${absentCoachIds} union all select ${staffId}::uuid))`);
  return sql`array${memberIds}`;
}

/** Matches `selectCoachedMemberIds`, in a query that joins `memberProfiles`. */
export function isCoachedBy(staffId: string | Placeholder, now: Instant): SQL {
  return sql`${memberProfiles.userId} = any(${selectCoachedMemberIds(staffId, now)})`;
}

/** The coach and the covering coach, who both have access to the member. */
export function listCoachIds({ coachId, coveringCoachId }: CoachIds): string[] {
  return [coachId, coveringCoachId].filter((id) => id !== null);
}

/** The recipients of a notification about the member: the covering coach, else the coach, else nobody. */
export function listOnDutyCoachIds(member: CoachIds): string[] {
  return listCoachIds(member).slice(-1);
}

/** The covering coach and the last date of the absence; null unless `coveringCoachId` is set. */
export async function findCover({ db, clock }: Context, { coachId, coveringCoachId }: CoachIds) {
  if (!coachId || !coveringCoachId) return null;
  const [cover] = await db
    .select({ coach: { id: users.id, displayName: users.displayName }, lastDate: absences.lastDate })
    .from(absences)
    .innerJoin(users, eq(users.id, absences.coveringCoachId))
    .where(and(eq(absences.coachId, coachId), isAbsenceInProgress(clock.now())));
  return cover ?? null;
}
