import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { sendPhoto } from '../media/fixtures.js';
import { connectUser } from '../messages/support.js';
import { START_TIME } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';
import { notifyUnreadMessageJob } from '../../src/services/messages/unreadNotifications.js';
import { announceCoverageJob } from '../../src/services/team/absenceNotices.js';

const {
  url,
  clock,
  context,
  createMember,
  createStaff,
  deleteAllAccounts,
  listNotificationTitles,
  signInUser,
} = await startTestServer();

/** Midnight in New York on January 12, and on January 15. */
const FIRST_INSTANT = new Date('2027-01-12T05:00:00Z');
const END_INSTANT = new Date('2027-01-15T05:00:00Z');
const addMs = (instant, ms) => new Date(instant.getTime() + ms);

let coach, cover, member, absenceId;
beforeEach(async () => {
  clock.setTime(START_TIME);
  await deleteAllAccounts();
  coach = await createStaff('coach', { displayName: 'Dana', timezone: 'America/New_York' });
  cover = await createStaff('coach', { displayName: 'Imani', timezone: 'Asia/Tokyo' });
  member = await createMember({ coachId: coach.id });
  absenceId = randomUUID();
});

function saveAbsence(fields = {}, actor = coach, id = absenceId) {
  const absence = {
    coachId: coach.id,
    coveringCoachId: cover.id,
    firstDate: '2027-01-12',
    lastDate: '2027-01-14',
  };
  return actor.api.put(`/absences/${id}`).send({ ...absence, ...fields });
}

/** Access tokens last 15 minutes, so the users sign in again. */
async function moveClock(instant) {
  clock.setTime(instant);
  [coach, cover, member] = await Promise.all([coach, cover, member].map(signInUser));
}

const getThreadStatus = async (staff) => (await staff.api.get(`/members/${member.id}/thread`)).status;
const listMemberIds = async (user, path) =>
  (await user.api.get(path).expect(200)).body.items.map((item) => item.member.id);

describe('the covering coach, with no job having run', () => {
  beforeEach(() => saveAbsence().expect(204));

  test.each([
    ['1 ms before firstDate', addMs(FIRST_INSTANT, -1), 404],
    ["at the start of firstDate in the absent coach's time zone", FIRST_INSTANT, 200],
    ['in the last ms of lastDate', addMs(END_INSTANT, -1), 200],
    ['after lastDate', END_INSTANT, 404],
  ])('%s gets the expected status for the member', async (_, instant, expectedStatus) => {
    await moveClock(instant);

    expect(await getThreadStatus(cover)).toBe(expectedStatus);
  });

  test('receives messages on an open socket from the start', async () => {
    await moveClock(addMs(FIRST_INSTANT, -1));
    const [coverClient, memberClient] = await Promise.all([
      connectUser(url, cover),
      connectUser(url, member),
    ]);
    await memberClient.sendMessage(member.id, 'Before');

    clock.setTime(FIRST_INSTANT);
    await memberClient.sendMessage(member.id, 'During');
    await coverClient.waitForRoundTrip();

    expect(coverClient.listReceivedBodies()).toEqual(['During']);
  });

  test('receives no message on an open socket after the end', async () => {
    await moveClock(addMs(END_INSTANT, -1));
    const [coverClient, memberClient] = await Promise.all([
      connectUser(url, cover),
      connectUser(url, member),
    ]);
    await coverClient.joinThread(member.id);
    await memberClient.sendMessage(member.id, 'During');

    clock.setTime(END_INSTANT);
    await memberClient.sendMessage(member.id, 'After');
    await coverClient.waitForRoundTrip();

    expect(coverClient.listReceivedBodies()).toEqual(['During']);
  });

  test('cannot send on an open socket after the end', async () => {
    await moveClock(addMs(END_INSTANT, -1));
    const coverClient = await connectUser(url, cover);

    clock.setTime(END_INSTANT);

    expect(JSON.stringify(await coverClient.sendMessage(member.id, 'Late'))).toContain('not_found');
  });
});

