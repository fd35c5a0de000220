import type { Page } from '@playwright/test';

import { callApi, callControl, createAccount, expect, scrollToTop, test } from './fixtures';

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
  await capture(page, 'check-in-prompt', { subject: page.getByText('Your weekly check-in') });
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
  await capture(page, 'weight-outlier', { subject: page.getByText(/^Left out as unusual/) });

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
