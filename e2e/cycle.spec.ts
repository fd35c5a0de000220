import type { Page } from '@playwright/test';

import { addDaysToDate, toLocalDate } from '../src/utils/dates';
import {
  callApi,
  createAccount,
  createMemberWithTarget,
  expect,
  restartApp,
  setOffline,
  test,
  type Account,
} from './support/fixtures';

const LOG_PATH = '/me/cycle-log';

const listLoggedDays = async (member: Account) => (await callApi(member, 'GET', LOG_PATH)).log?.days;
const readStorage = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));
const pressButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

/** Turns the log on, and logs a period with cramps yesterday. */
async function logPeriod(member: Account) {
  const { log } = await callApi(member, 'PUT', LOG_PATH);
  const day = { date: addDaysToDate(toLocalDate(), -1), isPeriod: true, symptoms: ['cramps'] };
  await callApi(member, 'PUT', `${LOG_PATH}/days`, { ...day, logId: log.id, updatedAt: new Date() });
}

test('a period logged offline survives a restart and syncs', async ({ openApp }) => {
  const member = await createAccount();
  const page = await openApp(member, '/cycle');
  await pressButton(page, 'Turn on my log');
  await expect(page.getByRole('checkbox', { name: 'Period day' })).toBeVisible();
  await expect.poll(() => readStorage(page)).toContain('offeredSymptoms');
  await setOffline(page, true);

  await page.getByRole('checkbox', { name: 'Period day' }).click();
  await page.getByRole('checkbox', { name: 'Cramps' }).click();
  await expect(page.getByRole('button', { name: /2 logs will sync later/ })).toBeVisible();
  await restartApp(page);
  await expect(page.getByRole('checkbox', { name: 'Period day' })).toBeChecked();
  await setOffline(page, false);

  await expect
    .poll(() => listLoggedDays(member))
    .toEqual([{ date: toLocalDate(), isPeriod: true, symptoms: ['cramps'] }]);
});

test("the coach's open chart shows period days only while the log is shared", async ({ openApp }) => {
  const { coach, member } = await createMemberWithTarget();
  await logPeriod(member);
  for (const dayOffset of [-3, 0]) {
    const weighIn = { habitKey: 'weight_kg', date: addDaysToDate(toLocalDate(), dayOffset), value: 70 };
    await callApi(member, 'PUT', `/members/${member.id}/habit-entries`, {
      ...weighIn,
      updatedAt: new Date(),
    });
  }
  const coachPage = await openApp(coach, `/members/${member.id}`);
  const memberPage = await openApp(member, '/cycle');
  const chart = coachPage.getByRole('img', { name: /^Weight trend/ });
  const sharingSwitch = memberPage.getByRole('switch', { name: 'Share with my coach' });
  await expect(chart).not.toHaveAccessibleName(/period/);

  await sharingSwitch.click();
  await pressButton(memberPage, 'Share');
  await expect(chart).toHaveAccessibleName(/with 1 period day$/);

  await sharingSwitch.click();
  await expect(chart).not.toHaveAccessibleName(/period/);
});

test("erasing clears both phones, and a second phone's queued day does not come back", async ({
  openApp,
}) => {
  const member = await createAccount();
  await logPeriod(member);
  const page = await openApp(member, '/cycle');
  const secondPage = await openApp(member);
  const periodTick = secondPage.getByRole('checkbox', { name: 'Period today' });
  await expect(periodTick).toBeVisible();
  await setOffline(secondPage, true);
  await periodTick.click();
  await expect.poll(() => readStorage(page)).toContain('cramps');

  await pressButton(page, 'Erase and turn off');
  await pressButton(page, 'Erase');
  await expect(page.getByRole('button', { name: 'Turn on my log' })).toBeVisible();
  await setOffline(secondPage, false);

  await expect(periodTick).toBeHidden();
  for (const phone of [page, secondPage])
    await expect.poll(() => readStorage(phone)).not.toContain('isPeriod');
  expect(await listLoggedDays(member)).toBeUndefined();
});
