import type { Page } from '@playwright/test';

import { API_URL } from '../support/environment';
import { createAccount, expect, test } from './fixtures';

/** Makes the demo team span several pages, and gives each staff user suspended members. */
async function enlargeTeam(page: Page) {
  await page.route(
    (url) => url.href.startsWith(`${API_URL}/team`),
    async (route) => {
      const url = new URL(route.request().url());
      url.searchParams.set('limit', '4');
      const response = await route.fetch({ url: url.href });
      await route.fulfill({ response, json: { ...(await response.json()), suspendedCount: 2 } });
    },
  );
}

test('a large team', async ({ openDemo, capture }) => {
  const page = await openDemo('avery', '/manage/team', { preparePage: enlargeTeam });
  await expect(page.getByRole('button', { name: 'Show more' })).toBeVisible();
  await capture(page, 'large-team');

  await page.getByRole('searchbox').fill('zzz');
  await expect(page.getByText('No one matches')).toBeVisible();
  await capture(page, 'large-team-no-match');

  await page.getByRole('searchbox').fill('dana');
  await page.getByRole('button', { name: /Dana Reyes/ }).click();
  await expect(page.getByText('paused or on hold')).toBeVisible();
  await capture(page, 'team-member-suspended');

  await page.getByRole('button', { name: 'Hand over her work' }).click();
  await expect(page.getByRole('radio').first()).toBeVisible();
  await capture(page, 'large-team-handover');
});

const FIRST_NAMES = ['Amara', 'Bianca', 'Chloe', 'Farah', 'Hana', 'Lucia', 'Marta', 'Tess'];
const LAST_NAMES = ['Adeyemi', 'Fitzgerald-Montgomery', 'Okafor', 'Silva'];

test('more than one page of coaches', async ({ openDemo, capture }) => {
  for (const firstName of FIRST_NAMES) {
    for (const lastName of LAST_NAMES) {
      const coach = await createAccount({ role: 'coach', displayName: `${firstName} ${lastName}` });
      await createAccount({ coachId: coach.id });
    }
  }
  const page = await openDemo('rosa', '/roster');
  await page.getByRole('tab', { name: 'Team' }).click();
  await page.getByText('Amara Adeyemi').hover();
  await capture(page, 'roster-coaches');

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Tess Silva')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await capture(page, 'roster-coaches-second-page');

  await page.getByText('Tess Silva').click();
  await expect(page.getByText("Tess's members")).toBeVisible();
});

test('a member without a coach', async ({ openDemo, capture }) => {
  const member = await createAccount({
    status: 'onboarding',
    cohortId: null,
    displayName: 'Nadia Haddad',
    email: 'nadia.haddad@example.com',
  });
  const page = await openDemo('avery', `/members/${member.id}`);
  await expect(page.getByText('She has no coach yet')).toBeVisible();
  await capture(page, 'overview-without-coach');

  await page.getByText('She has no coach yet').click();
  await expect(page.getByText('None yet')).toBeVisible();
  await capture(page, 'membership-without-coach');

  await page.getByRole('button', { name: /^Coach/ }).click();
  await page.getByRole('radio').first().click();
  await expect(page.getByRole('button', { name: 'Assign coach' })).toBeInViewport();
  await capture(page, 'choose-first-coach');

  await page.getByRole('button', { name: 'Show more' }).scrollIntoViewIfNeeded();
  await page.mouse.wheel(0, 2000);
  await capture(page, 'choose-first-coach-end');
});
