import {
  bigint,
  boolean,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { PAYMENT_STATES, PRODUCT_IDS } from '../../domain/billing/subscription.js';
import { SUBSCRIPTION_EVENT_TYPES } from '../../domain/billing/subscriptionEvents.js';
import { SUBSCRIPTION_STATES } from '../../domain/enums.js';
import { createIdColumn, createTimestampColumn } from '../columns.js';
import { createAuthorIdColumn, createOwnerIdColumn } from './accounts.js';

export const productIdEnum = pgEnum('product_id', PRODUCT_IDS);
export const paymentStateEnum = pgEnum('payment_state', PAYMENT_STATES);
export const subscriptionStateEnum = pgEnum('subscription_state', SUBSCRIPTION_STATES);
export const subscriptionEventTypeEnum = pgEnum('subscription_event_type', SUBSCRIPTION_EVENT_TYPES);

/** The newest snapshot of each store purchase. A member who resubscribes can have several rows. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    purchaseId: text().primaryKey(),
    userId: createOwnerIdColumn(),
    purchaseToken: text().notNull(),
    revision: bigint({ mode: 'number' }).notNull(),
    paymentState: paymentStateEnum().notNull(),
    productId: productIdEnum().notNull(),
    upcomingProductId: productIdEnum(),
    periodId: text().notNull(),
    expiresAt: createTimestampColumn().notNull(),
    isAutoRenewing: boolean().notNull(),
    renewalFailedAt: createTimestampColumn(),
    revokedAt: createTimestampColumn(),
    activeUntil: createTimestampColumn(),
    accessEndsAt: createTimestampColumn(),
  },
  (table) => [index().on(table.userId)],
);

export const complimentaryGrants = pgTable('complimentary_grants', {
  userId: createOwnerIdColumn().primaryKey(),
  endsAt: createTimestampColumn().notNull(),
  grantedBy: createAuthorIdColumn(),
});

/** The local dates, both inclusive, that a lapse left partly or wholly without access. They count as paused. */
export const accessGaps = pgTable(
  'access_gaps',
  { memberId: createOwnerIdColumn(), firstDate: date().notNull(), lastDate: date().notNull() },
  (table) => [primaryKey({ columns: [table.memberId, table.firstDate] })],
);

/**
 * The last subscription state notified to a member, so that each transition is notified once. It grants no
 * access.
 */
export const announcedStates = pgTable('announced_states', {
  userId: createOwnerIdColumn().primaryKey(),
  state: subscriptionStateEnum().notNull(),
});

export const subscriptionEvents = pgTable(
  'subscription_events',
  {
    id: createIdColumn(),
    /** Orders the history, since one change can record several events at the same instant. */
    sequence: integer().notNull().generatedAlwaysAsIdentity(),
    userId: createOwnerIdColumn(),
    type: subscriptionEventTypeEnum().notNull(),
    productId: productIdEnum(),
    /** The end of the billing period or complimentary grant that the event concerns. */
    endsAt: createTimestampColumn(),
    actorId: createAuthorIdColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.userId, table.sequence)],
);
