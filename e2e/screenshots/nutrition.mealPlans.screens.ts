import type { Page } from '@playwright/test';

import { callApi, createMemberWithTarget, expect, test } from './fixtures';

const clickButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last().click();
const scrollToText = (page: Page, text: string | RegExp, block: ScrollLogicalPosition) =>
  page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element, position) => element.scrollIntoView({ block: position }), block);

/** A member with a draft of seven days that starts `dayOffset` days from today. */
async function createDraft(dayOffset: number) {
  const { coach, member } = await createMemberWithTarget();
  const planPath = `/members/${member.id}/meal-plan`;
  const { days } = await callApi(coach, 'GET', planPath);
  const week = await callApi(coach, 'POST', `${planPath}/draft`, { from: days[dayOffset].date });
  const publishDraft = () =>
    callApi(coach, 'POST', `${planPath}/publication`, { version: week.draft.version });
  return { coach, member, planPath, week, publishDraft };
}

test('a flagged meal on Today and in its detail', async ({ openDemo, capture }) => {
  const { member, publishDraft } = await createDraft(0);
  await publishDraft();
  const preparePage = (page: Page) =>
    page.route(/\/members\/[^/]+\/(today|days)\?/, async (route) => {
      const response = await route.fetch();
      const json = await response.json();
      (json.day ?? json[0]).meals[0].isFlagged = true;
      await route.fulfill({ response, json });
    });
  const page = await openDemo(member, '/today', { preparePage });
  await scrollToText(page, /has something you avoid/, 'center');
  await capture(page, 'today-flagged');
  await clickButton(page, /has something you avoid/);
  await expect(page.getByText('Ingredients')).toBeVisible();
  await capture(page, 'detail-flagged');
});

test('a refused swap', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/meals');
  await page.route('**/meals/*/dinner', (route) =>
    route.fulfill({ status: 409, json: { status: 409, code: 'meal_swap_invalid', title: '', detail: '' } }),
  );
  await clickButton(page, /^Dinner ·/);
  await clickButton(page, /^Swap$/);
  await page
    .getByRole('dialog')
    .getByText(/servings? · \d+ min$/)
    .last()
    .click();
  await expect(page.getByText(/no longer fits this meal/)).toBeInViewport();
  await capture(page, 'swap-refused');
});

test('a draft that starts later, and its publication', async ({ openDemo, capture }) => {
  const { coach, member, week } = await createDraft(5);
  const coachPage = await openDemo(coach, `/members/${member.id}?tab=plan`);
  await expect(coachPage.getByText(/^Draft for/).first()).toBeVisible();
  await scrollToText(coachPage, 'Meal plan', 'start');
  await capture(coachPage, 'draft-later');
  await clickButton(coachPage, /^Publish and notify/);
  await capture(coachPage, 'publish-confirmation');
  await coachPage.getByRole('button', { name: 'Publish', exact: true }).click();
  await expect(coachPage.getByText(/^Published\./)).toBeVisible();

  const page = await openDemo(member, '/meals');
  await expect(page.getByText('Your meals are ready')).toBeVisible();
  await capture(page, 'meals-start-later');
  await clickButton(page, 'See my meals');
  await expect(page.getByText(week.days[0].meals[0].title)).toBeVisible();

  const linkedPage = await openDemo(member, `/meals/plan?date=${week.from}`);
  await expect(linkedPage.getByText(week.days[0].meals[0].title)).toBeVisible();
  await capture(linkedPage, 'meals-linked');
});

test('stale draft edits', async ({ openDemo, capture }) => {
  const { coach, member, planPath, week } = await createDraft(0);
  const [breakfast, lunch] = week.days[0].meals;
  const changePortion = ({ date, slot, recipeId, version }: typeof lunch) =>
    callApi(coach, 'PUT', `${planPath}/draft/${date}/${slot}`, { recipeId, servings: 3.5, version });
  const page = await openDemo(coach, `/members/${member.id}?tab=plan`);
  await page
    .getByRole('button', { name: /kcal · P/ })
    .first()
    .click();
  await clickButton(page, /Lunch ·/);
  await clickButton(page, /^Increase/);
  await changePortion(lunch);
  await clickButton(page, 'Save portion');
  await scrollToText(page, 'This changed while you were editing', 'nearest');
  await capture(page, 'portion-conflict');
  await clickButton(page, 'Save portion');
  await expect(page.getByRole('dialog')).toBeHidden();

  await changePortion(breakfast);
  await clickButton(page, /^Publish and notify/);
  await expect(page.getByText(/breakfast: /)).toBeVisible();
  await capture(page, 'publish-conflict');
});
