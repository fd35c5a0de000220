import type { Route } from '@playwright/test';

import { API_URL } from '../support/environment';
import { expect, test } from './fixtures';

const MEMBER_PATHS = [
  'check-in',
  'community',
  'form-checks',
  'habits',
  'library',
  'messages',
  'notifications',
  'photos',
  'progress',
  'sessions',
  'subscription',
  'targets',
  'week',
];

/** Every API request except the one for the account, without which no screen opens. */
const isContentRequest = (url: URL) => url.origin === API_URL && !/^\/(me$|socket\.io)/.test(url.pathname);

for (const path of MEMBER_PATHS) {
  test(`${path}, loading and then failed`, async ({ openDemo, capture }) => {
    const heldRequests: Route[] = [];
    const page = await openDemo('maya', `/${path}`, {
      preparePage: (page) => page.route(isContentRequest, (route) => heldRequests.push(route)),
    });
    await expect(page.getByRole('heading').first()).toBeVisible();
    await capture(page, `${path}-loading`, { isLoading: true });

    await page.route(isContentRequest, (route) => route.fulfill({ status: 500 }));
    await Promise.all(heldRequests.map((route) => route.fulfill({ status: 500 })));
    await expect(page.getByRole('button', { name: 'Retry' }).first()).toBeVisible();
    await capture(page, `${path}-error`);
  });
}
