import { PREVIEW_STORAGE_KEYS } from '../../dev/preview/storageKeys';
import { pressButton, readEmailedCode, submitIntake } from '../support/joining';
import { callApi, callControl, createAccount, expect, signInAccount, test } from './fixtures';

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

test('email: confirmation at the intake', async ({ openDemo, capture }) => {
  const email = 'maya.thompson@exampel.com';
  const member = await createAccount({
    email,
    status: 'onboarding',
    intake: null,
    emailStatus: 'unconfirmed',
  });
  const page = await openDemo(member, '/', {
    storage: { [PREVIEW_STORAGE_KEYS.isEmailBannerHidden]: 'false' },
  });
  await submitIntake(page);
  await expect(page.getByText(`To ${email}`, { exact: true })).toBeVisible();
  await capture(page, 'email-dev-banner');
  await pressButton(page, 'Dismiss email');
  await capture(page, 'email-code');
  await pressButton(page, 'Use another email');
  await capture(page, 'email-correction');

  const adminPage = await openDemo('avery', `/members/${member.id}/membership`);
  await expect(adminPage.getByText(email)).toBeVisible();
  await capture(adminPage, 'email-admin');
  await pressButton(adminPage, 'Confirm');
  await capture(adminPage, 'email-admin-dialog');
});

test('email: an existing account', async ({ openDemo, capture }) => {
  const member = await createAccount({ email: 'joy.adeyemi@example.com', emailStatus: 'unconfirmed' });
  const page = await openDemo(member, '/settings');
  await capture(page, 'email-settings', { subject: page.getByText('Confirm', { exact: true }) });
  await pressButton(page, /Email/);
  await capture(page, 'email-prompt');
});

test('email: a change', async ({ openDemo, capture }) => {
  const member = await createAccount({ email: 'ines.moreau@example.com' });
  const page = await openDemo(member, '/settings/email');
  await page.getByLabel('New email').fill('ines@example.org');
  await page.getByRole('textbox', { name: 'Password' }).fill(member.password!);
  await capture(page, 'email-change');
  await pressButton(page, 'Send code');
  const wrongGuess = { email: 'ines@example.org', code: 'AAAAAA' };
  for (let count = 0; count < 5; count++)
    await callApi(member, 'PUT', '/me/email', wrongGuess).catch(() => {});
  await page.getByLabel('Six-digit code').fill('482113');
  await pressButton(page, 'Confirm');
  await expect(page.getByLabel('Long code')).toBeVisible();
  await capture(page, 'email-long-code');
});

test('email: a reset by the owner of a mistyped address', async ({ openDemo, capture }) => {
  const member = await createAccount({ email: 'may.chen@example.com', emailStatus: 'unconfirmed' });
  const page = await openDemo(null, '/password-reset');
  await page.getByRole('textbox', { name: 'Email' }).fill(member.email);
  await pressButton(page, 'Send code');
  await page.getByLabel('Six-digit code').fill(await readEmailedCode(member.email));
  await page.getByLabel('New password').fill('a new long password');
  await pressButton(page, 'Save and sign in');
  await expect(page.getByText('Is this your account?')).toBeVisible();
  await capture(page, 'email-reset-unconfirmed');
  await page.getByRole('textbox', { name: 'Name' }).fill('May Chen');
  await pressButton(page, 'Create my own account');
  await expect(page.getByRole('button', { name: 'Start my free trial' })).toBeVisible();

  const memberPage = await openDemo(member);
  await expect(memberPage.getByText('Add your own email')).toBeVisible();
  await capture(memberPage, 'email-released');
});

test("email: an invitation to a former member's address", async ({ openDemo, capture }) => {
  const { email } = await createAccount({ email: 'noor.haddad@example.com', status: 'lapsed' });
  await callApi(await signInAccount('avery@example.com'), 'POST', '/team/invitations', {
    id: crypto.randomUUID(),
    email,
    role: 'coach',
  });
  const listEmails = () => callControl('GET', `/emails?to=${email}`);
  await expect.poll(listEmails).toHaveLength(1);
  const page = await openDemo(null);
  await pressButton(page, 'Join the team');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Invitation code').fill((await listEmails())[0].text.match(/code (\w+-\w+)/)[1]);
  await page.getByRole('textbox', { name: 'Name' }).fill('Noor Haddad');
  await page.getByRole('textbox', { name: 'Password' }).fill('a new long password');
  await pressButton(page, 'Create team account');
  await expect(page.getByText('This email has a member account')).toBeVisible();
  await capture(page, 'email-invitation-warning');
});

test('ended auth sessions', async ({ openDemo, capture }) => {
  const member = await createAccount();
  const page = await openDemo(member);
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  const otherDevice = await signInAccount(member.email);
  const newPassword = 'a new long password';
  await callApi(otherDevice, 'PUT', '/me/password', { currentPassword: member.password, newPassword });
  await expect(page.getByText(/Your password was changed/)).toBeVisible();
  await capture(page, 'ended-password-changed');

  const otherPage = await openDemo(otherDevice, '/settings/delete-account');
  await otherPage.getByRole('textbox', { name: 'Password' }).fill(newPassword);
  await pressButton(otherPage, 'Delete my account');
  await pressButton(otherPage, 'Delete for good');
  await expect(otherPage.getByText(/Your account has been deleted/)).toBeVisible();
  await capture(otherPage, 'ended-deleted');
});

test('refused sign-in and sign-up attempts', async ({ openDemo, capture }) => {
  const { email } = await createAccount({ email: 'tess.walker@example.com' });
  const credentials = { email, password: 'a wrong password' };
  const page = await openDemo(null);
  await page.getByLabel('Email').fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(credentials.password);
  // Wrong passwords count per IP address, so the page must send them.
  for (let count = 0; count <= 10; count++) {
    await Promise.all([page.waitForResponse('**/auth/signin'), pressButton(page, 'Sign in')]);
  }
  await expect(page.getByText(/Try again in 15 minutes/)).toBeVisible();
  await capture(page, 'ended-rate-limit');
  await page.getByRole('tab', { name: 'Create account' }).click();
  await page.getByLabel('Name').fill('Tess');
  await page.getByLabel('Password').fill(credentials.password);
  await pressButton(page, 'Create account');
  await expect(page.getByText(/already has an account/)).toBeVisible();
  await capture(page, 'ended-address-taken');
});
