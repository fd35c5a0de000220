import { screen, waitFor } from '@testing-library/react-native';

import { createMember } from '../../../../test/factories/accounts';
import { createProblemResponse, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { EmailScreen } from './EmailScreen';
import { useEmailPrompt } from './useEmailPrompt';

const NEW_EMAIL = 'maya.t@example.com';

const pressButton = (user, name) => user.press(screen.getByRole('button', { name }));

async function requestChange() {
  const { user } = await renderWithProviders(<EmailScreen />);
  await user.paste(screen.getByLabelText('New email'), NEW_EMAIL);
  await user.paste(screen.getByLabelText('Password'), 'a long password');
  await pressButton(user, 'Send code');
  return user;
}

async function submitCode(user) {
  await user.paste(await screen.findByLabelText('Six-digit code'), '482113');
  await pressButton(user, 'Confirm');
}

describe('EmailScreen', () => {
  it('changes the address with the password and a code', async () => {
    const codeRequests = mockApi('post', '/me/email/code', createMember());
    const confirmations = mockApi('put', '/me/email', createMember({ email: NEW_EMAIL }));

    await submitCode(await requestChange());

    expect(await screen.findByText('Email changed')).toBeOnTheScreen();
    expect(codeRequests[0].body).toEqual({ email: NEW_EMAIL, password: 'a long password' });
    expect(confirmations[0].body).toEqual({ email: NEW_EMAIL, code: '482113' });
  });

  it.each([
    ['email_taken', 'Another account uses this address.'],
    ['invalid_credentials', "That isn't your current password."],
  ])('reports %s beside its field', async (code, expectedMessage) => {
    mockApi('post', '/me/email/code', createProblemResponse(400, code));

    await requestChange();

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('asks for the long code when the server requires it', async () => {
    mockApi('post', '/me/email/code', createMember());
    mockApi('put', '/me/email', createProblemResponse(400, 'long_code_required'));

    await submitCode(await requestChange());

    expect(await screen.findByLabelText('Long code')).toHaveDisplayValue('');
  });

  it('confirms an unconfirmed address without the password', async () => {
    const account = createMember({ emailStatus: 'unconfirmed' });
    mockApi('post', '/me/email/code', account);
    mockApi('put', '/me/email', createMember());
    const { user } = await renderWithProviders(<EmailScreen />, { account });

    await pressButton(user, 'Yes, send me a code');
    await submitCode(user);

    expect(await screen.findByText('Email confirmed')).toBeOnTheScreen();
  });
});

async function renderEmailPrompt() {
  function EmailPrompt() {
    useEmailPrompt();
    return null;
  }
  const requests = mockApi('patch', '/me', createMember({ emailStatus: 'unconfirmed' }));
  const account = createMember({ emailStatus: 'unconfirmed', isEmailPromptDue: true });

  const { onNavigate } = await renderWithProviders(<EmailPrompt />, { account });

  return { onNavigate, requests };
}

test('useEmailPrompt opens Email once', async () => {
  const { onNavigate } = await renderEmailPrompt();

  await waitFor(() => expect(onNavigate.mock.calls).toEqual([['Email', undefined]]));
});

test('useEmailPrompt clears isEmailPromptDue on the server', async () => {
  const { requests } = await renderEmailPrompt();

  await waitFor(() => expect(requests.map(({ body }) => body)).toEqual([{ isEmailPromptDue: false }]));
});
