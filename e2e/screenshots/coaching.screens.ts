import type { Locator } from '@playwright/test';

import { createAccount, expect, signInAccount, test } from './fixtures';

const scrollToTop = (locator: Locator) =>
  locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));

test('roster', async ({ openDemo, capture }) => {
  const page = await openDemo('dana');
  await expect(page.getByRole('heading', { name: 'Needs you' })).toBeVisible();
  await capture(page, 'roster');
  await scrollToTop(page.getByRole('heading', { name: 'Needs you' }));
  await capture(page, 'roster-rows');
  await page.getByRole('searchbox').fill('zz');
  await expect(page.getByText('Nobody matches')).toBeVisible();
  await capture(page, 'roster-no-match');

  const leadPage = await openDemo('rosa');
  await leadPage.getByRole('radio', { name: /^Check-ins/ }).click();
  await capture(leadPage, 'roster-lead');

  const newCoachPage = await openDemo(await createAccount({ role: 'coach' }));
  await expect(newCoachPage.getByText('No members yet')).toBeVisible();
  await capture(newCoachPage, 'roster-empty');
});

test('member detail', async ({ openDemo, capture }) => {
  const maya = await signInAccount('maya@example.com');
  const page = await openDemo('dana', `/members/${maya.id}`);
  await expect(page.getByRole('button', { name: 'All notes' })).toBeVisible();
  await capture(page, 'member-overview');
  await scrollToTop(page.getByRole('heading', { name: 'Staff notes' }));
  await capture(page, 'member-overview-notes');
  await scrollToTop(page.getByRole('heading', { name: 'Intake' }));
  await capture(page, 'member-overview-intake');

  await page.getByRole('tab', { name: 'Plan' }).click();
  await expect(page.getByRole('button', { name: 'Show all 7 days' }).first()).toBeVisible();
  await capture(page, 'member-plan');

  await page.getByRole('tab', { name: 'Logs' }).click();
  await expect(page.getByText(/kcal a day on average/)).toBeVisible();
  await capture(page, 'member-logs');
  await scrollToTop(page.getByRole('heading', { name: /^Habits/ }));
  await capture(page, 'member-logs-habits');

  await page.getByRole('tab', { name: /^Photos/ }).click();
  await capture(page, 'member-photos');

  await page.getByRole('tab', { name: 'Overview' }).click();
  await page.getByRole('button', { name: 'All notes' }).click();
  await capture(page, 'staff-notes');
  await page.getByRole('button', { name: 'Add note' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Travelling for work next week.');
  await capture(page, 'staff-note-sheet');
});

test('member with needs', async ({ openDemo, capture }) => {
  const priya = await signInAccount('priya@example.com');
  const page = await openDemo('dana', `/members/${priya.id}`);
  await expect(page.getByText('Check-in to answer').last()).toBeVisible();
  await capture(page, 'member-needs');

  const otherCoachPage = await openDemo('imani', `/members/${priya.id}`);
  await expect(otherCoachPage.getByText("She isn't on your roster")).toBeVisible();
  await capture(otherCoachPage, 'member-unavailable');
});

test('first plan', async ({ openDemo, capture }) => {
  const tess = await signInAccount('tess@example.com');
  const page = await openDemo('dana', `/members/${tess.id}?tab=plan`);
  await expect(page.getByText('Her first plan')).toBeVisible();
  await capture(page, 'first-plan');
  await page.getByRole('button', { name: 'Suggest' }).click();
  await expect(page.getByText(/No deficit/)).toBeVisible();
  await capture(page, 'first-plan-suggestion');
  await page.getByRole('textbox', { name: 'Calories' }).fill('900');
  await page.getByRole('button', { name: 'Save targets' }).click();
  await capture(page, 'first-plan-invalid');
});

test("the coach's check-in", async ({ openDemo, capture }) => {
  const page = await openDemo('dana');
  await page.getByRole('radio', { name: /^Check-ins/ }).click();
  await page.getByRole('button', { name: /^Sana Khan/ }).click();
  await expect(page.getByRole('heading', { name: 'Adjustment' })).toBeVisible();
  await capture(page, 'check-in-review');
  await scrollToTop(page.getByRole('heading', { name: 'Adjustment' }));
  await capture(page, 'check-in-review-adjustment');
  await page.getByRole('button', { name: 'Draft meals' }).click();
  await scrollToTop(page.getByRole('heading', { name: /^Meals · / }));
  await capture(page, 'check-in-review-meals');
});

test("the member's check-in", async ({ openDemo, capture }) => {
  const page = await openDemo('maya');
  await expect(page.getByText('Your weekly check-in')).toBeVisible();
  await capture(page, 'check-in-prompt');
  await page.getByText('Your weekly check-in').click();
  await page.getByRole('radio', { name: /^Energy 4/ }).click();
  await capture(page, 'check-in');
  await scrollToTop(page.getByRole('heading', { name: /log fully/ }));
  await capture(page, 'check-in-days');

  const waitingPage = await openDemo('priya', '/check-in');
  await expect(waitingPage.getByText("You're up to date")).toBeVisible();
  await capture(waitingPage, 'check-in-not-due');
  await waitingPage.getByRole('button', { name: 'See past check-ins' }).click();
  await expect(waitingPage.getByText('Waiting')).toBeVisible();
  await capture(waitingPage, 'check-in-history');
  await waitingPage.getByText('Waiting').click();
  await capture(waitingPage, 'check-in-sent');

  const repliedPage = await openDemo('ana');
  await repliedPage.getByText('Your coach replied').click();
  await expect(repliedPage.getByText('New meals')).toBeVisible();
  await capture(repliedPage, 'check-in-reply');
});
