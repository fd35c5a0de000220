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

for (const [name, path, heading] of [
  ['settings', '/settings', 'Preferences'],
  ['profile', '/settings/profile', 'Profile'],
  ['edit-intake', '/settings/intake', 'Goal'],
  ['change-password', '/settings/password', 'Choose a new password'],
  ['export', '/settings/export', 'Your data is yours'],
  ['delete-account', '/settings/delete-account', 'Before you go'],
  ['help', '/help', 'Common questions'],
]) {
  test(name, async ({ openDemo, capture }) => {
    const page = await openDemo('alexandria', path);
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await capture(page, name);
  });
}
