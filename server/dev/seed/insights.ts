import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import { eq } from 'drizzle-orm';
import { getFirstRow } from '../../src/db/queries.js';
import { users } from '../../src/db/schema/accounts.js';
import {
  announcedStates,
  subscriptionEvents,
  subscriptionPeriods,
  subscriptions,
} from '../../src/db/schema/billing.js';
import { intakes, memberProfiles } from '../../src/db/schema/members.js';
import { toSubscription, toSubscriptionPeriod } from '../../src/domain/billing/subscription.js';
import { MAX_COHORT_CAPACITY } from '../../src/domain/groupSessions/groupSessions.js';
import { DEFAULT_INTAKE, insertCohort, insertStaff } from '../factories/accounts.js';
import type { DevContext } from '../fakeAdapters.js';
import { createPastContext } from './history.js';
import type { DemoSeed } from './index.js';
import { type ActiveSubscriber, seedExchanges, seedSchedules } from './insights/activity.js';
import { seedMealsAndWater } from './insights/meals.js';
import { type PastSubscriber, simulateSubscribers } from './insights/subscribers.js';

const COACHES = [
  { email: 'lucia@example.com', displayName: 'Lucía Ortega', medianReplyMinutes: 840 },
  { email: 'noor@example.com', displayName: 'Noor Rahman', medianReplyMinutes: 280 },
];
const ONBOARDING_DAYS = 4;
const COHORT_SIZE = 3;

/** The accounts share the password, time zone and units of `modelId`. */
async function insertAccounts({ db }: DevContext, subscribers: PastSubscriber[], modelId: string) {
  const model = getFirstRow(await db.select().from(users).where(eq(users.id, modelId)));
  await db.insert(users).values(
    subscribers.map(({ id, index, displayName, signedUpAt }) => {
      return { ...model, id, displayName, email: `member${index + 1}@example.com`, createdAt: signedUpAt };
    }),
  );
}

/** Stores each purchase as verified and announced, like `insertSubscription`. */
async function insertPurchases({ db, clock, billingGateway }: DevContext, subscribers: PastSubscriber[]) {
  const purchases = subscribers.flatMap(({ id: userId, periods }) =>
    periods.slice(-1).map((purchase) => ({ userId, purchase })),
  );
  const periods = subscribers.flatMap(({ id: userId, periods }) =>
    periods.map((period, index) => ({ ...toSubscriptionPeriod(period), userId, index })),
  );
  for (const { userId, purchase } of purchases) await billingGateway.insertPurchase(userId, purchase);
  await db
    .insert(subscriptions)
    .values(purchases.map(({ userId, purchase }) => ({ ...toSubscription(purchase), userId })));
  await db.insert(subscriptionPeriods).values(periods);
  await db.insert(subscriptionEvents).values(
    periods.map(({ userId, index, pricePhase, productId, startsAt, expiresAt }) => {
      const firstType = pricePhase === 'trial' ? ('trial_started' as const) : ('purchased' as const);
      return {
        userId,
        productId,
        type: index === 0 ? firstType : ('renewed' as const),
        endsAt: expiresAt,
        createdAt: startsAt,
      };
    }),
  );
  await db.insert(announcedStates).values(
    purchases.map(({ userId, purchase }) => ({
      userId,
      state: purchase.expiresAt > clock.now() ? ('active' as const) : ('expired' as const),
    })),
  );
}

/** Seats `subscribers`, newest first, in past cohorts of `coach`, and confirms their plans. */
async function seatSubscribers(
  context: DevContext,
  subscribers: PastSubscriber[],
  coach: ActiveSubscriber['coach'],
) {
  const seated = [];
  for (let start = 0; start < subscribers.length; start += COHORT_SIZE) {
    const cohort = subscribers.slice(start, start + COHORT_SIZE);
    const activatedAt = addDays(getFirstRow(cohort).signedUpAt, ONBOARDING_DAYS);
    const cohortId = await insertCohort(context, {
      coachId: coach.id,
      sessionAt: activatedAt,
      capacity: MAX_COHORT_CAPACITY,
    });
    seated.push(...cohort.map((subscriber) => ({ ...subscriber, coach, cohortId, activatedAt })));
  }
  return seated;
}

/** Eight months of members for Insights. Two coaches of their own keep them off the demo coaches' Rosters. */
export const seedInsights: DemoSeed = async (context, { members: { maya } }) => {
  const { db, clock } = context;
  const now = clock.now();
  const subscribers = simulateSubscribers(now);
  await insertAccounts(context, subscribers, maya.id);
  await insertPurchases(context, subscribers);

  // The newest subscribers have no intake yet, so that nobody joins the waitlist or an upcoming cohort.
  const onboarded = subscribers.filter(
    ({ periods, signedUpAt }) => periods.length > 0 && signedUpAt < subDays(now, ONBOARDING_DAYS),
  );
  const seated: Awaited<ReturnType<typeof seatSubscribers>> = [];
  for (const [coachIndex, { medianReplyMinutes, ...profile }] of COACHES.entries()) {
    const { id } = await insertStaff(createPastContext(context, subDays(now, 240)), 'coach', {
      ...profile,
      timezone: maya.timezone,
    });
    const ownSubscribers = onboarded.filter((_, index) => index % COACHES.length === coachIndex);
    seated.push(...(await seatSubscribers(context, ownSubscribers, { id, medianReplyMinutes })));
  }
  await db
    .insert(intakes)
    .values(
      seated.map(({ id, signedUpAt }) => ({ ...DEFAULT_INTAKE, memberId: id, submittedAt: signedUpAt })),
    );
  await db.insert(memberProfiles).values(
    subscribers.map(({ id: userId }) => {
      const seat = seated.find(({ id }) => id === userId);
      return {
        userId,
        coachId: seat?.coach.id,
        cohortId: seat?.cohortId,
        planConfirmedAt: seat?.activatedAt,
      };
    }),
  );

  const active = seated.filter(({ periods }) => periods.some(({ expiresAt }) => expiresAt > now));
  await seedExchanges(context, active);
  await seedSchedules(context, active, maya);
  await seedMealsAndWater(
    context,
    active.map(({ id }) => id),
    maya,
  );
};
