import type { Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';
import { randomUUID } from 'node:crypto';

import { getSamplePath, pickFile } from '../support/media';
import { callApi, expect, signInAccount, test, type Account } from './fixtures';

const clickButton = (page: Page, name: string) => page.getByRole('button', { name }).first().click();

const createSeries = (lead: Account, title: string) =>
  callApi(lead, 'POST', '/group-sessions', {
    id: randomUUID(),
    title,
    description: '',
    startsAt: `${addDays(new Date(), 90).toISOString().slice(0, 10)}T17:00:00Z`,
    durationMin: 60,
    joinUrl: 'https://meet.example.com/weekly',
    isRepeating: true,
  });

test('editing a series after another lead did', async ({ openDemo, capture }) => {
  const admin = await signInAccount('avery@example.com');
  await callApi(admin, 'PATCH', '/me', { timezone: 'America/New_York' });
  const session = await createSeries(admin, 'Spring coaching');
  const page = await openDemo('rosa', `/sessions/${session.id}`);
  await clickButton(page, 'Edit session');
  await page.getByRole('radio', { name: 'This and later ones' }).click();
  await page.getByRole('button', { name: /^Start time/ }).click();
  await page.getByLabel('Start time picker').fill('19:30');
  await page.getByRole('button', { name: /^Start time,/ }).click();
  await capture(page, 'series-scope');
  await page.getByRole('radio', { name: 'Dana Reyes' }).click();
  await capture(page, 'host', { subject: page.getByRole('radio', { name: 'Dana Reyes' }) });

  const change = { joinUrl: 'https://meet.example.com/spring', durationMin: 45, scope: 'single' };
  await callApi(admin, 'PUT', `/group-sessions/${session.id}`, { ...session, ...change });
  await clickButton(page, 'Save changes');
  await expect(page.getByText('This changed while you were editing')).toBeVisible();
  await capture(page, 'edit-conflict');
  await clickButton(page, 'Save changes');
  await expect(page.getByText('8 sessions updated')).toBeVisible();
  await capture(page, 'series-updated');
});

test('cancelling a group session that has changed', async ({ openDemo, capture }) => {
  const admin = await signInAccount('avery@example.com');
  const session = await createSeries(admin, 'Strength questions');
  const page = await openDemo('rosa', `/sessions/${session.id}`);
  await clickButton(page, 'Cancel session');
  await page.getByText('Only this one').click();
  await callApi(admin, 'PUT', `/group-sessions/${session.id}`, {
    ...session,
    title: 'Guest night',
    scope: 'single',
  });
  await clickButton(page, 'Cancel and notify');
  await expect(page.getByText('Guest night')).toBeVisible();
  await capture(page, 'cancel-conflict');
});

test('turning off the repetition after a lost response', async ({ openDemo, capture }) => {
  const page = await openDemo('rosa', '/sessions/new');
  await page.route('**/group-sessions', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.getByRole('textbox', { name: 'Meeting link' }).fill('meet.example.com/protien');
  await clickButton(page, 'Schedule and notify members');
  await expect(page.getByRole('alert')).toBeVisible();
  await page.getByRole('textbox', { name: 'Meeting link' }).fill('meet.example.com/protein');
  await page.getByRole('switch', { name: /^Repeat weekly/ }).click();
  await clickButton(page, 'Schedule and notify members');
  await expect(page.getByText('This changed while you were editing')).toBeVisible();
  await capture(page, 'create-conflict');
  await clickButton(page, 'Save changes');
  await expect(page.getByText('8 sessions updated')).toBeVisible();
});

test('uploading a recording while another lead removes it', async ({ openDemo, capture }) => {
  const admin = await signInAccount('avery@example.com');
  const { items } = await callApi(admin, 'GET', '/group-sessions?period=past&kind=weekly');
  const { id, version } = items.at(-1);
  const page = await openDemo('rosa', `/sessions/${id}`);
  await page.route(
    '**/media',
    async (route) => {
      await callApi(admin, 'PUT', `/group-sessions/${id}/recording`, { mediaId: null, version });
      await expect(page.getByRole('button', { name: 'Remove recording' })).toBeHidden();
      await route.continue();
    },
    { times: 1 },
  );
  await pickFile(page, 'Replace recording', getSamplePath('60-seconds.mp4'));
  await page.getByRole('button', { name: 'Use mine' }).scrollIntoViewIfNeeded();
  await capture(page, 'recording-conflict');
  await clickButton(page, 'Use mine');
  await expect(page.getByText('Recording published')).toBeVisible();
});

test("a member's group sessions", async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/sessions');
  await expect(page.getByRole('button', { name: 'Join' })).toBeVisible();
  await capture(page, 'sessions');
  await clickButton(page, /^Group coaching, /);
  await capture(page, 'session');
  await clickButton(page, 'Back');
  await page.getByRole('radio', { name: 'Past' }).click();
  await capture(page, 'sessions-past');
  await clickButton(page, /Recording$/);
  await capture(page, 'recording');
});

test("the lead's group sessions and cohorts", async ({ openDemo, capture }) => {
  const page = await openDemo('rosa', '/sessions');
  await expect(page.getByRole('button', { name: 'Join' })).toBeVisible();
  await capture(page, 'sessions-lead');
  await clickButton(page, /^Group coaching, /);
  await clickButton(page, 'Cancel session');
  await capture(page, 'session-cancel');
  await page.reload();
  await clickButton(page, 'Edit session');
  await capture(page, 'session-edit');

  await page.goto('/sessions');
  await page.getByRole('radio', { name: 'Cohorts' }).click();
  await clickButton(page, /^Welcome session, .*2 of 8/);
  await capture(page, 'cohort');
  await clickButton(page, 'Edit cohort');
  await capture(page, 'cohort-edit');

  await page.goto('/sessions');
  await page.getByRole('radio', { name: 'Past' }).click();
  await clickButton(page, /^Sleep, stress/);
  await capture(page, 'recording-upload');

  await page.goto('/sessions/new');
  await clickButton(page, 'Schedule and notify members');
  await capture(page, 'session-new');
});
