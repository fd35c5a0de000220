import { expect, type Page } from '@playwright/test';

export async function runDevMenuAction(page: Page, label: string): Promise<void> {
  await page.getByRole('button', { name: 'Open dev menu' }).click();
  await page.getByRole('button', { name: label, exact: true }).click();
  await expect(page.getByText('Dev menu', { exact: true })).toBeHidden();
}
