import { readFile } from 'node:fs/promises';

import { callApi, createAccount, expect, test } from './support/fixtures';

test('a lapsed member exports the account data', async ({ openApp }) => {
  const page = await openApp(await createAccount({ status: 'lapsed' }), '/settings/export');
  const pendingDownload = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export my data' }).click();

  const archive = await readFile(await (await pendingDownload).path());
  expect(archive.includes('intakes.csv')).toBe(true);
});

test('deleting the account returns to Welcome', async ({ openApp }) => {
  const member = await createAccount();
  const page = await openApp(member, '/settings/delete-account');
  await page.getByLabel('Password').fill(member.password!);

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByRole('tab', { name: 'Create account' })).toBeVisible();
  await expect(callApi(member, 'GET', '/me')).rejects.toThrow('401');
});
