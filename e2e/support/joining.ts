import { expect, type Page } from '@playwright/test';

import { API_URL } from './environment';

export const pressButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click();

async function chooseAndContinue(page: Page, name: string) {
  await page.getByRole('radio', { name }).click();
  await pressButton(page, 'Continue');
}

/** Creates Maya Thompson's account from Welcome. */
export async function signUp(page: Page, email: string) {
  await page.getByRole('tab', { name: 'Create account' }).click();
  await page.getByLabel('Name').fill('Maya Thompson');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill('a long password');
  await pressButton(page, 'Create account');
}

/** Submits 30 years, 165 cm, 70 kg, lightly active, to lose weight. The account's `units` must be metric. */
export async function submitIntake(page: Page) {
  await chooseAndContinue(page, 'Lose weight');
  await page.getByLabel('Age', { exact: true }).fill('30');
  await page.getByLabel('Height').fill('165');
  await page.getByLabel('Starting weight').fill('70');
  await pressButton(page, 'Continue');
  await chooseAndContinue(page, 'Lightly active');
  await chooseAndContinue(page, 'Beginner');
  await page.getByRole('checkbox', { name: 'Dumbbells' }).click();
  await pressButton(page, 'Continue');
  await expect(page.getByLabel('Injuries or pain')).toBeVisible();
  await pressButton(page, 'Continue');
  await expect(page.getByText('What stays off your plate?')).toBeVisible();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Finish');
}

/** Waits for an email to `address`, and returns the six-digit code of the newest. */
export async function readEmailedCode(address: string, apiUrl = API_URL): Promise<string> {
  const listEmails = async () => (await fetch(`${apiUrl}/dev/emails?to=${address}`)).json();
  await expect.poll(listEmails).not.toHaveLength(0);
  return (await listEmails()).at(-1).text.match(/\d{6}/)[0];
}

/** Completes the step that follows `submitIntake` for an unconfirmed address. */
export async function confirmEmail(page: Page, code: string) {
  await page.getByLabel('Six-digit code').fill(code);
  await pressButton(page, 'Confirm and finish');
}
