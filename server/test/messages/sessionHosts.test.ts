import { beforeEach, describe, expect, test } from 'vitest';
import { runInTransaction } from '../../src/context.js';
import {
  countHostedWeeklySessions,
  handOverWeeklySessions,
} from '../../src/services/groupSessions/hosting.js';
import { extendSessionSeriesJob } from '../../src/services/groupSessions/series.js';
import { startTestServer } from '../support/testServer.js';

const { context, clock, createMember, createStaff, deleteAllAccounts, listSentNotifications } =
  await startTestServer();

let lead;
let coach;
beforeEach(async () => {
  await deleteAllAccounts();
  lead = await createStaff('lead', { timezone: 'America/New_York' });
  coach = await createStaff('coach', { displayName: 'Dana Reyes', timezone: 'America/Los_Angeles' });
});

const createSession = (isRepeating) =>
  lead.api
    .post('/group-sessions')
    .send({
      title: 'Group coaching',
      description: '',
      startsAt: '2027-01-13T23:00:00.000Z',
      durationMin: 60,
      joinUrl: 'https://meet.example.com/weekly',
      isRepeating,
    })
    .expect(200);
const listHostIds = async (period) =>
  (await lead.api.get('/group-sessions').query({ period, kind: 'weekly' })).body.items.map(
    ({ host }) => host.id,
  );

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
