import type { Page } from '@playwright/test';

import { API_URL } from '../support/environment';
import { createAccount, expect, scrollToTop, setOffline, signInAccount, test } from './fixtures';

test('roster', async ({ openDemo, capture }) => {
  const page = await openDemo('dana');
  await expect(page.getByRole('heading', { name: 'Needs you' })).toBeVisible();
  await capture(page, 'roster');
  await scrollToTop(page.getByRole('heading', { name: 'Needs you' }));
  await capture(page, 'roster-rows');
  await page.getByRole('searchbox').fill('zz');
  await expect(page.getByText('No one matches')).toBeVisible();
  await capture(page, 'roster-no-match');

  const newCoachPage = await openDemo(await createAccount({ role: 'coach' }));
  await expect(newCoachPage.getByText('No members yet')).toBeVisible();
  await capture(newCoachPage, 'roster-empty');
});

test("a lead's roster by coach", async ({ openDemo, capture }) => {
  const page = await openDemo('rosa', '/roster');
  await page.getByRole('tab', { name: 'Mine' }).click();
  await capture(page, 'roster-of-lead');
  await page.getByRole('tab', { name: 'Team' }).click();
  await expect(page.getByText('Imani Brooks')).toBeVisible();
  await capture(page, 'roster-team');

  await page.getByLabel('Search all members').fill('an');
  await expect(page.getByText(/^Ana Lima/)).toBeVisible();
  await capture(page, 'roster-team-search');

  await page.getByRole('button', { name: 'Clear search' }).click();
  await expect(page.getByLabel('Search all members')).toHaveValue('');
  await page.getByText('Imani Brooks').click();
  await expect(page.getByText("Imani's members")).toBeVisible();
  await capture(page, 'roster-of-coach');

  await page.goBack();
  await page.getByText('Noor Rahman').click();
  await expect(page.getByText("Noor's members")).toBeVisible();
  await capture(page, 'roster-of-large-coach');
});

test('member detail', async ({ openDemo, capture }) => {
  const maya = await signInAccount('maya@example.com');
  const page = await openDemo('dana', `/members/${maya.id}`);
  await expect(page.getByRole('button', { name: 'All notes' })).toBeVisible();
  await capture(page, 'member-overview');
  await scrollToTop(page.getByRole('heading', { name: 'Staff notes' }));
  await capture(page, 'member-overview-notes');

  await page.getByRole('tab', { name: 'Plan' }).click();
  await expect(page.getByRole('button', { name: 'Show all 7 days' }).first()).toBeVisible();
  await capture(page, 'member-plan');

  await page.getByRole('tab', { name: 'Logs' }).click();
  await expect(page.getByText(/^[\d,]+ kcal a day$/)).toBeVisible();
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

test('member who needs attention', async ({ openDemo, capture }) => {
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
  await expect(page.getByText('Her plan is locked')).toBeVisible();
  await capture(page, 'member-lapsed');
});

test('loading, error and offline', async ({ openDemo, capture }) => {
  const rosterUrl = `${API_URL}/roster`;
  const page = await openDemo('dana', '/', { preparePage: (newPage) => newPage.route(rosterUrl, () => {}) });
  await expect(page.getByRole('tab', { name: 'Roster' })).toBeVisible();
  await capture(page, 'roster-loading', { isLoading: true });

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

test('a target that changed this week', async ({ openDemo, capture }) => {
  const maya = await signInAccount('maya@example.com');
  const preparePage = (page: Page) =>
    page.route('**/days?*', async (route) => {
      const response = await route.fetch();
      const days = await response.json();
      for (const day of days.slice(4)) day.target.kcal += 400;
      await route.fulfill({ response, json: days });
    });
  const page = await openDemo('dana', `/members/${maya.id}?tab=logs`, { preparePage });
  await expect(page.getByText(/^[\d,]+ kcal a day$/)).toBeVisible();
  await capture(page, 'member-logs-target-change');
});
