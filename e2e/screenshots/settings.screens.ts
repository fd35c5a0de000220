import { API_URL } from '../support/environment';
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

test('an export in progress', async ({ openDemo, capture }) => {
  const page = await openDemo('alexandria', '/settings/export');
  // `page.route` cannot leave a response body open.
  await page.evaluate(() => {
    const { fetch } = window;
    const body = new ReadableStream({ start: (controller) => controller.enqueue(new Uint8Array(42e6)) });
    window.fetch = async (url, init) =>
      String(url).endsWith('/me/export') ? new Response(body) : fetch(url, init);
  });
  await page.getByRole('button', { name: 'Export my data' }).click();
  await expect(page.getByRole('button', { name: '42 MB downloaded' })).toBeVisible();
  await capture(page, 'export-in-progress');
});

test('formula sources', async ({ openDemo, capture }) => {
  const page = await openDemo('alexandria', '/targets');
  await page.getByText('These give a starting estimate').scrollIntoViewIfNeeded();
  await capture(page, 'formula-sources');
});

test('deletion without the app', async ({ page, capture }) => {
  await page.goto(`${API_URL}/account-deletion`);
  await capture(page, 'web-deletion');
  await page.getByRole('link', { name: 'Reset it' }).click();
  await page.getByLabel('Email').fill('nobody@example.com');
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  await capture(page, 'web-new-password');
});
