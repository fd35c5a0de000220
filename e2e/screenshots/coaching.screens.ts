import type { Locator, Page } from '@playwright/test';

import { API_URL } from '../support/environment';
import { createAccount, expect, setOffline, signInAccount, test } from './fixtures';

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

test('members who are waitlisted, without an intake or lapsed', async ({ openDemo, capture }) => {
  const waitlistedMember = await createAccount({
    displayName: 'Wren Ellis',
    status: 'onboarding',
    cohortId: null,
  });
  const page = await openDemo('rosa', `/members/${waitlistedMember.id}`);
  await expect(page.getByText(/on the waitlist/)).toBeVisible();
  await capture(page, 'member-waitlisted');

  const newMember = await createAccount({ displayName: 'Nina Park', status: 'onboarding', intake: null });
  await page.goto(`/members/${newMember.id}`);
  await expect(page.getByText('No intake yet')).toBeVisible();
  await capture(page, 'member-no-intake');

  await page.goto(`/members/${(await signInAccount('lena@example.com')).id}?tab=plan`);
  await expect(page.getByText('Her plan is on hold')).toBeVisible();
  await capture(page, 'member-lapsed');
});

test('loading, error and offline', async ({ openDemo, capture }) => {
  const rosterUrl = `${API_URL}/roster`;
  const page = await openDemo('dana', '/', { prepare: (newPage) => newPage.route(rosterUrl, () => {}) });
  await expect(page.getByRole('tab', { name: 'Roster' })).toBeVisible();
  await capture(page, 'roster-loading');

  await page.route(rosterUrl, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture(page, 'roster-error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByRole('button', { name: /^Priya Nair/ }).click();
  await expect(page.getByText('Weight trend')).toBeVisible();
  await setOffline(page, true);
  await page.getByRole('tab', { name: 'Logs' }).click();
  await expect(page.getByRole('button', { name: 'Retry' }).first()).toBeVisible();
  await capture(page, 'member-offline');
});

test('a meal plan that is ending', async ({ openDemo, capture }) => {
  const prepare = (page: Page) =>
    page.route('**/meal-plan*', async (route) => {
      const response = await route.fetch();
      const week = await response.json();
      for (const day of week.days.slice(2)) Object.assign(day, { meals: [], misses: [] });
      await route.fulfill({ response, json: week });
    });
  const maya = await signInAccount('maya@example.com');
  const page = await openDemo('dana', `/members/${maya.id}?tab=plan`, { prepare });
  await expect(page.getByRole('button', { name: /^Draft 7 days from/ })).toBeVisible();
  await scrollToTop(page.getByRole('heading', { name: 'Meal plan' }));
  await capture(page, 'member-plan-ending');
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
