import { act, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { createMember } from '../../../../test/factories/accounts';
import { createNetworkError, createProblemResponse, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { getCurrentUser } from '../../../api/generated';
import { WelcomeScreen } from './WelcomeScreen';

const renderWelcome = () => renderWithProviders(<WelcomeScreen />, { account: null });

async function submitSignIn(user, email = 'maya@example.com') {
  await user.paste(screen.getByLabelText('Email'), email);
  await user.paste(screen.getByLabelText('Password'), 'a long password');
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
}

async function submitSignUp(user, password) {
  await user.press(screen.getByRole('tab', { name: 'Create account' }));
  await user.paste(screen.getByLabelText('Name'), 'Maya');
  await user.paste(screen.getByLabelText('Email'), 'maya@example.com');
  await user.paste(screen.getByLabelText('Password'), password);
  await user.press(screen.getByRole('button', { name: 'Create account' }));
}

test('stores the tokens after signing in with an address typed with outer spaces', async () => {
  const account = createMember();
  mockApi('get', '/me', account);
  mockApi('post', '/auth/signin', {
    user: account,
    tokens: { accessToken: 'access', refreshToken: 'refresh' },
  });
  const { user, services } = await renderWelcome();

  await submitSignIn(user, ' maya@example.com ');

  await waitFor(async () =>
    expect(await services.tokenStorage.load()).toMatchObject({ refreshToken: 'refresh' }),
  );
});

test.each([
  ["That email and password don't match.", () => createProblemResponse(400, 'invalid_credentials')],
  ["You're offline.", createNetworkError],
])('shows "%s" and keeps the typed password', async (expectedMessage, createResponse) => {
  mockApi('post', '/auth/signin', createResponse);
  const { user } = await renderWelcome();

  await submitSignIn(user);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('a long password');
});

test('sends the stored device key with a sign-in', async () => {
  const requests = mockApi('post', '/auth/signin', createProblemResponse(400, 'invalid_credentials'));
  const { user, services } = await renderWelcome();

  await submitSignIn(user);

  await screen.findByText(/don't match/);
  expect(requests[0].body.deviceKey).toBe(await services.tokenStorage.loadDeviceKey());
});

test.each([
  [20, '1 minute'],
  [841, '15 minutes'],
  [10_000, '3 hours'],
])('shows a Retry-After of %i seconds as %s', async (seconds, expectedWait) => {
  const headers = { 'Retry-After': String(seconds) };
  mockApi('post', '/auth/signin', HttpResponse.json({ code: 'rate_limited' }, { status: 429, headers }));
  const { user } = await renderWelcome();

  await submitSignIn(user);

  expect(await screen.findByText(new RegExp(`Try again in ${expectedWait}\\.`))).toBeOnTheScreen();
});

test.each([
  ['password_changed', /Your password was changed/],
  ['account_deleted', /Your account has been deleted/],
  ['invalid_refresh_token', /Your sign-in has expired/],
])('explains an auth session that ended with %s', async (problemCode, expectedMessage) => {
  await renderWithProviders(<WelcomeScreen />);
  mockApi('get', '/me', createProblemResponse(401, 'unauthenticated'));
  mockApi('post', '/auth/refresh', createProblemResponse(401, problemCode));

  await act(() => getCurrentUser().catch(() => undefined));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('reports a refused name beside its field', async () => {
  const problem = { code: 'invalid_request', errors: [{ path: 'displayName', message: 'reserved' }] };
  mockApi('post', '/auth/signup', HttpResponse.json(problem, { status: 400 }));
  const { user } = await renderWelcome();

  await submitSignUp(user, 'a long password');

  expect(await screen.findByRole('alert')).toHaveTextContent(/That name can't be used/);
});

test('keeps the address after a switch to Create account', async () => {
  const { user } = await renderWelcome();
  await user.paste(screen.getByLabelText('Email'), 'maya@example.com');

  await user.press(screen.getByRole('tab', { name: 'Create account' }));

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example.com');
});

test('rejects a short password without a request', async () => {
  const requests = mockApi('post', '/auth/signup');
  const { user } = await renderWelcome();

  await submitSignUp(user, 'too short');

  expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 10 characters.');
  expect(requests).toEqual([]);
});

test.each([
  ['us', 'imperial'],
  ['uk', 'metric'],
])('maps the measurement system %s to %s units at sign-up', async (measurementSystem, expectedUnits) => {
  jest.spyOn(jest.requireMock('expo-localization'), 'getLocales').mockReturnValue([{ measurementSystem }]);
  const requests = mockApi('post', '/auth/signup', createProblemResponse(409, 'email_taken'));
  const { user } = await renderWelcome();

  await submitSignUp(user, 'a long password');

  await screen.findByText(/already has an account/);
  expect(requests[0].body.units).toBe(expectedUnits);
});
