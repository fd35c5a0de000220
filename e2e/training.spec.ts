import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { callApi, createAccount, expect, setOffline, signInAccount, test } from './support/fixtures';
import { getSamplePath, IMAGE_PATH, pickFile } from './support/media';
import { createWorkout, scheduleToday } from './support/training';

async function uploadFile(page: Page, noun: 'video' | 'cover', filePath: string): Promise<void> {
  await pickFile(page, `Upload ${noun}`, filePath);
  await expect(page.getByRole('button', { name: `Replace ${noun}` })).toBeVisible();
}

test('a lead uploads and schedules a workout, and the member plays and completes it', async ({ openApp }) => {
  const lead = await createAccount({ role: 'lead' });
  const member = await createAccount({ intake: { injuries: 'Sore left knee' } });

  const leadPage = await openApp(lead, '/content');
  await leadPage.getByRole('button', { name: 'Add to the Library' }).click();
  await leadPage.getByLabel('Title').fill('Monday legs');
  await uploadFile(leadPage, 'video', getSamplePath('library/lowerBody.mp4'));
  await uploadFile(leadPage, 'cover', IMAGE_PATH);
  await leadPage.getByRole('button', { name: 'Add exercise' }).click();
  await leadPage.getByLabel('Search by name or equipment').fill('goblet');
  await leadPage.getByRole('button', { name: /^Goblet squat/ }).click();
  await leadPage.getByRole('button', { name: 'Add to workout' }).click();
  await leadPage.getByRole('button', { name: 'Publish' }).click();
  await expect(leadPage.getByText('Published to the Library')).toBeVisible();

  await leadPage.goto(`/members/${member.id}/program`);
  await expect(leadPage.getByText('Sore left knee')).toBeVisible();
  await leadPage.getByRole('button', { name: 'Add, Today' }).click();
  await leadPage.getByRole('button', { name: /Monday legs/ }).click();
  await leadPage.getByRole('button', { name: 'Save and notify Maya' }).click();
  await expect(leadPage.getByText("Maya's workouts are updated")).toBeVisible();

  const page = await openApp(member);
  await page.getByRole('button', { name: 'Start Monday legs' }).click();
  await page.getByRole('button', { name: 'Play' }).click();
  await expect(page.getByText(/0:0[1-9] \/ 0:24/)).toBeVisible();
  await page.getByLabel('Goblet squat set 1 load').fill('12,5');
  await page.getByRole('checkbox', { name: 'Goblet squat set 1 done' }).click();
  await page.getByRole('button', { name: 'Complete' }).click();
  await page.getByRole('radio', { name: '7 out of 10' }).click();
  await page.getByRole('button', { name: 'Save workout' }).click();
  await page.getByRole('button', { name: 'Back to Today' }).click();

  await expect(page.getByRole('checkbox', { name: 'Monday legs done' })).toBeChecked();
  await expect
    .poll(async () => (await callApi(lead, 'GET', `/members/${member.id}/workout-logs`)).items)
    .toMatchObject([{ title: 'Monday legs', rpe: 7, exercises: [{ sets: [{ loadKg: 12.5, reps: 8 }] }] }]);
});

