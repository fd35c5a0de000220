import { eq } from 'drizzle-orm';
import supertest from 'supertest';
import { afterAll } from 'vitest';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/databases.js';
import { seedDemoOnce } from '../../dev/seed/index.js';
import { users } from '../../src/db/schema/accounts.js';
import { confirmedFoodDays } from '../../src/db/schema/coaching.js';
import { cycleLogs } from '../../src/db/schema/cycle.js';
import { painReports } from '../../src/db/schema/exercises.js';
import { addLocalDays, listDates } from '../../src/domain/dates.js';
import { getFitRange } from '../../src/domain/habits/weightTrend.js';
import { createAuthSession } from '../../src/services/accounts/authSessions.js';
import { getTestDatabaseUrl, TEMPLATE_DATABASE_URL } from '../support/databaseUrls.js';
import { createFakeClock, TODAY } from '../support/fakeClock.js';
import { startServerOn } from '../support/testServer.js';
import { findDemoIds } from './staffRequests.js';

/** Seeds the demo organization without its cycle log, and signs in one member and one user per staff role. */
async function seedDatabase(databaseUrl: string) {
  await createDatabaseIfMissing(databaseUrl, TEMPLATE_DATABASE_URL);
  const { context, stop } = await startServerOn(databaseUrl, createFakeClock());
  await seedDemoOnce(context);
  const [{ memberId }] = await context.db.delete(cycleLogs).returning();
  // The expenditure estimate, which a shared log changes, needs recent confirmed days.
  const dates = listDates(getFitRange(addLocalDays(TODAY, -1)));
  await context.db
    .insert(confirmedFoodDays)
    .values(dates.map((date) => ({ memberId, date })))
    .onConflictDoNothing();
  await context.db.update(painReports).set({ memberId });
  const ids = await findDemoIds(context, memberId);
  const findUserId = async (role) =>
    (await context.db.select().from(users).where(eq(users.role, role)))[0].id;
  const userIds = {
    member: memberId,
    coach: ids.coachId,
    lead: await findUserId('lead'),
    admin: await findUserId('admin'),
  };
  const accounts = [];
  for (const [role, id] of Object.entries(userIds))
    accounts.push({ id, role, accessToken: (await createAuthSession(context, id)).accessToken });
  await stop();
  return { ids, accounts };
}

/** Starts two servers on copies of one database, so that their ids, versions and row order are equal. */
export async function startTwinServers() {
  const poolId = process.env.VITEST_POOL_ID ?? '0';
  const databaseUrls = [poolId, `${poolId}_twin`].map(getTestDatabaseUrl);
  for (const databaseUrl of databaseUrls) await dropDatabase(databaseUrl);
  const { ids, accounts } = await seedDatabase(databaseUrls[0]);
  await createDatabaseIfMissing(databaseUrls[1], databaseUrls[0]);

  async function startTwin(databaseUrl: string) {
    const { url, stop } = await startServerOn(databaseUrl, createFakeClock());
    afterAll(stop);
    const [member, ...staff] = accounts.map((account) => ({
      ...account,
      api: supertest.agent(url).auth(account.accessToken, { type: 'bearer' }),
    }));
    return { url, member, staff };
  }
  return { ids, twins: await Promise.all(databaseUrls.map(startTwin)) };
}
