import { z } from 'zod';
import { PRICE_PHASES, PRODUCT_IDS, STORES } from '../../domain/billing/subscription.js';
import { SUBSCRIPTION_EVENT_TYPES } from '../../domain/billing/subscriptionEvents.js';
import { entitlementSchema, suspensionSchema } from '../accounts/accounts.js';
import { localDateSchema, personSchema, timestampSchema, versionSchema } from '../common.js';

const productIdSchema = z.enum(PRODUCT_IDS).meta({ id: 'ProductId' });
const storeSchema = z.enum(STORES).meta({ id: 'Store' });
const microsSchema = z.number().meta({ description: 'An integer, in millionths of the currency unit.' });

export const planSchema = z
  .object({
    ...entitlementSchema.shape,
    productId: productIdSchema,
    upcomingProductId: productIdSchema.nullable(),
    expiresAt: timestampSchema,
    isAutoRenewing: z.boolean(),
    isRefunded: z.boolean(),
    suspension: suspensionSchema.nullable(),
    resumesAt: timestampSchema.nullable(),
    store: storeSchema.nullable(),
    isSandbox: z.boolean(),
    pricePhase: z.enum(PRICE_PHASES).nullable(),
    billingPeriod: z.string().nullable().meta({ description: 'An ISO 8601 duration, such as P1M.' }),
    currencyCode: z.string().nullable(),
    priceMicros: microsSchema.nullable(),
    renewalPriceMicros: microsSchema.nullable(),
  })
  .meta({
    id: 'SubscriptionPlan',
    description:
      "The member's current or last store subscription. Its store and price are null until the store has reported them.",
  });

export const subscriptionOverviewSchema = z
  .object({
    entitlement: entitlementSchema.nullable(),
    plan: planSchema.nullable(),
    billedPlans: z
      .array(z.object({ store: storeSchema.nullable() }))
      .meta({ description: 'Each subscription that its store will charge again.' }),
    isPurchasePending: z.boolean(),
    isPurchaseDeclined: z.boolean(),
    removedFromTeamAt: timestampSchema
      .nullable()
      .meta({ description: 'Null unless a former staff user has had no access since.' }),
    complimentary: z
      .object({
        endsAt: timestampSchema,
        lastDate: localDateSchema,
        grantedBy: personSchema.nullable(),
        version: versionSchema,
      })
      .nullable(),
  })
  .meta({ id: 'SubscriptionOverview' });

export const subscriptionEventSchema = z
  .object({
    id: z.uuid(),
    type: z.enum(SUBSCRIPTION_EVENT_TYPES).meta({ id: 'SubscriptionEventType' }),
    productId: productIdSchema.nullable(),
    endsAt: timestampSchema.nullable(),
    lastDate: localDateSchema.nullable(),
    actor: personSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'SubscriptionEvent' });
