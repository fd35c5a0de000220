import { subDays } from 'date-fns';
import { applySnapshot } from '../../src/services/billing/snapshots.js';
import type { StoreAction } from '../fakeStore/lifecycle.js';
import type { DemoSeed } from './index.js';

export const seedBilling: DemoSeed = async (context, { members }) => {
  async function advanceSubscription(memberId: string, action: StoreAction, daysAgo: number) {
    const occurredAt = subDays(context.clock.now(), daysAgo);
    const snapshot = await context.billingGateway.advancePurchase(memberId, action, occurredAt);
    await applySnapshot({ ...context, clock: { now: () => occurredAt } }, memberId, snapshot);
  }

  await advanceSubscription(members.bea.id, 'failRenewal', 2);
  await advanceSubscription(members.chloe.id, 'cancel', 6);
  await advanceSubscription(members.sana.id, 'switchPlan', 9);
};
