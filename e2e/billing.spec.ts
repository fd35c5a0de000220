import type { Page } from '@playwright/test';

import { runDevMenuAction } from './support/devMenu';
import { callControl, createAccount, expect, test } from './support/fixtures';

const getSubscribeButton = (page: Page) => page.getByRole('button', { name: 'Subscribe for $599 a year' });
const getTrialButton = (page: Page) => page.getByRole('button', { name: 'Start my free trial' });
const getIntakeHeading = (page: Page) => page.getByRole('heading', { name: 'About you' });
const getLibraryTab = (page: Page) => page.getByRole('tab', { name: 'Library' });

test(
  'check 11: Today is locked and Subscribe is shown when a subscription expires past grace',
  { tag: '@acceptance' },
  async ({ openApp }) => {
    const page = await openApp(await createAccount());
    await runDevMenuAction(page, 'Fail a renewal');

    await runDevMenuAction(page, 'End grace or period');

    await expect(getSubscribeButton(page)).toBeVisible();
    await page.getByRole('button', { name: 'See your history' }).click();
    await page.getByRole('tab', { name: 'Today' }).click();
    await expect(page.getByText('Today is locked', { exact: true })).toBeVisible();
  },
);

test('a failed renewal shows the payment banner on Today', async ({ openApp }) => {
  const page = await openApp(await createAccount());

  await runDevMenuAction(page, 'Fail a renewal');

  await expect(page.getByText('Your payment is due.')).toBeVisible();
});

test('a failed purchase succeeds on Retry', async ({ openApp }) => {
  const page = await openApp(await createAccount({ status: 'pending_payment' }));
  await runDevMenuAction(page, 'Purchase failed');
  await getTrialButton(page).click();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getIntakeHeading(page)).toBeVisible();
});

test('a pending purchase persists across a restart, and grants access when approved', async ({ openApp }) => {
  const page = await openApp(await createAccount({ status: 'pending_payment' }));
  await runDevMenuAction(page, 'Purchase pending');
  await getTrialButton(page).click();
  await expect(page.getByText('Waiting for approval')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Waiting for approval')).toBeVisible();

  await runDevMenuAction(page, 'Approve pending purchase');

  await expect(getIntakeHeading(page)).toBeVisible();
});

test('an app that is killed after paying completes the purchase at its next start', async ({ openApp }) => {
  const member = await createAccount({ status: 'pending_payment' });
  const verificationUrl = `**/members/${member.id}/purchases`;
  const page = await openApp(member);
  await page.route(verificationUrl, () => undefined);
  await getTrialButton(page).click();
  await expect(page.getByText('Confirming your purchase…')).toBeVisible();
  await page.goto('about:blank');
  await page.unroute(verificationUrl);

  await page.goto('/');

  await expect(getIntakeHeading(page)).toBeVisible();
});

test('a restore on a new install grants access and skips the submitted intake', async ({ openApp }) => {
  const member = await createAccount({ status: 'lapsed' });
  await callControl('POST', `/store/${member.id}/purchases`, { accountId: member.id });
  const page = await openApp(member);

  await page.getByRole('button', { name: 'Restore purchase' }).click();

  await expect(page.getByText('Your purchase is restored')).toBeVisible();
  await expect(getLibraryTab(page)).toBeVisible();
});

test('a lapsed member who subscribes again returns to Today', async ({ openApp }) => {
  const page = await openApp(await createAccount());
  await runDevMenuAction(page, 'Refund');
  await expect(page.getByRole('heading', { name: 'Welcome back, Maya' })).toBeVisible();

  await getSubscribeButton(page).click();

  await expect(getLibraryTab(page)).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Today' })).toHaveAttribute('aria-selected', 'true');
});

test('a free trial is announced before it ends, and converts to the paid plan', async ({ openApp }) => {
  const page = await openApp(await createAccount({ status: 'pending_payment' }));
  await expect(page.getByText(/^7 days free, then \$599 a year\. Renews until you cancel/)).toBeVisible();
  await getTrialButton(page).click();
  await expect(getIntakeHeading(page)).toBeVisible();

  await runDevMenuAction(page, 'Skip to the trial notice');
  await page.goto('/notifications');
  await page.getByText(/^Your free trial ends on/).click();
  await expect(page.getByText('Free trial', { exact: true })).toBeVisible();
  await runDevMenuAction(page, 'Renew on the phone');

  await expect(page.getByText('First payment')).toBeVisible();
  await expect(page.getByText('$599 a year', { exact: true })).toBeVisible();
});

test('a pause locks the app without offering a new plan, and resuming unlocks it', async ({ openApp }) => {
  const page = await openApp(await createAccount());

  await runDevMenuAction(page, 'Pause the subscription');
  await expect(page.getByRole('heading', { name: 'Your membership is paused' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Resume in Google Play' })).toBeVisible();
  await expect(getSubscribeButton(page)).toBeHidden();
  await runDevMenuAction(page, 'Resume the subscription');

  await expect(getLibraryTab(page)).toBeVisible();
});
