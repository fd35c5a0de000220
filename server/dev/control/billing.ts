import { Router } from 'express';
import { z } from 'zod';
import { PRODUCT_IDS, STORES } from '../../src/domain/billing/subscription.js';
import { parseInput } from '../../src/problems/parseInput.js';
import { idSchema } from '../../src/schemas/common.js';
import { receiveStoreNotification } from '../../src/services/billing/purchases.js';
import type { DevContext } from '../fakeAdapters.js';
import { CHECKOUT_OUTCOMES } from '../fakeBillingGateway.js';
import { STORE_ACTIONS } from '../fakeStore/lifecycle.js';

const checkoutSchema = z.object({
  accountId: idSchema.nullable().default(null),
  productId: z.enum(PRODUCT_IDS).default('sorrel.yearly'),
  outcome: z.enum(CHECKOUT_OUTCOMES).default('success'),
  store: z.enum(STORES).optional(),
  usesIntroOffer: z.boolean().optional(),
});

const actionSchema = z.object({
  action: z.enum([...STORE_ACTIONS, 'resubscribe']),
  notifiesServer: z.boolean().default(true),
});

/** Fake store routes for `dev/fakeBilling.ts` and the dev menu. The store account id is the user id. */
export function createBillingControls(context: DevContext): Router {
  const store = context.billingGateway;
  const router = Router();

  router.post('/store/:storeAccountId/purchases', async (request, response) => {
    const checkout = parseInput(checkoutSchema, request.body, 'body');
    const { purchaseToken, paymentState } = await store.checkOut({ ...checkout, ...request.params });
    response.json({ purchaseToken, isPending: paymentState === 'pending' });
  });

  router.get('/store/:storeAccountId/purchase', async (request, response) => {
    const purchase = await store.findOwnedPurchase(request.params.storeAccountId);
    response.json(purchase && { purchaseToken: purchase.purchaseToken, store: purchase.store });
  });

  router.get('/store/:storeAccountId/eligibility', async (request, response) => {
    response.json({ isEligible: await store.isEligibleForIntroOffer(request.params.storeAccountId) });
  });

  router.post('/store/:storeAccountId/actions', async (request, response) => {
    const { action, notifiesServer } = parseInput(actionSchema, request.body, 'body');
    const { storeAccountId } = request.params;
    const purchase = await (action === 'resubscribe'
      ? store.resubscribe(storeAccountId)
      : store.advancePurchase(storeAccountId, action));
    if (notifiesServer)
      await receiveStoreNotification(context, { headers: {}, body: store.createNotification(purchase) });
    response.status(204).end();
  });

  return router;
}
