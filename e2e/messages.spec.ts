import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { io } from 'socket.io-client';

import { API_URL, ROOT_DIRECTORY } from './support/environment';
import { callApi, createAccount, expect, restartApp, setOffline, test } from './support/fixtures';

async function createPair() {
  const coach = await createAccount({ role: 'coach', displayName: 'Dana Reyes' });
  return { coach, member: await createAccount({ coachId: coach.id, displayName: 'Maya Thompson' }) };
}

async function sendMessage(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

test('a member and a coach exchange live messages across a disconnect and a restart', async ({ openApp }) => {
  const { coach, member } = await createPair();
  const coachPage = await openApp(coach, '/messages');
  const memberPage = await openApp(member, '/messages');
  await expect(coachPage.getByText('No messages yet')).toBeVisible();

  await memberPage.getByRole('button', { name: 'Say hello' }).click();
  await expect(coachPage.getByRole('tab', { name: 'Connect, 1 new' })).toBeVisible();
  await coachPage.getByRole('button', { name: /Maya Thompson, Waiting/ }).click();
  await expect(memberPage.getByText(/^Read /)).toBeVisible();

  await setOffline(memberPage, true);
  await expect(memberPage.getByText("You're offline.")).toBeVisible();
  await sendMessage(memberPage, 'First offline');
  await sendMessage(memberPage, 'Second offline');
  await sendMessage(coachPage, 'Sent while you were away');
  await restartApp(memberPage);
  await expect(memberPage.getByText('Second offline')).toBeVisible();
  await expect(memberPage.getByText("Will send when you're back online")).toBeVisible();

  await setOffline(memberPage, false);
  await expect(memberPage.getByText('Sent while you were away')).toBeVisible();
  await expect(coachPage.getByText('Second offline').last()).toBeVisible();
  const { items } = await callApi(member, 'GET', `/members/${member.id}/messages`);
  expect(items.map(({ body }) => body)).toEqual([
    'Second offline',
    'First offline',
    'Sent while you were away',
    'Hi Dana!',
  ]);
});

test('a long thread opens at its newest message and pages back to its first', async ({ openApp }) => {
  const { coach, member } = await createPair();
  const socket = io(API_URL, { transports: ['websocket'], auth: { accessToken: coach.tokens.accessToken } });
  for (let number = 1; number <= 70; number++) {
    await socket.emitWithAck('message:send', {
      id: randomUUID(),
      memberId: member.id,
      body: `Tip ${number}.`,
    });
  }
  socket.close();

  const page = await openApp(member, '/messages');
  await expect(page.getByText('Tip 70.')).toBeInViewport();
  await page.getByText('Tip 70.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -900);
    await expect(page.getByText('Tip 1.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });

  await page.getByRole('button', { name: 'Jump to the latest message' }).click();
  await expect(page.getByText('Tip 70.')).toBeInViewport();
});

test('a photo from the coach increments the unread count until the thread is opened', async ({ openApp }) => {
  const { coach, member } = await createPair();
  const memberPage = await openApp(member, '/today');
  const coachPage = await openApp(coach, `/members/${member.id}/messages`);

  await coachPage.getByRole('button', { name: 'Add to your message' }).click();
  const fileChooser = coachPage.waitForEvent('filechooser');
  await coachPage.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(path.join(ROOT_DIRECTORY, 'assets/icon.png'));
  await expect(coachPage.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await sendMessage(coachPage, 'Like this');

  await memberPage.getByRole('tab', { name: 'Connect, 1 new' }).click();
  await expect(memberPage.getByRole('tab', { name: 'Connect', exact: true })).toBeVisible();
  await memberPage.getByRole('button', { name: 'Open photo' }).click();
  await expect(memberPage.getByRole('img', { name: /^Today, / })).toBeVisible();
});
