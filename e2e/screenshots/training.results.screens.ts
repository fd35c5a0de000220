import type { Page } from '@playwright/test';

import { createAccount, expect, setOffline, test } from './fixtures';

const clickButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last().click();
const closeSheet = (page: Page) => page.getByRole('button', { name: 'Close', exact: true }).click();

test('results, goal and measurements', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/progress');
  await expect(page.getByText(/^Goal \d/)).toBeVisible();
  await capture(page, 'results');
  await clickButton(page, /^Goal \d/);
  await page.getByLabel('Your goal').fill('40');
  await clickButton(page, 'Save goal');
  await expect(page.getByText(/below a healthy weight/)).toBeVisible();
  await capture(page, 'results-goal-refused');
  await page.getByLabel('Your goal').fill('66,5');
  await clickButton(page, 'Save goal');
  await expect(page.getByLabel('Your goal')).toBeHidden();
  await capture(page, 'results-goal-saved');
  await clickButton(page, /You burn about/);
  await capture(page, 'results-expenditure');
  await closeSheet(page);
  await clickButton(page, /^Measurements/);
  await capture(page, 'measurements');
  await setOffline(page, true);
  await clickButton(page, 'Add measurements');
  await page.getByRole('textbox', { name: 'Waist' }).fill('97,5');
  await clickButton(page, 'Save');
  await capture(page, 'measurements-typo');
  await clickButton(page, "It's right, save it");
  await expect(page.getByText(/left out as unusual/)).toBeVisible();
  await capture(page, 'measurements-offline');
});

test('results of a new member who hides weight', async ({ openDemo, capture }) => {
  const page = await openDemo(await createAccount({ units: 'imperial' }), '/progress');
  await expect(page.getByText(/Set a goal weight/)).toBeVisible();
  await capture(page, 'results-empty');
  await clickButton(page, /What you burn/);
  await capture(page, 'results-expenditure-missing');
  await closeSheet(page);
  await clickButton(page, /^Measurements/);
  await capture(page, 'measurements-empty');
  await page.goto('/settings');
  const saveResponse = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await page.getByRole('switch', { name: 'Hide my weight' }).click();
  await saveResponse;
  await capture(page, 'hidden-weight-setting');
  await page.goto('/progress');
  await expect(page.getByText('The numbers are hidden')).toBeVisible();
  await capture(page, 'hidden-weight-progress');
  await page.goto('/habits');
  await clickButton(page, /^Weight/);
  await capture(page, 'hidden-weight-sheet');
});

test('results for the coach', async ({ openDemo, capture }) => {
  const page = await openDemo('dana');
  await page.route(/\/overview$/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), isWeightHidden: true } });
  });
  await page.getByText('Maya Thompson').click();
  await expect(page.getByText(/Since she started/)).toBeVisible();
  await capture(page, 'results-coach');
});
