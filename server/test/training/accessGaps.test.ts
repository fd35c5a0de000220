import { describe, expect, test } from 'vitest';
import { insertContentItem, insertProgramDay, insertWorkoutLog } from '../../dev/factories/training.js';
import { habitEntries } from '../../src/db/schema/habits.js';
import { addLocalDays, listDates } from '../../src/domain/dates.js';
import { createBillingHelpers } from '../billing/billingHelpers.js';
import { START_TIME, TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { context, db, clock, createCoachedMember, createStaff } = server;
const { advanceSubscription, deliverNotification, store, subscribe } = createBillingHelpers(server);
const { id: contentId } = await insertContentItem(context);
const admin = await createStaff('admin');

const getDate = (dayOffset) => addLocalDays(TODAY, dayOffset);
const getRange = (fromOffset, toOffset) => ({ from: getDate(fromOffset), to: getDate(toOffset) });
const getResource = async ({ id, api }, resource, query = {}) =>
  (await api.get(`/members/${id}/${resource}`).query(query).expect(200)).body;
const listStatuses = async (member, range) =>
  (await getResource(member, 'workout-days', range)).map(({ status }) => status);
const listNeedReasons = async (coach) =>
  (await coach.api.get('/roster')).body[0].needs.map(({ reason }) => reason);
const grantAccess = (member, lastDate) =>
  admin.api.put(`/members/${member.id}/complimentary-access`).send({ lastDate }).expect(204);

async function completeDays({ id: memberId }, range) {
  for (const date of listDates(range)) {
    await insertWorkoutLog(context, { memberId, date, contentId });
    await db
      .insert(habitEntries)
      .values({ memberId, date, habitKey: 'water_ml', source: 'manual', value: 2000, updatedAt: START_TIME });
  }
}

/** A streak of 28 that ends yesterday, and a workout on each of the next 20 days. */
async function createMemberWithStreak(options = {}) {
  const people = await createCoachedMember(options);
  for (const date of listDates(getRange(-28, 20))) {
    await insertProgramDay(context, { memberId: people.member.id, date, contentIds: [contentId] });
  }
  await completeDays(people.member, getRange(-28, -1));
  return people;
}

/** No job runs during the lapse. */
async function lapseForDays(member, dayCount) {
  await advanceSubscription(member, 'endGrace');
  clock.advance({ days: dayCount });
  await advanceSubscription(member, 'renew');
}

describe('a streak of 28 and 100% adherence survive 4 days without access', () => {
  const EXPECTED_PROGRESS = { streak: { current: 28, best: 28 }, adherencePercent: 100 };

  test('after grace ends and the subscription renews', async () => {
    const { member } = await createMemberWithStreak();

    await lapseForDays(member, 4);

    expect(await getResource(member, 'progress')).toMatchObject(EXPECTED_PROGRESS);
  });

  test('after a refund and a new purchase', async () => {
    const { member } = await createMemberWithStreak();
    await advanceSubscription(member, 'refund');
    clock.advance({ days: 4 });

    await subscribe(member);

    expect(await getResource(member, 'progress')).toMatchObject(EXPECTED_PROGRESS);
  });

  test('between two complimentary grants', async () => {
    const { member } = await createMemberWithStreak();
    clock.advance({ days: -1 });
    await grantAccess(member, getDate(-1));
    await advanceSubscription(member, 'refund');
    clock.advance({ days: 5 });

    await grantAccess(member, getDate(30));

    expect(await getResource(member, 'progress')).toMatchObject(EXPECTED_PROGRESS);
  });

  test('while the lapse lasts', async () => {
    const { member } = await createMemberWithStreak();
    await advanceSubscription(member, 'endGrace');

    clock.advance({ days: 4 });

    expect(await getResource(member, 'progress')).toMatchObject(EXPECTED_PROGRESS);
  });

  test('when a late notification moves the end of access without restoring it', async () => {
    const { member } = await createMemberWithStreak();
    await advanceSubscription(member, 'endGrace');
    clock.advance({ days: 3 });
    await store.advancePurchase(member.id, 'renew');
    await deliverNotification(await store.advancePurchase(member.id, 'refund'));
    clock.advance({ days: 1 });

    await subscribe(member);

    expect(await getResource(member, 'progress')).toMatchObject(EXPECTED_PROGRESS);
  });
});

test('the calendar shows the days without access as paused, and the day of the renewal as planned', async () => {
  const { member } = await createMemberWithStreak();

  await lapseForDays(member, 2);

  expect(await listStatuses(member, getRange(-1, 2))).toEqual(['completed', 'paused', 'paused', 'scheduled']);
});

test('the schedule marks the past days without access', async () => {
  const { member } = await createMemberWithStreak();

  await lapseForDays(member, 2);

  const days = await getResource(member, 'schedule', getRange(-1, 2));
  expect(days.map(({ isWithoutAccess }) => isWithoutAccess)).toEqual([false, true, true, false]);
});

test('a day between two lapses still counts', async () => {
  const { member } = await createMemberWithStreak();
  await lapseForDays(member, 1);
  clock.advance({ days: 2 });

  await lapseForDays(member, 2);

  expect(await listStatuses(member, getRange(0, 4))).toEqual([
    'paused',
    'paused',
    'missed',
    'paused',
    'paused',
  ]);
});

test('a second lapse that starts on the same day extends the first', async () => {
  const { member } = await createMemberWithStreak();
  await lapseForDays(member, 0);

  await lapseForDays(member, 2);

  expect(await listStatuses(member, getRange(0, 1))).toEqual(['paused', 'paused']);
});

test('the last day of a complimentary grant is not paused', async () => {
  const { member } = await createMemberWithStreak();
  await grantAccess(member, TODAY);
  await advanceSubscription(member, 'refund');
  clock.advance({ days: 2 });

  await subscribe(member);

  expect(await listStatuses(member, getRange(0, 1))).toEqual(['missed', 'paused']);
});

test('days in grace are not paused', async () => {
  const { member } = await createMemberWithStreak();
  await advanceSubscription(member, 'failRenewal');
  clock.advance({ days: 2 });

  await advanceSubscription(member, 'renew');

  expect(await listStatuses(member, getRange(0, 1))).toEqual(['missed', 'missed']);
});

test("a gap starts on the member's local date", async () => {
  const { member } = await createMemberWithStreak({ timezone: 'Pacific/Auckland' });

  await lapseForDays(member, 2);

  expect(await listStatuses(member, getRange(0, 1))).toEqual(['missed', 'paused']);
});

describe('Roster', () => {
  test.each([0, 1])('has no activity need %i days after a renewal', async (dayCount) => {
    const { coach, member } = await createMemberWithStreak();
    await lapseForDays(member, 4);

    clock.advance({ days: dayCount });

    expect(await listNeedReasons(coach)).toEqual(['plan_ending']);
  });

  test('counts the days without logs from the renewal', async () => {
    const { coach, member } = await createMemberWithStreak();
    await lapseForDays(member, 4);

    clock.advance({ days: 3 });

    const { body } = await coach.api.get('/roster');
    expect(body[0].needs).toContainEqual({ reason: 'no_logs', dayCount: 3 });
  });
});

test('the check-in figures exclude the days without access', async () => {
  const { member } = await createMemberWithStreak();

  await lapseForDays(member, 4);

  const { figures } = await getResource(member, 'check-in-form');
  expect(figures).toMatchObject({ adherencePercent: 100, completedItemCount: 3, dueItemCount: 3 });
});
