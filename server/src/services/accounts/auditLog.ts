import { and, desc, eq, max } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../../context.js';
import { isBeforeCursor, type PageRequest, toPage } from '../../db/pagination.js';
import { getFirstRow } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { auditEvents } from '../../db/schema/admin.js';

type NewAuditEvent = Omit<typeof auditEvents.$inferInsert, 'createdAt'>;

const actors = alias(users, 'actors');
const previousCoaches = alias(users, 'previous_coaches');
const coaches = alias(users, 'coaches');

export async function recordAuditEvents({ db, clock }: Context, events: NewAuditEvent[]): Promise<void> {
  if (events.length === 0) return;
  const createdAt = clock.now();
  await db.insert(auditEvents).values(events.map((event) => ({ ...event, createdAt })));
}

/** When the user was last removed from the team; null if never. */
export async function findTeamRemovalTime({ db }: Context, userId: string): Promise<Date | null> {
  const rows = await db
    .select({ removedAt: max(auditEvents.createdAt) })
    .from(auditEvents)
    .where(and(eq(auditEvents.subjectId, userId), eq(auditEvents.role, 'member')));
  return getFirstRow(rows).removedAt;
}

/** Newest first. */
export async function listAuditEvents({ db }: Context, { cursor, limit }: PageRequest) {
  const { id, type, previousRole, role, createdAt } = auditEvents;
  const rows = await db
    .select({
      id,
      type,
      previousRole,
      role,
      createdAt,
      subject: { id: users.id, displayName: users.displayName },
      actor: { id: actors.id, displayName: actors.displayName },
      previousCoach: { id: previousCoaches.id, displayName: previousCoaches.displayName },
      coach: { id: coaches.id, displayName: coaches.displayName },
    })
    .from(auditEvents)
    .innerJoin(users, eq(users.id, auditEvents.subjectId))
    .leftJoin(actors, eq(actors.id, auditEvents.actorId))
    .leftJoin(previousCoaches, eq(previousCoaches.id, auditEvents.previousCoachId))
    .leftJoin(coaches, eq(coaches.id, auditEvents.coachId))
    .where(isBeforeCursor(createdAt, id, cursor))
    .orderBy(desc(createdAt), desc(id))
    .limit(limit + 1);
  return toPage(rows, limit, (event) => event.createdAt);
}
