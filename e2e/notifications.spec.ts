import { callApi, createAccount, expect, test } from './support/fixtures';

test('a notification arrives live and opens its subject', async ({ openApp }) => {
  const coach = await createAccount({ role: 'coach' });
  const member = await createAccount({ coachId: coach.id, displayName: 'Priya Nair' });
  const page = await openApp(coach);
  await expect(page.getByText('Priya')).toBeVisible();
  const intakePath = `/members/${member.id}/intake`;

  await callApi(member, 'PUT', intakePath, { ...(await callApi(member, 'GET', intakePath)), goal: 'gain' });
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('button', { name: 'Priya Nair updated her intake' }).click();

  await expect(page.getByRole('tab', { name: 'Overview' })).toBeVisible();
});
