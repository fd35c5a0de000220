import { z } from 'zod';
import { PRODUCT_IDS } from '../../domain/billing/subscription.js';
import { SUBSCRIPTION_EVENT_TYPES } from '../../domain/billing/subscriptionEvents.js';
import { entitlementSchema } from '../accounts/accounts.js';
import { personSchema, timestampSchema, versionSchema } from '../common.js';

const productIdSchema = z.enum(PRODUCT_IDS).meta({ id: 'ProductId' });

const planSchema = z
  .object({
    ...entitlementSchema.shape,
    productId: productIdSchema,
    upcomingProductId: productIdSchema.nullable(),
    expiresAt: timestampSchema,
    isAutoRenewing: z.boolean(),
    isRefunded: z.boolean(),
  })
  .meta({ id: 'SubscriptionPlan', description: 'The store subscription that ends last.' });

export const subscriptionOverviewSchema = z
  .object({
    entitlement: entitlementSchema.nullable(),
    plan: planSchema.nullable(),
    isPurchasePending: z.boolean(),
    removedFromTeamAt: timestampSchema
      .nullable()
      .meta({ description: 'Null unless a former staff user has had no access since.' }),
    complimentary: z
      .object({ endsAt: timestampSchema, grantedBy: personSchema.nullable(), version: versionSchema })
      .nullable(),
  })
  .meta({ id: 'SubscriptionOverview' });

export const subscriptionEventSchema = z
  .object({
    id: z.uuid(),
    type: z.enum(SUBSCRIPTION_EVENT_TYPES).meta({ id: 'SubscriptionEventType' }),
    productId: productIdSchema.nullable(),
    endsAt: timestampSchema.nullable(),
    actor: personSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'SubscriptionEvent' });
