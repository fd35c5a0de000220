import { addDays } from 'date-fns/addDays';

import { callApi, createAccount, expect, test } from './fixtures';

test('away dates', async ({ openDemo, capture }) => {
  const coach = await createAccount({ role: 'coach', displayName: 'Dana Whitfield-Okonkwo' });
  const member = await createAccount({ coachId: coach.id });
  const page = await openDemo(coach, '/away-dates');
  await expect(page.getByText('Nobody is away')).toBeVisible();
  await capture(page, 'empty');

  await page.getByRole('button', { name: 'Add away dates' }).click();
  await page.getByText(/^Imani/).click();
  await capture(page, 'form');
  await page.getByRole('button', { name: 'Save away dates' }).click();
  await expect(page.getByText(/· Imani covers/)).toBeVisible();

  const [absence] = (await callApi(coach, 'GET', '/absences')).absences;
  await callApi(coach, 'PUT', `/absences/${absence.id}`, {
    ...absence,
    coachId: coach.id,
    coveringCoachId: absence.coveringCoach.id,
    firstDate: addDays(absence.firstDate, -1).toISOString().slice(0, 10),
  });
  await page.reload();
  await expect(page.getByText('Away now')).toBeVisible();
  await capture(page, 'list');

  const memberPage = await openDemo(member, '/messages');
  await expect(memberPage.getByText(/Covering for Dana/)).toBeVisible();
  await capture(memberPage, 'member-thread');
});
