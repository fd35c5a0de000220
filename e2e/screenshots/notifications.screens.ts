import { FAKE_NOTIFIER_STORAGE_KEY } from '../../dev/fakeNotifier';
import { sendUnreadMessage } from '../support/messages';
import { callControl, createAccount, expect, setOffline, test } from './fixtures';

test('notifications', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/notifications');
  await expect(page.getByRole('button', { name: 'Mark all read' })).toBeVisible();
  await capture(page, 'notifications');
});

test('notifications, offline and empty', async ({ openDemo, capture }) => {
  const page = await openDemo(await createAccount());
  const bell = page.getByRole('button', { name: 'Notifications' });
  await expect(bell).toBeVisible();
  await setOffline(page, true);
  await bell.click();
  await capture(page, 'notifications-offline');
  await setOffline(page, false);
  await expect(page.getByText('Nothing new yet')).toBeVisible();
  await capture(page, 'notifications-empty');
});

test('notification settings', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/settings/notifications');
  await expect(page.getByRole('switch', { name: 'Messages on your phone' })).toBeVisible();
  await capture(page, 'settings');
  await page.getByText(/At most one email/).scrollIntoViewIfNeeded();
  await capture(page, 'settings-email');
});

test('notification settings, refused and unconfirmed', async ({ openDemo, capture }) => {
  const coach = await createAccount({ role: 'coach', emailStatus: 'unconfirmed' });
  const storage = { [FAKE_NOTIFIER_STORAGE_KEY]: JSON.stringify({ permission: 'denied' }) };
  const page = await openDemo(coach, '/settings/notifications', { storage });
  await expect(page.getByText('Notifications are off.')).toBeVisible();
  await capture(page, 'settings-staff-denied');
});

test('notification email and its pages', async ({ openDemo, capture }) => {
  const coach = await createAccount({ role: 'coach', displayName: 'Dana Reyes' });
  const member = await createAccount({ coachId: coach.id });
  await sendUnreadMessage(coach, member, 'Hello');
  await callControl('POST', '/emails/send-due', { userId: member.id });
  const [{ html, unsubscribeUrl }] = await callControl(
    'GET',
    `/emails?to=${encodeURIComponent(member.email)}`,
  );
  const page = await openDemo(null);
  await page.goto(unsubscribeUrl);
  await capture(page, 'unsubscribe');
  await page.getByRole('button', { name: 'Unsubscribe' }).click();
  await expect(page.getByText("You're unsubscribed")).toBeVisible();
  await capture(page, 'unsubscribed');
  await page.setContent(html);
  await capture(page, 'email');
});
