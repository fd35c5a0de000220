import type { Page } from '@playwright/test';

import { PREVIEW_STORAGE_KEYS } from '../../dev/preview/storageKeys';
import { expect, setOffline, test } from './fixtures';

const clickButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).last().click();

async function openScanner(page: Page, permission: string): Promise<void> {
  await page.evaluate(([key, value]) => localStorage.setItem(key, value), [
    PREVIEW_STORAGE_KEYS.cameraPermission,
    permission,
  ] as const);
  await page.reload();
  await clickButton(page, 'Add to lunch');
  await clickButton(page, 'Scan a barcode');
}

test('barcode scanner', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/meals/log');
  await openScanner(page, 'askable');
  await expect(page.getByText('Scan the package')).toBeVisible();
  await capture(page, 'scan-permission');
  await clickButton(page, 'Turn on camera');
  await capture(page, 'scan');
  await clickButton(page, 'Scan a product');
  await expect(page.getByText(/Open Food Facts/)).toBeVisible();
  await capture(page, 'scan-product');
  await clickButton(page, 'Close');
  await setOffline(page, true);
  await page.getByLabel('Or type the digits').fill('012345678905');
  await clickButton(page, 'Look up');
  await expect(page.getByText('Enter the label')).toBeVisible();
  await capture(page, 'scan-offline');
});

test('barcode scanner without the camera', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/meals/log');
  await openScanner(page, 'blocked');
  await page.getByLabel('Or type the digits').fill('12345678');
  await clickButton(page, 'Look up');
  await capture(page, 'scan-blocked');
});
