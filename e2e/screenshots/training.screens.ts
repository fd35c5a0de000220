import type { Page } from '@playwright/test';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { toLocalDate } from '../../src/utils/dates';
import { callApi, createAccount, expect, setOffline, signInAccount, test } from './fixtures';

const clickButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).first().click();

async function findContentId(search: string): Promise<string> {
  const { items } = await callApi(
    await signInAccount('rosa@example.com'),
    'GET',
    `/content-items?search=${search}`,
  );
  return items[0].id;
}

async function scrollTo(page: Page, text: string): Promise<void> {
  await page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('library', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/library');
  await expect(page.getByText('Pilates core')).toBeVisible();
  await capture(page, 'library');
  await clickButton(page, 'Filters');
  await page.getByRole('radio', { name: 'Up to 15 min' }).click();
  await capture(page, 'library-filters');
  await clickButton(page, 'Show results');
  await page.getByRole('searchbox').fill('zumba');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await capture(page, 'library-no-match');
  await setOffline(page, true);
  await page.getByRole('searchbox').fill('squat');
  await expect(page.getByRole('heading', { name: 'This needs a connection.' })).toBeVisible();
  await capture(page, 'library-offline');
});

test('library by equipment', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/library');
  await clickButton(page, 'Filters');
  await page.getByRole('checkbox', { name: 'Dumbbells' }).click();
  await capture(page, 'library-filters-equipment');
  await clickButton(page, 'Show results');
  await expect(page.getByText('Results')).toBeVisible();
  await expect(page.getByRole('button', { name: /Dumbbells/ })).toHaveCount(5);
  await capture(page, 'library-dumbbells');
});

test('workout player', async ({ openDemo, capture }) => {
  const page = await openDemo('ana', `/player/${await findContentId('lower+body')}`);
  await expect(page.getByText(/kg × 10/).first()).toBeVisible();
  await capture(page, 'player');
  await clickButton(page, 'Play');
  await page.getByLabel('Goblet squat set 1 load').fill('20');
  await page.getByRole('checkbox', { name: 'Goblet squat set 1 done' }).click();
  await page.getByLabel('Goblet squat set 3 reps').fill('0');
  await capture(page, 'player-rest');
  await page.getByLabel('Goblet squat set 3 reps').fill('8');
  await page.reload();
  await expect(page.getByText('Picking up where you left off.')).toBeVisible();
  await setOffline(page, true);
  await capture(page, 'player-resumed-offline');
  await setOffline(page, false);
  await clickButton(page, 'Complete');
  await page.getByRole('radio', { name: '7 out of 10' }).click();
  await page.getByRole('switch').last().click();
  await capture(page, 'player-effort');
  await clickButton(page, 'Save workout');
  await expect(page.getByText('Workout complete')).toBeVisible();
  await capture(page, 'player-summary');
  await clickButton(page, 'Edit log');
  await page.getByLabel('Goblet squat set 2 load').fill('600');
  await capture(page, 'log-editor');
  await page.getByLabel('Goblet squat set 2 load').fill('1.25');
  for (const setNumber of [3, 2, 1]) await clickButton(page, `Remove Goblet squat set ${setNumber}`);
  await capture(page, 'log-editor-no-sets');
  await scrollTo(page, 'Time (optional)');
  await capture(page, 'log-editor-effort');
});

test('a workout across midnight', async ({ openDemo, capture }) => {
  const page = await openDemo('priya', `/player/${await findContentId('upper+body')}`, {
    preparePage: (newPage) => newPage.clock.install({ time: new Date(`${toLocalDate()}T23:40`) }),
  });
  await page.getByRole('checkbox').first().click();
  await page.clock.fastForward('23:00');
  await expect(page.getByText('Counts for yesterday.')).toBeVisible();
  await page.getByRole('checkbox').nth(1).click();
  await page.goto('/');
  await expect(page.getByText("Your last session isn't saved.")).toBeVisible();
  await capture(page, 'today-unsaved-session');
  await clickButton(page, 'Continue');
  await capture(page, 'player-yesterday');
  await clickButton(page, 'Complete');
  await page.getByRole('radio', { name: '7 out of 10' }).click();
  await clickButton(page, 'Save workout');
  await expect(page.getByText('Workout complete')).toBeVisible();
  await capture(page, 'player-summary-yesterday');
});

test('mindfulness player', async ({ openDemo, capture }) => {
  const page = await openDemo('sana', `/player/${await findContentId('wind-down')}`);
  await expect(page.getByRole('button', { name: 'Play' })).toBeVisible();
  await capture(page, 'breathwork-video');
  await page.getByRole('tab', { name: 'Pacer' }).click();
  await clickButton(page, 'Start');
  await capture(page, 'breathwork-pacer');
  await clickButton(page, 'Complete');
  await expect(page.getByText('Session complete')).toBeVisible();
  await capture(page, 'breathwork-summary');
});

test("a member's weekly schedule", async ({ openDemo, capture }) => {
  const page = await openDemo('priya', '/week');
  await expect(page.getByText('Pilates core')).toBeVisible();
  await capture(page, 'week');
  await clickButton(page, /^Move Pilates core/);
  await capture(page, 'week-move');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Rest day/ })
    .click();
  await expect(page.getByText(/Moved from/)).toBeVisible();
  await clickButton(page, 'Pause some days');
  await clickButton(page, 'Increase days');
  await capture(page, 'week-pause');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Pause / })
    .click();
  await expect(page.getByText('Paused · unwell').first()).toBeVisible();
  await capture(page, 'week-paused');
});

