import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { use } from 'react';

import { createMember } from '../../../test/factories/accounts';
import { createPlan, mockSubscription } from '../../../test/factories/billing';
import { createNetworkError, createProblemResponse, mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { useSubscription } from '../../hooks/billing/useSubscription';
import { AccountContext, useAccount } from '../../hooks/useAccount';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { UnitsSetting } from './UnitsSetting';

describe('UnitsSetting', () => {
  it('saves the selected units', async () => {
    const requests = mockApi('patch', '/me', createMember({ units: 'imperial' }));
    const { user } = await renderWithProviders(<UnitsSetting />);

    await user.press(screen.getByRole('tab', { name: /^lb/ }));

    await waitFor(() => expect(requests[0]?.body).toEqual({ units: 'imperial' }));
    expect(screen.getByRole('tab', { name: /^lb/ })).toBeSelected();
  });

  it('reverts the selection when the save fails', async () => {
    mockApi('patch', '/me', createNetworkError);
    const { user } = await renderWithProviders(<UnitsSetting />);

    await user.press(screen.getByRole('tab', { name: /^lb/ }));

    await screen.findByText("You're offline.");
    expect(screen.getByRole('tab', { name: /^kg/ })).toBeSelected();
  });
});

describe('ChangePasswordScreen', () => {
  it('reports an incorrect current password beside its field', async () => {
    mockApi('put', '/me/password', createProblemResponse(400, 'invalid_credentials'));
    const { user } = await renderWithProviders(<ChangePasswordScreen />);
    await user.paste(screen.getByLabelText('Current password'), 'incorrect');
    await user.paste(screen.getByLabelText('New password'), 'a long password');

    await user.press(screen.getByRole('button', { name: 'Change password' }));

    expect(await screen.findByRole('alert')).toHaveTextContent("That isn't your current password.");
  });

  it('succeeds when repeated after a lost response', async () => {
    mockApi('put', '/me/password', createNetworkError);
    const { user } = await renderWithProviders(<ChangePasswordScreen />);
    await user.paste(screen.getByLabelText('Current password'), 'the old password');
    await user.paste(screen.getByLabelText('New password'), 'the new password');
    await user.press(screen.getByRole('button', { name: 'Change password' }));
    await screen.findByText("You're offline.");
    mockApi('put', '/me/password', ({ body }) =>
      body.currentPassword === 'the new password'
        ? undefined
        : createProblemResponse(400, 'invalid_credentials'),
    );

    await user.press(screen.getByRole('button', { name: 'Change password' }));

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  });
});

describe('DeleteAccountScreen', () => {
  beforeEach(() => mockSubscription());

  // The navigator unmounts the screen when the auth session ends.
  const SignedInScreen = () => use(AccountContext) && <DeleteAccountScreen />;

  async function answerConfirmation(answer) {
    const { user, services } = await renderWithProviders(<SignedInScreen />);
    await user.paste(screen.getByLabelText('Password'), 'a long password');
    await user.press(screen.getByRole('button', { name: 'Delete my account' }));
    await user.press(await screen.findByRole('button', { name: answer }));
    return services;
  }

  it('links to the store that keeps billing', async () => {
    mockSubscription({ billedPlans: [{ store: 'play_store' }] });
    const { user } = await renderWithProviders(<DeleteAccountScreen />);

    await user.press(await screen.findByRole('button', { name: 'Manage' }));

    expect(openURL).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
  });

  it('shows no billing warning for a refunded plan', async () => {
    mockSubscription({ plan: createPlan({ state: 'expired', isRefunded: true }) });
    const LoadedScreen = () => useSubscription(useAccount().id).data && <DeleteAccountScreen />;

    await renderWithProviders(<LoadedScreen />);

    await screen.findByText('Before you go');
    expect(screen.queryByText(/cancel your subscription/)).toBeNull();
  });

  it('sends nothing when the confirmation is declined', async () => {
    const requests = mockApi('post', '/me/deletion');

    await answerConfirmation('Keep my account');

    expect(requests).toEqual([]);
  });

  it('clears the auth session after the deletion', async () => {
    mockApi('post', '/me/deletion');

    const { tokenStorage } = await answerConfirmation('Delete for good');

    await waitFor(async () => expect(await tokenStorage.load()).toBeNull());
  });
});
