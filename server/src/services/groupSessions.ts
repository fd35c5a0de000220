import { subHours } from 'date-fns';
import { and, asc, eq, gt, or, sql } from 'drizzle-orm';
import type { Context } from '../context.js';
import { definePreparedQuery } from '../db/queries.js';
import { groupSessions } from '../db/schema/groupSessions.js';
import type { Member } from './members.js';

const MAX_SESSION_HOURS = 4;

const nextSessionQuery = definePreparedQuery('nextSession', (db) =>
  db
    .select()
    .from(groupSessions)
    .where(
      and(
        gt(groupSessions.startsAt, sql.placeholder('earliestStart')),
        sql`${groupSessions.startsAt} + make_interval(mins => ${groupSessions.durationMin}) > ${sql.placeholder('now')}`,
        or(eq(groupSessions.kind, 'weekly'), eq(groupSessions.cohortId, sql.placeholder('cohortId'))),
      ),
    )
    .orderBy(asc(groupSessions.startsAt))
    .limit(1),
);

/** The earliest session that she may join and that has not ended. */
export async function findNextSession({ db, clock }: Context, { cohortId }: Member) {
  const now = clock.now();
  const [session] = await nextSessionQuery(db).execute({
    cohortId,
    now: now.toISOString(),
    earliestStart: subHours(now, MAX_SESSION_HOURS).toISOString(),
  });
  return session ?? null;
}
