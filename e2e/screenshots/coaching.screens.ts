import type { Locator, Page } from '@playwright/test';

import { API_URL } from '../support/environment';
import {
  callApi,
  callControl,
  createAccount,
  createMemberWithTarget,
  expect,
  setOffline,
  signInAccount,
  test,
} from './fixtures';

const scrollToTop = (locator: Locator) =>
  locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));

test('roster', async ({ openDemo, capture }) => {
  const page = await openDemo('dana');
  await expect(page.getByRole('heading', { name: 'Needs you' })).toBeVisible();
  await capture(page, 'roster');
  await scrollToTop(page.getByRole('heading', { name: 'Needs you' }));
  await capture(page, 'roster-rows');
  await page.getByRole('searchbox').fill('zz');
  await expect(page.getByText('Nobody matches')).toBeVisible();
  await capture(page, 'roster-no-match');

  const newCoachPage = await openDemo(await createAccount({ role: 'coach' }));
  await expect(newCoachPage.getByText('No members yet')).toBeVisible();
  await capture(newCoachPage, 'roster-empty');
});

test("a lead's roster by coach", async ({ openDemo, capture }) => {
  const page = await openDemo('rosa', '/roster');
  await page.getByRole('tab', { name: 'Mine' }).click();
  await capture(page, 'roster-of-lead');
  await page.getByRole('tab', { name: 'Team' }).click();
  await expect(page.getByText('Imani Brooks')).toBeVisible();
  await capture(page, 'roster-team');

  await page.getByLabel('Search all members').fill('an');
  await expect(page.getByText(/^Ana Lima/)).toBeVisible();
  await capture(page, 'roster-team-search');

  await page.getByRole('button', { name: 'Clear search' }).click();
  await expect(page.getByLabel('Search all members')).toHaveValue('');
  await page.getByText('Imani Brooks').click();
  await expect(page.getByText("Imani's members")).toBeVisible();
  await capture(page, 'roster-of-coach');

  await page.goBack();
  await page.getByText('Noor Rahman').click();
  await expect(page.getByText("Noor's members")).toBeVisible();
  await capture(page, 'roster-of-large-coach');
});

