import { FAKE_HEALTH_STORAGE_KEY } from '../../dev/fakeHealthSource';
import { FAKE_NOTIFIER_STORAGE_KEY } from '../../dev/fakeNotifier';
import { addDaysToDate, toLocalDate } from '../../src/utils/dates';
import { callApi, createAccount, expect, restartApp, setOffline, test } from './fixtures';

test('habits', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/habits');
  const closeSheet = () => page.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(page.getByRole('img', { name: /^Water, last 7 days/ })).toBeVisible();
  await capture(page, 'water');
  await page.getByRole('button', { name: 'Edit water' }).click();
  await capture(page, 'water-sheet');
  await closeSheet();

  await page.getByRole('button', { name: /^Sleep/ }).click();
  await capture(page, 'sleep-week');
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

/** A member in imperial units whose health store has more water than the manual total, and a wrong weigh-in. */
async function createSyncedMember() {
  const member = await createAccount({ units: 'imperial' });
  const path = `/members/${member.id}`;
  const createReading = (habitKey: string, value: number, daysAgo: number) => ({
    date: addDaysToDate(toLocalDate(), -daysAgo),
    habitKey,
    source: 'health',
    value,
  });
  const readings = [
    ...[1500, 2100, 1999.2, 900, 2400].map((value, index) => createReading('water_ml', value, index)),
    ...[95.2, 70.1, 70.4, 70.2].map((value, index) => createReading('weight_kg', value, 3 * index)),
  ];
  await callApi(member, 'PATCH', `${path}/habit-settings`, { isHealthSyncEnabled: true });
  await callApi(member, 'POST', `${path}/health-readings`, { readings });
  await callApi(member, 'PATCH', `${path}/habit-settings`, {
    isHealthSyncEnabled: false,
    goals: { water_ml: 2500 },
  });
  await callApi(member, 'PUT', `${path}/habit-entries`, {
    ...createReading('water_ml', 1010, 0),
    updatedAt: new Date(),
  });
  return member;
}

test('hidden synced value', async ({ openDemo, capture }) => {
  const page = await openDemo(await createSyncedMember());
  await page.getByRole('button', { name: 'Add 8 fl oz of water' }).click();
  await page.getByRole('button', { name: /^Water/ }).evaluate((tile) => tile.scrollIntoView());
  await capture(page, 'today-offer-and-toast');
  await page.getByRole('button', { name: 'All habits' }).click();
  await expect(page.getByRole('tab', { name: '7 days' })).toBeVisible();
  await capture(page, 'water-offer');
});

test('weigh-ins', async ({ openDemo, capture }) => {
  const page = await openDemo(await createSyncedMember(), '/habits/weight_kg');
  await page.getByRole('button', { name: 'Edit weight' }).click();
  await capture(page, 'weight-sheet');
  for (const [text, name] of [
    ['70', 'weight-other-unit'],
    ['184.3', 'weight-typo'],
  ] as const) {
    await page.getByRole('textbox', { name: 'Weight' }).fill(text);
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await capture(page, name);
    await page.getByRole('button', { name: 'Change it' }).click();
  }
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await page.getByRole('button', { name: 'All weigh-ins' }).click();
  await capture(page, 'weigh-ins');
  await page.getByRole('button', { name: /^Remove 209.9 lb/ }).click();
  await capture(page, 'weigh-in-removal');
});

test('nine days offline', async ({ openDemo, capture }) => {
  const page = await openDemo(await createAccount());
  await page.waitForFunction(() =>
    Object.values(localStorage).some((json) => json.includes('listHabitEntries')),
  );
  await setOffline(page, true);
  await page.clock.setSystemTime(new Date(`${addDaysToDate(toLocalDate(), 9)}T08:00`));
  await restartApp(page);
  await expect(page.getByRole('button', { name: 'All habits' })).toBeVisible();
  await capture(page, 'today-nine-days-offline');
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
