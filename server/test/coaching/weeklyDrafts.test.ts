import { describe, expect, test } from 'vitest';
import { queueWeeklyDraftsJob } from '../../src/services/coaching/weeklyPlanDrafting.js';
import { announceWeeklyDraftsJob } from '../../src/services/coaching/weeklyPlanNotices.js';
import { TOMORROW } from '../nutrition/fixtures.js';
import { startTestServer } from '../support/testServer.js';
import { createBalancedRecipes, createPlanningMember } from './weeklyPlanFixtures.js';

const server = await startTestServer();
const { context, clock, runJobs, createStaff, listNotificationTitles } = server;
await createBalancedRecipes(server);

async function runScheduledJob(job, instant: string) {
  clock.setTime(new Date(instant));
  await job.run(context);
  await runJobs();
}

const getFirstMeal = async ({ getWeek }) => (await getWeek(TOMORROW)).days[0].meals[0];

describe('the schedule', () => {
  test("drafts at night in the member's time zone", async () => {
    const tokyo = await createPlanningMember(server, { timezone: 'Asia/Tokyo' });
    const london = await createPlanningMember(server, { timezone: 'Europe/London' });

    await runScheduledJob(queueWeeklyDraftsJob, '2027-01-11T18:10:00Z');

    expect(await tokyo.getPlan()).toMatchObject({ status: 'ready', meals: { from: '2027-01-13' } });
    expect((await london.getPlan()).blockers).toEqual([{ reason: 'not_drafted' }]);
  });

  test('drafts 3 days before the shopping day', async () => {
    const fixture = await createPlanningMember(server, { timezone: 'Africa/Lagos' });
    const { member, path, runDraftJob, getPlan, publishPlan } = fixture;
    await runDraftJob();
    await publishPlan(await getPlan());
    await member.api.patch(`${path}/cooking-preferences`).send({ shoppingWeekday: 6 }).expect(200);

    await runScheduledJob(queueWeeklyDraftsJob, '2027-01-12T02:10:00Z');
    expect(await getPlan()).toBeUndefined();
    await runScheduledJob(queueWeeklyDraftsJob, '2027-01-13T02:10:00Z');

    expect(await getPlan()).toMatchObject({
      status: 'ready',
      meals: { from: '2027-01-19', shoppingDate: '2027-01-16' },
    });
  });
});

describe('the job', () => {
  test('publishes nothing', async () => {
    const { member, runDraftJob, getDay } = await createPlanningMember(server);

    await runDraftJob();

    expect((await getDay(TOMORROW)).meals).toEqual([]);
    expect(await listNotificationTitles(member)).toEqual([]);
  });

  test('keeps a fresh draft', async () => {
    const { runDraftJob, getDraftVersion } = await createPlanningMember(server);
    await runDraftJob();
    const version = await getDraftVersion();

    await runDraftJob();

    expect(await getDraftVersion()).toBe(version);
  });

  test('replaces a stale draft', async () => {
    const { runDraftJob, updateIntake, getPlan } = await createPlanningMember(server);
    await runDraftJob();
    await updateIntake({ exclusions: ['dairy'] });

    await runDraftJob();

    expect((await getPlan()).status).toBe('ready');
  });

  test('keeps a stale draft that staff edited', async () => {
    const fixture = await createPlanningMember(server);
    await fixture.runDraftJob();
    const meal = await getFirstMeal(fixture);
    await fixture.draftMeal({ id: meal.recipeId }, { ...meal, servings: 4 });
    await fixture.updateIntake({ exclusions: ['dairy'] });

    await fixture.runDraftJob();

    expect(await getFirstMeal(fixture)).toMatchObject({ recipeId: meal.recipeId, servings: 4 });
  });

  test('keeps a draft that staff started', async () => {
    const { coach, path, runDraftJob, getDraftVersion } = await createPlanningMember(server);
    await coach.api.post(`${path}/meal-plan/draft`).send({ from: TOMORROW }).expect(200);
    const version = await getDraftVersion();

    await runDraftJob();

    expect(await getDraftVersion()).toBe(version);
  });
});

describe('after staff discard the draft', () => {
  async function createDiscardedDraft() {
    const fixture = await createPlanningMember(server);
    await fixture.runDraftJob();
    const version = await fixture.getDraftVersion();
    await fixture.coach.api.delete(`${fixture.path}/meal-plan/draft`).query({ version }).expect(204);
    const requestDraft = async (staff) =>
      (await staff.api.post('/weekly-plans/drafts').send({ memberIds: [fixture.member.id] })).body
        .draftedMemberIds;
    return { ...fixture, requestDraft };
  }

  test('the job leaves the week empty', async () => {
    const { runDraftJob, getDraftVersion } = await createDiscardedDraft();

    await runDraftJob();

    expect(await getDraftVersion()).toBeUndefined();
  });

  test('the coach can request a new draft', async () => {
    const { coach, member, requestDraft } = await createDiscardedDraft();

    expect(await requestDraft(coach)).toEqual([member.id]);
  });

  test('another coach cannot request one', async () => {
    const { requestDraft } = await createDiscardedDraft();

    expect(await requestDraft(await createStaff('coach'))).toEqual([]);
  });
});

describe('the notification', () => {
  const TITLE = "Next week's plans are drafted";

  test('reaches the coach once, from the next morning', async () => {
    const { coach, runDraftJob } = await createPlanningMember(server);
    await runDraftJob();

    await runScheduledJob(announceWeeklyDraftsJob, '2027-01-12T07:00:00Z');
    expect(await listNotificationTitles(coach)).toEqual([]);
    for (const instant of ['2027-01-12T08:00:00Z', '2027-01-12T09:00:00Z', '2027-01-13T08:00:00Z']) {
      await runScheduledJob(announceWeeklyDraftsJob, instant);
    }

    expect(await listNotificationTitles(coach)).toEqual([TITLE]);
  });

  test('goes to the covering coach during an absence', async () => {
    const { coach, runDraftJob, startCover } = await createPlanningMember(server);
    const cover = await startCover();
    await runDraftJob();

    await runScheduledJob(announceWeeklyDraftsJob, '2027-01-12T08:00:00Z');

    expect([await listNotificationTitles(coach), await listNotificationTitles(cover)]).toEqual([[], [TITLE]]);
  });
});
