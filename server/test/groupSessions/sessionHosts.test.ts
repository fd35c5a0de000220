import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { runInTransaction } from '../../src/context.js';
import { users } from '../../src/db/schema/accounts.js';
import {
  countWeeklySessionsByHost,
  handOverWeeklySessions,
} from '../../src/services/groupSessions/hosting.js';
import { extendSessionSeriesJob } from '../../src/services/groupSessions/series.js';
import { lockAssignments } from '../../src/services/locks.js';
import {
  createLeadFixtures,
  listGroupSessions,
  postCancellation,
  putGroupSession,
} from './weeklySessionSupport.js';
import { waitForBlockedQuery } from '../support/locks.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { context, clock, createMember, createStaff, listSentNotifications } = server;
const { resetAccounts, createGroupSession } = createLeadFixtures(server);

let lead;
let coach;
beforeEach(async () => {
  lead = await resetAccounts();
  coach = await createStaff('coach', { displayName: 'Dana Reyes', timezone: 'America/Los_Angeles' });
});

const listHostIds = async (period) => (await listGroupSessions(lead, period)).map(({ host }) => host.id);
const listTitles = async (user) => (await listSentNotifications(user.id)).map(({ title }) => title);

describe('choosing a host', () => {
  test('a new group session notifies a host other than its author', async () => {
    await createGroupSession({ hostId: coach.id });

    expect(await listTitles(coach)).toEqual(["You're hosting Group coaching"]);
  });

  test('refuses a member', async () => {
    const session = await createGroupSession();

    expect((await putGroupSession(lead, session, { hostId: (await createMember()).id })).status).toBe(404);
  });

  test('for one group session leaves the rest of its series', async () => {
    await putGroupSession(lead, await createGroupSession({ isRepeating: true }), { hostId: coach.id });

    expect(await listHostIds('upcoming')).toEqual([coach.id, ...Array(7).fill(lead.id)]);
  });

  test('for the following group sessions covers those created later', async () => {
    await putGroupSession(lead, await createGroupSession({ isRepeating: true }), {
      hostId: coach.id,
      scope: 'following',
    });
    clock.advance({ weeks: 1 });
    await extendSessionSeriesJob.run(context);

    expect(await listHostIds('upcoming')).toEqual(Array(8).fill(coach.id));
  });

  test('notifies the new host, the former host and each member once', async () => {
    const session = await createGroupSession({ isRepeating: true });
    const member = await createMember();

    await putGroupSession(await createStaff('admin'), session, { hostId: coach.id, scope: 'following' });

    expect(await listTitles(coach)).toEqual(["You're hosting Group coaching"]);
    expect(await listTitles(lead)).toEqual(['Dana Reyes is hosting Group coaching']);
    expect(await listTitles(member)).toEqual(['Dana Reyes is hosting Group coaching']);
  });

  test('the host of a later group session is notified when the series ends before it', async () => {
    const session = await createGroupSession({ isRepeating: true });
    await putGroupSession(lead, (await listGroupSessions(lead))[2], { hostId: coach.id });

    await postCancellation(lead, session, 'following');

    expect(await listTitles(coach)).toContain('Group coaching is cancelled');
  });

  test('waits for a concurrent removal from the team, and then refuses that user', async () => {
    const session = await createGroupSession();
    let status;

    await runInTransaction(context, async (transaction) => {
      await lockAssignments(transaction);
      status = putGroupSession(lead, session, { hostId: coach.id }).then((response) => response.status);
      await waitForBlockedQuery(context.db);
      await transaction.db.update(users).set({ role: 'member' }).where(eq(users.id, coach.id));
    });

    expect(await status).toBe(404);
  });
});

describe('a hand-over', () => {
  const transferHosting = () =>
    runInTransaction(context, (transaction) =>
      handOverWeeklySessions(transaction, { formerHostId: lead.id, hostId: coach.id, authorId: lead.id }),
    );

  test('counts a series once', async () => {
    await createGroupSession({ isRepeating: true });
    await createGroupSession();

    expect((await countWeeklySessionsByHost(context)).get(lead.id) ?? 0).toBe(2);
  });

  test('does not count a series that has ended', async () => {
    await postCancellation(lead, await createGroupSession({ isRepeating: true }), 'following');

    expect((await countWeeklySessionsByHost(context)).get(lead.id) ?? 0).toBe(0);
  });

  test('covers the group sessions that the series creates later, and no past one', async () => {
    await createGroupSession({ isRepeating: true });
    clock.advance({ weeks: 1 });

    await transferHosting();
    await extendSessionSeriesJob.run(context);

    expect(await listHostIds('upcoming')).toEqual(Array(8).fill(coach.id));
    expect(await listHostIds('past')).toEqual([lead.id]);
  });

  test('notifies the new host and each member once per series', async () => {
    await createGroupSession({ isRepeating: true });
    const member = await createMember({ timezone: 'America/New_York' });

    await transferHosting();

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
