import type { Page } from '@playwright/test';

import { callApi, createMemberWithTarget, expect, scrollToTop, signInAccount, test } from './fixtures';

test('a meal plan that is ending', async ({ openDemo, capture }) => {
  const preparePage = (page: Page) =>
    page.route('**/meal-plan*', async (route) => {
      const response = await route.fetch();
      const week = await response.json();
      for (const day of week.days.slice(2)) Object.assign(day, { meals: [], misses: [] });
      await route.fulfill({ response, json: { ...week, draft: null } });
    });
  const maya = await signInAccount('maya@example.com');
  const page = await openDemo('dana', `/members/${maya.id}?tab=plan`, { preparePage });
  await expect(page.getByRole('button', { name: /^Draft 7 days from/ })).toBeVisible();
  await scrollToTop(page.getByRole('heading', { name: 'Meal plan' }));
  await capture(page, 'member-plan-ending');
});

test('first plan', async ({ openDemo, capture }) => {
  const tess = await signInAccount('tess@example.com');
  const page = await openDemo('dana', `/members/${tess.id}?tab=plan`);
  await expect(page.getByText('Her first plan')).toBeVisible();
  await capture(page, 'first-plan');
  await page.getByRole('button', { name: 'Suggest' }).click();
  await expect(page.getByText(/No deficit/)).toBeVisible();
  await scrollToTop(page.getByRole('heading', { name: 'Daily targets' }));
  await capture(page, 'first-plan-suggestion');
  await page.getByRole('textbox', { name: 'Calories' }).fill('900');
  await page.getByRole('button', { name: 'Save targets' }).click();
  await capture(page, 'first-plan-invalid');
});

test('a reported pregnancy', async ({ openDemo, capture }) => {
  const { coach, member } = await createMemberWithTarget();
  const intakePath = `/members/${member.id}/intake`;
  const intake = await callApi(member, 'GET', intakePath);
  await callApi(member, 'PUT', intakePath, { ...intake, lifeStage: 'pregnant' });

  const memberPage = await openDemo(member, '/targets');
  await expect(memberPage.getByText('Raised to maintenance.', { exact: true })).toBeVisible();
  await capture(memberPage, 'pregnancy-targets');
  await memberPage.getByRole('button', { name: 'Set my own targets' }).click();
  await memberPage.getByRole('textbox', { name: 'Calories' }).fill('1600');
  await memberPage.getByRole('button', { name: 'Save targets' }).click();
  await expect(memberPage.getByText(/can't go under maintenance/)).toBeVisible();
  await capture(memberPage, 'pregnancy-deficit-refused');

  const page = await openDemo(coach);
  await expect(page.getByRole('button', { name: /, Pregnant,/ })).toBeVisible();
  await capture(page, 'pregnancy-roster');
  await page.goto(`/members/${member.id}?tab=plan`);
  await expect(page.getByRole('button', { name: 'Mark as reviewed' })).toBeVisible();
  await capture(page, 'pregnancy-plan');
  await page.getByRole('textbox', { name: 'Calories' }).fill('1700');
  await page.getByRole('button', { name: 'Save targets' }).click();
  await expect(page.getByText('Set a calorie deficit?')).toBeVisible();
  await capture(page, 'pregnancy-deficit-confirmation');
  await page.getByRole('button', { name: 'Set the deficit' }).click();
  await expect(page.getByRole('button', { name: 'Mark as reviewed' })).toBeHidden();
});

test('a target that changes during an edit', async ({ openDemo, capture }) => {
  const { coach, member } = await createMemberWithTarget();
  const targetPath = `/members/${member.id}/macro-target`;
  const page = await openDemo(coach, `/members/${member.id}?tab=plan`);
  await page.getByRole('textbox', { name: 'Calories' }).fill('1700');
  const { target } = await callApi(member, 'GET', targetPath);
  await callApi(member, 'PUT', targetPath, { ...target, kcal: 1800, carbsG: 206 });
  await page.getByRole('button', { name: 'Save targets' }).click();
  await expect(page.getByText('This changed while you were editing')).toBeVisible();
  await capture(page, 'target-conflict');
  await page.getByRole('button', { name: 'Save targets' }).click();
  await expect(page.getByText(/^Targets saved/)).toBeVisible();
});