test('member detail', async ({ openDemo, capture }) => {
  const maya = await signInAccount('maya@example.com');
  const page = await openDemo('dana', `/members/${maya.id}`);
  await expect(page.getByRole('button', { name: 'All notes' })).toBeVisible();
  await capture(page, 'member-overview');
  await scrollToTop(page.getByRole('heading', { name: 'Staff notes' }));
  await capture(page, 'member-overview-notes');

  await page.getByRole('tab', { name: 'Plan' }).click();
  await expect(page.getByRole('button', { name: 'Show all 7 days' }).first()).toBeVisible();
  await capture(page, 'member-plan');

  await page.getByRole('tab', { name: 'Logs' }).click();
  await expect(page.getByText(/^[\d,]+ kcal a day$/)).toBeVisible();
  await capture(page, 'member-logs');
  await scrollToTop(page.getByRole('heading', { name: /^Habits/ }));
  await capture(page, 'member-logs-habits');

  await page.getByRole('tab', { name: /^Photos/ }).click();
  await capture(page, 'member-photos');

  await page.getByRole('tab', { name: 'Overview' }).click();
  await page.getByRole('button', { name: 'All notes' }).click();
  await capture(page, 'staff-notes');
  await page.getByRole('button', { name: 'Add note' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Travelling for work next week.');
  await capture(page, 'staff-note-sheet');
});

test('member who needs attention', async ({ openDemo, capture }) => {
  const priya = await signInAccount('priya@example.com');
  const page = await openDemo('dana', `/members/${priya.id}`);
  await expect(page.getByText('Check-in to answer').last()).toBeVisible();
  await capture(page, 'member-needs');

  const otherCoachPage = await openDemo('imani', `/members/${priya.id}`);
  await expect(otherCoachPage.getByText("She isn't on your roster")).toBeVisible();
  await capture(otherCoachPage, 'member-unavailable');
});

test('members who are waitlisted, without an intake or lapsed', async ({ openDemo, capture }) => {
  const waitlistedMember = await createAccount({
    displayName: 'Wren Ellis',
    status: 'onboarding',
    cohortId: null,
  });
  const page = await openDemo('rosa', `/members/${waitlistedMember.id}`);
  await expect(page.getByText(/on the waitlist/)).toBeVisible();
  await capture(page, 'member-waitlisted');

  const newMember = await createAccount({ displayName: 'Nina Park', status: 'onboarding', intake: null });
  await page.goto(`/members/${newMember.id}`);
  await expect(page.getByText('No intake yet')).toBeVisible();
  await capture(page, 'member-no-intake');

  await page.goto(`/members/${(await signInAccount('lena@example.com')).id}?tab=plan`);
  await expect(page.getByText('Her plan is locked')).toBeVisible();
  await capture(page, 'member-lapsed');
});

test('loading, error and offline', async ({ openDemo, capture }) => {
  const rosterUrl = `${API_URL}/roster`;
  const page = await openDemo('dana', '/', { preparePage: (newPage) => newPage.route(rosterUrl, () => {}) });
  await expect(page.getByRole('tab', { name: 'Roster' })).toBeVisible();
  await capture(page, 'roster-loading');

  await page.route(rosterUrl, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture(page, 'roster-error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByRole('button', { name: /^Priya Nair/ }).click();
  await expect(page.getByText('Weight trend')).toBeVisible();
  await setOffline(page, true);
  await page.getByRole('tab', { name: 'Logs' }).click();
  await expect(page.getByRole('button', { name: 'Retry' }).first()).toBeVisible();
  await capture(page, 'member-offline');
});

test('a meal plan that is ending', async ({ openDemo, capture }) => {
  const preparePage = (page: Page) =>
    page.route('**/meal-plan*', async (route) => {
      const response = await route.fetch();
      const week = await response.json();
      for (const day of week.days.slice(2)) Object.assign(day, { meals: [], misses: [] });
      await route.fulfill({ response, json: { ...week, draft: null } });
    });
  const maya = await signInAccount('maya@example.com');
  const page = await openDemo('dana', `/members/${maya.id}?tab=plan`, { preparePage });
  await expect(page.getByRole('button', { name: /^Draft 7 days from/ })).toBeVisible();
  await scrollToTop(page.getByRole('heading', { name: 'Meal plan' }));
  await capture(page, 'member-plan-ending');
});

test('first plan', async ({ openDemo, capture }) => {
  const tess = await signInAccount('tess@example.com');
  const page = await openDemo('dana', `/members/${tess.id}?tab=plan`);
  await expect(page.getByText('Her first plan')).toBeVisible();
  await capture(page, 'first-plan');
  await page.getByRole('button', { name: 'Suggest' }).click();
  await expect(page.getByText(/No deficit/)).toBeVisible();
  await scrollToTop(page.getByRole('heading', { name: 'Daily targets' }));
  await capture(page, 'first-plan-suggestion');
  await page.getByRole('textbox', { name: 'Calories' }).fill('900');
  await page.getByRole('button', { name: 'Save targets' }).click();
  await capture(page, 'first-plan-invalid');
});

test("the coach's check-in", async ({ openDemo, capture }) => {
  const page = await openDemo('dana');
  await page.getByRole('radio', { name: /^Check-ins/ }).click();
  await page.getByRole('button', { name: /^Sana Khan/ }).click();
  await expect(page.getByRole('heading', { name: 'Adjustment' })).toBeVisible();
  await capture(page, 'check-in-review');
  await scrollToTop(page.getByRole('heading', { name: 'Adjustment' }));
  await capture(page, 'check-in-review-adjustment');
  await page.getByRole('button', { name: 'Draft meals' }).click();
  await scrollToTop(page.getByRole('heading', { name: /^Meals · / }));
  await capture(page, 'check-in-review-meals');
});

test("the member's check-in", async ({ openDemo, capture }) => {
  const page = await openDemo('maya');
  await scrollToTop(page.getByText('Your weekly check-in'));
  await capture(page, 'check-in-prompt');
  await page.getByText('Your weekly check-in').click();
  await page.getByRole('radio', { name: /^Energy 4/ }).click();
  await capture(page, 'check-in');
  await scrollToTop(page.getByRole('heading', { name: /log fully/ }));
  await capture(page, 'check-in-days');

  const waitingPage = await openDemo('priya', '/check-in');
  await expect(waitingPage.getByText("You're up to date")).toBeVisible();
  await capture(waitingPage, 'check-in-not-due');
  await waitingPage.getByRole('button', { name: 'See past check-ins' }).click();
  await expect(waitingPage.getByText('Waiting')).toBeVisible();
  await capture(waitingPage, 'check-in-history');
  await waitingPage.getByText('Waiting').click();
  await capture(waitingPage, 'check-in-sent');

  const repliedPage = await openDemo('ana');
  await repliedPage.getByText('Your coach replied').click();
  await expect(repliedPage.getByText('New meals')).toBeVisible();
  await capture(repliedPage, 'check-in-reply');
});

test('a reported pregnancy', async ({ openDemo, capture }) => {
  const { coach, member } = await createMemberWithTarget();
  const intakePath = `/members/${member.id}/intake`;
  const intake = await callApi(member, 'GET', intakePath);
  await callApi(member, 'PUT', intakePath, { ...intake, lifeStage: 'pregnant' });

  const memberPage = await openDemo(member, '/targets');
  await expect(memberPage.getByText('Raised to maintenance.', { exact: true })).toBeVisible();
  await capture(memberPage, 'pregnancy-targets');
  await memberPage.getByRole('button', { name: 'Set my own targets' }).click();
  await memberPage.getByRole('textbox', { name: 'Calories' }).fill('1600');
  await memberPage.getByRole('button', { name: 'Save targets' }).click();
  await expect(memberPage.getByText(/can't go under maintenance/)).toBeVisible();
  await capture(memberPage, 'pregnancy-deficit-refused');

  const page = await openDemo(coach);
  await expect(page.getByRole('button', { name: /, Pregnant,/ })).toBeVisible();
  await capture(page, 'pregnancy-roster');
  await page.goto(`/members/${member.id}?tab=plan`);
  await expect(page.getByRole('button', { name: 'Mark as reviewed' })).toBeVisible();
  await capture(page, 'pregnancy-plan');
  await page.getByRole('textbox', { name: 'Calories' }).fill('1700');
  await page.getByRole('button', { name: 'Save targets' }).click();
  await expect(page.getByText('Set a calorie deficit?')).toBeVisible();
  await capture(page, 'pregnancy-deficit-confirmation');
  await page.getByRole('button', { name: 'Set the deficit' }).click();
  await expect(page.getByRole('button', { name: 'Mark as reviewed' })).toBeHidden();
});

test('a target that changes during an edit', async ({ openDemo, capture }) => {
  const { coach, member } = await createMemberWithTarget();
  const targetPath = `/members/${member.id}/macro-target`;
  const page = await openDemo(coach, `/members/${member.id}?tab=plan`);
  await page.getByRole('textbox', { name: 'Calories' }).fill('1700');
  const { target } = await callApi(member, 'GET', targetPath);
  await callApi(member, 'PUT', targetPath, { ...target, kcal: 1800, carbsG: 206 });
  await page.getByRole('button', { name: 'Save targets' }).click();
  await expect(page.getByText('This changed while you were editing')).toBeVisible();
  await capture(page, 'target-conflict');
  await page.getByRole('button', { name: 'Save targets' }).click();
  await expect(page.getByText(/^Targets saved/)).toBeVisible();
});

test('unusual weigh-ins and a second check-in', async ({ openDemo, capture }) => {
  const coach = await createAccount({ role: 'coach' });
  const member = await createAccount({ coachId: coach.id, activeDayCount: 14 });
  const path = `/members/${member.id}`;
  await callControl('POST', `${path}/check-in-history`);
  const { date, foodDays } = await callApi(member, 'GET', `${path}/check-in-form`);
  const saveWeight = (weighInDate: string, value: number) =>
    callApi(member, 'PUT', `${path}/habit-entries`, {
      date: weighInDate,
      habitKey: 'weight_kg',
      value,
      updatedAt: new Date(),
    });
  await saveWeight(date, 83.6);
  const page = await openDemo(coach, path);
  await page.getByText(/^Left out as unusual/).scrollIntoViewIfNeeded();
  await capture(page, 'weight-outlier');

  const memberPage = await openDemo(member, '/check-in');
  for (const name of [/^Energy 4/, /^Hunger 2/, /^Stress 3/]) {
    await memberPage.getByRole('radio', { name }).click();
  }
  const dates: string[] = foodDays.map((day: { date: string }) => day.date);
  const answers = { id: crypto.randomUUID(), energy: 3, hunger: 3, stress: 3, win: '', question: '' };
  await callApi(member, 'POST', `${path}/check-ins`, { ...answers, confirmedDates: dates.slice(0, -1) });
  await memberPage.getByRole('button', { name: 'Send to my coach' }).click();
  await expect(memberPage.getByRole('button', { name: 'Send these instead' })).toBeVisible();
  await capture(memberPage, 'check-in-other-device');
  await memberPage.getByRole('button', { name: 'Send these instead' }).click();
  await expect(memberPage.getByText('Check-in sent')).toBeVisible();

  for (const weighInDate of [...dates.slice(-2), date]) await saveWeight(weighInDate, 78);
  await page.goto(`${path}/check-ins/${answers.id}`);
  await page.getByRole('textbox', { name: 'Your reply' }).fill('Did you get a new scale?');
  await scrollToTop(page.getByRole('heading', { name: 'Adjustment' }));
  await expect(page.getByText(/there is no proposal/)).toBeVisible();
  await capture(page, 'check-in-implausible');

  const reply = { id: crypto.randomUUID(), reply: 'Well done!', target: null, mealPlanFrom: null };
  await callApi(coach, 'POST', `${path}/check-ins/${answers.id}/reply`, reply);
  await page.getByRole('button', { name: /^Send to/ }).click();
  await scrollToTop(page.getByText(/yours wasn't sent/));
  await capture(page, 'check-in-replied-elsewhere');
});

test('a target that changed this week', async ({ openDemo, capture }) => {
  const maya = await signInAccount('maya@example.com');
  const preparePage = (page: Page) =>
    page.route('**/days?*', async (route) => {
      const response = await route.fetch();
      const days = await response.json();
      for (const day of days.slice(4)) day.target.kcal += 400;
      await route.fulfill({ response, json: days });
    });
  const page = await openDemo('dana', `/members/${maya.id}?tab=logs`, { preparePage });
  await expect(page.getByText(/^[\d,]+ kcal a day$/)).toBeVisible();
  await capture(page, 'member-logs-target-change');
});

test('a late reply while the next check-in is due', async ({ openDemo, capture }) => {
  const preparePage = (page: Page) =>
    page.route('**/today?*', async (route) => {
      const response = await route.fetch();
      const checkInPrompt = { isDue: true, repliedCheckInId: crypto.randomUUID() };
      await route.fulfill({ response, json: { ...(await response.json()), checkInPrompt } });
    });
  const page = await openDemo('maya', '/', { preparePage });
  await scrollToTop(page.getByText('Your coach replied'));
  await capture(page, 'check-in-prompt-late-reply');
});
