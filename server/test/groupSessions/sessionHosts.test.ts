import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { runInTransaction } from '../../src/context.js';
import { users } from '../../src/db/schema/accounts.js';
import {
  countHostedWeeklySessions,
  handOverWeeklySessions,
} from '../../src/services/groupSessions/hosting.js';
import { extendSessionSeriesJob } from '../../src/services/groupSessions/series.js';
import { lockAssignments } from '../../src/services/locks.js';
import { waitForBlockedQuery } from '../support/locks.js';
import { startTestServer } from '../support/testServer.js';
import { listSessions, postCancellation, postSession, putSession } from '../messages/weeklySessionSupport.js';

const { context, clock, createMember, createStaff, deleteAllAccounts, listSentNotifications } =
  await startTestServer();

let lead;
let coach;
beforeEach(async () => {
  await deleteAllAccounts();
  lead = await createStaff('lead', { timezone: 'America/New_York' });
  coach = await createStaff('coach', { displayName: 'Dana Reyes', timezone: 'America/Los_Angeles' });
});

const createSession = async (isRepeating, fields = {}) =>
  (await postSession(lead, { isRepeating, ...fields }).expect(200)).body;
const listHostIds = async (period) => (await listSessions(lead, period)).map(({ host }) => host.id);
const listTitles = async (user) => (await listSentNotifications(user.id)).map(({ title }) => title);

describe('choosing a host', () => {
  test('a new session notifies a host other than its author', async () => {
    await createSession(false, { hostId: coach.id });

    expect(await listTitles(coach)).toEqual(["You're hosting Group coaching"]);
  });

  test('refuses a member', async () => {
    const session = await createSession(false);

    expect((await putSession(lead, session, { hostId: (await createMember()).id })).status).toBe(404);
  });

  test('for one session leaves the rest of its series', async () => {
    await putSession(lead, await createSession(true), { hostId: coach.id });

    expect(await listHostIds('upcoming')).toEqual([coach.id, ...Array(7).fill(lead.id)]);
  });

  test('for the following sessions covers those created later', async () => {
    await putSession(lead, await createSession(true), { hostId: coach.id, scope: 'following' });
    clock.advance({ weeks: 1 });
    await extendSessionSeriesJob.run(context);

    expect(await listHostIds('upcoming')).toEqual(Array(8).fill(coach.id));
  });

  test('notifies the new host, the former host and each member once', async () => {
    const session = await createSession(true);
    const member = await createMember();

    await putSession(await createStaff('admin'), session, { hostId: coach.id, scope: 'following' });

    expect(await listTitles(coach)).toEqual(["You're hosting Group coaching"]);
    expect(await listTitles(lead)).toEqual(['Dana Reyes is hosting Group coaching']);
    expect(await listTitles(member)).toEqual(['Dana Reyes is hosting Group coaching']);
  });

  test('the host of a later session is notified when the series ends before it', async () => {
    const session = await createSession(true);
    await putSession(lead, (await listSessions(lead))[2], { hostId: coach.id });

    await postCancellation(lead, session, 'following');

    expect(await listTitles(coach)).toContain('Group coaching is cancelled');
  });

  test('waits for a concurrent removal from the team, and then refuses that user', async () => {
    const session = await createSession(false);
    let status;

    await runInTransaction(context, async (transaction) => {
      await lockAssignments(transaction);
      status = putSession(lead, session, { hostId: coach.id }).then((response) => response.status);
      await waitForBlockedQuery(context.db);
      await transaction.db.update(users).set({ role: 'member' }).where(eq(users.id, coach.id));
    });

    expect(await status).toBe(404);
  });
});

describe('handing over', () => {
  const handOver = () =>
    runInTransaction(context, (transaction) =>
      handOverWeeklySessions(transaction, { formerHostId: lead.id, hostId: coach.id, authorId: lead.id }),
    );

  test('counts a series once', async () => {
    await createSession(true);
    await createSession(false);

    expect(await countHostedWeeklySessions(context, lead.id)).toBe(2);
  });

  test('does not count a series that has ended', async () => {
    await postCancellation(lead, await createSession(true), 'following');

    expect(await countHostedWeeklySessions(context, lead.id)).toBe(0);
  });

  test('covers the sessions that the series creates later, and no past one', async () => {
    await createSession(true);
    clock.advance({ weeks: 1 });

    await handOver();
    await extendSessionSeriesJob.run(context);

    expect(await listHostIds('upcoming')).toEqual(Array(8).fill(coach.id));
    expect(await listHostIds('past')).toEqual([lead.id]);
  });

  test('notifies the new host and each member once per series', async () => {
    await createSession(true);
    const member = await createMember({ timezone: 'America/New_York' });

    await handOver();

    expect(await listSentNotifications(coach.id)).toMatchObject([
      { title: "You're hosting Group coaching", body: 'Every week from Wednesday, Jan 13 at 3:00 PM.' },
    ]);
    expect(await listSentNotifications(member.id)).toMatchObject([
      {
        title: 'Dana Reyes is hosting Group coaching',
        body: 'Every week from Wednesday, Jan 13 at 6:00 PM.',
      },
    ]);
  });
});
