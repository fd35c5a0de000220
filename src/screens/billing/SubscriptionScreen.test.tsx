import { screen } from '@testing-library/react-native';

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

test('offers the other plan in the plan sheet', async () => {
  const billing = createStubBilling();
  mockSubscription({ plan: createPlan() });
  mockApi('post', '/members/:memberId/purchases', { result: 'entitled', user: createMember() });
  const { user, account } = await renderWithProviders(<SubscriptionScreen />, { services: { billing } });

  await user.press(await screen.findByRole('button', { name: /Change plan/ }));
  await user.press(await screen.findByRole('button', { name: 'Continue at $79 a month' }));

  expect(await screen.findByText('Your plan is updated')).toBeOnTheScreen();
  expect(billing.purchase).toHaveBeenCalledWith('sorrel.monthly', account.id);
});
