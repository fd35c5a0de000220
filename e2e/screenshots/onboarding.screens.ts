import { callControl, createAccount, expect, test } from './fixtures';

test('intake', async ({ openDemo, capture }) => {
  await callControl('POST', '/cohorts', {});
  const page = await openDemo(await createAccount({ status: 'onboarding', intake: null, units: 'imperial' }));
  const captureAndContinue = async (name: string) => {
    await capture(page, name);
    await page.getByRole('button', { name: /^(Continue|Finish)$/ }).click();
  };

  await page.getByRole('radio', { name: 'Lose weight' }).click();
  await captureAndContinue('intake-goal');
  await page.getByLabel('Age', { exact: true }).fill('30');
  await page.getByLabel('Height, feet').fill('5');
  await page.getByLabel('Height, inches').fill('5');
  await page.getByLabel('Starting weight').fill('154');
  await captureAndContinue('intake-body');
  await page.getByRole('radio', { name: 'Lightly active' }).click();
  await captureAndContinue('intake-activity');
  await page.getByRole('radio', { name: 'Beginner' }).click();
  await captureAndContinue('intake-experience');
  await page.getByRole('checkbox', { name: 'Dumbbells' }).click();
  await page.getByRole('checkbox', { name: '15', exact: true }).click();
  await captureAndContinue('intake-training');
  await captureAndContinue('intake-health');
  await page.getByRole('checkbox', { name: 'Dairy' }).click();
  await captureAndContinue('intake-food');
  await expect(page.getByText('People at dinner')).toBeVisible();
  await captureAndContinue('intake-cooking');
  await expect(page.getByText('Your seat is saved')).toBeVisible();
  await capture(page, 'welcome-session');
  await page.getByRole('button', { name: 'Change session' }).click();
  await capture(page, 'change-session');
});

test('waitlist', async ({ openDemo, capture }) => {
  const page = await openDemo(
    await createAccount({ status: 'onboarding', cohortId: null }),
    '/welcome-session',
  );
  await expect(page.getByText("You're on the waitlist")).toBeVisible();
  await capture(page, 'waitlist');
});
