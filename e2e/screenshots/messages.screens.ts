import type { Page } from '@playwright/test';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../support/environment';
import { callApi, createAccount, expect, setOffline, signInAccount, test } from './fixtures';

const clickButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).first().click();

async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await clickButton(page, 'Send');
}

test("a member's thread", async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/messages');
  await expect(page.getByText('Protein first, and enjoy it.')).toBeVisible();
  await capture(page, 'thread');

  await clickButton(page, 'Add a photo');
  await capture(page, 'photo-source');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose from library');
  await (await fileChooser).setFiles(path.join(ROOT_DIRECTORY, 'assets/icon.png'));
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('Found this on the menu. It comes with rice, greens and a lemon dressing. Would it work?');
  await capture(page, 'composer');
  await clickButton(page, 'Send');
  await expect(page.getByRole('button', { name: 'Open photo' })).toBeVisible();
  await setOffline(page, true);
  await sendMessage(page, 'Will do');
  await expect(page.getByText("Will send when you're back online")).toBeVisible();
  await capture(page, 'thread-offline');
});

test('empty and read-only threads', async ({ openDemo, capture }) => {
  const emptyPage = await openDemo('tess', '/messages');
  await expect(emptyPage.getByText('Say hello to Dana')).toBeVisible();
  await capture(emptyPage, 'thread-empty');
  const lapsedPage = await openDemo('lena', '/messages');
  await expect(lapsedPage.getByText(/taking a break/)).toBeVisible();
  await capture(lapsedPage, 'thread-lapsed');
});

test('the inbox', async ({ openDemo, capture }) => {
  const coachPage = await openDemo('dana', '/messages');
  await expect(coachPage.getByText('Priya Nair')).toBeVisible();
  await capture(coachPage, 'inbox-coach');
  const leadPage = await openDemo('rosa', '/messages');
  await expect(leadPage.getByText('Priya Nair')).toBeVisible();
  await capture(leadPage, 'inbox-lead');
  await clickButton(leadPage, /^Priya Nair/);
  await capture(leadPage, 'thread-staff');
  await capture(
    await openDemo(await createAccount({ role: 'coach', displayName: 'Lucia Ferrari' }), '/messages'),
    'inbox-empty',
  );
});

test("a lead's message in a waiting thread", async ({ openDemo, capture }) => {
  const coach = await createAccount({ role: 'coach', displayName: 'Lucia Ferrari' });
  const member = await createAccount({ coachId: coach.id, displayName: 'Hana Sato' });
  const memberPage = await openDemo(member, '/messages');
  await sendMessage(memberPage, 'Is a shake every day okay?');
  await expect(memberPage.getByText(/^Sent /)).toBeVisible();
  const leadPage = await openDemo('rosa', `/members/${member.id}/messages`);
  await expect(leadPage.getByText('Still waiting for Lucia.')).toBeVisible();
  await sendMessage(leadPage, 'Rosa here. Three weeks in a row, well done!');
  await expect(leadPage.getByText(/^Sent /)).toBeVisible();
  await capture(leadPage, 'thread-still-waiting');

  await clickButton(leadPage, 'Mark answered');
  await capture(leadPage, 'thread-mark-answered');
  await clickButton(leadPage, 'Yes, answered');
  await expect(leadPage.getByText(/You write under your own name/)).toBeVisible();
  await capture(leadPage, 'thread-answered');
});

test("a former coach's refused message", async ({ openDemo, capture }) => {
  const [admin, newCoach] = [await createAccount({ role: 'admin' }), await createAccount({ role: 'coach' })];
  const coach = await signInAccount('dana@example.com');
  const member = await createAccount({
    coachId: coach.id,
    displayName: 'Alexandra Featherstonehaugh-Whitmore',
  });
  const page = await openDemo(coach, `/members/${member.id}/messages`);
  await expect(page.getByText('Say hello to Alexandra')).toBeVisible();
  await setOffline(page, true);
  await sendMessage(page, 'Skip the lunges this week, and tell me how the knee feels on Friday.');
  const { version } = await callApi(admin, 'GET', `/members/${member.id}/membership`);
  await callApi(admin, 'PUT', `/members/${member.id}/coach`, { coachId: newCoach.id, version });
  await setOffline(page, false);

  await expect(page.getByText(/^To Alexandra/)).toBeVisible();
  await capture(page, 'thread-moved');
  await page.goto('/messages');
  await expect(page.getByText('Priya Nair')).toBeVisible();
  await capture(page, 'inbox-not-sent');
});
