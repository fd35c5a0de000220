import type { Page } from '@playwright/test';

import { FAKE_HEALTH_STORAGE_KEY } from '../dev/fakeHealthSource';
import { FAKE_NOTIFIER_STORAGE_KEY, type FakeNotifierState } from '../dev/fakeNotifier';
import { addDaysToDate, toLocalDate } from '../src/utils/dates';
import { API_URL } from './support/environment';
import {
  callApi,
  createAccount,
  expect,
  restartApp,
  setOffline,
  test,
  type Account,
  type OpenApp,
} from './support/fixtures';

const OFFLINE_OPERATIONS = [
  'getTodaySummary',
  'listDaySummaries',
  'listHabitEntries',
  'getHabitSettings',
  'getWeightEntries',
  'getGroceryList',
];

const getTomorrow = () => addDaysToDate(toLocalDate(), 1);
const setClock = (page: Page, date: string, time: string) =>
  page.clock.setSystemTime(new Date(`${date}T${time}`));

function updateSettings(member: Account, changes: object) {
  return callApi(member, 'PATCH', `/members/${member.id}/habit-settings`, changes);
}

/** The local dates of the reminders that the phone has sent or will send. */
async function listReminderDates(page: Page): Promise<string[]> {
  const json = await page.evaluate((key) => localStorage.getItem(key), FAKE_NOTIFIER_STORAGE_KEY);
  const { scheduled = [], sent = [] }: Partial<FakeNotifierState> = JSON.parse(json ?? '{}');
  return [...sent, ...scheduled].map(({ fireAt }) => toLocalDate(fireAt)).sort();
}

function waitForOfflineCache(page: Page, { id }: Account) {
  return page.waitForFunction(
    ({ keyPrefix, operationIds }) =>
      operationIds.every((operationId) =>
        Object.keys(localStorage).some((key) => key.startsWith(keyPrefix) && key.includes(operationId)),
      ),
    { keyPrefix: `queries:${id}`, operationIds: OFFLINE_OPERATIONS },
  );
}

