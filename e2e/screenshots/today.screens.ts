import { expect, restartApp, setOffline, test } from './fixtures';

test('side menu and offline banner', async ({ openDemo, capture }) => {
  const page = await openDemo('maya');
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  await capture(page, 'today');
  await setOffline(page, true);
  await expect(page.getByText("You're offline.")).toBeVisible();
  await restartApp(page);
  await capture(page, 'offline');
  await page.getByRole('button', { name: 'Open menu' }).click();
  await capture(page, 'side-menu');
});
