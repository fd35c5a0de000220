import type { Page } from '@playwright/test';

import { callApi, createAccount, expect, setOffline, test } from './fixtures';

const clickButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last().click();
const scrollToText = (page: Page, text: string) =>
  page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));

test('meal plan, detail and swap', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/meals');
  await expect(page.getByRole('button', { name: /^Dinner ·/ })).toBeVisible();
  await capture(page, 'plan');
  await clickButton(page, /Dinner ·/);
  await expect(page.getByText('Method')).toBeVisible();
  await capture(page, 'meal-detail');
  await clickButton(page, 'Swap');
  await expect(page.getByText(/Closest macros first/)).toBeVisible();
  await capture(page, 'swap');
});

test('flagged meal', async ({ openDemo, capture }) => {
  const preparePage = (page: Page) =>
    page.route('**/members/*/days?*', async (route) => {
      const response = await route.fetch();
      const days = await response.json();
      days[0].meals[0].isFlagged = true;
      await route.fulfill({ response, json: days });
    });
  const page = await openDemo('jade', '/meals', { preparePage });
  await expect(page.getByText(/something you avoid/)).toBeVisible();
  await capture(page, 'plan-flagged');
});

test('targets', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/meals/log');
  await clickButton(page, 'Your targets');
  await expect(page.getByText('Every day')).toBeVisible();
  await capture(page, 'targets');
  await clickButton(page, 'Set my own targets');
  await capture(page, 'targets-edit');
});

test('groceries that changed after shopping', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/meals/groceries', {
    preparePage: (page) =>
      page.route('**/grocery-list', async (route) => {
        const response = await route.fetch();
        const list = await response.json();
        const generatedItems = list.generatedItems.map((item, index) => ({
          ...item,
          isChecked: true,
          missingQuantity: index % 2 ? 0 : item.quantity / 2,
        }));
        await route.fulfill({
          response,
          json: { ...list, generatedItems, manualItems: [], flaggedMealCount: 1 },
        });
      }),
  });
  await expect(page.getByText(/^We left off/)).toBeVisible();
  await capture(page, 'groceries-changed');
});

test('groceries', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/meals/groceries');
  await page.getByRole('checkbox').nth(1).click();
  await capture(page, 'groceries');
  await setOffline(page, true);
  await clickButton(page, 'Regenerate');
  await clickButton(page, 'Update list');
  await capture(page, 'groceries-regenerate-offline');

  const firstListPage = await openDemo('priya', '/meals/groceries');
  await expect(firstListPage.getByText('Make your grocery list')).toBeVisible();
  await capture(firstListPage, 'groceries-first');
});

test('before the plan exists, and after a lapse', async ({ openDemo, capture }) => {
  const page = await openDemo(await createAccount({ status: 'onboarding' }), '/meals');
  await expect(page.getByText('Your coach is building your plan.')).toBeVisible();
  await capture(page, 'plan-empty');
  await page.getByRole('tab', { name: 'Food log' }).click();
  await capture(page, 'food-log-empty');
  await page.getByRole('tab', { name: 'Groceries' }).click();
  await expect(page.getByText('Your coach is building your plan.')).toBeVisible();
  await capture(page, 'groceries-empty');

  const lapsedPage = await openDemo('lena', '/meals');
  await clickButton(lapsedPage, 'Previous week');
  await capture(lapsedPage, 'food-log-lapsed');
});

test('loading and error', async ({ openDemo, capture }) => {
  const daysUrl = '**/members/*/days?*';
  const page = await openDemo('maya', '/meals');
  await expect(page.getByRole('button', { name: /^Dinner ·/ })).toBeVisible();
  await page.route(daysUrl, () => {});
  await clickButton(page, 'Previous week');
  await capture(page, 'plan-loading', { isLoading: true });
  await page.route(daysUrl, (route) => route.fulfill({ status: 500 }));
  await clickButton(page, 'Previous week');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture(page, 'plan-error');
});

test('meal planning', async ({ openDemo, capture }) => {
  const coach = await createAccount({ role: 'coach' });
  const member = await createAccount({
    coachId: coach.id,
    intake: { exclusions: ['animal_products', 'soy'] },
  });
  await callApi(coach, 'PUT', `/members/${member.id}/macro-target`, {
    kcal: 1659,
    proteinG: 140,
    carbsG: 171,
    fatG: 46,
  });
  const page = await openDemo(coach, `/members/${member.id}?tab=plan`);
  await expect(page.getByRole('button', { name: 'Draft 7 days' })).toBeVisible();
  await scrollToText(page, 'Meal plan');
  await capture(page, 'coach-card-empty');
  await clickButton(page, 'Draft 7 days');
  await clickButton(page, 'Show all 7 days');
  await scrollToText(page, 'Meal plan');
  await capture(page, 'coach-card-draft');
  await clickButton(page, /kcal · P/);
  await expect(page.getByRole('button', { name: 'Copy to other days' })).toBeVisible();
  await capture(page, 'coach-day');
  await clickButton(page, 'Copy to other days');
  await capture(page, 'coach-copy-day');
  await clickButton(page, 'Close');
  await clickButton(page, /Lunch ·/);
  await capture(page, 'coach-meal');
  await clickButton(page, 'Choose another recipe');
  await expect(page.getByText(/servings? · \d+ min$/).first()).toBeVisible();
  await capture(page, 'coach-meal-options');
});
