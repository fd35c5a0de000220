import { randomUUID } from 'node:crypto';

import { callControl, createAccount, expect, signInAccount, test } from './support/fixtures';
import { pressButton, signUp, submitIntake } from './support/joining';

test(
  'check 1: buying the plan on a new account leads to Intake',
  { tag: '@acceptance' },
  async ({ openApp }) => {
    const email = `${randomUUID()}@example.com`;
    const page = await openApp(null);
    await signUp(page, email);

    await pressButton(page, 'Start my free trial');

    await expect(page.getByRole('heading', { name: "What's your goal?" })).toBeVisible();
    expect((await signInAccount(email)).member?.status).toBe('onboarding');
  },
);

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
