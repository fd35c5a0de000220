import { beforeEach, describe, expect, test } from 'vitest';
import { groupSessions, sessionSeries } from '../../src/db/schema/groupSessions.js';
import { extendSessionSeriesJob } from '../../src/services/groupSessions/series.js';
import { createLeadFixtures, DETAILS, listGroupSessions, putGroupSession } from './weeklySessionSupport.js';
import { createEmailFixtures } from '../notifications/fixtures.js';
import { TODAY } from '../support/fakeClock.js';
import { waitForBlockedQuery } from '../support/locks.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { context, clock, createMember, createStaff, listSentNotifications } = server;
const { listEmailsAfter } = createEmailFixtures(server);
const { resetAccounts, createGroupSession, updateGroupSession, cancelGroupSession, listStartTimes } =
  createLeadFixtures(server);

let lead;
beforeEach(async () => {
  lead = await resetAccounts();
});

describe('editing', () => {
  test('moving one group session leaves the rest of its series', async () => {
    const session = await createGroupSession({ isRepeating: true });

    await updateGroupSession(session, { startsAt: '2027-01-14T22:00:00Z' });

    expect((await listStartTimes()).slice(0, 2)).toEqual(['01-14T22:00', '01-20T23:00']);
  });

  test('moving the following group sessions also moves those created later', async () => {
    await createGroupSession({ isRepeating: true });
    const [, secondSession] = await listGroupSessions(lead);

    await updateGroupSession(secondSession, { startsAt: '2027-01-21T22:00:00Z', scope: 'following' });
    const startTimes = await listStartTimes();
    clock.advance({ weeks: 1 });
    await extendSessionSeriesJob.run(context);

    expect(startTimes.slice(0, 3)).toEqual(['01-13T23:00', '01-21T22:00', '01-28T22:00']);
    expect((await listStartTimes()).at(-1)).toBe('03-11T22:00');
  });

  test('a change does not deadlock with a concurrent change of its series', async () => {
    const session = await createGroupSession({ isRepeating: true });
    let status;

    await context.db.transaction(async (transaction) => {
      await transaction.update(sessionSeries).set({ description: 'Edited' });
      status = updateGroupSession(session, { title: 'New', scope: 'following' }).then(
        (response) => response.status,
      );
      await waitForBlockedQuery(context.db);
      await transaction.update(groupSessions).set({ remindedAt: null });
    });

    expect(await status).toBe(200);
  });

  test('a new link for the following group sessions keeps the time of one that was moved', async () => {
    const session = await createGroupSession({ isRepeating: true });
    const [, secondSession] = await listGroupSessions(lead);
    await updateGroupSession(secondSession, { startsAt: '2027-01-21T22:00:00Z' });

    await updateGroupSession(session, { joinUrl: 'https://meet.example.com/new', scope: 'following' });

    expect((await listGroupSessions(lead))[1]).toMatchObject({
      startsAt: '2027-01-21T22:00:00.000Z',
      joinUrl: 'https://meet.example.com/new',
    });
  });

  test('a move sends each member one notification, in the member time zone', async () => {
    const session = await createGroupSession({ isRepeating: true });
    const member = await createMember({ timezone: 'Asia/Kolkata' });

    await updateGroupSession(session, { startsAt: '2027-01-14T22:00:00Z', scope: 'following' });

    expect(await listSentNotifications(member.id)).toMatchObject([
      { title: 'Group coaching has moved', body: "It's now every week from Friday, Jan 15 at 3:30 AM." },
    ]);
  });

  test('a move is emailed with the new time', async () => {
    const session = await createGroupSession();
    const member = await createMember();

    await updateGroupSession(session, { startsAt: '2027-01-14T22:00:00Z' });

    const [{ text }] = await listEmailsAfter(5, member);
    expect(text).toContain('Jan 14 at 10:00 PM');
  });

  test('a text-only change sends no notification', async () => {
    const session = await createGroupSession();
    const member = await createMember();

    await updateGroupSession(session, { description: 'Bring a question.' }).expect(200);

    expect(await listSentNotifications(member.id)).toEqual([]);
  });

  test('a stale save keeps the change of another lead', async () => {
    const session = await createGroupSession();
    await putGroupSession(await createStaff('lead'), session, { joinUrl: 'https://meet.example.com/new' });

    const { body } = await updateGroupSession(session, { title: 'Protein, simply' });

    expect(body.code).toBe('edit_conflict');
    expect(await listGroupSessions(lead)).toMatchObject([
      { title: DETAILS.title, joinUrl: 'https://meet.example.com/new' },
    ]);
  });

  test('a group session that is cancelled cannot change', async () => {
    const session = await createGroupSession();
    await cancelGroupSession(session, 'single');

    expect((await updateGroupSession(session, { title: 'New' })).body.code).toBe('session_not_editable');
  });

  test('a group session that has ended cannot change', async () => {
    const session = await createGroupSession();
    clock.advance({ weeks: 1 });

    expect((await updateGroupSession(session, { title: 'New' })).body.code).toBe('session_not_editable');
  });
});

describe('cancelling', () => {
  test('keeps the group session listed without its link', async () => {
    const session = await createGroupSession();
    const member = await createMember();

    await cancelGroupSession(session, 'single');

    expect(await listGroupSessions(member)).toMatchObject([{ isCancelled: true, joinUrl: null }]);
  });

  test('notifies members', async () => {
    const session = await createGroupSession();
    const member = await createMember();

    await cancelGroupSession(session, 'single');

    expect(await listSentNotifications(member.id)).toMatchObject([{ title: 'Group coaching is cancelled' }]);
  });

  test.each(['single', 'following'])(
    'a repeat with scope %s succeeds and notifies nobody again',
    async (scope) => {
      const session = await createGroupSession({ isRepeating: true });
      const member = await createMember();
      await cancelGroupSession(session, scope);

      await cancelGroupSession(session, scope).expect(204);

      expect(await listSentNotifications(member.id)).toHaveLength(1);
    },
  );

  test('is refused when the group session has moved since it was loaded', async () => {
    const session = await createGroupSession();
    await updateGroupSession(session, { startsAt: '2027-01-14T22:00:00Z' });

    expect((await cancelGroupSession(session, 'single')).body.code).toBe('edit_conflict');
  });

  test('the following group sessions ends the series when the session is cancelled already', async () => {
    const session = await createGroupSession({ isRepeating: true });
    await cancelGroupSession(session, 'single');

    await cancelGroupSession(session, 'following');

    expect(await listGroupSessions(lead)).toHaveLength(1);
  });

  test('makes Today show the next group session', async () => {
    const session = await createGroupSession({ isRepeating: true });
    const member = await createMember();

    await cancelGroupSession(session, 'single');

    const { body } = await member.api.get(`/members/${member.id}/today`).query({ date: TODAY });
    expect(body.nextSession.startsAt).toBe('2027-01-20T23:00:00.000Z');
  });

  test('the following group sessions ends the series', async () => {
    await createGroupSession({ isRepeating: true });
    const [, secondSession] = await listGroupSessions(lead);

    await cancelGroupSession(secondSession, 'following');
    await extendSessionSeriesJob.run(context);

    expect(await listGroupSessions(lead)).toMatchObject([{ isCancelled: false }, { isCancelled: true }]);
  });
});
