import type { Page } from '@playwright/test';

import { API_URL } from '../support/environment';
import { callControl, createAccount, expect, signInAccount, test } from './fixtures';

const closeSheet = (page: Page) => page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

test('the Manage tab', async ({ openDemo, capture }) => {
  const page = await openDemo('avery', '/manage/program');
  await expect(page.getByText('Upcoming cohorts')).toBeVisible();
  await capture(page, 'program');

  await page.getByRole('tab', { name: 'People' }).click();
  await page.getByRole('radio', { name: 'Members' }).click();
  await expect(page.getByText('Paige Turner')).toBeVisible();
  await capture(page, 'members');

  await page.getByRole('radio', { name: 'Team' }).click();
  await expect(page.getByText('Rosa Marquez')).toBeVisible();
  await capture(page, 'team');

  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  await capture(page, 'invite');
  await closeSheet(page);

  await page.getByRole('button', { name: 'Imani Brooks' }).click();
  await expect(page.getByText('Chloe Martin')).toBeVisible();
  await capture(page, 'team-member');

  await page.getByRole('button', { name: 'Hand over her work' }).click();
  await capture(page, 'handover');
});

test('a bulk reassignment', async ({ openDemo, capture }) => {
  const page = await openDemo('avery', `/team/${(await signInAccount('rosa@example.com')).id}`);
  await page.getByRole('button', { name: /^Role/ }).click();
  await page.getByRole('radio', { name: /^Coach/ }).click();
  await capture(page, 'role-needs-host');
  await page.getByRole('button', { name: 'Choose a host' }).click();
  await page.getByRole('radio', { name: /^Avery/ }).click();
  await capture(page, 'handover-role');

  await page.goto(`/team/${(await signInAccount('dana@example.com')).id}`);
  await page.getByRole('button', { name: 'Remove from the team' }).click();
  await page.getByRole('radio', { name: /^Imani/ }).click();
  await capture(page, 'handover-removal');
});

test('group sessions without a host', async ({ openDemo, capture }) => {
  const page = await openDemo('avery', '/manage/program', {
    preparePage: (newPage) =>
      newPage.route(`${API_URL}/program`, async (route) => {
        const response = await route.fetch();
        const program = await response.json();
        const [cohort] = program.upcomingCohorts;
        const session = { id: '1', title: 'Group coaching', startsAt: cohort.sessionAt, isRepeating: true };
        const json = {
          ...program,
          upcomingCohorts: [{ ...cohort, coach: null }],
          hostlessSessions: [session],
        };
        await route.fulfill({ response, json });
      }),
  });
  await expect(page.getByText('Needs a host')).toBeVisible();
  await capture(page, 'hostless');
});

test('a removed coach', async ({ openDemo, capture }) => {
  const coach = await createAccount({ role: 'coach', displayName: 'Joanna Kowalska' });
  const coachPage = await openDemo(coach);
  const page = await openDemo('avery', `/team/${coach.id}`);
  await page.getByRole('button', { name: 'Remove from the team' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(coachPage.getByText("You're no longer on the team.")).toBeVisible();
  await capture(coachPage, 'removed');
});

test('a chosen coach', async ({ openDemo, capture }) => {
  const host = await createAccount({ role: 'coach', displayName: 'Leah Okafor' });
  await createAccount({ role: 'coach', displayName: 'Marta Silva' });
  const member = await createAccount({ status: 'onboarding', coachId: host.id });
  await callControl('POST', '/cohorts', { coachId: host.id });
  const adminPage = await openDemo('avery', `/members/${member.id}/membership`);
  await adminPage.getByRole('button', { name: /^Coach/ }).click();
  await adminPage
    .getByRole('radio', { name: /^Marta Silva/ })
    .last()
    .click();
  await capture(adminPage, 'choose-coach');
  await adminPage.getByRole('button', { name: 'Assign coach' }).click();
  await expect(adminPage.getByText('Marta Silva is now her coach')).toBeVisible();

  const page = await openDemo(member, '/welcome-session');
  await expect(page.getByText('Hosts this session')).toBeVisible();
  await capture(page, 'welcome-session-chosen-coach');
  await page.getByRole('button', { name: /^Change session/ }).click();
  await page.getByRole('radio').first().click();
  await capture(page, 'change-session-chosen-coach');
});

test('an empty organization with a waitlist', async ({ openDemo, capture }) => {
  const checklist = {
    hasCoach: true,
    hasRecipes: true,
    hasContent: false,
    hasCohort: false,
    hasWeeklySession: false,
    hasForumTopic: false,
  };
  const waitlist = [
    { id: '1', displayName: 'Nora Lindqvist', status: 'onboarding', intakeSubmittedAt: new Date() },
  ];
  const page = await openDemo('avery', '/manage/program', {
    preparePage: (newPage) =>
      newPage.route(`${API_URL}/program`, async (route) =>
        route.fulfill({
          response: await route.fetch(),
          json: { checklist, waitlist, upcomingCohorts: [], hostlessSessions: [] },
        }),
      ),
  });
  await expect(page.getByText('Set up your program')).toBeVisible();
  await capture(page, 'checklist');
});

test("a member's membership", async ({ openDemo, capture }) => {
  const page = await openDemo('avery', `/members/${(await signInAccount('tess@example.com')).id}/membership`);
  await expect(page.getByText('Complimentary access', { exact: true }).first()).toBeVisible();
  await capture(page, 'membership');

  await page.getByRole('button', { name: 'Change the last day' }).click();
  await capture(page, 'complimentary-access');
});

test('the change history', async ({ openDemo, capture }) => {
  const page = await openDemo('avery', '/change-history');
  await expect(page.getByText('Rosa Marquez').first()).toBeVisible();
  await capture(page, 'change-history');
});

test('the only admin', async ({ openDemo, capture }) => {
  const page = await openDemo('avery', `/team/${(await signInAccount('avery@example.com')).id}`);
  await expect(page.getByText(/The only admin/)).toBeVisible();
  await capture(page, 'only-admin');
});

test('joining the team', async ({ openDemo, capture }) => {
  const page = await openDemo(null);
  await page.getByRole('button', { name: 'Join the team' }).waitFor();
  await capture(page, 'welcome');
  await page.getByRole('button', { name: 'Join the team' }).click();
  await capture(page, 'join-team');
});
