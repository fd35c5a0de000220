import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createPrescription, insertContentItem, insertProgramDay } from '../../dev/factories/training.js';
import { getBuiltInExercise } from '../../src/db/exerciseData.js';
import { addLocalDays } from '../../src/domain/dates.js';
import { START_TIME, TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';

const { context, createMember, createStaff } = await startTestServer();
const LUNGE_ID = getBuiltInExercise('reverseLunge').id;
const BRIDGE_ID = getBuiltInExercise('gluteBridge').id;
const workout = await insertContentItem(context, { exercises: [createPrescription('reverseLunge')] });

let coach, member;
beforeEach(async () => {
  coach = await createStaff('coach');
  member = await createMember({ coachId: coach.id });
});

const getCatalog = async () => (await coach.api.get(`/members/${member.id}/exercises`).expect(200)).body;
const getLunge = async () => (await getCatalog()).exercises.find(({ id }) => id === LUNGE_ID);
const listNotifications = async ({ api }) => (await api.get('/me/notifications').expect(200)).body.items;

test("a knee in the intake's note marks a scheduled lunge", async () => {
  member = await createMember({ coachId: coach.id, intake: { injuries: 'left knee aches on deep lunges' } });
  await insertProgramDay(context, {
    memberId: member.id,
    date: addLocalDays(TODAY, 3),
    contentIds: [workout.id],
  });

  expect(await getLunge()).toMatchObject({ isScheduled: true, performed: { openConflicts: ['knee'] } });
});

test('a pregnancy in the intake replaces an unsuited exercise', async () => {
  member = await createMember({ coachId: coach.id, intake: { lifeStage: 'pregnant' } });

  expect((await getCatalog()).exercises.find(({ id }) => id === BRIDGE_ID).performed.reason).toBe(
    'pregnancy',
  );
});

describe('training profile', () => {
  const saveProfile = (fields) =>
    member.api
      .put(`/members/${member.id}/training-profile`)
      .send({ equipment: ['dumbbells'], dumbbellsKg: [], kettlebellsKg: [], soreAreas: [], ...fields });

  test('stores sorted, distinct weights of the listed equipment only', async () => {
    await saveProfile({ dumbbellsKg: [10, 4, 4], kettlebellsKg: [12] });

    expect((await getCatalog()).profile).toMatchObject({ dumbbellsKg: [4, 10], kettlebellsKg: [] });
  });

  test('refuses a save that did not see the stored profile', async () => {
    await saveProfile({ soreAreas: ['knee'] });

    expect((await saveProfile({ soreAreas: [] })).body.code).toBe('edit_conflict');
  });

  test('a new sore area notifies the coach once', async () => {
    await saveProfile({ soreAreas: ['knee'] });
    await saveProfile({ soreAreas: ['knee'] }).expect(200);

    expect(await listNotifications(coach)).toMatchObject([{ target: { kind: 'member_exercises' } }]);
  });
});

describe('adjustment', () => {
  const saveAdjustment = (fields) =>
    coach.api
      .put(`/members/${member.id}/exercises/${LUNGE_ID}/adjustment`)
      .send({ substituteId: BRIDGE_ID, loadKg: null, cue: '', acceptedConflicts: [], ...fields });

  test('sets what the member performs', async () => {
    await saveAdjustment();

    expect((await getLunge()).performed).toMatchObject({ exerciseId: BRIDGE_ID, reason: 'coach' });
  });

  test('notifies the member once when the request is repeated', async () => {
    await saveAdjustment();
    await saveAdjustment().expect(204);

    expect(await listNotifications(member)).toHaveLength(1);
  });

  test('refuses a save that did not see the stored adjustment', async () => {
    await saveAdjustment();

    expect((await saveAdjustment({ cue: 'Slowly' })).body.code).toBe('edit_conflict');
  });

  test('is removed by a save of empty fields', async () => {
    await saveAdjustment();

    await saveAdjustment({ substituteId: null, version: (await getCatalog()).adjustments[0].version });

    expect((await getCatalog()).adjustments).toEqual([]);
  });
});

describe('pain report', () => {
  const reportId = randomUUID();
  const saveReport = (fields) =>
    member.api
      .put(`/members/${member.id}/pain-reports/${reportId}`)
      .send({
        date: TODAY,
        updatedAt: START_TIME,
        exerciseId: LUNGE_ID,
        area: 'knee',
        note: 'Sharp',
        isDeleted: false,
        ...fields,
      })
      .expect(200);
  const listPainNeeds = async () =>
    (await coach.api.get(`/members/${member.id}/overview`)).body.needs.filter(
      ({ reason }) => reason === 'pain_report',
    );

  test("is among the member's needs", async () => {
    await saveReport();

    expect(await listPainNeeds()).toMatchObject([{ exerciseName: 'Reverse lunge' }]);
  });

  test('notifies the coach once, without the exercise or the area', async () => {
    await saveReport();
    await saveReport();

    const notifications = await listNotifications(coach);

    expect(notifications).toHaveLength(1);
    expect(JSON.stringify(notifications)).not.toMatch(/lunge|knee|sharp/i);
  });

  test('stays resolved when it is sent again', async () => {
    await saveReport();
    await coach.api.put(`/members/${member.id}/pain-reports/${reportId}/resolution`).expect(204);

    await saveReport();

    expect(await listPainNeeds()).toEqual([]);
  });

  test('stays withdrawn when the earlier write arrives late', async () => {
    await saveReport({ isDeleted: true });

    await saveReport({ updatedAt: new Date(START_TIME.getTime() - 1000) });

    expect(await listPainNeeds()).toEqual([]);
  });
});

test('Today has the week of a program that the member joined midway', async () => {
  const lead = await createStaff('lead');
  const templateId = randomUUID();
  await lead.api
    .put(`/program-templates/${templateId}`)
    .send({ title: 'Strong', description: '', days: Array(56).fill([workout.id]) });
  await lead.api
    .post(`/members/${member.id}/template-applications`)
    .send({ templateId, startDate: addLocalDays(TODAY, -14), isRepeat: false, overwrittenDays: [] })
    .expect(200);

  const { body } = await member.api.get(`/members/${member.id}/today`).query({ date: TODAY });

  expect(body.day.program.programWeek).toEqual({ title: 'Strong', weekNumber: 3, weekCount: 8 });
});
