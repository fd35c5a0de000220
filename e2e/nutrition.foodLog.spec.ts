import type { Page } from '@playwright/test';
import { format } from 'date-fns/format';

import { callApi, createMemberWithTarget, expect, restartApp, setOffline, test } from './support/fixtures';

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).first().click();
const searchFoods = (page: Page, text: string) =>
  page.getByRole('searchbox', { name: 'Search foods' }).fill(text);
const getCaloriesRing = (page: Page, kcal: string) =>
  page.getByRole('progressbar', { name: new RegExp(`^Calories: ${kcal} of 1,659 kcal`) });

async function addTypedFood(page: Page, textsByLabel: Record<string, string>): Promise<void> {
  await clickButton(page, 'Enter macros');
  const sheet = page.getByRole('dialog');
  for (const [label, text] of Object.entries(textsByLabel)) {
    await sheet.getByLabel(label, { exact: true }).fill(text);
  }
  await clickButton(page, 'Add');
  await expect(sheet).toBeHidden();
}

test('a latte takes two taps after typing', async ({ openApp }) => {
  const page = await openApp((await createMemberWithTarget()).member);
  await clickButton(page, 'Log food');
  await searchFoods(page, 'latte');

  await clickButton(page, 'Add Latte');
  await clickButton(page, 'Log 1 food');

  await expect(getCaloriesRing(page, '[12]\\d\\d')).toBeVisible();
});

test('a meal that was saved offline takes three taps from Today', async ({ openApp }) => {
  const page = await openApp((await createMemberWithTarget()).member);
  await clickButton(page, 'Log food');
  await expect(page.getByText('What did you eat?')).toBeVisible();
  await setOffline(page, true);
  await addTypedFood(page, { Food: 'Oats', Carbs: '50' });
  await addTypedFood(page, { Food: 'Skyr', Protein: '25' });
  await clickButton(page, /^Review your foods/);
  await clickButton(page, 'Save as a meal');
  await page.getByLabel('Meal name').fill('Usual breakfast');
  await clickButton(page, 'Save meal');
  await clickButton(page, 'Log 2 foods');
  await expect(getCaloriesRing(page, '300')).toBeVisible();
  await setOffline(page, false);
  await restartApp(page);

  await clickButton(page, 'Log food');
  await clickButton(page, 'Add Usual breakfast');
  await clickButton(page, 'Log 2 foods');

  await expect(getCaloriesRing(page, '600')).toBeVisible();
});

test('a home recipe is built once and logged by weight, and an edit leaves that log', async ({ openApp }) => {
  const page = await openApp((await createMemberWithTarget()).member);
  await clickButton(page, 'Log food');
  await page.getByRole('radio', { name: 'Recipes' }).click();
  await clickButton(page, 'New recipe');
  await page.getByLabel('Name', { exact: true }).fill('Sunday chili');
  await clickButton(page, 'Add ingredients');
  await addTypedFood(page, { Food: 'Mince and beans', Protein: '200', Carbs: '200' });
  await searchFoods(page, '500g tap water');
  await clickButton(page, /^Add (Water, tap|Tap water|Water)$/);
  await clickButton(page, 'Done');
  await page.getByLabel('Cooked weight').fill('1600');
  await clickButton(page, 'Save recipe');

  await searchFoods(page, '350g sunday chili');
  await clickButton(page, 'Add Sunday chili');
  await clickButton(page, 'Log 1 food');
  await expect(getCaloriesRing(page, '350')).toBeVisible();

  await clickButton(page, 'Log food');
  await clickButton(page, /^Sunday chili/);
  await clickButton(page, 'Edit recipe');
  await page.getByLabel('Cooked weight').fill('800');
  await clickButton(page, 'Save recipe');
  await expect(page.getByRole('button', { name: /^Sunday chili.*200\skcal/ })).toBeVisible();
  await clickButton(page, 'Back');
  await expect(getCaloriesRing(page, '350')).toBeVisible();
});

test('two devices log offline and online, and both show the sum', async ({ openApp }) => {
  const { member } = await createMemberWithTarget();
  const offlinePage = await openApp(member, '/meals/log');
  await clickButton(offlinePage, 'Add to lunch');
  await expect(offlinePage.getByText('What did you eat?')).toBeVisible();
  await setOffline(offlinePage, true);
  await addTypedFood(offlinePage, { Food: 'Oats', Carbs: '50' });
  await clickButton(offlinePage, 'Log 1 food');
  const onlinePage = await openApp(member, '/meals/log');
  await clickButton(onlinePage, 'Add to lunch');
  await addTypedFood(onlinePage, { Food: 'Skyr', Protein: '25' });
  await clickButton(onlinePage, 'Log 1 food');
  await expect(getCaloriesRing(onlinePage, '100')).toBeVisible();

  await setOffline(offlinePage, false);

  await expect(getCaloriesRing(offlinePage, '300')).toBeVisible();
  await restartApp(onlinePage);
  await expect(getCaloriesRing(onlinePage, '300')).toBeVisible();
});

test('foods that were selected before midnight are logged on that day', async ({ openApp }) => {
  const { member } = await createMemberWithTarget();
  const date = format(new Date(), 'yyyy-MM-dd');
  const page = await openApp(member, '/meals/log', { preparePage: (newPage) => newPage.clock.install() });
  await clickButton(page, 'Add to snack');
  await addTypedFood(page, { Food: 'Oats', Carbs: '50' });

  await page.clock.fastForward('24:00:00');

  await expect(page.getByText('Add to snack · Yesterday')).toBeVisible();
  await clickButton(page, 'Log 1 food');
  await expect(getCaloriesRing(page, '0')).toBeVisible();
  await expect
    .poll(() => callApi(member, 'GET', `/members/${member.id}/recent-foods`))
    .toMatchObject([{ name: 'Oats', date }]);
});
