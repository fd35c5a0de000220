import type { Page } from '@playwright/test';

import { pressButton } from '../support/joining';
import { createWorkout, scheduleToday } from '../support/training';
import { createAccount, expect, signInAccount, test } from './fixtures';

const scrollTo = (page: Page, text: string) =>
  page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));

test('exercise catalog', async ({ openDemo, capture }) => {
  const page = await openDemo('rosa', '/content');
  await expect(page.getByText('Exercise catalog')).toBeVisible();
  await capture(page, 'content-library');
  await pressButton(page, /Exercise catalog/);
  await expect(page.getByText('Assisted pull-up')).toBeVisible();
  await capture(page, 'catalog');
  await page.getByLabel('Search exercises').fill('goblet');
  await pressButton(page, /Goblet squat/);
  await capture(page, 'editor');
  await scrollTo(page, 'Equipment it needs');
  await capture(page, 'editor-tags');
  await scrollTo(page, 'Harder options');
  await capture(page, 'editor-options');
  await page.goto('/exercise-editor');
  await pressButton(page, 'Add to the catalog');
  await capture(page, 'editor-invalid');
});

test('exercise picker', async ({ openDemo, capture }) => {
  const page = await openDemo('rosa', '/content-editor');
  await pressButton(page, 'Add exercise');
  await page.getByLabel('Search by name or equipment').fill('lunge');
  await capture(page, 'picker');
});

test('workout entry form', async ({ openDemo, capture }) => {
  const page = await openDemo('rosa', '/content-editor');
  await pressButton(page, 'Add exercise');
  await pressButton(page, /^Bent-over row/);
  await expect(page.getByRole('button', { name: 'Add to workout' })).toBeInViewport();
  await capture(page, 'entry');
});

test("a member's exercises", async ({ openDemo, capture }) => {
  const { id } = await signInAccount('maya@example.com');
  const page = await openDemo('dana', `/members/${id}/program`);
  await expect(page.getByText(/worth a look/).first()).toBeVisible();
  await capture(page, 'program-conflicts');
  await pressButton(page, /Her exercises/);
  await capture(page, 'member-exercises');
  await pressButton(page, /^Goblet squat/);
  await capture(page, 'adjustment');
});

test('pain report and pregnancy', async ({ openDemo, capture }) => {
  const page = await openDemo('dana');
  await expect(page.getByText('Romanian deadlift hurts')).toBeVisible();
  await capture(page, 'roster-pain');
  await page.goto(`/members/${(await signInAccount('priya@example.com')).id}/exercises`);
  await expect(page.getByText('She says this hurts')).toBeVisible();
  await capture(page, 'pain-report');

  const lead = await signInAccount('rosa@example.com');
  const member = await createAccount({ intake: { lifeStage: 'pregnant' } });
  await scheduleToday(
    lead,
    member,
    await createWorkout(lead, 'Core', [{ name: 'The hundred' }, { name: 'Floor press' }]),
  );
  const leadPage = await openDemo(lead, `/members/${member.id}/exercises`);
  await expect(leadPage.getByText('Replaced for pregnancy')).toBeVisible();
  await capture(leadPage, 'pregnancy');
});

test('training setup and history', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/settings/training');
  await expect(page.getByText('Equipment you can use')).toBeVisible();
  await capture(page, 'setup');
  await page.goto(`/members/${(await signInAccount('maya@example.com')).id}/records`);
  await expect(page.getByText('Goblet squat')).toBeVisible();
  await capture(page, 'records');
  await pressButton(page, /^Goblet squat/);
  await expect(page.getByText('Heaviest set')).toBeVisible();
  await capture(page, 'history');
});
