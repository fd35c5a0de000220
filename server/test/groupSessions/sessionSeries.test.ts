import { beforeEach, describe, expect, test } from 'vitest';
import { extendSessionSeriesJob } from '../../src/services/groupSessions/series.js';
import {
  createLeadFixtures,
  DETAILS,
  listGroupSessions,
  postCancellation,
  postGroupSession,
  putGroupSession,
  toStartTimes,
} from './weeklySessionSupport.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { context, clock, createMember, createStaff, listSentNotifications } = server;
const { resetAccounts, createGroupSession, listStartTimes } = createLeadFixtures(server);

let lead;
/** Eight Wednesdays at 18:00 in New York, from January 13. */
let sessions;
beforeEach(async () => {
  lead = await resetAccounts();
  await createGroupSession({ isRepeating: true });
  sessions = await listGroupSessions(lead);
});

const updateSingleOccurrence = (session, fields) => putGroupSession(lead, session, fields).expect(200);
const updateFollowingOccurrences = (session, fields) =>
  putGroupSession(lead, session, { ...fields, scope: 'following' });
const getGroupSession = async ({ id }) => (await lead.api.get(`/group-sessions/${id}`)).body;

describe('the fields of later group sessions', () => {
  const OWN_FIELDS = {
    title: 'Guest night',
    joinUrl: 'https://meet.example.com/guest',
    startsAt: '2027-01-28T22:00:00.000Z',
  };

  test('keep their overrides when another field changes', async () => {
    await updateSingleOccurrence(sessions[2], OWN_FIELDS);

    await updateFollowingOccurrences(sessions[0], { durationMin: 45 });

    expect(await getGroupSession(sessions[2])).toMatchObject({ ...OWN_FIELDS, durationMin: 45 });
  });

  test('keep their overrides of the changed fields, which the response counts', async () => {
    await updateSingleOccurrence(sessions[2], OWN_FIELDS);

    const { body } = await updateFollowingOccurrences(sessions[0], {
      title: 'Coaching hour',
      joinUrl: 'https://meet.example.com/new',
      startsAt: '2027-01-14T00:00:00Z',
    });

    expect(await getGroupSession(sessions[2])).toMatchObject(OWN_FIELDS);
    expect(body).toEqual({ updatedCount: 7, keptCount: 1 });
  });

  test('do not take an unchanged override of the edited group session', async () => {
    await updateSingleOccurrence(sessions[2], OWN_FIELDS);

    await updateFollowingOccurrences(await getGroupSession(sessions[2]), { durationMin: 45 });

    expect(await getGroupSession(sessions[3])).toMatchObject({
      ...DETAILS,
      startsAt: sessions[3].startsAt,
      durationMin: 45,
    });
  });

  test('take a change over earlier changes of the series', async () => {
    await updateFollowingOccurrences(sessions[3], { title: 'Second' });
    await updateFollowingOccurrences(await getGroupSession(sessions[5]), { title: 'Third' });

    await updateFollowingOccurrences(sessions[1], { title: 'Final' });

    expect((await listGroupSessions(lead)).map(({ title }) => title)).toEqual([
      DETAILS.title,
      ...Array(7).fill('Final'),
    ]);
  });

  test('follow the series again once an override is reverted', async () => {
    await updateSingleOccurrence(sessions[2], { title: 'Guest night' });
    await updateSingleOccurrence(await getGroupSession(sessions[2]), { title: DETAILS.title });

    await updateFollowingOccurrences(sessions[0], { title: 'Coaching hour' });

    expect((await getGroupSession(sessions[2])).title).toBe('Coaching hour');
  });
});

