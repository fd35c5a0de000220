import type { Page } from '@playwright/test';

import { API_URL } from '../support/environment';
import { expect, signInAccount, test } from './fixtures';

const closeSheet = (page: Page) => page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

test('the Manage tab', async ({ openDemo, capture }) => {
  const page = await openDemo('avery', '/manage/program');
  await expect(page.getByText('Upcoming cohorts')).toBeVisible();
  await capture(page, 'program');

  await page.getByRole('tab', { name: 'Members' }).click();
  await expect(page.getByText('Paige Turner')).toBeVisible();
  await capture(page, 'members');

  await page.getByRole('tab', { name: 'Team' }).click();
  await expect(page.getByText('Rosa Marquez')).toBeVisible();
  await capture(page, 'team');

  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  await capture(page, 'invite');
  await closeSheet(page);

  await page.getByRole('button', { name: 'Imani Brooks' }).click();
  await expect(page.getByText('Chloe Martin')).toBeVisible();
  await capture(page, 'team-member');

  await page.getByRole('button', { name: 'Hand over her work' }).click();
  await capture(page, 'handover');
});

test('an empty program with a waitlist', async ({ openDemo, capture }) => {
  const checklist = {
    hasCoach: true,
    hasRecipes: true,
    hasContent: false,
    hasCohort: false,
    hasWeeklySession: false,
    hasForumTopic: false,
  };
  const waitlist = [
    { id: '1', displayName: 'Nora Lindqvist', status: 'onboarding', intakeSubmittedAt: new Date() },
  ];
  const page = await openDemo('avery', '/manage/program', {
    prepare: (newPage) =>
      newPage.route(`${API_URL}/program`, async (route) =>
        route.fulfill({
          response: await route.fetch(),
          json: { checklist, waitlist, upcomingCohorts: [], hostlessSessions: [] },
        }),
      ),
  });
  await expect(page.getByText('Set up your program')).toBeVisible();
  await capture(page, 'checklist');
});

test("a member's membership", async ({ openDemo, capture }) => {
  const page = await openDemo('avery', `/members/${(await signInAccount('tess@example.com')).id}/membership`);
  await expect(page.getByText('Complimentary access', { exact: true }).first()).toBeVisible();
  await capture(page, 'membership');

  await page.getByRole('button', { name: 'Change the last day' }).click();
  await capture(page, 'complimentary-access');
});

test('the change history', async ({ openDemo, capture }) => {
  const page = await openDemo('avery', '/change-history');
  await expect(page.getByText('Rosa Marquez').first()).toBeVisible();
  await capture(page, 'change-history');
});

test('the only admin', async ({ openDemo, capture }) => {
  const page = await openDemo('avery', `/team/${(await signInAccount('avery@example.com')).id}`);
  await expect(page.getByText(/The only admin/)).toBeVisible();
  await capture(page, 'only-admin');
});

test('joining the team', async ({ openDemo, capture }) => {
  const page = await openDemo(null);
  await page.getByRole('button', { name: 'Join the team' }).waitFor();
  await capture(page, 'welcome');
  await page.getByRole('button', { name: 'Join the team' }).click();
  await capture(page, 'join-team');
});
