import type { Page } from '@playwright/test';

import { signInAccount } from '../support/fixtures';
import { callApi, createAccount, expect, test } from './fixtures';

const DISLIKES = ['seafood', 'brocolli and olives', 'okra', 'xyzzy'];

const clickButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last().click();
const scrollToText = (page: Page, text: string) =>
  page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));

async function openRecipe(page: Page, title: string) {
  await page.getByRole('searchbox').fill(title);
  await page.getByText(title).click();
  await expect(page.getByText('Macros per serving')).toBeVisible();
}

test('recipe editor', async ({ openDemo, capture }) => {
  const page = await openDemo('dana', '/content/recipes');
  await expect(page.getByText('Banana bread pancakes')).toBeVisible();
  await capture(page, 'recipes');
  await openRecipe(page, 'Smoked salmon and dill potato hash');
  await capture(page, 'editor');
  await scrollToText(page, 'Contains');
  await capture(page, 'editor-contains');
  await clickButton(page, 'Add ingredient');
  await page.getByRole('searchbox', { name: 'Search ingredients' }).fill('butter salted');
  await expect(page.getByText('Butter, salted', { exact: true })).toBeVisible();
  await capture(page, 'ingredient-search');
  await page.getByText('Butter, salted', { exact: true }).click();
  await page.getByLabel('Amount for one serving').fill('10');
  await expect(page.getByRole('checkbox', { name: 'Dairy' }).last()).toBeChecked();
  await capture(page, 'ingredient-suggested');
  await clickButton(page, 'Done');
  await clickButton(page, 'Add ingredient');
  await page.getByRole('searchbox', { name: 'Search ingredients' }).fill('salt');
  await clickButton(page, /as typed/);
  await page.getByLabel('Amount for one serving').fill('1');
  await capture(page, 'ingredient-typed');
  await clickButton(page, 'Done');
  await expect(page.getByText('Choose what it contains, or None of these.')).toBeVisible();
  await capture(page, 'ingredient-unanswered');
});

test('recipe edit conflict', async ({ openDemo, capture }) => {
  const title = 'Banana bread pancakes';
  const page = await openDemo('dana', '/content/recipes');
  await openRecipe(page, title);
  await page.getByRole('checkbox', { name: 'Sesame' }).click();
  const otherCoach = await signInAccount('avery@example.com');
  const [recipe] = (await callApi(otherCoach, 'GET', `/recipes?search=${title}`)).items;
  await callApi(otherCoach, 'PUT', `/recipes/${recipe.id}`, { ...recipe, exclusionTags: ['peanut'] });
  await clickButton(page, 'Save recipe');
  await expect(page.getByRole('checkbox', { name: 'Peanuts' })).toBeChecked();
  await scrollToText(page, 'Contains');
  await capture(page, 'editor-conflict');
});

test('dislikes and pregnancy', async ({ openDemo, capture }) => {
  const coach = await createAccount({ role: 'coach' });
  const intake = { dislikedIngredients: DISLIKES, isPregnantOrBreastfeeding: true };
  const member = await createAccount({ coachId: coach.id, intake });
  const page = await openDemo(member, '/settings/intake');
  await expect(page.getByText(/^Matches nothing/)).toBeVisible();
  await scrollToText(page, 'Health');
  await capture(page, 'intake-pregnancy');
  await scrollToText(page, 'Ingredients I dislike (optional)');
  await capture(page, 'intake-dislikes');

  const coachPage = await openDemo(coach, `/members/${member.id}`);
  await expect(coachPage.getByText(/^Matches nothing/)).toBeVisible();
  await scrollToText(coachPage, 'Dislikes');
  await capture(coachPage, 'coach-dislikes');
});
