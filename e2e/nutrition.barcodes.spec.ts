import { createMemberWithTarget, expect, restartApp, setOffline, test } from './support/fixtures';

test('a scanned code is entered once and found again offline', async ({ openApp }) => {
  const page = await openApp((await createMemberWithTarget()).member);
  const clickButton = (name: string) => page.getByRole('button', { name, exact: true }).first().click();
  const getCaloriesRing = (kcal: number) =>
    page.getByRole('progressbar', { name: new RegExp(`^Calories: ${kcal} of`) });
  await clickButton('Log food');
  await clickButton('Scan a barcode');
  await clickButton('Scan an unknown code');
  await page.getByLabel('Name', { exact: true }).fill('Rye thins');
  await page.getByLabel('Carbs', { exact: true }).fill('30');
  await clickButton('Save food');
  await clickButton('Log 1 food');
  await expect(getCaloriesRing(120)).toBeVisible();

  await setOffline(page, true);
  await restartApp(page);
  await clickButton('Log food');
  await clickButton('Scan a barcode');
  // The EAN-13 form of the UPC-A code that was scanned.
  await page.getByLabel('Or type the digits').fill('0012345678905');
  await clickButton('Look up');
  await expect(page.getByRole('dialog').getByText('Rye thins')).toBeVisible();
  await clickButton('Add');
  await clickButton('Log 1 food');

  await expect(getCaloriesRing(240)).toBeVisible();
});
