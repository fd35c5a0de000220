import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { remindOfSessionsJob } from '../../src/services/groupSessions/notices.js';
import { extendSessionSeriesJob } from '../../src/services/groupSessions/series.js';
import { createLeadFixtures, DETAILS, listGroupSessions, postGroupSession } from './weeklySessionSupport.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { context, clock, createMember, listSentNotifications } = server;
const { resetAccounts, createGroupSession, updateGroupSession, cancelGroupSession, listStartTimes } =
  createLeadFixtures(server);

let lead;
beforeEach(async () => {
  lead = await resetAccounts();
});

describe('scheduling', () => {
  test.each(['http://meet.example.com', 'javascript:alert(1)', 'meet.example.com', 'https://'])(
    'refuses the link %s',
    async (joinUrl) => {
      expect((await postGroupSession(lead, { joinUrl })).body.code).toBe('invalid_request');
    },
  );

  test('refuses a time in the past', async () => {
    expect((await postGroupSession(lead, { startsAt: '2027-01-11T11:00:00Z' })).body.code).toBe(
      'session_in_past',
    );
  });

  test('a series keeps its wall-clock time across daylight saving', async () => {
    clock.setTime('2027-03-01T12:00:00Z');

    await createGroupSession({ startsAt: '2027-03-10T23:00:00Z', isRepeating: true });

    expect((await listStartTimes()).slice(0, 2)).toEqual(['03-10T23:00', '03-17T22:00']);
  });

  test.each([
    [false, 1],
    [true, 8],
  ])('concurrent repeats with isRepeating %s create and notify once', async (isRepeating, expectedCount) => {
    const member = await createMember();
    const fields = { id: randomUUID(), isRepeating };

    await Promise.all([createGroupSession(fields), createGroupSession(fields), createGroupSession(fields)]);

    expect(await listGroupSessions(lead)).toHaveLength(expectedCount);
    expect(await listSentNotifications(member.id)).toMatchObject([{ title: 'New session: Group coaching' }]);
  });

  test('a repeat succeeds after the group session has started', async () => {
    const { id } = await createGroupSession();
    clock.setTime('2027-01-13T23:01:00Z');

    expect((await postGroupSession(lead, { id })).status).toBe(200);
  });

  test.each([{ title: 'Corrected' }, { isRepeating: true }])(
    'a repeat with %o is a conflict',
    async (fields) => {
      const { id } = await createGroupSession();

      expect((await postGroupSession(lead, { id, ...fields })).body.code).toBe('edit_conflict');
    },
  );

  test('a series that starts over eight weeks ahead lists its first eight weeks', async () => {
    await createGroupSession({ startsAt: '2027-06-02T22:00:00Z', isRepeating: true });
    await extendSessionSeriesJob.run(context);

    const startTimes = await listStartTimes();
    expect(startTimes).toHaveLength(8);
    expect(startTimes.at(-1)).toBe('07-21T22:00');
  });

  test('the daily job keeps eight weeks of a series ahead when repeated', async () => {
    await createGroupSession({ isRepeating: true });
    clock.advance({ weeks: 3 });

    await Promise.all([extendSessionSeriesJob.run(context), extendSessionSeriesJob.run(context)]);

    expect(await listGroupSessions(lead)).toHaveLength(8);
  });
});

describe('listing', () => {
  test('a group session in progress is still upcoming and has its link', async () => {
    await createGroupSession();
    clock.setTime('2027-01-13T23:59:00Z');

    expect(await listGroupSessions(await createMember())).toMatchObject([{ joinUrl: DETAILS.joinUrl }]);
  });

  test('a group session that has ended is past and has no link', async () => {
    await createGroupSession();
    clock.setTime('2027-01-14T00:00:00Z');

    expect(await listGroupSessions(await createMember(), 'past')).toMatchObject([{ joinUrl: null }]);
  });

  test('a lapsed member gets no link', async () => {
    const { id } = await createGroupSession();
    const member = await createMember({ status: 'lapsed' });

    expect((await member.api.get(`/group-sessions/${id}`)).body.code).toBe('status_forbidden');
  });
});

describe('the reminder', () => {
  async function countReminders(user, times) {
    for (const time of times) {
      clock.setTime(time);
      await remindOfSessionsJob.run(context);
    }
    return (await listSentNotifications(user.id)).filter(({ title }) => title.endsWith('starts soon')).length;
  }

  test('is not sent earlier than an hour before', async () => {
    await createGroupSession();

    expect(await countReminders(await createMember(), ['2027-01-13T21:59:00Z'])).toBe(0);
  });

  test('is sent once', async () => {
    await createGroupSession();

    expect(await countReminders(await createMember(), ['2027-01-13T22:00:00Z', '2027-01-13T22:01:00Z'])).toBe(
      1,
    );
  });

  test('is sent again for a new time', async () => {
    const session = await createGroupSession();
    const member = await createMember();
    await countReminders(member, ['2027-01-13T22:00:00Z']);

    await updateGroupSession(session, { startsAt: '2027-01-14T23:00:00Z' });

    expect(await countReminders(member, ['2027-01-14T22:00:00Z'])).toBe(2);
  });

  test('skips a lapsed member', async () => {
    await createGroupSession();

    expect(await countReminders(await createMember({ status: 'lapsed' }), ['2027-01-13T22:00:00Z'])).toBe(0);
  });

  test('skips a cancelled group session', async () => {
    await cancelGroupSession(await createGroupSession(), 'single');

    expect(await countReminders(await createMember(), ['2027-01-13T22:00:00Z'])).toBe(0);
  });
});
