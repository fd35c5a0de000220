import { FAKE_HEALTH_STORAGE_KEY } from '../../dev/fakeHealthSource';
import { FAKE_NOTIFIER_STORAGE_KEY } from '../../dev/fakeNotifier';
import { expect, test } from './fixtures';

test('exact alarms', async ({ openDemo, capture }) => {
  const notifierState = { permission: 'granted', needsExactAlarmAccess: true };
  const page = await openDemo('maya', '/reminders', {
    storage: { [FAKE_NOTIFIER_STORAGE_KEY]: JSON.stringify(notifierState) },
  });
  await expect(page.getByRole('switch', { name: 'Water' })).toBeVisible();
  await capture(page, 'exact-alarms', { subject: page.getByText('Reminders arriving late?') });
});

test('background health access', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/health-data', {
    storage: { [FAKE_HEALTH_STORAGE_KEY]: JSON.stringify({ hasBackgroundAccess: false }) },
  });
  await expect(page.getByText('Sync while closed')).toBeVisible();
  await capture(page, 'background-health-access');
});
