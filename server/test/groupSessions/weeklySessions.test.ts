import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { getSampleUrl, insertMedia } from '../../dev/factories/media.js';
import { groupSessions, sessionSeries } from '../../src/db/schema/groupSessions.js';
import { dataChangedEvent } from '../../src/schemas/dataChanges.js';
import { remindOfSessionsJob } from '../../src/services/groupSessions/notices.js';
import { extendSessionSeriesJob } from '../../src/services/groupSessions/series.js';
import {
  DETAILS,
  listGroupSessions,
  postCancellation,
  postGroupSession,
  putGroupSession,
  toStartTimes,
} from './weeklySessionSupport.js';
import { createEmailFixtures } from '../notifications/fixtures.js';
import { TODAY } from '../support/fakeClock.js';
import { waitForBlockedQuery } from '../support/locks.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { context, clock, createMember, createStaff, deleteAllAccounts, listSentNotifications, runJobs } =
  server;
const { listEmailsAfter } = createEmailFixtures(server);

let lead;
beforeEach(async () => {
  await deleteAllAccounts();
  lead = await createStaff('lead', { timezone: 'America/New_York' });
});

async function createGroupSession(fields = {}) {
  const response = await postGroupSession(lead, fields).expect(200);
  await runJobs();
  return response.body;
}
const updateGroupSession = (session, fields) => putGroupSession(lead, session, fields);
const cancelGroupSession = (session, scope) => postCancellation(lead, session, scope);
const listStartTimes = async () => toStartTimes(await listGroupSessions(lead));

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

describe('recordings', () => {
  const insertRecording = () =>
    insertMedia(context, { kind: 'session_recording', source: getSampleUrl('60-seconds.mp4') });
  const saveRecording = ({ id, version }, mediaId) =>
    lead.api.put(`/group-sessions/${id}/recording`).send({ mediaId, version });

  test('a member can play the recording of a past group session', async () => {
    const session = await createGroupSession();
    clock.advance({ weeks: 1 });
    const member = await createMember();

    await saveRecording(session, await insertRecording());

    const [{ recording }] = await listGroupSessions(member, 'past');
    expect((await member.api.get(recording.url)).type).toBe('video/mp4');
  });

  test('replacing a recording deletes the former file', async () => {
    const session = await createGroupSession();
    clock.advance({ weeks: 1 });
    const formerId = await insertRecording();
    await saveRecording(session, formerId);
    const [recordedSession] = await listGroupSessions(lead, 'past');

    await saveRecording(recordedSession, await insertRecording());

    expect((await lead.api.get(`/media/${formerId}`)).status).toBe(404);
  });

  test('a stale removal keeps a recording that arrived meanwhile', async () => {
    const session = await createGroupSession();
    clock.advance({ weeks: 1 });
    const recordingId = await insertRecording();
    await saveRecording(session, recordingId);

    const { body } = await saveRecording(session, null);

    expect(body.code).toBe('edit_conflict');
    expect(await listGroupSessions(lead, 'past')).toMatchObject([{ recording: { id: recordingId } }]);
  });

  test('a removal emits data:changed for group sessions', async () => {
    const session = await createGroupSession();
    clock.advance({ weeks: 1 });
    await saveRecording(session, await insertRecording());
    const [recordedSession] = await listGroupSessions(lead, 'past');
    const emit = vi.spyOn(context.socketHub, 'emit');

    await saveRecording(recordedSession, null);

    expect(emit).toHaveBeenCalledWith('everyone', dataChangedEvent, { topic: 'groupSessions' });
  });

  test('a repeated save succeeds', async () => {
    const session = await createGroupSession();
    clock.advance({ weeks: 1 });
    const recordingId = await insertRecording();
    await saveRecording(session, recordingId);

    expect((await saveRecording(session, recordingId)).status).toBe(204);
  });

  test('a future group session accepts no recording', async () => {
    expect((await saveRecording(await createGroupSession(), await insertRecording())).body.code).toBe(
      'session_not_started',
    );
  });
});
