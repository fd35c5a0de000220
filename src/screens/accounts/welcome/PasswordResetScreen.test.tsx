import { screen } from '@testing-library/react-native';

import { createProblemResponse, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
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

async function submitRefusedReset(problemCode) {
  mockApi('post', '/auth/password-reset/confirm', createProblemResponse(400, problemCode));
  const user = await renderCodeStep();
  await user.paste(screen.getByLabelText('Six-digit code'), '482113');
  await user.paste(screen.getByLabelText('New password'), 'a long password');
  await user.press(screen.getByRole('button', { name: 'Save and sign in' }));
  return user;
}

test.each([
  ['invalid_reset_code', /isn't right/],
  ['code_used', /already been used/],
  ['code_expired', /has expired/],
  ['long_code_required', /Too many wrong codes/],
])('explains %s', async (problemCode, expectedMessage) => {
  await submitRefusedReset(problemCode);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('sends the long code after long_code_required, with the password that was typed', async () => {
  const user = await submitRefusedReset('long_code_required');
  await user.paste(await screen.findByLabelText('Long code'), 'ABCDE-12345');
  const requests = mockApi(
    'post',
    '/auth/password-reset/confirm',
    createProblemResponse(400, 'code_expired'),
  );

  await user.press(screen.getByRole('button', { name: 'Save and sign in' }));

  await screen.findByText(/has expired/);
  expect(requests[0].body).toMatchObject({ code: 'ABCDE-12345', password: 'a long password' });
});

test('signs up with the reset code after email_unconfirmed', async () => {
  const requests = mockApi('post', '/auth/signup', createProblemResponse(400, 'code_expired'));
  const user = await submitRefusedReset('email_unconfirmed');
  await user.paste(await screen.findByLabelText('Name'), 'May');

  await user.press(screen.getByRole('button', { name: 'Create my own account' }));

  await screen.findByText(/has expired/);
  expect(requests[0].body).toMatchObject({
    email: 'maya@example.com',
    resetCode: '482113',
    displayName: 'May',
  });
});

test('enables Resend after 60 seconds of clock time', async () => {
  await renderCodeStep();
  expect(screen.getByRole('button', { name: /^Resend in/ })).toBeDisabled();

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);

  expect(await screen.findByRole('button', { name: 'Resend code' }, { timeout: 5000 })).toBeEnabled();
});
