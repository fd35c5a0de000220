import { subMinutes } from 'date-fns';
import { and, asc, eq, gt, isNull, or, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { definePreparedQuery } from '../../db/queries.js';
import { groupSessions } from '../../db/schema/groupSessions.js';
import { MAX_SESSION_MINUTES } from '../../domain/groupSessions/groupSessions.js';
import type { Member } from '../members.js';

export const sessionEndsAt = sql`${groupSessions.startsAt} + make_interval(mins => ${groupSessions.durationMin})`;

const nextSessionQuery = definePreparedQuery('nextSession', (db) =>
  db
    .select({
      id: groupSessions.id,
      kind: groupSessions.kind,
      title: groupSessions.title,
      startsAt: groupSessions.startsAt,
      durationMin: groupSessions.durationMin,
      joinUrl: groupSessions.joinUrl,
    })
    .from(groupSessions)
    .where(
      and(
        // Bounds the index scan.
        gt(groupSessions.startsAt, sql.placeholder('earliestStart')),
        gt(sessionEndsAt, sql.placeholder('now')),
        isNull(groupSessions.cancelledAt),
        or(eq(groupSessions.kind, 'weekly'), eq(groupSessions.cohortId, sql.placeholder('cohortId'))),
      ),
    )
    .orderBy(asc(groupSessions.startsAt))
    .limit(1),
);

/** The earliest group session that the member may join and that has not ended. */
export async function findNextGroupSession({ db, clock }: Context, { cohortId }: Member) {
  const now = clock.now();
  const [session] = await nextSessionQuery(db).execute({
    cohortId,
    now: now.toISOString(),
    earliestStart: subMinutes(now, MAX_SESSION_MINUTES).toISOString(),
  });
  return session ?? null;
}
