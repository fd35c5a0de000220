import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { insertContentItem, insertProgramDay, insertWorkoutLog } from '../../dev/factories/training.js';
import { TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';
import { createScheduleRequests, getDate } from './scheduleRequests.js';

const { context, createMember, createStaff, listSentNotifications } = await startTestServer();
const legs = await insertContentItem(context, { title: 'Legs' });
const core = await insertContentItem(context, { title: 'Core' });

let coach;
let member;
let schedule;
beforeEach(async () => {
  coach = await createStaff('coach');
  member = await createMember({ coachId: coach.id });
  schedule = createScheduleRequests(member, coach);
});

const planDay = (dayOffset, items, fields = {}) =>
  insertProgramDay(context, {
    memberId: member.id,
    date: getDate(dayOffset),
    contentIds: items.map(({ id }) => id),
    ...fields,
  });
const insertSixItems = () => Promise.all(Array.from({ length: 6 }, () => insertContentItem(context)));

describe('saveProgramDays', () => {
  test('replaces the items of the given days, in order', async () => {
    await planDay(0, [legs]);

    await schedule.editDay(0, [core, legs]);

    expect(await schedule.listTitles(0)).toEqual([['Core', 'Legs']]);
  });

  test('distinguishes a rest day from an unplanned day', async () => {
    await schedule.saveDays([{ date: TODAY, contentIds: [] }]);

    expect(await schedule.getDays(0, 1)).toMatchObject([{ isPlanned: true }, { isPlanned: false }]);
  });

  test('sends one notification for several days, and none for a repeat', async () => {
    const days = [0, 1].map((dayOffset) => ({ date: getDate(dayOffset), contentIds: [legs.id] }));

    await schedule.saveDays(days);
    await schedule.saveDays(days);

    expect(await listSentNotifications(member.id)).toMatchObject([{ target: { kind: 'training_week' } }]);
  });

  test('changes nothing when an item does not exist', async () => {
    await planDay(0, [legs]);

    await schedule.saveDays([await schedule.createDayInput(0, [{ id: randomUUID() }])]).expect(404);

    expect(await schedule.listTitles(0)).toEqual([['Legs']]);
  });

  test('refuses a member', async () => {
    await schedule.saveDays([{ date: TODAY, contentIds: [] }], member).expect(403);
  });

  test.each([
    ['the day that the item left', 0, [legs, core]],
    ['the day that the item moved to', 1, [core]],
  ])('refuses a stale save of %s', async (_, dayOffset, items) => {
    await planDay(0, [legs]);
    const staleDay = await schedule.createDayInput(dayOffset, items);
    await schedule.moveItem(legs, 0, 1);

    const { body } = await schedule.saveDays([staleDay]);

    expect(body.code).toBe('edit_conflict');
    expect(await schedule.listTitles(0, 1)).toEqual([[], ['Legs']]);
  });

  test('refuses a stale save that reschedules an item which the member has moved elsewhere', async () => {
    await planDay(0, [legs]);
    const staleDays = [await schedule.createDayInput(0, []), await schedule.createDayInput(2, [legs])];
    await schedule.moveItem(legs, 0, 1);

    expect((await schedule.saveDays(staleDays)).body.code).toBe('edit_conflict');
  });

  test('accepts a save after a move between other days', async () => {
    await planDay(0, [legs]);
    const day = await schedule.createDayInput(2, [core]);
    await schedule.moveItem(legs, 0, 1);

    await schedule.saveDays([day]).expect(204);
  });

  test('refuses a save without a version for a planned day', async () => {
    await planDay(0, [legs]);

    expect((await schedule.saveDays([{ date: TODAY, contentIds: [] }])).body.code).toBe('edit_conflict');
  });

  test('refuses to remove a completed item', async () => {
    await planDay(0, [legs]);
    await insertWorkoutLog(context, { memberId: member.id, contentId: legs.id, date: TODAY });

    expect((await schedule.editDay(0, [core])).body.code).toBe('edit_conflict');
  });

  test('refuses to change a past day', async () => {
    await planDay(-1, [legs]);

    const { body } = await schedule.editDay(-1, []);

    expect(body.code).toBe('day_already_passed');
    expect(await schedule.listTitles(-1)).toEqual([['Legs']]);
  });

  test('accepts a repeat for a day that has since passed', async () => {
    await planDay(-1, [legs]);

    await schedule.saveDays([{ date: getDate(-1), contentIds: [legs.id], version: 'outdated' }]).expect(204);
  });
});

describe('listMoveTargets', () => {
  async function listTargetDates(fromOffset) {
    const { body } = await member.api
      .get(`/members/${member.id}/schedule/move-targets`)
      .query({ contentId: legs.id, fromDate: getDate(fromOffset) });
    return body.map(({ date }) => date);
  }

  test('omits days that are full, paused or hold the item', async () => {
    await planDay(0, [legs]);
    await planDay(1, await insertSixItems());
    await planDay(2, [], { isPaused: true });
    await planDay(3, [legs]);

    expect(await listTargetDates(0)).toEqual([4, 5, 6, 7, 8, 9, 10].map(getDate));
  });

  test('lists the days on both sides of a week-long pause', async () => {
    await planDay(6, [legs]);
    await schedule.pauseDays(3, 9);

    expect(await listTargetDates(6)).toEqual([0, 1, 2, 10, 11, 12, 13].map(getDate));
  });

  test('lists no day beyond MAX_DAYS_AHEAD', async () => {
    await planDay(90, [legs]);

    expect((await listTargetDates(90)).at(-1)).toBe(getDate(89));
  });
});

describe('moveScheduledItem', () => {
  test('shows staff the day that an item came from, after any number of moves', async () => {
    await planDay(-1, [legs]);

    await schedule.moveItem(legs, -1, 1).expect(204);
    await schedule.moveItem(legs, 1, 0).expect(204);

    expect(await schedule.getDays(-1, 1)).toMatchObject([
      { items: [] },
      { items: [{ movedFromDate: getDate(-1) }] },
      { items: [] },
    ]);
  });

  test('clears the origin when an item returns to its day', async () => {
    await planDay(0, [legs]);

    await schedule.moveItem(legs, 0, 1);
    await schedule.moveItem(legs, 1, 0);

    expect(await schedule.getDays(0)).toMatchObject([{ items: [{ movedFromDate: null }] }]);
  });

  test.each([
    ['item_already_scheduled', () => planDay(1, [legs])],
    ['day_paused', () => planDay(1, [], { isPaused: true })],
    [
      'item_already_completed',
      () => insertWorkoutLog(context, { memberId: member.id, contentId: legs.id, date: TODAY }),
    ],
    ['day_full', async () => planDay(1, await insertSixItems())],
  ])('answers %s', async (expectedCode, arrange) => {
    await planDay(0, [legs]);
    await arrange();

    expect((await schedule.moveItem(legs, 0, 1)).body.code).toBe(expectedCode);
  });

  test('moves an item out of a pause', async () => {
    await planDay(3, [legs]);
    await schedule.pauseDays(0, 6);

    await schedule.moveItem(legs, 3, 7);

    expect(await schedule.listTitles(7)).toEqual([['Legs']]);
  });

  test('a repeat succeeds and changes nothing', async () => {
    await planDay(0, [legs]);
    await schedule.moveItem(legs, 0, 1);
    const expectedDays = await schedule.getDays(0, 1);

    await schedule.moveItem(legs, 0, 1).expect(204);

    expect(await schedule.getDays(0, 1)).toEqual(expectedDays);
  });

  test('refuses an item that is not on the day', async () => {
    expect((await schedule.moveItem(legs, 0, 1)).body.code).toBe('item_not_scheduled');
  });

  test('refuses a day in the past', async () => {
    await planDay(0, [legs]);

    expect((await schedule.moveItem(legs, 0, -1)).body.code).toBe('schedule_date_out_of_range');
  });
});

describe('pauses', () => {
  test('a paused day keeps its items and shows staff the reason', async () => {
    await planDay(0, [legs]);

    await schedule.pauseDays(0, 0).expect(204);

    expect(await schedule.getDays(0)).toMatchObject([
      { isPaused: true, pauseReason: 'ill', items: [{ title: 'Legs' }] },
    ]);
  });

  test('the coach is notified once, of the dates only', async () => {
    await schedule.pauseDays(0, 2);
    await schedule.pauseDays(0, 2);

    expect(await listSentNotifications(coach.id)).toMatchObject([{ body: 'Jan 11 to Jan 13' }]);
  });

  test('a repeat succeeds and changes nothing', async () => {
    await schedule.pauseDays(0, 2);
    const expectedDays = await schedule.getDays(0, 3);

    await schedule.pauseDays(0, 2).expect(204);

    expect(await schedule.getDays(0, 3)).toEqual(expectedDays);
  });

  test('resuming an unplanned day does not make it a rest day', async () => {
    await planDay(0, [legs]);
    await schedule.pauseDays(0, 1);

    await member.api
      .delete(`/members/${member.id}/schedule/pauses`)
      .query({ from: TODAY, to: getDate(1) })
      .expect(204);

    expect(await schedule.getDays(0, 1)).toMatchObject([
      { isPaused: false, isPlanned: true },
      { isPaused: false, isPlanned: false },
    ]);
  });

  test('a day more than a week ago cannot be paused', async () => {
    expect((await schedule.pauseDays(-8, 0)).body.code).toBe('schedule_date_out_of_range');
  });
});
