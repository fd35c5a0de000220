import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { beforeEach, describe, expect, test } from 'vitest';
import { insertCohort } from '../../dev/factories/accounts.js';
import { START_TIME, TODAY } from '../support/fakeClock.js';
import { saveIntake } from '../support/intakes.js';
import { createMoveInput } from '../support/seats.js';
import { startTestServer } from '../support/testServer.js';

const { clock, context, createMember, createStaff, deleteAllAccounts, listSentNotifications } =
  await startTestServer();

beforeEach(deleteAllAccounts);

const createSubscriber = () => createMember({ status: 'onboarding', intake: null });
const moveToCohort = async (member, cohortId) =>
  member.api.put(`/members/${member.id}/cohort`).send(await createMoveInput(context, member, cohortId));
const getCohort = async (member) =>
  (await member.api.get(`/members/${member.id}/today?date=${TODAY}`)).body.onboarding.cohort;

async function createCoachWithCohort({ daysAhead = 3, capacity = 8 } = {}) {
  const coach = await createStaff('coach');
  const cohortId = await insertCohort(context, {
    coachId: coach.id,
    capacity,
    sessionAt: addDays(START_TIME, daysAhead),
  });
  return { coach, cohortId };
}

describe('the first intake', () => {
  test('assigns the member to the earliest future cohort and its coach', async () => {
    await createCoachWithCohort({ daysAhead: -1 });
    await createCoachWithCohort({ daysAhead: 5 });
    const { coach, cohortId } = await createCoachWithCohort({ daysAhead: 2 });
    const member = await createSubscriber();

    const { body } = await saveIntake(member);

    expect(body.cohort).toMatchObject({
      id: cohortId,
      sessionAt: '2027-01-13T12:00:00.000Z',
      seatedCount: 1,
    });
    expect((await member.api.get('/me')).body.member).toMatchObject({
      status: 'onboarding',
      coach: { id: coach.id },
    });
  });

  test('assigns the last seat to one of five concurrent members', async () => {
    await createCoachWithCohort({ capacity: 1 });
    const members = await Promise.all(Array.from({ length: 5 }, createSubscriber));

    const responses = await Promise.all(members.map((member) => saveIntake(member)));

    expect(responses.filter(({ body }) => body.cohort !== null)).toHaveLength(1);
  });

  test('takes the seat of a member who lapsed', async () => {
    const { cohortId } = await createCoachWithCohort({ capacity: 1 });
    await createMember({ status: 'lapsed', cohortId });

    const { body } = await saveIntake(await createSubscriber());

    expect(body.cohort.id).toBe(cohortId);
  });

  test.each([
    ['ageYears', 17],
    ['ageYears', 101],
    ['heightCm', 119],
    ['heightCm', 231],
    ['startWeightKg', 29],
    ['startWeightKg', 301],
    ['activityLevel', 1.3],
  ])('refuses %s %d', async (field, value) => {
    const { body } = await saveIntake(await createSubscriber(), { [field]: value });

    expect(body.errors).toMatchObject([{ path: field }]);
  });

  test('stores weight unrounded', async () => {
    const member = await createSubscriber();

    await saveIntake(member, { startWeightKg: 105.68702221 });

    expect((await member.api.get(`/members/${member.id}/intake`)).body.startWeightKg).toBe(105.68702221);
  });
});

test('a later intake notifies the coach', async () => {
  const coach = await createStaff('coach');
  const member = await createMember({ coachId: coach.id, displayName: 'Maya' });

  await saveIntake(member, { injuries: 'Sore knee' });

  expect(await listSentNotifications(coach.id)).toMatchObject([{ title: 'Maya updated her intake' }]);
});

test('a new cohort is filled from the waitlist in order of intake', async () => {
  const [laterMember, earlierMember] = [await createSubscriber(), await createSubscriber()];
  await saveIntake(earlierMember);
  clock.advance({ minutes: 1 });
  await saveIntake(laterMember);
  const lead = await createStaff('lead');
  const cohortId = randomUUID();

  await lead.api.post('/cohorts').send({
    id: cohortId,
    coachId: lead.id,
    capacity: 1,
    sessionAt: addDays(START_TIME, 2),
    durationMin: 45,
    joinUrl: 'https://meet.example.com/a',
  });

  expect(await getCohort(earlierMember)).toMatchObject({ id: cohortId });
  expect(await getCohort(laterMember)).toBeNull();
});

describe('moveToCohort', () => {
  test('assigns the member to the target cohort and its coach', async () => {
    const member = await createMember({ status: 'onboarding' });
    const { coach, cohortId } = await createCoachWithCohort();

    const { body } = await moveToCohort(member, cohortId);

    expect(body.cohort).toMatchObject({ id: cohortId, coach: { id: coach.id } });
  });

  test("refuses an admin's stale move after the member's own", async () => {
    const admin = await createStaff('admin');
    const member = await createMember({ status: 'onboarding' });
    const { seatVersion } = (await admin.api.get(`/members/${member.id}/membership`)).body;
    await moveToCohort(member, (await createCoachWithCohort()).cohortId);
    const { cohortId } = await createCoachWithCohort();

    const { body } = await admin.api
      .put(`/members/${member.id}/cohort`)
      .send({ cohortId, version: seatVersion });

    expect(body.code).toBe('edit_conflict');
  });

  test('refuses a full cohort', async () => {
    const member = await createMember({ status: 'onboarding' });
    const { cohortId } = await createCoachWithCohort({ capacity: 1 });
    await createMember({ status: 'onboarding', cohortId });

    expect((await moveToCohort(member, cohortId)).body.code).toBe('cohort_unavailable');
  });

  test('releases the previous seat to the waitlist', async () => {
    const oldCohort = await createCoachWithCohort({ capacity: 1 });
    const member = await createMember({ status: 'onboarding', cohortId: oldCohort.cohortId });
    const waitlistedMember = await createMember({ status: 'onboarding', cohortId: null });
    const newCohort = await createCoachWithCohort({ capacity: 1, daysAhead: 6 });

    await moveToCohort(member, newCohort.cohortId);

    expect(await getCohort(waitlistedMember)).toMatchObject({ id: oldCohort.cohortId });
  });
});
