import { randomUUID } from 'node:crypto';

import { callApi, callControl, createAccount, expect, test } from './support/fixtures';

test('a check-in leads to an adjustment, new meals and a reply', async ({ openApp }) => {
  const coach = await createAccount({ role: 'coach' });
  const member = await createAccount({ coachId: coach.id, activeDayCount: 14 });
  await callControl('POST', `/members/${member.id}/check-in-history`);
  const memberPage = await openApp(member);
  const coachPage = await openApp(coach);
  await expect(coachPage.getByRole('button', { name: /^Maya Thompson/ })).toBeVisible();

  await test.step('the member submits a check-in', async () => {
    await memberPage.getByRole('button', { name: /Your weekly check-in/ }).click();
    for (const name of [/^Energy 4/, /^Hunger 2/, /^Stress 3/])
      await memberPage.getByRole('radio', { name }).click();
    await expect(memberPage.getByRole('checkbox', { name: /700 kcal/ })).not.toBeChecked();
    await memberPage.getByRole('textbox', { name: /^A question/ }).fill('Can I move my snack?');
    await memberPage.getByRole('button', { name: 'Send to my coach' }).click();
    await expect(memberPage.getByText('Check-in sent')).toBeVisible();
  });

  await test.step('the coach accepts the adjustment, drafts meals and replies', async () => {
    await coachPage.getByRole('button', { name: /^Maya Thompson.*Check-in to answer/ }).click();
    await coachPage.getByRole('button', { name: /See her week/ }).click();
    await expect(coachPage.getByText(/she burns about 1,980\. A 15% deficit gives 1,683 kcal/)).toBeVisible();
    await coachPage.getByRole('button', { name: 'Draft meals' }).click();
    await expect(coachPage.getByRole('heading', { name: /^Meals · / })).toBeVisible();
    await coachPage.getByRole('textbox', { name: 'Your reply' }).click();
    await coachPage.keyboard.type('Yes, move it.');
    await coachPage.getByRole('button', { name: 'Send to Maya' }).click();
    await expect(coachPage.getByText('Sent to Maya')).toBeVisible();
    await expect(coachPage.getByRole('button', { name: /See her week/ })).toBeHidden();
  });

  await test.step('the member sees the reply and the plan changes', async () => {
    await expect(memberPage.getByText('Yes, move it.')).toBeVisible();
    await expect(memberPage.getByText('New target: 1,683 kcal')).toBeVisible();
    await expect(memberPage.getByRole('button', { name: /New meals/ })).toBeVisible();
  });
});

test("edited targets and a confirmed plan reach the member's open app", async ({ openApp }) => {
  const coach = await createAccount({ role: 'coach' });
  const member = await createAccount({ coachId: coach.id, status: 'onboarding' });
  await callControl('POST', `/members/${member.id}/finish-welcome-session`);
  const memberPage = await openApp(member);
  await expect(memberPage.getByText('Getting started')).toBeVisible();
  const coachPage = await openApp(coach, `/members/${member.id}?tab=plan`);

  await coachPage.getByRole('button', { name: 'Suggest' }).click();
  await expect(coachPage.getByRole('textbox', { name: 'Calories' })).toHaveValue('1,659');
  await coachPage.getByRole('textbox', { name: 'Calories' }).fill('1700');
  await coachPage.getByRole('button', { name: 'Save targets' }).click();
  await coachPage.getByRole('button', { name: 'Confirm plan' }).click();
  await coachPage.getByRole('button', { name: 'Confirm anyway' }).click();

  await expect(memberPage.getByText('Getting started')).toBeHidden();
  await expect(memberPage.getByRole('progressbar', { name: 'Calories: 0 of 1,700 kcal' })).toBeVisible();
});

test('a reassignment moves the member and the staff notes to the new coach', async ({ openApp }) => {
  const admin = await createAccount({ role: 'admin' });
  const formerCoach = await createAccount({ role: 'coach' });
  const newCoach = await createAccount({ role: 'coach', displayName: 'Noor Haddad' });
  const member = await createAccount({ coachId: formerCoach.id });
  await callApi(formerCoach, 'POST', `/members/${member.id}/staff-notes`, {
    id: randomUUID(),
    body: 'Works night shifts.',
  });
  const formerCoachPage = await openApp(formerCoach);
  await expect(formerCoachPage.getByRole('button', { name: /^Maya Thompson/ })).toBeVisible();
  const adminPage = await openApp(admin, `/members/${member.id}/membership`);

  await adminPage.getByRole('button', { name: /Coach\s*Dana Reyes/ }).click();
  await adminPage.getByRole('radio', { name: /Noor Haddad/ }).click();
  await adminPage.getByRole('button', { name: 'Assign coach' }).click();

  await expect(formerCoachPage.getByText('No members yet')).toBeVisible();
  const newCoachPage = await openApp(newCoach);
  await newCoachPage.getByRole('button', { name: /^Maya Thompson/ }).click();
  await expect(newCoachPage.getByText('Works night shifts.')).toBeVisible();
});
