import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { remindOfSessionsJob } from '../../src/services/groupSessions/notices.js';
import { getMember } from '../../src/services/members.js';
import { createEmailFixtures } from '../notifications/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { context, clock, createMember, createStaff, deleteAllAccounts, listSentNotifications } = server;
const { listEmailsAfter } = createEmailFixtures(server);

let lead;
let coach;
beforeEach(async () => {
  await deleteAllAccounts();
  [lead, coach] = [await createStaff('lead'), await createStaff('coach')];
});

const createInput = (fields) => ({
  coachId: coach.id,
  capacity: 8,
  sessionAt: '2027-01-14T18:00:00Z',
  durationMin: 45,
  joinUrl: 'https://meet.example.com/welcome',
  ...fields,
});
const postCohort = (fields = {}) =>
  lead.api.post('/cohorts').send(createInput({ id: randomUUID(), ...fields }));
const createGroupSession = async (fields = {}) => (await postCohort(fields).expect(200)).body;
const updateCohort = ({ cohort }, fields) =>
  lead.api.put(`/cohorts/${cohort.id}`).send(createInput({ version: cohort.version, ...fields }));
const createWaitlistedMember = () => createMember({ status: 'onboarding', cohortId: null });
const createSeatedMember = ({ cohort }) =>
  createMember({ status: 'onboarding', cohortId: cohort.id, coachId: coach.id });
const getGroupSession = (user, { id }) => user.api.get(`/group-sessions/${id}`);

test('a new cohort is filled from the waitlist', async () => {
  const member = await createWaitlistedMember();

  const { cohort } = await createGroupSession();

  expect(cohort).toMatchObject({ seatedCount: 1, members: [{ id: member.id }] });
});

test('a repeated create returns the first cohort', async () => {
  const id = randomUUID();

  const sessions = await Promise.all([createGroupSession({ id }), createGroupSession({ id })]);

  expect(sessions).toMatchObject([{ cohort: { id } }, { cohort: { id } }]);
  expect((await lead.api.get('/cohorts/open')).body).toHaveLength(1);
});

test('a repeated create with other fields is a conflict', async () => {
  const { cohort } = await createGroupSession();

  expect((await postCohort({ id: cohort.id, capacity: 4 })).body.code).toBe('edit_conflict');
});

test('a stale update is a conflict', async () => {
  const session = await createGroupSession();
  await updateCohort(session, { joinUrl: 'https://meet.example.com/new' }).expect(204);

  expect((await updateCohort(session, { capacity: 4 })).body.code).toBe('edit_conflict');
});

test('a repeated update is idempotent', async () => {
  const session = await createGroupSession();
  const member = await createSeatedMember(session);

  await updateCohort(session, { durationMin: 60 }).expect(204);
  await updateCohort(session, { durationMin: 60 }).expect(204);

  expect(await listSentNotifications(member.id)).toHaveLength(1);
});

test('capacity is at most 8', async () => {
  expect((await postCohort({ capacity: 9 })).body.code).toBe('invalid_request');
});

test('a member cannot host a cohort', async () => {
  expect((await postCohort({ coachId: (await createMember()).id })).status).toBe(404);
});

test("the coach reads the cohort's members and joinUrl", async () => {
  const session = await createGroupSession();
  const member = await createSeatedMember(session);

  const { body } = await getGroupSession(coach, session);

  expect(body).toMatchObject({
    joinUrl: 'https://meet.example.com/welcome',
    cohort: { members: [{ id: member.id }] },
  });
});

test("an assigned member cannot read the other members' names", async () => {
  const session = await createGroupSession();
  const [member] = [await createSeatedMember(session), await createSeatedMember(session)];

  const { body } = await getGroupSession(member, session);

  expect(body.cohort).toMatchObject({ seatedCount: 2, members: [{ id: member.id }] });
});

test.each([
  ['member', () => createMember()],
  ['waitlisted member', createWaitlistedMember],
  ['coach', () => createStaff('coach')],
])('the cohort session is hidden from an unrelated %s', async (_role, createOutsider) => {
  const session = await createGroupSession();
  const outsider = await createOutsider();

  expect((await getGroupSession(outsider, session)).status).toBe(404);
  expect((await outsider.api.get('/group-sessions').query({ period: 'upcoming' })).body.items).toEqual([]);
});

