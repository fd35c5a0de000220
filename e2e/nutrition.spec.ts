import { randomUUID } from 'node:crypto';

import {
  callApi,
  createAccount,
  createMemberWithTarget,
  expect,
  restartApp,
  setOffline,
  test,
} from './support/fixtures';

/** A member whose plan has a breakfast of two eggs on each of the next three days. */
async function createMemberWithEggPlan() {
  const { coach, member } = await createMemberWithTarget('lead');
  const recipeId = randomUUID();
  await callApi(coach, 'PUT', `/recipes/${recipeId}`, {
    title: `Boiled eggs ${recipeId}`,
    slots: ['breakfast'],
    prepMinutes: 10,
    ingredients: [
      {
        name: 'eggs',
        quantity: 2,
        unit: 'piece',
        aisle: 'dairy_eggs',
        macrosPerUnit: { proteinG: 6.5, carbsG: 0.5, fatG: 5 },
        exclusionTags: ['egg'],
      },
    ],
    steps: ['Boil for 8 minutes.'],
    exclusionTags: [],
  });
  const planPath = `/members/${member.id}/meal-plan`;
  const { from, days } = await callApi(coach, 'GET', planPath);
  for (const { date } of days.slice(0, 3)) {
    await callApi(coach, 'PUT', `${planPath}/draft/${date}/breakfast`, { recipeId, servings: 1 });
  }
  const { draft } = await callApi(coach, 'GET', planPath);
  await callApi(coach, 'POST', `${planPath}/publication`, { version: draft.version });
  return { member, range: { from, to: days[2].date } };
}

test('check 4: a 3-day plan with 2 eggs a day lists 6 eggs', { tag: '@acceptance' }, async ({ openApp }) => {
  const { member } = await createMemberWithEggPlan();
  const page = await openApp(member, '/meals/groceries');

  await page.getByRole('tab', { name: '3', exact: true }).click();
  await page.getByRole('button', { name: 'Generate list' }).click();

  await expect(page.getByRole('checkbox', { name: 'Eggs, 6' })).toBeVisible();
});

test('check 5: regenerating keeps checked and manual items', { tag: '@acceptance' }, async ({ openApp }) => {
  const { member, range } = await createMemberWithEggPlan();
  await callApi(member, 'PUT', `/members/${member.id}/grocery-list`, range);
  const page = await openApp(member, '/meals/groceries');
  await page.getByRole('checkbox', { name: 'Eggs, 6' }).click();
  await page.getByLabel('Add an item').fill('Sparkling water');
  await page.getByRole('button', { name: 'Add to list' }).click();

  await page.getByRole('button', { name: 'Regenerate' }).click();
  await page.getByRole('tab', { name: '2', exact: true }).click();
  await page.getByRole('button', { name: 'Update list' }).click();

  await expect(page.getByRole('checkbox', { name: 'Eggs, 4' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Sparkling water' })).toBeVisible();
});

test('a drafted week is published, swapped, eaten and counted in the rings', async ({ openApp }) => {
  const { coach, member } = await createMemberWithTarget('lead');
  await callApi(coach, 'POST', '/starter-recipes');
  const coachPage = await openApp(coach, `/members/${member.id}?tab=plan`);
  await coachPage.getByRole('button', { name: 'Draft 7 days' }).click();
  await coachPage.getByRole('button', { name: 'Publish and notify Maya' }).click();
  await expect(coachPage.getByText('Published. Maya has been notified.')).toBeVisible();
  const { from } = await callApi(coach, 'GET', `/members/${member.id}/meal-plan`);
  const { options } = await callApi(member, 'GET', `/members/${member.id}/meals/${from}/lunch/swap-options`);
  const [{ title, proteinG }] = options;

  const page = await openApp(member, '/meals');
  await page.getByRole('button', { name: /^Lunch ·/ }).click();
  await page.getByRole('button', { name: 'Swap', exact: true }).click();
  await page.getByRole('dialog').getByText(title, { exact: true }).click();
  await expect(page.getByText(`Swapped for ${title}`)).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Lunch eaten' }).click();
  await page.getByRole('tab', { name: 'Today' }).click();

  await expect(
    page.getByRole('progressbar', { name: `Protein: ${Math.round(proteinG)} of 140 g` }),
  ).toBeVisible();
});

test('a publication notice opens the new meals on a tab that showed none', async ({ openApp }) => {
  const { coach, member } = await createMemberWithTarget('lead');
  await callApi(coach, 'POST', '/starter-recipes');
  const page = await openApp(member, '/meals');
  await expect(page.getByText(/^Your meals for this day will appear here/)).toBeVisible();
  const planPath = `/members/${member.id}/meal-plan`;
  const { from } = await callApi(coach, 'GET', planPath);
  const { draft } = await callApi(coach, 'POST', `${planPath}/draft`, { from });
  await callApi(coach, 'POST', `${planPath}/publication`, { version: draft.version });

  await page
    .getByRole('button', { name: /^Notifications/ })
    .last()
    .click();
  await page.getByText('Your coach has new meals ready for you.').click();

  await expect(page.getByRole('checkbox', { name: 'Lunch eaten' })).toBeVisible();
});

test('recipes and the grocery list work after an offline restart, and sync later', async ({ openApp }) => {
  const { member, range } = await createMemberWithEggPlan();
  const listPath = `/members/${member.id}/grocery-list`;
  await callApi(member, 'PUT', listPath, range);
  const page = await openApp(member);
  await page.waitForFunction(() =>
    ['getGroceryList', 'listUpcomingRecipes'].every((operationId) =>
      Object.entries(localStorage).flat().join().includes(operationId),
    ),
  );
  await setOffline(page, true);
  await restartApp(page);

  await page.getByRole('tab', { name: 'Meals' }).click();
  await page
    .getByRole('button', { name: /Boiled eggs/ })
    .last()
    .click();
  await expect(page.getByText('Boil for 8 minutes.')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Groceries' }).click();
  await page.getByRole('checkbox', { name: 'Eggs, 6' }).click();
  await setOffline(page, false);

  await expect
    .poll(async () => (await callApi(member, 'GET', listPath)).generatedItems)
    .toMatchObject([{ isChecked: true }]);
});

test('a coach writes a recipe whose macros add up from its ingredients', async ({ openApp }) => {
  const title = `Omelette ${randomUUID()}`;
  const page = await openApp(await createAccount({ role: 'coach' }), '/content/recipes');
  await page.getByRole('button', { name: 'New recipe' }).click();
  await page.getByLabel('Title').fill(title);
  await page.getByRole('checkbox', { name: 'Breakfast' }).click();
  await page.getByRole('button', { name: 'Add ingredient' }).click();
  await page.getByRole('searchbox', { name: 'Search ingredients' }).fill('eggs');
  await page.getByRole('button', { name: 'Eggs Dairy and eggs' }).click();
  await page.getByLabel('Amount for one serving').fill('2');
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Save recipe' }).click();

  await page.getByRole('searchbox', { name: 'Search recipes' }).fill(title);
  await expect(page.getByRole('button', { name: title })).toContainText('139 kcal');
});
