import { z } from 'zod';
import { currentUserSchema } from '../../schemas/accounts/accounts.js';
import { planSchema } from '../../schemas/billing/billing.js';
import { createTextSchema } from '../../schemas/common.js';
import { ACCESS } from '../../services/access.js';
import {
  receiveStoreNotification,
  VERIFICATION_RESULTS,
  verifyPurchase,
} from '../../services/billing/purchases.js';
import { defineRoute } from '../defineRoute.js';

/** A signed transaction with its certificate chain takes several kilobytes. */
const MAX_PURCHASE_TOKEN_LENGTH = 20_000;

export const purchaseRoutes = [
  defineRoute({
    operationId: 'verifyPurchase',
    summary: 'Verify a new or restored purchase with the store, and apply it',
    method: 'post',
    path: '/members/{memberId}/purchases',
    access: ACCESS.anyMember,
    body: z.object({ purchaseToken: createTextSchema(1, MAX_PURCHASE_TOKEN_LENGTH) }),
    response: z
      .object({ result: z.enum(VERIFICATION_RESULTS), user: currentUserSchema, plan: planSchema.nullable() })
      .meta({ id: 'PurchaseVerification' }),
    handle: ({ context, member, body }) => verifyPurchase(context, member, body.purchaseToken),
  }),
  defineRoute({
    operationId: 'receiveStoreNotification',
    summary: 'Apply a notification that the store has signed',
    method: 'post',
    path: '/billing/notifications',
    access: 'public',
    body: z.looseObject({}),
    handle: ({ context, request, body }) =>
      receiveStoreNotification(context, { headers: request.headers, body }),
  }),
];
