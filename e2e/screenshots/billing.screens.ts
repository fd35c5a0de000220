import type { Route } from '@playwright/test';

import { PREVIEW_STORAGE_KEYS } from '../../dev/preview/storageKeys';
import { callControl, createAccount, createMemberWithTarget, expect, setOffline, test } from './fixtures';

const SUBSCRIBE_BUTTON = { name: /^(Start my free trial|Subscribe for)/ };

test('Subscribe', async ({ openDemo, capture }) => {
  const member = await createAccount({ status: 'pending_payment' });
  const page = await openDemo(member);
  await expect(page.getByRole('button', SUBSCRIBE_BUTTON)).toBeVisible();
  await capture(page, 'subscribe');

  await page.getByRole('radio', { name: /Monthly/ }).click();
  await capture(page, 'subscribe-intro-price');

  await page.getByRole('button', { name: 'Restore purchase' }).click();
  await expect(page.getByText('Nothing to restore.')).toBeVisible();
  await capture(page, 'subscribe-nothing-to-restore');

  await page.route('**/dev/store/*/purchases', (route) => route.abort(), { times: 1 });
  await page.getByRole('button', SUBSCRIBE_BUTTON).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture(page, 'subscribe-failed');

  await callControl('POST', `/store/${member.id}/purchases`, { accountId: member.id, outcome: 'pending' });
  const heldRequests: Route[] = [];
  await page.route('**/members/*/purchases', (route) => heldRequests.push(route));
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Confirming your purchase…')).toBeVisible();
  await capture(page, 'subscribe-verifying');

  await heldRequests[0]?.fulfill({
    status: 503,
    json: { code: 'store_unavailable' },
    headers: { 'access-control-allow-origin': '*' },
  });
  await expect(page.getByText('Almost there')).toBeVisible();
  await capture(page, 'subscribe-unverified');

  await page.unroute('**/members/*/purchases');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Waiting for approval')).toBeVisible();
  await capture(page, 'subscribe-pending');

  await callControl('POST', `/store/${member.id}/actions`, { action: 'decline' });
  await expect(page.getByText("Your purchase wasn't approved.")).toBeVisible();
  await capture(page, 'subscribe-declined');
});

for (const [outcome, expectedText] of Object.entries({
  loading: 'Restore purchase',
  failed: "We couldn't load the plans",
  empty: "Subscriptions aren't available yet",
})) {
  test(`Subscribe, offers ${outcome}`, async ({ openDemo, capture }) => {
    const page = await openDemo('paige', '/', { storage: { [PREVIEW_STORAGE_KEYS.offersOutcome]: outcome } });
    await expect(page.getByText(expectedText)).toBeVisible();
    await capture(page, `subscribe-offers-${outcome}`, { isLoading: outcome === 'loading' });
  });
}

test('a lapsed member', async ({ openDemo, capture }) => {
  const page = await openDemo('lena');
  await expect(page.getByRole('button', SUBSCRIBE_BUTTON)).toBeVisible();
  await capture(page, 'welcome-back');

  await setOffline(page, true);
  await expect(page.getByText('Connect to subscribe.')).toBeVisible();
  await capture(page, 'subscribe-offline');
  await setOffline(page, false);

  await page.getByRole('button', { name: 'See your history' }).click();
  await capture(page, 'lapsed-history');
  await page.getByRole('tab', { name: 'Today' }).click();
  await capture(page, 'locked-today');
});

for (const [name, state] of Object.entries({
  sana: 'plan-change',
  chloe: 'ending',
  bea: 'grace',
  nora: 'trial',
  ana: 'other-store',
})) {
  test(`Subscription, ${state}`, async ({ openDemo, capture }) => {
    const page = await openDemo(name, '/subscription');
    await expect(page.getByText('Bought in')).toBeVisible();
    await capture(page, `subscription-${state}`);
  });
}

for (const action of ['pause', 'hold']) {
  test(`a subscription after ${action}`, async ({ openDemo, capture }) => {
    const member = await createAccount();
    await callControl('POST', `/store/${member.id}/actions`, { action });
    const page = await openDemo(member);
    await expect(page.getByText('Bought in')).toBeVisible();
    await capture(page, `subscribe-${action}`);

    await page.getByRole('button', { name: 'See your history' }).click();
    await page.getByRole('tab', { name: 'Today' }).click();
    await capture(page, `locked-today-${action}`);
  });
}

test('changing plan', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/subscription');
  await page.getByRole('button', { name: 'Change plan' }).click();
  await expect(page.getByRole('button', { name: 'Continue at $79 a month' })).toBeVisible();
  await capture(page, 'change-plan');
});

test('the grace banner on Today', async ({ openDemo, capture }) => {
  const page = await openDemo('bea');
  await expect(page.getByText('Your payment is due.')).toBeVisible();
  await capture(page, 'today-grace');
});

test('a member on hold, as the coach sees it', async ({ openDemo, capture }) => {
  const { coach, member } = await createMemberWithTarget();
  await callControl('POST', `/store/${member.id}/actions`, { action: 'hold' });
  const page = await openDemo(coach);
  await page.getByText('Paused or on hold 1').click();
  await capture(page, 'roster-hold');

  await page.getByRole('button', { name: /^Maya Thompson, Payment on hold/ }).click();
  await expect(page.getByText('Her subscription is on hold')).toBeVisible();
  await capture(page, 'member-hold');
});
