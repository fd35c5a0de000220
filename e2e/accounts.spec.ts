import { randomUUID } from 'node:crypto';

import { PREVIEW_STORAGE_KEYS } from '../dev/preview/storageKeys';
import { createAccount, expect, test } from './support/fixtures';
import { confirmEmail, pressButton, readEmailedCode, signUp, submitIntake } from './support/joining';

test('a mistyped address is corrected and confirmed with the code from the dev banner', async ({
  openApp,
}) => {
  const email = `${randomUUID()}@example.com`;
  const page = await openApp(null, '/', { storage: { [PREVIEW_STORAGE_KEYS.isEmailBannerHidden]: 'false' } });
  await signUp(page, `x${email}`);
  await pressButton(page, 'Start my free trial');
  await submitIntake(page);

  await pressButton(page, 'Use another email');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Send code');
  const banner = page.getByRole('status').filter({ hasText: `To ${email}` });
  await confirmEmail(page, await banner.getByText(/^\d{6}$/).innerText());

  await expect(page.getByRole('heading', { name: 'Welcome session' })).toBeVisible();
});

test('an emailed code resets the password and signs the member in', async ({ openApp }) => {
  const { email } = await createAccount();
  const page = await openApp(null, '/password-reset');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Send code');

  await page.getByLabel('Six-digit code').fill(await readEmailedCode(email));
  await page.getByLabel('New password').fill('a new long password');
  await pressButton(page, 'Save and sign in');

  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});
