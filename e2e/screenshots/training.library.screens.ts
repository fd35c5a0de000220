import type { Page } from '@playwright/test';

import { pressButton } from '../support/joining';
import { expect, restartApp, setOffline, test } from './fixtures';

async function scrollToShelf(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name }).evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('covers', async ({ openDemo, capture }) => {
  const page = await openDemo('maya');
  await expect(page.getByText(/^Up next|Rest day/)).toBeVisible();
  await capture(page, 'today');
  await page.getByRole('tab', { name: 'Library' }).click();
  await expect(page.getByText('Pilates core').first()).toBeVisible();
  await capture(page, 'shelves');
  await scrollToShelf(page, 'Breathe');
  await capture(page, 'shelves-mindfulness');
  await page.goto('/week');
  await expect(page.getByRole('button', { name: /^Move/ }).first()).toBeVisible();
  await capture(page, 'week');
});

test('downloads', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/downloads');
  await expect(page.getByText('Take your videos anywhere')).toBeVisible();
  await capture(page, 'downloads-empty');
  await page.goto('/library');
  await page.getByRole('searchbox').fill('kettlebell');
  await expect(page.getByText('Results')).toBeVisible();
  await capture(page, 'results');
  await pressButton(page, /^Kettlebell power/);
  await expect(page.getByRole('button', { name: /^Download ·/ })).toBeVisible();
  await capture(page, 'player-download');
  await pressButton(page, /^Download ·/);
  await expect(page.getByText(/^Downloaded/)).toBeVisible();

  await page.goto('/downloads');
  await page.getByRole('switch', { name: 'Download my week' }).click();
  await expect(page.getByText(/In your week/).first()).toBeVisible();
  await expect(page.getByText(/Waiting|Downloading/)).toHaveCount(0);
  await capture(page, 'downloads');

  await setOffline(page, true);
  await restartApp(page);
  await page.goto('/downloads');
  await pressButton(page, /^Kettlebell power/);
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  await expect(page.getByText(/0:0[1-9] \//)).toBeVisible();
  await capture(page, 'player-downloaded-offline');
});

test('download progress and failures', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/library');
  await page.getByRole('searchbox').fill('kettlebell');
  await expect(page.getByText('Results')).toBeVisible();
  await pressButton(page, /^Kettlebell power/);

  await page.evaluate(() => (navigator.storage.estimate = async () => ({ quota: 0, usage: 0 })));
  await pressButton(page, /^Download ·/);
  await expect(page.getByText('Not enough space on this phone')).toBeVisible();
  await capture(page, 'download-storage-full');

  await page.route(/\/content\?variant=full/, (route) => route.abort());
  await page.goto('/downloads');
  await expect(page.getByText('The download was interrupted')).toBeVisible();
  await capture(page, 'download-interrupted');

  await page.unrouteAll();
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  const throughputs = { downloadThroughput: 4_000, uploadThroughput: -1 };
  await session.send('Network.emulateNetworkConditions', { offline: false, latency: 0, ...throughputs });
  await pressButton(page, /^Retry/);
  await expect(page.getByText(/Downloading · [1-9]/)).toBeVisible();
  await capture(page, 'download-progress');
});

test('starter library', async ({ openDemo, capture }) => {
  const leadPage = await openDemo('rosa', '/content');
  await expect(leadPage.getByText('Starter library', { exact: true })).toBeVisible();
  await capture(leadPage, 'starter-offer');
  await pressButton(leadPage, 'Load the starter library');
  await expect(leadPage.getByText('Dumbbell legs')).toBeVisible();
  await capture(leadPage, 'starter-loaded');
  const page = await openDemo('maya', '/library');
  await expect(page.getByText('Dumbbell legs')).toBeVisible();
  await capture(page, 'starter-shelves');
});
