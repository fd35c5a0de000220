import { callControl, createAccount, expect, setOffline, test } from './fixtures';

test('welcome and password reset', async ({ openDemo, capture }) => {
  const page = await openDemo(null);
  await page.getByLabel('Email').fill('maya@example.com');
  await capture(page, 'welcome');
  await page.getByRole('tab', { name: 'Create account' }).click();
  await page.getByRole('button', { name: 'Create account' }).click();
  await capture(page, 'sign-up-errors');
  await page.getByRole('tab', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await capture(page, 'reset-email');
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Six-digit code').fill('4821');
  await capture(page, 'reset-code');
});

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
  await captureAndContinue('intake-health');
  await page.getByRole('checkbox', { name: 'Dairy' }).click();
  await captureAndContinue('intake-food');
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

test('notifications', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/notifications');
  await expect(page.getByRole('button', { name: 'Mark all read' })).toBeVisible();
  await capture(page, 'notifications');
});

test('notifications, offline and empty', async ({ openDemo, capture }) => {
  const page = await openDemo(await createAccount());
  const bell = page.getByRole('button', { name: 'Notifications' });
  await expect(bell).toBeVisible();
  await setOffline(page, true);
  await bell.click();
  await capture(page, 'notifications-offline');
  await setOffline(page, false);
  await expect(page.getByText('Nothing new yet')).toBeVisible();
  await capture(page, 'notifications-empty');
});

for (const [name, path, heading] of [
  ['settings', '/settings', 'Preferences'],
  ['profile', '/settings/profile', 'Profile'],
  ['edit-intake', '/settings/intake', 'Goal'],
  ['change-password', '/settings/password', 'Choose a new password'],
  ['export', '/settings/export', 'Your data is yours'],
  ['delete-account', '/settings/delete-account', 'Before you go'],
  ['help', '/help', 'Common questions'],
]) {
  test(name, async ({ openDemo, capture }) => {
    const page = await openDemo('alexandria', path);
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await capture(page, name);
  });
}
