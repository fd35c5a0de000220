import type { Page } from '@playwright/test';

import { API_URL } from '../support/environment';
import { expect, test } from './fixtures';

const goBack = (page: Page) => page.getByRole('button', { name: 'Back' }).last().click();

/** Merges the result of `createChanges` into the server's insights. */
const changeInsights = (createChanges: (insights: any) => object) => (page: Page) =>
  page.route(`${API_URL}/insights`, async (route) => {
    const response = await route.fetch();
    const insights = await response.json();
    await route.fulfill({ response, json: { ...insights, ...createChanges(insights) } });
  });

test("an admin's insights", async ({ openDemo, capture }) => {
  const page = await openDemo('avery', '/manage/insights');
  await expect(page.getByText('Still with you')).toBeVisible();
  await capture(page, 'overview');

  for (const [name, buttonName] of [
    ['revenue', 'Monthly revenue'],
    ['subscriptions', 'Subscriptions'],
    ['retention', 'Still with you'],
    ['replies', 'Replies within a day'],
    ['funnel', 'From sign-up to first plan'],
    ['content', 'Most and least finished'],
  ] as const) {
    await page.getByRole('button', { name: buttonName }).click();
    await expect(page.getByText("How it's counted")).toBeVisible();
    await capture(page, name);
    await goBack(page);
  }
  await capture(page, 'overview-end');
});

test("a lead's members behind a figure", async ({ openDemo, capture }) => {
  const page = await openDemo('rosa', '/manage/insights');
  await expect(page.getByText('Still with you')).toBeVisible();
  await capture(page, 'overview-lead');

  await page.getByRole('button', { name: 'not renewing' }).click();
  await expect(page.getByRole('button', { name: /Chloe Martin.*Ends/ })).toBeVisible();
  await capture(page, 'members');

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export as CSV' }).click();
  expect((await download).suggestedFilename()).toBe('sorrel-not-renewing.csv');
});

test('a new organization', async ({ openDemo, capture }) => {
  const page = await openDemo('rosa', '/manage/insights', {
    preparePage: changeInsights(({ month }) => ({
      members: { payingCount: 2, newCount: 0, trialCount: 0, notRenewingCount: 0, paymentDueCount: 0 },
      revenue: { currencies: [], unpricedMonths: [{ month, memberCount: 2 }] },
      retention: { curve: [], groups: [] },
      funnel: [],
      replies: [],
    })),
  });
  await expect(page.getByText('Still with you')).toBeVisible();
  await capture(page, 'overview-empty');

  await page.getByRole('button', { name: 'Monthly revenue' }).click();
  await expect(page.getByText(/^Not included/)).toBeVisible();
  await capture(page, 'revenue-unpriced');
});

test('a time zone without a stored report', async ({ openDemo, capture }) => {
  const page = await openDemo('rosa', '/manage/insights', {
    preparePage: changeInsights(() => ({ timezone: 'Australia/Lord_Howe' })),
  });
  await expect(page.getByText(/Updating for your time zone/)).toBeVisible();
  await capture(page, 'overview-other-time-zone');
});
