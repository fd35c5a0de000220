import { createAccount, expect, restartApp, setOffline, test } from './support/fixtures';
import { pressButton } from './support/joining';
import { createWorkout, scheduleToday } from './support/training';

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
