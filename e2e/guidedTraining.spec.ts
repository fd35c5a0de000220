import { test } from './support/emptyOrganization';
import { callApi, createAccount, expect, restartApp, setOffline } from './support/fixtures';
import { pressButton } from './support/joining';
import { createWorkout, saveTrainingProfile, scheduleToday } from './support/training';

test('one substitution for a sore knee applies in every later workout, offline too', async ({ openApp }) => {
  const lead = await createAccount({ role: 'lead' });
  const coach = await createAccount({ role: 'coach' });
  const member = await createAccount({
    coachId: coach.id,
    intake: { injuries: 'Left knee aches on deep lunges' },
  });
  const entries = [{ name: 'Reverse lunge' }];
  const contentIds = [
    await createWorkout(lead, 'Leg day', entries),
    await createWorkout(lead, 'Full body', entries),
  ];
  await scheduleToday(lead, member, ...contentIds);
  const page = await openApp(member);
  await expect(page.getByRole('button', { name: 'Start Leg day' })).toBeVisible();

  await test.step('the coach finds the conflict and picks an alternative', async () => {
    const coachPage = await openApp(coach, `/members/${member.id}/program`);
    await pressButton(coachPage, /Her exercises.*1 exercise worth a look/);
    await pressButton(coachPage, /Reverse lunge.*Loads her knee/);
    await coachPage.getByRole('radio', { name: /^Hip thrust/ }).click();
    await coachPage.getByRole('button', { name: 'Save', exact: true }).click();
    await expect(coachPage.getByText('She does Hip thrust instead')).toBeVisible();
  });

  await test.step("the member's phone stores it while no workout is open", async () => {
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toMatch(/reason\W+coach/);
  });

  await test.step('both workouts have it offline, after a restart', async () => {
    await setOffline(page, true);
    await restartApp(page);
    for (const contentId of contentIds) {
      await page.goto(`/player/${contentId}`);
      await expect(page.getByText('Hip thrust', { exact: true }).first()).toBeVisible();
      await expect(page.getByText('Reverse lunge', { exact: true })).toBeHidden();
    }
  });
});

test('a whole guided workout takes one tap a set', async ({ openApp }) => {
  const lead = await createAccount({ role: 'lead' });
  const member = await createAccount();
  const contentId = await createWorkout(lead, 'Guided circuit', [
    { name: 'Bodyweight squat', isSupersetWithNext: true },
    { name: 'Incline push-up' },
    { name: 'Side plank', sets: 1, reps: 20 },
  ]);
  await scheduleToday(lead, member, contentId);
  const page = await openApp(member, '/', { preparePage: (newPage) => newPage.clock.install() });
  await pressButton(page, 'Start Guided circuit');

  for (const setNumber of [1, 2]) {
    for (const name of ['Bodyweight squat', 'Incline push-up']) {
      await expect(page.getByRole('heading', { name })).toBeVisible();
      await expect(page.getByText(`Set ${setNumber} of 2`, { exact: true })).toBeVisible();
      await pressButton(page, 'Set done');
    }
    await expect(page.getByRole('timer')).toContainText('Rest');
    await page.clock.fastForward('01:00');
  }
  await pressButton(page, 'Start timer');
  await page.clock.fastForward('00:32');
  await expect(page.getByText('Second side')).toBeVisible();
  await page.clock.fastForward('00:20');
  await expect(page.getByRole('heading', { name: '5 sets done' })).toBeVisible();
  await pressButton(page, 'Complete');
  await pressButton(page, 'Save workout');

  const sets = [{ reps: 10 }, { reps: 10 }];
  await expect
    .poll(async () => (await callApi(lead, 'GET', `/members/${member.id}/workout-logs`)).items)
    .toMatchObject([{ exercises: [{ sets }, { sets }, { name: 'Side plank', sets: [{ reps: 20 }] }] }]);
});