async function logWater(page: Page, volume: number) {
  await page.getByRole('button', { name: 'Edit water' }).click();
  await page.getByLabel('Water for the day').fill(String(volume));
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function openWithWaterReminder(openApp: OpenApp, path: string) {
  const member = await createAccount();
  await updateSettings(member, { reminder: { habitKey: 'water_ml', time: '18:00', isEnabled: true } });
  const page = await openApp(member, path, {
    storage: { [FAKE_NOTIFIER_STORAGE_KEY]: JSON.stringify({ permission: 'granted' }) },
    preparePage: (newPage) => setClock(newPage, toLocalDate(), '12:00'),
  });
  await expect.poll(() => listReminderDates(page)).toContain(toLocalDate());
  return page;
}

test(
  'check 6: with 2,100 of 2,000 ml logged, the 18:00 reminder is not sent',
  { tag: '@acceptance' },
  async ({ openApp }) => {
    const page = await openWithWaterReminder(openApp, '/habits');

    await logWater(page, 2100);
    await expect.poll(() => listReminderDates(page)).not.toContain(toLocalDate());
    await setClock(page, toLocalDate(), '18:01');
    await restartApp(page);

    await expect(page.getByText('2,100 ml · goal met', { exact: true })).toBeVisible();
    expect((await listReminderDates(page))[0]).toBe(getTomorrow());
  },
);

test("correcting the log to 1,900 ml reschedules today's reminder", async ({ openApp }) => {
  const page = await openWithWaterReminder(openApp, '/habits');
  await logWater(page, 2100);
  await expect.poll(() => listReminderDates(page)).not.toContain(toLocalDate());

  await logWater(page, 1900);

  await expect.poll(() => listReminderDates(page)).toContain(toLocalDate());
});

test('tapping a reminder opens its habit', async ({ openApp }) => {
  const page = await openWithWaterReminder(openApp, '/');

  await page.getByRole('button', { name: 'Open dev menu' }).click();
  await page.getByRole('button', { name: 'Tap the next reminder' }).click();

  await expect(page.getByRole('button', { name: 'Edit water' })).toBeVisible();
});

test('signing out cancels the reminders', async ({ openApp }) => {
  const page = await openWithWaterReminder(openApp, '/');

  await page.getByRole('button', { name: 'Open menu' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(() => listReminderDates(page)).toEqual([]);
});

test(
  'check 7: 8,000 steps in the health store show on the tile with source Health',
  { tag: '@acceptance' },
  async ({ openApp }) => {
    const member = await createAccount();
    await updateSettings(member, { isHealthSyncEnabled: true });
    const readings = [{ date: toLocalDate(), habitKey: 'steps', source: 'health', value: 8000 }];

    const page = await openApp(member, '/habits', {
      storage: { [FAKE_HEALTH_STORAGE_KEY]: JSON.stringify({ readings }) },
    });

    await expect(page.getByRole('button', { name: 'Steps 8,000 · goal met Health' })).toBeVisible();
  },
);

test('an offline restart keeps its logs and sends them later', async ({ openApp }) => {
  const member = await createAccount();
  const page = await openApp(member, '/habits');
  await waitForOfflineCache(page, member);
  await setOffline(page, true);
  await page.getByRole('button', { name: '+250 ml' }).click();
  await page.getByRole('button', { name: '+500 ml' }).click();

  await restartApp(page);
  await expect(page.getByText('750 of 2,000 ml')).toBeVisible();
  await expect(page.getByRole('button', { name: /2 logs will sync later/ })).toBeVisible();
  await setOffline(page, false);

  const entriesPath = `/members/${member.id}/habit-entries?from=${toLocalDate()}&to=${toLocalDate()}`;
  await expect
    .poll(() => callApi(member, 'GET', entriesPath))
    .toMatchObject([{ habitKey: 'water_ml', value: 750 }]);
});

test('the next day starts from the cache while the server hangs', async ({ openApp }) => {
  const member = await createAccount();
  const page = await openApp(member);
  await page.getByRole('button', { name: 'Add 250 ml of water' }).click();
  await waitForOfflineCache(page, member);

  await page.route(`${API_URL}/**`, () => {});
  await setClock(page, getTomorrow(), '08:00');
  await restartApp(page);

  await expect(page.getByRole('button', { name: 'Water, not logged' })).toBeVisible();
  await page.getByRole('button', { name: 'All habits' }).click();
  await expect(page.getByRole('img', { name: /^Water, last 7 days. Average 250 ml/ })).toBeVisible();
});

test('Today rolls over at midnight in airplane mode', async ({ openApp }) => {
  const member = await createAccount();
  const page = await openApp(member, '/', {
    preparePage: (newPage) => newPage.clock.install({ time: new Date(`${toLocalDate()}T23:50`) }),
  });
  await waitForOfflineCache(page, member);
  await setOffline(page, true);
  await page.getByRole('button', { name: 'Add 250 ml of water' }).click();
  await expect(page.getByRole('button', { name: 'Water, 250 ml' })).toBeVisible();

  await page.clock.fastForward('11:00');

  await expect(page.getByRole('button', { name: 'Water, not logged' })).toBeVisible();
});

test('Today keeps its habit tiles after weeks offline', async ({ openApp }) => {
  const member = await createAccount();
  const page = await openApp(member);
  await waitForOfflineCache(page, member);
  await setOffline(page, true);

  for (const dayCount of [9, 30, 31]) {
    await setClock(page, addDaysToDate(toLocalDate(), dayCount), '08:00');
    await restartApp(page);
    await page.getByRole('button', { name: 'Add 250 ml of water' }).click();

    await expect(page.getByRole('button', { name: 'Water, 250 ml' })).toBeVisible();
  }
});

test('a water addition from an offline phone adds to the total from another phone', async ({ openApp }) => {
  const member = await createAccount({ units: 'imperial' });
  const offlinePage = await openApp(member, '/habits');
  await waitForOfflineCache(offlinePage, member);
  await setOffline(offlinePage, true);
  const onlinePage = await openApp(member, '/habits');
  await logWater(onlinePage, 48);

  await offlinePage.getByRole('button', { name: '+8 fl oz' }).click();
  await setOffline(offlinePage, false);

  await expect(offlinePage.getByText('56 of 67.6 fl oz')).toBeVisible();
});

test('a weight far from the intake weight requires confirmation offline', async ({ openApp }) => {
  const member = await createAccount({ units: 'imperial' });
  const page = await openApp(member);
  await waitForOfflineCache(page, member);
  await setOffline(page, true);
  await restartApp(page);

  await page.getByRole('button', { name: 'Weight, not logged' }).click();
  await page.getByRole('textbox', { name: 'Weight' }).fill('70');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Save 154.3 lb' }).click();

  await expect(page.getByRole('button', { name: 'Weight, 154.3 lb' })).toBeVisible();
});

test("an assigned habit is logged offline and reaches the member's and the coach's charts", async ({
  openApp,
}) => {
  const coach = await createAccount({ role: 'coach' });
  const member = await createAccount({ coachId: coach.id });
  const memberPage = await openApp(member);
  await waitForOfflineCache(memberPage, member);
  const coachPage = await openApp(coach, `/members/${member.id}`);

  await coachPage.getByRole('tab', { name: 'Logs' }).click();
  await coachPage.getByRole('button', { name: 'Assign a habit' }).click();
  await coachPage.getByRole('button', { name: 'Write your own' }).click();
  await coachPage.getByLabel('Name', { exact: true }).fill('Fruit');
  await coachPage.getByRole('radio', { name: 'A count' }).click();
  await coachPage.getByLabel('Daily goal').fill('2');
  await coachPage.getByRole('button', { name: 'Save habit' }).click();

  await expect(memberPage.getByRole('button', { name: 'Fruit, not logged' })).toBeVisible();
  await setOffline(memberPage, true);
  for (const count of [1, 2]) {
    await memberPage.getByRole('button', { name: 'Add 1 to Fruit' }).click();
    await expect(memberPage.getByRole('button', { name: `Fruit, ${count} of 2` })).toBeVisible();
  }
  await setOffline(memberPage, false);

  const chartName = /^Fruit, last \d+ days. Goal met on 1 of 1 planned day$/;
  await memberPage.getByRole('button', { name: 'All habits' }).click();
  await memberPage.getByRole('button', { name: /Fruit.*goal met/ }).click();
  await expect(memberPage.getByRole('img', { name: chartName })).toBeVisible();

  const entriesPath = `/members/${member.id}/habit-entries?from=${toLocalDate()}&to=${toLocalDate()}`;
  await expect.poll(() => callApi(member, 'GET', entriesPath)).toMatchObject([{ value: 2 }]);
  await coachPage.reload();
  await coachPage.getByRole('tab', { name: 'Logs' }).click();
  await coachPage.getByRole('radio', { name: 'Fruit' }).click();
  await expect(coachPage.getByRole('img', { name: chartName })).toBeVisible();
});

test("a retry from a phone with a fast clock keeps another phone's later correction", async ({ openApp }) => {
  const member = await createAccount();
  const otherPhone = await openApp(member, '/habits');
  const fastPhone = await openApp(member, '/habits', {
    preparePage: (newPage) => newPage.clock.setSystemTime(Date.now() + 30_000),
  });
  const entryUrl = `${API_URL}/members/${member.id}/habit-entries`;
  await fastPhone.route(entryUrl, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await Promise.all([fastPhone.waitForEvent('requestfailed'), logWater(fastPhone, 5000)]);
  await Promise.all([otherPhone.waitForResponse(entryUrl), logWater(otherPhone, 500)]);

  await Promise.all([fastPhone.waitForResponse(entryUrl), fastPhone.unrouteAll({ behavior: 'wait' })]);

  await expect(fastPhone.getByText('500 of 2,000 ml', { exact: true })).toBeVisible();
});
