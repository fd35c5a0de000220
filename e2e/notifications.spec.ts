import { runDevMenuAction } from './support/devMenu';
import { callApi, callControl, createAccount, expect, test } from './support/fixtures';
import { sendUnreadMessage } from './support/messages';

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

test('a reply reaches a closed app by the background task and by email', async ({ openApp }) => {
  const coach = await createAccount({ role: 'coach', displayName: 'Dana Reyes' });
  const member = await createAccount({ coachId: coach.id });
  const page = await openApp(member, '/settings/notifications');
  await page.getByRole('button', { name: 'Turn on' }).click();
  await runDevMenuAction(page, 'Close the app');
  // The app does not render after this load, as in a background launch.
  await page.goto('/');

  await sendUnreadMessage(coach, member, 'Try the lighter band');
  await runDevMenuAction(page, 'Run the background task');
  await runDevMenuAction(page, 'Run the background task');
  const notification = page.getByRole('button', { name: 'New message from Dana Reyes' });
  await expect(notification).toHaveCount(1);

  await runDevMenuAction(page, 'Send waiting emails');
  const emails = await callControl('GET', `/emails?to=${encodeURIComponent(member.email)}`);
  expect(emails).toMatchObject([{ subject: 'New message from Dana Reyes' }]);

  await notification.click();
  await expect(page.getByText('Try the lighter band')).toBeVisible();

  await page.goto(emails[0].unsubscribeUrl);
  await page.getByRole('button', { name: 'Unsubscribe' }).click();
  await expect(page.getByRole('heading', { name: "You're unsubscribed" })).toBeVisible();
  await page.goto('/settings/notifications');
  await expect(page.getByRole('switch', { name: 'Messages by email' })).not.toBeChecked();
});
