import type { TransactionContext } from '../../src/context.js';
import { users } from '../../src/db/schema/accounts.js';
import type { DevContext } from '../fakeAdapters.js';
import { seedBilling } from './billing.js';
import { seedCheckIns } from './checkIns.js';
import { seedCoaching } from './coaching.js';
import { seedCommunity } from './community.js';
import { seedCycle } from './cycle.js';
import { seedHabits } from './habits.js';
import { seedInsights } from './insights.js';
import { seedMedia } from './media.js';
import { seedMessages } from './messages.js';
import { seedNotifications } from './notifications.js';
import { seedNutrition } from './nutrition.js';
import { type DemoPeople, seedPeople } from './people.js';
import { seedProducts } from './products.js';
import { seedProgress } from './progress.js';
import { seedTraining } from './training.js';
import { seedWeeklyPlans } from './weeklyPlans.js';

export type DemoSeed = (context: DevContext & TransactionContext, people: DemoPeople) => Promise<void>;

/** In dependency order. */
const SEEDS = [
  seedBilling,
  seedCoaching,
  seedNutrition,
  seedProducts,
  seedTraining,
  seedHabits,
  seedCycle,
  seedProgress,
  seedMedia,
  seedMessages,
  seedCommunity,
  seedCheckIns,
  seedWeeklyPlans,
  seedNotifications,
  seedInsights,
];

/** Fills an empty database with a demo organization whose dates are relative to today. */
export async function seedDemoOnce(context: DevContext): Promise<void> {
  if ((await context.db.$count(users)) > 0) return;
  await context.db.transaction(async (db) => {
    const transaction = { ...context, db, isTransaction: true as const };
    const people = await seedPeople(transaction);
    for (const seedArea of SEEDS) await seedArea(transaction, people);
  });
}
