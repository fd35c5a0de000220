import type { Page } from '@playwright/test';

import { createMemberWithTarget, expect, setOffline, test } from './fixtures';

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();
const searchFoods = (page: Page, text: string) => page.getByRole('searchbox').fill(text);

async function closeSheet(page: Page): Promise<void> {
  await clickButton(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('add food', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/meals/log');
  await clickButton(page, 'Add to lunch');
  await expect(page.getByText('After the gym')).toBeVisible();
  await capture(page, 'add-browse');
  await clickButton(page, 'Add Sunday chili');
  await searchFoods(page, 'latte');
  await expect(page.getByText('Everyday foods')).toBeVisible();
  await page
    .getByRole('button', { name: /^Add .*latte/i })
    .nth(1)
    .click();
  await capture(page, 'add-search');
  await page
    .getByRole('button', { name: /^(?!Add|Remove|Review).*latte/i })
    .nth(1)
    .click();
  await capture(page, 'add-amount');
  await closeSheet(page);
  await clickButton(page, /^Review your foods/);
  await capture(page, 'add-review');
  await closeSheet(page);
  await searchFoods(page, 'chili');
  await expect(page.getByText('Program recipes')).toBeVisible();
  await capture(page, 'add-recipes');
  await setOffline(page, true);
  await searchFoods(page, '2 coconut lattes');
  await expect(page.getByText(/Only your own foods show/)).toBeVisible();
  await capture(page, 'add-offline');
});

test('food log', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/meals/log');
  await clickButton(page, 'Add to dinner');
  await clickButton(page, 'Add After the gym');
  await clickButton(page, 'Calories only');
  await page.getByLabel('Calories', { exact: true }).fill('650');
  await page.getByLabel('Food (optional)').fill('Pad thai');
  await capture(page, 'calories-only');
  await clickButton(page, 'Add');
  await clickButton(page, 'Log 3 foods');
  await expect(page.getByText(/^Macros are incomplete/)).toBeVisible();
  await capture(page, 'log');
  await clickButton(page, /^Pad thai/);
  await capture(page, 'log-edit');
  await closeSheet(page);
  await capture(page, 'log-slots');
  await clickButton(page, 'Lunch options');
  await clickButton(page, 'Copy from another day');
  await expect(page.getByRole('button', { name: /^Copy \d/ })).toBeVisible();
  await capture(page, 'copy');
  await closeSheet(page);
  await clickButton(page, /^Weekly averages/);
  await expect(page.getByText(/g protein a day/)).toBeVisible();
  await capture(page, 'week');
});

test('own recipe', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/meals/log');
  await clickButton(page, 'Log food');
  await page.getByRole('radio', { name: 'Recipes' }).click();
  await clickButton(page, /^Sunday chili/);
  await clickButton(page, 'Edit recipe');
  await expect(page.getByText('It makes')).toBeVisible();
  await capture(page, 'own-recipe');
});

test('first use', async ({ openDemo, capture }) => {
  const page = await openDemo((await createMemberWithTarget()).member);
  await clickButton(page, 'Log food');
  await expect(page.getByText('What did you eat?')).toBeVisible();
  await capture(page, 'add-empty');
  await clickButton(page, 'Enter macros');
  await clickButton(page, 'Add');
  await capture(page, 'manual-invalid');
  await closeSheet(page);
  await page.getByRole('radio', { name: 'My foods' }).click();
  await clickButton(page, 'New food');
  await page.getByLabel('Name', { exact: true }).fill('Oat bar');
  await page.getByLabel('Carbs', { exact: true }).fill('22');
  await capture(page, 'own-food');
});
