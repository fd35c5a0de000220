import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { callApi, createMemberWithTarget, expect, test } from './fixtures';

const clickButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last().click();
const scrollToText = (page: Page, text: string | RegExp, block: ScrollLogicalPosition = 'start') =>
  page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element, position) => element.scrollIntoView({ block: position }), block);

/** A household of four with a published week and its grocery list. */
async function createHousehold() {
  const { coach, member } = await createMemberWithTarget();
  const path = `/members/${member.id}`;
  await callApi(member, 'PATCH', `${path}/cooking-preferences`, { householdSize: 4, shoppingWeekday: 6 });
  const { from, to } = await callApi(coach, 'GET', `${path}/meal-plan`);
  const week = await callApi(coach, 'POST', `${path}/meal-plan/draft`, { from });
  await callApi(coach, 'POST', `${path}/meal-plan/publication`, {
    version: week.draft.version,
    confirmedReplacementCount: week.draft.groceryImpact?.replacedMealCount,
  });
  await callApi(member, 'PUT', `${path}/grocery-list`, { from, to });
  return { coach, member, path, week };
}

test('a batch and its leftovers', async ({ openDemo, capture }) => {
  const { member, week } = await createHousehold();
  const page = await openDemo(member, '/meals');
  await expect(page.getByText('Cook 9 portions')).toBeVisible();
  await capture(page, 'batch-plan');
  await clickButton(page, /^Dinner ·/);
  await expect(page.getByText('Method')).toBeVisible();
  await capture(page, 'batch-detail');
  await clickButton(page, 'Love it');
  await scrollToText(page, 'Skip this meal', 'center');
  await capture(page, 'batch-detail-end');
  await clickButton(page, /^Swap$/);
  await expect(page.getByText(/Closest macros first/)).toBeVisible();
  await capture(page, 'batch-swap');

  await page.goto(`/meals/${week.days[1].date}/lunch`);
  await expect(page.getByText('Method')).toBeVisible();
  await capture(page, 'leftovers-detail');
  await page.goto('/cooking');
  await expect(page.getByText(/^These take some cooking/)).toBeVisible();
  await capture(page, 'cooking-week');
  await clickButton(page, /^How you cook/);
  await expect(page.getByText('Recipes you rated')).toBeVisible();
  await capture(page, 'cooking-preferences');
});

test('eating out and a smaller portion', async ({ openDemo, capture }) => {
  const { member, path, week } = await createHousehold();
  await callApi(member, 'PUT', `${path}/food-logs/${randomUUID()}`, {
    date: week.from,
    slot: 'breakfast',
    name: 'Brunch',
    grams: null,
    proteinG: 30,
    carbsG: 80,
    fatG: 35,
    isDeleted: false,
    updatedAt: new Date().toISOString(),
  });
  const page = await openDemo(member, '/meals');
  await expect(page.getByText('Fancy a lighter lunch?')).toBeVisible();
  await capture(page, 'smaller-portion');
  await clickButton(page, 'Eating out');
  await capture(page, 'eating-out-choice');
  await page.getByRole('dialog').getByText('Dinner', { exact: true }).click();
  await capture(page, 'eating-out-plan');
  await clickButton(page, /^Dinner.*Eating out/);
  await capture(page, 'eating-out-detail');
  await page.goto('/today');
  await scrollToText(page, 'Dinner out', 'center');
  await capture(page, 'today-meals');
});

test('an unsent meal change on the grocery list', async ({ openDemo, capture }) => {
  const page = await openDemo((await createHousehold()).member, '/meals');
  await page.route('**/adjustment', (route) => route.fulfill({ status: 429 }));
  await clickButton(page, 'Eating out');
  await page.getByRole('dialog').getByText('Dinner', { exact: true }).click();
  await page.getByRole('tab', { name: 'Groceries' }).click();
  await expect(page.getByText(/will show here once they sync/)).toBeVisible();
  await capture(page, 'groceries-unsent-change');
});

test('pantry staples and the shopping day', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/meals/groceries');
  await clickButton(page, 'Regenerate');
  await capture(page, 'groceries-shopping-day');
  await clickButton(page, 'Close');
  await page.getByRole('checkbox').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Check that you have')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await capture(page, 'groceries-staples');
});

test('a draft that replaces listed meals', async ({ openDemo, capture }) => {
  const { coach, member, path, week } = await createHousehold();
  await callApi(coach, 'POST', `${path}/meal-plan/draft`, { from: week.from });
  const page = await openDemo(coach, `/members/${member.id}?tab=plan`);
  await expect(page.getByText(/^Dinner for 4/)).toBeVisible();
  await scrollToText(page, 'Meal plan');
  await capture(page, 'coach-week');
  await page
    .getByRole('button', { name: /kcal · P/ })
    .nth(1)
    .click();
  await expect(page.getByText(/Leftovers from/).first()).toBeVisible();
  await capture(page, 'coach-day');
  await clickButton(page, /^Publish and notify/);
  await expect(page.getByText(/on her grocery list/)).toBeVisible();
  await capture(page, 'coach-replace-confirmation');
});
