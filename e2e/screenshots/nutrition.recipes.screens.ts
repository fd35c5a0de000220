import type { Page } from '@playwright/test';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../support/environment';
import { signInAccount } from '../support/fixtures';
import { callApi, createAccount, expect, test } from './fixtures';

const PASTED_LINES = [
  'Serves 2',
  '• 200g chicken breast',
  '• 4 slices bread',
  '• ½ avocado',
  '• 80 g cherry tomatoes',
  '• 1 tbsp butter',
  '',
  '• spinach, to serve',
  '• a dollop of house relish',
];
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
  await capture(page, 'ingredient-unanswered', { subject: page.getByText('Choose what it contains') });
});

test('recipe from a pasted list', async ({ openDemo, capture }) => {
  const page = await openDemo('dana', '/content/recipes');
  await clickButton(page, 'New recipe');
  await page.getByLabel('Title').fill('Chicken club sandwich');
  await page.getByRole('checkbox', { name: 'Lunch' }).click();
  await capture(page, 'editor-new');
  await clickButton(page, 'Paste a list');
  await page.getByLabel('Ingredient list').fill(PASTED_LINES.join('\n'));
  await capture(page, 'paste');
  await clickButton(page, 'Add to recipe');
  await expect(page.getByText('Tap to choose the food')).toBeVisible();
  await scrollToText(page, 'Ingredients');
  await capture(page, 'paste-review');
  await clickButton(page, 'Save recipe');
  await scrollToText(page, 'Tap to set the amount');
  await capture(page, 'paste-unfinished');
  await clickButton(page, /^Remove a dollop/);
  await clickButton(page, /^Remove Butter/);
  await clickButton(page, /^spinach, to serve/);
  await page.getByLabel('Amount for 2 servings').fill('40');
  await capture(page, 'paste-amount');
  await clickButton(page, 'Done');
  await scrollToText(page, 'Leftovers');
  await capture(page, 'editor-leftovers');
  await clickButton(page, 'Save recipe');
  await page.getByRole('searchbox').fill('club');
  await expect(
    page.getByRole('button', { name: /Chicken club/ }).locator('img[src*=recipe-pictures]'),
  ).toBeVisible();
  await page.getByText('Chicken club sandwich').click();
  await expect(page.getByText('Macros per serving')).toBeVisible();
  await capture(page, 'editor-drawn');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Upload photo');
  await (await fileChooser).setFiles(path.join(ROOT_DIRECTORY, 'assets/icon.png'));
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await capture(page, 'editor-photo');
  await clickButton(page, 'Save recipe');
  await page.getByRole('searchbox').fill('chicken c');
  await expect(page.getByText('Coconut chicken curry')).toBeVisible();
  await capture(page, 'recipes-photo');
});

test('new starter recipes', async ({ openDemo, capture }) => {
  const page = await openDemo('avery', '/content/recipes', {
    preparePage: async (newPage) => {
      const headers = { 'access-control-allow-origin': '*' };
      await newPage.route('**/starter-recipes', (route) =>
        route.fulfill({ headers, json: { missingCount: 26 } }),
      );
    },
  });
  await expect(page.getByText(/26 starter recipes/)).toBeVisible();
  await capture(page, 'recipes-new-starters');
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
  const intake = { dislikedIngredients: DISLIKES, lifeStage: 'pregnant' };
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
