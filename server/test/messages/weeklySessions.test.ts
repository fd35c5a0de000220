import { beforeEach, describe, expect, test } from 'vitest';
import { getSampleUrl, insertMedia } from '../../dev/factories/media.js';
import { groupSessions, sessionSeries } from '../../src/db/schema/groupSessions.js';
import { remindOfSessionsJob } from '../../src/services/groupSessions/notices.js';
import { extendSessionSeriesJob } from '../../src/services/groupSessions/series.js';
import { TODAY } from '../support/fakeClock.js';
import { waitForBlockedQuery } from '../support/locks.js';
import { startTestServer } from '../support/testServer.js';

const { context, clock, createMember, createStaff, deleteAllAccounts, listSentNotifications } =
  await startTestServer();

/** Wednesday at 18:00 in New York. */
const DETAILS = {
  title: 'Group coaching',
  description: '',
  startsAt: '2027-01-13T23:00:00.000Z',
  durationMin: 60,
  joinUrl: 'https://meet.example.com/weekly',
};

let lead;
beforeEach(async () => {
  await deleteAllAccounts();
  lead = await createStaff('lead', { timezone: 'America/New_York' });
});

const postSession = (fields = {}) =>
  lead.api.post('/group-sessions').send({ ...DETAILS, isRepeating: false, ...fields });
const createSession = async (fields = {}) => (await postSession(fields).expect(200)).body;
const updateSession = ({ id }, fields) =>
  lead.api.put(`/group-sessions/${id}`).send({ ...DETAILS, scope: 'single', ...fields });
const cancelSession = ({ id }, scope) => lead.api.post(`/group-sessions/${id}/cancellation`).send({ scope });
const listSessions = async (user, period = 'upcoming') =>
  (await user.api.get('/group-sessions').query({ period })).body.items.filter(
    ({ kind }) => kind === 'weekly',
  );
const listStartTimes = async () => (await listSessions(lead)).map(({ startsAt }) => startsAt.slice(5, 16));

describe('scheduling', () => {
  test.each(['http://meet.example.com', 'javascript:alert(1)', 'meet.example.com', 'https://'])(
    'refuses the link %s',
    async (joinUrl) => {
      expect((await postSession({ joinUrl })).body.code).toBe('invalid_request');
    },
  );

  test('refuses a time in the past', async () => {
    expect((await postSession({ startsAt: '2027-01-11T11:00:00Z' })).body.code).toBe('session_in_past');
  });

  test('a series keeps its wall-clock time across daylight saving', async () => {
    clock.setTime('2027-03-01T12:00:00Z');

    await createSession({ startsAt: '2027-03-10T23:00:00Z', isRepeating: true });

    expect((await listStartTimes()).slice(0, 2)).toEqual(['03-10T23:00', '03-17T22:00']);
  });

  test('the daily job keeps eight weeks of a series ahead, however often it runs', async () => {
    await createSession({ isRepeating: true });
    clock.advance({ weeks: 3 });

    await Promise.all([extendSessionSeriesJob.run(context), extendSessionSeriesJob.run(context)]);

    expect(await listSessions(lead)).toHaveLength(8);
  });
});

describe('listing', () => {
  test('a session in progress is still upcoming and has its link', async () => {
    await createSession();
    clock.setTime('2027-01-13T23:59:00Z');

    expect(await listSessions(await createMember())).toMatchObject([{ joinUrl: DETAILS.joinUrl }]);
  });

  test('a session that has ended is past and has no link', async () => {
    await createSession();
    clock.setTime('2027-01-14T00:00:00Z');

    expect(await listSessions(await createMember(), 'past')).toMatchObject([{ joinUrl: null }]);
  });

  test('a lapsed member gets no link', async () => {
    const { id } = await createSession();
    const member = await createMember({ status: 'lapsed' });

    expect((await member.api.get(`/group-sessions/${id}`)).body.code).toBe('status_forbidden');
  });
});

