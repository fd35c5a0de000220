import { FAKE_HEALTH_STORAGE_KEY } from '../../dev/fakeHealthSource';
import { FAKE_NOTIFIER_STORAGE_KEY } from '../../dev/fakeNotifier';
import { createAccount, expect, setOffline, test } from './fixtures';

test('habits', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/habits');
  const closeSheet = () => page.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(page.getByRole('img', { name: /^Water, last 7 days/ })).toBeVisible();
  await capture(page, 'water');
  await page.getByRole('button', { name: 'Edit water' }).click();
  await capture(page, 'water-sheet');
  await closeSheet();

  await page.getByRole('button', { name: /^Sleep/ }).click();
  await page.getByRole('tab', { name: '30 days' }).click();
  await capture(page, 'sleep');
  await page.getByRole('button', { name: 'Edit sleep' }).click();
  await capture(page, 'sleep-sheet');
  await closeSheet();

  await page.getByRole('button', { name: /^Weight/ }).click();
  await capture(page, 'weight');
  await page.getByRole('button', { name: /^Mood/ }).click();
  await capture(page, 'mood-sheet');
  await setOffline(page, true);
  await page.getByRole('radio', { name: 'Good' }).click();
  await capture(page, 'mood-offline');
});

test('no entries', async ({ openDemo, capture }) => {
  const page = await openDemo(await createAccount({ units: 'imperial' }), '/habits');
  await expect(page.getByText('Nothing logged in the last 7 days.')).toBeVisible();
  await capture(page, 'empty-imperial');
  await page.getByRole('button', { name: /^Daily goal/ }).click();
  await capture(page, 'goal-sheet');
});

test('lapsed', async ({ openDemo, capture }) => {
  const page = await openDemo('lena', '/habits');
  await expect(page.getByRole('tab', { name: '30 days' })).toBeVisible();
  await capture(page, 'lapsed');
});

for (const permission of ['granted', 'denied']) {
  test(`reminders with permission ${permission}`, async ({ openDemo, capture }) => {
    const page = await openDemo('maya', '/reminders', {
      storage: { [FAKE_NOTIFIER_STORAGE_KEY]: JSON.stringify({ permission }) },
    });
    await expect(page.getByRole('switch', { name: 'Water' })).toBeVisible();
    await capture(page, `reminders-${permission}`);
  });
}

for (const [access, expectedText] of [
  ['granted', 'Connected, but no data yet.'],
  ['denied', 'Access is off.'],
  ['unavailable', "isn't ready on this phone."],
] as const) {
  test(`health access ${access}`, async ({ openDemo, capture }) => {
    const page = await openDemo('maya', '/health-data', {
      storage: { [FAKE_HEALTH_STORAGE_KEY]: JSON.stringify({ access, readings: [] }) },
    });
    await expect(page.getByText(expectedText)).toBeVisible();
    await capture(page, `health-${access}`);
  });
}
