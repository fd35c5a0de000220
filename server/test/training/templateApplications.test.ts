import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { insertCohort } from '../../dev/factories/accounts.js';
import { insertContentItem, insertProgramDay, insertWorkoutLog } from '../../dev/factories/training.js';
import { programDayItems } from '../../src/db/schema/training.js';
import { START_TIME, TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';
import { createScheduleRequests, getDate } from './scheduleRequests.js';
import { postApplication, putTemplate } from './templateRequests.js';

const { context, createMember, createStaff, listSentNotifications } = await startTestServer();
const lead = await createStaff('lead');
const legs = await insertContentItem(context, { title: 'Legs' });
const core = await insertContentItem(context, { title: 'Core' });
const pilates = await insertContentItem(context, { title: 'Pilates' });
const WEEK = [[legs.id], [], [core.id], [], [], [], []];

let cohortId;
let member;
let schedule;
beforeEach(async () => {
  cohortId = await insertCohort(context, { sessionAt: START_TIME, capacity: 8 });
  member = await createMember({ cohortId });
  schedule = createScheduleRequests(member, lead);
});

const createTemplate = (days = WEEK) => putTemplate(lead, days);
const applyTemplate = (...args) => postApplication(lead, `/members/${member.id}`, ...args);
const applyToCohort = (...args) => postApplication(lead, `/cohorts/${cohortId}`, ...args);
const previewTemplate = async (templateId, startOffset = 0) =>
  (
    await lead.api
      .get(`/cohorts/${cohortId}/template-preview`)
      .query({ templateId, startDate: getDate(startOffset) })
  ).body;
const listAllTitles = async (requests = schedule) => (await requests.listTitles(0, 30)).flat();

describe('applying a template', () => {
  test('applying twice concurrently is idempotent', async () => {
    const templateId = await createTemplate();

    await Promise.all([applyTemplate(templateId).expect(200), applyTemplate(templateId).expect(200)]);

    expect(await schedule.listTitles(0, 2)).toEqual([['Legs'], [], ['Core']]);
    expect(await listSentNotifications(member.id)).toHaveLength(1);
  });

  test.each([1, 10])('applying again does not duplicate an item moved by %i days', async (toOffset) => {
    const templateId = await createTemplate();
    await applyTemplate(templateId);
    await schedule.moveItem(legs, 0, toOffset).expect(204);

    await applyTemplate(templateId);

    expect((await schedule.listTitles(0, 10)).flat().filter((title) => title === 'Legs')).toHaveLength(1);
    expect(await schedule.listTitles(toOffset)).toEqual([['Legs']]);
  });

  test('applying does not duplicate an upcoming item that was moved to a past day', async () => {
    const templateId = await createTemplate();
    await insertProgramDay(context, { memberId: member.id, date: getDate(-2), contentIds: [core.id] });
    await context.db
      .update(programDayItems)
      .set({ movedFromDate: getDate(2) })
      .where(eq(programDayItems.memberId, member.id));

    await applyTemplate(templateId);

    expect(await schedule.listTitles(-2, 2)).toEqual([['Core'], [], ['Legs'], [], []]);
  });

  test('applying does not change past days', async () => {
    await insertProgramDay(context, { memberId: member.id, date: getDate(-2), contentIds: [core.id] });

    await applyTemplate(await createTemplate(), -2);

    expect(await schedule.listTitles(-2, 0)).toEqual([['Core'], [], ['Core']]);
  });

  test('applying keeps an item completed today', async () => {
    await applyTemplate(await createTemplate([[core.id], ...WEEK.slice(1)]));
    await insertWorkoutLog(context, { memberId: member.id, contentId: core.id, date: TODAY });

    await applyTemplate(await createTemplate());

    expect(await schedule.listTitles(0)).toEqual([['Legs', 'Core']]);
  });

  test('applying keeps a pause', async () => {
    await schedule.pauseDays(2, 2);

    await applyTemplate(await createTemplate());

    expect(await schedule.getDays(2)).toMatchObject([{ isPaused: true, isPlanned: true }]);
  });

  test('a template that would already be over is refused', async () => {
    expect((await applyTemplate(await createTemplate(), -7)).body.code).toBe('template_already_ended');
  });

  test('deleting a template leaves the days that it filled', async () => {
    const templateId = await createTemplate();
    await applyTemplate(templateId);

    await lead.api.delete(`/program-templates/${templateId}`).expect(204);

    await lead.api.get(`/program-templates/${templateId}`).expect(404);
    expect(await schedule.listTitles(0)).toEqual([['Legs']]);
  });

  test('a cohort application fills its subscribed members only', async () => {
    const lapsedMember = await createMember({ cohortId, status: 'lapsed' });

    const { body } = await applyToCohort(await createTemplate());

    expect(body.memberCount).toBe(1);
    expect(await schedule.listTitles(0)).toEqual([['Legs']]);
    expect(await listAllTitles(createScheduleRequests(lapsedMember, lead))).toEqual([]);
  });

  test('a repeat after a move onto a filled day changes nothing', async () => {
    const templateId = await createTemplate();
    await applyTemplate(templateId);
    await schedule.moveItem(legs, 0, 2);
    const expectedDays = await schedule.getDays(0, 6);

    await applyTemplate(templateId).expect(200);

    expect(await schedule.getDays(0, 6)).toEqual(expectedDays);
    expect(await listSentNotifications(member.id)).toHaveLength(1);
  });
});

describe('a corrected startDate', () => {
  test.each([
    [0, 7],
    [7, 0],
    [0, 1],
    [0, 14],
  ])(
    'leaves each member of a cohort one copy, from offset %i to %i',
    async (firstOffset, correctedOffset) => {
      const otherSchedule = createScheduleRequests(await createMember({ cohortId }), lead);
      const templateId = await createTemplate([...WEEK, ...WEEK]);
      await applyToCohort(templateId, firstOffset);

      await applyToCohort(templateId, correctedOffset);

      for (const requests of [schedule, otherSchedule]) {
        expect(await listAllTitles(requests)).toEqual(['Legs', 'Core', 'Legs', 'Core']);
        expect(await requests.listTitles(correctedOffset)).toEqual([['Legs']]);
      }
    },
  );

  test('makes the cleared days unplanned and keeps their pause', async () => {
    const templateId = await createTemplate();
    await applyTemplate(templateId);
    await schedule.pauseDays(1, 1);

    await applyTemplate(templateId, 7);

    expect(await schedule.getDays(0, 1)).toMatchObject([
      { isPlanned: false, isPaused: false },
      { isPlanned: false, isPaused: true },
    ]);
  });

  test('removes the moved items of the cleared days', async () => {
    const templateId = await createTemplate();
    await applyTemplate(templateId);
    await schedule.moveItem(legs, 0, 20);

    await applyTemplate(templateId, 7);

    expect(await listAllTitles()).toEqual(['Legs', 'Core']);
  });

  test('keeps the past days of the earlier application', async () => {
    const templateId = await createTemplate();
    await insertProgramDay(context, {
      memberId: member.id,
      date: getDate(-1),
      contentIds: [legs.id],
      templateId,
    });

    await applyTemplate(templateId, 7);

    expect(await schedule.listTitles(-1)).toEqual([['Legs']]);
  });

  test.each([
    ['of another template', async () => applyTemplate(await createTemplate(), 7)],
    ['when isRepeat is true', (templateId) => applyTemplate(templateId, 7, { isRepeat: true })],
  ])('keeps the earlier days %s', async (_, applyAgain) => {
    const templateId = await createTemplate();
    await applyTemplate(templateId);

    await applyAgain(templateId);

    expect(await listAllTitles()).toEqual(['Legs', 'Core', 'Legs', 'Core']);
  });

  test('is previewed with the replaced day count and the cleared range', async () => {
    const templateId = await createTemplate();
    await applyTemplate(templateId);

    expect(await previewTemplate(templateId, 2)).toMatchObject([
      { replacedDayCount: 2, earlierRange: { from: TODAY, to: getDate(1) }, editedDays: [] },
    ]);
  });
});

describe('a substitution by staff', () => {
  let templateId;
  beforeEach(async () => {
    templateId = await createTemplate();
    await applyTemplate(templateId);
    await schedule.editDay(0, [pilates]);
  });

  async function listOverwrittenDays() {
    const [{ editedDays }] = await previewTemplate(templateId);
    return editedDays.map(({ date, version }) => ({ memberId: member.id, date, version }));
  }

  test.each([
    ['covered', 0, ['Legs']],
    ['cleared', 7, null],
  ])('is named in the preview when its day would be %s', async (_, startOffset, templateTitles) => {
    expect(await previewTemplate(templateId, startOffset)).toMatchObject([
      { member: { id: member.id }, editedDays: [{ date: TODAY, titles: ['Pilates'], templateTitles }] },
    ]);
  });

  test('is kept by default', async () => {
    const { body } = await applyToCohort(templateId);

    expect(body.keptDayCount).toBe(1);
    expect(await schedule.listTitles(0)).toEqual([['Pilates']]);
  });

  test('is overwritten when overwrittenDays names it', async () => {
    await applyTemplate(templateId, 0, { overwrittenDays: await listOverwrittenDays() });

    expect(await schedule.listTitles(0)).toEqual([['Legs']]);
  });

  test('is kept when it changed after the preview', async () => {
    const overwrittenDays = await listOverwrittenDays();
    await schedule.editDay(0, [pilates, core]);

    await applyTemplate(templateId, 0, { overwrittenDays });

    expect(await schedule.listTitles(0)).toEqual([['Pilates', 'Core']]);
  });

  test('includes the removal of a moved item', async () => {
    await schedule.moveItem(core, 2, 3);
    await schedule.editDay(3, []);

    await applyTemplate(templateId);

    expect(await listAllTitles()).toEqual(['Pilates']);
  });
});