test('a workout completed offline survives a restart and appears in the workout history', async ({
  openApp,
}) => {
  const lead = await createAccount({ role: 'lead' });
  const member = await createAccount();
  await scheduleToday(lead, member, await createWorkout(lead, 'Hotel workout'));
  const page = await openApp(member);
  await page.getByRole('button', { name: 'Start Hotel workout' }).click();
  await page.getByRole('button', { name: 'Show all exercises' }).click();
  await page.getByLabel('Goblet squat set 1 load').fill('10');
  await page.getByRole('checkbox', { name: 'Goblet squat set 1 done' }).click();
  await page.reload();
  await expect(page.getByRole('checkbox', { name: 'Goblet squat set 1 done' })).toBeChecked();

  await setOffline(page, true);
  await page.getByRole('button', { name: 'Complete' }).click();
  await page.getByRole('button', { name: 'Save workout' }).click();
  await page.getByRole('button', { name: 'Back to Today' }).click();
  await expect(page.getByText('1 log will sync later.').last()).toBeVisible();
  await setOffline(page, false);
  await page.getByRole('tab', { name: 'Progress' }).click();

  await expect(page.getByRole('button', { name: /^1\s*workout streak/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Hotel workout, Today' })).toBeVisible();
});

test('a mistyped load is corrected offline, which updates the personal records', async ({ openApp }) => {
  const lead = await createAccount({ role: 'lead' });
  const member = await createAccount();
  await scheduleToday(lead, member, await createWorkout(lead, 'Garage workout'));
  const page = await openApp(member);
  await page.getByRole('button', { name: 'Start Garage workout' }).click();
  await page.getByRole('button', { name: 'Show all exercises' }).click();
  await page.getByLabel('Goblet squat set 1 load').fill('125');
  await page.getByRole('checkbox', { name: 'Goblet squat set 1 done' }).click();
  await page.getByRole('button', { name: 'Complete' }).click();
  await page.getByRole('button', { name: 'Save workout' }).click();
  await page.getByRole('button', { name: 'Back to Today' }).click();
  await page.getByRole('tab', { name: 'Progress' }).click();
  await page.getByRole('button', { name: 'Garage workout, Today' }).click();

  await setOffline(page, true);
  await page.getByRole('button', { name: 'Edit log' }).click();
  await page.getByLabel('Goblet squat set 1 load').fill('1,25');
  await page.getByRole('button', { name: 'Save changes' }).click();
  await page.getByRole('button', { name: /new record/ }).click();
  await expect(page.getByText('1.25 kg × 10')).toBeVisible();
  await setOffline(page, false);

  await expect
    .poll(() => callApi(lead, 'GET', `/members/${member.id}/exercise-summaries`))
    .toMatchObject([{ bestSet: { loadKg: 1.25 } }]);
});

test('a workout that spans midnight and a restart keeps the streak', async ({ openApp }) => {
  const lead = await createAccount({ role: 'lead' });
  const member = await createAccount();
  await scheduleToday(lead, member, await createWorkout(lead, 'Late workout'));
  const { today } = await callApi(lead, 'GET', `/members/${member.id}/overview`);
  const page = await openApp(member, '/', {
    preparePage: (newPage) => newPage.clock.install({ time: new Date(`${today}T23:40`) }),
  });
  await page.getByRole('button', { name: 'Start Late workout' }).click();
  await page.getByRole('button', { name: 'Show all exercises' }).click();
  await page.getByRole('checkbox', { name: 'Goblet squat set 1 done' }).click();

  await page.clock.fastForward('23:00');
  await page.goto('/');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Counts for yesterday.')).toBeVisible();
  await page.getByRole('button', { name: 'Complete' }).click();
  await page.getByRole('button', { name: 'Save workout' }).click();

  await expect
    .poll(() => callApi(lead, 'GET', `/members/${member.id}/progress`))
    .toMatchObject({ streak: { current: 1 } });
});

test('a coach applies a template and sees what the member moves and pauses', async ({ openApp }) => {
  const lead = await createAccount({ role: 'lead' });
  const coach = await createAccount({ role: 'coach' });
  const member = await createAccount({ coachId: coach.id });
  await createWorkout(lead, 'Starter circuit');

  const leadPage = await openApp(lead, '/program-editor');
  await leadPage.getByLabel('Name').fill('First steps');
  await leadPage.getByRole('button', { name: 'Add, Week 1 · Day 1' }).click();
  await leadPage.getByRole('button', { name: /Starter circuit/ }).click();
  await leadPage.getByRole('button', { name: 'Copy as week 2' }).click();
  await leadPage.getByRole('button', { name: 'Save program' }).click();
  await expect(leadPage.getByText('Program saved')).toBeVisible();

  const coachPage = await openApp(coach, `/members/${member.id}/program`);
  await coachPage.getByRole('button', { name: 'Apply a program' }).click();
  await coachPage.getByRole('button', { name: /First steps.*2 weeks/ }).click();
  await coachPage.getByRole('button', { name: 'Apply and notify' }).click();
  await expect(coachPage.getByText('Applied to Maya')).toBeVisible();

  const page = await openApp(member, '/week');
  await page.getByRole('button', { name: 'Move Starter circuit, Today' }).click();
  await page.getByRole('button', { name: /^Tomorrow/ }).click();
  await expect(page.getByText('Moved to tomorrow')).toBeVisible();
  await page.getByRole('button', { name: 'Pause some days' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Pause / })
    .click();

  await expect(coachPage.getByText('Paused · unwell')).toBeVisible();
  await expect(coachPage.getByText(/Moved from/)).toBeVisible();
});

test("a deleted log is removed from the records on both of the member's phones and the lead's open sheet", async ({
  openApp,
}) => {
  const [lead, member] = [await createAccount({ role: 'lead' }), await createAccount()];
  const memberPath = `/members/${member.id}`;
  const now = new Date().toISOString();
  await callApi(member, 'PUT', `${memberPath}/workout-logs/${randomUUID()}`, {
    date: (await callApi(lead, 'GET', `${memberPath}/overview`)).today,
    contentId: await createWorkout(lead, 'Mistyped legs'),
    completedAt: now,
    updatedAt: now,
    rpe: null,
    exercises: [{ name: 'Goblet squat', measure: 'reps', sets: [{ loadKg: 200, reps: 10 }] }],
    isDeleted: false,
  });
  const leadPage = await openApp(lead, `${memberPath}/workouts`);
  await leadPage.getByRole('button', { name: /^Mistyped legs/ }).click();
  const otherPhone = await openApp(await signInAccount(member.email), `${memberPath}/records`);
  const phone = await openApp(member, '/progress');
  await phone.getByRole('button', { name: 'Personal records' }).click();
  for (const page of [leadPage, otherPhone, phone])
    await expect(page.getByText('Goblet squat')).toBeVisible();

  await phone.getByRole('button', { name: 'Back' }).click();
  await phone.getByRole('button', { name: /^Mistyped legs/ }).click();
  await phone.getByRole('button', { name: 'Remove from history' }).click();
  await phone.getByRole('button', { name: 'Personal records' }).click();

  for (const page of [phone, otherPhone]) await expect(page.getByText('No records yet')).toBeVisible();
  await expect(leadPage.getByText('Goblet squat')).toBeHidden();
});

test('an offline tick and a workout played on another phone become one log', async ({ openApp }) => {
  const [lead, member] = [await createAccount({ role: 'lead' }), await createAccount()];
  await scheduleToday(lead, member, await createWorkout(lead, 'Garage legs'));
  const offlinePhone = await openApp(await signInAccount(member.email));
  const checkbox = offlinePhone.getByRole('checkbox', { name: 'Garage legs done' });
  await expect(checkbox).toBeVisible();
  await setOffline(offlinePhone, true);
  await checkbox.click();
  await expect(offlinePhone.getByText('1 log will sync later.')).toBeVisible();

  const phone = await openApp(member);
  await phone.getByRole('button', { name: 'Start Garage legs' }).click();
  await phone.getByRole('button', { name: 'Show all exercises' }).click();
  await phone.getByLabel('Goblet squat set 1 load').fill('10');
  await phone.getByRole('button', { name: 'Complete' }).click();
  await phone.getByRole('button', { name: 'Save workout' }).click();
  const listLogs = async () => (await callApi(lead, 'GET', `/members/${member.id}/workout-logs`)).items;
  await expect.poll(listLogs).toHaveLength(1);
  await setOffline(offlinePhone, false);

  await expect(offlinePhone.getByText('1 log will sync later.')).toBeHidden();
  await expect(checkbox).toBeChecked();
  expect(await listLogs()).toMatchObject([{ exercises: [{ name: 'Goblet squat' }] }]);

  await test.step('unticking deletes the played log, and Undo restores it', async () => {
    await checkbox.click();
    await expect.poll(listLogs).toEqual([]);
    await offlinePhone.getByRole('button', { name: 'Undo' }).click();
    await expect.poll(listLogs).toMatchObject([{ exercises: [{ name: 'Goblet squat' }] }]);
  });
});