describe('editing', () => {
  test('moving one session leaves the rest of its series', async () => {
    const session = await createSession({ isRepeating: true });

    await updateSession(session, { startsAt: '2027-01-14T22:00:00Z' });

    expect((await listStartTimes()).slice(0, 2)).toEqual(['01-14T22:00', '01-20T23:00']);
  });

  test('moving the following sessions also moves those created later', async () => {
    await createSession({ isRepeating: true });
    const [, secondSession] = await listSessions(lead);

    await updateSession(secondSession, { startsAt: '2027-01-21T22:00:00Z', scope: 'following' });
    const startTimes = await listStartTimes();
    clock.advance({ weeks: 1 });
    await extendSessionSeriesJob.run(context);

    expect(startTimes.slice(0, 3)).toEqual(['01-13T23:00', '01-21T22:00', '01-28T22:00']);
    expect((await listStartTimes()).at(-1)).toBe('03-11T22:00');
  });

  test('a change does not deadlock with a concurrent change of its series', async () => {
    const session = await createSession({ isRepeating: true });
    let status;

    await context.db.transaction(async (transaction) => {
      await transaction.update(sessionSeries).set({ description: 'Edited' });
      status = updateSession(session, { scope: 'following' }).then((response) => response.status);
      await waitForBlockedQuery(context.db);
      await transaction.update(groupSessions).set({ description: 'Edited' });
    });

    expect(await status).toBe(204);
  });

  test('a new link for the following sessions keeps the time of one that was moved', async () => {
    const session = await createSession({ isRepeating: true });
    const [, secondSession] = await listSessions(lead);
    await updateSession(secondSession, { startsAt: '2027-01-21T22:00:00Z' });

    await updateSession(session, { joinUrl: 'https://meet.example.com/new', scope: 'following' });

    expect((await listSessions(lead))[1]).toMatchObject({
      startsAt: '2027-01-21T22:00:00.000Z',
      joinUrl: 'https://meet.example.com/new',
    });
  });

  test('a move sends each member one notification, in her time zone', async () => {
    const session = await createSession({ isRepeating: true });
    const member = await createMember({ timezone: 'Asia/Kolkata' });

    await updateSession(session, { startsAt: '2027-01-14T22:00:00Z', scope: 'following' });

    expect(await listSentNotifications(member.id)).toMatchObject([
      { title: 'Group coaching has moved', body: "It's now every week from Friday, Jan 15 at 3:30 AM." },
    ]);
  });

  test('new wording notifies nobody', async () => {
    const session = await createSession();
    const member = await createMember();

    await updateSession(session, { description: 'Bring a question.' }).expect(204);

    expect(await listSentNotifications(member.id)).toEqual([]);
  });

  test('a session that has ended cannot change', async () => {
    const session = await createSession();
    clock.advance({ weeks: 1 });

    expect((await updateSession(session, { title: 'New' })).body.code).toBe('session_not_editable');
  });
});

describe('cancelling', () => {
  test('keeps the session listed without its link, and tells members', async () => {
    const session = await createSession();
    const member = await createMember();

    await cancelSession(session, 'single');

    expect(await listSessions(member)).toMatchObject([{ isCancelled: true, joinUrl: null }]);
    expect(await listSentNotifications(member.id)).toMatchObject([{ title: 'Group coaching is cancelled' }]);
  });

  test('makes Today show the next session', async () => {
    const session = await createSession({ isRepeating: true });
    const member = await createMember();

    await cancelSession(session, 'single');

    const { body } = await member.api.get(`/members/${member.id}/today`).query({ date: TODAY });
    expect(body.nextSession.startsAt).toBe('2027-01-20T23:00:00.000Z');
  });

  test('the following sessions ends the series', async () => {
    await createSession({ isRepeating: true });
    const [, secondSession] = await listSessions(lead);

    await cancelSession(secondSession, 'following');
    await extendSessionSeriesJob.run(context);

    expect(await listSessions(lead)).toMatchObject([{ isCancelled: false }, { isCancelled: true }]);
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
    await createSession();

    expect(await countReminders(await createMember(), ['2027-01-13T21:59:00Z'])).toBe(0);
  });

  test('is sent once', async () => {
    await createSession();

    expect(await countReminders(await createMember(), ['2027-01-13T22:00:00Z', '2027-01-13T22:01:00Z'])).toBe(
      1,
    );
  });

  test('is sent again for a new time', async () => {
    const session = await createSession();
    const member = await createMember();
    await countReminders(member, ['2027-01-13T22:00:00Z']);

    await updateSession(session, { startsAt: '2027-01-14T23:00:00Z' });

    expect(await countReminders(member, ['2027-01-14T22:00:00Z'])).toBe(2);
  });

  test('skips a lapsed member', async () => {
    await createSession();

    expect(await countReminders(await createMember({ status: 'lapsed' }), ['2027-01-13T22:00:00Z'])).toBe(0);
  });

  test('skips a cancelled session', async () => {
    await cancelSession(await createSession(), 'single');

    expect(await countReminders(await createMember(), ['2027-01-13T22:00:00Z'])).toBe(0);
  });
});

describe('recordings', () => {
  const insertRecording = () =>
    insertMedia(context, { kind: 'session_recording', source: getSampleUrl('60-seconds.mp4') });
  const saveRecording = ({ id }, mediaId) =>
    lead.api.put(`/group-sessions/${id}/recording`).send({ mediaId });

  test('a member can play the recording of a past session', async () => {
    const session = await createSession();
    clock.advance({ weeks: 1 });
    const member = await createMember();

    await saveRecording(session, await insertRecording());

    const [{ recording }] = await listSessions(member, 'past');
    expect((await member.api.get(recording.url)).type).toBe('video/mp4');
  });

  test('replacing a recording deletes the former file', async () => {
    const session = await createSession();
    clock.advance({ weeks: 1 });
    const formerId = await insertRecording();
    await saveRecording(session, formerId);

    await saveRecording(session, await insertRecording());

    expect((await lead.api.get(`/media/${formerId}`)).status).toBe(404);
  });

  test('a future session takes no recording', async () => {
    expect((await saveRecording(await createSession(), await insertRecording())).body.code).toBe(
      'session_not_started',
    );
  });
});
