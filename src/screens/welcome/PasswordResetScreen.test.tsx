import { screen } from '@testing-library/react-native';

import { createProblemResponse, mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { PasswordResetScreen } from './PasswordResetScreen';

async function renderCodeStep() {
  mockApi('post', '/auth/password-reset/request');
  const { user } = await renderWithProviders(
    <PasswordResetScreen route={{ params: { email: 'maya@example.com' } }} />,
    { account: null },
  );
  await user.press(screen.getByRole('button', { name: 'Send code' }));
  await screen.findByText('Check your email');
  return user;
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

test('keeps only the digits of a pasted code', async () => {
  const user = await renderCodeStep();

  await user.paste(screen.getByLabelText('Six-digit code'), ' 482 113.');

  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('482113');
});

test('explains a refused code', async () => {
  mockApi('post', '/auth/password-reset/confirm', createProblemResponse(400, 'invalid_reset_code'));
  const user = await renderCodeStep();
  await user.paste(screen.getByLabelText('Six-digit code'), '482113');
  await user.paste(screen.getByLabelText('New password'), 'a long password');

  await user.press(screen.getByRole('button', { name: 'Save and sign in' }));

  expect(await screen.findByText("That code isn't right, or it has expired.")).toBeOnTheScreen();
});

test('enables Resend after 60 seconds of clock time', async () => {
  await renderCodeStep();
  expect(screen.getByRole('button', { name: /^Resend in/ })).toBeDisabled();

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);

  expect(await screen.findByRole('button', { name: 'Resend code' }, { timeout: 5000 })).toBeEnabled();
});
