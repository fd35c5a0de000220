import { act, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { createMember } from '../../../test/factories/accounts';
import { createPlan, createStubBilling, mockSubscription } from '../../../test/factories/billing';
import { createNetworkError, createProblemResponse, mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { unavailableBilling } from '../../services/billing';
import { usePurchaseRecovery } from '../../hooks/billing/usePurchaseVerification';
import { useConnectivityStore } from '../../stores/connectivity';
import { SubscribeScreen } from './SubscribeScreen';

const PURCHASES_PATH = '/members/:memberId/purchases';
const SUBSCRIBE_BUTTON = { name: 'Subscribe for $599 a year' };
const unpaidMember = createMember({
  member: { status: 'pending_payment', entitlement: null, hasIntake: false },
});

let billing;
let reportError;
beforeEach(() => {
  reportError = jest.fn();
  billing = createStubBilling();
  mockSubscription();
});

const renderSubscribe = (account = unpaidMember) =>
  renderWithProviders(<SubscribeScreen />, { account, services: { billing, reportError } });
const mockVerification = (result) =>
  mockApi('post', PURCHASES_PATH, { result, plan: null, user: unpaidMember });

async function pressButton(button) {
  const { user } = await renderSubscribe();
  await screen.findByRole('button', SUBSCRIBE_BUTTON);
  await user.press(screen.getByRole('button', button));
  return user;
}

describe('offers', () => {
  test("compares the yearly plan with the monthly plan's price", async () => {
    await renderSubscribe();

    expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(
      /Yearly.*Save 37%.*\$49\.92 a month.*\$599/,
    );
  });

  test('load again on Retry after the store failed', async () => {
    billing.getOffers.mockRejectedValueOnce(new Error('store failure'));
    const { user } = await renderSubscribe();

    await user.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByRole('button', SUBSCRIBE_BUTTON)).toBeEnabled();
  });

  test('are not available in a release without a store adapter', async () => {
    billing = unavailableBilling;
    await renderSubscribe();

    expect(await screen.findByText("Subscriptions aren't available yet")).toBeOnTheScreen();
  });

  test('cannot be bought offline', async () => {
    await renderSubscribe();
    await screen.findByRole('button', SUBSCRIBE_BUTTON);

    await act(async () => useConnectivityStore.setState({ hasNetwork: false }));

    expect(screen.getByRole('button', SUBSCRIBE_BUTTON)).toBeDisabled();
  });
});

describe('purchase', () => {
  test("sends the token of the selected plan's purchase to the server", async () => {
    const requests = mockVerification('entitled');
    const { user } = await renderSubscribe();
    await user.press(await screen.findByRole('radio', { name: /Monthly/ }));

    await user.press(screen.getByRole('button', { name: 'Subscribe for $79 a month' }));

    expect(await screen.findByText("You're subscribed")).toBeOnTheScreen();
    expect(billing.purchase).toHaveBeenCalledWith('sorrel.monthly', unpaidMember.id);
    expect(requests.map(({ body }) => body)).toEqual([{ purchaseToken: 'token-1' }]);
  });

  test('shows no error for a cancelled purchase', async () => {
    billing.purchase.mockResolvedValue({ outcome: 'cancelled' });

    await pressButton(SUBSCRIBE_BUTTON);

    expect(screen.queryByText(/Waiting for the store|Retry/)).toBeNull();
  });

  test('buys again on Retry when the purchase had already expired', async () => {
    mockVerification('ended');
    const user = await pressButton(SUBSCRIBE_BUTTON);

    await user.press(await screen.findByRole('button', { name: 'Retry' }));

    await screen.findByRole('button', { name: 'Retry' });
    expect(billing.purchase).toHaveBeenCalledTimes(2);
  });

  test("reports the store's error", async () => {
    const error = new Error('declined');
    billing.purchase.mockRejectedValue(error);

    await pressButton(SUBSCRIBE_BUTTON);

    await screen.findByRole('button', { name: 'Retry' });
    expect(reportError).toHaveBeenCalledWith('purchase', error);
  });

  test('hides Retry when another plan is selected', async () => {
    billing.purchase.mockRejectedValue(new Error('declined'));
    const user = await pressButton(SUBSCRIBE_BUTTON);
    await screen.findByRole('button', { name: 'Retry' });

    await user.press(screen.getByRole('radio', { name: /Monthly/ }));

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test.each([
    ['the server is unreachable', createNetworkError],
    ['the store is unreachable', () => createProblemResponse(503, 'store_unavailable')],
  ])('verifies again on Retry, without buying twice, when %s', async (_, createFailure) => {
    mockApi('post', PURCHASES_PATH, createFailure);
    const user = await pressButton(SUBSCRIBE_BUTTON);
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    mockVerification('entitled');

    await user.press(retryButton);

    expect(await screen.findByText("You're subscribed")).toBeOnTheScreen();
    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  test('waits when the store reports a pending purchase without a token', async () => {
    billing.purchase.mockResolvedValue({ outcome: 'pending' });

    await pressButton(SUBSCRIBE_BUTTON);

    expect(await screen.findByText('Waiting for approval.')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test('says when there is nothing to restore', async () => {
    await pressButton({ name: 'Restore purchase' });

    expect(await screen.findByText('Nothing to restore.')).toBeOnTheScreen();
  });

  test('says when the purchase belongs to another account', async () => {
    billing.restore.mockResolvedValue({ purchaseToken: 'token-1' });
    mockApi('post', PURCHASES_PATH, createProblemResponse(409, 'purchase_owned_by_another_account'));

    await pressButton({ name: 'Restore purchase' });

    expect(await screen.findByText(/belongs to a different Sorrel account/)).toBeOnTheScreen();
  });
});

test("shows a lapsed member the membership's end date", async () => {
  const entitlement = { state: 'expired', accessEndsAt: '2027-01-07T12:00:00.000Z' };

  await renderSubscribe(createMember({ member: { status: 'lapsed', entitlement } }));

  await screen.findByRole('button', SUBSCRIBE_BUTTON);
  expect(screen.getByText(/Your membership ended on Jan 7/)).toBeOnTheScreen();
});

describe('introductory terms', () => {
  const trial = { price: 0, localizedPrice: '$0', billingPeriod: 'P1W', periodCount: 2 };
  const discount = { price: 39, localizedPrice: '$39', billingPeriod: 'P1M', periodCount: 3 };
  const upfront = { price: 99, localizedPrice: '$99', billingPeriod: 'P3M', periodCount: 1 };

  test.each([
    ['2 weeks free, then $79 a month', 'Start my free trial', [trial]],
    ['$39 a month for 3 months, then $79 a month', 'Subscribe for $39 today', [discount]],
    ['$99 for 3 months, then $79 a month', 'Subscribe for $99 today', [upfront]],
    ['2 weeks free, then $99 for 3 months, then $79 a month', 'Start my free trial', [trial, upfront]],
  ])('read "%s" beside "%s"', async (terms, name, introPhases) => {
    const [, monthlyOffer] = await billing.getOffers();
    billing.getOffers.mockResolvedValue([{ ...monthlyOffer, introPhases }]);

    await renderSubscribe();

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
    expect(screen.getByText(`${terms}. Renews until you cancel.`, { exact: false })).toBeOnTheScreen();
  });
});

describe('a suspended plan', () => {
  test.each([
    ['paused', 'Resume in Google Play'],
    ['on_hold', 'Update payment method'],
  ])('that is %s opens its own store with "%s"', async (suspension, name) => {
    mockSubscription({ plan: createPlan({ state: 'expired', store: 'play_store', suspension }) });
    const { user } = await renderSubscribe();

    await user.press(await screen.findByRole('button', { name }));

    expect(openURL).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

test('offers no plan while the subscription cannot be loaded', async () => {
  mockApi('get', '/members/:memberId/subscription', createNetworkError);

  await renderSubscribe();

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.queryByRole('radio')).toBeNull();
});

test('says that a pending purchase was declined', async () => {
  mockSubscription({ isPurchaseDeclined: true });

  await renderSubscribe();

  expect(await screen.findByText("Your purchase wasn't approved.")).toBeOnTheScreen();
});

describe('finishPurchase', () => {
  test('follows a successful verification', async () => {
    mockVerification('entitled');

    await pressButton(SUBSCRIBE_BUTTON);

    await screen.findByText("You're subscribed");
    expect(billing.finishPurchase).toHaveBeenCalledWith({ purchaseToken: 'token-1' });
  });

  test('is not called while the verification fails', async () => {
    mockApi('post', PURCHASES_PATH, createNetworkError);

    await pressButton(SUBSCRIBE_BUTTON);

    await screen.findByText('Almost there');
    expect(billing.finishPurchase).not.toHaveBeenCalled();
  });

  test('does not fail the purchase when it rejects', async () => {
    mockVerification('entitled');
    billing.finishPurchase.mockRejectedValue(new Error('store failure'));

    await pressButton(SUBSCRIBE_BUTTON);

    expect(await screen.findByText("You're subscribed")).toBeOnTheScreen();
  });
});

describe('recovery', () => {
  function RecoveringScreen() {
    usePurchaseRecovery();
    return <SubscribeScreen />;
  }

  const renderAfterRestart = () =>
    renderWithProviders(<RecoveringScreen />, { account: unpaidMember, services: { billing, reportError } });

  test('shows an unverified purchase in place of the offers', async () => {
    billing.getEntitlement.mockResolvedValue({ purchaseToken: 'token-1' });
    mockApi('post', PURCHASES_PATH, () => createProblemResponse(503, 'store_unavailable'));

    await renderAfterRestart();

    expect(await screen.findByText("We couldn't confirm your purchase yet")).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test("shows the offers when the phone holds another account's purchase", async () => {
    billing.getEntitlement.mockResolvedValue({ purchaseToken: 'token-1' });
    mockApi('post', PURCHASES_PATH, () => createProblemResponse(409, 'purchase_owned_by_another_account'));

    await renderAfterRestart();

    await waitFor(() => expect(screen.getByRole('button', SUBSCRIBE_BUTTON)).toBeEnabled());
  });

  test('verifies and finishes a transaction that arrives outside a purchase', async () => {
    mockVerification('entitled');
    await renderAfterRestart();
    await screen.findByRole('button', SUBSCRIBE_BUTTON);
    const [[listener]] = billing.onTransaction.mock.calls;

    await act(async () => listener({ purchaseToken: 'token-2' }));

    await waitFor(() => expect(billing.finishPurchase).toHaveBeenCalledWith({ purchaseToken: 'token-2' }));
  });
});
