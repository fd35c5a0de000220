import { randomUUID } from 'node:crypto';

import { PREVIEW_STORAGE_KEYS } from '../dev/preview/storageKeys';
import { callControl, createAccount, expect, signInAccount, test } from './support/fixtures';
import { confirmEmail, pressButton, readEmailedCode, signUp, submitIntake } from './support/joining';

test(
  'check 1: buying the plan on a new account leads to Intake',
  { tag: '@acceptance' },
  async ({ openApp }) => {
    const email = `${randomUUID()}@example.com`;
    const page = await openApp(null);
    await signUp(page, email);

    await pressButton(page, /^Subscribe for/);

    await expect(page.getByRole('heading', { name: "What's your goal?" })).toBeVisible();
    expect((await signInAccount(email)).member?.status).toBe('onboarding');
  },
);

test('a mistyped address is corrected and confirmed with the code from the dev banner', async ({
  openApp,
}) => {
  const email = `${randomUUID()}@example.com`;
  const page = await openApp(null, '/', { storage: { [PREVIEW_STORAGE_KEYS.isEmailBannerHidden]: 'false' } });
  await signUp(page, `x${email}`);
  await pressButton(page, /^Subscribe for/);
  await submitIntake(page);

  await pressButton(page, 'Use another email');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Send code');
  const banner = page.getByRole('status').filter({ hasText: `To ${email}` });
  await confirmEmail(page, await banner.getByText(/^\d{6}$/).innerText());

  await expect(page.getByRole('heading', { name: 'Welcome session' })).toBeVisible();
});

test('an intake stays pending across a restart until an admin confirms the address', async ({ openApp }) => {
  const member = await createAccount({ status: 'onboarding', intake: null, emailStatus: 'unconfirmed' });
  const memberPage = await openApp(member);
  await submitIntake(memberPage);
  await expect(memberPage.getByRole('heading', { name: 'Confirm your email' })).toBeVisible();
  const adminPage = await openApp(await createAccount({ role: 'admin' }), `/members/${member.id}/membership`);

  await pressButton(adminPage, 'Confirm');
  await pressButton(adminPage, 'Confirm email');
  await expect(memberPage.getByRole('button', { name: 'Finish', exact: true })).toBeVisible();
  await memberPage.reload();
  await pressButton(memberPage, 'Finish');

  await expect(memberPage.getByRole('heading', { name: 'Welcome session' })).toBeVisible();
});

test(
  'check 2: Suggest calculates targets from the submitted intake',
  { tag: '@acceptance' },
  async ({ openApp }) => {
    const member = await createAccount({ status: 'onboarding', intake: null });
    const memberPage = await openApp(member);
    await submitIntake(memberPage);
    await expect(memberPage.getByRole('heading', { name: 'Welcome session' })).toBeVisible();
    const staffPage = await openApp(await createAccount({ role: 'lead' }), `/members/${member.id}?tab=plan`);

    await pressButton(staffPage, 'Suggest');

    await expect(staffPage.getByText('BMR 1,420')).toBeVisible();
    await expect(staffPage.getByRole('textbox', { name: 'Calories' })).toHaveValue('1,659');
    await expect(staffPage.getByRole('textbox', { name: 'Protein' })).toHaveValue('140');
  },
);

test('a waitlisted member sees the welcome session when a cohort opens', async ({ openApp }) => {
  const coach = await createAccount({ role: 'coach', displayName: 'Imani Brooks' });
  const page = await openApp(
    await createAccount({ status: 'onboarding', cohortId: null }),
    '/welcome-session',
  );
  await expect(page.getByText("You're on the waitlist")).toBeVisible();

  await callControl('POST', '/cohorts', { coachId: coach.id });

  await expect(page.getByText('Your seat is saved')).toBeVisible();
});

test('an emailed code resets the password and signs the member in', async ({ openApp }) => {
  const { email } = await createAccount();
  const page = await openApp(null, '/password-reset');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Send code');

  await page.getByLabel('Six-digit code').fill(await readEmailedCode(email));
  await page.getByLabel('New password').fill('a new long password');
  await pressButton(page, 'Save and sign in');

  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});
