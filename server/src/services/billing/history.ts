import { and, desc, eq, lt } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { type PageRequest, toPage } from '../../db/pagination.js';
import { users } from '../../db/schema/accounts.js';
import { subscriptionEvents } from '../../db/schema/billing.js';

type NewSubscriptionEvent = Omit<typeof subscriptionEvents.$inferInsert, 'createdAt'>;

export async function recordSubscriptionEvents(
  { db, clock }: Context,
  events: NewSubscriptionEvent[],
): Promise<void> {
  if (events.length === 0) return;
  const createdAt = clock.now();
  await db.insert(subscriptionEvents).values(events.map((event) => ({ ...event, createdAt })));
}

/** Newest first. */
export async function listSubscriptionHistory({ db }: Context, memberId: string, page: PageRequest) {
  const { id, sequence, type, productId, endsAt, lastDate, createdAt } = subscriptionEvents;
  const isBeforeCursor =
    page.cursor &&
    lt(sequence, db.select({ sequence }).from(subscriptionEvents).where(eq(id, page.cursor.id)));
  const rows = await db
    .select({
      id,
      type,
      productId,
      endsAt,
      lastDate,
      createdAt,
      actor: { id: users.id, displayName: users.displayName },
    })
    .from(subscriptionEvents)
    .leftJoin(users, eq(users.id, subscriptionEvents.actorId))
    .where(and(eq(subscriptionEvents.userId, memberId), isBeforeCursor))
    .orderBy(desc(sequence))
    .limit(page.limit + 1);
  return toPage(rows, page.limit, (event) => event.createdAt);
}
