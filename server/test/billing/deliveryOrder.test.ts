import { addHours } from 'date-fns/addHours';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyStoreAction, createPurchase, STORE_ACTIONS } from '../../dev/fakeStore/lifecycle.js';
import { PRODUCT_IDS, reduceSubscription, STORES } from '../../src/domain/billing/subscription.js';
import { START_TIME } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';
import { createBillingHelpers } from './billingHelpers.js';

const SEED = 20_270_111;

const server = await startTestServer();
const { deliverNotification, getSubscription, listPeriods } = createBillingHelpers(server);

const stepArbitrary = fc.record({ action: fc.constantFrom(...STORE_ACTIONS), delayHours: fc.nat(24 * 40) });

/** The snapshots of one purchase in order, and the same ones shuffled with up to 3 copies of each. */
const historyArbitrary = fc
  .record({
    productId: fc.constantFrom(...PRODUCT_IDS),
    paymentState: fc.constantFrom('paid', 'pending'),
    store: fc.constantFrom(...STORES),
    usesIntroOffer: fc.boolean(),
    steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 12 }),
  })
  .chain(({ productId, paymentState, store, usesIntroOffer, steps }) => {
    let now = START_TIME;
    const snapshots = [{ ...createPurchase(null, productId, now, usesIntroOffer), paymentState, store }];
    for (const { action, delayHours } of steps) {
      now = addHours(now, delayHours);
      snapshots.push(applyStoreAction(snapshots.at(-1), action, now));
    }
    return fc.subarray([...snapshots, ...snapshots]).chain((duplicates) => {
      const deliveries = [...snapshots, ...duplicates];
      const shuffled = fc.shuffledSubarray(deliveries, { minLength: deliveries.length });
      return fc.record({
        snapshots: fc.constant(snapshots),
        deliveries: shuffled,
        endedAt: fc.constant(now),
      });
    });
  });

const reduceSnapshots = (snapshots) =>
  snapshots.reduce((stored, snapshot) => reduceSubscription(stored, snapshot) ?? stored, undefined);

test('1,000 store histories end in the same state when shuffled and duplicated', () => {
  fc.assert(
    fc.property(historyArbitrary, ({ snapshots, deliveries }) => {
      expect(reduceSnapshots(deliveries)).toEqual(reduceSnapshots(snapshots));
    }),
    { seed: SEED, numRuns: 1000 },
  );
});

test('histories posted shuffled and concurrently end in the same state as in order', async () => {
  const createBuyer = () => server.createMember({ status: 'pending_payment' });
  const assignToBuyer = (snapshot, { id }) => ({ ...snapshot, accountId: id, purchaseId: id });
  const listBuyerPeriods = async (buyer) =>
    (await listPeriods(buyer)).map((period) => ({ ...period, id: null, userId: null, purchaseId: null }));

  await fc.assert(
    fc.asyncProperty(historyArbitrary, async ({ snapshots, deliveries, endedAt }) => {
      const [orderedBuyer, shuffledBuyer] = [await createBuyer(), await createBuyer()];
      server.clock.setTime(endedAt);

      for (const snapshot of snapshots) await deliverNotification(assignToBuyer(snapshot, orderedBuyer));
      await Promise.all(
        deliveries.map((snapshot) => deliverNotification(assignToBuyer(snapshot, shuffledBuyer))),
      );

      expect(await getSubscription(shuffledBuyer)).toEqual(await getSubscription(orderedBuyer));
      expect(await listBuyerPeriods(shuffledBuyer)).toEqual(await listBuyerPeriods(orderedBuyer));
    }),
    { seed: SEED, numRuns: 10 },
  );
});
