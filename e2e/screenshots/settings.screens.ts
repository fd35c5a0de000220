import { expect, test } from './fixtures';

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
