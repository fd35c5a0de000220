import type { Page } from '@playwright/test';

import { API_URL } from '../support/environment';
import { expect, test } from './fixtures';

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
