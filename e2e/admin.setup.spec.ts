import type { Page } from '@playwright/test';

import { runDevMenuAction } from './support/devMenu';
import { test } from './support/emptyOrganization';
import { expect } from './support/fixtures';
import { confirmEmail, pressButton, signUp, submitIntake } from './support/joining';

const ADMIN_EMAIL = 'avery@example.com';
const COACH_EMAIL = 'dana@example.com';
const MEETING_URL = 'https://meet.example.com/sorrel';

const fillField = (page: Page, name: string, value: string) =>
  page.getByRole('textbox', { name }).fill(value);
const expectSetupProgress = (page: Page, doneCount: number) =>
  expect(page.getByText(`${doneCount} of 6 done`)).toBeVisible();

test('an empty database becomes an organization whose active member trains from the starter library', async ({
  openApp,
  emptyOrganization,
}) => {
  test.slow();
  const openWelcome = () => openApp(null, '/', { storage: emptyOrganization.storage });
  const adminPage = await openWelcome();
  const coachPage = await openWelcome();
  const memberPage = await openWelcome();

  await test.step('the first admin signs in and finds the checklist', async () => {
    const password = emptyOrganization.createAdmin(ADMIN_EMAIL, 'Avery Collins');
    await fillField(adminPage, 'Email', ADMIN_EMAIL);
    await fillField(adminPage, 'Password', password);
    await pressButton(adminPage, 'Sign in');
    await pressButton(adminPage, 'Set up your program');
    await expectSetupProgress(adminPage, 0);
  });

  await test.step('a coach joins with an emailed code', async () => {
    await pressButton(adminPage, 'Invite a coach');
    await fillField(adminPage, 'Email', COACH_EMAIL);
    await pressButton(adminPage, 'Send invitation');
    await pressButton(coachPage, 'Join the team');
    await fillField(coachPage, 'Invitation code', await emptyOrganization.readInvitationCode(COACH_EMAIL));
    await fillField(coachPage, 'Email', COACH_EMAIL);
    await fillField(coachPage, 'Name', 'Dana Reyes');
    await fillField(coachPage, 'Password', 'a long password');
    await pressButton(coachPage, 'Create team account');
    await expectSetupProgress(adminPage, 1);
  });

  await test.step('the admin loads the starter recipes and library', async () => {
    await pressButton(adminPage, 'Load the starter recipes');
    await expectSetupProgress(adminPage, 2);
    await pressButton(adminPage, 'Load the starter library');
    await expectSetupProgress(adminPage, 3);
  });

  await test.step('the admin opens a cohort and schedules the weekly group session', async () => {
    await pressButton(adminPage, 'Open a cohort');
    await adminPage.getByRole('radio', { name: 'Dana Reyes' }).click();
    await fillField(adminPage, 'Meeting link', MEETING_URL);
    await pressButton(adminPage, 'Open cohort');
    await expectSetupProgress(adminPage, 4);
    await pressButton(adminPage, 'Schedule the weekly session');
    await fillField(adminPage, 'Meeting link', MEETING_URL);
    await pressButton(adminPage, 'Schedule and notify members');
    await expectSetupProgress(adminPage, 5);
  });

  await test.step('the admin adds a community topic', async () => {
    await pressButton(adminPage, 'Add community topics');
    await pressButton(adminPage, 'New topic');
    await fillField(adminPage, 'Name', 'Wins');
    await pressButton(adminPage, 'Save topic');
    await expect(adminPage.getByRole('dialog')).toBeHidden();
    await pressButton(adminPage, /^Back/);
    await expect(adminPage.getByText('Upcoming cohorts')).toBeVisible();
    await expect(adminPage.getByText(/of 6 done/)).toBeHidden();
  });

  await test.step('a member subscribes and is assigned to the cohort', async () => {
    await signUp(memberPage, 'maya@example.com');
    await pressButton(memberPage, 'Start my free trial');
    await submitIntake(memberPage);
    await confirmEmail(memberPage, await emptyOrganization.readConfirmationCode('maya@example.com'));
    await expect(memberPage.getByText('Your seat is saved')).toBeVisible();
    await pressButton(memberPage, /^Back/);
  });

  await test.step('the coach builds and confirms the plan', async () => {
    await pressButton(coachPage, /^Maya Thompson/);
    await coachPage.getByRole('tab', { name: 'Plan' }).click();
    await pressButton(coachPage, 'Suggest');
    await pressButton(coachPage, 'Save targets');
    await pressButton(coachPage, 'Draft 7 days');
    await pressButton(coachPage, 'Publish and notify Maya');
    await pressButton(coachPage, 'Edit days');
    await pressButton(coachPage, 'Apply a program');
    await pressButton(coachPage, /Start strong.*6 weeks/);
    await pressButton(coachPage, 'Apply and notify');
    await expect(coachPage.getByText('Applied to Maya')).toBeVisible();
    await pressButton(coachPage, 'Back');
    await pressButton(coachPage, 'Confirm plan');
    await expect(coachPage.getByRole('button', { name: 'Confirm plan' })).toBeHidden();
  });

  await test.step('the member is active after the welcome session, with a populated Today', async () => {
    await runDevMenuAction(memberPage, 'Move my welcome session into the past');
    await expect(memberPage.getByRole('button', { name: 'Start Bodyweight basics A' })).toBeVisible();
    await expect(memberPage.getByRole('progressbar', { name: 'Calories: 0 of 1,659 kcal' })).toBeVisible();
    await expect(memberPage.getByRole('checkbox', { name: /eaten/ })).toBeVisible();
    await expect(memberPage.getByText('Group coaching')).toBeVisible();
    await adminPage.getByRole('tab', { name: 'People' }).click();
    await adminPage.getByRole('radio', { name: 'Members' }).click();
    await expect(adminPage.getByRole('button', { name: /Maya Thompson.*Active/ })).toBeVisible();
  });

  await test.step('the member finds the program in the Library and completes its first workout', async () => {
    await memberPage.getByRole('tab', { name: 'Library' }).click();
    await pressButton(memberPage, /Week 1 of 6.*Start strong/);
    await pressButton(memberPage, /^Bodyweight basics A/);
    await expect(memberPage.getByRole('heading', { name: 'Standing march' })).toBeVisible();
    await pressButton(memberPage, 'Show all exercises');
    await pressButton(memberPage, /^Bodyweight squat/);
    await memberPage.getByRole('checkbox', { name: 'Bodyweight squat set 1 done' }).click();
    await pressButton(memberPage, 'Complete');
    await memberPage.getByRole('radio', { name: '6 out of 10' }).click();
    await pressButton(memberPage, 'Save workout');
    await pressButton(memberPage, 'Back to Today');
    await expect(memberPage.getByRole('checkbox', { name: 'Bodyweight basics A done' })).toBeChecked();
  });
});