test('progress', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/progress');
  await expect(page.getByText('a week')).toBeVisible();
  await capture(page, 'progress');
  await scrollTo(page, 'Workout history');
  await capture(page, 'progress-history');
  await clickButton(page, /workout streak/);
  await expect(page.getByText('best streak')).toBeVisible();
  await capture(page, 'streak');
  await clickButton(page, 'Back');
  await clickButton(page, /new record/);
  await capture(page, 'records');
  await clickButton(page, 'Back');
  await page.getByRole('button', { name: 'See all', exact: true }).last().click();
  await capture(page, 'history');
  await page
    .getByRole('button', { name: /strength.*record/ })
    .last()
    .click();
  await capture(page, 'history-entry');
});

/** Merges `fieldsByDaysAgo` into the days that `urlPattern` returns. */
function overrideDays(page: Page, urlPattern: RegExp, fieldsByDaysAgo: Record<number, object>) {
  return page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    const days = (await response.json()).map((day: { date: string }) => ({
      ...day,
      ...fieldsByDaysAgo[differenceInCalendarDays(new Date(), parseISO(day.date))],
    }));
    await route.fulfill({ response, json: days });
  });
}

test('history after a lapse and other workouts', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/progress');
  const pausedDay = { status: 'paused', isTrained: false };
  const trainedDay = { status: 'missed', isTrained: true };
  await overrideDays(page, /workout-days\?/, { 2: trainedDay, 5: pausedDay, 6: pausedDay, 7: pausedDay });
  await clickButton(page, /workout streak/);
  await expect(page.getByLabel(/Trained, planned workout not done/)).toBeVisible();
  await capture(page, 'streak-after-lapse');
  const lapsedDay = { isWithoutAccess: true };
  await overrideDays(page, /schedule\?/, { 5: lapsedDay, 6: lapsedDay, 7: lapsedDay });
  await page.goto('/week');
  await clickButton(page, 'Previous week');
  await expect(page.getByText('Paused · no membership').first()).toBeVisible();
  await capture(page, 'week-after-lapse');
});

test('a new member and a lapsed member', async ({ openDemo, capture }) => {
  const page = await openDemo(await createAccount({ status: 'onboarding' }), '/progress');
  await expect(page.getByText(/The trend appears/)).toBeVisible();
  await capture(page, 'progress-empty');
  await page.goto('/week');
  await expect(page.getByText('The Library is open')).toBeVisible();
  await capture(page, 'week-empty');
  const lapsedPage = await openDemo('lena', '/progress');
  await expect(lapsedPage.getByText('workout streak')).toBeVisible();
  await capture(lapsedPage, 'progress-lapsed');
});

test('content manager', async ({ openDemo, capture }) => {
  const page = await openDemo('rosa', '/content');
  await expect(page.getByText('Pilates core')).toBeVisible();
  await capture(page, 'content-library');
  await clickButton(page, /Lower body strength/);
  await expect(page.getByLabel('Title')).toBeVisible();
  await capture(page, 'content-editor');
  await scrollTo(page, 'Exercises');
  await capture(page, 'content-editor-exercises');
  await clickButton(page, /Goblet squat/);
  await capture(page, 'content-exercise');
  await page.goto('/content-editor');
  await page.getByRole('radio', { name: 'Breathwork' }).click();
  await clickButton(page, 'Publish');
  await capture(page, 'content-new-invalid');
  await scrollTo(page, 'Hold empty');
  await capture(page, 'content-new-pacer');
});

test('program templates', async ({ openDemo, capture }) => {
  const page = await openDemo('rosa', '/content/programs');
  await expect(page.getByText('Foundations')).toBeVisible();
  await capture(page, 'templates');
  await clickButton(page, 'Apply Foundations');
  await capture(page, 'template-members');
  await page.getByRole('tab', { name: 'A cohort' }).click();
  await capture(page, 'template-cohorts');
  await clickButton(page, /cohort.*Nora/);
  await capture(page, 'template-apply');
  await clickButton(page, 'Close');
  await clickButton(page, 'Edit Strong and steady');
  await expect(page.getByText('Week 1 · Day 1')).toBeVisible();
  await capture(page, 'template-editor');
});

test("a member's program", async ({ openDemo, capture }) => {
  const { id: memberId } = await signInAccount('maya@example.com');
  const page = await openDemo('dana', `/members/${memberId}?tab=plan`);
  await expect(page.getByText('Pilates core')).toBeVisible();
  await scrollTo(page, 'Upper body strength');
  await capture(page, 'program-card');
  await clickButton(page, 'Apply a program');
  await capture(page, 'program-templates');
  await clickButton(page, 'Close');
  await clickButton(page, 'Edit days');
  await clickButton(page, 'Add, Today');
  await capture(page, 'program-picker');
  await clickButton(page, /Morning mobility/);
  await expect(page.getByRole('button', { name: 'Save and notify Maya' })).toBeVisible();
  await capture(page, 'program-editor');
});

test('content edit conflict', async ({ openDemo, capture }) => {
  const path = `/content-items/${await findContentId('kettlebell+power')}`;
  const page = await openDemo('rosa', '/content');
  await clickButton(page, /Kettlebell power/);
  await page.getByLabel('Title').fill('Kettlebell basics');
  const admin = await signInAccount('avery@example.com');
  const item = await callApi(admin, 'GET', path);
  await callApi(admin, 'PUT', path, { ...item, durationMin: 40, exercises: item.exercises.slice(1) });
  await clickButton(page, 'Save changes');
  await expect(page.getByText(/Length: 40 min/)).toBeVisible();
  await capture(page, 'content-editor-conflict');
});
