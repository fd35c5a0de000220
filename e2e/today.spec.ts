import { API_URL } from './support/environment';
import { createMemberWithTarget, expect, setOffline, test } from './support/fixtures';

test(
  'check 3: logging P 20, C 30, F 10 shows 290 kcal and updates the rings',
  { tag: '@acceptance' },
  async ({ openApp }) => {
    const { member } = await createMemberWithTarget();
    const page = await openApp(member);

    await page.getByRole('button', { name: 'Log food' }).click();
    const sheet = page.getByRole('dialog');
    await page.getByRole('button', { name: 'Enter macros' }).click();
    await sheet.getByLabel('Food', { exact: true }).fill('Chicken wrap');
    await sheet.getByLabel('Protein', { exact: true }).fill('20');
    await sheet.getByLabel('Carbs', { exact: true }).fill('30');
    await sheet.getByLabel('Fat', { exact: true }).fill('10');
    await expect(sheet.getByText('290 kcal')).toBeVisible();
    await sheet.getByRole('button', { name: 'Add', exact: true }).click();
    await page.getByRole('button', { name: 'Log 1 food' }).click();

    await expect(page.getByRole('progressbar', { name: 'Calories: 290 of 1,659 kcal' })).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Protein: 20 of 140 g' })).toBeVisible();
  },
);

test(
  'check 8: a habit logged in airplane mode reaches the roster after reconnecting',
  { tag: '@acceptance' },
  async ({ openApp }) => {
    const { coach, member } = await createMemberWithTarget();
    const page = await openApp(member);
    await expect(page.getByRole('button', { name: 'Water, not logged' })).toBeVisible();

    await setOffline(page, true);
    await page.getByRole('button', { name: 'Add 250 ml of water' }).click();
    await expect(page.getByRole('button', { name: 'Water, 250 ml' })).toBeVisible();

    const acknowledgement = page.waitForResponse(
      (response) => response.request().method() === 'PUT' && response.ok(),
    );
    await setOffline(page, false);
    await acknowledgement;

    const coachPage = await openApp(coach, '/roster');
    await expect(coachPage.getByRole('button', { name: /^Maya Thompson.*Water 250 ml/ })).toBeVisible();
  },
);

test('a first start paints Today with at most three requests', async ({ openApp }) => {
  const { member } = await createMemberWithTarget();
  let requestCount = 0;
  // Every request after the third hangs, so Today can paint only from the first three.
  const page = await openApp(member, '/', {
    preparePage: (newPage) =>
      newPage.route(`${API_URL}/**`, async (route) => {
        if (++requestCount <= 3) await route.continue();
      }),
  });

  await expect(page.getByRole('progressbar', { name: 'Calories: 0 of 1,659 kcal' })).toBeVisible();
});

test('the offline banner counts a waiting log', async ({ openApp }) => {
  const { member } = await createMemberWithTarget();
  const page = await openApp(member);
  await expect(page.getByRole('button', { name: 'Water, not logged' })).toBeVisible();
  await setOffline(page, true);

  await page.getByRole('button', { name: 'Add 250 ml of water' }).click();

  await expect(page.getByText("You're offline. 1 log will sync later.")).toBeVisible();
});
