import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { insertCheckIn, insertDailyFoodLogs, insertMacroTarget } from '../../dev/factories/coaching.js';
import { remindCheckInsJob } from '../../src/services/coaching/checkInSchedule.js';
import { START_TIME, TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';

const { context, clock, createCoachedMember, listNotificationTitles } = await startTestServer();

const ANSWERS = { energy: 4, hunger: 2, stress: 3, win: 'Slept well', question: '', confirmedDates: [] };
const REPLY = { reply: 'Well done', repliedAt: START_TIME };

const getPrompt = async ({ member, path }) =>
  (await member.api.get(`${path}/today`).query({ date: TODAY })).body.checkInPrompt;
const submitCheckIn = ({ member, path }, fields = {}) =>
  member.api.post(`${path}/check-ins`).send({ id: randomUUID(), ...ANSWERS, ...fields });

describe('schedule', () => {
  test.each([
    [6, null],
    [7, { isDue: true, repliedCheckInId: null }],
  ])('%i days after activation, the prompt on Today is %j', async (activeDayCount, expectedPrompt) => {
    expect(await getPrompt(await createCoachedMember({ activeDayCount }))).toEqual(expectedPrompt);
  });

  test.each([
    ['while the next check-in is due', null, true],
    ['after a newer check-in', TODAY, false],
  ])('a late reply is on Today %s', async (_description, newerDate, isDue) => {
    const people = await createCoachedMember();
    const memberId = people.member.id;
    const repliedCheckInId = await insertCheckIn(context, { memberId, date: '2027-01-03', ...REPLY });
    if (newerDate) await insertCheckIn(context, { memberId, date: newerDate });

    expect(await getPrompt(people)).toEqual({ isDue, repliedCheckInId });
  });

  test('a check-in within 7 days of the last one is refused', async () => {
    const people = await createCoachedMember();
    await insertCheckIn(context, { memberId: people.member.id, date: '2027-01-05' });

    expect((await submitCheckIn(people)).body.code).toBe('check_in_not_due');
  });

  test('an onboarding member cannot check in', async () => {
    const people = await createCoachedMember({ status: 'onboarding' });

    expect((await submitCheckIn(people)).body.code).toBe('check_in_not_due');
  });
});

describe('getCheckInForm', () => {
  test('lists the logged days since the last check-in, preselecting those from 80% of target', async () => {
    const { member, path } = await createCoachedMember();
    await insertMacroTarget(context, member.id);
    await insertCheckIn(context, { memberId: member.id, date: '2027-01-04' });
    await insertDailyFoodLogs(context, member.id, { from: '2027-01-03', to: '2027-01-04' }, 1400);
    await insertDailyFoodLogs(context, member.id, { from: '2027-01-10', to: TODAY }, 800);

    const { body } = await member.api.get(`${path}/check-in-form`);

    expect(body.foodDays).toMatchObject([
      { date: '2027-01-04', isPreselected: true },
      { date: '2027-01-10', isPreselected: false },
    ]);
  });
});

describe('submitCheckIn', () => {
  test('stores the mean consumed kcal of the confirmed days only', async () => {
    const people = await createCoachedMember();
    await insertDailyFoodLogs(context, people.member.id, { from: '2027-01-09', to: '2027-01-09' }, 1600);
    await insertDailyFoodLogs(context, people.member.id, { from: '2027-01-10', to: '2027-01-10' }, 400);

    const { body } = await submitCheckIn(people, { confirmedDates: ['2027-01-09'] });

    expect(body.figures.meanKcal).toBeCloseTo(1600);
  });

  test('concurrent repeats are idempotent', async () => {
    const people = await createCoachedMember();

    const id = randomUUID();
    const responses = await Promise.all([submitCheckIn(people, { id }), submitCheckIn(people, { id })]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    expect((await people.coach.api.get(`${people.path}/check-ins`)).body.items).toHaveLength(1);
    expect(await listNotificationTitles(people.coach)).toEqual(['Maya Thompson checked in']);
  });

  test('a second check-in with another id is refused', async () => {
    const people = await createCoachedMember();
    await submitCheckIn(people);

    expect((await submitCheckIn(people, { win: 'Other phone' })).body.code).toBe('check_in_not_due');
  });

  test('a repeat on the next day replaces the answers and the confirmed days', async () => {
    const people = await createCoachedMember();
    await insertDailyFoodLogs(context, people.member.id, { from: '2027-01-09', to: '2027-01-09' }, 1600);
    await insertDailyFoodLogs(context, people.member.id, { from: '2027-01-10', to: '2027-01-10' }, 1400);
    const { id } = (await submitCheckIn(people, { confirmedDates: ['2027-01-09'] })).body;
    clock.advance({ days: 1 });

    const { body } = await submitCheckIn(people, { id, win: 'Corrected', confirmedDates: ['2027-01-10'] });

    expect(body).toMatchObject({
      date: TODAY,
      win: 'Corrected',
      figures: { meanKcal: expect.closeTo(1400) },
    });
  });

  test('changed answers are refused once there is a reply', async () => {
    const people = await createCoachedMember();
    const id = await insertCheckIn(context, { memberId: people.member.id, date: TODAY, ...REPLY });

    expect((await submitCheckIn(people, { id })).body.code).toBe('check_in_already_replied');
  });

  test("the id of another member's check-in answers 404", async () => {
    const [people, other] = [await createCoachedMember(), await createCoachedMember()];
    const id = await insertCheckIn(context, { memberId: other.member.id, date: TODAY });

    expect((await submitCheckIn(people, { id })).status).toBe(404);
  });
});

describe('remindCheckInsJob', () => {
  const REMINDER_TITLE = 'Time for your weekly check-in';

  test('reminds a member once per due date', async () => {
    const { member } = await createCoachedMember();

    await remindCheckInsJob.run(context);
    clock.advance({ days: 1 });
    await remindCheckInsJob.run(context);

    expect(await listNotificationTitles(member)).toEqual([REMINDER_TITLE]);
  });

  test('sends another reminder a week after a check-in', async () => {
    const people = await createCoachedMember();
    await remindCheckInsJob.run(context);
    await submitCheckIn(people);
    clock.advance({ days: 7 });

    await remindCheckInsJob.run(context);

    expect(await listNotificationTitles(people.member)).toEqual([REMINDER_TITLE, REMINDER_TITLE]);
  });

  test.each([
    ["at night in the member's time zone", { timezone: 'America/Los_Angeles' }],
    ['before the check-in is due', { activeDayCount: 6 }],
    ['after a lapse', { status: 'lapsed' }],
  ])('sends nothing %s', async (_description, memberOptions) => {
    const { member } = await createCoachedMember(memberOptions);

    await remindCheckInsJob.run(context);

    expect(await listNotificationTitles(member)).toEqual([]);
  });
});
