import { addDays } from 'date-fns/addDays';
import { beforeEach, expect, test } from 'vitest';
import { insertCohort } from '../../dev/factories/accounts.js';
import { seatWaitlist } from '../../src/services/groupSessions/seating.js';
import { getMember } from '../../src/services/members.js';
import { START_TIME } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';
import { createBillingHelpers } from './billingHelpers.js';

const server = await startTestServer();
const { clock, context, createMember, createStaff, deleteAllAccounts, listSentNotifications, runJobs } =
  server;
const { subscribe, advanceSubscription } = createBillingHelpers(server);

beforeEach(deleteAllAccounts);

async function createSingleSeatCohort(daysAhead) {
  const coach = await createStaff('coach');
  return insertCohort(context, { coachId: coach.id, capacity: 1, sessionAt: addDays(START_TIME, daysAhead) });
}

/** Returns a lapsed member assigned to a cohort of capacity 1 whose group session is 3 days ahead. */
async function createLapsedOnboardingMember() {
  const member = await createMember({ status: 'onboarding', cohortId: await createSingleSeatCohort(3) });
  await advanceSubscription(member, 'refund');
  return member;
}

async function fillFreedSeat() {
  await createMember({ status: 'onboarding', cohortId: null });
  expect(await seatWaitlist(context)).toBe(1);
}

async function renewMembership(member) {
  await subscribe(member);
  return getMember(context, member.id);
}

test('a lapse releases the seat to the waitlist', async () => {
  const waitlistedMember = await createMember({ status: 'onboarding', cohortId: null });
  const { cohortId } = await createLapsedOnboardingMember();

  await runJobs();

  expect((await getMember(context, waitlistedMember.id)).cohortId).toBe(cohortId);
});

test('a renewed member returns to onboarding, and to the same seat if it is still free', async () => {
  const member = await createLapsedOnboardingMember();

  expect(await renewMembership(member)).toMatchObject({ status: 'onboarding', cohortId: member.cohortId });
});

test('a renewed member moves to the next cohort if the seat was taken', async () => {
  const member = await createLapsedOnboardingMember();
  await fillFreedSeat();
  const nextCohortId = await createSingleSeatCohort(10);

  expect(await renewMembership(member)).toMatchObject({ cohortId: nextCohortId });
});

test('a renewed member is waitlisted if the seat was taken and no other is free', async () => {
  const member = await createLapsedOnboardingMember();
  await fillFreedSeat();

  expect(await renewMembership(member)).toMatchObject({ status: 'onboarding', cohortId: null });
});

test('a renewed member is reassigned if the cohort session passed during the lapse', async () => {
  const member = await createLapsedOnboardingMember();
  const nextCohortId = await createSingleSeatCohort(10);
  clock.advance({ days: 5 });

  expect(await renewMembership(member)).toMatchObject({ cohortId: nextCohortId });
});

test('a renewed member keeps the cohort whose group session passed before the lapse', async () => {
  const member = await createMember({ status: 'onboarding', cohortId: await createSingleSeatCohort(-1) });
  await advanceSubscription(member, 'refund');
  await createSingleSeatCohort(10);

  expect(await renewMembership(member)).toMatchObject({ cohortId: member.cohortId });
});

test.each([
  {
    cause: 'a taken seat',
    invalidateSeat: fillFreedSeat,
    expected: {
      title: "You're on the waitlist",
      body: "Your seat went to someone else while you were away. We'll book you into the next one.",
    },
  },
  {
    cause: 'a missed session',
    async invalidateSeat() {
      await createSingleSeatCohort(10);
      clock.advance({ days: 5 });
    },
    expected: {
      title: 'You have a new welcome session',
      body: 'Your session took place while you were away. We booked you into the next one.',
    },
  },
])('a renewed member is notified of $cause', async ({ invalidateSeat, expected }) => {
  const member = await createLapsedOnboardingMember();
  await invalidateSeat();

  await renewMembership(member);

  const notifications = await listSentNotifications(member.id);
  expect(notifications.filter(({ category }) => category === 'session')).toMatchObject([expected]);
});

test('one of two concurrently renewed members is assigned the last seat', async () => {
  const first = await createLapsedOnboardingMember();
  const second = await createMember({ status: 'onboarding', cohortId: first.cohortId });
  await advanceSubscription(second, 'refund');

  const members = await Promise.all([first, second].map(renewMembership));

  expect(members.filter(({ cohortId }) => cohortId !== null)).toHaveLength(1);
});
