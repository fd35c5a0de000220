import { and, eq, gt, isNull, or, sql } from 'drizzle-orm';
import { type JsonResult, selectJsonRow } from '../../db/jsonRows.js';
import { groupSessions } from '../../db/schema/groupSessions.js';
import { MAX_SESSION_MINUTES } from '../../domain/groupSessions/groupSessions.js';
import type { Instant } from '../coverage.js';

export const sessionEndsAt = sql`${groupSessions.startsAt} + make_interval(mins => ${groupSessions.durationMin})`;

/** Matches the group sessions that end after `now`. The bound on `startsAt` limits the index scan. */
export function isUnfinishedAt(now: Instant) {
  return and(
    gt(groupSessions.startsAt, sql`${now}::timestamptz - make_interval(mins => ${MAX_SESSION_MINUTES})`),
    gt(sessionEndsAt, now),
  );
}

const { id, kind, title, startsAt, durationMin, joinUrl } = groupSessions;

/** The earliest group session that a member of the placeholder `cohortId` may join and that has not ended. */
export const nextSessionField = selectJsonRow({
  select: { id, kind, title, startsAt, durationMin, joinUrl },
  from: groupSessions,
  where: and(
    isUnfinishedAt(sql.placeholder('now')),
    isNull(groupSessions.cancelledAt),
    or(eq(kind, 'weekly'), eq(groupSessions.cohortId, sql.placeholder('cohortId'))),
  ),
  orderBy: [startsAt],
  limit: 1,
});

export function toNextSession(row: JsonResult<typeof nextSessionField>) {
  return row && { ...row, startsAt: new Date(row.startsAt) };
}
