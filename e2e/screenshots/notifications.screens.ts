import { createAccount, expect, setOffline, test } from './fixtures';

test('notifications', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/notifications');
  await expect(page.getByRole('button', { name: 'Mark all read' })).toBeVisible();
  await capture(page, 'notifications');
});

test('notifications, offline and empty', async ({ openDemo, capture }) => {
  const page = await openDemo(await createAccount());
  const bell = page.getByRole('button', { name: 'Notifications' });
  await expect(bell).toBeVisible();
  await setOffline(page, true);
  await bell.click();
  await capture(page, 'notifications-offline');
  await setOffline(page, false);
  await expect(page.getByText('Nothing new yet')).toBeVisible();
  await capture(page, 'notifications-empty');
});
