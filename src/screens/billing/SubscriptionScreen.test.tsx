import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { createMember } from '../../../test/factories/accounts';
import { createPlan, createStubBilling, mockSubscription } from '../../../test/factories/billing';
import { mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { SubscriptionScreen } from './SubscriptionScreen';

test.each([
  ['Active', 'Renews on', 'Nov 7, 2027', {}],
  [
    "Won't renew",
    'Access until',
    'Nov 7, 2027',
    { isAutoRenewing: false, accessEndsAt: '2027-11-07T12:00:00Z' },
  ],
  ['Payment due', 'Access until', 'Nov 14, 2027', { state: 'grace' }],
  ['Refunded', 'Ended on', 'Nov 14, 2027', { state: 'expired', isRefunded: true }],
  ['Active', 'Then changes to', 'Monthly', { upcomingProductId: 'sorrel.monthly' }],
  ['Active', 'Price now', '$599 a year', {}],
  ['Active', 'Next payment', '€649.90', { currencyCode: 'EUR', renewalPriceMicros: 649_900_000 }],
  [
    'Active',
    'Intro price',
    '$99 for 3 months',
    { pricePhase: 'introductory', priceMicros: 99_000_000, billingPeriod: 'P3M' },
  ],
  ['Active', 'Bought in', 'App Store (test purchase)', { isSandbox: true }],
  ['Active', 'Renews on', 'Nov 7, 2027', { store: null, priceMicros: null, currencyCode: null }],
  ['Free trial', 'Trial ends on', 'Nov 7, 2027', { pricePhase: 'trial', priceMicros: 0 }],
  [
    'Paused',
    'Resumes on',
    'Feb 7, 2028',
    { state: 'expired', suspension: 'paused', resumesAt: '2028-02-07T12:00:00Z' },
  ],
  ['On hold', 'On hold since', 'Nov 14, 2027', { state: 'expired', suspension: 'on_hold' }],
])('shows %s, %s %s', async (status, label, value, plan) => {
  mockSubscription({ plan: createPlan(plan) });

  await renderWithProviders(<SubscriptionScreen />);

  expect(await screen.findByText(status)).toBeOnTheScreen();
  expect(screen.getByText(label)).toBeOnTheScreen();
  expect(screen.getByText(value)).toBeOnTheScreen();
});

test('shows the end of the grace period', async () => {
  const entitlement = { state: 'grace', accessEndsAt: '2027-11-14T12:00:00Z' };
  mockSubscription({ plan: createPlan(entitlement) });

  await renderWithProviders(<SubscriptionScreen />, { account: createMember({ member: { entitlement } }) });

  expect(await screen.findByText(/by Nov 14 to keep your access/)).toBeOnTheScreen();
});

describe('changing from the yearly to the monthly plan', () => {
  async function changePlan(resultingPlan) {
    const billing = createStubBilling();
    mockSubscription({ plan: createPlan() });
    mockApi('post', '/members/:memberId/purchases', {
      result: 'entitled',
      plan: createPlan(resultingPlan),
      user: createMember(),
    });
    const { user, account } = await renderWithProviders(<SubscriptionScreen />, { services: { billing } });
    await user.press(await screen.findByRole('button', { name: /Change plan/ }));
    await user.press(await screen.findByRole('button', { name: 'Continue at $79 a month' }));
    return { billing, account };
  }

  test('buys the monthly product', async () => {
    const { billing, account } = await changePlan({ productId: 'sorrel.monthly' });

    await screen.findByText('Your plan is updated');
    expect(billing.purchase).toHaveBeenCalledWith('sorrel.monthly', account.id);
  });

  test.each([
    ['Your plan changes to Monthly on Nov 7', { upcomingProductId: 'sorrel.monthly' }],
    ["Your plan hasn't changed.", {}],
  ])('says "%s" for the result %j', async (expectedText, resultingPlan) => {
    await changePlan(resultingPlan);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a plan from the other store', () => {
  beforeEach(() => mockSubscription({ plan: createPlan({ store: 'play_store' }) }));

  test('is managed in that store', async () => {
    const { user } = await renderWithProviders(<SubscriptionScreen />);

    await user.press(await screen.findByRole('button', { name: /Manage in Google Play/ }));

    expect(openURL).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
  });

  test('cannot be changed on this phone', async () => {
    await renderWithProviders(<SubscriptionScreen />);

    await screen.findByText('Google Play');
    expect(screen.queryByText(/Change plan|Choose a plan/)).toBeNull();
  });
});
