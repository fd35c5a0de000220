import { randomUUID } from 'node:crypto';

import { createAccount, expect, test } from './support/fixtures';

const createUniqueName = (firstName: string) => `${firstName} ${randomUUID().slice(0, 6)}`;

test('a reassignment moves a member from one open roster to another, and is recorded', async ({
  openApp,
}) => {
  const admin = await createAccount({ role: 'admin' });
  const formerCoach = await createAccount({ role: 'coach', displayName: createUniqueName('Dana') });
  const newCoach = await createAccount({ role: 'coach', displayName: createUniqueName('Imani') });
  const member = await createAccount({ coachId: formerCoach.id, displayName: createUniqueName('Maya') });
  const formerCoachPage = await openApp(formerCoach);
  const newCoachPage = await openApp(newCoach);
  await expect(formerCoachPage.getByRole('button', { name: /^Maya/ })).toBeVisible();

  const page = await openApp(admin, '/manage/members');
  await page.getByRole('searchbox').fill(member.displayName);
  await page.getByRole('button', { name: member.displayName }).click();
  await page.getByRole('button', { name: /^Coach/ }).click();
  await page.getByRole('radio', { name: newCoach.displayName }).click();
  await page.getByRole('button', { name: 'Assign coach' }).click();

  await expect(formerCoachPage.getByRole('button', { name: /^Maya/ })).toBeHidden();
  await expect(newCoachPage.getByRole('button', { name: /^Maya/ })).toBeVisible();
  await page.goto('/change-history');
  await expect(
    page.getByText(`Moved from ${formerCoach.displayName} to ${newCoach.displayName}`),
  ).toBeVisible();
});

test("granting and ending complimentary access unlocks and locks a member's open app", async ({
  openApp,
}) => {
  const member = await createAccount({ status: 'lapsed' });
  const memberPage = await openApp(member);
  const page = await openApp(await createAccount({ role: 'admin' }), `/members/${member.id}/membership`);

  await page.getByRole('button', { name: 'Grant complimentary access' }).click();
  await page.getByRole('button', { name: 'Grant access' }).click();
  await expect(memberPage.getByRole('tab', { name: 'Library' })).toBeVisible();

  await page.getByRole('button', { name: 'End complimentary access' }).click();
  await page.getByRole('button', { name: 'End access' }).click();
  await expect(memberPage.getByRole('heading', { name: 'Welcome back, Maya' })).toBeVisible();
});

test('removing a coach reassigns the member and cohort, and updates both open apps', async ({ openApp }) => {
  const coach = await createAccount({ role: 'coach', displayName: createUniqueName('Dana') });
  const successor = await createAccount({ role: 'coach', displayName: createUniqueName('Imani') });
  const member = await createAccount({ status: 'onboarding', coachId: coach.id });
  const coachPage = await openApp(coach);
  const memberPage = await openApp(member, '/welcome-session');
  await expect(memberPage.getByText(coach.displayName).last()).toBeVisible();

  const page = await openApp(await createAccount({ role: 'admin' }), `/team/${coach.id}`);
  await page.getByRole('button', { name: 'Remove from the team' }).click();
  await expect(page.getByText('1 member and 1 upcoming cohort')).toBeVisible();
  await page.getByRole('radio', { name: successor.displayName }).click();
  await page.getByRole('button', { name: 'Hand over and remove' }).click();

  await expect(page.getByRole('radio', { name: 'Team' })).toBeVisible();
  await expect(memberPage.getByText(successor.displayName, { exact: true }).last()).toBeVisible();
  await expect(coachPage.getByText("You're no longer on the team.")).toBeVisible();
});