describe('the dates of later group sessions', () => {
  test('leave a cancelled group session where it is, and its week free', async () => {
    await postCancellation(lead, sessions[2], 'single');

    await updateFollowingOccurrences(sessions[0], { startsAt: '2027-01-14T23:00:00Z' });

    expect(await listStartTimes(4)).toEqual(['01-14T23:00', '01-21T23:00', '01-27T23:00', '02-04T23:00']);
  });

  test('skip a cancelled date when the series is postponed by a week', async () => {
    await postCancellation(lead, sessions[2], 'single');

    await updateFollowingOccurrences(sessions[0], { startsAt: '2027-01-20T23:00:00Z' });

    expect(await listStartTimes(4)).toEqual(['01-20T23:00', '01-27T23:00', '02-03T23:00', '02-10T23:00']);
  });

  test('skip a cancelled date that the daily job reaches after a move to earlier dates', async () => {
    await postGroupSession(lead, { title: 'Summer', startsAt: '2027-06-02T22:00:00Z', isRepeating: true });
    const summerSessions = (await listGroupSessions(lead)).slice(8);
    await postCancellation(lead, summerSessions[2], 'single');
    await updateFollowingOccurrences(summerSessions[0], { startsAt: '2027-03-24T22:00:00Z' });

    clock.setTime('2027-06-08T12:00:00Z');
    await extendSessionSeriesJob.run(context);

    const upcoming = (await listGroupSessions(lead)).filter(({ title }) => title === 'Summer');
    expect(toStartTimes(upcoming).slice(0, 3)).toEqual(['06-09T22:00', '06-16T22:00', '06-23T22:00']);
  });

  test('stay when only the time of a group session on another weekday changes', async () => {
    await updateSingleOccurrence(sessions[0], { startsAt: '2027-01-14T23:00:00Z' });

    await updateFollowingOccurrences(await getGroupSession(sessions[0]), {
      startsAt: '2027-01-14T22:00:00Z',
    });

    expect(await listStartTimes(2)).toEqual(['01-14T22:00', '01-20T22:00']);
  });

  test('all take the new weekday after an earlier move of the series', async () => {
    await updateFollowingOccurrences(sessions[2], { startsAt: '2027-01-28T23:00:00Z' });

    await updateFollowingOccurrences(sessions[0], { startsAt: '2027-01-15T23:00:00Z' });

    expect(await listStartTimes(4)).toEqual(['01-15T23:00', '01-22T23:00', '01-29T23:00', '02-05T23:00']);
  });

  test('follow the clock changes of the series when a lead in another time zone moves them', async () => {
    const londonLead = await createStaff('lead', { timezone: 'Europe/London' });
    clock.setTime('2027-03-09T12:00:00Z');
    await extendSessionSeriesJob.run(context);
    const [session] = await listGroupSessions(londonLead);

    await putGroupSession(londonLead, session, { startsAt: '2027-03-11T20:00:00Z', scope: 'following' });

    expect(await listStartTimes(4)).toEqual(['03-11T20:00', '03-18T19:00', '03-25T19:00', '04-01T19:00']);
  });
});

describe('the response', () => {
  test('reports no update when no field changed', async () => {
    await updateSingleOccurrence(sessions[0], { startsAt: '2027-01-14T23:00:00Z' });

    const { body } = await updateFollowingOccurrences(await getGroupSession(sessions[0]), {});

    expect(body).toEqual({ updatedCount: 0, keptCount: 0 });
  });

  test('to a repeated move is a success that moves and notifies nothing again', async () => {
    const member = await createMember();
    await updateFollowingOccurrences(sessions[0], { startsAt: '2027-01-14T23:00:00Z' });

    await updateFollowingOccurrences(sessions[0], { startsAt: '2027-01-14T23:00:00Z' }).expect(200);

    expect(await listStartTimes(2)).toEqual(['01-14T23:00', '01-21T23:00']);
    expect(await listSentNotifications(member.id)).toHaveLength(1);
  });

  test('is a conflict when the same change was saved for this group session alone', async () => {
    await updateSingleOccurrence(sessions[0], { title: 'Coaching hour' });

    expect((await updateFollowingOccurrences(sessions[0], { title: 'Coaching hour' })).body.code).toBe(
      'edit_conflict',
    );
  });
});

describe('after cancelling mid-series', () => {
  beforeEach(() => postCancellation(lead, sessions[3], 'following').expect(204));

  test('the earlier group sessions still change together', async () => {
    await updateFollowingOccurrences(sessions[0], { title: 'Coaching hour' });

    expect((await listGroupSessions(lead)).map(({ title }) => title)).toEqual([
      ...Array(3).fill('Coaching hour'),
      DETAILS.title,
    ]);
  });

  test('moving the earlier group sessions does not restart the series', async () => {
    await updateFollowingOccurrences(sessions[0], { startsAt: '2027-01-14T23:00:00Z' });
    await extendSessionSeriesJob.run(context);

    expect(await listStartTimes(8)).toEqual(['01-14T23:00', '01-21T23:00', '01-28T23:00', '02-03T23:00']);
  });
});
