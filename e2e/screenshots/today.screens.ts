import type { Page } from '@playwright/test';

import type { TodaySummary } from '../../src/api/generated';
import { createAccount, expect, restartApp, setOffline, test } from './fixtures';

const TODAY_URL = '**/members/*/today?*';

function editSummary(edit: (summary: TodaySummary) => void) {
  return (page: Page) =>
    page.route(TODAY_URL, async (route) => {
      const response = await route.fetch();
      const summary = await response.json();
      edit(summary);
      await route.fulfill({ response, json: summary });
    });
}

test('active member', async ({ openDemo, capture }) => {
  const page = await openDemo('maya');
  await expect(page.getByRole('heading', { name: 'Macros' })).toBeVisible();
  await capture(page, 'content');
  await page
    .getByText('Your week', { exact: true })
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
  await capture(page, 'content-end');
  await page.getByRole('button', { name: 'Open menu' }).click();
  await capture(page, 'side-menu');
});

test('offline and unsent logs', async ({ openDemo, capture }) => {
  const page = await openDemo('alexandria');
  await expect(page.getByRole('heading', { name: 'Macros' })).toBeVisible();
  await setOffline(page, true);
  await page.getByRole('button', { name: 'Add 250 ml of water' }).click();
  await page.getByRole('button', { name: 'Add 250 ml of water' }).click();
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.startsWith('queries:')));
  await restartApp(page);
  await expect(page.getByText('2 logs will sync later.')).toBeVisible();
  await capture(page, 'offline');

  await page.getByRole('button', { name: 'Open menu' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await capture(page, 'sign-out-warning');
  await page.getByRole('button', { name: 'Stay signed in' }).click();
  await page.getByRole('button', { name: 'Close menu' }).click();

  await page.getByRole('button', { name: /will sync later/ }).click();
  await page.route('**/water-additions/*', (route) =>
    route.fulfill({ status: 403, json: { code: 'status_forbidden' } }),
  );
  await setOffline(page, false);
  await expect(page.getByText('Not saved')).toHaveCount(2);
  await capture(page, 'unsent-logs');
});

test('onboarding', async ({ openDemo, capture }) => {
  const page = await openDemo('nora');
  await expect(page.getByText('Getting started')).toBeVisible();
  await capture(page, 'onboarding');
});

test('waitlist', async ({ openDemo, capture }) => {
  const page = await openDemo(await createAccount({ status: 'onboarding', cohortId: null }));
  await expect(page.getByText('Waitlist')).toBeVisible();
  await capture(page, 'waitlist');
});

test('rest day', async ({ openDemo, capture }) => {
  const preparePage = editSummary(
    ({ day }) => void (day.program = { date: day.date, isPaused: false, items: [] }),
  );
  const page = await openDemo('priya', '/', { preparePage });
  await expect(page.getByText('Rest day')).toBeVisible();
  await capture(page, 'rest-day');
});

test('loading', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/', { preparePage: (page) => page.route(TODAY_URL, () => {}) });
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  await capture(page, 'loading', { isLoading: true });
});

test('error', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/', {
    preparePage: (page) => page.route(TODAY_URL, (route) => route.fulfill({ status: 500 })),
  });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture(page, 'error');
});