test("the reminder is sent only to the cohort's members and coach", async () => {
  const session = await createGroupSession();
  const users = [await createSeatedMember(session), coach, await createMember()];
  clock.setTime('2027-01-14T17:00:00Z');

  await remindOfSessionsJob.run(context);

  const reminderCounts = [];
  for (const { id } of users) {
    reminderCounts.push(
      (await listSentNotifications(id)).filter(({ title }) => title.endsWith('starts soon')).length,
    );
  }
  expect(reminderCounts).toEqual([1, 1, 0]);
});

test('capacity cannot be less than the member count', async () => {
  const session = await createGroupSession();
  await createSeatedMember(session);
  await createSeatedMember(session);

  expect((await updateCohort(session, { capacity: 1 })).body.code).toBe('cohort_capacity_too_low');
});

test('added capacity is filled from the waitlist', async () => {
  const session = await createGroupSession({ capacity: 1 });
  await createSeatedMember(session);
  const member = await createWaitlistedMember();

  await updateCohort(session, { capacity: 2 });

  expect((await getMember(context, member.id)).cohortId).toBe(session.cohort.id);
});

test('a coach change reassigns the members', async () => {
  const session = await createGroupSession();
  const member = await createSeatedMember(session);
  const newCoach = await createStaff('coach');

  await updateCohort(session, { coachId: newCoach.id });

  expect((await getMember(context, member.id)).coachId).toBe(newCoach.id);
});

test('a replaced coach is notified', async () => {
  const session = await createGroupSession();

  await updateCohort(session, { coachId: (await createStaff('coach', { displayName: 'Imani' })).id });

  expect((await listSentNotifications(coach.id)).at(-1)?.title).toBe(
    'Imani took over one of your welcome sessions',
  );
});

test('a coach change also reassigns a lapsed member who still has the seat', async () => {
  const session = await createGroupSession();
  const member = await createMember({ status: 'lapsed', cohortId: session.cohort.id, coachId: coach.id });
  const newCoach = await createStaff('coach');

  await updateCohort(session, { coachId: newCoach.id });

  expect((await getMember(context, member.id)).coachId).toBe(newCoach.id);
});

test('rescheduling notifies the members', async () => {
  const session = await createGroupSession();
  const member = await createSeatedMember(session);

  await updateCohort(session, { sessionAt: '2027-01-15T19:00:00Z' });

  expect(await listSentNotifications(member.id)).toMatchObject([
    { body: "It's now Friday, Jan 15 at 7:00 PM." },
  ]);
});

test('a cohort session that has started cannot be rescheduled', async () => {
  const session = await createGroupSession();
  clock.setTime('2027-01-14T18:01:00Z');

  expect((await updateCohort(session, { sessionAt: '2027-01-20T18:00:00Z' })).body.code).toBe(
    'session_not_editable',
  );
});

test('cancellation moves the members to the next cohort', async () => {
  const session = await createGroupSession();
  const member = await createSeatedMember(session);
  const nextCoach = await createStaff('coach');
  const nextSession = await createGroupSession({ coachId: nextCoach.id, sessionAt: '2027-01-21T18:00:00Z' });

  await lead.api.delete(`/cohorts/${session.cohort.id}`).expect(204);

  expect(await getMember(context, member.id)).toMatchObject({
    cohortId: nextSession.cohort.id,
    coachId: nextCoach.id,
  });
});

test('cancellation is emailed to the members', async () => {
  const session = await createGroupSession();
  const member = await createSeatedMember(session);

  await lead.api.delete(`/cohorts/${session.cohort.id}`).expect(204);

  const [{ text }] = await listEmailsAfter(5, member);
  expect(text).toContain('Your welcome session is cancelled');
});

test('cancellation keeps the coach of a member who becomes waitlisted', async () => {
  const session = await createGroupSession();
  const member = await createSeatedMember(session);

  await lead.api.delete(`/cohorts/${session.cohort.id}`).expect(204);

  expect(await getMember(context, member.id)).toMatchObject({ cohortId: null, coachId: coach.id });
});
