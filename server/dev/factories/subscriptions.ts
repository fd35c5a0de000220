import { addDays } from 'date-fns';
import { subscriptions } from '../../src/db/schema/billing.js';
import type { SubscriptionState } from '../../src/domain/enums.js';
import type { DevContext } from '../fakeAdapters.js';

const DAYS_UNTIL_EXPIRY = { active: 300, grace: -2, expired: -10 } satisfies Record<
  SubscriptionState,
  number
>;

export async function insertSubscription(
  { db, clock }: DevContext,
  userId: string,
  state: SubscriptionState,
): Promise<void> {
  await db
    .insert(subscriptions)
    .values({
      userId,
      productId: 'sorrel.yearly',
      expiresAt: addDays(clock.now(), DAYS_UNTIL_EXPIRY[state]),
      isAutoRenewing: true,
    });
}
