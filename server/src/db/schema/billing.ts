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
  unique,
} from 'drizzle-orm/pg-core';
import {
  PAYMENT_STATES,
  PRICE_PHASES,
  PRODUCT_IDS,
  STORES,
  SUSPENSIONS,
} from '../../domain/billing/subscription.js';
import { SUBSCRIPTION_EVENT_TYPES } from '../../domain/billing/subscriptionEvents.js';
import { SUBSCRIPTION_STATES } from '../../domain/enums.js';
import { createIdColumn, createTimestampColumn } from '../columns.js';
import { createAuthorIdColumn, createAuthorIndex, createOwnerIdColumn } from './accounts.js';

export const productIdEnum = pgEnum('product_id', PRODUCT_IDS);
export const paymentStateEnum = pgEnum('payment_state', PAYMENT_STATES);
export const subscriptionStateEnum = pgEnum('subscription_state', SUBSCRIPTION_STATES);
export const subscriptionEventTypeEnum = pgEnum('subscription_event_type', SUBSCRIPTION_EVENT_TYPES);
export const storeEnum = pgEnum('store', STORES);
export const suspensionEnum = pgEnum('suspension', SUSPENSIONS);
export const pricePhaseEnum = pgEnum('price_phase', PRICE_PHASES);

/** The fields of `StoreSnapshot`. They are null in a row that predates them, until the store reports it again. */
const createTermsColumns = () => ({
  store: storeEnum(),
  isSandbox: boolean().notNull().default(false),
  billingPeriod: text(),
  pricePhase: pricePhaseEnum(),
  currencyCode: text(),
  priceMicros: bigint({ mode: 'number' }),
});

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
    ...createTermsColumns(),
    periodStartsAt: createTimestampColumn(),
    renewalPriceMicros: bigint({ mode: 'number' }),
    suspension: suspensionEnum(),
    resumesAt: createTimestampColumn(),
    /** The trial period whose end has been notified. */
    trialNoticePeriodId: text(),
  },
  (table) => [index().on(table.userId)],
);

/**
 * Every trial and paid period, for reporting. It grants no access. A period covers the time from `startsAt`
 * to the earliest of `expiresAt`, `refundedAt` and the start of the member's next period.
 */
export const subscriptionPeriods = pgTable(
  'subscription_periods',
  {
    id: createIdColumn(),
    userId: createOwnerIdColumn(),
    /** `purchaseId`, `periodId` and `revision` are null in a row that was rebuilt from `subscriptionEvents`. */
    purchaseId: text(),
    periodId: text(),
    revision: bigint({ mode: 'number' }),
    productId: productIdEnum().notNull(),
    startsAt: createTimestampColumn().notNull(),
    expiresAt: createTimestampColumn().notNull(),
    refundedAt: createTimestampColumn(),
    ...createTermsColumns(),
  },
  (table) => [unique().on(table.purchaseId, table.periodId), index().on(table.userId, table.startsAt)],
);

export const complimentaryGrants = pgTable('complimentary_grants', {
  userId: createOwnerIdColumn().primaryKey(),
  endsAt: createTimestampColumn().notNull(),
  /** The date that the admin chose. `endsAt` is its end in the member's time zone at the time of the grant. */
  lastDate: date().notNull(),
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
  suspension: suspensionEnum(),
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
    /** The last day of a complimentary grant. */
    lastDate: date(),
    actorId: createAuthorIdColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.userId, table.sequence), createAuthorIndex(table.actorId)],
);