describe('during an absence', () => {
  beforeEach(async () => {
    await saveAbsence().expect(204);
    await moveClock(FIRST_INSTANT);
  });

  async function sendMemberMessage() {
    const id = randomUUID();
    await (await connectUser(url, member)).sendMessage(member.id, 'Hello', { id });
    await notifyUnreadMessageJob.run(context, { messageId: id });
  }

  test("the covering coach's roster lists the member", async () => {
    expect(JSON.stringify((await cover.api.get('/roster').expect(200)).body)).toContain(member.id);
  });

  test("the covering coach's review queue lists the member's submission", async () => {
    await sendPhoto(member);

    expect(await listMemberIds(cover, '/review-queue')).toEqual([member.id]);
  });

  test("the covering coach's inbox lists the waiting thread", async () => {
    await sendMemberMessage();

    expect(await listMemberIds(cover, '/inbox/threads?state=waiting')).toEqual([member.id]);
  });

  test("the covering coach's reply answers the thread", async () => {
    await sendMemberMessage();

    await (await connectUser(url, cover)).sendMessage(member.id, 'Hi');

    expect(await listMemberIds(coach, '/inbox/threads?state=waiting')).toEqual([]);
  });

  test('a message notifies the covering coach instead of the absent coach', async () => {
    await sendMemberMessage();

    expect(await listNotificationTitles(cover)).toContain('New message from Maya Thompson');
    expect(await listNotificationTitles(coach)).toEqual([]);
  });

  test("the covering coach's notifications about the member disappear at the end", async () => {
    await sendMemberMessage();

    await moveClock(END_INSTANT);

    expect(JSON.stringify((await cover.api.get('/me/notifications')).body)).not.toContain('Maya');
  });

  test('the absent coach keeps access', async () => {
    expect(await getThreadStatus(coach)).toBe(200);
  });

  test("the member's account names the covering coach and lastDate", async () => {
    expect((await member.api.get('/me')).body.member.cover).toEqual({
      coach: { id: cover.id, displayName: 'Imani' },
      lastDate: '2027-01-14',
    });
  });

  test('a repeated job notifies the member once', async () => {
    await announceCoverageJob.run(context, { coachId: coach.id });
    await announceCoverageJob.run(context, { coachId: coach.id });

    expect(await listNotificationTitles(member)).toEqual(['Imani is covering for your coach']);
  });

  test('deleting the absence ends access at once', async () => {
    await coach.api.delete(`/absences/${absenceId}`).expect(204);

    expect(await getThreadStatus(cover)).toBe(404);
  });

  test('removing the covering coach from the team cancels it and notifies the absent coach', async () => {
    const admin = await createStaff('admin');
    const { version } = (await admin.api.get(`/team/${cover.id}`)).body;

    await admin.api.put(`/team/${cover.id}/role`).send({ role: 'member', version }).expect(204);

    expect((await member.api.get('/me')).body.member.cover).toBeNull();
    expect(await listNotificationTitles(coach)).toEqual(['Your away dates have no cover now']);
  });
});

describe('saveAbsence', () => {
  const getCode = async (request) => (await request).body.code;

  test('a repeat succeeds and notifies the covering coach once', async () => {
    await saveAbsence().expect(204);

    await saveAbsence().expect(204);

    expect(await listNotificationTitles(cover)).toEqual(["You're covering for a colleague"]);
  });

  test('refuses a change without the stored version', async () => {
    await saveAbsence().expect(204);

    expect(await getCode(saveAbsence({ lastDate: '2027-01-20' }))).toBe('edit_conflict');
  });

  test("refuses a coach who enters another coach's absence", async () => {
    expect(await getCode(saveAbsence({}, cover))).toBe('role_forbidden');
  });

  test("lets a lead enter a coach's absence", async () => {
    await saveAbsence({}, await createStaff('lead')).expect(204);

    expect(await listNotificationTitles(coach)).toEqual(['Your away dates are set']);
  });

  test('a corrected coachId notifies the coach of the first attempt', async () => {
    const lead = await createStaff('lead');
    await saveAbsence({}, lead).expect(204);
    const [{ version }] = (await lead.api.get('/absences')).body.absences;

    await saveAbsence({ coachId: (await createStaff('coach')).id, version }, lead).expect(204);

    expect(await listNotificationTitles(coach)).toContain('Your away dates have no cover now');
  });

  test('refuses a member as coveringCoachId', async () => {
    expect(await getCode(saveAbsence({ coveringCoachId: member.id }))).toBe('not_found');
  });

  test('refuses a lastDate that has passed', async () => {
    expect(await getCode(saveAbsence({ firstDate: '2027-01-09', lastDate: '2027-01-10' }))).toBe(
      'absence_in_past',
    );
  });

  test.each([
    ['absence_overlaps', (third) => ({ coveringCoachId: third.id })],
    ['covering_coach_away', (third) => ({ coachId: third.id, coveringCoachId: coach.id })],
    ['absent_coach_covering', (third) => ({ coachId: cover.id, coveringCoachId: third.id })],
  ])('answers %s for a shared day', async (expectedCode, getCoachIds) => {
    await saveAbsence().expect(204);
    const lead = await createStaff('lead', { timezone: 'America/New_York' });
    const fields = { ...getCoachIds(lead), firstDate: '2027-01-14', lastDate: '2027-01-16' };

    expect(await getCode(saveAbsence(fields, lead, randomUUID()))).toBe(expectedCode);
  });
});
