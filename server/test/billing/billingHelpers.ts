import { asc, eq } from 'drizzle-orm';
import type { StoreAction } from '../../dev/fakeStore/lifecycle.js';
import { subscriptionPeriods } from '../../src/db/schema/billing.js';

/** Steps that the billing tests share, bound to one test server. */
export function createBillingHelpers({ anonymousApi, context }) {
  const store = context.billingGateway;

  const deliverNotification = (snapshot) =>
    anonymousApi.post('/billing/notifications').send(store.createNotification(snapshot)).expect(204);
  const verifyToken = (member, purchaseToken: string) =>
    member.api.post(`/members/${member.id}/purchases`).send({ purchaseToken });
  /** Creates a store purchase without notifying the server. */
  const checkOut = (member, options = {}) =>
    store.checkOut({
      storeAccountId: member.id,
      accountId: member.id,
      productId: 'sorrel.monthly',
      outcome: 'success',
      ...options,
    });

  return {
    store,
    checkOut,
    verifyToken,
    deliverNotification,
    subscribe: async (member, options = {}) =>
      verifyToken(member, (await checkOut(member, options)).purchaseToken),
    /** Applies a store action to the purchase of `member`, and delivers the store notification. */
    advanceSubscription: async (member, action: StoreAction) =>
      deliverNotification(await store.advancePurchase(member.id, action)),
    getMembership: async (member) => (await member.api.get('/me')).body.member,
    getSubscription: async (member) => (await member.api.get(`/members/${member.id}/subscription`)).body,
    listPeriods: (member) =>
      context.db
        .select()
        .from(subscriptionPeriods)
        .where(eq(subscriptionPeriods.userId, member.id))
        .orderBy(asc(subscriptionPeriods.startsAt), asc(subscriptionPeriods.periodId)),
    async listEventTypes(member) {
      const { body } = await member.api.get(`/members/${member.id}/subscription/events`);
      return body.items.map(({ type }) => type);
    },
  };
}
