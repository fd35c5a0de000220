import type { Page } from '@playwright/test';

import { createAccount, expect, setOffline, signInAccount, test } from './fixtures';

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();

async function openAttachmentPicker(page: Page, kind: 'Recipe' | 'Workout'): Promise<void> {
  await clickButton(page, 'Add to your message');
  await clickButton(page, kind);
  await expect(page.getByText(`Attach a ${kind.toLowerCase()}`)).toBeVisible();
}

test('a reply with attachments', async ({ openDemo, capture }) => {
  const priya = await signInAccount('priya@example.com');
  const page = await openDemo('dana', `/members/${priya.id}/messages`);
  await expect(page.getByRole('button', { name: 'More protein' })).toBeVisible();
  await capture(page, 'replies-thread');
  await clickButton(page, 'All saved replies');
  await capture(page, 'replies-picker');
  await clickButton(page, /^More protein Good question, Priya/);

  await openAttachmentPicker(page, 'Recipe');
  await page.getByLabel('Search recipes').fill('chicken');
  await expect(
    page
      .getByRole('dialog')
      .getByRole('button', { name: /Recipe/ })
      .first(),
  ).toContainText(/chicken/i);
  await capture(page, 'replies-recipes');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /chicken/i })
    .first()
    .click();
  await expect(page.getByText(/^Has something she avoids/)).toBeVisible();
  await capture(page, 'replies-warning');
  await clickButton(page, 'Send');
  await clickButton(page, 'Send anyway');

  await openAttachmentPicker(page, 'Workout');
  await capture(page, 'replies-workouts');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Workout · / })
    .first()
    .click();
  await clickButton(page, 'Send');
  await expect(page.getByText(/^Sent /)).toBeVisible();

  const memberPage = await openDemo(priya, '/messages');
  await expect(memberPage.getByRole('button', { name: /Workout · / })).toBeVisible();
  await capture(memberPage, 'replies-member-thread');
  await clickButton(memberPage, /chicken.* Recipe/i);
  await expect(memberPage.getByText('Ingredients')).toBeVisible();
  await capture(memberPage, 'replies-shared-recipe');
});

test('editing saved replies', async ({ openDemo, capture }) => {
  const page = await openDemo(await createAccount({ role: 'coach' }), '/saved-replies');
  await expect(page.getByText('No saved replies yet')).toBeVisible();
  await capture(page, 'replies-empty');
  await clickButton(page, 'Write your first');
  await page.getByLabel('Title').fill('Travel week');
  await page.getByRole('textbox', { name: 'Message' }).fill('Safe travels, ');
  await clickButton(page, 'First name');
  await capture(page, 'replies-form');
  await clickButton(page, 'Save reply');
  await expect(page.getByRole('button', { name: 'Travel week Safe travels, {name}' })).toBeVisible();
  await capture(page, 'replies-list');
});

test('one message to the Roster', async ({ openDemo, capture }) => {
  const page = await openDemo('dana', '/roster');
  await expect(page.getByText('Sana Khan')).toBeVisible();
  await capture(page, 'broadcast-roster');
  await clickButton(page, /^Message these/);
  await clickButton(page, 'Saved replies');
  await clickButton(page, /^Quiet lately/);
  await capture(page, 'broadcast-form');
  await clickButton(page, /^To \d+ members/);
  await capture(page, 'broadcast-recipients');
  await clickButton(page, 'Close');
  await clickButton(page, /^Send to/);
  await clickButton(page, 'Send');
  await expect(page.getByText(/^On its way/)).toBeVisible();

  const sana = await signInAccount('sana@example.com');
  await page.goto(`/members/${sana.id}/messages`);
  await expect(page.getByText(/^Hi Sana, just checking in/)).toBeVisible();
  await capture(page, 'broadcast-still-waiting');
});

test('an announcement', async ({ openDemo, capture }) => {
  const memberPage = await openDemo('maya', '/');
  const leadPage = await openDemo('rosa', '/community');
  await clickButton(leadPage, 'Write a post');
  await leadPage.getByRole('radio', { name: 'News' }).last().click();
  await leadPage
    .getByLabel('Your post')
    .fill("Thursday's group call moves to 7 pm this week. Bring your questions about protein!");
  await capture(leadPage, 'announcement-form');
  await clickButton(leadPage, 'Post and notify everyone');
  await expect(leadPage.getByText(/^Posted/)).toBeVisible();
  await capture(leadPage, 'announcement-feed');

  await expect(memberPage.getByText(/^Thursday's group call/)).toBeVisible({ timeout: 25_000 });
  await capture(memberPage, 'announcement-today');
  await setOffline(memberPage, true);
  await clickButton(memberPage, 'Dismiss announcement');
  await expect(memberPage.getByText(/^New in the Library/)).toBeVisible();
  await capture(memberPage, 'announcement-dismissed-offline');
});
