import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { insertCohort } from '../../dev/factories/accounts.js';
import { insertContentItem, insertProgramDay, insertWorkoutLog } from '../../dev/factories/training.js';
import { addLocalDays } from '../../src/domain/dates.js';
import { START_TIME, TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';

const { context, createMember, createStaff, listSentNotifications } = await startTestServer();
const lead = await createStaff('lead');
const legs = await insertContentItem(context, { title: 'Legs' });
const core = await insertContentItem(context, { title: 'Core' });

let coach;
let member;
beforeEach(async () => {
  coach = await createStaff('coach');
  member = await createMember({ coachId: coach.id });
});

const getDate = (dayOffset) => addLocalDays(TODAY, dayOffset);
const planDay = (dayOffset, items, fields = {}) =>
  insertProgramDay(context, {
    memberId: member.id,
    date: getDate(dayOffset),
    contentIds: items.map(({ id }) => id),
    ...fields,
  });
const getDays = async (fromOffset, toOffset = fromOffset, memberId = member.id) =>
  (
    await lead.api
      .get(`/members/${memberId}/schedule`)
      .query({ from: getDate(fromOffset), to: getDate(toOffset) })
  ).body;
const listTitles = async (...range) =>
  (await getDays(...range)).map(({ items }) => items.map(({ title }) => title));
const moveItem = (item, fromOffset, toOffset) =>
  member.api
    .post(`/members/${member.id}/schedule/moves`)
    .send({ contentId: item.id, fromDate: getDate(fromOffset), toDate: getDate(toOffset) });
const pauseDays = (fromOffset, toOffset) =>
  member.api
    .post(`/members/${member.id}/schedule/pauses`)
    .send({ range: { from: getDate(fromOffset), to: getDate(toOffset) }, reason: 'ill' });

describe('saveProgramDays', () => {
  const saveDays = (days, user = coach) => user.api.patch(`/members/${member.id}/schedule`).send({ days });

  test('replaces the items of the given days, in order', async () => {
    await planDay(0, [legs]);

    await saveDays([{ date: TODAY, contentIds: [core.id, legs.id] }]).expect(204);

    expect(await listTitles(0)).toEqual([['Core', 'Legs']]);
  });

  test('tells a rest day from an unplanned day', async () => {
    await saveDays([{ date: TODAY, contentIds: [] }]);

    expect(await getDays(0, 1)).toMatchObject([{ isPlanned: true }, { isPlanned: false }]);
  });

  test('sends one notification for several days, and none for a repeat', async () => {
    const days = [0, 1].map((dayOffset) => ({ date: getDate(dayOffset), contentIds: [legs.id] }));

    await saveDays(days);
    await saveDays(days);

    expect(await listSentNotifications(member.id)).toMatchObject([{ path: '/week' }]);
  });

  test('changes nothing when an item does not exist', async () => {
    await planDay(0, [legs]);

    await saveDays([{ date: TODAY, contentIds: [randomUUID()] }]).expect(404);

    expect(await listTitles(0)).toEqual([['Legs']]);
  });

  test('refuses the member herself', async () => {
    await saveDays([{ date: TODAY, contentIds: [] }], member).expect(403);
  });
});

describe('moveScheduledItem', () => {
  test('shows staff the day that an item came from, after any number of moves', async () => {
    await planDay(-1, [legs]);

    await moveItem(legs, -1, 1).expect(204);
    await moveItem(legs, 1, 0).expect(204);

    expect(await getDays(-1, 1)).toMatchObject([
      { items: [] },
      { items: [{ movedFromDate: getDate(-1) }] },
      { items: [] },
    ]);
  });

  test('clears the origin when an item returns to its day', async () => {
    await planDay(0, [legs]);

    await moveItem(legs, 0, 1);
    await moveItem(legs, 1, 0);

    expect(await getDays(0)).toMatchObject([{ items: [{ movedFromDate: null }] }]);
  });

  test.each([
    ['item_already_scheduled', () => planDay(1, [legs])],
    ['day_paused', () => planDay(1, [], { isPaused: true })],
    [
      'item_already_completed',
      () => insertWorkoutLog(context, { memberId: member.id, contentId: legs.id, date: TODAY }),
    ],
    [
      'day_full',
      async () => planDay(1, await Promise.all(Array.from({ length: 6 }, () => insertContentItem(context)))),
    ],
  ])('answers %s', async (expectedCode, arrange) => {
    await planDay(0, [legs]);
    await arrange();

    expect((await moveItem(legs, 0, 1)).body.code).toBe(expectedCode);
  });

  test('refuses an item that is not on the day', async () => {
    expect((await moveItem(legs, 0, 1)).body.code).toBe('item_not_scheduled');
  });

  test('refuses a day in the past', async () => {
    await planDay(0, [legs]);

    expect((await moveItem(legs, 0, -1)).body.code).toBe('schedule_date_out_of_range');
  });
});

describe('pauses', () => {
  test('a paused day keeps its items and shows staff the reason', async () => {
    await planDay(0, [legs]);

    await pauseDays(0, 0).expect(204);

    expect(await getDays(0)).toMatchObject([
      { isPaused: true, pauseReason: 'ill', items: [{ title: 'Legs' }] },
    ]);
  });

  test('the coach is notified once, of the dates only', async () => {
    await pauseDays(0, 2);
    await pauseDays(0, 2);

    expect(await listSentNotifications(coach.id)).toMatchObject([{ body: 'Jan 11 to Jan 13' }]);
  });

  test('resuming an unplanned day does not make it a rest day', async () => {
    await planDay(0, [legs]);
    await pauseDays(0, 1);

    await member.api
      .delete(`/members/${member.id}/schedule/pauses`)
      .query({ from: TODAY, to: getDate(1) })
      .expect(204);

    expect(await getDays(0, 1)).toMatchObject([
      { isPaused: false, isPlanned: true },
      { isPaused: false, isPlanned: false },
    ]);
  });

  test('a day more than a week ago cannot be paused', async () => {
    expect((await pauseDays(-8, 0)).body.code).toBe('schedule_date_out_of_range');
  });
});

describe('program templates', () => {
  const WEEK = [[legs.id], [], [core.id], [], [], [], []];
  const saveTemplate = (days, templateId = randomUUID()) =>
    lead.api.put(`/program-templates/${templateId}`).send({ title: 'Foundations', description: '', days });
  async function createTemplate(days = WEEK) {
    const templateId = randomUUID();
    await saveTemplate(days, templateId).expect(204);
    return templateId;
  }
  const applyTemplate = (templateId, startOffset = 0) =>
    coach.api
      .post(`/members/${member.id}/template-applications`)
      .send({ templateId, startDate: getDate(startOffset) });

  test('the list counts weeks and workouts', async () => {
    const templateId = await createTemplate([...WEEK, ...WEEK]);

    const { body } = await coach.api.get('/program-templates');

    expect(body.items).toContainEqual(
      expect.objectContaining({ id: templateId, weekCount: 2, workoutCount: 4 }),
    );
  });

  test('a partial week is refused', async () => {
    await saveTemplate([...WEEK, []]).expect(400);
  });

  test('applying twice, even at once, schedules each item once and notifies once', async () => {
    const templateId = await createTemplate();

    await Promise.all([applyTemplate(templateId).expect(200), applyTemplate(templateId).expect(200)]);

    expect(await listTitles(0, 2)).toEqual([['Legs'], [], ['Core']]);
    expect(await listSentNotifications(member.id)).toHaveLength(1);
  });

  test.each([1, 10])('applying again does not duplicate an item that she moved %i days', async (toOffset) => {
    const templateId = await createTemplate();
    await applyTemplate(templateId);
    await moveItem(legs, 0, toOffset).expect(204);

    await applyTemplate(templateId);

    expect((await listTitles(0, 10)).flat().filter((title) => title === 'Legs')).toHaveLength(1);
    expect(await listTitles(toOffset)).toEqual([['Legs']]);
  });

  test('applying leaves past days alone', async () => {
    await planDay(-2, [core]);

    await applyTemplate(await createTemplate(), -2);

    expect(await listTitles(-2, 0)).toEqual([['Core'], [], ['Core']]);
  });

  test('applying keeps what she has completed today', async () => {
    await planDay(0, [core]);
    await insertWorkoutLog(context, { memberId: member.id, contentId: core.id, date: TODAY });

    await applyTemplate(await createTemplate());

    expect(await listTitles(0)).toEqual([['Legs', 'Core']]);
  });

  test('applying keeps a pause', async () => {
    await pauseDays(2, 2);

    await applyTemplate(await createTemplate());

    expect(await getDays(2)).toMatchObject([{ isPaused: true, isPlanned: true }]);
  });

  test('a template that would already be over is refused', async () => {
    expect((await applyTemplate(await createTemplate(), -7)).body.code).toBe('template_already_ended');
  });

  test('a cohort application fills its subscribed members only', async () => {
    const cohortId = await insertCohort(context, { sessionAt: START_TIME, capacity: 8 });
    const subscribed = await createMember({ cohortId });
    const lapsed = await createMember({ cohortId, status: 'lapsed' });

    const { body } = await lead.api
      .post(`/cohorts/${cohortId}/template-applications`)
      .send({ templateId: await createTemplate(), startDate: TODAY });

    expect(body).toEqual({ memberCount: 1 });
    expect(await listTitles(0, 0, subscribed.id)).toEqual([['Legs']]);
    expect(await listTitles(0, 0, lapsed.id)).toEqual([[]]);
  });

  test('deleting a template leaves the days that it filled', async () => {
    const templateId = await createTemplate();
    await applyTemplate(templateId);

    await lead.api.delete(`/program-templates/${templateId}`).expect(204);

    await lead.api.get(`/program-templates/${templateId}`).expect(404);
    expect(await listTitles(0)).toEqual([['Legs']]);
  });
});