test('3 × 12 at 22 kg makes the next workout session propose 24 kg', async ({ openApp }) => {
  const lead = await createAccount({ role: 'lead' });
  const member = await createAccount();
  await saveTrainingProfile(member, { dumbbellsKg: [22, 24, 30] });
  const entry = { name: 'Goblet squat', sets: 3, reps: 8, maxReps: 12, restSeconds: 0 };
  const contentId = await createWorkout(lead, 'Heavy squats', [entry]);
  const page = await openApp(member, `/player/${contentId}`);

  await pressButton(page, 'Increase load in kg');
  await page.getByLabel('reps', { exact: true }).fill('12');
  for (let setIndex = 0; setIndex < entry.sets; setIndex++) await pressButton(page, 'Set done');
  await pressButton(page, 'Complete');
  await pressButton(page, 'Save workout');
  await expect(page.getByText('Workout complete')).toBeVisible();
  await page.reload();

  await expect(page.getByText('You did 3 × 12 at 22 kg last time, so try 24 kg today.')).toBeVisible();
  await expect(page.getByLabel('load in kg', { exact: true })).toHaveValue('24');
  await expect(page.getByLabel('reps', { exact: true })).toHaveValue('8');
});

test('"This hurts", sent offline, reaches the Roster', async ({ openApp }) => {
  const lead = await createAccount({ role: 'lead' });
  const coach = await createAccount({ role: 'coach' });
  const member = await createAccount({ coachId: coach.id });
  const contentId = await createWorkout(lead, 'Lunge day', [{ name: 'Reverse lunge' }]);
  const page = await openApp(member, `/player/${contentId}`);
  await pressButton(page, 'This hurts');

  await setOffline(page, true);
  await page.getByRole('radio', { name: 'Knee' }).click();
  await pressButton(page, 'Tell my coach');
  await page.getByRole('dialog').getByRole('button', { name: /×/ }).first().click();
  await expect(page.getByText('In place of Reverse lunge, just for today.')).toBeVisible();
  await setOffline(page, false);
  await expect(page.getByText('1 log will sync later.').last()).toBeHidden();

  const coachPage = await openApp(coach);
  await expect(coachPage.getByText('Reverse lunge hurts')).toBeVisible();
});

test('an empty database gets the starter library, and a member completes a workout of it', async ({
  openApp,
  emptyOrganization: { apiUrl, storage },
}) => {
  const admin = await createAccount({ role: 'admin' }, apiUrl);
  const adminPage = await openApp(admin, '/', { storage });
  await pressButton(adminPage, 'Set up your program');
  await pressButton(adminPage, 'Load the starter library');
  await expect(adminPage.getByText('1 of 6 done')).toBeVisible();

  const member = await createAccount({}, apiUrl);
  const page = await openApp(member, '/library', { storage });
  await page.getByRole('searchbox').fill('glutes');
  await expect(page.getByText('Results')).toBeVisible();
  await pressButton(page, /^Glutes on the mat/);
  // The superset's two exercises share one rest.
  for (const setCountBeforeRest of [1, 1, 1, 1, 2]) {
    for (let setIndex = 0; setIndex < setCountBeforeRest; setIndex++) await pressButton(page, 'Set done');
    await pressButton(page, 'Skip rest');
  }
  await pressButton(page, 'Set done');
  await pressButton(page, 'Set done');
  await expect(page.getByRole('heading', { name: '8 sets done' })).toBeVisible();
  await pressButton(page, 'Complete');
  await pressButton(page, 'Save workout');

  const expectedExercises = [
    { name: 'Cat and cow', sets: [{ reps: 6 }] },
    { name: 'Glute bridge', sets: Array(3).fill({ reps: 12 }) },
    { name: 'Donkey kick', sets: Array(2).fill({ reps: 10 }) },
    { name: 'Fire hydrant', sets: Array(2).fill({ reps: 10 }) },
  ];
  await expect
    .poll(async () => (await callApi(admin, 'GET', `${apiUrl}/members/${member.id}/workout-logs`)).items)
    .toMatchObject([{ exercises: expectedExercises }]);
});

test('the demonstration moves while Reduce Motion is off', async ({ openApp }) => {
  const contentId = await createWorkout(await createAccount({ role: 'lead' }), 'Moving squats');
  const page = await openApp(await createAccount(), `/player/${contentId}`, {
    preparePage: (newPage) => newPage.emulateMedia({ reducedMotion: 'no-preference' }),
  });
  const figure = page.getByTestId('figure-gobletSquat');

  const frames = new Set<string>();
  await expect.poll(async () => frames.add(await figure.innerHTML()).size).toBeGreaterThan(3);
});
